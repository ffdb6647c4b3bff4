// Package jobs runs periodic maintenance through River, which schedules each run on one replica only.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
)

const (
	interval    = time.Minute
	workerCount = 2
)

// Task is idempotent maintenance that runs every minute.
type Task func(ctx context.Context, now time.Time) error

type taskArgs struct {
	Name string `json:"name"`
}

func (taskArgs) Kind() string { return "maintenance" }

// Run runs tasks, which are keyed by name, at once and then every minute until ctx ends.
func Run(ctx context.Context, pool *pgxpool.Pool, logger *slog.Logger, tasks map[string]Task) error {
	workers := river.NewWorkers()
	river.AddWorker(workers, river.WorkFunc(func(ctx context.Context, job *river.Job[taskArgs]) error {
		task, ok := tasks[job.Args.Name]
		if !ok {
			return fmt.Errorf("unknown task %q", job.Args.Name)
		}
		err := task(ctx, time.Now())
		if err != nil {
			logger.ErrorContext(ctx, "maintenance task failed", "task", job.Args.Name, "error", err)
		}
		return err
	}))

	var periodicJobs []*river.PeriodicJob
	for name := range tasks {
		// The next run is the retry.
		newJob := func() (river.JobArgs, *river.InsertOpts) {
			return taskArgs{Name: name}, &river.InsertOpts{MaxAttempts: 1}
		}
		periodicJobs = append(periodicJobs, river.NewPeriodicJob(river.PeriodicInterval(interval), newJob, &river.PeriodicJobOpts{RunOnStart: true}))
	}
	client, err := river.NewClient(riverpgxv5.New(pool), &river.Config{
		Logger:       logger,
		PeriodicJobs: periodicJobs,
		Queues:       map[string]river.QueueConfig{river.QueueDefault: {MaxWorkers: workerCount}},
		Workers:      workers,
	})
	if err != nil {
		return fmt.Errorf("create River client: %w", err)
	}
	if err := client.Start(ctx); err != nil {
		return fmt.Errorf("start River client: %w", err)
	}
	<-client.Stopped()
	return nil
}
