package apitest

import (
	"time"

	"github.com/google/uuid"

	"splitline/server/api"
	"splitline/server/internal/model"
)

// AddSignupSlot inserts a meet that starts in one day, after each of edits, with one open slot.
func (c *Club) AddSignupSlot(edits ...func(*model.Event)) model.SignupSlot {
	event := c.AddEvent(api.EventKindMeet, time.Now().AddDate(0, 0, 1), edits...)
	slot := model.SignupSlot{ID: uuid.New(), EventID: event.ID, Label: "Tent setup"}
	c.Insert(&slot)
	return slot
}
