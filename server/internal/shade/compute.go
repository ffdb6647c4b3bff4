package shade

import (
	"context"
	"math"
	"runtime"

	"golang.org/x/sync/errgroup"

	"dapple.app/server/internal/geo"
)

// Probes are processed in square tiles, each with its own Scene, which bounds memory and spreads the work over cores.
const tileSizeM = 1000

// Probe is a point whose horizon profile is computed.
type Probe struct {
	Position geo.Point
	// IsCovered marks a point in a tunnel or under a roof, which is always shaded.
	IsCovered bool
}

// ComputeProfiles returns the profile of each probe. populateScene adds the obstacles within the bounds of the scene
// that it is given, and onProgress receives the number of probes just finished. Both are called concurrently.
func ComputeProfiles(ctx context.Context, probes []Probe, latitudeDeg float64, populateScene func(*Scene), onProgress func(probeCount int)) (Profiles, error) {
	bins := selectBins(latitudeDeg)
	profiles := Profiles{BinStarts: locateBins(bins, len(probes)), Horizons: make([]Horizon, len(bins)*len(probes))}
	var group errgroup.Group
	group.SetLimit(runtime.GOMAXPROCS(0))
	for tile, probeIndexes := range groupByTile(probes) {
		group.Go(func() error {
			if err := ctx.Err(); err != nil {
				return err
			}
			scene := newScene(tile.Expand(BuildingRangeM + sceneCellSizeM))
			populateScene(scene)
			for _, probeIndex := range probeIndexes {
				profile := scene.computeProfile(probes[probeIndex], bins)
				for _, bin := range bins {
					profiles.Horizons[profiles.BinStarts[bin]+uint64(probeIndex)] = profile[bin]
				}
			}
			onProgress(len(probeIndexes))
			return nil
		})
	}
	return profiles, group.Wait()
}

func groupByTile(probes []Probe) map[geo.Rect][]uint32 {
	tiles := map[geo.Rect][]uint32{}
	for i, probe := range probes {
		x := math.Floor(float64(probe.Position.X)/tileSizeM) * tileSizeM
		y := math.Floor(float64(probe.Position.Y)/tileSizeM) * tileSizeM
		tile := geo.Rect{Min: geo.NewPoint(x, y), Max: geo.NewPoint(x+tileSizeM, y+tileSizeM)}
		tiles[tile] = append(tiles[tile], uint32(i))
	}
	return tiles
}

func (s *Scene) computeProfile(probe Probe, bins []int) (profile [BinCount]Horizon) {
	x, y := s.toLocal(probe.Position)
	isInside := s.findEnclosingMaterials(x, y)
	isCovered := probe.IsCovered || isInside[materialBuilding] || isInside[materialRoof]
	for _, bin := range bins {
		if isCovered {
			profile[bin] = Horizon{Building: math.MaxUint8}
			continue
		}
		r := ray{x: x, y: y, dx: binDirections[bin].X, dy: binDirections[bin].Y}
		if isInside[materialDeciduousWood] || isInside[materialEvergreenWood] {
			r.markFoliage(0, zenithDeg, getFoliage(isInside[materialEvergreenWood]))
		}
		r.cast(s)
		profile[bin] = r.toHorizon()
	}
	return profile
}
