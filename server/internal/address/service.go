// Package address validates and saves postal addresses.
package address

//go:generate go tool -modfile=../../tools/go.mod sqlc generate

import (
	"context"
	"errors"
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"guixa/server/internal/address/addressdb"
	"guixa/server/internal/api"
	"guixa/server/internal/page"
	"guixa/server/internal/postgres"
	"guixa/server/internal/problem"
	"guixa/server/internal/text"
)

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	Pool *pgxpool.Pool
	Now  func() time.Time
}

// Service manages a user's saved receivers.
type Service struct {
	deps    Dependencies
	queries *addressdb.Queries
}

// NewService returns a Service that uses deps.
func NewService(deps Dependencies) *Service {
	return &Service{deps: deps, queries: addressdb.New(deps.Pool)}
}

type listKey struct {
	page.TimeKey
	UseCount int64 `json:"u"`
}

// List returns the user's receivers: the most used first, and then the most recently used.
func (s *Service) List(ctx context.Context, userID uuid.UUID, request page.Request) (api.SavedAddressPage, error) {
	after, err := page.DecodeKey(request, listKey{TimeKey: page.NewestKey, UseCount: math.MaxInt64})
	if err != nil {
		return api.SavedAddressPage{}, err
	}
	rows, err := s.queries.ListReceivers(ctx, addressdb.ListReceiversParams{
		UserID: userID, CursorUseCount: after.UseCount, CursorTime: after.Time, CursorID: after.ID, RowLimit: request.RowLimit(),
	})
	if err != nil {
		return api.SavedAddressPage{}, fmt.Errorf("list receivers of user %s: %w", userID, err)
	}
	rows, nextCursor := page.SplitRows(request, rows, func(row addressdb.Address) listKey {
		return listKey{TimeKey: page.TimeKey{Time: row.LastUsedAt, ID: row.ID}, UseCount: int64(row.UseCount)}
	})
	items := make([]api.SavedAddress, len(rows))
	for index, row := range rows {
		items[index] = toSavedAddress(row)
	}
	return api.SavedAddressPage{Items: items, NextCursor: nextCursor}, nil
}

// Save stores a receiver, or counts another use of an equal one.
func (s *Service) Save(ctx context.Context, userID uuid.UUID, input api.AddressInput) (api.SavedAddress, error) {
	receiver, err := normalizeInput(input)
	if err != nil {
		return api.SavedAddress{}, err
	}
	row, err := upsertReceiver(ctx, s.deps.Pool, userID, receiver, text.CleanLine(input.Label), s.deps.Now())
	return toSavedAddress(row), err
}

// Update replaces a receiver and keeps its use count. It refuses to make it equal to another one.
func (s *Service) Update(ctx context.Context, userID, id uuid.UUID, input api.AddressInput) (api.SavedAddress, error) {
	receiver, err := normalizeInput(input)
	if err != nil {
		return api.SavedAddress{}, err
	}
	row, err := s.queries.UpdateReceiver(ctx, addressdb.UpdateReceiverParams{
		ID: id, UserID: userID, Fingerprint: calculateFingerprint(receiver), Label: text.CleanLine(input.Label),
		ContactName: receiver.ContactName, Phone: receiver.Phone, Line: receiver.Line, Line2: receiver.Line2,
		City: receiver.City, Region: receiver.Region, Postcode: receiver.Postcode, CountryCode: receiver.CountryCode,
		Lat: receiver.Lat, Lng: receiver.Lng, PlaceID: receiver.PlaceID,
	})
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return api.SavedAddress{}, problem.NotFound("address", id)
	case postgres.ViolatesConstraint(err, "addresses_fingerprint_key"):
		return api.SavedAddress{}, problem.InvalidField("line", api.FieldErrorCodeDuplicateAddress)
	case err != nil:
		return api.SavedAddress{}, fmt.Errorf("update address %s: %w", id, err)
	}
	return toSavedAddress(row), nil
}

// Delete removes a receiver. Orders keep their own copy of it.
func (s *Service) Delete(ctx context.Context, userID, id uuid.UUID) error {
	rowCount, err := s.queries.DeleteReceiver(ctx, addressdb.DeleteReceiverParams{ID: id, UserID: userID})
	if err != nil {
		return fmt.Errorf("delete address %s: %w", id, err)
	}
	if rowCount == 0 {
		return problem.NotFound("address", id)
	}
	return nil
}

func normalizeInput(input api.AddressInput) (api.Address, error) {
	receiver, fields := NormalizeReceiver(api.Address{
		ContactName: input.ContactName, Phone: input.Phone, Line: input.Line, Line2: input.Line2,
		City: input.City, Region: input.Region, Postcode: input.Postcode, CountryCode: input.CountryCode,
		Lat: input.Lat, Lng: input.Lng, PlaceID: input.PlaceID,
	})
	return receiver, fields.Err()
}

func toSavedAddress(row addressdb.Address) api.SavedAddress {
	return api.SavedAddress{
		ID: row.ID, Label: row.Label, UseCount: row.UseCount, LastUsedAt: row.LastUsedAt,
		ContactName: row.ContactName, Phone: row.Phone, Line: row.Line, Line2: row.Line2, City: row.City, Region: row.Region,
		Postcode: row.Postcode, CountryCode: row.CountryCode, Lat: row.Lat, Lng: row.Lng, PlaceID: row.PlaceID,
	}
}
