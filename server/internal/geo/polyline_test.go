package geo_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"dapple.app/server/internal/geo"
)

// The example of the format's definition, which is at precision 5, so its coordinates are a tenth as large here.
const examplePolyline = "_p~iF~ps|U_ulLnnqC_mqNvxq`@"

func TestEncodePolylineMatchesTheFormatExample(t *testing.T) {
	encoded := geo.EncodePolyline([]geo.LatLng{{Lat: 3.85, Lng: -12.02}, {Lat: 4.07, Lng: -12.095}, {Lat: 4.3252, Lng: -12.6453}})

	assert.Equal(t, examplePolyline, encoded)
}

func TestPolylineRoundTrips(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		coordinates := rapid.SliceOfN(rapid.Custom(func(t *rapid.T) geo.LatLng {
			return geo.LatLng{Lat: float64(rapid.IntRange(-90e6, 90e6).Draw(t, "lat")) / 1e6, Lng: float64(rapid.IntRange(-180e6, 180e6).Draw(t, "lng")) / 1e6}
		}), 1, 20).Draw(t, "coordinates")

		decoded, err := geo.DecodePolyline(geo.EncodePolyline(coordinates))

		require.NoError(t, err)
		assert.Equal(t, coordinates, decoded)
	})
}

func TestDecodePolylineRejectsMalformedText(t *testing.T) {
	for name, encoded := range map[string]string{
		"missing longitude":     "_p~iF",
		"unfinished value":      "_p~iF~ps",
		"character below range": "_p~iF 1",
		"overlong value":        "~~~~~~~~~~~~~~??",
		"latitude beyond 90":    geo.EncodePolyline([]geo.LatLng{{Lat: 91}}),
	} {
		t.Run(name, func(t *testing.T) {
			_, err := geo.DecodePolyline(encoded)

			require.ErrorIs(t, err, geo.ErrInvalidPolyline)
		})
	}
}

func FuzzDecodePolyline(f *testing.F) {
	f.Add(examplePolyline)
	f.Fuzz(func(t *testing.T, encoded string) {
		coordinates, err := geo.DecodePolyline(encoded)
		if err != nil {
			return
		}
		again, err := geo.DecodePolyline(geo.EncodePolyline(coordinates))
		require.NoError(t, err)
		require.Equal(t, coordinates, again)
	})
}
