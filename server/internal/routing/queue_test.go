package routing

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

func TestQueuePopsKeysInAscendingOrder(t *testing.T) {
	rapid.Check(t, func(rt *rapid.T) {
		keys := rapid.SliceOf(rapid.Float32Range(0.001, 1e6)).Draw(rt, "keys")
		var queue nodeQueue
		for node, key := range keys {
			queue.push(uint32(node), key)
		}

		for _, expectedKey := range slices.Sorted(slices.Values(keys)) {
			node, key := queue.pop()
			require.Equal(rt, expectedKey, key)
			require.Equal(rt, expectedKey, keys[node])
		}
	})
}
