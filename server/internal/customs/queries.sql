-- name: ListApplicableRules :many
SELECT * FROM customs_rules
WHERE scope IN (@destination_code::text, 'all')
    AND item_kind = ANY (array_append(@item_kinds::text[], ''))
    AND (category = '' OR category = ANY (@categories::text[]))
    AND state <> 'deleted';

-- name: ListScopeRules :many
SELECT sqlc.embed(customs_rules), coalesce(nullif(users.full_name, ''), users.email, '')::text AS author_name
FROM customs_rules
LEFT JOIN users ON users.id = customs_rules.updated_by
WHERE scope = @scope AND state <> 'deleted'
ORDER BY item_kind, category;

-- name: SaveRule :one
INSERT INTO customs_rules (
    scope, item_kind, category, verdict, note_vi, note_en, authority, source_url, state, updated_at, updated_by
) VALUES (
    @scope, @item_kind, @category, @verdict, @note_vi, @note_en, @authority, @source_url, 'edited', @updated_at, @updated_by
)
ON CONFLICT (scope, item_kind, category) DO UPDATE
SET (verdict, note_vi, note_en, authority, source_url, state, updated_at, updated_by) = (
    excluded.verdict, excluded.note_vi, excluded.note_en, excluded.authority, excluded.source_url,
    excluded.state, excluded.updated_at, excluded.updated_by
)
RETURNING sqlc.embed(customs_rules),
    (SELECT coalesce(nullif(full_name, ''), email) FROM users WHERE users.id = customs_rules.updated_by)::text AS author_name;

-- name: DeleteItemRule :execrows
UPDATE customs_rules SET state = 'deleted', updated_at = @updated_at, updated_by = @updated_by
WHERE scope = @scope AND item_kind = @item_kind AND category = '' AND state <> 'deleted';

-- name: LockRuleImport :exec
SELECT pg_advisory_xact_lock(hashtext('customs_rules_import'));

-- name: DeleteWithdrawnRules :exec
DELETE FROM customs_rules
WHERE state = 'bundled' AND (scope, item_kind, category) NOT IN (
    SELECT bundled.scope, bundled.item_kind, bundled.category
    FROM jsonb_populate_recordset(NULL::customs_rules, @rules::jsonb) AS bundled
);

-- name: UpsertBundledRules :exec
INSERT INTO customs_rules (scope, item_kind, category, verdict, note_vi, note_en, authority, source_url, state, updated_at)
SELECT scope, item_kind, category, verdict, note_vi, note_en, authority, source_url, state, updated_at
FROM jsonb_populate_recordset(NULL::customs_rules, @rules::jsonb)
ON CONFLICT (scope, item_kind, category) DO UPDATE
SET (verdict, note_vi, note_en, authority, source_url, updated_at) = (
    excluded.verdict, excluded.note_vi, excluded.note_en, excluded.authority, excluded.source_url, excluded.updated_at
)
WHERE customs_rules.state = 'bundled' AND customs_rules IS DISTINCT FROM excluded;
