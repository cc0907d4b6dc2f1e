CREATE TABLE chats (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    scan_id uuid REFERENCES cargo_scans ON DELETE SET NULL,
    title text NOT NULL DEFAULT '',
    message_count integer NOT NULL DEFAULT 0,
    updated_at timestamptz NOT NULL
);

CREATE INDEX chats_user_idx ON chats (user_id, updated_at, id);
CREATE INDEX chats_scan_id_idx ON chats (scan_id) WHERE scan_id IS NOT NULL;
CREATE INDEX chats_empty_idx ON chats (updated_at) WHERE message_count = 0;

CREATE TABLE messages (
    id uuid PRIMARY KEY,
    chat_id uuid NOT NULL REFERENCES chats ON DELETE CASCADE,
    sequence_number integer NOT NULL,
    role text NOT NULL CHECK (role IN ('user', 'assistant')),
    text text NOT NULL DEFAULT '',
    cards jsonb NOT NULL DEFAULT '[]',
    reply_to_id uuid UNIQUE REFERENCES messages ON DELETE CASCADE,
    -- Package generation describes attempt, lease_expires_at and error_code.
    attempt integer NOT NULL DEFAULT 1,
    lease_expires_at timestamptz,
    error_code text NOT NULL DEFAULT '',
    status text NOT NULL GENERATED ALWAYS AS (
        CASE WHEN lease_expires_at IS NOT NULL THEN 'streaming' WHEN error_code <> '' THEN 'failed' ELSE 'done' END
    ) STORED,
    created_at timestamptz NOT NULL,
    UNIQUE (chat_id, sequence_number),
    CHECK ((role = 'assistant') = (reply_to_id IS NOT NULL))
);

CREATE UNIQUE INDEX messages_one_streaming_reply_idx ON messages (chat_id) WHERE lease_expires_at IS NOT NULL;
CREATE INDEX messages_lease_idx ON messages (lease_expires_at) WHERE lease_expires_at IS NOT NULL;

CREATE TABLE message_images (
    message_id uuid NOT NULL REFERENCES messages ON DELETE CASCADE,
    sequence_number integer NOT NULL,
    -- Deferred, so that deleting a user can cascade to media and messages in either order.
    image_path text NOT NULL REFERENCES media DEFERRABLE INITIALLY DEFERRED,
    PRIMARY KEY (message_id, sequence_number)
);

CREATE INDEX message_images_image_path_idx ON message_images (image_path);

CREATE VIEW chat_summaries AS
SELECT id, user_id, scan_id, title, message_count, updated_at, coalesce((
    SELECT left(messages.text, 400) FROM messages
    WHERE messages.chat_id = chats.id AND messages.text <> ''
    ORDER BY messages.sequence_number DESC
    LIMIT 1
), '')::text AS latest_text
FROM chats;
