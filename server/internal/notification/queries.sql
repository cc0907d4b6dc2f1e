-- FOR KEY SHARE skips a consultant who is being deleted, where the foreign key would fail the caller's transaction.
-- name: InsertForStaff :many
INSERT INTO notifications (user_id, order_id, for_staff, title, body, created_at, is_push_pending)
SELECT users.id, sqlc.narg(order_id)::uuid, true,
    CASE users.language WHEN 'en' THEN @title_en::text ELSE @title_vi::text END,
    CASE users.language WHEN 'en' THEN @body_en::text ELSE @body_vi::text END,
    @now::timestamptz,
    EXISTS (SELECT FROM sessions WHERE sessions.user_id = users.id AND push_token IS NOT NULL AND expires_at > @now)
FROM users
WHERE users.role = 'staff'
FOR KEY SHARE OF users
RETURNING *;

-- name: InsertForOwner :many
INSERT INTO notifications (user_id, order_id, for_staff, title, body, created_at, is_push_pending)
SELECT users.id, @order_id::uuid, false,
    CASE users.language WHEN 'en' THEN @title_en::text ELSE @title_vi::text END,
    CASE users.language WHEN 'en' THEN @body_en::text ELSE @body_vi::text END,
    @now::timestamptz,
    EXISTS (SELECT FROM sessions WHERE sessions.user_id = users.id AND push_token IS NOT NULL AND expires_at > @now)
FROM users
WHERE users.id = @owner_id
RETURNING *;

-- name: ListInbox :many
SELECT * FROM notifications
WHERE user_id = @user_id AND (created_at, id) < (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY created_at DESC, id DESC
LIMIT @row_limit;

-- name: CountUnread :one
SELECT count(*) FROM (SELECT 1 FROM notifications WHERE user_id = @user_id AND read_at IS NULL LIMIT 100) AS unread;

-- name: MarkRead :exec
UPDATE notifications SET read_at = @now::timestamptz WHERE user_id = @user_id AND id = ANY(@ids::uuid[]) AND read_at IS NULL;

-- name: MarkAllRead :exec
UPDATE notifications SET read_at = @now::timestamptz WHERE user_id = @user_id AND read_at IS NULL;

-- Returns a row for each device, or one row without a token when the user no longer has any.
-- name: LeasePushes :many
WITH leased AS (
    UPDATE notifications SET push_lease_expires_at = @lease_expires_at
    WHERE id = ANY(@ids::uuid[]) AND is_push_pending AND push_lease_expires_at <= @now::timestamptz
    RETURNING id, user_id, order_id, for_staff, title, body, created_at
)
SELECT leased.id, leased.order_id, leased.for_staff, leased.title, leased.body, sessions.push_token, sessions.push_platform
FROM leased
LEFT JOIN sessions ON sessions.user_id = leased.user_id AND sessions.push_token IS NOT NULL AND sessions.expires_at > @now
ORDER BY leased.created_at;

-- name: ReleasePushes :exec
UPDATE notifications SET push_lease_expires_at = DEFAULT WHERE id = ANY(@ids::uuid[]);

-- name: CompletePushes :exec
UPDATE notifications SET is_push_pending = false WHERE id = ANY(@ids::uuid[]);

-- name: AbandonPushes :execrows
UPDATE notifications SET is_push_pending = false WHERE is_push_pending AND created_at < @created_before;

-- name: ListPendingPushes :many
SELECT id FROM notifications
WHERE is_push_pending AND created_at < @created_before AND push_lease_expires_at <= @now
ORDER BY created_at
LIMIT 5000;

-- name: DeletePushTokens :exec
UPDATE sessions SET push_token = NULL, push_platform = NULL WHERE push_token = ANY(@tokens::text[]);

-- name: ListActiveSessions :many
SELECT sessions.id, sessions.user_id, users.role = 'staff' AS is_staff
FROM sessions JOIN users ON users.id = sessions.user_id
WHERE sessions.id = ANY(@ids::uuid[]) AND sessions.expires_at > @now;
