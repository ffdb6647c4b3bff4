package geo

import (
	"iter"
	"math"
	"slices"
)

// maxCellIndex bounds cell coordinates so that a row and a column pack into 32 bits.
// Anything further out shares the outermost cells, which is slower but still correct.
const maxCellIndex = math.MaxInt16

// Grid is an immutable spatial index over rectangles, safe for concurrent use.
// It stores only occupied cells, so a stray distant item costs no memory.
type Grid struct {
	cellSizeM float32
	bounds    []Rect
	// cellKeys is sorted by row, then column. Cell i holds items[cellStarts[i]:cellStarts[i+1]].
	cellKeys   []uint32
	cellStarts []uint32
	items      []uint32
}

type cell struct{ column, row int32 }

func (c cell) getKey() uint32 { return uint32(c.row+maxCellIndex)<<16 | uint32(c.column+maxCellIndex) }

// NewGrid indexes the items 0 to itemCount-1 by the rectangles that getBounds returns.
func NewGrid(itemCount int, cellSizeM float64, getBounds func(item int) Rect) *Grid {
	grid := &Grid{cellSizeM: float32(cellSizeM), bounds: make([]Rect, itemCount)}
	entries := make([]uint64, 0, itemCount)
	for item := range itemCount {
		bounds := getBounds(item)
		grid.bounds[item] = bounds
		first, last := grid.locateCell(bounds.Min), grid.locateCell(bounds.Max)
		for row := first.row; row <= last.row; row++ {
			for column := first.column; column <= last.column; column++ {
				entries = append(entries, uint64(cell{column, row}.getKey())<<32|uint64(item))
			}
		}
	}
	slices.Sort(entries)
	grid.items = make([]uint32, len(entries))
	for i, entry := range entries {
		if i == 0 || entry>>32 != entries[i-1]>>32 {
			grid.cellKeys = append(grid.cellKeys, uint32(entry>>32))
			grid.cellStarts = append(grid.cellStarts, uint32(i))
		}
		grid.items[i] = uint32(entry)
	}
	grid.cellStarts = append(grid.cellStarts, uint32(len(entries)))
	return grid
}

// Bounds returns the rectangle by which item is indexed.
func (g *Grid) Bounds(item uint32) Rect { return g.bounds[item] }

// Search yields each item whose rectangle intersects query exactly once, in a deterministic order.
func (g *Grid) Search(query Rect) iter.Seq[uint32] {
	return func(yield func(uint32) bool) {
		first, last := g.locateCell(query.Min), g.locateCell(query.Max)
		for row := first.row; row <= last.row; row++ {
			lastKey := cell{last.column, row}.getKey()
			i, _ := slices.BinarySearch(g.cellKeys, cell{first.column, row}.getKey())
			for ; i < len(g.cellKeys) && g.cellKeys[i] <= lastKey; i++ {
				for _, item := range g.items[g.cellStarts[i]:g.cellStarts[i+1]] {
					if g.isFirstMatch(item, query, g.cellKeys[i]) && !yield(item) {
						return
					}
				}
			}
		}
	}
}

// isFirstMatch reports whether item intersects query and the intersection starts in the cell with cellKey.
// An item that spans several cells is thereby reported from only one of them.
func (g *Grid) isFirstMatch(item uint32, query Rect, cellKey uint32) bool {
	bounds := g.bounds[item]
	if !bounds.Intersects(query) {
		return false
	}
	return g.locateCell(Point{max(bounds.Min.X, query.Min.X), max(bounds.Min.Y, query.Min.Y)}).getKey() == cellKey
}

func (g *Grid) locateCell(point Point) cell {
	return cell{column: g.computeCellIndex(point.X), row: g.computeCellIndex(point.Y)}
}

func (g *Grid) computeCellIndex(coordinateM float32) int32 {
	index := math.Floor(float64(coordinateM / g.cellSizeM))
	if index > -maxCellIndex && index < maxCellIndex {
		return int32(index)
	}
	return int32(math.Copysign(maxCellIndex, index))
}
