package timeline

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/model"
)

// AddReaction adds viewer's emoji to postID, unless it is there.
func AddReaction(tx *gorm.DB, viewer access.Viewer, postID uuid.UUID, emoji api.ReactionEmoji) error {
	if _, err := lockParent[model.Post](tx, postID); err != nil {
		return err
	}
	isInserted, err := insertIfAbsent(tx, &model.Reaction{PostID: postID, UserID: viewer.UserID, Emoji: emoji})
	if err != nil || !isInserted {
		return err
	}
	return publishUpdate(tx, postID)
}

// DeleteReaction removes viewer's emoji from postID, if it is there.
func DeleteReaction(tx *gorm.DB, viewer access.Viewer, postID uuid.UUID, emoji api.ReactionEmoji) error {
	if _, err := access.GetByID[model.Post](tx, postID); err != nil {
		return err
	}
	if err := tx.Delete(&model.Reaction{}, "post_id = ? AND user_id = ? AND emoji = ?", postID, viewer.UserID, emoji).Error; err != nil {
		return fmt.Errorf("delete reaction to post %s: %w", postID, err)
	}
	return publishUpdate(tx, postID)
}
