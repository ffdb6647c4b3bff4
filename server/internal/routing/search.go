package routing

import (
	"context"
	"fmt"
	"math"
	"slices"

	"dapple.app/server/internal/region"
)

// cancellationCheckInterval is the number of settled nodes between checks of the context, about 0.2 ms of work.
const cancellationCheckInterval = 1024

var infiniteCost = float32(math.Inf(1))

// objective defines what a search minimises: length + penaltyScale × penalties, on ways up to maxTier.
type objective struct {
	maxTier      tier
	penaltyScale float32
}

// search is one A* search. It never reopens a node, so an estimate that is too high trades accuracy for speed
// but cannot hide a connection.
type search struct {
	*costModel
	objective
	// sources lead from the origin to nodes, and targets from nodes to the destination.
	// Without targets the search settles everything within maxLengthM, apart from dead ends.
	sources, targets []span
	// estimate returns the remaining cost from a node. nil is Dijkstra's algorithm.
	estimate func(node uint32) float32
	// maxLengthM stops the expansion of longer ways. 0 is no limit.
	maxLengthM float32
	// lengthToTarget, unless nil, discards a way as soon as it cannot reach the destination within maxLengthM.
	lengthToTarget *bound
	// originS is the time after the departure at which the traveller is at the search's origin.
	originS float32
	// isBackward makes the search run against the direction of travel, and back in time from originS.
	isBackward bool
	// Ways inside avoided cost 1 + avoidancePenalty times as much.
	avoided          footprints
	avoidancePenalty float32
}

// run fills t and returns the cheapest path with its cost, or a nil path if no target is reachable.
func (s *search) run(ctx context.Context, t *tree) (path, float32, error) {
	t.reset(s.sources)
	for _, source := range s.sources {
		if next, isUsable := s.extendTerminal(&label{}, source); isUsable {
			next.isSource = true
			s.offerLabel(t, getHeadNode(s.region, source.edge), next)
		}
	}
	targetNodes := make([]uint32, len(s.targets))
	for i, target := range s.targets {
		targetNodes[i] = getTailNode(s.region, target.edge)
	}
	approachNodes := s.deadEnds.listApproachNodes(targetNodes)

	bestCost, bestIndex := infiniteCost, -1
	for len(t.queue) > 0 {
		node, key := t.queue.pop()
		if key >= bestCost {
			break
		}
		current := &t.labels[node]
		if current.isSettled {
			continue
		}
		if len(t.settledNodes)%cancellationCheckInterval == 0 && ctx.Err() != nil {
			return nil, 0, fmt.Errorf("search stopped after %d nodes: %w", len(t.settledNodes), ctx.Err())
		}
		current.isSettled, t.settledNodes = true, append(t.settledNodes, node)
		for i, targetNode := range targetNodes {
			if targetNode != node {
				continue
			}
			if last, isUsable := s.extendTerminal(current, s.targets[i]); isUsable && last.cost < bestCost {
				bestCost, bestIndex = last.cost, i
			}
		}
		if s.maxLengthM == 0 || current.lengthM <= s.maxLengthM {
			s.expandNode(t, node, approachNodes)
		}
	}
	if bestIndex < 0 {
		return nil, infiniteCost, nil
	}
	return append(t.tracePath(s.region, targetNodes[bestIndex]), s.targets[bestIndex]), bestCost, nil
}

// expandNode offers a label to each neighbour of node, except in dead ends other than the sorted approachNodes.
func (s *search) expandNode(t *tree, node uint32, approachNodes []uint32) {
	current := &t.labels[node]
	for _, arc := range s.region.GetArcs(node) {
		if s.deadEnds.isEntered(node, arc.Target) {
			if _, isApproach := slices.BinarySearch(approachNodes, arc.Target); !isApproach {
				continue
			}
		}
		costLimit := infiniteCost
		if known := &t.labels[arc.Target]; known.generation == t.generation {
			if known.isSettled {
				continue
			}
			costLimit = known.cost
		}
		if next, isUsable := s.extendLabel(current, newWholeSpan(s.region, arc.Edge), costLimit); isUsable {
			s.offerLabel(t, arc.Target, next)
		}
	}
}

func (s *search) offerLabel(t *tree, node uint32, next label) {
	if known := &t.labels[node]; known.generation == t.generation && known.cost <= next.cost {
		return
	}
	if s.lengthToTarget != nil && next.lengthM+s.lengthToTarget.getCost(node) > s.maxLengthM {
		return
	}
	next.generation = t.generation
	t.labels[node] = next
	key := next.cost
	if s.estimate != nil {
		key += s.estimate(node)
	}
	t.queue.push(node, key)
}

// extendTerminal is extendLabel for a source or a target, which is empty when its anchor is on a node.
func (s *search) extendTerminal(from *label, along span) (next label, isUsable bool) {
	if along.isEmpty() {
		return label{cost: from.cost, lengthM: from.lengthM, durationS: from.durationS, edge: along.edge}, true
	}
	return s.extendLabel(from, along, infiniteCost)
}

// extendLabel continues from along a span. isUsable is false if the span is above maxTier or
// the cost reaches costLimit even before the weather, which is the expensive part, is looked up.
func (s *search) extendLabel(from *label, along span, costLimit float32) (next label, isUsable bool) {
	edge := &s.region.Edges[along.edge.Index()]
	travelled := along
	if s.isBackward {
		travelled = along.reverse(edge)
	}
	rating := s.profile.rateSpan(s.region, edge, travelled)
	lengthM := along.getLengthM()
	costPerM := 1 + s.penaltyScale*rating.penalty
	limitCost := lengthM * s.penaltyScale * rating.limitPenalty
	if rating.tier > s.maxTier || from.cost+lengthM*costPerM+limitCost >= costLimit {
		return label{}, false
	}

	durationS := lengthM * rating.paceSPerM
	if s.penaltyScale > 0 {
		costPerM += s.penaltyScale * s.getWeatherPenalty(edge, travelled, s.getTimeS(from.durationS+durationS/2))
	}
	if s.avoided.contains(s.edgeMidpoints[along.edge.Index()]) {
		costPerM *= 1 + s.avoidancePenalty
	}
	return label{
		cost:    from.cost + lengthM*costPerM + limitCost,
		lengthM: from.lengthM + lengthM, durationS: from.durationS + durationS, edge: along.edge,
	}, true
}

// getTimeS converts a duration from the search's origin to a time after the departure.
func (s *search) getTimeS(durationS float32) float32 {
	if s.isBackward {
		return s.originS - durationS
	}
	return s.originS + durationS
}

// newNodeSource returns an empty span that ends at node, and newNodeTarget one that starts there.
func newNodeSource(r *region.Region, node uint32) span {
	source := newWholeSpan(r, r.GetArcs(node)[0].Edge.Reverse())
	source.startM = source.endM
	return source
}

func newNodeTarget(r *region.Region, node uint32) span {
	return span{edge: r.GetArcs(node)[0].Edge}
}

// findDirectPath returns the path between two anchors on one edge, which passes no node and so escapes run.
// It returns a nil path and an infinite cost if there is none.
func (s *search) findDirectPath(start, end anchor) (path, float32) {
	if start.edgeIndex == end.edgeIndex {
		direct := newSpanBetween(s.region, start.edgeIndex, start.offsetM, end.offsetM)
		if last, isUsable := s.extendTerminal(&label{}, direct); isUsable {
			return path{direct}, last.cost
		}
	}
	return nil, infiniteCost
}
