package notification

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"guixa/server/internal/api"
	"guixa/server/internal/jobs"
	"guixa/server/internal/notification/notificationdb"
	"guixa/server/internal/push"
)

const (
	// sendTimeout leaves a task the time to record its outcome.
	sendTimeout = jobs.TaskTimeout - 5*time.Second
	// recoveryDelay is the age at which a pending push is presumed lost.
	recoveryDelay = 5 * time.Second
	// maxPushAge is the age at which a push is abandoned. The inbox still has it.
	maxPushAge = 24 * time.Hour
)

// EnqueueUndelivered enqueues again the pushes that Redis lost or whose retries ran out.
func (s *Service) EnqueueUndelivered(ctx context.Context) error {
	now := s.deps.Now()
	abandonedCount, err := s.queries.AbandonPushes(ctx, now.Add(-maxPushAge))
	if err != nil {
		return fmt.Errorf("abandon pushes older than %s: %w", maxPushAge, err)
	}
	if abandonedCount > 0 {
		s.deps.Logger.ErrorContext(ctx, "undelivered pushes were abandoned", "push_count", abandonedCount)
	}
	ids, err := s.queries.ListPendingPushes(ctx, notificationdb.ListPendingPushesParams{CreatedBefore: now.Add(-recoveryDelay), Now: now})
	if err != nil {
		return fmt.Errorf("list pending pushes: %w", err)
	}
	s.enqueuePushes(ids...)
	return nil
}

// deliverPushes leases its rows, so that a duplicate task sends nothing and no connection is held during the send.
func (s *Service) deliverPushes(ctx context.Context, ids []uuid.UUID) error {
	now := s.deps.Now()
	rows, err := s.queries.LeasePushes(ctx, notificationdb.LeasePushesParams{Ids: ids, Now: now, LeaseExpiresAt: now.Add(jobs.TaskTimeout)})
	if err != nil {
		return fmt.Errorf("lease %d pushes: %w", len(ids), err)
	}
	leasedIDs, messages := buildMessages(rows)

	unregisteredTokens, err := s.sendMessages(ctx, messages)
	if err != nil {
		return errors.Join(err, s.queries.ReleasePushes(ctx, leasedIDs))
	}
	if err := s.queries.CompletePushes(ctx, leasedIDs); err != nil {
		return fmt.Errorf("complete %d pushes: %w", len(leasedIDs), err)
	}
	if len(unregisteredTokens) == 0 {
		return nil
	}
	if err := s.queries.DeletePushTokens(ctx, unregisteredTokens); err != nil {
		return fmt.Errorf("delete %d unregistered push tokens: %w", len(unregisteredTokens), err)
	}
	return nil
}

func buildMessages(rows []notificationdb.LeasePushesRow) (ids []uuid.UUID, messages []push.Message) {
	for _, row := range rows {
		ids = append(ids, row.ID)
		if row.PushToken != nil && row.PushPlatform != nil {
			messages = append(messages, push.Message{
				Token: *row.PushToken, Platform: api.PushPlatform(*row.PushPlatform),
				Title: row.Title, Body: row.Body, OrderID: row.OrderID.UUID, ForStaff: row.ForStaff,
			})
		}
	}
	return ids, messages
}

// sendMessages returns an error only when a retry can help.
func (s *Service) sendMessages(ctx context.Context, messages []push.Message) (unregisteredTokens []string, err error) {
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	unregisteredTokens, err = s.deps.Push.Send(ctx, messages)
	if errors.Is(err, push.ErrRejected) {
		s.deps.Logger.ErrorContext(ctx, "pushes were not delivered", "error", err)
		return unregisteredTokens, nil
	}
	return unregisteredTokens, err
}
