// Package sample holds the sample rates of the dev server and the tests. They are not any carrier's prices.
package sample

import (
	"context"
	_ "embed"
	"encoding/csv"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5/pgxpool"
)

//go:embed rate_cards.csv
var rateCardsCSV string

const insertRateCards = `
INSERT INTO rate_cards (mode, country_code, base_vnd, per_kg_vnd, min_grams, transit_min, transit_max, updated_at)
SELECT card->>0, card->>1, (card->>2)::bigint, (card->>3)::bigint, (card->>4)::numeric * 1000,
    (card->>5)::integer, (card->>6)::integer, now()
FROM jsonb_array_elements($1) AS card
WHERE NOT EXISTS (SELECT FROM rate_cards)
ON CONFLICT DO NOTHING`

// SeedRateCards stores the sample rates in a database that has none, so that edits and deletions survive a restart.
func SeedRateCards(ctx context.Context, pool *pgxpool.Pool) error {
	records, err := csv.NewReader(strings.NewReader(rateCardsCSV)).ReadAll()
	if err != nil {
		return fmt.Errorf("parse rate_cards.csv: %w", err)
	}
	if _, err := pool.Exec(ctx, insertRateCards, records[1:]); err != nil {
		return fmt.Errorf("insert sample rate cards: %w", err)
	}
	return nil
}
