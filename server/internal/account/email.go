package account

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"guixa/server/internal/account/accountdb"
	"guixa/server/internal/api"
	"guixa/server/internal/postgres"
	"guixa/server/internal/problem"
)

// passwordResetTimeout is how long after a code sign-in a new password needs no current one.
const passwordResetTimeout = 15 * time.Minute

var errEmailTaken = problem.InvalidField("email", api.FieldErrorCodeEmailTaken)

// RequestCode mails a code that signs in, signs up or verifies the address.
func (s *Service) RequestCode(ctx context.Context, client Client, input api.EmailInput) (api.CodeReceipt, error) {
	return s.sendCode(ctx, client, input.Email, uuid.NullUUID{})
}

// VerifyCode signs in with a code, creating the account if needed. When the principal,
// which may be the zero value, already has this address, it only verifies the address.
func (s *Service) VerifyCode(ctx context.Context, principal Principal, client Client, input api.CodeInput) (api.Session, error) {
	code, err := s.matchCode(ctx, client, input, uuid.NullUUID{})
	if err != nil {
		return api.Session{}, err
	}
	if principal != (Principal{}) {
		current, err := s.getAccount(ctx, s.deps.Pool, principal.SessionID)
		if err != nil {
			return api.Session{}, err
		}
		if current.Email == code.email {
			return s.verifyOwnEmail(ctx, principal, code)
		}
	}
	return s.signInWithCode(ctx, client, code)
}

func (s *Service) verifyOwnEmail(ctx context.Context, principal Principal, code matchedCode) (api.Session, error) {
	user, err := s.setEmail(ctx, principal, code)
	if err != nil {
		return api.Session{}, err
	}
	return s.buildSession(principal.SessionID, user)
}

func (s *Service) signInWithCode(ctx context.Context, client Client, code matchedCode) (api.Session, error) {
	if err := s.clearPasswordAttempts(ctx, code.email); err != nil {
		return api.Session{}, err
	}
	now := s.deps.Now()
	var isPasswordRevoked bool
	session, err := s.startSession(ctx, new(now.Add(passwordResetTimeout)), func(queries *accountdb.Queries) (uuid.UUID, error) {
		user, err := queries.LockOrCreateUser(ctx, accountdb.LockOrCreateUserParams{
			ID: uuid.New(), Email: code.email, Language: client.Language, CreatedAt: now,
		})
		if err != nil {
			return uuid.Nil, err
		}
		// Whoever signed up with this address never proved it, and may not be its owner.
		if !user.EmailVerified {
			isPasswordRevoked = user.PasswordHash != nil
			if err := replaceCredentials(ctx, queries, Principal{UserID: user.ID}, nil); err != nil {
				return uuid.Nil, err
			}
		}
		return user.ID, code.redeem(ctx, queries, user.ID)
	})
	if err != nil {
		return api.Session{}, err
	}
	session.PasswordRevoked = isPasswordRevoked
	return session, nil
}

// RequestEmailChangeCode mails a code that only the caller can use, and only to move to that address.
// A taken address is reported by ChangeEmail, to someone who has proved that it is theirs.
func (s *Service) RequestEmailChangeCode(ctx context.Context, userID uuid.UUID, client Client, input api.EmailInput) (api.CodeReceipt, error) {
	return s.sendCode(ctx, client, input.Email, uuid.NullUUID{UUID: userID, Valid: true})
}

// ChangeEmail moves the caller's account to the address that received the code.
func (s *Service) ChangeEmail(ctx context.Context, principal Principal, client Client, input api.CodeInput) (api.User, error) {
	code, err := s.matchCode(ctx, client, input, uuid.NullUUID{UUID: principal.UserID, Valid: true})
	if err != nil {
		return api.User{}, err
	}
	return s.setEmail(ctx, principal, code)
}

func (s *Service) setEmail(ctx context.Context, principal Principal, code matchedCode) (api.User, error) {
	user, err := s.updateAccount(ctx, principal, "set email", func(tx pgx.Tx, current account) error {
		queries := accountdb.New(tx)
		if err := code.redeem(ctx, queries, current.ID); err != nil {
			return err
		}
		// A code for the previous address would now create an empty account.
		return queries.DeleteCode(ctx, current.Email)
	})
	if postgres.ViolatesConstraint(err, uniqueEmailConstraint) {
		return api.User{}, errEmailTaken
	}
	return user, err
}
