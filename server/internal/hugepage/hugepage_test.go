package hugepage

import (
	"testing"
	"unsafe"

	"github.com/stretchr/testify/assert"
)

func TestTrimToPagesKeepsTheAlignedPages(t *testing.T) {
	pages := trimToPages(make([]byte, 3*pageBytes)[1:])

	assert.Zero(t, uintptr(unsafe.Pointer(&pages[0]))%pageBytes)
	assert.Equal(t, 2*pageBytes, len(pages))
}

func TestTrimToPagesIsEmptyForLessThanAPage(t *testing.T) {
	assert.Empty(t, trimToPages(make([]byte, pageBytes-1)))
}

func TestMakeSliceHasTheRequestedLength(t *testing.T) {
	for _, length := range []int{0, 1, pageBytes} {
		assert.Equal(t, length, len(MakeSlice[float64](length)))
	}
}
