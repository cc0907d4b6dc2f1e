// Package ratelimit counts attempts in Redis, so that a limit holds across servers.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"

	"guixa/server/internal/api"
	"guixa/server/internal/problem"
)

// Limit allows a number of attempts an hour for each subject.
type Limit struct {
	// Name separates this limit's counters from those of the others.
	Name    string
	PerHour int
	// Code is reported when the limit is reached.
	Code api.ErrorCode
}

// Limiter enforces limits.
type Limiter struct {
	limiter *redis_rate.Limiter
}

// NewLimiter returns a Limiter that counts in client.
func NewLimiter(client *redis.Client) *Limiter {
	return &Limiter{limiter: redis_rate.NewLimiter(client)}
}

// CountAttempt records one attempt by subject, or refuses it.
// It also refuses while Redis is down, so that an outage does not disable the limit.
func (l *Limiter) CountAttempt(ctx context.Context, limit Limit, subject string) error {
	result, err := l.limiter.Allow(ctx, buildKey(limit, subject), redis_rate.PerHour(limit.PerHour))
	if err != nil {
		return wrapStoreError(err)
	}
	if result.Allowed == 0 {
		return &problem.Error{
			Code:       limit.Code,
			Detail:     fmt.Sprintf("limit %s allows %d attempts an hour", limit.Name, limit.PerHour),
			RetryAfter: result.RetryAfter + time.Second,
		}
	}
	return nil
}

// ResetAttempts deletes the counter of subject.
func (l *Limiter) ResetAttempts(ctx context.Context, limit Limit, subject string) error {
	if err := l.limiter.Reset(ctx, buildKey(limit, subject)); err != nil {
		return wrapStoreError(err)
	}
	return nil
}

// buildKey hashes subject, which keeps e-mail and IP addresses out of Redis.
func buildKey(limit Limit, subject string) string {
	return fmt.Sprintf("%s:%x", limit.Name, sha256.Sum256([]byte(subject)))
}

func wrapStoreError(err error) error {
	return problem.Wrap(err, api.ErrorCodeServiceUnavailable, "the rate limit store is unreachable")
}
