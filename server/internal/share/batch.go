package share

import (
	"context"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
)

// A stuck transaction delays every later ping of the replica, so it must fail soon.
const batchTimeout = 5 * time.Second

// executor runs one statement. Both *pgxpool.Pool and *batchExecutor implement it.
type executor interface {
	Exec(ctx context.Context, statement string, args ...any) (pgconn.CommandTag, error)
}

// batchExecutor commits the statements that arrive during one transaction together in the next.
//
// PostgreSQL commits transactions that notify one at a time, each with its own disk flush. One transaction
// per ping would cap all replicas together at a few hundred pings a second.
type batchExecutor struct {
	pool *pgxpool.Pool

	mutex     sync.Mutex
	pending   *pendingBatch // Nil while no statement waits.
	isRunning bool
}

type pendingBatch struct {
	statements pgx.Batch
	done       chan struct{} // Closed after the commit, or after err is set.
	err        error
}

// Exec returns once statement is committed. If any statement of its transaction fails, all of them do.
func (e *batchExecutor) Exec(ctx context.Context, statement string, args ...any) (pgconn.CommandTag, error) {
	var result pgconn.CommandTag
	e.mutex.Lock()
	if e.pending == nil {
		e.pending = &pendingBatch{done: make(chan struct{})}
	}
	batch := e.pending
	batch.statements.Queue(statement, args...).Exec(func(tag pgconn.CommandTag) error {
		result = tag
		return nil
	})
	if !e.isRunning {
		e.isRunning = true
		go e.commitBatches()
	}
	e.mutex.Unlock()

	select {
	case <-batch.done:
		return result, batch.err
	case <-ctx.Done():
		return pgconn.CommandTag{}, ctx.Err()
	}
}

// commitBatches runs until no statement waits. It uses no request's context, because a batch serves many requests.
func (e *batchExecutor) commitBatches() {
	for batch := e.takePending(); batch != nil; batch = e.takePending() {
		ctx, cancel := context.WithTimeout(context.Background(), batchTimeout)
		batch.err = e.pool.SendBatch(ctx, &batch.statements).Close()
		cancel()
		close(batch.done)
	}
}

func (e *batchExecutor) takePending() *pendingBatch {
	e.mutex.Lock()
	defer e.mutex.Unlock()
	batch := e.pending
	e.pending, e.isRunning = nil, batch != nil
	return batch
}
