package order

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"guixa/server/internal/api"
	"guixa/server/internal/notification"
	"guixa/server/internal/order/orderdb"
	"guixa/server/internal/problem"
)

// Cancel cancels an order for its sender. An order that is already cancelled is returned unchanged.
func (s *Service) Cancel(ctx context.Context, userID, id uuid.UUID, language api.Language) (api.Order, error) {
	var row orderdb.Order
	err := s.commitChange(ctx, func(tx pgx.Tx) (batch notification.Batch, err error) {
		queries := s.queries.WithTx(tx)
		if err := queries.LockOwnOrder(ctx, orderdb.LockOwnOrderParams{ID: id, UserID: userID}); err != nil {
			return batch, fmt.Errorf("lock order %s: %w", id, err)
		}
		row, err = queries.GetOwnOrder(ctx, orderdb.GetOwnOrderParams{ID: id, UserID: userID})
		switch {
		case err != nil:
			return batch, wrapReadError(err, id)
		case row.Status == api.OrderStatusCancelled:
			return batch, nil
		case !canSenderCancel(row.Status):
			return batch, problem.New(api.ErrorCodeOrderNotCancellable, "a sender cannot cancel an order in status %s", row.Status)
		}

		event := api.StatusEvent{Status: api.OrderStatusCancelled, At: s.getTime()}
		if err := queries.CancelOrders(ctx, orderdb.CancelOrdersParams{UserID: userID, IDs: []uuid.UUID{id}, At: event.At}); err != nil {
			return batch, fmt.Errorf("cancel order %s: %w", id, err)
		}
		row.Status, row.Events = event.Status, append(row.Events, event)
		return s.deps.Notifications.RecordCancellation(ctx, tx, summarizeOrder(row))
	})
	if err != nil {
		return api.Order{}, err
	}
	return s.convertOrder(row, language), nil
}

// CancelOpenOrders cancels the open orders of an account that tx is about to delete, and alerts staff with the code and
// last status of each. The caller dispatches the batch after the commit.
func (s *Service) CancelOpenOrders(ctx context.Context, tx pgx.Tx, userID uuid.UUID) (notification.Batch, error) {
	queries := s.queries.WithTx(tx)
	rows, err := queries.LockOpenOrders(ctx, userID)
	if err != nil {
		return notification.Batch{}, fmt.Errorf("lock open orders of user %s: %w", userID, err)
	}
	ids, orders := make([]uuid.UUID, len(rows)), make([]notification.Order, len(rows))
	for index, row := range rows {
		ids[index] = row.ID
		orders[index] = notification.Order{ID: row.ID, OwnerID: userID, Code: row.Code, Status: row.Status}
	}
	if err := queries.CancelOrders(ctx, orderdb.CancelOrdersParams{UserID: userID, IDs: ids, At: s.getTime()}); err != nil {
		return notification.Batch{}, fmt.Errorf("cancel open orders of user %s: %w", userID, err)
	}
	return s.deps.Notifications.RecordAccountDeletion(ctx, tx, orders)
}
