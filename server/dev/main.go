// Command dev runs the real server with development stand-ins: a sample town, a fake forecast,
// a local mailbox and a test login. Nothing in this directory is part of the production binary.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"os"
	"os/signal"
	"slices"
	"syscall"

	"github.com/jackc/pgx/v5/pgxpool"

	"dapple.app/server/dev/sampletown"
	"dapple.app/server/internal/app"
	"dapple.app/server/internal/importer"
	"dapple.app/server/internal/postgres"
	"dapple.app/server/internal/regionstore"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	context.AfterFunc(ctx, stop)
	if err := runServer(ctx); err != nil {
		fmt.Fprintln(os.Stderr, "dev server:", err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context) error {
	settings, err := loadSettings(ctx)
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	slog.SetDefault(logger)

	pool, err := postgres.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := postgres.Migrate(ctx, pool); err != nil {
		return err
	}
	if err := ensureRegion(ctx, pool); err != nil {
		return err
	}

	adapters, err := app.NewAdapters(settings, pool, logger)
	if err != nil {
		return err
	}
	forecasts, inbox := newFakeWeather(), &mailbox{}
	if settings.WeatherURL == "" {
		adapters.Weather = forecasts
	}
	if settings.SMTPURL == "" {
		adapters.Mail = inbox
	}
	replica, err := app.New(ctx, settings, adapters, logger)
	if err != nil {
		return err
	}

	mux := http.NewServeMux()
	mux.Handle("/", withWeatherHeader(replica.Handler))
	mux.Handle("/dev/", newDevHandler(forecasts, inbox, pool))
	replica.Handler = mux
	fmt.Printf("Dev server: %s (sent mail: %[1]s/dev/mailbox)\n", settings.PublicURL)
	return replica.Run(ctx)
}

// ensureRegion imports the sample town if the database has no region, or holds the town in an older format.
func ensureRegion(ctx context.Context, pool *pgxpool.Pool) error {
	regions, err := regionstore.List(ctx, pool)
	if err != nil {
		return err
	}
	isOutdatedTown := func(summary regionstore.Summary) bool {
		return summary.Name == sampletown.Name && !summary.IsCurrentFormat
	}
	if len(regions) > 0 && !slices.ContainsFunc(regions, isOutdatedTown) {
		return nil
	}
	fmt.Printf("Importing the sample town, %s\n", sampletown.Name)
	result, err := importer.Build(ctx, importer.Input{Name: sampletown.Name, OSM: sampletown.Generate(), Elevation: sampletown.Elevation})
	if err != nil {
		return fmt.Errorf("build the sample town: %w", err)
	}
	return importer.Store(ctx, pool, result)
}
