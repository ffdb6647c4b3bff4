package sampletown

import (
	"cmp"
	"maps"
	"math"
	"slices"
	"strconv"

	"dapple.app/server/internal/osm"
)

type building struct {
	outline polygon
	street  *way
	tags    osm.Tags
}

// buildingStyle gives the ranges from which the buildings of a block are drawn.
type buildingStyle struct {
	kind                 string
	frontGardenM, gapM   float64
	lotWidthM            [2]float64
	depthM               [2]float64
	levels               [2]float64
	courtyardTreeAreaM2  float64
	minFootprintAreaM2   float64
	hasGrassInCourtyards bool
}

var (
	centerStyle = buildingStyle{
		kind: "apartments", lotWidthM: [2]float64{16, 30}, depthM: [2]float64{14, 19}, levels: [2]float64{4, 9},
		courtyardTreeAreaM2: 500, minFootprintAreaM2: 30,
	}
	terraceStyle = buildingStyle{
		kind: "residential", lotWidthM: [2]float64{13, 22}, depthM: [2]float64{11, 15}, levels: [2]float64{3, 6},
		courtyardTreeAreaM2: 420, minFootprintAreaM2: 40, hasGrassInCourtyards: true,
	}
	houseStyle = buildingStyle{
		kind: "house", frontGardenM: 4, gapM: 7, lotWidthM: [2]float64{19, 27}, depthM: [2]float64{9, 13},
		levels: [2]float64{2, 4}, courtyardTreeAreaM2: 620, minFootprintAreaM2: 85, hasGrassInCourtyards: true,
	}
)

var (
	businessQuarter = vector{290, -90}
	marketSquare    = vector{50, 10}
	gardenSquares   = map[string]vector{
		"Abbey Gardens": {300, 400}, "Albion Square": {-450, -110}, "Victoria Gardens": {180, -760},
		"Orchard Green": {-480, -680}, "College Green": {-120, 900}, "Eastbrook Green": {860, -60},
		"Westgate Green": {-1080, 480}, "Foundry Fields": {900, -680}, "Station Gardens": {-300, -1230},
	}
)

func (t *town) fillBlock(block polygon) {
	for name, position := range gardenSquares {
		if block.contains(position) {
			t.addGardenSquare(name, block)
			return
		}
	}
	distanceM := block.getCenter().measureLength() * t.getRandom(0.9, 1.1)
	switch {
	case block.contains(marketSquare):
		t.addMarketSquare(block)
	case block.getCenter().measureDistance(businessQuarter) < 130:
		t.addTowers(block)
	case distanceM < 520:
		t.addPerimeterBuildings(block, centerStyle)
	case distanceM < 1000:
		t.addPerimeterBuildings(block, terraceStyle)
	default:
		t.addPerimeterBuildings(block, houseStyle)
	}
}

// getBuildableArea returns block without its streets and a further marginM.
func (t *town) getBuildableArea(block polygon, marginM float64) polygon {
	area := block
	for _, edge := range block.listEdges() {
		setbackM := getSetbackM(t.findStreet(edge.getMidpoint())) + marginM
		area = area.clip(edge.locate(0, setbackM), edge.getDirection().rotateLeft())
	}
	return area
}

// addPerimeterBuildings builds a row along each street of block, around a courtyard.
func (t *town) addPerimeterBuildings(block polygon, style buildingStyle) {
	buildable := t.getBuildableArea(block, style.frontGardenM)
	if buildable.measureArea() <= 0 {
		return
	}
	remaining := buildable
	rowDepthM := style.depthM[1] + style.gapM/2
	for _, front := range buildable.listEdges() {
		inward := front.getDirection().rotateLeft()
		row := remaining.slice(front.start, inward, 0, rowDepthM)
		remaining = remaining.clip(front.locate(0, rowDepthM), inward)
		if row.measureArea() > style.minFootprintAreaM2 {
			t.addBuildingRow(row, front, style)
		}
	}
	courtyard := remaining
	if courtyard.measureArea() < 400 {
		return
	}
	courtyard = courtyard.inset(3)
	if style.hasGrassInCourtyards && t.random.Float64() < 0.55 && courtyard.measureArea() > 0 {
		t.addArea(courtyard, osm.Tags{"leisure": "garden", "access": "private"})
	}
	t.scatterTrees(courtyard, style.courtyardTreeAreaM2, nil)
}

func (t *town) addBuildingRow(row polygon, front segment, style buildingStyle) {
	street := t.findStreet(front.getMidpoint())
	along := front.getDirection()
	fromM, toM := row.measureExtent(front.start, along)
	for fromM < toM {
		endM := fromM + t.getRandom(style.lotWidthM[0], style.lotWidthM[1])
		if toM-endM < style.lotWidthM[0]/2 {
			endM = toM
		}
		depthM := t.getRandom(style.depthM[0], style.depthM[1])
		lot := row.slice(front.start, along, fromM+style.gapM/2, endM-style.gapM/2)
		if outline := lot.slice(front.start, along.rotateLeft(), 0, depthM); outline.measureArea() >= style.minFootprintAreaM2 {
			t.addBuilding(outline, street, style.kind, int(t.getRandom(style.levels[0], style.levels[1])))
		}
		fromM = endM
	}
}

// addTowers fills block with free-standing office towers.
func (t *town) addTowers(block polygon) {
	const plotSizeM, gapM = 48, 6
	buildable := t.getBuildableArea(block, 1)
	origin, along := buildable[0], buildable.listEdges()[0].getDirection()
	minAlongM, maxAlongM := buildable.measureExtent(origin, along)
	_, maxAcrossM := buildable.measureExtent(origin, along.rotateLeft())
	for alongM := minAlongM; alongM < maxAlongM; alongM += plotSizeM {
		for acrossM := 0.0; acrossM < maxAcrossM; acrossM += plotSizeM {
			outline := buildable.slice(origin, along, alongM, alongM+plotSizeM-gapM).
				slice(origin, along.rotateLeft(), acrossM, acrossM+plotSizeM-2*gapM)
			if outline.measureArea() > 350 {
				t.addBuilding(outline, t.findStreet(outline.getCenter()), "office", int(t.getRandom(8, 19)))
			}
		}
	}
}

func (t *town) addBuilding(outline polygon, street *way, kind string, levelCount int) {
	t.buildings = append(t.buildings, building{outline, street, osm.Tags{"building": kind, "building:levels": strconv.Itoa(levelCount)}})
}

// assignAddresses numbers each street from its start, odd on the left and even on the right.
func (t *town) assignAddresses() {
	type streetSide struct {
		street *way
		isLeft bool
	}
	type entry struct {
		alongM float64
		tags   osm.Tags
	}
	entriesBySide := map[streetSide][]entry{}
	for _, house := range t.buildings {
		center := house.outline.getCenter()
		alongM, isLeft := locateAlongLine(house.street.line, center)
		side := streetSide{house.street, isLeft}
		entriesBySide[side] = append(entriesBySide[side], entry{alongM, house.tags})
	}
	for side, entries := range entriesBySide {
		slices.SortStableFunc(entries, func(a, b entry) int { return cmp.Compare(a.alongM, b.alongM) })
		for index, house := range entries {
			number := 2 * (index + 1)
			if side.isLeft {
				number--
			}
			maps.Copy(house.tags, osm.Tags{"addr:street": side.street.tags["name"], "addr:housenumber": strconv.Itoa(number), "addr:city": Name})
		}
	}
}

// locateAlongLine returns how far along line point is, and on which side.
func locateAlongLine(line []vector, point vector) (alongM float64, isLeft bool) {
	nearestM, traveledM := math.Inf(1), 0.0
	for _, part := range listSegments(line) {
		if distanceM := part.measureDistance(point); distanceM < nearestM {
			offset := point.subtract(part.start)
			nearestM, alongM, isLeft = distanceM, traveledM+offset.dot(part.getDirection()), part.getDirection().cross(offset) > 0
		}
		traveledM += part.measureLength()
	}
	return alongM, isLeft
}

func (t *town) addBusinesses() {
	for _, shop := range businesses {
		host := slices.MinFunc(t.buildings, func(a, b building) int {
			return cmp.Compare(a.outline[0].measureDistance(shop.position), b.outline[0].measureDistance(shop.position))
		})
		shopTags := osm.Tags{shop.key: shop.value, "name": shop.name}
		for _, key := range []string{"addr:street", "addr:housenumber", "addr:city"} {
			shopTags[key] = host.tags[key]
		}
		t.addPoint(host.outline.getCenter(), shopTags)
	}
}
