package api

import (
	"math"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/routing"
)

// The bits of CorridorEdges.Flags.
const (
	corridorFlagSteps = 1 << iota
	corridorFlagOverGradeCap
	corridorFlagRough
	corridorFlagWindSheltered
	corridorFlagGradeUnknown
)

const corridorTierForbidden = -1

func encodeCorridor(corridor routing.Corridor, forecast Forecast) Corridor {
	names, wayKinds, surfaces := newDictionary[string](), newDictionary[WayKind](), newDictionary[Surface]()
	encodeColumn := func(getValue func(edge *routing.CorridorEdge) int32) IntegerColumn {
		column := make(IntegerColumn, len(corridor.Edges))
		for i := range corridor.Edges {
			column[i] = getValue(&corridor.Edges[i])
		}
		return column
	}
	encodeSlots := func(getValue func(slot routing.CorridorSlot) int32) SlotColumns {
		columns := make(SlotColumns, len(corridor.SlotStartTimes))
		for i := range columns {
			columns[i] = encodeColumn(func(edge *routing.CorridorEdge) int32 { return getValue(edge.Slots[i]) })
		}
		return columns
	}
	costs := encodeSlots(func(slot routing.CorridorSlot) int32 { return scaleToInt(slot.CostPerM, 10) })
	encodeDirection := func(getDirection func(edge *routing.CorridorEdge) routing.CorridorDirection) CorridorDirection {
		return CorridorDirection{
			Tier:           encodeColumn(func(e *routing.CorridorEdge) int32 { return encodeTier(getDirection(e)) }),
			PaceSPerKm:     encodeColumn(func(e *routing.CorridorEdge) int32 { return scaleToInt(getDirection(e).PaceSPerM, 1000) }),
			CostTenthsPerM: costs,
		}
	}

	fromNodeDeltas := make(IntegerColumn, len(corridor.Edges))
	var interiorPoints []geo.LatLng
	previousFrom := 0
	for i := range corridor.Edges {
		edge := &corridor.Edges[i]
		fromNodeDeltas[i], previousFrom = int32(edge.From-previousFrom), edge.From
		interiorPoints = append(interiorPoints, edge.InteriorPoints...)
	}
	edges := CorridorEdges{
		FromNodeDelta:      fromNodeDeltas,
		ToNodeOffset:       encodeColumn(func(e *routing.CorridorEdge) int32 { return int32(e.To - e.From) }),
		InteriorPointCount: encodeColumn(func(e *routing.CorridorEdge) int32 { return int32(len(e.InteriorPoints)) }),
		InteriorPolyline:   geo.EncodePolyline(interiorPoints),
		StreetNameIndex:    encodeColumn(func(e *routing.CorridorEdge) int32 { return names.add(e.StreetName) }),
		WayKindIndex:       encodeColumn(func(e *routing.CorridorEdge) int32 { return wayKinds.add(WayKind(e.Kind)) }),
		SurfaceIndex:       encodeColumn(func(e *routing.CorridorEdge) int32 { return surfaces.add(Surface(e.Surface)) }),
		Flags:              encodeColumn(encodeCorridorFlags),
		GradePermille:      encodeColumn(func(e *routing.CorridorEdge) int32 { return scaleToInt(e.GradePct, 10) }),
		ShadeTenths:        encodeSlots(func(slot routing.CorridorSlot) int32 { return scaleToInt(slot.ShadeShare, 10) }),
		StreetSide:         encodeSlots(func(slot routing.CorridorSlot) int32 { return int32(slot.Side) }),
		Forward:            encodeDirection(func(e *routing.CorridorEdge) routing.CorridorDirection { return e.Forward }),
		Backward:           encodeDirection(func(e *routing.CorridorEdge) routing.CorridorDirection { return e.Backward }),
	}
	return Corridor{
		SlotStartTimes: corridor.SlotStartTimes, GradeCapPct: corridor.GradeCapPct, Weighting: Weighting(corridor.Conditions.Weighting),
		NodePolyline: geo.EncodePolyline(corridor.Nodes), Edges: edges,
		StreetNames: names.values, WayKinds: wayKinds.values, Surfaces: surfaces.values,
		Amenities: encodeCorridorAmenities(corridor.Amenities), Forecast: forecast,
	}
}

func encodeTier(direction routing.CorridorDirection) int32 {
	if !direction.IsAllowed {
		return corridorTierForbidden
	}
	return int32(direction.Tier)
}

func encodeCorridorFlags(edge *routing.CorridorEdge) int32 {
	var flags int32
	setFlag := func(flag int32, isSet bool) {
		if isSet {
			flags |= flag
		}
	}
	setFlag(corridorFlagSteps, edge.HasSteps)
	setFlag(corridorFlagOverGradeCap, edge.IsOverGradeCap)
	setFlag(corridorFlagRough, edge.IsRough)
	setFlag(corridorFlagWindSheltered, edge.IsWindSheltered)
	setFlag(corridorFlagGradeUnknown, !edge.IsGradeKnown)
	return flags
}

func encodeCorridorAmenities(amenities []routing.CorridorAmenity) []CorridorAmenity {
	encoded := make([]CorridorAmenity, len(amenities))
	for i, amenity := range amenities {
		encoded[i] = CorridorAmenity{
			Kind: amenityKinds[amenity.Kind], Lat: roundCoordinate(amenity.Location.Lat), Lng: roundCoordinate(amenity.Location.Lng),
			IsShadedBySlot: amenity.IsShadedBySlot,
		}
	}
	return encoded
}

func scaleToInt(value, scale float32) int32 { return int32(math.Round(float64(value * scale))) }

// dictionary numbers distinct values in the order of their first use.
type dictionary[T comparable] struct {
	values  []T
	indexes map[T]int32
}

func newDictionary[T comparable]() *dictionary[T] {
	return &dictionary[T]{values: []T{}, indexes: make(map[T]int32)}
}

// add returns the index of value.
func (d *dictionary[T]) add(value T) int32 {
	index, isKnown := d.indexes[value]
	if !isKnown {
		index = int32(len(d.values))
		d.values, d.indexes[value] = append(d.values, value), index
	}
	return index
}
