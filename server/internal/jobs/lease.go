package jobs

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/internal/database"
)

const (
	maxLeaseBatchSize = 500
	maxRetryDelay     = 30 * time.Second
)

// lease is the payload of an asynq task: the right to run one outbox row until its due_at.
type lease struct {
	ClubID      uuid.UUID `json:"clubId"`
	ID          uuid.UUID `json:"id"`
	Queue       Queue     `json:"queue"`
	LeaseNumber int       `json:"leaseNumber"`
}

// acquireLeases leases the due rows of clubID for duration, oldest first.
func acquireLeases(ctx context.Context, db *gorm.DB, clubID uuid.UUID, duration time.Duration) ([]lease, error) {
	return database.RunInClubTx(ctx, db, clubID, func(tx *gorm.DB) (leases []lease, err error) {
		err = tx.Raw(`
			WITH due AS MATERIALIZED (
				SELECT id FROM outbox_jobs WHERE due_at <= now() ORDER BY due_at LIMIT ? FOR UPDATE SKIP LOCKED
			), leased AS (
				UPDATE outbox_jobs SET lease_number = lease_number + 1, due_at = now() + make_interval(secs => ?)
				WHERE id IN (SELECT id FROM due)
				RETURNING club_id, id, queue, lease_number, created_at
			)
			SELECT * FROM leased ORDER BY created_at`,
			maxLeaseBatchSize, duration.Seconds()).Scan(&leases).Error
		return leases, err
	})
}

// extend moves the end of l to duration from now and returns its row. It returns
// gorm.ErrRecordNotFound if the row has finished or has a newer lease.
func (l lease) extend(ctx context.Context, db *gorm.DB, duration time.Duration) (Job, error) {
	return database.RunInClubTx(ctx, db, l.ClubID, func(tx *gorm.DB) (job Job, err error) {
		err = tx.Raw(`
			UPDATE outbox_jobs SET due_at = now() + make_interval(secs => ?)
			WHERE id = ? AND lease_number = ? RETURNING *`,
			duration.Seconds(), l.ID, l.LeaseNumber).Take(&job).Error
		return job, err
	})
}

// Delete removes the outbox row of a finished job.
func Delete(ctx context.Context, db *gorm.DB, job Job) error {
	return database.ExecInClubTx(ctx, db, job.ClubID, func(tx *gorm.DB) error {
		return tx.Exec("DELETE FROM outbox_jobs WHERE id = ?", job.ID).Error
	})
}

func scheduleRetry(ctx context.Context, db *gorm.DB, job Job) error {
	delay := min(time.Second<<min(job.FailureCount, 10), maxRetryDelay)
	return database.ExecInClubTx(ctx, db, job.ClubID, func(tx *gorm.DB) error {
		return tx.Exec(`
			UPDATE outbox_jobs SET failure_count = failure_count + 1, due_at = now() + make_interval(secs => ?)
			WHERE id = ? AND lease_number = ?`,
			delay.Seconds(), job.ID, job.LeaseNumber).Error
	})
}
