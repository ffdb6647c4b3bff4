package geo

import "math"

// Point is a position in metres east (X) and north (Y) of a projection's origin.
// float32 halves the size of a region and resolves 8 mm at 100 km from the origin.
type Point struct {
	X, Y float32
}

// NewPoint rounds x and y to a Point.
func NewPoint(x, y float64) Point { return Point{X: float32(x), Y: float32(y)} }

// VectorTo returns the displacement from p to other.
func (p Point) VectorTo(other Point) (dx, dy float64) {
	return float64(other.X) - float64(p.X), float64(other.Y) - float64(p.Y)
}

// DistanceM returns the planar distance to other.
func (p Point) DistanceM(other Point) float64 {
	dx, dy := p.VectorTo(other)
	return math.Sqrt(dx*dx + dy*dy)
}

// BearingDeg returns the direction to other, clockwise from north, in [0, 360).
func (p Point) BearingDeg(other Point) float64 {
	dx, dy := p.VectorTo(other)
	return math.Mod(math.Atan2(dx, dy)/RadiansPerDegree+360, 360)
}

// Move returns the point distanceM from p towards bearingDeg. A negative distanceM moves the opposite way.
func (p Point) Move(bearingDeg, distanceM float64) Point {
	east, north := math.Sincos(bearingDeg * RadiansPerDegree)
	return NewPoint(float64(p.X)+east*distanceM, float64(p.Y)+north*distanceM)
}

// Interpolate returns the point at fraction (0 to 1) of the segment from p to other.
func (p Point) Interpolate(other Point, fraction float64) Point {
	dx, dy := p.VectorTo(other)
	return NewPoint(float64(p.X)+dx*fraction, float64(p.Y)+dy*fraction)
}

// ProjectOntoSegment returns the fraction (0 to 1) of the segment from start to end that is nearest to p.
func (p Point) ProjectOntoSegment(start, end Point) float64 {
	dx, dy := start.VectorTo(end)
	squaredLength := dx*dx + dy*dy
	if squaredLength == 0 {
		return 0
	}
	px, py := start.VectorTo(p)
	return min(max((px*dx+py*dy)/squaredLength, 0), 1)
}

// Rect is an axis-aligned rectangle that includes its border.
type Rect struct {
	Min, Max Point
}

// NewRectAround returns the square that extends radiusM from center in each direction.
func NewRectAround(center Point, radiusM float64) Rect {
	return Rect{Min: center, Max: center}.Expand(radiusM)
}

// ComputeBounds returns the smallest rectangle that contains points, or the zero Rect for no points.
func ComputeBounds(points []Point) Rect {
	if len(points) == 0 {
		return Rect{}
	}
	bounds := Rect{Min: points[0], Max: points[0]}
	for _, point := range points[1:] {
		bounds = bounds.Union(Rect{Min: point, Max: point})
	}
	return bounds
}

// Expand returns r grown by marginM on every side.
func (r Rect) Expand(marginM float64) Rect {
	margin := float32(marginM)
	return Rect{Min: Point{r.Min.X - margin, r.Min.Y - margin}, Max: Point{r.Max.X + margin, r.Max.Y + margin}}
}

// Union returns the smallest rectangle that contains r and other.
func (r Rect) Union(other Rect) Rect {
	return Rect{
		Min: Point{min(r.Min.X, other.Min.X), min(r.Min.Y, other.Min.Y)},
		Max: Point{max(r.Max.X, other.Max.X), max(r.Max.Y, other.Max.Y)},
	}
}

// Intersects reports whether r and other share a point.
func (r Rect) Intersects(other Rect) bool {
	return r.Min.X <= other.Max.X && other.Min.X <= r.Max.X && r.Min.Y <= other.Max.Y && other.Min.Y <= r.Max.Y
}

// Contains reports whether point is inside r or on its border.
func (r Rect) Contains(point Point) bool { return r.Intersects(Rect{Min: point, Max: point}) }

// Center returns the midpoint of r.
func (r Rect) Center() Point { return r.Min.Interpolate(r.Max, 0.5) }
