// Package address validates, parses and saves postal addresses.
package address

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"guixa/server/internal/api"
	"guixa/server/internal/place"
	"guixa/server/internal/problem"
)

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	Pool   *pgxpool.Pool
	Now    func() time.Time
	Places *place.Index
}

// Service implements the package's use cases.
type Service struct {
	deps Dependencies
}

// NewService returns a Service that uses deps.
func NewService(deps Dependencies) *Service {
	return &Service{deps: deps}
}

// Normalize returns the address in its stored spelling, and its invalid fields.
func Normalize(address api.Address) (api.Address, problem.Fields) { return address, nil }

// SaveReceiver stores a normalised receiver in tx, or counts another use of an equal one.
func SaveReceiver(ctx context.Context, tx pgx.Tx, userID uuid.UUID, receiver api.Address, now time.Time) (uuid.UUID, error) {
	panic("unimplemented")
}
