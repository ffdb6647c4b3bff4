package main

import (
	"context"
	"fmt"
	"regexp"
	"time"

	"github.com/urfave/cli/v3"

	"dapple.app/server/internal/importer"
	"dapple.app/server/internal/postgres"
)

// Region names appear in a comma-separated setting, in logs and in cache keys.
var regionNamePattern = regexp.MustCompile(`^[\pL\pN][\pL\pN._-]{0,62}$`)

func newImportCommand() *cli.Command {
	return &cli.Command{
		Name:                      "import",
		Usage:                     "import a region, or replace the region of the same name",
		Description:               "The import is one transaction. Running servers keep the previous data until it succeeds, then reload.",
		DisableSliceFlagSeparator: true,
		Flags: []cli.Flag{
			&cli.StringFlag{Name: "name", Usage: "`NAME` of the region", Required: true, Validator: validateRegionName},
			&cli.StringFlag{Name: "osm", Usage: "OpenStreetMap extract `FILE` (.osm.pbf)", Required: true, TakesFile: true},
			&cli.StringSliceFlag{Name: "elevation", Usage: "elevation `FILE` (.hgt, .hgt.zip or geographic GeoTIFF)", TakesFile: true},
		},
		Action: runImport,
	}
}

func validateRegionName(name string) error {
	if !regionNamePattern.MatchString(name) {
		return fmt.Errorf("expected 1 to 63 letters, digits, dots, hyphens or underscores, as in %q", "berlin-mitte")
	}
	return nil
}

func runImport(ctx context.Context, command *cli.Command) error {
	// A shell pattern such as --elevation *.hgt would otherwise lose every file but the first.
	if command.Args().Present() {
		return fmt.Errorf("unexpected argument %q: give each elevation file its own --elevation", command.Args().First())
	}
	startedAt := time.Now()
	pool, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := postgres.CheckSchema(ctx, pool); err != nil {
		return err
	}

	progress := &progressPrinter{output: command.Root().ErrWriter, startedAt: startedAt}
	files := importer.Files{OSMPath: command.String("osm"), ElevationPaths: command.StringSlice("elevation")}
	result, err := importer.BuildFromFiles(ctx, command.String("name"), files, progress)
	if err != nil {
		return err
	}
	progress.StartStage("Storing the region", 0)
	if err := importer.Store(ctx, pool, result); err != nil {
		return err
	}
	_, err = fmt.Fprintf(command.Root().Writer, "\nImported %s in %s\n\n%s\n", result.Region.Name, time.Since(startedAt).Round(100*time.Millisecond), result.Report)
	return err
}
