package importer

import (
	"context"
	"fmt"
	"math"

	"dapple.app/server/internal/elevation"
	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/region"
)

const (
	// Rasters up to this cell size are bare-earth surveys. It admits the 10.3 m cells of 1/3 arcsecond data.
	maxFineResolutionM = 12
	// Shorter links would slow the solver without changing its result.
	minLinkLengthM = 1
)

// gradeFilter holds the length over which elevations are smoothed, and the baseline over which a grade is then measured.
type gradeFilter struct {
	smoothingM, baselineM float64
}

// Coarse rasters include roofs and treetops, so they need far more filtering.
var (
	coarseFilter = gradeFilter{smoothingM: 75, baselineM: 80}
	fineFilter   = gradeFilter{smoothingM: 15, baselineM: 30}
)

// terrain holds an elevation for each station. The stations are the nodes of the graph, followed by the
// points between consecutive intervals of each edge.
type terrain struct {
	region *region.Region
	// elevationsM is NaN where there is no data.
	elevationsM  []float64
	resolutionsM []float32
}

// applyElevation sets the elevation and grade of every edge that source covers.
func applyElevation(ctx context.Context, r *region.Region, edgeWays []*way, source elevation.Source) error {
	t := sampleTerrain(r, source)
	if r.ElevationResolutionM == 0 {
		return fmt.Errorf("%w, which are around latitude %.2f, longitude %.2f", ErrElevationOutside, r.Origin.Lat, r.Origin.Lng)
	}
	isKnown := t.findKnownEdges()
	if err := t.smooth(ctx, isKnown); err != nil {
		return err
	}
	t.restoreDeadEnds(isKnown, source)
	t.measureGrades(isKnown, edgeWays)
	return nil
}

// getStation returns the station at the start of an interval, or at the end of the edge for interval IntervalCount.
func (t *terrain) getStation(edgeIndex uint32, interval int) int {
	edge := &t.region.Edges[edgeIndex]
	switch interval {
	case 0:
		return int(edge.From)
	case int(edge.IntervalCount):
		return int(edge.To)
	default:
		// Each earlier edge has one inner station fewer than it has intervals.
		return len(t.region.Nodes) + int(edge.FirstInterval-edgeIndex) + interval - 1
	}
}

func sampleTerrain(r *region.Region, source elevation.Source) *terrain {
	stationCount := len(r.Nodes) + len(r.Intervals) - len(r.Edges)
	t := &terrain{region: r, elevationsM: make([]float64, stationCount), resolutionsM: make([]float32, stationCount)}
	for i := range r.Edges {
		edge := &r.Edges[i]
		for interval := range int(edge.IntervalCount) + 1 {
			position := geo.LocateOffset(r.GetEdgePoints(edge), float64(interval)*getIntervalLengthM(edge))
			sample, hasData := source.SampleAt(r.Projection.Unproject(position.Point))
			if !hasData {
				sample = elevation.Sample{ElevationM: math.NaN()}
			}
			station := t.getStation(uint32(i), interval)
			t.elevationsM[station], t.resolutionsM[station] = sample.ElevationM, float32(sample.ResolutionM)
			r.ElevationResolutionM = max(r.ElevationResolutionM, sample.ResolutionM)
		}
	}
	return t
}

// isStructure reports whether an edge leaves the ground, so that the raster says nothing about it.
func isStructure(edge *region.Edge) bool { return edge.Has(region.FlagBridge | region.FlagTunnel) }

// findKnownEdges marks the ground edges with data at every station, and the bridges and tunnels that join at least
// two such edges. Interpolating from a single portal would report a flat tunnel without any evidence.
func (t *terrain) findKnownEdges() []bool {
	edges := t.region.Edges
	isKnown := make([]bool, len(edges))
	isAnchor := make([]bool, len(t.region.Nodes))
	for i := range edges {
		isKnown[i] = !isStructure(&edges[i])
		for interval := 0; isKnown[i] && interval <= int(edges[i].IntervalCount); interval++ {
			isKnown[i] = !math.IsNaN(t.elevationsM[t.getStation(uint32(i), interval)])
		}
		if isKnown[i] {
			isAnchor[edges[i].From], isAnchor[edges[i].To] = true, true
		}
	}
	isVisited := make([]bool, len(t.region.Nodes))
	for i := range edges {
		if isStructure(&edges[i]) && !isVisited[edges[i].From] {
			structureEdges, anchorCount := t.collectStructure(edges[i].From, isVisited, isAnchor)
			for _, edgeIndex := range structureEdges {
				isKnown[edgeIndex] = anchorCount >= 2
			}
		}
	}
	return isKnown
}

// collectStructure returns the connected bridge and tunnel edges around start, and how many of their nodes are anchors.
func (t *terrain) collectStructure(start uint32, isVisited, isAnchor []bool) (edgeIndexes []uint32, anchorCount int) {
	isVisited[start] = true
	for queue := []uint32{start}; len(queue) > 0; queue = queue[1:] {
		if isAnchor[queue[0]] {
			anchorCount++
		}
		for _, arc := range t.region.GetArcs(queue[0]) {
			if !isStructure(&t.region.Edges[arc.Edge.Index()]) {
				continue
			}
			edgeIndexes = append(edgeIndexes, arc.Edge.Index())
			if !isVisited[arc.Target] {
				isVisited[arc.Target], queue = true, append(queue, arc.Target)
			}
		}
	}
	return edgeIndexes, anchorCount
}

func (t *terrain) getFilter(edge *region.Edge) gradeFilter {
	if resolutionM := max(t.resolutionsM[edge.From], t.resolutionsM[edge.To]); resolutionM > 0 && resolutionM <= maxFineResolutionM {
		return fineFilter
	}
	return coarseFilter
}

// smooth filters the elevations along the graph. Bridges and tunnels have no weight of their own,
// so they come out as straight lines between their ends.
func (t *terrain) smooth(ctx context.Context, isKnown []bool) error {
	system := smoothingSystem{weights: make([]float64, len(t.elevationsM))}
	for i := range t.region.Edges {
		edge := &t.region.Edges[i]
		if !isKnown[i] {
			continue
		}
		smoothingM := t.getFilter(edge).smoothingM
		lengthM := max(getIntervalLengthM(edge), minLinkLengthM)
		for interval := range int(edge.IntervalCount) {
			first, second := t.getStation(uint32(i), interval), t.getStation(uint32(i), interval+1)
			system.links = append(system.links, smoothingLink{uint32(first), uint32(second), smoothingM * smoothingM / lengthM})
			if !isStructure(edge) {
				system.weights[first] += lengthM / 2
				system.weights[second] += lengthM / 2
			}
		}
	}
	return system.solve(ctx, t.elevationsM)
}
