// Package region defines the in-memory form of an imported area: its street graph, shade
// profiles, amenities and map features. It does no I/O; package regionstore persists it.
//
// Every table is a flat slice of pointer-free structs, which the garbage collector does not
// scan and which loads by copying bytes. A Region is immutable and safe for concurrent use.
package region

import (
	"math"
	"sync"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/shade"
)

// CoverageRadiusM is the distance from the nearest way beyond which a point is outside a region.
const CoverageRadiusM = 500

// Cell sizes are a few times the size of a typical item of each index.
const (
	smallCellSizeM = 128
	largeCellSizeM = 512
)

// Span is the index range [Start, End) in another table.
type Span struct {
	Start, End uint32
}

// Len returns the number of indexes in s.
func (s Span) Len() int { return int(s.End - s.Start) }

// NameID identifies a name in a region. NoName is the empty name.
type NameID uint32

// NoName is the NameID of unnamed features.
const NoName NameID = 0

// Metadata describes a region as a whole.
type Metadata struct {
	Name string `json:"name"`
	// Origin is the origin of the projection, at the median of the mapped nodes.
	Origin geo.LatLng `json:"origin"`
	// ElevationResolutionM is the cell size of the coarsest raster in use, or 0 with no elevation data.
	ElevationResolutionM float64 `json:"elevationResolutionM"`
}

// Tables holds the stored data of a region.
type Tables struct {
	// Nodes and Edges are sorted along a space-filling curve, so neighbours are close in memory.
	Nodes []Node
	Edges []Edge
	// Arcs[ArcStarts[n]:ArcStarts[n+1]] leave node n. Every edge has two arcs, whatever its access.
	ArcStarts     []uint32
	Arcs          []Arc
	EdgePoints    []geo.Point
	Intervals     []Interval
	Profiles      shade.Profiles
	Amenities     []Amenity
	EdgeAmenities []EdgeAmenity

	Buildings []Building
	Trees     []Tree
	Areas     []Area
	Lines     []Line
	Labels    []Label
	// Rings holds spans of FeaturePoints.
	Rings         []Span
	FeaturePoints []geo.Point

	// NameBytes[NameStarts[id]:NameStarts[id+1]] is the UTF-8 text of a NameID.
	NameStarts []uint32
	NameBytes  []byte
}

// Region is an imported area with its spatial indexes. Each index yields positions in the table of the same name.
type Region struct {
	Metadata
	Tables
	// Revision increases with every import of any region. It is 0 for a region that was never stored.
	Revision   int64
	Projection geo.Projection
	// Bounds encloses all edges.
	Bounds geo.Rect

	EdgeIndex     *geo.Grid
	AmenityIndex  *geo.Grid
	BuildingIndex *geo.Grid
	TreeIndex     *geo.Grid
	AreaIndex     *geo.Grid
	LineIndex     *geo.Grid

	// derived maps each *Derived to a function that returns its value.
	derived sync.Map
}

// New builds the spatial indexes over tables.
func New(metadata Metadata, tables Tables) *Region {
	r := &Region{Metadata: metadata, Tables: tables, Projection: geo.NewProjection(metadata.Origin)}
	r.Bounds = geo.ComputeBounds(r.EdgePoints)
	r.EdgeIndex = geo.NewGrid(len(r.Edges), smallCellSizeM, func(i int) geo.Rect {
		return geo.ComputeBounds(r.GetEdgePoints(&r.Edges[i]))
	})
	r.AmenityIndex = geo.NewGrid(len(r.Amenities), smallCellSizeM, func(i int) geo.Rect {
		return geo.NewRectAround(r.Amenities[i].Position, 0)
	})
	r.BuildingIndex = geo.NewGrid(len(r.Buildings), smallCellSizeM, func(i int) geo.Rect {
		return r.computePolygonBounds(r.Buildings[i].Rings)
	})
	r.TreeIndex = geo.NewGrid(len(r.Trees), smallCellSizeM, func(i int) geo.Rect {
		return geo.NewRectAround(r.Trees[i].Position, float64(r.Trees[i].CrownRadiusM))
	})
	r.AreaIndex = geo.NewGrid(len(r.Areas), largeCellSizeM, func(i int) geo.Rect {
		return r.computePolygonBounds(r.Areas[i].Rings)
	})
	r.LineIndex = geo.NewGrid(len(r.Lines), largeCellSizeM, func(i int) geo.Rect {
		return geo.ComputeBounds(r.GetFeaturePoints(r.Lines[i].Points))
	})
	return r
}

// GetName returns the text of id.
func (t *Tables) GetName(id NameID) string {
	return string(t.NameBytes[t.NameStarts[id]:t.NameStarts[id+1]])
}

// MeasureDistanceToNetwork returns the distance from point to the nearest edge, and whether that is within maxDistanceM.
func (r *Region) MeasureDistanceToNetwork(point geo.Point, maxDistanceM float64) (distanceM float64, isInRange bool) {
	distanceM = math.Inf(1)
	// Most points are beside a street, so a small search usually settles it.
	for _, radiusM := range [...]float64{min(smallCellSizeM/4, maxDistanceM), maxDistanceM} {
		for edgeIndex := range r.EdgeIndex.Search(geo.NewRectAround(point, radiusM)) {
			_, candidateM := geo.LocateNearest(r.GetEdgePoints(&r.Edges[edgeIndex]), point)
			distanceM = min(distanceM, candidateM)
		}
		if distanceM <= radiusM {
			return distanceM, true
		}
	}
	return distanceM, false
}
