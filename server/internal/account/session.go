package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"guixa/server/internal/account/accountdb"
	"guixa/server/internal/api"
	"guixa/server/internal/problem"
	"guixa/server/internal/text"
)

const (
	// sessionIdleTimeout is how long an unused session lasts.
	sessionIdleTimeout = 90 * 24 * time.Hour
	// sessionRenewalInterval limits a session in use to one write a day.
	sessionRenewalInterval = 24 * time.Hour
	// authenticationTimeout ends a request early when PostgreSQL hangs. Uploads and streams have no other deadline.
	authenticationTimeout = 10 * time.Second
)

var (
	errUnauthenticated = problem.New(api.ErrorCodeUnauthenticated, "the bearer token is missing, invalid, expired or revoked")

	tokenParser = jwt.NewParser(jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}))
)

// Principal is the caller of a request.
type Principal struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
	Role      api.Role
}

// Authenticate returns the owner of token. The token only names a session row,
// so sign-out, deletion and role changes apply to the next request.
func (s *Service) Authenticate(ctx context.Context, token string) (Principal, error) {
	sessionID, err := s.parseToken(token)
	if err != nil {
		return Principal{}, errUnauthenticated
	}
	ctx, cancel := context.WithTimeout(ctx, authenticationTimeout)
	defer cancel()
	session, err := s.queries.GetSession(ctx, sessionID)
	if errors.Is(err, pgx.ErrNoRows) {
		return Principal{}, errUnauthenticated
	}
	if err != nil {
		return Principal{}, fmt.Errorf("get session: %w", err)
	}

	now := s.deps.Now()
	if !session.ExpiresAt.After(now) {
		return Principal{}, errUnauthenticated
	}
	if expiresAt := now.Add(sessionIdleTimeout); expiresAt.Sub(session.ExpiresAt) > sessionRenewalInterval {
		if err := s.queries.RenewSession(ctx, accountdb.RenewSessionParams{ID: sessionID, ExpiresAt: expiresAt}); err != nil {
			return Principal{}, fmt.Errorf("renew session of user %s: %w", session.UserID, err)
		}
	}
	return Principal{UserID: session.UserID, SessionID: sessionID, Role: session.Role}, nil
}

// SignOut revokes the caller's session, and with it the push token.
func (s *Service) SignOut(ctx context.Context, principal Principal) error {
	if err := s.queries.DeleteSession(ctx, principal.SessionID); err != nil {
		return fmt.Errorf("delete session of user %s: %w", principal.UserID, err)
	}
	return nil
}

// SetPushToken moves a device's token to the caller's session,
// so that a shared phone stops receiving the previous user's notifications.
func (s *Service) SetPushToken(ctx context.Context, principal Principal, input api.PushTokenInput) (api.User, error) {
	token := text.Clean(input.Token)
	if token == "" {
		return api.User{}, problem.InvalidField("token", api.FieldErrorCodeRequired)
	}
	return s.updateAccount(ctx, principal, "set push token", func(tx pgx.Tx, _ account) error {
		queries := accountdb.New(tx)
		// Without the lock, two sessions that claim one token at once would violate its unique index.
		if err := queries.LockPushToken(ctx, token); err != nil {
			return err
		}
		if err := queries.DetachPushToken(ctx, token); err != nil {
			return err
		}
		return queries.AttachPushToken(ctx, accountdb.AttachPushTokenParams{
			ID: principal.SessionID, PushToken: token, PushPlatform: string(input.Platform),
		})
	})
}

// startSession creates a session for the user that identifyUser returns, in the same transaction.
func (s *Service) startSession(
	ctx context.Context, passwordResetUntil *time.Time, identifyUser func(queries *accountdb.Queries) (uuid.UUID, error),
) (api.Session, error) {
	sessionID := uuid.New()
	var user api.User
	err := pgx.BeginFunc(ctx, s.deps.Pool, func(tx pgx.Tx) error {
		queries := accountdb.New(tx)
		userID, err := identifyUser(queries)
		if err != nil {
			return err
		}
		err = queries.CreateSession(ctx, accountdb.CreateSessionParams{
			ID: sessionID, UserID: userID, PasswordResetUntil: passwordResetUntil, ExpiresAt: s.deps.Now().Add(sessionIdleTimeout),
		})
		if err != nil {
			return err
		}
		user, err = s.getUser(ctx, tx, sessionID)
		return err
	})
	if err != nil {
		return api.Session{}, fmt.Errorf("start session: %w", err)
	}
	return s.buildSession(sessionID, user)
}

// buildSession signs a token without an expiry, because the session row holds one that moves with use.
func (s *Service) buildSession(sessionID uuid.UUID, user api.User) (api.Session, error) {
	claims := jwt.RegisteredClaims{ID: sessionID.String()}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(s.deps.Config.JWTSecret))
	if err != nil {
		return api.Session{}, fmt.Errorf("sign token of user %s: %w", user.ID, err)
	}
	return api.Session{Token: token, User: user}, nil
}

func (s *Service) parseToken(token string) (sessionID uuid.UUID, err error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return []byte(s.deps.Config.JWTSecret), nil }
	if _, err := tokenParser.ParseWithClaims(token, &claims, getKey); err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.ID)
}
