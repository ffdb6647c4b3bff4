package sampletown

import (
	"math"

	"dapple.app/server/internal/osm"
)

// addBenches puts a bench every spacingM along line, leftM to its left.
func (t *town) addBenches(line []vector, spacingM, leftM float64) {
	nextM := spacingM / 2
	for _, part := range listSegments(line) {
		for ; nextM < part.measureLength(); nextM += spacingM {
			t.addPoint(part.locatePoint(nextM, leftM), osm.Tags{"amenity": "bench"})
		}
		nextM -= part.measureLength()
	}
}

func (t *town) addLindenPark() {
	boundary := polygon{westGate, parkGate, parkNorth, parkWest}
	lawn := t.getBuildableArea(boundary, 0)
	t.addArea(lawn, osm.Tags{"leisure": "park", "name": "Linden Park"})
	center := vector{-470, 350}
	pond, lakeWalk, outerWalk := createIrregularCircle(center, 62, 0.3), createIrregularCircle(center, 88, 0.24), createIrregularCircle(center, 175, 0.1)
	t.addArea(pond, osm.Tags{"natural": "water", "water": "pond", "name": "Swan Pond"})
	playground := createIrregularCircle(vector{-310, 150}, 20, 0.15)
	t.addArea(playground, osm.Tags{"leisure": "playground", "name": "Linden Playground"})

	firstPathIndex := len(t.paths)
	t.addBenches(t.addPath("Pond Walk", "fine_gravel", lakeWalk.createRing()).line, 80, 3)
	t.addBenches(t.addPath("Lime Walk", "dirt", outerWalk.createRing()).line, 120, 3)
	for _, edge := range boundary.listEdges() {
		t.addPath("", "compacted", createArc(edge.start, findNearestVertex(lakeWalk, edge.start), 45))
		t.addPath("", "grass", createArc(edge.getMidpoint(), findNearestVertex(lakeWalk, edge.getMidpoint()), -25))
	}
	t.addPoint(lakeWalk[0].add(vector{9, 0}), osm.Tags{"amenity": "cafe", "name": "The Boathouse"})
	t.addPoint(lakeWalk[36].add(vector{0, -5}), osm.Tags{"amenity": "drinking_water"})
	t.addPoint(outerWalk[42].add(vector{6, -6}), osm.Tags{"amenity": "toilets"})
	t.addPoint(outerWalk[18].add(vector{-4, 4}), osm.Tags{"amenity": "shelter", "name": "Bandstand"})
	t.addPoint(outerWalk[26].add(vector{5, 0}), osm.Tags{"leisure": "picnic_table"})
	t.addParkTrees(lawn.inset(3), t.paths[firstPathIndex:], createIrregularCircle(center, 68, 0.3), playground)
}

// addBeaconHill lays out the three accessibility cases: Beacon Terrace is reachable within 5% by the long Serpentine Path,
// Beacon Tower only by an 18% path or steps, and Hermit's Lookout only by steps.
func (t *town) addBeaconHill() {
	boundary := polygon{hillSouthWest, hillSouth, hillEast, hillNorthEast, hillNorth, hillWest}
	lawn := t.getBuildableArea(boundary, 0)
	t.addArea(lawn, osm.Tags{"leisure": "park", "name": "Beacon Hill"})
	firstPathIndex := len(t.paths)
	foot, terrace := createIrregularCircle(beaconHill, hillRadiusM+25, 0), createIrregularCircle(beaconHill, terraceRadiusM-10, 0)
	t.addBenches(t.addPath("Hill Foot Walk", "compacted", foot.createRing()).line, 180, 3)
	t.addBenches(t.addPath("Terrace Walk", "paving_stones", terrace.createRing()).line, 90, -3)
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
	t.addParkTrees(lawn.inset(3), t.paths[firstPathIndex:], wood, terrace)
}
