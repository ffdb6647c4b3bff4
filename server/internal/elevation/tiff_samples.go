package elevation

import (
	"bytes"
	"compress/zlib"
	"encoding/binary"
	"fmt"
	"io"
	"math"

	"golang.org/x/image/tiff/lzw"
)

// TIFF tags and their values.
const (
	tagImageWidth      = 256
	tagImageLength     = 257
	tagBitsPerSample   = 258
	tagCompression     = 259
	tagStripOffsets    = 273
	tagSamplesPerPixel = 277
	tagRowsPerStrip    = 278
	tagStripByteCounts = 279
	tagPredictor       = 317
	tagTileWidth       = 322
	tagTileLength      = 323
	tagTileOffsets     = 324
	tagTileByteCounts  = 325
	tagSampleFormat    = 339

	compressionNone       = 1
	compressionLZW        = 5
	compressionDeflate    = 8
	compressionOldDeflate = 32946

	predictorNone          = 1
	predictorHorizontal    = 2
	predictorFloatingPoint = 3

	formatUnsigned = 1
	formatSigned   = 2
	formatFloat    = 3
)

const (
	// maxCellCount keeps one raster within 1 GB of memory. It holds a whole degree at 1/3 arcsecond.
	maxCellCount = 1 << 28
	// Neither LZW nor Deflate compresses more than this, so a file that claims more cells is damaged.
	maxCompressionRatio = 4096
)

// tiffImage describes how the samples are laid out. A strip is treated as a tile of the full width.
type tiffImage struct {
	*tiffDirectory
	columnCount, rowCount          int
	tileColumnCount, tileRowCount  int
	tileOffsets, tileByteCounts    []uint64
	sampleBytes                    int
	format, compression, predictor uint64
}

func describeImage(directory *tiffDirectory) (*tiffImage, error) {
	getSize := func(tag, defaultValue uint64) int {
		return int(min(directory.getInteger(tag, defaultValue), maxCellCount+1))
	}
	image := &tiffImage{
		tiffDirectory:  directory,
		columnCount:    getSize(tagImageWidth, 0),
		rowCount:       getSize(tagImageLength, 0),
		tileOffsets:    directory.getIntegers(tagTileOffsets),
		tileByteCounts: directory.getIntegers(tagTileByteCounts),
		sampleBytes:    getSize(tagBitsPerSample, 0) / 8,
		format:         directory.getInteger(tagSampleFormat, formatUnsigned),
		compression:    directory.getInteger(tagCompression, compressionNone),
		predictor:      directory.getInteger(tagPredictor, predictorNone),
	}
	image.tileColumnCount, image.tileRowCount = getSize(tagTileWidth, 0), getSize(tagTileLength, 0)
	if image.tileOffsets == nil {
		image.tileColumnCount, image.tileRowCount = image.columnCount, min(getSize(tagRowsPerStrip, math.MaxUint32), image.rowCount)
		image.tileOffsets, image.tileByteCounts = directory.getIntegers(tagStripOffsets), directory.getIntegers(tagStripByteCounts)
	}
	return image, image.validate()
}

func (m *tiffImage) validate() error {
	cellCount, tileCellCount := m.columnCount*m.rowCount, m.tileColumnCount*m.tileRowCount
	isInteger := (m.format == formatUnsigned || m.format == formatSigned) && (m.sampleBytes == 2 || m.sampleBytes == 4)
	isFloat := m.format == formatFloat && (m.sampleBytes == 4 || m.sampleBytes == 8)
	switch bandCount := m.getInteger(tagSamplesPerPixel, 1); {
	case bandCount != 1:
		return fmt.Errorf("%w: %d bands, expected 1 band of elevations", ErrUnsupported, bandCount)
	case !isInteger && !isFloat:
		return fmt.Errorf("%w: %d-bit samples of format %d, expected 16- or 32-bit integers or floats", ErrUnsupported, 8*m.sampleBytes, m.format)
	case m.predictor < predictorNone || m.predictor > predictorFloatingPoint:
		return fmt.Errorf("%w: TIFF predictor %d", ErrUnsupported, m.predictor)
	case max(cellCount, tileCellCount) > maxCellCount:
		return fmt.Errorf("%w: %d × %d cells exceed the limit of %d (crop it with `gdal_translate -projwin`)", ErrUnsupported, m.columnCount, m.rowCount, maxCellCount)
	case cellCount == 0 || tileCellCount == 0 || max(cellCount, tileCellCount) > maxCompressionRatio*len(m.file):
		return fmt.Errorf("%w: %d × %d cells in %d bytes", ErrCorrupt, m.columnCount, m.rowCount, len(m.file))
	default:
		return nil
	}
}

// readSamples returns all samples in row-major order.
func (m *tiffImage) readSamples() ([]float32, error) {
	samples := make([]float32, m.columnCount*m.rowCount)
	tileIndex := 0
	for top := 0; top < m.rowCount; top += m.tileRowCount {
		for left := 0; left < m.columnCount; left += m.tileColumnCount {
			if err := m.readTile(tileIndex, top, left, samples); err != nil {
				return nil, err
			}
			tileIndex++
		}
	}
	return samples, nil
}

func (m *tiffImage) readTile(tileIndex, top, left int, samples []float32) error {
	reader, err := m.openTile(tileIndex)
	if err != nil {
		return err
	}
	rowData := make([]byte, m.tileColumnCount*m.sampleBytes)
	for row := top; row < min(top+m.tileRowCount, m.rowCount); row++ {
		if _, err := io.ReadFull(reader, rowData); err != nil {
			return fmt.Errorf("%w: row %d: %w", ErrCorrupt, row, err)
		}
		rowStart := row * m.columnCount
		m.decodeRow(rowData, samples[rowStart+left:rowStart+min(left+m.tileColumnCount, m.columnCount)])
	}
	return nil
}

func (m *tiffImage) openTile(tileIndex int) (io.Reader, error) {
	if tileIndex >= min(len(m.tileOffsets), len(m.tileByteCounts)) {
		return nil, fmt.Errorf("%w: block %d has no offset", ErrCorrupt, tileIndex)
	}
	data, err := m.readBytes(m.tileOffsets[tileIndex], m.tileByteCounts[tileIndex])
	if err != nil {
		return nil, err
	}
	switch m.compression {
	case compressionNone:
		return bytes.NewReader(data), nil
	case compressionLZW:
		return lzw.NewReader(bytes.NewReader(data), lzw.MSB, 8), nil
	case compressionDeflate, compressionOldDeflate:
		reader, err := zlib.NewReader(bytes.NewReader(data))
		if err != nil {
			return nil, fmt.Errorf("%w: block %d: %w", ErrCorrupt, tileIndex, err)
		}
		return reader, nil
	default:
		return nil, fmt.Errorf("%w: TIFF compression %d (convert it with `gdal_translate -co COMPRESS=DEFLATE`)", ErrUnsupported, m.compression)
	}
}

func (m *tiffImage) decodeRow(data []byte, samples []float32) {
	byteOrder := m.byteOrder
	if m.predictor == predictorFloatingPoint {
		data, byteOrder = m.undoFloatingPointPredictor(data), binary.BigEndian
	}
	var previous uint64
	for i := range samples {
		bits := decodeInteger(byteOrder, data[i*m.sampleBytes:(i+1)*m.sampleBytes])
		if m.predictor == predictorHorizontal {
			bits += previous
			previous = bits
		}
		samples[i] = m.convertSample(bits)
	}
}

// undoFloatingPointPredictor sums the byte differences, then regroups the byte planes into big-endian values.
func (m *tiffImage) undoFloatingPointPredictor(data []byte) []byte {
	values := make([]byte, len(data))
	var sum byte
	for i, difference := range data {
		sum += difference
		values[i%m.tileColumnCount*m.sampleBytes+i/m.tileColumnCount] = sum
	}
	return values
}

func (m *tiffImage) convertSample(bits uint64) float32 {
	unusedBits := 64 - 8*m.sampleBytes
	switch {
	case m.format == formatSigned:
		return float32(int64(bits<<unusedBits) >> unusedBits)
	case m.format == formatUnsigned:
		return float32(bits << unusedBits >> unusedBits)
	case m.sampleBytes == 4:
		return math.Float32frombits(uint32(bits))
	default:
		return float32(math.Float64frombits(bits))
	}
}
