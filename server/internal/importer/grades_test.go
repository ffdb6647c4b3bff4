package importer_test

import (
	"math"
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dapple.app/server/internal/importer"
	"dapple.app/server/internal/region"
	"dapple.app/server/internal/regiontest"
)

const (
	coarseResolutionM = 30
	fineResolutionM   = 10
)

func getInterval(t *testing.T, r *region.Region, x float64) region.Interval {
	t.Helper()
	edge, offsetM := findEdge(r, xy{x, 0})
	require.NotNil(t, edge)
	require.True(t, edge.Has(region.FlagHasGrade))
	return r.GetIntervals(edge)[int(offsetM/float64(edge.LengthM)*float64(edge.IntervalCount))]
}

// buildRoad imports a road from x = 0 to x = 1000 whose middle 200 m has extra tags.
func buildRoad(t *testing.T, middleTags string, resolutionM float64, getElevationM func(x float64) float64) *region.Region {
	t.Helper()
	b := regiontest.NewBuilder()
	b.AddWay(parseTags("highway=residential"), xy{0, 0}, xy{400, 0})
	b.AddWay(parseTags("highway=residential "+middleTags), xy{400, 0}, xy{600, 0})
	b.AddWay(parseTags("highway=residential"), xy{600, 0}, xy{1000, 0})
	b.SetElevation(resolutionM, func(x, _ float64) float64 { return getElevationM(x) })
	return b.Build(t)
}

func getSlopeM(x float64) float64 { return 0.08 * x }

// getValleyM is level at 50 m, except for a 40 m deep valley within the middle of the road.
func getValleyM(x float64) float64 { return 50 - max(40-0.5*math.Abs(x-500), 0) }

func findSteepestPct(r *region.Region) (steepestPct float64) {
	for _, edge := range r.Edges {
		steepestPct = max(steepestPct, math.Abs(float64(edge.SteepestGradePct)))
	}
	return steepestPct
}

func TestUniformSlopeKeepsItsGradeAndElevation(t *testing.T) {
	interval := getInterval(t, buildRoad(t, "", coarseResolutionM, getSlopeM), 505)

	assert.InDelta(t, 8, interval.GradePct, 0.05)
	assert.InDelta(t, 40.4, interval.ElevationM, 0.4)
}

func TestDownhillGradeIsNegative(t *testing.T) {
	r := buildRoad(t, "", coarseResolutionM, func(x float64) float64 { return 100 - getSlopeM(x) })

	assert.InDelta(t, -8, requireEdge(t, r, xy{505, 0}).SteepestGradePct, 0.05)
}

func TestSlopeIsNotLevelledAtADeadEnd(t *testing.T) {
	assert.InDelta(t, 8, getInterval(t, buildRoad(t, "", coarseResolutionM, getSlopeM), 995).GradePct, 0.1)
}

func TestShortCulDeSacUpAHillsideKeepsItsSlope(t *testing.T) {
	b := regiontest.NewBuilder()
	b.AddWay(parseTags("highway=residential"), xy{0, -500}, xy{0, 0}, xy{0, 500})
	b.AddWay(parseTags("highway=residential"), xy{0, 0}, xy{40, 0})
	b.SetElevation(coarseResolutionM, func(x, _ float64) float64 { return getSlopeM(x) })

	r := b.Build(t)

	assert.InDelta(t, 8, getInterval(t, r, 25).GradePct, 0.5)
	assert.InDelta(t, 0, requireEdge(t, r, xy{0, 50}).SteepestGradePct, 0.5)
}

func TestNoiseOfACoarseRasterDoesNotFlagFlatGround(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 1))
	noiseByCell := map[int]float64{}
	for cell := -5; cell < 40; cell++ {
		noiseByCell[cell] = 6 * random.Float64()
	}

	r := buildRoad(t, "", coarseResolutionM, func(x float64) float64 { return noiseByCell[int(x/coarseResolutionM)] })

	assert.Less(t, findSteepestPct(r), 3.0)
}

func TestFineRasterFindsAShortSlope(t *testing.T) {
	r := buildRoad(t, "", fineResolutionM, func(x float64) float64 { return 0.1 * min(max(x-480, 0), 40) })

	assert.Greater(t, getInterval(t, r, 501).GradePct, float32(6))
	assert.Less(t, getInterval(t, r, 400).GradePct, float32(0.5))
}

func TestGroundWayFollowsAValley(t *testing.T) {
	assert.Greater(t, findSteepestPct(buildRoad(t, "", coarseResolutionM, getValleyM)), 5.0)
}

func TestBridgeAndTunnelIgnoreTheTerrain(t *testing.T) {
	for _, tags := range []string{"bridge=yes", "tunnel=yes"} {
		assert.Less(t, findSteepestPct(buildRoad(t, tags, coarseResolutionM, getValleyM)), 0.1, tags)
	}
}

func TestBridgeInSeveralWaysIsInterpolatedAsAWhole(t *testing.T) {
	b := regiontest.NewBuilder()
	b.AddWay(parseTags("highway=path"), xy{0, 0}, xy{400, 0})
	b.AddWay(parseTags("highway=path bridge=yes"), xy{400, 0}, xy{500, 0})
	b.AddWay(parseTags("highway=path bridge=yes"), xy{500, 0}, xy{600, 0})
	b.AddWay(parseTags("highway=path"), xy{600, 0}, xy{1000, 0})
	b.SetElevation(fineResolutionM, func(x, _ float64) float64 { return getValleyM(x) + getSlopeM(x) })

	assert.InDelta(t, 8, getInterval(t, b.Build(t), 455).GradePct, 0.1)
}

func getSlopeWithVoidM(x float64) float64 {
	if math.Abs(x-500) < 50 {
		return math.NaN()
	}
	return getSlopeM(x)
}

func TestBridgeOverAVoidHasAGrade(t *testing.T) {
	assert.InDelta(t, 8, getInterval(t, buildRoad(t, "bridge=yes", fineResolutionM, getSlopeWithVoidM), 505).GradePct, 0.1)
}

func TestGradeInAVoidIsUnknown(t *testing.T) {
	r := buildRoad(t, "", coarseResolutionM, getSlopeWithVoidM)

	assert.False(t, requireEdge(t, r, xy{505, 0}).Has(region.FlagHasGrade))
}

func TestSlopeIsNotLevelledBesideAVoid(t *testing.T) {
	assert.InDelta(t, 8, getInterval(t, buildRoad(t, "", coarseResolutionM, getSlopeWithVoidM), 395).GradePct, 0.5)
}

func TestTunnelWithOnePortalHasNoGrade(t *testing.T) {
	b := regiontest.NewBuilder()
	b.AddWay(parseTags("highway=path"), xy{0, 0}, xy{100, 0})
	b.AddWay(parseTags("highway=path tunnel=yes"), xy{100, 0}, xy{200, 0})
	b.SetElevation(coarseResolutionM, func(x, _ float64) float64 { return getSlopeM(x) })

	assert.False(t, requireEdge(t, b.Build(t), xy{150, 0}).Has(region.FlagHasGrade))
}

func TestNumericInclineOverridesTheRaster(t *testing.T) {
	assert.InDelta(t, -3, getInterval(t, buildRoad(t, "incline=-3%", coarseResolutionM, getSlopeM), 505).GradePct, 1e-6)
}

func TestInclineWithoutANumberKeepsTheRaster(t *testing.T) {
	assert.InDelta(t, 8, getInterval(t, buildRoad(t, "incline=up", coarseResolutionM, getSlopeM), 505).GradePct, 0.05)
}

func TestMappedSlopeThatTheRasterMissesIsUnknownRatherThanFlat(t *testing.T) {
	for _, tags := range []string{"incline=up", "highway=steps ramp:stroller=yes"} {
		r := buildRoad(t, tags, coarseResolutionM, func(float64) float64 { return 100 })

		assert.False(t, requireEdge(t, r, xy{505, 0}).Has(region.FlagHasGrade), tags)
	}
}

func TestGradeIsUnknownWithoutElevation(t *testing.T) {
	assert.False(t, buildWay(t, "highway=path").Has(region.FlagHasGrade))
}

func TestNumericInclineAppliesWithoutElevation(t *testing.T) {
	edge := buildWay(t, "highway=path incline=12%")

	assert.True(t, edge.Has(region.FlagHasGrade))
	assert.InDelta(t, 12, edge.SteepestGradePct, 1e-6)
}

func TestElevationForAnotherAreaIsRefused(t *testing.T) {
	b := newBuilderWithFootway()
	b.SetElevation(coarseResolutionM, func(_, _ float64) float64 { return math.NaN() })

	_, err := importer.Build(t.Context(), b.GetInput())

	require.ErrorIs(t, err, importer.ErrElevationOutside)
}
