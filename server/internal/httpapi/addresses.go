package httpapi

import (
	"context"

	"guixa/server/internal/address"
	"guixa/server/internal/address/paste"
	"guixa/server/internal/api"
	"guixa/server/internal/page"
)

// ListAddresses implements GET /addresses.
func (s *Server) ListAddresses(ctx context.Context, request api.ListAddressesRequestObject) (api.ListAddressesResponseObject, error) {
	addresses, err := s.Addresses.List(ctx, getUserID(ctx), page.Request{Cursor: request.Params.Cursor, Limit: request.Params.Limit})
	return api.ListAddresses200JSONResponse(addresses), err
}

// SaveAddress implements POST /addresses.
func (s *Server) SaveAddress(ctx context.Context, request api.SaveAddressRequestObject) (api.SaveAddressResponseObject, error) {
	saved, err := s.Addresses.Save(ctx, getUserID(ctx), *request.Body)
	return api.SaveAddress201JSONResponse(saved), err
}

// UpdateAddress implements PUT /addresses/{id}.
func (s *Server) UpdateAddress(ctx context.Context, request api.UpdateAddressRequestObject) (api.UpdateAddressResponseObject, error) {
	saved, err := s.Addresses.Update(ctx, getUserID(ctx), request.ID, *request.Body)
	return api.UpdateAddress200JSONResponse(saved), err
}

// DeleteAddress implements DELETE /addresses/{id}.
func (s *Server) DeleteAddress(ctx context.Context, request api.DeleteAddressRequestObject) (api.DeleteAddressResponseObject, error) {
	return api.DeleteAddress204Response{}, s.Addresses.Delete(ctx, getUserID(ctx), request.ID)
}

// ValidateAddress implements POST /addresses/validate.
func (s *Server) ValidateAddress(_ context.Context, request api.ValidateAddressRequestObject) (api.ValidateAddressResponseObject, error) {
	normalized, fields := address.Normalize(*request.Body)
	return api.ValidateAddress200JSONResponse(normalized), fields.Err()
}

// ParseAddress implements POST /addresses/parse.
func (s *Server) ParseAddress(_ context.Context, request api.ParseAddressRequestObject) (api.ParseAddressResponseObject, error) {
	return api.ParseAddress200JSONResponse(paste.Parse(s.Places, request.Body.Text, request.Body.CountryCode)), nil
}
