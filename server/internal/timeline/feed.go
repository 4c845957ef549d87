package timeline

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/database"
	"splitline/server/internal/model"
	"splitline/server/internal/paging"
)

const (
	postPageSize     = 20
	latestReplyCount = 2
)

type postRow struct {
	model.Post
	Author     api.TimelineAuthor    `gorm:"serializer:json"`
	Reactions  []api.ReactionSummary `gorm:"serializer:json"`
	ReplyCount int
}

// ListPosts returns the page of posts after cursor, newest first.
func ListPosts(tx *gorm.DB, viewer access.Viewer, cursor *string) (api.PostPage, error) {
	page, err := paging.ListNewestFirst(selectPosts(tx, viewer), cursor, postPageSize, func(row postRow) (time.Time, uuid.UUID) {
		return row.CreatedAt, row.ID
	})
	if err != nil {
		return api.PostPage{}, err
	}
	posts, err := buildPosts(tx, viewer, page.Rows)
	return api.PostPage{Items: posts, NextCursor: page.NextCursor}, err
}

// GetPost returns postID, or access.ErrDenied.
func GetPost(tx *gorm.DB, viewer access.Viewer, postID uuid.UUID) (api.Post, error) {
	row, err := access.GetByID[postRow](selectPosts(tx, viewer), postID)
	if err != nil {
		return api.Post{}, err
	}
	posts, err := buildPosts(tx, viewer, []postRow{row})
	if err != nil {
		return api.Post{}, err
	}
	return posts[0], nil
}

func selectPosts(tx *gorm.DB, viewer access.Viewer) *gorm.DB {
	return tx.Table("posts").Select(`posts.*, `+authorColumn+`,
		(SELECT count(*) FROM replies WHERE post_id = posts.id) AS reply_count,
		(SELECT coalesce(jsonb_agg(summary ORDER BY emoji), '[]') FROM (
			SELECT emoji, count(*), bool_or(user_id = ?) AS "hasViewerReacted"
			FROM reactions WHERE post_id = posts.id GROUP BY emoji
		) summary) AS reactions`, viewer.UserID)
}

// buildPosts adds the media and the latest replies to rows, in two queries.
func buildPosts(tx *gorm.DB, viewer access.Viewer, rows []postRow) ([]api.Post, error) {
	posts := make([]api.Post, len(rows))
	postIDs := make(database.UUIDArray, len(rows))
	postsByID := make(map[uuid.UUID]*api.Post, len(rows))
	for index, row := range rows {
		posts[index] = api.Post{
			ID: row.ID, Author: row.Author, Body: row.Body, IsAnnouncement: row.IsAnnouncement, CreatedAt: row.CreatedAt,
			Media: []api.Media{}, Reactions: row.Reactions, ReplyCount: row.ReplyCount, LatestReplies: []api.Reply{},
		}
		postIDs[index], postsByID[row.ID] = row.ID, &posts[index]
	}

	var attachments []struct {
		model.MediaFile
		PostID uuid.UUID
	}
	err := tx.Raw(`
		SELECT f.*, a.post_id FROM post_attachments a JOIN media_files f ON f.id = a.media_id
		WHERE a.post_id = ANY(?) ORDER BY a.position`, postIDs).Scan(&attachments).Error
	if err != nil {
		return nil, fmt.Errorf("list post attachments: %w", err)
	}
	for _, attachment := range attachments {
		post := postsByID[attachment.PostID]
		post.Media = append(post.Media, attachment.ToAPI())
	}

	var replies []replyRow
	err = selectReplies(tx, viewer).Where(`id = ANY(ARRAY(
		SELECT latest.id FROM unnest(?::uuid[]) AS posts (id), LATERAL (
			SELECT id FROM replies WHERE post_id = posts.id ORDER BY created_at DESC, id DESC LIMIT ?
		) latest))`, postIDs, latestReplyCount).Order("created_at, id").Find(&replies).Error
	if err != nil {
		return nil, fmt.Errorf("list latest replies: %w", err)
	}
	for _, reply := range replies {
		post := postsByID[reply.PostID]
		post.LatestReplies = append(post.LatestReplies, reply.toAPI())
	}
	return posts, nil
}
