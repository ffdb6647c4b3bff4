package sampletown

import (
	"cmp"
	"math"
	"slices"
)

// polygon lists its vertices anticlockwise, without repeating the first.
type polygon []vector

func createRectangle(minX, minY, maxX, maxY float64) polygon {
	return polygon{{minX, minY}, {maxX, minY}, {maxX, maxY}, {minX, maxY}}
}

// createIrregularCircle returns a circle whose radius varies smoothly by the fraction irregularity.
func createIrregularCircle(center vector, radiusM, irregularity float64) polygon {
	const vertexCount = 48
	return sampleCurve(vertexCount, func(t float64) vector {
		angle := 2 * math.Pi * t
		variation := 0.6*math.Sin(2*angle+center.x) + 0.4*math.Sin(3*angle+center.y)
		return center.offsetPolar(radiusM*(1+irregularity*variation), 360*t)
	})[:vertexCount]
}

func (p polygon) createRing() []vector { return append(slices.Clone(p), p[0]) }
func (p polygon) listEdges() []segment { return listSegments(p.createRing()) }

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
	return p.insetEdges(func(segment) float64 { return distanceM })
}

// insetEdges is inset with a distance for each edge.
func (p polygon) insetEdges(getDistanceM func(edge segment) float64) polygon {
	result := p
	for _, edge := range p.listEdges() {
		result = result.clip(edge.locatePoint(0, getDistanceM(edge)), edge.getDirection().rotateLeft())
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
