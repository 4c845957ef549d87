package seed

import (
	"context"
	"embed"
	"errors"
	"fmt"
	"os"
	"path"
	"path/filepath"
	"sync"
	"testing/fstest"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/media"
	"splitline/server/internal/model"
)

//go:embed demomedia
var demoMedia embed.FS

// convertedMedia is a demo file's row, without ids, and its variants.
type convertedMedia struct {
	file     model.MediaFile
	variants fstest.MapFS
}

// convertedMediaCache makes ffmpeg run once per file and process, however many clubs are seeded.
var convertedMediaCache = struct {
	sync.Mutex
	byFileName map[string]convertedMedia
}{byFileName: map[string]convertedMedia{}}

// insertDemoMedia stores demomedia/fileName as a ready, attached file of the coach.
func (c *Club) insertDemoMedia(tx *gorm.DB, fileName string) (model.MediaFile, error) {
	ctx := tx.Statement.Context
	converted, err := getConvertedMedia(ctx, fileName)
	if err != nil {
		return model.MediaFile{}, fmt.Errorf("convert %s: %w", fileName, err)
	}
	file := converted.file
	file.ID, file.UploaderID, file.IsAttached, file.CreatedAt = uuid.New(), c.Coach.ID, true, c.Dependencies.Now()
	if err := c.Dependencies.NewMediaService().PutObjects(ctx, c.ID, file.ID, converted.variants); err != nil {
		return model.MediaFile{}, err
	}
	return file, tx.Create(&file).Error
}

func getConvertedMedia(ctx context.Context, fileName string) (convertedMedia, error) {
	convertedMediaCache.Lock()
	defer convertedMediaCache.Unlock()
	if cached, ok := convertedMediaCache.byFileName[fileName]; ok {
		return cached, nil
	}
	converted, err := media.RunInTemporaryDirectory(func(directory string) (convertedMedia, error) {
		file, err := writeDemoVariants(ctx, fileName, directory)
		if err != nil {
			return convertedMedia{}, err
		}
		variants, err := readDirectory(directory)
		return convertedMedia{file: file, variants: variants}, err
	})
	if err != nil {
		return convertedMedia{}, err
	}
	convertedMediaCache.byFileName[fileName] = converted
	return converted, nil
}

// writeDemoVariants does not transcode a demo video, which is H.264 at a constant frame rate.
func writeDemoVariants(ctx context.Context, fileName, outputDirectory string) (model.MediaFile, error) {
	content, err := demoMedia.ReadFile(path.Join("demomedia", fileName))
	if err != nil {
		return model.MediaFile{}, err
	}
	if path.Ext(fileName) == ".mp4" {
		if err := os.WriteFile(media.GetVariantPath(outputDirectory, api.MediaVariantFull), content, 0o600); err != nil {
			return model.MediaFile{}, err
		}
		return media.WriteVideoImages(ctx, outputDirectory)
	}
	inputPath := filepath.Join(outputDirectory, "input")
	if err := os.WriteFile(inputPath, content, 0o600); err != nil {
		return model.MediaFile{}, err
	}
	file, err := media.WritePhotoVariants(ctx, inputPath, outputDirectory)
	return file, errors.Join(err, os.Remove(inputPath))
}

func readDirectory(directory string) (fstest.MapFS, error) {
	entries, err := os.ReadDir(directory)
	if err != nil {
		return nil, err
	}
	files := fstest.MapFS{}
	for _, entry := range entries {
		content, err := os.ReadFile(filepath.Join(directory, entry.Name()))
		if err != nil {
			return nil, err
		}
		files[entry.Name()] = &fstest.MapFile{Data: content}
	}
	return files, nil
}
