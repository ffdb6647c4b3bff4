package sampletown

import (
	"cmp"
	"math"
	"slices"
)

// maxSegmentLengthM is short enough that a warped line looks smooth.
const maxSegmentLengthM = 32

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

// locatePoint returns the point alongM from the start and leftM to the left of the segment.
func (s segment) locatePoint(alongM, leftM float64) vector {
	direction := s.getDirection()
	return s.start.add(direction.scale(alongM)).add(direction.rotateLeft().scale(leftM))
}

func (s segment) measureDistance(point vector) float64 {
	alongM := min(max(point.subtract(s.start).dot(s.getDirection()), 0), s.measureLength())
	return point.measureDistance(s.locatePoint(alongM, 0))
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
	control := chord.locatePoint(chord.measureLength()/2, bendM)
	return sampleCurve(int(chord.measureLength()/15)+2, func(t float64) vector {
		return start.interpolate(control, t).interpolate(control.interpolate(end, t), t)
	})
}

func findNearestVertex(vertices []vector, point vector) vector {
	return slices.MinFunc(vertices, func(a, b vector) int { return cmp.Compare(a.measureDistance(point), b.measureDistance(point)) })
}

// locateAlongLine returns how far along line point is, and on which side.
func locateAlongLine(line []vector, point vector) (alongM float64, isLeft bool) {
	nearestM, traveledM := math.Inf(1), 0.0
	for _, part := range listSegments(line) {
		if distanceM := part.measureDistance(point); distanceM < nearestM {
			offset := point.subtract(part.start)
			nearestM, alongM, isLeft = distanceM, traveledM+offset.dot(part.getDirection()), part.getDirection().cross(offset) > 0
		}
		traveledM += part.measureLength()
	}
	return alongM, isLeft
}

// densifyLine splits the segments of line that are longer than maxSegmentLengthM.
func densifyLine(line []vector) []vector {
	result := []vector{line[0]}
	for _, part := range listSegments(line) {
		stepCount := math.Ceil(part.measureLength() / maxSegmentLengthM)
		for step := 1.0; step < stepCount; step++ {
			result = append(result, part.start.interpolate(part.end, step/stepCount))
		}
		result = append(result, part.end)
	}
	return result
}
