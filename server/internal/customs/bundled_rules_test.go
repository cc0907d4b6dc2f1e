package customs

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"guixa/server/internal/api"
	"guixa/server/internal/postgres/postgrestest"
)

func TestBundledTables_ReferenceKnownValues(t *testing.T) {
	t.Parallel()
	kindsByID := getCatalog().kindsByID
	rules, err := readBundledRules()
	require.NoError(t, err)

	for _, bundled := range rules {
		assert.True(t, bundled.Category.Valid() || kindsByID[bundled.ItemKind] != nil, "%+v", bundled)
		assert.True(t, bundled.SourceURL == "" || isWebURL(bundled.SourceURL), bundled.SourceURL)
	}
	for _, row := range mustReadTable("vocabulary.csv") {
		assert.Contains(t, defaultRoleOrder, role(row["role"]))
		assert.Equal(t, role(row["role"]) == roleModifier, kindsByID[row["item_kind"]] != nil, row["topic"])
		assert.Equal(t, row["replaced_kind"] != "", kindsByID[row["replaced_kind"]] != nil, row["topic"])
	}
}

func TestImportBundledRules_RunsConcurrently(t *testing.T) {
	t.Parallel()
	service := NewService(Dependencies{Pool: postgrestest.NewPool(t), Now: time.Now})
	var group errgroup.Group
	for range 3 {
		group.Go(func() error { return service.ImportBundledRules(t.Context()) })
	}
	require.NoError(t, group.Wait())

	expected, err := readBundledRules()
	require.NoError(t, err)
	var actualCount int
	require.NoError(t, service.deps.Pool.QueryRow(t.Context(), "SELECT count(*) FROM customs_rules").Scan(&actualCount))
	assert.Len(t, expected, actualCount)
}

func TestImportRules_UpgradesOnlyUntouchedRules(t *testing.T) {
	t.Parallel()
	ctx, authorID := t.Context(), uuid.New()
	service := NewService(Dependencies{Pool: postgrestest.NewPool(t), Now: time.Now})
	_, err := service.deps.Pool.Exec(ctx, "INSERT INTO users (id, email, created_at) VALUES ($1, 'staff@example.org', now())", authorID)
	require.NoError(t, err)
	importVersion := func(note string, kindIDs ...string) {
		var rules []rule
		for _, kindID := range kindIDs {
			rules = append(rules, rule{Scope: "JP", ItemKind: kindID, Verdict: api.VerdictAllowed, NoteEn: note, State: "bundled"})
		}
		require.NoError(t, service.importRules(ctx, rules))
	}
	importVersion("old", "tea", "rice", "honey", "dairy")
	_, err = service.SaveItemRule(ctx, authorID, "JP", "rice", api.CustomsRuleInput{Verdict: api.VerdictProhibited, NoteVi: "sửa", NoteEn: "edited"})
	require.NoError(t, err)
	require.NoError(t, service.DeleteItemRule(ctx, authorID, "JP", "honey"))

	importVersion("new", "tea", "rice", "honey", "books")

	stored, err := service.ListRules(ctx, "JP")
	require.NoError(t, err)
	actualNotes := map[string]string{}
	for _, listed := range stored {
		actualNotes[listed.ItemKind] = listed.NoteEn
	}
	assert.Equal(t, map[string]string{"tea": "new", "rice": "edited", "books": "new"}, actualNotes)
}
