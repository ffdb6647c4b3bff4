package sampletown

import (
	"math"
	"slices"

	"dapple.app/server/internal/osm"
)

const (
	// The river and the railway run on past the town, to this distance from its centre.
	countrysideExtentM = 3400.0
	bridgeHalfLengthM  = 40.0
)

func (t *town) addRiver() {
	sampleBank := func(side float64) []vector {
		return sampleCurve(340, func(progress float64) vector {
			x := countrysideExtentM * (2*progress - 1)
			return vector{x, riverY + side*(29+4*math.Sin(x/95+side)+3*math.Sin(x/230))}
		})
	}
	north := sampleBank(1)
	slices.Reverse(north)
	t.addArea(append(sampleBank(-1), north...), osm.Tags{"natural": "water", "water": "river"})
	t.addLine([]vector{{-countrysideExtentM, riverY}, {countrysideExtentM, riverY}}, osm.Tags{"waterway": "river", "name": "River Alder"})
	t.addArea(createRectangle(-1450, riverY-62, 1450, riverY+62), osm.Tags{"landuse": "grass"})

	t.addBridge("Weir Bridge", "tertiary", northBank[0].x)
	t.addBridge("Mill Bridge", "tertiary", northBank[1].x)
	t.addBridge("Swan Footbridge", "footway", -430)
	t.addBridge("Old Bridge", "secondary", northBank[2].x)
	t.addBridge("Lantern Footbridge", "footway", 240)
	t.addBridge("Castle Bridge", "tertiary", northBank[3].x)
	t.addBridge("Heron Footbridge", "footway", 980)
	t.addBridge("East Bridge", "tertiary", northBank[4].x)

	t.addTowpath("Riverside Walk", "paving_stones", riverY+46)
	t.addTowpath("Willow Towpath", "fine_gravel", riverY-46)
	t.addPoint(vector{-30, riverY + 54}, osm.Tags{"amenity": "toilets"})
	for _, x := range []float64{-780, 215, 950} {
		t.addPoint(vector{x, riverY + 50}, osm.Tags{"amenity": "drinking_water"})
	}
}

// addBridge joins the two quays at x with a span between two approaches.
func (t *town) addBridge(name, highway string, x float64) {
	vertices := []vector{{x, southBank[0].y}, {x, riverY - bridgeHalfLengthM}, {x, riverY + bridgeHalfLengthM}, {x, northBank[0].y}}
	for index, part := range listSegments(vertices) {
		path := t.addPath(name, "asphalt", []vector{part.start, part.end})
		path.tags["highway"] = highway
		if highway != "footway" {
			path.tags["sidewalk"] = "both"
		}
		if index == 1 {
			path.tags["bridge"], path.tags["layer"] = "yes", "1"
		}
	}
}

func (t *town) addTowpath(name, surface string, y float64) {
	line := []vector{{northBank[0].x, y}, {northBank[4].x, y}}
	path := t.addPath(name, surface, line)
	path.tags["bicycle"] = "yes"
	t.addBenches(line, 140, 3)
	t.addTreeRow(segment{line[0], line[1]}, math.Copysign(5.5, y-riverY), 12)
	t.addTreeRow(segment{line[0], line[1]}, math.Copysign(-5, y-riverY), 31)
}
