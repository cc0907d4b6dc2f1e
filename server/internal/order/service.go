// Package order books orders and moves them through their statuses.
package order

import (
	"net/url"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"guixa/server/internal/customs"
	"guixa/server/internal/notification"
	"guixa/server/internal/quote"
	"guixa/server/internal/scan"
)

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	Pool          *pgxpool.Pool
	Now           func() time.Time
	PublicBaseURL url.URL
	Customs       *customs.Service
	Notifications *notification.Service
	Quotes        *quote.Service
	Scans         *scan.Service
}

// Service implements the package's use cases.
type Service struct {
	deps Dependencies
}

// NewService returns a Service that uses deps.
func NewService(deps Dependencies) *Service {
	return &Service{deps: deps}
}
