package api

import (
	"context"
	"time"

	"github.com/gin-gonic/gin"

	"dapple.app/server/internal/weather"
)

// workerLeaseKey is the Gin context key of the request's *workerLease.
const workerLeaseKey = "dapple.workerLease"

// workerLease is one request's use of a worker of its class.
type workerLease struct {
	workers chan struct{}
	isHeld  bool
}

// acquireWorker blocks until a worker is free or ctx ends.
func (l *workerLease) acquireWorker(ctx context.Context) {
	select {
	case l.workers <- struct{}{}:
		l.isHeld = true
	case <-ctx.Done():
	}
}

func (l *workerLease) releaseWorker() {
	if l.isHeld {
		<-l.workers
		l.isHeld = false
	}
}

// runOnWorker bounds the number of searches and renders, which need far more memory than a queued request.
// It wraps the handler alone, so that a client on a slow link holds no worker while it downloads the response.
func (l *limits) runOnWorker(next StrictHandlerFunc, _ string) StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		class := l.classifyRequest(c)
		if class == nil || class.workers == nil {
			return next(c, request)
		}
		lease := &workerLease{workers: class.workers}
		defer lease.releaseWorker()
		queueCtx, cancel := context.WithTimeout(c.Request.Context(), maxQueueWait)
		defer cancel()
		if lease.acquireWorker(queueCtx); !lease.isHeld {
			return nil, newOverloadedProblem()
		}
		c.Set(workerLeaseKey, lease)
		return next(c, request)
	}
}

// workerReleasingWeather is a weather.Provider that frees the request's worker during the call. Otherwise a few
// requests that wait for a slow source would hold every worker, and delay those whose forecast is cached.
type workerReleasingWeather struct {
	provider weather.Provider
}

// GetForecast returns without a worker only if ctx has ended, which also stops the handler's search.
func (w workerReleasingWeather) GetForecast(ctx context.Context, lat, lng float64, at time.Time) *weather.Forecast {
	lease := ctx.Value(workerLeaseKey).(*workerLease)
	lease.releaseWorker()
	defer lease.acquireWorker(ctx)
	return w.provider.GetForecast(ctx, lat, lng, at)
}
