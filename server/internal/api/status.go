package api

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
)

const readinessTimeout = 2 * time.Second

type statusHandlers struct {
	pool         *pgxpool.Pool
	regions      RegionCatalog
	shuttingDown <-chan struct{}
}

func (h statusHandlers) GetHealth(context.Context, GetHealthRequestObject) (GetHealthResponseObject, error) {
	if !h.regions.IsReady() {
		return nil, newRegionsLoadingProblem()
	}
	return GetHealth200JSONResponse{HealthJSONResponse{RegionCount: len(h.regions.ListRegions())}}, nil
}

func (h statusHandlers) GetReadiness(ctx context.Context, _ GetReadinessRequestObject) (GetReadinessResponseObject, error) {
	select {
	case <-h.shuttingDown:
		return nil, newProblem(ProblemCodeUnavailable, "the replica is shutting down")
	default:
	}
	if !h.regions.IsReady() {
		return nil, newRegionsLoadingProblem()
	}
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := h.pool.Ping(ctx); err != nil {
		return nil, newProblem(ProblemCodeUnavailable, "the database is unavailable").withCause(err)
	}
	return GetReadiness200JSONResponse{HealthJSONResponse{RegionCount: len(h.regions.ListRegions())}}, nil
}
