package httpapi

import (
	"context"

	"guixa/server/internal/api"
	"guixa/server/internal/place"
)

// ListDestinations implements GET /destinations.
func (s *Server) ListDestinations(ctx context.Context, _ api.ListDestinationsRequestObject) (api.ListDestinationsResponseObject, error) {
	servedCountries, err := s.Quotes.ListServedCountries(ctx)
	return api.ListDestinations200JSONResponse(place.ListDestinations(servedCountries)), err
}

// SearchPlaces implements GET /places.
func (s *Server) SearchPlaces(_ context.Context, request api.SearchPlacesRequestObject) (api.SearchPlacesResponseObject, error) {
	return api.SearchPlaces200JSONResponse(s.Places.Search(request.Params.Q, request.Params.CountryCode)), nil
}
