package sampletown

import (
	"slices"
	"strings"
)

var streetStems = strings.Fields(`
	Market Abbey Mercer Silver Guild Fountain Cloister Bell Wool Corn Crown Temple Chandler Cooper Glover Saddler Weaver
	Tanner Mason Baker Vine Friar Priory Minster Angel Swan Lantern Clock Theatre Library Union Regent Albion Hanover
	Wharf Ferry Anchor Barge Mill Brewery Granary Pottery Forge Dyer Fuller Canal Spring Brook Well Rose Lavender Jasmine
	Primrose Violet Myrtle Laurel Holly Ivy Hazel Willow Rowan Maple Cedar Birch Beech Chestnut Walnut Mulberry Cherry
	Quince Juniper Hawthorn Sycamore Poplar Aspen Larch Magnolia Acacia Clover Heather Bracken Foxglove Bramble Sorrel
	Thyme Saffron Barley Harvest Heron Kestrel Linnet Skylark Wren Robin Finch Nightingale Curlew Plover Swallow Starling
	Otter Badger Hart Warren Paddock Shepherd Windmill Manor Glebe Rectory Highfield Fairview Southdown Ashgrove Oakley
	Elmhurst Woodside Lyndhurst Selborne Arundel Amberley Marlow Kingsley Belmont Clarence Grafton Hartley Langton`)

var streetSuffixes = []string{"Street", "Lane", "Row", "Road", "Place", "Grove", "Terrace"}

// getStreetName returns a different name for each index below len(streetStems) * len(streetSuffixes).
func getStreetName(index int) string {
	stemIndex, round := index%len(streetStems), index/len(streetStems)
	return streetStems[stemIndex] + " " + streetSuffixes[(stemIndex%3+3*round)%len(streetSuffixes)]
}

// subdivideArea cuts area with side streets, recursively, and returns the resulting blocks.
func (t *town) subdivideArea(area polygon) []polygon {
	maxBlockAreaM2 := 13_000 + 9*area.getCenter().measureLength()
	if area.measureArea() < maxBlockAreaM2*t.sampleUniform(0.8, 1.2) {
		return []polygon{area}
	}
	longest := area.findLongestEdge()
	start := t.snapToJunction(longest, longest.locatePoint(longest.measureLength()*t.sampleUniform(0.4, 0.6), 0))
	ray := segment{start, longest.locatePoint(start.measureDistance(longest.start)+t.sampleUniform(-300, 300), 3000)}
	for _, edge := range area.listEdges() {
		if end, isHit := ray.intersect(edge); isHit && edge != longest {
			cut := segment{start, t.snapToJunction(edge, end)}
			t.addSideStreet(cut)
			normal := cut.getDirection().rotateLeft()
			return append(t.subdivideArea(area.clip(start, normal)), t.subdivideArea(area.clip(start, normal.scale(-1)))...)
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
