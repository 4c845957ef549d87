package club

import (
	"fmt"

	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/apperror"
	"splitline/server/internal/model"
	"splitline/server/internal/textutil"
)

// Update sets the name and time zone of viewer's club. Stored events keep their instants.
func Update(tx *gorm.DB, viewer access.Viewer, input api.ClubInput) (model.Club, error) {
	if !viewer.IsAdmin() {
		return model.Club{}, access.ErrDenied
	}
	name := textutil.NormalizeLine(input.Name)
	if name == "" {
		return model.Club{}, apperror.NewField("name", "required", "name is empty")
	}
	if err := validateTimeZone(input.TimeZone); err != nil {
		return model.Club{}, err
	}
	if err := tx.Updates(&model.Club{ID: viewer.ClubID, Name: name, TimeZone: input.TimeZone}).Error; err != nil {
		return model.Club{}, fmt.Errorf("update club %s: %w", viewer.ClubID, err)
	}
	return access.GetByID[model.Club](tx, viewer.ClubID)
}

// SetRenderSlots sets how many renders the club of tx may run at once. It has no HTTP route,
// because the operator, not the club, provides the capacity.
func SetRenderSlots(tx *gorm.DB, slotCount int) error {
	if slotCount < 0 {
		return apperror.NewField("slots", "out_of_range", "slots is %d, expected 0 or more", slotCount)
	}
	if err := tx.Exec("UPDATE clubs SET render_slots = ? WHERE id = current_club_id()", slotCount).Error; err != nil {
		return fmt.Errorf("set render slots to %d: %w", slotCount, err)
	}
	return nil
}
