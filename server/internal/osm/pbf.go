package osm

import (
	"bytes"
	"compress/zlib"
	"context"
	"encoding/binary"
	"errors"
	"fmt"
	"io"
)

// Size limits from the PBF format definition.
const (
	maxBlobHeaderBytes = 64 << 10
	maxBlobBytes       = 32 << 20
)

var (
	// ErrNotPBF means that the input does not start with an OSM PBF header.
	ErrNotPBF = errors.New("not an OpenStreetMap PBF file")
	// ErrTruncated means that the input ends inside a block.
	ErrTruncated = errors.New("PBF file is truncated")
	// ErrCorrupt means that a block cannot be decoded.
	ErrCorrupt = errors.New("PBF file is corrupt")
	// ErrUnsupported means that the file is valid but uses a feature that is not implemented.
	ErrUnsupported = errors.New("unsupported PBF feature")
)

// PBF is a Source in the OpenStreetMap PBF format.
//
// The format is decoded here because github.com/paulmach/osm links the system zlib through cgo,
// panics on non-dense nodes and reports some truncated files as complete.
type PBF struct {
	reader    io.ReaderAt
	sizeBytes int64
}

// NewPBF returns a Source over the first sizeBytes of reader.
func NewPBF(reader io.ReaderAt, sizeBytes int64) *PBF {
	return &PBF{reader: reader, sizeBytes: sizeBytes}
}

// ScanNodes implements Source.
func (p *PBF) ScanNodes(ctx context.Context, visit func(Node)) error {
	return p.scanBlocks(ctx, blockVisitor{visitNode: visit})
}

// ScanWays implements Source.
func (p *PBF) ScanWays(ctx context.Context, visit func(Way)) error {
	return p.scanBlocks(ctx, blockVisitor{visitWay: visit})
}

// ScanRelations implements Source.
func (p *PBF) ScanRelations(ctx context.Context, visit func(Relation)) error {
	return p.scanBlocks(ctx, blockVisitor{visitRelation: visit})
}

func (p *PBF) scanBlocks(ctx context.Context, visitor blockVisitor) error {
	if p.sizeBytes == 0 {
		return fmt.Errorf("%w: it is empty", ErrNotPBF)
	}
	for offset := int64(0); offset < p.sizeBytes; {
		if err := ctx.Err(); err != nil {
			return err
		}
		nextOffset, err := p.scanBlock(offset, visitor)
		if errors.Is(err, ErrNotPBF) {
			return err
		}
		if err != nil {
			return fmt.Errorf("block at byte %d of %d: %w", offset, p.sizeBytes, err)
		}
		offset = nextOffset
	}
	return nil
}

func (p *PBF) scanBlock(offset int64, visitor blockVisitor) (nextOffset int64, err error) {
	header, err := p.readBlobHeader(offset)
	isMalformed := errors.Is(err, ErrTruncated) || errors.Is(err, ErrCorrupt)
	if offset == 0 && (isMalformed || err == nil && header.blobType != "OSMHeader") {
		return 0, fmt.Errorf("%w (convert XML with `osmium cat FILE -o FILE.osm.pbf`)", ErrNotPBF)
	}
	if err != nil {
		return 0, err
	}
	blob, err := p.readBytes(header.blobOffset, header.blobBytes)
	if err != nil {
		return 0, err
	}
	data, err := decompressBlob(blob)
	if err != nil {
		return 0, err
	}
	switch header.blobType {
	case "OSMHeader":
		err = checkRequiredFeatures(data)
	case "OSMData":
		err = decodeBlock(data, visitor)
	default:
		// Skipping the block, as the format allows, would silently lose data when its type is damaged.
		err = fmt.Errorf("%w: block type %.20q", ErrCorrupt, header.blobType)
	}
	return header.blobOffset + header.blobBytes, err
}

type blobHeader struct {
	blobType              string
	blobOffset, blobBytes int64
}

func (p *PBF) readBlobHeader(offset int64) (blobHeader, error) {
	const prefixBytes = 4
	prefix, err := p.readBytes(offset, prefixBytes)
	if err != nil {
		return blobHeader{}, err
	}
	headerBytes := int64(binary.BigEndian.Uint32(prefix))
	if headerBytes > maxBlobHeaderBytes {
		return blobHeader{}, fmt.Errorf("%w: header of %d bytes", ErrCorrupt, headerBytes)
	}
	data, err := p.readBytes(offset+prefixBytes, headerBytes)
	if err != nil {
		return blobHeader{}, err
	}
	header := blobHeader{blobOffset: offset + prefixBytes + headerBytes}
	var decoder wireDecoder
	for field := range decoder.readFields(data) {
		switch field.number {
		case blobHeaderType:
			header.blobType = string(field.bytes)
		case blobHeaderDataSize:
			header.blobBytes = int64(field.varint)
		}
	}
	if header.blobBytes < 0 || header.blobBytes > maxBlobBytes {
		decoder.fail("blob of %d bytes", header.blobBytes)
	}
	return header, decoder.err
}

func (p *PBF) readBytes(offset, byteCount int64) ([]byte, error) {
	if missingBytes := offset + byteCount - p.sizeBytes; missingBytes > 0 {
		return nil, fmt.Errorf("%w: at least %d bytes are missing", ErrTruncated, missingBytes)
	}
	data := make([]byte, byteCount)
	_, err := io.ReadFull(io.NewSectionReader(p.reader, offset, byteCount), data)
	return data, err
}

func decompressBlob(blob []byte) ([]byte, error) {
	var decoder wireDecoder
	for field := range decoder.readFields(blob) {
		switch field.number {
		case blobRaw:
			return field.bytes, nil
		case blobZlibData:
			return inflate(field.bytes)
		case blobLZMAData, blobLZ4Data, blobZstdData:
			return nil, fmt.Errorf("%w: compression other than zlib (rewrite the file with `osmium cat`)", ErrUnsupported)
		}
	}
	decoder.fail("blob has no data")
	return nil, decoder.err
}

func inflate(compressed []byte) ([]byte, error) {
	reader, err := zlib.NewReader(bytes.NewReader(compressed))
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrCorrupt, err)
	}
	data, err := io.ReadAll(io.LimitReader(reader, maxBlobBytes+1))
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrCorrupt, err)
	}
	if len(data) > maxBlobBytes {
		return nil, fmt.Errorf("%w: block exceeds %d bytes", ErrCorrupt, maxBlobBytes)
	}
	return data, nil
}

func checkRequiredFeatures(headerBlock []byte) error {
	var decoder wireDecoder
	for field := range decoder.readFields(headerBlock) {
		if field.number != headerRequiredFeatures {
			continue
		}
		if feature := string(field.bytes); feature != "OsmSchema-V0.6" && feature != "DenseNodes" {
			return fmt.Errorf("%w: %.40q", ErrUnsupported, feature)
		}
	}
	return decoder.err
}
