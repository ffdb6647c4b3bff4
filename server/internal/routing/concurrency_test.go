package routing

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestRunTasksRunsEveryIndex(t *testing.T) {
	squares := make([]int, 5)
	require.NoError(t, runTasks(len(squares), func(index int) error {
		squares[index] = index * index
		return nil
	}))
	assert.Equal(t, []int{0, 1, 4, 9, 16}, squares)
}

func TestRunTasksReportsAPanicAsAnError(t *testing.T) {
	err := runTasks(1, func(int) error { panic("index out of range") })
	assert.ErrorContains(t, err, "task 0 panicked: index out of range")
}
