package push

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"splitline/server/api"
)

type pushRegistration struct {
	SessionID  uuid.UUID
	Token      string
	Platform   api.PushPlatform
	Categories []api.PushCategory `gorm:"serializer:json"`
}

// RegisterDevice replaces the registration of sessionID. It takes the token from any other
// session, so a phone that was signed out offline stops receiving its previous user's pushes.
func RegisterDevice(tx *gorm.DB, sessionID uuid.UUID, input api.PushRegistration) error {
	if err := tx.Delete(&pushRegistration{}, "token = ? AND session_id <> ?", input.Token, sessionID).Error; err != nil {
		return fmt.Errorf("release push token: %w", err)
	}
	err := tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "club_id"}, {Name: "session_id"}},
		DoUpdates: clause.AssignmentColumns([]string{"token", "platform", "categories"}),
	}).Create(&pushRegistration{SessionID: sessionID, Token: input.Token, Platform: input.Platform, Categories: input.Categories}).Error
	if err != nil {
		return fmt.Errorf("register push token of session %s: %w", sessionID, err)
	}
	return nil
}
