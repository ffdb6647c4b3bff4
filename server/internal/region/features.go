package region

import "dapple.app/server/internal/geo"

// Building is a footprint extruded to a flat roof.
type Building struct {
	// Rings is a span of Tables.Rings. Each ring is closed. Outer rings run anticlockwise and holes clockwise.
	Rings   Span
	HeightM float32
	// IsHeightEstimated is true when the building has neither a height nor a level count.
	IsHeightEstimated bool
	// IsRoofOnly marks a roof without walls, such as a platform canopy.
	IsRoofOnly bool
}

// Tree is a mapped tree, or one of the trees placed along a tree row.
type Tree struct {
	Position     geo.Point
	HeightM      float32
	CrownRadiusM float32
	IsEvergreen  bool
}

// AreaKind is the land cover of an Area.
type AreaKind uint8

// The area kinds, in drawing order.
const (
	AreaFarmland AreaKind = iota
	AreaPark
	AreaCemetery
	AreaGrass
	AreaWood
	AreaPitch // Sports pitches and playgrounds.
	AreaSand
	AreaWater
	AreaPlaza
)

// Area is a land cover polygon.
type Area struct {
	// Rings has the same form as Building.Rings.
	Rings Span
	Name  NameID
	// HeightM and IsEvergreen describe the canopy of an AreaWood.
	HeightM     float32
	IsEvergreen bool
	Kind        AreaKind
}

// LineKind is the class of a Line.
type LineKind uint8

// The line kinds, in drawing order.
const (
	LineStream LineKind = iota
	LineRiver
	LineCoast // The sea is on the right.
	LinePath
	LineSidewalk // Sidewalks and crossings.
	LineSteps
	LineService
	LinePedestrian
	LineResidential
	LineTertiary
	LineSecondary
	LinePrimary
	LineMotorway
	LineTram
	LineRail
)

// Line is a street, railway or waterway as drawn on the map. Ways closed to every persona are included.
type Line struct {
	// Points is a span of Tables.FeaturePoints.
	Points             Span
	Name               NameID
	Kind               LineKind
	IsBridge, IsTunnel bool
}

// LabelKind is the rank of a Label.
type LabelKind uint8

// The label kinds, most prominent first.
const (
	LabelCity LabelKind = iota
	LabelTown
	LabelSuburb // Suburbs, boroughs and villages.
	LabelNeighborhood
	LabelStation
)

// Label is the name of a settlement, district or station.
type Label struct {
	Position geo.Point
	Name     NameID
	Kind     LabelKind
}

// GetRings returns the rings of a building or area, each a span for GetFeaturePoints.
func (t *Tables) GetRings(rings Span) []Span { return t.Rings[rings.Start:rings.End] }

// GetFeaturePoints returns the points of a ring or line.
func (t *Tables) GetFeaturePoints(points Span) []geo.Point {
	return t.FeaturePoints[points.Start:points.End]
}

// IsInsidePolygon reports whether point is inside a building or area, and outside its holes.
func (t *Tables) IsInsidePolygon(rings Span, point geo.Point) bool {
	isInside := false
	for _, ring := range t.GetRings(rings) {
		isInside = isInside != geo.IsInsideRing(t.GetFeaturePoints(ring), point)
	}
	return isInside
}

// computePolygonBounds relies on the rings of one polygon being consecutive in FeaturePoints.
func (t *Tables) computePolygonBounds(rings Span) geo.Rect {
	return geo.ComputeBounds(t.FeaturePoints[t.Rings[rings.Start].Start:t.Rings[rings.End-1].End])
}
