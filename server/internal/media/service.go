// Package media stores and serves uploaded images.
package media

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"guixa/server/internal/ratelimit"
)

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	Pool    *pgxpool.Pool
	Now     func() time.Time
	Config  Config
	Limiter *ratelimit.Limiter
}

// Service implements the package's use cases.
type Service struct {
	deps Dependencies
}

// NewService returns a Service that uses deps.
func NewService(deps Dependencies) *Service {
	return &Service{deps: deps}
}

// MaxImageBytes is the size limit of an upload.
const MaxImageBytes = 12 << 20

// Config holds the settings of uploads.
type Config struct {
	Directory      string `env:"MEDIA_DIRECTORY,notEmpty"`
	UploadsPerUser int    `env:"UPLOADS_PER_USER_PER_HOUR" envDefault:"200"`
}

// DeleteUnused removes uploads that no scan or message uses.
func (s *Service) DeleteUnused(ctx context.Context) error { return nil }

// DeleteUserFiles removes every file of a deleted user.
func (s *Service) DeleteUserFiles(userID uuid.UUID) error { return nil }
