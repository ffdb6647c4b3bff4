// Package tiles draws the base map and the shadow layer as PNG tiles.
package tiles

import (
	"context"
	"errors"
	"fmt"
	"hash/maphash"
	"image/color"
	"runtime"
	"time"

	lru "github.com/hashicorp/golang-lru/v2"

	"dapple.app/server/internal/region"
)

// cachedTileCount keeps the cache near 60 MB for the tiles of a dense city.
const cachedTileCount = 2000

// ErrInvalidCoordinate means that no such tile exists.
var ErrInvalidCoordinate = errors.New("invalid tile coordinate")

// Renderer draws and caches tiles. It is safe for concurrent use.
type Renderer struct {
	cache *lru.Cache[cacheKey, []byte]
	// canvases has one canvas for each processor, which bounds the memory and the parallelism of drawing.
	canvases chan *canvas
	seed     maphash.Seed
}

type cacheKey struct {
	tile     Coordinate
	isShadow bool
	isEmpty  bool
	unixTime int64
	// revisionHash changes when a region that the tile shows is imported again.
	revisionHash uint64
}

// NewRenderer returns a Renderer with an empty cache.
func NewRenderer() *Renderer {
	cache, _ := lru.New[cacheKey, []byte](cachedTileCount) // It fails only for a size below 1.
	canvases := make(chan *canvas, runtime.GOMAXPROCS(0))
	for range cap(canvases) {
		canvases <- newCanvas()
	}
	return &Renderer{cache: cache, canvases: canvases, seed: maphash.MakeSeed()}
}

// PrepareRegion computes what the tiles of r share, which the first request would otherwise wait for.
func PrepareRegion(r *region.Region) {
	getBlendTable()
	labelLayouts.Get(r)
	overviewLines.Get(r)
	seaRings.Get(r)
}

// RenderBase returns the base map at tile. Outside regions it is plain land, or the world map when zoomed out.
// The caller must not modify the result.
func (r *Renderer) RenderBase(ctx context.Context, regions []*region.Region, tile Coordinate) ([]byte, error) {
	return r.renderTile(ctx, regions, cacheKey{tile: tile}, getBlendTable().palette, (*canvas).drawBase)
}

// RenderShadow returns the shadows at tile for the given time, on a transparent background.
func (r *Renderer) RenderShadow(ctx context.Context, regions []*region.Region, tile Coordinate, at time.Time) ([]byte, error) {
	key := cacheKey{tile: tile, isShadow: true, unixTime: at.Unix()}
	return r.renderTile(ctx, regions, key, shadowPalette, func(c *canvas, source *region.Region, view viewport) {
		c.drawShadows(source, view, at)
	})
}

func (r *Renderer) renderTile(
	ctx context.Context, regions []*region.Region, key cacheKey, palette color.Palette, draw func(*canvas, *region.Region, viewport),
) ([]byte, error) {
	tile := key.tile
	if !tile.IsValid() {
		return nil, fmt.Errorf("%w: z must be 0 to %d, and x and y below 2^z", ErrInvalidCoordinate, MaxZoom)
	}
	var visible []*region.Region
	for _, candidate := range regions {
		if _, isVisible := newViewport(candidate, tile); isVisible {
			visible = append(visible, candidate)
			key.revisionHash = maphash.Comparable(r.seed, [2]uint64{key.revisionHash, uint64(candidate.Revision)})
		}
	}
	hasWorld := !key.isShadow && tile.Z <= maxWorldZoom
	if len(visible) == 0 && !hasWorld {
		key = cacheKey{isShadow: key.isShadow, isEmpty: true} // All empty tiles share one entry.
	}
	if encoded, isCached := r.cache.Get(key); isCached {
		return encoded, nil
	}

	var c *canvas
	select {
	case c = <-r.canvases:
		defer func() { r.canvases <- c }()
	case <-ctx.Done():
		return nil, ctx.Err()
	}
	clear(c.pixels)
	if hasWorld {
		c.drawWorld(tile)
	}
	for _, source := range visible {
		view, _ := newViewport(source, tile)
		draw(c, source, view)
	}
	encoded, err := c.encodePNG(palette, tile.Z)
	if err == nil {
		r.cache.Add(key, encoded)
	}
	return encoded, err
}
