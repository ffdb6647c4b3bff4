package weather

import "math"

const cellsPerDegree = 100

// Cell is a coordinate rounded to hundredths of a degree. The source never sees a more precise position.
type Cell struct {
	Lat, Lng int
}

// NewCell returns the cell that contains lat and lng.
func NewCell(lat, lng float64) Cell {
	return Cell{Lat: int(math.Round(lat * cellsPerDegree)), Lng: int(math.Round(lng * cellsPerDegree))}
}

// ToDegrees returns the centre of the cell.
func (c Cell) ToDegrees() (lat, lng float64) {
	return float64(c.Lat) / cellsPerDegree, float64(c.Lng) / cellsPerDegree
}
