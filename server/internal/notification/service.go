// Package notification tells users about changes to orders: in the inbox, by push and in an open app.
package notification

//go:generate go tool -modfile=../../tools/go.mod sqlc generate

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"guixa/server/internal/jobs"
	"guixa/server/internal/live"
	"guixa/server/internal/notification/notificationdb"
	"guixa/server/internal/push"
)

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	Pool   *pgxpool.Pool
	Now    func() time.Time
	Jobs   *jobs.Queue
	Live   *live.Hub
	Logger *slog.Logger
	Push   push.Sender
}

// Service implements the package's use cases.
type Service struct {
	deps          Dependencies
	queries       *notificationdb.Queries
	enqueuePushes func(ids ...uuid.UUID)
}

// NewService returns a Service that uses deps, and registers its task with deps.Jobs.
func NewService(deps Dependencies) *Service {
	s := &Service{deps: deps, queries: notificationdb.New(deps.Pool)}
	s.enqueuePushes = deps.Jobs.Register("deliver_pushes", s.deliverPushes)
	return s
}

// CloseRevokedStreams closes this server's live streams whose session has ended or whose role has changed.
func (s *Service) CloseRevokedStreams(ctx context.Context) error {
	subscribers := s.deps.Live.ListSubscribers()
	sessionIDs := make([]uuid.UUID, len(subscribers))
	for index, subscriber := range subscribers {
		sessionIDs[index] = subscriber.SessionID
	}
	sessions, err := s.queries.ListActiveSessions(ctx, notificationdb.ListActiveSessionsParams{Ids: sessionIDs, Now: s.deps.Now()})
	if err != nil {
		return fmt.Errorf("list the sessions of %d streams: %w", len(subscribers), err)
	}
	isActive := make(map[live.Subscriber]bool, len(sessions))
	for _, session := range sessions {
		isActive[live.Subscriber{UserID: session.UserID, SessionID: session.ID, IsStaff: session.IsStaff}] = true
	}
	for _, subscriber := range subscribers {
		if !isActive[subscriber] {
			s.deps.Live.Disconnect(subscriber)
		}
	}
	return nil
}
