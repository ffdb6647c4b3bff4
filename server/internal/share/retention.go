package share

import (
	"context"
	"fmt"
	"time"
)

const (
	locationRetention = 24 * time.Hour
	// Until then an old link says why the walk ended, instead of "unknown link".
	endReasonRetention = 30 * 24 * time.Hour
)

// MarkExpired ends the live shares whose expiry has passed, which starts their retention period.
func (s *Store) MarkExpired(ctx context.Context, now time.Time) error {
	_, err := s.pool.Exec(ctx, `UPDATE shares SET ended_at = expires_at, end_reason = $2 WHERE ended_at IS NULL AND expires_at <= $1`,
		now, EndReasonExpired)
	if err != nil {
		return fmt.Errorf("mark shares as expired: %w", err)
	}
	return nil
}

// PurgeEnded deletes the pings, route, labels and name of each share 24 hours after its end, and its row after 30 days.
func (s *Store) PurgeEnded(ctx context.Context, now time.Time) error {
	_, err := s.pool.Exec(ctx, `
		WITH purged AS (
			UPDATE shares SET walk_id = NULL, watcher_labels = NULL, display_name = NULL, polyline = NULL
			WHERE ended_at <= $1 AND polyline IS NOT NULL RETURNING id)
		DELETE FROM pings WHERE share_id IN (SELECT id FROM purged)`, now.Add(-locationRetention))
	if err != nil {
		return fmt.Errorf("purge ended shares: %w", err)
	}
	if _, err := s.pool.Exec(ctx, `DELETE FROM shares WHERE ended_at <= $1`, now.Add(-endReasonRetention)); err != nil {
		return fmt.Errorf("delete ended shares: %w", err)
	}
	return nil
}
