// Package postgrestest gives each test a migrated database of its own, on the server that DATABASE_URL names.
package postgrestest

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"guixa/server/internal/postgres"
	"guixa/server/migrations"
)

// poolSize keeps parallel tests within PostgreSQL's default of 100 connections.
const poolSize = 4

// NewPool clones the migrated template database, and drops the clone when the test passes.
func NewPool(t testing.TB) *pgxpool.Pool {
	t.Helper()
	server, err := pgx.ParseConfig(cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///postgres"))
	require.NoError(t, err)

	database := pgtestdb.Custom(t, pgtestdb.Config{
		DriverName: "pgx",
		User:       server.User,
		Password:   url.QueryEscape(server.Password),
		Port:       strconv.Itoa(int(server.Port)),
		Database:   "postgres",
		Options:    url.Values{"host": {server.Host}}.Encode(),
		TestRole:   &pgtestdb.Role{Username: server.User, Password: url.QueryEscape(server.Password)},
	}, migrator{})

	pool, err := postgres.Connect(t.Context(), database.URL(), poolSize)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	return pool
}

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(_ context.Context, _ *sql.DB, template pgtestdb.Config) error {
	return postgres.Migrate(template.URL())
}
