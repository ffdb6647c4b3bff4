// Command dapple migrates the database, imports regions and serves the API.
package main

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"runtime/debug"
	"syscall"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/urfave/cli/v3"

	"dapple.app/server/internal/config"
	"dapple.app/server/internal/postgres"
)

// Regions make up most of the heap and hold no pointers, so collecting often is cheap,
// while Go's default of 100 would reserve their size a second time.
const defaultGCPercent = 25

func main() {
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(defaultGCPercent)
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// A second signal ends the process at once.
	context.AfterFunc(ctx, stop)
	if err := newRootCommand().Run(ctx, os.Args); err != nil {
		fmt.Fprintln(os.Stderr, "dapple:", err)
		os.Exit(1)
	}
}

func newRootCommand() *cli.Command {
	return &cli.Command{
		Name:        "dapple",
		Usage:       "the server of the Dapple walking app",
		Description: "Every command reads DATABASE_URL.",
		Suggest:     true,
		Commands:    []*cli.Command{newMigrateCommand(), newImportCommand(), newServeCommand()},
		Action:      runRoot,
	}
}

// runRoot runs when the first argument is not a command.
func runRoot(_ context.Context, command *cli.Command) error {
	if command.Args().Present() {
		return fmt.Errorf("unknown command %q: expected migrate, import or serve", command.Args().First())
	}
	return cli.ShowRootCommandHelp(command)
}

// openDatabase connects to DATABASE_URL.
func openDatabase(ctx context.Context) (*pgxpool.Pool, error) {
	databaseURL, err := config.LoadDatabaseURL()
	if err != nil {
		return nil, err
	}
	return postgres.Open(ctx, databaseURL)
}
