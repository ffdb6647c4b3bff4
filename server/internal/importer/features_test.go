package importer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dapple.app/server/internal/region"
	"dapple.app/server/internal/regiontest"
	"dapple.app/server/internal/shade"
)

var noonSun = shade.NewSun(180, 55, true)

// buildBuildings imports a row of buildings, 12 m apart.
func buildBuildings(t *testing.T, tagLists ...string) []region.Building {
	t.Helper()
	b := newBuilderWithFootway()
	for i, tags := range tagLists {
		b.AddRectangle(parseTags(tags), xy{float64(12 * i), 0}, xy{float64(12*i + 10), 10})
	}
	return b.Build(t).Buildings
}

func TestBuildingHeight(t *testing.T) {
	for tags, expectedM := range map[string]float64{
		"building=yes height=40' building:levels=9":   12.192,
		"building=yes building:levels=5":              15,
		"building=yes height=tall building:levels=2":  6,
		"building=yes height=12000 building:levels=4": 12,
		"building=garage":                             3,
		"building=house":                              7,
		"building=apartments":                         15,
		"building=yes":                                9,
	} {
		t.Run(tags, func(t *testing.T) {
			assert.InDelta(t, expectedM, buildBuildings(t, tags)[0].HeightM, 1e-4)
		})
	}
}

func TestUntaggedBuildingTakesTheMedianOfItsNeighbors(t *testing.T) {
	building := buildBuildings(t, "building=house", "building=yes height=18", "building=yes height=90", "building=yes height=21")[0]

	assert.InDelta(t, 21, building.HeightM, 1e-4)
	assert.True(t, building.IsHeightEstimated)
}

func TestGarageDoesNotTakeTheHeightOfFlats(t *testing.T) {
	assert.InDelta(t, 3, buildBuildings(t, "building=garage", "building=yes height=18", "building=yes height=18", "building=yes height=18")[0].HeightM, 1e-4)
}

func TestUndergroundBuildingIsLeftOut(t *testing.T) {
	assert.Empty(t, buildBuildings(t, "building=yes location=underground height=9", "building=parking layer=-1"))
}

func TestReportGivesTheShareOfEstimatedHeights(t *testing.T) {
	b := newBuilderWithFootway()
	for i, tags := range []string{"building=yes height=9", "building=yes", "building=yes", "building=yes"} {
		b.AddRectangle(parseTags(tags), xy{float64(12 * i), 0}, xy{float64(12*i + 10), 10})
	}

	assert.Contains(t, b.BuildResult(t).Report.String(), "Buildings   4, with an estimated height for 75%")
}

func TestStreetIsShadedOnlyOnTheSideOfTheBuilding(t *testing.T) {
	b := regiontest.NewBuilder()
	b.AddWay(parseTags("highway=residential"), xy{0, 0}, xy{100, 0})
	b.AddRectangle(parseTags("building=yes height=12"), xy{-20, -30}, xy{120, -9})

	r := b.Build(t)

	assert.EqualValues(t, 1, r.Profiles.MeasureShade(r.Edges[0].GetSamples(region.SideRight), noonSun))
	assert.EqualValues(t, 0, r.Profiles.MeasureShade(r.Edges[0].GetSamples(region.SideLeft), noonSun))
}

func TestSidewalkOfANarrowStreetIsNotPlacedInsideABuilding(t *testing.T) {
	b := regiontest.NewBuilder()
	b.AddWay(parseTags("highway=residential"), xy{0, 0}, xy{100, 0})
	b.AddRectangle(parseTags("building=yes height=12"), xy{-20, 3}, xy{120, 30})

	r := b.Build(t)

	assert.EqualValues(t, 0, r.Profiles.MeasureShade(r.Edges[0].GetSamples(region.SideLeft), noonSun))
}

func TestWayDrawnOnAWallIsOutdoors(t *testing.T) {
	b := regiontest.NewBuilder()
	b.AddWay(parseTags("highway=footway"), xy{0, 0}, xy{100, 0})
	b.AddRectangle(parseTags("building=yes height=12"), xy{0, 0}, xy{100, 30})

	r := b.Build(t)

	assert.EqualValues(t, 0, r.Profiles.MeasureShade(r.Edges[0].GetSamples(region.SideCenter), noonSun))
}

func TestRoofedWaysAreShaded(t *testing.T) {
	for tags, expected := range map[string]float32{"tunnel=yes": 1, "tunnel=building_passage": 1, "covered=yes": 1, "covered=no": 0} {
		t.Run(tags, func(t *testing.T) {
			b := regiontest.NewBuilder()
			b.AddWay(parseTags("highway=footway "+tags), xy{0, 0}, xy{100, 0})

			r := b.Build(t)

			assert.InDelta(t, expected, r.Profiles.MeasureShade(r.Edges[0].GetSamples(region.SideCenter), noonSun), 1e-6)
		})
	}
}

func TestTreeRowShadesTheWholePath(t *testing.T) {
	b := regiontest.NewBuilder()
	b.AddWay(parseTags("highway=footway"), xy{0, 0}, xy{100, 0})
	b.AddWay(parseTags("natural=tree_row"), xy{0, -3}, xy{100, -3})

	r := b.Build(t)

	assert.Greater(t, r.Profiles.MeasureShade(r.Edges[0].GetSamples(region.SideCenter), noonSun), float32(0.85))
}

func TestClearingInAWoodIsSunlit(t *testing.T) {
	b := regiontest.NewBuilder()
	b.AddWay(parseTags("highway=path"), xy{-20, 0}, xy{20, 0})
	b.AddWay(parseTags("highway=path"), xy{-20, 200}, xy{20, 200})
	outer, inner := b.AddRectangle(nil, xy{-300, -300}, xy{300, 300}), b.AddRectangle(nil, xy{-50, -50}, xy{50, 50})
	b.AddMultipolygon(parseTags("landuse=forest"), []int64{outer}, []int64{inner})

	r := b.Build(t)

	assert.InDelta(t, 0, r.Profiles.MeasureShade(requireEdge(t, r, xy{0, 0}).GetSamples(region.SideCenter), noonSun), 1e-6)
	assert.InDelta(t, 0.97, r.Profiles.MeasureShade(requireEdge(t, r, xy{0, 200}).GetSamples(region.SideCenter), noonSun), 1e-6)
}

func TestTreeSize(t *testing.T) {
	for tags, expected := range map[string]region.Tree{
		"":                             {HeightM: 10, CrownRadiusM: 3.5},
		"height=18 diameter_crown=12":  {HeightM: 18, CrownRadiusM: 6},
		"height=1800 diameter_crown=0": {HeightM: 10, CrownRadiusM: 3.5},
		"leaf_type=needleleaved":       {HeightM: 10, CrownRadiusM: 3.5, IsEvergreen: true},
		"leaf_type=needleleaved leaf_cycle=deciduous": {HeightM: 10, CrownRadiusM: 3.5},
	} {
		t.Run(tags, func(t *testing.T) {
			b := newBuilderWithFootway()
			b.AddNode(parseTags("natural=tree "+tags), xy{0, 0})

			tree := b.Build(t).Trees[0]

			expected.Position = tree.Position
			assert.Equal(t, expected, tree)
		})
	}
}

func TestWoodIsTwentyMetersHighByDefault(t *testing.T) {
	b := newBuilderWithFootway()
	b.AddRectangle(parseTags("natural=wood"), xy{0, 0}, xy{100, 100})

	assert.InDelta(t, 20, b.Build(t).Areas[0].HeightM, 1e-6)
}

func TestAmenityIsOnAnEdge(t *testing.T) {
	for name, test := range map[string]struct {
		wayTags, amenityTags string
		distanceM            float64
		expectedCount        int
	}{
		"bench within 25 m":      {"", "amenity=bench", 24, 1},
		"bench beyond 25 m":      {"", "amenity=bench", 26, 0},
		"bus stop with a bench":  {"", "highway=bus_stop bench=yes", 3, 1},
		"bus stop without one":   {"", "highway=bus_stop bench=no", 3, 0},
		"private picnic table":   {"", "leisure=picnic_table access=private", 3, 0},
		"bench on a metro level": {"", "amenity=bench level=-2", 3, 0},
		"bench above a tunnel":   {"tunnel=yes", "amenity=bench", 3, 0},
		"bench on a bridge":      {"bridge=yes", "amenity=bench", 3, 1},
		"bench below a bridge":   {"bridge=yes", "amenity=bench", 15, 0},
	} {
		t.Run(name, func(t *testing.T) {
			b := regiontest.NewBuilder()
			b.AddWay(parseTags("highway=footway "+test.wayTags), xy{0, 0}, xy{100, 0})
			b.AddNode(parseTags(test.amenityTags), xy{40, test.distanceM})

			assert.Equal(t, test.expectedCount, b.Build(t).Edges[0].Amenities.Len())
		})
	}
}

func TestShelterIsAlwaysShaded(t *testing.T) {
	b := newBuilderWithFootway()
	b.AddNode(parseTags("amenity=shelter"), xy{0, 0})

	r := b.Build(t)

	assert.EqualValues(t, 1, r.Profiles.MeasureSampleShade(r.Amenities[0].Sample, noonSun))
}

// measureRestDistance builds a U with an amenity at the tip of one 100 m leg, and reads the other leg, 40 m away.
func measureRestDistance(t *testing.T, amenityTags, connectionTags string) float32 {
	t.Helper()
	b := regiontest.NewBuilder()
	b.AddWay(parseTags("highway=footway"), xy{0, 0}, xy{100, 0})
	b.AddWay(parseTags(connectionTags), xy{100, 0}, xy{100, 40})
	b.AddWay(parseTags("highway=footway"), xy{100, 40}, xy{0, 40})
	b.AddNode(parseTags(amenityTags), xy{0, -2})
	return requireEdge(t, b.Build(t), xy{50, 40}).RestDistanceM
}

func TestRestDistanceFollowsTheNetwork(t *testing.T) {
	assert.InDelta(t, 190, measureRestDistance(t, "amenity=bench", "highway=footway"), 0.1)
}

func TestRestDistanceDoesNotTakeSteps(t *testing.T) {
	assert.InDelta(t, 1000, measureRestDistance(t, "amenity=bench", "highway=steps"), 0.1)
}

func TestToiletsAreNotARestStop(t *testing.T) {
	assert.InDelta(t, 1000, measureRestDistance(t, "amenity=toilets", "highway=footway"), 0.1)
}

func listPlaces(t *testing.T, b *regiontest.Builder, kind region.PlaceKind) (places []region.Place) {
	t.Helper()
	for _, place := range b.BuildResult(t).Places {
		if place.Kind == kind {
			places = append(places, place)
		}
	}
	return places
}

func TestAddressOnABuildingAndItsDoorIsOnePlace(t *testing.T) {
	b := newBuilderWithFootway()
	b.AddRectangle(parseTags("building=yes addr:street=Main~Street addr:housenumber=12"), xy{0, 0}, xy{20, 20})
	b.AddNode(parseTags("entrance=main addr:street=Main~Street addr:housenumber=12"), xy{0, 0})

	assert.Len(t, listPlaces(t, b, region.PlaceAddress), 1)
}

func TestListOfHouseNumbersGivesAnAddressEach(t *testing.T) {
	b := newBuilderWithFootway()
	b.AddNode(parseTags("addr:street=Main~Street addr:housenumber=12;~14"), xy{0, 0})

	addresses := listPlaces(t, b, region.PlaceAddress)

	require.Len(t, addresses, 2)
	assert.Equal(t, "14", addresses[1].HouseNumber)
}

func TestPlaceTakesItsNearestTownAndSuburb(t *testing.T) {
	b := newBuilderWithFootway()
	b.AddNode(parseTags("amenity=cafe name=Linden"), xy{0, 0})
	b.AddNode(parseTags("place=town name=Alderford"), xy{3000, 0})
	b.AddNode(parseTags("place=suburb name=Eastgate"), xy{900, 0})
	b.AddNode(parseTags("place=suburb name=Westgate"), xy{-500, 0})

	cafe := listPlaces(t, b, region.PlacePOI)[0]

	assert.Equal(t, []string{"amenity=cafe", "Alderford", "Westgate"}, []string{cafe.Category, cafe.City, cafe.District})
}

func TestPlaceTakesTheCityOfANearbyAddressBeforeTheNearestTown(t *testing.T) {
	b := newBuilderWithFootway()
	b.AddNode(parseTags("amenity=cafe name=Linden"), xy{0, 0})
	b.AddNode(parseTags("addr:street=Main~Street addr:housenumber=1 addr:city=Alderford"), xy{400, 0})
	b.AddNode(parseTags("place=town name=Eastgate"), xy{300, 0})

	assert.Equal(t, "Alderford", listPlaces(t, b, region.PlacePOI)[0].City)
}

func TestOtherNamesOfAPlaceArePlacesWithoutACategory(t *testing.T) {
	b := newBuilderWithFootway()
	b.AddNode(parseTags("leisure=park name=Stadtpark name:en=City~Park alt_name=Volkspark;stadtpark"), xy{0, 0})

	categoriesByName := map[string]string{}
	for _, place := range listPlaces(t, b, region.PlacePOI) {
		categoriesByName[place.Name] = place.Category
	}

	assert.Equal(t, map[string]string{"Stadtpark": "leisure=park", "City Park": "", "Volkspark": ""}, categoriesByName)
}

func TestUnnamedPlaceIsKeptOnlyAsAPublicStop(t *testing.T) {
	for tags, expectedCount := range map[string]int{"amenity=toilets": 1, "amenity=toilets access=customers": 0, "amenity=waste_basket": 0} {
		b := newBuilderWithFootway()
		b.AddNode(parseTags(tags), xy{0, 0})

		assert.Len(t, listPlaces(t, b, region.PlacePOI), expectedCount, tags)
	}
}

func TestDistantStreetsOfOneNameAreSeparatePlaces(t *testing.T) {
	b := regiontest.NewBuilder()
	b.AddWay(parseTags("highway=residential name=Main~Street"), xy{0, 0}, xy{700, 0})
	b.AddWay(parseTags("highway=residential name=Main~Street"), xy{700, 0}, xy{1500, 0})
	b.AddWay(parseTags("highway=residential name=Main~Street"), xy{0, 3000}, xy{100, 3000})

	assert.Len(t, listPlaces(t, b, region.PlaceStreet), 2)
}

func TestProminence(t *testing.T) {
	for tags, expected := range map[string]float32{
		"tourism=attraction name:fr=Tour brand:wikidata=Q1":         0,
		"historic=tower wikipedia=de:Turm name:etymology=Turris":    0.25,
		"historic=tower wikidata=Q1 name:fr=Tour name:es=Torre":     0.375,
		"tourism=attraction wikidata=Q1 name:fr=Tour name:es=Torre": 0.625,
	} {
		b := newBuilderWithFootway()
		b.AddNode(parseTags("name=Turm "+tags), xy{0, 0})

		assert.Equal(t, expected, listPlaces(t, b, region.PlacePOI)[0].Prominence, tags)
	}
}

func TestMergedPlaceKeepsTheHighestProminence(t *testing.T) {
	b := newBuilderWithFootway()
	b.AddNode(parseTags("historic=tower name=Turm"), xy{5, 5})
	b.AddRectangle(parseTags("historic=tower name=Turm wikidata=Q1"), xy{0, 10}, xy{20, 30})

	towers := listPlaces(t, b, region.PlacePOI)

	require.Len(t, towers, 1)
	assert.EqualValues(t, 0.25, towers[0].Prominence)
}

func TestPostcodeIsALocalityAtItsMedianAddress(t *testing.T) {
	b := newBuilderWithFootway()
	for houseNumber, x := range map[string]float64{"1": 0, "2": 20, "3": 40, "4": 60, "5": 5000} {
		b.AddNode(parseTags("addr:street=Main~Street addr:postcode=69117 addr:housenumber="+houseNumber), xy{x, 10})
	}

	localities := listPlaces(t, b, region.PlaceLocality)

	require.Len(t, localities, 1)
	assert.Equal(t, "69117", localities[0].Name)
	assert.InDelta(t, 40, regiontest.ToXY(localities[0].Position)[0], 1)
}
