// Package osmtest writes PBF files for tests. It repeats the field numbers of the format instead of sharing them with the reader.
package osmtest

import (
	"bytes"
	"compress/zlib"
	"encoding/binary"
	"maps"
	"math"
	"slices"

	"google.golang.org/protobuf/encoding/protowire"

	"dapple.app/server/internal/osm"
)

// Message is an encoded protobuf message.
type Message []byte

// AddBytes appends a length-delimited field.
func (m Message) AddBytes(number protowire.Number, value []byte) Message {
	return protowire.AppendBytes(protowire.AppendTag(m, number, protowire.BytesType), value)
}

// AddVarint appends an integer field.
func (m Message) AddVarint(number protowire.Number, value uint64) Message {
	return protowire.AppendVarint(protowire.AppendTag(m, number, protowire.VarintType), value)
}

func (m Message) addPacked(number protowire.Number, values []uint64) Message {
	var packed []byte
	for _, value := range values {
		packed = protowire.AppendVarint(packed, value)
	}
	return m.AddBytes(number, packed)
}

func (m Message) addDeltas(number protowire.Number, values []int64) Message {
	deltas, previous := make([]uint64, len(values)), int64(0)
	for i, value := range values {
		deltas[i], previous = protowire.EncodeZigZag(value-previous), value
	}
	return m.addPacked(number, deltas)
}

// EncodeFileBlock frames a Blob message.
func EncodeFileBlock(blobType string, blob Message) []byte {
	header := Message{}.AddBytes(1, []byte(blobType)).AddVarint(3, uint64(len(blob)))
	return slices.Concat(binary.BigEndian.AppendUint32(nil, uint32(len(header))), header, blob)
}

// EncodeHeader returns the first block of a file, uncompressed and without bounds.
func EncodeHeader(requiredFeature string) []byte {
	return EncodeFileBlock("OSMHeader", Message{}.AddBytes(1, Message{}.AddBytes(4, []byte(requiredFeature))))
}

// EncodePBF returns extract as a file with a header and one compressed data block.
func EncodePBF(extract *osm.Extract) []byte {
	block := EncodeBlock(extract)
	var compressed bytes.Buffer
	writer := zlib.NewWriter(&compressed)
	// Writing to a buffer cannot fail.
	_, _ = writer.Write(block)
	_ = writer.Close()
	blob := Message{}.AddVarint(2, uint64(len(block))).AddBytes(3, compressed.Bytes())
	return append(EncodeHeader("DenseNodes"), EncodeFileBlock("OSMData", blob)...)
}

// EncodeBlock returns extract as a PrimitiveBlock, with relations first and nodes last.
func EncodeBlock(extract *osm.Extract) Message {
	table := stringTable{""}
	var relations, ways, tableMessage Message
	for _, relation := range extract.Relations {
		var ids []int64
		var roles []uint64
		for _, member := range relation.Members {
			ids, roles = append(ids, member.WayID), append(roles, table.intern(member.Role))
		}
		memberTypes := slices.Repeat([]uint64{1}, len(ids))
		relations = relations.AddBytes(4, table.encodeElement(relation.ID, relation.Tags).addPacked(8, roles).addDeltas(9, ids).addPacked(10, memberTypes))
	}
	for _, way := range extract.Ways {
		ways = ways.AddBytes(3, table.encodeElement(way.ID, way.Tags).addDeltas(8, way.NodeIDs))
	}
	nodes := Message{}.AddBytes(2, table.encodeDenseNodes(extract.Nodes))
	for _, text := range table {
		tableMessage = tableMessage.AddBytes(1, []byte(text))
	}
	return Message{}.AddBytes(1, tableMessage).AddBytes(2, relations).AddBytes(2, ways).AddBytes(2, nodes)
}

type stringTable []string

func (t *stringTable) intern(text string) uint64 {
	*t = append(*t, text)
	return uint64(len(*t) - 1)
}

func (t *stringTable) encodeElement(id int64, tags osm.Tags) Message {
	var keys, values []uint64
	for _, key := range slices.Sorted(maps.Keys(tags)) {
		keys, values = append(keys, t.intern(key)), append(values, t.intern(tags[key]))
	}
	return Message{}.AddVarint(1, uint64(id)).addPacked(2, keys).addPacked(3, values)
}

func (t *stringTable) encodeDenseNodes(nodes []osm.Node) Message {
	var ids, lats, lngs []int64
	var tagIndexes []uint64
	for _, node := range nodes {
		ids = append(ids, node.ID)
		lats, lngs = append(lats, int64(math.Round(node.Position.Lat*1e7))), append(lngs, int64(math.Round(node.Position.Lng*1e7)))
		for _, key := range slices.Sorted(maps.Keys(node.Tags)) {
			tagIndexes = append(tagIndexes, t.intern(key), t.intern(node.Tags[key]))
		}
		tagIndexes = append(tagIndexes, 0)
	}
	return Message{}.addDeltas(1, ids).addDeltas(8, lats).addDeltas(9, lngs).addPacked(10, tagIndexes)
}
