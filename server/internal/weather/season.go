package weather

import "time"

// Season is the mode that a week of weather implies.
type Season string

// The seasons. In SeasonMixed, each hour is judged by its own feels-like temperature.
const (
	SeasonSummer Season = "summer"
	SeasonWinter Season = "winter"
	SeasonMixed  Season = "mixed"
)

// Override is the user's season setting. The empty value equals OverrideAuto.
type Override string

// The season settings.
const (
	OverrideAuto   Override = "auto"
	OverrideSummer Override = "summer"
	OverrideWinter Override = "winter"
)

// Weighting selects what the route cost penalises during one hour.
type Weighting string

// Summer weighting penalises sun, winter weighting penalises shade and wind, and neutral weighting penalises neither.
const (
	WeightingSummer  Weighting = "summer"
	WeightingWinter  Weighting = "winter"
	WeightingNeutral Weighting = "neutral"
)

const (
	summerMinAverageFeelsC = 18.0
	winterMaxAverageFeelsC = 10.0
	summerMinHourFeelsC    = 24.0
	winterMaxHourFeelsC    = 10.0
	// The tropics have no cold season.
	tropicLatitudeDeg = 23.44
)

// Conditions are the season, weighting and weather that apply at one place and time.
type Conditions struct {
	Season    Season
	Weighting Weighting
	Hour      Hour // All fields are nil when HasHour is false.
	HasHour   bool // The forecast covers this time and has a feels-like temperature for it.
}

// ResolveConditions applies the season rule at latitude lat and time at. forecast may be nil.
func ResolveConditions(forecast *Forecast, override Override, lat float64, at time.Time) Conditions {
	conditions := Conditions{Season: detectSeason(forecast, override, lat, at)}
	if hour, ok := forecast.FindHour(at); ok && hour.FeelsC != nil {
		conditions.Hour, conditions.HasHour = hour, true
	}
	conditions.Weighting = selectWeighting(conditions.Season, conditions.Hour.FeelsC)
	return conditions
}

func detectSeason(forecast *Forecast, override Override, lat float64, at time.Time) Season {
	if override == OverrideSummer || override == OverrideWinter {
		return Season(override)
	}
	if _, ok := forecast.FindHour(at); !ok {
		return estimateSeasonFromMonth(lat, at)
	}
	averageC, ok := averageWeekFeelsC(forecast)
	switch {
	case !ok:
		return estimateSeasonFromMonth(lat, at)
	case averageC >= summerMinAverageFeelsC:
		return SeasonSummer
	case averageC <= winterMaxAverageFeelsC:
		return SeasonWinter
	default:
		return SeasonMixed
	}
}

// averageWeekFeelsC averages the forecast's seven days, skipping unknown values.
func averageWeekFeelsC(forecast *Forecast) (float64, bool) {
	sumC, hourCount := 0.0, 0
	for _, hour := range forecast.Hours {
		if hour.FeelsC != nil {
			sumC += *hour.FeelsC
			hourCount++
		}
	}
	if hourCount == 0 {
		return 0, false
	}
	return sumC / float64(hourCount), true
}

// estimateSeasonFromMonth treats April to September as the northern summer.
func estimateSeasonFromMonth(lat float64, at time.Time) Season {
	month := at.UTC().Month()
	isNorthernSummer := month >= time.April && month <= time.September
	isTropical := lat > -tropicLatitudeDeg && lat < tropicLatitudeDeg
	if isTropical || isNorthernSummer == (lat > 0) {
		return SeasonSummer
	}
	return SeasonWinter
}

func selectWeighting(season Season, feelsC *float64) Weighting {
	switch {
	case season != SeasonMixed:
		return Weighting(season)
	case feelsC != nil && *feelsC >= summerMinHourFeelsC:
		return WeightingSummer
	case feelsC != nil && *feelsC <= winterMaxHourFeelsC:
		return WeightingWinter
	default:
		return WeightingNeutral
	}
}
