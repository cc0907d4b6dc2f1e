package order

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"regexp"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"guixa/server/internal/api"
	"guixa/server/internal/order/orderdb"
	"guixa/server/internal/problem"
)

// tokenPattern is the alphabet of rand.Text. It keeps bytes that PostgreSQL refuses out of the lookup.
var tokenPattern = regexp.MustCompile(`^[A-Z2-7]+$`)

// CreateTrackingLink gives the user's order a tracking_url, unless it has one.
func (s *Service) CreateTrackingLink(ctx context.Context, userID, id uuid.UUID, language api.Language) (api.Order, error) {
	if err := s.queries.SetTrackingToken(ctx, orderdb.SetTrackingTokenParams{ID: id, UserID: userID, Token: rand.Text()}); err != nil {
		return api.Order{}, fmt.Errorf("set tracking token of order %s: %w", id, err)
	}
	return s.Get(ctx, userID, id, language)
}

// RevokeTrackingLink invalidates the tracking_url of the user's order, if it has one.
func (s *Service) RevokeTrackingLink(ctx context.Context, userID, id uuid.UUID) error {
	rowCount, err := s.queries.ClearTrackingToken(ctx, orderdb.ClearTrackingTokenParams{ID: id, UserID: userID})
	if err != nil {
		return fmt.Errorf("clear tracking token of order %s: %w", id, err)
	}
	if rowCount == 0 {
		return problem.NotFound("order", id)
	}
	return nil
}

// GetByTrackingToken returns the whole order of a tracking link; the caller chooses what is public.
func (s *Service) GetByTrackingToken(ctx context.Context, token string) (api.Order, error) {
	errUnknownToken := problem.New(api.ErrorCodeNotFound, "tracking token is unknown or revoked")
	if !tokenPattern.MatchString(token) {
		return api.Order{}, errUnknownToken
	}
	row, err := s.queries.GetTrackedOrder(ctx, token)
	if errors.Is(err, pgx.ErrNoRows) {
		return api.Order{}, errUnknownToken
	}
	if err != nil {
		return api.Order{}, fmt.Errorf("get order by tracking token: %w", err)
	}
	return s.convertOrder(row, api.LanguageVi), nil
}
