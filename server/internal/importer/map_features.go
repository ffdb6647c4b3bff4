package importer

import (
	"dapple.app/server/internal/osm"
	"dapple.app/server/internal/region"
)

// Each table is keyed by "key=value", and its keys are tried in the order of the list beside it.
var (
	areaKeys  = []string{"natural", "waterway", "leisure", "landuse", "amenity", "place"}
	areaKinds = invertValueLists(map[region.AreaKind]string{
		region.AreaFarmland: "landuse=farmland landuse=orchard landuse=vineyard landuse=allotments",
		region.AreaPark:     "leisure=park leisure=garden leisure=golf_course leisure=dog_park landuse=recreation_ground landuse=village_green",
		region.AreaCemetery: "landuse=cemetery amenity=grave_yard",
		region.AreaGrass:    "landuse=grass landuse=meadow natural=grassland natural=scrub natural=heath natural=wetland",
		region.AreaWood:     "natural=wood landuse=forest",
		region.AreaPitch:    "leisure=pitch leisure=playground",
		region.AreaSand:     "natural=beach natural=sand",
		region.AreaWater:    "natural=water waterway=riverbank waterway=dock landuse=reservoir landuse=basin",
		region.AreaPlaza:    "place=square",
	})

	lineKeys  = []string{"highway", "railway", "waterway", "natural"}
	lineKinds = invertValueLists(map[region.LineKind]string{
		region.LineStream:      "waterway=stream waterway=ditch waterway=drain",
		region.LineRiver:       "waterway=river waterway=canal",
		region.LineCoast:       "natural=coastline",
		region.LinePath:        "highway=footway highway=path highway=cycleway highway=track highway=bridleway",
		region.LineSteps:       "highway=steps",
		region.LineService:     "highway=service",
		region.LinePedestrian:  "highway=pedestrian",
		region.LineResidential: "highway=residential highway=living_street highway=unclassified highway=road",
		region.LineTertiary:    "highway=tertiary highway=tertiary_link",
		region.LineSecondary:   "highway=secondary highway=secondary_link",
		region.LinePrimary:     "highway=primary highway=primary_link highway=trunk highway=trunk_link",
		region.LineMotorway:    "highway=motorway highway=motorway_link",
		region.LineTram:        "railway=tram railway=funicular",
		region.LineRail:        "railway=rail railway=light_rail railway=subway railway=narrow_gauge",
	})

	labelKeys  = []string{"place", "railway"}
	labelKinds = invertValueLists(map[region.LabelKind]string{
		region.LabelCity:         "place=city",
		region.LabelTown:         "place=town",
		region.LabelSuburb:       "place=suburb place=borough place=village",
		region.LabelNeighborhood: "place=quarter place=neighbourhood place=hamlet",
		region.LabelStation:      "railway=station railway=halt",
	})
)

// classifyTags returns the class of the first of keys whose "key=value" is in classes.
func classifyTags[Class any](tags osm.Tags, keys []string, classes map[string]Class) (class Class, isKnown bool) {
	for _, key := range keys {
		if value := tags[key]; value != "" {
			if class, isKnown = classes[key+"="+value]; isKnown {
				break
			}
		}
	}
	return class, isKnown
}

func (c *collector) addArea(feature *osm.Feature) {
	kind, isKnown := classifyTags(feature.Tags, areaKeys, areaKinds)
	if isPlaza(feature) {
		kind, isKnown = region.AreaPlaza, true
	}
	if !isKnown || len(feature.Rings) == 0 || isTunnel(feature.Tags) || feature.Tags.IsSet("indoor") {
		return
	}
	area := region.Area{Rings: c.storeRings(feature.Rings), Name: c.internName(feature.Tags), Kind: kind}
	if kind == region.AreaWood {
		area.HeightM, area.IsEvergreen = parseCanopyHeightM(feature.Tags, defaultWoodHeightM), isEvergreen(feature.Tags)
	}
	c.tables.Areas = append(c.tables.Areas, area)
}

func (c *collector) addLine(feature *osm.Feature) {
	tags := feature.Tags
	kind, isKnown := classifyTags(tags, lineKeys, lineKinds)
	if !isKnown || tags.Is("area", "yes") || tags.IsSet("indoor") {
		return
	}
	if kind == region.LinePath && refineKind(tags, region.WayPath) != region.WayPath {
		kind = region.LineSidewalk
	}
	for _, line := range feature.Lines {
		c.tables.Lines = append(c.tables.Lines, region.Line{
			Points:   c.storePoints(line.Points),
			Name:     c.internName(tags),
			Kind:     kind,
			IsBridge: isBridge(tags),
			IsTunnel: isTunnel(tags),
		})
	}
}

func (c *collector) addLabel(feature *osm.Feature) {
	if !feature.IsPoint() || feature.Tags["name"] == "" {
		return
	}
	if kind, isKnown := classifyTags(feature.Tags, labelKeys, labelKinds); isKnown {
		c.tables.Labels = append(c.tables.Labels, region.Label{Position: feature.LocateCenter(), Name: c.internName(feature.Tags), Kind: kind})
	}
}
