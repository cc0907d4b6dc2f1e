-- A row is a category rule or an item rule, and leaves the other column empty.
CREATE TABLE customs_rules (
    scope text NOT NULL CHECK (scope ~ '^([A-Z]{2}|all)$'),
    item_kind text NOT NULL,
    category text NOT NULL,
    verdict text NOT NULL CHECK (verdict IN ('allowed', 'restricted', 'prohibited')),
    note_vi text NOT NULL,
    note_en text NOT NULL,
    authority text NOT NULL,
    source_url text NOT NULL,
    -- The import changes only 'bundled' rows. A 'deleted' row stays, so that the import cannot restore its rule.
    state text NOT NULL CHECK (state IN ('bundled', 'edited', 'deleted')),
    updated_at timestamptz NOT NULL,
    updated_by uuid REFERENCES users ON DELETE SET NULL,
    PRIMARY KEY (scope, item_kind, category),
    CHECK ((item_kind = '') <> (category = '')),
    CHECK (scope <> 'all' OR category = '')
);

CREATE INDEX customs_rules_updated_by_idx ON customs_rules (updated_by) WHERE updated_by IS NOT NULL;
