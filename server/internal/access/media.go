package access

import "gorm.io/gorm"

// readableAttachmentQueries has one entry per kind of item to which media can be attached. Each
// returns a subquery that selects the media ids of the items that viewer may read.
var readableAttachmentQueries = []func(tx *gorm.DB, viewer Viewer) *gorm.DB{selectPostMediaIDs, selectClipMediaIDs}

// FilterMedia is a GORM scope for media_files. It keeps viewer's own unattached uploads and the
// files of the items that viewer may read.
func FilterMedia(viewer Viewer) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		tx := query.Session(&gorm.Session{NewDB: true})
		condition := tx.Where("NOT media_files.is_attached AND media_files.uploader_id = ?", viewer.UserID)
		for _, selectMediaIDs := range readableAttachmentQueries {
			condition = condition.Or("EXISTS (SELECT FROM (?) AS readable (id) WHERE readable.id = media_files.id)", selectMediaIDs(tx, viewer))
		}
		return query.Where(condition)
	}
}
