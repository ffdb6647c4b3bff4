package routing_test

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dapple.app/server/internal/osm"
	"dapple.app/server/internal/region"
	"dapple.app/server/internal/regiontest"
	"dapple.app/server/internal/routing"
)

// runForStrictPersonas runs test for each persona whose grade cap is a constraint.
func runForStrictPersonas(t *testing.T, test func(t *testing.T, outing routing.Outing)) {
	t.Run("senior", func(t *testing.T) { test(t, newOuting(region.Senior)) })
	t.Run("stroller", func(t *testing.T) { test(t, newOuting(region.Stroller)) })
}

// newInterruptedWay is a straight footway with middle in place of lengthM metres from x = 500.
func newInterruptedWay(middle osm.Tags, lengthM float64) *regiontest.Builder {
	b := regiontest.NewBuilder()
	b.AddWay(newFootway("Direct"), forkStart, xy{500, 0})
	b.AddWay(middle, xy{500, 0}, xy{500 + lengthM, 0})
	b.AddWay(newFootway("Direct"), xy{500 + lengthM, 0}, forkEnd)
	return b
}

func addDetour(b *regiontest.Builder, tags osm.Tags, offsetM float64) *regiontest.Builder {
	b.AddWay(tags, forkStart, xy{0, offsetM}, xy{1000, offsetM}, forkEnd)
	return b
}

func TestCompliantRouteWinsAtThreeTimesTheLength(t *testing.T) {
	for _, incline := range []string{"5.1%", "-5.1%"} {
		b := addDetour(newInterruptedWay(newFootway("Ramp", "incline", incline), 10), newFootway("Detour"), 1000)
		runForStrictPersonas(t, func(t *testing.T, outing routing.Outing) {
			routes := planTrip(t, b, forkStart, forkEnd, outing).Routes

			require.Len(t, routes, 1)
			assert.Equal(t, []string{"Detour"}, listNames(routes[0]))
		})
	}
}

func TestGradeOfExactly5PercentIsCompliant(t *testing.T) {
	b := newFork(newFootway("Direct", "incline", "5%"), newFootway("Detour"), 100)
	runForStrictPersonas(t, func(t *testing.T, outing routing.Outing) {
		assert.Equal(t, "Direct", getForkChoice(t, b, outing))
	})
}

func TestShortestRouteIsFlaggedBesideACompliantRoute(t *testing.T) {
	b := addDetour(newInterruptedWay(newFootway("Ramp", "incline", "9%"), 40), newFootway("Detour"), 1000)

	assert.InDelta(t, 40, measureOverCapM(*planTrip(t, b, forkStart, forkEnd, newOuting(region.Stroller)).Shortest), 1)
}

func TestWithoutCompliantRouteTheLeastExcessWins(t *testing.T) {
	b := newFork(newFootway("Direct", "incline", "12%"), newFootway("Detour", "incline", "6%"), 400)
	runForStrictPersonas(t, func(t *testing.T, outing routing.Outing) {
		plan := planTrip(t, b, forkStart, forkEnd, outing)

		require.Len(t, plan.Routes, 1)
		assert.Equal(t, []string{"Detour"}, listNames(plan.Routes[0]))
		assert.Contains(t, plan.Notices, routing.NoticeGradeCapExceeded)
	})
}

func TestMergingKeepsAThreeMetreSlopeFlagged(t *testing.T) {
	b := newInterruptedWay(newFootway("Direct", "incline", "9%"), 3)

	assert.InDelta(t, 3, measureOverCapM(planTrip(t, b, forkStart, forkEnd, newOuting(region.Stroller)).Routes[0]), 0.1)
}

func TestTripOnTheLevelPartOfASteepEdgeIsCompliant(t *testing.T) {
	b := regiontest.NewBuilder()
	b.AddWay(newFootway("Hill"), xy{-190, 0}, xy{0, 0}, xy{190, 0})
	b.SetElevation(10, func(x, _ float64) float64 { return 0.2 * max(x-110, 0) })

	plan := planTrip(t, b, xy{-150, 0}, xy{40, 0}, newOuting(region.Stroller))

	assert.NotContains(t, plan.Notices, routing.NoticeGradeCapExceeded)
}

func TestStrollerTakesASteepDetourAroundSteps(t *testing.T) {
	b := addDetour(newInterruptedWay(newSteps(), 3), newFootway("Detour", "incline", "12%"), 1000)

	assert.Equal(t, "Detour", getForkChoice(t, b, newOuting(region.Stroller)))
}

func TestStrollerTakesStepsWithARamp(t *testing.T) {
	b := newInterruptedWay(newSteps("ramp:stroller", "yes"), 5)

	assert.InDelta(t, 5, measureStepsM(planTrip(t, b, forkStart, forkEnd, newOuting(region.Stroller)).Routes[0]), 0.1)
}

func TestStrollerHasNoStepFreeRouteWhenStepsAreTheOnlyWay(t *testing.T) {
	_, err := tryTrip(t, newInterruptedWay(newSteps(), 5), forkStart, forkEnd, newOuting(region.Stroller))

	assert.ErrorIs(t, err, routing.ErrNoStepFreeRoute)
}

func TestStrollerRouteDoesNotEndAtTheFootOfStepsToATerrace(t *testing.T) {
	b := regiontest.NewBuilder()
	b.AddWay(newFootway("Lane"), forkStart, xy{500, 0}, forkEnd)
	b.AddWay(newSteps(), xy{500, 0}, xy{500, 25})
	b.AddWay(newFootway("Terrace"), xy{500, 25}, xy{560, 25})

	_, err := tryTrip(t, b, forkStart, xy{540, 25}, newOuting(region.Stroller))

	assert.ErrorIs(t, err, routing.ErrNoStepFreeRoute)
}

func TestSeniorTakesASteepDetourAroundSteps(t *testing.T) {
	b := addDetour(newInterruptedWay(newSteps(), 3), newFootway("Detour", "incline", "12%"), 1000)

	plan := planTrip(t, b, forkStart, forkEnd, newOuting(region.Senior))

	assert.Equal(t, []string{"Detour"}, listNames(plan.Routes[0]))
	assert.Equal(t, []string{"Detour"}, listNames(*plan.Shortest))
}

func TestSeniorTakesFlaggedStepsWhenThereIsNoOtherWay(t *testing.T) {
	plan := planTrip(t, newInterruptedWay(newSteps(), 2), forkStart, forkEnd, newOuting(region.Senior))

	assert.InDelta(t, 2, measureStepsM(plan.Routes[0]), 0.1)
	assert.Contains(t, plan.Notices, routing.NoticeStepsUnavoidable)
}

func TestStrictPersonasAvoidRoughSurfaces(t *testing.T) {
	for _, surface := range []string{"sand", "sett"} {
		b := newFork(newFootway("Direct", "surface", surface), newFootway("Detour"), 50)
		runForStrictPersonas(t, func(t *testing.T, outing routing.Outing) {
			assert.Equal(t, "Detour", getForkChoice(t, b, outing))
		})
	}
}

func TestStrictPersonasAvoidRaisedKerbs(t *testing.T) {
	b := newFork(newFootway("Direct"), newFootway("Detour"), 10)
	b.AddNode(osm.Tags{"barrier": "kerb", "kerb": "raised"}, xy{500, 0})
	runForStrictPersonas(t, func(t *testing.T, outing routing.Outing) {
		assert.Equal(t, "Detour", getForkChoice(t, b, outing))
	})
}

func TestUnknownGradePassesTheCapAndIsReportedAsUnknown(t *testing.T) {
	plan := planTrip(t, newStraightWay(newFootway("Lane")), forkStart, forkEnd, newOuting(region.Stroller))

	assert.Nil(t, plan.Routes[0].MaxGradePct)
	assert.Equal(t, []routing.Notice{routing.NoticeGradesUnknown}, plan.Notices)
}

func TestOneGentleTagDoesNotMakeAnUnknownRouteFlat(t *testing.T) {
	b := newInterruptedWay(newFootway("Direct", "incline", "2%"), 50)

	assert.Nil(t, planTrip(t, b, forkStart, forkEnd, newOuting(region.Stroller)).Routes[0].MaxGradePct)
}

func TestRasterGradesAreReportedAsEstimated(t *testing.T) {
	b := newStraightWay(newFootway("Lane"))
	b.SetElevation(30, func(x, _ float64) float64 { return 0.03 * x })

	plan := planTrip(t, b, forkStart, forkEnd, newOuting(region.Stroller))

	assert.InDelta(t, 3, *plan.Routes[0].MaxGradePct, 0.2)
	assert.Equal(t, []routing.Notice{routing.NoticeGradesEstimated}, plan.Notices)
}

func TestElevationProfileMarksVoidsAsUnknown(t *testing.T) {
	b := newStraightWay(newFootway("Lane"))
	b.SetElevation(10, func(x, _ float64) float64 {
		if x > 500 {
			return math.NaN()
		}
		return 120
	})

	profile := planTrip(t, b, forkStart, forkEnd, newOuting(region.Senior)).Routes[0].ElevationProfile

	assert.InDelta(t, 120, *profile[0].ElevationM, 0.1)
	assert.Nil(t, profile[len(profile)-1].ElevationM)
}

func addBenches(b *regiontest.Builder, y float64, xs ...float64) {
	for _, x := range xs {
		b.AddNode(osm.Tags{"amenity": "bench"}, xy{x, y})
	}
}

func TestEvenlySpacedBenchesBeatALargerCluster(t *testing.T) {
	b := newFork(newFootway("Direct"), newFootway("Detour"), 100)
	addBenches(b, 3, 100, 105, 110, 115, 120, 125, 130, 135)
	addBenches(b, 103, 150, 400, 650, 900)
	runForStrictPersonas(t, func(t *testing.T, outing routing.Outing) {
		assert.Equal(t, "Detour", getForkChoice(t, b, outing))
	})
}

func TestShadedBenchesBeatSunlitOnesInHeat(t *testing.T) {
	b := newFork(newFootway("Direct"), newFootway("Detour"), 30)
	addBenches(b, -8, 100, 300, 500, 700, 900)
	for _, x := range []float64{70, 290, 500, 710, 930} {
		addBenches(b, 38, x)
		b.AddNode(osm.Tags{"natural": "tree"}, xy{x, 36})
	}

	assert.Equal(t, "Detour", getForkChoice(t, b, newOuting(region.Senior)))
}

func TestLongestRestGapIncludesTheEndOfTheRoute(t *testing.T) {
	b := newStraightWay(newFootway("Lane"))
	addBenches(b, 3, 200, 450)

	assert.InDelta(t, 550, planTrip(t, b, forkStart, forkEnd, newOuting(region.Senior)).Routes[0].LongestRestGapM, 1)
}

func TestRestStopsAreWithin25Metres(t *testing.T) {
	b := newStraightWay(newFootway("Lane"))
	addBenches(b, 24, 200)
	addBenches(b, 26, 600)

	stops := planTrip(t, b, forkStart, forkEnd, newOuting(region.Senior)).Routes[0].RestStops

	require.Len(t, stops, 1)
	assert.InDelta(t, 200, stops[0].DistanceAlongM, 1)
}

func TestWaterIsListedApartFromRestStops(t *testing.T) {
	b := newStraightWay(newFootway("Lane"))
	b.AddNode(osm.Tags{"amenity": "drinking_water"}, xy{300, 3})

	route := planTrip(t, b, forkStart, forkEnd, newOuting(region.Senior)).Routes[0]

	assert.Empty(t, route.RestStops)
	require.Len(t, route.Amenities, 1)
	assert.Equal(t, region.AmenityDrinkingWater, route.Amenities[0].Kind)
}

func TestRestStopsSayWhetherTheyAreShaded(t *testing.T) {
	b := newStraightWay(newFootway("Lane"))
	addBenches(b, 3, 200, 700)
	addWall(b, 100, 300, -5)

	stops := planTrip(t, b, forkStart, forkEnd, newOuting(region.Senior)).Routes[0].RestStops

	assert.Equal(t, []bool{true, false}, []bool{stops[0].IsShaded, stops[1].IsShaded})
}

func TestBenchesDoNotLeadOntoABusyRoadWithoutSidewalks(t *testing.T) {
	b := newFork(newStreet("Direct", "highway", "primary", "sidewalk", "no"), newFootway("Detour"), 100)
	addBenches(b, -8, 300, 500, 700)
	runForStrictPersonas(t, func(t *testing.T, outing routing.Outing) {
		assert.Equal(t, "Detour", getForkChoice(t, b, outing))
	})
}
