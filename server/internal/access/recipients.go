package access

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
)

// ListUserIDs returns the id of each active member for whom isIncluded is true.
func ListUserIDs(tx *gorm.DB, isIncluded func(Viewer) bool) ([]uuid.UUID, error) {
	viewers, err := ListViewers(tx)
	if err != nil {
		return nil, err
	}
	return SelectUserIDs(viewers, isIncluded), nil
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
