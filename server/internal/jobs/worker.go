package jobs

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"gorm.io/gorm"
)

// Worker relays outbox rows to asynq and runs their handlers. Any number can run at once.
type Worker struct {
	DB       *gorm.DB
	RedisURL string
	Handlers Handlers
	// LeaseDuration bounds how long the job of a killed worker waits before it runs again.
	LeaseDuration time.Duration

	// queuePrefix is the database name, which lets several databases share one Redis.
	queuePrefix string
}

// Run processes jobs until ctx is cancelled, then gives the running ones drainTimeout to finish.
func (w Worker) Run(ctx context.Context) (err error) {
	redisOptions, err := asynq.ParseRedisURI(w.RedisURL)
	if err != nil {
		return errors.New("REDIS_URL is not a valid redis:// or rediss:// URL")
	}
	if w.LeaseDuration <= 0 {
		return fmt.Errorf("JOB_LEASE_DURATION is %s, expected a positive duration", w.LeaseDuration)
	}
	if err := w.DB.WithContext(ctx).Raw("SELECT current_database() || ':'").Scan(&w.queuePrefix).Error; err != nil {
		return fmt.Errorf("get database name: %w", err)
	}
	client := asynq.NewClient(redisOptions)
	defer func() { err = errors.Join(err, client.Close()) }()

	stopPools, err := w.startPools(redisOptions)
	if err != nil {
		return err
	}
	defer stopPools()
	slog.InfoContext(ctx, "worker started")
	w.runRelay(ctx, client)
	return nil
}

// processTask always returns nil: the outbox row records the outcome, and asynq would archive
// a failed task for 90 days.
func (w Worker) processTask(ctx context.Context, task *asynq.Task) error {
	var jobLease lease
	err := json.Unmarshal(task.Payload(), &jobLease)
	if err == nil {
		err = w.runLeasedJob(ctx, jobLease)
	}
	if err != nil {
		slog.ErrorContext(ctx, "job failed", "job_id", jobLease.ID, "club_id", jobLease.ClubID, "error", err)
	}
	return nil
}

func (w Worker) runLeasedJob(ctx context.Context, jobLease lease) error {
	job, err := jobLease.extend(ctx, w.DB, w.LeaseDuration)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("extend lease: %w", err)
	}

	handlerCtx, cancelHandler := context.WithCancel(ctx)
	defer cancelHandler()
	heartbeatDone := make(chan struct{})
	go func() {
		defer close(heartbeatDone)
		w.sendHeartbeats(handlerCtx, jobLease)
		cancelHandler()
	}()
	err = w.Handlers.Run(handlerCtx, job)
	cancelHandler()
	<-heartbeatDone

	ctx = context.WithoutCancel(ctx)
	if err == nil {
		return Delete(ctx, w.DB, job)
	}
	err = fmt.Errorf("run %s: %w", job.Kind, err)
	if errors.Is(err, ErrPermanent) {
		return errors.Join(err, Delete(ctx, w.DB, job))
	}
	return errors.Join(err, scheduleRetry(ctx, w.DB, job))
}

// sendHeartbeats extends jobLease until ctx is cancelled or another worker holds the job.
func (w Worker) sendHeartbeats(ctx context.Context, jobLease lease) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-time.After(w.LeaseDuration / 3):
		}
		_, err := jobLease.extend(ctx, w.DB, w.LeaseDuration)
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return
		}
		if err != nil && ctx.Err() == nil {
			slog.WarnContext(ctx, "job heartbeat failed", "job_id", jobLease.ID, "error", err)
		}
	}
}
