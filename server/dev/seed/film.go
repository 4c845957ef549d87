package seed

import (
	"cmp"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/club"
	"splitline/server/internal/model"
)

const (
	annotationWhite  = "#FFFFFF"
	annotationYellow = "#FFD84D"
)

// insertClips adds a practice clip and a meet clip of seeded.Athlete, and shares the second.
func insertClips(tx *gorm.DB, seeded *Club) error {
	if err := club.SetRenderSlots(tx, cmp.Or(seeded.Options.RenderSlots, seeded.RenderSlots)); err != nil {
		return err
	}
	meetStart := seeded.PastMeets[len(seeded.PastMeets)-1].StartsAt
	_, err := seeded.insertClip(tx, "sprint-practice-30fps.mp4", "Practice stride", meetStart.AddDate(0, 0, -23), []model.Annotation{
		{AtMs: 200, Shape: api.AnnotationShapeLine, Color: annotationWhite, Points: []api.FramePoint{{X: 0.42, Y: 0.68}, {X: 0.46, Y: 0.34}}},
		{AtMs: 200, Shape: api.AnnotationShapeText, Color: annotationWhite, Points: []api.FramePoint{{X: 0.6, Y: 0.28}}, Text: new("Up too early")},
	})
	if err != nil {
		return err
	}
	meetClipID, err := seeded.insertClip(tx, "sprint-meet-60fps.mp4", "Race stride", meetStart, []model.Annotation{
		{Shape: api.AnnotationShapeArrow, Color: annotationYellow, Points: []api.FramePoint{{X: 0.19, Y: 0.86}, {X: 0.6, Y: 0.35}}},
		{Shape: api.AnnotationShapeText, Color: annotationYellow, Points: []api.FramePoint{{X: 0.62, Y: 0.28}}, Text: new("Hold this line")},
		{AtMs: 1400, Shape: api.AnnotationShapeCircle, Color: annotationYellow, Points: []api.FramePoint{{X: 0.67, Y: 0.68}, {X: 0.77, Y: 0.68}}},
	})
	if err != nil {
		return err
	}
	return tx.Create(&model.ClipShare{ID: uuid.New(), ClipID: meetClipID, AthleteID: seeded.Athlete.ID, CreatedAt: seeded.Today.Add(-5 * time.Hour)}).Error
}

func (c *Club) insertClip(tx *gorm.DB, fileName, title string, createdAt time.Time, annotations []model.Annotation) (uuid.UUID, error) {
	file, err := c.insertDemoMedia(tx, fileName)
	if err != nil {
		return uuid.Nil, err
	}
	clip := model.Clip{ID: uuid.New(), OwnerID: c.Coach.ID, AthleteID: &c.Athlete.ID, MediaID: file.ID, Title: title, CreatedAt: createdAt}
	for index := range annotations {
		annotations[index].ID, annotations[index].ClipID = uuid.New(), clip.ID
		annotations[index].CreatedAt = createdAt.Add(time.Duration(index) * time.Minute)
	}
	return clip.ID, insertRows(tx, &clip, annotations)
}
