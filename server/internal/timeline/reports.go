package timeline

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/model"
	"splitline/server/internal/paging"
	"splitline/server/internal/realtime"
)

// ReportReply opens viewer's report of replyID. Staff get a push for a reply's first open report.
func ReportReply(tx *gorm.DB, viewer access.Viewer, replyID uuid.UUID) error {
	reply, err := lockParent[replyRow](selectReplies(tx, viewer), replyID)
	if err != nil {
		return err
	}
	isInserted, err := insertIfAbsent(tx, &model.ReplyReport{ReplyID: replyID, ReporterID: viewer.UserID})
	if err != nil || !isInserted {
		return err
	}
	if reply.ReportCount == 0 {
		if err := pushReport(tx, reply.Reply, viewer.UserID); err != nil {
			return err
		}
	}
	return publishUpdateToStaff(tx, reply.PostID)
}

// ListReportedReplies returns the page of replies with an open report after cursor, newest first.
func ListReportedReplies(tx *gorm.DB, viewer access.Viewer, cursor *string) (api.ReportedReplyPage, error) {
	if !viewer.IsStaff() {
		return api.ReportedReplyPage{}, access.ErrDenied
	}
	query := selectReplies(tx, viewer).Where("id IN (SELECT reply_id FROM reply_reports)")
	if !viewer.CanDismissReports(viewer.UserID) {
		query = query.Where("author_id <> ?", viewer.UserID)
	}
	page, err := paging.ListNewestFirst(query, cursor, replyPageSize, replyRow.getPageKey)
	items := make([]api.ReportedReply, len(page.Rows))
	for index, row := range page.Rows {
		items[index] = api.ReportedReply{Reply: row.toAPI(), ReportCount: row.ReportCount}
	}
	return api.ReportedReplyPage{Items: items, NextCursor: page.NextCursor}, err
}

// DismissReports settles the reports of replyID and keeps the reply.
func DismissReports(tx *gorm.DB, viewer access.Viewer, replyID uuid.UUID) error {
	reply, err := access.GetByID[model.Reply](tx, replyID)
	if err != nil {
		return err
	}
	if !viewer.CanDismissReports(reply.AuthorID) {
		return access.ErrDenied
	}
	if err := tx.Delete(&model.ReplyReport{}, "reply_id = ?", replyID).Error; err != nil {
		return fmt.Errorf("delete reports of reply %s: %w", replyID, err)
	}
	return publishUpdate(tx, reply.PostID)
}

func publishUpdateToStaff(tx *gorm.DB, postID uuid.UUID) error {
	staff, err := access.ListStaff(tx)
	if err != nil {
		return err
	}
	return realtime.Publish(tx, realtime.PostUpdate, realtime.Payload{"id": postID}, access.SelectUserIDs(staff, access.Viewer.IsStaff))
}
