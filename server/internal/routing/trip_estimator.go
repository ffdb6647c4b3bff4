package routing

import "context"

const (
	// The backward search expects each remaining metre to have this share of the shortest route's penalties.
	// That is not a strict lower bound: it visits less than half the nodes for routes that cost about 1% more.
	expectedPenaltyShare = 0.5
	// Penalties even out over a long trip, so both shares grow by up to this much between the two lengths.
	longTripExtraShare                = 0.2
	shortTripLengthM, longTripLengthM = 2500, 5000
	// Senior and Stroller have an exact bound on their other penalties, so only the weather is an expectation.
	expectedWeatherShare = 0.7
	// Length bounds are about this much below the real length.
	lengthBoundFactor = 1.05
)

// tripEstimator estimates the remaining cost of a trip from one backward search, which all forward searches then reuse.
// The backward search has to assume when each edge is reached; a forward search knows, and corrects the route for it.
type tripEstimator struct {
	tree *tree
	// bestCost is the cost of the best route, and costPerM that cost per metre of the shortest route.
	bestCost, costPerM float32
	estimateToStart    func(node uint32) float32
	lengthToEnd        *bound
}

func (t *tripPlanner) newEstimator(ctx context.Context) (*tripEstimator, error) {
	backward := search{
		costModel: t.costModel, objective: objective{maxTier: t.tier, penaltyScale: 1}, estimate: t.newEstimateToStart(),
		sources: t.end.listExits(t.region), targets: t.start.listEntries(t.region),
		isBackward: true, originS: t.shortest.durationS,
	}
	found, bestCost, err := backward.run(ctx, t.backwardTree)
	if err != nil {
		return nil, err
	}
	if found == nil { // The only route stays on one edge.
		bestCost = t.shortest.comfortCost
	}
	return &tripEstimator{
		tree: t.backwardTree, bestCost: bestCost, costPerM: bestCost / t.shortest.lengthM,
		estimateToStart: backward.estimate, lengthToEnd: t.lengthLandmarks.newBound(t.end),
	}, nil
}

func (t *tripPlanner) newEstimateToStart() func(node uint32) float32 {
	lengthToStart := t.lengthLandmarks.newBound(t.start)
	extraShare := longTripExtraShare * clamp((t.shortest.lengthM-shortTripLengthM)/(longTripLengthM-shortTripLengthM), 0, 1)
	if !t.profile.hasStrictLimits() {
		costPerM := 1 + (expectedPenaltyShare+extraShare)*(t.shortest.comfortCost/t.shortest.lengthM-1)
		return func(node uint32) float32 { return costPerM * lengthToStart.getCost(node) }
	}
	fixedCostToStart := t.accessibleLandmarks.newBound(t.start)
	weatherCostPerM := (expectedWeatherShare + extraShare) * t.shortest.weatherCost / t.shortest.lengthM
	return func(node uint32) float32 {
		return fixedCostToStart.getCost(node) + weatherCostPerM*lengthToStart.getCost(node)
	}
}

// newEstimate returns the remaining cost under penaltyScale, multiplied by factor.
func (e *tripEstimator) newEstimate(penaltyScale, factor float32) func(node uint32) float32 {
	return func(node uint32) float32 {
		lengthM := e.lengthToEnd.getCost(node)
		return factor * (penaltyScale*e.estimateFullCost(node, lengthM) + (1-penaltyScale)*lengthBoundFactor*lengthM)
	}
}

func (e *tripEstimator) estimateFullCost(node uint32, lengthM float32) float32 {
	if l := e.tree.findSettledLabel(node); l != nil {
		return l.cost
	}
	// The backward search would have settled the node if a route through it were cheaper than the best one.
	return max(e.bestCost-e.estimateToStart(node), e.costPerM*lengthM)
}
