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
	// Above this share a route is an out-and-back, not a loop.
	maxRetracedShare = 0.45
	// A loop is offered only if its defects are at most this much worse than those of the best loop.
	maxExtraDefect = 0.12
	// When a target has no loop at all, the nearest length is searched by multiplying it by this factor.
	loopGrowthFactor = 2.5
)

// LoopTarget is the length of a loop. Exactly one field is positive.
type LoopTarget struct {
	DistanceM, DurationS float64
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

	builder := &loopBuilder{costModel: model, origin: origin, target: target, outboundTree: r.acquireTree(), legTree: r.acquireTree()}
	defer r.releaseTree(builder.outboundTree)
	defer r.releaseTree(builder.legTree)
	var missed []*loop
	for maxTier := range model.profile.highestTier + 1 {
		loops, err := builder.buildLoops(ctx, maxTier)
		if err != nil {
			return Plan{}, err
		}
		if candidates := r.selectLoops(loops); len(candidates) > 0 {
			return model.describeCandidates(candidates), nil
		}
		missed = append(missed, loops...)
	}
	return Plan{}, builder.explainMissedTarget(ctx, point, missed)
}

// explainMissedTarget returns a LoopLengthError with the length of the nearest loop, if there is one.
func (b *loopBuilder) explainMissedTarget(ctx context.Context, point geo.Point, missed []*loop) error {
	targetM := b.target.DistanceM
	for {
		missed = slices.DeleteFunc(missed, func(l *loop) bool {
			return l.lengthM < MinLoopDistanceM*(1-maxLoopError) || l.lengthM > MaxLoopDistanceM*(1+maxLoopError)
		})
		if len(missed) > 0 {
			nearest := slices.MinFunc(missed, func(a, b *loop) int {
				return cmp.Compare(abs(float64(a.lengthM)-targetM), abs(float64(b.lengthM)-targetM))
			})
			return &LoopLengthError{NearestDistanceM: clamp(float64(nearest.lengthM), MinLoopDistanceM, MaxLoopDistanceM)}
		}
		if b.target.DistanceM >= MaxLoopDistanceM {
			return b.explainMissingLoop(point, b.profile)
		}
		b.target = LoopTarget{DistanceM: min(b.target.DistanceM*loopGrowthFactor, MaxLoopDistanceM)}
		var err error
		if missed, err = b.buildLoops(ctx, b.profile.highestTier); err != nil {
			return err
		}
	}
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

// getDefect adds up how far l is from a loop of the right length that never retraces itself.
func (l *loop) getDefect() float32 {
	return 2*max(l.getTargetError()-goodLoopError, 0) + l.retracedShare
}

// getRank is lower for better loops.
func (l *loop) getRank() float32 {
	return (l.comfortCost + l.limitCost) / l.lengthM * (1 + 2*l.getDefect())
}

// selectLoops returns the best distinct loops among those within maxLoopError of the target.
func (r *Router) selectLoops(loops []*loop) []*candidate {
	loops = slices.DeleteFunc(slices.Clone(loops), func(l *loop) bool { return l.getTargetError() > maxLoopError })
	slices.SortStableFunc(loops, func(a, b *loop) int { return cmp.Compare(a.getRank(), b.getRank()) })
	var selected []*candidate
	for _, l := range loops {
		if len(selected) < maxCandidateCount && l.getDefect() <= loops[0].getDefect()+maxExtraDefect &&
			l.hasSimilarExcess(loops[0].candidate) && r.isDistinct(l.candidate, selected) {
			selected = append(selected, l.candidate)
		}
	}
	return selected
}

// removeSpurs cuts out every U-turn, and every detour under maxSpurLengthM that returns to the node where it left.
func removeSpurs(r *region.Region, p path, maxSpurLengthM float32) path {
	result := make(path, 0, len(p))
	// arrivalIndexes maps a node to the index of the span in result that last arrived at it.
	arrivalIndexes := make(map[uint32]int, len(p))
	for _, s := range p[:len(p)-1] {
		node := getHeadNode(r, s.edge)
		if index, isVisited := arrivalIndexes[node]; isVisited && index < len(result) && getHeadNode(r, result[index].edge) == node {
			spur := result[index+1:]
			isUTurn := len(spur) == 1 && spur[0].edge == s.edge.Reverse()
			if isUTurn || s.getLengthM()+spur.measureLengthM() < maxSpurLengthM {
				result = result[:index+1]
				continue
			}
		}
		arrivalIndexes[node] = len(result)
		result = append(result, s)
	}
	return append(result, p[len(p)-1])
}

// measureRetracedM returns the length of p that lies on ways it has already travelled.
func measureRetracedM(p path) float32 {
	var retracedM float32
	firstSpans := make(map[uint32]span, len(p))
	for _, s := range p {
		first, isTravelled := firstSpans[s.edge.Index()]
		switch {
		case s.isEmpty():
		case !isTravelled:
			firstSpans[s.edge.Index()] = s
		case first.edge != s.edge || s.endM > first.startM:
			// A loop that returns from the other end of its first edge continues that edge and does not retrace it.
			retracedM += min(s.getLengthM(), first.getLengthM())
		}
	}
	return retracedM
}
