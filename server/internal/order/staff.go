package order

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"guixa/server/internal/api"
	"guixa/server/internal/notification"
	"guixa/server/internal/order/orderdb"
	"guixa/server/internal/problem"
	"guixa/server/internal/text"
)

// GetForStaff returns any user's order, with its customer and linked scan.
func (s *Service) GetForStaff(ctx context.Context, id uuid.UUID, language api.Language) (api.Order, error) {
	row, err := s.queries.GetOrderWithCustomer(ctx, id)
	if err != nil {
		return api.Order{}, wrapReadError(err, id)
	}
	return s.loadStaffDetails(ctx, row, language)
}

// Update applies a consultant's changes. Whatever the order already has is ignored, so a repeat writes nothing.
func (s *Service) Update(ctx context.Context, staffID, id uuid.UUID, update api.OrderUpdate, language api.Language) (api.Order, error) {
	var row orderdb.GetOrderWithCustomerRow
	err := s.commitChange(ctx, func(tx pgx.Tx) (batch notification.Batch, err error) {
		queries := s.queries.WithTx(tx)
		if err := queries.LockOrder(ctx, id); err != nil {
			return batch, fmt.Errorf("lock order %s: %w", id, err)
		}
		if row, err = queries.GetOrderWithCustomer(ctx, id); err != nil {
			return batch, wrapReadError(err, id)
		}
		return s.applyUpdate(ctx, tx, staffID, &row.Order, update)
	})
	if err != nil {
		return api.Order{}, err
	}
	return s.loadStaffDetails(ctx, row, language)
}

// applyUpdate stores update and applies it to row, which tx has locked.
func (s *Service) applyUpdate(
	ctx context.Context, tx pgx.Tx, staffID uuid.UUID, row *orderdb.Order, update api.OrderUpdate,
) (notification.Batch, error) {
	change, err := resolveTimelineChange(*row, update)
	if err != nil {
		return notification.Batch{}, err
	}
	hasEvent := change != notification.Update{}
	carrier, trackingNumber := resolveText(row.Carrier, update.Carrier), resolveText(row.TrackingNumber, update.TrackingNumber)
	if !hasEvent && carrier == row.Carrier && trackingNumber == row.TrackingNumber {
		return notification.Batch{}, nil
	}

	now := s.getTime()
	row.Status, row.ConfirmedVND = cmp.Or(update.Status, row.Status), cmp.Or(change.ConfirmedVND, row.ConfirmedVND)
	row.Carrier, row.TrackingNumber = carrier, trackingNumber
	if hasEvent {
		row.Events = append(row.Events, api.StatusEvent{Status: row.Status, Note: change.Note, ConfirmedVND: change.ConfirmedVND, At: now})
	}
	err = s.queries.WithTx(tx).UpdateOrder(ctx, orderdb.UpdateOrderParams{
		ID: row.ID, Status: row.Status, NewPriceVND: change.ConfirmedVND, Carrier: carrier, TrackingNumber: trackingNumber,
		HasEvent: hasEvent, Note: change.Note, AuthorID: staffID, At: now,
	})
	if err != nil {
		return notification.Batch{}, fmt.Errorf("update order %s: %w", row.ID, err)
	}
	return s.deps.Notifications.RecordOrderUpdate(ctx, tx, summarizeOrder(*row), change)
}

// resolveTimelineChange returns what update adds to the timeline of row, which is zero when nothing is new.
func resolveTimelineChange(row orderdb.Order, update api.OrderUpdate) (notification.Update, error) {
	nextStatus := cmp.Or(update.Status, row.Status)
	change := notification.Update{HasNewStatus: nextStatus != row.Status, Note: text.Clean(update.Note)}
	if update.ConfirmedVND != row.ConfirmedVND {
		change.ConfirmedVND = update.ConfirmedVND
	}
	hasNewNote := change.Note != "" && change.Note != row.Events[len(row.Events)-1].Note
	if !change.HasNewStatus && change.ConfirmedVND == 0 && !hasNewNote {
		return notification.Update{}, nil
	}

	if row.Status == api.OrderStatusCancelled && (update.Status != "" || change.ConfirmedVND != 0) {
		return change, problem.New(api.ErrorCodeStatusChangeRefused, "a cancelled order accepts no status or confirmed_vnd")
	}
	if !change.HasNewStatus {
		return change, nil
	}
	if nextStatus == api.OrderStatusCancelled && change.Note == "" {
		return change, problem.InvalidField("note", api.FieldErrorCodeRequired)
	}
	return change, validateTransition(row.Status, nextStatus)
}

// resolveText returns the cleaned replacement, or current when the request has none.
func resolveText(current string, replacement *string) string {
	if replacement == nil {
		return current
	}
	return text.CleanLine(*replacement)
}

func (s *Service) loadStaffDetails(ctx context.Context, row orderdb.GetOrderWithCustomerRow, language api.Language) (api.Order, error) {
	order := s.convertOrder(row.Order, language)
	order.StaffDetails = api.StaffOrderDetails{
		Customer:     api.Customer{FullName: row.FullName, Email: row.Email, Phone: row.Phone, Company: row.Company},
		NextStatuses: listNextStatuses(order.Status),
	}
	if order.ScanID == uuid.Nil {
		return order, nil
	}
	var err error
	order.StaffDetails.Scan, err = s.deps.Scans.Get(ctx, row.Order.UserID, order.ScanID, language)
	return order, err
}
