package region

import "dapple.app/server/internal/geo"

// AmenityReachM is the greatest distance from an edge at which an amenity counts as being on it.
const AmenityReachM = 25

// AmenityKind is the type of an Amenity.
type AmenityKind uint8

// The amenity kinds.
const (
	AmenityBench AmenityKind = iota
	AmenityShelter
	AmenityPicnicTable
	AmenityDrinkingWater
	AmenityToilets
)

// IsRestStop reports whether the amenity offers a rest. Water and toilets do not.
func (k AmenityKind) IsRestStop() bool { return k <= AmenityPicnicTable }

// Amenity is a public rest stop, drinking water point or toilet.
type Amenity struct {
	Position geo.Point
	// Sample is the index of its shade sample in Tables.Profiles.
	Sample uint32
	Name   NameID
	Kind   AmenityKind
}

// EdgeAmenity is an amenity within AmenityReachM of an edge. One amenity can be in reach of several edges.
type EdgeAmenity struct {
	// Amenity is the position in Tables.Amenities.
	Amenity uint32
	// OffsetM is the forward offset of the nearest point of the edge, and DistanceM the distance from that point.
	OffsetM, DistanceM float32
}

// GetEdgeAmenities returns the amenities in reach of edge, in forward order.
func (t *Tables) GetEdgeAmenities(edge *Edge) []EdgeAmenity {
	return t.EdgeAmenities[edge.Amenities.Start:edge.Amenities.End]
}
