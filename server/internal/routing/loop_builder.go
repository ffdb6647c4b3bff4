package routing

import (
	"context"
	"math"
	"slices"
)

const (
	loopDirectionCount = 6
	// maxRadiusShare bounds the network distance to a waypoint, as a share of the loop's length.
	maxRadiusShare = 0.48
	// From this length, the outbound search is most of the work, so a smaller radius is tried first.
	// Its result stands if it is a full set of loops with at most maxInnerLoopDefect.
	minLongLoopDistanceM = 12_000
	innerRadiusShare     = 0.38
	maxInnerLoopDefect   = 0.05
	// maxWaypointCount bounds the work of choosing a waypoint, whatever the loop's length.
	maxWaypointCount = 4000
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
	outboundTree *tree
	waypoints    []waypoint
	// radiusShare is the network distance that outboundTree covers, as a share of the aim.
	radiusShare float32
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
	// Above the compliant tier, a loop with less excess matters more than an accurate one, so none is discarded.
	if maxTier == tierCompliant && aim.DistanceM >= minLongLoopDistanceM {
		loops, err := b.buildLoopsWithin(ctx, innerRadiusShare, waypointSeparationsDeg[:1])
		loops = slices.DeleteFunc(loops, func(l *loop) bool { return l.getDefect() > maxInnerLoopDefect })
		if err != nil || len(b.selectLoops(loops)) == maxCandidateCount {
			return loops, err
		}
	}
	return b.buildLoopsWithin(ctx, maxRadiusShare, waypointSeparationsDeg[:])
}

// buildLoopsWithin tries each of separationsDeg in turn, until one gives a good loop.
func (b *loopBuilder) buildLoopsWithin(ctx context.Context, radiusShare float32, separationsDeg []float32) ([]*loop, error) {
	b.radiusShare = radiusShare
	outbound := search{
		costModel: b.costModel, objective: b.objective, sources: b.origin.listExits(b.region),
		maxLengthM: radiusShare * float32(b.aim.DistanceM),
	}
	if _, _, err := outbound.run(ctx, b.outboundTree); err != nil {
		return nil, err
	}
	b.collectWaypoints()
	if len(b.waypoints) == 0 {
		return nil, nil
	}

	var loops []*loop
	for _, separationDeg := range separationsDeg {
		found, err := b.buildLoopsInAllDirections(ctx, separationDeg)
		if err != nil {
			return nil, err
		}
		loops = append(loops, slices.DeleteFunc(found, (*loop).isBeyondLimits)...)
		if slices.ContainsFunc(loops, func(l *loop) bool { return l.getDefect() <= goodLoopDefect }) {
			break
		}
	}
	return loops, nil
}

func (b *loopBuilder) buildLoopsInAllDirections(ctx context.Context, separationDeg float32) ([]*loop, error) {
	var loops [loopDirectionCount][]*loop
	err := runTasks(loopDirectionCount, func(index int) (err error) {
		direction := loopDirection{builder: b, costModel: b.clone(), legTree: b.acquireTree(), triedNodePairs: map[[2]uint32]bool{}}
		defer b.releaseTree(direction.legTree)
		loops[index], err = direction.buildLoops(ctx, float32(index)*360/loopDirectionCount, separationDeg)
		return err
	})
	return slices.Concat(loops[:]...), err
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
