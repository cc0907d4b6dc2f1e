package httpapi

import (
	"context"

	"guixa/server/internal/api"
)

// CreateQuote implements POST /quotes.
func (s *Server) CreateQuote(ctx context.Context, request api.CreateQuoteRequestObject) (api.CreateQuoteResponseObject, error) {
	quote, err := s.Quotes.Create(ctx, getUserID(ctx), *request.Body)
	return api.CreateQuote201JSONResponse(quote), err
}
