package film

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"path/filepath"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/composite"
	"splitline/server/internal/database"
	"splitline/server/internal/ffmpeg"
	"splitline/server/internal/jobs"
	"splitline/server/internal/media"
	"splitline/server/internal/model"
	"splitline/server/internal/objectstore"
)

const (
	// maxAttemptCount keeps a job that kills its worker from holding a slot forever.
	maxAttemptCount = 5
	minProgressStep = 0.04
)

var errAttemptSuperseded = errors.New("the render job was deleted, has finished or has a later attempt")

// runRenderJob makes one attempt at a running job. After a returned error or a killed worker, the
// outbox delivers the job again.
func (s Service) runRenderJob(ctx context.Context, delivery jobs.Job, payload renderPayload) error {
	job, err := database.RunInClubTx(ctx, s.DB, delivery.ClubID, func(tx *gorm.DB) (model.RenderJob, error) {
		return beginAttempt(tx, payload.RenderJobID)
	})
	if err == nil {
		err = s.runAttempt(ctx, delivery.ClubID, job)
	}
	if errors.Is(err, errAttemptSuperseded) {
		return nil
	}
	return err
}

func beginAttempt(tx *gorm.DB, jobID uuid.UUID) (model.RenderJob, error) {
	var attemptNumber int
	err := tx.Raw("UPDATE render_jobs SET attempt_number = attempt_number + 1, progress = 0 WHERE id = ? AND state = 'running' RETURNING attempt_number",
		jobID).Scan(&attemptNumber).Error
	if err != nil {
		return model.RenderJob{}, fmt.Errorf("begin an attempt of render job %s: %w", jobID, err)
	}
	return getRunningJob(tx, jobID, attemptNumber)
}

func getRunningJob(tx *gorm.DB, jobID uuid.UUID, attemptNumber int) (job model.RenderJob, err error) {
	err = selectRenderJobs(tx).Take(&job, "id = ? AND state = 'running' AND attempt_number = ?", jobID, attemptNumber).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		err = errAttemptSuperseded
	}
	return job, err
}

func (s Service) runAttempt(ctx context.Context, clubID uuid.UUID, job model.RenderJob) error {
	if job.AttemptNumber > maxAttemptCount {
		return s.failAttempt(ctx, clubID, job, api.RenderFailureInterrupted)
	}
	file, err := media.RunInTemporaryDirectory(func(directory string) (model.MediaFile, error) {
		return s.renderComposite(ctx, clubID, job, directory)
	})
	// A clip whose transcode failed has no rendition.
	if errors.Is(err, ffmpeg.ErrInvalidInput) || errors.Is(err, objectstore.ErrNotFound) {
		slog.WarnContext(ctx, "render failed", "render_job_id", job.ID, "error", err)
		return s.failAttempt(ctx, clubID, job, api.RenderFailureClipUnreadable)
	}
	if errors.Is(err, objectstore.ErrUnavailable) {
		return errors.Join(err, s.revertAttempt(ctx, clubID, job))
	}
	if err != nil {
		return err
	}

	// The file is stored, so a shutdown must not prevent it from being attached or deleted.
	ctx = context.WithoutCancel(ctx)
	err = s.updateAttempt(ctx, clubID, job, func(tx *gorm.DB, current model.RenderJob) error {
		return completeRenderJob(tx, current, file.ID, s.Now())
	})
	if errors.Is(err, errAttemptSuperseded) {
		return database.ExecInClubTx(ctx, s.DB, clubID, func(tx *gorm.DB) error { return media.Delete(tx, file.ID) })
	}
	return err
}

// renderComposite returns the composite of job as an unattached media file. directory holds its
// intermediate files.
func (s Service) renderComposite(ctx context.Context, clubID uuid.UUID, job model.RenderJob, directory string) (model.MediaFile, error) {
	spec := buildSpec(job)
	for index, clip := range []model.Clip{job.ClipA, job.ClipB} {
		spec.Sources[index].Path = filepath.Join(directory, fmt.Sprintf("source-%d.mp4", index))
		if err := s.Media.Download(ctx, clubID, clip.MediaID, spec.Sources[index].Path); err != nil {
			return model.MediaFile{}, err
		}
	}

	outputPath := filepath.Join(directory, "composite.mp4")
	renderCtx, cancelRender := context.WithCancelCause(ctx)
	defer cancelRender(nil)
	savedProgress := 0.0
	err := composite.Render(renderCtx, spec, outputPath, func(progress float64) {
		if progress < savedProgress+minProgressStep {
			return
		}
		savedProgress = progress
		if err := s.saveProgress(ctx, clubID, job, progress); err != nil {
			cancelRender(err)
		}
	})
	if err := errors.Join(err, context.Cause(renderCtx)); err != nil {
		return model.MediaFile{}, err
	}
	return s.Media.StoreRenderedVideo(ctx, clubID, job.RequesterID, outputPath)
}

func (s Service) saveProgress(ctx context.Context, clubID uuid.UUID, job model.RenderJob, progress float64) error {
	return s.updateAttempt(ctx, clubID, job, func(tx *gorm.DB, _ model.RenderJob) error {
		if err := tx.Updates(&model.RenderJob{ID: job.ID, Progress: progress}).Error; err != nil {
			return fmt.Errorf("save the progress of render job %s: %w", job.ID, err)
		}
		return publishRenderUpdate(tx, job.ID)
	})
}

func (s Service) failAttempt(ctx context.Context, clubID uuid.UUID, job model.RenderJob, failure api.RenderFailure) error {
	return s.updateAttempt(ctx, clubID, job, func(tx *gorm.DB, _ model.RenderJob) error { return failRenderJob(tx, job.ID, failure) })
}

// revertAttempt keeps the attempt of job from counting toward maxAttemptCount.
func (s Service) revertAttempt(ctx context.Context, clubID uuid.UUID, job model.RenderJob) error {
	return s.updateAttempt(ctx, clubID, job, func(tx *gorm.DB, _ model.RenderJob) error {
		return tx.Exec("UPDATE render_jobs SET attempt_number = attempt_number - 1 WHERE id = ?", job.ID).Error
	})
}

// updateAttempt calls update under the club lock if the attempt of job is still the current one.
// Deleting a source clip deletes the job, so both sources then exist.
func (s Service) updateAttempt(ctx context.Context, clubID uuid.UUID, job model.RenderJob, update func(tx *gorm.DB, current model.RenderJob) error) error {
	return database.ExecInClubTx(ctx, s.DB, clubID, func(tx *gorm.DB) error {
		if err := lockClub(tx); err != nil {
			return err
		}
		current, err := getRunningJob(tx, job.ID, job.AttemptNumber)
		if err != nil {
			return err
		}
		return update(tx, current)
	})
}
