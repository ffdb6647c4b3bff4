package importer

import (
	"cmp"
	"maps"
	"slices"
	"strings"
	"unicode"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/region"
)

// listPostcodes returns a locality for each postcode, at the address nearest to the middle of its addresses.
func listPostcodes(candidates []placeCandidate) (postcodes []placeCandidate) {
	pointsByPostcode := map[string][]geo.Point{}
	for _, candidate := range candidates {
		// A value without a digit is a town that was entered in the wrong field.
		if candidate.Kind == region.PlaceAddress && strings.ContainsFunc(candidate.Postcode, unicode.IsDigit) {
			pointsByPostcode[candidate.Postcode] = append(pointsByPostcode[candidate.Postcode], candidate.point)
		}
	}
	for _, postcode := range slices.Sorted(maps.Keys(pointsByPostcode)) {
		points := pointsByPostcode[postcode]
		point := findNearestPoint(points, computeMedianPoint(points))
		postcodes = append(postcodes, placeCandidate{region.Place{Kind: region.PlaceLocality, Name: postcode}, point})
	}
	return postcodes
}

// computeMedianPoint takes the median on each axis, which an address with a mistyped postcode does not move. It reorders points.
func computeMedianPoint(points []geo.Point) (median geo.Point) {
	slices.SortFunc(points, func(a, b geo.Point) int { return cmp.Compare(a.X, b.X) })
	median.X = points[len(points)/2].X
	slices.SortFunc(points, func(a, b geo.Point) int { return cmp.Compare(a.Y, b.Y) })
	median.Y = points[len(points)/2].Y
	return median
}

func findNearestPoint(points []geo.Point, target geo.Point) geo.Point {
	return slices.MinFunc(points, func(a, b geo.Point) int { return cmp.Compare(a.DistanceM(target), b.DistanceM(target)) })
}
