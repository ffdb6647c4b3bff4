package tiles

import (
	"math"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"dapple.app/server/internal/geo"
)

// A stroke that crosses itself, doubles back or leaves the tile must have no hole and leave no streak.
func TestStrokeCoversExactlyThePixelsNearItsLine(t *testing.T) {
	m := &mask{}
	var storeCoverage [256]*[256]uint8
	for coverage := range storeCoverage {
		storeCoverage[coverage] = &[256]uint8{uint8(coverage)}
	}
	rapid.Check(t, func(t *rapid.T) {
		coordinate := rapid.IntRange(-40, 60)
		vertices := rapid.SliceOfNDistinct(rapid.Custom(func(t *rapid.T) vector {
			return vector{30 * float64(coordinate.Draw(t, "x")), 30 * float64(coordinate.Draw(t, "y"))}
		}), 2, 6, rapid.ID).Draw(t, "vertices")
		line := slices.Compact(append([]vector{{256, 256}}, vertices...))
		radius := rapid.Float64Range(2, 12).Draw(t, "radius")
		var points []geo.Point
		for _, vertex := range line {
			points = append(points, geo.NewPoint(vertex.x, vertex.y))
		}

		m.addStroke(line, 2*radius, roundCap)
		coverage := make([]uint8, Size*Size)
		m.resolveCoverage(coverage, &storeCoverage)

		for y := 0; y < Size; y += 5 {
			for x := 0; x < Size; x += 5 {
				_, distance := geo.LocateNearest(points, geo.NewPoint(float64(x)+0.5, float64(y)+0.5))
				if pixelCoverage := coverage[y*Size+x]; math.Abs(distance-radius) > 1.5 {
					require.Equal(t, distance < radius, pixelCoverage > 127, "pixel (%d, %d)", x, y)
				}
			}
		}
	})
}
