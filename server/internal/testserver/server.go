// Package testserver runs the whole application for a test, on real PostgreSQL and the dev fakes.
package testserver

import (
	"log/slog"
	"net"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guixa/server/dev/fake"
	"guixa/server/dev/sample"
	"guixa/server/internal/application"
	"guixa/server/internal/config"
	"guixa/server/internal/httpapi"
	"guixa/server/internal/jobs"
	"guixa/server/internal/place"
	"guixa/server/internal/postgres/postgrestest"
)

// Server is a running application with a database of its own and the sample rates.
type Server struct {
	URL      string
	Pool     *pgxpool.Pool
	Redis    *miniredis.Miniredis
	Mail     *fake.MailSender
	Push     *fake.PushSender
	Model    *fake.ModelServer
	Clock    *Clock
	Logs     *LogBuffer
	Services *httpapi.Server
	Settings config.Server

	t testing.TB
}

// Option changes the environment or the adapters before the server starts.
type Option func(environment map[string]string, adapters *application.Adapters)

// WithSetting sets one environment variable.
func WithSetting(name, value string) Option {
	return func(environment map[string]string, _ *application.Adapters) { environment[name] = value }
}

var loadPlaces = sync.OnceValues(place.LoadIndex)

// Start runs a server until the test ends.
func Start(t testing.TB, options ...Option) *Server {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	discardLogger := slog.New(slog.DiscardHandler)
	s := &Server{
		URL:   "http://" + listener.Addr().String(),
		Pool:  postgrestest.NewPool(t),
		Redis: miniredis.RunT(t),
		Mail:  fake.NewMailSender(discardLogger),
		Push:  fake.NewPushSender(discardLogger),
		Model: fake.NewModelServer(0),
		Clock: &Clock{},
		Logs:  &LogBuffer{},
		t:     t,
	}
	require.NoError(t, sample.SeedRateCards(t.Context(), s.Pool))

	environment, adapters := s.buildEnvironment(), s.buildAdapters()
	for _, applyOption := range options {
		applyOption(environment, &adapters)
	}
	s.Settings, err = config.Parse[config.Server](environment)
	require.NoError(t, err)
	app, err := application.New(t.Context(), s.Settings, adapters)
	require.NoError(t, err)
	s.Services = app.Services

	stopped := make(chan error)
	go func() { stopped <- app.Serve(t.Context(), listener) }()
	t.Cleanup(func() {
		assert.NoError(t, <-stopped)
		if t.Failed() {
			t.Logf("server log:\n%s", s.Logs)
		}
	})
	return s
}

func (s *Server) buildEnvironment() map[string]string {
	modelServer := httptest.NewServer(s.Model)
	s.t.Cleanup(modelServer.Close)

	environment := fake.NewEnvironment()
	environment["AI_BASE_URL"] = modelServer.URL
	environment["MEDIA_DIRECTORY"] = s.t.TempDir()
	environment["PUBLIC_BASE_URL"] = s.URL
	environment["REDIS_URL"] = "redis://" + s.Redis.Addr()
	return environment
}

func (s *Server) buildAdapters() application.Adapters {
	places, err := loadPlaces()
	require.NoError(s.t, err)
	redisClient, err := jobs.NewRedisClient("redis://" + s.Redis.Addr())
	require.NoError(s.t, err)
	s.t.Cleanup(func() { _ = redisClient.Close() })

	return application.Adapters{
		Pool: s.Pool, Redis: redisClient, Mail: s.Mail, Push: s.Push, Places: places,
		Logger: slog.New(slog.NewTextHandler(s.Logs, nil)), Now: s.Clock.Now,
	}
}
