package weather

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dapple.app/server/internal/postgres/postgrestest"
)

func TestStoreReturnsTheLatestSavedForecast(t *testing.T) {
	store, cell := NewPostgresStore(postgrestest.NewPool(t)), NewCell(-33.87, 151.21)
	latest := &Forecast{Hours: buildWeek(julyNoon, 25), FetchedAt: julyNoon}
	require.NoError(t, store.SaveForecast(t.Context(), cell, &Forecast{Hours: buildWeek(julyNoon, 5), FetchedAt: julyNoon.Add(-time.Hour)}))
	require.NoError(t, store.SaveForecast(t.Context(), cell, latest))

	loaded, err := store.LoadForecast(t.Context(), cell)

	require.NoError(t, err)
	require.Equal(t, latest, loaded)
}

func TestStoreDeletesForecastsOlderThanSixHours(t *testing.T) {
	store, cell := NewPostgresStore(postgrestest.NewPool(t)), NewCell(52.52, 13.4)
	require.NoError(t, store.SaveForecast(t.Context(), cell, &Forecast{Hours: buildWeek(julyNoon, 25), FetchedAt: julyNoon}))

	require.NoError(t, store.DeleteExpired(t.Context(), julyNoon.Add(6*time.Hour+time.Second)))

	_, err := store.LoadForecast(t.Context(), cell)
	require.ErrorIs(t, err, ErrNotStored)
}
