// Package weather provides hourly forecasts, their cache and the season rule.
package weather

import (
	"context"
	"sort"
	"time"
)

// Provider supplies forecasts to request handlers.
type Provider interface {
	// GetForecast returns the forecast for lat and lng, or nil if there is none that covers at.
	GetForecast(ctx context.Context, lat, lng float64, at time.Time) *Forecast
}

// Hour is the forecast for the hour that starts at Time. A nil field is unknown.
type Hour struct {
	Time             time.Time `json:"time"`
	TempC            *float64  `json:"tempC"`
	FeelsC           *float64  `json:"feelsC"`
	UV               *float64  `json:"uv"`
	CloudPct         *float64  `json:"cloudPct"`
	WindKph          *float64  `json:"windKph"`
	WindDirectionDeg *float64  `json:"windDirectionDeg"` // Where the wind comes from, clockwise from north.
	RainPct          *float64  `json:"rainPct"`          // Probability of precipitation.
	WeatherCode      *int      `json:"weatherCode"`      // WMO code 4677.
}

// WMO codes 95 to 99 are the thunderstorm group.
const firstThunderstormCode = 95

// HasThunderstorm reports whether a thunderstorm is forecast.
func (h Hour) HasThunderstorm() bool {
	return h.WeatherCode != nil && *h.WeatherCode >= firstThunderstormCode
}

// Forecast covers the past three days, today and the next three for one cell. A nil *Forecast means
// that no forecast is available. Cached values are shared between requests and must not be modified.
type Forecast struct {
	Hours     []Hour // In ascending order of Time.
	FetchedAt time.Time
	IsStale   bool // The forecast is due for a refresh that the source has not delivered.
}

// FindHour returns the hour that contains at. It returns false if f is nil or does not cover at.
func (f *Forecast) FindHour(at time.Time) (Hour, bool) {
	if f == nil {
		return Hour{}, false
	}
	index := sort.Search(len(f.Hours), func(i int) bool { return f.Hours[i].Time.After(at) }) - 1
	if index < 0 || at.Sub(f.Hours[index].Time) >= time.Hour {
		return Hour{}, false
	}
	return f.Hours[index], true
}
