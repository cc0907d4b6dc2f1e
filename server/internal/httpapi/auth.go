package httpapi

import (
	"context"

	"guixa/server/internal/account"
	"guixa/server/internal/api"
)

// SignUp implements POST /auth/sign-up.
func (s *Server) SignUp(ctx context.Context, request api.SignUpRequestObject) (api.SignUpResponseObject, error) {
	session, err := s.Accounts.SignUp(ctx, s.getClient(ctx), *request.Body)
	return api.SignUp201JSONResponse(session), err
}

// SignIn implements POST /auth/sign-in.
func (s *Server) SignIn(ctx context.Context, request api.SignInRequestObject) (api.SignInResponseObject, error) {
	session, err := s.Accounts.SignIn(ctx, s.getClient(ctx), *request.Body)
	return api.SignIn200JSONResponse(session), err
}

// RequestCode implements POST /auth/code.
func (s *Server) RequestCode(ctx context.Context, request api.RequestCodeRequestObject) (api.RequestCodeResponseObject, error) {
	receipt, err := s.Accounts.RequestCode(ctx, s.getClient(ctx), *request.Body)
	return api.RequestCode200JSONResponse(receipt), err
}

// VerifyCode implements POST /auth/verify.
func (s *Server) VerifyCode(ctx context.Context, request api.VerifyCodeRequestObject) (api.VerifyCodeResponseObject, error) {
	session, err := s.Accounts.VerifyCode(ctx, getPrincipal(ctx), s.getClient(ctx), *request.Body)
	return api.VerifyCode200JSONResponse(session), err
}

// SignOut implements POST /auth/sign-out.
func (s *Server) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, s.Accounts.SignOut(ctx, getPrincipal(ctx))
}

func (s *Server) getClient(ctx context.Context) account.Client {
	return account.Client{IP: s.getClientIP(ctx), Language: getLanguage(ctx)}
}
