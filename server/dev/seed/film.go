package seed

import (
	"cmp"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/club"
	"splitline/server/internal/composite"
	"splitline/server/internal/model"
)

const (
	annotationWhite  = "#FFFFFF"
	annotationYellow = "#FFD84D"
)

// insertClips adds a practice clip and a shared meet clip of seeded.Athlete, and a render of both to retry.
func insertClips(tx *gorm.DB, seeded *Club) error {
	if err := club.SetRenderSlots(tx, cmp.Or(seeded.Options.RenderSlots, seeded.RenderSlots)); err != nil {
		return err
	}
	practiceStart := seeded.PastPractices[len(seeded.PastPractices)/2].StartsAt
	meetStart := seeded.PastMeets[len(seeded.PastMeets)-1].StartsAt
	practiceClip, err := seeded.insertClip(tx, "sprint-practice-30fps.mp4", "Practice stride", practiceStart, []model.Annotation{
		{AtMs: 200, Shape: api.AnnotationShapeLine, Color: annotationWhite, Points: []api.FramePoint{{X: 0.42, Y: 0.68}, {X: 0.46, Y: 0.34}}},
		{AtMs: 200, Shape: api.AnnotationShapeText, Color: annotationWhite, Points: []api.FramePoint{{X: 0.6, Y: 0.28}}, Text: new("Up too early")},
	})
	if err != nil {
		return err
	}
	meetClip, err := seeded.insertClip(tx, "sprint-meet-60fps.mp4", "Race stride", meetStart, []model.Annotation{
		{Shape: api.AnnotationShapeArrow, Color: annotationYellow, Points: []api.FramePoint{{X: 0.19, Y: 0.86}, {X: 0.6, Y: 0.35}}},
		{Shape: api.AnnotationShapeText, Color: annotationYellow, Points: []api.FramePoint{{X: 0.62, Y: 0.28}}, Text: new("Hold this line")},
		{AtMs: 1400, Shape: api.AnnotationShapeCircle, Color: annotationYellow, Points: []api.FramePoint{{X: 0.67, Y: 0.68}, {X: 0.77, Y: 0.68}}},
	})
	if err != nil {
		return err
	}
	share := model.ClipShare{ID: uuid.New(), ClipID: meetClip.ID, AthleteID: seeded.Athlete.ID, CreatedAt: seeded.Today.Add(-5 * time.Hour)}
	return insertRows(tx, &share, new(seeded.newInterruptedRender(practiceClip, meetClip)))
}

func (c *Club) newInterruptedRender(clipA, clipB model.Clip) model.RenderJob {
	job := model.RenderJob{
		ID: uuid.New(), RequesterID: c.Coach.ID, ClipAID: clipA.ID, ClipBID: clipB.ID, OffsetMs: -200, Layout: api.CompositeLayoutSideBySide,
		State: api.RenderStateFailed, FailureCode: new(api.RenderFailureInterrupted), CreatedAt: c.Today.Add(-4 * time.Hour),
	}
	for index, clip := range []model.Clip{clipA, clipB} {
		job.Panes[index] = model.RenderPane{Alignment: composite.DefaultAlignment, Annotations: clip.ToAPI().Annotations}
	}
	return job
}

func (c *Club) insertClip(tx *gorm.DB, fileName, title string, createdAt time.Time, annotations []model.Annotation) (model.Clip, error) {
	file, err := c.insertDemoMedia(tx, fileName)
	if err != nil {
		return model.Clip{}, err
	}
	clip := model.Clip{ID: uuid.New(), OwnerID: c.Coach.ID, AthleteID: &c.Athlete.ID, MediaID: file.ID, Title: title, CreatedAt: createdAt}
	for index := range annotations {
		annotations[index].ID, annotations[index].ClipID = uuid.New(), clip.ID
		annotations[index].CreatedAt = createdAt.Add(time.Duration(index) * time.Minute)
	}
	err = insertRows(tx, &clip, annotations)
	clip.Annotations = annotations
	return clip, err
}
