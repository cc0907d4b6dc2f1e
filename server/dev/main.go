// Command dev runs the API on fakes and sample data. It needs only PostgreSQL.
package main

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"maps"
	"net"
	"net/http/httptest"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/caarlos0/env/v11"

	"guixa/server/dev/fake"
	"guixa/server/internal/application"
	"guixa/server/internal/config"
	"guixa/server/internal/jobs"
	"guixa/server/internal/place"
)

const scanItemDelay = 700 * time.Millisecond

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := serve(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func serve(ctx context.Context) error {
	environment := fake.NewEnvironment()
	maps.Copy(environment, env.ToMap(os.Environ()))

	if environment["REDIS_URL"] == "" {
		redisServer, err := miniredis.Run()
		if err != nil {
			return fmt.Errorf("start miniredis: %w", err)
		}
		defer redisServer.Close()
		environment["REDIS_URL"] = "redis://" + redisServer.Addr()
	}
	if environment["AI_BASE_URL"] == "" {
		modelServer := httptest.NewServer(fake.NewModelServer(scanItemDelay))
		defer modelServer.Close()
		environment["AI_BASE_URL"] = modelServer.URL
	}
	environment["MEDIA_DIRECTORY"] = cmp.Or(environment["MEDIA_DIRECTORY"], ".media")
	environment["PUBLIC_BASE_URL"] = cmp.Or(environment["PUBLIC_BASE_URL"], "http://"+environment["HTTP_ADDR"])

	settings, err := config.Parse[config.Server](environment)
	if err != nil {
		return err
	}
	if err := settings.Validate(); err != nil {
		return err
	}
	return serveSampleData(ctx, settings, environment)
}

func serveSampleData(ctx context.Context, settings config.Server, environment map[string]string) error {
	pool, err := openDatabase(ctx, settings.Database)
	if err != nil {
		return err
	}
	defer pool.Close()
	redisClient, err := jobs.NewRedisClient(settings.RedisURL)
	if err != nil {
		return err
	}
	defer redisClient.Close()
	places, err := place.LoadIndex()
	if err != nil {
		return err
	}

	mailSender, pushSender := fake.NewMailSender(slog.Default()), fake.NewPushSender(slog.Default())
	adapters := application.Adapters{
		Pool: pool, Redis: redisClient, Mail: mailSender, Push: pushSender, Places: places, Now: time.Now,
		// A line for every request would bury the codes and pushes that the fakes print.
		Logger: slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
	}
	if err := useConfiguredSenders(&adapters, environment); err != nil {
		return err
	}
	if err := seedDatabase(ctx, settings, adapters); err != nil {
		return fmt.Errorf("seed the dev database: %w", err)
	}
	app, err := application.New(ctx, settings, adapters)
	if err != nil {
		return err
	}
	app.Handler = addDevRoutes(app.Handler, mailSender, pushSender)

	listener, err := net.Listen("tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDR: %w", err)
	}
	slog.InfoContext(ctx, "listening", "url", "http://"+listener.Addr().String())
	return app.Serve(ctx, listener)
}
