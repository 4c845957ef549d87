package media

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"path/filepath"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/database"
	"splitline/server/internal/ffmpeg"
	"splitline/server/internal/jobs"
	"splitline/server/internal/model"
	"splitline/server/internal/objectstore"
)

// A rendition that is shorter than its original by more than this comes from a truncated file.
const maxMissingDuration = 500 * time.Millisecond

var transcodeJob = jobs.Kind[jobPayload]{Name: "media.transcode", Queue: jobs.QueueMedia}

// transcodeVideo replaces the original of a processing video with its variants.
func (s Service) transcodeVideo(ctx context.Context, job jobs.Job, payload jobPayload) error {
	selectProcessingFile := func(tx *gorm.DB) *gorm.DB {
		return tx.Model(&model.MediaFile{}).Where("id = ? AND state = ?", payload.MediaID, api.MediaStateProcessing)
	}
	originalKey := formatObjectKey(job.ClubID, payload.MediaID, originalName)
	var rowCount int64
	err := database.ExecInClubTx(ctx, s.DB, job.ClubID, func(tx *gorm.DB) error { return selectProcessingFile(tx).Count(&rowCount).Error })
	if err != nil {
		return err
	}
	if rowCount == 0 {
		return s.Objects.Delete(ctx, originalKey)
	}

	result, err := RunInTemporaryDirectory(func(directory string) (model.MediaFile, error) {
		return s.storeVideoVariants(ctx, job.ClubID, payload.MediaID, directory)
	})
	if errors.Is(err, ffmpeg.ErrInvalidInput) || errors.Is(err, objectstore.ErrNotFound) {
		slog.WarnContext(ctx, "video cannot be transcoded", "media_id", payload.MediaID, "error", err)
		result, err = model.MediaFile{State: api.MediaStateFailed}, nil
	}
	if err != nil {
		return err
	}
	err = database.ExecInClubTx(ctx, s.DB, job.ClubID, func(tx *gorm.DB) error {
		update := selectProcessingFile(tx).Updates(result)
		if update.Error != nil {
			return update.Error
		}
		if update.RowsAffected > 0 {
			return s.notifyTranscodeListeners(tx, payload.MediaID)
		}
		// The row was deleted during the transcode, and its clean-up may have run before the put.
		return cleanUpJob.Enqueue(tx, payload)
	})
	if err != nil {
		return err
	}
	return s.Objects.Delete(ctx, originalKey)
}

func (s Service) notifyTranscodeListeners(tx *gorm.DB, mediaID uuid.UUID) error {
	for _, notify := range s.TranscodeListeners {
		if err := notify(tx, mediaID); err != nil {
			return err
		}
	}
	return nil
}

func (s Service) storeVideoVariants(ctx context.Context, clubID, mediaID uuid.UUID, directory string) (model.MediaFile, error) {
	originalPath := filepath.Join(directory, originalName)
	if err := s.downloadObject(ctx, formatObjectKey(clubID, mediaID, originalName), originalPath); err != nil {
		return model.MediaFile{}, err
	}
	original, err := ffmpeg.ProbeVideo(ctx, originalPath)
	if err != nil {
		return model.MediaFile{}, err
	}
	if err := ffmpeg.WriteRendition(ctx, originalPath, GetVariantPath(directory, api.MediaVariantFull), original); err != nil {
		return model.MediaFile{}, err
	}
	if err := os.Remove(originalPath); err != nil {
		return model.MediaFile{}, err
	}
	file, err := WriteVideoImages(ctx, directory)
	if err != nil {
		return model.MediaFile{}, err
	}
	if duration := time.Duration(file.DurationMs) * time.Millisecond; original.Duration-duration > maxMissingDuration {
		return model.MediaFile{}, fmt.Errorf("decoded %s of %s: %w", duration, original.Duration, ffmpeg.ErrInvalidInput)
	}
	return file, s.PutObjects(ctx, clubID, mediaID, os.DirFS(directory))
}
