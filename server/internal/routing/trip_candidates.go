package routing

import (
	"cmp"
	"context"
	"errors"
	"slices"
)

const (
	// maxDetourFactor bounds a candidate by the shortest route. It is just under 1.3 to survive rounding to metres.
	maxDetourFactor = 1.295
	// When the persona's limits force a longer detour, this factor bounds a candidate by the shortest such detour.
	maxForcedDetourFactor = 1.15
	// Alternatives weigh comfort less than the best route does, so that they offer a more direct way.
	alternativePenaltyScale = 0.25
	// Alternatives need not be optimal, and an estimate this much too high halves their search.
	alternativeEstimateFactor = 1.5
	// The last part of a route is not avoided: every alternative needs it, and the search would settle the whole area before accepting it.
	avoidedShare = 0.88
	// An alternative that would rank first by its score may cost this much more than the best route.
	maxOutrankingCostFactor = 1.06
	// Scores within this factor differ only by floating-point rounding.
	equalScoreFactor = 1.0001
)

var (
	// When the most comfortable route is too long, the search repeats with its penalties scaled down.
	penaltyScales = [...]float32{1, 0.3, 0.1, 0.035}
	// An alternative that is too similar is searched again with the next penalty.
	avoidancePenalties = [...]float32{0.7, 2}
)

func (t *tripPlanner) findCandidates(ctx context.Context) ([]*candidate, error) {
	estimator, err := t.newEstimator(ctx)
	if err != nil {
		return nil, err
	}
	best, maxLengthM, err := t.findBest(ctx, estimator)
	if err != nil {
		return nil, err
	}
	t.startDescribing(best)
	return t.addAlternatives(ctx, estimator, best, maxLengthM)
}

// findBest returns the most comfortable route that is not too long, and the length limit that applies.
func (t *tripPlanner) findBest(ctx context.Context, estimator *tripEstimator) (best *candidate, maxLengthM float32, err error) {
	maxLengthM = maxDetourFactor * t.shortest.lengthM
	// options run from the most comfortable to the most direct. The first has the least excess over the persona's limits.
	var options []*candidate
	for _, scale := range penaltyScales {
		next, err := t.findCandidate(ctx, &search{
			objective: objective{maxTier: t.tier, penaltyScale: scale}, estimate: estimator.newEstimate(scale, 1),
		})
		if err != nil {
			return nil, 0, err
		}
		if len(options) > 0 && !next.hasSimilarExcess(options[0]) {
			break
		}
		if next.lengthM <= maxLengthM {
			return next, maxLengthM, nil
		}
		options = append(options, next)
	}

	direct := t.shortest
	if t.tier == tierCompliant && direct.limitCost > 0 {
		if direct, err = t.findShortestWithin(ctx, tierCompliant); err != nil {
			return nil, 0, err
		}
	}
	if direct.hasSimilarExcess(options[0]) {
		options = append(options, direct)
	}
	if mostDirect := slices.MinFunc(options, compareLengths); mostDirect.lengthM > maxLengthM {
		maxLengthM = maxForcedDetourFactor * mostDirect.lengthM
	}
	return options[slices.IndexFunc(options, func(c *candidate) bool { return c.lengthM <= maxLengthM })], maxLengthM, nil
}

func compareLengths(a, b *candidate) int { return cmp.Compare(a.lengthM, b.lengthM) }

// addAlternatives searches again with a penalty on the streets of the routes found so far.
func (t *tripPlanner) addAlternatives(
	ctx context.Context, estimator *tripEstimator, best *candidate, maxLengthM float32,
) ([]*candidate, error) {
	candidates := []*candidate{best}
	s := search{
		objective:  objective{maxTier: t.tier, penaltyScale: alternativePenaltyScale},
		estimate:   estimator.newEstimate(alternativePenaltyScale, alternativeEstimateFactor),
		avoided:    footprints{t.newAvoidedFootprint(best)},
		maxLengthM: maxLengthM, lengthToTarget: estimator.lengthToEnd,
	}
	for penaltyIndex := 0; len(candidates) < maxCandidateCount && penaltyIndex < len(avoidancePenalties); {
		s.avoidancePenalty = avoidancePenalties[penaltyIndex]
		next, err := t.findCandidate(ctx, &s)
		switch {
		case errors.Is(err, ErrNoRoute):
			return candidates, nil
		case err != nil:
			return nil, err
		case next.lengthM > maxLengthM || !next.hasSimilarExcess(best):
			return candidates, nil
		case !t.isDistinct(next, candidates):
			penaltyIndex++
		case isNeedlessDetour(next, best):
			s.avoided = append(s.avoided, t.newAvoidedFootprint(next))
			penaltyIndex++
		default:
			t.startDescribing(next)
			candidates, s.avoided = append(candidates, next), append(s.avoided, t.newAvoidedFootprint(next))
		}
	}
	return candidates, nil
}

func (t *tripPlanner) newAvoidedFootprint(c *candidate) *footprint {
	spanCount := 0
	for lengthM := float32(0); lengthM < avoidedShare*c.lengthM; spanCount++ {
		lengthM += c.path[spanCount].getLengthM()
	}
	return t.newPathFootprint(c.path[:spanCount])
}

// isNeedlessDetour reports whether c would rank above best for a gain in score that is not worth its extra length.
func isNeedlessDetour(c, best *candidate) bool {
	return c.lengthM/c.comfortCost > equalScoreFactor*best.lengthM/best.comfortCost && c.comfortCost > maxOutrankingCostFactor*best.comfortCost
}
