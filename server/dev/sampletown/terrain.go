package sampletown

import (
	"math"

	"dapple.app/server/internal/geo"
)

const (
	riverY = -330.0

	// Beacon Hill is a 10% cone up to a level terrace, with an 18% knoll in the middle of the terrace.
	hillRadiusM    = 330.0
	terraceRadiusM = 110.0
	knollRadiusM   = 70.0
	hillGrade      = 0.10
	knollGrade     = 0.18
)

var (
	projection = geo.NewProjection(Center)

	beaconHill = vector{900, 850}
	chapelHill = vector{-850, 900}
)

// getDisplacement is the smooth warp that bends the straight lines of the plan. It makes the river meander, and it fades
// out on Beacon Hill so that the grades designed there hold.
func getDisplacement(point vector) vector {
	waveOffset := vector{
		x: 34*math.Sin(point.y/210+0.3*math.Sin(point.x/400)) + 12*math.Sin((point.x+point.y)/170),
		y: 26*math.Sin(point.x/240) + 11*math.Sin((point.x-point.y)/150),
	}
	meanderM := 170 * math.Sin(point.x/390) * getGaussian(point.y-riverY, 600)
	return waveOffset.add(vector{0, -meanderM}).scale(1 - getGaussian(point.measureDistance(beaconHill), 450))
}

func getGaussian(distanceM, sigmaM float64) float64 {
	return math.Exp(-distanceM * distanceM / (2 * sigmaM * sigmaM))
}

// convertToLatLng warps a plan position onto the globe.
func convertToLatLng(point vector) geo.LatLng {
	warped := point.add(getDisplacement(point))
	return projection.Unproject(geo.NewPoint(warped.x, warped.y))
}

// convertToPlan inverts convertToLatLng by fixed-point iteration.
func convertToPlan(position geo.LatLng) vector {
	projected := projection.Project(position)
	warped := vector{float64(projected.X), float64(projected.Y)}
	point := warped
	for range 10 {
		point = warped.subtract(getDisplacement(point))
	}
	return point
}

func getElevationM(point vector) float64 {
	valleyM := 20 + 0.005*math.Abs(point.y-riverY)
	summitDistanceM := point.measureDistance(beaconHill)
	coneM := hillGrade * max(0, hillRadiusM-max(summitDistanceM, terraceRadiusM))
	knollM := knollGrade * max(0, knollRadiusM-summitDistanceM)
	return valleyM + coneM + knollM + 24*getGaussian(point.measureDistance(chapelHill), 190)
}
