package share

import (
	"context"
	"errors"
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/semaphore"

	"dapple.app/server/internal/postgres"
	"dapple.app/server/internal/ratelimit"
)

const (
	// Far above one ping in 15 s plus a queue of 50, and still a bound on storage.
	pingsPerMinute = 600
	// When a replica dies, its viewers all read their shares from the others at once. They get this fraction of the
	// pool, so that pings do not wait for a connection behind them.
	readerPoolFraction = 0.25
	// isWritable restricts a statement to the live share $1 of the account $2 at the time $3.
	isWritable = `id = $1 AND account_id = $2 AND ended_at IS NULL AND expires_at > $3`
)

var createRule = ratelimit.Rule{Name: "shares_per_account", Limit: 1000, Window: 24 * time.Hour}

// Store keeps shares in PostgreSQL. Every read and write checks the expiry itself, without relying on a job.
// Its methods refuse with ErrNotFound, ErrNotOwner or an *EndedError.
type Store struct {
	pool        *pgxpool.Pool
	readers     *semaphore.Weighted
	pingBatches *batchExecutor
	createRates *ratelimit.Shared
	pingRates   *ratelimit.Memory
	now         func() time.Time
}

// NewStore returns a store that uses pool.
func NewStore(pool *pgxpool.Pool, now func() time.Time) *Store {
	readerCount := math.Ceil(readerPoolFraction * float64(pool.Config().MaxConns))
	return &Store{
		pool: pool, readers: semaphore.NewWeighted(int64(readerCount)), pingBatches: &batchExecutor{pool: pool},
		createRates: ratelimit.NewShared(pool), pingRates: ratelimit.NewMemory(pingsPerMinute), now: now,
	}
}

// Create starts a share that expires in six hours, or returns ErrOwnerDeleted.
func (s *Store) Create(ctx context.Context, accountID uuid.UUID, details Details) (Share, error) {
	if err := s.createRates.Take(ctx, createRule, accountID.String(), s.now()); err != nil {
		return Share{}, err
	}
	created := Share{
		ID:          generateID(),
		DisplayName: cleanText(details.DisplayName),
		Polyline:    details.Polyline,
		ExpiresAt:   s.now().Add(maxLifetime).Truncate(time.Second).UTC(),
	}
	labels := make([]string, len(details.WatcherLabels))
	for index, label := range details.WatcherLabels {
		labels[index] = cleanText(label)
	}
	_, err := s.pool.Exec(ctx, `
		INSERT INTO shares (id, account_id, expires_at, walk_id, watcher_labels, display_name, polyline)
		VALUES ($1, $2, $3, $4, $5, $6, $7)`,
		created.ID, accountID, created.ExpiresAt, cleanText(details.WalkID), labels, created.DisplayName, created.Polyline)
	if postgres.HasErrorCode(err, pgerrcode.ForeignKeyViolation) {
		return Share{}, ErrOwnerDeleted
	}
	if err != nil {
		return Share{}, fmt.Errorf("insert share: %w", err)
	}
	return created, nil
}

// Get returns a live share with its newest ping.
func (s *Store) Get(ctx context.Context, id string) (Share, error) {
	if err := s.readers.Acquire(ctx, 1); err != nil {
		return Share{}, fmt.Errorf("wait to read share: %w", err)
	}
	defer s.readers.Release(1)
	found, err := s.selectRecord(ctx, id)
	if err != nil {
		return Share{}, err
	}
	if err := found.checkLive(s.now()); err != nil {
		return Share{}, err
	}
	return found.Share, nil
}

// AddPing stores ping, unless the share already has one with the same time.
//
// A phone with a wrong clock can still share. But the newest ping wins, so once that clock is corrected, its
// pings from the far future would freeze the dot. Those that no share could span together with ping are deleted.
func (s *Store) AddPing(ctx context.Context, accountID uuid.UUID, id string, ping Ping) error {
	if delay := s.pingRates.Take(accountID.String()+id, s.now()); delay > 0 {
		return &ratelimit.ExceededError{RetryAfter: delay}
	}
	// The row lock turns a concurrent account deletion into "no row" instead of a foreign key violation.
	return s.writeAsOwner(ctx, s.pingBatches, accountID, id, `
		WITH writable AS (SELECT id FROM shares WHERE `+isWritable+` FOR KEY SHARE),
		     misdated AS (DELETE FROM pings WHERE share_id = (SELECT id FROM writable) AND ts > greatest($3, $4) + $8::interval)
		INSERT INTO pings (share_id, ts, lat, lng, status) SELECT id, $4, $5, $6, $7 FROM writable
		ON CONFLICT DO NOTHING`, ping.Time, ping.Lat, ping.Lng, ping.Status, maxLifetime)
}

// ReplaceRoute replaces the planned route.
func (s *Store) ReplaceRoute(ctx context.Context, accountID uuid.UUID, id, polyline string) error {
	return s.writeAsOwner(ctx, s.pool, accountID, id, `UPDATE shares SET polyline = $4 WHERE `+isWritable, polyline)
}

// End ends a live share.
func (s *Store) End(ctx context.Context, accountID uuid.UUID, id string, reason EndReason) error {
	return s.writeAsOwner(ctx, s.pool, accountID, id, `UPDATE shares SET ended_at = $3, end_reason = $4 WHERE `+isWritable, reason)
}

// writeAsOwner runs a statement that contains isWritable, with args from $4 on. If no row changes, it finds out why.
func (s *Store) writeAsOwner(ctx context.Context, database executor, accountID uuid.UUID, id, statement string, args ...any) error {
	if !idPattern.MatchString(id) {
		return ErrNotFound
	}
	now := s.now()
	result, err := database.Exec(ctx, statement, append([]any{id, accountID, now}, args...)...)
	if err != nil {
		return fmt.Errorf("write to share: %w", err)
	}
	if result.RowsAffected() > 0 {
		return nil
	}
	found, err := s.selectRecord(ctx, id)
	if err != nil {
		return err
	}
	if found.accountID != accountID {
		return ErrNotOwner
	}
	return found.checkLive(now) // Nil for a duplicate ping.
}

// record is a share with the columns that viewers do not see.
type record struct {
	Share
	accountID uuid.UUID
	endReason *EndReason
}

func (r record) checkLive(now time.Time) error {
	if r.endReason != nil {
		return &EndedError{Reason: *r.endReason}
	}
	if !now.Before(r.ExpiresAt) {
		return &EndedError{Reason: EndReasonExpired}
	}
	return nil
}

func (s *Store) selectRecord(ctx context.Context, id string) (record, error) {
	if !idPattern.MatchString(id) {
		return record{}, ErrNotFound
	}
	found := record{Share: Share{ID: id}}
	err := s.pool.QueryRow(ctx, `
		SELECT account_id, end_reason, expires_at, coalesce(display_name, ''), coalesce(polyline, ''),
			(SELECT to_json(p) FROM pings p WHERE share_id = $1 ORDER BY ts DESC LIMIT 1)
		FROM shares WHERE id = $1`, id).
		Scan(&found.accountID, &found.endReason, &found.ExpiresAt, &found.DisplayName, &found.Polyline, &found.LastPing)
	if errors.Is(err, pgx.ErrNoRows) {
		return record{}, ErrNotFound
	}
	if err != nil {
		return record{}, fmt.Errorf("select share: %w", err)
	}
	return found, nil
}
