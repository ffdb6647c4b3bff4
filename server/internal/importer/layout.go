package importer

import (
	"cmp"
	"math"
	"slices"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/osm"
	"dapple.app/server/internal/region"
)

// layOutGraph fills the graph tables with nodes and edges in Hilbert order, and returns the way of each edge.
func layOutGraph(tables *region.Tables, drafts []draftEdge) []*way {
	tables.Nodes = renumberNodes(drafts)
	slices.SortStableFunc(drafts, func(a, b draftEdge) int { return cmp.Compare(min(a.From, a.To), min(b.From, b.To)) })

	edgeWays := make([]*way, len(drafts))
	tables.Edges = make([]region.Edge, len(drafts))
	var intervalCount uint32
	for i, draft := range drafts {
		edge := draft.Edge
		edge.Points = appendSpan(&tables.EdgePoints, draft.points...)
		edge.IntervalCount = uint16(math.Ceil(float64(edge.LengthM) / region.MaxIntervalLengthM))
		edge.FirstInterval = intervalCount
		intervalCount += uint32(edge.IntervalCount)
		tables.Edges[i], edgeWays[i] = edge, draft.way
	}
	tables.Intervals = make([]region.Interval, intervalCount)
	buildArcs(tables)
	return edgeWays
}

// renumberNodes replaces the node numbers of drafts with positions in the returned table.
func renumberNodes(drafts []draftEdge) []region.Node {
	type sortableNode struct {
		curveIndex, draftID uint32
		position            geo.Point
	}
	var nodes []sortableNode
	newIndexes := map[uint32]uint32{}
	addNode := func(draftID uint32, position geo.Point) {
		if _, isKnown := newIndexes[draftID]; !isKnown {
			newIndexes[draftID] = 0
			nodes = append(nodes, sortableNode{computeHilbertIndex(position), draftID, position})
		}
	}
	for _, draft := range drafts {
		addNode(draft.From, draft.points[0])
		addNode(draft.To, draft.points[len(draft.points)-1])
	}
	slices.SortFunc(nodes, func(a, b sortableNode) int {
		return cmp.Or(cmp.Compare(a.curveIndex, b.curveIndex), cmp.Compare(a.draftID, b.draftID))
	})
	table := make([]region.Node, len(nodes))
	for i, node := range nodes {
		table[i], newIndexes[node.draftID] = region.Node{Position: node.position}, uint32(i)
	}
	for i := range drafts {
		drafts[i].From, drafts[i].To = newIndexes[drafts[i].From], newIndexes[drafts[i].To]
	}
	return table
}

func buildArcs(tables *region.Tables) {
	tables.ArcStarts = make([]uint32, len(tables.Nodes)+1)
	for _, edge := range tables.Edges {
		tables.ArcStarts[edge.From+1]++
		tables.ArcStarts[edge.To+1]++
	}
	for node := range tables.Nodes {
		tables.ArcStarts[node+1] += tables.ArcStarts[node]
	}
	tables.Arcs = make([]region.Arc, 2*len(tables.Edges))
	nextArcs := slices.Clone(tables.ArcStarts)
	for i, edge := range tables.Edges {
		tables.Arcs[nextArcs[edge.From]] = region.Arc{Target: edge.To, Edge: region.NewDirectedEdge(uint32(i), false)}
		nextArcs[edge.From]++
		tables.Arcs[nextArcs[edge.To]] = region.Arc{Target: edge.From, Edge: region.NewDirectedEdge(uint32(i), true)}
		nextArcs[edge.To]++
	}
}

// computeHilbertIndex returns the position of point along a Hilbert curve that covers the largest possible region.
func computeHilbertIndex(point geo.Point) uint32 {
	const sideCellCount = 1 << 16
	const cellsPerMeter = (sideCellCount - 1) / (2.0 * osm.MaxRadiusM)
	x, y := uint32((point.X+osm.MaxRadiusM)*cellsPerMeter), uint32((point.Y+osm.MaxRadiusM)*cellsPerMeter)
	var index uint32
	for half := uint32(sideCellCount / 2); half > 0; half /= 2 {
		isEast, isNorth := min(x&half, 1), min(y&half, 1)
		index += half * half * (3*isEast ^ isNorth)
		if isNorth == 0 {
			if isEast == 1 {
				x, y = ^x, ^y
			}
			x, y = y, x
		}
	}
	return index
}

// getIntervalOffsetM returns the forward offset of the midpoint of an interval.
func getIntervalOffsetM(edge *region.Edge, interval int) float64 {
	return (float64(interval) + 0.5) * getIntervalLengthM(edge)
}

func getIntervalLengthM(edge *region.Edge) float64 {
	return float64(edge.LengthM) / float64(edge.IntervalCount)
}
