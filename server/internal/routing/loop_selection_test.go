package routing

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestCompliantLoopIsSelectedOverABetterRankedFlaggedLoop(t *testing.T) {
	compliant := &candidate{pathTotals: pathTotals{lengthM: 2200, comfortCost: 9000}}
	flagged := &candidate{pathTotals: pathTotals{lengthM: 2000, comfortCost: 4000, limitCost: 200, tier: tierOverGradeCap}}

	selected := new(Router).selectLoops([]*loop{{candidate: flagged, targetRatio: 1}, {candidate: compliant, targetRatio: 1.1}})

	assert.Equal(t, []*candidate{compliant}, selected)
}
