package account

import (
	"context"

	"github.com/jackc/pgx/v5"

	"guixa/server/internal/account/accountdb"
	"guixa/server/internal/address"
	"guixa/server/internal/api"
	"guixa/server/internal/phone"
	"guixa/server/internal/place"
	"guixa/server/internal/problem"
	"guixa/server/internal/text"
)

// GetProfile returns the caller.
func (s *Service) GetProfile(ctx context.Context, principal Principal) (api.User, error) {
	return s.getUser(ctx, s.deps.Pool, principal.SessionID)
}

// UpdateProfile replaces the caller's profile. An absent default address removes the stored one.
func (s *Service) UpdateProfile(ctx context.Context, principal Principal, input api.ProfileInput) (api.User, error) {
	profile, err := normalizeProfile(input)
	if err != nil {
		return api.User{}, err
	}
	return s.updateAccount(ctx, principal, "update profile", func(tx pgx.Tx, current account) error {
		if err := address.SetDefaultSender(ctx, tx, current.ID, profile.DefaultAddress, s.deps.Now()); err != nil {
			return err
		}
		return accountdb.New(tx).UpdateProfile(ctx, accountdb.UpdateProfileParams{
			ID: current.ID, FullName: profile.FullName, Phone: profile.Phone, Company: profile.Company,
		})
	})
}

func normalizeProfile(input api.ProfileInput) (api.ProfileInput, error) {
	var fields problem.Fields
	profile := api.ProfileInput{FullName: text.CleanLine(input.FullName), Company: text.CleanLine(input.Company)}
	if profile.FullName == "" {
		fields.Add("full_name", api.FieldErrorCodeRequired)
	}

	number, isValid := phone.Normalize(input.Phone, place.OriginCountry)
	switch {
	case isValid:
		profile.Phone = number
	case text.Clean(input.Phone) == "":
		fields.Add("phone", api.FieldErrorCodeRequired)
	default:
		fields.Add("phone", api.FieldErrorCodeInvalidPhone)
	}

	if input.DefaultAddress != (api.Address{}) {
		var addressFields problem.Fields
		profile.DefaultAddress, addressFields = address.NormalizeSender(input.DefaultAddress)
		fields.AddNested("default_address", addressFields)
	}
	return profile, fields.Err()
}

// SetLanguage sets the language of the caller's notifications.
func (s *Service) SetLanguage(ctx context.Context, principal Principal, input api.LanguageInput) (api.User, error) {
	return s.updateAccount(ctx, principal, "set language", func(tx pgx.Tx, current account) error {
		return accountdb.New(tx).SetLanguage(ctx, accountdb.SetLanguageParams{ID: current.ID, Language: input.Language})
	})
}
