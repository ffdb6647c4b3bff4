package routing

import (
	"context"
	"math"
	"slices"
)

const (
	loopDirectionCount = 6
	// maxWaypointCount bounds the work of choosing a waypoint, whatever the loop's length.
	maxWaypointCount = 4000
	// A waypoint is chosen by its relative distance error, plus these weights for its bearing error and its cost per metre.
	bearingErrorWeightPerDeg = 0.004
	waypointCostWeight       = 0.15
)

// triangle is the shape of a loop through the origin and two waypoints.
type triangle struct {
	// separationDeg is the angle between the waypoints, as seen from the origin.
	separationDeg float32
	// maxRadiusShare bounds the network distance to a waypoint, as a share of the loop's length.
	maxRadiusShare float32
}

// Narrow and wide triangles suit valleys and shores, and are tried only when the regular one gives no good loop.
// The regular one has its waypoints at about a third of the length, so its outbound search covers a smaller area.
var triangles = [...]triangle{{60, 0.38}, {20, 0.48}, {130, 0.48}}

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
	var loops []*loop
	var searchedRadiusShare float32
	for _, shape := range triangles {
		if shape.maxRadiusShare > searchedRadiusShare {
			if err := b.searchWaypoints(ctx, shape.maxRadiusShare*float32(aim.DistanceM)); err != nil {
				return nil, err
			}
			searchedRadiusShare = shape.maxRadiusShare
		}
		found, err := b.buildLoopsInAllDirections(ctx, shape)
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

func (b *loopBuilder) buildLoopsInAllDirections(ctx context.Context, shape triangle) ([]*loop, error) {
	if len(b.waypoints) == 0 {
		return nil, nil
	}
	var loops [loopDirectionCount][]*loop
	err := runTasks(loopDirectionCount, func(index int) (err error) {
		direction := loopDirection{builder: b, costModel: b.clone(), legTree: b.acquireTree(), triedNodePairs: map[[2]uint32]bool{}}
		defer b.releaseTree(direction.legTree)
		loops[index], err = direction.buildLoops(ctx, float32(index)*360/loopDirectionCount, shape)
		return err
	})
	return slices.Concat(loops[:]...), err
}

// searchWaypoints fills outboundTree and waypoints up to the network distance radiusM.
func (b *loopBuilder) searchWaypoints(ctx context.Context, radiusM float32) error {
	outbound := search{costModel: b.costModel, objective: b.objective, sources: b.origin.listExits(b.region), maxLengthM: radiusM}
	if _, _, err := outbound.run(ctx, b.outboundTree); err != nil {
		return err
	}
	b.collectWaypoints()
	return nil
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
