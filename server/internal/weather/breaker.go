package weather

import (
	"errors"
	"fmt"
	"sync"
	"time"
)

const (
	// A single failure may concern one cell only.
	failuresBeforeBackoff = 3
	minBackoff            = time.Second
	maxBackoff            = 30 * time.Second
	// Caps a Retry-After header, so that a wrong value cannot disable forecasts for days.
	maxRetryAfter = time.Hour
)

// RetryAfterError is returned by a Source that was told to wait before its next request.
type RetryAfterError struct {
	Delay time.Duration
	Err   error
}

func (e *RetryAfterError) Error() string { return fmt.Sprintf("%v (retry after %s)", e.Err, e.Delay) }

func (e *RetryAfterError) Unwrap() error { return e.Err }

// breaker tracks the source's health across all cells.
type breaker struct {
	mutex        sync.Mutex
	failureCount int
	backoff      time.Duration
	retryAt      time.Time
	isSlow       bool
}

func (b *breaker) allowsFetch() bool {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return !time.Now().Before(b.retryAt)
}

func (b *breaker) allowsWait() bool {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return !b.isSlow
}

func (b *breaker) markSlow() {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.isSlow = true
}

func (b *breaker) recordFetch(duration time.Duration, err error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.isSlow = duration >= maxWait
	if err == nil {
		b.failureCount, b.backoff = 0, 0
		return
	}
	b.failureCount++
	now := time.Now()
	if retry, ok := errors.AsType[*RetryAfterError](err); ok {
		b.retryAt = now.Add(min(retry.Delay, maxRetryAfter))
	} else if b.failureCount >= failuresBeforeBackoff && !now.Before(b.retryAt) {
		b.backoff = min(max(2*b.backoff, minBackoff), maxBackoff)
		b.retryAt = now.Add(b.backoff)
	}
}
