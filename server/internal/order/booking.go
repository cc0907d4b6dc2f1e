package order

import (
	"bytes"
	"context"
	"crypto/sha256"
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"guixa/server/internal/address"
	"guixa/server/internal/api"
	"guixa/server/internal/locale"
	"guixa/server/internal/notification"
	"guixa/server/internal/order/orderdb"
	"guixa/server/internal/postgres"
	"guixa/server/internal/problem"
)

// Create books a quoted option. Repeating a booking returns its order, whatever became of the quote.
func (s *Service) Create(ctx context.Context, userID uuid.UUID, input api.OrderInput, language api.Language) (api.Order, error) {
	input, err := normalizeInput(input)
	if err != nil {
		return api.Order{}, err
	}
	encodedInput, err := json.Marshal(input)
	if err != nil {
		return api.Order{}, fmt.Errorf("encode booking %s: %w", input.ID, err)
	}
	requestHash := sha256.Sum256(encodedInput)

	booking, err := s.queries.GetBooking(ctx, input.ID)
	if errors.Is(err, pgx.ErrNoRows) {
		var row orderdb.Order
		if row, err = s.bookOrder(ctx, userID, input, requestHash[:]); !postgres.ViolatesConstraint(err, "orders_pkey") {
			return s.convertOrder(row, language), err
		}
		// A concurrent request with this id committed first.
		booking, err = s.queries.GetBooking(ctx, input.ID)
	}
	if err != nil {
		return api.Order{}, wrapReadError(err, input.ID)
	}
	if booking.UserID != userID || !bytes.Equal(booking.RequestHash, requestHash[:]) {
		return api.Order{}, problem.New(api.ErrorCodeOrderIDConflict, "order %s was booked with another request body", input.ID)
	}
	return s.Get(ctx, userID, input.ID, language)
}

func (s *Service) bookOrder(ctx context.Context, userID uuid.UUID, input api.OrderInput, requestHash []byte) (orderdb.Order, error) {
	row, err := s.buildOrder(ctx, userID, input)
	if err != nil {
		return orderdb.Order{}, err
	}
	// The code is allocated after every check, so that a refused booking leaves no gap.
	if row.Code, err = s.allocateCode(ctx, row.CreatedAt); err != nil {
		return orderdb.Order{}, err
	}
	err = s.commitChange(ctx, func(tx pgx.Tx) (notification.Batch, error) {
		if input.SaveAddress {
			addressID, err := address.SaveReceiver(ctx, tx, userID, row.Receiver, row.CreatedAt)
			if err != nil {
				return notification.Batch{}, err
			}
			row.ReceiverAddressID = convertOptionalID(addressID)
		}
		if err := s.queries.WithTx(tx).InsertOrder(ctx, buildInsertParams(row, requestHash)); err != nil {
			return notification.Batch{}, fmt.Errorf("insert order %s: %w", row.ID, err)
		}
		return s.deps.Notifications.RecordNewOrder(ctx, tx, summarizeOrder(row))
	})
	return row, err
}

// buildOrder checks input against its quote and scan, and returns the order without a code.
func (s *Service) buildOrder(ctx context.Context, userID uuid.UUID, input api.OrderInput) (orderdb.Order, error) {
	quote, err := s.deps.Quotes.GetUnexpired(ctx, userID, input.QuoteID)
	if err != nil {
		return orderdb.Order{}, err
	}
	option, err := selectOption(quote, input)
	if err != nil {
		return orderdb.Order{}, err
	}
	flaggedItems, err := s.findFlaggedItems(ctx, userID, input)
	if err != nil {
		return orderdb.Order{}, err
	}
	now := s.getTime()
	row := orderdb.Order{
		ID:               input.ID,
		UserID:           userID,
		Status:           api.OrderStatusSubmitted,
		QuoteID:          quote.ID,
		Mode:             option.Mode,
		WeightKg:         quote.WeightKg,
		Packages:         quote.Packages,
		ChargeableKg:     option.ChargeableKg,
		TransitMin:       option.TransitMin,
		TransitMax:       option.TransitMax,
		EstimatedVND:     option.PriceVND,
		Sender:           input.Sender,
		Receiver:         input.Receiver,
		GoodsDescription: input.GoodsDescription,
		ScanID:           convertOptionalID(input.ScanID),
		FlaggedItems:     flaggedItems,
		Events:           []api.StatusEvent{{Status: api.OrderStatusSubmitted, At: now}},
		CreatedAt:        now,
	}
	if quote.DimensionsCm != (api.Dimensions{}) {
		row.DimensionsCm = &quote.DimensionsCm
	}
	if len(input.Declaration.Lines) > 0 {
		row.Declaration = &input.Declaration
	}
	return row, nil
}

func selectOption(quote api.Quote, input api.OrderInput) (api.QuoteOption, error) {
	if quote.DestinationCode != input.Receiver.CountryCode {
		return api.QuoteOption{}, problem.New(api.ErrorCodeQuoteMismatch,
			"quote %s is for %s, but receiver.country_code is %s", quote.ID, quote.DestinationCode, input.Receiver.CountryCode)
	}
	index := slices.IndexFunc(quote.Options, func(option api.QuoteOption) bool { return option.Mode == input.Mode })
	if index < 0 {
		return api.QuoteOption{}, problem.InvalidField("mode", api.FieldErrorCodeModeUnavailable)
	}
	return quote.Options[index], nil
}

// allocateCode runs outside the booking's transaction, which would otherwise lock the counter that all users share.
func (s *Service) allocateCode(ctx context.Context, now time.Time) (string, error) {
	number, err := s.queries.AllocateCodeNumber(ctx, now.In(locale.OriginZone))
	if err != nil {
		return "", fmt.Errorf("allocate order code: %w", err)
	}
	return formatCode(now, number), nil
}

func formatCode(createdAt time.Time, number int) string {
	return fmt.Sprintf("UC-%s-%04d", createdAt.In(locale.OriginZone).Format("060102"), number)
}

func buildInsertParams(row orderdb.Order, requestHash []byte) orderdb.InsertOrderParams {
	return orderdb.InsertOrderParams{
		ID:                row.ID,
		Code:              row.Code,
		UserID:            row.UserID,
		RequestHash:       requestHash,
		QuoteID:           row.QuoteID,
		Mode:              row.Mode,
		WeightKg:          row.WeightKg,
		Packages:          row.Packages,
		DimensionsCm:      row.DimensionsCm,
		ChargeableKg:      row.ChargeableKg,
		TransitMin:        row.TransitMin,
		TransitMax:        row.TransitMax,
		EstimatedVND:      row.EstimatedVND,
		Sender:            row.Sender,
		Receiver:          row.Receiver,
		ReceiverAddressID: row.ReceiverAddressID,
		GoodsDescription:  row.GoodsDescription,
		ScanID:            row.ScanID,
		FlaggedItems:      row.FlaggedItems,
		Declaration:       row.Declaration,
		SearchText:        buildSearchText(row.Code, row.Receiver, row.Sender),
		CreatedAt:         row.CreatedAt,
	}
}
