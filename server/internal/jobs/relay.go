package jobs

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
)

const (
	taskType        = "outbox"
	taskTimeout     = 2 * time.Hour
	pollInterval    = 200 * time.Millisecond
	relayErrorDelay = 2 * time.Second
)

// runRelay moves due outbox rows to asynq until ctx is cancelled.
func (w Worker) runRelay(ctx context.Context, client *asynq.Client) {
	for {
		delay := pollInterval
		if err := w.relayDueJobs(ctx, client); err != nil && ctx.Err() == nil {
			slog.ErrorContext(ctx, "outbox relay failed", "error", err)
			delay = relayErrorDelay
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(delay):
		}
	}
}

func (w Worker) relayDueJobs(ctx context.Context, client *asynq.Client) error {
	var clubIDs []uuid.UUID
	if err := w.DB.WithContext(ctx).Raw("SELECT find_club_ids_with_due_jobs()").Scan(&clubIDs).Error; err != nil {
		return fmt.Errorf("find clubs with due jobs: %w", err)
	}
	if len(clubIDs) == 0 {
		return nil
	}
	// A row that is leased while Redis is down would wait for the end of its lease.
	if err := client.Ping(); err != nil {
		return fmt.Errorf("ping Redis: %w", err)
	}
	for _, clubID := range clubIDs {
		leases, err := acquireLeases(ctx, w.DB, clubID, w.LeaseDuration)
		if err != nil {
			return fmt.Errorf("lease jobs of club %s: %w", clubID, err)
		}
		for _, jobLease := range leases {
			if err := w.enqueueTask(ctx, client, jobLease); err != nil {
				return fmt.Errorf("enqueue job %s: %w", jobLease.ID, err)
			}
		}
	}
	return nil
}

func (w Worker) enqueueTask(ctx context.Context, client *asynq.Client, jobLease lease) error {
	payload, err := json.Marshal(jobLease)
	if err != nil {
		return err
	}
	// Retries come from the outbox row, so asynq makes none.
	_, err = client.EnqueueContext(ctx, asynq.NewTask(taskType, payload),
		asynq.Queue(w.queuePrefix+string(jobLease.Queue)), asynq.MaxRetry(0), asynq.Timeout(taskTimeout))
	return err
}
