CREATE TABLE rate_cards (
    country_code text NOT NULL CHECK (country_code ~ '^[A-Z]{2}$' AND country_code <> 'VN'),
    mode text NOT NULL CHECK (mode IN ('air', 'express', 'sea')),
    base_vnd bigint NOT NULL CHECK (base_vnd BETWEEN 0 AND 1000000000),
    per_kg_vnd bigint NOT NULL CHECK (per_kg_vnd BETWEEN 1 AND 100000000),
    min_grams integer NOT NULL CHECK (min_grams BETWEEN 0 AND 1000000),
    transit_min integer NOT NULL CHECK (transit_min >= 1),
    transit_max integer NOT NULL CHECK (transit_max >= transit_min),
    updated_at timestamptz NOT NULL,
    updated_by uuid REFERENCES users ON DELETE SET NULL,
    PRIMARY KEY (country_code, mode)
);

CREATE INDEX rate_cards_updated_by_idx ON rate_cards (updated_by);

CREATE TABLE quotes (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    destination_code text NOT NULL,
    weight_kg double precision NOT NULL CHECK (weight_kg BETWEEN 0.1 AND 1000),
    packages integer NOT NULL CHECK (packages BETWEEN 1 AND 50),
    -- Length, width and height of one package; NULL when the sender gave none.
    dimensions_cm jsonb,
    options jsonb NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE INDEX quotes_user_id_idx ON quotes (user_id);
CREATE INDEX quotes_created_at_idx ON quotes (created_at);
