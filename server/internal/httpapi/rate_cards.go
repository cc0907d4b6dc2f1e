package httpapi

import (
	"context"

	"guixa/server/internal/api"
	"guixa/server/internal/quote"
)

// ListRateCards implements GET /staff/rate-cards.
func (s *Server) ListRateCards(ctx context.Context, _ api.ListRateCardsRequestObject) (api.ListRateCardsResponseObject, error) {
	cards, err := s.Quotes.ListRateCards(ctx)
	return api.ListRateCards200JSONResponse{Items: cards}, err
}

// PreviewRateCard implements POST /staff/rate-cards/preview.
func (s *Server) PreviewRateCard(_ context.Context, request api.PreviewRateCardRequestObject) (api.PreviewRateCardResponseObject, error) {
	return api.PreviewRateCard200JSONResponse{Items: quote.PreviewPrices(*request.Body)}, nil
}

// SaveRateCard implements PUT /staff/rate-cards/{country_code}/{mode}.
func (s *Server) SaveRateCard(ctx context.Context, request api.SaveRateCardRequestObject) (api.SaveRateCardResponseObject, error) {
	card, err := s.Quotes.SaveRateCard(ctx, getUserID(ctx), request.CountryCodeParameter, request.ModeParameter, *request.Body)
	return api.SaveRateCard200JSONResponse(card), err
}

// DeleteRateCard implements DELETE /staff/rate-cards/{country_code}/{mode}.
func (s *Server) DeleteRateCard(ctx context.Context, request api.DeleteRateCardRequestObject) (api.DeleteRateCardResponseObject, error) {
	return api.DeleteRateCard204Response{}, s.Quotes.DeleteRateCard(ctx, request.CountryCodeParameter, request.ModeParameter)
}
