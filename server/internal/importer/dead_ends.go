package importer

import (
	"math"
	"slices"

	"dapple.app/server/internal/elevation"
	"dapple.app/server/internal/region"
)

// restoreDeadEnds undoes a bias of the smoothing, which levels every way towards its dead end and so would report the
// last 50 m of a 10% cul-de-sac as under 5%. It adds the solution of the smoothing equations for the
// slope of the surrounding terrain, which leaves the nearest junction and the rest of the network unchanged.
func (t *terrain) restoreDeadEnds(isKnown []bool, source elevation.Source) {
	for node := range t.region.Nodes {
		arcs := t.listKnownArcs(uint32(node), isKnown)
		if len(arcs) != 1 {
			continue
		}
		chain, reachM := t.followToJunction(arcs[0], isKnown)
		if len(chain) == 0 {
			continue
		}
		smoothingM := t.getFilter(&t.region.Edges[chain[0].Index()]).smoothingM
		// The correction has decayed to nothing by then, and the hyperbolic functions cannot overflow.
		reachM = min(reachM, 10*smoothingM)
		slope := t.measureOutwardSlope(source, uint32(node), chain[0], smoothingM)
		distanceM := 0.0
		for _, directed := range chain {
			edge := &t.region.Edges[directed.Index()]
			for step := 0; step < int(edge.IntervalCount) && distanceM < reachM; step++ {
				interval := step
				if directed.IsReversed() {
					interval = int(edge.IntervalCount) - step
				}
				t.elevationsM[t.getStation(directed.Index(), interval)] += slope * smoothingM * math.Sinh((reachM-distanceM)/smoothingM) / math.Cosh(reachM/smoothingM)
				distanceM += getIntervalLengthM(edge)
			}
		}
	}
}

// listKnownArcs omits edges without data, since the smoothing ends at those as it does at a dead end.
func (t *terrain) listKnownArcs(node uint32, isKnown []bool) []region.Arc {
	return slices.DeleteFunc(slices.Clone(t.region.GetArcs(node)), func(arc region.Arc) bool { return !isKnown[arc.Edge.Index()] })
}

// followToJunction returns the ground edges from a dead end to the first junction, and the length to correct.
// A way with two dead ends is corrected from each up to its middle.
func (t *terrain) followToJunction(arc region.Arc, isKnown []bool) (chain []region.DirectedEdge, reachM float64) {
	for {
		edge := &t.region.Edges[arc.Edge.Index()]
		if isStructure(edge) {
			return chain, reachM
		}
		chain, reachM = append(chain, arc.Edge), reachM+float64(edge.LengthM)
		switch next := t.listKnownArcs(arc.Target, isKnown); {
		case len(next) == 1:
			return chain, reachM / 2
		case len(next) > 2:
			return chain, reachM
		case next[0].Edge == arc.Edge.Reverse():
			arc = next[1]
		default:
			arc = next[0]
		}
	}
}

// measureOutwardSlope returns the rise per metre of the raster towards a dead end and, where it has data, beyond it.
func (t *terrain) measureOutwardSlope(source elevation.Source, node uint32, inward region.DirectedEdge, halfBaselineM float64) float64 {
	position := t.region.Nodes[node].Position
	bearingDeg := measureStartBearingDeg(t.region, inward)
	sampleAt := func(inwardM float64) (elevation.Sample, bool) {
		return source.SampleAt(t.region.Projection.Unproject(position.Move(bearingDeg, inwardM)))
	}
	inner, hasInner := sampleAt(halfBaselineM)
	for _, outwardM := range [...]float64{halfBaselineM, 0} {
		if outer, hasOuter := sampleAt(-outwardM); hasInner && hasOuter {
			return (outer.ElevationM - inner.ElevationM) / (halfBaselineM + outwardM)
		}
	}
	return 0
}
