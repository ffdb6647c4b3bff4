package places

import (
	"context"
	"errors"
	"math"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/postgres/postgrestest"
	"dapple.app/server/internal/region"
	"dapple.app/server/internal/regionstore"
	"dapple.app/server/migrations"
)

var projection = geo.NewProjection(geo.LatLng{Lat: 60, Lng: 10})

// locate returns the coordinate at x metres east and y metres north of the origin.
func locate(x, y float64) geo.LatLng { return projection.Unproject(geo.NewPoint(x, y)) }

func newStreet(name string, position geo.LatLng) region.Place {
	return region.Place{Kind: region.PlaceStreet, Name: name, Street: name, City: "Alderford", Position: position}
}

func newAddress(street, houseNumber string, position geo.LatLng) region.Place {
	return region.Place{Kind: region.PlaceAddress, Street: street, HouseNumber: houseNumber, Postcode: "10119", City: "Alderford", Position: position}
}

func newPOI(name, category string, position geo.LatLng) region.Place {
	return region.Place{Kind: region.PlacePOI, Name: name, Category: category, City: "Alderford", Position: position}
}

func replacePlaces(ctx context.Context, tx pgx.Tx, source []region.Place) error {
	regionID, err := regionstore.Save(ctx, tx, region.New(region.Metadata{Name: "test"}, region.Tables{}))
	if err != nil {
		return err
	}
	return Replace(ctx, tx, regionID, source)
}

func importPlaces(t *testing.T, pool *pgxpool.Pool, source ...region.Place) {
	t.Helper()
	require.NoError(t, pgx.BeginFunc(t.Context(), pool, func(tx pgx.Tx) error { return replacePlaces(t.Context(), tx, source) }))
}

func newTestStore(t *testing.T, source ...region.Place) *Store {
	t.Helper()
	pool := postgrestest.NewPool(t)
	importPlaces(t, pool, source...)
	return NewStore(pool)
}

func listTitles(found []Place) (titles []string) {
	for _, place := range found {
		titles = append(titles, place.FormatTitle())
	}
	return titles
}

func searchTitles(t require.TestingT, store *Store, text string) []string {
	found, err := store.Autocomplete(context.Background(), text, new(locate(0, 0)))
	require.NoError(t, err, text)
	return listTitles(found)
}

func TestImportingAgainReplacesThePlaces(t *testing.T) {
	store := newTestStore(t, newStreet("Old Road", locate(0, 0)))
	importPlaces(t, store.pool, newStreet("New Road", locate(0, 0)))
	assert.Equal(t, []string{"New Road"}, searchTitles(t, store, "road"))
}

func TestFailedImportKeepsThePreviousPlaces(t *testing.T) {
	store := newTestStore(t, newStreet("Old Road", locate(0, 0)))
	errLaterStep := errors.New("later step failed")

	err := pgx.BeginFunc(t.Context(), store.pool, func(tx pgx.Tx) error {
		require.NoError(t, replacePlaces(t.Context(), tx, []region.Place{newStreet("New Road", locate(0, 0))}))
		return errLaterStep
	})

	require.ErrorIs(t, err, errLaterStep)
	assert.Equal(t, []string{"Old Road"}, searchTitles(t, store, "road"))
}

func TestPlacesImportedBeforeTheProminenceMigrationAreFound(t *testing.T) {
	store := newTestStore(t, newStreet("Old Road", locate(0, 0)))
	for _, name := range []string{"000006_place_prominence.down.sql", "000006_place_prominence.up.sql"} {
		statement, err := migrations.Files.ReadFile(name)
		require.NoError(t, err)
		_, err = store.pool.Exec(t.Context(), string(statement))
		require.NoError(t, err)
	}

	assert.Equal(t, []string{"Old Road"}, searchTitles(t, store, "road"))
}

func TestReverseGeocode(t *testing.T) {
	store := newTestStore(t,
		newAddress("Main Street", "1", locate(40, 0)), newAddress("Main Street", "2", locate(0, 50)),
		newPOI("", "amenity=bench", locate(1, 1)),
		newAddress("Park Lane", "10", locate(2000, 0)), newPOI("Café Linden", "amenity=cafe", locate(2000, 0)),
	)
	for name, testCase := range map[string]struct {
		position geo.LatLng
		expected []string
	}{
		"measures metres, not degrees, and skips benches": {locate(0, 0), []string{"1 Main Street"}},
		"prefers a business to its address":               {locate(2010, 0), []string{"Café Linden"}},
		"returns nothing beyond 300 m":                    {locate(0, 400), nil},
		"returns nothing at the pole":                     {geo.LatLng{Lat: 90}, nil},
	} {
		t.Run(name, func(t *testing.T) {
			found, err := store.ReverseGeocode(t.Context(), testCase.position)
			require.NoError(t, err)
			assert.Equal(t, testCase.expected, listTitles(found))
		})
	}
}

// measureAcrossRiver adds a 1 km detour for places north of the origin, and cannot reach those west of it.
func measureAcrossRiver(_ context.Context, destinations []geo.LatLng) (distancesM []float64, _ error) {
	for _, destination := range destinations {
		point := projection.Project(destination)
		distanceM := point.DistanceM(geo.Point{})
		if point.Y > 1 {
			distanceM += 1000
		}
		if point.X < -1 {
			distanceM = math.Inf(1)
		}
		distancesM = append(distancesM, distanceM)
	}
	return distancesM, nil
}

func listStopTitles(stops []Stop) (titles []string) {
	for _, stop := range stops {
		titles = append(titles, stop.FormatTitle())
	}
	return titles
}

func TestFindStops(t *testing.T) {
	store := newTestStore(t,
		newPOI("Bean North", "amenity=cafe", locate(0, 100)), newPOI("Bean East", "amenity=cafe", locate(400, 0)),
		newPOI("Island Café", "amenity=cafe", locate(-50, 0)), newPOI("Far Café", "amenity=cafe", locate(3000, 0)),
		newPOI("Greenway", "shop=supermarket", locate(0, 200)), newPOI("Greenway", "shop=supermarket", locate(600, 0)),
		newPOI("Greenway Car Wash", "amenity=car_wash", locate(20, 0)),
	)

	t.Run("by category lists reachable places in range, nearest on foot first", func(t *testing.T) {
		stops, err := store.FindStopsByCategory(t.Context(), locate(0, 0), Coffee, measureAcrossRiver)
		require.NoError(t, err)
		assert.Equal(t, []string{"Bean East", "Bean North"}, listStopTitles(stops))
	})
	t.Run("by category finds nothing when there is no such place", func(t *testing.T) {
		stops, err := store.FindStopsByCategory(t.Context(), locate(0, 0), Toilets, measureAcrossRiver)
		require.NoError(t, err)
		assert.Empty(t, stops)
	})
	t.Run("by text orders only the best matches by walking distance", func(t *testing.T) {
		stops, err := store.FindStopsByText(t.Context(), locate(0, 0), "greenway", measureAcrossRiver)
		require.NoError(t, err)
		require.Equal(t, []string{"Greenway", "Greenway"}, listStopTitles(stops))
		assert.InDelta(t, 600, stops[0].WalkingDistanceM, 1)
	})
}
