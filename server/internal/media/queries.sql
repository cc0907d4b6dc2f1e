-- name: InsertMedia :exec
INSERT INTO media (image_path, user_id, created_at) VALUES (@image_path, @user_id, @created_at);

-- name: GetReadableMedia :one
SELECT * FROM media
WHERE media.image_path = @image_path AND (
    media.user_id = @user_id OR (@is_staff::boolean AND EXISTS (
        SELECT FROM cargo_scans JOIN orders ON orders.scan_id = cargo_scans.id
        WHERE cargo_scans.image_path = media.image_path
    ))
);

-- name: DeleteUnusedMedia :many
DELETE FROM media
WHERE media.created_at < @created_before
    AND NOT EXISTS (SELECT FROM cargo_scans WHERE cargo_scans.image_path = media.image_path)
    AND NOT EXISTS (SELECT FROM message_images WHERE message_images.image_path = media.image_path)
RETURNING *;

-- name: DeleteUnusedMediaByPath :many
DELETE FROM media
WHERE media.user_id = @user_id AND media.image_path = ANY(@image_paths::text[])
    AND NOT EXISTS (SELECT FROM cargo_scans WHERE cargo_scans.image_path = media.image_path)
    AND NOT EXISTS (SELECT FROM message_images WHERE message_images.image_path = media.image_path)
RETURNING *;

-- name: ListUnknownImagePaths :many
SELECT candidate::text FROM unnest(@image_paths::text[]) AS candidate
WHERE NOT EXISTS (SELECT FROM media WHERE media.image_path = candidate);
