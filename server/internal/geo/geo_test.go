package geo_test

import (
	"math"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"dapple.app/server/internal/geo"
)

var cornerLine = []geo.Point{{X: 0, Y: 0}, {X: 100, Y: 0}, {X: 100, Y: 50}}

func drawPoint(t *rapid.T, rangeM float32) geo.Point {
	return geo.Point{X: rapid.Float32Range(-rangeM, rangeM).Draw(t, "x"), Y: rapid.Float32Range(-rangeM, rangeM).Draw(t, "y")}
}

func TestDistanceOfOneDegreeOfLatitude(t *testing.T) {
	assert.InDelta(t, 111195, geo.LatLng{Lat: 50, Lng: 8}.DistanceM(geo.LatLng{Lat: 51, Lng: 8}), 1)
}

func TestNaNIsNotAValidCoordinate(t *testing.T) {
	assert.False(t, geo.LatLng{Lat: math.NaN()}.IsValid())
}

func TestProjectionRoundTripsWithinTwoCentimeters(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		origin := geo.LatLng{Lat: rapid.Float64Range(-70, 70).Draw(t, "lat"), Lng: rapid.Float64Range(-180, 180).Draw(t, "lng")}
		projection, point := geo.NewProjection(origin), drawPoint(t, 100_000)

		assert.Less(t, projection.Project(projection.Unproject(point)).DistanceM(point), 0.02)
	})
}

func TestProjectionSpansTheAntimeridian(t *testing.T) {
	point := geo.NewProjection(geo.LatLng{Lng: 179.999}).Project(geo.LatLng{Lng: -179.999})

	assert.InDelta(t, 222.4, point.X, 0.1)
}

func TestBearingIsClockwiseFromNorth(t *testing.T) {
	assert.InDelta(t, 270, geo.Point{}.BearingDeg(geo.Point{X: -5}), 1e-9)
}

func TestAngleWrapsAroundNorth(t *testing.T) {
	assert.InDelta(t, 20, geo.MeasureAngleDeg(350, 10), 1e-9)
}

func TestLocateOffsetFollowsCorners(t *testing.T) {
	assert.Equal(t, geo.LinePosition{Point: geo.Point{X: 100, Y: 20}, SegmentIndex: 1, OffsetM: 120}, geo.LocateOffset(cornerLine, 120))
}

func TestLocateOffsetClampsToTheEnd(t *testing.T) {
	assert.Equal(t, geo.Point{X: 100, Y: 50}, geo.LocateOffset(cornerLine, 999).Point)
}

func TestLocateNearestReturnsOffsetAndDistance(t *testing.T) {
	nearest, distanceM := geo.LocateNearest(cornerLine, geo.Point{X: 107, Y: 30})

	assert.InDelta(t, 130, nearest.OffsetM, 1e-6)
	assert.InDelta(t, 7, distanceM, 1e-6)
}

func TestAppendSliceKeepsInnerCorners(t *testing.T) {
	assert.Equal(t, []geo.Point{{X: 90}, {X: 100}, {X: 100, Y: 10}}, geo.AppendSlice(nil, cornerLine, 90, 110))
}

func TestFindFirstCrossingReturnsTheNearest(t *testing.T) {
	fraction, isFound := geo.FindFirstCrossing(geo.Point{X: 70, Y: -10}, geo.Point{X: 110, Y: 30}, cornerLine)

	require.True(t, isFound)
	assert.InDelta(t, 0.25, fraction, 1e-9)
}

func TestFindFirstCrossingIgnoresWhatIsBeyondTheEnd(t *testing.T) {
	_, isFound := geo.FindFirstCrossing(geo.Point{X: 50, Y: -10}, geo.Point{X: 50, Y: -1}, cornerLine)

	assert.False(t, isFound)
}

func TestAnticlockwiseRingHasPositiveArea(t *testing.T) {
	assert.InDelta(t, 2500, geo.MeasureSignedArea(append(slices.Clone(cornerLine), geo.Point{})), 1e-9)
}

func TestGridFindsExactlyTheIntersectingItems(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		rectangle := rapid.Custom(func(t *rapid.T) geo.Rect {
			return geo.ComputeBounds([]geo.Point{drawPoint(t, 1000), drawPoint(t, 1000)})
		})
		items, query := rapid.SliceOfN(rectangle, 0, 30).Draw(t, "items"), rectangle.Draw(t, "query")
		var expected []uint32
		for i, item := range items {
			if item.Intersects(query) {
				expected = append(expected, uint32(i))
			}
		}

		grid := geo.NewGrid(len(items), 100, func(i int) geo.Rect { return items[i] })

		assert.Equal(t, expected, slices.Sorted(grid.Search(query)))
	})
}

func TestGridFindsAnItemOnTheOtherSideOfTheEarth(t *testing.T) {
	points := []geo.Point{{}, {X: 2e7, Y: -9e6}}
	grid := geo.NewGrid(len(points), 10, func(i int) geo.Rect { return geo.NewRectAround(points[i], 0) })

	assert.Equal(t, []uint32{1}, slices.Collect(grid.Search(geo.NewRectAround(points[1], 5))))
}
