package httpapi

import (
	"context"

	"guixa/server/internal/api"
)

// GetProfile implements GET /me.
func (s *Server) GetProfile(ctx context.Context, _ api.GetProfileRequestObject) (api.GetProfileResponseObject, error) {
	user, err := s.Accounts.GetProfile(ctx, getPrincipal(ctx))
	return api.GetProfile200JSONResponse(user), err
}

// UpdateProfile implements PUT /me.
func (s *Server) UpdateProfile(ctx context.Context, request api.UpdateProfileRequestObject) (api.UpdateProfileResponseObject, error) {
	user, err := s.Accounts.UpdateProfile(ctx, getPrincipal(ctx), *request.Body)
	return api.UpdateProfile200JSONResponse(user), err
}

// DeleteAccount implements DELETE /me.
func (s *Server) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	return api.DeleteAccount204Response{}, s.Accounts.DeleteAccount(ctx, getPrincipal(ctx))
}

// SetLanguage implements PUT /me/language.
func (s *Server) SetLanguage(ctx context.Context, request api.SetLanguageRequestObject) (api.SetLanguageResponseObject, error) {
	user, err := s.Accounts.SetLanguage(ctx, getPrincipal(ctx), *request.Body)
	return api.SetLanguage200JSONResponse(user), err
}

// SetPassword implements PUT /me/password.
func (s *Server) SetPassword(ctx context.Context, request api.SetPasswordRequestObject) (api.SetPasswordResponseObject, error) {
	user, err := s.Accounts.SetPassword(ctx, getPrincipal(ctx), s.getClient(ctx), *request.Body)
	return api.SetPassword200JSONResponse(user), err
}

// RequestEmailChangeCode implements POST /me/email/code.
func (s *Server) RequestEmailChangeCode(ctx context.Context, request api.RequestEmailChangeCodeRequestObject) (api.RequestEmailChangeCodeResponseObject, error) {
	receipt, err := s.Accounts.RequestEmailChangeCode(ctx, getUserID(ctx), s.getClient(ctx), *request.Body)
	return api.RequestEmailChangeCode200JSONResponse(receipt), err
}

// ChangeEmail implements PUT /me/email.
func (s *Server) ChangeEmail(ctx context.Context, request api.ChangeEmailRequestObject) (api.ChangeEmailResponseObject, error) {
	user, err := s.Accounts.ChangeEmail(ctx, getPrincipal(ctx), s.getClient(ctx), *request.Body)
	return api.ChangeEmail200JSONResponse(user), err
}

// SetPushToken implements PUT /me/push-token.
func (s *Server) SetPushToken(ctx context.Context, request api.SetPushTokenRequestObject) (api.SetPushTokenResponseObject, error) {
	user, err := s.Accounts.SetPushToken(ctx, getPrincipal(ctx), *request.Body)
	return api.SetPushToken200JSONResponse(user), err
}
