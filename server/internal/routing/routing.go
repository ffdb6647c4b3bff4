// Package routing plans and evaluates comfort-weighted routes on a region. It does no I/O.
//
// Costs are in metres: a metre of way costs 1 plus its penalties. docs/routing.md describes the model and the searches.
package routing

import (
	"errors"
	"fmt"
	"sync"
	"time"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/hugepage"
	"dapple.app/server/internal/region"
	"dapple.app/server/internal/weather"
)

// Limits on the length of a request.
const (
	MinTripDistanceM = 10
	MaxTripDistanceM = 50_000
	MinLoopDistanceM = 500
	MaxLoopDistanceM = 30_000
	// MaxPolylineLengthM leaves room for a candidate that is longer than the longest trip.
	MaxPolylineLengthM = 100_000
)

// Errors for requests that have no route.
var (
	ErrOutsideCoverage      = errors.New("outside the covered area")
	ErrStartOutsideCoverage = fmt.Errorf("start is %w", ErrOutsideCoverage)
	ErrEndOutsideCoverage   = fmt.Errorf("end is %w", ErrOutsideCoverage)
	ErrDistanceTooLong      = errors.New("distance is too long")
	ErrDistanceTooShort     = errors.New("distance is too short")
	ErrEndpointsTooClose    = fmt.Errorf("start and end are less than %d m apart", MinTripDistanceM)
	ErrNoRoute              = errors.New("no route is open to this persona")
	ErrNoStepFreeRoute      = errors.New("no step-free route exists")
	ErrRouteNotMatched      = errors.New("polyline does not follow ways that are open to this persona")
)

// Outing is who travels, when and in what weather.
type Outing struct {
	Persona     region.Persona
	DepartureAt time.Time
	// Forecast is nil when none is available.
	Forecast       *weather.Forecast
	SeasonOverride weather.Override
}

// Router answers routing queries on one region. It is safe for concurrent use.
type Router struct {
	region *region.Region
	// edgeMidpoints is indexed like region.Edges.
	edgeMidpoints []geo.Point
	deadEnds      deadEnds
	// components has one entry per persona and tier, up to the persona's highest tier.
	components [region.PersonaCount][]*components
	// lengthLandmarks bound the length of a route. accessibleLandmarks bound its cost for Senior and Stroller,
	// whose rest and limit penalties are too large and too uneven for a bound on length to direct a search.
	lengthLandmarks, accessibleLandmarks *landmarks
	treePool                             sync.Pool
}

var routers = region.NewDerived(newRouter)

// GetRouter returns the router of r. The first call for a region preprocesses its graph.
func GetRouter(r *region.Region) *Router {
	return routers.Get(r)
}

func newRouter(r *region.Region) *Router {
	router := &Router{region: r, edgeMidpoints: hugepage.MakeSlice[geo.Point](len(r.Edges)), deadEnds: findDeadEnds(r)}
	router.treePool.New = func() any { return newTree(len(r.Nodes)) }
	for i := range r.Edges {
		edge := &r.Edges[i]
		router.edgeMidpoints[i] = geo.LocateOffset(r.GetEdgePoints(edge), float64(edge.LengthM)/2).Point
	}

	var group sync.WaitGroup
	for persona := range router.components {
		group.Go(func() {
			profile := &profiles[persona]
			for maxTier := range profile.highestTier + 1 {
				router.components[persona] = append(router.components[persona], findComponents(r, profile, maxTier))
			}
		})
	}
	group.Wait()

	network := router.getTopComponents(&profiles[region.Walker])
	router.lengthLandmarks = newLandmarks(r, network, func(s span) float32 { return s.getLengthM() })
	router.accessibleLandmarks = newLandmarks(r, network, func(s span) float32 {
		return min(profiles[region.Senior].getFixedCost(r, s), profiles[region.Stroller].getFixedCost(r, s))
	})
	return router
}
