package timeline

import (
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/apperror"
	"splitline/server/internal/model"
	"splitline/server/internal/paging"
)

const replyPageSize = 50

type replyRow struct {
	model.Reply
	Author            api.TimelineAuthor `gorm:"serializer:json"`
	HasViewerReported bool
	ReportCount       int
}

func (r replyRow) toAPI() api.Reply {
	return api.Reply{ID: r.ID, PostID: r.PostID, Author: r.Author, Body: r.Body, CreatedAt: r.CreatedAt, HasViewerReported: r.HasViewerReported}
}

func (r replyRow) getPageKey() (time.Time, uuid.UUID) { return r.CreatedAt, r.ID }

func selectReplies(tx *gorm.DB, viewer access.Viewer) *gorm.DB {
	return tx.Table("replies").Select(`replies.*, `+authorColumn+`,
		EXISTS (SELECT FROM reply_reports WHERE reply_id = replies.id AND reporter_id = ?) AS has_viewer_reported,
		(SELECT count(*) FROM reply_reports WHERE reply_id = replies.id) AS report_count`, viewer.UserID)
}

// ListReplies returns the page of replies to postID after cursor, newest first.
func ListReplies(tx *gorm.DB, viewer access.Viewer, postID uuid.UUID, cursor *string) (api.ReplyPage, error) {
	if _, err := access.GetByID[model.Post](tx, postID); err != nil {
		return api.ReplyPage{}, err
	}
	page, err := paging.ListNewestFirst(selectReplies(tx, viewer).Where("post_id = ?", postID), cursor, replyPageSize, replyRow.getPageKey)
	replies := make([]api.Reply, len(page.Rows))
	for index, row := range page.Rows {
		replies[index] = row.toAPI()
	}
	return api.ReplyPage{Items: replies, NextCursor: page.NextCursor}, err
}

// CreateReply adds viewer's reply to postID. A repeated input.ID returns the stored reply.
func CreateReply(tx *gorm.DB, viewer access.Viewer, postID uuid.UUID, input api.ReplyInput, now time.Time) (api.Reply, error) {
	if _, err := lockParent[model.Post](tx, postID); err != nil {
		return api.Reply{}, err
	}
	reply := model.Reply{ID: resolveID(input.ID), PostID: postID, AuthorID: viewer.UserID, Body: strings.TrimSpace(input.Body), CreatedAt: now}
	if reply.Body == "" {
		return api.Reply{}, apperror.NewField("body", "required", "body is blank")
	}
	if _, err := insertIfAbsent(tx, &reply); err != nil {
		return api.Reply{}, err
	}
	stored, err := access.GetByID[replyRow](selectReplies(tx, viewer).Where("post_id = ? AND author_id = ?", postID, viewer.UserID), reply.ID)
	if err != nil {
		return api.Reply{}, err
	}
	return stored.toAPI(), publishUpdate(tx, postID)
}

// DeleteReply removes replyID and its reports.
func DeleteReply(tx *gorm.DB, viewer access.Viewer, replyID uuid.UUID) error {
	reply, err := access.GetByID[model.Reply](tx, replyID)
	if err != nil {
		return err
	}
	if !viewer.CanRemoveTimelineItem(reply.AuthorID) {
		return access.ErrDenied
	}
	if err := tx.Delete(&model.Reply{}, "id = ?", replyID).Error; err != nil {
		return fmt.Errorf("delete reply %s: %w", replyID, err)
	}
	return publishUpdate(tx, reply.PostID)
}
