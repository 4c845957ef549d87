package access

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/model"
)

// CanUseFilmRoom reports whether v may watch, change, share and render every clip.
func (v Viewer) CanUseFilmRoom() bool {
	return v.IsStaff() && v.CanSee(api.VisibilityResourceClips)
}

// CanWatchClip reports whether v may watch a clip that is shared with athleteIDs.
func (v Viewer) CanWatchClip(athleteIDs []uuid.UUID) bool {
	return v.CanSee(api.VisibilityResourceClips) && (v.IsStaff() || slices.ContainsFunc(athleteIDs, v.CanActFor))
}

// RedactClip returns clip without the shares of athletes whom v may not read.
func (v Viewer) RedactClip(clip model.Clip) api.Clip {
	clip.Shares = slices.DeleteFunc(slices.Clone(clip.Shares), func(share model.ClipShare) bool { return !v.CanReadAthlete(share.AthleteID) })
	return clip.ToAPI()
}

// FilterClips is CanWatchClip as a GORM scope for the clips table.
func FilterClips(viewer Viewer) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		switch {
		case viewer.CanUseFilmRoom():
			return query
		case viewer.CanSee(api.VisibilityResourceClips):
			return query.Where("clips.id IN (SELECT clip_id FROM clip_shares WHERE athlete_id IN ?)", viewer.FamilyIDs())
		default:
			return query.Where("false")
		}
	}
}

func selectClipMediaIDs(tx *gorm.DB, viewer Viewer) *gorm.DB {
	return FilterClips(viewer)(tx.Table("clips").Select("clips.media_id"))
}
