package routing

import (
	"cmp"
	"math"
	"slices"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/region"
)

const (
	// MaxSnapDistanceM is the distance from the nearest way beyond which a point is outside the covered area.
	MaxSnapDistanceM = 500
	// A point is more likely to mean the ground than a bridge, tunnel or staircase at a similar distance.
	offGroundSnapCostM = 25
	// A pedestrian starts on a street's separately mapped sidewalk, which is at most about this far from its centre.
	carriagewaySnapCostM = 15
	// snapSlackM is how much further than the nearest way a point may move to reach another component.
	// It is small, so that a route never silently starts at the far end of a staircase.
	snapSlackM = 15
	// nodeSnapDistanceM moves a point onto a node, so that it does not depend on which of the node's edges is nearest.
	nodeSnapDistanceM = 1
)

// Most points are beside a street, so the smallest radius usually settles the search.
var snapRadiiM = [...]float64{50, 150, MaxSnapDistanceM}

// anchor is a point on an edge at which a route starts or ends.
type anchor struct {
	edgeIndex uint32
	offsetM   float32
	point     geo.Point
	// costM is the distance from the requested point, plus getSnapCostM.
	costM     float64
	component uint32
}

// listExits returns the spans from a to the two nodes of its edge.
func (a anchor) listExits(r *region.Region) []span {
	lengthM := r.Edges[a.edgeIndex].LengthM
	return []span{
		{edge: region.NewDirectedEdge(a.edgeIndex, false), startM: a.offsetM, endM: lengthM},
		{edge: region.NewDirectedEdge(a.edgeIndex, true), startM: lengthM - a.offsetM, endM: lengthM},
	}
}

// listEntries returns the spans from the two nodes of its edge to a.
func (a anchor) listEntries(r *region.Region) []span {
	entries := a.listExits(r)
	for i, exit := range entries {
		entries[i] = exit.reverse(&r.Edges[a.edgeIndex])
	}
	return entries
}

func (r *Router) getTopComponents(p *profile) *components {
	return r.components[p.persona][p.highestTier]
}

// listAnchors returns the best anchor of each component in reach of point, cheapest first.
// The reach ends snapSlackM beyond the nearest open component. For Stroller that is the nearest one that
// is open on foot, because a way that only steps separate from the street is still where the user is.
func (r *Router) listAnchors(point geo.Point, p *profile) []anchor {
	anchors, reachM := r.searchAnchors(point, p)
	if p.persona == region.Stroller {
		_, reachM = r.searchAnchors(point, &profiles[region.Walker])
	}
	return slices.DeleteFunc(anchors, func(a anchor) bool { return a.costM > reachM })
}

func (r *Router) searchAnchors(point geo.Point, p *profile) (anchors []anchor, reachM float64) {
	isOpen := r.getTopComponents(p).isOpen
	for _, radiusM := range snapRadiiM {
		anchors, reachM = r.collectAnchors(point, p, radiusM), math.Inf(1)
		if i := slices.IndexFunc(anchors, func(a anchor) bool { return isOpen[a.component] }); i >= 0 {
			reachM = anchors[i].costM + snapSlackM
		}
		if reachM <= radiusM {
			break
		}
	}
	return anchors, reachM
}

func (r *Router) collectAnchors(point geo.Point, p *profile, radiusM float64) []anchor {
	var anchors []anchor
	components := r.getTopComponents(p)
	for edgeIndex := range r.region.EdgeIndex.Search(geo.NewRectAround(point, radiusM)) {
		edge := &r.region.Edges[edgeIndex]
		component := components.getEdgeComponent(edge, p)
		if component == noComponent {
			continue
		}
		position, distanceM := geo.LocateNearest(r.region.GetEdgePoints(edge), point)
		if distanceM > radiusM {
			continue
		}
		candidate := anchor{
			edgeIndex: edgeIndex, offsetM: roundToNode(edge, float32(position.OffsetM)),
			point: position.Point, costM: distanceM + getSnapCostM(edge, p), component: component,
		}
		if i := slices.IndexFunc(anchors, func(a anchor) bool { return a.component == component }); i < 0 {
			anchors = append(anchors, candidate)
		} else if candidate.costM < anchors[i].costM {
			anchors[i] = candidate
		}
	}
	slices.SortStableFunc(anchors, func(a, b anchor) int { return cmp.Compare(a.costM, b.costM) })
	return anchors
}

func getSnapCostM(edge *region.Edge, p *profile) float64 {
	switch {
	case edge.Has(region.FlagBridge | region.FlagTunnel | region.FlagSteps):
		return offGroundSnapCostM
	case edge.Sidewalk == region.SidewalkSeparate && p.persona != region.Cyclist:
		return carriagewaySnapCostM
	default:
		return 0
	}
}

func roundToNode(edge *region.Edge, offsetM float32) float32 {
	switch {
	case offsetM <= min(nodeSnapDistanceM, edge.LengthM/2):
		return 0
	case edge.LengthM-offsetM <= nodeSnapDistanceM:
		return edge.LengthM
	default:
		return offsetM
	}
}

// snapPair returns the cheapest pair of anchors that share a component.
func (r *Router) snapPair(startPoint, endPoint geo.Point, p *profile) (start, end anchor, isFound bool) {
	ends := r.listAnchors(endPoint, p)
	for _, a := range r.listAnchors(startPoint, p) {
		for _, b := range ends {
			if a.component == b.component && (!isFound || a.costM+b.costM < start.costM+end.costM) {
				start, end, isFound = a, b, true
			}
		}
	}
	return start, end, isFound
}

// snapToOpenComponent returns the cheapest anchor in an open component, or else the cheapest anchor of all.
func (r *Router) snapToOpenComponent(point geo.Point, p *profile) (result anchor, isFound bool) {
	anchors := r.listAnchors(point, p)
	if len(anchors) == 0 {
		return anchor{}, false
	}
	isOpen := r.getTopComponents(p).isOpen
	return anchors[max(slices.IndexFunc(anchors, func(a anchor) bool { return isOpen[a.component] }), 0)], true
}

func (r *Router) isCovered(point geo.Point) bool {
	_, isInRange := r.region.MeasureDistanceToNetwork(point, MaxSnapDistanceM)
	return isInRange
}

// getSpanTier is the tier of s. An empty span stays on its node, so it is always compliant.
func (r *Router) getSpanTier(s span, p *profile) tier {
	if s.isEmpty() {
		return tierCompliant
	}
	return p.rateSpan(r.region, &r.region.Edges[s.edge.Index()], s).tier
}

// findLowestTier returns the lowest tier at which a route leads from start to end, which share a component.
func (r *Router) findLowestTier(start, end anchor, p *profile) tier {
	lowest := p.highestTier
	if start.edgeIndex == end.edgeIndex {
		lowest = min(lowest, r.getSpanTier(newSpanBetween(r.region, start.edgeIndex, start.offsetM, end.offsetM), p))
	}
	for _, exit := range start.listExits(r.region) {
		for _, entry := range end.listEntries(r.region) {
			for t := max(r.getSpanTier(exit, p), r.getSpanTier(entry, p)); t < lowest; t++ {
				ids := r.components[p.persona][t].ids
				if ids[getHeadNode(r.region, exit.edge)] == ids[getTailNode(r.region, entry.edge)] {
					lowest = t
				}
			}
		}
	}
	return lowest
}
