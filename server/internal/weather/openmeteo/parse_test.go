package openmeteo

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dapple.app/server/internal/weather"
)

const completeHour = `{"hourly":{"time":[1784120400],"temperature_2m":[30.5],"apparent_temperature":[32],"uv_index":[7.2],
	"cloud_cover":[10],"wind_speed_10m":[12.5],"wind_direction_10m":[250],"precipitation_probability":[40],"weather_code":[95]}}`

var firstHour = time.Date(2026, time.July, 15, 13, 0, 0, 0, time.UTC)

func parseFirstHour(t *testing.T, body string) weather.Hour {
	t.Helper()
	hours, err := ParseHours([]byte(body))
	require.NoError(t, err)
	return hours[0]
}

func TestParseReadsEveryVariable(t *testing.T) {
	require.Equal(t, weather.Hour{
		Time: firstHour, TempC: new(30.5), FeelsC: new(32.0), UV: new(7.2), CloudPct: new(10.0),
		WindKph: new(12.5), WindDirectionDeg: new(250.0), RainPct: new(40.0), WeatherCode: new(95),
	}, parseFirstHour(t, completeHour))
}

func TestNullMissingAndImpossibleValuesAreUnknown(t *testing.T) {
	hour := parseFirstHour(t, `{"hourly":{"time":[1784120400],"temperature_2m":[null],"uv_index":[],"cloud_cover":[-999]}}`)

	require.Equal(t, weather.Hour{Time: firstHour}, hour)
}

func TestImperialUnitsAreConverted(t *testing.T) {
	hour := parseFirstHour(t, `{"hourly_units":{"apparent_temperature":"°F","wind_speed_10m":"mp/h"},
		"hourly":{"time":[1784120400],"apparent_temperature":[86],"wind_speed_10m":[10]}}`)

	require.InDelta(t, 30, *hour.FeelsC, 1e-9)
	require.InDelta(t, 16.09344, *hour.WindKph, 1e-9)
}

func TestLocalTimesUseTheResponseOffset(t *testing.T) {
	require.Equal(t, firstHour, parseFirstHour(t, `{"utc_offset_seconds":-18000,"hourly":{"time":["2026-07-15T08:00"]}}`).Time)
}

func TestMalformedResponsesAreRejected(t *testing.T) {
	for _, body := range []string{
		``, `{}`, `<html>`, completeHour[:80], completeHour + `Unexpected error`,
		`{"hourly":{"time":[null]}}`, `{"hourly":{"time":[1784120400000]}}`, `{"hourly":{"time":[1784120400,1784116800]}}`,
		`{"hourly_units":{"temperature_2m":"K"},"hourly":{"time":[1784120400]}}`,
	} {
		_, err := ParseHours([]byte(body))

		require.ErrorContains(t, err, "parse forecast", body)
	}
}

func FuzzParsedHoursAreOrderedAndEncodable(f *testing.F) {
	f.Add([]byte(completeHour))
	f.Add([]byte(`{"utc_offset_seconds":3600,"hourly":{"time":["2026-07-15T08:00","2026-07-15T09:00"],"uv_index":[null,1]}}`))
	f.Fuzz(func(t *testing.T, body []byte) {
		hours, err := ParseHours(body)
		if err != nil {
			return
		}
		for index := 1; index < len(hours); index++ {
			require.True(t, hours[index].Time.After(hours[index-1].Time))
		}
		_, err = json.Marshal(hours)
		require.NoError(t, err)
	})
}
