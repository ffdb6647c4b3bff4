package sampletown

import "dapple.app/server/internal/osm"

var (
	marketSquare  = vector{50, 10}
	gardenSquares = map[string]vector{
		"Abbey Gardens": {300, 400}, "Albion Square": {-450, -110}, "Victoria Gardens": {180, -760},
		"Orchard Green": {-480, -680}, "College Green": {-120, 900}, "Eastbrook Green": {860, -60},
		"Westgate Green": {-1080, 480}, "Foundry Fields": {900, -680}, "Station Gardens": {-300, -1230},
	}
)

func (t *town) addGardenSquare(name string, block polygon) {
	lawn := t.getBuildableArea(block, 0)
	t.addArea(lawn, osm.Tags{"leisure": "park", "name": name})
	firstPathIndex := len(t.paths)
	center := block.getCenter()
	ring := createIrregularCircle(center, 18, 0)
	t.addBenches(t.addPath("", "fine_gravel", ring.createRing()).line, 38, 3)
	for _, corner := range block {
		t.addPath("", "fine_gravel", []vector{corner, findNearestVertex(ring, corner)})
	}
	t.addPoint(center.add(vector{0, 14}), osm.Tags{"amenity": "drinking_water"})
	t.addParkTrees(lawn.inset(3), t.paths[firstPathIndex:], ring)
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
	t.addBenches(border.createRing(), 70, 4)
	t.addPoint(center.add(vector{14, 0}), osm.Tags{"amenity": "drinking_water", "name": "Market Fountain"})
	t.addPoint(border[0].interpolate(border[1], 0.5), osm.Tags{"amenity": "toilets"})
}
