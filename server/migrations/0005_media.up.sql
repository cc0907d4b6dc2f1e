CREATE TABLE media (
    image_path text PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL
);

CREATE INDEX media_user_id_idx ON media (user_id);
