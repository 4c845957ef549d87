package access

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
)

// CanRemoveTimelineItem reports whether v may remove a post or a reply of authorID.
func (v Viewer) CanRemoveTimelineItem(authorID uuid.UUID) bool {
	return v.IsStaff() || v.UserID == authorID
}

// CanDismissReports reports whether v may keep a reported reply of authorID. A coach does not
// judge their own reply; an admin may, because a club can have no other staff.
func (v Viewer) CanDismissReports(authorID uuid.UUID) bool {
	return v.IsAdmin() || (v.IsStaff() && v.UserID != authorID)
}

// selectPostMediaIDs has no condition, because every member reads every post of the club.
func selectPostMediaIDs(tx *gorm.DB, _ Viewer) *gorm.DB {
	return tx.Table("post_attachments").Select("media_id")
}
