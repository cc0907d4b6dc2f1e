package account

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"golang.org/x/crypto/bcrypt"

	"guixa/server/internal/account/accountdb"
	"guixa/server/internal/api"
	"guixa/server/internal/postgres"
	"guixa/server/internal/problem"
)

var errInvalidCredentials = problem.New(api.ErrorCodeInvalidCredentials, "email and password match no account")

// SignUp creates an unverified account and mails it a code.
func (s *Service) SignUp(ctx context.Context, client Client, credentials api.Credentials) (api.Session, error) {
	email, fields := parseEmail(credentials.Email)
	password := parseNewPassword(&fields, credentials.Password)
	if err := fields.Err(); err != nil {
		return api.Session{}, err
	}
	if err := s.countSignIn(ctx, client); err != nil {
		return api.Session{}, err
	}
	passwordHash, err := s.hashPassword(password)
	if err != nil {
		return api.Session{}, err
	}

	session, err := s.startSession(ctx, nil, func(queries *accountdb.Queries) (uuid.UUID, error) {
		return queries.CreateUser(ctx, accountdb.CreateUserParams{
			ID: uuid.New(), Email: email, PasswordHash: passwordHash, Language: client.Language, CreatedAt: s.deps.Now(),
		})
	})
	if postgres.ViolatesConstraint(err, uniqueEmailConstraint) {
		return api.Session{}, errEmailTaken
	}
	if err != nil {
		return api.Session{}, err
	}
	// The account works unverified, and its owner can ask for another code.
	if _, err := s.sendCode(ctx, client, email, uuid.NullUUID{}); err != nil {
		s.deps.Logger.WarnContext(ctx, "signed up without a verification code", "user_id", session.User.ID, "error", err)
	}
	return session, nil
}

// SignIn starts a session with a password.
func (s *Service) SignIn(ctx context.Context, client Client, credentials api.Credentials) (api.Session, error) {
	email, fields := parseEmail(credentials.Email)
	password := parsePassword(&fields, "password", credentials.Password)
	if err := fields.Err(); err != nil {
		return api.Session{}, err
	}
	user, err := s.queries.GetUserByEmail(ctx, email)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return api.Session{}, fmt.Errorf("get user by email: %w", err)
	}
	if err := s.checkPassword(ctx, client, email, user.PasswordHash, password); err != nil {
		return api.Session{}, err
	}

	return s.startSession(ctx, nil, func(queries *accountdb.Queries) (uuid.UUID, error) {
		// The password may have been replaced or revoked during the comparison.
		userID, err := queries.LockUserWithPassword(ctx, accountdb.LockUserWithPasswordParams{ID: user.ID, PasswordHash: user.PasswordHash})
		if errors.Is(err, pgx.ErrNoRows) {
			return uuid.Nil, errInvalidCredentials
		}
		return userID, err
	})
}

// SetPassword replaces the caller's password and revokes their other sessions.
func (s *Service) SetPassword(ctx context.Context, principal Principal, client Client, input api.PasswordInput) (api.User, error) {
	password, err := s.authorizePasswordChange(ctx, principal, client, input)
	if err != nil {
		return api.User{}, err
	}
	passwordHash, err := s.hashPassword(password)
	if err != nil {
		return api.User{}, err
	}
	return s.updateAccount(ctx, principal, "set password", func(tx pgx.Tx, _ account) error {
		queries := accountdb.New(tx)
		if err := queries.EndPasswordReset(ctx, principal.SessionID); err != nil {
			return err
		}
		return replaceCredentials(ctx, queries, principal, passwordHash)
	})
}

// authorizePasswordChange returns the new password, once the current one is proven where it is needed.
func (s *Service) authorizePasswordChange(ctx context.Context, principal Principal, client Client, input api.PasswordInput) ([]byte, error) {
	current, err := s.getAccount(ctx, s.deps.Pool, principal.SessionID)
	if err != nil {
		return nil, err
	}
	var fields problem.Fields
	password := parseNewPassword(&fields, input.Password)
	if !current.needsCurrentPassword {
		return password, fields.Err()
	}

	currentPassword := parsePassword(&fields, "current_password", input.CurrentPassword)
	if err := fields.Err(); err != nil {
		return nil, err
	}
	err = s.checkPassword(ctx, client, current.Email, current.PasswordHash, currentPassword)
	if errors.Is(err, errInvalidCredentials) {
		return nil, problem.InvalidField("current_password", api.FieldErrorCodeWrongPassword)
	}
	return password, err
}

// replaceCredentials stores passwordHash, which may be nil, and revokes every session except the principal's.
func replaceCredentials(ctx context.Context, queries *accountdb.Queries, principal Principal, passwordHash []byte) error {
	if err := queries.SetPasswordHash(ctx, accountdb.SetPasswordHashParams{ID: principal.UserID, PasswordHash: passwordHash}); err != nil {
		return err
	}
	return queries.DeleteOtherSessions(ctx, accountdb.DeleteOtherSessionsParams{UserID: principal.UserID, CurrentSessionID: principal.SessionID})
}

// checkPassword returns errInvalidCredentials unless password matches passwordHash.
// The attempt is counted first, so that parallel guesses cannot exceed the limit.
func (s *Service) checkPassword(ctx context.Context, client Client, email string, passwordHash, password []byte) error {
	if err := s.countSignIn(ctx, client); err != nil {
		return err
	}
	if err := s.deps.Limiter.CountAttempt(ctx, s.limits.passwordsPerEmail, email); err != nil {
		return err
	}
	if passwordHash == nil {
		// Hashing takes as long as a comparison, so the response time does not reveal that there is no account.
		if _, err := s.hashPassword(password); err != nil {
			return err
		}
		return errInvalidCredentials
	}
	if bcrypt.CompareHashAndPassword(passwordHash, password) != nil {
		return errInvalidCredentials
	}
	return s.clearPasswordAttempts(ctx, email)
}

func (s *Service) hashPassword(password []byte) ([]byte, error) {
	passwordHash, err := bcrypt.GenerateFromPassword(password, s.deps.Config.BcryptCost)
	if err != nil {
		return nil, fmt.Errorf("hash password with BCRYPT_COST %d: %w", s.deps.Config.BcryptCost, err)
	}
	return passwordHash, nil
}
