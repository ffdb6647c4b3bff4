package importer

import (
	"context"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"dapple.app/server/internal/places"
	"dapple.app/server/internal/regionstore"
)

// Store writes the region and its places in one transaction. Until it commits, the previous import keeps serving.
func Store(ctx context.Context, pool *pgxpool.Pool, result *Result) error {
	return pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) error {
		regionID, err := regionstore.Save(ctx, tx, result.Region)
		if err != nil {
			return err
		}
		return places.Replace(ctx, tx, regionID, result.Places)
	})
}
