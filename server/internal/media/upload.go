package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/database"
	"splitline/server/internal/model"
)

// Upload stores content as the unattached file mediaID of viewer. It streams through a temporary
// file and holds no database connection meanwhile. A repeated upload returns the stored row.
func (s Service) Upload(ctx context.Context, viewer access.Viewer, mediaID uuid.UUID, content io.Reader) (model.MediaFile, error) {
	if !viewer.IsStaff() {
		return model.MediaFile{}, access.ErrDenied
	}
	var storedFiles []model.MediaFile
	err := database.ExecInClubTx(ctx, s.DB, viewer.ClubID, func(tx *gorm.DB) error { return tx.Find(&storedFiles, "id = ?", mediaID).Error })
	if err != nil {
		return model.MediaFile{}, fmt.Errorf("find media file %s: %w", mediaID, err)
	}
	if len(storedFiles) > 0 {
		stored := storedFiles[0]
		if stored.UploaderID != viewer.UserID {
			return model.MediaFile{}, access.ErrDenied
		}
		// A client that is still sending takes an early response for a broken connection.
		_, err := io.Copy(io.Discard, content)
		return stored, err
	}
	return RunInTemporaryDirectory(func(directory string) (model.MediaFile, error) {
		file, err := receiveFile(ctx, content, directory)
		if err != nil {
			return model.MediaFile{}, err
		}
		file.ID, file.UploaderID = mediaID, viewer.UserID
		return s.storeFile(ctx, viewer.ClubID, file, directory)
	})
}

// StoreRenderedVideo stores the H.264 MP4 at path without transcoding it, as a ready, unattached
// file of uploaderID. The caller then passes its id to Attach or to Delete.
func (s Service) StoreRenderedVideo(ctx context.Context, clubID, uploaderID uuid.UUID, path string) (model.MediaFile, error) {
	return RunInTemporaryDirectory(func(directory string) (model.MediaFile, error) {
		video, err := os.Open(path)
		if err != nil {
			return model.MediaFile{}, err
		}
		_, err = writeFile(GetVariantPath(directory, api.MediaVariantFull), video)
		if err := errors.Join(err, video.Close()); err != nil {
			return model.MediaFile{}, err
		}
		file, err := WriteVideoImages(ctx, directory)
		if err != nil {
			return model.MediaFile{}, err
		}
		file.ID, file.UploaderID = uuid.New(), uploaderID
		return s.storeFile(ctx, clubID, file, directory)
	})
}

// storeFile puts the objects in directory and inserts file. The clean-up job is committed first,
// so that a crash between the two steps leaves no object behind.
func (s Service) storeFile(ctx context.Context, clubID uuid.UUID, file model.MediaFile, directory string) (model.MediaFile, error) {
	file.CreatedAt = s.Now()
	payload := jobPayload{MediaID: file.ID}
	err := database.ExecInClubTx(ctx, s.DB, clubID, func(tx *gorm.DB) error { return cleanUpJob.EnqueueAfter(tx, cleanUpDelay, payload) })
	if err != nil {
		return model.MediaFile{}, err
	}
	if err := s.PutObjects(ctx, clubID, file.ID, os.DirFS(directory)); err != nil {
		return model.MediaFile{}, err
	}
	return database.RunInClubTx(ctx, s.DB, clubID, func(tx *gorm.DB) (model.MediaFile, error) {
		// A concurrent retry of the same upload may have inserted the row.
		if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&file).Error; err != nil {
			return model.MediaFile{}, fmt.Errorf("insert media file %s: %w", file.ID, err)
		}
		if file.State == api.MediaStateProcessing {
			return file, transcodeJob.Enqueue(tx, payload)
		}
		return file, nil
	})
}
