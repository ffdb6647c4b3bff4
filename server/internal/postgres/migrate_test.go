package postgres_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"dapple.app/server/internal/postgres"
	"dapple.app/server/internal/postgres/postgrestest"
)

func TestMigrateIsIdempotent(t *testing.T) {
	pool := postgrestest.NewPool(t)

	require.NoError(t, postgres.Migrate(t.Context(), pool))

	require.NoError(t, postgres.CheckSchema(t.Context(), pool))
}

func TestCheckSchemaRejectsEmptyDatabase(t *testing.T) {
	pool := postgrestest.NewUnmigratedPool(t)

	require.ErrorIs(t, postgres.CheckSchema(t.Context(), pool), postgres.ErrNotMigrated)
}

func TestCheckSchemaRejectsPendingMigration(t *testing.T) {
	pool := postgrestest.NewPool(t)
	_, err := pool.Exec(t.Context(), `UPDATE schema_migrations SET version = version - 1`)
	require.NoError(t, err)

	require.ErrorIs(t, postgres.CheckSchema(t.Context(), pool), postgres.ErrNotMigrated)
}

func TestCheckSchemaAcceptsNewerSchema(t *testing.T) {
	pool := postgrestest.NewPool(t)
	_, err := pool.Exec(t.Context(), `UPDATE schema_migrations SET version = version + 1`)
	require.NoError(t, err)

	require.NoError(t, postgres.CheckSchema(t.Context(), pool))
}

func TestOpenNamesTheVariableOfAnInvalidURL(t *testing.T) {
	_, err := postgres.Open(t.Context(), "postgres://localhost:port/dapple")

	require.ErrorContains(t, err, "DATABASE_URL")
}
