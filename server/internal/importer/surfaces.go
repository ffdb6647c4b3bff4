package importer

import (
	"strings"

	"dapple.app/server/internal/osm"
	"dapple.app/server/internal/region"
)

var surfacesByValue = invertValueLists(map[region.Surface]string{
	region.SurfaceAsphalt:   "asphalt chipseal tartan rubber",
	region.SurfacePaved:     "paved paving_stones concrete bricks brick tiles wood metal metal_grid marble",
	region.SurfaceCobbles:   "sett cobblestone unhewn_cobblestone stone stepping_stones grass_paver",
	region.SurfaceCompacted: "compacted fine_gravel",
	region.SurfaceGravel:    "gravel pebblestone rock shells",
	region.SurfaceDirt:      "unpaved dirt earth ground mud clay woodchips",
	region.SurfaceGrass:     "grass artificial_turf",
	region.SurfaceSand:      "sand",
})

var surfacesByTrackType = map[string]region.Surface{
	"grade1": region.SurfaceAsphalt,
	"grade2": region.SurfaceCompacted,
	"grade3": region.SurfaceCompacted,
	"grade5": region.SurfaceGrass,
}

// parseSurface returns the tagged surface, or an estimate and false.
func parseSurface(tags osm.Tags, classDefault region.Surface) (surface region.Surface, isTagged bool) {
	value := tags.GetFirst("footway:surface", "surface")
	// "concrete:plates" and "asphalt;sett" are read by their first part.
	if end := strings.IndexAny(value, ":;"); end >= 0 {
		value = value[:end]
	}
	if surface, isKnown := surfacesByValue[value]; isKnown {
		return surface, true
	}
	if surface, isKnown := surfacesByTrackType[tags["tracktype"]]; isKnown {
		return surface, false
	}
	// A signposted path is an urban one, and unknown urban surface counts as asphalt.
	if tags.Is("highway", "path") && (tags.Is("foot", "designated") || tags.Is("bicycle", "designated") || tags.GetFirst("footway", "path") != "") {
		return region.SurfaceAsphalt, false
	}
	return classDefault, false
}

// invertValueLists maps each space-separated value to its class.
func invertValueLists[Class comparable](valueLists map[Class]string) map[string]Class {
	classes := map[string]Class{}
	for class, values := range valueLists {
		for value := range strings.FieldsSeq(values) {
			classes[value] = class
		}
	}
	return classes
}
