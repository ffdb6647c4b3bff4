package sampletown

import (
	"math"
	"slices"

	"dapple.app/server/internal/osm"
)

// way is a line that people can travel along. Ways get a shared node wherever they touch or cross.
type way struct {
	line []vector
	tags osm.Tags
}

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
		for index := range len(street.line) - 1 {
			if distanceM := (segment{street.line[index], street.line[index+1]}).measureDistance(point); distanceM < nearestM {
				nearest, nearestM = street, distanceM
			}
		}
	}
	return nearest
}

// subdivide cuts area with side streets, recursively, and returns the resulting blocks.
func (t *town) subdivide(area polygon) []polygon {
	maxBlockAreaM2 := 13_000 + 9*area.getCenter().measureLength()
	if area.measureArea() < maxBlockAreaM2*t.getRandom(0.8, 1.2) {
		return []polygon{area}
	}
	longest := area.findLongestEdge()
	start := t.snapToJunction(longest, longest.locate(longest.measureLength()*t.getRandom(0.4, 0.6), 0))
	ray := segment{start, longest.locate(start.measureDistance(longest.start)+t.getRandom(-300, 300), 3000)}
	for _, edge := range area.listEdges() {
		if end, isHit := ray.intersect(edge); isHit && edge != longest {
			cut := segment{start, t.snapToJunction(edge, end)}
			t.addSideStreet(cut)
			normal := cut.getDirection().rotateLeft()
			return append(t.subdivide(area.clip(start, normal)), t.subdivide(area.clip(start, normal.scale(-1)))...)
		}
	}
	return []polygon{area}
}

// snapToJunction moves point along edge to a nearby junction, which turns two T-junctions into a crossroads.
func (t *town) snapToJunction(edge segment, point vector) vector {
	const snapDistanceM = 30
	for _, street := range t.streets {
		for _, vertex := range street.line {
			if vertex.measureDistance(point) < snapDistanceM && edge.measureDistance(vertex) < touchToleranceM {
				return vertex
			}
		}
	}
	return point
}

// addSideStreet extends a residential street that ends in line with cut, or else starts a new street.
func (t *town) addSideStreet(cut segment) {
	const minAlignment = 0.93
	for _, street := range t.streets {
		if street.tags["highway"] != "residential" {
			continue
		}
		segments := listSegments(street.line)
		first, last := segments[0], segments[len(segments)-1]
		for _, candidate := range []segment{cut, {cut.end, cut.start}} {
			if last.end == candidate.start && last.getDirection().dot(candidate.getDirection()) > minAlignment {
				street.line = append(street.line, candidate.end)
				return
			}
			if first.start == candidate.end && first.getDirection().dot(candidate.getDirection()) > minAlignment {
				street.line = slices.Insert(street.line, 0, candidate.start)
				return
			}
		}
	}
	t.addStreet(getStreetName(len(t.streets)), "residential", cut.start, cut.end)
	if cut.getMidpoint().measureLength() < 250 && cut.measureLength() < 130 {
		t.streets[len(t.streets)-1].tags["surface"] = "sett"
	}
}

func getSetbackM(street *way) float64 {
	if street.tags["highway"] == "residential" {
		return 8.5
	}
	return 12
}

// furnishStreets lines the avenues and some side streets with trees, and puts benches along the principal streets.
func (t *town) furnishStreets() {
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

// addTreeRow plants a tree every spacingM, leftM to the left of line, and leaves the junctions clear.
func (t *town) addTreeRow(line segment, leftM, spacingM float64) {
	for alongM := spacingM; alongM < line.measureLength()-spacingM/2; alongM += spacingM {
		point := line.locate(alongM, leftM)
		if isClear(point, t.streets, 5.5) && isClear(point, t.paths, 2.5) {
			t.addTree(point, t.getRandom(10, 15))
		}
	}
}

// isClear reports whether point is at least clearanceM from each of ways.
func isClear(point vector, ways []*way, clearanceM float64) bool {
	for _, candidate := range ways {
		for index := range len(candidate.line) - 1 {
			if (segment{candidate.line[index], candidate.line[index+1]}).measureDistance(point) < clearanceM {
				return false
			}
		}
	}
	return true
}
