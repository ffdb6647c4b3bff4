package main

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dapple.app/server/internal/weather"
)

var julyNoon = time.Date(2031, time.July, 15, 12, 0, 0, 0, time.UTC)

func resolveWithHeader(fake *fakeWeather, header string) (conditions weather.Conditions) {
	request := httptest.NewRequest(http.MethodPost, "/forecast", nil)
	request.Header.Set(weatherHeader, header)
	withWeatherHeader(http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) {
		conditions = weather.ResolveConditions(fake.GetForecast(request.Context(), 50.9, -1, julyNoon), weather.OverrideAuto, 50.9, julyNoon)
	})).ServeHTTP(httptest.NewRecorder(), request)
	return conditions
}

func TestPresetsSelectEachWeighting(t *testing.T) {
	for preset, expected := range map[string]weather.Weighting{"hot": "summer", "mild": "neutral", "cold": "winter"} {
		require.Equal(t, expected, resolveWithHeader(newFakeWeather(), preset).Weighting, preset)
	}
}

func TestNumberSetsTheTemperature(t *testing.T) {
	require.Equal(t, 24.0, *resolveWithHeader(newFakeWeather(), "24").Hour.FeelsC)
}

func TestHeaderDoesNotAffectTheNextRequest(t *testing.T) {
	fake := newFakeWeather()

	require.False(t, resolveWithHeader(fake, "failing").HasHour)
	require.True(t, resolveWithHeader(fake, "").HasHour)
}

func TestUnknownSettingIsRejected(t *testing.T) {
	for _, text := range []string{"warm", "NaN", "100"} {
		_, err := parseWeatherSetting(text)

		require.ErrorContains(t, err, "expected hot, mild, cold")
	}
}
