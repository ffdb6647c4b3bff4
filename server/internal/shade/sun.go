package shade

import (
	"math"
	"time"
)

const (
	// interpolationScale is the sum of the two integer weights that interpolate between adjacent bins.
	interpolationScale = 256

	// Deciduous trees are in leaf on these days of the year north of the tropics.
	firstLeafDay = 97
	lastLeafDay  = 300

	tropicLatitudeDeg = 23.44
	daysPerYear       = 365
)

// Sun is a sun position and leaf state prepared for lookups. The zero value is a sun that is down.
type Sun struct {
	nearBin, farBin       int
	nearWeight, farWeight int32
	// weightedElevation is the elevation in the units of Horizon.Building, multiplied by interpolationScale.
	weightedElevation int32
	deciduousShade    float32
	elevationDeg      uint8
	isUp              bool
}

// NewSun prepares the sun at azimuthDeg (clockwise from north) and elevationDeg.
// isInLeaf is the state of deciduous trees; see IsInLeaf.
func NewSun(azimuthDeg, elevationDeg float64, isInLeaf bool) Sun {
	if elevationDeg <= 0 {
		return Sun{}
	}
	// Stay below the zenith so that a roof or crown directly overhead, stored as 90°, always shades.
	elevationDeg = min(elevationDeg, 89.9)
	binPosition := azimuthDeg / degreesPerBin
	nearBin := math.Round(binPosition)
	farWeight := int32(math.Abs(binPosition-nearBin) * interpolationScale)
	return Sun{
		nearBin:           wrapBin(int(nearBin)),
		farBin:            wrapBin(int(nearBin + math.Copysign(1, binPosition-nearBin))),
		nearWeight:        interpolationScale - farWeight,
		farWeight:         farWeight,
		weightedElevation: int32(elevationDeg * unitsPerDegree * interpolationScale),
		deciduousShade:    GetCrownShade(isInLeaf),
		elevationDeg:      uint8(elevationDeg),
		isUp:              true,
	}
}

// IsDown reports whether the sun is at or below the horizon.
func (s Sun) IsDown() bool { return !s.isUp }

// GetCrownShade returns the share of sunlight that a crown blocks. Evergreen crowns are always in leaf.
func GetCrownShade(isInLeaf bool) float32 {
	if isInLeaf {
		return leafCrownShade
	}
	return bareCrownShade
}

// IsInLeaf reports whether deciduous trees at latitudeDeg have leaves at the given time.
func IsInLeaf(latitudeDeg float64, at time.Time) bool {
	if math.Abs(latitudeDeg) <= tropicLatitudeDeg {
		return true
	}
	day := at.UTC().YearDay()
	if latitudeDeg < 0 {
		day = (day + daysPerYear - daysPerYear/2) % daysPerYear
	}
	return day >= firstLeafDay && day <= lastLeafDay
}
