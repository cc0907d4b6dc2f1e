// Package quote prices parcels from rate cards, and lets staff maintain those cards.
package quote

//go:generate go tool -modfile=../../tools/go.mod sqlc generate

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"guixa/server/internal/address"
	"guixa/server/internal/api"
	"guixa/server/internal/problem"
	"guixa/server/internal/quote/quotedb"
)

// Lifetime is how long a quote can be booked.
const Lifetime = 24 * time.Hour

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	Pool *pgxpool.Pool
	Now  func() time.Time
}

// Service implements the package's use cases.
type Service struct {
	deps    Dependencies
	queries *quotedb.Queries
}

// NewService returns a Service that uses deps.
func NewService(deps Dependencies) *Service {
	return &Service{deps: deps, queries: quotedb.New(deps.Pool)}
}

// Create prices a parcel for each mode that has a rate card. input must be within the bounds of openapi.yaml.
func (s *Service) Create(ctx context.Context, userID uuid.UUID, input api.QuoteInput) (api.Quote, error) {
	if err := address.ValidateDestination("destination_code", input.DestinationCode); err != nil {
		return api.Quote{}, err
	}
	cards, err := s.queries.ListDestinationRateCards(ctx, input.DestinationCode)
	if err != nil {
		return api.Quote{}, fmt.Errorf("list rate cards of %s: %w", input.DestinationCode, err)
	}
	row := quotedb.Quote{
		ID:              uuid.Must(uuid.NewV7()),
		UserID:          userID,
		DestinationCode: input.DestinationCode,
		WeightKg:        convertToKg(convertToGrams(input.WeightKg)),
		Packages:        input.Packages,
		Options:         buildOptions(input, cards),
		CreatedAt:       s.deps.Now(),
	}
	if input.DimensionsCm != (api.Dimensions{}) {
		row.DimensionsCm = &input.DimensionsCm
	}
	if err := s.queries.InsertQuote(ctx, quotedb.InsertQuoteParams(row)); err != nil {
		return api.Quote{}, fmt.Errorf("insert quote of user %s: %w", userID, err)
	}
	return convertQuote(row), nil
}

// GetUnexpired returns a quote that the user can still book. An unknown id is quote_expired too,
// because expired quotes are deleted.
func (s *Service) GetUnexpired(ctx context.Context, userID, id uuid.UUID) (api.Quote, error) {
	row, err := s.queries.GetQuote(ctx, quotedb.GetQuoteParams{ID: id, UserID: userID, CreatedAfter: s.deps.Now().Add(-Lifetime)})
	if errors.Is(err, pgx.ErrNoRows) {
		return api.Quote{}, problem.New(api.ErrorCodeQuoteExpired, "quote %s has expired or does not exist", id)
	}
	if err != nil {
		return api.Quote{}, fmt.Errorf("get quote %s: %w", id, err)
	}
	return convertQuote(row), nil
}

// DeleteExpired removes expired quotes. No order needs one: each holds a copy of its option.
func (s *Service) DeleteExpired(ctx context.Context) error {
	if err := s.queries.DeleteQuotes(ctx, s.deps.Now().Add(-Lifetime)); err != nil {
		return fmt.Errorf("delete expired quotes: %w", err)
	}
	return nil
}

func convertQuote(row quotedb.Quote) api.Quote {
	quote := api.Quote{
		ID:              row.ID,
		DestinationCode: row.DestinationCode,
		WeightKg:        row.WeightKg,
		Packages:        row.Packages,
		Options:         row.Options,
		CreatedAt:       row.CreatedAt,
		ExpiresAt:       row.CreatedAt.Add(Lifetime),
	}
	if row.DimensionsCm != nil {
		quote.DimensionsCm = *row.DimensionsCm
	}
	return quote
}
