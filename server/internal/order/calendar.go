package order

import (
	"slices"
	"time"

	"github.com/oapi-codegen/runtime/types"

	"guixa/server/internal/api"
	"guixa/server/internal/locale"
)

// estimateDelivery counts the transit days from pickup, or from the first later status when staff skipped it.
// The range is zero unless the parcel is on its way.
func estimateDelivery(order api.Order) api.DateRange {
	pickupIndex := slices.IndexFunc(order.Events, func(event api.StatusEvent) bool {
		return !isBefore(event.Status, api.OrderStatusPickedUp)
	})
	if pickupIndex < 0 || !isBefore(order.Status, api.OrderStatusDelivered) {
		return api.DateRange{}
	}
	pickupTime := order.Events[pickupIndex].At.In(locale.OriginZone)
	return api.DateRange{
		From: addTransitDays(pickupTime, order.TransitMin, order.Mode),
		To:   addTransitDays(pickupTime, order.TransitMax, order.Mode),
	}
}

// addTransitDays counts calendar days at sea, and Monday to Friday otherwise.
func addTransitDays(date time.Time, dayCount int, mode api.Mode) types.Date {
	for dayCount > 0 {
		date = date.AddDate(0, 0, 1)
		if isWeekend := date.Weekday() == time.Saturday || date.Weekday() == time.Sunday; mode == api.ModeSea || !isWeekend {
			dayCount--
		}
	}
	return types.Date{Time: date}
}
