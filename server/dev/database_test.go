package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guixa/server/internal/postgres"
	"guixa/server/internal/postgres/postgrestest"
)

func TestClaimDatabase_RefusesDatabaseWithOtherTables(t *testing.T) {
	pool := postgrestest.NewPool(t)

	assert.ErrorContains(t, claimDatabase(t.Context(), pool), "tables that the dev server did not create")
}

func TestClaimDatabase_AcceptsDatabaseThatItClaimedWhileEmpty(t *testing.T) {
	pool := postgrestest.NewPool(t)
	_, err := pool.Exec(t.Context(), "DROP SCHEMA public CASCADE; CREATE SCHEMA public")
	require.NoError(t, err)
	require.NoError(t, claimDatabase(t.Context(), pool))
	require.NoError(t, postgres.Migrate(pool.Config().ConnString()))

	assert.NoError(t, claimDatabase(t.Context(), pool))
}
