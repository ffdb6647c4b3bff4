package routing

import (
	"cmp"
	"slices"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/region"
)

const (
	// maxElevationSampleCount is about one sample per three points of a phone's width.
	maxElevationSampleCount = 120
	// An amenity that a route passes again after this distance is listed again.
	minAmenityRevisitM = 150
)

func (m *costModel) describePath(p path) Route {
	return m.describeLegs(m.splitIntoLegs(p))
}

func (m *costModel) describeLegs(legs []leg) Route {
	m.evaluateLegs(legs)
	route := Route{
		Points:   append(make([]geo.LatLng, 0, len(legs)+1), m.region.Projection.Unproject(legs[0].start)),
		ShadePct: 100 * measureShadeShare(legs),
		Segments: m.buildSegments(legs),
	}
	var penaltyCost float64
	for i := range legs {
		l := &legs[i]
		lengthM := float64(l.lengthM)
		route.Points = append(route.Points, m.region.Projection.Unproject(l.end))
		route.DistanceM += lengthM
		route.DurationS += float64(l.getDurationS())
		route.limitCost += lengthM * float64(l.rating.limitPenalty)
		penaltyCost += lengthM * float64(l.rating.penalty+m.getSidePenalty(l.edge, l.span, l.side, l.sun)+m.getSunlitRestPenalty(l.edge, l.sun))
		if l.sun.IsDown() {
			route.darkM += lengthM
		}
		if l.edge.Surface == region.SurfaceAsphalt {
			route.SunlitAsphaltM += lengthM * float64(1-l.shadeShare)
		}
		if l.edge.Has(region.FlagHasGrade) && !l.edge.Has(region.FlagGradeTagged) {
			route.hasEstimatedGrades = true
		}
		if i+1 < len(legs) && legs[i+1].edge != l.edge && isJunction(m.region, getHeadNode(m.region, l.span.edge)) {
			route.JunctionIndexes = append(route.JunctionIndexes, i+1)
		}
	}
	route.ComfortScore = 100 * route.DistanceM / (route.DistanceM + m.profile.scoreWeight*penaltyCost)
	route.MaxGradePct = findMaxGradePct(route.Segments)
	route.ElevationProfile = m.buildElevationProfile(legs, route.DistanceM)
	route.RestStops, route.Amenities = m.listAmenities(legs)
	route.LongestRestGapM = measureLongestGapM(route.RestStops, route.DistanceM)
	return route
}

// findMaxGradePct never reports a gentle maximum for a route with an unknown part, which would read as "flat".
func findMaxGradePct(segments []Segment) *float64 {
	var maxPct float64
	var hasUnknown, isOverCap bool
	for _, segment := range segments {
		if segment.GradePct == nil {
			hasUnknown = true
			continue
		}
		maxPct, isOverCap = max(maxPct, abs(*segment.GradePct)), isOverCap || segment.IsOverGradeCap
	}
	if hasUnknown && !isOverCap {
		return nil
	}
	return &maxPct
}

func (r *Router) buildElevationProfile(legs []leg, distanceM float64) []ElevationSample {
	if !slices.ContainsFunc(legs, func(l leg) bool { return l.edge.Has(region.FlagHasElevation) }) {
		return nil
	}
	spacingM := max(distanceM/maxElevationSampleCount, region.MaxIntervalLengthM)
	samples := []ElevationSample{{ElevationM: r.findElevationM(&legs[0], legs[0].span.startM)}}
	var alongM float64
	for i := range legs {
		l := &legs[i]
		alongM += float64(l.lengthM)
		if alongM-samples[len(samples)-1].DistanceAlongM >= spacingM && distanceM-alongM >= spacingM/2 || i == len(legs)-1 {
			samples = append(samples, ElevationSample{DistanceAlongM: alongM, ElevationM: r.findElevationM(l, l.span.endM)})
		}
	}
	return samples
}

// findElevationM returns the elevation at offsetM in the direction of travel along the edge of l, or nil if it is unknown.
func (r *Router) findElevationM(l *leg, offsetM float32) *float64 {
	if !l.edge.Has(region.FlagHasElevation) {
		return nil
	}
	index, _ := span{edge: l.span.edge, startM: offsetM, endM: offsetM}.locateIntervals(l.edge)
	return new(float64(r.region.GetIntervals(l.edge)[index].ElevationM))
}

// listAmenities returns each amenity at the point where the route comes nearest to it.
func (m *costModel) listAmenities(legs []leg) (restStops, others []RouteAmenity) {
	type visit struct {
		RouteAmenity
		distanceM float32
	}
	var visits []visit
	lastVisitIndexes := make(map[uint32]int)
	var alongM float64
	for i := range legs {
		l := &legs[i]
		for _, nearby := range m.region.GetEdgeAmenities(l.edge) {
			amenity := &m.region.Amenities[nearby.Amenity]
			fraction := amenity.Position.ProjectOntoSegment(l.start, l.end)
			distanceM := float32(amenity.Position.DistanceM(l.start.Interpolate(l.end, fraction)))
			if distanceM > region.AmenityReachM {
				continue
			}
			next := visit{distanceM: distanceM, RouteAmenity: RouteAmenity{
				Kind: amenity.Kind, Location: m.region.Projection.Unproject(amenity.Position),
				DistanceAlongM: alongM + fraction*float64(l.lengthM), IsShaded: m.isAmenityShaded(amenity, l.sun),
			}}
			index, isVisited := lastVisitIndexes[nearby.Amenity]
			if !isVisited || next.DistanceAlongM-visits[index].DistanceAlongM > minAmenityRevisitM {
				lastVisitIndexes[nearby.Amenity], visits = len(visits), append(visits, next)
			} else if distanceM < visits[index].distanceM {
				visits[index] = next
			}
		}
		alongM += float64(l.lengthM)
	}

	slices.SortStableFunc(visits, func(a, b visit) int { return cmp.Compare(a.DistanceAlongM, b.DistanceAlongM) })
	for _, v := range visits {
		if v.Kind.IsRestStop() {
			restStops = append(restStops, v.RouteAmenity)
		} else {
			others = append(others, v.RouteAmenity)
		}
	}
	return restStops, others
}

// measureLongestGapM includes the stretches before the first rest stop and after the last.
func measureLongestGapM(restStops []RouteAmenity, distanceM float64) float64 {
	var longestM, previousM float64
	for _, stop := range restStops {
		longestM, previousM = max(longestM, stop.DistanceAlongM-previousM), stop.DistanceAlongM
	}
	return max(longestM, distanceM-previousM)
}
