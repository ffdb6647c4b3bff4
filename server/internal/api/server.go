// Package api serves the HTTP API that openapi.yaml defines. Each resource has one handler struct
// in its own file. A handler reports a failure by returning an error; see problem.go.
package api

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml

import (
	"fmt"
	"io/fs"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"
	"github.com/prometheus/client_golang/prometheus"

	"dapple.app/server/internal/auth"
	"dapple.app/server/internal/config"
	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/places"
	"dapple.app/server/internal/ratelimit"
	"dapple.app/server/internal/region"
	"dapple.app/server/internal/share"
	"dapple.app/server/internal/tiles"
	"dapple.app/server/internal/weather"
)

// A response that fits one packet gains nothing from compression.
const minCompressedBytes = 1400

// RegionCatalog holds the regions that this replica serves.
type RegionCatalog interface {
	IsReady() bool
	FindRegion(points ...geo.LatLng) (*region.Region, bool)
	ListRegions() []*region.Region
}

// Dependencies are the services that the handlers use.
type Dependencies struct {
	Config  config.Config
	Logger  *slog.Logger
	Metrics prometheus.Registerer
	Pool    *pgxpool.Pool
	Regions RegionCatalog
	Weather weather.Provider

	Accounts *auth.Service
	Passkeys *auth.Passkeys // Nil disables passkeys.
	Shares   *share.Store
	Relay    *share.Relay
	Pages    fs.FS
	Now      func() time.Time
	// ShuttingDown is closed when shutdown begins.
	ShuttingDown <-chan struct{}
}

// handlers implements StrictServerInterface.
type handlers struct {
	statusHandlers
	regionHandlers
	forecastHandlers
	routeHandlers
	plannerHandlers
	tileHandlers
	placeHandlers
	accountHandlers
	passkeyHandlers
	shareHandlers
	streamHandlers
}

func newHandlers(deps Dependencies) *handlers {
	return &handlers{
		statusHandlers:   statusHandlers{pool: deps.Pool, regions: deps.Regions, shuttingDown: deps.ShuttingDown},
		regionHandlers:   regionHandlers{regions: deps.Regions},
		forecastHandlers: forecastHandlers{weather: deps.Weather},
		routeHandlers:    routeHandlers{regions: deps.Regions, weather: workerReleasingWeather{deps.Weather}},
		plannerHandlers:  plannerHandlers{regions: deps.Regions, weather: workerReleasingWeather{deps.Weather}},
		tileHandlers:     tileHandlers{regions: deps.Regions, renderer: tiles.NewRenderer()},
		placeHandlers:    placeHandlers{regions: deps.Regions, store: places.NewStore(deps.Pool)},
		accountHandlers:  accountHandlers{accounts: deps.Accounts},
		passkeyHandlers:  passkeyHandlers{passkeys: deps.Passkeys},
		shareHandlers:    shareHandlers{shares: deps.Shares, publicURL: deps.Config.PublicURL},
		streamHandlers:   streamHandlers{relay: deps.Relay, shuttingDown: deps.ShuttingDown},
	}
}

// Gin's mode is global, and its default mode prints every route to standard output.
func init() { gin.SetMode(gin.ReleaseMode) }

// NewHandler returns the handler for the API and the web pages.
func NewHandler(deps Dependencies) (http.Handler, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	engine := gin.New()
	engine.ContextWithFallback = true
	engine.HandleMethodNotAllowed = true
	engine.RedirectTrailingSlash = false
	engine.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := engine.SetTrustedProxies(deps.Config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("set TRUSTED_PROXIES: %w", err)
	}
	engine.Use(
		observeRequests(deps.Logger, deps.Metrics),
		setDefaultHeaders,
		// Sessions are bearer tokens and never cookies, so any origin may call the API.
		cors.New(cors.Config{
			AllowAllOrigins: true,
			AllowMethods:    []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodDelete},
			AllowHeaders:    []string{"Authorization", "*"},
			ExposeHeaders:   []string{"Retry-After", "Date"},
		}),
		recoverPanics,
	)
	engine.NoRoute(func(c *gin.Context) { writeError(c, newProblem(ProblemCodeNotFound, "no such path")) })
	engine.NoMethod(func(c *gin.Context) {
		writeError(c, newProblem(ProblemCodeMethodNotAllowed, "the Allow header lists this path's methods"))
	})

	registerPages(engine, deps.Pages, deps.Config)

	limits := newLimits(deps.Config.PlanningRateLimitPerMinute, deps.Regions)
	group := engine.Group("",
		limits.admitRequest,
		authenticate(operations, deps.Accounts),
		operations.validateRequest,
		limitSignIn(ratelimit.NewShared(deps.Pool), deps.Config.SignInRateLimitPerHour, deps.Now),
	)
	strictHandler := NewStrictHandlerWithOptions(newHandlers(deps), []StrictMiddlewareFunc{limits.runOnWorker, copyContext}, StrictGinServerOptions{
		RequestErrorHandlerFunc:  writeBindingError,
		HandlerErrorFunc:         writeError,
		ResponseErrorHandlerFunc: writeError,
	})
	RegisterHandlersWithOptions(group, strictHandler, GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeBindingError(c, err) },
	})
	return compressResponses(engine)
}

func compressResponses(next http.Handler) (http.Handler, error) {
	wrap, err := gzhttp.NewWrapper(
		gzhttp.MinSize(minCompressedBytes), gzhttp.CompressionLevel(gzip.BestSpeed), gzhttp.EnableZstd(false),
		gzhttp.ExceptContentTypes([]string{"image/png", "font/woff2"}),
	)
	if err != nil {
		return nil, fmt.Errorf("configure response compression: %w", err)
	}
	return wrap(next), nil
}

// copyContext hands handlers a context that stays valid after the response. Gin reuses the
// original, and pgx reads context values from its own goroutines.
func copyContext(next StrictHandlerFunc, _ string) StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) { return next(c.Copy(), request) }
}

func setDefaultHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("Referrer-Policy", "no-referrer")
	c.Header("X-Content-Type-Options", "nosniff")
	c.Header("X-Robots-Tag", "noindex")
}
