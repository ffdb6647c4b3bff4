package region

import (
	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/shade"
)

const (
	// MaxIntervalLengthM is the greatest spacing of shade and grade samples along an edge.
	MaxIntervalLengthM = 10
	// MaxEdgeLengthM is the length above which an edge is split, so that one cost describes all of it.
	MaxEdgeLengthM = 200
	// MaxRestDistanceM is the value at which network distances to a rest stop saturate.
	MaxRestDistanceM = 1000
)

// Node is a junction, a dead end or a point where the attributes of a way change.
type Node struct {
	Position geo.Point
}

// Arc is an edge as seen from one of its nodes.
type Arc struct {
	// Target is the node at the other end.
	Target uint32
	Edge   DirectedEdge
}

// DirectedEdge is an edge index times two, plus one when the edge is travelled from To to From.
type DirectedEdge uint32

// NewDirectedEdge combines an edge index and a direction.
func NewDirectedEdge(edgeIndex uint32, isReversed bool) DirectedEdge {
	if isReversed {
		return DirectedEdge(edgeIndex<<1 | 1)
	}
	return DirectedEdge(edgeIndex << 1)
}

// Index returns the position of the edge in Tables.Edges.
func (d DirectedEdge) Index() uint32 { return uint32(d >> 1) }

// IsReversed reports whether the edge is travelled from To to From.
func (d DirectedEdge) IsReversed() bool { return d&1 == 1 }

// Reverse returns the same edge in the opposite direction.
func (d DirectedEdge) Reverse() DirectedEdge { return d ^ 1 }

// Edge is a stretch of one way between two different nodes. "Forward", "left", "right" and the
// sign of a grade all refer to the direction from From to To.
//
// Gates, stiles, kerbs and lifts that are mapped as points become short edges of their own,
// so a search never has to inspect a node.
type Edge struct {
	From, To uint32
	// LengthM is the planar length of the geometry, and is positive.
	LengthM float32
	// FirstSample is the first shade sample; see GetSamples.
	FirstSample uint32
	// FirstInterval is the first of IntervalCount entries in Tables.Intervals.
	FirstInterval uint32
	// Points is the geometry in Tables.EdgePoints, both end nodes included.
	Points Span
	// Amenities is the span of Tables.EdgeAmenities within reach, ordered by offset.
	Amenities Span
	Name      NameID
	// SteepestGradePct is the interval grade of the greatest magnitude, and MeanGradePct the mean.
	// Both are positive uphill, and 0 without FlagHasGrade.
	SteepestGradePct, MeanGradePct float32
	// RestDistanceM is the mean step-free network distance from the edge to the nearest rest stop.
	RestDistanceM float32
	Flags         EdgeFlags
	// IntervalCount is the number of equal intervals, each at most MaxIntervalLengthM long. It is at least 1.
	IntervalCount uint16
	// ForwardAccess and BackwardAccess combine legal access, one-way rules and barriers.
	// They exclude Stroller from steps without a ramp, and Cyclist from all steps.
	ForwardAccess, BackwardAccess PersonaSet
	Kind                          WayKind
	Surface                       Surface
	Traffic                       Traffic
	Sidewalk                      Sidewalk
}

// Interval describes one of the equal parts of an edge. Interval i of n has its midpoint,
// which is also where its shade samples are, at the offset (i + 0.5) × LengthM / n.
type Interval struct {
	// ElevationM is the smoothed elevation of the midpoint, and 0 without FlagHasElevation.
	ElevationM float32
	// GradePct is positive uphill and rounded to 0.1. It is 0 without FlagHasGrade.
	GradePct float32
}

// Side selects the line along an edge whose shade is read.
type Side uint8

// The sides of an edge. An edge without FlagHasTwoSides has only SideCenter.
const (
	SideCenter Side = iota
	SideLeft
	SideRight
)

// Has reports whether the edge has any of flags.
func (e *Edge) Has(flags EdgeFlags) bool { return e.Flags&flags != 0 }

// GetAccess returns the personas that may travel the edge in the given direction.
func (e *Edge) GetAccess(isReversed bool) PersonaSet {
	if isReversed {
		return e.BackwardAccess
	}
	return e.ForwardAccess
}

// GetSamples returns the shade samples of one side: one per interval, in forward order. An edge without
// FlagHasTwoSides returns its centre line for every side. On an edge with two sides, SideCenter returns the
// left samples followed by the right samples, whose mean stands for the carriageway.
func (e *Edge) GetSamples(side Side) shade.Samples {
	count := uint32(e.IntervalCount)
	switch {
	case !e.Has(FlagHasTwoSides) || side == SideLeft:
		return shade.Samples{First: e.FirstSample, Count: count}
	case side == SideRight:
		return shade.Samples{First: e.FirstSample + count, Count: count}
	default:
		return shade.Samples{First: e.FirstSample, Count: 2 * count}
	}
}

// GetArcs returns the arcs that leave the node with nodeIndex.
func (t *Tables) GetArcs(nodeIndex uint32) []Arc {
	return t.Arcs[t.ArcStarts[nodeIndex]:t.ArcStarts[nodeIndex+1]]
}

// GetEdgePoints returns the geometry of edge in forward order.
func (t *Tables) GetEdgePoints(edge *Edge) []geo.Point {
	return t.EdgePoints[edge.Points.Start:edge.Points.End]
}

// GetIntervals returns the elevation and grade along edge in forward order.
func (t *Tables) GetIntervals(edge *Edge) []Interval {
	return t.Intervals[edge.FirstInterval : edge.FirstInterval+uint32(edge.IntervalCount)]
}
