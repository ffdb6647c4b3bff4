package routing

import (
	"context"
	"fmt"
	"math"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/region"
)

const (
	// A destination counts as unreachable beyond this multiple of the furthest straight distance, plus the margin.
	maxWalkingDistanceFactor = 3
	walkingDistanceMarginM   = 1000
)

// MeasurePolylineShade returns the share of polyline (0 to 1) that is in shade for each of outings. Darkness counts as shade.
func (r *Router) MeasurePolylineShade(ctx context.Context, polyline []geo.LatLng, outings []Outing) ([]float64, error) {
	if len(outings) == 0 {
		return nil, nil
	}
	legs, err := r.matchPolyline(ctx, polyline, &profiles[outings[0].Persona])
	if err != nil {
		return nil, err
	}
	shares := make([]float64, len(outings))
	for i, outing := range outings {
		r.newCostModel(outing, polyline[0]).evaluateLegs(legs)
		shares[i] = measureShadeShare(legs)
	}
	return shares, nil
}

// MeasureAreaShade is MeasurePolylineShade for all ways within radiusM of center, each on its better side at the departure time.
func (r *Router) MeasureAreaShade(center geo.LatLng, radiusM float64, outings []Outing) ([]float64, error) {
	point := r.region.Projection.Project(center)
	var spans path
	for edgeIndex := range r.region.EdgeIndex.Search(geo.NewRectAround(point, radiusM)) {
		edge := &r.region.Edges[edgeIndex]
		// Tunnels would count as shade that no outing in the area gets.
		if _, distanceM := geo.LocateNearest(r.region.GetEdgePoints(edge), point); distanceM <= radiusM && !edge.Has(region.FlagTunnel) {
			spans = append(spans, newWholeSpan(r.region, region.NewDirectedEdge(edgeIndex, false)))
		}
	}
	if len(spans) == 0 {
		return nil, fmt.Errorf("location is %w", ErrOutsideCoverage)
	}

	lengthM := float64(spans.measureLengthM())
	shares := make([]float64, len(outings))
	for i, outing := range outings {
		model := r.newCostModel(outing, center)
		sun := model.getSun(0)
		var shadedM float64
		for _, s := range spans {
			edge := &r.region.Edges[s.edge.Index()]
			side, _ := model.selectBestSide(edge, s, sun)
			shadedM += float64(edge.LengthM * model.measureShade(edge, s, side, sun))
		}
		shares[i] = min(shadedM/lengthM, 1)
	}
	return shares, nil
}

// MeasureWalkingDistances returns the network distance in metres from origin to each of destinations, including the
// distance from each point to its way. It is +Inf for a destination that persona cannot reach, or only by steps for Senior.
func (r *Router) MeasureWalkingDistances(
	ctx context.Context, origin geo.LatLng, destinations []geo.LatLng, persona region.Persona,
) ([]float64, error) {
	model := r.newCostModel(Outing{Persona: persona}, origin)
	originPoint := r.region.Projection.Project(origin)
	start, isFound := r.snapToOpenComponent(originPoint, model.profile)
	if !isFound && !r.isCovered(originPoint) {
		return nil, ErrStartOutsideCoverage
	}
	distancesM := make([]float64, len(destinations))
	var furthestM float64
	for i, destination := range destinations {
		distancesM[i], furthestM = math.Inf(1), max(furthestM, origin.DistanceM(destination))
	}
	if !isFound {
		return distancesM, nil
	}

	t := r.acquireTree()
	defer r.releaseTree(t)
	s := search{
		costModel: model, objective: objective{maxTier: tierOverGradeCap}, sources: start.listExits(r.region),
		maxLengthM: float32(min(maxWalkingDistanceFactor*furthestM+walkingDistanceMarginM, MaxTripDistanceM)),
	}
	if _, _, err := s.run(ctx, t); err != nil {
		return nil, err
	}
	for i, destination := range destinations {
		point := r.region.Projection.Project(destination)
		for _, end := range r.listAnchors(point, model.profile) {
			if end.component == start.component {
				distancesM[i] = originPoint.DistanceM(start.point) + float64(s.findCostTo(t, start, end)) + end.point.DistanceM(point)
			}
		}
	}
	return distancesM, nil
}

// findCostTo returns the cost of reaching end in t, which s has filled from start.
func (s *search) findCostTo(t *tree, start, end anchor) float32 {
	_, cost := s.findDirectPath(start, end)
	for _, entry := range end.listEntries(s.region) {
		if from := t.findSettledLabel(getTailNode(s.region, entry.edge)); from != nil {
			if last, isUsable := s.extendTerminal(from, entry); isUsable {
				cost = min(cost, last.cost)
			}
		}
	}
	return cost
}
