package httpapi

import (
	"context"

	"guixa/server/internal/api"
	"guixa/server/internal/problem"
	"guixa/server/internal/tracking"
)

// GetTrackingPage implements GET /track/{token}.
func (s *Server) GetTrackingPage(ctx context.Context, request api.GetTrackingPageRequestObject) (api.GetTrackingPageResponseObject, error) {
	language := api.Language(request.Params.Lang)
	if !language.Valid() {
		language = getLanguage(ctx)
	}
	order, err := s.Orders.GetByTrackingToken(ctx, request.Token)
	if problem.GetCode(err) == api.ErrorCodeNotFound {
		return tracking.NewNotFoundPage(language), nil
	}
	return tracking.NewPage(order, language), err
}
