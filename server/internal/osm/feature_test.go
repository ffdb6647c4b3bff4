package osm_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/osm"
)

var woodTags = osm.Tags{"type": "multipolygon", "natural": "wood"}

// newGridExtract returns 10 × 10 nodes, 10 m apart, where node 100 + 10y + x is in row y and column x.
func newGridExtract() *osm.Extract {
	extract := &osm.Extract{}
	for i := range 100 {
		position := geo.NewProjection(geo.LatLng{}).Unproject(geo.Point{X: float32(i % 10 * 10), Y: float32(i / 10 * 10)})
		extract.Nodes = append(extract.Nodes, osm.Node{ID: int64(100 + i), Position: position})
	}
	return extract
}

func addMultipolygon(extract *osm.Extract, outerWays, innerWays [][]int64) {
	relation := osm.Relation{Tags: woodTags}
	for i, nodeIDs := range slices.Concat(outerWays, innerWays) {
		member := osm.Member{WayID: int64(i), Role: "outer"}
		if i >= len(outerWays) {
			member.Role = "inner"
		}
		extract.Ways, relation.Members = append(extract.Ways, osm.Way{ID: int64(i), NodeIDs: nodeIDs}), append(relation.Members, member)
	}
	extract.Relations = append(extract.Relations, relation)
}

func scanSingleFeature(t *testing.T, extract *osm.Extract) (feature *osm.Feature, missingNodeCount int) {
	t.Helper()
	nodes, err := osm.ReadNodeTable(t.Context(), extract)
	require.NoError(t, err)
	var features []*osm.Feature
	missingNodeCount, err = osm.ScanFeatures(t.Context(), extract, nodes, func(feature *osm.Feature) { features = append(features, feature) })
	require.NoError(t, err)
	require.Len(t, features, 1)
	return features[0], missingNodeCount
}

func measureRingAreas(feature *osm.Feature) (areas []float64) {
	for _, ring := range feature.Rings {
		areas = append(areas, geo.MeasureSignedArea(ring.Points))
	}
	return areas
}

func TestWayIsCutAtAMissingNode(t *testing.T) {
	extract := newGridExtract()
	extract.Ways = []osm.Way{{NodeIDs: []int64{100, 101, 999, 103, 104}, Tags: osm.Tags{"highway": "path"}}}

	feature, missingNodeCount := scanSingleFeature(t, extract)

	assert.Equal(t, 1, missingNodeCount)
	require.Len(t, feature.Lines, 2)
	assert.Equal(t, []osm.NodeIndex{0, 1}, feature.Lines[0].Nodes)
	assert.Equal(t, []osm.NodeIndex{3, 4}, feature.Lines[1].Nodes)
}

func TestClockwiseWayBecomesAnAnticlockwiseRing(t *testing.T) {
	extract := newGridExtract()
	extract.Ways = []osm.Way{{NodeIDs: []int64{100, 110, 111, 101, 100}, Tags: osm.Tags{"building": "yes"}}}

	feature, _ := scanSingleFeature(t, extract)

	assert.InDeltaSlice(t, []float64{100}, measureRingAreas(feature), 1)
}

func TestMultipolygonAssemblesInAnyOrderAndDirection(t *testing.T) {
	rapid.Check(t, func(random *rapid.T) {
		sides := rapid.Permutation([][]int64{{100, 109}, {109, 199}, {199, 190}, {190, 150, 100}}).Draw(random, "sides")
		for i := range sides {
			if rapid.Bool().Draw(random, "isReversed") {
				slices.Reverse(sides[i])
			}
		}
		extract := newGridExtract()
		addMultipolygon(extract, sides, [][]int64{{122, 123, 133, 132, 122}})

		feature, _ := scanSingleFeature(t, extract)

		assert.False(random, feature.IsClipped)
		assert.InDeltaSlice(random, []float64{8100, -100}, measureRingAreas(feature), 2)
	})
}

func TestClippedMultipolygonIsClosedAcrossItsGaps(t *testing.T) {
	extract := newGridExtract()
	addMultipolygon(extract, [][]int64{{100, 109}, {120, 129}}, nil)

	feature, _ := scanSingleFeature(t, extract)

	assert.True(t, feature.IsClipped)
	assert.InDeltaSlice(t, []float64{1800}, measureRingAreas(feature), 2)
}

func TestHoleOutsideEveryOuterRingIsDropped(t *testing.T) {
	extract := newGridExtract()
	addMultipolygon(extract, [][]int64{{100, 101, 111, 110, 100}}, [][]int64{{155, 156, 166, 155}})

	feature, _ := scanSingleFeature(t, extract)

	assert.Len(t, feature.Rings, 1)
}

func TestStrayNodeDoesNotMoveTheOrigin(t *testing.T) {
	extract := newGridExtract()
	extract.Nodes = append(extract.Nodes, osm.Node{ID: 1, Position: geo.LatLng{Lat: 6, Lng: 2}})

	nodes, err := osm.ReadNodeTable(t.Context(), extract)

	require.NoError(t, err)
	assert.Less(t, nodes.Projection.Origin().DistanceM(geo.LatLng{}), 100.0)
	assert.Equal(t, 1, nodes.DistantNodeCount)
}

func TestExtractOfACountryIsRefused(t *testing.T) {
	extract := &osm.Extract{}
	for i := range 10 {
		extract.Nodes = append(extract.Nodes, osm.Node{ID: int64(i), Position: geo.LatLng{Lat: float64(45 + i)}})
	}

	_, err := osm.ReadNodeTable(t.Context(), extract)

	require.ErrorIs(t, err, osm.ErrTooLarge)
}
