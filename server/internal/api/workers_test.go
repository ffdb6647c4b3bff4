package api

import (
	"context"
	"net/http"
	"runtime"
	"sync"
	"sync/atomic"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/require"
)

func TestRequestsThatWaitForTheWeatherHoldNoWorker(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		workerCount := 2 * runtime.GOMAXPROCS(0)
		var callCount atomic.Int64
		sourceAnswered := make(chan struct{})
		server := newRouteServer(t, weatherFunc(func(context.Context) {
			if int(callCount.Add(1)) <= workerCount {
				<-sourceAnswered
			}
		}))
		var group sync.WaitGroup
		for range workerCount {
			group.Go(func() { server.post("/routes", newRouteRequest(nil)) })
		}
		synctest.Wait()

		response := server.post("/routes", newRouteRequest(nil))
		close(sourceAnswered)
		group.Wait()

		require.Equal(t, http.StatusOK, response.Code)
	})
}
