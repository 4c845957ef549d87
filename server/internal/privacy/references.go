package privacy

import (
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/internal/auth"
	"splitline/server/internal/film"
	"splitline/server/internal/push"
)

// deletionStep removes every reference to a child from its columns.
type deletionStep struct {
	// columns are "table.column" names. A test compares them with the database catalog.
	columns []string
	run     func(tx *gorm.DB, childID uuid.UUID) error
}

var deletionSteps = []deletionStep{
	// Clips come before shares, because a share decides whose an untagged clip is.
	{[]string{"clips.athlete_id", "composite_sources.athlete_id"}, deleteClips},
	{[]string{"sessions.user_id", "account_codes.user_id"}, auth.RevokeAccess},
	{[]string{"stopwatch_sessions.laps"}, deleteLaps},
	{[]string{"signup_slots.user_id"}, releaseSlots},
	newRowDeletion("attendance", "athlete_id"),
	newRowDeletion("auth_attempts", "user_id"),
	newRowDeletion("clip_shares", "athlete_id"),
	newRowDeletion("guardian_links", "athlete_id"),
	newRowDeletion("marks", "athlete_id"),
	newRowDeletion("messages", "recipient_id"),
	newRowDeletion("pending_results", "athlete_id"),
	newRowDeletion("queued_pushes", "athlete_id"),
	newRowDeletion("queued_push_recipients", "user_id"),
	newRowDeletion("reactions", "user_id"),
	newRowDeletion("read_receipts", "athlete_id"),
	newRowDeletion("replies", "author_id"),
	newRowDeletion("reply_reports", "reporter_id"),
	newRowDeletion("votes", "athlete_id"),
}

func deleteReferences(tx *gorm.DB, childID uuid.UUID) error {
	for _, step := range deletionSteps {
		if err := step.run(tx, childID); err != nil {
			return fmt.Errorf("delete %v of child %s: %w", step.columns, childID, err)
		}
	}
	return nil
}

func newRowDeletion(table, column string) deletionStep {
	return deletionStep{[]string{table + "." + column}, func(tx *gorm.DB, childID uuid.UUID) error {
		return tx.Exec("DELETE FROM "+table+" WHERE "+column+" = ?", childID).Error
	}}
}

func deleteClips(tx *gorm.DB, childID uuid.UUID) error {
	clipIDs, err := film.ListAthleteClipIDs(tx, childID)
	if err != nil || len(clipIDs) == 0 {
		return err
	}
	// A push for another athlete with whom a clip is shared holds the clip's title.
	for _, clipID := range clipIDs {
		if err := push.CancelForItem(tx, clipID); err != nil {
			return err
		}
	}
	return film.DeleteClips(tx, clipIDs)
}

func deleteLaps(tx *gorm.DB, childID uuid.UUID) error {
	return tx.Exec(`
		UPDATE stopwatch_sessions SET laps = (
			SELECT coalesce(jsonb_agg(lap ORDER BY lap_number), '[]')
			FROM jsonb_array_elements(laps) WITH ORDINALITY AS element (lap, lap_number)
			WHERE lap ->> 'athleteId' IS DISTINCT FROM @child)
		WHERE EXISTS (SELECT FROM jsonb_array_elements(laps) AS lap WHERE lap ->> 'athleteId' = @child)`,
		sql.Named("child", childID.String())).Error
}

func releaseSlots(tx *gorm.DB, childID uuid.UUID) error {
	return tx.Exec("UPDATE signup_slots SET user_id = NULL WHERE user_id = ?", childID).Error
}
