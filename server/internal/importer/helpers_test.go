package importer_test

import (
	"math"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/osm"
	"dapple.app/server/internal/region"
	"dapple.app/server/internal/regiontest"
)

type xy = regiontest.XY

const (
	nobody      region.PersonaSet = 0
	everybody                     = region.AllPersonas
	pedestrians                   = region.Pedestrians
)

var (
	cyclists  = region.NewPersonaSet(region.Cyclist)
	strollers = region.NewPersonaSet(region.Stroller)
)

// parseTags reads "key=value" pairs separated by spaces. In a value, "~" stands for a space.
func parseTags(text string) osm.Tags {
	tags := osm.Tags{}
	for pair := range strings.FieldsSeq(text) {
		key, value, _ := strings.Cut(pair, "=")
		tags[key] = strings.ReplaceAll(value, "~", " ")
	}
	return tags
}

// newBuilderWithFootway returns a builder with one distant footway, since a region needs a network.
func newBuilderWithFootway() *regiontest.Builder {
	b := regiontest.NewBuilder()
	b.AddWay(parseTags("highway=footway"), xy{0, 2000}, xy{20, 2000})
	return b
}

func project(r *region.Region, position xy) geo.Point {
	return r.Projection.Project(regiontest.ToLatLng(position))
}

// findEdge returns the edge that passes through position and the offset there, or nil.
func findEdge(r *region.Region, position xy) (edge *region.Edge, offsetM float64) {
	const toleranceM = 0.1
	for i := range r.Edges {
		if nearest, distanceM := geo.LocateNearest(r.GetEdgePoints(&r.Edges[i]), project(r, position)); distanceM < toleranceM {
			return &r.Edges[i], nearest.OffsetM
		}
	}
	return nil, 0
}

func requireEdge(t *testing.T, r *region.Region, position xy) *region.Edge {
	t.Helper()
	edge, _ := findEdge(r, position)
	require.NotNil(t, edge, "no edge at %v", position)
	return edge
}

// buildWay imports one way that runs 100 m east, and returns its edge, or nil if it was left out.
func buildWay(t *testing.T, tags string) *region.Edge {
	t.Helper()
	b := newBuilderWithFootway()
	b.AddWay(parseTags(tags), xy{0, 0}, xy{100, 0})
	edge, _ := findEdge(b.Build(t), xy{50, 0})
	return edge
}

// measureRoute returns the length of the shortest route between the nodes at two positions, or +Inf.
func measureRoute(r *region.Region, persona region.Persona, start, end xy) float64 {
	distancesM := map[uint32]float64{}
	var visit func(node uint32, distanceM float64)
	visit = func(node uint32, distanceM float64) {
		if knownM, isKnown := distancesM[node]; isKnown && knownM <= distanceM {
			return
		}
		distancesM[node] = distanceM
		for _, arc := range r.GetArcs(node) {
			if edge := &r.Edges[arc.Edge.Index()]; edge.GetAccess(arc.Edge.IsReversed()).Has(persona) {
				visit(arc.Target, distanceM+float64(edge.LengthM))
			}
		}
	}
	for i, node := range r.Nodes {
		if node.Position.DistanceM(project(r, start)) < 0.1 {
			visit(uint32(i), 0)
		}
	}
	for node, distanceM := range distancesM {
		if r.Nodes[node].Position.DistanceM(project(r, end)) < 0.1 {
			return distanceM
		}
	}
	return math.Inf(1)
}

// listPassingPersonas returns the personas that have a route from start to end.
func listPassingPersonas(r *region.Region, start, end xy) (personas region.PersonaSet) {
	for persona := range region.Persona(region.PersonaCount) {
		if !math.IsInf(measureRoute(r, persona, start, end), 1) {
			personas |= region.NewPersonaSet(persona)
		}
	}
	return personas
}
