package ratelimit

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

var startTime = time.Date(2026, time.July, 15, 12, 0, 0, 0, time.UTC)

func newExhaustedLimiter(t *testing.T) *Memory {
	t.Helper()
	limiter := NewMemory(60)
	for range 60 {
		require.Zero(t, limiter.Take("client", startTime))
	}
	return limiter
}

func TestTakeReportsTheDelayUntilTheNextToken(t *testing.T) {
	require.Equal(t, time.Second, newExhaustedLimiter(t).Take("client", startTime))
}

func TestRefusedRequestsConsumeNothing(t *testing.T) {
	limiter := newExhaustedLimiter(t)
	for range 100 {
		limiter.Take("client", startTime)
	}

	require.Zero(t, limiter.Take("client", startTime.Add(time.Second)))
}

func TestKeysHaveSeparateBuckets(t *testing.T) {
	require.Zero(t, newExhaustedLimiter(t).Take("other", startTime))
}

func TestClientKeyGroupsAnIPv6Subnet(t *testing.T) {
	require.Equal(t, "2001:db8:0:1::/64", ToClientKey("2001:db8:0:1:aaaa::7"))
}

func TestClientKeyUnmapsIPv4(t *testing.T) {
	require.Equal(t, "192.0.2.1", ToClientKey("::ffff:192.0.2.1"))
}
