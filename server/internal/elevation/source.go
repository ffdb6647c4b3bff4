// Package elevation reads terrain heights from HGT and GeoTIFF rasters.
package elevation

import "dapple.app/server/internal/geo"

// Sample is the terrain height at a position.
type Sample struct {
	ElevationM float64
	// ResolutionM is the north-south cell size of the raster that the height came from.
	ResolutionM float64
}

// Source gives terrain heights.
type Source interface {
	// SampleAt returns false where the source has no data.
	SampleAt(position geo.LatLng) (Sample, bool)
}

// SourceFunc adapts a function to Source.
type SourceFunc func(position geo.LatLng) (Sample, bool)

// SampleAt implements Source.
func (f SourceFunc) SampleAt(position geo.LatLng) (Sample, bool) { return f(position) }
