package api

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dapple.app/server/internal/importer"
	"dapple.app/server/internal/osm"
	"dapple.app/server/internal/postgres/postgrestest"
	"dapple.app/server/internal/regiontest"
)

// newRiversideServer serves two quays 100 m apart, joined by a bridge 500 m east of the origin.
func newRiversideServer(t *testing.T) *testServer {
	t.Helper()
	type xy = regiontest.XY
	town := regiontest.NewBuilder()
	town.AddWay(osm.Tags{"highway": "residential", "name": "South Quay"}, xy{-400, 0}, xy{500, 0})
	town.AddWay(osm.Tags{"highway": "residential", "name": "North Quay"}, xy{-400, 100}, xy{500, 100})
	town.AddWay(osm.Tags{"highway": "footway", "bridge": "yes"}, xy{500, 0}, xy{500, 100})
	town.AddNode(osm.Tags{"amenity": "cafe", "name": "Far Bank"}, xy{0, 110})
	town.AddNode(osm.Tags{"amenity": "cafe", "name": "Near Bank", "addr:street": "South Quay", "addr:housenumber": "12", "addr:postcode": "69117"}, xy{-300, -10})
	town.AddNode(osm.Tags{"natural": "peak", "name": "Remote Peak"}, xy{0, 2000})
	result, pool := town.BuildResult(t), postgrestest.NewPool(t)
	require.NoError(t, importer.Store(t.Context(), pool, result))
	return newTestServer(t, Dependencies{Regions: staticCatalog{result.Region}, Pool: pool})
}

func TestPlaceEndpoints(t *testing.T) {
	server := newRiversideServer(t)
	origin := encodeLatLng(regiontest.Origin)
	listPlaces := func(path string, body any) []Place {
		return decodeBody[PlaceList](t, server.post(path, body), http.StatusOK).Places
	}

	t.Run("autocomplete finds an address", func(t *testing.T) {
		found := listPlaces("/places/autocomplete", object{"text": "south quay 12"})
		require.NotEmpty(t, found)
		assert.Equal(t, "12 South Quay", found[0].Name)
		assert.Equal(t, PlaceKindAddress, found[0].Kind)
	})

	t.Run("autocomplete reads the pin at the end of a long map link", func(t *testing.T) {
		link := fmt.Sprintf("https://www.google.com/maps/place/%s/@1.5,2.5,17z/data=!3d%.5f!4d%.5f", strings.Repeat("Quay+", 80), origin.Lat, origin.Lng)
		found := listPlaces("/places/autocomplete", object{"text": link})
		require.Len(t, found, 1)
		assert.Less(t, regiontest.Origin.DistanceM(decodeLatLng(LatLng{Lat: found[0].Lat, Lng: found[0].Lng})), 1.0)
	})
	t.Run("autocomplete finds a postcode", func(t *testing.T) {
		found := listPlaces("/places/autocomplete", object{"text": "69117"})
		require.Len(t, found, 1)
		assert.Equal(t, "69117", found[0].Name)
	})
	t.Run("autocomplete keeps the reading of coordinates that is in a region", func(t *testing.T) {
		found := listPlaces("/places/autocomplete", object{"text": fmt.Sprintf("%f, %f", origin.Lng, origin.Lat)})
		require.Len(t, found, 1)
		assert.Equal(t, origin, LatLng{Lat: found[0].Lat, Lng: found[0].Lng})
	})
	t.Run("autocomplete returns an empty list for no match", func(t *testing.T) {
		assert.Equal(t, []Place{}, listPlaces("/places/autocomplete", object{"text": "xyzzy\x00", "near": origin}))
	})
	t.Run("autocomplete omits a place that no route can reach", func(t *testing.T) {
		assert.Empty(t, listPlaces("/places/autocomplete", object{"text": "remote peak"}))
	})
	t.Run("reverse geocoding names the nearest place", func(t *testing.T) {
		found := listPlaces("/places/reverse", encodeLatLng(regiontest.ToLatLng(regiontest.XY{-290, -10})))
		require.Len(t, found, 1)
		assert.Equal(t, []string{"Near Bank", "12 South Quay"}, []string{found[0].Name, found[0].Detail})
	})
	t.Run("nearby ranks by walking distance", func(t *testing.T) {
		found := listPlaces("/places/nearby", object{"location": origin, "persona": "walker", "category": "coffee"})
		require.Len(t, found, 2)
		assert.Equal(t, []int{310, 1110}, []int{*found[0].WalkingDistanceM, *found[1].WalkingDistanceM})
	})
	t.Run("nearby accepts text", func(t *testing.T) {
		found := listPlaces("/places/nearby", object{"location": origin, "persona": "walker", "text": "far bank"})
		require.Len(t, found, 1)
		assert.Equal(t, PlaceCategoryCoffee, *found[0].Category)
	})
	t.Run("nearby needs a category or a text", func(t *testing.T) {
		response := server.post("/places/nearby", object{"location": origin, "persona": "walker"})
		requireProblem(t, response, http.StatusBadRequest, ProblemCodeInvalidRequest)
	})
	t.Run("nearby refuses a location outside the regions", func(t *testing.T) {
		response := server.post("/places/nearby", object{"location": LatLng{}, "persona": "walker", "category": "water"})
		requireProblem(t, response, http.StatusUnprocessableEntity, ProblemCodeOutsideCoverage)
	})
}
