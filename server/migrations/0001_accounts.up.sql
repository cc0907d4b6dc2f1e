CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    full_name text NOT NULL DEFAULT '',
    phone text NOT NULL DEFAULT '',
    company text NOT NULL DEFAULT '',
    role text NOT NULL DEFAULT 'sender' CHECK (role IN ('sender', 'staff')),
    language text NOT NULL DEFAULT 'vi' CHECK (language IN ('vi', 'en')),
    created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    push_token text UNIQUE,
    push_platform text CHECK (push_platform IN ('ios', 'android')),
    expires_at timestamptz NOT NULL
);
