// Package order books orders and moves them through their statuses.
package order

//go:generate go tool -modfile=../../tools/go.mod sqlc generate

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"guixa/server/internal/api"
	"guixa/server/internal/customs"
	"guixa/server/internal/notification"
	"guixa/server/internal/order/orderdb"
	"guixa/server/internal/problem"
	"guixa/server/internal/quote"
	"guixa/server/internal/scan"
)

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	Pool          *pgxpool.Pool
	Now           func() time.Time
	PublicBaseURL url.URL
	Customs       *customs.Service
	Notifications *notification.Service
	Quotes        *quote.Service
	Scans         *scan.Service
}

// Service implements the package's use cases.
type Service struct {
	deps    Dependencies
	queries *orderdb.Queries
}

// NewService returns a Service that uses deps.
func NewService(deps Dependencies) *Service {
	return &Service{deps: deps, queries: orderdb.New(deps.Pool)}
}

// Get returns one of the user's orders.
func (s *Service) Get(ctx context.Context, userID, id uuid.UUID, language api.Language) (api.Order, error) {
	row, err := s.queries.GetOwnOrder(ctx, orderdb.GetOwnOrderParams{ID: id, UserID: userID})
	if err != nil {
		return api.Order{}, wrapReadError(err, id)
	}
	return s.convertOrder(row, language), nil
}

// commitChange runs change in a transaction, and dispatches its notifications once that has committed.
func (s *Service) commitChange(ctx context.Context, change func(tx pgx.Tx) (notification.Batch, error)) error {
	var batch notification.Batch
	err := pgx.BeginFunc(ctx, s.deps.Pool, func(tx pgx.Tx) (err error) {
		batch, err = change(tx)
		return err
	})
	if err == nil {
		s.deps.Notifications.Dispatch(batch)
	}
	return err
}

// getTime has PostgreSQL's precision, so that a write's response equals later reads.
func (s *Service) getTime() time.Time {
	return s.deps.Now().Truncate(time.Microsecond)
}

func wrapReadError(err error, id uuid.UUID) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return problem.NotFound("order", id)
	}
	return fmt.Errorf("get order %s: %w", id, err)
}
