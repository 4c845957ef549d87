package film

import (
	"cmp"
	"fmt"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/composite"
	"splitline/server/internal/database"
	"splitline/server/internal/media"
	"splitline/server/internal/model"
)

// maxTitleLength is the maxLength of the ClipTitle schema.
const maxTitleLength = 80

// buildSpec returns the composite that job describes, without the paths of its sources.
func buildSpec(job model.RenderJob) composite.Spec {
	spec := composite.Spec{OffsetMs: job.OffsetMs, Layout: job.Layout}
	for index, file := range []model.MediaFile{job.ClipA.Media, job.ClipB.Media} {
		spec.Sources[index] = composite.Source{
			Width: file.Width, Height: file.Height, Timing: composite.Timing{FrameRate: file.FrameRate, DurationMs: file.DurationMs},
			Alignment: job.Panes[index].Alignment, Annotations: job.Panes[index].Annotations,
		}
	}
	return spec
}

// getCompositeDetails returns the title and the tag that the composite of job has or will get.
func getCompositeDetails(job model.RenderJob) api.ClipDetails {
	if job.OutputClip != nil {
		return api.ClipDetails{Title: job.OutputClip.Title, AthleteID: job.OutputClip.AthleteID}
	}
	title := job.ClipA.Title + " / " + job.ClipB.Title
	if job.ClipA.Title == job.ClipB.Title || utf8.RuneCountInString(title) > maxTitleLength {
		title = job.ClipA.Title
	}
	return api.ClipDetails{Title: title, AthleteID: cmp.Or(job.ClipA.AthleteID, job.ClipB.AthleteID)}
}

// completeRenderJob makes the unattached file mediaID the composite of job. If the athlete of a
// source has been erased, it deletes the file and fails the job instead.
func completeRenderJob(tx *gorm.DB, job model.RenderJob, mediaID uuid.UUID, now time.Time) error {
	var isAthleteErased bool
	err := tx.Raw(`SELECT EXISTS (SELECT FROM clips JOIN users ON users.id = `+subjectAthleteSQL+`
		WHERE clips.id = ANY(?) AND users.erased_at IS NOT NULL)`, database.UUIDArray{job.ClipAID, job.ClipBID}).Scan(&isAthleteErased).Error
	if err != nil {
		return fmt.Errorf("check the athletes of render job %s: %w", job.ID, err)
	}
	if isAthleteErased {
		if err := media.Delete(tx, mediaID); err != nil {
			return err
		}
		return failRenderJob(tx, job.ID, api.RenderFailureAthleteDeleted)
	}

	if _, err := media.Attach(tx, job.RequesterID, mediaID); err != nil {
		return err
	}
	clipID, err := insertComposite(tx, job, mediaID, now)
	if err != nil {
		return fmt.Errorf("insert the composite of render job %s: %w", job.ID, err)
	}
	return finishRenderJob(tx, model.RenderJob{ID: job.ID, State: api.RenderStateDone, Progress: 1, OutputClipID: &clipID})
}

func insertComposite(tx *gorm.DB, job model.RenderJob, mediaID uuid.UUID, now time.Time) (uuid.UUID, error) {
	details := getCompositeDetails(job)
	clip := model.Clip{
		ID: uuid.New(), OwnerID: job.RequesterID, AthleteID: details.AthleteID, MediaID: mediaID, Title: details.Title,
		IsComposite: true, CreatedAt: now,
	}
	if err := tx.Create(&clip).Error; err != nil {
		return uuid.Nil, err
	}
	var sources []model.CompositeSource
	for index, source := range []model.Clip{job.ClipA, job.ClipB} {
		sources = append(sources, model.CompositeSource{CompositeID: clip.ID, SourceIndex: index, SourceClipID: source.ID, SourceCreatedAt: source.CreatedAt})
	}
	return clip.ID, tx.Create(sources).Error
}

func failRenderJob(tx *gorm.DB, jobID uuid.UUID, failure api.RenderFailure) error {
	return finishRenderJob(tx, model.RenderJob{ID: jobID, State: api.RenderStateFailed, FailureCode: &failure})
}

// finishRenderJob saves the non-zero fields of result and gives its slot to the next job.
func finishRenderJob(tx *gorm.DB, result model.RenderJob) error {
	if err := tx.Updates(&result).Error; err != nil {
		return fmt.Errorf("finish render job %s: %w", result.ID, err)
	}
	return advanceQueue(tx, result.ID)
}
