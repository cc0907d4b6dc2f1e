-- name: InsertScan :one
INSERT INTO cargo_scans (id, user_id, destination_code, image_path, lease_expires_at, created_at)
VALUES (@id, @user_id, @destination_code, @image_path, now() + @lease_duration::interval, @created_at)
ON CONFLICT (id) DO NOTHING
RETURNING *;

-- name: RestartFailedScan :one
UPDATE cargo_scans
SET attempt = attempt + 1, image_path = @image_path, findings = '[]', error_code = '',
    lease_expires_at = now() + @lease_duration::interval
WHERE id = @id AND user_id = @user_id AND attempt = @attempt AND status = 'failed'
RETURNING *;

-- name: SaveScanAttempt :execrows
UPDATE cargo_scans
SET findings = @findings, error_code = @error_code,
    lease_expires_at = CASE WHEN @is_running::boolean THEN now() + @lease_duration::interval END
WHERE id = @id AND user_id = @user_id AND attempt = @attempt AND status = 'analysing';

-- name: FailInterruptedScans :exec
UPDATE cargo_scans SET lease_expires_at = NULL, error_code = 'interrupted' WHERE lease_expires_at < now();

-- name: GetScan :one
SELECT * FROM cargo_scans WHERE id = @id AND user_id = @user_id;

-- name: ListScans :many
SELECT * FROM cargo_scans
WHERE user_id = @user_id AND (created_at, id) < (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY created_at DESC, id DESC
LIMIT @row_limit;

-- name: ListScansByDestination :many
SELECT * FROM cargo_scans
WHERE user_id = @user_id AND destination_code = @destination_code
    AND (created_at, id) < (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY created_at DESC, id DESC
LIMIT @row_limit;
