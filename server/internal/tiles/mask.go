package tiles

import "math"

// maskStride has two extra columns for the edges on or beyond the right border.
const maskStride = Size + 2

// mask computes the anti-aliased coverage of a union of shapes by signed-area accumulation. Outlines that wind in
// opposite directions cancel, so the shapes of one pass are either all polygons of a region or all strokes and ellipses.
//
// golang.org/x/image/vector uses the same method, but takes several times as long per pass, and a tile has about 20 passes.
type mask struct {
	// deltas holds the change in coverage from the previous pixel of the row.
	deltas     [Size][maskStride]float32
	isRowDirty [Size]bool
	outline    []vector
}

// resolve replaces each covered pixel with results[coverage][pixel], for a coverage of 1 to 255, and clears the mask.
func (m *mask) resolve(pixels []uint8, results *[256]*[256]uint8) {
	for row := range Size {
		if !m.isRowDirty[row] {
			continue
		}
		deltas, rowPixels := &m.deltas[row], pixels[row*Size:][:Size]
		var winding float32
		for column, pixel := range rowPixels {
			winding += deltas[column]
			signed := int32(winding * 256)
			if coverage := min(max(signed, -signed), 255); coverage != 0 {
				rowPixels[column] = results[coverage][pixel]
			}
		}
		clear(deltas[:])
		m.isRowDirty[row] = false
	}
}

// addRing adds a closed outline. Its last point need not repeat the first.
func (m *mask) addRing(ring []vector) {
	previous := ring[len(ring)-1]
	for _, point := range ring {
		if previous.y < point.y {
			m.addEdge(previous, point, 1)
		} else if previous.y > point.y {
			m.addEdge(point, previous, -1)
		}
		previous = point
	}
}

// addEdge adds an edge that runs down from top to bottom, one row at a time. sign is its direction in the outline.
func (m *mask) addEdge(top, bottom vector, sign float64) {
	y, endY := max(top.y, 0), min(bottom.y, Size)
	slope := (bottom.x - top.x) / (bottom.y - top.y)
	x := top.x + (y-top.y)*slope
	for row := int(y); y < endY; row++ {
		nextY := min(float64(row+1), endY)
		nextX := x + (nextY-y)*slope
		m.addRowCrossing(row, min(x, nextX), max(x, nextX), sign*(nextY-y))
		x, y = nextX, nextY
	}
}

// addRowCrossing spreads the signed height of an edge over the columns from left to right that it passes through.
// A part beyond the tile still changes the winding number of the row, so it counts as lying on the border.
func (m *mask) addRowCrossing(row int, left, right, height float64) {
	m.isRowDirty[row] = true
	deltas := &m.deltas[row]
	addPiece := func(middleX, pieceHeight float64) {
		x := min(max(middleX, 0), Size)
		column := int(x)
		rightShare := pieceHeight * (x - float64(column))
		deltas[column] += float32(pieceHeight - rightShare)
		deltas[column+1] += float32(rightShare)
	}
	if right <= 0 || left >= Size || right <= math.Floor(left)+1 {
		addPiece((left+right)/2, height)
		return
	}
	heightPerColumn := height / (right - left)
	for x := left; x < right && x < Size; {
		nextX := min(max(math.Floor(x)+1, 0), right)
		addPiece((x+nextX)/2, heightPerColumn*(nextX-x))
		x = nextX
	}
}

// addEllipse adds an ellipse whose first semi-axis points along the unit vector direction.
func (m *mask) addEllipse(center, direction vector, radiusAlong, radiusAcross float64) {
	stepCount := 2 * countHalfCircleSteps(radiusAcross)
	step, current := newUnitVector(2*math.Pi/float64(stepCount)), vector{1, 0}
	m.outline = m.outline[:0]
	for range stepCount {
		m.outline = append(m.outline, center.add(vector{current.x * radiusAlong, current.y * radiusAcross}.rotate(direction)))
		current = current.rotate(step)
	}
	m.addRing(m.outline)
}

// countHalfCircleSteps keeps a polygon within about 0.15 px of its circle.
func countHalfCircleSteps(radius float64) int { return int(3*math.Sqrt(radius)) + 1 }
