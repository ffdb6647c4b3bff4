package routing

import (
	"dapple.app/server/internal/region"
	"dapple.app/server/internal/shade"
	"dapple.app/server/internal/weather"
)

const (
	// The base weights apply under a clear sky at the reference temperature, and without a forecast.
	baseSunPenalty   = 2
	baseShadePenalty = 1

	// Full cloud leaves 30% of the weight, because forecast cloud often has gaps.
	cloudAttenuation = 0.7

	// The sun penalty grows by 5% per degree and per UV step above these references, and shrinks below them.
	referenceHotFeelsC = 28
	referenceUV        = 6
	// The shade penalty grows by 5% per degree below this reference.
	referenceColdFeelsC = 5
	scalePerStep        = 0.05
	minWeightScale      = 0.5
	maxWeightScale      = 1.5

	// A fully open way costs twice its length at 30 km/h of wind.
	windPenaltyPerKph = 1.0 / 30
	maxWindPenalty    = 1.5

	// Sunlit hard ground starts to heat at the first air temperature and can hurt paws from the second.
	sunlitHardPenalty = 10
	pawWarmingTempC   = 15
	pawBurnTempC      = 25

	// Senior and Stroller pay this fraction of the sun penalty again on ways with no shaded rest stop.
	sunlitRestFraction = 0.25
)

// weights are the penalties per metre that the weather of one hour implies.
type weights struct {
	sunPenalty, shadePenalty, windPenalty float32
	// sunlitHardPenalty is added to sunPenalty on hard surfaces.
	sunlitHardPenalty float32
	// sunlitRestPenalty applies on ways that pass no shaded rest stop.
	sunlitRestPenalty float32
	wind              shade.Wind
	hasWind           bool
}

func computeWeights(p *profile, conditions weather.Conditions) weights {
	hour := conditions.Hour
	clearSky := 1 - cloudAttenuation*clamp(getOrDefault(hour.CloudPct, 0)/100, 0, 1)

	var result weights
	if hour.WindDirectionDeg != nil {
		result.wind, result.hasWind = shade.NewWind(*hour.WindDirectionDeg), true
	}
	switch conditions.Weighting {
	case weather.WeightingSummer:
		result.sunPenalty = baseSunPenalty * clearSky *
			computeWeightScale(getOrDefault(hour.FeelsC, referenceHotFeelsC)-referenceHotFeelsC) *
			computeWeightScale(getOrDefault(hour.UV, referenceUV)-referenceUV)
	case weather.WeightingWinter:
		result.shadePenalty = baseShadePenalty * clearSky *
			computeWeightScale(referenceColdFeelsC-getOrDefault(hour.FeelsC, referenceColdFeelsC))
		if result.hasWind {
			result.windPenalty = clamp(windPenaltyPerKph*getOrDefault(hour.WindKph, 0), 0, maxWindPenalty)
		}
	case weather.WeightingNeutral:
	}
	if p.seeksRestStops {
		result.sunlitRestPenalty = sunlitRestFraction * result.sunPenalty
	}
	if p.persona == region.Pet && conditions.Weighting != weather.WeightingWinter {
		groundHeat := (getOrDefault(hour.TempC, pawBurnTempC) - pawWarmingTempC) / (pawBurnTempC - pawWarmingTempC)
		result.sunlitHardPenalty = sunlitHardPenalty * clearSky * clamp(groundHeat, 0, 1)
	}
	return result
}

func computeWeightScale(stepCount float32) float32 {
	return clamp(1+scalePerStep*stepCount, minWeightScale, maxWeightScale)
}

func getOrDefault(value *float64, defaultValue float32) float32 {
	if value == nil {
		return defaultValue
	}
	return float32(*value)
}

// getMaxExposurePenalty returns the difference in penalty between the worst metre and the best.
func (w *weights) getMaxExposurePenalty() float32 {
	return w.sunPenalty + w.sunlitHardPenalty + w.shadePenalty + w.windPenalty
}
