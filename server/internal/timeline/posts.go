// Package timeline holds the club's posts, reactions, replies and reports.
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
	"splitline/server/internal/media"
	"splitline/server/internal/model"
	"splitline/server/internal/push"
	"splitline/server/internal/realtime"
)

// CreatePost publishes input. A repeated input.ID returns the stored post and notifies nobody.
func CreatePost(tx *gorm.DB, viewer access.Viewer, input api.PostInput, now time.Time) (api.Post, error) {
	if !viewer.IsStaff() {
		return api.Post{}, access.ErrDenied
	}
	post := model.Post{
		ID: resolveID(input.ID), AuthorID: viewer.UserID, Body: strings.TrimSpace(input.Body),
		IsAnnouncement: input.IsAnnouncement, CreatedAt: now,
	}
	if post.Body == "" && len(input.MediaKeys) == 0 {
		return api.Post{}, apperror.NewField("body", "post_empty", "body is blank and mediaKeys is empty")
	}
	isInserted, err := insertIfAbsent(tx, &post)
	if err == nil && isInserted {
		err = attachMedia(tx, post, input.MediaKeys)
	}
	if err != nil {
		return api.Post{}, err
	}
	stored, err := GetPost(tx, viewer, post.ID)
	switch {
	case err != nil:
		return api.Post{}, err
	case stored.Author.ID != viewer.UserID:
		return api.Post{}, access.ErrDenied
	case isInserted:
		return stored, notifyNewPost(tx, stored)
	default:
		return stored, nil
	}
}

func attachMedia(tx *gorm.DB, post model.Post, mediaIDs []uuid.UUID) error {
	if len(mediaIDs) == 0 {
		return nil
	}
	if _, err := media.Attach(tx, post.AuthorID, mediaIDs...); err != nil {
		return err
	}
	attachments := make([]model.PostAttachment, len(mediaIDs))
	for index, mediaID := range mediaIDs {
		attachments[index] = model.PostAttachment{PostID: post.ID, Position: index, MediaID: mediaID}
	}
	if err := tx.Create(attachments).Error; err != nil {
		return fmt.Errorf("insert attachments of post %s: %w", post.ID, err)
	}
	return nil
}

// DeletePost removes postID with its files, reactions, replies and unsent pushes.
func DeletePost(tx *gorm.DB, viewer access.Viewer, postID uuid.UUID) error {
	post, err := access.GetByID[model.Post](tx, postID)
	if err != nil {
		return err
	}
	if !viewer.CanRemoveTimelineItem(post.AuthorID) {
		return access.ErrDenied
	}
	var mediaIDs []uuid.UUID
	if err := tx.Model(&model.PostAttachment{}).Where("post_id = ?", postID).Pluck("media_id", &mediaIDs).Error; err != nil {
		return fmt.Errorf("list attachments of post %s: %w", postID, err)
	}
	if err := tx.Delete(&model.Post{}, "id = ?", postID).Error; err != nil {
		return fmt.Errorf("delete post %s: %w", postID, err)
	}
	if err := media.Delete(tx, mediaIDs...); err != nil {
		return err
	}
	if err := push.CancelForItem(tx, postID); err != nil {
		return err
	}
	return publishUpdate(tx, postID)
}

// PublishTranscodeResult is a media.TranscodeListener that refreshes the post of mediaID, if any.
func PublishTranscodeResult(tx *gorm.DB, mediaID uuid.UUID) error {
	var attachments []model.PostAttachment
	if err := tx.Find(&attachments, "media_id = ?", mediaID).Error; err != nil {
		return fmt.Errorf("find post of media file %s: %w", mediaID, err)
	}
	if len(attachments) == 0 {
		return nil
	}
	return publishUpdate(tx, attachments[0].PostID)
}

func publishUpdate(tx *gorm.DB, postID uuid.UUID) error {
	return realtime.PublishToClub(tx, realtime.PostUpdate, realtime.Payload{"id": postID})
}
