package importer

import (
	"cmp"
	"slices"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/osm"
	"dapple.app/server/internal/region"
)

// Anything further from a bridge is on the ground beneath it.
const bridgeAmenityReachM = 6

var (
	amenityKeys  = []string{"amenity", "leisure"}
	amenityKinds = map[string]region.AmenityKind{
		"amenity=bench":          region.AmenityBench,
		"amenity=shelter":        region.AmenityShelter,
		"leisure=picnic_table":   region.AmenityPicnicTable,
		"amenity=drinking_water": region.AmenityDrinkingWater,
		"amenity=toilets":        region.AmenityToilets,
	}
)

func (c *collector) addAmenity(feature *osm.Feature) {
	tags := feature.Tags
	kind, isKnown := classifyTags(tags, amenityKeys, amenityKinds)
	if !isKnown && tags.Is("bench", "yes") && (tags.Is("highway", "bus_stop") || tags.Is("railway", "tram_stop")) {
		kind, isKnown = region.AmenityBench, true
	}
	if !isKnown || !isPublic(tags) || tags.Is("drinking_water", "no") {
		return
	}
	// A seat on a metro platform or in a shopping centre is no rest for someone on the street above or outside.
	if kind.IsRestStop() && (isUnderground(tags) || tags.IsSet("indoor")) {
		return
	}
	c.tables.Amenities = append(c.tables.Amenities, region.Amenity{Position: feature.LocateCenter(), Name: c.internName(tags), Kind: kind})
	c.isAmenityCovered = append(c.isAmenityCovered, kind == region.AmenityShelter || tags.IsSet("covered") || tags.Is("shelter", "yes"))
}

func isPublic(tags osm.Tags) bool { return parsePermission(tags["access"]) != permissionDenied }

// attachAmenities lists the amenities within reach of each edge.
func attachAmenities(r *region.Region) {
	var inReach []region.EdgeAmenity
	for i := range r.Edges {
		edge := &r.Edges[i]
		inReach = inReach[:0]
		for amenity := range r.AmenityIndex.Search(r.EdgeIndex.Bounds(uint32(i)).Expand(region.AmenityReachM)) {
			nearest, distanceM := geo.LocateNearest(r.GetEdgePoints(edge), r.Amenities[amenity].Position)
			if isInReach(edge, distanceM) {
				inReach = append(inReach, region.EdgeAmenity{Amenity: amenity, OffsetM: min(float32(nearest.OffsetM), edge.LengthM), DistanceM: float32(distanceM)})
			}
		}
		slices.SortStableFunc(inReach, func(a, b region.EdgeAmenity) int { return cmp.Compare(a.OffsetM, b.OffsetM) })
		edge.Amenities = appendSpan(&r.EdgeAmenities, inReach...)
	}
}

func isInReach(edge *region.Edge, distanceM float64) bool {
	switch {
	case edge.Has(region.FlagTunnel):
		return false
	case edge.Has(region.FlagBridge):
		return distanceM <= bridgeAmenityReachM
	default:
		return distanceM <= region.AmenityReachM
	}
}

// measureRestDistances sets Edge.RestDistanceM.
func measureRestDistances(r *region.Region) {
	nodeDistancesM := measureNodeRestDistances(r)
	for i := range r.Edges {
		edge := &r.Edges[i]
		var totalM float32
		for interval := range int(edge.IntervalCount) {
			offsetM := float32(getIntervalOffsetM(edge, interval))
			totalM += min(nodeDistancesM[edge.From]+offsetM, nodeDistancesM[edge.To]+edge.LengthM-offsetM, measureAlongEdgeToRestStop(r, edge, offsetM))
		}
		edge.RestDistanceM = totalM / float32(edge.IntervalCount)
	}
}

// measureNodeRestDistances runs a label-correcting search outwards from all rest stops over step-free edges.
// Distances are capped and stops are dense, so each node is corrected only a few times.
func measureNodeRestDistances(r *region.Region) []float32 {
	distancesM := slices.Repeat([]float32{region.MaxRestDistanceM}, len(r.Nodes))
	isQueued := make([]bool, len(r.Nodes))
	var queue []uint32
	relaxNode := func(node uint32, distanceM float32) {
		if distanceM >= distancesM[node] {
			return
		}
		distancesM[node] = distanceM
		if !isQueued[node] {
			isQueued[node], queue = true, append(queue, node)
		}
	}
	for i := range r.Edges {
		if edge := &r.Edges[i]; isStepFree(edge) {
			relaxNode(edge.From, measureAlongEdgeToRestStop(r, edge, 0))
			relaxNode(edge.To, measureAlongEdgeToRestStop(r, edge, edge.LengthM))
		}
	}
	for ; len(queue) > 0; queue = queue[1:] {
		node := queue[0]
		isQueued[node] = false
		for _, arc := range r.GetArcs(node) {
			if edge := &r.Edges[arc.Edge.Index()]; isStepFree(edge) {
				relaxNode(arc.Target, distancesM[node]+edge.LengthM)
			}
		}
	}
	return distancesM
}

func isStepFree(edge *region.Edge) bool {
	return edge.ForwardAccess.Has(region.Senior) && !edge.Has(region.FlagSteps)
}

func measureAlongEdgeToRestStop(r *region.Region, edge *region.Edge, offsetM float32) float32 {
	distanceM := float32(region.MaxRestDistanceM)
	for _, stop := range r.GetEdgeAmenities(edge) {
		if r.Amenities[stop.Amenity].Kind.IsRestStop() {
			distanceM = min(distanceM, max(stop.OffsetM-offsetM, offsetM-stop.OffsetM))
		}
	}
	return distanceM
}
