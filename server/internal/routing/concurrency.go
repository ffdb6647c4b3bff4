package routing

import (
	"fmt"
	"runtime/debug"

	"golang.org/x/sync/errgroup"
)

// maxTaskConcurrency bounds the cores that one request takes from others, and the search trees that it holds.
const maxTaskConcurrency = 2

// runTasks calls runTask for each index below taskCount, and returns the first error after all calls have ended.
// A panic becomes an error, because no middleware can recover it on another goroutine.
func runTasks(taskCount int, runTask func(index int) error) error {
	var group errgroup.Group
	group.SetLimit(maxTaskConcurrency)
	for index := range taskCount {
		group.Go(func() (err error) {
			defer func() {
				if value := recover(); value != nil {
					err = fmt.Errorf("task %d panicked: %v\n%s", index, value, debug.Stack())
				}
			}()
			return runTask(index)
		})
	}
	return group.Wait()
}
