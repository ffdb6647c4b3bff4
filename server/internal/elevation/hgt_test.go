package elevation_test

import (
	"archive/zip"
	"bytes"
	"encoding/binary"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dapple.app/server/internal/elevation"
	"dapple.app/server/internal/geo"
)

const voidSample = -32768

var tileCenter = geo.LatLng{Lat: 49.5, Lng: 8.5}

func encodeHGT(sideCount int, getSample func(row, column int) int) []byte {
	data := make([]byte, 0, 2*sideCount*sideCount)
	for i := range sideCount * sideCount {
		data = binary.BigEndian.AppendUint16(data, uint16(getSample(i/sideCount, i%sideCount)))
	}
	return data
}

func encodeLevelHGT(sideCount, elevationM int) []byte {
	return encodeHGT(sideCount, func(int, int) int { return elevationM })
}

func encodeZip(t *testing.T, entryName string, content []byte) []byte {
	t.Helper()
	var buffer bytes.Buffer
	archive := zip.NewWriter(&buffer)
	entry, err := archive.Create(entryName)
	require.NoError(t, err)
	_, err = entry.Write(content)
	require.NoError(t, err)
	require.NoError(t, archive.Close())
	return buffer.Bytes()
}

func decodeRaster(t *testing.T, fileName string, data []byte) *elevation.Raster {
	t.Helper()
	rasters, err := elevation.Decode(fileName, data)
	require.NoError(t, err)
	require.Len(t, rasters, 1)
	return rasters[0]
}

func requireSample(t *testing.T, source elevation.Source, position geo.LatLng) elevation.Sample {
	t.Helper()
	sample, hasData := source.SampleAt(position)
	require.True(t, hasData)
	return sample
}

func TestHGTInterpolatesFromTheNorthWestCorner(t *testing.T) {
	raster := decodeRaster(t, "N49E008.hgt", encodeHGT(1201, func(row, column int) int { return 3*row + column }))

	sample := requireSample(t, raster, geo.LatLng{Lat: 50 - 10.5/1200, Lng: 8 + 4.25/1200})

	assert.InDelta(t, 35.75, sample.ElevationM, 1e-6)
}

func TestHGTResolutionFollowsItsSize(t *testing.T) {
	assert.InDelta(t, 92.7, decodeRaster(t, "N49E008.hgt", encodeLevelHGT(1201, 0)).GetResolutionM(), 0.1)
	assert.InDelta(t, 30.9, decodeRaster(t, "N49E008.hgt", encodeLevelHGT(3601, 0)).GetResolutionM(), 0.1)
}

func TestHGTNameGivesSouthernAndWesternTiles(t *testing.T) {
	raster := decodeRaster(t, "s34w071.HGT", encodeLevelHGT(1201, -5))

	assert.InDelta(t, -5, requireSample(t, raster, geo.LatLng{Lat: -33.5, Lng: -70.5}).ElevationM, 1e-6)
}

func TestZippedHGTIsLocatedByItsEntryName(t *testing.T) {
	raster := decodeRaster(t, "download.zip", encodeZip(t, "srtm/N49E008.hgt", encodeLevelHGT(1201, 114)))

	assert.InDelta(t, 114, requireSample(t, raster, tileCenter).ElevationM, 1e-6)
}

func TestPositionOutsideTheTileHasNoData(t *testing.T) {
	_, hasData := decodeRaster(t, "N49E008.hgt", encodeLevelHGT(1201, 114)).SampleAt(geo.LatLng{Lat: 50.01, Lng: 8.5})

	assert.False(t, hasData)
}

func decodeTileWithCentralVoid(t *testing.T) *elevation.Raster {
	t.Helper()
	return decodeRaster(t, "N49E008.hgt", encodeHGT(1201, func(row, column int) int {
		if row == 600 && column == 600 {
			return voidSample
		}
		return 114
	}))
}

func TestVoidHasNoData(t *testing.T) {
	_, hasData := decodeTileWithCentralVoid(t).SampleAt(tileCenter)

	assert.False(t, hasData)
}

func TestVoidDoesNotDistortItsNeighbors(t *testing.T) {
	sample := requireSample(t, decodeTileWithCentralVoid(t), geo.LatLng{Lat: 49.5, Lng: 8.5 + 0.7/1200})

	assert.InDelta(t, 114, sample.ElevationM, 1e-6)
}

func TestMosaicPrefersTheFinestRaster(t *testing.T) {
	mosaic := elevation.NewMosaic(decodeRaster(t, "N49E008.hgt", encodeLevelHGT(1201, 100)), decodeRaster(t, "N49E008.hgt", encodeLevelHGT(3601, 200)))

	assert.InDelta(t, 200, requireSample(t, mosaic, tileCenter).ElevationM, 1e-6)
}

func TestMosaicFillsAVoidFromAnotherRaster(t *testing.T) {
	mosaic := elevation.NewMosaic(decodeTileWithCentralVoid(t), decodeRaster(t, "N49E008.hgt", encodeLevelHGT(1201, 100)))

	assert.InDelta(t, 100, requireSample(t, mosaic, tileCenter).ElevationM, 1e-6)
}

func TestDecodeRejectsWrongFiles(t *testing.T) {
	tile := encodeLevelHGT(1201, 0)
	archive := encodeZip(t, "N49E008.hgt", tile)
	for name, test := range map[string]struct {
		fileName string
		data     []byte
		expected error
	}{
		"truncated HGT":       {"N49E008.hgt", tile[:1000], elevation.ErrCorrupt},
		"truncated archive":   {"N49E008.hgt.zip", archive[:len(archive)/2], elevation.ErrCorrupt},
		"renamed HGT":         {"heidelberg.hgt", tile, elevation.ErrUnsupported},
		"archive without HGT": {"tiles.zip", encodeZip(t, "readme.txt", nil), elevation.ErrUnsupported},
		"map extract":         {"city.osm.pbf", nil, elevation.ErrUnsupported},
		"HTML named as TIFF":  {"dem.tif", []byte("<html>"), elevation.ErrUnsupported},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := elevation.Decode(test.fileName, test.data)

			require.ErrorIs(t, err, test.expected)
		})
	}
}
