// Package signups manages the sign-up sheets of events: staff edit the slots, members claim them.
package signups

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/apperror"
	"splitline/server/internal/model"
	"splitline/server/internal/paging"
	"splitline/server/internal/realtime"
	"splitline/server/internal/textutil"
)

const (
	maxSlotsPerEvent = 50
	// upcomingMargin keeps an event in ListUpcoming for a phone whose clock is behind.
	upcomingMargin = 24 * time.Hour
)

// ListUpcoming returns one page of the slots of the events that end after now minus upcomingMargin.
func ListUpcoming(tx *gorm.DB, cursor *string, now time.Time) (paging.Page[model.SignupSlot], error) {
	query := tx.Where("event_id IN (SELECT id FROM events WHERE ends_at > ?)", now.Add(-upcomingMargin))
	return paging.ListByID(query, cursor, func(slot model.SignupSlot) uuid.UUID { return slot.ID })
}

// ListForEvent returns the slots of the event with eventID, in their order.
func ListForEvent(tx *gorm.DB, eventID uuid.UUID) ([]model.SignupSlot, error) {
	if _, err := access.GetByID[model.Event](tx, eventID); err != nil {
		return nil, err
	}
	return listSlots(tx, eventID)
}

func listSlots(tx *gorm.DB, eventID uuid.UUID) ([]model.SignupSlot, error) {
	var slots []model.SignupSlot
	if err := tx.Order("sort_order").Find(&slots, "event_id = ?", eventID).Error; err != nil {
		return nil, fmt.Errorf("list slots of event %s: %w", eventID, err)
	}
	return slots, nil
}

// EditSlots applies edits to the event with eventID and returns its slots. It never writes a claim.
func EditSlots(tx *gorm.DB, viewer access.Viewer, eventID uuid.UUID, edits api.SignupSlotEdits) ([]model.SignupSlot, error) {
	if !viewer.IsStaff() {
		return nil, access.ErrDenied
	}
	// The row lock serializes edits of one sheet.
	if _, err := access.GetByID[model.Event](tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), eventID); err != nil {
		return nil, err
	}
	if err := tx.Delete(&model.SignupSlot{}, "event_id = ? AND id IN ?", eventID, edits.RemovedSlotIds).Error; err != nil {
		return nil, fmt.Errorf("delete slots of event %s: %w", eventID, err)
	}
	if err := publishUpdate(tx, eventID); err != nil {
		return nil, err
	}
	slots, err := listSlots(tx, eventID)
	if err != nil || len(edits.SavedSlots) == 0 {
		return slots, err
	}
	if slots, err = mergeSlots(slots, eventID, edits.SavedSlots); err != nil {
		return nil, err
	}
	return slots, upsertSlots(tx, slots)
}

// mergeSlots renames the slots that inputs name and appends the other inputs.
func mergeSlots(slots []model.SignupSlot, eventID uuid.UUID, inputs []api.SignupSlotInput) ([]model.SignupSlot, error) {
	for inputIndex, input := range inputs {
		label := textutil.NormalizeLine(input.Label)
		if label == "" {
			return nil, apperror.NewField("savedSlots", "required", "savedSlots[%d].label is empty", inputIndex)
		}
		if index := slices.IndexFunc(slots, func(slot model.SignupSlot) bool { return slot.ID == input.ID }); index >= 0 {
			slots[index].Label = label
			continue
		}
		slot := model.SignupSlot{ID: input.ID, EventID: eventID, Label: label}
		if len(slots) > 0 {
			slot.SortOrder = slots[len(slots)-1].SortOrder + 1
		}
		slots = append(slots, slot)
	}
	if len(slots) > maxSlotsPerEvent {
		return nil, apperror.NewField("savedSlots", "too_many_slots", "the event would have %d slots, the limit is %d", len(slots), maxSlotsPerEvent)
	}
	return slots, nil
}

func upsertSlots(tx *gorm.DB, slots []model.SignupSlot) error {
	result := tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "club_id"}, {Name: "id"}},
		DoUpdates: clause.AssignmentColumns([]string{"label"}),
		Where:     clause.Where{Exprs: []clause.Expression{gorm.Expr("signup_slots.event_id = excluded.event_id")}},
	}).Create(slots)
	if result.Error != nil {
		return fmt.Errorf("upsert slots: %w", result.Error)
	}
	if int(result.RowsAffected) < len(slots) {
		return apperror.NewField("savedSlots", "invalid_value", "an id in savedSlots belongs to a slot of another event")
	}
	return nil
}

// publishUpdate prompts every connected member to reload the sheet once tx commits.
func publishUpdate(tx *gorm.DB, eventID uuid.UUID) error {
	return realtime.PublishToClub(tx, realtime.SignupUpdate, realtime.Payload{"id": eventID})
}
