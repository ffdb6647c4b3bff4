package sampletown

import (
	"cmp"
	"math"
	"slices"
)

// vector is a position or direction in plan coordinates: metres east and north of the town centre, before warping.
type vector struct{ x, y float64 }

func (v vector) add(w vector) vector                    { return vector{v.x + w.x, v.y + w.y} }
func (v vector) subtract(w vector) vector               { return vector{v.x - w.x, v.y - w.y} }
func (v vector) scale(factor float64) vector            { return vector{v.x * factor, v.y * factor} }
func (v vector) dot(w vector) float64                   { return v.x*w.x + v.y*w.y }
func (v vector) cross(w vector) float64                 { return v.x*w.y - v.y*w.x }
func (v vector) measureLength() float64                 { return math.Sqrt(v.dot(v)) }
func (v vector) measureDistance(w vector) float64       { return v.subtract(w).measureLength() }
func (v vector) normalize() vector                      { return v.scale(1 / v.measureLength()) }
func (v vector) rotateLeft() vector                     { return vector{-v.y, v.x} }
func (v vector) interpolate(w vector, t float64) vector { return v.add(w.subtract(v).scale(t)) }

// offsetPolar returns the point radiusM from v at angleDeg, anticlockwise from east.
func (v vector) offsetPolar(radiusM, angleDeg float64) vector {
	sin, cos := math.Sincos(angleDeg * math.Pi / 180)
	return v.add(vector{cos, sin}.scale(radiusM))
}

type segment struct{ start, end vector }

func (s segment) measureLength() float64 { return s.start.measureDistance(s.end) }
func (s segment) getDirection() vector   { return s.end.subtract(s.start).normalize() }
func (s segment) getMidpoint() vector    { return s.start.interpolate(s.end, 0.5) }

// locate returns the point alongM from the start and leftM to the left of the segment.
func (s segment) locate(alongM, leftM float64) vector {
	direction := s.getDirection()
	return s.start.add(direction.scale(alongM)).add(direction.rotateLeft().scale(leftM))
}

func (s segment) measureDistance(point vector) float64 {
	alongM := min(max(point.subtract(s.start).dot(s.getDirection()), 0), s.measureLength())
	return point.measureDistance(s.locate(alongM, 0))
}

// intersect returns the point at which two segments cross.
func (s segment) intersect(other segment) (vector, bool) {
	a, b, offset := s.end.subtract(s.start), other.end.subtract(other.start), other.start.subtract(s.start)
	t, u := offset.cross(b)/a.cross(b), offset.cross(a)/a.cross(b)
	return s.start.interpolate(s.end, t), t > 0 && t < 1 && u > 0 && u < 1
}

func listSegments(line []vector) []segment {
	segments := make([]segment, len(line)-1)
	for index := range segments {
		segments[index] = segment{line[index], line[index+1]}
	}
	return segments
}

// sampleCurve evaluates curve at stepCount+1 evenly spaced parameters from 0 to 1.
func sampleCurve(stepCount int, curve func(t float64) vector) []vector {
	points := make([]vector, stepCount+1)
	for index := range points {
		points[index] = curve(float64(index) / float64(stepCount))
	}
	return points
}

// createArc returns a quadratic curve from start to end whose control point is bendM left of the midpoint.
func createArc(start, end vector, bendM float64) []vector {
	chord := segment{start, end}
	control := chord.locate(chord.measureLength()/2, bendM)
	return sampleCurve(int(chord.measureLength()/15)+2, func(t float64) vector {
		return start.interpolate(control, t).interpolate(control.interpolate(end, t), t)
	})
}

// polygon lists its vertices anticlockwise, without repeating the first.
type polygon []vector

func createRectangle(minX, minY, maxX, maxY float64) polygon {
	return polygon{{minX, minY}, {maxX, minY}, {maxX, maxY}, {minX, maxY}}
}

// createBlob returns a circle whose radius varies smoothly by the fraction irregularity.
func createBlob(center vector, radiusM, irregularity float64) polygon {
	const vertexCount = 48
	return sampleCurve(vertexCount, func(t float64) vector {
		angle := 2 * math.Pi * t
		variation := 0.6*math.Sin(2*angle+center.x) + 0.4*math.Sin(3*angle+center.y)
		return center.offsetPolar(radiusM*(1+irregularity*variation), 360*t)
	})[:vertexCount]
}

func (p polygon) close() []vector      { return append(slices.Clone(p), p[0]) }
func (p polygon) listEdges() []segment { return listSegments(p.close()) }

func (p polygon) findLongestEdge() segment {
	return slices.MaxFunc(p.listEdges(), func(a, b segment) int { return cmp.Compare(a.measureLength(), b.measureLength()) })
}

func (p polygon) measureArea() float64 {
	sum := 0.0
	for index, vertex := range p {
		sum += vertex.cross(p[(index+1)%len(p)])
	}
	return sum / 2
}

func (p polygon) getCenter() vector {
	var sum vector
	for _, vertex := range p {
		sum = sum.add(vertex)
	}
	return sum.scale(1 / float64(len(p)))
}

func (p polygon) contains(point vector) bool {
	isInside := false
	for index, a := range p {
		b := p[(index+1)%len(p)]
		if (a.y > point.y) != (b.y > point.y) && point.x < a.x+(point.y-a.y)/(b.y-a.y)*(b.x-a.x) {
			isInside = !isInside
		}
	}
	return isInside
}

// clip keeps the part of a convex polygon on the side of origin that normal points to.
func (p polygon) clip(origin, normal vector) polygon {
	const toleranceM = 1e-6
	var clipped polygon
	for index, a := range p {
		b := p[(index+1)%len(p)]
		sideA, sideB := a.subtract(origin).dot(normal), b.subtract(origin).dot(normal)
		if sideA >= -toleranceM {
			clipped = append(clipped, a)
		}
		if min(sideA, sideB) < -toleranceM && max(sideA, sideB) > toleranceM {
			clipped = append(clipped, a.interpolate(b, sideA/(sideA-sideB)))
		}
	}
	return clipped
}

// slice keeps the part of a convex polygon between fromM and toM along direction, measured from origin.
func (p polygon) slice(origin, direction vector, fromM, toM float64) polygon {
	return p.clip(origin.add(direction.scale(fromM)), direction).clip(origin.add(direction.scale(toM)), direction.scale(-1))
}

// inset moves every edge of a convex polygon inwards by distanceM.
func (p polygon) inset(distanceM float64) polygon {
	result := p
	for _, edge := range p.listEdges() {
		result = result.clip(edge.locate(0, distanceM), edge.getDirection().rotateLeft())
	}
	return result
}

// measureExtent returns the range that the polygon covers along direction, measured from origin.
func (p polygon) measureExtent(origin, direction vector) (fromM, toM float64) {
	fromM, toM = math.Inf(1), math.Inf(-1)
	for _, vertex := range p {
		alongM := vertex.subtract(origin).dot(direction)
		fromM, toM = min(fromM, alongM), max(toM, alongM)
	}
	return fromM, toM
}
