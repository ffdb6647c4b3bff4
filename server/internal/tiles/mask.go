package tiles

import "math"

// maskStride has an extra column for the edges in the last column of pixels.
const maskStride = Size + 1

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

// resolveCoverage replaces each covered pixel with results[coverage][pixel], for a coverage of 1 to 255, and clears the mask.
func (m *mask) resolveCoverage(pixels []uint8, results *[256]*[256]uint8) {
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
//
// This and addRowCrossing are the inner loop of a tile. They compare with if, since min and max on floats also handle NaN and are slower.
func (m *mask) addEdge(top, bottom vector, sign float64) {
	y, endY := max(top.y, 0), min(bottom.y, Size)
	slope := (bottom.x - top.x) / (bottom.y - top.y)
	x := top.x + (y-top.y)*slope
	for row := int(y); y < endY; row++ {
		nextY := float64(row + 1)
		if nextY > endY {
			nextY = endY
		}
		nextX := x + (nextY-y)*slope
		if x < nextX {
			m.addRowCrossing(row, x, nextX, sign*(nextY-y))
		} else {
			m.addRowCrossing(row, nextX, x, sign*(nextY-y))
		}
		x, y = nextX, nextY
	}
}

// addRowCrossing spreads the signed height of an edge over the columns from left to right that it passes through.
// A part left of the tile still changes the winding number of the row, so it counts as lying on the border.
func (m *mask) addRowCrossing(row int, left, right, height float64) {
	m.isRowDirty[row] = true
	deltas := &m.deltas[row]
	if right <= 0 {
		deltas[0] += float32(height)
		return
	}
	if left < 0 {
		outsideHeight := height * -left / (right - left)
		deltas[0] += float32(outsideHeight)
		left, height = 0, height-outsideHeight
	}
	// addPiece adds a piece whose middle is offset from the left border of column.
	addPiece := func(column int, offset, pieceHeight float64) {
		deltas[column] += float32(pieceHeight - pieceHeight*offset)
		deltas[column+1] += float32(pieceHeight * offset)
	}
	heightPerColumn := height / (right - left)
	for column := int(left); column < Size; column++ {
		columnX := float64(column)
		if right <= columnX+1 {
			addPiece(column, (left+right)/2-columnX, height)
			return
		}
		pieceHeight := heightPerColumn * (columnX + 1 - left)
		addPiece(column, (left-columnX+1)/2, pieceHeight)
		left, height = columnX+1, height-pieceHeight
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
