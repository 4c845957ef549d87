package film

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/realtime"
)

// getAndPublishClip ends a write by editor, who sees every share of clipID.
func getAndPublishClip(tx *gorm.DB, editor access.Viewer, clipID uuid.UUID) (api.Clip, error) {
	clip, err := GetClip(tx, editor, clipID)
	if err != nil {
		return api.Clip{}, err
	}
	return clip, publishClipUpdate(tx, clip)
}

func publishClipUpdate(tx *gorm.DB, clip api.Clip) error {
	return publishToAudience(tx, realtime.ClipUpdate, realtime.Payload{"id": clip.ID}, clip.SharedWith)
}

func publishRenderUpdate(tx *gorm.DB, jobID uuid.UUID) error {
	return publishToAudience(tx, realtime.RenderUpdate, realtime.Payload{"id": jobID}, nil)
}

// publishToAudience sends event to everyone who may watch a clip that is shared with athleteIDs.
func publishToAudience(tx *gorm.DB, event realtime.Event, payload realtime.Payload, athleteIDs []uuid.UUID) error {
	readers, err := access.ListAthleteReaders(tx, athleteIDs...)
	if err != nil {
		return err
	}
	userIDs := access.SelectUserIDs(readers, func(viewer access.Viewer) bool { return viewer.CanWatchClip(athleteIDs) })
	return realtime.Publish(tx, event, payload, userIDs)
}
