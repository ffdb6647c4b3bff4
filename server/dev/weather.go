package main

import (
	"context"
	"fmt"
	"math"
	"net/http"
	"strconv"
	"sync/atomic"
	"time"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/solar"
	"dapple.app/server/internal/weather"
)

// weatherHeader selects a setting for one request, so that parallel tests do not disturb each other.
const weatherHeader = "X-Dev-Weather"

// weatherSetting describes a week in which every day is the same.
type weatherSetting struct {
	name                     string
	meanC, dailySwingC       float64 // The temperature is meanC ± dailySwingC, highest at 15:00 solar time.
	feelsOffsetC             float64
	maxUV, windKph, cloudPct float64
	isFailing, isStale       bool
}

var weatherPresets = map[string]weatherSetting{
	"hot":     {meanC: 26, dailySwingC: 6, feelsOffsetC: 1, maxUV: 9, windKph: 8, cloudPct: 5},
	"mild":    {meanC: 15, dailySwingC: 4, maxUV: 5, windKph: 12, cloudPct: 35},
	"cold":    {meanC: 1, dailySwingC: 3, feelsOffsetC: -4, maxUV: 2, windKph: 24, cloudPct: 15},
	"stale":   {meanC: 26, dailySwingC: 6, feelsOffsetC: 1, maxUV: 9, windKph: 8, cloudPct: 5, isStale: true},
	"failing": {isFailing: true},
}

// parseWeatherSetting accepts a preset's name, or a constant temperature in °C.
func parseWeatherSetting(text string) (weatherSetting, error) {
	setting, isPreset := weatherPresets[text]
	if !isPreset {
		tempC, err := strconv.ParseFloat(text, 64)
		if isInRange := math.Abs(tempC) <= 60; err != nil || !isInRange {
			return weatherSetting{}, fmt.Errorf("expected hot, mild, cold, stale, failing or a temperature from -60 to 60, got %q", text)
		}
		setting = weatherSetting{meanC: tempC, maxUV: 9, windKph: 8, cloudPct: 5}
	}
	setting.name = text
	return setting, nil
}

// fakeWeather is a weather.Provider that caches nothing and centres its forecast on the requested time.
type fakeWeather struct {
	defaultSetting atomic.Pointer[weatherSetting]
}

func newFakeWeather() *fakeWeather {
	fake := &fakeWeather{}
	setting, _ := parseWeatherSetting("hot") // A preset always parses.
	fake.defaultSetting.Store(&setting)
	return fake
}

func (f *fakeWeather) GetForecast(ctx context.Context, lat, lng float64, at time.Time) *weather.Forecast {
	setting, hasHeader := ctx.Value(weatherSettingKey{}).(weatherSetting)
	if !hasHeader {
		setting = *f.defaultSetting.Load()
	}
	if setting.isFailing {
		return nil
	}
	forecast := &weather.Forecast{FetchedAt: at.UTC(), IsStale: setting.isStale}
	if setting.isStale {
		forecast.FetchedAt = forecast.FetchedAt.Add(-3 * time.Hour)
	}
	start := at.UTC().Truncate(24*time.Hour).AddDate(0, 0, -3)
	for index := range 7 * 24 {
		forecast.Hours = append(forecast.Hours, setting.buildHour(start.Add(time.Duration(index)*time.Hour), lat, lng))
	}
	return forecast
}

func (s weatherSetting) buildHour(at time.Time, lat, lng float64) weather.Hour {
	solarHour := float64(at.Hour()) + lng/15
	tempC := math.Round(10*(s.meanC+s.dailySwingC*math.Cos((solarHour-15)*math.Pi/12))) / 10
	sunHeight := max(0, math.Sin(solar.ComputePosition(at, lat, lng).ElevationDeg*geo.RadiansPerDegree))
	return weather.Hour{
		Time:             at,
		TempC:            &tempC,
		FeelsC:           new(tempC + s.feelsOffsetC),
		UV:               new(math.Round(10*s.maxUV*math.Pow(sunHeight, 1.5)) / 10),
		CloudPct:         &s.cloudPct,
		WindKph:          &s.windKph,
		WindDirectionDeg: new(250.0),
		RainPct:          new(0.0),
		WeatherCode:      new(0),
	}
}

type weatherSettingKey struct{}

// withWeatherHeader passes the setting in weatherHeader to fakeWeather through the request's context.
func withWeatherHeader(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if text := request.Header.Get(weatherHeader); text != "" {
			setting, err := parseWeatherSetting(text)
			if err != nil {
				http.Error(writer, weatherHeader+": "+err.Error(), http.StatusBadRequest)
				return
			}
			request = request.WithContext(context.WithValue(request.Context(), weatherSettingKey{}, setting))
		}
		next.ServeHTTP(writer, request)
	})
}
