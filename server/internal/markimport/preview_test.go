package markimport_test

import (
	"encoding/json"
	"net/http"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/require"

	"splitline/server/api"
	"splitline/server/dev/apitest"
	"splitline/server/dev/dbtest"
	"splitline/server/internal/model"
	"splitline/server/internal/resultfile"
)

const (
	previewPath = "/mark-imports/preview"
	header      = "athlete,event,mark,wind,date,meet,type\n"
	heatHeader  = "5,1,1,Girls 100 Meter Dash,+1.1,m/s\n"
)

var noChoices = api.MarkImportChoices{}

func TestMain(m *testing.M) { dbtest.Main(m) }

func previewResults(club *apitest.Club, choices api.MarkImportChoices, contents ...string) api.MarkImportPreview {
	return apitest.Decode[api.MarkImportPreview](club.Coach.Post(previewPath, apitest.NewImportForm(choices, contents...)))
}

func listStatuses(preview api.MarkImportPreview) []api.ResultRowStatus {
	return model.ConvertRows(preview.Rows, func(row api.ResultRow) api.ResultRowStatus { return row.Status })
}

type expectedResult struct {
	Discipline, Team, Status string
	FirstName                string   `json:"first_name"`
	LastName                 string   `json:"last_name"`
	FinishPosition           *int     `json:"finish_position"`
	RelayLegs                []string `json:"relay_legs"`
	Value, Wind              *float64
}

func convertToExpectedResult(row api.ResultRow) expectedResult {
	result := expectedResult{
		Discipline: resultfile.RecognizeDiscipline(row.DisciplineName).BaseKey, Team: row.Team,
		FinishPosition: row.FinishPosition, RelayLegs: row.RelayLegs, Value: row.Value, Wind: row.Wind,
	}
	if row.AthleteName != nil {
		result.FirstName, result.LastName, _ = strings.Cut(*row.AthleteName, " ")
	}
	if row.Value == nil {
		result.Status = row.Cells.Mark
	}
	return result
}

func TestEveryFixtureGivesItsExpectedResult(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	choices := api.MarkImportChoices{Teams: []string{"Fernvale Flyers", "Fernvale Fly"}}
	paths, err := filepath.Glob("testdata/*.???")
	require.NoError(t, err)
	require.NotEmpty(t, paths)
	for _, path := range paths {
		fileName := filepath.Base(path)
		var expected struct {
			Format   api.ResultFormat
			MeetName string      `json:"meet_name"`
			MeetDate *types.Date `json:"meet_date"`
			Results  []expectedResult
		}
		expectedJSON := apitest.ReadFixture(t, strings.TrimSuffix(fileName, filepath.Ext(fileName))+".expected.json")
		require.NoError(t, json.Unmarshal([]byte(expectedJSON), &expected))

		preview := previewResults(club, choices, apitest.ReadFixture(t, fileName))

		require.Equal(t, []api.ResultFormat{expected.Format}, preview.Formats)
		require.Equal(t, expected.MeetName, preview.Meets[0].Title)
		require.Equal(t, expected.MeetDate, preview.Meets[0].Date)
		require.Equal(t, expected.Results, model.ConvertRows(preview.Rows, convertToExpectedResult), fileName)
	}
}

func TestRowErrors(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	rowByExpectedError := map[api.ResultRowError]string{
		"non_numeric_result":   "Maya Okafor,100m,DNF",
		"extra_cells":          "Maya Okafor,100m,12,1,2025-05-10,,,shifted",
		"missing_athlete":      ",100m,12.31",
		"missing_discipline":   "Maya Okafor,,12.31",
		"empty_input":          "Maya Okafor,100m,",
		"ambiguous_format":     "Maya Okafor,800m,2.33",
		"invalid_wind":         "Maya Okafor,100m,12.31,31",
		"invalid_date":         "Maya Okafor,100m,12.31,,spring",
		"future_date":          "Maya Okafor,100m,12.31,," + time.Now().AddDate(1, 0, 0).Format(time.DateOnly),
		"ambiguous_date":       "Maya Okafor,100m,12.31,,3/4/2025",
		"meet_name_too_long":   "Maya Okafor,100m,12.31,,," + strings.Repeat("x", 201),
		"unknown_athlete":      "Wren Hollis,100m,12.31",
		"ambiguous_athlete":    "M. Okafor,100m,12.31",
		"unknown_discipline":   "Maya Okafor,Heptathlon,4500",
		"ambiguous_discipline": "Maya Okafor,Shot put,9.50",
	}
	for expectedError, row := range rowByExpectedError {
		preview := previewResults(club, noChoices, header+row)

		require.Equal(t, []api.ResultRowError{expectedError}, preview.Rows[0].Errors, row)
		require.Zero(t, preview.Totals, row)
	}
}

func TestNamesMatchIgnoringCaseAccentsAndOrder(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	athlete := club.AddMember(api.RoleAthlete, "José O’Neil-Núñez")

	row := previewResults(club, noChoices, header+`"ONEIL NUNEZ, Jose",bala 4kg,9.50`).Rows[0]

	require.Equal(t, &athlete.ID, row.AthleteID)
	require.Equal(t, club.GetDiscipline("shot_put_4kg").ID, *row.DisciplineID)
}

func TestOneAnswerResolvesEveryRowWithTheName(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	content := header + "Maia Okafor,100m,12.31\nMaia Okafor,200m,25.90"
	question := previewResults(club, noChoices, content).Questions[0]
	require.Equal(t, []uuid.UUID{club.Athlete.ID}, question.CandidateIds)

	answered := previewResults(club, api.MarkImportChoices{Answers: map[string]api.ResultAnswer{question.Key: {ID: &club.Athlete.ID}}}, content)
	declined := previewResults(club, api.MarkImportChoices{Answers: map[string]api.ResultAnswer{question.Key: {}}}, content)

	require.Equal(t, []api.ResultRowStatus{"ready", "ready"}, listStatuses(answered))
	require.Equal(t, []api.ResultRowStatus{"skipped", "skipped"}, listStatuses(declined))
}

func TestNamesakeOnAnotherTeamIsSetAside(t *testing.T) {
	t.Parallel()
	content := heatHeader + "1,1,4,Okafor,Maya,Harbor,12.100\n2,2,5,Okafor,Maya,Riverside St,12.300\n3,3,6,Okafor,Maya,Unattached,12.400\n"

	preview := previewResults(apitest.NewClub(t), noChoices, content)

	require.Equal(t, []api.ResultRowStatus{"setAside", "ready", "ready"}, listStatuses(preview))
}

func TestTeamWithTheMostRosterNamesIsTheClubsOwn(t *testing.T) {
	t.Parallel()
	content := heatHeader + "1,1,4,Hollis,Wren,HRBR,12.100\n2,2,5,Okafor,Maya,RVST,12.300\n"

	preview := previewResults(apitest.NewClub(t), noChoices, content)

	require.Equal(t, []api.ResultTeam{{Name: "HRBR", RowCount: 1}, {Name: "RVST", IsOwn: true, RowCount: 1}}, preview.Teams)
	require.Empty(t, preview.Questions)
}

func TestEveryTeamThatConsistsOfRosterNamesIsTheClubsOwn(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	for _, name := range []string{"Nia Abara", "Wren Hollis", "Ines Vidal"} {
		club.AddMember(api.RoleAthlete, name)
	}
	content := heatHeader + "1,1,4,Okafor,Maya,Varsity,12.100\n2,2,5,Abara,Nia,Varsity,12.300\n3,3,6,Hollis,Wren,JV,12.400\n4,4,7,Vidal,Ines,JV,12.500\n"

	preview := previewResults(club, noChoices, content)

	require.Equal(t, []api.ResultTeam{{Name: "JV", IsOwn: true, RowCount: 2}, {Name: "Varsity", IsOwn: true, RowCount: 2}}, preview.Teams)
}

func TestDateOrderIsInferredFromOtherRows(t *testing.T) {
	t.Parallel()

	preview := previewResults(apitest.NewClub(t), noChoices, header+"Maya Okafor,100m,12.31,,3/4/2025\nMaya Okafor,100m,12.41,,25/4/2025")

	require.Equal(t, "2025-04-03", preview.Rows[0].Date.String())
}

func TestChosenDateOrderResolvesAnAmbiguousDate(t *testing.T) {
	t.Parallel()
	choices := api.MarkImportChoices{DateOrder: new(api.DateOrderMonthFirst)}

	preview := previewResults(apitest.NewClub(t), choices, header+"Maya Okafor,100m,12.31,,3/4/2025")

	require.Equal(t, "2025-03-04", preview.Rows[0].Date.String())
}

func TestImplausibleMarkNeedsConfirmation(t *testing.T) {
	t.Parallel()
	choices := api.MarkImportChoices{Corrections: []api.ResultCorrection{{RowNumber: 3, IsConfirmed: true}}}

	preview := previewResults(apitest.NewClub(t), choices, header+"Maya Okafor,100m,9.01\nMaya Okafor,100m,31.00")

	require.Equal(t, []api.ResultRowStatus{"unconfirmed", "ready"}, listStatuses(preview))
}

func TestUnreadableFileIsIdentifiedByItsIndex(t *testing.T) {
	t.Parallel()

	response := apitest.NewClub(t).Coach.Post(previewPath, apitest.NewImportForm(nil, header+"Maya Okafor,100m,12.31", "%PDF-1.7"))

	require.Contains(t, response.RequireError(http.StatusUnprocessableEntity, "pdf_file").Fields, "file.1")
}

func TestChoiceWithAnotherClubsIDIsDenied(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	foreignID := &club.Server.NewClub().Athlete.ID
	for _, choices := range []api.MarkImportChoices{
		{DefaultEventID: foreignID},
		{Answers: map[string]api.ResultAnswer{"athlete:wren": {ID: foreignID}}},
		{Corrections: []api.ResultCorrection{{RowNumber: 2, AthleteID: foreignID}}},
	} {
		club.Coach.Post(previewPath, apitest.NewImportForm(choices, header+"Wren,100m,12.31")).RequireError(http.StatusForbidden, "access_denied")
	}
}
