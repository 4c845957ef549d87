package media

import (
	"context"
	"regexp"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/apperror"
	"splitline/server/internal/database"
	"splitline/server/internal/model"
	"splitline/server/internal/objectstore"
)

var singleRangePattern = regexp.MustCompile(`^bytes=(\d{1,18}-\d{0,18}|-\d{1,18})$`)

// Content is an open variant, or one byte range of it. The caller closes Body.
type Content struct {
	objectstore.Object
	ContentType string
}

// Open returns a variant of mediaID if the GORM scope filter keeps it. S3 serves one range per request, so
// any other rangeHeader is ignored, as RFC 9110 allows.
func (s Service) Open(ctx context.Context, clubID, mediaID uuid.UUID, filter func(*gorm.DB) *gorm.DB, variant api.MediaVariant, rangeHeader string) (Content, error) {
	file, err := database.RunInClubTx(ctx, s.DB, clubID, func(tx *gorm.DB) (model.MediaFile, error) {
		return access.GetByID[model.MediaFile](tx.Scopes(filter), mediaID)
	})
	switch {
	case err != nil:
		return Content{}, err
	case file.State == api.MediaStateFailed:
		return Content{}, errCorrupt
	case file.State == api.MediaStateProcessing:
		return Content{}, apperror.New(apperror.Conflict, "media_processing", "media file %s is still being transcoded", mediaID)
	case file.Kind == api.MediaKindPhoto && variant == api.MediaVariantStrip:
		return Content{}, apperror.NewField("variant", "invalid_value", "a photo has no %s variant", variant)
	}

	content := Content{ContentType: "image/jpeg"}
	if file.Kind == api.MediaKindVideo && variant == api.MediaVariantFull {
		content.ContentType = "video/mp4"
	}
	content.Object, err = s.Objects.Get(ctx, formatObjectKey(clubID, mediaID, string(variant)), singleRangePattern.FindString(rangeHeader))
	return content, err
}
