CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE CHECK (email = lower(email)),
    email_verified boolean NOT NULL DEFAULT false,
    -- NULL for an account that signs in only with codes.
    password_hash bytea,
    full_name text NOT NULL DEFAULT '',
    phone text NOT NULL DEFAULT '',
    company text NOT NULL DEFAULT '',
    role text NOT NULL DEFAULT 'sender' CHECK (role IN ('sender', 'staff')),
    language text NOT NULL DEFAULT 'vi' CHECK (language IN ('vi', 'en')),
    created_at timestamptz NOT NULL
);

CREATE INDEX users_staff_idx ON users (id) WHERE role = 'staff';

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    push_token text UNIQUE,
    push_platform text CHECK (push_platform IN ('ios', 'android')),
    -- Until this time, a session that began with a code may replace the password without the current one.
    password_reset_until timestamptz,
    expires_at timestamptz NOT NULL,
    CHECK ((push_token IS NULL) = (push_platform IS NULL))
);

CREATE INDEX sessions_user_id_idx ON sessions (user_id);
CREATE INDEX sessions_expires_at_idx ON sessions (expires_at);

-- An address has one code at a time, whether or not it has an account.
CREATE TABLE one_time_codes (
    email text PRIMARY KEY,
    -- The user who asked to move to this address. NULL for a sign-in code.
    requester_id uuid REFERENCES users ON DELETE CASCADE,
    code_hash bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);

CREATE INDEX one_time_codes_requester_id_idx ON one_time_codes (requester_id);
CREATE INDEX one_time_codes_expires_at_idx ON one_time_codes (expires_at);
