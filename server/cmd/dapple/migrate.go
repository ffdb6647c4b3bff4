package main

import (
	"context"
	"fmt"

	"github.com/urfave/cli/v3"

	"dapple.app/server/internal/postgres"
)

func newMigrateCommand() *cli.Command {
	return &cli.Command{Name: "migrate", Usage: "apply the pending database migrations", Action: runMigrate}
}

func runMigrate(ctx context.Context, command *cli.Command) error {
	pool, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := postgres.Migrate(ctx, pool); err != nil {
		return err
	}
	_, err = fmt.Fprintln(command.Root().Writer, "The database schema is up to date.")
	return err
}
