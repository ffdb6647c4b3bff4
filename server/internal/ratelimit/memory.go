// Package ratelimit limits request rates, within one replica or across all of them.
package ratelimit

import (
	"net/netip"
	"time"

	lru "github.com/hashicorp/golang-lru/v2"
	"golang.org/x/time/rate"
)

const (
	// Bounds memory to about 10 MB. An evicted client starts again with a full bucket.
	maxTrackedKeys = 50_000
	// One IPv6 subscriber controls a whole /64.
	ipv6ClientPrefixBits = 64
)

// Memory is a token bucket per key within one replica.
type Memory struct {
	ratePerMinute int
	buckets       *lru.Cache[string, *rate.Limiter]
}

// NewMemory returns a limiter whose buckets hold ratePerMinute tokens and refill in a minute.
func NewMemory(ratePerMinute int) *Memory {
	buckets, _ := lru.New[string, *rate.Limiter](maxTrackedKeys) // Fails only for a size below 1.
	return &Memory{ratePerMinute: ratePerMinute, buckets: buckets}
}

// Take consumes a token of key and returns 0, or returns the time until a token is available.
func (m *Memory) Take(key string, now time.Time) time.Duration {
	bucket, ok := m.buckets.Get(key)
	if !ok {
		bucket = rate.NewLimiter(rate.Limit(m.ratePerMinute)/60, m.ratePerMinute)
		if concurrent, exists, _ := m.buckets.PeekOrAdd(key, bucket); exists {
			bucket = concurrent
		}
	}
	reservation := bucket.ReserveN(now, 1)
	delay := reservation.DelayFrom(now)
	if delay > 0 {
		reservation.CancelAt(now)
	}
	return delay
}

// ToClientKey returns the key that identifies the client with the IP address ip.
func ToClientKey(ip string) string {
	address, err := netip.ParseAddr(ip)
	if err != nil {
		return ip
	}
	if address = address.Unmap(); address.Is4() {
		return address.String()
	}
	return netip.PrefixFrom(address, ipv6ClientPrefixBits).Masked().String()
}
