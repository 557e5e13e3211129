// Package jobs runs background work.
//
// PostgreSQL records all work that is due. An asynq task makes the work
// punctual, and a periodic scan finds the work whose task was lost, so nothing
// depends on Redis being available.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	scanInterval     = 2 * time.Second
	taskPollInterval = 200 * time.Millisecond
	workerCount      = 8
	maxBufferedTasks = 10_000
)

// Handler does the due work of one subject, such as a league. It must be idempotent.
type Handler func(ctx context.Context, subjectID uuid.UUID) error

// Scan does all due work of one kind. It must be idempotent.
type Scan func(ctx context.Context) error

type bufferedTask struct {
	task      *asynq.Task
	processAt time.Time
}

// Runner holds the registered handlers and scans.
type Runner struct {
	redis    redis.UniversalClient
	queue    string
	logger   *slog.Logger
	handlers *asynq.ServeMux
	scans    map[string]Scan
	buffer   chan bufferedTask
}

// NewRunner returns a Runner whose tasks use the asynq queue with the given name.
func NewRunner(redisClient redis.UniversalClient, queue string, logger *slog.Logger) *Runner {
	return &Runner{
		redis:    redisClient,
		queue:    queue,
		logger:   logger,
		handlers: asynq.NewServeMux(),
		scans:    map[string]Scan{},
		buffer:   make(chan bufferedTask, maxBufferedTasks),
	}
}

// AddHandler must be called before Run.
func (r *Runner) AddHandler(taskType string, handler Handler) {
	r.handlers.HandleFunc(taskType, func(ctx context.Context, task *asynq.Task) error {
		subjectID, err := uuid.FromBytes(task.Payload())
		if err == nil {
			err = handler(ctx, subjectID)
		}
		// The scan retries failed work, so asynq is always told of a success.
		r.logFailure(ctx, taskType, err)
		return nil
	})
}

// AddScan must be called before Run.
func (r *Runner) AddScan(name string, scan Scan) {
	r.scans[name] = scan
}

// Enqueue schedules a task without waiting for Redis. A task that does not fit
// the buffer is dropped and left to the scan.
func (r *Runner) Enqueue(taskType string, subjectID uuid.UUID, delay time.Duration) {
	processAt := time.Now()
	if delay > 0 {
		// asynq truncates times to seconds, which would run the task early.
		processAt = processAt.Add(delay).Truncate(time.Second).Add(time.Second)
	}
	select {
	case r.buffer <- bufferedTask{task: asynq.NewTask(taskType, subjectID[:]), processAt: processAt}:
	default:
	}
}

// RunScans runs every scan once.
func (r *Runner) RunScans(ctx context.Context) error {
	var failures []error
	for name, scan := range r.scans {
		if err := scan(ctx); err != nil {
			failures = append(failures, fmt.Errorf("scan %s: %w", name, err))
		}
	}
	return errors.Join(failures...)
}

// Run processes tasks and repeats the scans until ctx is canceled.
func (r *Runner) Run(ctx context.Context) error {
	server := asynq.NewServerFromRedisClient(r.redis, asynq.Config{
		Concurrency:              workerCount,
		Queues:                   map[string]int{r.queue: 1},
		TaskCheckInterval:        taskPollInterval,
		DelayedTaskCheckInterval: taskPollInterval,
		// During a Redis outage asynq logs every poll; forwardTasks reports it instead.
		LogLevel: asynq.FatalLevel,
	})
	if err := server.Start(r.handlers); err != nil {
		return fmt.Errorf("start task workers: %w", err)
	}
	defer server.Shutdown()

	var group sync.WaitGroup
	group.Go(func() { r.forwardTasks(ctx) })
	for name, scan := range r.scans {
		group.Go(func() { r.repeatScan(ctx, name, scan) })
	}
	group.Wait()
	return nil
}

func (r *Runner) forwardTasks(ctx context.Context) {
	client := asynq.NewClientFromRedisClient(r.redis)
	for {
		select {
		case <-ctx.Done():
			return
		case buffered := <-r.buffer:
			_, err := client.EnqueueContext(ctx, buffered.task, asynq.Queue(r.queue), asynq.ProcessAt(buffered.processAt))
			r.logFailure(ctx, "enqueue "+buffered.task.Type(), err)
		}
	}
}

func (r *Runner) repeatScan(ctx context.Context, name string, scan Scan) {
	ticker := time.NewTicker(scanInterval)
	defer ticker.Stop()
	for {
		r.logFailure(ctx, name, scan(ctx))
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
	}
}

func (r *Runner) logFailure(ctx context.Context, job string, err error) {
	if err != nil && ctx.Err() == nil {
		r.logger.ErrorContext(ctx, "background job failed", "job", job, "error", err)
	}
}
