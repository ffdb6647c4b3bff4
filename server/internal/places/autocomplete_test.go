package places

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/region"
)

func newAddressStore(t *testing.T) *Store {
	t.Helper()
	var source []region.Place
	for index, street := range []string{
		"Main Street", "Mill Street", "Maine Road", "Torstraße", "Rosenthaler Straße", "Müllerstraße", "Park Avenue",
		"Straße des 17. Juni", "Straße 136", "Northwest 5th Avenue", "Avenue Princesse Grâce", "Karl-Marx-Allee",
	} {
		y := 300 * float64(index)
		source = append(source, newStreet(street, locate(0, y)),
			newAddress(street, "12", locate(50, y)), newAddress(street, "12a", locate(40, y)),
			newAddress(street, "120", locate(10, y)), newAddress(street, "20-24", locate(90, y)))
	}
	cafe := newPOI("Café Linden", "amenity=cafe", locate(900, 0))
	cafe.Street, cafe.HouseNumber = "Park Avenue", "3"
	return newTestStore(t, append(source, cafe,
		newPOI("St Mary’s Church", "amenity=place_of_worship", locate(0, -500)),
		newPOI("Bean & Barge", "amenity=cafe", locate(0, -600)),
		newPOI("Main Street Pharmacy", "amenity=pharmacy", locate(1, 1)),
		newPOI("Torstraße", "highway=bus_stop", locate(0, 800)),
		newAddress("Torstraße", "12/1", locate(30, 900)),
		newAddress("Avenue Princesse Grâce", "12 bis", locate(60, 3000)),
		newPOI("Karlmarx Kiosk", "shop=kiosk", locate(0, -1000)),
		newPOI("Neckarwiese", "leisure=park", locate(0, -900)),
		newAddress("Unmapped Yard", "7", locate(0, -700)),
	)...)
}

func TestAutocompleteGivesTheSameFirstResultForEverySpelling(t *testing.T) {
	store := newAddressStore(t)
	for expected, spellings := range map[string][]string{
		"12 Main Street": {
			"12 Main Street", "12 MAIN STREET", "12 main st", "12 Main St.", "Main Street 12", "12, Main Street,,", ", 12  Main   St ,",
			"12Main St", "12 MainStreet", "12 Mian Street", "12 Main Stret", "12 Mainn St", "12 Main Street, Alderford",
			"12 Main St, 10119 Alderford", "12 Main Street, Alderford, United Kingdom", "12 Main Str", "12 Main Stre",
			"12 Main Street Alderford United Kingdom", "No. 12 Main Street", "number 12 Main Street",
		},
		"Torstraße 12": {
			"Torstraße 12", "torstrasse 12", "Torstr. 12", "Tor Str 12", "Tor Straße 12", "12 Torstraße", "Torstr.12",
			"Torstrase 12", "Trostraße 12", "Trostr. 12", "Torstraße 12 10119", "Torstraße Nr. 12",
		},
		"Torstraße 12a":                 {"Torstraße 12a", "Torstraße 12 A", "12A Torstr"},
		"Torstraße 20-24":               {"Torstraße 20-24", "Torstraße 20 – 24", "Torstraße 22"},
		"Torstraße 12/1":                {"Torstraße 12/1"},
		"Straße 136 12":                 {"Straße 136 12"},
		"Rosenthaler Straße 12":         {"Rosenthaler Str. 12", "Rosenthalerstrasse 12", "Rosentaler Straße 12"},
		"Müllerstraße 12":               {"Mullerstrasse 12", "Muellerstr 12", "Mu\u0308llerstraße 12"},
		"12 Park Avenue":                {"12 Park Ave", "Park Av. 12"},
		"12 Northwest 5th Avenue":       {"12 NW 5th Ave", "12 northwest fifth avenue"},
		"12 Avenue Princesse Grâce":     {"12 av princesse grace"},
		"Karl-Marx-Allee 12":            {"karl marx allee 12", "Karl-Marx-Alle 12", "Karlmarx Allee 12"},
		"12 bis Avenue Princesse Grâce": {"12bis av princesse grace", "Avenue Princesse Grâce 12 bis"},
		"Neckarwiese":                   {"neckar wiese", "the Neckarwiese"},
		"Straße des 17. Juni 120":       {"Straße des 17. Juni 120", "120 Str. des 17 Juni"},
		"Straße 136":                    {"Straße 136"},
		"Main Street":                   {"Main Street", "main st", "999 Main Street"},
		"Rosenthaler Straße":            {"rosen", "Rosenthaler Stra"},
		"Café Linden":                   {"cafe linden", "Linden Cafe", "Cafe Lnden", "Café Linden, Park Avenue 3"},
		"St Mary’s Church":              {"St Mary's Church", "saint marys church"},
		"Bean & Barge":                  {"bean and barge"},
		"Unmapped Yard 7":               {"7 Unmapped Yard"},
	} {
		for _, text := range spellings {
			if titles := searchTitles(t, store, text); assert.NotEmpty(t, titles, text) {
				assert.Equal(t, expected, titles[0], text)
			}
		}
	}
}

func TestAutocompleteToleratesAnyOneTypo(t *testing.T) {
	store := newAddressStore(t)
	rapid.Check(t, func(t *rapid.T) {
		words := rapid.SampledFrom([][]string{{"Rosenthaler", "Straße"}, {"Müllerstraße"}, {"Torstrasse"}, {"Park", "Avenue"}}).Draw(t, "street")
		expected := searchTitles(t, store, strings.Join(words, " ")+" 12")[0]
		typed := slices.Clone(words)
		index := rapid.IntRange(0, len(typed)-1).Draw(t, "word")
		typed[index] = string(drawTypo(t, []rune(typed[index])))

		titles := searchTitles(t, store, strings.Join(typed, " ")+" 12")

		require.NotEmpty(t, titles, typed)
		require.Equal(t, expected, titles[0], typed)
	})
}

func TestAutocompleteFindsNothingForUnrelatedText(t *testing.T) {
	store := newAddressStore(t)
	for _, text := range []string{"xyzzy", "12 Xyzzy Street", "12 Main Xyzzy", "Linden Xyzzy", "!!!", "'); DROP TABLE places; --", "\x00", strings.Repeat("zq ", 66)} {
		assert.Empty(t, searchTitles(t, store, text), text)
	}
}

func TestAutocompletePutsAStreetBeforeItsBusStop(t *testing.T) {
	found, err := newAddressStore(t).Autocomplete(t.Context(), "Torstraße", new(locate(0, 0)))
	require.NoError(t, err)
	require.Len(t, found, 2)
	assert.Equal(t, region.PlaceStreet, found[0].Kind)
}

func TestAutocompleteAmongStreetsWithOneName(t *testing.T) {
	north, south := newAddress("High Street", "1", locate(0, 5000)), newAddress("High Street", "1", locate(0, -5000))
	north.District, south.District, south.Postcode = "Northfield", "Southbank", "20200"
	store := newTestStore(t, north, south)
	for name, testCase := range map[string]struct {
		text     string
		y        float64
		expected string
	}{
		"the northern is first from the north": {"1 High Street", 4000, "Northfield, Alderford"},
		"the southern is first from the south": {"1 High Street", -4000, "Southbank, Alderford"},
		"a district outweighs distance":        {"1 High Street, Southbank", 4000, "Southbank, Alderford"},
		"a postcode outweighs distance":        {"High Street 1, 20200", 4000, "Southbank, Alderford"},
	} {
		t.Run(name, func(t *testing.T) {
			found, err := store.Autocomplete(t.Context(), testCase.text, new(locate(0, testCase.y)))
			require.NoError(t, err)
			require.NotEmpty(t, found)
			assert.Equal(t, testCase.expected, found[0].FormatDetail())
		})
	}
}

func TestAutocompleteWorksWithoutAPosition(t *testing.T) {
	found, err := newAddressStore(t).Autocomplete(t.Context(), "12 Main Street", nil)
	require.NoError(t, err)
	assert.Equal(t, "12 Main Street", listTitles(found)[0])
}

func newSight(name string, position geo.LatLng) region.Place {
	sight := newPOI(name, "tourism=attraction", position)
	sight.Prominence = 1
	return sight
}

func TestProminentPlaceRanksBeforeANearerOne(t *testing.T) {
	store := newTestStore(t, newPOI("Tower Kiosk", "shop=kiosk", locate(500, 0)), newSight("Tower Museum", locate(3000, 0)))
	assert.Equal(t, []string{"Tower Museum", "Tower Kiosk"}, searchTitles(t, store, "tower"))
}

func TestProminentPlaceIsPreselectedAmongManyNearerOnes(t *testing.T) {
	source := []region.Place{newSight("Tower Museum", locate(3000, 0))}
	for index := range 100 {
		source = append(source, newPOI("Tower Kiosk", "shop=kiosk", locate(500, float64(index))))
	}
	assert.Contains(t, searchTitles(t, newTestStore(t, source...), "tower"), "Tower Museum")
}

func TestProminentPlaceIsFoundWithoutTheCityInItsName(t *testing.T) {
	store := newTestStore(t, newPOI("Schloss", "historic=castle", locate(2000, 0)), newSight("Alderforder Schloss", locate(3000, 0)))
	assert.Equal(t, []string{"Alderforder Schloss", "Schloss"}, searchTitles(t, store, "Schloss"))
}

func TestStreetRanksBeforeASightThatIsNamedAfterIt(t *testing.T) {
	store := newTestStore(t, newStreet("Main Street", locate(500, 0)), newSight("Main Street Opera", locate(100, 0)))
	assert.Equal(t, []string{"Main Street", "Main Street Opera"}, searchTitles(t, store, "Main Street"))
}

func TestShortWordIsCorrectedOnlyWhenTheTextMatchesNothing(t *testing.T) {
	store := newTestStore(t, newStreet("Am Ring", locate(0, 0)), newStreet("Im Ring", locate(0, 500)))

	assert.Equal(t, []string{"Am Ring"}, searchTitles(t, store, "Am Ri"))
	assert.Equal(t, []string{"Am Ring", "Im Ring"}, searchTitles(t, store, "Um Ri"))
}

func TestSimilarTermsOfATwoLetterWordShareALetterWithIt(t *testing.T) {
	store := newTestStore(t, newPOI("Ax Xb Ba Yz", "shop=kiosk", locate(0, 0)))

	terms, err := store.listSimilarTerms(t.Context(), []rune("ab"))

	require.NoError(t, err)
	assert.Equal(t, []string{"ax", "ba", "xb"}, terms)
}
