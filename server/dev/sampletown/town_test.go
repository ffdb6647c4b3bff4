package sampletown

import (
	"math"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/importer"
	"dapple.app/server/internal/region"
	"dapple.app/server/internal/routing"
)

func TestGenerateIsDeterministic(t *testing.T) {
	first, second := Generate(), Generate()
	assert.True(t, assert.ObjectsAreEqual(first, second))
}

func TestImportedTown(t *testing.T) {
	result, err := importer.Build(t.Context(), importer.Input{Name: Name, OSM: Generate(), Elevation: Elevation})
	require.NoError(t, err)
	router := routing.GetRouter(result.Region)
	planTrip := func(destination string, persona region.Persona) (routing.Plan, error) {
		index := slices.IndexFunc(result.Places, func(place region.Place) bool { return place.Name == destination })
		outing := routing.Outing{Persona: persona, DepartureAt: time.Date(2026, 7, 15, 13, 0, 0, 0, time.UTC)}
		return router.PlanTrip(t.Context(), Center, result.Places[index].Position, outing)
	}
	isOverGradeCap := func(segment routing.Segment) bool { return segment.IsOverGradeCap }

	t.Run("every place is reachable on foot", func(t *testing.T) {
		var destinations []geo.LatLng
		for _, place := range result.Places {
			destinations = append(destinations, place.Position)
		}
		distancesM, err := router.MeasureWalkingDistances(t.Context(), Center, destinations, region.Walker)
		require.NoError(t, err)
		assert.NotContains(t, distancesM, math.Inf(1))
	})
	t.Run("Beacon Terrace is within the grade cap by a longer way", func(t *testing.T) {
		plan, err := planTrip("Beacon Terrace", region.Stroller)
		require.NoError(t, err)
		assert.False(t, slices.ContainsFunc(plan.Routes[0].Segments, isOverGradeCap))
		assert.Greater(t, plan.Routes[0].DistanceM, plan.Shortest.DistanceM+500)
	})
	t.Run("Beacon Tower is over the grade cap", func(t *testing.T) {
		plan, err := planTrip("Beacon Tower", region.Stroller)
		require.NoError(t, err)
		assert.True(t, slices.ContainsFunc(plan.Routes[0].Segments, isOverGradeCap))
	})
	t.Run("Hermit's Lookout has no step-free route", func(t *testing.T) {
		_, err := planTrip("Hermit’s Lookout", region.Stroller)
		assert.ErrorIs(t, err, routing.ErrNoStepFreeRoute)
	})
}
