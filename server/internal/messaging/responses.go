package messaging

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"splitline/server/internal/access"
	"splitline/server/internal/apperror"
	"splitline/server/internal/model"
	"splitline/server/internal/realtime"
)

var errPollClosed = apperror.New(apperror.Conflict, "poll_closed", "the poll is closed")

// MarkRead records that viewer opened a message of athleteID. An earlier receipt stays.
func MarkRead(tx *gorm.DB, viewer access.Viewer, messageID, athleteID uuid.UUID, now time.Time) error {
	if _, err := getFamilyMessage(tx, viewer, messageID, athleteID); err != nil {
		return err
	}
	return insertReceipt(tx, model.ReadReceipt{MessageID: messageID, AthleteID: athleteID, ActorID: viewer.UserID, ReadAt: now})
}

// CastVote sets the vote of athleteID, and marks the poll's message read.
func CastVote(tx *gorm.DB, viewer access.Viewer, pollID, athleteID uuid.UUID, optionIndex int, getNow func() time.Time) error {
	poll, err := access.GetByID[model.Poll](tx.Clauses(shareLock), pollID)
	if err != nil {
		return err
	}
	// The time is read after the lock, so a vote that waited for ClosePoll is later than closes_at.
	now := getNow()
	message, err := getFamilyMessage(tx, viewer, poll.MessageID, athleteID)
	switch {
	case err != nil:
		return err
	case poll.IsClosedAt(now):
		return errPollClosed
	case optionIndex >= len(poll.Options):
		return apperror.NewField("optionIndex", "out_of_range", "optionIndex is %d, and the poll has %d options", optionIndex, len(poll.Options))
	}
	err = tx.Clauses(clause.OnConflict{
		OnConstraint: "votes_pkey",
		DoUpdates:    clause.AssignmentColumns([]string{"actor_id", "option_index", "voted_at"}),
	}).Create(&model.Vote{PollID: pollID, AthleteID: athleteID, ActorID: viewer.UserID, OptionIndex: optionIndex, VotedAt: now}).Error
	if err != nil {
		return fmt.Errorf("save vote in poll %s: %w", pollID, err)
	}
	if err := insertReceipt(tx, model.ReadReceipt{MessageID: message.ID, AthleteID: athleteID, ActorID: viewer.UserID, ReadAt: now}); err != nil {
		return err
	}
	// Other families are left out, or each vote in a club poll would make every open app refetch.
	return publishAboutAthlete(tx, realtime.PollVote, message.ID, athleteID)
}

// ClosePoll closes pollID at now, unless it is closed already. Only staff may call it.
func ClosePoll(tx *gorm.DB, viewer access.Viewer, pollID uuid.UUID, now time.Time) error {
	if !viewer.IsStaff() {
		return access.ErrDenied
	}
	poll, err := access.GetByID[model.Poll](tx.Clauses(updateLock), pollID)
	if err != nil || poll.IsClosedAt(now) {
		return err
	}
	if err := tx.Model(&poll).Update("closes_at", now).Error; err != nil {
		return fmt.Errorf("close poll %s: %w", pollID, err)
	}
	message, err := access.GetByID[model.Message](tx, poll.MessageID)
	if err != nil {
		return err
	}
	return publishToReaders(tx, realtime.MessageUpdate, message)
}

// getFamilyMessage returns a message of athleteID, for whom viewer must be allowed to act. It locks
// the athlete's row, so a concurrent deletion of the child's data cannot miss the new rows.
func getFamilyMessage(tx *gorm.DB, viewer access.Viewer, messageID, athleteID uuid.UUID) (model.Message, error) {
	if !viewer.CanActFor(athleteID) {
		return model.Message{}, access.ErrDenied
	}
	if _, err := access.GetByID[model.User](tx.Clauses(shareLock), athleteID); err != nil {
		return model.Message{}, err
	}
	return access.GetByID[model.Message](filterLocker(tx, athleteID), messageID)
}

func insertReceipt(tx *gorm.DB, receipt model.ReadReceipt) error {
	insertion := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&receipt)
	if insertion.Error != nil {
		return fmt.Errorf("save receipt of message %s: %w", receipt.MessageID, insertion.Error)
	}
	if insertion.RowsAffected == 0 {
		return nil
	}
	return publishAboutAthlete(tx, realtime.ReadReceipt, receipt.MessageID, receipt.AthleteID)
}
