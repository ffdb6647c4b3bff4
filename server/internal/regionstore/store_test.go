package regionstore_test

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dapple.app/server/internal/osm"
	"dapple.app/server/internal/postgres/postgrestest"
	"dapple.app/server/internal/region"
	"dapple.app/server/internal/regionstore"
	"dapple.app/server/internal/regiontest"
)

// buildStreet returns a region with one street along y = northM, from x = 0 to lengthM.
func buildStreet(t *testing.T, name string, northM, lengthM float64) *region.Region {
	t.Helper()
	b := regiontest.NewBuilder()
	b.Name = name
	b.AddWay(osm.Tags{"highway": "residential", "name": "Main Street"}, regiontest.XY{0, northM}, regiontest.XY{lengthM, northM})
	b.AddRectangle(osm.Tags{"building": "yes"}, regiontest.XY{0, northM + 10}, regiontest.XY{20, northM + 30})
	b.AddNode(osm.Tags{"amenity": "bench"}, regiontest.XY{5, northM - 5})
	b.SetElevation(30, func(x, _ float64) float64 { return x / 50 })
	return b.Build(t)
}

func saveRegion(t *testing.T, pool *pgxpool.Pool, r *region.Region) (regionID int64) {
	t.Helper()
	require.NoError(t, pgx.BeginFunc(t.Context(), pool, func(tx pgx.Tx) (err error) {
		regionID, err = regionstore.Save(t.Context(), tx, r)
		return err
	}))
	return regionID
}

func executeSQL(t *testing.T, pool *pgxpool.Pool, sql string) {
	t.Helper()
	_, err := pool.Exec(t.Context(), sql)
	require.NoError(t, err)
}

func TestLoadReturnsWhatWasSaved(t *testing.T) {
	pool := postgrestest.NewPool(t)
	// The profiles of 90 km of street, doubled, fill more than one chunk.
	saved := buildStreet(t, "town", 0, 90_000)
	saved.Profiles.Horizons = append(saved.Profiles.Horizons, saved.Profiles.Horizons...)
	saved.Trees, saved.Areas, saved.Labels = []region.Tree{{HeightM: 1}}, []region.Area{{Rings: saved.Buildings[0].Rings}}, []region.Label{{Name: 1}}
	saveRegion(t, pool, saved)

	loaded, err := regionstore.Load(t.Context(), pool, "town")

	require.NoError(t, err)
	assert.Equal(t, saved.Metadata, loaded.Metadata)
	assert.True(t, assert.ObjectsAreEqual(saved.Tables, loaded.Tables), "tables differ")
}

func TestSavingAgainKeepsTheID(t *testing.T) {
	pool := postgrestest.NewPool(t)

	assert.Equal(t, saveRegion(t, pool, buildStreet(t, "town", 0, 100)), saveRegion(t, pool, buildStreet(t, "town", 0, 500)))
}

func TestUncommittedSaveIsInvisible(t *testing.T) {
	pool := postgrestest.NewPool(t)
	saveRegion(t, pool, buildStreet(t, "town", 0, 100))
	tx, err := pool.Begin(t.Context())
	require.NoError(t, err)
	defer func() { require.NoError(t, tx.Rollback(t.Context())) }()
	_, err = regionstore.Save(t.Context(), tx, buildStreet(t, "town", 0, 500))
	require.NoError(t, err)

	loaded, err := regionstore.Load(t.Context(), pool, "town")

	require.NoError(t, err)
	assert.Len(t, loaded.Edges, 1)
}

func TestLoadReportsDamage(t *testing.T) {
	for sql, expected := range map[string]error{
		`DELETE FROM regions`:                                                     regionstore.ErrNotFound,
		`UPDATE regions SET format = '0-old'`:                                     regionstore.ErrFormatMismatch,
		`DELETE FROM region_chunks WHERE table_name = 'Edges'`:                    regionstore.ErrCorrupt,
		`UPDATE region_chunks SET data = set_byte(data, 14, ~get_byte(data, 14))`: regionstore.ErrCorrupt,
		`UPDATE regions SET metadata = '[]'`:                                      regionstore.ErrCorrupt,
		`UPDATE regions SET row_counts = '{"Nodes": -1}'`:                         regionstore.ErrCorrupt,
		`UPDATE regions SET row_counts = '{"Nodes": 1000000000000000}'`:           regionstore.ErrCorrupt,
	} {
		t.Run(sql, func(t *testing.T) {
			pool := postgrestest.NewPool(t)
			saveRegion(t, pool, buildStreet(t, "town", 0, 100))
			executeSQL(t, pool, sql)

			_, err := regionstore.Load(t.Context(), pool, "town")

			require.ErrorIs(t, err, expected)
		})
	}
}
