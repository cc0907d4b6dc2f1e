package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"guixa/server/internal/api"
	"guixa/server/internal/live"
	"guixa/server/internal/notification/notificationdb"
)

// Order is what a notification may say about an order. It holds no personal data.
type Order struct {
	ID              uuid.UUID
	OwnerID         uuid.UUID
	Code            string
	Status          api.OrderStatus
	Mode            api.Mode
	DestinationCode string
}

// Update is what a consultant changed.
type Update struct {
	HasNewStatus bool
	// ConfirmedVND is 0 when the price is unchanged.
	ConfirmedVND int
	Note         string
}

// Batch is what a transaction recorded. Pass it to Dispatch after the commit.
type Batch struct {
	changedOrders []Order
	rows          []notificationdb.Notification
}

// RecordNewOrder notifies every consultant.
func (s *Service) RecordNewOrder(ctx context.Context, tx pgx.Tx, order Order) (Batch, error) {
	rows, err := s.insertForStaff(ctx, tx, order.ID, describeNewOrder(order))
	return Batch{changedOrders: []Order{order}, rows: rows}, err
}

// RecordCancellation notifies every consultant that the sender cancelled order.
func (s *Service) RecordCancellation(ctx context.Context, tx pgx.Tx, order Order) (Batch, error) {
	rows, err := s.insertForStaff(ctx, tx, order.ID, describeCancellation(order))
	return Batch{changedOrders: []Order{order}, rows: rows}, err
}

// RecordAccountDeletion notifies every consultant of the open orders of a deleted account, each with its last status.
// The notification links to no order, so that it remains after they are deleted.
func (s *Service) RecordAccountDeletion(ctx context.Context, tx pgx.Tx, orders []Order) (Batch, error) {
	if len(orders) == 0 {
		return Batch{}, nil
	}
	rows, err := s.insertForStaff(ctx, tx, uuid.Nil, describeAccountDeletion(orders))
	return Batch{changedOrders: orders, rows: rows}, err
}

// RecordOrderUpdate notifies the owner. An empty update only refreshes open apps.
func (s *Service) RecordOrderUpdate(ctx context.Context, tx pgx.Tx, order Order, update Update) (Batch, error) {
	if update == (Update{}) {
		return Batch{changedOrders: []Order{order}}, nil
	}
	describe := describeUpdate(order, update)
	vi, en := describe(api.LanguageVi), describe(api.LanguageEn)
	rows, err := s.queries.WithTx(tx).InsertForOwner(ctx, notificationdb.InsertForOwnerParams{
		OwnerID: order.OwnerID, OrderID: order.ID, Now: s.deps.Now(),
		TitleVi: vi.title, BodyVi: vi.body, TitleEn: en.title, BodyEn: en.body,
	})
	if err != nil {
		return Batch{}, fmt.Errorf("notify the owner of order %s: %w", order.ID, err)
	}
	return Batch{changedOrders: []Order{order}, rows: rows}, nil
}

func (s *Service) insertForStaff(ctx context.Context, tx pgx.Tx, orderID uuid.UUID, describe describer) ([]notificationdb.Notification, error) {
	vi, en := describe(api.LanguageVi), describe(api.LanguageEn)
	rows, err := s.queries.WithTx(tx).InsertForStaff(ctx, notificationdb.InsertForStaffParams{
		OrderID: uuid.NullUUID{UUID: orderID, Valid: orderID != uuid.Nil}, Now: s.deps.Now(),
		TitleVi: vi.title, BodyVi: vi.body, TitleEn: en.title, BodyEn: en.body,
	})
	if err != nil {
		return nil, fmt.Errorf("notify staff of order %s: %w", orderID, err)
	}
	return rows, nil
}

// Dispatch sends the live events and pushes of a committed batch, without waiting for Redis.
func (s *Service) Dispatch(batch Batch) {
	var events []live.Event[any]
	for _, order := range batch.changedOrders {
		change := api.OrderChange{OrderID: order.ID}
		events = append(events, live.Event[any]{UserID: order.OwnerID, IncludesStaff: true, Name: "order", Data: change})
	}
	var pushIDs []uuid.UUID
	for _, row := range batch.rows {
		events = append(events, live.Event[any]{UserID: row.UserID, Name: "notification", Data: convertRow(row)})
		if row.IsPushPending {
			pushIDs = append(pushIDs, row.ID)
		}
	}
	s.deps.Live.Publish(events...)
	s.enqueuePushes(pushIDs...)
}
