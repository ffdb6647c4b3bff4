package regionstore

import (
	"crypto/sha256"
	"encoding/binary"
	"fmt"
	"io"
	"reflect"
	"unsafe"

	"dapple.app/server/internal/hugepage"
	"dapple.app/server/internal/region"
)

// formatVersion must be raised when stored values change their meaning, as when an enumeration is reordered.
// A change to the layout of a struct is detected without it.
const formatVersion = 1

// currentFormat identifies how this binary lays out region.Tables in memory.
var currentFormat = describeFormat()

// table is one slice field of region.Tables. Its rows hold no pointers, so it is stored as raw memory.
type table struct {
	name string
	rows reflect.Value
}

func listTables(tables *region.Tables) []table {
	return appendTables(nil, "", reflect.ValueOf(tables).Elem())
}

// appendTables appends the slices of a struct and of the structs that it contains.
func appendTables(list []table, namePrefix string, parent reflect.Value) []table {
	for field, value := range parent.Fields() {
		if value.Kind() == reflect.Struct {
			list = appendTables(list, namePrefix+field.Name+".", value)
		} else {
			list = append(list, table{name: namePrefix + field.Name, rows: value})
		}
	}
	return list
}

func (t table) allocateRows(rowCount int) {
	t.rows.Set(reflect.MakeSlice(t.rows.Type(), rowCount, rowCount))
	hugepage.Advise(t.getBytes())
}

func (t table) getRowBytes() int { return int(t.rows.Type().Elem().Size()) }

// getBytes returns the memory of the rows, without copying.
func (t table) getBytes() []byte {
	return unsafe.Slice((*byte)(t.rows.UnsafePointer()), t.rows.Len()*t.getRowBytes())
}

func describeFormat() string {
	hash := sha256.New()
	hash.Write(binary.NativeEndian.AppendUint16(nil, 1))
	for _, t := range listTables(&region.Tables{}) {
		describeLayout(hash, t.name, 0, t.rows.Type().Elem())
	}
	return fmt.Sprintf("%d-%x", formatVersion, hash.Sum(nil)[:4])
}

// describeLayout writes the name, offset and size of a field and its members. It panics on a type that
// holds a pointer, because loading one from bytes would corrupt memory.
func describeLayout(output io.Writer, name string, offset uintptr, fieldType reflect.Type) {
	_, _ = fmt.Fprintln(output, name, offset, fieldType.Kind(), fieldType.Size())
	switch kind := fieldType.Kind(); {
	case kind == reflect.Struct:
		for field := range fieldType.Fields() {
			describeLayout(output, field.Name, field.Offset, field.Type)
		}
	case kind < reflect.Bool || kind > reflect.Float64:
		panic(fmt.Sprintf("region.Tables field %s has kind %s; only numbers, booleans and structs can be stored", name, kind))
	}
}
