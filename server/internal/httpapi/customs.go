package httpapi

import (
	"context"

	"guixa/server/internal/api"
	"guixa/server/internal/customs"
)

// CheckCustoms implements GET /customs/check.
func (s *Server) CheckCustoms(ctx context.Context, request api.CheckCustomsRequestObject) (api.CheckCustomsResponseObject, error) {
	items, err := s.Customs.CheckTypedList(ctx, request.Params.DestinationCode, request.Params.Q, getLanguage(ctx))
	return api.CheckCustoms200JSONResponse{Items: items}, err
}

// SuggestItems implements GET /customs/suggestions.
func (s *Server) SuggestItems(ctx context.Context, request api.SuggestItemsRequestObject) (api.SuggestItemsResponseObject, error) {
	return api.SuggestItems200JSONResponse{Items: customs.SuggestItems(request.Params.Q, getLanguage(ctx))}, nil
}
