package importer

import (
	"context"
	"fmt"
	"os"

	"dapple.app/server/internal/elevation"
	"dapple.app/server/internal/osm"
)

// Files names the input files of an import.
type Files struct {
	// OSMPath is an OpenStreetMap extract in PBF format.
	OSMPath string
	// ElevationPaths are HGT or GeoTIFF rasters.
	ElevationPaths []string
}

// BuildFromFiles is Build for input on disk. progress can be nil.
func BuildFromFiles(ctx context.Context, name string, files Files, progress Progress) (*Result, error) {
	input := Input{Name: name, Progress: progress}
	if len(files.ElevationPaths) > 0 {
		mosaic, err := elevation.ReadFiles(files.ElevationPaths)
		if err != nil {
			return nil, err
		}
		input.Elevation = mosaic
	}
	file, err := os.Open(files.OSMPath)
	if err != nil {
		return nil, err
	}
	defer file.Close()
	info, err := file.Stat()
	if err != nil {
		return nil, err
	}
	input.OSM = osm.NewPBF(file, info.Size())
	result, err := Build(ctx, input)
	if err != nil {
		return nil, fmt.Errorf("%s: %w", files.OSMPath, err)
	}
	return result, nil
}
