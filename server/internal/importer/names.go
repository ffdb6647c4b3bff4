package importer

import (
	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/region"
)

const (
	// A sidewalk of a wide boulevard is up to this far from the nearest carriageway's centre line.
	sidewalkReachM = 30
	// A footway that is not tagged as a sidewalk has to be this close to count as one.
	footwayReachM = 14
	// A crossing is often mapped in parts, of which only one touches the street.
	crossingReachM = 12

	maxParallelAngleDeg = 25
	minCrossingAngleDeg = 45
)

// inferNames gives an unnamed sidewalk the name of its parallel street, and a crossing that of the street it crosses.
func inferNames(r *region.Region, edgeWays []*way) {
	var streets []region.Line
	for _, line := range r.Lines {
		if line.Name != region.NoName && line.Kind >= region.LineService && line.Kind <= region.LinePrimary {
			streets = append(streets, line)
		}
	}
	namer := streetNamer{region: r, streets: streets}
	namer.index = indexLines(len(streets), func(i int) []geo.Point { return r.GetFeaturePoints(streets[i].Points) })

	var inferredEdges []uint32
	for i := range r.Edges {
		if edge := &r.Edges[i]; edge.Name == region.NoName {
			if edge.Name = namer.inferName(edge, edgeWays[i]); edge.Name != region.NoName {
				inferredEdges = append(inferredEdges, uint32(i))
			}
		}
	}
	spreadAlongSidewalks(r, edgeWays, inferredEdges)
}

// spreadAlongSidewalks names the short parts of a sidewalk that turn a corner after the part that leads to them.
func spreadAlongSidewalks(r *region.Region, edgeWays []*way, queue []uint32) {
	for ; len(queue) > 0; queue = queue[1:] {
		source := &r.Edges[queue[0]]
		for _, node := range [...]uint32{source.From, source.To} {
			for _, arc := range r.GetArcs(node) {
				next := &r.Edges[arc.Edge.Index()]
				isSameWay := edgeWays[arc.Edge.Index()] == edgeWays[queue[0]]
				if isSameWay && next.Kind == region.WaySidewalk && next.Name == region.NoName && next.LengthM <= sidewalkReachM {
					next.Name = source.Name
					queue = append(queue, arc.Edge.Index())
				}
			}
		}
	}
}

type streetNamer struct {
	region  *region.Region
	streets []region.Line
	index   *geo.Grid
}

func (n streetNamer) inferName(edge *region.Edge, w *way) region.NameID {
	switch edge.Kind {
	case region.WayCrossing:
		// The whole way decides, so that all edges of one crossing agree.
		return n.findStreet(edge, w.path.Points, geo.LocateMidpoint(w.path.Points), crossingReachM, minCrossingAngleDeg, 90)
	case region.WaySidewalk:
		return n.findParallelStreet(edge, n.region.GetEdgePoints(edge), sidewalkReachM)
	case region.WayFootway, region.WayPath, region.WayCycleway:
		// A path that only starts beside a street is not its sidewalk, so the middle of the way has to be beside one too.
		if n.findStreet(edge, w.path.Points, geo.LocateMidpoint(w.path.Points), footwayReachM, 0, maxParallelAngleDeg) != region.NoName {
			return n.findParallelStreet(edge, n.region.GetEdgePoints(edge), footwayReachM)
		}
	}
	return region.NoName
}

// findParallelStreet returns the street beside at least half of the intervals of edge.
func (n streetNamer) findParallelStreet(edge *region.Edge, points []geo.Point, reachM float64) region.NameID {
	votes := map[region.NameID]int{}
	for interval := range int(edge.IntervalCount) {
		name := n.findStreet(edge, points, geo.LocateOffset(points, getIntervalOffsetM(edge, interval)), reachM, 0, maxParallelAngleDeg)
		if votes[name]++; name != region.NoName && 2*votes[name] >= int(edge.IntervalCount) {
			return name
		}
	}
	return region.NoName
}

// findStreet returns the nearest street within reachM of position whose angle to line is in the given range.
func (n streetNamer) findStreet(edge *region.Edge, line []geo.Point, position geo.LinePosition, reachM, minAngleDeg, maxAngleDeg float64) region.NameID {
	name, bearingDeg := region.NoName, geo.GetBearingDeg(line, position)
	for i := range n.index.Search(geo.NewRectAround(position.Point, reachM)) {
		street := &n.streets[i]
		if street.IsTunnel && !edge.Has(region.FlagTunnel) {
			continue
		}
		points := n.region.GetFeaturePoints(street.Points)
		nearest, distanceM := geo.LocateNearest(points, position.Point)
		if distanceM > reachM {
			continue
		}
		angleDeg := geo.MeasureAngleDeg(bearingDeg, geo.GetBearingDeg(points, nearest))
		if angleDeg = min(angleDeg, 180-angleDeg); angleDeg >= minAngleDeg && angleDeg <= maxAngleDeg {
			name, reachM = street.Name, distanceM
		}
	}
	return name
}
