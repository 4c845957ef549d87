package rosterimport

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/model"
	"splitline/server/internal/textutil"
)

type linkKey struct{ guardianID, athleteID uuid.UUID }

// directory indexes the club's members, archived ones included, as they are before the import.
type directory struct {
	membersByEmail map[string]*model.User
	// athletesByName is keyed by textutil.FoldName.
	athletesByName map[string][]*model.User
	links          map[linkKey]bool
}

func loadDirectory(tx *gorm.DB) (directory, error) {
	var members []*model.User
	if err := tx.Where("erased_at IS NULL").Find(&members).Error; err != nil {
		return directory{}, fmt.Errorf("list members: %w", err)
	}
	var links []model.GuardianLink
	if err := tx.Find(&links).Error; err != nil {
		return directory{}, fmt.Errorf("list guardian links: %w", err)
	}
	d := directory{membersByEmail: map[string]*model.User{}, athletesByName: map[string][]*model.User{}, links: map[linkKey]bool{}}
	for _, member := range members {
		if member.Email != nil {
			d.membersByEmail[*member.Email] = member
		}
		if member.Role == api.RoleAthlete {
			nameKey := textutil.FoldName(member.Name)
			d.athletesByName[nameKey] = append(d.athletesByName[nameKey], member)
		}
	}
	for _, link := range links {
		d.links[linkKey{link.GuardianID, link.AthleteID}] = true
	}
	return d, nil
}

func (d directory) listAthletes(name string) []*model.User {
	return d.athletesByName[textutil.FoldName(name)]
}

func (d directory) isGuardianOf(guardianEmail string, athlete *model.User) bool {
	guardian := d.membersByEmail[guardianEmail]
	return guardian != nil && d.links[linkKey{guardian.ID, athlete.ID}]
}
