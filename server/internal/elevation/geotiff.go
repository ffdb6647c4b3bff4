package elevation

import (
	"fmt"
	"math"
	"slices"
	"strconv"
	"strings"

	"dapple.app/server/internal/geo"
)

// GeoTIFF tags, keys and key values.
const (
	tagPixelScale      = 33550
	tagTiePoint        = 33922
	tagTransformation  = 34264
	tagGeoKeyDirectory = 34735
	tagGeoText         = 34737
	tagGDALNoData      = 42113

	keyModelType     = 1024
	keyRasterType    = 1025
	keyProjectedCRS  = 3072
	keyVerticalCRS   = 4096
	keyVerticalUnits = 4099

	modelGeographic    = 2
	rasterPixelIsPoint = 2
	codeUserDefined    = 32767
)

// EPSG codes of the foot and the US survey foot, and of the NGVD29 and NAVD88 heights that use them.
var (
	footUnitCodes = []uint64{9002, 9003}
	footCRSCodes  = []uint64{5702, 6360, 8228}
)

func decodeGeoTIFF(file []byte) (*Raster, error) {
	directory, err := readTIFFDirectory(file)
	if err != nil {
		return nil, err
	}
	keys := readGeoKeys(directory)
	if err := checkGeographic(directory, keys); err != nil {
		return nil, err
	}
	raster, err := locateRaster(directory, keys)
	if err != nil {
		return nil, err
	}
	image, err := describeImage(directory)
	if err != nil {
		return nil, err
	}
	raster.columnCount, raster.rowCount = image.columnCount, image.rowCount
	if raster.elevationsM, err = image.readSamples(); err != nil {
		return nil, err
	}
	isInFeet := slices.Contains(footUnitCodes, keys[keyVerticalUnits]) || slices.Contains(footCRSCodes, keys[keyVerticalCRS])
	normalizeSamples(raster.elevationsM, directory.getText(tagGDALNoData), isInFeet)
	return raster, nil
}

// readGeoKeys returns the keys whose value is an integer. After a header, each key is four numbers:
// its id, the tag that holds its value or 0, a count and the value.
func readGeoKeys(directory *tiffDirectory) map[uint64]uint64 {
	keys := map[uint64]uint64{}
	numbers := directory.getIntegers(tagGeoKeyDirectory)
	for i := 4; i+3 < len(numbers); i += 4 {
		if numbers[i+1] == 0 {
			keys[numbers[i]] = numbers[i+3]
		}
	}
	return keys
}

func checkGeographic(directory *tiffDirectory, keys map[uint64]uint64) error {
	modelType, hasModelType := keys[keyModelType]
	code, hasCode := keys[keyProjectedCRS]
	if modelType == modelGeographic {
		return nil
	}
	if !hasModelType && !hasCode {
		return fmt.Errorf("%w: the TIFF names no coordinate system", ErrUnsupported)
	}
	crs := "user-defined"
	if hasCode && code != codeUserDefined {
		crs = fmt.Sprintf("EPSG:%d", code)
	}
	if citation, _, _ := strings.Cut(directory.getText(tagGeoText), "|"); citation != "" {
		crs += fmt.Sprintf(" %.100q", citation)
	}
	return fmt.Errorf("%w, %s (reproject it with `gdalwarp -t_srs EPSG:4326 -r bilinear`)", ErrProjected, crs)
}

// locateRaster returns a raster with its position and cell size, and no cells.
func locateRaster(directory *tiffDirectory, keys map[uint64]uint64) (*Raster, error) {
	var raster Raster
	scale, tiePoint, matrix := directory.getDoubles(tagPixelScale), directory.getDoubles(tagTiePoint), directory.getDoubles(tagTransformation)
	switch {
	case len(scale) >= 2 && len(tiePoint) >= 6:
		raster.lngStepDeg, raster.latStepDeg = scale[0], scale[1]
		raster.northWest = geo.LatLng{Lat: tiePoint[4] + tiePoint[1]*scale[1], Lng: tiePoint[3] - tiePoint[0]*scale[0]}
	case len(matrix) == 16 && matrix[1] == 0 && matrix[4] == 0:
		raster.lngStepDeg, raster.latStepDeg = matrix[0], -matrix[5]
		raster.northWest = geo.LatLng{Lat: matrix[7], Lng: matrix[3]}
	}
	// The position is that of the first cell's corner, unless cells are declared to be points.
	if keys[keyRasterType] != rasterPixelIsPoint {
		raster.northWest.Lat -= raster.latStepDeg / 2
		raster.northWest.Lng += raster.lngStepDeg / 2
	}
	isNorthUp := raster.latStepDeg > 0 && raster.lngStepDeg > 0 && max(raster.latStepDeg, raster.lngStepDeg) <= 1
	if !isNorthUp {
		return nil, fmt.Errorf("%w: expected a north-up grid with cells of at most 1°", ErrUnsupported)
	}
	return &raster, nil
}

// normalizeSamples replaces the no-data value with NaN and converts feet to metres.
func normalizeSamples(samples []float32, noDataText string, isInFeet bool) {
	noData, err := strconv.ParseFloat(noDataText, 64)
	if err != nil {
		noData = math.NaN()
	}
	metersPerUnit := float32(1)
	if isInFeet {
		metersPerUnit = geo.MetersPerFoot
	}
	for i, sample := range samples {
		if sample == float32(noData) {
			sample = float32(math.NaN())
		}
		samples[i] = sample * metersPerUnit
	}
}
