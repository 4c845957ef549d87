package media

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/internal/access"
	"splitline/server/internal/database"
	"splitline/server/internal/model"
)

// Attach marks mediaIDs as belonging to the item that tx creates, and returns their rows in no
// particular order. It returns access.ErrDenied unless each is a distinct, unattached file of
// uploaderID, so nobody can widen the audience of a file by attaching it a second time.
func Attach(tx *gorm.DB, uploaderID uuid.UUID, mediaIDs ...uuid.UUID) ([]model.MediaFile, error) {
	var files []model.MediaFile
	err := tx.Raw("UPDATE media_files SET is_attached = true WHERE id = ANY(?) AND uploader_id = ? AND NOT is_attached RETURNING *",
		database.UUIDArray(mediaIDs), uploaderID).Scan(&files).Error
	if err != nil {
		return nil, fmt.Errorf("attach media files: %w", err)
	}
	if len(files) != len(mediaIDs) {
		return nil, access.ErrDenied
	}
	return files, nil
}
