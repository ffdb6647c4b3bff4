package routing

import (
	"context"
	"slices"
)

const (
	maxLoopAttemptCount = 4
	// When an attempt gives no new loop, the next one turns by this angle.
	retryTurnDeg = 20
	// The network distance to a waypoint, as a share of the loop's length.
	initialRadiusShare = 0.32
	minRadiusShare     = 0.1
	// A cycle shorter than this share of the loop is a spur.
	maxSpurShare = 0.2
	// retracePenalty applies to the streets that earlier legs of a loop have used.
	retracePenalty = 3
	// Loops need no optimal legs, so a leg is expected to cost this much more per metre than the way out, which it avoids.
	legEstimateFactor = 1.15
)

// loopDirection holds the state of the attempts in one direction. Directions run concurrently and only read builder.
type loopDirection struct {
	*costModel
	builder        *loopBuilder
	legTree        *tree
	triedNodePairs map[[2]uint32]bool
}

// buildLoops builds a loop in one direction, measures it, and rescales it until it meets the target.
func (d *loopDirection) buildLoops(ctx context.Context, bearingDeg, separationDeg float32) ([]*loop, error) {
	var loops []*loop
	radiusShare := float32(initialRadiusShare)
	for range maxLoopAttemptCount {
		radiusM := radiusShare * float32(d.builder.aim.DistanceM)
		first := d.builder.selectWaypoint(bearingDeg, radiusM)
		l, err := d.buildLoop(ctx, first, d.builder.selectWaypoint(first.bearingDeg+separationDeg, radiusM))
		if err != nil {
			return nil, err
		}
		if l == nil {
			bearingDeg += retryTurnDeg
			continue
		}
		loops = append(loops, l)
		ratio := d.builder.aim.getRatio(l.candidate)
		if abs(ratio-1) <= goodLoopError {
			break
		}
		radiusShare = clamp(radiusShare/ratio, minRadiusShare, d.builder.radiusShare)
	}
	return loops, nil
}

// buildLoop connects the origin, first and second. It returns nil if they were tried before or form no loop.
func (d *loopDirection) buildLoop(ctx context.Context, first, second waypoint) (*loop, error) {
	nodePair := [2]uint32{first.node, second.node}
	if d.triedNodePairs[nodePair] {
		return nil, nil
	}
	d.triedNodePairs[nodePair] = true

	costPerM := min(first.costPerM, second.costPerM)
	lengthToSecond := d.lengthLandmarks.newNodeBound(second.node)
	p, err := d.appendLeg(ctx, d.builder.outboundTree.tracePath(d.region, first.node), []span{newNodeTarget(d.region, second.node)},
		func(node uint32) float32 { return legEstimateFactor * costPerM * lengthToSecond.getCost(node) })
	if p == nil {
		return nil, err
	}
	p, err = d.appendLeg(ctx, p[:len(p)-1], d.builder.origin.listEntries(d.region), d.newReturnEstimate(costPerM))
	if p == nil {
		return nil, err
	}

	p = removeSpurs(d.region, p, maxSpurShare*min(float32(d.builder.aim.DistanceM), p.measureLengthM()))
	lengthM, retracedM := p.measureLengthM(), measureRetracedM(p)
	if retracedM >= maxRetracedShare*lengthM {
		return nil, nil
	}
	c := d.newCandidate(p)
	return &loop{candidate: c, targetRatio: d.builder.target.getRatio(c), retracedShare: retracedM / lengthM}, nil
}

// appendLeg extends p to one of targets, avoiding the streets that p has used. It returns nil if none is reachable.
func (d *loopDirection) appendLeg(ctx context.Context, p path, targets []span, estimate func(node uint32) float32) (path, error) {
	leg := search{
		costModel: d.costModel, objective: d.builder.objective, estimate: estimate,
		sources: []span{newNodeSource(d.region, getHeadNode(d.region, p[len(p)-1].edge))}, targets: targets,
		maxLengthM: float32(d.builder.aim.DistanceM), originS: d.measurePath(p).durationS,
		avoided: footprints{d.newPathFootprint(p)}, avoidancePenalty: retracePenalty,
	}
	found, _, err := leg.run(ctx, d.legTree)
	if found == nil {
		return nil, err
	}
	return slices.Concat(p, found[1:]), nil
}

// newReturnEstimate uses the outbound cost of a node as its cost of returning, which differs only by time and one-way rules.
func (d *loopDirection) newReturnEstimate(costPerM float32) func(node uint32) float32 {
	lengthToOrigin := d.lengthLandmarks.newBound(d.builder.origin)
	return func(node uint32) float32 {
		if l := d.builder.outboundTree.findSettledLabel(node); l != nil {
			return legEstimateFactor * l.cost
		}
		return legEstimateFactor * costPerM * lengthToOrigin.getCost(node)
	}
}
