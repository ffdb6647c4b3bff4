// Package hugepage asks the operating system to back large tables with huge pages.
//
// Each request reads a new part of tables that total about 1 GB, so with 4 kB pages a sixth of its time goes to TLB misses.
// Many Linux distributions give huge pages only to memory that asks for them, and the Go runtime does not ask.
package hugepage

import "unsafe"

const pageBytes = 2 << 20

// MakeSlice is make([]T, length) with Advise applied.
func MakeSlice[T any](length int) []T {
	values := make([]T, length)
	Advise(unsafe.Slice((*byte)(unsafe.Pointer(unsafe.SliceData(values))), length*int(unsafe.Sizeof(values[0]))))
	return values
}

// Advise requests huge pages for memory. It takes effect at once for pages that have not been written yet.
func Advise(memory []byte) {
	if pages := trimToPages(memory); len(pages) > 0 {
		advisePages(pages)
	}
}

// trimToPages returns the whole, aligned huge pages inside memory.
func trimToPages(memory []byte) []byte {
	address := uintptr(unsafe.Pointer(unsafe.SliceData(memory)))
	aligned := memory[min(int(-address%pageBytes), len(memory)):]
	return aligned[:len(aligned)-len(aligned)%pageBytes]
}
