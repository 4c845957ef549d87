package club_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/require"

	"splitline/server/api"
	"splitline/server/dev/apitest"
	"splitline/server/dev/dbtest"
)

func TestMain(m *testing.M) { dbtest.Main(m) }

func listSeasons(club *apitest.Club) []api.Season {
	return apitest.Decode[api.SeasonPage](club.Athlete.Get("/seasons")).Items
}

func addDays(date types.Date, dayCount int) types.Date {
	return types.Date{Time: date.Add(time.Duration(dayCount) * 24 * time.Hour)}
}

func buildSeason(name string, startsOn types.Date, dayCount int) api.SeasonInput {
	return api.SeasonInput{Name: name, StartsOn: startsOn, EndsOn: addDays(startsOn, dayCount)}
}

func setVisibility(caller apitest.Member, role api.Role, isVisible bool) apitest.Response {
	input := api.VisibilityInput{Resource: api.VisibilityResourceMarks, Role: role, IsVisible: isVisible}
	return caller.Send(http.MethodPatch, "/visibility", input)
}

func TestUpdateSetsOnlyNameAndTimeZone(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	expected := club.ToAPI()
	expected.Name, expected.TimeZone = "Harbor Track", "America/Bogota"

	response := club.Admin.Put("/club", []byte(`{"name": " Harbor  Track", "timeZone": "America/Bogota", "renderSlots": 9}`))

	require.Equal(t, expected, apitest.Decode[api.Club](response))
}

func TestUpdateRejectsUnknownTimeZone(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)

	for _, timeZone := range []string{"", "Local", "Mars/Olympus"} {
		club.Admin.Put("/club", api.ClubInput{Name: club.Name, TimeZone: timeZone}).RequireError(http.StatusUnprocessableEntity, "invalid_time_zone")
	}
}

func TestStartSeasonKeepsEarlierSeason(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	first := listSeasons(club)[0]

	second := apitest.Decode[api.Season](club.Admin.Post("/seasons", buildSeason("Indoor", addDays(first.EndsOn, 30), 90)))

	require.Equal(t, []api.Season{first, second}, listSeasons(club))
}

func TestStartSeasonEndsRunningSeasonTheDayBefore(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	startsOn := addDays(listSeasons(club)[0].EndsOn, -30)

	club.Admin.Post("/seasons", buildSeason("Indoor", startsOn, 90)).RequireSuccess()

	require.Equal(t, addDays(startsOn, -1), listSeasons(club)[0].EndsOn)
}

func TestStartSeasonRejectsInvalidInput(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	first := listSeasons(club)[0]

	for expectedCode, input := range map[string]api.SeasonInput{
		"required":          buildSeason(" ", first.EndsOn, 90),
		"season_name_taken": buildSeason(first.Name, first.EndsOn, 90),
		"end_before_start":  buildSeason("Indoor", first.EndsOn, -1),
		"season_not_latest": buildSeason("Indoor", first.StartsOn, 90),
	} {
		club.Admin.Post("/seasons", input).RequireError(http.StatusUnprocessableEntity, expectedCode)
	}
	require.Equal(t, []api.Season{first}, listSeasons(club))
}

func TestUpdateSeasonStoresNameAndDates(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	first := listSeasons(club)[0]
	input := buildSeason("Outdoor", addDays(first.StartsOn, 5), 100)

	club.Admin.Put("/seasons/"+first.ID.String(), input).RequireSuccess()

	require.Equal(t, []api.Season{{ID: first.ID, Name: "Outdoor", StartsOn: input.StartsOn, EndsOn: input.EndsOn}}, listSeasons(club))
}

func TestUpdateSeasonRejectsOneDayOfOverlap(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	first := listSeasons(club)[0]
	second := apitest.Decode[api.Season](club.Admin.Post("/seasons", buildSeason("Indoor", addDays(first.EndsOn, 1), 90)))

	response := club.Admin.Put("/seasons/"+first.ID.String(), api.SeasonInput{Name: first.Name, StartsOn: first.StartsOn, EndsOn: second.StartsOn})

	require.Contains(t, response.RequireError(http.StatusUnprocessableEntity, "season_overlap").Fields, "endsOn")
}

func TestSetVisibilityChangesOneCell(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)

	setVisibility(club.Coach, api.RoleAthlete, false).RequireSuccess()
	setVisibility(club.Admin, api.RoleCoach, false).RequireSuccess()
	setVisibility(club.Coach, api.RoleGuardian, true).RequireSuccess()

	expected := api.VisibilityRule{Resource: api.VisibilityResourceMarks, Roles: []api.Role{api.RoleAdmin, api.RoleGuardian}}
	require.Contains(t, apitest.Decode[api.VisibilityRulePage](club.Admin.Get("/visibility")).Items, expected)
}

func TestCoachCannotSetCoachVisibility(t *testing.T) {
	t.Parallel()
	setVisibility(apitest.NewClub(t).Coach, api.RoleCoach, true).RequireError(http.StatusForbidden, "access_denied")
}

func TestNothingCanBeHiddenFromAdmins(t *testing.T) {
	t.Parallel()
	setVisibility(apitest.NewClub(t).Admin, api.RoleAdmin, false).RequireError(http.StatusForbidden, "access_denied")
}
