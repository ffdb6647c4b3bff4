package places

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dapple.app/server/internal/geo"
)

func TestParseCoordinatesReadsPastedForms(t *testing.T) {
	for expected, texts := range map[geo.LatLng][]string{
		{Lat: 49.4106, Lng: 8.7153}: {
			"49.4106, 8.7153", "49.4106,8.7153", " 49.4106\t8.7153\n", "(49.4106, 8.7153)", "49,4106; 8,7153", "(49,4106, 8,7153)",
			"49.4106° 8.7153°", "49.41060°\u00a0N, 8.71530°\u00a0E", "49,41060° N, 8,71530° O", "8.7153E 49.4106N", "N49.4106 E8.7153",
			`49°24'38.2"N 8°42'55.1"E`, "49° 24′ 38,2″ N, 8° 42′ 55,1″ O", "49°24’38.2”N 8°42’55.1”E", "N 49° 24.636 E 008° 42.918",
			"geo:49.4106,8.7153?z=17",
			"https://maps.apple.com/?ll=49.4106,8.7153&q=Dropped%20Pin",
			"https://www.google.com/maps/@49.4106,8.7153,17z", "google.com/maps/@49.4106,8.7153,17z",
			"https://www.google.com/maps/search/?api=1&query=49.4106%2C8.7153",
			"https://www.google.com/maps/place/Schloss/@49.40,8.70,15z/data=!3m1!8m2!3d49.4106!4d8.7153",
			"https://www.openstreetmap.org/#map=17/49.4106/8.7153",
			"https://www.openstreetmap.org/?mlat=49.4106&mlon=8.7153#map=15/49.40/8.70",
		},
		{Lat: -34.6037, Lng: -58.3816}: {
			"-34.6037, -58.3816", "−34.6037, −58.3816", "34.6037° S, 58.3816° W", `34°36'13.3"S 58°22'53.8"W`, "geo:-34.6037,-58.3816",
		},
	} {
		for _, text := range texts {
			if positions := parseCoordinates(text); assert.NotEmpty(t, positions, text) {
				assert.Less(t, positions[0].DistanceM(expected), 3.0, text)
			}
		}
	}
}

func TestParseCoordinatesReadsTheDestinationOfADirectionsLink(t *testing.T) {
	for _, link := range []string{
		"https://maps.apple.com/?saddr=49.40,8.68&daddr=49.4106,8.7153",
		"https://www.google.com/maps/dir/?api=1&origin=49.40%2C8.68&destination=49.4106%2C8.7153",
		"https://www.google.com/maps/dir/49.40,8.68/49.4106,8.7153/@49.405,8.70,14z",
	} {
		assert.Contains(t, parseCoordinates(link), geo.LatLng{Lat: 49.4106, Lng: 8.7153}, link)
	}
}

func TestParseCoordinatesIgnoresOtherText(t *testing.T) {
	for _, text := range []string{"12 14", "12, 14", "49.4106", "12 N 50 E", "Gate 1.2 3.4", "95.5, 190.5", "https://example.com/12/14"} {
		assert.Empty(t, parseCoordinates(text), text)
	}
}

func TestParseCoordinatesAcceptsTheLongitudeFirst(t *testing.T) {
	assert.Equal(t, []geo.LatLng{{Lat: 45.5, Lng: -122.5}}, parseCoordinates("[-122.5, 45.5]"))
}

func TestParseCoordinatesReadsOAsEastAndAsWest(t *testing.T) {
	assert.Equal(t, []geo.LatLng{{Lat: 40.5, Lng: 3.5}, {Lat: 40.5, Lng: -3.5}}, parseCoordinates("40,5° N, 3,5° O"))
}

func TestAutocompleteDescribesCoordinatesByTheNearestAddress(t *testing.T) {
	store := newTestStore(t, newAddress("Main Street", "1", locate(40, 0)))

	found, err := store.Autocomplete(t.Context(), "60.0N 10.0E", nil)

	require.NoError(t, err)
	require.Len(t, found, 1)
	assert.Equal(t, geo.LatLng{Lat: 60, Lng: 10}, found[0].Position)
	assert.Equal(t, []string{"60.00000, 10.00000", "1 Main Street, Alderford"}, []string{found[0].FormatTitle(), found[0].FormatDetail()})
}
