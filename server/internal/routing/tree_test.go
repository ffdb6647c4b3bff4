package routing

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestOldLabelsStayInvalidWhenTheGenerationWrapsAround(t *testing.T) {
	tree := newTree(1)
	tree.reset(nil)
	tree.labels[0] = label{generation: tree.generation, isSettled: true}

	for range math.MaxUint16 {
		tree.reset(nil)
	}

	assert.Nil(t, tree.findSettledLabel(0))
}
