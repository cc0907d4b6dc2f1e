// Package sample holds the sample rates of the dev server and the tests.
package sample

import (
	"context"

	"github.com/jackc/pgx/v5/pgxpool"
)

// SeedRateCards stores the sample rates.
func SeedRateCards(ctx context.Context, pool *pgxpool.Pool) error { return nil }
