package api

import (
	"context"
	"encoding/json"
	"net/http"
	"runtime"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"dapple.app/server/internal/ratelimit"
)

const (
	// The app gives up after 8 s.
	requestTimeout = 10 * time.Second
	// Together with maxBodyBytes, this bounds the memory of requests in one class.
	maxInFlightPerClass = 512
	// A request that cannot start in this time is shed, so that the client can retry on another replica.
	maxQueueWait = 3 * time.Second
	// Typing and map panning make many small requests, so their limits are multiples of the planning limit.
	searchRateFactor = 5
	tileRateFactor   = 100
	// A forecast request only waits for the weather source.
	forecastWorkerCount = 64
)

// requestClass holds the limits of operations with a similar cost. Overload in one class does not shed another.
type requestClass struct {
	inFlight     chan struct{}
	workers      chan struct{}     // Nil if the class is not CPU-bound.
	clientRates  *ratelimit.Memory // Nil if the handlers limit the rate themselves.
	needsRegions bool
}

type limits struct {
	regions                                                   RegionCatalog
	planning, search, forecasts, tiles, shares, viewers, auth *requestClass
}

func newLimits(planningRatePerMinute int, regions RegionCatalog) *limits {
	newMapClass := func(ratePerMinute, workerCount int) *requestClass {
		return &requestClass{
			inFlight:     make(chan struct{}, maxInFlightPerClass),
			workers:      make(chan struct{}, workerCount),
			clientRates:  ratelimit.NewMemory(ratePerMinute),
			needsRegions: true,
		}
	}
	coreCount := runtime.GOMAXPROCS(0)
	return &limits{
		regions: regions,
		// With two workers per core, a long search or a database query does not hold up the short requests.
		planning:  newMapClass(planningRatePerMinute, 2*coreCount),
		search:    newMapClass(planningRatePerMinute*searchRateFactor, 2*coreCount),
		forecasts: newMapClass(planningRatePerMinute*searchRateFactor, forecastWorkerCount),
		tiles:     newMapClass(planningRatePerMinute*tileRateFactor, coreCount),
		shares:    &requestClass{inFlight: make(chan struct{}, maxInFlightPerClass)},
		viewers:   &requestClass{inFlight: make(chan struct{}, maxInFlightPerClass)},
		auth:      &requestClass{inFlight: make(chan struct{}, maxInFlightPerClass)},
	}
}

// classifyRequest returns nil for probes, which must answer under overload, and for the WebSocket, which the relay limits.
func (l *limits) classifyRequest(c *gin.Context) *requestClass {
	switch path := c.FullPath(); {
	case path == "/healthz", path == "/readyz", path == "/shares/:id/live":
		return nil
	case path == "/forecast":
		return l.forecasts
	case path == "/regions", strings.HasPrefix(path, "/places/"):
		return l.search
	case strings.HasPrefix(path, "/tiles/"):
		return l.tiles
	// A dead replica's viewers all read their shares at once, which must not shed the walkers' writes.
	case path == "/shares/:id" && c.Request.Method == http.MethodGet:
		return l.viewers
	case strings.HasPrefix(path, "/shares"):
		return l.shares
	case path == "/account", strings.HasPrefix(path, "/auth/"):
		return l.auth
	default:
		return l.planning
	}
}

// admitRequest applies the limits that can be checked before the body is read.
func (l *limits) admitRequest(c *gin.Context) {
	class := l.classifyRequest(c)
	if class == nil {
		return
	}
	if class.needsRegions && !l.regions.IsReady() {
		writeError(c, newRegionsLoadingProblem())
		return
	}
	if class.clientRates != nil {
		if delay := class.clientRates.Take(getClientKey(c), time.Now()); delay > 0 {
			writeError(c, newRateLimitedProblem(delay))
			return
		}
	}
	select {
	case class.inFlight <- struct{}{}:
		defer func() { <-class.inFlight }()
	default:
		writeError(c, newOverloadedProblem())
		return
	}
	original := c.Request
	ctx, cancel := context.WithTimeout(original.Context(), requestTimeout)
	defer cancel()
	c.Request = original.WithContext(ctx)
	defer func() { c.Request = original }()
	c.Next()
}

// RefuseConnection answers a request on a connection beyond the replica's limit, and closes that connection.
func RefuseConnection(writer http.ResponseWriter) {
	problem := newProblem(ProblemCodeOverloaded, "the server has reached MAX_CONNECTIONS")
	writer.Header().Set("Connection", "close")
	writer.Header().Set("Content-Type", problemContentType)
	writer.Header().Set("Retry-After", "1")
	writer.WriteHeader(problem.Status)
	_ = json.NewEncoder(writer).Encode(problem.Problem) // Fails only if the client is gone.
}

func newOverloadedProblem() *problemError {
	return newProblem(ProblemCodeOverloaded, "the server is at capacity").withRetryAfter(time.Second)
}

func newRateLimitedProblem(retryAfter time.Duration) *problemError {
	return newProblem(ProblemCodeRateLimited, "too many requests; wait for the time in Retry-After").withRetryAfter(retryAfter)
}

func newRegionsLoadingProblem() *problemError {
	return newProblem(ProblemCodeUnavailable, "the regions are still loading").withRetryAfter(time.Second)
}

// getClientKey identifies the client of a request for rate limits. ctx is the *gin.Context that a handler receives.
func getClientKey(ctx context.Context) string {
	return ratelimit.ToClientKey(ctx.(*gin.Context).ClientIP())
}
