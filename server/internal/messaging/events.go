package messaging

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/internal/access"
	"splitline/server/internal/model"
	"splitline/server/internal/realtime"
)

// publishToReaders sends event to every member who may read message.
func publishToReaders(tx *gorm.DB, event realtime.Event, message model.Message) error {
	if message.RecipientID == nil {
		return realtime.PublishToClub(tx, event, realtime.Payload{"id": message.ID})
	}
	return publishAboutAthlete(tx, event, message.ID, *message.RecipientID)
}

// publishAboutAthlete sends event to staff and to the family of athleteID.
func publishAboutAthlete(tx *gorm.DB, event realtime.Event, messageID, athleteID uuid.UUID) error {
	readers, err := access.ListAthleteReaders(tx, athleteID)
	if err != nil {
		return err
	}
	userIDs := access.SelectUserIDs(readers, func(viewer access.Viewer) bool { return viewer.CanReadAthlete(athleteID) })
	return realtime.Publish(tx, event, realtime.Payload{"id": messageID}, userIDs)
}
