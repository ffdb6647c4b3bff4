// Package regionstore keeps regions in PostgreSQL, and holds those that a replica serves in memory.
package regionstore

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/klauspost/compress/zstd"

	"dapple.app/server/internal/postgres"
	"dapple.app/server/internal/region"
)

// chunkBytes is the uncompressed size of a chunk. It bounds the buffers of the server and of PostgreSQL.
const chunkBytes = 4 << 20

var (
	// ErrNotFound means that no region has the requested name.
	ErrNotFound = errors.New("no such region")
	// ErrFormatMismatch means that another version of the server imported the region.
	ErrFormatMismatch = errors.New("region is stored in another format: import it again with this version")
	// ErrCorrupt means that the stored rows are unreadable or do not add up to the region.
	ErrCorrupt = errors.New("stored region is corrupt: import it again")
)

// Summary identifies one import of a region.
type Summary struct {
	Name     string
	Revision int64
	// IsCurrentFormat is false when Load would return ErrFormatMismatch.
	IsCurrentFormat bool
}

// Save inserts r, or replaces the region of the same name, and returns its id, which a replacement keeps.
// Concurrent saves of one name wait for each other.
func Save(ctx context.Context, tx pgx.Tx, r *region.Region) (regionID int64, err error) {
	tables := listTables(&r.Tables)
	rowCounts := map[string]int{}
	for _, t := range tables {
		rowCounts[t.name] = t.rows.Len()
	}
	err = tx.QueryRow(ctx, `
		INSERT INTO regions (name, format, metadata, row_counts) VALUES ($1, $2, $3, $4)
		ON CONFLICT (name) DO UPDATE SET
			revision = excluded.revision, format = excluded.format, metadata = excluded.metadata,
			row_counts = excluded.row_counts, imported_at = excluded.imported_at
		RETURNING id`, r.Name, currentFormat, r.Metadata, rowCounts).Scan(&regionID)
	if err != nil {
		return 0, fmt.Errorf("save region %q: %w", r.Name, err)
	}
	if err := replaceChunks(ctx, tx, regionID, tables); err != nil {
		return 0, fmt.Errorf("save chunks of region %q: %w", r.Name, err)
	}
	return regionID, nil
}

func replaceChunks(ctx context.Context, tx pgx.Tx, regionID int64, tables []table) error {
	if _, err := tx.Exec(ctx, `DELETE FROM region_chunks WHERE region_id = $1`, regionID); err != nil {
		return err
	}
	encoder, err := zstd.NewWriter(nil, zstd.WithEncoderLevel(zstd.SpeedFastest), zstd.WithEncoderConcurrency(1))
	if err != nil {
		return err
	}
	var compressed []byte
	for _, t := range tables {
		for index, chunk := range slices.Collect(slices.Chunk(t.getBytes(), chunkBytes)) {
			compressed = encoder.EncodeAll(chunk, compressed[:0])
			_, err := tx.Exec(ctx, `INSERT INTO region_chunks (region_id, table_name, chunk_index, data) VALUES ($1, $2, $3, $4)`,
				regionID, t.name, index, compressed)
			if err != nil {
				return err
			}
		}
	}
	return nil
}

// List returns the stored regions, ordered by name.
func List(ctx context.Context, pool *pgxpool.Pool) ([]Summary, error) {
	rows, _ := pool.Query(ctx, `SELECT name, revision, format = $1 FROM regions ORDER BY name`, currentFormat)
	summaries, err := pgx.CollectRows(rows, pgx.RowToStructByPos[Summary])
	if err != nil {
		return nil, fmt.Errorf("list regions: %w", err)
	}
	return summaries, nil
}

// Load reads a region from one snapshot, so an import that commits meanwhile cannot mix two revisions.
func Load(ctx context.Context, pool *pgxpool.Pool, name string) (*region.Region, error) {
	var loaded *region.Region
	err := pgx.BeginTxFunc(ctx, pool, pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}, func(tx pgx.Tx) (err error) {
		loaded, err = readRegion(ctx, tx, name)
		return err
	})
	if _, isScanError := errors.AsType[pgx.ScanArgError](err); isScanError || postgres.HasErrorCode(err, pgerrcode.DataCorrupted) {
		err = fmt.Errorf("%w: %w", ErrCorrupt, err)
	}
	if err != nil {
		return nil, fmt.Errorf("load region %q: %w", name, err)
	}
	return loaded, nil
}

func readRegion(ctx context.Context, tx pgx.Tx, name string) (*region.Region, error) {
	var (
		regionID, revision int64
		format             string
		metadata           region.Metadata
		rowCounts          map[string]int
		chunkCount         int
	)
	err := tx.QueryRow(ctx, `
		SELECT id, revision, format, metadata, row_counts, (SELECT count(*) FROM region_chunks WHERE region_id = id)
		FROM regions WHERE name = $1`, name).Scan(&regionID, &revision, &format, &metadata, &rowCounts, &chunkCount)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return nil, ErrNotFound
	case err != nil:
		return nil, err
	case format != currentFormat:
		return nil, fmt.Errorf("%w (stored %s, expected %s)", ErrFormatMismatch, format, currentFormat)
	}

	decoder, err := zstd.NewReader(nil, zstd.WithDecoderConcurrency(1), zstd.WithDecoderMaxMemory(2*chunkBytes))
	if err != nil {
		return nil, err
	}
	defer decoder.Close()
	var tables region.Tables
	for _, t := range listTables(&tables) {
		// Allocating an impossible number of rows would end the process.
		rowCount := rowCounts[t.name]
		if rowCount < 0 || rowCount > chunkCount*chunkBytes/t.getRowBytes() {
			return nil, fmt.Errorf("table %s: %w: %d rows do not fit %d chunks", t.name, ErrCorrupt, rowCount, chunkCount)
		}
		t.allocateRows(rowCount)
		if err := readChunks(ctx, tx, decoder, regionID, t); err != nil {
			return nil, fmt.Errorf("table %s: %w", t.name, err)
		}
	}
	r := region.New(metadata, tables)
	r.Revision = revision
	return r, nil
}

func readChunks(ctx context.Context, tx pgx.Tx, decoder *zstd.Decoder, regionID int64, t table) error {
	remaining := t.getBytes()
	var compressed pgtype.DriverBytes
	var chunk []byte
	rows, _ := tx.Query(ctx, `SELECT data FROM region_chunks WHERE region_id = $1 AND table_name = $2 ORDER BY chunk_index`, regionID, t.name)
	_, err := pgx.ForEachRow(rows, []any{&compressed}, func() (err error) {
		if chunk, err = decoder.DecodeAll(compressed, chunk[:0]); err != nil {
			return fmt.Errorf("%w: %w", ErrCorrupt, err)
		}
		if len(chunk) > len(remaining) {
			return fmt.Errorf("%w: %d bytes too many", ErrCorrupt, len(chunk)-len(remaining))
		}
		remaining = remaining[copy(remaining, chunk):]
		return nil
	})
	if err == nil && len(remaining) > 0 {
		return fmt.Errorf("%w: %d bytes are missing", ErrCorrupt, len(remaining))
	}
	return err
}
