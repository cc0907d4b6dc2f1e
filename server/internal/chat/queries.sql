-- name: InsertChat :exec
INSERT INTO chats (id, user_id, scan_id, updated_at) VALUES (@id, @user_id, @scan_id, @updated_at)
ON CONFLICT (id) DO NOTHING;

-- name: GetChat :one
SELECT * FROM chat_summaries WHERE id = @id AND user_id = @user_id;

-- name: ListChats :many
SELECT * FROM chat_summaries
WHERE user_id = @user_id AND message_count > 0 AND (updated_at, id) < (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY updated_at DESC, id DESC
LIMIT @row_limit;

-- name: DeleteChat :one
WITH deleted AS (DELETE FROM chats WHERE chats.id = @id AND chats.user_id = @user_id RETURNING chats.id)
SELECT ARRAY(
    SELECT image_path FROM message_images JOIN messages ON messages.id = message_images.message_id
    WHERE messages.chat_id = deleted.id
)::text[] AS image_paths
FROM deleted;

-- name: DeleteEmptyChats :exec
DELETE FROM chats WHERE message_count = 0 AND updated_at < @created_before;

-- name: LockChat :one
SELECT * FROM chats WHERE id = @id AND user_id = @user_id FOR NO KEY UPDATE;

-- name: UpdateChat :exec
UPDATE chats SET title = @title, message_count = @message_count, updated_at = @updated_at
WHERE id = @id AND user_id = @user_id;

-- name: ListMessages :many
SELECT sqlc.embed(messages), ARRAY(
    SELECT image_path FROM message_images WHERE message_id = messages.id ORDER BY message_images.sequence_number
)::text[] AS image_paths
FROM messages JOIN chats ON chats.id = messages.chat_id
WHERE chats.id = @chat_id AND chats.user_id = @user_id AND messages.sequence_number < @before_sequence_number
ORDER BY messages.sequence_number DESC
LIMIT @row_limit;

-- name: GetQuestion :one
SELECT sqlc.embed(messages), ARRAY(
    SELECT image_path FROM message_images WHERE message_id = messages.id ORDER BY message_images.sequence_number
)::text[] AS image_paths
FROM messages
WHERE messages.id = @id AND messages.chat_id = @chat_id AND messages.role = 'user';

-- name: GetReply :one
SELECT * FROM messages WHERE reply_to_id = @question_id::uuid;

-- name: InsertQuestion :one
INSERT INTO messages (id, chat_id, sequence_number, role, text, created_at)
VALUES (@id, @chat_id, @sequence_number, 'user', @text, @created_at)
RETURNING *;

-- name: AttachImages :execrows
INSERT INTO message_images (message_id, sequence_number, image_path)
SELECT @message_id, array_position(@image_paths::text[], media.image_path), media.image_path
FROM media
WHERE media.user_id = @user_id AND media.image_path = ANY(@image_paths::text[]);

-- name: InsertReply :one
INSERT INTO messages (id, chat_id, sequence_number, role, reply_to_id, lease_expires_at, created_at)
VALUES (@id, @chat_id, @sequence_number, 'assistant', @reply_to_id, now() + @lease_duration::interval, @created_at)
RETURNING *;

-- name: RestartReply :one
UPDATE messages
SET attempt = attempt + 1, text = '', cards = '[]', error_code = '', lease_expires_at = now() + @lease_duration::interval
WHERE id = @id AND chat_id = @chat_id
RETURNING *;

-- name: SaveReplyAttempt :execrows
UPDATE messages
SET text = @text, cards = @cards, error_code = @error_code,
    lease_expires_at = CASE WHEN @is_running::boolean THEN now() + @lease_duration::interval END
WHERE id = @id AND attempt = @attempt AND status = 'streaming';

-- name: FailInterruptedReplies :exec
UPDATE messages SET lease_expires_at = NULL, error_code = 'interrupted' WHERE lease_expires_at < now();
