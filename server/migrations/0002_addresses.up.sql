CREATE TABLE addresses (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('sender', 'receiver')),
    -- Equal for every spelling of one receiver. It is empty for the default sender, so a user has at most one.
    fingerprint text NOT NULL CHECK ((fingerprint = '') = (kind = 'sender')),
    label text NOT NULL,
    contact_name text NOT NULL,
    phone text NOT NULL,
    line text NOT NULL,
    line2 text NOT NULL,
    city text NOT NULL,
    region text NOT NULL,
    postcode text NOT NULL,
    country_code text NOT NULL CHECK ((country_code = 'VN') = (kind = 'sender')),
    -- Both are 0 when the position is unknown.
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    place_id text NOT NULL,
    use_count bigint NOT NULL DEFAULT 1,
    last_used_at timestamptz NOT NULL,
    CONSTRAINT addresses_fingerprint_key UNIQUE (user_id, fingerprint)
);

CREATE INDEX addresses_receivers_idx ON addresses (user_id, use_count DESC, last_used_at DESC, id DESC)
WHERE kind = 'receiver';

ALTER TABLE users ADD COLUMN default_address_id uuid REFERENCES addresses ON DELETE SET NULL;

CREATE INDEX users_default_address_idx ON users (default_address_id) WHERE default_address_id IS NOT NULL;
