package sampletown

import (
	"fmt"
	"math"
	"slices"

	"dapple.app/server/internal/osm"
)

func (t *town) addTree(position vector, heightM float64) {
	t.addPoint(position, osm.Tags{
		"natural": "tree", "leaf_cycle": "deciduous",
		"height": fmt.Sprintf("%.0f", heightM), "diameter_crown": fmt.Sprintf("%.0f", heightM*0.75),
	})
}

// addRandomTrees tries one random position per areaPerTreeM2 of area, and plants where isAllowed (if given) accepts it.
func (t *town) addRandomTrees(area polygon, areaPerTreeM2 float64, isAllowed func(vector) bool) {
	minX, maxX := area.measureExtent(vector{}, vector{1, 0})
	minY, maxY := area.measureExtent(vector{}, vector{0, 1})
	spacingM := math.Sqrt(areaPerTreeM2)
	for x := minX; x < maxX; x += spacingM {
		for y := minY; y < maxY; y += spacingM {
			point := vector{x + t.sampleUniform(0, spacingM), y + t.sampleUniform(0, spacingM)}
			if area.contains(point) && (isAllowed == nil || isAllowed(point)) {
				t.addTree(point, t.sampleUniform(8, 17))
			}
		}
	}
}

// addParkTrees grows trees beside the paths and in groves, and leaves open lawns between them.
func (t *town) addParkTrees(lawn polygon, paths []*way, clearings ...polygon) {
	t.addRandomTrees(lawn, 130, func(point vector) bool {
		isInGrove := math.Sin(point.x/37+math.Sin(point.y/53))+math.Sin(point.y/41+math.Sin(point.x/47)) > 0.9
		isInClearing := slices.ContainsFunc(clearings, func(clearing polygon) bool { return clearing.contains(point) })
		return !isInClearing && isClear(point, paths, 3.5) && (isInGrove || !isClear(point, paths, 11))
	})
}

// addTreeRow plants a tree every spacingM, leftM to the left of line, and leaves the junctions clear.
func (t *town) addTreeRow(line segment, leftM, spacingM float64) {
	for alongM := spacingM; alongM < line.measureLength()-spacingM/2; alongM += spacingM {
		point := line.locatePoint(alongM, leftM)
		if isClear(point, t.streets, 5.5) && isClear(point, t.paths, 2.5) {
			t.addTree(point, t.sampleUniform(10, 15))
		}
	}
}
