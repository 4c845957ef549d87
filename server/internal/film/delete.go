package film

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/internal/access"
	"splitline/server/internal/database"
	"splitline/server/internal/media"
	"splitline/server/internal/push"
	"splitline/server/internal/realtime"
)

// DeleteClip deletes clipID on behalf of viewer.
func DeleteClip(tx *gorm.DB, viewer access.Viewer, clipID uuid.UUID) error {
	if _, err := getClipForUpdate(tx, viewer, clipID); err != nil {
		return err
	}
	if err := push.CancelForItem(tx, clipID); err != nil {
		return err
	}
	return DeleteClips(tx, []uuid.UUID{clipID})
}

// DeleteClips deletes clipIDs with their shares, annotations, render jobs and stored files,
// without an access check. A running render stops, and its slot goes to the next job.
func DeleteClips(tx *gorm.DB, clipIDs []uuid.UUID) error {
	if err := lockClub(tx); err != nil {
		return err
	}
	err := tx.Exec(`UPDATE composite_sources SET athlete_id = `+subjectAthleteSQL+`
		FROM clips WHERE clips.id = source_clip_id AND clips.id = ANY(?)`, database.UUIDArray(clipIDs)).Error
	if err != nil {
		return fmt.Errorf("record the athletes of deleted source clips: %w", err)
	}
	var athleteIDs, mediaIDs []uuid.UUID
	if err := tx.Raw("DELETE FROM clip_shares WHERE clip_id = ANY(?) RETURNING athlete_id", database.UUIDArray(clipIDs)).Scan(&athleteIDs).Error; err != nil {
		return fmt.Errorf("delete clip shares: %w", err)
	}
	if err := tx.Raw("DELETE FROM clips WHERE id = ANY(?) RETURNING media_id", database.UUIDArray(clipIDs)).Scan(&mediaIDs).Error; err != nil {
		return fmt.Errorf("delete clips: %w", err)
	}
	if err := media.Delete(tx, mediaIDs...); err != nil {
		return err
	}
	if err := publishToAudience(tx, realtime.ClipUpdate, realtime.Payload{}, athleteIDs); err != nil {
		return err
	}
	if err := publishToAudience(tx, realtime.RenderUpdate, realtime.Payload{}, nil); err != nil {
		return err
	}
	return StartQueuedJobs(tx)
}
