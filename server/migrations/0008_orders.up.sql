-- An order holds copies of its addresses and of the chosen option, so that nothing edited or deleted later alters it.
CREATE TABLE orders (
    id uuid PRIMARY KEY,
    code text NOT NULL UNIQUE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- Tells a repeated booking from another one with the same id.
    request_hash bytea NOT NULL,
    status text NOT NULL CHECK (status IN (
        'submitted', 'reviewing', 'confirmed', 'picked_up', 'in_transit', 'customs', 'delivered', 'cancelled'
    )),
    -- Not a foreign key: the quote is deleted once it expires.
    quote_id uuid NOT NULL,
    mode text NOT NULL CHECK (mode IN ('air', 'express', 'sea')),
    weight_kg double precision NOT NULL,
    packages integer NOT NULL,
    dimensions_cm jsonb,
    chargeable_kg double precision NOT NULL,
    transit_min integer NOT NULL,
    transit_max integer NOT NULL,
    estimated_vnd bigint NOT NULL CHECK (estimated_vnd > 0),
    confirmed_vnd bigint CHECK (confirmed_vnd > 0),
    sender jsonb NOT NULL,
    receiver jsonb NOT NULL,
    receiver_address_id uuid REFERENCES addresses ON DELETE SET NULL,
    goods_description text NOT NULL,
    scan_id uuid REFERENCES cargo_scans ON DELETE SET NULL,
    flagged_items jsonb NOT NULL DEFAULT '[]',
    declaration jsonb,
    carrier text NOT NULL DEFAULT '',
    tracking_number text NOT NULL DEFAULT '',
    tracking_token text,
    -- Two lines of folded text: the code and the receiver, then the sender.
    search_text text NOT NULL,
    created_at timestamptz NOT NULL
);

-- The included columns let lists filter without reading the table.
CREATE INDEX orders_user_id_idx ON orders (user_id, created_at, id) INCLUDE (status, receiver_address_id, search_text);
CREATE INDEX orders_status_idx ON orders (status, created_at, id) INCLUDE (search_text);
CREATE INDEX orders_created_at_idx ON orders (created_at, id) INCLUDE (search_text);
CREATE INDEX orders_receiver_address_id_idx ON orders (receiver_address_id) WHERE receiver_address_id IS NOT NULL;
CREATE INDEX orders_scan_id_idx ON orders (scan_id) WHERE scan_id IS NOT NULL;
CREATE UNIQUE INDEX orders_tracking_token_idx ON orders (tracking_token) WHERE tracking_token IS NOT NULL;

CREATE TABLE status_events (
    id bigint GENERATED ALWAYS AS IDENTITY,
    order_id uuid NOT NULL REFERENCES orders ON DELETE CASCADE,
    status text NOT NULL,
    note text NOT NULL DEFAULT '',
    confirmed_vnd bigint,
    by_user_id uuid REFERENCES users ON DELETE SET NULL,
    at timestamptz NOT NULL,
    PRIMARY KEY (order_id, id)
);

CREATE INDEX status_events_by_user_id_idx ON status_events (by_user_id);

CREATE VIEW orders_with_events AS
SELECT id, code, user_id, status, quote_id, mode, weight_kg, packages, dimensions_cm, chargeable_kg,
    transit_min, transit_max, estimated_vnd, coalesce(confirmed_vnd, 0)::bigint AS confirmed_vnd,
    sender, receiver, receiver_address_id, goods_description, scan_id, flagged_items, declaration,
    carrier, tracking_number, tracking_token, created_at,
    (
        SELECT json_strip_nulls(json_agg(json_build_object(
            'status', e.status, 'note', nullif(e.note, ''), 'confirmed_vnd', e.confirmed_vnd, 'at', e.at
        ) ORDER BY e.id))
        FROM status_events e
        WHERE e.order_id = orders.id
    )::json AS events
FROM orders;

CREATE TABLE order_code_counters (
    day date PRIMARY KEY,
    last_number integer NOT NULL
);

-- Substring search. pg_trgm does not suit codes and phone numbers: there are only 1,000 trigrams of digits,
-- so each lookup reads a fixed share of the table. Substrings of five characters stay selective.
CREATE FUNCTION to_ngram_vector(value text) RETURNS tsvector
LANGUAGE sql IMMUTABLE STRICT AS $$
    SELECT array_to_tsvector(array_agg(substr(value, start, 5))) FROM generate_series(1, length(value)) AS start
$$;

-- Requires every n-gram of term, or an n-gram that starts with a shorter term. The cast to text quotes each one.
CREATE FUNCTION to_ngram_query(term text) RETURNS tsquery
LANGUAGE sql IMMUTABLE STRICT AS $$
    SELECT (
        string_agg(array_to_tsvector(ARRAY[substr(term, start, 5)])::text, ' & ')
        || CASE WHEN length(term) < 5 THEN ':*' ELSE '' END
    )::tsquery
    FROM generate_series(1, greatest(length(term) - 4, 1)) AS start
$$;

-- Every search reads the whole pending list, so it is kept short.
CREATE INDEX orders_search_idx ON orders USING gin (to_ngram_vector(search_text)) WITH (gin_pending_list_limit = 128);

-- The number of orders in a status is the sum of its rows. A transaction updates a row that no other has locked,
-- or adds one, so none ever waits, and a status has as many rows as it has had concurrent writers.
CREATE TABLE order_counts (
    id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    status text NOT NULL,
    order_count bigint NOT NULL
) WITH (fillfactor = 20);

CREATE FUNCTION add_order_count(counted_status text, difference bigint) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
    UPDATE order_counts SET order_count = order_count + difference
    WHERE id = (SELECT id FROM order_counts WHERE status = counted_status LIMIT 1 FOR UPDATE SKIP LOCKED);
    IF NOT FOUND THEN
        INSERT INTO order_counts (status, order_count) VALUES (counted_status, difference);
    END IF;
END
$$;

CREATE FUNCTION update_order_counts() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP <> 'INSERT' THEN
        PERFORM add_order_count(status, -count(*)) FROM old_orders GROUP BY status;
    END IF;
    IF TG_OP <> 'DELETE' THEN
        PERFORM add_order_count(status, count(*)) FROM new_orders GROUP BY status;
    END IF;
    RETURN NULL;
END
$$;

CREATE TRIGGER count_inserted_orders AFTER INSERT ON orders
REFERENCING NEW TABLE AS new_orders EXECUTE FUNCTION update_order_counts();

CREATE TRIGGER count_updated_orders AFTER UPDATE ON orders
REFERENCING OLD TABLE AS old_orders NEW TABLE AS new_orders EXECUTE FUNCTION update_order_counts();

CREATE TRIGGER count_deleted_orders AFTER DELETE ON orders
REFERENCING OLD TABLE AS old_orders EXECUTE FUNCTION update_order_counts();
