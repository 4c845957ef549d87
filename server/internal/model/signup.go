package model

import (
	"github.com/google/uuid"

	"splitline/server/api"
)

// SignupSlot is a row of signup_slots. UserID is nil while the slot is open.
type SignupSlot struct {
	ID        uuid.UUID
	EventID   uuid.UUID
	Label     string
	SortOrder int
	UserID    *uuid.UUID
}

// ToAPI returns the API representation of s.
func (s SignupSlot) ToAPI() api.SignupSlot {
	return api.SignupSlot{ID: s.ID, EventID: s.EventID, Label: s.Label, SortOrder: s.SortOrder, UserID: s.UserID}
}
