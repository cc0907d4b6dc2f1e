package account

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"guixa/server/internal/account/accountdb"
	"guixa/server/internal/notification"
)

// DeleteAccount cancels the caller's open orders, alerts staff to them, and deletes all of the caller's data.
func (s *Service) DeleteAccount(ctx context.Context, principal Principal) error {
	var staffAlerts notification.Batch
	err := pgx.BeginFunc(ctx, s.deps.Pool, func(tx pgx.Tx) (err error) {
		staffAlerts, err = s.deleteRows(ctx, tx, principal)
		return err
	})
	if err != nil {
		return fmt.Errorf("delete user %s: %w", principal.UserID, err)
	}
	s.deps.Notifications.Dispatch(staffAlerts)

	// The account is gone and its token with it, so the client could not retry after an error.
	if err := s.deps.Media.DeleteUserFiles(principal.UserID); err != nil {
		s.deps.Logger.ErrorContext(ctx, "files of a deleted user remain", "user_id", principal.UserID, "error", err)
	}
	return nil
}

func (s *Service) deleteRows(ctx context.Context, tx pgx.Tx, principal Principal) (notification.Batch, error) {
	queries := accountdb.New(tx)
	// A status change locks its order and then references the owner. The opposite sequence here would deadlock with it.
	if err := queries.LockOrders(ctx, principal.UserID); err != nil {
		return notification.Batch{}, err
	}
	// This lock blocks new bookings, so that no order is deleted without an alert.
	if err := queries.LockUserForDeletion(ctx, principal.UserID); err != nil {
		return notification.Batch{}, err
	}
	current, err := s.getAccount(ctx, tx, principal.SessionID)
	if err != nil {
		return notification.Batch{}, err
	}
	staffAlerts, err := s.deps.Orders.CancelOpenOrders(ctx, tx, current.ID)
	if err != nil {
		return notification.Batch{}, err
	}
	// A sign-in code has no foreign key, so the cascade from users misses it.
	if err := queries.DeleteCode(ctx, current.Email); err != nil {
		return notification.Batch{}, err
	}
	return staffAlerts, queries.DeleteUser(ctx, current.ID)
}
