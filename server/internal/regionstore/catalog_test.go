package regionstore_test

import (
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/postgres/postgrestest"
	"dapple.app/server/internal/region"
	"dapple.app/server/internal/regionstore"
	"dapple.app/server/internal/regiontest"
)

func loadCatalog(t *testing.T, regions ...*region.Region) (*regionstore.Catalog, *pgxpool.Pool) {
	t.Helper()
	pool := postgrestest.NewPool(t)
	for _, r := range regions {
		saveRegion(t, pool, r)
	}
	catalog := regionstore.NewCatalog(pool, nil)
	require.NoError(t, catalog.Refresh(t.Context()))
	return catalog, pool
}

func TestFindRegion(t *testing.T) {
	catalog, _ := loadCatalog(t, buildStreet(t, "city", 0, 5000), buildStreet(t, "centre", 0, 1000), buildStreet(t, "neighbor", 600, 300))

	for name, test := range map[string]struct {
		positions []regiontest.XY
		expected  string
	}{
		"within 500 m of a way":                    {[]regiontest.XY{{3000, -499}}, "city"},
		"further than 500 m from any way":          {[]regiontest.XY{{3000, -501}}, ""},
		"the larger of two with the same street":   {[]regiontest.XY{{500, 0}}, "city"},
		"the smaller one when its way is nearer":   {[]regiontest.XY{{100, 450}}, "neighbor"},
		"the one that covers both ends of a trip":  {[]regiontest.XY{{100, 450}, {4000, 0}}, "city"},
		"none when the ends are in separate areas": {[]regiontest.XY{{100, 900}, {4000, 0}}, ""},
	} {
		t.Run(name, func(t *testing.T) {
			var points []geo.LatLng
			for _, position := range test.positions {
				points = append(points, regiontest.ToLatLng(position))
			}

			foundName := ""
			if r, isFound := catalog.FindRegion(points...); isFound {
				foundName = r.Name
			}

			assert.Equal(t, test.expected, foundName)
		})
	}
}

func TestRefreshPicksUpAReimport(t *testing.T) {
	catalog, pool := loadCatalog(t, buildStreet(t, "town", 0, 100))
	previous := catalog.ListRegions()[0]
	saveRegion(t, pool, buildStreet(t, "town", 0, 500))

	require.NoError(t, catalog.Refresh(t.Context()))

	require.Len(t, catalog.ListRegions(), 1)
	assert.Len(t, catalog.ListRegions()[0].Edges, 3)
	assert.Greater(t, catalog.ListRegions()[0].Revision, previous.Revision)
}

func TestRefreshDoesNotReloadAnUnchangedRegion(t *testing.T) {
	catalog, _ := loadCatalog(t, buildStreet(t, "town", 0, 100))
	previous := catalog.ListRegions()[0]

	require.NoError(t, catalog.Refresh(t.Context()))

	assert.Same(t, previous, catalog.ListRegions()[0])
}

func TestRefreshDropsADeletedRegion(t *testing.T) {
	catalog, pool := loadCatalog(t, buildStreet(t, "town", 0, 100))
	executeSQL(t, pool, `DELETE FROM regions`)

	require.NoError(t, catalog.Refresh(t.Context()))

	assert.Empty(t, catalog.ListRegions())
}

func TestPreviousRevisionKeepsServingWhenTheNewOneFailsToLoad(t *testing.T) {
	catalog, pool := loadCatalog(t, buildStreet(t, "town", 0, 100))
	previous := catalog.ListRegions()[0]
	executeSQL(t, pool, `UPDATE regions SET format = '99-newer', revision = revision + 1`)

	require.ErrorIs(t, catalog.Refresh(t.Context()), regionstore.ErrFormatMismatch)

	assert.Same(t, previous, catalog.ListRegions()[0])
	assert.True(t, catalog.IsReady())
}

func TestRegionsKeepServingWhileTheDatabaseIsUnreachable(t *testing.T) {
	catalog, pool := loadCatalog(t, buildStreet(t, "town", 0, 100))
	pool.Close()

	require.Error(t, catalog.Refresh(t.Context()))

	assert.Len(t, catalog.ListRegions(), 1)
}

func TestCatalogLoadsOnlyTheNamedRegions(t *testing.T) {
	_, pool := loadCatalog(t, buildStreet(t, "first", 0, 100), buildStreet(t, "second", 0, 100))
	catalog := regionstore.NewCatalog(pool, []string{"second"})

	require.NoError(t, catalog.Refresh(t.Context()))

	require.Len(t, catalog.ListRegions(), 1)
	assert.Equal(t, "second", catalog.ListRegions()[0].Name)
}

func TestCatalogIsNotReadyWhileANamedRegionIsMissing(t *testing.T) {
	catalog := regionstore.NewCatalog(postgrestest.NewPool(t), []string{"town"})

	require.ErrorIs(t, catalog.Refresh(t.Context()), regionstore.ErrNotFound)

	assert.False(t, catalog.IsReady())
}

func TestPreparerRunsBeforeARegionIsServed(t *testing.T) {
	catalog, pool := loadCatalog(t)
	var servedCounts []int
	catalog.AddPreparer(func(*region.Region) { servedCounts = append(servedCounts, len(catalog.ListRegions())) })
	saveRegion(t, pool, buildStreet(t, "town", 0, 100))

	require.NoError(t, catalog.Refresh(t.Context()))

	assert.Equal(t, []int{0}, servedCounts)
}

// loadCatalogWithCorruptRegion stores intact and a corrupt region named "corrupt" before the first refresh.
func loadCatalogWithCorruptRegion(t *testing.T, intact ...*region.Region) (*regionstore.Catalog, *pgxpool.Pool) {
	t.Helper()
	pool := postgrestest.NewPool(t)
	catalog := regionstore.NewCatalog(pool, nil)
	saveRegion(t, pool, buildStreet(t, "corrupt", 0, 100))
	executeSQL(t, pool, `DELETE FROM region_chunks WHERE table_name = 'Edges'`)
	for _, r := range intact {
		saveRegion(t, pool, r)
	}
	require.NoError(t, catalog.Refresh(t.Context()))
	return catalog, pool
}

func TestOtherRegionsAreServedBesideACorruptOne(t *testing.T) {
	catalog, _ := loadCatalogWithCorruptRegion(t, buildStreet(t, "town", 0, 100))

	assert.True(t, catalog.IsReady())
	require.Len(t, catalog.ListRegions(), 1)
	assert.Equal(t, "town", catalog.ListRegions()[0].Name)
}

func TestCatalogIsNotReadyWhileEveryRegionIsCorrupt(t *testing.T) {
	catalog, _ := loadCatalogWithCorruptRegion(t)

	assert.False(t, catalog.IsReady())
}

func TestCorruptRevisionIsNotReadAgain(t *testing.T) {
	catalog, pool := loadCatalogWithCorruptRegion(t)
	executeSQL(t, pool, `DROP TABLE region_chunks`)

	require.NoError(t, catalog.Refresh(t.Context()))

	assert.Equal(t, 1, catalog.CountCorruptRegions())
}

func TestReimportRepairsACorruptRegion(t *testing.T) {
	catalog, pool := loadCatalogWithCorruptRegion(t)
	saveRegion(t, pool, buildStreet(t, "corrupt", 0, 100))

	require.NoError(t, catalog.Refresh(t.Context()))

	assert.Len(t, catalog.ListRegions(), 1)
	assert.Zero(t, catalog.CountCorruptRegions())
}

// During an upgrade, this keeps traffic on the replicas that can still serve the region.
func TestCatalogIsNotReadyWhileARegionHasAnotherFormat(t *testing.T) {
	_, pool := loadCatalog(t, buildStreet(t, "first", 0, 100), buildStreet(t, "second", 0, 100))
	executeSQL(t, pool, `UPDATE regions SET format = '0-old' WHERE name = 'first'`)
	catalog := regionstore.NewCatalog(pool, nil)

	require.ErrorIs(t, catalog.Refresh(t.Context()), regionstore.ErrFormatMismatch)

	assert.False(t, catalog.IsReady())
}
