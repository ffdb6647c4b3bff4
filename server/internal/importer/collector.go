package importer

import (
	"strings"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/osm"
	"dapple.app/server/internal/region"
)

// collector keeps what a region needs from each feature, so that the tags can be discarded.
type collector struct {
	tables  region.Tables
	nameIDs map[string]region.NameID

	ways      []*way
	plazas    []plaza
	nodeRules map[osm.NodeIndex]nodeRule
	obstacles [][]geo.Point
	places    []placeCandidate
	// buildingTypes parallels tables.Buildings, and isAmenityCovered parallels tables.Amenities.
	buildingTypes    []buildingType
	isAmenityCovered []bool
}

func newCollector() *collector {
	return &collector{
		tables:    region.Tables{NameStarts: []uint32{0, 0}},
		nameIDs:   map[string]region.NameID{"": region.NoName},
		nodeRules: map[osm.NodeIndex]nodeRule{},
	}
}

func (c *collector) addFeature(feature *osm.Feature) {
	if feature.IsPoint() {
		c.addNodeRule(feature)
	} else {
		c.addWay(feature)
		c.addObstacle(feature)
		c.addBuilding(feature)
		c.addArea(feature)
		c.addLine(feature)
	}
	c.addTrees(feature)
	c.addLabel(feature)
	c.addAmenity(feature)
	c.addPlaces(feature)
}

// internName returns the id of the feature's name.
func (c *collector) internName(tags osm.Tags) region.NameID {
	name := strings.TrimSpace(tags["name"])
	id, isKnown := c.nameIDs[name]
	if !isKnown {
		id = region.NameID(len(c.nameIDs))
		c.nameIDs[name] = id
		c.tables.NameBytes = append(c.tables.NameBytes, name...)
		c.tables.NameStarts = append(c.tables.NameStarts, uint32(len(c.tables.NameBytes)))
	}
	return id
}

func (c *collector) storePoints(points []geo.Point) region.Span {
	return appendSpan(&c.tables.FeaturePoints, points...)
}

func (c *collector) storeRings(rings []osm.Path) region.Span {
	spans := make([]region.Span, len(rings))
	for i, ring := range rings {
		spans[i] = c.storePoints(ring.Points)
	}
	return appendSpan(&c.tables.Rings, spans...)
}

// appendSpan appends rows to table and returns where they are.
func appendSpan[Row any](table *[]Row, rows ...Row) region.Span {
	start := len(*table)
	*table = append(*table, rows...)
	return region.Span{Start: uint32(start), End: uint32(len(*table))}
}

// isUnderground reports whether a building or amenity is below the street.
func isUnderground(tags osm.Tags) bool {
	return tags.Is("location", "underground") || tags.Is("parking", "underground") ||
		strings.HasPrefix(tags["level"], "-") || strings.HasPrefix(tags["layer"], "-")
}

// hasTagWithPrefix reports whether some tag whose key starts with prefix has one of values.
func hasTagWithPrefix(tags osm.Tags, prefix string, values ...string) bool {
	for key := range tags {
		if strings.HasPrefix(key, prefix) && tags.Is(key, values...) {
			return true
		}
	}
	return false
}
