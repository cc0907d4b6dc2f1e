-- name: UpsertAddress :one
-- A repeated save takes the newest spelling, and keeps the label unless it brings one.
INSERT INTO addresses (
    user_id, kind, fingerprint, label, contact_name, phone, line, line2, city, region, postcode, country_code,
    lat, lng, place_id, last_used_at
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16)
ON CONFLICT (user_id, fingerprint) DO UPDATE SET
    label = coalesce(nullif(excluded.label, ''), addresses.label),
    contact_name = excluded.contact_name, phone = excluded.phone, line = excluded.line, line2 = excluded.line2,
    city = excluded.city, region = excluded.region, postcode = excluded.postcode,
    lat = excluded.lat, lng = excluded.lng, place_id = excluded.place_id,
    use_count = addresses.use_count + 1, last_used_at = excluded.last_used_at
RETURNING *;

-- name: ListReceivers :many
SELECT * FROM addresses
WHERE user_id = @user_id AND kind = 'receiver'
    AND (use_count, last_used_at, id) < (@cursor_use_count::bigint, @cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY use_count DESC, last_used_at DESC, id DESC
LIMIT @row_limit;

-- name: UpdateReceiver :one
UPDATE addresses SET
    fingerprint = $3, label = $4, contact_name = $5, phone = $6, line = $7, line2 = $8, city = $9, region = $10,
    postcode = $11, country_code = $12, lat = $13, lng = $14, place_id = $15
WHERE id = $1 AND user_id = $2 AND kind = 'receiver'
RETURNING *;

-- name: DeleteReceiver :execrows
DELETE FROM addresses WHERE id = $1 AND user_id = $2 AND kind = 'receiver';

-- name: GetDefaultSender :one
SELECT * FROM addresses WHERE user_id = $1 AND fingerprint = '';

-- name: DeleteDefaultSender :exec
DELETE FROM addresses WHERE user_id = $1 AND fingerprint = '';

-- name: SetDefaultAddressID :exec
UPDATE users SET default_address_id = @address_id::uuid WHERE id = @user_id;
