package region

import "dapple.app/server/internal/geo"

// PlaceKind is the type of a Place.
type PlaceKind string

// The place kinds.
const (
	PlaceAddress  PlaceKind = "address"
	PlaceStreet   PlaceKind = "street"
	PlacePOI      PlaceKind = "poi"
	PlaceLocality PlaceKind = "locality"
)

// Place is a search result that the importer extracts. Places are stored beside a region, not held in memory with it.
type Place struct {
	Kind     PlaceKind
	Position geo.LatLng
	// Name is empty for an address and for an unnamed stop such as a toilet. For a street it equals Street.
	Name string
	// Category is the OpenStreetMap tag that classifies a POI or locality, as in "amenity=cafe" or "place=suburb".
	Category    string
	Street      string
	HouseNumber string
	Postcode    string
	// City is the addr:city tag, else the nearest city or town. District is the nearest suburb or village. Both can be empty.
	City, District string
	// Prominence says how well known the place is, from 0 to 1.
	Prominence float32
}
