package api

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"log/slog"
	"maps"
	"net/http"
	"net/http/httptest"
	"slices"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/stretchr/testify/require"

	"dapple.app/server/internal/config"
	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/region"
	"dapple.app/server/internal/weather"
)

// object is a JSON object literal.
type object = map[string]any

// testServer calls the real handler and checks every response against openapi.yaml.
type testServer struct {
	t       *testing.T
	handler http.Handler
	router  routers.Router
	headers map[string]string
}

// newTestServer fills the unset dependencies with defaults: no regions, no forecast and no database.
func newTestServer(t *testing.T, deps Dependencies) *testServer {
	t.Helper()
	if deps.Config.PublicURL == "" {
		deps.Config = loadTestConfig(t, map[string]string{})
	}
	if deps.Logger == nil {
		deps.Logger = slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelError}))
	}
	if deps.Metrics == nil {
		deps.Metrics = prometheus.NewRegistry()
	}
	if deps.Regions == nil {
		deps.Regions = staticCatalog{}
	}
	if deps.Weather == nil {
		deps.Weather = staticWeather{}
	}
	handler, err := NewHandler(deps)
	require.NoError(t, err)
	router, err := gorillamux.NewRouter(getDocument(t))
	require.NoError(t, err)
	return &testServer{t: t, handler: handler, router: router}
}

func loadTestConfig(t *testing.T, environment map[string]string) config.Config {
	t.Helper()
	defaults := map[string]string{
		"DATABASE_URL":                   "unused",
		"PUBLIC_URL":                     "https://dapple.test",
		"PLANNING_RATE_LIMIT_PER_MINUTE": "100000",
	}
	maps.Copy(defaults, environment)
	loaded, err := config.Load(defaults)
	require.NoError(t, err)
	return loaded
}

// withHeader returns a client of the same server that also sends the header.
func (s *testServer) withHeader(name, value string) *testServer {
	client := *s
	client.headers = map[string]string{}
	maps.Copy(client.headers, s.headers)
	client.headers[name] = value
	return &client
}

func (s *testServer) get(path string) *httptest.ResponseRecorder {
	s.t.Helper()
	return s.send(http.MethodGet, path, nil)
}

func (s *testServer) post(path string, body any) *httptest.ResponseRecorder {
	s.t.Helper()
	return s.send(http.MethodPost, path, body)
}

// send encodes body as JSON, unless it is nil or already a []byte.
func (s *testServer) send(method, path string, body any) *httptest.ResponseRecorder {
	s.t.Helper()
	var reader io.Reader
	if raw, ok := body.([]byte); ok {
		reader = bytes.NewReader(raw)
	} else if body != nil {
		encoded, err := json.Marshal(body)
		require.NoError(s.t, err)
		reader = bytes.NewReader(encoded)
	}
	request := httptest.NewRequestWithContext(s.t.Context(), method, path, reader)
	request.Header.Set("Content-Type", "application/json")
	for name, value := range s.headers {
		request.Header.Set(name, value)
	}
	response := httptest.NewRecorder()
	s.handler.ServeHTTP(response, request)
	s.checkResponse(request, response)
	return response
}

func (s *testServer) checkResponse(request *http.Request, response *httptest.ResponseRecorder) {
	s.t.Helper()
	route, pathParams, err := s.router.FindRoute(request)
	if err != nil {
		return // Pages and unknown paths are not in openapi.yaml.
	}
	isJSON := response.Header().Get("Content-Type") != "image/png" && response.Header().Get("Content-Encoding") == ""
	require.NoError(s.t, openapi3filter.ValidateResponse(s.t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParams, Route: route},
		Status:                 response.Code,
		Header:                 response.Header(),
		Body:                   io.NopCloser(bytes.NewReader(response.Body.Bytes())),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true, ExcludeResponseBody: !isJSON},
	}), "the response to %s %s does not match openapi.yaml", request.Method, route.Path)
}

func getDocument(t *testing.T) *openapi3.T {
	t.Helper()
	operations, err := loadOperations()
	require.NoError(t, err)
	return operations["GET /healthz"].Spec
}

// decodeBody requires expectedStatus and returns the JSON body.
func decodeBody[T any](t *testing.T, response *httptest.ResponseRecorder, expectedStatus int) T {
	t.Helper()
	require.Equal(t, expectedStatus, response.Code, response.Body.String())
	var body T
	require.NoError(t, json.Unmarshal(response.Body.Bytes(), &body))
	return body
}

// requireProblem requires a problem document with the given status and code, and returns it.
func requireProblem(t *testing.T, response *httptest.ResponseRecorder, expectedStatus int, expectedCode ProblemCode) Problem {
	t.Helper()
	problem := decodeBody[Problem](t, response, expectedStatus)
	require.Equal(t, expectedCode, problem.Code, problem.Detail)
	return problem
}

// staticCatalog is a RegionCatalog over regions in memory.
type staticCatalog []*region.Region

func (c staticCatalog) IsReady() bool                 { return true }
func (c staticCatalog) ListRegions() []*region.Region { return c }

func (c staticCatalog) FindRegion(points ...geo.LatLng) (*region.Region, bool) {
	for _, candidate := range c {
		isOutside := func(point geo.LatLng) bool {
			_, isInRange := candidate.MeasureDistanceToNetwork(candidate.Projection.Project(point), 500)
			return !isInRange
		}
		if !slices.ContainsFunc(points, isOutside) {
			return candidate, true
		}
	}
	return nil, false
}

// staticWeather is a weather.Provider with one forecast, which may be nil.
type staticWeather struct{ forecast *weather.Forecast }

func (w staticWeather) GetForecast(context.Context, float64, float64, time.Time) *weather.Forecast {
	return w.forecast
}

// newConstantWeather returns seven clear days around center that all feel like feelsC.
func newConstantWeather(center time.Time, feelsC float64) staticWeather {
	forecast := &weather.Forecast{FetchedAt: center}
	start := center.UTC().Truncate(24*time.Hour).AddDate(0, 0, -3)
	for index := range 7 * 24 {
		forecast.Hours = append(forecast.Hours, weather.Hour{
			Time: start.Add(time.Duration(index) * time.Hour), TempC: &feelsC, FeelsC: &feelsC,
			UV: new(6.0), CloudPct: new(0.0), WindKph: new(10.0), WindDirectionDeg: new(270.0), RainPct: new(0.0), WeatherCode: new(0),
		})
	}
	return staticWeather{forecast}
}
