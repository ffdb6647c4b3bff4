package postgres

import (
	"context"
	"errors"
	"fmt"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivermigrate"

	"dapple.app/server/migrations"
)

// ErrNotMigrated means that the database schema is older than this binary.
var ErrNotMigrated = errors.New("database schema is out of date: run `dapple migrate`")

// Migrate applies the pending application and River migrations.
func Migrate(ctx context.Context, pool *pgxpool.Pool) error {
	if err := migrateApplication(pool); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	riverMigrator, err := rivermigrate.New(riverpgxv5.New(pool), nil)
	if err != nil {
		return fmt.Errorf("create River migrator: %w", err)
	}
	if _, err := riverMigrator.Migrate(ctx, rivermigrate.DirectionUp, nil); err != nil {
		return fmt.Errorf("apply River migrations: %w", err)
	}
	return nil
}

func migrateApplication(pool *pgxpool.Pool) error {
	sourceDriver, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return err
	}
	driver, err := migratepgx.WithInstance(stdlib.OpenDBFromPool(pool), &migratepgx.Config{})
	if err != nil {
		return err
	}
	migrator, err := migrate.NewWithInstance("iofs", sourceDriver, "pgx", driver)
	if err != nil {
		return errors.Join(err, driver.Close())
	}
	upErr := migrator.Up()
	if errors.Is(upErr, migrate.ErrNoChange) {
		upErr = nil
	}
	sourceErr, databaseErr := migrator.Close()
	return errors.Join(upErr, sourceErr, databaseErr)
}

// CheckSchema returns ErrNotMigrated if a migration is pending. A newer schema is accepted,
// so that old replicas keep starting during a rolling update.
func CheckSchema(ctx context.Context, pool *pgxpool.Pool) error {
	var version uint
	err := pool.QueryRow(ctx, `SELECT coalesce(max(version), 0) FROM schema_migrations WHERE NOT dirty`).Scan(&version)
	if HasErrorCode(err, pgerrcode.UndefinedTable) {
		return ErrNotMigrated
	}
	if err != nil {
		return fmt.Errorf("read schema version: %w", err)
	}
	files, err := migrations.Files.ReadDir(".")
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	latest, err := source.Parse(files[len(files)-1].Name())
	if err != nil {
		return fmt.Errorf("parse migration file name: %w", err)
	}
	if version < latest.Version {
		return ErrNotMigrated
	}
	return nil
}
