package model

import (
	"time"

	"github.com/google/uuid"

	"splitline/server/api"
)

// Event is a row of events: a meet or a practice.
type Event struct {
	ID            uuid.UUID
	Kind          api.EventKind
	Title         string
	StartsAt      time.Time
	EndsAt        time.Time
	Location      string
	MilesFromHome *float64
	SeriesID      *uuid.UUID
	IsCancelled   bool
	IsHidden      bool
	Version
}

// GetID returns e.ID.
func (e Event) GetID() uuid.UUID { return e.ID }

// ToAPI returns the API representation of e.
func (e Event) ToAPI() api.Event {
	return api.Event{
		ID:            e.ID,
		Kind:          e.Kind,
		Title:         e.Title,
		StartsAt:      e.StartsAt.UTC(),
		EndsAt:        e.EndsAt.UTC(),
		Location:      e.Location,
		MilesFromHome: e.MilesFromHome,
		SeriesID:      e.SeriesID,
		IsCancelled:   e.IsCancelled,
		IsHidden:      e.IsHidden,
		ChangedAt:     e.ChangedAt.UTC(),
	}
}
