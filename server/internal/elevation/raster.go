package elevation

import (
	"math"

	"dapple.app/server/internal/geo"
)

const (
	// Values outside the range of the Earth's land surface are void markers, such as -32768 and -9999.
	minElevationM = -500
	maxElevationM = 9000
	// A position counts as void when most of its interpolation weight is on void cells.
	minValidWeight = 0.5
)

// Raster is a north-up grid of elevations in geographic coordinates.
type Raster struct {
	// northWest is the centre of the first cell.
	northWest              geo.LatLng
	latStepDeg, lngStepDeg float64
	columnCount, rowCount  int
	// elevationsM is in row-major order. Void cells are NaN or out of range.
	elevationsM []float32
}

// GetResolutionM returns the north-south size of a cell.
func (r *Raster) GetResolutionM() float64 { return r.latStepDeg * geo.MetersPerDegree }

// SampleAt implements Source by bilinear interpolation over the cells that are not void.
func (r *Raster) SampleAt(position geo.LatLng) (Sample, bool) {
	x, y := (position.Lng-r.northWest.Lng)/r.lngStepDeg, (r.northWest.Lat-position.Lat)/r.latStepDeg
	if isInside := x >= -0.5 && x <= float64(r.columnCount)-0.5 && y >= -0.5 && y <= float64(r.rowCount)-0.5; !isInside {
		return Sample{}, false
	}
	// The outer half of each border cell takes that cell's value.
	x, y = min(max(x, 0), float64(r.columnCount-1)), min(max(y, 0), float64(r.rowCount-1))
	var weightedM, validWeight float64
	for row := int(y); row < min(int(y)+2, r.rowCount); row++ {
		for column := int(x); column < min(int(x)+2, r.columnCount); column++ {
			if elevationM := r.elevationsM[row*r.columnCount+column]; elevationM >= minElevationM && elevationM <= maxElevationM {
				weight := (1 - math.Abs(x-float64(column))) * (1 - math.Abs(y-float64(row)))
				weightedM += weight * float64(elevationM)
				validWeight += weight
			}
		}
	}
	if validWeight < minValidWeight {
		return Sample{}, false
	}
	return Sample{ElevationM: weightedM / validWeight, ResolutionM: r.GetResolutionM()}, true
}
