package api

import (
	"bytes"
	"context"
	"errors"
	"time"

	"dapple.app/server/internal/tiles"
)

// A tile changes only when its region is imported again, and a day-old map is harmless.
const tileCacheControl = "public, max-age=86400, stale-while-revalidate=604800"

type tileHandlers struct {
	regions  RegionCatalog
	renderer *tiles.Renderer
}

func (h tileHandlers) GetBaseTile(ctx context.Context, request GetBaseTileRequestObject) (GetBaseTileResponseObject, error) {
	tile := tiles.Coordinate{Z: request.Z, X: request.X, Y: request.Y}
	encoded, err := h.renderer.RenderBase(ctx, h.regions.ListRegions(), tile)
	if err != nil {
		return nil, toTileProblem(err)
	}
	return GetBaseTile200ImagePngResponse{encodeTile(encoded)}, nil
}

func (h tileHandlers) GetShadowTile(ctx context.Context, request GetShadowTileRequestObject) (GetShadowTileResponseObject, error) {
	tile := tiles.Coordinate{Z: request.Z, X: request.X, Y: request.Y}
	encoded, err := h.renderer.RenderShadow(ctx, h.regions.ListRegions(), tile, time.Unix(request.UnixTime, 0))
	if err != nil {
		return nil, toTileProblem(err)
	}
	return GetShadowTile200ImagePngResponse{encodeTile(encoded)}, nil
}

func encodeTile(encoded []byte) TileImagePngResponse {
	return TileImagePngResponse{
		Body: bytes.NewReader(encoded), ContentLength: int64(len(encoded)),
		Headers: TileResponseHeaders{CacheControl: tileCacheControl},
	}
}

func toTileProblem(err error) error {
	if errors.Is(err, tiles.ErrInvalidCoordinate) {
		return newProblem(ProblemCodeInvalidRequest, err.Error())
	}
	return err
}
