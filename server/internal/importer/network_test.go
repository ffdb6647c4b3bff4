package importer_test

import (
	"fmt"
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"dapple.app/server/internal/importer"
	"dapple.app/server/internal/region"
	"dapple.app/server/internal/regiontest"
)

func TestWaysConnectAtASharedNode(t *testing.T) {
	b := regiontest.NewBuilder()
	b.AddWay(parseTags("highway=path"), xy{0, 0}, xy{50, 0}, xy{100, 0})
	b.AddWay(parseTags("highway=path"), xy{50, -30}, xy{50, 0}, xy{50, 30})

	assert.InDelta(t, 80, measureRoute(b.Build(t), region.Walker, xy{0, 0}, xy{50, 30}), 0.1)
}

func TestMissingNodeIsNotBridged(t *testing.T) {
	b := regiontest.NewBuilder()
	b.AddWay(parseTags("highway=path"), xy{0, 0}, xy{20, 0}, xy{50, 0}, xy{80, 0}, xy{100, 0})
	b.Extract.Ways[0].NodeIDs[2] = 999

	assert.Equal(t, nobody, listPassingPersonas(b.Build(t), xy{0, 0}, xy{100, 0}))
}

func TestExtractWithoutWalkableWaysIsRefused(t *testing.T) {
	b := regiontest.NewBuilder()
	b.AddWay(parseTags("highway=motorway"), xy{0, 0}, xy{100, 0})

	_, err := importer.Build(t.Context(), b.GetInput())

	require.ErrorIs(t, err, importer.ErrNoNetwork)
}

// drawTangle draws ways on a coarse lattice, so that loops, repeated nodes and overlaps are common.
func drawTangle(random *rapid.T) *regiontest.Builder {
	position := rapid.Custom(func(random *rapid.T) xy {
		return xy{150 * float64(rapid.IntRange(0, 3).Draw(random, "x")), 0.5 * float64(rapid.IntRange(0, 3).Draw(random, "y"))}
	})
	wayTags := rapid.SampledFrom([]string{
		"highway=residential", "highway=steps", "highway=footway footway=sidewalk", "highway=path bridge=yes",
		"highway=path tunnel=yes", "highway=pedestrian area=yes", "highway=elevator", "building=yes", "natural=wood",
	})
	nodeTags := rapid.SampledFrom([]string{"barrier=stile", "barrier=gate locked=yes", "kerb=raised", "amenity=bench", "natural=tree"})
	b := newBuilderWithFootway()
	for range rapid.IntRange(1, 6).Draw(random, "wayCount") {
		b.AddWay(parseTags(wayTags.Draw(random, "wayTags")), rapid.SliceOfN(position, 1, 6).Draw(random, "positions")...)
		b.AddNode(parseTags(nodeTags.Draw(random, "nodeTags")), position.Draw(random, "position"))
	}
	b.SetElevation(30, func(x, _ float64) float64 { return math.Sqrt(400 - x) })
	return b
}

func TestGraphInvariantsHoldForAnyWays(t *testing.T) {
	rapid.Check(t, func(random *rapid.T) {
		result := drawTangle(random).BuildResult(t)

		r := result.Region
		for i, edge := range r.Edges {
			points, samples := r.GetEdgePoints(&edge), edge.GetSamples(region.SideCenter)
			require.NotEqual(random, edge.From, edge.To)
			require.Positive(random, edge.LengthM)
			require.LessOrEqual(random, edge.LengthM, float32(region.MaxEdgeLengthM+0.01))
			require.Less(random, points[0].DistanceM(r.Nodes[edge.From].Position), 0.001)
			require.Less(random, points[len(points)-1].DistanceM(r.Nodes[edge.To].Position), 0.001)
			require.Contains(random, r.GetArcs(edge.From), region.Arc{Target: edge.To, Edge: region.NewDirectedEdge(uint32(i), false)})
			require.Contains(random, r.GetArcs(edge.To), region.Arc{Target: edge.From, Edge: region.NewDirectedEdge(uint32(i), true)})
			require.LessOrEqual(random, int(samples.First+samples.Count), len(result.Probes))
			require.Less(random, math.Abs(float64(edge.MeanGradePct)), 1000.0)
			require.False(random, edge.Has(region.FlagSteps) && (edge.ForwardAccess|edge.BackwardAccess).Has(region.Stroller))
		}
	})
}

func TestImportIsDeterministic(t *testing.T) {
	rapid.Check(t, func(random *rapid.T) {
		b := drawTangle(random)

		require.Equal(random, b.Build(t).Tables, b.Build(t).Tables)
	})
}

var plazaRing = []xy{{0, 0}, {100, 0}, {100, 50}, {100, 100}, {0, 100}, {0, 50}, {0, 0}}

// newBuilderWithEntrances adds footways that meet plazaRing from the west and the east.
func newBuilderWithEntrances() *regiontest.Builder {
	b := regiontest.NewBuilder()
	b.AddWay(parseTags("highway=footway"), xy{-10, 50}, xy{0, 50})
	b.AddWay(parseTags("highway=footway"), xy{100, 50}, xy{110, 50})
	return b
}

func measurePlazaCrossing(t *testing.T, b *regiontest.Builder) float64 {
	t.Helper()
	return measureRoute(b.Build(t), region.Stroller, xy{0, 50}, xy{100, 50})
}

func TestPlazaIsCrossedInAStraightLine(t *testing.T) {
	b := newBuilderWithEntrances()
	b.AddWay(parseTags("highway=pedestrian area=yes"), plazaRing...)

	assert.InDelta(t, 100, measurePlazaCrossing(t, b), 0.1)
}

func TestMultipolygonPlazaIsCrossedInAStraightLine(t *testing.T) {
	b := newBuilderWithEntrances()
	b.AddMultipolygon(parseTags("highway=pedestrian"), []int64{b.AddWay(nil, plazaRing[:4]...), b.AddWay(nil, plazaRing[3:]...)}, nil)

	assert.InDelta(t, 100, measurePlazaCrossing(t, b), 0.1)
}

func TestCircularStreetIsNotAPlaza(t *testing.T) {
	b := newBuilderWithEntrances()
	b.AddWay(parseTags("highway=pedestrian"), plazaRing...)

	assert.InDelta(t, 200, measurePlazaCrossing(t, b), 0.1)
}

func TestPlazaIsNotCrossedThroughAHole(t *testing.T) {
	b := newBuilderWithEntrances()
	b.AddMultipolygon(parseTags("highway=pedestrian"), []int64{b.AddWay(nil, plazaRing...)}, []int64{b.AddRectangle(nil, xy{10, 40}, xy{30, 60})})

	assert.InDelta(t, 200, measurePlazaCrossing(t, b), 0.1)
}

func TestPlazaIsNotCrossedThroughAnObstacle(t *testing.T) {
	for _, tags := range []string{"building=yes", "amenity=fountain", "barrier=wall"} {
		t.Run(tags, func(t *testing.T) {
			b := newBuilderWithEntrances()
			b.AddWay(parseTags("highway=pedestrian area=yes"), plazaRing...)
			b.AddRectangle(parseTags(tags), xy{40, 40}, xy{60, 60})

			assert.InDelta(t, 200, measurePlazaCrossing(t, b), 0.1)
		})
	}
}

func TestPlazaChordDoesNotBypassSteps(t *testing.T) {
	b := newBuilderWithEntrances()
	b.AddWay(parseTags("highway=pedestrian area=yes"), plazaRing...)
	b.AddWay(parseTags("highway=steps"), xy{45, 55}, xy{55, 55})

	assert.InDelta(t, 200, measurePlazaCrossing(t, b), 0.1)
}

func TestPlazaOutlineDoesNotBypassSteps(t *testing.T) {
	b := regiontest.NewBuilder()
	b.AddWay(parseTags("highway=pedestrian area=yes"), plazaRing...)
	b.AddWay(parseTags("highway=steps"), xy{0, 0}, xy{100, 0})

	assert.InDelta(t, 300, measureRoute(b.Build(t), region.Stroller, xy{0, 0}, xy{100, 0}), 0.1)
}

func TestInferredNames(t *testing.T) {
	for _, test := range []struct {
		tags       string
		start, end xy
		expected   string
	}{
		{"highway=footway footway=sidewalk", xy{10, 9}, xy{90, 9}, "Main Street"},
		{"highway=footway footway=sidewalk", xy{9, 3}, xy{9, 9}, "Mill Lane"},
		{"highway=footway footway=sidewalk name=Promenade", xy{10, 9}, xy{90, 9}, "Promenade"},
		{"highway=footway footway=sidewalk", xy{50, 60}, xy{90, 60}, ""},
		{"highway=footway footway=crossing", xy{3, -8}, xy{3, 10}, "Main Street"},
		{"highway=footway footway=crossing", xy{-8, 3}, xy{10, 3}, "Mill Lane"},
		{"highway=footway", xy{10, 9}, xy{90, 9}, "Main Street"},
		{"highway=footway", xy{10, 25}, xy{90, 25}, ""},
		{"highway=footway", xy{50, 2}, xy{50, 12}, ""},
	} {
		t.Run(fmt.Sprint(test.tags, test.start, test.end), func(t *testing.T) {
			b := regiontest.NewBuilder()
			b.AddWay(parseTags("highway=residential name=Main~Street"), xy{-100, 0}, xy{0, 0}, xy{100, 0})
			b.AddWay(parseTags("highway=residential name=Mill~Lane"), xy{0, -100}, xy{0, 0}, xy{0, 100})
			b.AddWay(parseTags(test.tags), test.start, test.end)

			r := b.Build(t)

			assert.Equal(t, test.expected, r.GetName(requireEdge(t, r, test.end).Name))
		})
	}
}

func TestPathInAParkIsMarked(t *testing.T) {
	b := regiontest.NewBuilder()
	b.AddWay(parseTags("highway=footway"), xy{10, 10}, xy{90, 10})
	b.AddRectangle(parseTags("leisure=park"), xy{0, 0}, xy{100, 100})

	assert.True(t, b.Build(t).Edges[0].Has(region.FlagInPark))
}
