package roster

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/apperror"
	"splitline/server/internal/model"
)

// LinkGuardian makes the adult with guardianID a guardian of the athlete with athleteID.
func LinkGuardian(tx *gorm.DB, viewer access.Viewer, guardianID, athleteID uuid.UUID) error {
	athlete, err := getMemberAsAdmin(tx, viewer, athleteID)
	if err != nil {
		return err
	}
	guardian, err := getMember(tx, guardianID)
	if err != nil {
		return err
	}
	return insertLink(tx, guardian, athlete)
}

func insertLink(tx *gorm.DB, guardian, athlete model.User) error {
	if guardian.Role == api.RoleAthlete || athlete.Role != api.RoleAthlete {
		return apperror.New(apperror.Invalid, "invalid_link",
			"a link goes from an adult to an athlete, not from role %s to role %s", guardian.Role, athlete.Role)
	}
	link := model.GuardianLink{ID: uuid.New(), GuardianID: guardian.ID, AthleteID: athlete.ID}
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&link).Error; err != nil {
		return fmt.Errorf("link guardian %s to athlete %s: %w", guardian.ID, athlete.ID, err)
	}
	return nil
}

// UnlinkGuardian deletes the link from guardianID to athleteID, if there is one.
func UnlinkGuardian(tx *gorm.DB, viewer access.Viewer, guardianID, athleteID uuid.UUID) error {
	if _, err := getMemberAsAdmin(tx, viewer, athleteID); err != nil {
		return err
	}
	if err := tx.Delete(&model.GuardianLink{}, "guardian_id = ? AND athlete_id = ?", guardianID, athleteID).Error; err != nil {
		return fmt.Errorf("unlink guardian %s from athlete %s: %w", guardianID, athleteID, err)
	}
	return nil
}
