package routing_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dapple.app/server/internal/region"
	"dapple.app/server/internal/regiontest"
	"dapple.app/server/internal/routing"
)

func planForkRoute(t *testing.T, b *regiontest.Builder) routing.Route {
	t.Helper()
	return planTrip(t, b, forkStart, forkEnd, newOuting(region.Walker)).Routes[0]
}

func TestSegmentsFollowExposureAlongOneStraightWay(t *testing.T) {
	b := newStraightWay(newFootway("Lane"))
	addWall(b, 0, 300, -5)
	for x := 300.0; x < 600; x += 20 {
		addWall(b, x+10, x+20, -2)
	}

	assert.Equal(t,
		[]routing.Exposure{routing.ExposureShaded, routing.ExposurePartial, routing.ExposureExposed},
		listExposures(planForkRoute(t, b)))
}

func TestShadeIsWeightedByLength(t *testing.T) {
	b := newInterruptedWay(newFootway("Tunnel", "tunnel", "yes"), 250)

	assert.InDelta(t, 25, planForkRoute(t, b).ShadePct, 0.1)
}

func TestVeryShortWayMergesIntoItsNeighbours(t *testing.T) {
	assert.Equal(t, []string{"Direct"}, listNames(planForkRoute(t, newInterruptedWay(newFootway("Link"), 8))))
}

func TestShortCrossingKeepsItsOwnSegment(t *testing.T) {
	route := planForkRoute(t, newInterruptedWay(newFootway("Cross Street", "footway", "crossing"), 6))

	assert.Equal(t,
		[]routing.WayKind{routing.WayPath, routing.WayCrossing, routing.WayPath},
		listValues(route, func(s routing.Segment) routing.WayKind { return s.Kind }))
}

func TestGradeIsNegativeDownhill(t *testing.T) {
	b := newStraightWay(newFootway("Hill", "incline", "7%"))

	route := planTrip(t, b, forkEnd, forkStart, newOuting(region.Walker)).Routes[0]

	assert.InDelta(t, -7, *route.Segments[0].GradePct, 0.01)
	assert.InDelta(t, 7, *route.MaxGradePct, 0.01)
}

func TestJunctionIndexesMarkOnlyChoices(t *testing.T) {
	b := regiontest.NewBuilder()
	b.AddWay(newFootway("Lane"), forkStart, xy{300, 0}, xy{600, 50}, forkEnd)
	b.AddWay(newFootway("Side"), xy{300, 0}, xy{300, -80})

	route := planForkRoute(t, b)

	require.Len(t, route.JunctionIndexes, 1)
	assert.Equal(t, xy{300, 0}, roundToXY(route.Points[route.JunctionIndexes[0]]))
}
