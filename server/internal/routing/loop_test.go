package routing_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dapple.app/server/internal/osm"
	"dapple.app/server/internal/region"
	"dapple.app/server/internal/regiontest"
	"dapple.app/server/internal/routing"
)

func tryLoop(t *testing.T, b *regiontest.Builder, start xy, target routing.LoopTarget, persona region.Persona) (routing.Plan, error) {
	t.Helper()
	return buildRouter(t, b).PlanLoop(t.Context(), regiontest.ToLatLng(start), target, newOuting(persona))
}

func planLoop(t *testing.T, b *regiontest.Builder, start xy, distanceM float64, persona region.Persona) routing.Plan {
	t.Helper()
	plan, err := tryLoop(t, b, start, routing.LoopTarget{DistanceM: distanceM}, persona)
	require.NoError(t, err)
	return plan
}

// addRing adds a square through the origin. A negative sideM puts it to the south-west.
func addRing(b *regiontest.Builder, tags osm.Tags, sideM float64) *regiontest.Builder {
	b.AddWay(tags, xy{0, 0}, xy{sideM, 0}, xy{sideM, sideM}, xy{0, sideM}, xy{0, 0})
	return b
}

func TestLoopStartsAndEndsAtTheSnappedStart(t *testing.T) {
	points := planLoop(t, newGrid(1000), xy{540, 506}, 2000, region.Walker).Routes[0].Points

	assert.Equal(t, xy{540, 500}, roundToXY(points[0]))
	assert.Equal(t, xy{540, 500}, roundToXY(points[len(points)-1]))
}

func TestGridHasThreeLoops(t *testing.T) {
	assert.Len(t, planLoop(t, newGrid(2000), xy{1000, 1000}, 3000, region.Walker).Routes, 3)
}

func TestLongLoopOnAGridHasThreeCandidatesNearTheTarget(t *testing.T) {
	routes := planLoop(t, newGrid(8000), xy{4000, 4000}, 12_000, region.Walker).Routes

	require.Len(t, routes, 3)
	for _, route := range routes {
		assert.InEpsilon(t, 12_000, route.DistanceM, 0.06)
	}
}

func TestLongLoopReachesBeyondTheInnerRadius(t *testing.T) {
	b := regiontest.NewBuilder()
	b.AddWay(newFootway("Valley"), xy{0, 0}, xy{6000, 0}, xy{6000, 100}, xy{0, 100}, xy{0, 0})

	assert.InEpsilon(t, 12_200, planLoop(t, b, xy{0, 0}, 12_200, region.Walker).Routes[0].DistanceM, 0.01)
}

func TestLoopByDurationFollowsPersonaSpeed(t *testing.T) {
	plan, err := tryLoop(t, newGrid(2000), xy{1000, 1000}, routing.LoopTarget{DurationS: 1800}, region.Runner)

	require.NoError(t, err)
	assert.InEpsilon(t, 4750, plan.Routes[0].DistanceM, 0.05)
}

func TestLoopLeavesOutDeadEnds(t *testing.T) {
	b := addRing(regiontest.NewBuilder(), newFootway("Ring"), 500)
	b.AddWay(newFootway("Spur"), xy{500, 0}, xy{570, 0}, xy{640, 0})

	assert.Equal(t, []string{"Ring"}, listNames(planLoop(t, b, xy{0, 0}, 2200, region.Walker).Routes[0]))
}

func TestLoopFromADeadEndRetracesOnlyItsStem(t *testing.T) {
	b := addRing(regiontest.NewBuilder(), newFootway("Ring"), 400)
	b.AddWay(newFootway("Stem"), xy{-200, 0}, xy{0, 0})

	assert.Equal(t, []string{"Stem", "Ring", "Stem"}, listNames(planLoop(t, b, xy{-200, 0}, 2000, region.Walker).Routes[0]))
}

func TestCyclistLoopFollowsAOneWayRing(t *testing.T) {
	b := addRing(regiontest.NewBuilder(), newStreet("Ring", "oneway", "yes"), 500)

	points := planLoop(t, b, xy{100, 0}, 2000, region.Cyclist).Routes[0].Points

	assert.Greater(t, roundToXY(points[1])[0], 100.0)
}

func TestLoopOffersTheNearestLengthWhenNoneIsWithin15Percent(t *testing.T) {
	b := addRing(regiontest.NewBuilder(), newFootway("Ring"), 750)
	for _, targetM := range []float64{600, 2400, 3700, 12_000} {
		_, err := tryLoop(t, b, xy{0, 0}, routing.LoopTarget{DistanceM: targetM}, region.Walker)

		var lengthErr *routing.LoopLengthError
		require.ErrorAs(t, err, &lengthErr, "target %v", targetM)
		assert.InDelta(t, 3000, lengthErr.NearestDistanceM, 1)
	}
}

func TestNetworkWithoutCyclesHasNoLoop(t *testing.T) {
	_, err := tryLoop(t, newStraightWay(newFootway("Lane")), forkStart, routing.LoopTarget{DistanceM: 1000}, region.Walker)

	assert.ErrorIs(t, err, routing.ErrNoRoute)
}

func TestLoopDurationBeyondTheDistanceLimitsIsRejected(t *testing.T) {
	_, longErr := tryLoop(t, newGrid(300), xy{0, 0}, routing.LoopTarget{DurationS: 7200}, region.Cyclist)
	_, shortErr := tryLoop(t, newGrid(300), xy{0, 0}, routing.LoopTarget{DurationS: 300}, region.Senior)

	assert.ErrorIs(t, longErr, routing.ErrDistanceTooLong)
	assert.ErrorIs(t, shortErr, routing.ErrDistanceTooShort)
}

func TestCompliantLoopWithin15PercentBeatsASteepLoopOfExactLength(t *testing.T) {
	b := addRing(regiontest.NewBuilder(), newFootway("Steep", "incline", "8%"), 500)
	addRing(b, newFootway("Level"), -440)
	runForStrictPersonas(t, func(t *testing.T, outing routing.Outing) {
		routes := planLoop(t, b, xy{0, 0}, 2000, outing.Persona).Routes

		require.Len(t, routes, 1)
		assert.Equal(t, []string{"Level"}, listNames(routes[0]))
	})
}

func TestSteepLoopIsFlaggedWhenNoCompliantLoopIsWithin15Percent(t *testing.T) {
	b := addRing(regiontest.NewBuilder(), newFootway("Steep", "incline", "8%"), 500)
	addRing(b, newFootway("Level"), -100)

	assert.InDelta(t, 2000, measureOverCapM(planLoop(t, b, xy{0, 0}, 2000, region.Stroller).Routes[0]), 1)
}

func TestStrollerLoopFromATerraceHasNoStepFreeRoute(t *testing.T) {
	b := addRing(regiontest.NewBuilder(), newFootway("Ring"), 500)
	b.AddWay(newSteps(), xy{0, 0}, xy{-30, 0})
	b.AddWay(newFootway("Terrace"), xy{-30, 0}, xy{-90, 0})

	_, err := tryLoop(t, b, xy{-80, 0}, routing.LoopTarget{DistanceM: 2000}, region.Stroller)

	assert.ErrorIs(t, err, routing.ErrNoStepFreeRoute)
}
