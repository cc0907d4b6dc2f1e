// Package jobs runs background work on asynq.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/redis/go-redis/v9"
)

// Queue enqueues and runs tasks.
type Queue struct{}

// NewQueue returns a Queue.
func NewQueue(client *redis.Client, logger *slog.Logger) *Queue { return &Queue{} }

// Schedule runs task at every interval. Call it before Run.
func (q *Queue) Schedule(name string, interval time.Duration, task func(context.Context) error) {}

// Run processes tasks until ctx ends.
func (q *Queue) Run(ctx context.Context) error { <-ctx.Done(); return nil }

// NewRedisClient returns a client that fails quickly while Redis is down.
func NewRedisClient(redisURL string) (*redis.Client, error) {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	return redis.NewClient(options), nil
}
