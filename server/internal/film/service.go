package film

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/database"
	"splitline/server/internal/jobs"
	"splitline/server/internal/media"
	"splitline/server/internal/model"
)

// Service runs the operations that need more than one transaction.
type Service struct {
	DB    *gorm.DB
	Media media.Service
	Now   func() time.Time
}

// RegisterJobs adds the handlers of this package to handlers.
func (s Service) RegisterJobs(handlers jobs.Handlers) {
	renderKind.Register(handlers, s.runRenderJob)
	advanceQueueKind.Register(handlers, func(ctx context.Context, job jobs.Job, _ struct{}) error {
		return database.ExecInClubTx(ctx, s.DB, job.ClubID, StartQueuedJobs)
	})
}

// CreateClip adds an upload of viewer to the library. If the tagged athlete's data was deleted
// while the video waited on the phone, it deletes the upload and returns athlete_deleted.
func (s Service) CreateClip(ctx context.Context, viewer access.Viewer, input api.ClipInput) (api.Clip, error) {
	clip, err := database.RunInClubTx(ctx, s.DB, viewer.ClubID, func(tx *gorm.DB) (api.Clip, error) {
		return insertUploadedClip(tx, viewer, input, s.Now())
	})
	if !errors.Is(err, access.ErrAthleteDeleted) {
		return clip, err
	}
	err = database.ExecInClubTx(ctx, s.DB, viewer.ClubID, func(tx *gorm.DB) error {
		// Attach fails if another item has taken the file since the rollback.
		if _, err := media.Attach(tx, viewer.UserID, input.StorageKey); err != nil {
			return err
		}
		return media.Delete(tx, input.StorageKey)
	})
	if err != nil {
		return api.Clip{}, err
	}
	return api.Clip{}, access.ErrAthleteDeleted
}

// HandleTranscodeEnd is the media.TranscodeListener that announces a clip's new state and starts
// the renders that waited for it.
func HandleTranscodeEnd(tx *gorm.DB, mediaID uuid.UUID) error {
	var clips []model.Clip
	if err := tx.Preload("Shares").Find(&clips, "media_id = ?", mediaID).Error; err != nil || len(clips) == 0 {
		return err
	}
	if err := publishClipUpdate(tx, clips[0].ToAPI()); err != nil {
		return err
	}
	// tx holds the media row. Taking the club lock here could deadlock with DeleteClips.
	return advanceQueueKind.Enqueue(tx, struct{}{})
}
