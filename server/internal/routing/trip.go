package routing

import (
	"context"
	"fmt"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/region"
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
	planner.forwardTree, planner.backwardTree = r.acquireTree(), r.acquireTree()
	defer r.releaseTree(planner.forwardTree)
	defer r.releaseTree(planner.backwardTree)

	if err := planner.findShortest(ctx); err != nil {
		return Plan{}, err
	}
	planner.startDescribing(planner.shortest)
	candidates, err := planner.findCandidates(ctx)
	if err != nil {
		return Plan{}, err
	}
	plan := planner.describeCandidates(candidates)
	plan.Shortest = new(planner.shortest.waitForRoute())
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
	tier                      tier
	shortest                  *candidate
	forwardTree, backwardTree *tree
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

// getShortestTier returns the limits of the shortest route: any grade, but steps only if there is no other way.
func (t *tripPlanner) getShortestTier() tier { return max(t.tier, tierOverGradeCap) }

func (t *tripPlanner) findShortest(ctx context.Context) (err error) {
	if t.start.point.DistanceM(t.end.point) < MinTripDistanceM {
		return ErrEndpointsTooClose
	}
	if t.shortest, err = t.findShortestWithin(ctx, t.getShortestTier()); err != nil {
		return err
	}
	if t.shortest.lengthM > MaxTripDistanceM {
		return fmt.Errorf("%w: the shortest route is %.0f m, the maximum is %d m", ErrDistanceTooLong, t.shortest.lengthM, MaxTripDistanceM)
	}
	return nil
}

func (t *tripPlanner) findShortestWithin(ctx context.Context, maxTier tier) (*candidate, error) {
	return t.findCandidate(ctx, &search{objective: objective{maxTier: maxTier}, estimate: t.lengthLandmarks.newBound(t.end).getCost})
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
