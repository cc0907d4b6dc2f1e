// Package account signs users in and keeps their profiles.
package account

//go:generate go tool -modfile=../../tools/go.mod sqlc generate

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"guixa/server/internal/account/accountdb"
	"guixa/server/internal/mail"
	"guixa/server/internal/media"
	"guixa/server/internal/notification"
	"guixa/server/internal/order"
	"guixa/server/internal/ratelimit"
)

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	Pool          *pgxpool.Pool
	Now           func() time.Time
	Config        Config
	Limiter       *ratelimit.Limiter
	Logger        *slog.Logger
	Mail          mail.Sender
	Media         *media.Service
	Notifications *notification.Service
	Orders        *order.Service
}

// Config holds the settings of accounts.
type Config struct {
	JWTSecret       string `env:"JWT_SECRET,notEmpty"`
	BcryptCost      int    `env:"BCRYPT_COST" envDefault:"12"`
	SignInsPerEmail int    `env:"SIGN_INS_PER_EMAIL_PER_HOUR" envDefault:"10"`
	SignInsPerIP    int    `env:"SIGN_INS_PER_IP_PER_HOUR" envDefault:"200"`
	CodesPerEmail   int    `env:"CODES_PER_EMAIL_PER_HOUR" envDefault:"5"`
	CodesPerIP      int    `env:"CODES_PER_IP_PER_HOUR" envDefault:"100"`
}

// Service implements the package's use cases.
type Service struct {
	deps    Dependencies
	queries *accountdb.Queries
	limits  limits
}

// NewService returns a Service that uses deps.
func NewService(deps Dependencies) *Service {
	return &Service{deps: deps, queries: accountdb.New(deps.Pool), limits: newLimits(deps.Config)}
}

// GrantStaff makes the account with this verified address a consultant.
func GrantStaff(ctx context.Context, pool *pgxpool.Pool, rawEmail string) error {
	email, fields := parseEmail(rawEmail)
	if err := fields.Err(); err != nil {
		return err
	}
	rowCount, err := accountdb.New(pool).GrantStaff(ctx, email)
	if err != nil {
		return fmt.Errorf("grant staff role: %w", err)
	}
	if rowCount == 0 {
		return fmt.Errorf("no account has verified the address %s; its owner must first enter a one-time code in the app", email)
	}
	return nil
}

// DeleteExpired removes expired codes and sessions.
func (s *Service) DeleteExpired(ctx context.Context) error {
	if err := s.queries.DeleteExpiredCodes(ctx, s.deps.Now()); err != nil {
		return fmt.Errorf("delete expired codes: %w", err)
	}
	if err := s.queries.DeleteExpiredSessions(ctx, s.deps.Now()); err != nil {
		return fmt.Errorf("delete expired sessions: %w", err)
	}
	return nil
}
