// Package media stores photos and videos, converts them for phones and serves them.
package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/jobs"
	"splitline/server/internal/objectstore"
)

// originalName names an uploaded video until its variants exist. It is no api.MediaVariant, so
// the file, which may hold a GPS position, cannot be requested.
const originalName = "original"

// Service runs the operations that need both the database and the object store.
type Service struct {
	DB                 *gorm.DB
	Objects            *objectstore.Store
	Now                func() time.Time
	TranscodeListeners []TranscodeListener
}

// TranscodeListener runs in the transaction that marks the video mediaID as ready or failed.
type TranscodeListener func(tx *gorm.DB, mediaID uuid.UUID) error

type jobPayload struct {
	MediaID uuid.UUID `json:"mediaId"`
}

// RegisterJobs adds the handlers of this package to handlers.
func (s Service) RegisterJobs(handlers jobs.Handlers) {
	transcodeJob.Register(handlers, s.transcodeVideo)
	cleanUpJob.Register(handlers, s.cleanUpFile)
}

// Download writes the full variant of mediaID to outputPath, without an access check.
func (s Service) Download(ctx context.Context, clubID, mediaID uuid.UUID, outputPath string) error {
	return s.downloadObject(ctx, formatObjectKey(clubID, mediaID, string(api.MediaVariantFull)), outputPath)
}

// PutObjects stores each file of directory as the object of mediaID that has the file's name.
func (s Service) PutObjects(ctx context.Context, clubID, mediaID uuid.UUID, directory fs.FS) error {
	entries, err := fs.ReadDir(directory, ".")
	if err != nil {
		return err
	}
	for _, entry := range entries {
		if err := s.putObject(ctx, formatObjectKey(clubID, mediaID, entry.Name()), directory, entry.Name()); err != nil {
			return err
		}
	}
	return nil
}

func (s Service) putObject(ctx context.Context, key string, directory fs.FS, fileName string) (err error) {
	file, err := directory.Open(fileName)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, file.Close()) }()
	content, ok := file.(io.ReadSeeker)
	if !ok {
		return fmt.Errorf("file %s of type %T is not seekable", fileName, file)
	}
	return s.Objects.Put(ctx, key, content)
}

func (s Service) downloadObject(ctx context.Context, key, outputPath string) error {
	object, err := s.Objects.Get(ctx, key, "")
	if err != nil {
		return err
	}
	_, err = writeFile(outputPath, object.Body)
	return errors.Join(err, object.Body.Close())
}

func formatObjectKey(clubID, mediaID uuid.UUID, name string) string {
	return fmt.Sprintf("%s/%s/%s", clubID, mediaID, name)
}

func writeFile(path string, content io.Reader) (byteCount int64, err error) {
	file, err := os.Create(path)
	if err != nil {
		return 0, err
	}
	byteCount, err = io.Copy(file, content)
	return byteCount, errors.Join(err, file.Close())
}

// RunInTemporaryDirectory calls run with an empty directory, which it then removes.
func RunInTemporaryDirectory[T any](run func(directory string) (T, error)) (result T, err error) {
	directory, err := os.MkdirTemp("", "splitline-media-")
	if err != nil {
		return result, err
	}
	defer func() { err = errors.Join(err, os.RemoveAll(directory)) }()
	return run(directory)
}
