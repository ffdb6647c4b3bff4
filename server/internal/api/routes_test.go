package api

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/osm"
	"dapple.app/server/internal/regiontest"
	"dapple.app/server/internal/weather"
)

var routeDepartureAt = time.Date(2026, 7, 15, 11, 30, 0, 0, time.UTC)

// newRouteServer serves a ring of 3000 m with a bench, and a terrace that only steps lead to.
func newRouteServer(t *testing.T, forecasts weather.Provider) *testServer {
	type xy = regiontest.XY
	b := regiontest.NewBuilder()
	b.AddWay(osm.Tags{"highway": "residential", "name": "Ring Road"}, xy{0, 0}, xy{750, 0}, xy{750, 750}, xy{0, 750}, xy{0, 0})
	b.AddWay(osm.Tags{"highway": "steps"}, xy{0, 0}, xy{-60, 0})
	b.AddWay(osm.Tags{"highway": "footway"}, xy{-60, 0}, xy{-150, 0})
	b.AddNode(osm.Tags{"amenity": "bench"}, xy{300, 8})
	b.AddRectangle(osm.Tags{"building": "yes", "height": "30"}, xy{100, -30}, xy{333, -10})
	b.SetElevation(10, func(x, _ float64) float64 { return 0.02 * x })
	return newTestServer(t, Dependencies{Regions: staticCatalog{b.Build(t)}, Weather: forecasts})
}

func newRoutePoint(x, y float64) LatLng {
	return encodeLatLng(regiontest.ToLatLng(regiontest.XY{x, y}))
}

// newRouteRequest returns a valid A-to-B request with changes applied. A nil value removes its field.
func newRouteRequest(changes object) object {
	request := object{"mode": "ab", "start": newRoutePoint(10, 0), "end": newRoutePoint(700, 0), "persona": "walker", "departureAt": routeDepartureAt}
	maps.Copy(request, changes)
	maps.DeleteFunc(request, func(_ string, value any) bool { return value == nil })
	return request
}

func planTestRoutes(t *testing.T, s *testServer, changes object) RoutePlan {
	t.Helper()
	return decodeBody[RoutePlan](t, s.post("/routes", newRouteRequest(changes)), http.StatusOK)
}

func newPolylineRequest(polyline, persona string) object {
	return object{"polyline": polyline, "persona": persona, "departureAt": routeDepartureAt}
}

func TestEveryPersonaGetsARoute(t *testing.T) {
	s := newRouteServer(t, newConstantWeather(routeDepartureAt, 30))
	for persona, expectedS := range map[string]int{"walker": 518, "runner": 261, "cyclist": 155, "senior": 731, "pet": 621, "stroller": 591} {
		plan := planTestRoutes(t, s, object{"persona": persona, "start": newRoutePoint(700, 0), "end": newRoutePoint(10, 0)})

		assert.InDelta(t, expectedS, plan.Routes[0].DurationS, 1, persona)
	}
}

func TestSegmentLengthsAddUpToTheRouteDistance(t *testing.T) {
	route := planTestRoutes(t, newRouteServer(t, nil), nil).Routes[0]

	var lengthM int
	for _, segment := range route.Segments {
		lengthM += segment.LengthM
	}
	assert.Greater(t, len(route.Segments), 1)
	assert.Equal(t, route.DistanceM, lengthM)
}

func TestRoutesWithoutAForecastUseShadeGeometryOnly(t *testing.T) {
	plan := planTestRoutes(t, newRouteServer(t, nil), nil)

	assert.Contains(t, plan.Notices, NoticeShadeGeometryOnly)
	assert.Positive(t, plan.Routes[0].ShadePct)
}

func TestPlanHasTheWeatherFromDepartureToAnHourAfterArrival(t *testing.T) {
	assert.Len(t, planTestRoutes(t, newRouteServer(t, newConstantWeather(routeDepartureAt, 30)), nil).WeatherHours, 2)
}

func TestLoopHasNoShortestRoute(t *testing.T) {
	plan := planTestRoutes(t, newRouteServer(t, nil), object{"mode": "loop", "end": nil, "targetDistanceM": 3100})

	assert.Equal(t, 3000, plan.Routes[0].DistanceM)
	assert.Nil(t, plan.ShortestRoute)
}

func TestUnavailableLoopLengthOffersTheNearest(t *testing.T) {
	response := newRouteServer(t, nil).post("/routes", newRouteRequest(object{"mode": "loop", "targetDistanceM": 2000}))

	assert.Equal(t, new(3000), requireProblem(t, response, http.StatusUnprocessableEntity, ProblemCodeLoopLengthUnavailable).NearestDistanceM)
}

func TestRouteProblems(t *testing.T) {
	s := newRouteServer(t, nil)
	for name, test := range map[string]struct {
		changes       object
		expectedCode  ProblemCode
		expectedField string
	}{
		"no end":            {object{"end": nil}, ProblemCodeInvalidRequest, "end"},
		"no loop target":    {object{"mode": "loop"}, ProblemCodeInvalidRequest, "targetDistanceM"},
		"two loop targets":  {object{"mode": "loop", "targetDistanceM": 3000, "targetDurationS": 900}, ProblemCodeInvalidRequest, "targetDistanceM"},
		"loop of a minute":  {object{"mode": "loop", "targetDurationS": 60}, ProblemCodeInvalidRequest, ""},
		"start not covered": {object{"start": newRoutePoint(0, -900)}, ProblemCodeOutsideCoverage, "start"},
		"end not covered":   {object{"end": newRoutePoint(0, -900)}, ProblemCodeOutsideCoverage, "end"},
		"over 50 km":        {object{"end": newRoutePoint(60_000, 0)}, ProblemCodeDistanceTooLong, ""},
		"same point":        {object{"end": newRoutePoint(10, 0)}, ProblemCodeEndpointsTooClose, ""},
		"only steps":        {object{"persona": "stroller", "end": newRoutePoint(-140, 0)}, ProblemCodeNoStepFreeRoute, ""},
	} {
		t.Run(name, func(t *testing.T) {
			response := s.post("/routes", newRouteRequest(test.changes))

			problem := requireProblem(t, response, statusByProblemCode[test.expectedCode], test.expectedCode)
			assert.Equal(t, test.expectedField, getOrZero(problem.Field))
		})
	}
}

func TestEvaluationKeepsThePolyline(t *testing.T) {
	s := newRouteServer(t, nil)
	polyline := planTestRoutes(t, s, nil).Routes[0].Polyline

	plan := decodeBody[RoutePlan](t, s.post("/routes/evaluate", newPolylineRequest(polyline, "senior")), http.StatusOK)

	assert.Equal(t, polyline, plan.Routes[0].Polyline)
}

func TestEvaluationRefusesAPolylineOffTheWays(t *testing.T) {
	polyline := geo.EncodePolyline([]geo.LatLng{regiontest.Origin, regiontest.ToLatLng(regiontest.XY{750, 750})})

	response := newRouteServer(t, nil).post("/routes/evaluate", newPolylineRequest(polyline, "walker"))

	requireProblem(t, response, http.StatusUnprocessableEntity, ProblemCodeRouteNotMatched)
}

func TestCorridorColumnsDecodeToTheWholeNetwork(t *testing.T) {
	s := newRouteServer(t, nil)
	response := s.post("/corridors", newPolylineRequest(planTestRoutes(t, s, nil).Routes[0].Polyline, "walker"))
	corridor := decodeBody[Corridor](t, response, http.StatusOK)
	nodes, err := geo.DecodePolyline(corridor.NodePolyline)
	require.NoError(t, err)
	interior, err := geo.DecodePolyline(corridor.Edges.InteriorPolyline)
	require.NoError(t, err)

	var lengthM float64
	var from int32
	for i, pointCount := range corridor.Edges.InteriorPointCount {
		from += corridor.Edges.FromNodeDelta[i]
		previous := nodes[from]
		for _, point := range interior[:pointCount] {
			lengthM, previous = lengthM+previous.DistanceM(point), point
		}
		interior = interior[pointCount:]
		lengthM += previous.DistanceM(nodes[from+corridor.Edges.ToNodeOffset[i]])
	}
	assert.InDelta(t, 3150, lengthM, 2)
}

func TestCorridorMarksStepsAsALastResortForSenior(t *testing.T) {
	s := newRouteServer(t, nil)
	response := s.post("/corridors", newPolylineRequest(planTestRoutes(t, s, nil).Routes[0].Polyline, "senior"))
	edges := decodeBody[Corridor](t, response, http.StatusOK).Edges

	require.Contains(t, edges.Forward.Tier, int32(2))
	for i, tier := range edges.Forward.Tier {
		assert.Equal(t, tier == 2, edges.Flags[i]&corridorFlagSteps != 0)
	}
}
