package routing

import "dapple.app/server/internal/region"

// minOpenComponentLengthM separates street networks from enclosures such as courtyards, platforms and cemeteries.
const minOpenComponentLengthM = 10_000

const noComponent = ^uint32(0)

// components are the strongly connected components of the graph that one persona may use up to one tier.
type components struct {
	// ids is indexed by node.
	ids []uint32
	// isOpen is indexed by id. It marks the components that are large enough to count as the street network.
	isOpen    []bool
	largestID uint32
}

// findComponents runs Kosaraju's algorithm.
func findComponents(r *region.Region, p *profile, maxTier tier) *components {
	isUsable := make([]bool, 2*len(r.Edges))
	for i := range isUsable {
		directed := region.DirectedEdge(i)
		edge := &r.Edges[directed.Index()]
		isUsable[i] = p.getTier(edge, directed.IsReversed(), edge.SteepestGradePct) <= maxTier
	}

	ids := make([]uint32, len(r.Nodes))
	for node := range ids {
		ids[node] = noComponent
	}
	var componentCount uint32
	var stack []uint32
	postorder := listPostorder(r, isUsable)
	for i := len(postorder) - 1; i >= 0; i-- {
		if ids[postorder[i]] != noComponent {
			continue
		}
		ids[postorder[i]], stack = componentCount, append(stack, postorder[i])
		for len(stack) > 0 {
			node := stack[len(stack)-1]
			stack = stack[:len(stack)-1]
			for _, arc := range r.GetArcs(node) {
				if ids[arc.Target] == noComponent && isUsable[arc.Edge.Reverse()] {
					ids[arc.Target], stack = componentCount, append(stack, arc.Target)
				}
			}
		}
		componentCount++
	}

	result := &components{ids: ids, isOpen: make([]bool, componentCount)}
	result.markOpenComponents(r, p)
	return result
}

// listPostorder returns all nodes in the order in which a depth-first search finishes them.
func listPostorder(r *region.Region, isUsable []bool) []uint32 {
	type frame struct{ node, nextArcIndex uint32 }
	var stack []frame
	postorder := make([]uint32, 0, len(r.Nodes))
	isVisited := make([]bool, len(r.Nodes))
	visit := func(node uint32) {
		if !isVisited[node] {
			isVisited[node], stack = true, append(stack, frame{node, r.ArcStarts[node]})
		}
	}
	for root := range r.Nodes {
		visit(uint32(root))
		for len(stack) > 0 {
			top := &stack[len(stack)-1]
			if top.nextArcIndex == r.ArcStarts[top.node+1] {
				postorder, stack = append(postorder, top.node), stack[:len(stack)-1]
				continue
			}
			arc := r.Arcs[top.nextArcIndex]
			top.nextArcIndex++
			if isUsable[arc.Edge] {
				visit(arc.Target)
			}
		}
	}
	return postorder
}

// markOpenComponents marks every large component, and the largest one whatever its size.
func (c *components) markOpenComponents(r *region.Region, p *profile) {
	lengthsM := make([]float32, len(c.isOpen))
	for i := range r.Edges {
		if id := c.getEdgeComponent(&r.Edges[i], p); id != noComponent {
			lengthsM[id] += r.Edges[i].LengthM
			if lengthsM[id] > lengthsM[c.largestID] {
				c.largestID = id
			}
		}
	}
	for id, lengthM := range lengthsM {
		c.isOpen[id] = lengthM >= min(minOpenComponentLengthM, lengthsM[c.largestID])
	}
}

// getEdgeComponent returns the component that contains edge, or noComponent if p may not use it or cannot return to it.
func (c *components) getEdgeComponent(edge *region.Edge, p *profile) uint32 {
	if !p.mayUse(edge) || c.ids[edge.From] != c.ids[edge.To] {
		return noComponent
	}
	return c.ids[edge.From]
}
