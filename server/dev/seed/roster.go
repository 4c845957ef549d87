package seed

import (
	"cmp"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/model"
)

type athleteProfile struct {
	name         string
	group        api.TrainingGroup
	guardianName string
}

var demoAthletes = []athleteProfile{
	{"Maya Okafor", "sprints", "Grace Okafor"},
	{"Theo Okafor", "jumps", "Grace Okafor"},
	{"Ava Lindqvist", "sprints", "Erik Lindqvist"},
	{"Bree Novak", "throws", ""},
	{"Caleb Brooks", "sprints", "Renee Brooks"},
	{"Cora Harlow", "hurdles", "Jim Harlow"},
	{"Diego Ramos", "sprints", "Luis Ramos"},
	{"Elena Muñoz", "distance", "Rocío Muñoz"},
	{"Farah Aziz", "distance", "Samir Aziz"},
	{"Gabe Turner", "relays", "Holly Turner"},
	{"Hana Sato", "jumps", "Kenji Sato"},
	{"Imani Cole", "hurdles", "Denise Cole"},
	{"Jonah Weiss", "sprints", "Miriam Weiss"},
	{"Kai Mahoe", "throws", "Leilani Mahoe"},
	{"Lena Park", "jumps", "Daniel Park"},
	{"Luca Ferri", "hurdles", ""},
	{"Mateo Silva", "distance", "Inés Silva"},
	{"Nora Quinn", "distance", "Patrick Quinn"},
	{"Owen Fisk", "distance", "Carol Fisk"},
	{"Priya Nair", "sprints", "Anika Nair"},
	{"Rubén Peña", "throws", "Marisol Peña"},
	{"Sam Whitaker", "throws", ""},
	{"Tessa Boyd", "relays", "Warren Boyd"},
	{"Zoe Tanaka", "sprints", "Emi Tanaka"},
}

var emailReplacer = strings.NewReplacer(" ", ".", "é", "e", "í", "i", "ñ", "n")

func insertRoster(tx *gorm.DB, seeded *Club) error {
	seeded.Coach = seeded.newUser(api.RoleCoach, "Marcus Bell")
	seeded.Coach.Email = new(cmp.Or(seeded.Options.CoachEmail, *seeded.Coach.Email))

	var links []model.GuardianLink
	guardianIDsByName := map[string]uuid.UUID{}
	for index := range athleteCountByDataset[seeded.Options.Dataset] {
		profile := getAthleteProfile(index)
		athlete := seeded.newUser(api.RoleAthlete, profile.name)
		athlete.TrainingGroup = &profile.group
		switch index % 8 {
		case 1:
			athlete.Email, athlete.PasswordHash = nil, nil
		case 7:
			athlete.PasswordHash = nil
		}
		seeded.Athletes = append(seeded.Athletes, athlete)

		if profile.guardianName == "" {
			continue
		}
		if _, ok := guardianIDsByName[profile.guardianName]; !ok {
			guardian := seeded.newUser(api.RoleGuardian, profile.guardianName)
			seeded.Guardians = append(seeded.Guardians, guardian)
			guardianIDsByName[guardian.Name] = guardian.ID
		}
		links = append(links, model.GuardianLink{ID: uuid.New(), GuardianID: guardianIDsByName[profile.guardianName], AthleteID: athlete.ID})
	}
	seeded.Athlete, seeded.Sibling, seeded.Guardian = seeded.Athletes[0], seeded.Athletes[1], seeded.Guardians[0]
	return insertRows(tx, &seeded.Coach, seeded.Athletes, seeded.Guardians, links)
}

// getAthleteProfile extends demoAthletes to any index by appending their surnames to each other.
func getAthleteProfile(index int) athleteProfile {
	profile := demoAthletes[index%len(demoAthletes)]
	surnameSources := demoAthletes[1:]
	for remainder := index / len(demoAthletes); remainder > 0; remainder /= len(surnameSources) {
		_, surname, _ := strings.Cut(surnameSources[remainder%len(surnameSources)].name, " ")
		profile.name += "-" + surname
		if profile.guardianName != "" {
			profile.guardianName += "-" + surname
		}
	}
	return profile
}

func (c *Club) newUser(role api.Role, name string) model.User {
	return model.User{
		ID: uuid.New(), Role: role, Name: name, Email: new(c.formatEmail(name)), Locale: api.LocaleEn,
		PasswordHash: c.Admin.PasswordHash,
	}
}

func (c *Club) formatEmail(name string) string {
	return emailReplacer.Replace(strings.ToLower(name)) + "@" + c.Options.EmailDomain
}

// insertRows creates each of rowSets, a pointer to a model or a slice of models, in order.
func insertRows(tx *gorm.DB, rowSets ...any) error {
	for _, rows := range rowSets {
		if err := tx.Create(rows).Error; err != nil {
			return err
		}
	}
	return nil
}
