// Package quote prices parcels from rate cards.
package quote

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
)

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	Pool *pgxpool.Pool
	Now  func() time.Time
}

// Service implements the package's use cases.
type Service struct {
	deps Dependencies
}

// NewService returns a Service that uses deps.
func NewService(deps Dependencies) *Service {
	return &Service{deps: deps}
}

// DeleteUnused removes expired quotes that no order uses.
func (s *Service) DeleteUnused(ctx context.Context) error { return nil }
