package auth

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/internal/apperror"
	"splitline/server/internal/model"
)

const attemptWindow = 15 * time.Minute

// attemptLimit caps one kind of attempt per account within attemptWindow.
type attemptLimit struct {
	kind     string
	maxCount int64
}

var (
	credentialLimit = attemptLimit{kind: "credential", maxCount: 10}
	resetMailLimit  = attemptLimit{kind: "reset_mail", maxCount: 3}

	errTooManyAttempts = apperror.New(apperror.RateLimited, "too_many_attempts",
		"the account has reached %d failed attempts in %s", credentialLimit.maxCount, attemptWindow)
)

// attempt is a counted try at the password or code of user.
type attempt struct {
	id   uuid.UUID
	user model.User
}

// recordAttempt counts a failure before the comparison, so that concurrent requests cannot exceed
// limit. The caller holds the lock on user and calls deleteAttempt after a match.
func recordAttempt(tx *gorm.DB, user model.User, limit attemptLimit, now time.Time) (attempt, error) {
	err := tx.Exec("DELETE FROM auth_attempts WHERE user_id = ? AND attempted_at <= ?", user.ID, now.Add(-attemptWindow)).Error
	if err != nil {
		return attempt{}, fmt.Errorf("delete expired attempts: %w", err)
	}
	attemptID := uuid.New()
	result := tx.Exec(`
		INSERT INTO auth_attempts (id, user_id, kind, attempted_at)
		SELECT @id, @user_id, @kind, @now
		WHERE (SELECT count(*) FROM auth_attempts WHERE user_id = @user_id AND kind = @kind) < @max_count`,
		map[string]any{"id": attemptID, "user_id": user.ID, "kind": limit.kind, "now": now, "max_count": limit.maxCount})
	if result.Error != nil {
		return attempt{}, fmt.Errorf("record %s attempt: %w", limit.kind, result.Error)
	}
	if result.RowsAffected == 0 {
		return attempt{}, errTooManyAttempts
	}
	return attempt{id: attemptID, user: user}, nil
}

func deleteAttempt(tx *gorm.DB, attemptID uuid.UUID) error {
	if err := tx.Exec("DELETE FROM auth_attempts WHERE id = ?", attemptID).Error; err != nil {
		return fmt.Errorf("delete attempt %s: %w", attemptID, err)
	}
	return nil
}
