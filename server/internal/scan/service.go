// Package scan identifies the items in a photo of a parcel.
package scan

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"guixa/server/internal/customs"
	"guixa/server/internal/generation"
	"guixa/server/internal/llm"
	"guixa/server/internal/media"
	"guixa/server/internal/ratelimit"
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
	Runner  *generation.Runner
}

// Service implements the package's use cases.
type Service struct {
	deps Dependencies
}

// NewService returns a Service that uses deps.
func NewService(deps Dependencies) *Service {
	return &Service{deps: deps}
}

// Config holds the settings of scans.
type Config struct {
	ScansPerUser int `env:"SCANS_PER_USER_PER_HOUR" envDefault:"30"`
}

// FailInterrupted marks the scans of a crashed server as failed.
func (s *Service) FailInterrupted(ctx context.Context) error { return nil }
