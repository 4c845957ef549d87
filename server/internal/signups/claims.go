package signups

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"splitline/server/internal/access"
	"splitline/server/internal/apperror"
	"splitline/server/internal/model"
)

var (
	errSlotTaken    = apperror.New(apperror.Conflict, "slot_taken", "another member holds the slot")
	errSignupClosed = apperror.New(apperror.Conflict, "signup_closed", "the event has ended, or is cancelled or deleted")
)

// Claim gives the slot with slotID to userID, who is viewer or a linked child.
func Claim(tx *gorm.DB, viewer access.Viewer, slotID, userID uuid.UUID, now time.Time) (model.SignupSlot, error) {
	if !viewer.CanActFor(userID) {
		return model.SignupSlot{}, access.ErrDenied
	}
	// The lock makes a concurrent deletion of the child's data wait, so that it finds this claim.
	activeUsers := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthShare}).Where("archived_at IS NULL")
	if _, err := access.GetByID[model.User](activeUsers, userID); err != nil {
		return model.SignupSlot{}, err
	}
	slot, err := lockSlot(tx, slotID)
	if err != nil || isHeldBy(slot, userID) {
		return slot, err
	}
	event, err := access.GetByID[model.Event](tx, slot.EventID)
	switch {
	case err != nil:
		return slot, err
	case slot.UserID != nil:
		return slot, errSlotTaken
	case event.IsCancelled || event.IsHidden || !event.EndsAt.After(now):
		return slot, errSignupClosed
	}
	return setHolder(tx, slot, &userID)
}

// Release opens the slot with slotID if userID holds it, so a repeated request cannot remove a
// later claim. Staff may release any member's claim.
func Release(tx *gorm.DB, viewer access.Viewer, slotID, userID uuid.UUID) (model.SignupSlot, error) {
	if !viewer.IsStaff() && !viewer.CanActFor(userID) {
		return model.SignupSlot{}, access.ErrDenied
	}
	slot, err := lockSlot(tx, slotID)
	if err != nil || !isHeldBy(slot, userID) {
		return slot, err
	}
	return setHolder(tx, slot, nil)
}

func lockSlot(tx *gorm.DB, slotID uuid.UUID) (model.SignupSlot, error) {
	return access.GetByID[model.SignupSlot](tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), slotID)
}

func isHeldBy(slot model.SignupSlot, userID uuid.UUID) bool {
	return slot.UserID != nil && *slot.UserID == userID
}

func setHolder(tx *gorm.DB, slot model.SignupSlot, userID *uuid.UUID) (model.SignupSlot, error) {
	slot.UserID = userID
	if err := tx.Select("user_id").Updates(&slot).Error; err != nil {
		return slot, fmt.Errorf("set holder of slot %s: %w", slot.ID, err)
	}
	return slot, publishUpdate(tx, slot.EventID)
}
