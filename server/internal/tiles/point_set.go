package tiles

import (
	"math"
	"slices"

	"dapple.app/server/internal/geo"
)

// pointSet finds points within radiusM of a position. Unlike geo.Grid, it grows between searches.
type pointSet struct {
	radiusM float64
	cells   map[[2]int32][]geo.Point
}

func newPointSet(radiusM float64) pointSet {
	return pointSet{radiusM: radiusM, cells: map[[2]int32][]geo.Point{}}
}

func (s pointSet) locateCell(point geo.Point) [2]int32 {
	const cellSizeInRadii = 4
	cellSizeM := cellSizeInRadii * s.radiusM
	return [2]int32{int32(math.Floor(float64(point.X) / cellSizeM)), int32(math.Floor(float64(point.Y) / cellSizeM))}
}

func (s pointSet) add(points []geo.Point) {
	for _, point := range points {
		cell := s.locateCell(point)
		s.cells[cell] = append(s.cells[cell], point)
	}
}

func (s pointSet) hasNeighbor(point geo.Point) bool {
	bounds := geo.NewRectAround(point, s.radiusM)
	first, last := s.locateCell(bounds.Min), s.locateCell(bounds.Max)
	for column := first[0]; column <= last[0]; column++ {
		for row := first[1]; row <= last[1]; row++ {
			if slices.ContainsFunc(s.cells[[2]int32{column, row}], func(other geo.Point) bool { return other.DistanceM(point) < s.radiusM }) {
				return true
			}
		}
	}
	return false
}
