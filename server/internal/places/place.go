// Package places stores addresses, streets and points of interest in PostgreSQL, and searches them by text,
// position and category.
package places

import (
	"cmp"
	"math"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5/pgtype"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/region"
)

// Category is a kind of stop that a walker can ask for.
type Category string

// The categories.
const (
	Coffee     Category = "coffee"
	Water      Category = "water"
	Toilets    Category = "toilets"
	Bench      Category = "bench"
	Food       Category = "food"
	Pharmacy   Category = "pharmacy"
	Grocery    Category = "grocery"
	Park       Category = "park"
	Playground Category = "playground"
	Transit    Category = "transit"
)

var categoriesByTag = map[string]Category{
	"amenity=cafe":           Coffee,
	"amenity=drinking_water": Water,
	"amenity=toilets":        Toilets,
	"amenity=bench":          Bench,
	"leisure=picnic_table":   Bench,
	"amenity=restaurant":     Food,
	"amenity=fast_food":      Food,
	"amenity=food_court":     Food,
	"amenity=pub":            Food,
	"amenity=ice_cream":      Food,
	"shop=bakery":            Food,
	"amenity=pharmacy":       Pharmacy,
	"shop=supermarket":       Grocery,
	"shop=convenience":       Grocery,
	"shop=greengrocer":       Grocery,
	"leisure=park":           Park,
	"leisure=dog_park":       Park,
	"leisure=playground":     Playground,
	"railway=station":        Transit,
	"railway=halt":           Transit,
	"railway=tram_stop":      Transit,
	"highway=bus_stop":       Transit,
	"amenity=bus_station":    Transit,
}

// Place is a search result.
type Place struct {
	Kind region.PlaceKind
	// Name is empty for an address and for an unnamed stop.
	Name string
	// Category is empty for a place that is not a stop.
	Category                 Category
	Street, HouseNumber      string
	Postcode, City, District string
	Position                 geo.LatLng
	// Prominence says how well known the place is, from 0 to 1.
	Prominence float64
}

// numberFirstWords occur in the street names of the languages that put the house number first.
var numberFirstWords = strings.Fields(`street road avenue lane drive place square boulevard court terrace crescent gardens
	grove parkway highway circle close row way walk hill quay mews green rue quai chemin impasse route`)

// FormatTitle returns the name of the place, or the street address of an address.
func (p Place) FormatTitle() string {
	if p.Kind == region.PlaceAddress {
		return p.formatStreetAddress()
	}
	return p.Name
}

// FormatDetail returns the line that tells places with the same title apart.
func (p Place) FormatDetail() string {
	parts := []string{p.District, p.City}
	if p.Kind == region.PlacePOI && p.Street != "" {
		parts = []string{p.formatStreetAddress(), cmp.Or(p.District, p.City)}
	}
	parts = slices.DeleteFunc(parts, func(part string) bool { return part == "" || part == p.Name })
	return strings.Join(slices.Compact(parts), ", ")
}

func (p Place) formatStreetAddress() string {
	isNumberFirst := slices.ContainsFunc(tokenize(p.Street), func(word string) bool { return slices.Contains(numberFirstWords, word) })
	if isNumberFirst {
		return strings.TrimSpace(p.HouseNumber + " " + p.Street)
	}
	return strings.TrimSpace(p.Street + " " + p.HouseNumber)
}

// projectToMercator returns the value of the position column.
func projectToMercator(position geo.LatLng) pgtype.Point {
	y := math.Asinh(math.Tan(getMercatorLatitude(position)))
	return pgtype.Point{P: pgtype.Vec2{X: position.Lng * geo.RadiansPerDegree, Y: y}, Valid: true}
}

// getMercatorUnitM returns the ground length of one unit of the position column near position.
func getMercatorUnitM(position geo.LatLng) float64 {
	return geo.MetersPerDegree / geo.RadiansPerDegree * math.Cos(getMercatorLatitude(position))
}

// getMercatorLatitude returns radians, clamped because the scale of the projection is unbounded at the poles.
func getMercatorLatitude(position geo.LatLng) float64 {
	const maxLatitudeDeg = 85
	return min(max(position.Lat, -maxLatitudeDeg), maxLatitudeDeg) * geo.RadiansPerDegree
}
