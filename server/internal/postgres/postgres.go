// Package postgres connects to PostgreSQL, migrates it and classifies its errors.
package postgres

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
)

const connectTimeout = 3 * time.Second

// Connect opens a pool and checks that the database answers.
func Connect(ctx context.Context, databaseURL string, poolSize int32) (*pgxpool.Pool, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	config.MaxConns = poolSize
	config.AfterConnect = registerJSONCodecs
	config.ConnConfig.ConnectTimeout = connectTimeout
	// After a failover, an idle connection to the old host is replaced instead of awaited.
	config.PingTimeout = connectTimeout

	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	return pool, nil
}
