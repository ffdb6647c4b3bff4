package api

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/osm"
	"dapple.app/server/internal/regiontest"
)

// The plan starts at 00:00 UTC, so the index of an hour is its UTC hour. Solar noon is at 11:34.
const plannerMorningIndex, plannerAfternoonIndex, plannerNightIndex = 8, 15, 23

var plannerPolyline = geo.EncodePolyline([]geo.LatLng{regiontest.ToLatLng(regiontest.XY{0, -100}), regiontest.ToLatLng(regiontest.XY{0, 100})})

// newPlannerServer serves a north-south path with a tall building along its east side.
func newPlannerServer(t *testing.T, provider staticWeather) *testServer {
	town := regiontest.NewBuilder()
	town.AddWay(osm.Tags{"highway": "footway"}, regiontest.XY{0, -100}, regiontest.XY{0, 100})
	town.AddRectangle(osm.Tags{"building": "yes", "height": "30"}, regiontest.XY{5, -150}, regiontest.XY{25, 150})
	return newTestServer(t, Dependencies{Regions: staticCatalog{town.Build(t)}, Weather: provider})
}

func (s *testServer) rankHours(fields object) HourPlan {
	request := object{"startAt": "2026-07-15T00:00:00Z", "persona": "walker", "location": encodeLatLng(regiontest.Origin)}
	maps.Copy(request, fields)
	return decodeBody[HourPlan](s.t, s.post("/planner", request), http.StatusOK)
}

func TestPlannerReportsTheShadeOfEachHour(t *testing.T) {
	server := newPlannerServer(t, newJulyWeather(30))

	for _, fields := range []object{{}, {"polyline": plannerPolyline}} {
		hours := server.rankHours(fields).Hours

		require.Equal(t, 100.0, hours[plannerMorningIndex].ShadePct)
		require.Equal(t, 0.0, hours[plannerAfternoonIndex].ShadePct)
	}
}

func TestPlannerPrefersShadeInHeatAndSunInCold(t *testing.T) {
	hot, cold := newPlannerServer(t, newJulyWeather(30)).rankHours(nil).Hours, newPlannerServer(t, newJulyWeather(2)).rankHours(nil).Hours

	require.Less(t, *hot[plannerMorningIndex].Rank, *hot[plannerAfternoonIndex].Rank)
	require.Greater(t, *cold[plannerMorningIndex].Rank, *cold[plannerAfternoonIndex].Rank)
}

func TestPlannerRanksACyclistsNightOnlyWithLights(t *testing.T) {
	server := newPlannerServer(t, newJulyWeather(30))

	require.Nil(t, server.rankHours(object{"persona": "cyclist"}).Hours[plannerNightIndex].Rank)
	require.NotNil(t, server.rankHours(object{"persona": "cyclist", "hasBikeLights": true}).Hours[plannerNightIndex].Rank)
}

func TestPlannerWithoutForecastSaysGeometryOnly(t *testing.T) {
	plan := newPlannerServer(t, staticWeather{}).rankHours(nil)

	require.Equal(t, []Notice{NoticeShadeGeometryOnly}, plan.Notices)
	require.Nil(t, plan.Hours[0].Weather)
}

func TestPlannerLabelsAStaleForecast(t *testing.T) {
	provider := newJulyWeather(30)
	provider.forecast.IsStale = true

	require.Equal(t, []Notice{NoticeWeatherStale}, newPlannerServer(t, provider).rankHours(nil).Notices)
}

func TestPlannerCovers24ElapsedHoursAcrossADaylightSavingChange(t *testing.T) {
	hours := newPlannerServer(t, staticWeather{}).rankHours(object{"startAt": "2026-10-25T00:00:00+02:00"}).Hours

	require.Equal(t, "2026-10-25T21:00:00Z", hours[23].Time.Format(time.RFC3339))
}

func TestPlannerNeedsAPolylineOrALocation(t *testing.T) {
	response := newTestServer(t, Dependencies{}).post("/planner", object{"startAt": "2026-07-15T00:00:00Z", "persona": "walker"})

	require.Equal(t, "location", *requireProblem(t, response, http.StatusBadRequest, ProblemCodeInvalidRequest).Field)
}

func TestRegionsListsTheBoundsOfTheStreets(t *testing.T) {
	regions := decodeBody[RegionList](t, newPlannerServer(t, staticWeather{}).get("/regions"), http.StatusOK).Regions

	require.Len(t, regions, 1)
	require.InDelta(t, 49.9991, regions[0].SouthWest.Lat, 1e-5)
	require.InDelta(t, 50.0009, regions[0].NorthEast.Lat, 1e-5)
}
