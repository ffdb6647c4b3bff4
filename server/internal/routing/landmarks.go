package routing

import (
	"math"
	"runtime"
	"slices"

	"golang.org/x/sync/errgroup"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/hugepage"
	"dapple.app/server/internal/region"
)

// landmarkCount makes the costs of one node fill one cache line.
const landmarkCount = 16

// landmarks give lower bounds on the cost between two points by the triangle inequality (the ALT method).
// Unlike the straight distance, the bounds account for rivers, railways and hills.
type landmarks struct {
	region *region.Region
	// edgeCosts is indexed like region.Edges, and applies in both directions.
	edgeCosts []float32
	// nodeCosts holds the cost from each landmark to each node, and 0 where there is no connection.
	nodeCosts [][landmarkCount]float32
}

// newLandmarks selects landmarks on the boundary of the largest component, and runs Dijkstra's algorithm from each.
// getCost returns infiniteCost for an edge that is not part of the graph.
func newLandmarks(r *region.Region, c *components, getCost func(wholeEdge span) float32) *landmarks {
	l := &landmarks{
		region: r, edgeCosts: make([]float32, len(r.Edges)), nodeCosts: hugepage.MakeSlice[[landmarkCount]float32](len(r.Nodes)),
	}
	for i := range l.edgeCosts {
		l.edgeCosts[i] = getCost(newWholeSpan(r, region.NewDirectedEdge(uint32(i), false)))
	}
	var group errgroup.Group
	group.SetLimit(runtime.GOMAXPROCS(0))
	for index := range landmarkCount {
		group.Go(func() error {
			for node, cost := range l.measureCostsFrom(findExtremeNode(r, c, 2*math.Pi*float64(index)/landmarkCount)) {
				if cost < infiniteCost {
					l.nodeCosts[node][index] = cost
				}
			}
			return nil
		})
	}
	_ = group.Wait() // The group only limits concurrency; no task fails.
	return l
}

// findExtremeNode returns the node of the largest component that lies furthest in the direction of angle, in radians.
func findExtremeNode(r *region.Region, c *components, angle float64) uint32 {
	sin, cos := math.Sincos(angle)
	extremeNode, maxExtentM := 0, math.Inf(-1)
	for node, id := range c.ids {
		position := r.Nodes[node].Position
		if extentM := cos*float64(position.X) + sin*float64(position.Y); id == c.largestID && extentM > maxExtentM {
			extremeNode, maxExtentM = node, extentM
		}
	}
	return uint32(extremeNode)
}

func (l *landmarks) measureCostsFrom(origin uint32) []float32 {
	costs := slices.Repeat([]float32{infiniteCost}, len(l.region.Nodes))
	costs[origin] = 0
	var queue nodeQueue
	for queue.push(origin, 0); len(queue) > 0; {
		node, cost := queue.pop()
		if cost > costs[node] {
			continue
		}
		for _, arc := range l.region.GetArcs(node) {
			if next := cost + l.edgeCosts[arc.Edge.Index()]; next < costs[arc.Target] {
				costs[arc.Target] = next
				queue.push(arc.Target, next)
			}
		}
	}
	return costs
}

// bound is a lower bound on the cost from any node to one point.
type bound struct {
	*landmarks
	target      geo.Point
	targetCosts [landmarkCount]float32
}

func (l *landmarks) newBound(target anchor) *bound {
	edge := &l.region.Edges[target.edgeIndex]
	edgeCost, fraction := l.edgeCosts[target.edgeIndex], target.offsetM/edge.LengthM
	b := &bound{landmarks: l, target: target.point}
	for i := range b.targetCosts {
		b.targetCosts[i] = min(l.nodeCosts[edge.From][i]+fraction*edgeCost, l.nodeCosts[edge.To][i]+(1-fraction)*edgeCost)
	}
	return b
}

func (l *landmarks) newNodeBound(node uint32) *bound {
	return &bound{landmarks: l, target: l.region.Nodes[node].Position, targetCosts: l.nodeCosts[node]}
}

func (b *bound) getCost(node uint32) float32 {
	// Non-negative floats sort like their bits, and the maximum of integers needs no branch.
	const signBit = 1 << 31
	maxBits := math.Float32bits(float32(b.region.Nodes[node].Position.DistanceM(b.target)))
	costs := &b.nodeCosts[node]
	for i := range costs {
		maxBits = max(maxBits, math.Float32bits(costs[i]-b.targetCosts[i])&^signBit)
	}
	return math.Float32frombits(maxBits)
}
