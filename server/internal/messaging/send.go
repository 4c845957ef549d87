// Package messaging holds the messages and polls that staff send, and the athletes' Lockers with
// their votes and read receipts.
package messaging

import (
	"fmt"
	"reflect"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/apperror"
	"splitline/server/internal/model"
	"splitline/server/internal/realtime"
	"splitline/server/internal/textutil"
)

const maxPollDuration = 366 * 24 * time.Hour

var errAlreadySent = apperror.New(apperror.Conflict, "message_already_sent", "a message with this id and other content exists")

// SendMessage stores input and notifies its recipients. A repeated input returns the stored message.
func SendMessage(tx *gorm.DB, viewer access.Viewer, input api.MessageInput, now time.Time) (api.Message, error) {
	if !viewer.IsStaff() {
		return api.Message{}, access.ErrDenied
	}
	if err := normalizeInput(&input); err != nil {
		return api.Message{}, err
	}
	if err := checkRecipient(tx, input.RecipientID); err != nil {
		return api.Message{}, err
	}
	message := model.Message{ID: input.ID, AuthorID: viewer.UserID, RecipientID: input.RecipientID, Body: input.Body, CreatedAt: now}
	insertion := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&message)
	if insertion.Error != nil {
		return api.Message{}, fmt.Errorf("create message %s: %w", input.ID, insertion.Error)
	}
	if insertion.RowsAffected == 0 {
		return getRepeatedMessage(tx, viewer, input, now)
	}
	if input.Poll != nil {
		if err := createPoll(tx, message.ID, *input.Poll, now); err != nil {
			return api.Message{}, err
		}
	}
	if err := publishToReaders(tx, realtime.MessageNew, message); err != nil {
		return api.Message{}, err
	}
	if err := enqueueMessagePush(tx, message, input.Poll != nil); err != nil {
		return api.Message{}, err
	}
	return summarizeMessage(tx, message, now)
}

func normalizeInput(input *api.MessageInput) error {
	if input.Body = strings.TrimSpace(input.Body); input.Body == "" {
		return apperror.NewField("body", "required", "body is blank")
	}
	if input.Poll == nil {
		return nil
	}
	options := input.Poll.Options
	for index := range options {
		options[index] = textutil.NormalizeLine(options[index])
		if options[index] == "" {
			return apperror.NewField("poll", "required", "poll option %d is blank", index)
		}
		if slices.ContainsFunc(options[:index], func(earlier string) bool { return strings.EqualFold(earlier, options[index]) }) {
			return apperror.NewField("poll", "duplicate_poll_option", "poll option %d repeats an earlier option", index)
		}
	}
	return nil
}

// checkRecipient locks the athlete's row, so a concurrent deletion of the child's data cannot miss the message.
func checkRecipient(tx *gorm.DB, recipientID *uuid.UUID) error {
	if recipientID == nil {
		return nil
	}
	recipient, err := access.GetByID[model.User](tx.Clauses(shareLock), *recipientID)
	if err == nil && (recipient.Role != api.RoleAthlete || recipient.ArchivedAt != nil) {
		return apperror.NewField("recipientId", "invalid_recipient", "recipientId %s is not an active athlete", recipientID)
	}
	return err
}

func createPoll(tx *gorm.DB, messageID uuid.UUID, input api.PollInput, now time.Time) error {
	poll := model.Poll{ID: uuid.New(), MessageID: messageID, Options: input.Options, ClosesAt: input.ClosesAt}
	if poll.ClosesAt != nil && (poll.IsClosedAt(now) || !poll.IsClosedAt(now.Add(maxPollDuration))) {
		return apperror.NewField("poll", "invalid_closing_time", "poll.closesAt must be within the next 366 days")
	}
	if err := tx.Create(&poll).Error; err != nil {
		return fmt.Errorf("create poll of message %s: %w", messageID, err)
	}
	return nil
}

// getRepeatedMessage refuses a draft that was edited after an attempt whose response was lost,
// because reporting success would drop the edit.
func getRepeatedMessage(tx *gorm.DB, viewer access.Viewer, input api.MessageInput, now time.Time) (api.Message, error) {
	message, err := access.GetByID[model.Message](tx, input.ID)
	if err != nil {
		return api.Message{}, err
	}
	stored, err := summarizeMessage(tx, message, now)
	if err != nil {
		return api.Message{}, err
	}
	isSame := stored.AuthorID == viewer.UserID && stored.Body == input.Body &&
		reflect.DeepEqual(stored.RecipientID, input.RecipientID) && isSamePoll(stored.Poll, input.Poll)
	if !isSame {
		return api.Message{}, errAlreadySent
	}
	return stored, nil
}

func isSamePoll(stored *api.Poll, input *api.PollInput) bool {
	switch {
	case stored == nil || input == nil:
		return stored == nil && input == nil
	case !slices.Equal(stored.Options, input.Options):
		return false
	case stored.IsClosed:
		// ClosePoll may have replaced the closing time.
		return true
	case stored.ClosesAt == nil || input.ClosesAt == nil:
		return stored.ClosesAt == input.ClosesAt
	default:
		return stored.ClosesAt.UnixMilli() == input.ClosesAt.UnixMilli()
	}
}
