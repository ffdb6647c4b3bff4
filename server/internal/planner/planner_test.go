package planner

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/weather"
)

// On this day the sun is up in Berlin from 03:01 to 19:22 UTC. The index of an hour is its UTC hour.
var (
	berlin       = geo.LatLng{Lat: 52.52, Lng: 13.4}
	julyMidnight = time.Date(2026, time.July, 15, 0, 0, 0, 0, time.UTC)
)

const noon = 12

// newRequest returns a summer day on which every hour has 50% shade, feels like 29 °C and has UV 5.5.
func newRequest() Request {
	forecast := &weather.Forecast{}
	for _, start := range ListHourStarts(julyMidnight) {
		forecast.Hours = append(forecast.Hours, weather.Hour{Time: start, FeelsC: new(29.0), UV: new(5.5)})
	}
	return Request{StartAt: julyMidnight, Location: berlin, ShadeShares: slices.Repeat([]float64{0.5}, HourCount), Forecast: forecast}
}

func listRanks(hours []Hour) []int {
	ranks := make([]int, len(hours))
	for index, hour := range hours {
		ranks[index] = hour.Rank
	}
	return ranks
}

func TestScoreWeighsShadeComfortAndUV(t *testing.T) {
	request := newRequest()
	request.ShadeShares[noon] = 0.8

	require.InDelta(t, 0.62, RankHours(request)[noon].Score, 1e-9) // 0.4 × 0.8 + 0.35 × 0.5 + 0.25 × 0.5
}

func TestThermalComfortFallsLinearlyOutsideItsBand(t *testing.T) {
	for feelsC, expected := range map[float64]float64{-20: 0, -5: 0, 5.5: 0.5, 16: 1, 22: 1, 29: 0.5, 36: 0, 45: 0} {
		require.InDelta(t, expected, computeThermalComfort(feelsC), 1e-9, feelsC)
	}
}

func TestUVAboveElevenIsClamped(t *testing.T) {
	request := newRequest()
	request.Forecast.Hours[noon].UV = new(14.0)

	require.InDelta(t, 0.375, RankHours(request)[noon].Score, 1e-9)
}

func TestWinterWeightingRewardsSun(t *testing.T) {
	request := newRequest()
	request.SeasonOverride = weather.OverrideWinter
	request.ShadeShares[noon] = 0.1

	require.Equal(t, 1, RankHours(request)[noon].Rank)
}

func TestDarknessScoresAsFullShadeWithNoUV(t *testing.T) {
	require.InDelta(t, 0.825, RankHours(newRequest())[0].Score, 1e-9)
}

func TestDarkHoursRankAfterDaylightHours(t *testing.T) {
	require.Equal(t,
		[]int{16, 17, 18, 19, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 20, 21, 22, 23, 24},
		listRanks(RankHours(newRequest())))
}

func TestHourJustBeforeSunsetIsNotDaylight(t *testing.T) {
	require.False(t, RankHours(newRequest())[19].IsDaylight)
}

func TestExcludedDarkHoursStayInTheListUnranked(t *testing.T) {
	request := newRequest()
	request.ExcludesDark = true

	require.Equal(t,
		[]int{0, 0, 0, 0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 0, 0, 0, 0, 0},
		listRanks(RankHours(request)))
}

func TestWithoutForecastTheScoreIsTheShade(t *testing.T) {
	request := newRequest()
	request.Forecast = nil
	request.ShadeShares[noon] = 0.9

	require.InDelta(t, 0.9, RankHours(request)[noon].Score, 1e-9)
}

func TestHourWithUnknownWeatherRanksAfterKnownDaylightHours(t *testing.T) {
	request := newRequest()
	request.Forecast.Hours[noon].FeelsC = nil
	request.ShadeShares[noon] = 1

	require.Equal(t, 15, RankHours(request)[noon].Rank)
}

func TestPolarNightStillRanksEveryHour(t *testing.T) {
	request := newRequest()
	request.Location = geo.LatLng{Lat: -80, Lng: 0}

	require.NotContains(t, listRanks(RankHours(request)), 0)
}

func TestHoursKeepAHalfHourUTCOffset(t *testing.T) {
	starts := ListHourStarts(time.Date(2026, time.July, 15, 9, 0, 0, 0, time.FixedZone("IST", 19800)))

	require.Equal(t, time.Date(2026, time.July, 16, 2, 30, 0, 0, time.UTC), starts[23])
}
