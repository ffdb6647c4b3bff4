package geo

import "math"

// LinePosition is a position on a line string.
type LinePosition struct {
	Point Point
	// SegmentIndex identifies the segment from line[SegmentIndex] to line[SegmentIndex+1].
	SegmentIndex int
	// OffsetM is the distance along the line from its first point.
	OffsetM float64
}

// MeasureLength returns the length of line in metres.
func MeasureLength(line []Point) float64 {
	lengthM := 0.0
	for i := 1; i < len(line); i++ {
		lengthM += line[i-1].DistanceM(line[i])
	}
	return lengthM
}

// LocateOffset returns the position offsetM along line, clamped to its ends. line needs at least two points.
func LocateOffset(line []Point, offsetM float64) LinePosition {
	offsetM = max(offsetM, 0)
	startM := 0.0
	for i := range len(line) - 1 {
		segmentM := line[i].DistanceM(line[i+1])
		if segmentM > 0 && offsetM <= startM+segmentM {
			return LinePosition{Point: line[i].Interpolate(line[i+1], (offsetM-startM)/segmentM), SegmentIndex: i, OffsetM: offsetM}
		}
		startM += segmentM
	}
	return LinePosition{Point: line[len(line)-1], SegmentIndex: len(line) - 2, OffsetM: startM}
}

// LocateNearest returns the position on line that is nearest to target, and its distance from target.
// line needs at least two points.
func LocateNearest(line []Point, target Point) (nearest LinePosition, distanceM float64) {
	distanceM = math.Inf(1)
	startM := 0.0
	for i := range len(line) - 1 {
		segmentM := line[i].DistanceM(line[i+1])
		fraction := target.ProjectOntoSegment(line[i], line[i+1])
		point := line[i].Interpolate(line[i+1], fraction)
		if candidateM := point.DistanceM(target); candidateM < distanceM {
			nearest, distanceM = LinePosition{Point: point, SegmentIndex: i, OffsetM: startM + fraction*segmentM}, candidateM
		}
		startM += segmentM
	}
	return nearest, distanceM
}

// AppendSlice appends the part of line between the offsets startM and endM (startM <= endM) to destination.
func AppendSlice(destination, line []Point, startM, endM float64) []Point {
	start, end := LocateOffset(line, startM), LocateOffset(line, endM)
	destination = append(destination, start.Point)
	for _, point := range line[start.SegmentIndex+1 : end.SegmentIndex+1] {
		if point != destination[len(destination)-1] && point != end.Point {
			destination = append(destination, point)
		}
	}
	return append(destination, end.Point)
}

// IsInsideRing reports whether point is inside ring, whose last point equals its first.
func IsInsideRing(ring []Point, point Point) bool {
	isInside := false
	for i := 1; i < len(ring); i++ {
		a, b := ring[i-1], ring[i]
		if (a.Y > point.Y) != (b.Y > point.Y) && point.X-a.X < (b.X-a.X)*(point.Y-a.Y)/(b.Y-a.Y) {
			isInside = !isInside
		}
	}
	return isInside
}

// MeasureSignedArea returns the area of a closed ring in square metres, positive when it runs anticlockwise.
func MeasureSignedArea(ring []Point) float64 {
	doubleArea := 0.0
	for i := 2; i < len(ring); i++ {
		ax, ay := ring[0].VectorTo(ring[i-1])
		bx, by := ring[0].VectorTo(ring[i])
		doubleArea += ax*by - ay*bx
	}
	return doubleArea / 2
}

// LocateMidpoint returns the position halfway along line. line needs at least two points.
func LocateMidpoint(line []Point) LinePosition { return LocateOffset(line, MeasureLength(line)/2) }

// GetBearingDeg returns the direction of line at position.
func GetBearingDeg(line []Point, position LinePosition) float64 {
	return line[position.SegmentIndex].BearingDeg(line[position.SegmentIndex+1])
}

// MeasureAngleDeg returns the unsigned angle between two bearings, from 0 to 180.
func MeasureAngleDeg(firstDeg, secondDeg float64) float64 {
	return math.Abs(math.Remainder(firstDeg-secondDeg, 360))
}

// FindFirstCrossing returns the smallest fraction of the segment from start to end at which it meets line.
// Parallel segments never meet.
func FindFirstCrossing(start, end Point, line []Point) (fraction float64, isFound bool) {
	fraction = math.Inf(1)
	dx, dy := start.VectorTo(end)
	for i := 1; i < len(line); i++ {
		sideX, sideY := line[i-1].VectorTo(line[i])
		denominator := dx*sideY - dy*sideX
		if denominator == 0 {
			continue
		}
		offsetX, offsetY := start.VectorTo(line[i-1])
		along, alongSide := (offsetX*sideY-offsetY*sideX)/denominator, (offsetX*dy-offsetY*dx)/denominator
		if along >= 0 && alongSide >= 0 && alongSide <= 1 {
			fraction = min(fraction, along)
		}
	}
	return fraction, fraction <= 1
}
