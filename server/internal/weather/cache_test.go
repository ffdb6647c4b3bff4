package weather

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"
)

// These tests run under synctest, where time is simulated and exact.

var errSource = errors.New("source failed")

type fakeSource struct {
	delay      time.Duration
	err        error
	fetchCount atomic.Int32
}

func (s *fakeSource) FetchHours(ctx context.Context, _ Cell) ([]Hour, error) {
	s.fetchCount.Add(1)
	select {
	case <-time.After(s.delay):
		return buildWeek(time.Now(), 25), s.err
	case <-ctx.Done():
		return nil, ctx.Err()
	}
}

type memoryStore struct{ forecasts sync.Map }

func (s *memoryStore) LoadForecast(_ context.Context, cell Cell) (*Forecast, error) {
	if forecast, ok := s.forecasts.Load(cell); ok {
		return forecast.(*Forecast), nil
	}
	return nil, ErrNotStored
}

func (s *memoryStore) SaveForecast(_ context.Context, cell Cell, forecast *Forecast) error {
	s.forecasts.Store(cell, forecast)
	return nil
}

func runWithCache(t *testing.T, test func(t *testing.T, cache *Cache, source *fakeSource)) {
	synctest.Test(t, func(t *testing.T) {
		source := &fakeSource{}
		test(t, NewCache(source, &memoryStore{}, slog.New(slog.DiscardHandler)), source)
		time.Sleep(sourceTimeout) // Lets background fetches end.
	})
}

func getAt(t *testing.T, cache *Cache, lat float64) *Forecast {
	return cache.GetForecast(t.Context(), lat, 13.4, time.Now())
}

func measureWait(t *testing.T, cache *Cache, lat float64) time.Duration {
	startedAt := time.Now()
	getAt(t, cache, lat)
	return time.Since(startedAt)
}

func TestPointsInOneCellShareAFetch(t *testing.T) {
	runWithCache(t, func(t *testing.T, cache *Cache, source *fakeSource) {
		getAt(t, cache, 52.516)
		getAt(t, cache, 52.524)
		require.EqualValues(t, 1, source.fetchCount.Load())

		getAt(t, cache, 52.526)
		require.EqualValues(t, 2, source.fetchCount.Load())
	})
}

func TestConcurrentRequestsShareAFetch(t *testing.T) {
	runWithCache(t, func(t *testing.T, cache *Cache, source *fakeSource) {
		source.delay = time.Second
		var group sync.WaitGroup
		for range 20 {
			group.Go(func() { getAt(t, cache, 52) })
		}
		group.Wait()

		require.EqualValues(t, 1, source.fetchCount.Load())
	})
}

func TestForecastIsRefreshedAfterAnHour(t *testing.T) {
	runWithCache(t, func(t *testing.T, cache *Cache, _ *fakeSource) {
		getAt(t, cache, 52)
		time.Sleep(time.Hour)

		forecast := getAt(t, cache, 52)

		require.Zero(t, time.Since(forecast.FetchedAt))
		require.False(t, forecast.IsStale)
	})
}

func TestCellInUseIsRefreshedWithoutAWait(t *testing.T) {
	runWithCache(t, func(t *testing.T, cache *Cache, source *fakeSource) {
		source.delay = time.Second
		getAt(t, cache, 52)

		for range 24 {
			time.Sleep(10 * time.Minute)
			require.Zero(t, measureWait(t, cache, 52))
			require.False(t, getAt(t, cache, 52).IsStale)
		}
	})
}

func TestFailedRefreshServesAStaleForecastForSixHours(t *testing.T) {
	runWithCache(t, func(t *testing.T, cache *Cache, source *fakeSource) {
		getAt(t, cache, 52)
		source.err = errSource

		time.Sleep(6 * time.Hour)
		require.True(t, getAt(t, cache, 52).IsStale)

		time.Sleep(time.Second)
		require.Nil(t, getAt(t, cache, 52))
	})
}

func TestForecastIsNilForATimeItDoesNotCover(t *testing.T) {
	runWithCache(t, func(t *testing.T, cache *Cache, _ *fakeSource) {
		require.Nil(t, cache.GetForecast(t.Context(), 52, 13.4, time.Now().AddDate(0, 0, 5)))
	})
}

func TestAnotherReplicaReadsTheStoredForecast(t *testing.T) {
	runWithCache(t, func(t *testing.T, cache *Cache, _ *fakeSource) {
		getAt(t, cache, 52)
		synctest.Wait()
		other := NewCache(&fakeSource{err: errSource}, cache.store, cache.logger)

		require.False(t, getAt(t, other, 52).IsStale)
	})
}

func TestOnlyTheFirstRequestWaitsForAStalledSource(t *testing.T) {
	runWithCache(t, func(t *testing.T, cache *Cache, source *fakeSource) {
		source.delay = time.Hour
		require.Equal(t, 2*time.Second, measureWait(t, cache, 52))

		for index := range 120 {
			require.Zero(t, measureWait(t, cache, float64(index%60)))
			time.Sleep(time.Second)
		}
	})
}

func TestSlowFetchStillFillsTheCache(t *testing.T) {
	runWithCache(t, func(t *testing.T, cache *Cache, source *fakeSource) {
		source.delay = 7 * time.Second
		require.Nil(t, getAt(t, cache, 52))

		time.Sleep(6 * time.Second)

		require.NotNil(t, getAt(t, cache, 52))
	})
}

func TestFetchTimesOutAfterEightSeconds(t *testing.T) {
	runWithCache(t, func(t *testing.T, cache *Cache, source *fakeSource) {
		source.delay = 8*time.Second + time.Millisecond
		getAt(t, cache, 52)

		time.Sleep(7 * time.Second)

		require.Nil(t, getAt(t, cache, 52))
	})
}

func TestFailingSourceIsNotCalledForEveryRequest(t *testing.T) {
	runWithCache(t, func(t *testing.T, cache *Cache, source *fakeSource) {
		source.err = errSource
		for range 50 {
			getAt(t, cache, 52)
		}

		require.EqualValues(t, 3, source.fetchCount.Load())
	})
}

func TestCacheRecoversAfterTheBackoff(t *testing.T) {
	runWithCache(t, func(t *testing.T, cache *Cache, source *fakeSource) {
		source.err = errSource
		for range 600 {
			getAt(t, cache, 52)
			time.Sleep(time.Second)
		}
		source.err = nil

		time.Sleep(30 * time.Second)

		require.NotNil(t, getAt(t, cache, 52))
	})
}

func TestRetryAfterIsHonoured(t *testing.T) {
	runWithCache(t, func(t *testing.T, cache *Cache, source *fakeSource) {
		source.err = &RetryAfterError{Delay: 2 * time.Minute, Err: errSource}
		getAt(t, cache, 52)
		source.err = nil

		time.Sleep(119 * time.Second)
		require.Nil(t, getAt(t, cache, 52))

		time.Sleep(time.Second)
		require.NotNil(t, getAt(t, cache, 52))
	})
}

func TestCancelledRequestDoesNotCancelTheSharedFetch(t *testing.T) {
	runWithCache(t, func(t *testing.T, cache *Cache, source *fakeSource) {
		source.delay = time.Second
		ctx, cancel := context.WithCancel(t.Context())
		cancel()
		require.Nil(t, cache.GetForecast(ctx, 52, 13.4, time.Now()))

		require.NotNil(t, getAt(t, cache, 52))
		require.EqualValues(t, 1, source.fetchCount.Load())
	})
}
