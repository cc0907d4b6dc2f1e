// Package jobs runs background work: queued tasks on asynq, and periodic tasks on timers.
package jobs

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"guixa/server/internal/batch"
)

const (
	// TaskTimeout bounds one attempt at a queued task.
	TaskTimeout = 15 * time.Second

	workerCount = 16
	// pollInterval is the mean time that a task waits on an idle queue.
	pollInterval = 100 * time.Millisecond
	// firstRetryDelay doubles with each retry.
	firstRetryDelay = 500 * time.Millisecond
	maxRetryCount   = 3
)

// Queue enqueues and runs tasks.
type Queue struct {
	redis         *redis.Client
	client        *asynq.Client
	handlers      *asynq.ServeMux
	periodicTasks []periodicTask
	logger        *slog.Logger
}

type periodicTask struct {
	name     string
	interval time.Duration
	run      func(context.Context) error
}

// NewQueue returns a Queue that stores its tasks in client.
func NewQueue(client *redis.Client, logger *slog.Logger) *Queue {
	return &Queue{redis: client, client: asynq.NewClientFromRedisClient(client), handlers: asynq.NewServeMux(), logger: logger}
}

// Register adds a kind of queued task that works on database rows. Call it before Run.
//
// enqueue never blocks, and ids that arrive together share a task. While Redis is down it loses ids,
// so the caller enqueues unfinished rows again, and handle must tolerate an id that it has already seen.
func (q *Queue) Register(name string, handle func(context.Context, []uuid.UUID) error) (enqueue func(ids ...uuid.UUID)) {
	q.handlers.HandleFunc(name, func(ctx context.Context, task *asynq.Task) error {
		var ids []uuid.UUID
		if err := json.Unmarshal(task.Payload(), &ids); err != nil {
			return fmt.Errorf("decode payload: %w: %w", err, asynq.SkipRetry)
		}
		return handle(ctx, ids)
	})
	return batch.NewBuffer(func(ids []uuid.UUID) {
		if err := q.enqueueTask(name, ids); err != nil {
			q.logger.Warn("task was not enqueued", "task", name, "id_count", len(ids), "error", err)
		}
	}).Add
}

func (q *Queue) enqueueTask(name string, ids []uuid.UUID) error {
	payload, err := json.Marshal(ids)
	if err != nil {
		return err
	}
	_, err = q.client.Enqueue(asynq.NewTask(name, payload), asynq.MaxRetry(maxRetryCount), asynq.Timeout(TaskTimeout))
	return err
}

// Schedule runs task at every interval. Call it before Run.
// The timer is local, so that recovery continues without Redis. Every server therefore runs task, possibly at once.
func (q *Queue) Schedule(name string, interval time.Duration, task func(context.Context) error) {
	q.periodicTasks = append(q.periodicTasks, periodicTask{name: name, interval: interval, run: task})
}

// Run processes tasks until ctx ends, and then waits for the running ones.
func (q *Queue) Run(ctx context.Context) error {
	workerClient := newWorkerClient(q.redis.Options())
	defer workerClient.Close()
	worker := asynq.NewServerFromRedisClient(workerClient, q.buildWorkerConfig())
	if err := worker.Start(q.handlers); err != nil {
		return fmt.Errorf("start task worker: %w", err)
	}
	defer worker.Shutdown()

	var group sync.WaitGroup
	for _, task := range q.periodicTasks {
		group.Go(func() { q.repeatTask(ctx, task) })
	}
	<-ctx.Done()
	group.Wait()
	return nil
}

func (q *Queue) buildWorkerConfig() asynq.Config {
	return asynq.Config{
		Concurrency:              workerCount,
		TaskCheckInterval:        pollInterval,
		DelayedTaskCheckInterval: firstRetryDelay,
		RetryDelayFunc: func(retryCount int, _ error, _ *asynq.Task) time.Duration {
			return firstRetryDelay << retryCount
		},
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, task *asynq.Task, err error) {
			q.logger.ErrorContext(ctx, "task failed", "task", task.Type(), "error", err)
		}),
		Logger:   libraryLogger{q.logger.With("library", "asynq")},
		LogLevel: asynq.WarnLevel,
	}
}

func (q *Queue) repeatTask(ctx context.Context, task periodicTask) {
	ticker := time.NewTicker(task.interval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
			if err := task.runWithTimeout(ctx); err != nil && ctx.Err() == nil {
				q.logger.ErrorContext(ctx, "task failed", "task", task.name, "error", err)
			}
		}
	}
}

// runWithTimeout keeps one hung connection from blocking every later run.
func (t periodicTask) runWithTimeout(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, max(t.interval, TaskTimeout))
	defer cancel()
	return t.run(ctx)
}
