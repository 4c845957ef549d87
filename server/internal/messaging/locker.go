package messaging

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/model"
)

// answeredPollPinDuration keeps a poll in place after the vote, without pinning a poll that has
// no closing time forever.
const answeredPollPinDuration = 24 * time.Hour

// filterLocker returns a query for the messages in the Locker of athleteID.
func filterLocker(tx *gorm.DB, athleteID uuid.UUID) *gorm.DB {
	return tx.Where("id IN (SELECT message_id FROM list_message_recipients() WHERE athlete_id = ?)", athleteID)
}

// ListLockers returns the unread count of viewer and of each of viewer's children, omitting zeros.
func ListLockers(tx *gorm.DB, viewer access.Viewer) ([]api.Locker, error) {
	lockers := []api.Locker{}
	err := tx.Raw(`
		SELECT athlete_id, count(*) AS unread_count FROM list_message_recipients() mr
		WHERE athlete_id IN ? AND (
			SELECT read_at FROM read_receipts WHERE message_id = mr.message_id AND athlete_id = mr.athlete_id) IS NULL
		GROUP BY athlete_id ORDER BY athlete_id`, viewer.FamilyIDs()).Scan(&lockers).Error
	if err != nil {
		return nil, fmt.Errorf("count unread messages: %w", err)
	}
	return lockers, nil
}

// ListLockerMessages returns one page of the Locker of athleteID. The first starts with the pinned polls.
func ListLockerMessages(tx *gorm.DB, viewer access.Viewer, athleteID uuid.UUID, cursor *string, now time.Time) (api.LockerPage, error) {
	if !viewer.CanReadAthlete(athleteID) {
		return api.LockerPage{}, access.ErrDenied
	}
	if _, err := access.GetByID[model.User](tx, athleteID); err != nil {
		return api.LockerPage{}, err
	}
	var pinned []model.Message
	err := filterLocker(tx, athleteID).Order("created_at DESC").Limit(pageSize).Find(&pinned, `id IN (
		SELECT message_id FROM polls WHERE coalesce(closes_at, 'infinity') > ?
			AND coalesce((SELECT voted_at FROM votes WHERE poll_id = polls.id AND athlete_id = ?), 'infinity') > ?)`,
		now, athleteID, now.Add(-answeredPollPinDuration)).Error
	if err != nil {
		return api.LockerPage{}, fmt.Errorf("list pinned polls of athlete %s: %w", athleteID, err)
	}
	page, err := listMessagePage(filterLocker(tx, athleteID).Where("id <> ALL(?)", listMessageIDs(pinned)), cursor)
	if err != nil {
		return api.LockerPage{}, err
	}
	if cursor != nil && *cursor != "" {
		pinned = nil
	}
	items, err := buildLockerMessages(tx, athleteID, slices.Concat(pinned, page.Rows), now)
	if err != nil {
		return api.LockerPage{}, err
	}
	for index := range pinned {
		items[index].IsPinned = new(true)
	}
	return api.LockerPage{Items: items, NextCursor: page.NextCursor}, nil
}

// GetLockerMessage returns one message from the Locker of athleteID.
func GetLockerMessage(tx *gorm.DB, viewer access.Viewer, athleteID, messageID uuid.UUID, now time.Time) (api.LockerMessage, error) {
	if !viewer.CanReadAthlete(athleteID) {
		return api.LockerMessage{}, access.ErrDenied
	}
	message, err := access.GetByID[model.Message](filterLocker(tx, athleteID), messageID)
	if err != nil {
		return api.LockerMessage{}, err
	}
	items, err := buildLockerMessages(tx, athleteID, []model.Message{message}, now)
	if err != nil {
		return api.LockerMessage{}, err
	}
	return items[0], nil
}

func buildLockerMessages(tx *gorm.DB, athleteID uuid.UUID, messages []model.Message, now time.Time) ([]api.LockerMessage, error) {
	summaries, err := summarizeMessages(tx, messages, now)
	if err != nil {
		return nil, err
	}
	var states []struct {
		MessageID uuid.UUID
		api.MessageRecipient
	}
	if err := tx.Raw(recipientStatesQuery+" AND mr.athlete_id = ?", listMessageIDs(messages), athleteID).Scan(&states).Error; err != nil {
		return nil, fmt.Errorf("list receipts and votes of athlete %s: %w", athleteID, err)
	}
	recipientByMessageID := map[uuid.UUID]api.MessageRecipient{}
	for _, state := range states {
		recipientByMessageID[state.MessageID] = state.MessageRecipient
	}
	items := make([]api.LockerMessage, len(summaries))
	for index, summary := range summaries {
		items[index] = api.LockerMessage{Message: summary, Recipient: recipientByMessageID[summary.ID]}
	}
	return items, nil
}
