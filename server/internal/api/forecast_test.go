package api

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

var forecastRequest = object{"location": object{"lat": 52.52, "lng": 13.4}, "startAt": "2026-07-15T13:20:00Z"}

func newJulyWeather(feelsC float64) staticWeather {
	return newConstantWeather(time.Date(2026, time.July, 15, 13, 0, 0, 0, time.UTC), feelsC)
}

func requestForecast(t *testing.T, provider staticWeather) Forecast {
	t.Helper()
	return decodeBody[Forecast](t, newTestServer(t, Dependencies{Weather: provider}).post("/forecast", forecastRequest), http.StatusOK)
}

func TestForecastHas48HoursFromTheRequestedHour(t *testing.T) {
	forecast := requestForecast(t, newJulyWeather(30))

	require.Len(t, forecast.Hours, 48)
	require.Equal(t, "2026-07-15T13:00:00Z", forecast.Hours[0].Time.Format(time.RFC3339))
}

func TestForecastMarksDaylightFromTheSunPosition(t *testing.T) {
	forecast := requestForecast(t, newJulyWeather(30))

	require.True(t, forecast.Hours[0].IsDay)
	require.False(t, forecast.Hours[10].IsDay)
}

func TestForecastWeightingFollowsTheWeatherRatherThanTheMonth(t *testing.T) {
	require.Equal(t, WeightingWinter, requestForecast(t, newJulyWeather(4)).Weighting)
}

func TestForecastReportsStaleData(t *testing.T) {
	provider := newJulyWeather(30)
	provider.forecast.IsStale = true

	require.True(t, requestForecast(t, provider).IsStale)
}

func TestForecastIsEmptyWhenNoneIsAvailable(t *testing.T) {
	require.Equal(t, Forecast{Hours: []WeatherHour{}, Weighting: WeightingSummer}, requestForecast(t, staticWeather{}))
}
