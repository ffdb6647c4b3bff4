package ratelimit

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
)

// Rule allows Limit requests per key in a Window that starts with the key's first request.
type Rule struct {
	Name   string
	Limit  int
	Window time.Duration
}

// ExceededError means that a key has reached its limit.
type ExceededError struct {
	RetryAfter time.Duration
}

func (e *ExceededError) Error() string { return "rate limit exceeded for " + e.RetryAfter.String() }

// Shared counts requests in PostgreSQL, so that a limit holds across replicas.
type Shared struct {
	pool *pgxpool.Pool
}

// NewShared returns a limiter that uses pool.
func NewShared(pool *pgxpool.Pool) *Shared { return &Shared{pool: pool} }

// Take counts one request for key. It returns an *ExceededError if that is more than rule allows.
func (s *Shared) Take(ctx context.Context, rule Rule, key string, now time.Time) error {
	var requestCount int
	var expiresAt time.Time
	err := s.pool.QueryRow(ctx, `
		INSERT INTO rate_limits AS r (key_hash, request_count, expires_at) VALUES ($1, 1, $3)
		ON CONFLICT (key_hash) DO UPDATE SET
			request_count = CASE WHEN r.expires_at > $2 THEN r.request_count + 1 ELSE 1 END,
			expires_at    = CASE WHEN r.expires_at > $2 THEN r.expires_at ELSE $3 END
		RETURNING request_count, expires_at`,
		hashKey(rule, key), now, now.Add(rule.Window)).Scan(&requestCount, &expiresAt)
	if err != nil {
		return fmt.Errorf("count request for rate limit %s: %w", rule.Name, err)
	}
	if requestCount > rule.Limit {
		return &ExceededError{RetryAfter: expiresAt.Sub(now)}
	}
	return nil
}

// RunLimited calls run if Take allows it, and counts the request only if run succeeds.
func (s *Shared) RunLimited(ctx context.Context, rule Rule, key string, now time.Time, run func() error) error {
	if err := s.Take(ctx, rule, key, now); err != nil {
		return err
	}
	if err := run(); err != nil {
		return errors.Join(err, s.refundRequest(ctx, rule, key))
	}
	return nil
}

func (s *Shared) refundRequest(ctx context.Context, rule Rule, key string) error {
	_, err := s.pool.Exec(ctx, `UPDATE rate_limits SET request_count = request_count - 1 WHERE key_hash = $1`, hashKey(rule, key))
	if err != nil {
		return fmt.Errorf("refund rate limit %s: %w", rule.Name, err)
	}
	return nil
}

// DeleteExpired deletes the counters whose window has ended.
func (s *Shared) DeleteExpired(ctx context.Context, now time.Time) error {
	if _, err := s.pool.Exec(ctx, `DELETE FROM rate_limits WHERE expires_at <= $1`, now); err != nil {
		return fmt.Errorf("delete expired rate limits: %w", err)
	}
	return nil
}

// hashKey keeps email and IP addresses out of the table.
func hashKey(rule Rule, key string) []byte {
	digest := sha256.Sum256([]byte(rule.Name + ":" + key))
	return digest[:]
}
