package signups

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/internal/realtime"
)

// ReleaseUpcomingClaims opens the slots that userID holds in events that end after now, without an
// access check. The caller first updates the user's row, which makes a concurrent Claim wait.
func ReleaseUpcomingClaims(tx *gorm.DB, userID uuid.UUID, now time.Time) error {
	release := tx.Exec(`
		UPDATE signup_slots SET user_id = NULL
		WHERE user_id = ? AND event_id IN (SELECT id FROM events WHERE ends_at > ?)`, userID, now)
	if release.Error != nil {
		return fmt.Errorf("release upcoming claims of user %s: %w", userID, release.Error)
	}
	if release.RowsAffected == 0 {
		return nil
	}
	return realtime.PublishToClub(tx, realtime.SignupUpdate, realtime.Payload{})
}
