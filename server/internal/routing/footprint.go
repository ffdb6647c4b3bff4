package routing

import (
	"math"

	"dapple.app/server/internal/geo"
)

// footprint is a bitmap of the area within a radius of a line. Its outline is accurate to about one cell.
type footprint struct {
	bounds      geo.Rect
	cellsPerM   float32
	columnCount int
	bits        []uint64
}

// newFootprint rasterises the area within radiusM of line. radiusM must be under 31 cells.
func newFootprint(line []geo.Point, radiusM, cellSizeM float64) *footprint {
	f := &footprint{bounds: geo.ComputeBounds(line).Expand(radiusM + 3*cellSizeM), cellsPerM: float32(1 / cellSizeM)}
	lastColumn, lastRow := f.locateCell(f.bounds.Max)
	f.columnCount = lastColumn + 1
	f.bits = make([]uint64, f.columnCount*(lastRow+1)/64+2)

	disc := newDisc(int(math.Ceil(radiusM / cellSizeM)))
	previousColumn, previousRow := -1, -1
	forEachPiece(line, cellSizeM, func(start, end geo.Point) {
		for _, point := range [...]geo.Point{start, end} {
			if column, row := f.locateCell(point); column != previousColumn || row != previousRow {
				f.fillDisc(disc, column, row)
				previousColumn, previousRow = column, row
			}
		}
	})
	return f
}

// newDisc returns one bit mask per row of a disc.
func newDisc(radius int) []uint64 {
	rows := make([]uint64, 2*radius+1)
	for i := range rows {
		halfWidth := int(math.Sqrt(float64(radius*(radius+1) - (i-radius)*(i-radius))))
		rows[i] = (1<<(2*halfWidth+1) - 1) << (radius - halfWidth)
	}
	return rows
}

func (f *footprint) locateCell(point geo.Point) (column, row int) {
	return int((point.X - f.bounds.Min.X) * f.cellsPerM), int((point.Y - f.bounds.Min.Y) * f.cellsPerM)
}

func (f *footprint) fillDisc(disc []uint64, column, row int) {
	radius := len(disc) / 2
	for i, mask := range disc {
		index := uint((row-radius+i)*f.columnCount + column - radius)
		f.bits[index/64] |= mask << (index % 64)
		f.bits[index/64+1] |= mask >> (64 - index%64)
	}
}

func (f *footprint) contains(point geo.Point) bool {
	if !f.bounds.Contains(point) {
		return false
	}
	column, row := f.locateCell(point)
	index := uint(row*f.columnCount + column)
	return f.bits[index/64]>>(index%64)&1 == 1
}

// footprints is the union of several footprints.
type footprints []*footprint

func (fs footprints) contains(point geo.Point) bool {
	for _, f := range fs {
		if f.contains(point) {
			return true
		}
	}
	return false
}
