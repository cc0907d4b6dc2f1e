// Package application connects the services to each other and runs them.
// The production and dev entries differ only in the Adapters that they hand in.
package application

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/redis/go-redis/v9"

	"guixa/server/internal/account"
	"guixa/server/internal/address"
	"guixa/server/internal/chat"
	"guixa/server/internal/config"
	"guixa/server/internal/customs"
	"guixa/server/internal/generation"
	"guixa/server/internal/httpapi"
	"guixa/server/internal/jobs"
	"guixa/server/internal/live"
	"guixa/server/internal/llm"
	"guixa/server/internal/mail"
	"guixa/server/internal/media"
	"guixa/server/internal/notification"
	"guixa/server/internal/order"
	"guixa/server/internal/place"
	"guixa/server/internal/push"
	"guixa/server/internal/quote"
	"guixa/server/internal/ratelimit"
	"guixa/server/internal/scan"
)

// Adapters are the connections to everything outside the process.
type Adapters struct {
	Pool   *pgxpool.Pool
	Redis  *redis.Client
	Mail   mail.Sender
	Push   push.Sender
	Places *place.Index
	Logger *slog.Logger
	Now    func() time.Time
}

// Application is a server that is ready to serve.
type Application struct {
	// Handler serves the API. An entry may wrap it before calling Serve.
	Handler  http.Handler
	Metrics  *prometheus.Registry
	Services *httpapi.Server

	queue  *jobs.Queue
	runner *generation.Runner
}

// New builds the services on a migrated database.
func New(ctx context.Context, settings config.Server, adapters Adapters) (*Application, error) {
	a := &Application{
		Metrics: prometheus.NewRegistry(),
		queue:   jobs.NewQueue(adapters.Redis, adapters.Logger),
		runner:  generation.NewRunner(adapters.Logger),
	}
	a.Metrics.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	a.Services = a.buildServices(settings, adapters)
	a.scheduleMaintenance()

	if err := a.Services.Customs.ImportBundledRules(ctx); err != nil {
		return nil, fmt.Errorf("import bundled customs rules: %w", err)
	}
	var err error
	a.Handler, err = httpapi.NewHandler(a.Services)
	return a, err
}

func (a *Application) buildServices(settings config.Server, adapters Adapters) *httpapi.Server {
	pool, now, logger := adapters.Pool, adapters.Now, adapters.Logger
	limiter := ratelimit.NewLimiter(adapters.Redis)
	model := llm.NewClient(settings.Model)

	s := &httpapi.Server{
		Live:           live.NewHub(adapters.Redis, logger),
		Places:         adapters.Places,
		Pool:           pool,
		Logger:         logger,
		Metrics:        a.Metrics,
		TrustedProxies: settings.TrustedProxies,
	}
	s.Addresses = address.NewService(address.Dependencies{Pool: pool, Now: now})
	s.Customs = customs.NewService(customs.Dependencies{Pool: pool, Now: now})
	s.Quotes = quote.NewService(quote.Dependencies{Pool: pool, Now: now})
	s.Media = media.NewService(media.Dependencies{Pool: pool, Now: now, Config: settings.Media, Limiter: limiter})
	s.Notifications = notification.NewService(notification.Dependencies{
		Pool: pool, Now: now, Jobs: a.queue, Live: s.Live, Logger: logger, Push: adapters.Push,
	})
	s.Scans = scan.NewService(scan.Dependencies{
		Pool: pool, Now: now, Config: settings.Scan, Limiter: limiter, Model: model, Runner: a.runner,
		Customs: s.Customs, Media: s.Media,
	})
	s.Chats = chat.NewService(chat.Dependencies{
		Pool: pool, Now: now, Config: settings.Chat, Limiter: limiter, Model: model, Runner: a.runner,
		Customs: s.Customs, Media: s.Media, Quotes: s.Quotes, Scans: s.Scans,
	})
	s.Orders = order.NewService(order.Dependencies{
		Pool: pool, Now: now, PublicBaseURL: settings.PublicBaseURL,
		Customs: s.Customs, Notifications: s.Notifications, Quotes: s.Quotes, Scans: s.Scans,
	})
	s.Accounts = account.NewService(account.Dependencies{
		Pool: pool, Now: now, Config: settings.Account, Limiter: limiter, Logger: logger, Mail: adapters.Mail,
		Media: s.Media, Notifications: s.Notifications, Orders: s.Orders,
	})
	return s
}

func (a *Application) scheduleMaintenance() {
	const (
		recoveryInterval = 10 * time.Second
		cleanupInterval  = 15 * time.Minute
		// volumeScanInterval is long, because the task lists every file of the media volume.
		volumeScanInterval = 6 * time.Hour
	)
	s := a.Services
	a.queue.Schedule("enqueue_undelivered_notifications", recoveryInterval, s.Notifications.EnqueueUndelivered)
	a.queue.Schedule("close_revoked_streams", recoveryInterval, s.Notifications.CloseRevokedStreams)
	a.queue.Schedule("fail_interrupted_scans", recoveryInterval, s.Scans.FailInterrupted)
	a.queue.Schedule("fail_interrupted_replies", recoveryInterval, s.Chats.FailInterrupted)
	a.queue.Schedule("delete_expired_credentials", cleanupInterval, s.Accounts.DeleteExpired)
	a.queue.Schedule("delete_unused_media", cleanupInterval, s.Media.DeleteUnused)
	a.queue.Schedule("delete_expired_quotes", cleanupInterval, s.Quotes.DeleteExpired)
	a.queue.Schedule("delete_empty_chats", cleanupInterval, s.Chats.DeleteEmpty)
	a.queue.Schedule("delete_orphaned_files", volumeScanInterval, s.Media.DeleteOrphanedFiles)
}
