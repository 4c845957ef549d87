package model

import (
	"time"

	"github.com/google/uuid"

	"splitline/server/api"
)

// MediaFile is a row of media_files: one photo or video, whose ID is its storage key.
type MediaFile struct {
	ID         uuid.UUID
	UploaderID uuid.UUID
	Kind       api.MediaKind
	State      api.MediaState
	IsAttached bool
	Width      int
	Height     int
	DurationMs int
	FrameRate  int
	FrameCount int
	CreatedAt  time.Time
}

// ToAPI returns the API representation of f.
func (f MediaFile) ToAPI() api.Media {
	return api.Media{
		StorageKey: f.ID,
		Kind:       f.Kind,
		State:      f.State,
		Width:      f.Width,
		Height:     f.Height,
		DurationMs: f.DurationMs,
		FrameRate:  f.FrameRate,
		FrameCount: f.FrameCount,
	}
}
