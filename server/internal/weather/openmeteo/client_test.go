package openmeteo

import (
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dapple.app/server/internal/weather"
)

func fetchFrom(t *testing.T, handler http.HandlerFunc) error {
	t.Helper()
	server := httptest.NewServer(handler)
	defer server.Close()
	_, err := NewClient(server.URL).FetchHours(t.Context(), weather.NewCell(52.516275, 13.377704))
	return err
}

func respondWith(status int, body string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(status)
		_, _ = io.WriteString(writer, body)
	}
}

func TestRequestAsksForSevenDaysAtTheRoundedPosition(t *testing.T) {
	var requested *url.URL

	require.NoError(t, fetchFrom(t, func(writer http.ResponseWriter, request *http.Request) {
		requested = request.URL
		respondWith(http.StatusOK, completeHour)(writer, request)
	}))

	require.Equal(t, "/v1/forecast", requested.Path)
	require.Equal(t, url.Values{
		"latitude": {"52.52"}, "longitude": {"13.38"}, "past_days": {"3"}, "forecast_days": {"4"},
		"timeformat": {"unixtime"}, "timezone": {"GMT"}, "hourly": {hourlyVariables},
	}, requested.Query())
}

func TestErrorResponseIsReportedWithoutItsReason(t *testing.T) {
	err := fetchFrom(t, respondWith(http.StatusBadRequest, `{"error":true,"reason":"No data at 52.52"}`))

	require.EqualError(t, err, "weather source returned HTTP 400")
}

func TestConnectionErrorOmitsTheCoordinates(t *testing.T) {
	err := fetchFrom(t, func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) })

	require.Error(t, err)
	require.NotContains(t, err.Error(), "52.52")
}

func TestRetryAfterHeaderIsReturned(t *testing.T) {
	err := fetchFrom(t, func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Retry-After", "90")
		writer.WriteHeader(http.StatusTooManyRequests)
	})

	var retry *weather.RetryAfterError
	require.ErrorAs(t, err, &retry)
	require.Equal(t, 90*time.Second, retry.Delay)
}

func TestOversizedResponseIsRejected(t *testing.T) {
	require.ErrorContains(t, fetchFrom(t, respondWith(http.StatusOK, strings.Repeat(" ", 2<<20)+completeHour)), "too large")
}
