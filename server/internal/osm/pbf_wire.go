package osm

import (
	"fmt"
	"iter"

	"google.golang.org/protobuf/encoding/protowire"
)

// Field numbers from fileformat.proto and osmformat.proto, prefixed with their message.
const (
	blobHeaderType     = 1
	blobHeaderDataSize = 3

	blobRaw      = 1
	blobZlibData = 3
	blobLZMAData = 4
	blobLZ4Data  = 6
	blobZstdData = 7

	headerRequiredFeatures = 4

	blockStringTable = 1
	blockGroup       = 2
	blockGranularity = 17
	blockLatOffset   = 19
	blockLngOffset   = 20

	groupNode       = 1
	groupDenseNodes = 2
	groupWay        = 3
	groupRelation   = 4

	// Node, DenseNodes, Way and Relation share these numbers.
	elementID     = 1
	elementKeys   = 2
	elementValues = 3

	nodeLat       = 8
	nodeLng       = 9
	denseNodeTags = 10

	wayNodeIDs = 8

	relationRoles       = 8
	relationMemberIDs   = 9
	relationMemberTypes = 10
)

// wireField is one protobuf field. Depending on its wire type, varint or bytes is set.
type wireField struct {
	number protowire.Number
	varint uint64
	bytes  []byte
}

// wireDecoder reads protobuf data and keeps the first error, after which it yields no more fields.
type wireDecoder struct {
	err error
}

func (d *wireDecoder) fail(format string, arguments ...any) {
	if d.err == nil {
		d.err = fmt.Errorf("%w: %s", ErrCorrupt, fmt.Sprintf(format, arguments...))
	}
}

func (d *wireDecoder) readFields(message []byte) iter.Seq[wireField] {
	return func(yield func(wireField) bool) {
		for len(message) > 0 && d.err == nil {
			number, wireType, tagBytes := protowire.ConsumeTag(message)
			if tagBytes < 0 {
				d.fail("field tag: %v", protowire.ParseError(tagBytes))
				return
			}
			field := wireField{number: number}
			var valueBytes int
			switch wireType {
			case protowire.VarintType:
				field.varint, valueBytes = protowire.ConsumeVarint(message[tagBytes:])
			case protowire.BytesType:
				field.bytes, valueBytes = protowire.ConsumeBytes(message[tagBytes:])
			default:
				valueBytes = protowire.ConsumeFieldValue(number, wireType, message[tagBytes:])
			}
			if valueBytes < 0 {
				d.fail("field %d: %v", number, protowire.ParseError(valueBytes))
				return
			}
			message = message[tagBytes+valueBytes:]
			if !yield(field) {
				return
			}
		}
	}
}

// appendVarints appends the values of a repeated varint field, packed or not.
func (d *wireDecoder) appendVarints(values []uint64, field wireField) []uint64 {
	if field.bytes == nil {
		return append(values, field.varint)
	}
	for packed := field.bytes; len(packed) > 0; {
		value, valueBytes := protowire.ConsumeVarint(packed)
		if valueBytes < 0 {
			d.fail("packed field %d: %v", field.number, protowire.ParseError(valueBytes))
			break
		}
		values, packed = append(values, value), packed[valueBytes:]
	}
	return values
}

// decodeDeltas converts zigzag-encoded differences to absolute values.
func decodeDeltas(deltas []uint64) []int64 {
	values := make([]int64, len(deltas))
	var value int64
	for i, delta := range deltas {
		value += protowire.DecodeZigZag(delta)
		values[i] = value
	}
	return values
}
