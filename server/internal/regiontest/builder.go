// Package regiontest builds small regions for tests from elements written in code, through the real importer.
package regiontest

import (
	"maps"
	"math"
	"testing"

	"github.com/stretchr/testify/require"

	"dapple.app/server/internal/elevation"
	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/importer"
	"dapple.app/server/internal/osm"
	"dapple.app/server/internal/region"
)

// Origin is the coordinate of XY{0, 0}.
var Origin = geo.LatLng{Lat: 50, Lng: 8}

// XY is a position in metres east and north of Origin.
type XY [2]float64

// ToLatLng converts a position to a coordinate.
func ToLatLng(position XY) geo.LatLng {
	return geo.NewProjection(Origin).Unproject(geo.NewPoint(position[0], position[1]))
}

// ToXY converts a coordinate to a position.
func ToXY(coordinate geo.LatLng) XY {
	point := geo.NewProjection(Origin).Project(coordinate)
	return XY{float64(point.X), float64(point.Y)}
}

// Builder collects elements. Elements at equal positions share a node.
type Builder struct {
	// Name is the name of the region, "test" by default.
	Name      string
	Extract   osm.Extract
	elevation elevation.Source
	nodeIDs   map[XY]int64
}

// NewBuilder returns an empty Builder.
func NewBuilder() *Builder { return &Builder{Name: "test", nodeIDs: map[XY]int64{}} }

// AddNode adds tags to the node at position and returns its id.
func (b *Builder) AddNode(tags osm.Tags, position XY) int64 {
	id, isKnown := b.nodeIDs[position]
	if !isKnown {
		id = int64(len(b.Extract.Nodes) + 1)
		b.nodeIDs[position] = id
		b.Extract.Nodes = append(b.Extract.Nodes, osm.Node{ID: id, Position: ToLatLng(position), Tags: osm.Tags{}})
	}
	maps.Copy(b.Extract.Nodes[id-1].Tags, tags)
	return id
}

// AddWay adds a way through positions and returns its id.
func (b *Builder) AddWay(tags osm.Tags, positions ...XY) int64 {
	way := osm.Way{ID: int64(len(b.Extract.Ways) + 1), Tags: tags}
	for _, position := range positions {
		way.NodeIDs = append(way.NodeIDs, b.AddNode(nil, position))
	}
	b.Extract.Ways = append(b.Extract.Ways, way)
	return way.ID
}

// AddRectangle adds a closed way between two opposite corners and returns its id.
func (b *Builder) AddRectangle(tags osm.Tags, southWest, northEast XY) int64 {
	return b.AddWay(tags, southWest, XY{northEast[0], southWest[1]}, northEast, XY{southWest[0], northEast[1]}, southWest)
}

// AddMultipolygon adds a multipolygon relation over ways that were added before.
func (b *Builder) AddMultipolygon(tags osm.Tags, outerWayIDs, innerWayIDs []int64) {
	relation := osm.Relation{ID: int64(len(b.Extract.Relations) + 1), Tags: osm.Tags{"type": "multipolygon"}}
	maps.Copy(relation.Tags, tags)
	for _, id := range outerWayIDs {
		relation.Members = append(relation.Members, osm.Member{WayID: id, Role: "outer"})
	}
	for _, id := range innerWayIDs {
		relation.Members = append(relation.Members, osm.Member{WayID: id, Role: "inner"})
	}
	b.Extract.Relations = append(b.Extract.Relations, relation)
}

// SetElevation sets the terrain. getElevationM returns NaN where there is no data. A resolutionM of 10 or less
// is smoothed over about 15 m, and a coarser one over about 75 m.
func (b *Builder) SetElevation(resolutionM float64, getElevationM func(x, y float64) float64) {
	b.elevation = elevation.SourceFunc(func(coordinate geo.LatLng) (elevation.Sample, bool) {
		position := ToXY(coordinate)
		elevationM := getElevationM(position[0], position[1])
		return elevation.Sample{ElevationM: elevationM, ResolutionM: resolutionM}, !math.IsNaN(elevationM)
	})
}

// GetInput returns the importer input for the elements so far.
func (b *Builder) GetInput() importer.Input {
	return importer.Input{Name: b.Name, OSM: &b.Extract, Elevation: b.elevation}
}

// BuildResult imports the elements.
func (b *Builder) BuildResult(t testing.TB) *importer.Result {
	t.Helper()
	result, err := importer.Build(t.Context(), b.GetInput())
	require.NoError(t, err)
	return result
}

// Build imports the elements and returns the region. Its projection is not centred on Origin, so convert
// positions with r.Projection.Project(ToLatLng(position)).
func (b *Builder) Build(t testing.TB) *region.Region {
	t.Helper()
	return b.BuildResult(t).Region
}
