package importer

import (
	"math"
	"slices"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/osm"
	"dapple.app/server/internal/region"
)

const (
	// A node rule applies to this much of each way that meets the node, so the rest of the way stays usable.
	ruleEdgeLengthM = 1
	// Ways between coincident nodes, such as lift shafts, still need a positive length.
	minEdgeLengthM = 0.1
)

// draftEdge is an edge before sorting. Its From and To are osm.NodeIndex values, or higher numbers for added nodes.
type draftEdge struct {
	region.Edge
	points []geo.Point
	way    *way
}

type networkBuilder struct {
	nodeRules map[osm.NodeIndex]nodeRule
	// useCounts holds how often ways pass each node, saturating at 2, which marks a junction.
	useCounts  []uint8
	nextNodeID uint32
	edges      []draftEdge
}

// buildNetwork splits the collected ways and plazas into edges.
func buildNetwork(c *collector, nodeCount int) []draftEdge {
	b := networkBuilder{nodeRules: c.nodeRules, useCounts: make([]uint8, nodeCount), nextNodeID: uint32(nodeCount)}
	for _, w := range c.ways {
		b.countUses(w.path.Nodes)
	}
	for _, p := range c.plazas {
		for _, ring := range p.rings {
			b.countUses(ring.Nodes)
		}
	}
	for _, w := range slices.Concat(c.ways, listPlazaWays(c, b.isJunction)) {
		b.splitAtJunctions(w)
	}
	return b.edges
}

func (b *networkBuilder) countUses(nodes []osm.NodeIndex) {
	if nodes[0] == nodes[len(nodes)-1] {
		nodes = nodes[1:]
	}
	for _, node := range nodes {
		b.useCounts[node] = min(b.useCounts[node]+1, 2)
	}
}

func (b *networkBuilder) isJunction(node osm.NodeIndex) bool { return b.useCounts[node] >= 2 }

func (b *networkBuilder) splitAtJunctions(w *way) {
	start := 0
	for i := 1; i < len(w.path.Nodes); i++ {
		node := w.path.Nodes[i]
		if i == len(w.path.Nodes)-1 || b.isJunction(node) || b.nodeRules[node].restrictTo(w) != (nodeRule{}) {
			b.addStretch(w, w.path.Nodes[start], node, w.path.Points[start:i+1])
			start = i
		}
	}
}

// addStretch adds the edges between two consecutive junctions: a short one at each end that has a rule,
// and equal parts of at most region.MaxEdgeLengthM in between.
func (b *networkBuilder) addStretch(w *way, from, to osm.NodeIndex, points []geo.Point) {
	lengthM := geo.MeasureLength(points)
	fromRule, toRule := b.nodeRules[from].restrictTo(w), b.nodeRules[to].restrictTo(w)
	offsetsM := planCuts(lengthM, fromRule != nodeRule{}, toRule != nodeRule{}, from == to)
	partCount := len(offsetsM) - 1
	startNode := uint32(from)
	for part := range partCount {
		edge := draftEdge{Edge: w.template, points: points, way: w}
		edge.From, edge.To = startNode, uint32(to)
		if part == 0 {
			fromRule.applyTo(&edge.Edge)
		}
		if part == partCount-1 {
			toRule.applyTo(&edge.Edge)
		} else {
			edge.To = b.nextNodeID
			b.nextNodeID++
		}
		if partCount > 1 {
			edge.points = geo.AppendSlice(nil, points, offsetsM[part], offsetsM[part+1])
		}
		edge.LengthM = float32(max(geo.MeasureLength(edge.points), minEdgeLengthM))
		if edge.ForwardAccess|edge.BackwardAccess != 0 {
			b.edges = append(b.edges, edge)
		}
		startNode = edge.To
	}
}

// planCuts returns the offsets at which a stretch is cut, starting with 0 and ending with lengthM.
func planCuts(lengthM float64, hasStartRule, hasEndRule, isLoop bool) []float64 {
	offsetsM := []float64{0}
	startM, endM := 0.0, lengthM
	ruleLengthM := min(ruleEdgeLengthM, lengthM/3)
	if hasStartRule {
		startM = ruleLengthM
		offsetsM = append(offsetsM, startM)
	}
	if hasEndRule {
		endM -= ruleLengthM
	}
	partCount := max(int(math.Ceil((endM-startM)/region.MaxEdgeLengthM)), 1)
	if isLoop {
		partCount = max(partCount, 2)
	}
	for part := 1; part < partCount; part++ {
		offsetsM = append(offsetsM, startM+(endM-startM)*float64(part)/float64(partCount))
	}
	if hasEndRule {
		offsetsM = append(offsetsM, endM)
	}
	return append(offsetsM, lengthM)
}
