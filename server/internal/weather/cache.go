package weather

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	lru "github.com/hashicorp/golang-lru/v2"
	"golang.org/x/sync/semaphore"
	"golang.org/x/sync/singleflight"
)

const (
	// MaxAge is the age beyond which a cached forecast is never used.
	MaxAge = 6 * time.Hour
	// Forecast models publish at most hourly.
	staleAge = time.Hour
	// A cell in use is refreshed in the background before it is stale, so its requests never wait.
	refreshAge    = 45 * time.Minute
	sourceTimeout = 8 * time.Second
	// The app itself gives up after 8 s, so a request waits for far less. The fetch continues without it.
	maxWait = 2 * time.Second
	// The store only saves a fetch, so a slow database is not worth waiting for.
	storeTimeout         = 500 * time.Millisecond
	maxConcurrentFetches = 32
	// About 25 kB per forecast.
	maxCachedCells = 2048
)

// ErrNotStored means that a Store has no forecast for the cell.
var ErrNotStored = errors.New("no stored forecast")

// Source fetches the past three days, today and the next three days of a cell, in ascending order.
type Source interface {
	FetchHours(ctx context.Context, cell Cell) ([]Hour, error)
}

// Store shares forecasts between replicas and across restarts.
type Store interface {
	LoadForecast(ctx context.Context, cell Cell) (*Forecast, error)
	SaveForecast(ctx context.Context, cell Cell, forecast *Forecast) error
}

// NoProvider is the Provider of a server that has no weather source.
type NoProvider struct{}

// GetForecast always returns nil.
func (NoProvider) GetForecast(context.Context, float64, float64, time.Time) *Forecast { return nil }

// Cache is a Provider that reads memory, then the Store, then the Source.
type Cache struct {
	source     Source
	store      Store
	logger     *slog.Logger
	forecasts  *lru.Cache[Cell, *Forecast]
	refreshes  singleflight.Group
	fetchSlots *semaphore.Weighted
	breaker    breaker
}

// NewCache returns an empty cache.
func NewCache(source Source, store Store, logger *slog.Logger) *Cache {
	forecasts, _ := lru.New[Cell, *Forecast](maxCachedCells) // Fails only for a size below 1.
	return &Cache{
		source: source, store: store, logger: logger,
		forecasts: forecasts, fetchSlots: semaphore.NewWeighted(maxConcurrentFetches),
	}
}

// GetForecast implements Provider. A forecast that cannot be refreshed is returned as stale until MaxAge.
func (c *Cache) GetForecast(ctx context.Context, lat, lng float64, at time.Time) *Forecast {
	cell := NewCell(lat, lng)
	if !c.hasForecastWithin(cell, refreshAge) {
		c.loadStoredForecast(ctx, cell)
	}
	if !c.hasForecastWithin(cell, refreshAge) && c.breaker.allowsFetch() {
		c.refreshForecast(ctx, cell)
	}
	cached, _ := c.forecasts.Get(cell)
	if _, covers := cached.FindHour(at); !covers || time.Since(cached.FetchedAt) > MaxAge {
		return nil
	}
	return &Forecast{Hours: cached.Hours, FetchedAt: cached.FetchedAt, IsStale: time.Since(cached.FetchedAt) >= staleAge}
}

func (c *Cache) hasForecastWithin(cell Cell, maxAge time.Duration) bool {
	cached, ok := c.forecasts.Peek(cell)
	return ok && time.Since(cached.FetchedAt) < maxAge
}

func (c *Cache) loadStoredForecast(ctx context.Context, cell Cell) {
	ctx, cancel := context.WithTimeout(ctx, storeTimeout)
	defer cancel()
	stored, err := c.store.LoadForecast(ctx, cell)
	if err != nil {
		if !errors.Is(err, ErrNotStored) {
			c.logger.Warn("load stored forecast", "error", err)
		}
		return
	}
	if cached, ok := c.forecasts.Peek(cell); !ok || stored.FetchedAt.After(cached.FetchedAt) {
		c.forecasts.Add(cell, stored)
	}
}

// refreshForecast starts or joins the cell's fetch, and waits for it only if the cached forecast
// is stale or missing and the source is not known to be slow.
func (c *Cache) refreshForecast(ctx context.Context, cell Cell) {
	shouldWait := !c.hasForecastWithin(cell, staleAge) && c.breaker.allowsWait()
	done := c.refreshes.DoChan(fmt.Sprint(cell), func() (any, error) {
		c.fetchForecast(cell)
		return nil, nil
	})
	if !shouldWait {
		return
	}
	select {
	case <-done:
	case <-ctx.Done():
	case <-time.After(maxWait):
		c.breaker.markSlow()
	}
}

// fetchForecast does not use a request's context, because other requests share its result.
func (c *Cache) fetchForecast(cell Cell) {
	if !c.fetchSlots.TryAcquire(1) {
		return
	}
	defer c.fetchSlots.Release(1)

	fetchCtx, cancelFetch := context.WithTimeout(context.Background(), sourceTimeout)
	defer cancelFetch()
	startedAt := time.Now()
	hours, err := c.source.FetchHours(fetchCtx, cell)
	c.breaker.recordFetch(time.Since(startedAt), err)
	if err != nil {
		c.logger.Warn("fetch forecast", "error", err)
		return
	}
	forecast := &Forecast{Hours: hours, FetchedAt: time.Now().UTC()}
	c.forecasts.Add(cell, forecast)

	saveCtx, cancelSave := context.WithTimeout(context.Background(), storeTimeout)
	defer cancelSave()
	if err := c.store.SaveForecast(saveCtx, cell, forecast); err != nil {
		c.logger.Warn("store forecast", "error", err)
	}
}
