package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/redis/go-redis/v9"
)

const (
	// redisTimeout bounds the wait for a stalled Redis.
	redisTimeout = time.Second
	// workerRetryBackoff paces the worker while Redis is down: asynq repeats a failed poll with no delay.
	workerRetryBackoff = 200 * time.Millisecond
)

// NewRedisClient returns a client that fails quickly while Redis is down.
func NewRedisClient(redisURL string) (*redis.Client, error) {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	options.MaxRetries, options.DialerRetries = -1, 1
	options.DialTimeout, options.ReadTimeout = redisTimeout, redisTimeout
	return redis.NewClient(options), nil
}

// newWorkerClient connects to the same database as base, and waits before it reports a failure.
func newWorkerClient(base *redis.Options) *redis.Client {
	return redis.NewClient(&redis.Options{
		Network: base.Network, Addr: base.Addr, TLSConfig: base.TLSConfig,
		Username: base.Username, Password: base.Password, DB: base.DB,
		DialTimeout: redisTimeout, ReadTimeout: redisTimeout, DialerRetries: 1,
		MaxRetries: 1, MinRetryBackoff: workerRetryBackoff, MaxRetryBackoff: workerRetryBackoff,
	})
}

// SetRedisLogger sends the log of go-redis, which is global, to logger. Call it once, before any client exists.
func SetRedisLogger(logger *slog.Logger) {
	redis.SetLogger(libraryLogger{logger.With("library", "go-redis")})
}

// libraryLogger adapts slog to the logger interfaces of asynq and go-redis.
type libraryLogger struct {
	logger *slog.Logger
}

func (l libraryLogger) Debug(values ...any) { l.logger.Debug(fmt.Sprint(values...)) }
func (l libraryLogger) Info(values ...any)  { l.logger.Info(fmt.Sprint(values...)) }
func (l libraryLogger) Warn(values ...any)  { l.logger.Warn(fmt.Sprint(values...)) }
func (l libraryLogger) Error(values ...any) { l.logger.Error(fmt.Sprint(values...)) }
func (l libraryLogger) Fatal(values ...any) { panic(fmt.Sprint(values...)) }

func (l libraryLogger) Printf(ctx context.Context, format string, values ...any) {
	l.logger.WarnContext(ctx, fmt.Sprintf(format, values...))
}
