package address

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"guixa/server/internal/address/addressdb"
	"guixa/server/internal/api"
)

const (
	kindSender   = "sender"
	kindReceiver = "receiver"
)

// SaveReceiver stores a normalised receiver in tx, or counts another use of an equal one.
func SaveReceiver(ctx context.Context, tx pgx.Tx, userID uuid.UUID, receiver api.Address, now time.Time) (uuid.UUID, error) {
	row, err := upsertReceiver(ctx, tx, userID, receiver, "", now)
	return row.ID, err
}

func upsertReceiver(
	ctx context.Context, db addressdb.DBTX, userID uuid.UUID, receiver api.Address, label string, now time.Time,
) (addressdb.Address, error) {
	params := buildUpsertParams(userID, kindReceiver, receiver, now)
	params.Fingerprint, params.Label = calculateFingerprint(receiver), label
	row, err := addressdb.New(db).UpsertAddress(ctx, params)
	if err != nil {
		return row, fmt.Errorf("save receiver of user %s: %w", userID, err)
	}
	return row, nil
}

// SetDefaultSender makes a normalised sender the user's default address in tx. The zero Address removes it.
func SetDefaultSender(ctx context.Context, tx pgx.Tx, userID uuid.UUID, sender api.Address, now time.Time) error {
	queries := addressdb.New(tx)
	if sender == (api.Address{}) {
		if err := queries.DeleteDefaultSender(ctx, userID); err != nil {
			return fmt.Errorf("delete default sender of user %s: %w", userID, err)
		}
		return nil
	}
	row, err := queries.UpsertAddress(ctx, buildUpsertParams(userID, kindSender, sender, now))
	if err != nil {
		return fmt.Errorf("save default sender of user %s: %w", userID, err)
	}
	if err := queries.SetDefaultAddressID(ctx, addressdb.SetDefaultAddressIDParams{UserID: userID, AddressID: row.ID}); err != nil {
		return fmt.Errorf("set default_address_id of user %s: %w", userID, err)
	}
	return nil
}

// GetDefaultSender returns the user's default address, or the zero Address when there is none.
func GetDefaultSender(ctx context.Context, db addressdb.DBTX, userID uuid.UUID) (api.Address, error) {
	row, err := addressdb.New(db).GetDefaultSender(ctx, userID)
	if errors.Is(err, pgx.ErrNoRows) {
		return api.Address{}, nil
	}
	if err != nil {
		return api.Address{}, fmt.Errorf("get default sender of user %s: %w", userID, err)
	}
	return api.Address{
		ContactName: row.ContactName, Phone: row.Phone, Line: row.Line, Line2: row.Line2, City: row.City, Region: row.Region,
		Postcode: row.Postcode, CountryCode: row.CountryCode, Lat: row.Lat, Lng: row.Lng, PlaceID: row.PlaceID,
	}, nil
}

func buildUpsertParams(userID uuid.UUID, kind string, a api.Address, now time.Time) addressdb.UpsertAddressParams {
	return addressdb.UpsertAddressParams{
		UserID: userID, Kind: kind, LastUsedAt: now,
		ContactName: a.ContactName, Phone: a.Phone, Line: a.Line, Line2: a.Line2, City: a.City, Region: a.Region,
		Postcode: a.Postcode, CountryCode: a.CountryCode, Lat: a.Lat, Lng: a.Lng, PlaceID: a.PlaceID,
	}
}
