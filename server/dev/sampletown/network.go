package sampletown

import (
	"cmp"
	"math"
	"slices"

	"dapple.app/server/internal/osm"
)

// touchToleranceM absorbs rounding in the test of whether a vertex lies on a segment.
const touchToleranceM = 0.05

// way is a line that people can travel along. Ways get a shared node wherever they touch or cross.
type way struct {
	line []vector
	tags osm.Tags
}

func (w *way) measureDistance(point vector) float64 {
	nearestM := math.Inf(1)
	for index := range len(w.line) - 1 {
		nearestM = min(nearestM, segment{w.line[index], w.line[index+1]}.measureDistance(point))
	}
	return nearestM
}

// isClear reports whether point is at least clearanceM from each of ways.
func isClear(point vector, ways []*way, clearanceM float64) bool {
	return !slices.ContainsFunc(ways, func(other *way) bool { return other.measureDistance(point) < clearanceM })
}

func (t *town) addPath(name, surface string, line []vector) *way {
	path := &way{line, osm.Tags{"highway": "footway", "surface": surface}}
	if name != "" {
		path.tags["name"] = name
	}
	t.paths = append(t.paths, path)
	return path
}

func (t *town) addSteps(name string, start, end vector) {
	t.addPath(name, "paving_stones", []vector{start, end}).tags["highway"] = "steps"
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
		for _, point := range densifyLine(insertJunctions(current.line, segments)) {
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
