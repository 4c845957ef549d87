// Package notify turns writes of marks and events into pushes. It waits until the writes pause,
// and then describes what differs, so a synced meet or an edited series is one push.
package notify

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"splitline/server/internal/database"
	"splitline/server/internal/jobs"
	"splitline/server/internal/model"
	"splitline/server/internal/push"
)

// debounceDelay is longer than the 6 s for which the app offers Undo.
const debounceDelay = 10 * time.Second

type batchPayload struct {
	BatchID uuid.UUID `json:"batchId"`
}

var (
	resultsJob      = jobs.Kind[batchPayload]{Name: "result_pushes", Queue: jobs.QueuePush}
	eventChangesJob = jobs.Kind[batchPayload]{Name: "event_change_pushes", Queue: jobs.QueuePush}
)

// pendingBatch is the input of a function that takes a batch's rows and builds its notifications.
type pendingBatch struct {
	tx   *gorm.DB
	id   uuid.UUID
	club model.Club
	now  time.Time
}

// RegisterJobs adds the handlers that turn pending changes into pushes.
func RegisterJobs(handlers jobs.Handlers, db *gorm.DB, getNow func() time.Time) {
	for kind, takeNotifications := range map[jobs.Kind[batchPayload]]func(pendingBatch) ([]push.Notification, error){
		resultsJob:      takeResultNotifications,
		eventChangesJob: takeEventNotifications,
	} {
		kind.Register(handlers, func(ctx context.Context, job jobs.Job, payload batchPayload) error {
			return database.ExecInClubTx(ctx, db, job.ClubID, func(tx *gorm.DB) error {
				batch := pendingBatch{tx: tx, id: payload.BatchID, now: getNow()}
				// Writers of marks and events hold the same lock while they change the pending rows.
				if err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Take(&batch.club).Error; err != nil {
					return fmt.Errorf("lock club: %w", err)
				}
				notifications, err := takeNotifications(batch)
				if err != nil {
					return err
				}
				return push.Enqueue(tx, notifications...)
			})
		})
	}
}
