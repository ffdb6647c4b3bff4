// Package shade computes and reads horizon profiles: for one sample point, the angles
// that buildings and tree crowns obstruct in each compass direction. It does no I/O.
package shade

import "math"

// BinCount is the number of azimuth bins in a profile. Bin b looks towards b × 360° / BinCount, clockwise from north.
// With 32 bins, agreement with exact ray casting over a whole year stays below 98% in a dense city.
const BinCount = 64

const (
	degreesPerBin = 360.0 / BinCount
	zenithDeg     = 90
	// Building angles use the whole range of a byte.
	unitsPerDegree = math.MaxUint8 / float64(zenithDeg)
	// evergreenBit is set in Horizon.CrownBottom when the crowns keep their leaves all year.
	evergreenBit = 0x80

	// A crown passes 3% of sunlight in leaf and 50% when bare.
	leafCrownShade = 0.97
	bareCrownShade = 0.5

	// An obstacle shelters fully within about twice its height downwind, which is an angle of 25°.
	fullShelterAngleDeg = 25
	// Crowns are porous, so they shelter half as much as a wall.
	crownShelterFactor = 0.5
	// Wind passes under crowns whose lower edge is above this angle.
	maxShelteringCrownBottomDeg = 15
)

// Horizon is what obstructs the sky in one azimuth bin of one sample.
type Horizon struct {
	// Building is the highest building angle, in units of 90°/255.
	Building uint8
	// CrownBottom is the lower edge of the crown band in whole degrees, combined with evergreenBit.
	CrownBottom uint8
	// CrownTop is the upper edge of the crown band in whole degrees, or 0 with no crown.
	CrownTop uint8
}

// Samples is a run of consecutive sample indexes.
type Samples struct {
	First, Count uint32
}

// Profiles holds the horizon profiles of a region in bin-major order, so one sun position reads two contiguous runs per edge.
type Profiles struct {
	// BinStarts has the start of each bin's run in Horizons. A bin that is not stored shares the run of a nearby bin.
	BinStarts []uint64
	// Horizons[BinStarts[b]+s] is the horizon of sample s in bin b.
	Horizons []Horizon
}

func (p *Profiles) sliceBin(bin int, samples Samples) []Horizon {
	first := p.BinStarts[bin] + uint64(samples.First)
	return p.Horizons[first : first+uint64(samples.Count)]
}

// MeasureShade returns the mean share of direct sunlight (0 to 1) that is blocked at samples.
// It is 1 when the sun is down. samples.Count must be positive.
func (p *Profiles) MeasureShade(samples Samples, sun Sun) float32 {
	if sun.IsDown() {
		return 1
	}
	near := p.sliceBin(sun.nearBin, samples)
	far := p.sliceBin(sun.farBin, samples)[:len(near)]
	var total float32
	for i, horizon := range near {
		switch {
		case int32(horizon.Building)*sun.nearWeight+int32(far[i].Building)*sun.farWeight > sun.weightedElevation:
			total++
		case horizon.CrownTop <= sun.elevationDeg || horizon.CrownBottom&^evergreenBit > sun.elevationDeg:
			// The sun is above or below the crown band.
		case horizon.CrownBottom&evergreenBit != 0:
			total += leafCrownShade
		default:
			total += sun.deciduousShade
		}
	}
	return total / float32(len(near))
}

// MeasureSampleShade is MeasureShade for the single sample with sampleIndex.
func (p *Profiles) MeasureSampleShade(sampleIndex uint32, sun Sun) float32 {
	return p.MeasureShade(Samples{First: sampleIndex, Count: 1}, sun)
}

// MeasureShelter returns the mean shelter at samples from 0 (open to the wind) to 1 (fully sheltered).
// samples.Count must be positive.
func (p *Profiles) MeasureShelter(samples Samples, wind Wind) float32 {
	var totalDeg float32
	for _, horizon := range p.sliceBin(wind.bin, samples) {
		shelterDeg := min(float32(horizon.Building)*float32(1/unitsPerDegree), fullShelterAngleDeg)
		if horizon.CrownBottom&^evergreenBit <= maxShelteringCrownBottomDeg {
			shelterDeg = max(shelterDeg, crownShelterFactor*float32(min(horizon.CrownTop, fullShelterAngleDeg)))
		}
		totalDeg += shelterDeg
	}
	return totalDeg / float32(samples.Count*fullShelterAngleDeg)
}

// Wind is a wind direction prepared for lookups.
type Wind struct {
	bin int
}

// NewWind prepares the wind that blows from directionDeg, clockwise from north.
func NewWind(directionDeg float64) Wind {
	return Wind{bin: wrapBin(int(math.Round(directionDeg / degreesPerBin)))}
}

// wrapBin maps any bin number, negative ones included, to [0, BinCount).
func wrapBin(bin int) int { return bin & (BinCount - 1) }
