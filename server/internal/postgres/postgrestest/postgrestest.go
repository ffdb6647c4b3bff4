// Package postgrestest creates databases for tests, benchmarks and the dev server.
package postgrestest

import (
	"cmp"
	"context"
	"crypto/rand"
	"fmt"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"dapple.app/server/internal/postgres"
)

const localServerURL = "postgres://postgres@localhost:5432/postgres"

// NewPool returns a pool on a new, migrated database that is dropped when the test ends.
func NewPool(t testing.TB) *pgxpool.Pool {
	t.Helper()
	pool := NewUnmigratedPool(t)
	require.NoError(t, postgres.Migrate(t.Context(), pool))
	return pool
}

// NewUnmigratedPool returns a pool on a new, empty database that is dropped when the test ends.
func NewUnmigratedPool(t testing.TB) *pgxpool.Pool {
	t.Helper()
	name := "dapple_test_" + strings.ToLower(rand.Text())
	databaseURL, err := EnsureDatabase(t.Context(), name)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, DropDatabase(context.Background(), name)) })
	pool, err := postgres.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	return pool
}

// EnsureDatabase creates the database name, unless it exists, and returns its URL.
// It uses the server of DATABASE_URL, or PostgreSQL on localhost if that is unset.
func EnsureDatabase(ctx context.Context, name string) (string, error) {
	databaseURL, err := url.Parse(getServerURL())
	if err != nil {
		return "", fmt.Errorf("DATABASE_URL must be a postgres:// URL: %w", err)
	}
	err = execOnServer(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize())
	if err != nil && !postgres.HasErrorCode(err, pgerrcode.DuplicateDatabase) {
		return "", err
	}
	databaseURL.Path = "/" + name
	return databaseURL.String(), nil
}

// DropDatabase drops the database name, if it exists, and closes its connections.
func DropDatabase(ctx context.Context, name string) error {
	return execOnServer(ctx, "DROP DATABASE IF EXISTS "+pgx.Identifier{name}.Sanitize()+" WITH (FORCE)")
}

func getServerURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), localServerURL)
}

func execOnServer(ctx context.Context, statement string) error {
	pool, err := postgres.Open(ctx, getServerURL())
	if err != nil {
		return fmt.Errorf("start PostgreSQL on localhost:5432 or set DATABASE_URL: %w", err)
	}
	defer pool.Close()
	_, err = pool.Exec(ctx, statement)
	return err
}
