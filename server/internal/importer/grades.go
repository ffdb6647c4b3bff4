package importer

import (
	"math"
	"slices"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/region"
)

const (
	// A sharper turn leads onto another slope, which says nothing about this one.
	maxContinuationAngleDeg = 45
	// The direction of an edge at a node is taken over this length, to ignore small kinks.
	bearingLengthM = 10
	// Where a mapper saw a slope and the raster shows less than this, the raster has missed it.
	minVisibleSlopePct = 3

	noContinuation = region.DirectedEdge(math.MaxUint32)
)

// measureGrades sets the elevation of each interval of the known edges, and its grade over a baseline centred on it.
func (t *terrain) measureGrades(isKnown []bool, edgeWays []*way) {
	continuations := findContinuations(t.region, isKnown, edgeWays)
	for i := range t.region.Edges {
		edge := &t.region.Edges[i]
		if !isKnown[i] {
			continue
		}
		halfBaselineM := t.getFilter(edge).baselineM / 2
		forward := region.NewDirectedEdge(uint32(i), false)
		intervals := t.region.GetIntervals(edge)
		for interval := range intervals {
			offsetM := getIntervalOffsetM(edge, interval)
			aheadM, aheadElevationM := t.followSlope(continuations, forward, offsetM, halfBaselineM)
			behindM, behindElevationM := t.followSlope(continuations, forward.Reverse(), float64(edge.LengthM)-offsetM, halfBaselineM)
			intervals[interval] = region.Interval{
				ElevationM: float32(t.interpolateElevation(forward, offsetM)),
				GradePct:   roundGradePct(100 * (aheadElevationM - behindElevationM) / max(aheadM+behindM, minLinkLengthM)),
			}
		}
		edge.Flags |= region.FlagHasGrade | region.FlagHasElevation
		summarizeGrades(edge, intervals)
	}
}

// followSlope travels up to distanceM from offsetM on start, and returns the distance covered and the elevation there.
func (t *terrain) followSlope(continuations []region.DirectedEdge, start region.DirectedEdge, offsetM, distanceM float64) (coveredM, elevationM float64) {
	current, targetM := start, offsetM+distanceM
	for {
		lengthM := float64(t.region.Edges[current.Index()].LengthM)
		if targetM <= lengthM {
			return distanceM, t.interpolateElevation(current, targetM)
		}
		targetM -= lengthM
		if continuations[current] == noContinuation {
			return distanceM - targetM, t.interpolateElevation(current, lengthM)
		}
		current = continuations[current]
	}
}

// interpolateElevation returns the elevation offsetM along a directed edge.
func (t *terrain) interpolateElevation(directed region.DirectedEdge, offsetM float64) float64 {
	edge := &t.region.Edges[directed.Index()]
	if directed.IsReversed() {
		offsetM = float64(edge.LengthM) - offsetM
	}
	position := offsetM / getIntervalLengthM(edge)
	interval := min(int(position), int(edge.IntervalCount)-1)
	startM, endM := t.elevationsM[t.getStation(directed.Index(), interval)], t.elevationsM[t.getStation(directed.Index(), interval+1)]
	return startM + (endM-startM)*(position-float64(interval))
}

// findContinuations returns, for each directed edge, the one that carries on from its end: the same way, else the straightest.
func findContinuations(r *region.Region, isKnown []bool, edgeWays []*way) []region.DirectedEdge {
	continuations := slices.Repeat([]region.DirectedEdge{noContinuation}, 2*len(r.Edges))
	var bearingsDeg []float64
	for node := range r.Nodes {
		arcs := r.GetArcs(uint32(node))
		bearingsDeg = bearingsDeg[:0]
		for _, arc := range arcs {
			bearingsDeg = append(bearingsDeg, measureStartBearingDeg(r, arc.Edge))
		}
		for i, incoming := range arcs {
			bestAngleDeg := float64(maxContinuationAngleDeg)
			for j, outgoing := range arcs {
				if i == j || !isKnown[outgoing.Edge.Index()] {
					continue
				}
				angleDeg := geo.MeasureAngleDeg(bearingsDeg[i]+180, bearingsDeg[j])
				if edgeWays[incoming.Edge.Index()] == edgeWays[outgoing.Edge.Index()] {
					angleDeg = -1
				}
				if angleDeg < bestAngleDeg {
					continuations[incoming.Edge.Reverse()], bestAngleDeg = outgoing.Edge, angleDeg
				}
			}
		}
	}
	return continuations
}

func measureStartBearingDeg(r *region.Region, directed region.DirectedEdge) float64 {
	edge := &r.Edges[directed.Index()]
	points := r.GetEdgePoints(edge)
	if directed.IsReversed() {
		return points[len(points)-1].BearingDeg(geo.LocateOffset(points, float64(edge.LengthM)-bearingLengthM).Point)
	}
	return points[0].BearingDeg(geo.LocateOffset(points, bearingLengthM).Point)
}

// applyInclines corrects the computed grades with what the tags of each way say.
func applyInclines(r *region.Region, edgeWays []*way) {
	for i, w := range edgeWays {
		switch edge := &r.Edges[i]; {
		case w.hasIncline:
			edge.Flags |= region.FlagHasGrade | region.FlagGradeTagged
			setUniformGrade(r, edge, roundGradePct(w.inclinePct))
		case w.template.Kind == region.WayLift:
			setUniformGrade(r, edge, 0)
		case w.isSloped && math.Abs(float64(edge.SteepestGradePct)) < minVisibleSlopePct:
			edge.Flags &^= region.FlagHasGrade
			setUniformGrade(r, edge, 0)
		}
	}
}

func setUniformGrade(r *region.Region, edge *region.Edge, gradePct float32) {
	intervals := r.GetIntervals(edge)
	for i := range intervals {
		intervals[i].GradePct = gradePct
	}
	edge.SteepestGradePct, edge.MeanGradePct = gradePct, gradePct
}

// roundGradePct rounds to the precision that is displayed, so that a grade over a cap never reads as equal to it.
func roundGradePct(gradePct float64) float32 { return float32(math.Round(gradePct*10) / 10) }

func summarizeGrades(edge *region.Edge, intervals []region.Interval) {
	var steepestPct, totalPct float32
	for _, interval := range intervals {
		totalPct += interval.GradePct
		if interval.GradePct*interval.GradePct > steepestPct*steepestPct {
			steepestPct = interval.GradePct
		}
	}
	edge.SteepestGradePct, edge.MeanGradePct = steepestPct, totalPct/float32(len(intervals))
}
