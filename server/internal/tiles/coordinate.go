package tiles

import (
	"math"

	"dapple.app/server/internal/geo"
)

const (
	// Size is the width and height of a tile in pixels. A tile has the standard extent, so it suits 256 dp at 2×.
	Size = 512
	// MaxZoom is the highest zoom that is served.
	MaxZoom = 20
)

// Coordinate addresses a Web Mercator tile, with Y counted from the north.
type Coordinate struct {
	Z, X, Y int
}

// LocateTile returns the tile that contains position at zoom.
func LocateTile(position geo.LatLng, zoom int) Coordinate {
	world := projectToWorld(position).scale(math.Exp2(float64(zoom)))
	return Coordinate{Z: zoom, X: int(world.x), Y: int(world.y)}
}

// IsValid reports whether the tile exists.
func (c Coordinate) IsValid() bool {
	return c.Z >= 0 && c.Z <= MaxZoom && c.X >= 0 && c.X < 1<<c.Z && c.Y >= 0 && c.Y < 1<<c.Z
}

// projectToWorld returns position in the unit square of Web Mercator.
func projectToWorld(position geo.LatLng) vector {
	return vector{position.Lng/360 + 0.5, 0.5 - math.Asinh(math.Tan(position.Lat*geo.RadiansPerDegree))/(2*math.Pi)}
}

func computeLatitude(worldY float64) float64 {
	return math.Atan(math.Sinh((0.5-worldY)*2*math.Pi)) / geo.RadiansPerDegree
}
