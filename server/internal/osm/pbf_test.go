package osm_test

import (
	"bytes"
	"context"
	"errors"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"google.golang.org/protobuf/encoding/protowire"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/osm"
	"dapple.app/server/internal/osm/osmtest"
)

var sampleExtract = &osm.Extract{
	Nodes: []osm.Node{
		{ID: 7, Position: geo.LatLng{Lat: 45.5, Lng: -122.5}},
		{ID: -3, Position: geo.LatLng{Lat: -33.25, Lng: 151}, Tags: osm.Tags{"amenity": "bench", "name": "Große Bank"}},
	},
	Ways:      []osm.Way{{ID: -9, NodeIDs: []int64{7, -3}, Tags: osm.Tags{"highway": "path"}}},
	Relations: []osm.Relation{{ID: 4, Members: []osm.Member{{WayID: -9, Role: "outer"}}, Tags: osm.Tags{"type": "multipolygon"}}},
}

func decodePBF(ctx context.Context, file []byte) (*osm.Extract, error) {
	source, extract := osm.NewPBF(bytes.NewReader(file), int64(len(file))), &osm.Extract{}
	return extract, errors.Join(
		source.ScanNodes(ctx, func(node osm.Node) { extract.Nodes = append(extract.Nodes, node) }),
		source.ScanWays(ctx, func(way osm.Way) { extract.Ways = append(extract.Ways, way) }),
		source.ScanRelations(ctx, func(relation osm.Relation) { extract.Relations = append(extract.Relations, relation) }),
	)
}

func encodeRawFile(block []byte) []byte {
	return append(osmtest.EncodeHeader("DenseNodes"), osmtest.EncodeFileBlock("OSMData", osmtest.Message{}.AddBytes(1, block))...)
}

func TestPBFDecodesUnsortedElementsWithNegativeIDs(t *testing.T) {
	extract, err := decodePBF(t.Context(), osmtest.EncodePBF(sampleExtract))

	require.NoError(t, err)
	assert.Equal(t, sampleExtract, extract)
}

func TestPBFDecodesPlainNodesWithGranularityAndOffset(t *testing.T) {
	node := osmtest.Message{}.AddVarint(1, protowire.EncodeZigZag(-5)).AddVarint(8, protowire.EncodeZigZag(2)).AddVarint(9, protowire.EncodeZigZag(-3))
	block := osmtest.Message{}.AddBytes(2, osmtest.Message{}.AddBytes(1, node)).AddVarint(17, 1e9).AddVarint(19, 40e9)

	extract, err := decodePBF(t.Context(), encodeRawFile(block))

	require.NoError(t, err)
	assert.Equal(t, []osm.Node{{ID: -5, Position: geo.LatLng{Lat: 42, Lng: -3}}}, extract.Nodes)
}

func TestPBFRemovesBytesThatPostgreSQLRefuses(t *testing.T) {
	extract, err := decodePBF(t.Context(), osmtest.EncodePBF(&osm.Extract{Ways: []osm.Way{{Tags: osm.Tags{"name": "a\x00b\xff"}}}}))

	require.NoError(t, err)
	assert.Equal(t, "ab\uFFFD", extract.Ways[0].Tags["name"])
}

func TestPBFReportsEveryTruncationInsideADataBlock(t *testing.T) {
	file := osmtest.EncodePBF(sampleExtract)

	for size := len(osmtest.EncodeHeader("DenseNodes")) + 1; size < len(file); size++ {
		_, err := decodePBF(t.Context(), file[:size])

		require.ErrorIs(t, err, osm.ErrTruncated, "size %d", size)
	}
}

func TestPBFRejectsOtherFileTypes(t *testing.T) {
	for name, file := range map[string]string{
		"empty":          "",
		"XML":            `<?xml version="1.0"?><osm version="0.6"></osm>`,
		"zip":            "PK\x03\x04\x14\x00\x00\x00",
		"zeros":          string(make([]byte, 100)),
		"missing header": string(osmtest.EncodeFileBlock("OSMData", osmtest.Message{}.AddBytes(1, nil))),
	} {
		t.Run(name, func(t *testing.T) {
			_, err := decodePBF(t.Context(), []byte(file))

			require.ErrorIs(t, err, osm.ErrNotPBF)
		})
	}
}

func TestPBFReportsDamagedCompressedData(t *testing.T) {
	file := osmtest.EncodePBF(sampleExtract)
	file[len(file)-20] ^= 0xFF

	_, err := decodePBF(t.Context(), file)

	require.ErrorIs(t, err, osm.ErrCorrupt)
}

func TestPBFReportsAZeroFilledTail(t *testing.T) {
	_, err := decodePBF(t.Context(), append(osmtest.EncodePBF(sampleExtract), make([]byte, 64)...))

	require.ErrorIs(t, err, osm.ErrCorrupt)
}

func TestPBFRefusesHistoryFiles(t *testing.T) {
	_, err := decodePBF(t.Context(), osmtest.EncodeHeader("HistoricalInformation"))

	require.ErrorIs(t, err, osm.ErrUnsupported)
}

func TestPBFStopsWhenCancelled(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := decodePBF(ctx, osmtest.EncodePBF(sampleExtract))

	require.ErrorIs(t, err, context.Canceled)
}

func requireKnownError(t *testing.T, err error) {
	t.Helper()
	isKnown := errors.Is(err, osm.ErrNotPBF) || errors.Is(err, osm.ErrTruncated) || errors.Is(err, osm.ErrCorrupt) || errors.Is(err, osm.ErrUnsupported)
	require.True(t, err == nil || isKnown, "unexpected error: %v", err)
}

func FuzzPBFFile(f *testing.F) {
	f.Add(osmtest.EncodePBF(sampleExtract))
	f.Fuzz(func(t *testing.T, file []byte) {
		_, err := decodePBF(t.Context(), file)
		requireKnownError(t, err)
	})
}

// FuzzPBFBlock reaches the element decoders, which compression shields from FuzzPBFFile.
func FuzzPBFBlock(f *testing.F) {
	f.Add([]byte(osmtest.EncodeBlock(sampleExtract)))
	f.Fuzz(func(t *testing.T, block []byte) {
		_, err := decodePBF(t.Context(), encodeRawFile(block))
		requireKnownError(t, err)
	})
}
