package routing_test

import (
	"math"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/region"
	"dapple.app/server/internal/regiontest"
	"dapple.app/server/internal/routing"
)

func evaluatePolyline(t *testing.T, b *regiontest.Builder, polyline []geo.LatLng, outing routing.Outing) routing.Route {
	t.Helper()
	plan, err := buildRouter(t, b).EvaluatePolyline(t.Context(), polyline, outing)
	require.NoError(t, err)
	return plan.Routes[0]
}

func TestEvaluationUsesTheNewDepartureTime(t *testing.T) {
	b := newStraightWay(newFootway("Lane"))
	addWall(b, -100, 1100, -5)
	morning := routing.Outing{Persona: region.Walker, DepartureAt: summerNoon.Add(-7 * time.Hour)}

	assert.InDelta(t, 100, evaluatePolyline(t, b, toPolyline(forkStart, forkEnd), newOuting(region.Walker)).ShadePct, 0.1)
	assert.InDelta(t, 0, evaluatePolyline(t, b, toPolyline(forkStart, forkEnd), morning).ShadePct, 0.1)
}

func TestEvaluationKeepsTheGeometryAfterTheWayIsRedrawn(t *testing.T) {
	saved := planForkRoute(t, newStraightWay(newFootway("Old Lane")))
	redrawn := regiontest.NewBuilder()
	redrawn.AddWay(newFootway("New Lane"), xy{-50, 4}, xy{330, -3}, xy{1050, 6})

	route := evaluatePolyline(t, redrawn, saved.Points, newOuting(region.Walker))

	for _, point := range route.Points {
		require.InDelta(t, 0, regiontest.ToXY(point)[1], 0.01)
	}
	assert.InDelta(t, 1000, route.DistanceM, 0.1)
	assert.Equal(t, []string{"New Lane"}, listNames(route))
}

func TestEvaluationFindsShortStepsInsideALongStraightLeg(t *testing.T) {
	route := evaluatePolyline(t, newInterruptedWay(newSteps(), 3), toPolyline(forkStart, forkEnd), newOuting(region.Senior))

	assert.InDelta(t, 3, measureStepsM(route), 1)
}

func TestEvaluationStaysOffATunnelBelowTheRoute(t *testing.T) {
	b := regiontest.NewBuilder()
	b.AddWay(newFootway("Tunnel", "tunnel", "yes"), xy{305, 0}, xy{695, 0})
	b.AddWay(newFootway("Lane"), forkStart, forkEnd)

	assert.Equal(t, []string{"Lane"}, listNames(evaluatePolyline(t, b, toPolyline(forkStart, forkEnd), newOuting(region.Walker))))
}

func TestEvaluationErrors(t *testing.T) {
	router := buildRouter(t, newInterruptedWay(newSteps(), 40))
	for name, test := range map[string]struct {
		polyline []geo.LatLng
		persona  region.Persona
		expected error
	}{
		"off every way":      {toPolyline(forkStart, xy{300, 200}), region.Walker, routing.ErrRouteNotMatched},
		"steps for Stroller": {toPolyline(forkStart, forkEnd), region.Stroller, routing.ErrNoStepFreeRoute},
		"steps for Cyclist":  {toPolyline(forkStart, forkEnd), region.Cyclist, routing.ErrRouteNotMatched},
		"outside the region": {toPolyline(xy{0, 900}, xy{50, 900}), region.Walker, routing.ErrOutsideCoverage},
		"no length":          {toPolyline(forkStart, forkStart), region.Walker, routing.ErrDistanceTooShort},
		"over 100 km":        {toPolyline(forkStart, xy{101_000, 0}), region.Walker, routing.ErrDistanceTooLong},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := router.EvaluatePolyline(t.Context(), test.polyline, newOuting(test.persona))

			assert.ErrorIs(t, err, test.expected)
		})
	}
}

var noonAndMidnight = []routing.Outing{{DepartureAt: summerNoon}, {DepartureAt: summerMidnight}}

func TestPolylineShadeIsMeasuredPerOuting(t *testing.T) {
	b := newStraightWay(newFootway("Lane"))
	addWall(b, 0, 400, -5)

	shares, err := buildRouter(t, b).MeasurePolylineShade(t.Context(), toPolyline(forkStart, forkEnd), noonAndMidnight)

	require.NoError(t, err)
	assert.InDeltaSlice(t, []float64{0.4, 1}, shares, 0.01)
}

func TestAreaShadeCountsOnlyWaysWithinTheRadius(t *testing.T) {
	b := regiontest.NewBuilder()
	b.AddWay(newFootway("Shaded"), xy{0, 0}, xy{100, 0})
	addWall(b, -20, 120, -5)
	b.AddWay(newFootway("Sunlit"), xy{0, 100}, xy{300, 100})
	b.AddWay(newFootway("Distant"), xy{0, 600}, xy{1000, 600})

	shares, err := buildRouter(t, b).MeasureAreaShade(regiontest.Origin, 500, noonAndMidnight)

	require.NoError(t, err)
	assert.InDeltaSlice(t, []float64{0.25, 1}, shares, 0.01)
}

func TestWalkingDistancesFollowTheNetwork(t *testing.T) {
	b := regiontest.NewBuilder()
	b.AddWay(newFootway("Banks"), xy{0, 0}, xy{400, 0}, xy{400, 100}, xy{0, 100})

	distancesM, err := buildRouter(t, b).MeasureWalkingDistances(
		t.Context(), regiontest.ToLatLng(xy{10, 0}), toPolyline(xy{10, 100}, xy{50, -5}, xy{10, 3}), region.Walker)

	require.NoError(t, err)
	assert.InDeltaSlice(t, []float64{880, 45, 3}, distancesM, 1)
}

func TestWalkingDistanceBeyondStepsIsInfiniteForStroller(t *testing.T) {
	distancesM, err := buildRouter(t, newInterruptedWay(newSteps(), 5)).MeasureWalkingDistances(
		t.Context(), regiontest.Origin, toPolyline(forkEnd), region.Stroller)

	require.NoError(t, err)
	assert.Equal(t, []float64{math.Inf(1)}, distancesM)
}
