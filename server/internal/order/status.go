package order

import (
	"slices"

	"guixa/server/internal/api"
	"guixa/server/internal/problem"
)

// Statuses is the transition table: staff may move an order to any later entry.
var Statuses = []api.OrderStatus{
	api.OrderStatusSubmitted,
	api.OrderStatusReviewing,
	api.OrderStatusConfirmed,
	api.OrderStatusPickedUp,
	api.OrderStatusInTransit,
	api.OrderStatusCustoms,
	api.OrderStatusDelivered,
	api.OrderStatusCancelled,
}

func listNextStatuses(current api.OrderStatus) []api.OrderStatus {
	return Statuses[slices.Index(Statuses, current)+1:]
}

func isBefore(status, other api.OrderStatus) bool {
	return slices.Contains(listNextStatuses(status), other)
}

func canSenderCancel(status api.OrderStatus) bool {
	return isBefore(status, api.OrderStatusConfirmed)
}

func validateTransition(current, next api.OrderStatus) error {
	if !isBefore(current, next) {
		return problem.New(api.ErrorCodeStatusChangeRefused, "status cannot change from %s to %s", current, next)
	}
	return nil
}
