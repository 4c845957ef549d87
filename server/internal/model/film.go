package model

import (
	"time"

	"github.com/google/uuid"

	"splitline/server/api"
)

// Clip is a row of clips: a video in the Film Room.
type Clip struct {
	ID          uuid.UUID
	OwnerID     uuid.UUID
	AthleteID   *uuid.UUID
	MediaID     uuid.UUID
	Title       string
	IsComposite bool
	CreatedAt   time.Time

	Media       MediaFile         `gorm:"->"`
	Annotations []Annotation      `gorm:"->"`
	Shares      []ClipShare       `gorm:"->"`
	Sources     []CompositeSource `gorm:"->;foreignKey:CompositeID"`
}

// ToAPI returns c with the shares that are loaded in c.Shares.
func (c Clip) ToAPI() api.Clip {
	clip := api.Clip{
		ID: c.ID, OwnerID: c.OwnerID, AthleteID: c.AthleteID, Title: c.Title, IsComposite: c.IsComposite, CreatedAt: c.CreatedAt,
		Media: c.Media.ToAPI(), Annotations: ConvertRows(c.Annotations, Annotation.ToAPI), SharedWith: []uuid.UUID{}, WatchedBy: []uuid.UUID{},
		SourceDates: ConvertRows(c.Sources, func(source CompositeSource) time.Time { return source.SourceCreatedAt }),
	}
	for _, share := range c.Shares {
		clip.SharedWith = append(clip.SharedWith, share.AthleteID)
		if share.ReadAt != nil {
			clip.WatchedBy = append(clip.WatchedBy, share.AthleteID)
		}
	}
	return clip
}

// ClipShare is a row of clip_shares: one clip in one athlete's Locker.
type ClipShare struct {
	ID        uuid.UUID
	ClipID    uuid.UUID
	AthleteID uuid.UUID
	CreatedAt time.Time
	ReadAt    *time.Time
	ReaderID  *uuid.UUID
}

// CompositeSource is a row of composite_sources: one of the two clips that a composite shows.
type CompositeSource struct {
	CompositeID     uuid.UUID
	SourceIndex     int
	SourceClipID    uuid.UUID
	SourceCreatedAt time.Time
	AthleteID       *uuid.UUID
}

// Annotation is a row of annotations: one drawing on a clip.
type Annotation struct {
	ID        uuid.UUID
	ClipID    uuid.UUID
	AtMs      int
	Shape     api.AnnotationShape
	Points    []api.FramePoint `gorm:"serializer:json"`
	Color     string
	Text      *string
	CreatedAt time.Time
}

// ToAPI returns the API representation of a.
func (a Annotation) ToAPI() api.Annotation {
	return api.Annotation{ID: a.ID, AtMs: a.AtMs, Shape: a.Shape, Points: a.Points, Color: a.Color, Text: a.Text}
}

// RenderPane is how one clip looked when a render was requested.
type RenderPane struct {
	Alignment   api.ClipAlignment `json:"alignment"`
	Annotations []api.Annotation  `json:"annotations"`
}

// RenderJob is a row of render_jobs.
type RenderJob struct {
	ID            uuid.UUID
	RequesterID   uuid.UUID
	ClipAID       uuid.UUID `gorm:"column:clip_a_id"`
	ClipBID       uuid.UUID `gorm:"column:clip_b_id"`
	OffsetMs      int
	Layout        api.CompositeLayout
	Panes         [2]RenderPane `gorm:"serializer:json"`
	State         api.RenderState
	Progress      float64
	FailureCode   *api.RenderFailure
	AttemptNumber int
	OutputClipID  *uuid.UUID
	CreatedAt     time.Time

	QueuePosition *int  `gorm:"->"`
	ClipA         Clip  `gorm:"->"`
	ClipB         Clip  `gorm:"->"`
	OutputClip    *Clip `gorm:"->"`
}
