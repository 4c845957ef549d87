package access

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// ListUserIDs returns the id of each active member for whom isIncluded is true, such as
// Viewer.IsStaff.
func ListUserIDs(tx *gorm.DB, isIncluded func(Viewer) bool) ([]uuid.UUID, error) {
	viewers, err := ListViewers(tx)
	if err != nil {
		return nil, err
	}
	return SelectUserIDs(viewers, isIncluded), nil
}

// ListViewersByID returns a Viewer for each active member among userIDs.
func ListViewersByID(tx *gorm.DB, userIDs []uuid.UUID) ([]Viewer, error) {
	var viewers []Viewer
	if err := tx.Raw(activeViewersQuery+" AND u.id IN ?", userIDs).Scan(&viewers).Error; err != nil {
		return nil, fmt.Errorf("list %d viewers: %w", len(userIDs), err)
	}
	return viewers, nil
}

// SelectUserIDs is ListUserIDs for viewers that are already loaded.
func SelectUserIDs(viewers []Viewer, isIncluded func(Viewer) bool) []uuid.UUID {
	var userIDs []uuid.UUID
	for _, viewer := range viewers {
		if isIncluded(viewer) {
			userIDs = append(userIDs, viewer.UserID)
		}
	}
	return userIDs
}
