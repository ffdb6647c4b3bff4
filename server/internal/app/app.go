// Package app wires the services into a running replica, for both the production and the dev entry point.
package app

import (
	"context"
	"fmt"
	"io/fs"
	"log/slog"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/errgroup"

	"dapple.app/server/internal/api"
	"dapple.app/server/internal/auth"
	"dapple.app/server/internal/config"
	"dapple.app/server/internal/jobs"
	"dapple.app/server/internal/mail"
	"dapple.app/server/internal/pages"
	"dapple.app/server/internal/postgres"
	"dapple.app/server/internal/ratelimit"
	"dapple.app/server/internal/region"
	"dapple.app/server/internal/regionstore"
	"dapple.app/server/internal/routing"
	"dapple.app/server/internal/share"
	"dapple.app/server/internal/tiles"
	"dapple.app/server/internal/weather"
	"dapple.app/server/internal/weather/openmeteo"
)

// Viewers may hold this share of MAX_CONNECTIONS, so that walkers can always connect to send pings.
const viewerConnectionShare = 0.75

// Adapters are the outside services of a replica.
type Adapters struct {
	Pool    *pgxpool.Pool
	Weather weather.Provider
	Mail    mail.Sender
}

// NewAdapters returns the adapters that settings configures.
func NewAdapters(settings config.Config, pool *pgxpool.Pool, logger *slog.Logger) (Adapters, error) {
	adapters := Adapters{Pool: pool, Weather: weather.NoProvider{}, Mail: mail.NoSender{}}
	if settings.WeatherURL != "" {
		adapters.Weather = weather.NewCache(openmeteo.NewClient(settings.WeatherURL), weather.NewPostgresStore(pool), logger)
	}
	if settings.SMTPURL != "" {
		sender, err := mail.NewSMTPSender(settings.SMTPURL, settings.MailFrom)
		if err != nil {
			return Adapters{}, err
		}
		adapters.Mail = sender
	}
	return adapters, nil
}

// App is one replica.
type App struct {
	// Handler serves the API and the pages. An entry point may wrap it before calling Run.
	Handler http.Handler

	settings       config.Config
	logger         *slog.Logger
	pool           *pgxpool.Pool
	catalog        *regionstore.Catalog
	relay          *share.Relay
	tasks          map[string]jobs.Task
	metricsHandler http.Handler
	shuttingDown   chan struct{}
}

// New builds a replica. It fails if the database has pending migrations.
func New(ctx context.Context, settings config.Config, adapters Adapters, logger *slog.Logger) (*App, error) {
	pool := adapters.Pool
	if err := postgres.CheckSchema(ctx, pool); err != nil {
		return nil, err
	}
	pageFiles, err := pages.Open()
	if err != nil {
		return nil, fmt.Errorf("open embedded pages: %w", err)
	}
	if _, err := fs.Stat(pageFiles, "watch.html"); err != nil {
		logger.Warn("share and sign-in links will not open in a browser: run `npm run build:web`, then build the server again")
	}
	accounts := auth.NewService(pool, adapters.Mail, settings.PublicURL, time.Now)
	shares := share.NewStore(pool, time.Now)
	app := &App{
		settings:     settings,
		logger:       logger,
		pool:         pool,
		catalog:      regionstore.NewCatalog(pool, settings.Regions),
		relay:        share.NewRelay(shares, logger, int(viewerConnectionShare*float64(settings.MaxConnections))),
		shuttingDown: make(chan struct{}),
		tasks: map[string]jobs.Task{
			"expire_shares":              shares.MarkExpired,
			"purge_ended_shares":         shares.PurgeEnded,
			"delete_expired_credentials": accounts.DeleteExpired,
			"delete_expired_rate_limits": ratelimit.NewShared(pool).DeleteExpired,
			"delete_expired_forecasts":   weather.NewPostgresStore(pool).DeleteExpired,
		},
	}
	// A region's router and labels are built before the region is published, so no request pays for them.
	app.catalog.AddPreparer(func(loaded *region.Region) { routing.GetRouter(loaded) })
	app.catalog.AddPreparer(tiles.PrepareRegion)

	registry := app.newMetricsRegistry()
	app.metricsHandler = newMetricsHandler(registry)
	app.Handler, err = api.NewHandler(api.Dependencies{
		Config: settings, Logger: logger, Metrics: registry, Pool: pool, Regions: app.catalog, Weather: adapters.Weather,
		Accounts: accounts, Passkeys: app.newPasskeys(), Shares: shares, Relay: app.relay,
		Pages: pageFiles, Now: time.Now, ShuttingDown: app.shuttingDown,
	})
	return app, err
}

// newPasskeys returns nil if PUBLIC_URL has an IP address for its host, which WebAuthn does not allow.
func (a *App) newPasskeys() *auth.Passkeys {
	relyingParty, err := auth.NewRelyingParty(a.settings.PublicURL, a.settings.AndroidCertFingerprints)
	if err != nil {
		a.logger.Warn("passkeys are disabled", "error", err)
		return nil
	}
	return auth.NewPasskeys(a.pool, relyingParty, time.Now)
}

// Run serves until ctx ends or a component fails, and then lets requests in flight finish.
func (a *App) Run(ctx context.Context) error {
	group, ctx := errgroup.WithContext(ctx)
	context.AfterFunc(ctx, func() { close(a.shuttingDown) })
	server := a.newHTTPServer(a.settings.ListenAddress, a.Handler)
	limitConnections(server, a.settings.MaxConnections, a.relay.CountViewers)
	group.Go(func() error { return a.serveHTTP(ctx, server) })
	if a.settings.MetricsAddress != "" {
		group.Go(func() error { return a.serveHTTP(ctx, a.newHTTPServer(a.settings.MetricsAddress, a.metricsHandler)) })
	}
	group.Go(func() error { return ignoreAfterShutdown(ctx, a.catalog.Run(ctx)) })
	group.Go(func() error { return ignoreAfterShutdown(ctx, jobs.Run(ctx, a.pool, a.logger, a.tasks)) })
	group.Go(func() error { a.relay.Run(ctx); return nil })
	return group.Wait()
}

// ignoreAfterShutdown drops the error of a component that was interrupted by the end of ctx.
func ignoreAfterShutdown(ctx context.Context, err error) error {
	if ctx.Err() != nil {
		return nil
	}
	return err
}
