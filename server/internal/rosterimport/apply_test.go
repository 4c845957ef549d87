package rosterimport_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/dev/apitest"
	"splitline/server/internal/model"
)

func importRoster(caller apitest.Member, content string, choices api.RosterChoices) api.RosterImportResult {
	return apitest.Decode[api.RosterImportResult](caller.Post("/roster-imports", apitest.NewImportForm(choices, content)))
}

func listUsers(club *apitest.Club, name string) (users []model.User) {
	club.Read(func(tx *gorm.DB) error { return tx.Find(&users, "name = ?", name).Error })
	return users
}

func listGuardianNames(club *apitest.Club, athleteName string) (names []string) {
	club.Read(func(tx *gorm.DB) error {
		return tx.Table("guardian_links l").Joins("JOIN users g ON g.id = l.guardian_id JOIN users a ON a.id = l.athlete_id").
			Where("a.name = ?", athleteName).Order("g.name").Pluck("g.name", &names).Error
	})
	return names
}

func removeLogin(user *model.User) { user.Email, user.PasswordHash = nil, nil }

func TestImportStoresEveryColumn(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)

	result := importRoster(club.Coach, extendedHeader+"Nia Abara,Nia@Example.org,Atleta,Saltos,Español,Ada Abara,ada@example.org", api.RosterChoices{})

	require.Equal(t, 2, result.AddedCount)
	actual := listUsers(club, "Nia Abara")[0].ToAPI()
	require.Equal(t, api.Member{
		ID: result.InvitableMemberIds[0], Role: api.RoleAthlete, Name: "Nia Abara", Email: new("nia@example.org"),
		Locale: api.LocaleEs, Group: new(api.TrainingGroupJumps),
	}, actual)
	require.Equal(t, []string{"Ada Abara"}, listGuardianNames(club, "Nia Abara"))
}

func TestPreviewStoresNothing(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)

	previewRoster(club.Admin, header+"Nia Abara,,athlete", api.RosterChoices{})

	require.Empty(t, listUsers(club, "Nia Abara"))
}

func TestImportAppliesCorrectionsAndOmitsInvalidRows(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	choices := api.RosterChoices{Corrections: []api.RosterCorrection{{RowNumber: 2, Role: new(api.RoleCoach)}}}

	importRoster(club.Admin, header+"Rhea,rhea@example.org,Staff\nJoss,joss@example.org,Captain", choices)

	require.Equal(t, api.RoleCoach, listUsers(club, "Rhea")[0].Role)
	require.Empty(t, listUsers(club, "Joss"))
}

func TestFailedImportStoresNoRow(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	choices := api.RosterChoices{Corrections: []api.RosterCorrection{{RowNumber: 3, Name: new("Jo\x00ss")}}}

	response := club.Admin.Post("/roster-imports", apitest.NewImportForm(choices, header+"Nia,,athlete\nJoss,,athlete"))

	response.RequireError(http.StatusUnprocessableEntity, "invalid_text")
	require.Empty(t, listUsers(club, "Nia"))
}

func TestParentEmailsMakeOneGuardianPerAddress(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	choices := api.RosterChoices{HasParentEmails: true, Corrections: []api.RosterCorrection{{RowNumber: 3, ParentName: new("Pat Harrowgale")}}}

	result := importRoster(club.Admin, apitest.ReadFixture(t, "roster-sportsengine.csv"), choices)

	require.Equal(t, 5, result.AddedCount)
	require.Nil(t, listUsers(club, "Eli Harrowgale")[0].Email)
	require.Equal(t, []string{"Pat Harrowgale"}, listGuardianNames(club, "Eli Harrowgale"))
	require.Equal(t, []string{"Pat Harrowgale"}, listGuardianNames(club, "June Harrowgale"))
	require.Equal(t, []string{"Nakamori-Bell family"}, listGuardianNames(club, "Kai Nakamori-Bell"))
}

func TestParentEmailLinksTheAdultOfALaterRow(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	choices := api.RosterChoices{Corrections: []api.RosterCorrection{{RowNumber: 2, IsParentEmail: new(true)}}}

	result := importRoster(club.Admin, header+"Remy Duval,c@example.org,athlete\nClaire Duval,c@example.org,coach", choices)

	require.Equal(t, 2, result.AddedCount)
	require.Equal(t, []string{"Claire Duval"}, listGuardianNames(club, "Remy Duval"))
}

func TestImportingAgainChangesNothing(t *testing.T) {
	t.Parallel()
	content := extendedHeader + "Nia Abara,nia@example.org,athlete,sprints\nNia Abara,,athlete\nWren Hollis,,athlete,,,Ada,ada@example.org\n" +
		"Eli Gale,gale@example.org,athlete\nJune Gale,gale@example.org,athlete\nKai Bell,bell@example.org,athlete\nRhea,rhea@example.org,coach"
	for _, choices := range []api.RosterChoices{{}, {HasParentEmails: true}} {
		admin := apitest.NewClub(t).Admin
		importRoster(admin, content, choices)

		result := importRoster(admin, content, choices)

		require.Zero(t, result.AddedCount+result.UpdatedCount, "hasParentEmails=%t", choices.HasParentEmails)
	}
}

func TestParentEmailIsRecognizedOnTheNextImport(t *testing.T) {
	t.Parallel()
	admin := apitest.NewClub(t).Admin
	content := header + "Kai Bell,bell@example.org,athlete"
	importRoster(admin, content, api.RosterChoices{HasParentEmails: true})

	require.Equal(t, api.RosterRowStatusUnchanged, previewRoster(admin, content, api.RosterChoices{}).Rows[0].Status)
}

func TestConcurrentImportsAddAnAthleteOnce(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)

	var imports sync.WaitGroup
	for range 4 {
		imports.Go(func() { importRoster(club.Admin, header+"Nia Abara,,athlete", api.RosterChoices{}) })
	}
	imports.Wait()

	require.Len(t, listUsers(club, "Nia Abara"), 1)
}

const completeAthleteRoster = extendedHeader + "nia ábara,nia@example.org,athlete,throws,,Ada Abara,ada@example.org"

func TestAdminImportFillsWhatAMatchedAthleteLacks(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	club.AddMember(api.RoleAthlete, "Nia Abara", removeLogin)

	result := importRoster(club.Admin, completeAthleteRoster, api.RosterChoices{})

	require.Equal(t, 1, result.UpdatedCount)
	athlete := listUsers(club, "Nia Abara")[0]
	require.Equal(t, new("nia@example.org"), athlete.Email)
	require.Equal(t, new(api.TrainingGroupThrows), athlete.TrainingGroup)
	require.Equal(t, []string{"Ada Abara"}, listGuardianNames(club, "Nia Abara"))
}

func TestImportNeverChangesARole(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)

	importRoster(club.Admin, header+"Grace,"+*club.Guardian.Email+",admin", api.RosterChoices{})

	require.Equal(t, api.RoleGuardian, listUsers(club, club.Guardian.Name)[0].Role)
}

func TestImportDoesNotChangeAnArchivedAthlete(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	club.AddMember(api.RoleAthlete, "Nia Abara", removeLogin, func(user *model.User) { user.ArchivedAt = new(time.Now()) })

	result := importRoster(club.Admin, completeAthleteRoster, api.RosterChoices{})

	require.Zero(t, result.AddedCount+result.UpdatedCount)
}

func TestCoachImportDoesNotChangeOrLinkAMatchedAthlete(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	club.AddMember(api.RoleAthlete, "Nia Abara", removeLogin)
	expected := listUsers(club, "Nia Abara")

	result := importRoster(club.Coach, completeAthleteRoster, api.RosterChoices{})

	require.Zero(t, result.AddedCount)
	require.Equal(t, expected, listUsers(club, "Nia Abara"))
	require.Empty(t, listGuardianNames(club, "Nia Abara"))
}

func TestCoachImportDoesNotLinkAMatchedAdult(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)

	result := importRoster(club.Coach, extendedHeader+"Nia Abara,,athlete,,,,"+*club.Coach.Email, api.RosterChoices{})

	require.Equal(t, 1, result.AddedCount)
	require.Empty(t, listGuardianNames(club, "Nia Abara"))
}

func TestCoachCannotImportStaff(t *testing.T) {
	t.Parallel()
	choices := api.RosterChoices{Corrections: []api.RosterCorrection{{RowNumber: 3, Role: new(api.RoleAdmin)}}}

	result := importRoster(apitest.NewClub(t).Coach, header+"Rhea,rhea@example.org,coach\nJoss,joss@example.org,athlete", choices)

	require.Zero(t, result.AddedCount)
}
