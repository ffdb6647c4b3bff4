package share

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"dapple.app/server/internal/postgres/postgrestest"
)

func TestConcurrentReadsLeaveMostOfThePoolToPings(t *testing.T) {
	pool := postgrestest.NewPool(t)
	store := NewStore(pool, time.Now)
	pool.Reset()
	previousCount := pool.Stat().NewConnsCount()

	var reads sync.WaitGroup
	for range 200 {
		reads.Go(func() {
			_, err := store.Get(t.Context(), generateID())
			assert.ErrorIs(t, err, ErrNotFound)
		})
	}
	reads.Wait()

	assert.Less(t, pool.Stat().NewConnsCount()-previousCount, int64(pool.Config().MaxConns)/2)
}
