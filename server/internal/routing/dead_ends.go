package routing

import (
	"slices"

	"dapple.app/server/internal/region"
)

const noNode = ^uint32(0)

// deadEnds describes the trees that are attached to the rest of the graph by one edge, such as driveways and culs-de-sac.
// No route passes through one, so a search enters it only to reach a target.
type deadEnds struct {
	// parents is indexed by node. It holds the next node on the way out of the dead end, or noNode outside dead ends.
	parents []uint32
}

// findDeadEnds removes nodes that have a single remaining edge until none is left.
func findDeadEnds(r *region.Region) deadEnds {
	parents := slices.Repeat([]uint32{noNode}, len(r.Nodes))
	degrees := make([]int, len(r.Nodes))
	for node := range degrees {
		degrees[node] = len(r.GetArcs(uint32(node)))
	}
	for leaf := range degrees {
		for node := uint32(leaf); degrees[node] == 1; node = parents[node] {
			arcs := r.GetArcs(node)
			parents[node] = arcs[slices.IndexFunc(arcs, func(arc region.Arc) bool { return degrees[arc.Target] > 0 })].Target
			degrees[node]--
			degrees[parents[node]]--
		}
	}
	return deadEnds{parents: parents}
}

// isEntered reports whether the step from node to next leads deeper into a dead end.
func (d deadEnds) isEntered(node, next uint32) bool { return d.parents[next] == node }

// listApproachNodes returns the dead-end nodes that a route passes to reach one of targetNodes, in ascending order.
func (d deadEnds) listApproachNodes(targetNodes []uint32) []uint32 {
	var nodes []uint32
	for _, node := range targetNodes {
		for ; d.parents[node] != noNode; node = d.parents[node] {
			nodes = append(nodes, node)
		}
	}
	slices.Sort(nodes)
	return nodes
}
