CREATE TABLE cargo_scans (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    destination_code text NOT NULL,
    -- Deferred, so that deleting a user can cascade to media and scans in either order.
    image_path text NOT NULL REFERENCES media DEFERRABLE INITIALLY DEFERRED,
    findings jsonb NOT NULL DEFAULT '[]',
    -- Package generation describes attempt, lease_expires_at and error_code.
    attempt integer NOT NULL DEFAULT 1,
    lease_expires_at timestamptz,
    error_code text NOT NULL DEFAULT '',
    status text NOT NULL GENERATED ALWAYS AS (
        CASE WHEN lease_expires_at IS NOT NULL THEN 'analysing' WHEN error_code <> '' THEN 'failed' ELSE 'done' END
    ) STORED,
    created_at timestamptz NOT NULL
);

CREATE INDEX cargo_scans_user_idx ON cargo_scans (user_id, created_at, id);
CREATE INDEX cargo_scans_destination_idx ON cargo_scans (user_id, destination_code, created_at, id);
CREATE INDEX cargo_scans_image_path_idx ON cargo_scans (image_path);
CREATE INDEX cargo_scans_lease_idx ON cargo_scans (lease_expires_at) WHERE lease_expires_at IS NOT NULL;
