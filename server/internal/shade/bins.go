package shade

import (
	"math"

	"dapple.app/server/internal/geo"
)

const (
	// Where the sun never stands, a profile serves only wind shelter, for which every 45° is enough.
	windBinStep = BinCount / 8
	// latitudeMarginDeg covers the extent of a region around its origin.
	latitudeMarginDeg = 1
)

// binDirections holds the unit vector of each bin.
var binDirections = func() (directions [BinCount]geo.Point) {
	for bin := range directions {
		directions[bin] = geo.NewPoint(math.Sincos(float64(bin) * degreesPerBin * geo.RadiansPerDegree))
	}
	return directions
}()

// selectBins returns the bins to store at latitudeDeg. Leaving out most of those that the sun
// never reaches saves a fifth of the memory and of the import time in mid-latitudes.
func selectBins(latitudeDeg float64) []int {
	sunlessHalfAngleDeg := computeSunlessHalfAngleDeg(math.Abs(latitudeDeg))
	poleDeg := 0.0
	if latitudeDeg < 0 {
		poleDeg = 180
	}
	var bins []int
	for bin := range BinCount {
		if bin%windBinStep == 0 || geo.MeasureAngleDeg(float64(bin)*degreesPerBin, poleDeg) > sunlessHalfAngleDeg-degreesPerBin {
			bins = append(bins, bin)
		}
	}
	return bins
}

// computeSunlessHalfAngleDeg returns the angle between the direction of the nearer pole and sunrise at midsummer.
// It is 0 in and near the tropics, where the noon sun can pass on the side of the pole, and under the midnight sun.
func computeSunlessHalfAngleDeg(absoluteLatitudeDeg float64) float64 {
	const subtropicalLatitudeDeg = tropicLatitudeDeg + 5
	if absoluteLatitudeDeg < subtropicalLatitudeDeg {
		return 0
	}
	cosine := math.Sin(tropicLatitudeDeg*geo.RadiansPerDegree) / math.Cos(min(absoluteLatitudeDeg+latitudeMarginDeg, 89)*geo.RadiansPerDegree)
	return math.Acos(min(cosine, 1)) / geo.RadiansPerDegree
}

// locateBins returns Profiles.BinStarts for the stored bins.
func locateBins(storedBins []int, sampleCount int) []uint64 {
	starts := make([]uint64, BinCount)
	for bin := range starts {
		nearestAngleDeg := math.Inf(1)
		for run, storedBin := range storedBins {
			if angleDeg := geo.MeasureAngleDeg(float64(bin)*degreesPerBin, float64(storedBin)*degreesPerBin); angleDeg < nearestAngleDeg {
				starts[bin], nearestAngleDeg = uint64(run*sampleCount), angleDeg
			}
		}
	}
	return starts
}
