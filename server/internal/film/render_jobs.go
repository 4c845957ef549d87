package film

import (
	"cmp"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/apperror"
	"splitline/server/internal/composite"
	"splitline/server/internal/model"
	"splitline/server/internal/paging"
)

const (
	renderJobPageSize    = 50
	maxCompositeDuration = 2 * time.Minute
)

var errClipUnreadable = apperror.New(apperror.Invalid, "clip_unreadable", "the clip's video cannot be decoded")

// CreateRenderJob queues a composite with the annotations that the clips have now, and starts it
// if a slot is free.
func CreateRenderJob(tx *gorm.DB, viewer access.Viewer, input api.RenderJobInput, now time.Time) (api.RenderJob, error) {
	if err := beginWrite(tx, viewer); err != nil {
		return api.RenderJob{}, err
	}
	job := model.RenderJob{
		ID: *cmp.Or(input.ID, new(uuid.New())), RequesterID: viewer.UserID, ClipAID: input.ClipA, ClipBID: input.ClipB,
		OffsetMs: input.OffsetMs, State: api.RenderStateQueued, CreatedAt: now,
	}
	stored, err := GetRenderJob(tx, viewer, job.ID)
	if !errors.Is(err, access.ErrDenied) {
		return stored, err
	}
	if job.ClipA, job.Panes[0], err = getRenderSource(tx, viewer, input.ClipA, input.AlignmentA); err != nil {
		return api.RenderJob{}, err
	}
	if job.ClipB, job.Panes[1], err = getRenderSource(tx, viewer, input.ClipB, input.AlignmentB); err != nil {
		return api.RenderJob{}, err
	}
	job.Layout = *cmp.Or(input.Layout, new(composite.ChooseLayout(buildSpec(job).Sources)))
	if err := validateRenderJob(job); err != nil {
		return api.RenderJob{}, err
	}
	if err := tx.Create(&job).Error; err != nil {
		return api.RenderJob{}, fmt.Errorf("insert render job %s: %w", job.ID, err)
	}
	if err := advanceQueue(tx, job.ID); err != nil {
		return api.RenderJob{}, err
	}
	return GetRenderJob(tx, viewer, job.ID)
}

func getRenderSource(tx *gorm.DB, viewer access.Viewer, clipID uuid.UUID, alignment *api.ClipAlignment) (model.Clip, model.RenderPane, error) {
	clip, err := access.GetByID[model.Clip](selectClips(tx, viewer), clipID)
	return clip, model.RenderPane{Alignment: *cmp.Or(alignment, &composite.DefaultAlignment), Annotations: clip.ToAPI().Annotations}, err
}

func validateRenderJob(job model.RenderJob) error {
	for _, clip := range []model.Clip{job.ClipA, job.ClipB} {
		if clip.Media.State == api.MediaStateFailed {
			return errClipUnreadable
		}
		if clip.IsComposite {
			return apperror.New(apperror.Invalid, "clip_is_composite", "clip %s is itself a composite", clip.ID)
		}
	}
	timeline := buildSpec(job).GetTimeline()
	if timeline.Length == 0 {
		return apperror.NewField("offsetMs", "clips_do_not_overlap", "with offsetMs %d the clips have no frame in common", job.OffsetMs)
	}
	if timeline.Duration() > maxCompositeDuration {
		return apperror.New(apperror.Invalid, "composite_too_long", "the clips overlap for %s, the limit is %s", timeline.Duration(), maxCompositeDuration)
	}
	return nil
}

// RetryRenderJob puts the failed job jobID at the end of the queue. Any other job is returned unchanged.
func RetryRenderJob(tx *gorm.DB, viewer access.Viewer, jobID uuid.UUID, now time.Time) (api.RenderJob, error) {
	job, err := getRenderJobForUpdate(tx, viewer, jobID)
	if err != nil || job.State != api.RenderStateFailed {
		return describeRenderJob(job), err
	}
	if err := validateRenderJob(job); err != nil {
		return api.RenderJob{}, err
	}
	err = tx.Exec(`
		UPDATE render_jobs SET state = 'queued', failure_code = NULL, progress = 0, attempt_number = 0, created_at = ?
		WHERE id = ?`, now, jobID).Error
	if err != nil {
		return api.RenderJob{}, fmt.Errorf("retry render job %s: %w", jobID, err)
	}
	if err := advanceQueue(tx, jobID); err != nil {
		return api.RenderJob{}, err
	}
	return GetRenderJob(tx, viewer, jobID)
}

// DeleteRenderJob cancels a queued job or dismisses a finished one, whose composite remains.
func DeleteRenderJob(tx *gorm.DB, viewer access.Viewer, jobID uuid.UUID) error {
	job, err := getRenderJobForUpdate(tx, viewer, jobID)
	if err != nil {
		return err
	}
	if job.State == api.RenderStateRunning {
		return apperror.New(apperror.Conflict, "render_running", "render job %s has already started", jobID)
	}
	if err := tx.Delete(&model.RenderJob{ID: jobID}).Error; err != nil {
		return fmt.Errorf("delete render job %s: %w", jobID, err)
	}
	return publishRenderUpdate(tx, jobID)
}

// GetRenderJob returns access.ErrDenied unless viewer may use the Film Room and jobID exists.
func GetRenderJob(tx *gorm.DB, viewer access.Viewer, jobID uuid.UUID) (api.RenderJob, error) {
	if !viewer.CanUseFilmRoom() {
		return api.RenderJob{}, access.ErrDenied
	}
	job, err := access.GetByID[model.RenderJob](selectRenderJobs(tx), jobID)
	return describeRenderJob(job), err
}

// ListRenderJobs returns one page of the club's render jobs, newest first.
func ListRenderJobs(tx *gorm.DB, viewer access.Viewer, cursor *string) (api.RenderJobList, error) {
	if !viewer.CanUseFilmRoom() {
		return api.RenderJobList{}, access.ErrDenied
	}
	page, err := paging.ListNewestFirst(selectRenderJobs(tx), cursor, renderJobPageSize,
		func(job model.RenderJob) (time.Time, uuid.UUID) { return job.CreatedAt, job.ID })
	return api.RenderJobList{Items: model.ConvertRows(page.Rows, describeRenderJob), NextCursor: page.NextCursor}, err
}

func getRenderJobForUpdate(tx *gorm.DB, viewer access.Viewer, jobID uuid.UUID) (model.RenderJob, error) {
	if err := beginWrite(tx, viewer); err != nil {
		return model.RenderJob{}, err
	}
	return access.GetByID[model.RenderJob](selectRenderJobs(tx), jobID)
}

func selectRenderJobs(tx *gorm.DB) *gorm.DB {
	return tx.Preload("ClipA.Media").Preload("ClipB.Media").Preload("OutputClip.Media").Select(`*,
		CASE WHEN state = 'queued' THEN (
			SELECT count(*) FROM render_jobs earlier
			WHERE earlier.state = 'queued' AND (earlier.created_at, earlier.id) <= (render_jobs.created_at, render_jobs.id)
		) END AS queue_position`)
}

func describeRenderJob(job model.RenderJob) api.RenderJob {
	details := getCompositeDetails(job)
	description := api.RenderJob{
		ID: job.ID, ClipA: job.ClipAID, ClipB: job.ClipBID, OffsetMs: job.OffsetMs, Title: details.Title, AthleteID: details.AthleteID,
		State: job.State, Progress: job.Progress, QueuePosition: job.QueuePosition, FailureCode: job.FailureCode,
		OutputClipID: job.OutputClipID, CreatedAt: job.CreatedAt,
	}
	if job.OutputClip != nil {
		description.OutputDurationMs = &job.OutputClip.Media.DurationMs
	}
	return description
}
