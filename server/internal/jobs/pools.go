package jobs

import (
	"context"
	"fmt"
	"runtime"
	"sync"
	"time"

	"github.com/hibiken/asynq"
)

// drainTimeout is how long a shutdown waits before it cancels the running handlers.
const drainTimeout = 8 * time.Second

var concurrencyByQueue = map[Queue]int{
	QueuePush:   4,
	QueueMail:   4,
	QueueMedia:  max(2, runtime.GOMAXPROCS(0)/2),
	QueueRender: max(2, runtime.GOMAXPROCS(0)),
}

// startPools starts one asynq server per Queue. stopPools returns when their handlers have.
func (w Worker) startPools(redisOptions asynq.RedisConnOpt) (stopPools func(), err error) {
	// At its own ShutdownTimeout asynq abandons a handler, which would leave its ffmpeg process and
	// temporary files behind. Cancelling earlier lets the handler remove them.
	abortCtx, abortHandlers := context.WithCancel(context.Background())
	handleTask := func(ctx context.Context, task *asynq.Task) error {
		ctx, cancel := context.WithCancel(ctx)
		defer cancel()
		unregisterAbort := context.AfterFunc(abortCtx, cancel)
		defer unregisterAbort()
		return w.processTask(ctx, task)
	}

	var pools []*asynq.Server
	stopPools = func() {
		abortTimer := time.AfterFunc(drainTimeout, abortHandlers)
		defer abortTimer.Stop()
		var shutdowns sync.WaitGroup
		for _, pool := range pools {
			shutdowns.Go(pool.Shutdown)
		}
		shutdowns.Wait()
	}
	for queue, concurrency := range concurrencyByQueue {
		pool := asynq.NewServer(redisOptions, asynq.Config{
			Concurrency:       concurrency,
			Queues:            map[string]int{w.queuePrefix + string(queue): 1},
			TaskCheckInterval: pollInterval,
			ShutdownTimeout:   2 * drainTimeout,
			// The relay and processTask log Redis and handler errors through slog.
			LogLevel: asynq.FatalLevel,
		})
		if err := pool.Start(asynq.HandlerFunc(handleTask)); err != nil {
			stopPools()
			return nil, fmt.Errorf("start %s pool: %w", queue, err)
		}
		pools = append(pools, pool)
	}
	return stopPools, nil
}
