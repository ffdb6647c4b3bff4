package openmeteo

import (
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"dapple.app/server/internal/weather"
)

const (
	localTimeLayout = "2006-01-02T15:04"
	// 2100-01-01. A larger value is not a time in seconds.
	maxUnixTime = 4102444800
)

// column holds one variable's hourly values. Any value can be null.
type column []*float64

type document struct {
	UTCOffsetS int `json:"utc_offset_seconds"`
	Units      struct {
		Temperature string `json:"temperature_2m"`
		Feels       string `json:"apparent_temperature"`
		Wind        string `json:"wind_speed_10m"`
	} `json:"hourly_units"`
	Hourly struct {
		Time          []any  `json:"time"`
		Temperature   column `json:"temperature_2m"`
		Feels         column `json:"apparent_temperature"`
		UV            column `json:"uv_index"`
		Cloud         column `json:"cloud_cover"`
		Wind          column `json:"wind_speed_10m"`
		WindDirection column `json:"wind_direction_10m"`
		Rain          column `json:"precipitation_probability"`
		WeatherCode   column `json:"weather_code"`
	} `json:"hourly"`
}

// scale converts a value to the unit of weather.Hour.
type scale struct{ factor, offset float64 }

var (
	identity          = scale{factor: 1}
	temperatureScales = map[string]scale{"": identity, "°C": identity, "°F": {factor: 5.0 / 9, offset: -160.0 / 9}}
	windScales        = map[string]scale{
		"": identity, "km/h": identity, "m/s": {factor: 3.6}, "mp/h": {factor: 1.609344}, "kn": {factor: 1.852},
	}
)

// ParseHours parses a /v1/forecast response in any of the protocol's time formats and units.
// A missing, null or physically impossible value is unknown.
func ParseHours(body []byte) ([]weather.Hour, error) {
	var parsed document
	if err := json.Unmarshal(body, &parsed); err != nil {
		return nil, fmt.Errorf("parse forecast: %w", err)
	}
	hourly, units := parsed.Hourly, parsed.Units
	if len(hourly.Time) == 0 {
		return nil, errors.New("parse forecast: hourly.time is empty")
	}
	temperatureScale, hasTemperatureScale := temperatureScales[units.Temperature]
	feelsScale, hasFeelsScale := temperatureScales[units.Feels]
	windScale, hasWindScale := windScales[units.Wind]
	if !hasTemperatureScale || !hasFeelsScale || !hasWindScale {
		return nil, fmt.Errorf("parse forecast: unsupported hourly_units %+v", units)
	}

	hours := make([]weather.Hour, len(hourly.Time))
	for index, value := range hourly.Time {
		at, ok := parseTime(value, parsed.UTCOffsetS)
		if !ok || (index > 0 && !at.After(hours[index-1].Time)) {
			return nil, fmt.Errorf("parse forecast: hourly.time[%d] is invalid or out of order", index)
		}
		hours[index] = weather.Hour{
			Time:             at,
			TempC:            hourly.Temperature.getValue(index, temperatureScale, -100, 70),
			FeelsC:           hourly.Feels.getValue(index, feelsScale, -120, 90),
			UV:               hourly.UV.getValue(index, identity, 0, 50),
			CloudPct:         hourly.Cloud.getValue(index, identity, 0, 100),
			WindKph:          hourly.Wind.getValue(index, windScale, 0, 500),
			WindDirectionDeg: hourly.WindDirection.getValue(index, identity, 0, 360),
			RainPct:          hourly.Rain.getValue(index, identity, 0, 100),
		}
		if code := hourly.WeatherCode.getValue(index, identity, 0, 99); code != nil {
			hours[index].WeatherCode = new(int(*code))
		}
	}
	return hours, nil
}

func (c column) getValue(index int, unit scale, minValue, maxValue float64) *float64 {
	if index >= len(c) || c[index] == nil {
		return nil
	}
	value := *c[index]*unit.factor + unit.offset
	if value < minValue || value > maxValue {
		return nil
	}
	return &value
}

func parseTime(value any, utcOffsetS int) (time.Time, bool) {
	var unixTime float64
	switch value := value.(type) {
	case float64:
		unixTime = value
	case string:
		local, err := time.Parse(localTimeLayout, value)
		if err != nil {
			return time.Time{}, false
		}
		unixTime = float64(local.Unix()) - float64(utcOffsetS)
	}
	return time.Unix(int64(unixTime), 0).UTC(), unixTime > 0 && unixTime < maxUnixTime
}
