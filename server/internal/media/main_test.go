package media_test

import (
	"bytes"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/dev/apitest"
	"splitline/server/dev/dbtest"
	"splitline/server/dev/mediatest"
	"splitline/server/internal/model"
)

func TestMain(m *testing.M) { dbtest.Main(m) }

var (
	red  = color.RGBA{R: 255, A: 255}
	blue = color.RGBA{B: 255, A: 255}
)

// encodePhoto returns a JPEG whose left half is red and whose right half is blue.
func encodePhoto(t *testing.T, width, height int) []byte {
	picture := image.NewRGBA(image.Rect(0, 0, width, height))
	draw.Draw(picture, picture.Bounds(), image.NewUniform(blue), image.Point{}, draw.Src)
	draw.Draw(picture, image.Rect(0, 0, width/2, height), image.NewUniform(red), image.Point{}, draw.Src)
	var content bytes.Buffer
	require.NoError(t, jpeg.Encode(&content, picture, nil))
	return content.Bytes()
}

func sendUpload(uploader apitest.Member, mediaID uuid.UUID, content []byte) apitest.Response {
	return uploader.Post("/media/upload?clientId="+mediaID.String(), mediatest.NewForm(content))
}

func uploadContent(uploader apitest.Member, content []byte) api.Media {
	return apitest.Decode[api.Media](sendUpload(uploader, uuid.New(), content))
}

func getVariant(reader apitest.Member, file api.Media, variant api.MediaVariant) apitest.Response {
	return reader.Get("/media/" + file.StorageKey.String() + "?variant=" + string(variant))
}

func decodeVariant(t *testing.T, reader apitest.Member, file api.Media, variant api.MediaVariant) image.Image {
	response := getVariant(reader, file, variant)
	response.RequireSuccess()
	require.Equal(t, "image/jpeg", response.Header.Get("Content-Type"))
	picture, err := jpeg.Decode(bytes.NewReader(response.Body))
	require.NoError(t, err)
	return picture
}

func requireColor(t *testing.T, expected color.RGBA, actual color.Color) {
	t.Helper()
	r, g, b, _ := actual.RGBA()
	require.InDeltaSlice(t, []uint8{expected.R, expected.G, expected.B}, []uint32{r >> 8, g >> 8, b >> 8}, 12)
}

func listFiles(club *apitest.Club) (files []model.MediaFile) {
	club.Read(func(tx *gorm.DB) error { return tx.Find(&files).Error })
	return files
}

func requireNothingStored(t *testing.T, club *apitest.Club) {
	t.Helper()
	require.Empty(t, listFiles(club))
	require.Empty(t, mediatest.ListObjectKeys(t, club))
	require.Empty(t, club.ListJobs())
}
