package routing

import "sync"

const (
	maxCandidateCount = 3
	// Candidates share less than this much of their length.
	maxSharedShare = 0.7
	// sameStreetRadiusM makes the opposite sidewalk count as the same way.
	sameStreetRadiusM = 24
)

// candidate is a path with what is needed to compare it with others.
type candidate struct {
	pathTotals
	path path
	// footprint is nil until getFootprint is called.
	footprint *footprint
	// waitForRoute is nil until startDescribing is called.
	waitForRoute func() Route
}

func (m *costModel) newCandidate(p path) *candidate {
	return &candidate{pathTotals: m.measurePath(p), path: p}
}

// startDescribing builds the route of c on another goroutine, so that it overlaps the remaining searches.
func (m *costModel) startDescribing(c *candidate) {
	if c.waitForRoute != nil {
		return
	}
	model := m.clone()
	waitForRoute := sync.OnceValue(func() Route { return model.describePath(c.path) })
	c.waitForRoute = waitForRoute
	go func() {
		// OnceValue repeats a panic in every caller, so the request's goroutine reports it and the replica survives.
		defer func() { _ = recover() }()
		waitForRoute()
	}()
}

func (r *Router) getFootprint(c *candidate) *footprint {
	if c.footprint == nil {
		c.footprint = r.newPathFootprint(c.path)
	}
	return c.footprint
}

func (r *Router) newPathFootprint(p path) *footprint {
	return newFootprint(p.collectPoints(r.region), sameStreetRadiusM, sameStreetRadiusM/2)
}

// isDistinct reports whether c is no near copy of any of others.
func (r *Router) isDistinct(c *candidate, others []*candidate) bool {
	for _, other := range others {
		if max(r.measureSharedShare(c, other), r.measureSharedShare(other, c)) >= maxSharedShare {
			return false
		}
	}
	return true
}

// measureSharedShare returns the share of the length of c that runs along other.
func (r *Router) measureSharedShare(c, other *candidate) float32 {
	var sharedM float32
	area := r.getFootprint(other)
	for i, s := range c.path {
		// All candidates meet at their ends, where a span is partial and its edge's midpoint can be off the route.
		if i == 0 || i == len(c.path)-1 || area.contains(r.edgeMidpoints[s.edge.Index()]) {
			sharedM += s.getLengthM()
		}
	}
	return sharedM / c.lengthM
}

// hasSimilarExcess reports whether c exceeds the persona's strict limits by about as little as best does.
func (c *candidate) hasSimilarExcess(best *candidate) bool {
	const tolerance = 1.15
	return c.limitCost <= best.limitCost*tolerance
}
