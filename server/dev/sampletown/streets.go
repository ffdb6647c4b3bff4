package sampletown

import (
	"math"

	"dapple.app/server/internal/osm"
)

// Junctions of the principal streets.
var (
	marketCross, parkGate, westGate, eastGate = vector{0, 60}, vector{-250, 85}, vector{-760, 136}, vector{480, 170}
	hillFoot, mainWest, mainEast              = vector{980, 215}, vector{-1480, 260}, vector{1480, 260}
	parkWest, parkNorth, northGate            = vector{-660, 640}, vector{-200, 560}, vector{70, 600}
	collegeCross                              = vector{110, 1025}
	hillSouthWest, hillSouth, hillEast        = vector{450, 560}, vector{950, 380}, vector{1400, 700}
	hillNorthEast, hillNorth, hillWest        = vector{1300, 1150}, vector{800, 1380}, vector{480, 1050}
	ringNorthWest, ringChapel, ringNorth      = vector{-1300, 1050}, vector{-600, 1400}, vector{150, 1450}
	ringSouthWest, ringOrchard, station       = vector{-1280, -1050}, vector{-650, -1400}, vector{-100, -1450}
	ringFoundry, ringSouthEast                = vector{650, -1400}, vector{1300, -1000}
	southWest, southCross, southEast          = vector{-760, -900}, vector{-120, -950}, vector{580, -880}

	northBank = []vector{{-1450, -260}, {-800, -260}, {-60, -260}, {520, -260}, {1450, -260}}
	southBank = []vector{{-1450, -400}, {-800, -400}, {-60, -400}, {520, -400}, {1450, -400}}
)

func (t *town) addPrincipalStreets() {
	t.addStreet("Main Street", "secondary", mainWest, westGate, parkGate, marketCross, eastGate, hillFoot, mainEast)
	t.addStreet("Bridge Street", "secondary", northBank[2], marketCross)
	t.addStreet("College Road", "secondary", marketCross, northGate, collegeCross, ringNorth)
	t.addStreet("Station Road", "secondary", southBank[2], southCross, station)
	t.addStreet("North Quay", "residential", northBank...)
	t.addStreet("South Quay", "residential", southBank...)
	t.addStreet("Linden Avenue", "tertiary", northBank[1], westGate, parkWest, ringChapel)
	t.addStreet("Park Lane", "residential", parkGate, parkNorth)
	t.addStreet("Garden Terrace", "tertiary", parkWest, parkNorth, northGate, hillSouthWest)
	t.addStreet("Chapel Hill", "tertiary", parkWest, ringNorthWest)
	t.addStreet("Castle Street", "tertiary", northBank[3], eastGate, hillSouthWest)
	t.addStreet("Beacon Road", "residential", hillNorth, hillWest, hillSouthWest, hillSouth, hillEast)
	t.addStreet("Quarry Lane", "residential", hillFoot, hillSouth)
	t.addStreet("Observatory Road", "residential", collegeCross, hillWest)
	t.addStreet("Western Way", "tertiary", northBank[0], mainWest, ringNorthWest)
	t.addStreet("Downs Road", "tertiary", ringNorthWest, ringChapel, ringNorth, hillNorth)
	t.addStreet("Eastern Way", "tertiary", northBank[4], mainEast, hillEast, hillNorthEast, hillNorth)
	t.addStreet("Orchard Road", "tertiary", southBank[1], southWest, ringOrchard)
	t.addStreet("Foundry Road", "tertiary", southBank[3], southEast, ringFoundry)
	t.addStreet("Victoria Avenue", "tertiary", ringSouthWest, southWest, southCross, southEast, ringSouthEast)
	t.addStreet("Meadow Way", "tertiary", southBank[0], ringSouthWest, ringOrchard, station, ringFoundry, ringSouthEast, southBank[4])
}

// listDistricts returns the convex built-up areas between the principal streets, centre first.
func listDistricts() []polygon {
	return []polygon{
		{northBank[2], northBank[3], eastGate, marketCross},
		{northBank[1], northBank[2], marketCross, westGate},
		{parkGate, marketCross, northGate, parkNorth},
		{marketCross, eastGate, hillSouthWest, northGate},
		{southCross, southEast, southBank[3], southBank[2]},
		{southWest, southCross, southBank[2], southBank[1]},
		{northBank[3], northBank[4], mainEast, eastGate},
		{northBank[0], northBank[1], westGate, mainWest},
		{eastGate, hillFoot, hillSouth, hillSouthWest},
		{parkWest, parkNorth, northGate, ringNorth, ringChapel},
		{northGate, hillSouthWest, hillWest, collegeCross},
		{mainWest, westGate, parkWest, ringNorthWest},
		{ringNorthWest, parkWest, ringChapel},
		{collegeCross, hillWest, hillNorth, ringNorth},
		{hillFoot, mainEast, hillEast, hillSouth},
		{ringSouthWest, southWest, southBank[1], southBank[0]},
		{southEast, ringSouthEast, southBank[4], southBank[3]},
		{ringOrchard, station, southCross, southWest},
		{station, ringFoundry, southEast, southCross},
		{ringSouthWest, ringOrchard, southWest},
		{ringFoundry, ringSouthEast, southEast},
	}
}

func (t *town) addStreet(name, highway string, line ...vector) {
	street := &way{line, osm.Tags{"highway": highway, "name": name, "sidewalk": "both", "surface": "asphalt"}}
	t.streets = append(t.streets, street)
}

// findStreet returns the street nearest to point.
func (t *town) findStreet(point vector) *way {
	var nearest *way
	nearestM := math.Inf(1)
	for _, street := range t.streets {
		if distanceM := street.measureDistance(point); distanceM < nearestM {
			nearest, nearestM = street, distanceM
		}
	}
	return nearest
}

func getSetbackM(street *way) float64 {
	if street.tags["highway"] == "residential" {
		return 8.5
	}
	return 12
}

// addStreetTreesAndBenches lines the avenues and some side streets with trees, and puts benches along the principal streets.
func (t *town) addStreetTreesAndBenches() {
	for _, street := range t.streets {
		isPrincipal := street.tags["highway"] != "residential"
		hasTrees := street.tags["highway"] == "tertiary" || !isPrincipal && t.random.Float64() < 0.38
		for _, part := range listSegments(street.line) {
			if hasTrees {
				t.addTreeRow(part, getSetbackM(street)-2.5, 13)
				t.addTreeRow(part, 2.5-getSetbackM(street), 13)
			}
		}
		if isPrincipal {
			t.addBenches(street.line, 260, 9)
		}
	}
}
