package osm

import (
	"slices"

	"dapple.app/server/internal/geo"
)

// A closed ring repeats its first node, so a triangle has four.
const minRingNodeCount = 4

func (p Path) getFirstNode() NodeIndex { return p.Nodes[0] }
func (p Path) getLastNode() NodeIndex  { return p.Nodes[len(p.Nodes)-1] }
func (p Path) getLastPoint() geo.Point { return p.Points[len(p.Points)-1] }
func (p Path) isClosed() bool          { return p.getFirstNode() == p.getLastNode() }

// reverse returns a reversed copy, because a way can be shared by several features.
func (p Path) reverse() Path {
	reversed := Path{Nodes: slices.Clone(p.Nodes), Points: slices.Clone(p.Points)}
	slices.Reverse(reversed.Nodes)
	slices.Reverse(reversed.Points)
	return reversed
}

// extend appends next to p in place, without repeating a shared end node.
func (p *Path) extend(next Path) {
	start := 0
	if len(p.Nodes) > 0 && p.getLastNode() == next.getFirstNode() {
		start = 1
	}
	p.Nodes, p.Points = append(p.Nodes, next.Nodes[start:]...), append(p.Points, next.Points[start:]...)
}

func concatenatePaths(paths []Path) Path {
	var result Path
	for _, path := range paths {
		result.extend(path)
	}
	return result
}

// joinPaths links paths that share end nodes, whatever their order and direction.
func joinPaths(paths []Path) (closed, open []Path) {
	pathsByEnd := map[NodeIndex][]int{}
	for i, path := range paths {
		pathsByEnd[path.getFirstNode()] = append(pathsByEnd[path.getFirstNode()], i)
		pathsByEnd[path.getLastNode()] = append(pathsByEnd[path.getLastNode()], i)
	}
	isUsed := make([]bool, len(paths))
	extendChain := func(chain Path) Path {
		for !chain.isClosed() {
			candidates := pathsByEnd[chain.getLastNode()]
			i := slices.IndexFunc(candidates, func(candidate int) bool { return !isUsed[candidate] })
			if i < 0 {
				break
			}
			isUsed[candidates[i]] = true
			next := paths[candidates[i]]
			if next.getFirstNode() != chain.getLastNode() {
				next = next.reverse()
			}
			chain.extend(next)
		}
		return chain
	}
	for i, path := range paths {
		if isUsed[i] {
			continue
		}
		isUsed[i] = true
		if chain := extendChain(extendChain(path.reverse()).reverse()); chain.isClosed() {
			closed = append(closed, chain)
		} else {
			open = append(open, chain)
		}
	}
	return closed, open
}

// bridgeGaps links the open chains of a polygon that the edge of the extract has cut. Each chain
// continues at the nearest free end, and is complete when that end is its own start.
func bridgeGaps(chains []Path) []Path {
	var rings []Path
	for len(chains) > 0 {
		ring := chains[0]
		chains = chains[1:]
		for {
			end := ring.getLastPoint()
			nearestIndex, nearestM, isReversed := -1, end.DistanceM(ring.Points[0]), false
			for i, chain := range chains {
				toFirstM, toLastM := end.DistanceM(chain.Points[0]), end.DistanceM(chain.getLastPoint())
				if min(toFirstM, toLastM) < nearestM {
					nearestIndex, nearestM, isReversed = i, min(toFirstM, toLastM), toLastM < toFirstM
				}
			}
			if nearestIndex < 0 {
				break
			}
			next := chains[nearestIndex]
			if isReversed {
				next = next.reverse()
			}
			ring.extend(next)
			chains = slices.Delete(chains, nearestIndex, nearestIndex+1)
		}
		rings = append(rings, ring)
	}
	return rings
}

// appendRing closes and orients ring, and appends it unless it has no area.
func appendRing(rings []Path, ring Path, isOuter bool) []Path {
	ring.extend(Path{Nodes: ring.Nodes[:1], Points: ring.Points[:1]})
	area := geo.MeasureSignedArea(ring.Points)
	if len(ring.Nodes) < minRingNodeCount || area == 0 {
		return rings
	}
	if (area > 0) != isOuter {
		ring = ring.reverse()
	}
	return append(rings, ring)
}

// isInsideAny tests the middle of a side of inner, since a hole may touch its outer ring at a node.
func isInsideAny(outers []Path, inner Path) bool {
	point := inner.Points[0].Interpolate(inner.Points[1], 0.5)
	return slices.ContainsFunc(outers, func(outer Path) bool { return geo.IsInsideRing(outer.Points, point) })
}
