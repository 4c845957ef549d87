package film

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/apperror"
	"splitline/server/internal/composite"
	"splitline/server/internal/model"
	"splitline/server/internal/textutil"
)

// Each distinct timestamp is one ffmpeg input of a render.
const maxAnnotationsPerClip = 100

// CreateAnnotation adds annotation to clipID, unless the clip already has its id.
func CreateAnnotation(tx *gorm.DB, viewer access.Viewer, clipID uuid.UUID, annotation api.Annotation, now time.Time) error {
	clip, err := getClipForUpdate(tx, viewer, clipID)
	if err != nil || slices.ContainsFunc(clip.Annotations, func(stored api.Annotation) bool { return stored.ID == annotation.ID }) {
		return err
	}
	if len(clip.Annotations) >= maxAnnotationsPerClip {
		return apperror.New(apperror.Invalid, "too_many_annotations", "clip %s has the maximum of %d annotations", clipID, maxAnnotationsPerClip)
	}
	row := model.Annotation{
		ID: annotation.ID, ClipID: clipID, AtMs: annotation.AtMs, Shape: annotation.Shape, Points: annotation.Points,
		Color: annotation.Color, CreatedAt: now,
	}
	expectedPointCount := 2
	if annotation.Shape == api.AnnotationShapeText {
		expectedPointCount = 1
		if row.Text, err = normalizeLabel(annotation.Text); err != nil {
			return err
		}
	}
	if len(annotation.Points) != expectedPointCount {
		return apperror.NewField("points", "invalid_value", "shape %s has %d points, expected %d", annotation.Shape, len(annotation.Points), expectedPointCount)
	}
	if err := tx.Create(&row).Error; err != nil {
		return fmt.Errorf("insert annotation %s: %w", annotation.ID, err)
	}
	return publishClipUpdate(tx, clip)
}

func normalizeLabel(text *string) (*string, error) {
	if text == nil || textutil.NormalizeLine(*text) == "" {
		return nil, apperror.NewField("text", "required", "text is blank")
	}
	label := textutil.NormalizeLine(*text)
	isDrawable, err := composite.CanDrawText(label)
	if err == nil && !isDrawable {
		err = apperror.NewField("text", "unsupported_characters", "text has a character that the label font lacks")
	}
	return &label, err
}

// DeleteAnnotation removes annotationID from clipID. A missing annotation is no error, so the
// app can repeat the request.
func DeleteAnnotation(tx *gorm.DB, viewer access.Viewer, clipID, annotationID uuid.UUID) error {
	clip, err := getClipForUpdate(tx, viewer, clipID)
	if err != nil {
		return err
	}
	if err := tx.Delete(&model.Annotation{}, "clip_id = ? AND id = ?", clipID, annotationID).Error; err != nil {
		return fmt.Errorf("delete annotation %s: %w", annotationID, err)
	}
	return publishClipUpdate(tx, clip)
}
