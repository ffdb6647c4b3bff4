package share

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dapple.app/server/internal/postgres/postgrestest"
)

func newTestExecutor(t *testing.T) *batchExecutor {
	pool := postgrestest.NewUnmigratedPool(t)
	_, err := pool.Exec(t.Context(), `CREATE TABLE items (value integer UNIQUE DEFERRABLE INITIALLY DEFERRED)`)
	require.NoError(t, err)
	return &batchExecutor{pool: pool}
}

// insertTogether queues statement once for each of rowCounts, and only then lets the executor commit.
func insertTogether(t *testing.T, e *batchExecutor, statement string, rowCounts []int) (affected []int64, errs []error) {
	affected, errs = make([]int64, len(rowCounts)), make([]error, len(rowCounts))
	e.isRunning = true
	var group sync.WaitGroup
	for index, rowCount := range rowCounts {
		group.Go(func() {
			tag, err := e.Exec(t.Context(), statement, rowCount)
			affected[index], errs[index] = tag.RowsAffected(), err
		})
	}
	require.Eventually(t, func() bool {
		e.mutex.Lock()
		defer e.mutex.Unlock()
		return e.pending != nil && e.pending.statements.Len() == len(rowCounts)
	}, time.Minute, time.Millisecond)
	e.commitBatches()
	group.Wait()
	return affected, errs
}

const (
	insertNulls  = `INSERT INTO items SELECT NULL FROM generate_series(1, $1::integer)`
	insertSeries = `INSERT INTO items SELECT generate_series(1, $1::integer)`
)

func TestWaitingStatementsShareOneTransaction(t *testing.T) {
	e := newTestExecutor(t)

	insertTogether(t, e, insertNulls, []int{1, 1, 1})

	var transactionCount int
	require.NoError(t, e.pool.QueryRow(t.Context(), `SELECT count(DISTINCT xmin::text) FROM items`).Scan(&transactionCount))
	require.Equal(t, 1, transactionCount)
}

func TestEachStatementGetsItsOwnRowCount(t *testing.T) {
	affected, _ := insertTogether(t, newTestExecutor(t), insertNulls, []int{2, 0, 5})

	require.Equal(t, []int64{2, 0, 5}, affected)
}

func TestFailedCommitFailsEveryStatement(t *testing.T) {
	_, errs := insertTogether(t, newTestExecutor(t), insertSeries, []int{1, 1})

	for _, err := range errs {
		assert.ErrorContains(t, err, "duplicate key")
	}
}

func TestExecutorWorksAfterAFailure(t *testing.T) {
	e := newTestExecutor(t)
	insertTogether(t, e, insertSeries, []int{1, 1})

	_, err := e.Exec(t.Context(), insertSeries, 1)

	require.NoError(t, err)
}
