package routing

import (
	"context"
	"fmt"
	"math"
	"slices"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/region"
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

// MeasureWalkingDistances returns the length in metres of the shortest route from origin to each of destinations,
// including the distance from each point to its way. It is +Inf for a destination that persona cannot reach.
func (r *Router) MeasureWalkingDistances(
	ctx context.Context, origin geo.LatLng, destinations []geo.LatLng, persona region.Persona,
) ([]float64, error) {
	originPoint := r.region.Projection.Project(origin)
	if !r.isCovered(originPoint) {
		return nil, ErrStartOutsideCoverage
	}
	planner := &tripPlanner{costModel: r.newCostModel(Outing{Persona: persona}, origin), forwardTree: r.acquireTree()}
	defer r.releaseTree(planner.forwardTree)

	distancesM := slices.Repeat([]float64{math.Inf(1)}, len(destinations))
	for i, destination := range destinations {
		point := r.region.Projection.Project(destination)
		if planner.snapEnds(originPoint, point) != nil {
			continue
		}
		shortest, err := planner.findShortestWithin(ctx, planner.getShortestTier())
		if err != nil {
			return nil, err
		}
		distancesM[i] = originPoint.DistanceM(planner.start.point) + float64(shortest.lengthM) + planner.end.point.DistanceM(point)
	}
	return distancesM, nil
}
