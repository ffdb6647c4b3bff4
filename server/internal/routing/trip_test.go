package routing_test

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dapple.app/server/internal/osm"
	"dapple.app/server/internal/region"
	"dapple.app/server/internal/regiontest"
	"dapple.app/server/internal/routing"
)

func newStraightWay(tags osm.Tags) *regiontest.Builder {
	b := regiontest.NewBuilder()
	b.AddWay(tags, forkStart, forkEnd)
	return b
}

func TestGridHasThreeCandidates(t *testing.T) {
	assert.Len(t, planTrip(t, newGrid(1000), xy{0, 0}, xy{900, 800}, newOuting(region.Walker)).Routes, 3)
}

func TestNearCopyIsNoCandidate(t *testing.T) {
	b := regiontest.NewBuilder()
	b.AddWay(newFootway("Main"), forkStart, xy{400, 0}, xy{600, 0}, forkEnd)
	b.AddWay(newFootway("Bypass"), xy{400, 0}, xy{500, 60}, xy{600, 0})

	assert.Len(t, planTrip(t, b, forkStart, forkEnd, newOuting(region.Walker)).Routes, 1)
}

func TestOppositeSidewalkIsNoCandidate(t *testing.T) {
	b := newFork(newFootway("South"), newFootway("North"), 16)

	assert.Len(t, planTrip(t, b, forkStart, forkEnd, newOuting(region.Walker)).Routes, 1)
}

func TestShadedRouteOver30PercentLongerIsNoCandidate(t *testing.T) {
	b := newFork(newFootway("Direct"), newFootway("Detour"), 160)
	addWall(b, 5, 995, 155)

	routes := planTrip(t, b, forkStart, forkEnd, newOuting(region.Walker)).Routes

	require.Len(t, routes, 1)
	assert.Equal(t, []string{"Direct"}, listNames(routes[0]))
}

func TestAlternativeIsFoundWhenACheaperOneIsTooLong(t *testing.T) {
	b := newFork(newFootway("Direct"), newFootway("Long"), 160)
	addWall(b, 5, 995, 155)
	b.AddWay(newFootway("Sunny"), forkStart, xy{0, -100}, xy{1000, -100}, forkEnd)

	routes := planTrip(t, b, forkStart, forkEnd, newOuting(region.Walker)).Routes

	require.Len(t, routes, 2)
	assert.Equal(t, []string{"Sunny"}, listNames(routes[1]))
}

func TestModerateDetourIsFoundWhenTheBestIsTooLong(t *testing.T) {
	b := newFork(newFootway("Direct"), newFootway("Long"), 170)
	addWall(b, 5, 995, 165)
	b.AddWay(newFootway("Moderate"), forkStart, xy{0, -50}, xy{1000, -50}, forkEnd)
	addWall(b, 5, 600, -55)

	assert.Equal(t, "Moderate", getForkChoice(t, b, newOuting(region.Walker)))
}

func TestShortestRouteIgnoresComfort(t *testing.T) {
	plan := planTrip(t, newShadedDetour(), forkStart, forkEnd, newOuting(region.Walker))

	assert.InDelta(t, 1000, plan.Shortest.DistanceM, 1)
}

func TestDurationFollowsPersonaSpeed(t *testing.T) {
	b := newStraightWay(newStreet("Flat"))
	for persona, expectedS := range map[region.Persona]float64{
		region.Walker: 750, region.Runner: 379, region.Cyclist: 225, region.Senior: 1059, region.Pet: 900, region.Stroller: 857,
	} {
		assert.InDelta(t, expectedS, planTrip(t, b, forkStart, forkEnd, newOuting(persona)).Routes[0].DurationS, 1, "persona %d", persona)
	}
}

func TestOnlyUphillIsSlower(t *testing.T) {
	b := newStraightWay(newStreet("Hill", "incline", "5%"))

	assert.InDelta(t, 900, planTrip(t, b, forkStart, forkEnd, newOuting(region.Walker)).Routes[0].DurationS, 1)
	assert.InDelta(t, 750, planTrip(t, b, forkEnd, forkStart, newOuting(region.Walker)).Routes[0].DurationS, 1)
}

func TestOneWayBindsOnlyCyclist(t *testing.T) {
	b := newFork(newStreet("Direct", "oneway", "-1"), newStreet("Detour"), 100)

	assert.Equal(t, "Detour", getForkChoice(t, b, newOuting(region.Cyclist)))
	assert.Equal(t, "Direct", getForkChoice(t, b, newOuting(region.Walker)))
}

func TestCyclistRidesRoundTheBlockToGoBackAlongOneEdge(t *testing.T) {
	b := regiontest.NewBuilder()
	b.AddWay(newStreet("Ring", "oneway", "yes"), xy{0, 0}, xy{150, 0}, xy{150, 100}, xy{0, 100}, xy{0, 0})

	assert.InDelta(t, 470, planTrip(t, b, xy{60, 0}, xy{30, 0}, newOuting(region.Cyclist)).Routes[0].DistanceM, 1)
}

func TestPetAvoidsWaysClosedToDogs(t *testing.T) {
	b := newFork(newFootway("Direct", "dog", "no"), newFootway("Detour"), 400)

	assert.Equal(t, "Detour", getForkChoice(t, b, newOuting(region.Pet)))
}

func TestEndsSnapToPointsOnAnEdge(t *testing.T) {
	points := planTrip(t, newStraightWay(newFootway("Lane")), xy{30, 12}, xy{80, -7}, newOuting(region.Walker)).Routes[0].Points

	assert.Equal(t, xy{30, 0}, roundToXY(points[0]))
	assert.Equal(t, xy{80, 0}, roundToXY(points[len(points)-1]))
}

func TestSnappingSkipsAnIsolatedWay(t *testing.T) {
	b := newStraightWay(newFootway("Lane"))
	b.AddWay(newFootway("Courtyard"), xy{100, 60}, xy{160, 60})

	assert.Equal(t, xy{130, 0}, roundToXY(planTrip(t, b, xy{130, 58}, forkEnd, newOuting(region.Walker)).Routes[0].Points[0]))
}

func TestSnappingPrefersGroundToABridge(t *testing.T) {
	b := regiontest.NewBuilder()
	b.AddWay(newFootway("Ground"), forkStart, forkEnd)
	b.AddWay(newFootway("Bridge", "bridge", "yes"), forkStart, xy{0, 12}, xy{300, 12})

	assert.Equal(t, xy{200, 0}, roundToXY(planTrip(t, b, xy{200, 11}, forkEnd, newOuting(region.Walker)).Routes[0].Points[0]))
}

func TestTripErrors(t *testing.T) {
	b := newStraightWay(newFootway("Lane"))
	b.AddWay(newFootway("Island"), xy{0, 2000}, xy{1000, 2000})
	for name, test := range map[string]struct {
		start, end xy
		expected   error
	}{
		"start over 500 m from any way": {xy{0, 501}, forkEnd, routing.ErrStartOutsideCoverage},
		"end over 500 m from any way":   {forkStart, xy{1000, -501}, routing.ErrEndOutsideCoverage},
		"over 50 km in a straight line": {forkStart, xy{50_200, 0}, routing.ErrDistanceTooLong},
		"same point":                    {xy{100, 0}, xy{100, 0}, routing.ErrEndpointsTooClose},
		"no connection":                 {forkStart, xy{0, 2000}, routing.ErrNoRoute},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := tryTrip(t, b, test.start, test.end, newOuting(region.Walker))

			assert.ErrorIs(t, err, test.expected)
		})
	}
}

func TestTripOver50KilometresWhenRoutedIsRejected(t *testing.T) {
	b := regiontest.NewBuilder()
	b.AddWay(newFootway("Shore"), xy{0, 0}, xy{0, 13_000}, xy{0, 26_000}, xy{2000, 26_000}, xy{2000, 13_000}, xy{2000, 0})

	_, err := tryTrip(t, b, xy{0, 0}, xy{2000, 0}, newOuting(region.Walker))

	assert.ErrorIs(t, err, routing.ErrDistanceTooLong)
}

func TestCancelledContextStopsTheSearch(t *testing.T) {
	router := buildRouter(t, newGrid(500))
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := router.PlanTrip(ctx, regiontest.ToLatLng(xy{0, 0}), regiontest.ToLatLng(xy{500, 500}), newOuting(region.Walker))

	assert.ErrorIs(t, err, context.Canceled)
}

func TestMuchLongerRouteDoesNotRankFirstForASlightlyBetterScore(t *testing.T) {
	b := newFork(newStreet("Direct"), newFootway("Detour"), 120)

	assert.Equal(t, "Direct", getForkChoice(t, b, routing.Outing{Persona: region.Walker, DepartureAt: summerMidnight}))
}

func TestPedestrianSnapsToTheSeparateSidewalkOfAStreet(t *testing.T) {
	b := newFork(newStreet("Street", "sidewalk", "separate"), newFootway("Sidewalk", "footway", "sidewalk"), 9)

	assert.Equal(t, xy{200, 9}, roundToXY(planTrip(t, b, xy{200, 0}, forkEnd, newOuting(region.Walker)).Routes[0].Points[0]))
}

func TestTripRunsBetweenTheBranchesOfTwoDeadEnds(t *testing.T) {
	b := newGrid(300)
	b.AddWay(newFootway("West"), xy{0, 0}, xy{-100, 0}, xy{-600, 0})
	b.AddWay(newFootway("West Branch"), xy{-100, 0}, xy{-100, -500})
	b.AddWay(newFootway("East"), xy{300, 0}, xy{400, 0}, xy{900, 0})
	b.AddWay(newFootway("East Branch"), xy{400, 0}, xy{400, -500})

	route := planTrip(t, b, xy{-100, -450}, xy{400, -450}, newOuting(region.Walker)).Routes[0]

	assert.Equal(t, []string{"West Branch", "West", "Row", "East", "East Branch"}, listNames(route))
}
