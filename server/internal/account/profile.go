package account

import (
	"context"

	"github.com/jackc/pgx/v5"

	"guixa/server/internal/account/accountdb"
	"guixa/server/internal/api"
)

// GetProfile returns the caller.
func (s *Service) GetProfile(ctx context.Context, principal Principal) (api.User, error) {
	return s.getUser(ctx, s.deps.Pool, principal.SessionID)
}

// SetLanguage sets the language of the caller's notifications.
func (s *Service) SetLanguage(ctx context.Context, principal Principal, input api.LanguageInput) (api.User, error) {
	return s.updateAccount(ctx, principal, "set language", func(tx pgx.Tx, current account) error {
		return accountdb.New(tx).SetLanguage(ctx, accountdb.SetLanguageParams{ID: current.ID, Language: input.Language})
	})
}
