package elevation

import (
	"encoding/binary"
	"fmt"
	"math"
	"strings"
)

// TIFF field types.
const (
	typeByte   = 1
	typeASCII  = 2
	typeShort  = 3
	typeLong   = 4
	typeDouble = 12
	typeLong8  = 16
)

var fieldTypeBytes = map[uint64]uint64{typeByte: 1, typeASCII: 1, typeShort: 2, typeLong: 4, typeDouble: 8, typeLong8: 8}

// tiffDirectory is the first image directory of a TIFF or BigTIFF file.
// golang.org/x/image/tiff reads neither floating-point samples nor GeoTIFF tags.
type tiffDirectory struct {
	file      []byte
	byteOrder binary.ByteOrder
	fields    map[uint64]tiffField
}

type tiffField struct {
	fieldType uint64
	data      []byte
}

func readTIFFDirectory(file []byte) (*tiffDirectory, error) {
	directory := &tiffDirectory{file: file, byteOrder: binary.LittleEndian, fields: map[uint64]tiffField{}}
	// Offsets and counts take 4 bytes in TIFF and 8 in BigTIFF.
	wordBytes, entryCountBytes := uint64(4), uint64(2)
	switch signature := string(file[:min(len(file), 4)]); signature {
	case "II*\x00", "MM\x00*":
	case "II+\x00", "MM\x00+":
		wordBytes, entryCountBytes = 8, 8
	default:
		return nil, fmt.Errorf("%w: no TIFF signature", ErrUnsupported)
	}
	if file[0] == 'M' {
		directory.byteOrder = binary.BigEndian
	}
	offset, err := directory.readInteger(wordBytes, wordBytes)
	if err != nil {
		return nil, err
	}
	entryCount, err := directory.readInteger(offset, entryCountBytes)
	if err != nil {
		return nil, err
	}
	entryBytes := 4 + 2*wordBytes
	for i := range entryCount {
		entry, err := directory.readBytes(offset+entryCountBytes+i*entryBytes, entryBytes)
		if err != nil {
			return nil, err
		}
		if err := directory.addField(entry, wordBytes); err != nil {
			return nil, err
		}
	}
	return directory, nil
}

// addField reads an entry: tag, type, value count, and then the values or, when they do not fit, their offset.
func (d *tiffDirectory) addField(entry []byte, wordBytes uint64) (err error) {
	tag, fieldType := d.decodeInteger(entry[:2]), d.decodeInteger(entry[2:4])
	valueCount, value := d.decodeInteger(entry[4:4+wordBytes]), entry[4+wordBytes:]
	byteCount := min(valueCount, math.MaxUint32) * fieldTypeBytes[fieldType]
	if byteCount > wordBytes {
		if value, err = d.readBytes(d.decodeInteger(value), byteCount); err != nil {
			return err
		}
	}
	if byteCount > 0 {
		d.fields[tag] = tiffField{fieldType: fieldType, data: value[:byteCount]}
	}
	return nil
}

func (d *tiffDirectory) readBytes(offset, byteCount uint64) ([]byte, error) {
	if size := uint64(len(d.file)); offset > size || byteCount > size-offset {
		return nil, fmt.Errorf("%w: %d bytes at offset %d lie outside its %d bytes", ErrCorrupt, byteCount, offset, size)
	}
	return d.file[offset : offset+byteCount], nil
}

func (d *tiffDirectory) readInteger(offset, byteCount uint64) (uint64, error) {
	data, err := d.readBytes(offset, byteCount)
	if err != nil {
		return 0, err
	}
	return d.decodeInteger(data), nil
}

func (d *tiffDirectory) decodeInteger(data []byte) uint64 { return decodeInteger(d.byteOrder, data) }

// decodeInteger reads an unsigned integer of 1, 2, 4 or 8 bytes.
func decodeInteger(byteOrder binary.ByteOrder, data []byte) uint64 {
	switch len(data) {
	case 1:
		return uint64(data[0])
	case 2:
		return uint64(byteOrder.Uint16(data))
	case 4:
		return uint64(byteOrder.Uint32(data))
	default:
		return byteOrder.Uint64(data)
	}
}

func (d *tiffDirectory) getIntegers(tag uint64) []uint64 {
	field := d.fields[tag]
	var values []uint64
	for data, size := field.data, fieldTypeBytes[field.fieldType]; len(data) > 0; data = data[size:] {
		values = append(values, d.decodeInteger(data[:size]))
	}
	return values
}

func (d *tiffDirectory) getInteger(tag, defaultValue uint64) uint64 {
	if values := d.getIntegers(tag); len(values) > 0 {
		return values[0]
	}
	return defaultValue
}

func (d *tiffDirectory) getDoubles(tag uint64) []float64 {
	var values []float64
	for _, bits := range d.getIntegers(tag) {
		values = append(values, math.Float64frombits(bits))
	}
	return values
}

func (d *tiffDirectory) getText(tag uint64) string {
	return strings.TrimRight(string(d.fields[tag].data), "\x00 ")
}
