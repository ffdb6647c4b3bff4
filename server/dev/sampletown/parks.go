package sampletown

import (
	"fmt"
	"math"
	"slices"

	"dapple.app/server/internal/osm"
)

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

func (t *town) addTree(position vector, heightM float64) {
	t.addPoint(position, osm.Tags{
		"natural": "tree", "leaf_cycle": "deciduous",
		"height": fmt.Sprintf("%.0f", heightM), "diameter_crown": fmt.Sprintf("%.0f", heightM*0.75),
	})
}

// scatterTrees tries one random position per areaPerTreeM2 of area, and plants where isAllowed (if given) accepts it.
func (t *town) scatterTrees(area polygon, areaPerTreeM2 float64, isAllowed func(vector) bool) {
	minX, maxX := area.measureExtent(vector{}, vector{1, 0})
	minY, maxY := area.measureExtent(vector{}, vector{0, 1})
	spacingM := math.Sqrt(areaPerTreeM2)
	for x := minX; x < maxX; x += spacingM {
		for y := minY; y < maxY; y += spacingM {
			point := vector{x + t.getRandom(0, spacingM), y + t.getRandom(0, spacingM)}
			if area.contains(point) && (isAllowed == nil || isAllowed(point)) {
				t.addTree(point, t.getRandom(8, 17))
			}
		}
	}
}

// plantPark grows trees beside the paths and in groves, and leaves open lawns between them.
func (t *town) plantPark(lawn polygon, paths []*way, clearings ...polygon) {
	t.scatterTrees(lawn, 130, func(point vector) bool {
		isInGrove := math.Sin(point.x/37+math.Sin(point.y/53))+math.Sin(point.y/41+math.Sin(point.x/47)) > 0.9
		isInClearing := slices.ContainsFunc(clearings, func(clearing polygon) bool { return clearing.contains(point) })
		return !isInClearing && isClear(point, paths, 3.5) && (isInGrove || !isClear(point, paths, 11))
	})
}

// addBenches puts a bench every spacingM along line, leftM to its left.
func (t *town) addBenches(line []vector, spacingM, leftM float64) {
	nextM := spacingM / 2
	for _, part := range listSegments(line) {
		for ; nextM < part.measureLength(); nextM += spacingM {
			t.addPoint(part.locate(nextM, leftM), osm.Tags{"amenity": "bench"})
		}
		nextM -= part.measureLength()
	}
}

func (t *town) addGardenSquare(name string, block polygon) {
	lawn := t.getBuildableArea(block, 0)
	t.addArea(lawn, osm.Tags{"leisure": "park", "name": name})
	firstPathIndex := len(t.paths)
	center := block.getCenter()
	ring := createBlob(center, 18, 0)
	t.addBenches(t.addPath("", "fine_gravel", ring.close()).line, 38, 3)
	for _, corner := range block {
		t.addPath("", "fine_gravel", []vector{corner, findNearestVertex(ring, corner)})
	}
	t.addPoint(center.add(vector{0, 14}), osm.Tags{"amenity": "drinking_water"})
	t.plantPark(lawn.inset(3), t.paths[firstPathIndex:], ring)
}

func findNearestVertex(vertices []vector, point vector) vector {
	nearest := vertices[0]
	for _, vertex := range vertices {
		if vertex.measureDistance(point) < nearest.measureDistance(point) {
			nearest = vertex
		}
	}
	return nearest
}

func (t *town) addMarketSquare(block polygon) {
	paving := t.getBuildableArea(block, -2)
	t.addArea(paving, osm.Tags{"place": "square", "name": "Market Square"})
	center := block.getCenter()
	for _, corner := range block {
		t.addPath("Market Square", "paving_stones", []vector{corner, center})
	}
	border := paving.inset(6)
	for _, edge := range border.listEdges() {
		t.addTreeRow(edge, 0, 12)
	}
	t.addBenches(border.close(), 70, 4)
	t.addPoint(center.add(vector{14, 0}), osm.Tags{"amenity": "drinking_water", "name": "Market Fountain"})
	t.addPoint(border[0].interpolate(border[1], 0.5), osm.Tags{"amenity": "toilets"})
}

func (t *town) addLindenPark() {
	boundary := polygon{westGate, parkGate, parkNorth, parkWest}
	lawn := t.getBuildableArea(boundary, 0)
	t.addArea(lawn, osm.Tags{"leisure": "park", "name": "Linden Park"})
	center := vector{-470, 350}
	pond, lakeWalk, outerWalk := createBlob(center, 62, 0.3), createBlob(center, 88, 0.24), createBlob(center, 175, 0.1)
	t.addArea(pond, osm.Tags{"natural": "water", "water": "pond", "name": "Swan Pond"})
	playground := createBlob(vector{-310, 150}, 20, 0.15)
	t.addArea(playground, osm.Tags{"leisure": "playground", "name": "Linden Playground"})

	firstPathIndex := len(t.paths)
	t.addBenches(t.addPath("Pond Walk", "fine_gravel", lakeWalk.close()).line, 80, 3)
	t.addBenches(t.addPath("Lime Walk", "dirt", outerWalk.close()).line, 120, 3)
	for _, edge := range boundary.listEdges() {
		t.addPath("", "compacted", createArc(edge.start, findNearestVertex(lakeWalk, edge.start), 45))
		t.addPath("", "grass", createArc(edge.getMidpoint(), findNearestVertex(lakeWalk, edge.getMidpoint()), -25))
	}
	t.addPoint(lakeWalk[0].add(vector{9, 0}), osm.Tags{"amenity": "cafe", "name": "The Boathouse"})
	t.addPoint(lakeWalk[36].add(vector{0, -5}), osm.Tags{"amenity": "drinking_water"})
	t.addPoint(outerWalk[42].add(vector{6, -6}), osm.Tags{"amenity": "toilets"})
	t.addPoint(outerWalk[18].add(vector{-4, 4}), osm.Tags{"amenity": "shelter", "name": "Bandstand"})
	t.addPoint(outerWalk[26].add(vector{5, 0}), osm.Tags{"leisure": "picnic_table"})
	t.plantPark(lawn.inset(3), t.paths[firstPathIndex:], createBlob(center, 68, 0.3), playground)
}

// addBeaconHill lays out the three accessibility cases: Beacon Terrace is reachable within 5% by the long Serpentine Path,
// Beacon Tower only by an 18% path or steps, and Hermit's Lookout only by steps.
func (t *town) addBeaconHill() {
	boundary := polygon{hillSouthWest, hillSouth, hillEast, hillNorthEast, hillNorth, hillWest}
	lawn := t.getBuildableArea(boundary, 0)
	t.addArea(lawn, osm.Tags{"leisure": "park", "name": "Beacon Hill"})
	firstPathIndex := len(t.paths)
	foot, terrace := createBlob(beaconHill, hillRadiusM+25, 0), createBlob(beaconHill, terraceRadiusM-10, 0)
	t.addBenches(t.addPath("Hill Foot Walk", "compacted", foot.close()).line, 180, 3)
	t.addBenches(t.addPath("Terrace Walk", "paving_stones", terrace.close()).line, 90, -3)
	for _, corner := range boundary {
		t.addPath("", "compacted", []vector{corner, findNearestVertex(foot, corner)})
	}

	// A logarithmic spiral climbs a cone at a constant grade: about 3% over these 225 degrees.
	serpentine := sampleCurve(60, func(progress float64) vector {
		return beaconHill.offsetPolar((hillRadiusM+25)*math.Pow((terraceRadiusM-10)/(hillRadiusM+25), progress), 255+225*progress)
	})
	t.addBenches(t.addPath("Serpentine Path", "compacted", serpentine).line, 130, 3)
	t.addSteps("Beacon Steps", foot[28], terrace[28])
	t.addPath("Pilgrim’s Climb", "asphalt", createArc(foot[32], terrace[32], 15))
	t.addPath("Tower Path", "asphalt", []vector{terrace[32], beaconHill})
	t.addSteps("Tower Steps", terrace[20], beaconHill)
	lookout := beaconHill.offsetPolar(215, 150)
	t.addSteps("Hermit’s Steps", foot[20], lookout)

	t.addPoint(terrace[30], osm.Tags{"tourism": "viewpoint", "name": "Beacon Terrace"})
	t.addPoint(beaconHill, osm.Tags{"tourism": "attraction", "name": "Beacon Tower"})
	t.addPoint(lookout, osm.Tags{"tourism": "viewpoint", "name": "Hermit’s Lookout"})
	t.addPoint(terrace[36].add(vector{0, -7}), osm.Tags{"amenity": "cafe", "name": "Terrace Kiosk"})
	t.addPoint(terrace[38].add(vector{0, -5}), osm.Tags{"amenity": "drinking_water"})
	t.addPoint(foot[30].add(vector{-6, -6}), osm.Tags{"amenity": "toilets"})
	wood := lawn.clip(beaconHill.offsetPolar(215, 65), vector{}.offsetPolar(1, 65))
	t.addArea(wood, osm.Tags{"natural": "wood", "leaf_cycle": "evergreen", "name": "Beacon Wood"})
	t.plantPark(lawn.inset(3), t.paths[firstPathIndex:], wood, terrace)
}
