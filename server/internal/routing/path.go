package routing

import (
	"slices"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/region"
)

// offsetToleranceM absorbs the rounding of an encoded polyline, whose resolution is 0.11 m.
const offsetToleranceM = 0.2

// span is travel along a part of an edge. Its offsets are measured in the direction of travel.
type span struct {
	edge         region.DirectedEdge
	startM, endM float32
}

func newWholeSpan(r *region.Region, edge region.DirectedEdge) span {
	return span{edge: edge, endM: r.Edges[edge.Index()].LengthM}
}

// newSpanBetween returns the span between two forward offsets of the edge with edgeIndex.
func newSpanBetween(r *region.Region, edgeIndex uint32, fromM, toM float32) span {
	if fromM <= toM {
		return span{edge: region.NewDirectedEdge(edgeIndex, false), startM: fromM, endM: toM}
	}
	lengthM := r.Edges[edgeIndex].LengthM
	return span{edge: region.NewDirectedEdge(edgeIndex, true), startM: lengthM - fromM, endM: lengthM - toM}
}

func (s span) getLengthM() float32 { return s.endM - s.startM }

func (s span) isEmpty() bool { return s.endM <= s.startM }

func (s span) isWhole(edge *region.Edge) bool { return s.startM == 0 && s.endM == edge.LengthM }

func (s span) reverse(edge *region.Edge) span {
	return span{edge: s.edge.Reverse(), startM: edge.LengthM - s.endM, endM: edge.LengthM - s.startM}
}

// getForwardRange returns the offsets that s covers, measured from the edge's From node.
func (s span) getForwardRange(edge *region.Edge) (lowM, highM float32) {
	if s.edge.IsReversed() {
		s = s.reverse(edge)
	}
	return s.startM, s.endM
}

// locateIntervals returns the intervals of edge that s overlaps. count is at least 1.
func (s span) locateIntervals(edge *region.Edge) (first, count int) {
	lastIndex := int(edge.IntervalCount) - 1
	if s.isWhole(edge) {
		return 0, lastIndex + 1
	}
	lowM, highM := s.getForwardRange(edge)
	intervalsPerM := float32(edge.IntervalCount) / edge.LengthM
	first = clamp(int((lowM+offsetToleranceM)*intervalsPerM), 0, lastIndex)
	last := clamp(int((highM-offsetToleranceM)*intervalsPerM), first, lastIndex)
	return first, last - first + 1
}

// appendPoints appends the geometry of s in the direction of travel, both ends included.
func (s span) appendPoints(r *region.Region, points []geo.Point) []geo.Point {
	edge := &r.Edges[s.edge.Index()]
	firstIndex := len(points)
	if s.isWhole(edge) {
		points = append(points, r.GetEdgePoints(edge)...)
	} else {
		lowM, highM := s.getForwardRange(edge)
		points = geo.AppendSlice(points, r.GetEdgePoints(edge), float64(lowM), float64(highM))
	}
	if s.edge.IsReversed() {
		slices.Reverse(points[firstIndex:])
	}
	return points
}

// getHeadNode returns the node at which travel along edge ends.
func getHeadNode(r *region.Region, edge region.DirectedEdge) uint32 {
	if edge.IsReversed() {
		return r.Edges[edge.Index()].From
	}
	return r.Edges[edge.Index()].To
}

// getTailNode returns the node at which travel along edge starts.
func getTailNode(r *region.Region, edge region.DirectedEdge) uint32 {
	return getHeadNode(r, edge.Reverse())
}

func isJunction(r *region.Region, node uint32) bool { return len(r.GetArcs(node)) >= 3 }

// path is a connected sequence of spans. Only the first and the last can be partial, or empty.
type path []span

func (p path) measureLengthM() float32 {
	var lengthM float32
	for _, s := range p {
		lengthM += s.getLengthM()
	}
	return lengthM
}

func (p path) collectPoints(r *region.Region) []geo.Point {
	points := make([]geo.Point, 0, 4*len(p))
	for _, s := range p {
		points = s.appendPoints(r, points)
	}
	return points
}
