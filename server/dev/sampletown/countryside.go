package sampletown

import (
	"slices"

	"dapple.app/server/internal/osm"
)

var fieldTags = []osm.Tags{
	{"landuse": "farmland"}, {"landuse": "farmland"}, {"landuse": "farmland"}, {"landuse": "farmland"},
	{"landuse": "meadow"}, {"landuse": "meadow"}, {"natural": "wood"},
}

// addCountryside surrounds the town with fields and woods, and adds the railway.
func (t *town) addCountryside() {
	northRing := []vector{northBank[4], mainEast, hillEast, hillNorthEast, hillNorth, ringNorth, ringChapel, ringNorthWest, mainWest, northBank[0]}
	southRing := []vector{southBank[0], ringSouthWest, ringOrchard, station, ringFoundry, ringSouthEast, southBank[4]}
	river := vector{0, riverY}
	for _, edge := range slices.Concat(listSegments(northRing), listSegments(southRing)) {
		sector := polygon{edge.start, river.interpolate(edge.start, 2.2), river.interpolate(edge.end, 2.2), edge.end}
		t.addFields(sector.clip(edge.locatePoint(0, -14), edge.getDirection().rotateLeft().scale(-1)))
	}
	t.addRailway()
}

func (t *town) addFields(area polygon) {
	if area.measureArea() < t.sampleUniform(40_000, 130_000) {
		// The fields thin out with distance, so the map has no hard edge.
		if field := area.inset(5); field.measureArea() > 0 && area.getCenter().measureLength() < t.sampleUniform(2200, 3200) {
			t.addArea(field, fieldTags[t.random.IntN(len(fieldTags))])
		}
		return
	}
	longest := area.findLongestEdge()
	origin := longest.locatePoint(longest.measureLength()*t.sampleUniform(0.35, 0.65), 0)
	t.addFields(area.clip(origin, longest.getDirection()))
	t.addFields(area.clip(origin, longest.getDirection().scale(-1)))
}

func (t *town) addRailway() {
	for _, y := range []float64{-1495, -1501} {
		t.addLine([]vector{{-countrysideExtentM, y - 260}, {-700, y}, {700, y}, {countrysideExtentM, y - 260}}, osm.Tags{"railway": "rail"})
	}
	t.addArea(createRectangle(-150, -1488, -50, -1466), osm.Tags{"building": "train_station", "height": "12"})
	t.addPoint(vector{-100, -1470}, osm.Tags{"railway": "station", "name": "Alderford Station"})
	t.addPoint(vector{-60, -1464}, osm.Tags{"amenity": "toilets"})
}
