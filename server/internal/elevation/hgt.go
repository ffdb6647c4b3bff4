package elevation

import (
	"encoding/binary"
	"fmt"
	"regexp"
	"strconv"
	"strings"

	"dapple.app/server/internal/geo"
)

// An HGT tile covers one degree with big-endian 16-bit samples, and repeats the border of its neighbours.
const (
	fineHGTSideCount   = 3601
	coarseHGTSideCount = 1201
	fineHGTBytes       = 2 * fineHGTSideCount * fineHGTSideCount
	coarseHGTBytes     = 2 * coarseHGTSideCount * coarseHGTSideCount
)

var hgtNamePattern = regexp.MustCompile(`([NS])(\d{2})([EW])(\d{3})`)

func decodeHGT(fileName string, data []byte) (*Raster, error) {
	southWest, err := parseHGTName(fileName)
	if err != nil {
		return nil, err
	}
	var sideCount int
	switch len(data) {
	case fineHGTBytes:
		sideCount = fineHGTSideCount
	case coarseHGTBytes:
		sideCount = coarseHGTSideCount
	default:
		return nil, fmt.Errorf("%w: %s has %d bytes, expected %d (1 arcsecond) or %d (3 arcseconds)",
			ErrCorrupt, fileName, len(data), fineHGTBytes, coarseHGTBytes)
	}
	elevationsM := make([]float32, sideCount*sideCount)
	for i := range elevationsM {
		elevationsM[i] = float32(int16(binary.BigEndian.Uint16(data[2*i:])))
	}
	stepDeg := 1 / float64(sideCount-1)
	return &Raster{
		northWest:   geo.LatLng{Lat: southWest.Lat + 1, Lng: southWest.Lng},
		latStepDeg:  stepDeg,
		lngStepDeg:  stepDeg,
		columnCount: sideCount,
		rowCount:    sideCount,
		elevationsM: elevationsM,
	}, nil
}

// parseHGTName returns the south-west corner, which the format records only in the file name.
func parseHGTName(fileName string) (geo.LatLng, error) {
	match := hgtNamePattern.FindStringSubmatch(strings.ToUpper(fileName))
	if match == nil {
		return geo.LatLng{}, fmt.Errorf("%w: %q does not name its tile, as N49E008.hgt does", ErrUnsupported, fileName)
	}
	parseDegrees := func(hemisphere, digits string) float64 {
		degrees, _ := strconv.Atoi(digits) // The pattern admits only digits.
		if hemisphere == "S" || hemisphere == "W" {
			return float64(-degrees)
		}
		return float64(degrees)
	}
	return geo.LatLng{Lat: parseDegrees(match[1], match[2]), Lng: parseDegrees(match[3], match[4])}, nil
}
