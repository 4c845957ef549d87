package film

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/database"
	"splitline/server/internal/model"
	"splitline/server/internal/paging"
	"splitline/server/internal/push"
	"splitline/server/internal/realtime"
)

const sharePageSize = 100

var pushTitleFormats = map[api.Locale]string{api.LocaleEn: "New clip for %s", api.LocaleEs: "Nuevo clip para %s"}

// ShareClip puts clipID in the Locker of athleteID. Only a new share sends a push.
func ShareClip(tx *gorm.DB, viewer access.Viewer, clipID, athleteID uuid.UUID, now time.Time) (api.Clip, error) {
	clip, err := getClipForUpdate(tx, viewer, clipID)
	if err != nil || slices.Contains(clip.SharedWith, athleteID) {
		return clip, err
	}
	if clip.Media.State == api.MediaStateFailed {
		return api.Clip{}, errClipUnreadable
	}
	athlete, err := getAthlete(tx, athleteID)
	if err != nil {
		return api.Clip{}, err
	}
	if err := tx.Create(&model.ClipShare{ID: uuid.New(), ClipID: clipID, AthleteID: athleteID, CreatedAt: now}).Error; err != nil {
		return api.Clip{}, fmt.Errorf("share clip %s: %w", clipID, err)
	}
	if err := notifyFamily(tx, viewer, clip, athlete); err != nil {
		return api.Clip{}, err
	}
	return getAndPublishClip(tx, viewer, clipID)
}

func notifyFamily(tx *gorm.DB, sender access.Viewer, clip api.Clip, athlete model.User) error {
	readers, err := access.ListAthleteReaders(tx, athlete.ID)
	if err != nil {
		return err
	}
	recipientIDs := access.SelectUserIDs(readers, func(viewer access.Viewer) bool {
		return viewer.CanActFor(athlete.ID) && viewer.UserID != sender.UserID
	})
	return push.Enqueue(tx, push.Notification{
		Category: api.PushCategoryMessages, Screen: api.PushScreenClip, ItemID: clip.ID, AthleteID: &athlete.ID,
		Resource: api.VisibilityResourceClips, RecipientIDs: recipientIDs,
		Texts: push.FormatTexts(func(locale api.Locale) push.Text {
			return push.Text{Title: fmt.Sprintf(pushTitleFormats[locale], athlete.Name), Body: clip.Title}
		}),
	})
}

// UnshareClip removes clipID from the Locker of athleteID, and drops its push if that is unsent.
func UnshareClip(tx *gorm.DB, viewer access.Viewer, clipID, athleteID uuid.UUID) (api.Clip, error) {
	clip, err := getClipForUpdate(tx, viewer, clipID)
	if err != nil {
		return api.Clip{}, err
	}
	if err := tx.Delete(&model.ClipShare{}, "clip_id = ? AND athlete_id = ?", clipID, athleteID).Error; err != nil {
		return api.Clip{}, fmt.Errorf("unshare clip %s: %w", clipID, err)
	}
	if err := push.CancelForItem(tx.Where("athlete_id = ?", athleteID), clipID); err != nil {
		return api.Clip{}, err
	}
	// clip still lists athleteID, whose Locker must drop the clip.
	if err := publishClipUpdate(tx, clip); err != nil {
		return api.Clip{}, err
	}
	return GetClip(tx, viewer, clipID)
}

// MarkClipRead records the first time that clipID was opened by athleteID or a linked guardian.
func MarkClipRead(tx *gorm.DB, viewer access.Viewer, clipID, athleteID uuid.UUID, now time.Time) error {
	update := selectFamilyShares(tx, viewer).Where("clip_id = ? AND athlete_id = ?", clipID, athleteID).Updates(map[string]any{
		"read_at":   gorm.Expr("coalesce(read_at, ?)", now),
		"reader_id": gorm.Expr("coalesce(reader_id, ?)", viewer.UserID),
	})
	if update.Error != nil {
		return fmt.Errorf("mark clip %s as read: %w", clipID, update.Error)
	}
	if update.RowsAffected == 0 {
		return access.ErrDenied
	}
	return publishToAudience(tx, realtime.ClipUpdate, realtime.Payload{"id": clipID}, []uuid.UUID{athleteID})
}

// ListSharedClips returns one page of the shares of viewer and of viewer's children.
func ListSharedClips(tx *gorm.DB, viewer access.Viewer, cursor *string) (api.SharedClipList, error) {
	page, err := paging.ListNewestFirst(selectFamilyShares(tx, viewer), cursor, sharePageSize,
		func(share model.ClipShare) (time.Time, uuid.UUID) { return share.CreatedAt, share.ID })
	if err != nil {
		return api.SharedClipList{}, err
	}
	var clipIDs []uuid.UUID
	for _, share := range page.Rows {
		clipIDs = append(clipIDs, share.ClipID)
	}
	var clips []model.Clip
	if err := selectClips(tx, viewer).Find(&clips, "id = ANY(?)", database.UUIDArray(clipIDs)).Error; err != nil {
		return api.SharedClipList{}, fmt.Errorf("list shared clips: %w", err)
	}

	list := api.SharedClipList{Items: []api.SharedClip{}, NextCursor: page.NextCursor}
	for _, share := range page.Rows {
		// The clip is missing if it was unshared between the two queries.
		if index := slices.IndexFunc(clips, func(clip model.Clip) bool { return clip.ID == share.ClipID }); index >= 0 {
			list.Items = append(list.Items, api.SharedClip{
				Clip: viewer.RedactClip(clips[index]), AthleteID: share.AthleteID, SharedAt: share.CreatedAt,
				IsRead: share.ReadAt != nil, IsSharedWithOthers: len(clips[index].Shares) > 1,
			})
		}
	}
	return list, nil
}

func selectFamilyShares(tx *gorm.DB, viewer access.Viewer) *gorm.DB {
	return tx.Model(&model.ClipShare{}).Scopes(access.FilterAthleteRecords(viewer, api.VisibilityResourceClips)).
		Where("athlete_id = ANY(?)", database.UUIDArray(viewer.FamilyIDs()))
}
