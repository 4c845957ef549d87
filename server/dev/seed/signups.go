package seed

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/internal/model"
)

func insertSignupSlots(tx *gorm.DB, seeded *Club) error {
	nextMeetID, laterMeetID := seeded.UpcomingMeets[0].ID, seeded.UpcomingMeets[1].ID
	slots := []model.SignupSlot{
		{EventID: nextMeetID, Label: "Tent setup", UserID: &seeded.Guardians[4].ID},
		{EventID: nextMeetID, Label: "Snacks and water", UserID: &seeded.Guardian.ID},
		{EventID: nextMeetID, Label: "Long jump pit helper"},
		{EventID: nextMeetID, Label: "Finish-line timer"},
		{EventID: nextMeetID, Label: "Carpool home", UserID: &seeded.Guardians[16].ID},
		{EventID: laterMeetID, Label: "4 × 100 m, first leg", UserID: &seeded.Athlete.ID},
		{EventID: laterMeetID, Label: "4 × 100 m, anchor"},
		{EventID: laterMeetID, Label: "Bus chaperone"},
	}
	for index := range slots {
		slots[index].ID, slots[index].SortOrder = uuid.New(), index
	}
	return insertRows(tx, slots)
}
