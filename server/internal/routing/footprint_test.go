package routing

import (
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"dapple.app/server/internal/geo"
)

func TestFootprintFollowsDistanceToWithinTwoCells(t *testing.T) {
	const radiusM, cellSizeM = 160, 10
	points := rapid.Custom(func(rt *rapid.T) geo.Point {
		return geo.NewPoint(float64(rapid.IntRange(-500, 500).Draw(rt, "x")), float64(rapid.IntRange(-500, 500).Draw(rt, "y")))
	})
	rapid.Check(t, func(rt *rapid.T) {
		line, point := rapid.SliceOfN(points, 2, 5).Draw(rt, "line"), points.Draw(rt, "point")

		isInside := newFootprint(line, radiusM, cellSizeM).contains(point)

		if _, distanceM := geo.LocateNearest(line, point); abs(distanceM-radiusM) > 2*cellSizeM {
			require.Equal(rt, distanceM < radiusM, isInside)
		}
	})
}
