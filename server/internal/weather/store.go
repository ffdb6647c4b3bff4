package weather

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

// PostgresStore is a Store in the forecasts table.
type PostgresStore struct {
	pool *pgxpool.Pool
}

// NewPostgresStore returns a store that uses pool.
func NewPostgresStore(pool *pgxpool.Pool) *PostgresStore { return &PostgresStore{pool: pool} }

// LoadForecast returns the cell's forecast, or ErrNotStored.
func (s *PostgresStore) LoadForecast(ctx context.Context, cell Cell) (*Forecast, error) {
	var forecast Forecast
	err := s.pool.QueryRow(ctx, `SELECT hours, fetched_at FROM forecasts WHERE cell_lat = $1 AND cell_lng = $2`,
		cell.Lat, cell.Lng).Scan(&forecast.Hours, &forecast.FetchedAt)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, ErrNotStored
	}
	if err != nil {
		return nil, fmt.Errorf("select forecast: %w", err)
	}
	forecast.FetchedAt = forecast.FetchedAt.UTC()
	return &forecast, nil
}

// SaveForecast replaces the cell's forecast.
func (s *PostgresStore) SaveForecast(ctx context.Context, cell Cell, forecast *Forecast) error {
	_, err := s.pool.Exec(ctx, `
		INSERT INTO forecasts (cell_lat, cell_lng, hours, fetched_at) VALUES ($1, $2, $3, $4)
		ON CONFLICT (cell_lat, cell_lng) DO UPDATE SET hours = excluded.hours, fetched_at = excluded.fetched_at`,
		cell.Lat, cell.Lng, forecast.Hours, forecast.FetchedAt)
	if err != nil {
		return fmt.Errorf("upsert forecast: %w", err)
	}
	return nil
}

// DeleteExpired deletes the forecasts that are older than MaxAge.
func (s *PostgresStore) DeleteExpired(ctx context.Context, now time.Time) error {
	if _, err := s.pool.Exec(ctx, `DELETE FROM forecasts WHERE fetched_at < $1`, now.Add(-MaxAge)); err != nil {
		return fmt.Errorf("delete expired forecasts: %w", err)
	}
	return nil
}
