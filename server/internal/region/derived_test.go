package region_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"dapple.app/server/internal/region"
)

func TestDerivedIsComputedOncePerRegion(t *testing.T) {
	callCount := 0
	derived := region.NewDerived(func(*region.Region) int {
		callCount++
		return callCount
	})
	first, second := &region.Region{}, &region.Region{}

	assert.Equal(t, []int{1, 2, 1}, []int{derived.Get(first), derived.Get(second), derived.Get(first)})
}
