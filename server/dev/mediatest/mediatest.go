// Package mediatest makes and uploads photos and videos for tests.
package mediatest

import (
	"os"
	"path/filepath"
	"slices"
	"testing"
	"testing/fstest"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/dev/apitest"
	"splitline/server/internal/ffmpeg"
	"splitline/server/internal/model"
)

// PlaceholderContent is the content of each variant of a file from InsertVideo.
const PlaceholderContent = "0123456789"

// GenerateVideo runs ffmpeg with args, which name the inputs and the encoding, and returns the
// path of the MP4 file.
func GenerateVideo(t testing.TB, args ...string) string {
	t.Helper()
	return GenerateFile(t, "video.mp4", args...)
}

// GenerateFile is GenerateVideo for the format that the extension of fileName selects.
func GenerateFile(t testing.TB, fileName string, args ...string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), fileName)
	require.NoError(t, ffmpeg.Run(t.Context(), slices.Concat(args, []string{path}), nil))
	return path
}

// NewForm returns the body of an upload of content.
func NewForm(content []byte) apitest.Form {
	return apitest.Form{Files: []apitest.File{{Name: "upload", Content: content}}}
}

// UploadFile uploads the file at path as uploader. A video is ready after apitest.Club.RunJobs.
func UploadFile(t testing.TB, uploader apitest.Member, path string) api.Media {
	t.Helper()
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	return apitest.Decode[api.Media](uploader.Post("/media/upload", NewForm(content)))
}

// InsertVideo stores a ready, unattached video of uploader without running ffmpeg.
func InsertVideo(club *apitest.Club, uploader apitest.Member) api.Media {
	file := model.MediaFile{
		ID: uuid.New(), UploaderID: uploader.ID, Kind: api.MediaKindVideo, State: api.MediaStateReady,
		Width: 1280, Height: 720, DurationMs: 4000, FrameRate: 30, FrameCount: 120, CreatedAt: club.Server.Dependencies.Now(),
	}
	variants := fstest.MapFS{}
	for _, variant := range []api.MediaVariant{api.MediaVariantFull, api.MediaVariantPreview, api.MediaVariantStrip} {
		variants[string(variant)] = &fstest.MapFile{Data: []byte(PlaceholderContent)}
	}
	club.Write(func(tx *gorm.DB) error {
		if err := club.Server.Dependencies.NewMediaService().PutObjects(tx.Statement.Context, club.ID, file.ID, variants); err != nil {
			return err
		}
		return tx.Create(&file).Error
	})
	return file.ToAPI()
}

// ListObjectKeys returns the keys of all stored objects of club.
func ListObjectKeys(t testing.TB, club *apitest.Club) []string {
	t.Helper()
	keys, err := club.Server.Dependencies.Objects.ListKeys(t.Context(), club.ID.String()+"/")
	require.NoError(t, err)
	return keys
}
