package main

import (
	"cmp"
	"context"
	"fmt"
	"net"
	"os"

	"github.com/caarlos0/env/v11"

	"dapple.app/server/internal/config"
	"dapple.app/server/internal/postgres/postgrestest"
)

// loadSettings reads the production settings with development defaults. It uses the database in DATABASE_URL,
// unless that is unset or DEV_DATABASE_NAME is set: then it creates its own on the same server.
func loadSettings(ctx context.Context) (config.Config, error) {
	environment := env.ToMap(os.Environ())
	setDefault := func(name, value string) { environment[name] = cmp.Or(environment[name], value) }

	// Loopback only, because the test login signs anyone in.
	setDefault("LISTEN_ADDRESS", "127.0.0.1:8080")
	_, port, err := net.SplitHostPort(environment["LISTEN_ADDRESS"])
	if err != nil {
		return config.Config{}, fmt.Errorf("parse LISTEN_ADDRESS: %w", err)
	}
	setDefault("PUBLIC_URL", "http://localhost:"+port)
	setDefault("LOG_LEVEL", "warn")
	// Every parallel browser test is the same client.
	setDefault("PLANNING_RATE_LIMIT_PER_MINUTE", "100000")
	setDefault("SIGN_IN_RATE_LIMIT_PER_HOUR", "100000")

	if name := environment["DEV_DATABASE_NAME"]; name != "" || environment["DATABASE_URL"] == "" {
		environment["DATABASE_URL"], err = postgrestest.EnsureDatabase(ctx, cmp.Or(name, "dapple_dev"))
		if err != nil {
			return config.Config{}, err
		}
	}
	return config.Load(environment)
}
