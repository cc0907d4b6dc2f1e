// Package account signs users in and keeps their profiles.
package account

import (
	"context"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"guixa/server/internal/api"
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

// Service implements the package's use cases.
type Service struct {
	deps Dependencies
}

// NewService returns a Service that uses deps.
func NewService(deps Dependencies) *Service {
	return &Service{deps: deps}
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

// Principal is the caller of a request.
type Principal struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
	Role      api.Role
}

// Authenticate returns the owner of token.
func (s *Service) Authenticate(ctx context.Context, token string) (Principal, error) {
	panic("unimplemented")
}

// GrantStaff makes the account with this verified address a consultant.
func GrantStaff(ctx context.Context, pool *pgxpool.Pool, email string) error { panic("unimplemented") }

// DeleteExpired removes expired codes and sessions.
func (s *Service) DeleteExpired(ctx context.Context) error { return nil }
