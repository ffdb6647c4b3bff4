package routing

import (
	"cmp"
	"context"
	"fmt"
	"math"
	"slices"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/region"
)

const (
	// maxLoopError is just under 15% to survive rounding to metres.
	maxLoopError = 0.148
	// A loop this close to the target needs no further attempt.
	goodLoopError = 0.03
	// A loop with at most this defect makes other shapes unnecessary.
	goodLoopDefect = 0.15
	// Above this share a route is an out-and-back, not a loop.
	maxRetracedShare = 0.45
	// A loop is offered only if its defects are at most this much worse than those of the best loop.
	maxExtraDefect = 0.12
	// maxNearAimFactor is the last of fallbackAimFactors that is tried once any loop is known.
	maxNearAimFactor     = 1.6
	maxConfirmationCount = 3
)

// When the target is missed, the search aims at these multiples of it. The first two often hit it after all,
// in networks too sparse for rescaling to converge. The rest look for any length to offer.
var fallbackAimFactors = [...]float64{0.6, maxNearAimFactor, 4, 10, 25}

// LoopTarget is the length of a loop. Exactly one field is positive.
type LoopTarget struct {
	DistanceM, DurationS float64
}

// getRatio returns the distance or the duration of c divided by the target's.
func (t LoopTarget) getRatio(c *candidate) float32 {
	if t.DurationS > 0 {
		return c.durationS / float32(t.DurationS)
	}
	return c.lengthM / float32(t.DistanceM)
}

// LoopLengthError reports that no loop is within 15% of the target.
type LoopLengthError struct {
	NearestDistanceM float64
}

func (e *LoopLengthError) Error() string {
	return fmt.Sprintf("no loop is within 15%% of the target; the nearest is %.0f m", e.NearestDistanceM)
}

// PlanLoop returns up to three comfortable loops that start and end at start.
func (r *Router) PlanLoop(ctx context.Context, start geo.LatLng, target LoopTarget, outing Outing) (Plan, error) {
	model := r.newCostModel(outing, start)
	if target.DurationS > 0 {
		target.DistanceM = math.Round(target.DurationS / float64(model.profile.getFlatPaceSPerM()))
	}
	if target.DistanceM < MinLoopDistanceM {
		return Plan{}, fmt.Errorf("%w: the target is %.0f m, the minimum is %d m", ErrDistanceTooShort, target.DistanceM, MinLoopDistanceM)
	}
	if target.DistanceM > MaxLoopDistanceM {
		return Plan{}, fmt.Errorf("%w: the target is %.0f m, the maximum is %d m", ErrDistanceTooLong, target.DistanceM, MaxLoopDistanceM)
	}
	point := r.region.Projection.Project(start)
	origin, isFound := r.snapToOpenComponent(point, model.profile)
	if !isFound {
		return Plan{}, r.explainMissingLoop(point, model.profile)
	}

	builder := &loopBuilder{costModel: model, origin: origin, target: target, outboundTree: r.acquireTree()}
	defer r.releaseTree(builder.outboundTree)
	loops, err := builder.findLoops(ctx)
	if err != nil {
		return Plan{}, err
	}
	if candidates := r.selectLoops(loops); len(candidates) > 0 {
		return model.describeCandidates(candidates), nil
	}
	if len(loops) == 0 {
		return Plan{}, r.explainMissingLoop(point, model.profile)
	}
	nearestM, err := builder.findNearestDistanceM(ctx, loops)
	if err != nil {
		return Plan{}, err
	}
	return Plan{}, &LoopLengthError{NearestDistanceM: nearestM}
}

// findNearestDistanceM returns the length of the loop in missed that is nearest to the target. The waypoints depend on the
// target, so a request for that length can miss the loop again; a length that is confirmed to succeed takes precedence.
func (b *loopBuilder) findNearestDistanceM(ctx context.Context, missed []*loop) (float64, error) {
	slices.SortStableFunc(missed, func(a, b *loop) int { return cmp.Compare(a.getTargetError(), b.getTargetError()) })
	distancesM := make([]float64, len(missed))
	for i, l := range missed {
		distancesM[i] = clamp(math.Round(float64(l.lengthM)), MinLoopDistanceM, MaxLoopDistanceM)
	}
	distancesM = slices.Compact(distancesM)
	for _, distanceM := range distancesM[:min(len(distancesM), maxConfirmationCount)] {
		b.target = LoopTarget{DistanceM: distanceM}
		if loops, err := b.findLoops(ctx); err != nil || slices.ContainsFunc(loops, (*loop).meetsTarget) {
			return distanceM, err
		}
	}
	return distancesM[0], nil
}

// findLoops returns the loops of the lowest tier that meets the target, or else all loops that it came across.
func (b *loopBuilder) findLoops(ctx context.Context) ([]*loop, error) {
	var missed []*loop
	for maxTier := range b.profile.highestTier + 1 {
		loops, err := b.buildLoops(ctx, maxTier, b.target)
		if err != nil || slices.ContainsFunc(loops, (*loop).meetsTarget) {
			return loops, err
		}
		missed = append(missed, loops...)
	}
	for _, factor := range fallbackAimFactors {
		if factor > maxNearAimFactor && len(missed) > 0 {
			break
		}
		aim := LoopTarget{DistanceM: min(factor*b.target.DistanceM, MaxLoopDistanceM)}
		loops, err := b.buildLoops(ctx, b.profile.highestTier, aim)
		if err != nil {
			return nil, err
		}
		missed = append(missed, loops...)
	}
	return missed, nil
}

func (r *Router) explainMissingLoop(point geo.Point, p *profile) error {
	if !r.isCovered(point) {
		return ErrStartOutsideCoverage
	}
	if p.persona == region.Stroller && !r.isOnOpenComponent(point, p) && r.isOnOpenComponent(point, &profiles[region.Walker]) {
		return ErrNoStepFreeRoute
	}
	return ErrNoRoute
}

func (r *Router) isOnOpenComponent(point geo.Point, p *profile) bool {
	a, isFound := r.snapToOpenComponent(point, p)
	return isFound && r.getTopComponents(p).isOpen[a.component]
}

// loop is a closed candidate.
type loop struct {
	*candidate
	// targetRatio is the loop's distance or duration divided by the target.
	targetRatio   float32
	retracedShare float32
}

func (l *loop) getTargetError() float32 { return abs(l.targetRatio - 1) }

func (l *loop) meetsTarget() bool { return l.getTargetError() <= maxLoopError }

// isBeyondLimits reports whether no valid target distance could be met by l.
func (l *loop) isBeyondLimits() bool {
	return l.lengthM < MinLoopDistanceM*(1-maxLoopError) || l.lengthM > MaxLoopDistanceM*(1+maxLoopError)
}

// getDefect adds up how far l is from a loop of the right length that never retraces itself.
func (l *loop) getDefect() float32 {
	return 2*max(l.getTargetError()-goodLoopError, 0) + l.retracedShare
}

// getRank is lower for better loops.
func (l *loop) getRank() float32 {
	return (l.comfortCost + l.limitCost) / l.lengthM * (1 + 2*l.getDefect())
}

// selectLoops returns the best distinct loops of the lowest tier among those within maxLoopError of the target.
func (r *Router) selectLoops(loops []*loop) []*candidate {
	loops = slices.DeleteFunc(slices.Clone(loops), func(l *loop) bool { return !l.meetsTarget() })
	// A search that allows a higher tier can come across a loop that the lower one missed.
	slices.SortStableFunc(loops, func(a, b *loop) int {
		return cmp.Or(cmp.Compare(a.tier, b.tier), cmp.Compare(a.getRank(), b.getRank()))
	})
	var selected []*candidate
	for _, l := range loops {
		if len(selected) < maxCandidateCount && l.tier == loops[0].tier && l.getDefect() <= loops[0].getDefect()+maxExtraDefect &&
			l.hasSimilarExcess(loops[0].candidate) && r.isDistinct(l.candidate, selected) {
			selected = append(selected, l.candidate)
		}
	}
	return selected
}
