package main

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

	"guixa/server/internal/config"
	"guixa/server/internal/postgres"
)

// openDatabase creates the database when it is missing, claims it and migrates it.
func openDatabase(ctx context.Context, database config.Database) (*pgxpool.Pool, error) {
	pool, err := postgres.Connect(ctx, database.URL, database.PoolSize)
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok && pgError.Code == pgerrcode.InvalidCatalogName {
		if err := createDatabase(ctx, database.URL); err != nil {
			return nil, err
		}
		pool, err = postgres.Connect(ctx, database.URL, database.PoolSize)
	}
	if err != nil {
		return nil, fmt.Errorf("%w\n\nStart PostgreSQL, or set DATABASE_URL to a role that may create databases, such as\n"+
			"  DATABASE_URL=postgres://postgres:PASSWORD@localhost:5432/guixa_dev npm run dev", err)
	}
	if err := claimDatabase(ctx, pool); err != nil {
		pool.Close()
		return nil, err
	}
	if err := postgres.Migrate(database.URL); err != nil {
		pool.Close()
		return nil, err
	}
	return pool, nil
}

func createDatabase(ctx context.Context, databaseURL string) error {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	name := connectionConfig.Database
	connectionConfig.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		return fmt.Errorf("connect to database postgres to create %s: %w", name, err)
	}
	defer connection.Close(ctx)

	if _, err := connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize()); err != nil {
		return fmt.Errorf("create database %s: %w", name, err)
	}
	return nil
}

// claimDatabase marks an empty database as the dev server's and refuses any other,
// so that the test logins cannot reach real data.
func claimDatabase(ctx context.Context, pool *pgxpool.Pool) error {
	var name string
	var isClaimed, hasTables bool
	err := pool.QueryRow(ctx, `
		SELECT current_database(), to_regclass('dev_seed') IS NOT NULL, EXISTS (SELECT FROM pg_stat_user_tables)`,
	).Scan(&name, &isClaimed, &hasTables)
	if err != nil {
		return fmt.Errorf("inspect the database: %w", err)
	}
	if hasTables && !isClaimed {
		return fmt.Errorf("database %s holds tables that the dev server did not create; set DATABASE_URL to a new database", name)
	}
	_, err = pool.Exec(ctx, "CREATE TABLE IF NOT EXISTS dev_seed (completed_at timestamptz NOT NULL)")
	return err
}
