-- name: ListDestinationRateCards :many
-- The alphabetical order of the modes is the order of a quote's options: air, express, sea.
SELECT * FROM rate_cards WHERE country_code = $1 ORDER BY mode;

-- name: ListServedCountries :many
SELECT DISTINCT country_code FROM rate_cards ORDER BY country_code;

-- name: ListRateCards :many
SELECT sqlc.embed(rate_cards), coalesce(nullif(users.full_name, ''), users.email, '')::text AS author_name
FROM rate_cards
LEFT JOIN users ON users.id = rate_cards.updated_by
ORDER BY country_code, mode;

-- name: SaveRateCard :one
INSERT INTO rate_cards (country_code, mode, base_vnd, per_kg_vnd, min_grams, transit_min, transit_max, updated_at, updated_by)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
ON CONFLICT (country_code, mode) DO UPDATE
SET base_vnd = excluded.base_vnd, per_kg_vnd = excluded.per_kg_vnd, min_grams = excluded.min_grams,
    transit_min = excluded.transit_min, transit_max = excluded.transit_max,
    updated_at = excluded.updated_at, updated_by = excluded.updated_by
RETURNING sqlc.embed(rate_cards),
    (SELECT coalesce(nullif(full_name, ''), email) FROM users WHERE id = rate_cards.updated_by)::text AS author_name;

-- name: DeleteRateCard :exec
DELETE FROM rate_cards WHERE country_code = $1 AND mode = $2;

-- name: InsertQuote :exec
INSERT INTO quotes (id, user_id, destination_code, weight_kg, packages, dimensions_cm, options, created_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8);

-- name: GetQuote :one
SELECT * FROM quotes WHERE id = $1 AND user_id = $2 AND created_at > @created_after;

-- name: DeleteQuotes :exec
DELETE FROM quotes WHERE created_at <= @created_until;
