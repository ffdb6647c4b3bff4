// Package importer turns OpenStreetMap data and elevation rasters into a region.
package importer

import (
	"context"
	"errors"
	"fmt"

	"dapple.app/server/internal/elevation"
	"dapple.app/server/internal/osm"
	"dapple.app/server/internal/region"
	"dapple.app/server/internal/shade"
)

var (
	// ErrNoNetwork means that the map data has no way that any persona may use.
	ErrNoNetwork = errors.New("extract has no walkable ways (it may be truncated or filtered)")
	// ErrElevationOutside means that elevation data was given but covers none of the network.
	ErrElevationOutside = errors.New("elevation data covers none of the extract's ways")
)

// Progress observes an import. Its methods can be called concurrently.
type Progress interface {
	// StartStage begins a stage of stepCount steps, or of an unknown number when stepCount is 0.
	StartStage(description string, stepCount int)
	// Advance records finished steps of the current stage.
	Advance(stepCount int)
}

type silentProgress struct{}

func (silentProgress) StartStage(string, int) {}
func (silentProgress) Advance(int)            {}

// Input describes an import.
type Input struct {
	Name string
	OSM  osm.Source
	// Elevation is optional. Without it, grades are known only where a way has a numeric incline tag.
	Elevation elevation.Source
	// Progress is optional.
	Progress Progress
}

// Result is a region that is ready to store.
type Result struct {
	Region *region.Region
	Places []region.Place
	Report Report
	// Probes holds the position of each shade sample, and EdgeWayIDs the source way of each edge
	// (0 for a plaza). They let the region be checked against its source, and are not stored.
	Probes     []shade.Probe
	EdgeWayIDs []int64
}

// Build computes a region in memory.
func Build(ctx context.Context, input Input) (*Result, error) {
	progress := input.Progress
	if progress == nil {
		progress = silentProgress{}
	}

	progress.StartStage("Reading nodes", 0)
	nodes, err := osm.ReadNodeTable(ctx, input.OSM)
	if err != nil {
		return nil, fmt.Errorf("read map data: %w", err)
	}
	progress.StartStage("Reading features", 0)
	features := newCollector()
	missingNodeCount, err := osm.ScanFeatures(ctx, input.OSM, nodes, func(feature *osm.Feature) {
		features.addFeature(feature)
		progress.Advance(1)
	})
	if err != nil {
		return nil, fmt.Errorf("read map data: %w", err)
	}

	progress.StartStage("Building the street graph", 0)
	edges := buildNetwork(features, nodes.Len())
	if len(edges) == 0 {
		return nil, ErrNoNetwork
	}
	edgeWays := layOutGraph(&features.tables, edges)
	r := region.New(region.Metadata{Name: input.Name, Origin: nodes.Projection.Origin()}, features.tables)
	inferNames(r, edgeWays)
	markParkPaths(r)
	estimateHeights(r, features.buildingTypes)
	attachAmenities(r)
	measureRestDistances(r)

	progress.StartStage("Computing grades", 0)
	if input.Elevation != nil {
		if err := applyElevation(ctx, r, edgeWays, input.Elevation); err != nil {
			return nil, err
		}
	}
	applyInclines(r, edgeWays)

	probes := placeProbes(r, edgeWays, features.isAmenityCovered)
	progress.StartStage("Computing shade", len(probes))
	r.Profiles, err = shade.ComputeProfiles(ctx, probes, r.Origin.Lat, func(scene *shade.Scene) { populateScene(scene, r) }, progress.Advance)
	if err != nil {
		return nil, err
	}

	progress.StartStage("Collecting places", 0)
	result := &Result{Region: r, Places: listPlaces(r, features.places), Probes: probes}
	for _, way := range edgeWays {
		result.EdgeWayIDs = append(result.EdgeWayIDs, way.id)
	}
	result.Report = newReport(result, missingNodeCount, nodes.DistantNodeCount)
	return result, ctx.Err()
}
