package api

import (
	"context"
	"time"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/solar"
	"dapple.app/server/internal/weather"
)

const forecastDuration = 48 * time.Hour

type forecastHandlers struct {
	weather weather.Provider
}

func (h forecastHandlers) GetForecast(ctx context.Context, request GetForecastRequestObject) (GetForecastResponseObject, error) {
	location, startAt := decodeLatLng(request.Body.Location), request.Body.StartAt
	forecast := h.weather.GetForecast(ctx, location.Lat, location.Lng, startAt)
	return GetForecast200JSONResponse(encodeForecast(forecast, decodeOverride(request.Body.SeasonOverride), location, startAt)), nil
}

func decodeOverride(override *SeasonOverride) weather.Override {
	return weather.Override(getOrZero(override))
}

// encodeForecast returns 48 hours of forecast, which may be nil, from the hour that contains startAt.
func encodeForecast(forecast *weather.Forecast, override weather.Override, location geo.LatLng, startAt time.Time) Forecast {
	encoded := Forecast{
		Hours:     encodeWeatherHours(forecast, location, startAt, startAt.Add(forecastDuration-time.Hour)),
		Weighting: Weighting(weather.ResolveConditions(forecast, override, location.Lat, startAt).Weighting),
	}
	if forecast != nil {
		encoded.FetchedAt, encoded.IsStale = &forecast.FetchedAt, forecast.IsStale
	}
	return encoded
}

// encodeWeatherHours returns the hours from the one that contains first to the one that contains last. forecast may be nil.
func encodeWeatherHours(forecast *weather.Forecast, location geo.LatLng, first, last time.Time) []WeatherHour {
	hours := []WeatherHour{}
	if forecast == nil {
		return hours
	}
	for _, hour := range forecast.Hours {
		if hour.Time.Add(time.Hour).After(first) && !hour.Time.After(last) {
			hours = append(hours, encodeWeatherHour(hour, location))
		}
	}
	return hours
}

func encodeWeatherHour(hour weather.Hour, location geo.LatLng) WeatherHour {
	return WeatherHour{
		Time:                        hour.Time,
		TempC:                       hour.TempC,
		FeelsC:                      hour.FeelsC,
		Uv:                          hour.UV,
		WindKph:                     hour.WindKph,
		CloudPct:                    hour.CloudPct,
		PrecipitationProbabilityPct: hour.RainPct,
		IsThunderstorm:              hour.HasThunderstorm(),
		IsDay:                       solar.ComputePosition(hour.Time, location.Lat, location.Lng).IsUp(),
	}
}

// listWeatherNotices returns the notice, if any, about a missing or stale forecast. The slice is never nil.
func listWeatherNotices(forecast *weather.Forecast, conditions weather.Conditions) []Notice {
	switch {
	case !conditions.HasHour:
		return []Notice{NoticeShadeGeometryOnly}
	case forecast.IsStale:
		return []Notice{NoticeWeatherStale}
	default:
		return []Notice{}
	}
}
