package sampletown

import (
	"strconv"

	"dapple.app/server/internal/osm"
)

type building struct {
	outline polygon
	street  *way
	tags    osm.Tags
}

type valueRange struct{ min, max float64 }

// buildingStyle gives the ranges from which the buildings of a block are drawn.
type buildingStyle struct {
	kind                 string
	frontGardenM, gapM   float64
	lotWidthM            valueRange
	depthM               valueRange
	levelCount           valueRange
	courtyardTreeAreaM2  float64
	minFootprintAreaM2   float64
	hasGrassInCourtyards bool
}

var (
	centerStyle = buildingStyle{
		kind: "apartments", lotWidthM: valueRange{16, 30}, depthM: valueRange{14, 19}, levelCount: valueRange{4, 9},
		courtyardTreeAreaM2: 500, minFootprintAreaM2: 30,
	}
	terraceStyle = buildingStyle{
		kind: "residential", lotWidthM: valueRange{13, 22}, depthM: valueRange{11, 15}, levelCount: valueRange{3, 6},
		courtyardTreeAreaM2: 420, minFootprintAreaM2: 40, hasGrassInCourtyards: true,
	}
	houseStyle = buildingStyle{
		kind: "house", frontGardenM: 4, gapM: 7, lotWidthM: valueRange{19, 27}, depthM: valueRange{9, 13},
		levelCount: valueRange{2, 4}, courtyardTreeAreaM2: 620, minFootprintAreaM2: 85, hasGrassInCourtyards: true,
	}
)

var businessQuarter = vector{290, -90}

// fillBlock makes block a square, or builds on it: the nearer to the centre, the taller.
func (t *town) fillBlock(block polygon) {
	for name, position := range gardenSquares {
		if block.contains(position) {
			t.addGardenSquare(name, block)
			return
		}
	}
	distanceM := block.getCenter().measureLength() * t.sampleUniform(0.9, 1.1)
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
	return block.insetEdges(func(edge segment) float64 { return getSetbackM(t.findStreet(edge.getMidpoint())) + marginM })
}

// addPerimeterBuildings builds a row along each street of block, around a courtyard.
func (t *town) addPerimeterBuildings(block polygon, style buildingStyle) {
	buildable := t.getBuildableArea(block, style.frontGardenM)
	if buildable.measureArea() <= 0 {
		return
	}
	remaining := buildable
	rowDepthM := style.depthM.max + style.gapM/2
	for _, front := range buildable.listEdges() {
		inward := front.getDirection().rotateLeft()
		row := remaining.slice(front.start, inward, 0, rowDepthM)
		remaining = remaining.clip(front.locatePoint(0, rowDepthM), inward)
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
	t.addRandomTrees(courtyard, style.courtyardTreeAreaM2, nil)
}

func (t *town) addBuildingRow(row polygon, front segment, style buildingStyle) {
	street := t.findStreet(front.getMidpoint())
	along := front.getDirection()
	fromM, toM := row.measureExtent(front.start, along)
	for fromM < toM {
		endM := fromM + t.sampleUniform(style.lotWidthM.min, style.lotWidthM.max)
		if toM-endM < style.lotWidthM.min/2 {
			endM = toM
		}
		depthM := t.sampleUniform(style.depthM.min, style.depthM.max)
		lot := row.slice(front.start, along, fromM+style.gapM/2, endM-style.gapM/2)
		if outline := lot.slice(front.start, along.rotateLeft(), 0, depthM); outline.measureArea() >= style.minFootprintAreaM2 {
			t.addBuilding(outline, street, style.kind, int(t.sampleUniform(style.levelCount.min, style.levelCount.max)))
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
				t.addBuilding(outline, t.findStreet(outline.getCenter()), "office", int(t.sampleUniform(8, 19)))
			}
		}
	}
}

func (t *town) addBuilding(outline polygon, street *way, kind string, levelCount int) {
	t.buildings = append(t.buildings, building{outline, street, osm.Tags{"building": kind, "building:levels": strconv.Itoa(levelCount)}})
}
