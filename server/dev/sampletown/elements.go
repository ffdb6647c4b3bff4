package sampletown

import (
	"cmp"
	"math"
	"slices"

	"dapple.app/server/internal/osm"
)

const (
	// touchToleranceM absorbs rounding in the test of whether a vertex lies on a segment.
	touchToleranceM = 0.05
	// maxSegmentLengthM is short enough that a warped line looks smooth.
	maxSegmentLengthM = 32
)

func (t *town) addPoint(position vector, tags osm.Tags) (nodeID int64) {
	nodeID = int64(len(t.extract.Nodes) + 1)
	t.extract.Nodes = append(t.extract.Nodes, osm.Node{ID: nodeID, Position: convertToLatLng(position), Tags: tags})
	return nodeID
}

func (t *town) addWay(nodeIDs []int64, tags osm.Tags) {
	t.extract.Ways = append(t.extract.Ways, osm.Way{ID: int64(len(t.extract.Ways) + 1), NodeIDs: nodeIDs, Tags: tags})
}

func (t *town) addNodes(line []vector) (nodeIDs []int64) {
	for _, point := range line {
		nodeIDs = append(nodeIDs, t.addPoint(point, nil))
	}
	return nodeIDs
}

func (t *town) addLine(line []vector, tags osm.Tags) {
	t.addWay(t.addNodes(densify(line)), tags)
}

func (t *town) addArea(outline polygon, tags osm.Tags) {
	ring := densify(outline.close())
	nodeIDs := t.addNodes(ring[:len(ring)-1])
	t.addWay(append(nodeIDs, nodeIDs[0]), tags)
}

// addNetwork emits the streets and paths, with one shared node at each junction.
func (t *town) addNetwork() {
	ways := slices.Concat(t.streets, t.paths)
	var segments []segment
	for _, current := range ways {
		segments = append(segments, listSegments(current.line)...)
	}
	nodeIDs := map[vector]int64{}
	for _, current := range ways {
		var wayNodeIDs []int64
		for _, point := range densify(insertJunctions(current.line, segments)) {
			// The offset keeps the round coordinates of the plan away from the boundaries between keys.
			key := vector{math.Floor(point.x*10 + 0.37), math.Floor(point.y*10 + 0.37)}
			if nodeIDs[key] == 0 {
				nodeIDs[key] = t.addPoint(point, nil)
			}
			wayNodeIDs = append(wayNodeIDs, nodeIDs[key])
		}
		t.addWay(slices.Compact(wayNodeIDs), current.tags)
	}
}

// insertJunctions adds a vertex to line wherever one of others ends on it or crosses it.
func insertJunctions(line []vector, others []segment) []vector {
	result := []vector{line[0]}
	for _, part := range listSegments(line) {
		junctions := []vector{part.end}
		for _, other := range others {
			switch crossing, isCrossing := part.intersect(other); {
			case part.measureDistance(other.start) < touchToleranceM:
				junctions = append(junctions, other.start)
			case part.measureDistance(other.end) < touchToleranceM:
				junctions = append(junctions, other.end)
			case isCrossing && min(crossing.measureDistance(part.start), crossing.measureDistance(part.end)) > touchToleranceM:
				junctions = append(junctions, crossing)
			}
		}
		slices.SortFunc(junctions, func(a, b vector) int {
			return cmp.Compare(a.measureDistance(part.start), b.measureDistance(part.start))
		})
		result = append(result, junctions...)
	}
	return slices.Compact(result)
}

// densify splits the segments of line that are longer than maxSegmentLengthM.
func densify(line []vector) []vector {
	result := []vector{line[0]}
	for _, part := range listSegments(line) {
		stepCount := math.Ceil(part.measureLength() / maxSegmentLengthM)
		for step := 1.0; step < stepCount; step++ {
			result = append(result, part.start.interpolate(part.end, step/stepCount))
		}
		result = append(result, part.end)
	}
	return result
}
