package importer

import (
	"dapple.app/server/internal/osm"
	"dapple.app/server/internal/region"
)

const (
	laneWidthM = 3.2
	// The walking line is this far from the edge of the carriageway.
	sidewalkInsetM = 1.5
	// Wider values are lengths or typing errors.
	maxCarriagewayWidthM = 40
)

// way is a usable stretch of an OpenStreetMap way.
type way struct {
	id   int64
	path osm.Path
	// template holds the attributes that every edge of the way starts with.
	template region.Edge
	// sideOffsetM is the distance from the centre line to each sidewalk of a street.
	sideOffsetM float64
	inclinePct  float64
	hasIncline  bool
	// isSloped marks a ramp, or a way tagged with the direction of a slope but not its size.
	isSloped bool
}

// highwayClass holds the defaults of a highway value.
type highwayClass struct {
	kind    region.WayKind
	access  region.PersonaSet
	traffic region.Traffic
	surface region.Surface
	// widthM is the typical width of a two-way carriageway with its parking, and 0 for a way without sidewalks.
	widthM float64
}

// highwayClasses omits motorways, indoor corridors, ladders and unbuilt roads, which no tag can open.
var highwayClasses = map[string]highwayClass{
	"trunk":          {region.WayStreet, region.AllPersonas, region.TrafficBusy, region.SurfaceAsphalt, 14},
	"trunk_link":     {region.WayStreet, region.AllPersonas, region.TrafficBusy, region.SurfaceAsphalt, 8},
	"primary":        {region.WayStreet, region.AllPersonas, region.TrafficBusy, region.SurfaceAsphalt, 13},
	"primary_link":   {region.WayStreet, region.AllPersonas, region.TrafficBusy, region.SurfaceAsphalt, 8},
	"secondary":      {region.WayStreet, region.AllPersonas, region.TrafficBusy, region.SurfaceAsphalt, 12},
	"secondary_link": {region.WayStreet, region.AllPersonas, region.TrafficBusy, region.SurfaceAsphalt, 8},
	"tertiary":       {region.WayStreet, region.AllPersonas, region.TrafficModerate, region.SurfaceAsphalt, 10},
	"tertiary_link":  {region.WayStreet, region.AllPersonas, region.TrafficModerate, region.SurfaceAsphalt, 8},
	"unclassified":   {region.WayStreet, region.AllPersonas, region.TrafficLight, region.SurfaceAsphalt, 7},
	"residential":    {region.WayStreet, region.AllPersonas, region.TrafficLight, region.SurfaceAsphalt, 8},
	"road":           {region.WayStreet, region.AllPersonas, region.TrafficLight, region.SurfaceAsphalt, 7},
	"living_street":  {region.WayStreet, region.AllPersonas, region.TrafficLight, region.SurfaceAsphalt, 5},
	"service":        {region.WayService, region.AllPersonas, region.TrafficLight, region.SurfaceAsphalt, 0},
	"pedestrian":     {region.WayPedestrianStreet, region.Pedestrians, region.TrafficNone, region.SurfaceAsphalt, 0},
	"footway":        {region.WayFootway, region.Pedestrians, region.TrafficNone, region.SurfaceAsphalt, 0},
	"platform":       {region.WayFootway, region.Pedestrians, region.TrafficNone, region.SurfaceAsphalt, 0},
	"steps":          {region.WaySteps, region.Pedestrians, region.TrafficNone, region.SurfaceAsphalt, 0},
	"elevator":       {region.WayLift, region.Pedestrians, region.TrafficNone, region.SurfacePaved, 0},
	"cycleway":       {region.WayCycleway, region.AllPersonas, region.TrafficNone, region.SurfaceAsphalt, 0},
	"path":           {region.WayPath, region.AllPersonas, region.TrafficNone, region.SurfaceDirt, 0},
	"bridleway":      {region.WayPath, region.Pedestrians, region.TrafficNone, region.SurfaceDirt, 0},
	"track":          {region.WayTrack, region.AllPersonas, region.TrafficNone, region.SurfaceDirt, 0},
}

func (c *collector) addWay(feature *osm.Feature) {
	described, isUsable := describeWay(feature.Tags)
	if !isUsable {
		return
	}
	described.template.Name = c.internName(feature.Tags)
	if isPlaza(feature) && !feature.IsClipped {
		c.plazas = append(c.plazas, newPlaza(described.template, feature.Rings))
		return
	}
	for _, line := range feature.Lines {
		stretch := described
		stretch.id, stretch.path = feature.ID, line
		c.ways = append(c.ways, &stretch)
	}
}

func describeWay(tags osm.Tags) (w way, isUsable bool) {
	class, isKnown := highwayClasses[tags["highway"]]
	if !isKnown || tags.IsSet("indoor") && class.kind != region.WayLift || tags.Is("route", "ferry") {
		return way{}, false
	}
	stepFlags, stepBlocked := describeSteps(tags)
	access := resolveWayAccess(tags, class) &^ stepBlocked
	edge := region.Edge{
		Kind:           refineKind(tags, class.kind),
		Traffic:        class.traffic,
		Flags:          describeWayFlags(tags) | stepFlags,
		ForwardAccess:  access,
		BackwardAccess: access,
	}
	isForwardAllowed, isBackwardAllowed := resolveBicycleDirections(tags)
	if !isForwardAllowed {
		edge.ForwardAccess &^= cyclists
	}
	if !isBackwardAllowed {
		edge.BackwardAccess &^= cyclists
	}
	var isTagged bool
	if edge.Surface, isTagged = parseSurface(tags, class.surface); !isTagged {
		edge.Flags |= region.FlagSurfaceEstimated
	}
	if class.widthM > 0 {
		edge.Flags |= region.FlagHasTwoSides
		edge.Sidewalk = parseSidewalk(tags)
		w.sideOffsetM = estimateWidthM(tags, class)/2 + sidewalkInsetM
	}
	w.template = edge
	w.inclinePct, w.hasIncline = osm.ParseInclinePct(tags["incline"])
	w.isSloped = edge.Has(region.FlagRamp) || !edge.Has(region.FlagSteps) && tags.Is("incline", "up", "down", "up/down", "yes", "steep")
	return w, access != 0
}

func resolveWayAccess(tags osm.Tags, class highwayClass) region.PersonaSet {
	defaults := class.access
	if tags.Is("motorroad", "yes") {
		defaults = 0
	}
	access := resolveAccess(tags, defaults)
	switch {
	case tags.Is("smoothness", "impassable") || tags.Is("sac_scale", "mountain_hiking"):
		return access &^ wheeled
	case tags.Is("sac_scale", "demanding_mountain_hiking", "alpine_hiking", "demanding_alpine_hiking", "difficult_alpine_hiking"):
		return 0
	default:
		return access
	}
}

func refineKind(tags osm.Tags, kind region.WayKind) region.WayKind {
	if kind != region.WayFootway && kind != region.WayPath && kind != region.WayCycleway {
		return kind
	}
	switch tags.GetFirst("footway", "path", "cycleway") {
	case "sidewalk", "sidepath":
		return region.WaySidewalk
	case "crossing", "traffic_island":
		return region.WayCrossing
	default:
		return kind
	}
}

func describeWayFlags(tags osm.Tags) region.EdgeFlags {
	var flags region.EdgeFlags
	setIf := func(flag region.EdgeFlags, condition bool) {
		if condition {
			flags |= flag
		}
	}
	isPassage := tags.Is("tunnel", "building_passage", "passage")
	setIf(region.FlagBridge, isBridge(tags))
	setIf(region.FlagTunnel, isTunnel(tags))
	setIf(region.FlagCovered, isPassage || tags.IsSet("covered") || tags.Is("bridge", "covered"))
	setIf(region.FlagRaisedKerb, hasRaisedKerb(tags) && tags.GetFirst("footway", "path") == "crossing")
	setIf(region.FlagRough, tags.Is("wheelchair", "no") || tags.Is("sac_scale", "mountain_hiking") ||
		tags.Is("smoothness", "bad", "very_bad", "horrible", "very_horrible", "impassable"))
	setIf(region.FlagFootDiscouraged, tags.Is("highway", "cycleway", "bridleway") && tags["foot"] == "")
	setIf(region.FlagDismount, tags.Is("bicycle", "dismount"))
	setIf(region.FlagCycleLane, hasTagWithPrefix(tags, "cycleway", "lane", "track"))
	return flags
}

func isBridge(tags osm.Tags) bool { return tags.IsSet("bridge") }

// isTunnel excludes building passages, which follow the ground.
func isTunnel(tags osm.Tags) bool {
	return tags.IsSet("tunnel") && !tags.Is("tunnel", "building_passage", "passage") || tags.Is("location", "underground")
}

func parseSidewalk(tags osm.Tags) region.Sidewalk {
	left, right := tags.GetFirst("sidewalk:left", "sidewalk:both"), tags.GetFirst("sidewalk:right", "sidewalk:both")
	hasLeft := left == "yes" || tags.Is("sidewalk", "left", "both", "yes")
	hasRight := right == "yes" || tags.Is("sidewalk", "right", "both", "yes")
	switch {
	case hasLeft && hasRight:
		return region.SidewalkBoth
	case hasLeft:
		return region.SidewalkLeft
	case hasRight:
		return region.SidewalkRight
	case left == "separate" || right == "separate" || tags.Is("sidewalk", "separate"):
		return region.SidewalkSeparate
	case left == "no" && right == "no" || tags.Is("sidewalk", "no", "none"):
		return region.SidewalkNone
	default:
		return region.SidewalkUnknown
	}
}

func estimateWidthM(tags osm.Tags, class highwayClass) float64 {
	if widthM, isKnown := osm.ParseLengthM(tags.GetFirst("width:carriageway", "width")); isKnown && widthM > 0 && widthM <= maxCarriagewayWidthM {
		return widthM
	}
	laneCount, _ := osm.ParseCount(tags["lanes"])
	return min(max(class.widthM, laneCount*laneWidthM), maxCarriagewayWidthM)
}
