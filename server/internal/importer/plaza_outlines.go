package importer

import (
	"slices"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/osm"
)

// listOutlines returns the rings of p as ways, without the parts that run from one end of steps to the other.
// Such a part climbs the same height, so keeping it would hide the staircase.
func (p plaza) listOutlines(steps []osm.Path, isJunction func(osm.NodeIndex) bool) []*way {
	var outlines []*way
	for _, ring := range p.rings {
		// Most holes are flower beds and kiosks that no way leads to.
		if isHole := geo.MeasureSignedArea(ring.Points) < 0; isHole && !slices.ContainsFunc(ring.Nodes, isJunction) {
			continue
		}
		isBesideSteps := make([]bool, len(ring.Nodes)-1)
		for _, flight := range steps {
			markSegmentsBesideSteps(isBesideSteps, ring, flight)
		}
		start := 0
		for end := range ring.Nodes {
			if end < len(isBesideSteps) && !isBesideSteps[end] {
				continue
			}
			if end > start {
				outlines = append(outlines, &way{template: p.template, path: osm.Path{Nodes: ring.Nodes[start : end+1], Points: ring.Points[start : end+1]}})
			}
			start = end + 1
		}
	}
	return outlines
}

// markSegmentsBesideSteps marks the shorter arc of ring between each two nodes that it shares with flight.
func markSegmentsBesideSteps(isBesideSteps []bool, ring, flight osm.Path) {
	shared := listSharedNodes(ring, flight)
	for i := 1; i < len(shared); i++ {
		first, last := min(shared[i-1], shared[i]), max(shared[i-1], shared[i])
		isInnerArcShorter := 2*geo.MeasureLength(ring.Points[first:last+1]) <= geo.MeasureLength(ring.Points)
		for segment := range isBesideSteps {
			if isInInnerArc := segment >= first && segment < last; isInInnerArc == isInnerArcShorter {
				isBesideSteps[segment] = true
			}
		}
	}
}

// listSharedNodes returns the positions in ring of the nodes of flight, in the order of flight.
func listSharedNodes(ring, flight osm.Path) []int {
	var positions []int
	for _, node := range flight.Nodes {
		if position := slices.Index(ring.Nodes, node); position >= 0 {
			positions = append(positions, position)
		}
	}
	return positions
}

// holdsSteps reports whether flight lies inside p or along its outline.
func (p plaza) holdsSteps(flight osm.Path) bool {
	return p.contains(geo.LocateMidpoint(flight.Points).Point) ||
		slices.ContainsFunc(p.rings, func(ring osm.Path) bool { return len(listSharedNodes(ring, flight)) >= 2 })
}
