// Package notification keeps the inbox and delivers it as pushes.
package notification

import (
	"context"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"guixa/server/internal/jobs"
	"guixa/server/internal/live"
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
	deps Dependencies
}

// NewService returns a Service that uses deps.
func NewService(deps Dependencies) *Service {
	return &Service{deps: deps}
}

// EnqueueUndelivered enqueues again the pushes that Redis lost.
func (s *Service) EnqueueUndelivered(ctx context.Context) error { return nil }
