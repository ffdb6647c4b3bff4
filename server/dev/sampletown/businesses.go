package sampletown

import (
	"cmp"
	"slices"

	"dapple.app/server/internal/osm"
)

// business is a shop or amenity that occupies the building nearest to its position.
type business struct {
	name, key, value string
	position         vector
}

var businesses = []business{
	{"Café Linden", "amenity", "cafe", vector{-235, 260}},
	{"The Daily Grind", "amenity", "cafe", vector{190, 120}},
	{"Quayside Coffee", "amenity", "cafe", vector{-130, -245}},
	{"Bean & Barge", "amenity", "cafe", vector{330, -415}},
	{"The Reading Room", "amenity", "cafe", vector{80, 520}},
	{"Little Wren Coffee", "amenity", "cafe", vector{-790, 60}},
	{"Platform One", "amenity", "cafe", vector{-85, -1420}},
	{"Copper Kettle", "amenity", "cafe", vector{-140, -900}},
	{"Hillside Espresso", "amenity", "cafe", vector{435, 520}},
	{"Chapel Tea Rooms", "amenity", "cafe", vector{-860, 790}},
	{"Common Ground", "amenity", "cafe", vector{1010, 195}},
	{"Alderford Bakery", "shop", "bakery", vector{-110, 90}},
	{"Flour & Stone", "shop", "bakery", vector{560, -700}},
	{"Bridge Street Pharmacy", "amenity", "pharmacy", vector{-45, -80}},
	{"College Pharmacy", "amenity", "pharmacy", vector{120, 900}},
	{"Greenway Grocers", "shop", "supermarket", vector{380, 130}},
	{"Southside Stores", "shop", "convenience", vector{-740, -870}},
	{"Westgate Stores", "shop", "convenience", vector{-950, 185}},
	{"The Ferryman", "amenity", "pub", vector{480, -245}},
	{"The Olive Tree", "amenity", "restaurant", vector{45, 270}},
	{"Saffron House", "amenity", "restaurant", vector{-420, 85}},
	{"Two Scoops", "amenity", "ice_cream", vector{-270, 70}},
	{"Alderford Library", "amenity", "library", vector{15, 380}},
	{"River Museum", "tourism", "museum", vector{180, -245}},
	{"Regent Theatre", "amenity", "theatre", vector{465, 330}},
	{"St Mary’s Church", "amenity", "place_of_worship", vector{-850, 900}},
	{"Town Hall", "amenity", "townhall", vector{-30, 130}},
}

func (t *town) addBusinesses() {
	for _, current := range businesses {
		nearest := slices.MinFunc(t.buildings, func(a, b building) int {
			return cmp.Compare(a.outline[0].measureDistance(current.position), b.outline[0].measureDistance(current.position))
		})
		businessTags := osm.Tags{current.key: current.value, "name": current.name}
		for _, key := range []string{"addr:street", "addr:housenumber", "addr:city"} {
			businessTags[key] = nearest.tags[key]
		}
		t.addPoint(nearest.outline.getCenter(), businessTags)
	}
}
