package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"golang.org/x/sync/errgroup"

	"guixa/server/internal/application"
	"guixa/server/internal/config"
	"guixa/server/internal/jobs"
	"guixa/server/internal/mail"
	"guixa/server/internal/place"
	"guixa/server/internal/postgres"
	"guixa/server/internal/push"
)

type productionSettings struct {
	config.Server
	Mail mail.Config
	Push push.Config
}

func serve(ctx context.Context, environment map[string]string) error {
	settings, err := config.Parse[productionSettings](environment)
	if err != nil {
		return err
	}
	if err := settings.Validate(); err != nil {
		return err
	}
	if err := postgres.Migrate(settings.Database.URL); err != nil {
		return err
	}
	adapters, err := buildAdapters(ctx, settings)
	if err != nil {
		return err
	}
	defer adapters.Pool.Close()
	defer adapters.Redis.Close()

	app, err := application.New(ctx, settings.Server, adapters)
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDR: %w", err)
	}
	adapters.Logger.InfoContext(ctx, "listening", "address", listener.Addr().String())

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return app.Serve(ctx, listener) })
	if settings.MetricsAddress != "" {
		group.Go(func() error { return serveMetrics(ctx, settings.MetricsAddress, app.Metrics) })
	}
	return group.Wait()
}

func buildAdapters(ctx context.Context, settings productionSettings) (application.Adapters, error) {
	adapters := application.Adapters{Logger: slog.New(slog.NewJSONHandler(os.Stdout, nil)), Now: time.Now}
	jobs.SetRedisLogger(adapters.Logger)
	var err error
	if adapters.Mail, err = mail.NewSMTPSender(settings.Mail); err != nil {
		return adapters, err
	}
	if adapters.Push, err = push.NewSender(settings.Push); err != nil {
		return adapters, err
	}
	if adapters.Places, err = place.LoadIndex(); err != nil {
		return adapters, err
	}
	if adapters.Redis, err = jobs.NewRedisClient(settings.RedisURL); err != nil {
		return adapters, err
	}
	adapters.Pool, err = postgres.Connect(ctx, settings.Database.URL, settings.Database.PoolSize)
	return adapters, err
}

func serveMetrics(ctx context.Context, address string, metrics prometheus.Gatherer) error {
	routes := http.NewServeMux()
	routes.Handle("GET /metrics", promhttp.HandlerFor(metrics, promhttp.HandlerOpts{}))
	server := &http.Server{Addr: address, Handler: routes, ReadHeaderTimeout: 10 * time.Second}
	context.AfterFunc(ctx, func() { _ = server.Close() })
	if err := server.ListenAndServe(); !errors.Is(err, http.ErrServerClosed) {
		return fmt.Errorf("serve metrics on METRICS_ADDR: %w", err)
	}
	return nil
}
