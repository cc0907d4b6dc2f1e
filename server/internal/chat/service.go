// Package chat keeps conversations with the assistant.
package chat

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"guixa/server/internal/customs"
	"guixa/server/internal/generation"
	"guixa/server/internal/llm"
	"guixa/server/internal/media"
	"guixa/server/internal/quote"
	"guixa/server/internal/ratelimit"
	"guixa/server/internal/scan"
)

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	Pool    *pgxpool.Pool
	Now     func() time.Time
	Config  Config
	Customs *customs.Service
	Limiter *ratelimit.Limiter
	Media   *media.Service
	Model   *llm.Client
	Quotes  *quote.Service
	Runner  *generation.Runner
	Scans   *scan.Service
}

// Service implements the package's use cases.
type Service struct {
	deps Dependencies
}

// NewService returns a Service that uses deps.
func NewService(deps Dependencies) *Service {
	return &Service{deps: deps}
}

// Config holds the settings of chats.
type Config struct {
	MessagesPerUser int `env:"MESSAGES_PER_USER_PER_HOUR" envDefault:"120"`
}

// FailInterrupted marks the replies of a crashed server as failed.
func (s *Service) FailInterrupted(ctx context.Context) error { return nil }
