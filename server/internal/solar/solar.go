// Package solar computes the position of the sun from the low-precision series in Meeus, Astronomical Algorithms.
package solar

import (
	"math"
	"time"
)

const (
	radiansPerDegree = math.Pi / 180
	secondsPerDay    = 86400
	daysPerCentury   = 36525
	// j2000UnixS is the epoch of the series, 2000-01-01 12:00 UTC.
	j2000UnixS = 946728000
	// minRefractedElevationDeg is the true elevation at which the upper limb touches the horizon.
	minRefractedElevationDeg = -0.8333
)

// Position is the apparent direction of the sun's centre.
type Position struct {
	// AzimuthDeg is measured clockwise from north, in [0, 360).
	AzimuthDeg float64
	// ElevationDeg is measured from the horizon and includes atmospheric refraction.
	ElevationDeg float64
}

// IsUp reports whether the sun is above the horizon.
func (p Position) IsUp() bool {
	return p.ElevationDeg > 0
}

// ComputePosition returns the position of the sun at time t for an observer at latDeg, lngDeg.
func ComputePosition(t time.Time, latDeg, lngDeg float64) Position {
	days := float64(t.Unix()-j2000UnixS) / secondsPerDay
	rightAscension, declination := computeEquatorialCoordinates(days / daysPerCentury)
	siderealTimeDeg := 280.46061837 + 360.98564736629*days + lngDeg

	sinHourAngle, cosHourAngle := math.Sincos(siderealTimeDeg*radiansPerDegree - rightAscension)
	sinLat, cosLat := math.Sincos(latDeg * radiansPerDegree)
	sinDeclination, cosDeclination := math.Sincos(declination)

	east := -cosDeclination * sinHourAngle
	north := cosLat*sinDeclination - sinLat*cosDeclination*cosHourAngle
	up := sinLat*sinDeclination + cosLat*cosDeclination*cosHourAngle

	elevationDeg := math.Atan2(up, math.Hypot(east, north)) / radiansPerDegree
	return Position{
		AzimuthDeg:   math.Mod(math.Atan2(east, north)/radiansPerDegree+360, 360),
		ElevationDeg: elevationDeg + computeRefractionDeg(elevationDeg),
	}
}

// computeEquatorialCoordinates returns radians for a time given in Julian centuries since J2000.
func computeEquatorialCoordinates(centuries float64) (rightAscension, declination float64) {
	meanLongitudeDeg := 280.46646 + 36000.76983*centuries
	meanAnomaly := (357.52911 + 35999.05029*centuries) * radiansPerDegree
	equationOfCentreDeg := (1.914602-0.004817*centuries)*math.Sin(meanAnomaly) +
		0.019993*math.Sin(2*meanAnomaly) + 0.000289*math.Sin(3*meanAnomaly)
	sinLunarNode, cosLunarNode := math.Sincos((125.04 - 1934.136*centuries) * radiansPerDegree)

	longitude := (meanLongitudeDeg + equationOfCentreDeg - 0.00569 - 0.00478*sinLunarNode) * radiansPerDegree
	obliquity := (23.439291 - 0.0130042*centuries + 0.00256*cosLunarNode) * radiansPerDegree

	sinLongitude, cosLongitude := math.Sincos(longitude)
	sinObliquity, cosObliquity := math.Sincos(obliquity)
	return math.Atan2(cosObliquity*sinLongitude, cosLongitude), math.Asin(sinObliquity * sinLongitude)
}

// computeRefractionDeg applies Sæmundsson's formula at standard pressure and 10 °C.
func computeRefractionDeg(trueElevationDeg float64) float64 {
	if trueElevationDeg < minRefractedElevationDeg {
		return 0
	}
	return 1.02 / 60 / math.Tan((trueElevationDeg+10.3/(trueElevationDeg+5.11))*radiansPerDegree)
}
