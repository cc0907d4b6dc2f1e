-- name: GetBooking :one
SELECT user_id, request_hash FROM orders WHERE id = $1;

-- name: AllocateCodeNumber :one
-- Runs as its own transaction, which does not wait for the disk, so the counter is locked only briefly.
-- The booking's later commit flushes this write too.
INSERT INTO order_code_counters (day, last_number)
SELECT @day, 1 FROM set_config('synchronous_commit', 'off', true)
ON CONFLICT (day) DO UPDATE SET last_number = order_code_counters.last_number + 1
RETURNING last_number;

-- name: InsertOrder :exec
WITH inserted AS (
    INSERT INTO orders (
        id, code, user_id, request_hash, status, quote_id, mode, weight_kg, packages, dimensions_cm, chargeable_kg,
        transit_min, transit_max, estimated_vnd, sender, receiver, receiver_address_id, goods_description, scan_id,
        flagged_items, declaration, search_text, created_at
    )
    VALUES ($1, $2, $3, $4, 'submitted', $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20, $21, $22)
    RETURNING id, status, user_id, created_at
)
INSERT INTO status_events (order_id, status, by_user_id, at)
SELECT id, status, user_id, created_at FROM inserted;

-- name: GetOwnOrder :one
SELECT * FROM orders_with_events WHERE id = $1 AND user_id = $2;

-- name: GetOrderWithCustomer :one
SELECT sqlc.embed(o), users.full_name, users.email, users.phone, users.company
FROM orders_with_events o
JOIN users ON users.id = o.user_id
WHERE o.id = $1;

-- name: GetTrackedOrder :one
SELECT * FROM orders_with_events WHERE tracking_token = @token::text;

-- name: LockOrder :exec
-- Read the order in a later statement: this one would not see the events of a transaction that it waited for.
SELECT FROM orders WHERE id = $1 FOR NO KEY UPDATE;

-- name: LockOwnOrder :exec
SELECT FROM orders WHERE id = $1 AND user_id = $2 FOR NO KEY UPDATE;

-- name: LockOpenOrders :many
SELECT id, code, status FROM orders
WHERE user_id = $1 AND status NOT IN ('delivered', 'cancelled')
ORDER BY created_at, id
FOR NO KEY UPDATE;

-- name: CancelOrders :exec
WITH cancelled AS (
    UPDATE orders SET status = 'cancelled'
    WHERE orders.user_id = @user_id AND orders.id = ANY(@ids::uuid[])
    RETURNING id, status, user_id
)
INSERT INTO status_events (order_id, status, by_user_id, at)
SELECT id, status, user_id, @at FROM cancelled;

-- name: UpdateOrder :exec
WITH updated AS (
    UPDATE orders
    SET status = @status, confirmed_vnd = coalesce(nullif(@new_price_vnd::bigint, 0), confirmed_vnd),
        carrier = @carrier, tracking_number = @tracking_number
    WHERE orders.id = @id
    RETURNING id, status
)
INSERT INTO status_events (order_id, status, note, confirmed_vnd, by_user_id, at)
SELECT id, status, @note, nullif(@new_price_vnd::bigint, 0), @author_id::uuid, @at FROM updated
WHERE @has_event::boolean;

-- name: SetTrackingToken :exec
UPDATE orders SET tracking_token = @token::text WHERE id = @id AND user_id = @user_id AND tracking_token IS NULL;

-- name: ClearTrackingToken :execrows
UPDATE orders SET tracking_token = NULL WHERE id = $1 AND user_id = $2;

-- name: ListOwnOrders :many
-- orders_user_id_idx includes every filtered column, so each combination of filters has the same plan.
SELECT o.*
FROM (
    SELECT id FROM orders
    WHERE orders.user_id = @user_id
        AND (orders.created_at, orders.id) < (@before_time::timestamptz, @before_id::uuid)
        AND (@status::text = '' OR orders.status = @status::text)
        AND (sqlc.narg(receiver_address_id)::uuid IS NULL OR orders.receiver_address_id = sqlc.narg(receiver_address_id)::uuid)
        AND search_text LIKE @pattern::text
    ORDER BY orders.created_at DESC, orders.id DESC
    LIMIT @row_limit::integer
) page
JOIN orders_with_events o USING (id)
ORDER BY o.created_at DESC, o.id DESC;

-- name: ListSubmittedOrders :many
SELECT * FROM orders_with_events
WHERE status = 'submitted' AND (created_at, id) > (@after_time::timestamptz, @after_id::uuid)
ORDER BY created_at, id
LIMIT @row_limit::integer;

-- name: ListOrdersInStatuses :many
SELECT * FROM orders_with_events
WHERE id = ANY(ARRAY(
    SELECT newest.id
    FROM unnest(@statuses::text[]) AS listed_status,
        LATERAL (
            SELECT id, created_at FROM orders
            WHERE orders.status = listed_status
                AND (orders.created_at, orders.id) < (@before_time::timestamptz, @before_id::uuid)
            ORDER BY orders.created_at DESC, orders.id DESC
            LIMIT @row_limit::integer
        ) newest
    ORDER BY newest.created_at DESC, newest.id DESC
    LIMIT @row_limit::integer
))
ORDER BY created_at DESC, id DESC;

-- name: SearchOrders :many
-- A common term fills the page from the newest 15,000 index entries. One that does not is rare, so orders_search_idx
-- yields few rows to sort; a status with fewer entries has been read whole. CASE runs only the subqueries that it needs.
WITH newest AS NOT MATERIALIZED (
    (
        SELECT id, created_at, search_text FROM orders
        WHERE @status::text = '' AND (created_at, id) < (@before_time::timestamptz, @before_id::uuid)
        ORDER BY created_at DESC, id DESC
        LIMIT 15000
    ) UNION ALL (
        SELECT id, created_at, search_text FROM orders
        WHERE status = @status::text AND (created_at, id) < (@before_time::timestamptz, @before_id::uuid)
        ORDER BY created_at DESC, id DESC
        LIMIT 15000
    )
), newest_matches AS (
    SELECT id FROM newest
    WHERE search_text LIKE @pattern::text
    ORDER BY created_at DESC, id DESC
    LIMIT @row_limit::integer
), all_matches AS (
    SELECT id, created_at, status, search_text FROM orders
    WHERE to_ngram_vector(search_text) @@ (SELECT to_ngram_query(@term::text))
    OFFSET 0 -- Keeps the planner on orders_search_idx, without storing every match as MATERIALIZED would.
)
SELECT * FROM orders_with_events
WHERE id = ANY(CASE
    WHEN (SELECT count(*) FROM newest_matches) = @row_limit::integer
        OR (@status::text <> '' AND (SELECT count(*) FROM newest) < 15000)
    THEN ARRAY(SELECT id FROM newest_matches)
    ELSE ARRAY(
        SELECT m.id FROM all_matches m
        WHERE m.search_text LIKE @pattern::text AND @status::text IN ('', m.status)
            AND (m.created_at, m.id) < (@before_time::timestamptz, @before_id::uuid)
        ORDER BY m.created_at DESC, m.id DESC
        LIMIT @row_limit::integer
    )
END)
ORDER BY created_at DESC, id DESC;

-- name: CountOrders :many
SELECT status, sum(order_count)::bigint AS order_count FROM order_counts GROUP BY status;
