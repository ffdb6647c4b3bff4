package routing

import (
	"math"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/region"
	"dapple.app/server/internal/shade"
)

const (
	// maxLegLengthM lets a segment end inside a long straight way. A planned polyline already meets it,
	// so evaluating that polyline again adds no points.
	maxLegLengthM = 20
	// minCrossingGainM is the length of comfort that a change of sidewalk must gain.
	minCrossingGainM = 100
	// At a turn sharper than this, the walker can take either sidewalk of the new street.
	minFreeSideChangeTurnDeg = 45
)

// leg is the part of a route between two consecutive polyline points.
type leg struct {
	start, end geo.Point
	span       span
	edge       *region.Edge
	lengthM    float32

	// The remaining fields are set by evaluateLegs.
	rating rating
	sun    *shade.Sun
	// side is relative to the forward direction of edge.
	side       region.Side
	shadeShare float32
}

func (r *Router) newLeg(start, end geo.Point, s span) leg {
	return leg{start: start, end: end, span: s, edge: &r.region.Edges[s.edge.Index()], lengthM: float32(start.DistanceM(end))}
}

func (l *leg) getDurationS() float32 { return l.lengthM * l.rating.paceSPerM }

// splitIntoLegs divides p at every point of its geometry, and further so that no leg exceeds maxLegLengthM.
func (r *Router) splitIntoLegs(p path) []leg {
	legs := make([]leg, 0, 3*len(p)+int(p.measureLengthM()/maxLegLengthM))
	var points []geo.Point
	for _, s := range p {
		if s.isEmpty() {
			continue
		}
		points = s.appendPoints(r.region, points[:0])
		offsetM := s.startM
		forEachPiece(points, maxLegLengthM, func(start, end geo.Point) {
			endM := min(offsetM+float32(start.DistanceM(end)), s.endM)
			legs = append(legs, r.newLeg(start, end, span{edge: s.edge, startM: offsetM, endM: endM}))
			offsetM = endM
		})
	}
	return legs
}

// forEachPiece divides each line segment of line evenly into pieces of at most maxLengthM.
func forEachPiece(line []geo.Point, maxLengthM float64, visit func(start, end geo.Point)) {
	for i := 1; i < len(line); i++ {
		pieceCount := math.Ceil(line[i-1].DistanceM(line[i]) / maxLengthM)
		start := line[i-1]
		for piece := 1.0; piece < pieceCount; piece++ {
			end := line[i-1].Interpolate(line[i], piece/pieceCount)
			visit(start, end)
			start = end
		}
		visit(start, line[i])
	}
}

// evaluateLegs sets the rating, sun, side and shade of each leg for the time at which it is reached.
func (m *costModel) evaluateLegs(legs []leg) {
	var elapsedS float32
	for i := range legs {
		l := &legs[i]
		l.rating = m.profile.rateSpan(m.region, l.edge, l.span)
		l.sun = m.getSun(elapsedS + l.getDurationS()/2)
		elapsedS += l.getDurationS()
	}
	for startIndex := 0; startIndex < len(legs); {
		endIndex := startIndex + 1
		for endIndex < len(legs) && m.isSameStreet(&legs[endIndex-1], &legs[endIndex]) {
			endIndex++
		}
		m.assignSides(legs[startIndex:endIndex])
		startIndex = endIndex
	}
	for i := range legs {
		l := &legs[i]
		l.shadeShare = m.measureShade(l.edge, l.span, l.side, l.sun)
	}
}

// isSameStreet reports whether a change of sidewalk between two consecutive legs means crossing the street.
func (m *costModel) isSameStreet(previous, next *leg) bool {
	if !m.isOnSidewalk(previous) || !m.isOnSidewalk(next) {
		return false
	}
	if previous.edge == next.edge || previous.edge.Name == next.edge.Name && next.edge.Name != region.NoName {
		return true
	}
	turnDeg := measureTurnDeg(float32(previous.start.BearingDeg(previous.end)), float32(next.start.BearingDeg(next.end)))
	return turnDeg < minFreeSideChangeTurnDeg || !isJunction(m.region, getHeadNode(m.region, previous.span.edge))
}

func (m *costModel) isOnSidewalk(l *leg) bool {
	side, _ := m.listSides(l.edge, l.sun)
	return side != region.SideCenter
}

// assignSides chooses the sidewalks along one street by dynamic programming, at minCrossingGainM per crossing.
func (m *costModel) assignSides(legs []leg) {
	if !m.isOnSidewalk(&legs[0]) {
		legs[0].side = region.SideCenter
		return
	}
	sides := [2]region.Side{region.SideLeft, region.SideRight}
	crossingCost := minCrossingGainM * m.weights.getMaxExposurePenalty()
	// costs is indexed like sides, relative to the direction of travel.
	var costs [2]float32
	hasCrossed := make([][2]bool, len(legs))
	for i := range legs {
		l, previous := &legs[i], costs
		first, second := m.listSides(l.edge, l.sun)
		for sideIndex, travelSide := range sides {
			if viaCrossing := previous[1-sideIndex] + crossingCost; viaCrossing < previous[sideIndex] {
				costs[sideIndex], hasCrossed[i][sideIndex] = viaCrossing, true
			}
			if side := orientSide(travelSide, l.span.edge); side == first || side == second {
				costs[sideIndex] += l.lengthM * m.getSidePenalty(l.edge, l.span, side, l.sun)
			} else {
				costs[sideIndex] = infiniteCost
			}
		}
	}

	sideIndex := 1
	if costs[0] < costs[1] {
		sideIndex = 0
	}
	for i := len(legs) - 1; i >= 0; i-- {
		legs[i].side = orientSide(sides[sideIndex], legs[i].span.edge)
		if hasCrossed[i][sideIndex] {
			sideIndex = 1 - sideIndex
		}
	}
}

// orientSide converts a side between the forward direction of an edge and the direction of travel.
func orientSide(side region.Side, edge region.DirectedEdge) region.Side {
	switch {
	case !edge.IsReversed() || side == region.SideCenter:
		return side
	case side == region.SideLeft:
		return region.SideRight
	default:
		return region.SideLeft
	}
}

// measureShadeShare returns the shade of evaluated legs, weighted by length.
func measureShadeShare(legs []leg) float64 {
	var shadedM, lengthM float64
	for i := range legs {
		shadedM += float64(legs[i].lengthM * legs[i].shadeShare)
		lengthM += float64(legs[i].lengthM)
	}
	if lengthM == 0 {
		return float64(legs[0].shadeShare)
	}
	return shadedM / lengthM
}
