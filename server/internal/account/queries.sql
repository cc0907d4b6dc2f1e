-- name: CreateUser :one
INSERT INTO users (id, email, password_hash, language, created_at)
VALUES (@id, @email, @password_hash, @language, @created_at)
RETURNING id;

-- name: LockOrCreateUser :one
-- The update changes nothing. It locks and returns the existing row.
INSERT INTO users (id, email, language, created_at)
VALUES (@id, @email, @language, @created_at)
ON CONFLICT (email) DO UPDATE SET created_at = users.created_at
RETURNING id, email_verified, password_hash;

-- name: GetUserByEmail :one
SELECT * FROM users WHERE email = @email;

-- name: GetAccount :one
SELECT sqlc.embed(users), sessions.password_reset_until
FROM sessions JOIN users ON users.id = sessions.user_id
WHERE sessions.id = @session_id;

-- name: LockUser :exec
SELECT FROM users WHERE id = @id FOR NO KEY UPDATE;

-- name: LockOrders :exec
SELECT FROM orders WHERE user_id = @user_id FOR UPDATE;

-- name: LockUserForDeletion :exec
SELECT FROM users WHERE id = @id FOR UPDATE;

-- name: LockUserWithPassword :one
SELECT id FROM users WHERE id = @id AND password_hash = @password_hash FOR SHARE;

-- name: SetVerifiedEmail :exec
UPDATE users SET email = @email, email_verified = true WHERE id = @id;

-- name: SetPasswordHash :exec
UPDATE users SET password_hash = @password_hash WHERE id = @id;

-- name: SetLanguage :exec
UPDATE users SET language = @language WHERE id = @id;

-- name: UpdateProfile :exec
UPDATE users SET full_name = @full_name, phone = @phone, company = @company WHERE id = @id;

-- name: GrantStaff :execrows
UPDATE users SET role = 'staff' WHERE email = @email AND email_verified;

-- name: DeleteUser :exec
DELETE FROM users WHERE id = @id;

-- name: CreateSession :exec
INSERT INTO sessions (id, user_id, password_reset_until, expires_at)
VALUES (@id, @user_id, @password_reset_until, @expires_at);

-- name: GetSession :one
SELECT sessions.user_id, sessions.expires_at, users.role
FROM sessions JOIN users ON users.id = sessions.user_id
WHERE sessions.id = @id;

-- name: RenewSession :exec
UPDATE sessions SET expires_at = @expires_at WHERE id = @id;

-- name: EndPasswordReset :exec
UPDATE sessions SET password_reset_until = NULL WHERE id = @id;

-- name: LockPushToken :exec
SELECT pg_advisory_xact_lock(hashtextextended(@push_token::text, 0));

-- name: DetachPushToken :exec
UPDATE sessions SET push_token = NULL, push_platform = NULL WHERE push_token = @push_token::text;

-- name: AttachPushToken :exec
UPDATE sessions SET push_token = @push_token::text, push_platform = @push_platform::text WHERE id = @id;

-- name: DeleteSession :exec
DELETE FROM sessions WHERE id = @id;

-- name: DeleteOtherSessions :exec
DELETE FROM sessions WHERE user_id = @user_id AND id <> @current_session_id;

-- name: DeleteExpiredSessions :exec
DELETE FROM sessions WHERE expires_at <= @now;

-- name: ReplaceCode :exec
INSERT INTO one_time_codes (email, requester_id, code_hash, expires_at)
VALUES (@email, @requester_id, @code_hash, @expires_at)
ON CONFLICT (email) DO UPDATE
SET requester_id = excluded.requester_id, code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0;

-- name: CountCodeAttempt :one
UPDATE one_time_codes SET attempt_count = attempt_count + 1
WHERE email = @email AND requester_id IS NOT DISTINCT FROM @requester_id
RETURNING code_hash, attempt_count, expires_at;

-- name: ConsumeCode :execrows
DELETE FROM one_time_codes WHERE email = @email AND code_hash = @code_hash;

-- name: DeleteCode :exec
DELETE FROM one_time_codes WHERE email = @email;

-- name: DeleteExpiredCodes :exec
DELETE FROM one_time_codes WHERE expires_at <= @now;
