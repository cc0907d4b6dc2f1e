package account

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"guixa/server/internal/account/accountdb"
	"guixa/server/internal/address"
	"guixa/server/internal/api"
)

// uniqueEmailConstraint is PostgreSQL's name for the UNIQUE on users.email.
const uniqueEmailConstraint = "users_email_key"

// account is a user as one session sees it.
type account struct {
	accountdb.User
	needsCurrentPassword bool
}

func (s *Service) getAccount(ctx context.Context, db accountdb.DBTX, sessionID uuid.UUID) (account, error) {
	row, err := accountdb.New(db).GetAccount(ctx, sessionID)
	if errors.Is(err, pgx.ErrNoRows) {
		return account{}, errUnauthenticated
	}
	if err != nil {
		return account{}, fmt.Errorf("get account: %w", err)
	}
	canResetPassword := row.PasswordResetUntil != nil && row.PasswordResetUntil.After(s.deps.Now())
	return account{User: row.User, needsCurrentPassword: row.User.PasswordHash != nil && !canResetPassword}, nil
}

func (s *Service) getUser(ctx context.Context, db accountdb.DBTX, sessionID uuid.UUID) (api.User, error) {
	current, err := s.getAccount(ctx, db, sessionID)
	if err != nil {
		return api.User{}, err
	}
	defaultAddress, err := address.GetDefaultSender(ctx, db, current.ID)
	if err != nil {
		return api.User{}, err
	}
	return api.User{
		ID:                   current.ID,
		Email:                current.Email,
		EmailVerified:        current.EmailVerified,
		FullName:             current.FullName,
		Phone:                current.Phone,
		Company:              current.Company,
		Role:                 current.Role,
		Language:             current.Language,
		DefaultAddressID:     current.DefaultAddressID.UUID,
		DefaultAddress:       defaultAddress,
		HasPassword:          current.PasswordHash != nil,
		NeedsCurrentPassword: current.needsCurrentPassword,
		CreatedAt:            current.CreatedAt,
	}, nil
}

// updateAccount runs update in a transaction and returns the changed user.
// It reads the session after locking the user, so a session that is revoked meanwhile changes nothing.
func (s *Service) updateAccount(
	ctx context.Context, principal Principal, operation string, update func(tx pgx.Tx, current account) error,
) (api.User, error) {
	var user api.User
	err := pgx.BeginFunc(ctx, s.deps.Pool, func(tx pgx.Tx) error {
		if err := accountdb.New(tx).LockUser(ctx, principal.UserID); err != nil {
			return err
		}
		current, err := s.getAccount(ctx, tx, principal.SessionID)
		if err != nil {
			return err
		}
		if err := update(tx, current); err != nil {
			return err
		}
		user, err = s.getUser(ctx, tx, principal.SessionID)
		return err
	})
	if err != nil {
		return api.User{}, fmt.Errorf("%s of user %s: %w", operation, principal.UserID, err)
	}
	return user, nil
}
