package tiles

import (
	"math"
	"slices"
)

type lineCap bool

const (
	roundCap lineCap = true
	buttCap  lineCap = false

	// minMiterCosine is the cosine of the sharpest bend, about 25°, that is mitred instead of rounded.
	minMiterCosine = 0.9
)

// addStroke adds line at the given width, as one outline. It reverses line in place.
func (m *mask) addStroke(line []vector, width float64, capStyle lineCap) {
	if len(line) < 2 {
		return
	}
	m.outline = appendSide(m.outline[:0], line, width/2, capStyle)
	slices.Reverse(line)
	m.outline = appendSide(m.outline, line, width/2, capStyle)
	m.addRing(m.outline)
}

// appendSide appends one side of a stroke and the cap at its end.
func appendSide(outline, line []vector, radius float64, capStyle lineCap) []vector {
	getNormal := func(index int) vector {
		direction := line[index+1].subtract(line[index]).normalize()
		return vector{direction.y, -direction.x}
	}
	normal := getNormal(0)
	outline = append(outline, line[0].add(normal.scale(radius)))
	for index := 1; index < len(line)-1; index++ {
		vertex, next := line[index], getNormal(index)
		switch cosine := normal.dot(next); {
		case cosine > minMiterCosine:
			outline = append(outline, vertex.add(normal.add(next).scale(radius/(1+cosine))))
		case normal.cross(next) >= 0:
			outline = appendArc(outline, vertex, normal.scale(radius), math.Acos(max(cosine, -1)))
		default:
			// Passing through the vertex keeps the winding number positive inside a sharp bend.
			outline = append(outline, vertex.add(normal.scale(radius)), vertex, vertex.add(next.scale(radius)))
		}
		normal = next
	}
	end := line[len(line)-1]
	if capStyle == roundCap {
		return appendArc(outline, end, normal.scale(radius), math.Pi)
	}
	return append(outline, end.add(normal.scale(radius)))
}

func appendArc(outline []vector, center, offset vector, angle float64) []vector {
	stepCount := math.Ceil(float64(countHalfCircleSteps(offset.measureLength())) * angle / math.Pi)
	step := newUnitVector(angle / stepCount)
	for range int(stepCount) + 1 {
		outline = append(outline, center.add(offset))
		offset = offset.rotate(step)
	}
	return outline
}

// addDashes adds line as dashes of dashLength with equal gaps. The pattern starts at the first point of the whole line,
// so it continues across tile borders.
func (m *mask) addDashes(line []vector, width, dashLength float64) {
	nextStart := 0.0
	for index := range len(line) - 1 {
		step := line[index+1].subtract(line[index])
		length, direction := step.measureLength(), step.normalize()
		for ; nextStart < length; nextStart += 2 * dashLength {
			start := line[index].add(direction.scale(nextStart))
			if start.isNearTile(width + dashLength) {
				m.addStroke([]vector{start, start.add(direction.scale(dashLength))}, width, buttCap)
			}
		}
		nextStart -= length
	}
}
