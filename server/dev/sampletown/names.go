package sampletown

import "strings"

var streetStems = strings.Fields(`
	Market Abbey Mercer Silver Guild Fountain Cloister Bell Wool Corn Crown Temple Chandler Cooper Glover Saddler Weaver
	Tanner Mason Baker Vine Friar Priory Minster Angel Swan Lantern Clock Theatre Library Union Regent Albion Hanover
	Wharf Ferry Anchor Barge Mill Brewery Granary Pottery Forge Dyer Fuller Canal Spring Brook Well Rose Lavender Jasmine
	Primrose Violet Myrtle Laurel Holly Ivy Hazel Willow Rowan Maple Cedar Birch Beech Chestnut Walnut Mulberry Cherry
	Quince Juniper Hawthorn Sycamore Poplar Aspen Larch Magnolia Acacia Clover Heather Bracken Foxglove Bramble Sorrel
	Thyme Saffron Barley Harvest Heron Kestrel Linnet Skylark Wren Robin Finch Nightingale Curlew Plover Swallow Starling
	Otter Badger Hart Warren Paddock Shepherd Windmill Manor Glebe Rectory Highfield Fairview Southdown Ashgrove Oakley
	Elmhurst Woodside Lyndhurst Selborne Arundel Amberley Marlow Kingsley Belmont Clarence Grafton Hartley Langton`)

var streetSuffixes = []string{"Street", "Lane", "Row", "Road", "Place", "Grove", "Terrace"}

// getStreetName returns a different name for each index below len(streetStems) * len(streetSuffixes).
func getStreetName(index int) string {
	stemIndex, round := index%len(streetStems), index/len(streetStems)
	return streetStems[stemIndex] + " " + streetSuffixes[(stemIndex%3+3*round)%len(streetSuffixes)]
}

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

var neighborhoods = []struct {
	name     string
	position vector
}{
	{"Old Town", vector{230, 330}},
	{"Westgate", vector{-1100, 30}},
	{"Chapel Hill", vector{-900, 1000}},
	{"College Fields", vector{-200, 1050}},
	{"Eastbrook", vector{1000, -30}},
	{"Southbank", vector{220, -680}},
	{"The Orchards", vector{-700, -1100}},
}
