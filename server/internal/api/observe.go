package api

import (
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

// problemKey is the Gin context key of the *problemError that was sent.
type problemKey struct{}

// observeRequests logs and measures each request. It records the route template and never the
// path, because paths hold share ids and tile positions. It omits the client address too.
func observeRequests(logger *slog.Logger, registerer prometheus.Registerer) gin.HandlerFunc {
	durations := promauto.With(registerer).NewHistogramVec(prometheus.HistogramOpts{
		Name:    "dapple_http_request_duration_seconds",
		Help:    "Request duration by route template and status.",
		Buckets: prometheus.ExponentialBuckets(0.001, 2, 14),
	}, []string{"route", "status"})

	return func(c *gin.Context) {
		startedAt := time.Now()
		c.Next()
		duration, status := time.Since(startedAt), c.Writer.Status()
		route := "unmatched"
		if c.FullPath() != "" {
			route = getRouteKey(c)
		}
		durations.WithLabelValues(route, strconv.Itoa(status)).Observe(duration.Seconds())

		level := slog.LevelInfo
		attributes := []any{"route", route, "status", status, "durationMs", float64(duration.Microseconds()) / 1000}
		if problem, ok := c.Keys[problemKey{}].(*problemError); ok {
			attributes = append(attributes, "code", problem.Code)
			if problem.cause != nil && status >= http.StatusInternalServerError {
				level = slog.LevelError
				attributes = append(attributes, "error", problem.cause.Error())
			}
		}
		logger.Log(c.Request.Context(), level, "request", attributes...)
	}
}

// recoverPanics replaces Gin's recovery middleware, which logs the request path.
func recoverPanics(c *gin.Context) {
	defer func() {
		switch value := recover(); value {
		case nil:
		case http.ErrAbortHandler:
			panic(value)
		default:
			writeError(c, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
		}
	}()
	c.Next()
}
