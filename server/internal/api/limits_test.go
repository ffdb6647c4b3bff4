package api

import (
	"context"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"
	"testing/synctest"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/stretchr/testify/require"

	"dapple.app/server/internal/postgres/postgrestest"
	"dapple.app/server/internal/share"
	"dapple.app/server/internal/weather"
)

// weatherFunc runs test code inside the handler of POST /forecast.
type weatherFunc func(ctx context.Context)

func (f weatherFunc) GetForecast(ctx context.Context, _, _ float64, _ time.Time) *weather.Forecast {
	f(ctx)
	return nil
}

type loadingCatalog struct{ staticCatalog }

func (loadingCatalog) IsReady() bool { return false }

const forecastRequestJSON = `{"location":{"lat":0,"lng":0},"startAt":"2026-07-15T13:00:00Z"}`

var outsideCoverageRequest = object{"startAt": "2026-07-15T13:00:00Z", "persona": "walker", "location": object{"lat": 0, "lng": 0}}

func newRateLimitedServer(t *testing.T, trustedProxies string) *testServer {
	return newTestServer(t, Dependencies{Config: loadTestConfig(t, map[string]string{
		"PLANNING_RATE_LIMIT_PER_MINUTE": "1", "TRUSTED_PROXIES": trustedProxies,
	})})
}

func (s *testServer) planAs(forwardedFor string) *httptest.ResponseRecorder {
	return s.withHeader("X-Forwarded-For", forwardedFor).post("/planner", outsideCoverageRequest)
}

func TestPlanningRateLimitIgnoresAnUntrustedForwardedAddress(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		server := newRateLimitedServer(t, "")
		server.planAs("198.51.100.1")

		response := server.planAs("198.51.100.2")

		requireProblem(t, response, http.StatusTooManyRequests, ProblemCodeRateLimited)
		require.Equal(t, "60", response.Header().Get("Retry-After"))
	})
}

func TestClientsBehindATrustedProxyHaveSeparateLimits(t *testing.T) {
	server := newRateLimitedServer(t, "192.0.2.0/24") // httptest's requests come from 192.0.2.1.
	server.planAs("198.51.100.1")

	requireProblem(t, server.planAs("198.51.100.2"), http.StatusUnprocessableEntity, ProblemCodeOutsideCoverage)
}

// fillForecastClass starts requestCount requests whose handlers block until the test ends.
func fillForecastClass(t *testing.T, requestCount int) *testServer {
	server := newTestServer(t, Dependencies{Weather: weatherFunc(func(context.Context) { <-t.Context().Done() })})
	server.startStalledRequests(requestCount, http.MethodPost, "/forecast", forecastRequestJSON)
	return server
}

// startStalledRequests starts requests from clients that read no response until the test ends, and waits until they all block.
func (s *testServer) startStalledRequests(requestCount int, method, path, body string) {
	var group sync.WaitGroup
	for range requestCount {
		group.Go(func() {
			request := httptest.NewRequest(method, path, strings.NewReader(body))
			request.Header.Set("Content-Type", "application/json")
			s.handler.ServeHTTP(stalledWriter{httptest.NewRecorder(), s.t.Context().Done()}, request)
		})
	}
	s.t.Cleanup(group.Wait)
	synctest.Wait()
}

func TestFullQueueShedsARequestAtOnce(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		server, startedAt := fillForecastClass(t, maxInFlightPerClass), time.Now()

		requireProblem(t, server.post("/forecast", forecastRequest), http.StatusServiceUnavailable, ProblemCodeOverloaded)

		require.Zero(t, time.Since(startedAt))
	})
}

func TestQueuedRequestIsShedAfterThreeSeconds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		server, startedAt := fillForecastClass(t, maxInFlightPerClass-1), time.Now()

		requireProblem(t, server.post("/forecast", forecastRequest), http.StatusServiceUnavailable, ProblemCodeOverloaded)

		require.Equal(t, 3*time.Second, time.Since(startedAt))
	})
}

func TestOverloadSparesProbesAndOtherClasses(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		server := fillForecastClass(t, maxInFlightPerClass)

		require.Equal(t, http.StatusOK, server.get("/healthz").Code)
		requireProblem(t, server.post("/planner", outsideCoverageRequest), http.StatusUnprocessableEntity, ProblemCodeOutsideCoverage)
	})
}

func TestOverloadFromViewersShedsNoWriteToAShare(t *testing.T) {
	pool := postgrestest.NewUnmigratedPool(t)
	synctest.Test(t, func(t *testing.T) {
		server := newTestServer(t, Dependencies{Shares: share.NewStore(pool, time.Now)})
		server.startStalledRequests(maxInFlightPerClass, http.MethodGet, "/shares/unknown", "")

		requireProblem(t, server.get("/shares/unknown"), http.StatusServiceUnavailable, ProblemCodeOverloaded)
		requireProblem(t, server.send(http.MethodDelete, "/shares/unknown", nil), http.StatusUnauthorized, ProblemCodeUnauthorized)
	})
}

// stalledWriter is the connection of a client that does not read its response until done is closed.
type stalledWriter struct {
	*httptest.ResponseRecorder
	done <-chan struct{}
}

func (w stalledWriter) Write(data []byte) (int, error) {
	<-w.done
	return len(data), nil
}

func TestSlowDownloadsHoldNoWorker(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		server := newTestServer(t, Dependencies{})
		server.startStalledRequests(forecastWorkerCount, http.MethodPost, "/forecast", forecastRequestJSON)

		require.Equal(t, http.StatusOK, server.post("/forecast", forecastRequest).Code)
	})
}

func TestHandlerContextTimesOutAfterTenSeconds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		server, startedAt := newTestServer(t, Dependencies{Weather: weatherFunc(func(ctx context.Context) { <-ctx.Done() })}), time.Now()

		server.post("/forecast", forecastRequest)

		require.Equal(t, 10*time.Second, time.Since(startedAt))
	})
}

func TestDisconnectCancelsTheHandlerContext(t *testing.T) {
	clientCtx, disconnect := context.WithCancel(t.Context())
	handlerErrors := make(chan error, 1)
	listener := httptest.NewServer(newTestServer(t, Dependencies{Weather: weatherFunc(func(ctx context.Context) {
		disconnect()
		<-ctx.Done()
		handlerErrors <- ctx.Err()
	})}).handler)
	defer listener.Close()
	request, err := http.NewRequestWithContext(clientCtx, http.MethodPost, listener.URL+"/forecast", strings.NewReader(forecastRequestJSON))
	require.NoError(t, err)
	request.Header.Set("Content-Type", "application/json")

	_, err = listener.Client().Do(request) //nolint:bodyclose // A cancelled request has no response.

	require.ErrorIs(t, err, context.Canceled)
	require.ErrorIs(t, <-handlerErrors, context.Canceled)
}

func TestPanicBecomesAProblemWithoutItsText(t *testing.T) {
	server := newDeployment(t).addReplica(t, Dependencies{Weather: weatherFunc(func(context.Context) { panic("internal state") })})

	problem := requireProblem(t, server.post("/forecast", forecastRequest), http.StatusInternalServerError, ProblemCodeInternalError)

	require.Equal(t, "unexpected server error", problem.Detail)
}

func TestProbesAndPlanningWaitForTheRegions(t *testing.T) {
	server := newTestServer(t, Dependencies{Regions: loadingCatalog{}})

	for _, response := range []*httptest.ResponseRecorder{server.get("/healthz"), server.get("/readyz"), server.post("/planner", outsideCoverageRequest)} {
		requireProblem(t, response, http.StatusServiceUnavailable, ProblemCodeUnavailable)
	}
}

func TestReadinessFailsDuringShutdown(t *testing.T) {
	d := newDeployment(t)
	require.Equal(t, http.StatusOK, d.get("/readyz").Code)

	close(d.shuttingDown)

	requireProblem(t, d.get("/readyz"), http.StatusServiceUnavailable, ProblemCodeUnavailable)
}

func TestDatabaseOutageIsUnavailableRatherThanUnauthorized(t *testing.T) {
	d := newDeployment(t)
	walker := d.signIn(walkerEmail)

	require.NoError(t, postgrestest.DropDatabase(t.Context(), d.pool.Config().ConnConfig.Database))

	requireProblem(t, walker.signOut(), http.StatusServiceUnavailable, ProblemCodeUnavailable)
}

func TestDatabaseOutageFailsReadinessButNotHealth(t *testing.T) {
	d := newDeployment(t)

	require.NoError(t, postgrestest.DropDatabase(t.Context(), d.pool.Config().ConnConfig.Database))

	requireProblem(t, d.get("/readyz"), http.StatusServiceUnavailable, ProblemCodeUnavailable)
	require.Equal(t, http.StatusOK, d.get("/healthz").Code)
}

func TestMetricsAreLabelledByRouteTemplate(t *testing.T) {
	registry := prometheus.NewRegistry()
	newTestServer(t, Dependencies{Metrics: registry}).get("/tiles/base/21/0/0")

	families, err := registry.Gather()

	require.NoError(t, err)
	labels := families[0].GetMetric()[0].GetLabel()
	require.Equal(t, []string{"GET /tiles/base/:z/:x/:y", "400"}, []string{labels[0].GetValue(), labels[1].GetValue()})
}

func TestLargeResponseIsCompressed(t *testing.T) {
	server := newTestServer(t, Dependencies{Weather: newJulyWeather(30)}).withHeader("Accept-Encoding", "gzip")

	require.Equal(t, "gzip", server.post("/forecast", forecastRequest).Header().Get("Content-Encoding"))
}

func TestPreflightAllowsTheAuthorizationHeader(t *testing.T) {
	response := newTestServer(t, Dependencies{}).withHeader("Origin", "http://localhost:5173").send(http.MethodOptions, "/shares", nil)

	require.Equal(t, http.StatusNoContent, response.Code)
	require.Contains(t, response.Header().Get("Access-Control-Allow-Headers"), "Authorization")
}
