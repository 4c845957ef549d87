package media

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/internal/database"
	"splitline/server/internal/jobs"
	"splitline/server/internal/model"
)

const (
	unattachedRetention = 7 * 24 * time.Hour
	// The margin covers a difference between the clocks of PostgreSQL and the server.
	cleanUpDelay = unattachedRetention + time.Hour
)

var cleanUpJob = jobs.Kind[jobPayload]{Name: "media.clean_up", Queue: jobs.QueueMedia}

// Delete removes the rows of mediaIDs, and their objects once tx has committed. The caller first
// deletes the rows that refer to them.
func Delete(tx *gorm.DB, mediaIDs ...uuid.UUID) error {
	var payloads []jobPayload
	if err := tx.Raw("DELETE FROM media_files WHERE id = ANY(?) RETURNING id AS media_id", database.UUIDArray(mediaIDs)).Scan(&payloads).Error; err != nil {
		return fmt.Errorf("delete media files: %w", err)
	}
	return cleanUpJob.Enqueue(tx, payloads...)
}

// cleanUpFile deletes the row if it stayed unattached for unattachedRetention, and the objects if
// no row remains.
func (s Service) cleanUpFile(ctx context.Context, job jobs.Job, payload jobPayload) error {
	var rowCount int64
	err := database.ExecInClubTx(ctx, s.DB, job.ClubID, func(tx *gorm.DB) error {
		expiredBefore := s.Now().Add(-unattachedRetention)
		err := tx.Delete(&model.MediaFile{}, "id = ? AND NOT is_attached AND created_at < ?", payload.MediaID, expiredBefore).Error
		if err != nil {
			return err
		}
		return tx.Model(&model.MediaFile{}).Where("id = ?", payload.MediaID).Count(&rowCount).Error
	})
	if err != nil || rowCount > 0 {
		return err
	}
	keys, err := s.Objects.ListKeys(ctx, formatObjectKey(job.ClubID, payload.MediaID, ""))
	if err != nil {
		return err
	}
	return s.Objects.Delete(ctx, keys...)
}
