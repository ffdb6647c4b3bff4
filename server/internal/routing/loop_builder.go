package routing

import (
	"context"
	"math"
	"slices"
)

const (
	loopDirectionCount  = 6
	maxLoopAttemptCount = 4
	// When an attempt gives no new loop, the next one turns by this angle.
	retryTurnDeg = 20
	// The network distance to a waypoint, as a share of the loop's length.
	initialRadiusShare = 0.32
	minRadiusShare     = 0.1
	maxRadiusShare     = 0.48
	// maxWaypointCount bounds the work of choosing a waypoint, whatever the loop's length.
	maxWaypointCount = 4000
	// A cycle shorter than this share of the loop is a spur.
	maxSpurShare = 0.2
	// retracePenalty applies to the streets that earlier legs of a loop have used.
	retracePenalty = 3
	// Loops need no optimal legs, so a leg is expected to cost this much more per metre than the way out, which it avoids.
	legEstimateFactor = 1.15
	// A waypoint is chosen by its relative distance error, plus these weights for its bearing error and its cost per metre.
	bearingErrorWeightPerDeg = 0.004
	waypointCostWeight       = 0.15
)

// A loop is a triangle of the origin and two waypoints, which are one of these angles apart as seen from the origin.
// Narrow and wide triangles suit valleys and shores, and are tried only when the regular one gives no good loop.
var waypointSeparationsDeg = [...]float32{60, 20, 130}

// loopBuilder holds the state of one loop request.
type loopBuilder struct {
	*costModel
	origin anchor
	// target is what the request asks for. aim differs from it only after the target has been missed.
	target, aim LoopTarget
	objective   objective
	// outboundTree holds the comfortable ways from the origin to all waypoints.
	outboundTree, legTree *tree
	waypoints             []waypoint
	triedNodePairs        map[[2]uint32]bool
}

// waypoint is a node that a loop can turn at.
type waypoint struct {
	node uint32
	// distanceM is the network distance from the origin, and costPerM the mean cost of that way.
	distanceM, costPerM float32
	bearingDeg          float32
	// costScore is the part of the waypoint's score that does not depend on the attempt.
	costScore float32
}

// buildLoops returns the loops of every attempt, whether or not they meet the target.
func (b *loopBuilder) buildLoops(ctx context.Context, maxTier tier, aim LoopTarget) ([]*loop, error) {
	b.aim, b.objective = aim, objective{maxTier: maxTier, penaltyScale: 1}
	outbound := search{
		costModel: b.costModel, objective: b.objective, sources: b.origin.listExits(b.region),
		maxLengthM: maxRadiusShare * float32(b.aim.DistanceM),
	}
	if _, _, err := outbound.run(ctx, b.outboundTree); err != nil {
		return nil, err
	}
	b.collectWaypoints()
	if len(b.waypoints) == 0 {
		return nil, nil
	}

	var loops []*loop
	b.triedNodePairs = make(map[[2]uint32]bool)
	for _, separationDeg := range waypointSeparationsDeg {
		for directionIndex := range loopDirectionCount {
			found, err := b.buildLoopsTowards(ctx, float32(directionIndex)*360/loopDirectionCount, separationDeg)
			if err != nil {
				return nil, err
			}
			loops = append(loops, slices.DeleteFunc(found, (*loop).isBeyondLimits)...)
		}
		if slices.ContainsFunc(loops, func(l *loop) bool { return l.getDefect() <= goodLoopDefect }) {
			break
		}
	}
	return loops, nil
}

// buildLoopsTowards builds a loop in one direction, measures it, and rescales it until it meets the target.
func (b *loopBuilder) buildLoopsTowards(ctx context.Context, bearingDeg, separationDeg float32) ([]*loop, error) {
	var loops []*loop
	radiusShare := float32(initialRadiusShare)
	for range maxLoopAttemptCount {
		radiusM := radiusShare * float32(b.aim.DistanceM)
		first := b.selectWaypoint(bearingDeg, radiusM)
		l, err := b.buildLoop(ctx, first, b.selectWaypoint(first.bearingDeg+separationDeg, radiusM))
		if err != nil {
			return nil, err
		}
		if l == nil {
			bearingDeg += retryTurnDeg
			continue
		}
		loops = append(loops, l)
		ratio := b.aim.getRatio(l.candidate)
		if abs(ratio-1) <= goodLoopError {
			break
		}
		radiusShare = clamp(radiusShare/ratio, minRadiusShare, maxRadiusShare)
	}
	return loops, nil
}

// collectWaypoints takes an even sample of the settled nodes, leaving out dead ends.
func (b *loopBuilder) collectWaypoints() {
	b.waypoints = b.waypoints[:0]
	nodes := b.outboundTree.settledNodes
	stride := len(nodes)/maxWaypointCount + 1
	for i := 0; i < len(nodes); i += stride {
		node := nodes[i]
		l, position := b.outboundTree.findSettledLabel(node), b.region.Nodes[node].Position
		if len(b.region.GetArcs(node)) < 2 || l.lengthM == 0 {
			continue
		}
		b.waypoints = append(b.waypoints, waypoint{
			node: node, distanceM: l.lengthM, bearingDeg: float32(b.origin.point.BearingDeg(position)),
			costPerM: l.cost / l.lengthM, costScore: waypointCostWeight * float32(math.Log(float64(l.cost/l.lengthM))),
		})
	}
}

func (b *loopBuilder) selectWaypoint(bearingDeg, radiusM float32) waypoint {
	bestIndex, bestScore := 0, infiniteCost
	for i, w := range b.waypoints {
		score := abs(w.distanceM/radiusM-1) + bearingErrorWeightPerDeg*measureTurnDeg(w.bearingDeg, bearingDeg) + w.costScore
		if score < bestScore {
			bestIndex, bestScore = i, score
		}
	}
	return b.waypoints[bestIndex]
}

// measureTurnDeg returns the angle from 0 to 180 between two bearings that are less than 540° apart.
func measureTurnDeg(fromDeg, toDeg float32) float32 {
	difference := abs(toDeg - fromDeg)
	if difference > 180 {
		return abs(difference - 360)
	}
	return difference
}

// buildLoop connects the origin, first and second. It returns nil if they were tried before or form no loop.
func (b *loopBuilder) buildLoop(ctx context.Context, first, second waypoint) (*loop, error) {
	nodePair := [2]uint32{first.node, second.node}
	if b.triedNodePairs[nodePair] {
		return nil, nil
	}
	b.triedNodePairs[nodePair] = true

	costPerM := min(first.costPerM, second.costPerM)
	lengthToSecond := b.lengthLandmarks.newNodeBound(second.node)
	p, err := b.appendLeg(ctx, b.outboundTree.tracePath(b.region, first.node), []span{newNodeTarget(b.region, second.node)},
		func(node uint32) float32 { return legEstimateFactor * costPerM * lengthToSecond.getCost(node) })
	if p == nil {
		return nil, err
	}
	p, err = b.appendLeg(ctx, p[:len(p)-1], b.origin.listEntries(b.region), b.newReturnEstimate(costPerM))
	if p == nil {
		return nil, err
	}

	p = removeSpurs(b.region, p, maxSpurShare*min(float32(b.aim.DistanceM), p.measureLengthM()))
	lengthM, retracedM := p.measureLengthM(), measureRetracedM(p)
	if retracedM >= maxRetracedShare*lengthM {
		return nil, nil
	}
	c := b.newCandidate(p)
	return &loop{candidate: c, targetRatio: b.target.getRatio(c), retracedShare: retracedM / lengthM}, nil
}

// appendLeg extends p to one of targets, avoiding the streets that p has used. It returns nil if none is reachable.
func (b *loopBuilder) appendLeg(ctx context.Context, p path, targets []span, estimate func(node uint32) float32) (path, error) {
	leg := search{
		costModel: b.costModel, objective: b.objective, estimate: estimate,
		sources: []span{newNodeSource(b.region, getHeadNode(b.region, p[len(p)-1].edge))}, targets: targets,
		maxLengthM: float32(b.aim.DistanceM), originS: b.measurePath(p).durationS,
		avoided: footprints{b.newPathFootprint(p)}, avoidancePenalty: retracePenalty,
	}
	found, _, err := leg.run(ctx, b.legTree)
	if found == nil {
		return nil, err
	}
	return slices.Concat(p, found[1:]), nil
}

// newReturnEstimate uses the outbound cost of a node as its cost of returning, which differs only by time and one-way rules.
func (b *loopBuilder) newReturnEstimate(costPerM float32) func(node uint32) float32 {
	lengthToOrigin := b.lengthLandmarks.newBound(b.origin)
	return func(node uint32) float32 {
		if l := b.outboundTree.findSettledLabel(node); l != nil {
			return legEstimateFactor * l.cost
		}
		return legEstimateFactor * costPerM * lengthToOrigin.getCost(node)
	}
}
