package weather

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const berlinLat = 52.5

var julyNoon = time.Date(2026, time.July, 15, 12, 0, 0, 0, time.UTC)

// noonIndex is the index of the centre day's noon in the result of buildWeek.
const noonIndex = 3*24 + 12

// buildWeek returns the seven days around center, all at feelsC.
func buildWeek(center time.Time, feelsC float64) []Hour {
	start := center.Truncate(24*time.Hour).AddDate(0, 0, -3)
	hours := make([]Hour, 7*24)
	for index := range hours {
		hours[index] = Hour{Time: start.Add(time.Duration(index) * time.Hour), FeelsC: &feelsC}
	}
	return hours
}

func resolveAtNoon(weekFeelsC float64, noonFeelsC *float64, override Override) Conditions {
	forecast := &Forecast{Hours: buildWeek(julyNoon, weekFeelsC)}
	forecast.Hours[noonIndex].FeelsC = noonFeelsC
	return ResolveConditions(forecast, override, berlinLat, julyNoon)
}

func TestSeasonFollowsTheWeeklyAverage(t *testing.T) {
	for feelsC, expected := range map[float64]Season{18: SeasonSummer, 17.9: SeasonMixed, 10.1: SeasonMixed, 10: SeasonWinter} {
		require.Equal(t, expected, resolveAtNoon(feelsC, &feelsC, OverrideAuto).Season, feelsC)
	}
}

func TestSeasonAverageIncludesThePastDays(t *testing.T) {
	forecast := &Forecast{Hours: buildWeek(julyNoon, 20)}
	for index := range 3 * 24 {
		forecast.Hours[index].FeelsC = new(10.0)
	}

	require.Equal(t, SeasonMixed, ResolveConditions(forecast, OverrideAuto, berlinLat, julyNoon).Season)
}

func TestMixedSeasonJudgesEachHour(t *testing.T) {
	for feelsC, expected := range map[float64]Weighting{24: WeightingSummer, 23.9: WeightingNeutral, 10.1: WeightingNeutral, 10: WeightingWinter} {
		require.Equal(t, expected, resolveAtNoon(14, &feelsC, OverrideAuto).Weighting, feelsC)
	}
}

func TestSummerWeightingAppliesToACoolHour(t *testing.T) {
	require.Equal(t, WeightingSummer, resolveAtNoon(25, new(8.0), OverrideAuto).Weighting)
}

func TestOverrideBeatsTheForecast(t *testing.T) {
	require.Equal(t, WeightingWinter, resolveAtNoon(30, new(30.0), OverrideWinter).Weighting)
}

func TestUnknownValueIsNotAveragedAsZero(t *testing.T) {
	require.Equal(t, Conditions{Season: SeasonSummer, Weighting: WeightingSummer}, resolveAtNoon(18, nil, OverrideAuto))
}

func TestWithoutForecastTheOverrideBeatsTheMonth(t *testing.T) {
	require.Equal(t, WeightingWinter, ResolveConditions(nil, OverrideWinter, berlinLat, julyNoon).Weighting)
}

func TestWithoutForecastMonthAndHemisphereDecide(t *testing.T) {
	for _, testCase := range []struct {
		lat      float64
		month    time.Month
		expected Weighting
	}{
		{52, time.July, WeightingSummer}, {52, time.January, WeightingWinter},
		{-34, time.July, WeightingWinter}, {-34, time.January, WeightingSummer},
		{1, time.January, WeightingSummer},
	} {
		at := time.Date(2026, testCase.month, 15, 12, 0, 0, 0, time.UTC)

		require.Equal(t, testCase.expected, ResolveConditions(nil, OverrideAuto, testCase.lat, at).Weighting, testCase)
	}
}

func TestFindHourReturnsTheContainingHour(t *testing.T) {
	forecast := &Forecast{Hours: buildWeek(julyNoon, 20)}

	hour, _ := forecast.FindHour(julyNoon.Add(59 * time.Minute))

	require.Equal(t, julyNoon, hour.Time)
}

func TestFindHourFailsOutsideTheForecast(t *testing.T) {
	forecast := &Forecast{Hours: []Hour{{Time: julyNoon}}}

	for _, offset := range []time.Duration{-time.Second, time.Hour} {
		_, isFound := forecast.FindHour(julyNoon.Add(offset))
		require.False(t, isFound, offset)
	}
}
