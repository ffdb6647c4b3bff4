package routing_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dapple.app/server/internal/region"
	"dapple.app/server/internal/regiontest"
	"dapple.app/server/internal/routing"
)

func buildCorridor(t *testing.T, b *regiontest.Builder, end xy, persona region.Persona) routing.Corridor {
	t.Helper()
	corridor, err := buildRouter(t, b).BuildCorridor(t.Context(), toPolyline(forkStart, end), newOuting(persona))
	require.NoError(t, err)
	return corridor
}

// findCorridorEdge returns the first edge with the given name, or nil.
func findCorridorEdge(corridor routing.Corridor, name string) *routing.CorridorEdge {
	index := slices.IndexFunc(corridor.Edges, func(edge routing.CorridorEdge) bool { return edge.StreetName == name })
	if index < 0 {
		return nil
	}
	return &corridor.Edges[index]
}

func TestCorridorReaches1KilometreFromTheRoute(t *testing.T) {
	b := newStraightWay(newFootway("Lane"))
	b.AddWay(newFootway("Inside"), xy{0, 995}, xy{100, 995})
	b.AddWay(newFootway("Outside"), xy{0, -1150}, xy{100, -1150})

	corridor := buildCorridor(t, b, forkEnd, region.Walker)

	assert.NotNil(t, findCorridorEdge(corridor, "Inside"))
	assert.Nil(t, findCorridorEdge(corridor, "Outside"))
}

func TestCorridorLeavesOutWaysClosedToThePersona(t *testing.T) {
	assert.Nil(t, findCorridorEdge(buildCorridor(t, newInterruptedWay(newSteps(), 5), forkEnd, region.Stroller), "Steps"))
}

func TestCorridorEdgesCarryTheirTier(t *testing.T) {
	b := addDetour(newInterruptedWay(newSteps(), 5), newFootway("Steep", "incline", "9%"), 100)

	corridor := buildCorridor(t, b, forkEnd, region.Senior)

	assert.Equal(t, 0, findCorridorEdge(corridor, "Direct").Forward.Tier)
	assert.Equal(t, 1, findCorridorEdge(corridor, "Steep").Backward.Tier)
	assert.Equal(t, 2, findCorridorEdge(corridor, "Steps").Forward.Tier)
}

func TestCorridorOneWayIsAllowedInOneDirectionForCyclist(t *testing.T) {
	edge := findCorridorEdge(buildCorridor(t, newStraightWay(newStreet("Lane", "oneway", "yes")), forkEnd, region.Cyclist), "Lane")

	assert.NotEqual(t, edge.Forward.IsAllowed, edge.Backward.IsAllowed)
}

func TestCorridorCostsSunMoreThanShade(t *testing.T) {
	b := newFork(newFootway("Sunlit"), newFootway("Tunnel", "tunnel", "yes"), 100)

	corridor := buildCorridor(t, b, forkEnd, region.Walker)

	assert.Equal(t, routing.CorridorSlot{CostPerM: 3}, findCorridorEdge(corridor, "Sunlit").Slots[0])
	assert.Equal(t, routing.CorridorSlot{CostPerM: 1, ShadeShare: 1}, findCorridorEdge(corridor, "Tunnel").Slots[0])
}

func TestCorridorSlotsCoverTheWalk(t *testing.T) {
	corridor := buildCorridor(t, newStraightWay(newFootway("Lane")), xy{5000, 0}, region.Walker)

	assert.Equal(t, []time.Time{summerNoon, summerNoon.Add(30 * time.Minute), summerNoon.Add(time.Hour)}, corridor.SlotStartTimes)
}

func TestCorridorListsRestStopsWithTheirShade(t *testing.T) {
	b := newStraightWay(newFootway("Lane"))
	addBenches(b, 3, 200)
	addWall(b, 100, 300, -5)

	amenities := buildCorridor(t, b, forkEnd, region.Walker).Amenities

	require.Len(t, amenities, 1)
	assert.Equal(t, []bool{true}, amenities[0].IsShadedBySlot)
}
