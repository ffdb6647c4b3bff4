package api

import (
	"image/png"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestTilesAreCacheablePNGs(t *testing.T) {
	for _, path := range []string{"/tiles/base/16/35203/21494", "/tiles/shadow/1784120400/16/35203/21494"} {
		response := newTestServer(t, Dependencies{}).get(path)

		require.Equal(t, http.StatusOK, response.Code, path)
		assert.Equal(t, "public, max-age=86400, stale-while-revalidate=604800", response.Header().Get("Cache-Control"))
		header, err := png.DecodeConfig(response.Body)
		require.NoError(t, err)
		assert.Equal(t, 512, header.Width)
	}
}

func TestInvalidTileIsRefused(t *testing.T) {
	server := newTestServer(t, Dependencies{})
	for _, path := range []string{"/tiles/base/21/0/0", "/tiles/base/2/4/0", "/tiles/base/2/0/x", "/tiles/shadow/-1/2/0/0"} {
		requireProblem(t, server.get(path), http.StatusBadRequest, ProblemCodeInvalidRequest)
	}
}
