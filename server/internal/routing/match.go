package routing

import (
	"context"
	"fmt"
	"math"
	"slices"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/region"
)

const (
	// maxMatchDistanceM allows for a way that was redrawn after the route was saved.
	maxMatchDistanceM = 20
	// maxOverhangM is how far a leg may extend beyond the edge that it is matched to, except towards steps or a steep slope.
	maxOverhangM = 1
	// A way that a leg only crosses, or lies beyond the end of, must be this much nearer than one that it runs along.
	overhangMatchCostM = 5
	// Where the polyline is on no way exactly, a way that the persona may use beats one that is this much nearer.
	closedWayMatchCostM = 5
	// A way that does not connect to the previous one must be this much nearer, which keeps a match off tunnels below it.
	disconnectedMatchCostM = 0.5
)

// EvaluatePolyline describes a saved route for a new outing. It keeps the geometry, which may predate the region's last import.
func (r *Router) EvaluatePolyline(ctx context.Context, polyline []geo.LatLng, outing Outing) (Plan, error) {
	legs, err := r.matchPolyline(ctx, polyline, &profiles[outing.Persona])
	if err != nil {
		return Plan{}, err
	}
	for i := range legs {
		if err := checkAccess(&legs[i], outing.Persona); err != nil {
			return Plan{}, err
		}
	}
	model := r.newCostModel(outing, polyline[0])
	return model.newPlan([]Route{model.describeLegs(legs)}), nil
}

func checkAccess(l *leg, persona region.Persona) error {
	switch {
	case l.lengthM <= offsetToleranceM || l.edge.GetAccess(l.span.edge.IsReversed()).Has(persona):
		return nil
	case l.lengthM <= maxOverhangM && profiles[persona].mayUse(l.edge):
		return nil // So short a leg can match the other arm of a one-way fork.
	case persona == region.Stroller && l.edge.Has(region.FlagSteps):
		return ErrNoStepFreeRoute
	default:
		return ErrRouteNotMatched
	}
}

// projectPolyline checks the length of polyline and that it starts in the covered area.
func (r *Router) projectPolyline(polyline []geo.LatLng) ([]geo.Point, error) {
	line := make([]geo.Point, len(polyline))
	for i, location := range polyline {
		line[i] = r.region.Projection.Project(location)
	}
	switch lengthM := geo.MeasureLength(line); {
	case lengthM < 1:
		return nil, fmt.Errorf("%w: polyline is %.1f m long, the minimum is 1 m", ErrDistanceTooShort, lengthM)
	case lengthM > MaxPolylineLengthM:
		return nil, fmt.Errorf("%w: polyline is %.0f m long, the maximum is %d m", ErrDistanceTooLong, lengthM, MaxPolylineLengthM)
	case !r.isCovered(line[0]):
		return nil, fmt.Errorf("polyline is %w", ErrOutsideCoverage)
	default:
		return line, nil
	}
}

// matchPolyline finds the way under each leg of polyline.
func (r *Router) matchPolyline(ctx context.Context, polyline []geo.LatLng, p *profile) ([]leg, error) {
	line, err := r.projectPolyline(polyline)
	if err != nil {
		return nil, err
	}
	legs := make([]leg, 0, len(line))
	forEachPiece(line, maxLegLengthM+2*offsetToleranceM, func(start, end geo.Point) {
		if err == nil {
			legs, err = r.appendMatchedLegs(ctx, legs, start, end, p)
		}
	})
	return legs, err
}

// appendMatchedLegs appends the leg from start to end, halving it until each part lies on a single edge.
// Otherwise a long leg would hide short steps that were mapped after the route was saved.
func (r *Router) appendMatchedLegs(ctx context.Context, legs []leg, start, end geo.Point, p *profile) ([]leg, error) {
	if err := ctx.Err(); err != nil {
		return nil, fmt.Errorf("matching stopped at leg %d: %w", len(legs), err)
	}
	var previous *leg
	if len(legs) > 0 {
		previous = &legs[len(legs)-1]
	}
	best, isMatched := r.matchLeg(start, end, previous, p)
	if !isMatched {
		return nil, fmt.Errorf("%w: leg %d is over %d m from any way", ErrRouteNotMatched, len(legs), maxMatchDistanceM)
	}
	if l := r.newLeg(start, end, best.span); !r.needsSplit(&l, best, p) {
		return append(legs, l), nil
	}
	middle := start.Interpolate(end, 0.5)
	legs, err := r.appendMatchedLegs(ctx, legs, start, middle, p)
	if err != nil {
		return nil, err
	}
	return r.appendMatchedLegs(ctx, legs, middle, end, p)
}

// needsSplit reports whether a part of l may lie on another edge than the one that it is matched to.
func (r *Router) needsSplit(l *leg, f fit, p *profile) bool {
	if f.overhangM > maxOverhangM || f.hasNearerWay && l.lengthM > maxOverhangM {
		return true
	}
	isAtTail, isAtHead := l.span.startM <= offsetToleranceM, l.edge.LengthM-l.span.endM <= offsetToleranceM
	return f.overhangM > offsetToleranceM &&
		(isAtTail && r.touchesLimit(getTailNode(r.region, l.span.edge), p) || isAtHead && r.touchesLimit(getHeadNode(r.region, l.span.edge), p))
}

// touchesLimit reports whether steps or a slope over the cap of p start at node.
func (r *Router) touchesLimit(node uint32, p *profile) bool {
	return slices.ContainsFunc(r.region.GetArcs(node), func(arc region.Arc) bool {
		edge := &r.region.Edges[arc.Edge.Index()]
		return edge.Has(region.FlagSteps) || p.isOverGradeCap(edge.SteepestGradePct)
	})
}

// fit is the projection of a leg onto one edge.
type fit struct {
	span span
	// distanceM is the greatest distance of the leg's ends and its midpoint from the edge.
	distanceM, middleDistanceM float64
	// overhangM is how much longer the leg is than span.
	overhangM float64
	// hasNearerWay is set by matchLeg when another edge is clearly nearer to the leg's midpoint.
	hasNearerWay bool
}

// matchLeg returns the best fit for the line from start to end. previous is nil for the first leg.
func (r *Router) matchLeg(start, end geo.Point, previous *leg, p *profile) (best fit, isMatched bool) {
	if previous != nil {
		if f := r.fitLeg(previous.span.edge.Index(), start, end); f.distanceM <= offsetToleranceM {
			if f.span.getLengthM() <= offsetToleranceM && f.span.edge != previous.span.edge {
				f.span = f.span.reverse(previous.edge) // Rounding decides the direction of so short a leg.
			}
			return f, true
		}
	}
	bestCostM, minMiddleCostM := math.Inf(1), math.Inf(1)
	lengthM := max(start.DistanceM(end), offsetToleranceM)
	for _, radiusM := range [...]float64{1, maxMatchDistanceM} {
		for edgeIndex := range r.region.EdgeIndex.Search(geo.NewRectAround(start.Interpolate(end, 0.5), radiusM)) {
			f := r.fitLeg(edgeIndex, start, end)
			wayCostM := r.getMatchCostM(f, previous, p)
			minMiddleCostM = min(minMiddleCostM, f.middleDistanceM+wayCostM)
			costM := f.distanceM + wayCostM + overhangMatchCostM*max(f.overhangM-offsetToleranceM/2, 0)/lengthM
			if f.distanceM <= maxMatchDistanceM && costM < bestCostM {
				best, bestCostM = f, costM
			}
		}
		if bestCostM <= radiusM {
			break
		}
	}
	best.hasNearerWay = best.middleDistanceM-minMiddleCostM > offsetToleranceM
	return best, !math.IsInf(bestCostM, 1)
}

// getMatchCostM breaks ties between ways that overlap or run side by side.
func (r *Router) getMatchCostM(f fit, previous *leg, p *profile) float64 {
	var costM float64
	edge := &r.region.Edges[f.span.edge.Index()]
	if !edge.GetAccess(f.span.edge.IsReversed()).Has(p.persona) {
		costM = offsetToleranceM
		// Steps lose only a tie: a wrong refusal is safe, and hidden steps are not.
		if f.distanceM > offsetToleranceM && !edge.Has(region.FlagSteps) {
			costM = closedWayMatchCostM
		}
	}
	if previous != nil && previous.edge != edge && getHeadNode(r.region, previous.span.edge) != getTailNode(r.region, f.span.edge) {
		costM += disconnectedMatchCostM
	}
	return costM
}

// fitLeg projects the line from start to end onto the edge with edgeIndex.
func (r *Router) fitLeg(edgeIndex uint32, start, end geo.Point) fit {
	edge := &r.region.Edges[edgeIndex]
	points := r.region.GetEdgePoints(edge)
	from, startDistanceM := geo.LocateNearest(points, start)
	to, endDistanceM := geo.LocateNearest(points, end)
	_, middleDistanceM := geo.LocateNearest(points, start.Interpolate(end, 0.5))
	s := newSpanBetween(r.region, edgeIndex, min(float32(from.OffsetM), edge.LengthM), min(float32(to.OffsetM), edge.LengthM))
	return fit{
		span: s, distanceM: max(startDistanceM, middleDistanceM, endDistanceM), middleDistanceM: middleDistanceM,
		overhangM: start.DistanceM(end) - float64(s.getLengthM()),
	}
}
