package elevation_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dapple.app/server/internal/elevation"
	"dapple.app/server/internal/geo"
)

// testdata/generate.sh describes the fixtures.
var supportedFixtures = []string{
	"float32_strips.tif", "float32_deflate_tiles.tif", "float64_bigtiff.tif", "int16_lzw_big_endian.tif", "uint16_pixel_is_point.tif",
}

func readFixture(t testing.TB, name string) []byte {
	t.Helper()
	data, err := os.ReadFile(filepath.Join("testdata", name))
	require.NoError(t, err)
	return data
}

func locateCell(row, column float64) geo.LatLng {
	return geo.LatLng{Lat: 50 - (row+0.5)/1000, Lng: 8 + (column+0.5)/1000}
}

func TestGeoTIFFEncodingsGiveTheSameElevations(t *testing.T) {
	for _, name := range supportedFixtures {
		t.Run(name, func(t *testing.T) {
			raster := decodeRaster(t, name, readFixture(t, name))

			assert.InDelta(t, 100, requireSample(t, raster, locateCell(0, 0)).ElevationM, 1e-6)
			assert.InDelta(t, 139.5, requireSample(t, raster, locateCell(5.5, 15.5)).ElevationM, 1e-6)
			assert.InDelta(t, 251, requireSample(t, raster, locateCell(17, 19)).ElevationM, 1e-6)
		})
	}
}

func TestGeoTIFFNoDataValueIsAVoid(t *testing.T) {
	_, hasData := decodeRaster(t, "dem.tif", readFixture(t, "float32_strips.tif")).SampleAt(locateCell(2, 2))

	assert.False(t, hasData)
}

func TestGeoTIFFHasNoDataBeyondItsBorder(t *testing.T) {
	_, hasData := decodeRaster(t, "dem.tif", readFixture(t, "float32_strips.tif")).SampleAt(locateCell(5, 19.6))

	assert.False(t, hasData)
}

func TestGeoTIFFInFeetIsConverted(t *testing.T) {
	raster := decodeRaster(t, "dem.tif", readFixture(t, "feet.tif"))

	assert.InDelta(t, 30.48, requireSample(t, raster, locateCell(0, 0)).ElevationM, 1e-3)
}

func TestProjectedGeoTIFFIsRefusedByName(t *testing.T) {
	_, err := elevation.ReadFiles([]string{"testdata/projected.tif"})

	require.ErrorIs(t, err, elevation.ErrProjected)
	assert.ErrorContains(t, err, `projected.tif: raster is in a projected coordinate system, EPSG:25832 "ETRS89 / UTM zone 32N"`)
}

func TestUnsupportedGeoTIFFNamesTheCause(t *testing.T) {
	for name, expected := range map[string]string{"packbits.tif": "compression 32773", "three_bands.tif": "3 bands"} {
		_, err := elevation.Decode(name, readFixture(t, name))

		assert.ErrorContains(t, err, expected)
	}
}

func TestEveryTruncationOfAGeoTIFFIsReported(t *testing.T) {
	file := readFixture(t, "float32_strips.tif")

	for size := 4; size < len(file); size++ {
		_, err := elevation.Decode("dem.tif", file[:size])

		require.ErrorIs(t, err, elevation.ErrCorrupt, "size %d", size)
	}
}

func FuzzGeoTIFF(f *testing.F) {
	for _, name := range supportedFixtures {
		f.Add(readFixture(f, name))
	}
	f.Fuzz(func(t *testing.T, file []byte) {
		rasters, err := elevation.Decode("dem.tif", file)
		if err != nil {
			return
		}
		if sample, hasData := rasters[0].SampleAt(locateCell(5.5, 15.5)); hasData {
			require.True(t, sample.ElevationM >= -501 && sample.ElevationM <= 9001, "elevation %v", sample.ElevationM)
		}
	})
}
