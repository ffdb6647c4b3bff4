package geo

import (
	"errors"
	"fmt"
	"math"
)

const (
	polylineScale        = 1e6
	polylineCharOffset   = 63
	polylineChunkBits    = 5
	polylineChunkMask    = 1<<polylineChunkBits - 1
	polylineContinuation = 1 << polylineChunkBits
	// A difference of 360° needs 30 bits with its sign, which is six chunks.
	polylineMaxChunkCount = 6
)

// ErrInvalidPolyline is returned for text that is not an encoded polyline of precision 6.
var ErrInvalidPolyline = errors.New("invalid polyline")

// EncodePolyline returns coordinates in the encoded polyline format with precision 6.
func EncodePolyline(coordinates []LatLng) string {
	encoded := make([]byte, 0, len(coordinates)*5)
	var previousLat, previousLng int64
	for _, coordinate := range coordinates {
		lat, lng := int64(math.Round(coordinate.Lat*polylineScale)), int64(math.Round(coordinate.Lng*polylineScale))
		encoded = appendDelta(appendDelta(encoded, lat-previousLat), lng-previousLng)
		previousLat, previousLng = lat, lng
	}
	return string(encoded)
}

// DecodePolyline parses an encoded polyline of precision 6. Its errors wrap ErrInvalidPolyline and contain no coordinates.
func DecodePolyline(encoded string) ([]LatLng, error) {
	var coordinates []LatLng
	var lat, lng int64
	for offset := 0; offset < len(encoded); {
		latDelta, lngOffset, err := readDelta(encoded, offset)
		if err != nil {
			return nil, err
		}
		lngDelta, nextOffset, err := readDelta(encoded, lngOffset)
		if err != nil {
			return nil, err
		}
		lat, lng, offset = lat+latDelta, lng+lngDelta, nextOffset
		coordinate := LatLng{Lat: float64(lat) / polylineScale, Lng: float64(lng) / polylineScale}
		if !coordinate.IsValid() {
			return nil, fmt.Errorf("%w: point %d is out of range", ErrInvalidPolyline, len(coordinates))
		}
		coordinates = append(coordinates, coordinate)
	}
	return coordinates, nil
}

func appendDelta(encoded []byte, delta int64) []byte {
	zigzag := delta<<1 ^ delta>>63
	for ; zigzag >= polylineContinuation; zigzag >>= polylineChunkBits {
		encoded = append(encoded, byte(zigzag&polylineChunkMask|polylineContinuation)+polylineCharOffset)
	}
	return append(encoded, byte(zigzag)+polylineCharOffset)
}

func readDelta(encoded string, offset int) (delta int64, nextOffset int, err error) {
	var zigzag int64
	for chunkIndex := range polylineMaxChunkCount {
		index := offset + chunkIndex
		if index == len(encoded) {
			return 0, 0, fmt.Errorf("%w: truncated at byte %d", ErrInvalidPolyline, index)
		}
		chunk := int64(encoded[index]) - polylineCharOffset
		if chunk < 0 || chunk > polylineContinuation|polylineChunkMask {
			return 0, 0, fmt.Errorf("%w: unexpected character at byte %d", ErrInvalidPolyline, index)
		}
		zigzag |= chunk & polylineChunkMask << (chunkIndex * polylineChunkBits)
		if chunk < polylineContinuation {
			return zigzag>>1 ^ -(zigzag & 1), index + 1, nil
		}
	}
	return 0, 0, fmt.Errorf("%w: value at byte %d is too long", ErrInvalidPolyline, offset)
}
