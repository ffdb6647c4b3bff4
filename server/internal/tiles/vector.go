package tiles

import "math"

// vector is a position or displacement in pixels, with y pointing down.
type vector struct{ x, y float64 }

func (v vector) add(w vector) vector         { return vector{v.x + w.x, v.y + w.y} }
func (v vector) subtract(w vector) vector    { return vector{v.x - w.x, v.y - w.y} }
func (v vector) scale(factor float64) vector { return vector{v.x * factor, v.y * factor} }
func (v vector) dot(w vector) float64        { return v.x*w.x + v.y*w.y }
func (v vector) cross(w vector) float64      { return v.x*w.y - v.y*w.x }
func (v vector) measureLength() float64      { return math.Sqrt(v.dot(v)) }
func (v vector) normalize() vector           { return v.scale(1 / v.measureLength()) }

// rotate turns v by the angle from the x axis to the unit vector direction.
func (v vector) rotate(direction vector) vector {
	return vector{v.x*direction.x - v.y*direction.y, v.x*direction.y + v.y*direction.x}
}

func newUnitVector(angle float64) vector {
	sin, cos := math.Sincos(angle)
	return vector{cos, sin}
}

// isNearTile reports whether the position v is inside the tile or less than marginPx outside it.
func (v vector) isNearTile(marginPx float64) bool {
	return min(v.x, v.y) > -marginPx && max(v.x, v.y) < Size+marginPx
}
