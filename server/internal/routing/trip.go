package routing

import (
	"context"
	"fmt"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/region"
)

const (
	// maxDetourFactor bounds a candidate by the shortest route. It is just under 1.3 to survive rounding to metres.
	maxDetourFactor = 1.295
	// maxForcedDetourFactor applies instead when the persona's limits force a detour beyond maxDetourFactor.
	maxForcedDetourFactor = 1.15
)

var (
	// When the most comfortable route is too long, the search repeats with its penalties scaled down.
	comfortScales = [...]float32{1, 0.3, 0.08}
	// An alternative that is too similar is searched again with the next penalty.
	avoidancePenalties = [...]float32{0.5, 1.5}
)

var (
	GuideGreed     float32 = 0.5
	AlternateGreed float32 = 1.15
)

// PlanTrip returns up to three comfortable routes from start to end, and the shortest route for comparison.
func (r *Router) PlanTrip(ctx context.Context, start, end geo.LatLng, outing Outing) (Plan, error) {
	if err := CheckTripDistance(start, end); err != nil {
		return Plan{}, err
	}
	planner := &tripPlanner{costModel: r.newCostModel(outing, start)}
	if err := planner.snapEnds(r.region.Projection.Project(start), r.region.Projection.Project(end)); err != nil {
		return Plan{}, err
	}
	planner.forwardTree, planner.guideTree = r.acquireTree(), r.acquireTree()
	defer r.releaseTree(planner.forwardTree)
	defer r.releaseTree(planner.guideTree)

	if err := planner.findShortest(ctx); err != nil {
		return Plan{}, err
	}
	candidates, err := planner.findCandidates(ctx)
	if err != nil {
		return Plan{}, err
	}
	plan := planner.describeCandidates(candidates)
	shortest := planner.describePath(planner.shortest.path)
	plan.Shortest = &shortest
	return plan, nil
}

// CheckTripDistance rejects a trip whose straight distance is already too long.
func CheckTripDistance(start, end geo.LatLng) error {
	if distanceM := start.DistanceM(end); distanceM > MaxTripDistanceM {
		return fmt.Errorf("%w: start and end are %.0f m apart, the maximum is %d m", ErrDistanceTooLong, distanceM, MaxTripDistanceM)
	}
	return nil
}

// tripPlanner holds the state of one A-to-B request.
type tripPlanner struct {
	*costModel
	start, end anchor
	// tier is the lowest at which start and end are connected.
	tier     tier
	shortest *candidate
	// guideTree holds a backward search, whose costs to the end direct the forward searches in forwardTree.
	forwardTree, guideTree *tree
}

func (t *tripPlanner) snapEnds(startPoint, endPoint geo.Point) error {
	var isFound bool
	if t.start, t.end, isFound = t.snapPair(startPoint, endPoint, t.profile); isFound {
		t.tier = t.findLowestTier(t.start, t.end, t.profile)
		return nil
	}
	if !t.isCovered(startPoint) {
		return ErrStartOutsideCoverage
	}
	if !t.isCovered(endPoint) {
		return ErrEndOutsideCoverage
	}
	if t.profile.persona == region.Stroller {
		if _, _, isWalkable := t.snapPair(startPoint, endPoint, &profiles[region.Walker]); isWalkable {
			return ErrNoStepFreeRoute
		}
	}
	return ErrNoRoute
}

// findShortest finds the shortest route that the persona may use: any grade, but steps only if there is no other way.
func (t *tripPlanner) findShortest(ctx context.Context) (err error) {
	if t.start.point.DistanceM(t.end.point) < MinTripDistanceM {
		return ErrEndpointsTooClose
	}
	if t.shortest, err = t.findExactly(ctx, objective{maxTier: max(t.tier, tierOverGradeCap)}); err != nil {
		return err
	}
	if t.shortest.lengthM > MaxTripDistanceM {
		return fmt.Errorf("%w: the shortest route is %.0f m, the maximum is %d m", ErrDistanceTooLong, t.shortest.lengthM, MaxTripDistanceM)
	}
	return nil
}

func (t *tripPlanner) findExactly(ctx context.Context, goal objective) (*candidate, error) {
	c, err := t.findCandidate(ctx, &search{objective: goal, estimate: t.newStraightEstimate(t.end.point, 1)})
	return c, err
}

// findCandidate runs s forward from start to end.
func (t *tripPlanner) findCandidate(ctx context.Context, s *search) (*candidate, error) {
	s.costModel, s.sources, s.targets = t.costModel, t.start.listExits(t.region), t.end.listEntries(t.region)
	best, cost, err := s.run(ctx, t.forwardTree)
	if err != nil {
		return nil, err
	}
	if direct, directCost := s.findDirectPath(t.start, t.end); direct != nil && directCost <= cost {
		best = direct
	}
	if best == nil {
		return nil, ErrNoRoute
	}
	return t.newCandidate(best), nil
}

func (t *tripPlanner) findCandidates(ctx context.Context) ([]*candidate, error) {
	// baseline is the shortest route with the least excess over the persona's limits.
	baseline := t.shortest
	maxLengthM := maxDetourFactor * t.shortest.lengthM
	for _, scale := range comfortScales {
		goal := objective{maxTier: t.tier, comfortScale: scale, limitScale: 1}
		estimate, err := t.buildGuide(ctx, goal)
		if err != nil {
			return nil, err
		}
		best, err := t.findCandidate(ctx, &search{objective: goal, estimate: estimate})
		if err != nil {
			return nil, err
		}
		if best.lengthM > maxLengthM && baseline == t.shortest && t.shortest.limitCost > 0 {
			if baseline, err = t.findExactly(ctx, objective{maxTier: t.tier, limitScale: 1}); err != nil {
				return nil, err
			}
			if baseline.lengthM > maxLengthM {
				maxLengthM = maxForcedDetourFactor * baseline.lengthM
			}
		}
		if best.lengthM <= maxLengthM {
			return t.addAlternatives(ctx, best, goal, estimate, maxLengthM)
		}
	}
	return []*candidate{baseline}, nil
}

// buildGuide searches backward from the end and returns its costs as an estimate for forward searches.
// The backward search has to guess when each edge is reached; the forward searches then know.
func (t *tripPlanner) buildGuide(ctx context.Context, goal objective) (func(node uint32) float32, error) {
	straightM := float32(t.start.point.DistanceM(t.end.point))
	meanPenalty := goal.comfortScale * (t.shortest.comfortCost/t.shortest.lengthM - 1)
	estimateToStart := t.newStraightEstimate(t.start.point, 1+GuideGreed*meanPenalty)
	backward := search{
		costModel: t.costModel, objective: goal, estimate: estimateToStart, isBackward: true, originS: t.shortest.durationS,
		sources: t.end.listExits(t.region), targets: t.start.listEntries(t.region),
	}
	found, cost, err := backward.run(ctx, t.guideTree)
	if found == nil {
		return t.newStraightEstimate(t.end.point, 1), err
	}
	estimateToEnd := t.newStraightEstimate(t.end.point, cost/straightM)
	return func(node uint32) float32 {
		if l := t.guideTree.findSettledLabel(node); l != nil {
			return l.cost
		}
		// The backward search would have settled the node if a route through it were cheaper than the best one.
		return max(cost-estimateToStart(node), estimateToEnd(node))
	}, nil
}

// addAlternatives searches again with a penalty on the streets of the candidates found so far.
func (t *tripPlanner) addAlternatives(
	ctx context.Context, best *candidate, goal objective, estimate func(node uint32) float32, maxLengthM float32,
) ([]*candidate, error) {
	candidates, avoided := []*candidate{best}, footprints{best.footprint}
	greedyEstimate := func(node uint32) float32 { return AlternateGreed * estimate(node) }
	for penaltyIndex := 0; len(candidates) < maxCandidateCount && penaltyIndex < len(avoidancePenalties); {
		next, err := t.findCandidate(ctx, &search{
			objective: goal, estimate: greedyEstimate, avoided: avoided, avoidancePenalty: avoidancePenalties[penaltyIndex],
		})
		switch {
		case err != nil:
			return nil, err
		case next.lengthM > maxLengthM || !next.hasSimilarExcess(best):
			return candidates, nil
		case t.isDistinct(next, candidates):
			candidates, avoided = append(candidates, next), append(avoided, next.footprint)
		default:
			penaltyIndex++
		}
	}
	return candidates, nil
}

func (r *Router) newStraightEstimate(target geo.Point, costPerM float32) func(node uint32) float32 {
	nodes := r.region.Nodes
	return func(node uint32) float32 { return costPerM * float32(nodes[node].Position.DistanceM(target)) }
}
