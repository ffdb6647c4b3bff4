package api

import "dapple.app/server/internal/geo"

func decodeLatLng(point LatLng) geo.LatLng { return geo.LatLng{Lat: point.Lat, Lng: point.Lng} }

func encodeLatLng(point geo.LatLng) LatLng { return LatLng{Lat: point.Lat, Lng: point.Lng} }

// decodePolyline parses the request field `polyline`, which must have at least two points.
func decodePolyline(polyline Polyline) ([]geo.LatLng, error) {
	points, err := geo.DecodePolyline(polyline)
	if err != nil {
		return nil, newInvalidFieldProblem("polyline", err.Error())
	}
	if len(points) < 2 {
		return nil, newInvalidFieldProblem("polyline", "expected at least 2 points")
	}
	return points, nil
}

// getOrZero returns the value of an optional request field, or the zero value if it is absent.
func getOrZero[T any](field *T) T {
	if field == nil {
		var zero T
		return zero
	}
	return *field
}
