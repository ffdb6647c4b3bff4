// Package openmeteo is a weather.Source for any server that speaks Open-Meteo's /v1/forecast protocol.
package openmeteo

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strconv"
	"time"

	"dapple.app/server/internal/weather"
)

const (
	hourlyVariables = "temperature_2m,apparent_temperature,uv_index,cloud_cover,wind_speed_10m,wind_direction_10m," +
		"precipitation_probability,weather_code"
	// Seven days take about 10 kB.
	maxResponseBytes = 1 << 20
)

// Client fetches forecasts from one origin.
type Client struct {
	origin string
}

// NewClient returns a client for origin, which has no trailing slash.
func NewClient(origin string) *Client { return &Client{origin: origin} }

// FetchHours implements weather.Source. Its errors contain no coordinates, because they are logged.
func (c *Client) FetchHours(ctx context.Context, cell weather.Cell) ([]weather.Hour, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, c.buildURL(cell), nil)
	if err != nil {
		return nil, fmt.Errorf("create forecast request: %w", removeURL(err))
	}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return nil, fmt.Errorf("request forecast: %w", removeURL(err))
	}
	defer response.Body.Close()

	if response.StatusCode != http.StatusOK {
		// The body's `reason` is omitted, since it can quote the coordinates.
		err := fmt.Errorf("weather source returned HTTP %d", response.StatusCode)
		if delay := parseRetryAfter(response.Header.Get("Retry-After")); delay > 0 {
			return nil, &weather.RetryAfterError{Delay: delay, Err: err}
		}
		return nil, err
	}
	body, err := io.ReadAll(http.MaxBytesReader(nil, response.Body, maxResponseBytes))
	if err != nil {
		return nil, fmt.Errorf("read forecast: %w", err)
	}
	return ParseHours(body)
}

func (c *Client) buildURL(cell weather.Cell) string {
	lat, lng := cell.ToDegrees()
	return c.origin + "/v1/forecast?" + url.Values{
		"latitude":      {strconv.FormatFloat(lat, 'f', 2, 64)},
		"longitude":     {strconv.FormatFloat(lng, 'f', 2, 64)},
		"hourly":        {hourlyVariables},
		"past_days":     {"3"},
		"forecast_days": {"4"},
		// Local times carry one UTC offset across a daylight-saving change.
		"timeformat": {"unixtime"},
		"timezone":   {"GMT"},
	}.Encode()
}

func removeURL(err error) error {
	if urlErr, ok := errors.AsType[*url.Error](err); ok {
		return urlErr.Err
	}
	return err
}

// parseRetryAfter reads a number of seconds or an HTTP date. It returns 0 for anything else.
func parseRetryAfter(header string) time.Duration {
	if seconds, err := strconv.ParseUint(header, 10, 32); err == nil {
		return time.Duration(seconds) * time.Second
	}
	if retryAt, err := http.ParseTime(header); err == nil {
		return time.Until(retryAt)
	}
	return 0
}
