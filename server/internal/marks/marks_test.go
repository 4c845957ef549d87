package marks_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"splitline/server/api"
	"splitline/server/dev/apitest"
	"splitline/server/dev/dbtest"
	"splitline/server/internal/marks"
	"splitline/server/internal/model"
	"splitline/server/internal/paging"
)

func TestMain(m *testing.M) { dbtest.Main(m) }

func TestPlausibleRangesLieInsideTheValidRange(t *testing.T) {
	for _, discipline := range marks.NewDefaultDisciplines() {
		require.Less(t, *discipline.PlausibleMin, *discipline.PlausibleMax, discipline.Key)
		for _, value := range []float64{*discipline.PlausibleMin, *discipline.PlausibleMax} {
			_, err := marks.NewMark(api.MarkInput{Value: value}, discipline.Unit)
			require.NoError(t, err, discipline.Key)
		}
	}
}

func TestCreatedDisciplineGetsDefaultsAndIsPulled(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	cursor := club.Athlete.PullChanges("").Cursor

	created := apitest.Decode[api.Discipline](club.Coach.Post("/disciplines", api.DisciplineInput{Name: " Flying  30 m", Unit: api.MarkUnitSeconds}))

	expected := api.Discipline{
		ID: created.ID, Key: created.Key, Name: "Flying 30 m", NameEs: "Flying 30 m", Unit: api.MarkUnitSeconds,
		LowerIsBetter: true, Group: api.TrainingGroupSprints, SortOrder: len(marks.NewDefaultDisciplines()),
	}
	require.Equal(t, []api.Discipline{expected}, club.Athlete.PullChanges(cursor).Rows.Disciplines)
}

func TestDisciplineNeedsAnUnusedName(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	for name, expectedCode := range map[string]string{" ": "required", "LONG JUMP": "discipline_exists", "milla": "discipline_exists"} {
		club.Coach.Post("/disciplines", api.DisciplineInput{Name: name, Unit: api.MarkUnitMeters}).RequireError(422, expectedCode)
	}
}

func TestImperialMarkKeepsItsExactValue(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	input := club.NewMarkInput(club.Athlete, club.AddEvent(api.EventKindMeet, time.Now()), "long_jump", (18*12+4.25)*0.0254)
	input.IsImperial = true

	mark := apitest.Decode[api.Mark](club.Coach.Post("/marks", input))

	require.Equal(t, 5.59435, mark.Value)
	require.True(t, mark.IsImperial)
}

func TestListFiltersByAthleteAndDiscipline(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	meet := club.AddEvent(api.EventKindMeet, time.Now())
	club.AddMark(club.AddMember(api.RoleAthlete, "Ava Lindqvist"), meet, "100m", 12.9)
	club.AddMark(club.Athlete, meet, "200m", 26)
	mark := club.AddMark(club.Athlete, meet, "100m", 12.5)

	list := apitest.Decode[api.MarkList](club.Coach.Get(fmt.Sprintf("/marks?athleteId=%s&disciplineId=%s", mark.AthleteID, mark.DisciplineID)))

	require.Equal(t, api.MarkList{Items: []api.Mark{mark.ToAPI()}}, list)
}

func TestListContinuesAtTheNextCursor(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	meet, sprint := club.AddEvent(api.EventKindMeet, time.Now()), club.GetDiscipline("100m")
	rows := make([]model.Mark, paging.DefaultPageSize+1)
	for index := range rows {
		rows[index] = model.Mark{ID: uuid.New(), AthleteID: club.Athlete.ID, DisciplineID: sprint.ID, EventID: meet.ID, Value: 13}
	}
	club.Insert(rows)

	firstPage := apitest.Decode[api.MarkList](club.Coach.Get("/marks"))
	secondPage := apitest.Decode[api.MarkList](club.Coach.Get("/marks?cursor=" + *firstPage.NextCursor))

	require.Len(t, firstPage.Items, paging.DefaultPageSize)
	require.Len(t, secondPage.Items, 1)
	require.NotContains(t, firstPage.Items, secondPage.Items[0])
	require.Nil(t, secondPage.NextCursor)
}

func TestListRefusesAMalformedCursor(t *testing.T) {
	t.Parallel()
	apitest.NewClub(t).Coach.Get("/marks?cursor=7").RequireError(422, "invalid_value")
}
