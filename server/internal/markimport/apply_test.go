package markimport_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/dev/apitest"
	"splitline/server/internal/model"
)

const heat = heatHeader + "1,1,4,Okafor,Maya,Riverside Striders,12.301\n"

// meetStart is 20:00 on May 10 in the club's time zone.
var meetStart = time.Date(2025, time.May, 11, 1, 0, 0, 0, time.UTC)

func importResults(club *apitest.Club, choices api.MarkImportChoices, contents ...string) api.MarkImportTotals {
	return apitest.Decode[api.MarkImportTotals](club.Coach.Post("/mark-imports", apitest.NewImportForm(choices, contents...)))
}

func listStoredRows[Row any](club *apitest.Club, order string) (rows []Row) {
	club.Read(func(tx *gorm.DB) error { return tx.Order(order).Find(&rows).Error })
	return rows
}

func listMarks(club *apitest.Club) []model.Mark {
	return listStoredRows[model.Mark](club, "created_at")
}

func hideFromCoaches(club *apitest.Club, resource api.VisibilityResource) {
	club.Write(func(tx *gorm.DB) error {
		return tx.Exec(`UPDATE visibility_rules SET roles = '["admin"]' WHERE resource = ?`, resource).Error
	})
}

func TestHeatsOfSeveralFilesGoToTheChosenMeet(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	meet := club.AddEvent(api.EventKindMeet, meetStart)

	importResults(club, api.MarkImportChoices{DefaultEventID: &meet.ID}, heat, "6,1,1,Girls 400,0.4\n1,1,4,Okafor,Maya,Riverside Striders,1:01.500\n")

	marks := listMarks(club)
	require.Len(t, marks, 2)
	require.Equal(t, []any{meet.ID, 12.31, new(1.1)}, []any{marks[0].EventID, marks[0].Value, marks[0].Wind})
	require.Equal(t, []any{meet.ID, 61.5, (*float64)(nil)}, []any{marks[1].EventID, marks[1].Value, marks[1].Wind})
}

func TestHeatGoesToTodaysMeet(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	meet := club.AddEvent(api.EventKindMeet, time.Now())

	require.Equal(t, &meet.ID, previewResults(club, noChoices, heat).Meets[0].EventID)
}

func TestImportWithoutAMeetStoresNothing(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)

	response := club.Coach.Post("/mark-imports", apitest.NewImportForm(nil, header+"Maya Okafor,200m,26.00,,2025-05-10", heat))

	response.RequireError(http.StatusUnprocessableEntity, "meet_required")
	require.Empty(t, listMarks(club))
}

func TestEarlierSeasonCreatesEachMeetOnce(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)

	totals := importResults(club, noChoices, header+"Maya Okafor,100m,12.90,,2024-04-06,Spring Opener\n"+
		"Maya Okafor,200m,26.90,,2024-04-06,SPRING OPENER,Meet\nMaya Okafor,100m,12.70,,2024-05-11,County Final\nMaya Okafor,100m,DNS,,2024-06-01,State")

	require.Equal(t, api.MarkImportTotals{MarkCount: 3, PersonalRecordCount: 1, NewEventCount: 2, AttendanceCount: 2}, totals)
	events := listStoredRows[model.Event](club, "starts_at")
	require.Equal(t, []string{"Spring Opener", "County Final"}, model.ConvertRows(events, func(event model.Event) string { return event.Title }))
	require.Equal(t, time.Date(2024, time.April, 6, 14, 0, 0, 0, time.UTC), events[0].StartsAt.UTC())
}

func TestDatedResultGoesToTheOnlyMeetOfItsLocalDate(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	meet := club.AddEvent(api.EventKindMeet, meetStart)

	importResults(club, noChoices, header+"Maya Okafor,100m,12.31,,2025-05-10,41st Valley Invitational")

	require.Equal(t, meet.ID, listMarks(club)[0].EventID)
}

func TestImportingAgainAddsNothingAndAsksNothing(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	content := header + "Maya Okafor,100m,12.31,,2025-05-10\nMaya Okafor,100m,12.31,,2025-05-10\nMaya Okafor,Shot put,9.50,,2025-05-10"
	choices := api.MarkImportChoices{Corrections: []api.ResultCorrection{{RowNumber: 4, DisciplineID: new(club.GetDiscipline("shot_put_4kg").ID)}}}
	require.Equal(t, 3, importResults(club, choices, content).MarkCount)

	require.Zero(t, importResults(club, choices, content))
	require.Empty(t, previewResults(club, noChoices, content).Questions)
}

func TestResultInTwoFilesIsStoredOnce(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	meet := club.AddEvent(api.EventKindMeet, meetStart)

	importResults(club, api.MarkImportChoices{DefaultEventID: &meet.ID}, heat, header+"Maya Okafor,100m,12.31,,2025-05-10")

	require.Len(t, listMarks(club), 1)
}

func TestTypedMarkIsNotDoubled(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	club.AddMark(club.Athlete, club.AddEvent(api.EventKindMeet, meetStart), "long_jump", 4.52)
	club.AddMark(club.Athlete, club.AddEvent(api.EventKindPractice, meetStart), "100m", 12.31)

	totals := importResults(club, noChoices, header+"Maya Okafor,100m,12.301,,2025-05-10\nMaya Okafor,Long jump,14-10.25,,2025-05-10")

	require.Zero(t, totals)
}

func TestMarkWithMoreDecimalsThanItsExportIsNotDoubled(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	club.AddMark(club.Athlete, club.AddEvent(api.EventKindMeet, meetStart), "100m", 12.306)

	require.Zero(t, importResults(club, noChoices, header+"Maya Okafor,100 m,12.31 s,,2025-05-10,Valley Open,Meet"))
}

func TestExportOfAnImpossibleTimeIsAlreadyRecorded(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	club.AddMark(club.Athlete, club.AddEvent(api.EventKindMeet, meetStart), "400m", 20)

	preview := previewResults(club, noChoices, header+"Maya Okafor,400 m,20.00 s,,2025-05-10,Valley Open,Meet")

	require.Equal(t, []api.ResultRowStatus{"recorded"}, listStatuses(preview))
}

func TestPreviewPredictsThePRs(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	meet := club.AddEvent(api.EventKindMeet, meetStart)
	for key, value := range map[string]float64{"100m": 12.5, "200m": 26, "400m": 61, "long_jump": 4.8} {
		club.AddMark(club.Athlete, meet, key, value)
	}
	content := header + "Maya Okafor,100m,12.40,,2025-06-01\nMaya Okafor,100m,12.31,,2025-06-01\nMaya Okafor,100m,12.31,,2025-06-01\n" +
		"Maya Okafor,200m,26.00,,2025-06-01\nMaya Okafor,400m,61.00,,2025-04-01\nMaya Okafor,Long jump,4.70,,2025-06-01"
	expected := []bool{false, true, false, false, true, false}

	preview := previewResults(club, noChoices, content)
	importResults(club, noChoices, content)

	require.Equal(t, expected, model.ConvertRows(preview.Rows, func(row api.ResultRow) bool { return row.IsPR }))
	importedMarks := slices.DeleteFunc(listMarks(club), func(mark model.Mark) bool { return mark.EventID == meet.ID })
	require.Equal(t, expected, model.ConvertRows(importedMarks, func(mark model.Mark) bool { return mark.IsPR }))
}

func TestOnlyAthletesWithoutAttendanceAreMarkedPresent(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	absentAthlete := club.AddMember(api.RoleAthlete, "Wren Hollis")
	club.AddAttendance(absentAthlete, club.AddEvent(api.EventKindMeet, meetStart), api.AttendanceStatusAbsent)

	importResults(club, noChoices, header+"Maya Okafor,100m,12.31,,2025-05-10\nWren Hollis,100m,12.41,,2025-05-10")

	actual := map[uuid.UUID]api.AttendanceStatus{}
	for _, attendance := range listStoredRows[model.Attendance](club, "id") {
		actual[attendance.AthleteID] = attendance.Status
	}
	require.Equal(t, map[uuid.UUID]api.AttendanceStatus{club.Athlete.ID: "present", absentAthlete.ID: "absent"}, actual)
}

func TestOnlyRecentResultsSendAPush(t *testing.T) {
	t.Parallel()
	for ageInDays, expectedPushCount := range map[int]int{1: 1, 30: 0} {
		club := apitest.NewClub(t)
		apitest.RegisterDevices(club.Guardian)
		date := time.Now().AddDate(0, 0, -ageInDays).Format(time.DateOnly)

		importResults(club, noChoices, header+"Maya Okafor,100m,12.31,,"+date+"\nMaya Okafor,200m,25.90,,"+date)
		club.RunJobs()

		require.Len(t, club.Guardian.ListPushes(), expectedPushCount, "ageInDays=%d", ageInDays)
	}
}

func TestCoachWithoutAttendanceVisibilityImportsOnlyMarks(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	hideFromCoaches(club, api.VisibilityResourceAttendance)

	require.Equal(t, api.MarkImportTotals{MarkCount: 1, NewEventCount: 1}, importResults(club, noChoices, header+"Maya Okafor,100m,12.31,,2025-05-10"))
}

func TestCoachWithoutMarkVisibilityIsDenied(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	hideFromCoaches(club, api.VisibilityResourceMarks)

	club.Coach.Post(previewPath, apitest.NewImportForm(nil, heat)).RequireError(http.StatusForbidden, "access_denied")
}
