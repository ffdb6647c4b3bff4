package main

import (
	"context"
	"log/slog"
	"os"

	"github.com/caarlos0/env/v11"
	"github.com/urfave/cli/v3"

	"dapple.app/server/internal/app"
	"dapple.app/server/internal/config"
	"dapple.app/server/internal/postgres"
)

func newServeCommand() *cli.Command {
	return &cli.Command{
		Name:  "serve",
		Usage: "serve the API until SIGINT or SIGTERM",
		Description: "Reads DATABASE_URL, LISTEN_ADDRESS, PUBLIC_URL, WEATHER_URL, SMTP_URL, MAIL_FROM and\n" +
			"PLANNING_RATE_LIMIT_PER_MINUTE. docs/deployment.md describes these and the optional settings.",
		Action: runServe,
	}
}

func runServe(ctx context.Context, _ *cli.Command) error {
	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	slog.SetDefault(logger)
	if settings.WeatherURL == "" {
		logger.Warn("WEATHER_URL is not set, so routes use shade geometry only")
	}
	if settings.SMTPURL == "" {
		logger.Warn("SMTP_URL is not set, so sign-in mail cannot be sent")
	} else if os.Getenv("PUBLIC_URL") == "" {
		logger.Warn("PUBLIC_URL is not set, so sign-in and share links point to " + settings.PublicURL)
	}

	pool, err := postgres.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()
	adapters, err := app.NewAdapters(settings, pool, logger)
	if err != nil {
		return err
	}
	replica, err := app.New(ctx, settings, adapters, logger)
	if err != nil {
		return err
	}
	return replica.Run(ctx)
}
