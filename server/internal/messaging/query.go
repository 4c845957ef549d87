package messaging

import (
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/model"
	"splitline/server/internal/paging"
)

const pageSize = 30

var (
	shareLock  = clause.Locking{Strength: clause.LockingStrengthShare}
	updateLock = clause.Locking{Strength: "NO KEY UPDATE"}
)

var conditionByFilter = map[api.MessageFilter]string{
	api.MessageFilterAll:    "true",
	api.MessageFilterClub:   "recipient_id IS NULL",
	api.MessageFilterDirect: "recipient_id IS NOT NULL",
	api.MessageFilterPolls:  "id IN (SELECT message_id FROM polls)",
}

// ListMessages returns one page of the club's messages. Only staff may call it.
func ListMessages(tx *gorm.DB, viewer access.Viewer, params api.ListMessagesParams, now time.Time) (api.MessagePage, error) {
	if !viewer.IsStaff() {
		return api.MessagePage{}, access.ErrDenied
	}
	query := tx
	if params.Filter != nil {
		query = query.Where(conditionByFilter[*params.Filter])
	}
	if params.Search != nil {
		for word := range strings.FieldsSeq(*params.Search) {
			query = query.Where(`strpos(
				fold_text(concat_ws(' ', body, (SELECT name FROM users WHERE users.id = recipient_id))), fold_text(?)) > 0`, word)
		}
	}
	page, err := listMessagePage(query, params.Cursor)
	if err != nil {
		return api.MessagePage{}, err
	}
	items, err := summarizeMessages(tx, page.Rows, now)
	return api.MessagePage{Items: items, NextCursor: page.NextCursor}, err
}

// GetMessageDetail returns a message with each recipient's receipt and vote. Only staff may call it.
func GetMessageDetail(tx *gorm.DB, viewer access.Viewer, messageID uuid.UUID, now time.Time) (api.MessageDetail, error) {
	if !viewer.IsStaff() {
		return api.MessageDetail{}, access.ErrDenied
	}
	message, err := access.GetByID[model.Message](tx, messageID)
	if err != nil {
		return api.MessageDetail{}, err
	}
	summary, err := summarizeMessage(tx, message, now)
	if err != nil {
		return api.MessageDetail{}, err
	}
	recipients, err := listRecipients(tx, messageID)
	return api.MessageDetail{Message: summary, Recipients: recipients, RemindedAt: message.RemindedAt}, err
}

func listMessagePage(query *gorm.DB, cursor *string) (paging.Page[model.Message], error) {
	return paging.ListNewestFirst(query, cursor, pageSize, func(message model.Message) (time.Time, uuid.UUID) {
		return message.CreatedAt, message.ID
	})
}
