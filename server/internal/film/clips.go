// Package film holds the Film Room: clips, their shares and annotations, and the render queue.
package film

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/apperror"
	"splitline/server/internal/media"
	"splitline/server/internal/model"
	"splitline/server/internal/paging"
	"splitline/server/internal/textutil"
)

const clipPageSize = 40

// ListClips returns one page of the clips that viewer may watch, optionally only those tagged with athleteID.
func ListClips(tx *gorm.DB, viewer access.Viewer, athleteID *uuid.UUID, cursor *string) (api.ClipList, error) {
	query := selectClips(tx, viewer)
	if athleteID != nil {
		query = query.Where("athlete_id = ?", athleteID)
	}
	page, err := paging.ListNewestFirst(query, cursor, clipPageSize, func(clip model.Clip) (time.Time, uuid.UUID) { return clip.CreatedAt, clip.ID })
	return api.ClipList{Items: model.ConvertRows(page.Rows, viewer.RedactClip), NextCursor: page.NextCursor}, err
}

// GetClip returns access.ErrDenied unless viewer may watch clipID.
func GetClip(tx *gorm.DB, viewer access.Viewer, clipID uuid.UUID) (api.Clip, error) {
	clip, err := access.GetByID[model.Clip](selectClips(tx, viewer), clipID)
	return viewer.RedactClip(clip), err
}

// UpdateClip replaces the title and the athlete tag of clipID.
func UpdateClip(tx *gorm.DB, viewer access.Viewer, clipID uuid.UUID, details api.ClipDetails) (api.Clip, error) {
	if _, err := getClipForUpdate(tx, viewer, clipID); err != nil {
		return api.Clip{}, err
	}
	details, err := normalizeDetails(tx, details)
	if err != nil {
		return api.Clip{}, err
	}
	if err := tx.Exec("UPDATE clips SET title = ?, athlete_id = ? WHERE id = ?", details.Title, details.AthleteID, clipID).Error; err != nil {
		return api.Clip{}, fmt.Errorf("update clip %s: %w", clipID, err)
	}
	return getAndPublishClip(tx, viewer, clipID)
}

func insertUploadedClip(tx *gorm.DB, viewer access.Viewer, input api.ClipInput, now time.Time) (api.Clip, error) {
	if err := beginWrite(tx, viewer); err != nil {
		return api.Clip{}, err
	}
	stored, err := GetClip(tx, viewer, input.ID)
	if err == nil && stored.Media.StorageKey != input.StorageKey {
		return api.Clip{}, apperror.NewField("id", "invalid_value", "clip %s exists with another storageKey", input.ID)
	}
	if !errors.Is(err, access.ErrDenied) {
		return stored, err
	}

	files, err := media.Attach(tx, viewer.UserID, input.StorageKey)
	if err != nil {
		return api.Clip{}, err
	}
	if files[0].Kind != api.MediaKindVideo {
		return api.Clip{}, apperror.NewField("storageKey", "video_required", "media file %s is not a video", input.StorageKey)
	}
	details, err := normalizeDetails(tx, api.ClipDetails{Title: input.Title, AthleteID: input.AthleteID})
	if err != nil {
		return api.Clip{}, err
	}
	clip := model.Clip{ID: input.ID, OwnerID: viewer.UserID, AthleteID: details.AthleteID, MediaID: input.StorageKey, Title: details.Title, CreatedAt: now}
	if input.CreatedAt != nil && input.CreatedAt.Before(now) && input.CreatedAt.Unix() > 0 {
		clip.CreatedAt = *input.CreatedAt
	}
	if err := tx.Create(&clip).Error; err != nil {
		return api.Clip{}, fmt.Errorf("insert clip %s: %w", clip.ID, err)
	}
	return getAndPublishClip(tx, viewer, clip.ID)
}

func normalizeDetails(tx *gorm.DB, details api.ClipDetails) (api.ClipDetails, error) {
	details.Title = textutil.NormalizeLine(details.Title)
	if details.Title == "" {
		return details, apperror.NewField("title", "required", "title is blank")
	}
	if details.AthleteID == nil {
		return details, nil
	}
	_, err := getAthlete(tx, *details.AthleteID)
	return details, err
}

func getAthlete(tx *gorm.DB, athleteID uuid.UUID) (model.User, error) {
	athlete, err := access.GetByID[model.User](tx.Where("role = ?", api.RoleAthlete), athleteID)
	if err == nil && athlete.ErasedAt != nil {
		err = access.ErrAthleteDeleted
	}
	return athlete, err
}

func selectClips(tx *gorm.DB, viewer access.Viewer) *gorm.DB {
	return preloadClipAssociations(tx.Scopes(access.FilterClips(viewer)))
}

func preloadClipAssociations(clips *gorm.DB) *gorm.DB {
	orderBy := func(columns string) func(*gorm.DB) *gorm.DB {
		return func(query *gorm.DB) *gorm.DB { return query.Order(columns) }
	}
	return clips.Preload("Media").
		Preload("Annotations", orderBy("created_at")).Preload("Shares", orderBy("created_at")).Preload("Sources", orderBy("source_index"))
}

func getClipForUpdate(tx *gorm.DB, viewer access.Viewer, clipID uuid.UUID) (api.Clip, error) {
	if err := beginWrite(tx, viewer); err != nil {
		return api.Clip{}, err
	}
	return GetClip(tx, viewer, clipID)
}

// beginWrite checks that viewer may change the Film Room, and calls lockClub.
func beginWrite(tx *gorm.DB, viewer access.Viewer) error {
	if !viewer.CanUseFilmRoom() {
		return access.ErrDenied
	}
	return lockClub(tx)
}

// lockClub serializes tx with the club's other film writes and with a child's deletion. It is a
// statement of its own, so that the next statement sees what the previous holder committed.
func lockClub(tx *gorm.DB) error {
	if err := tx.Exec("SELECT FROM clubs WHERE id = current_club_id() FOR NO KEY UPDATE").Error; err != nil {
		return fmt.Errorf("lock club: %w", err)
	}
	return nil
}
