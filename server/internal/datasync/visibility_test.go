package datasync_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"splitline/server/api"
	"splitline/server/dev/apitest"
)

func TestFamilyReadsOnlyItsOwnRecords(t *testing.T) {
	f := newFixture(t)
	teammate := f.AddMember(api.RoleAthlete, "Ava Lindqvist")
	f.LinkGuardian(f.Coach, teammate)
	f.AddMark(teammate, f.event, "100m", 11.9)
	f.AddAttendance(teammate, f.event, "absent")
	f.AddStopwatchSession(f.event, teammate)
	f.AddNote(f.Coach, f.event, "Staff only")
	expectedMarks := []api.Mark{f.AddMark(f.Athlete, f.event, "100m", 12.5).ToAPI()}
	expectedAttendance := []api.Attendance{f.AddAttendance(f.Athlete, f.event, "late").ToAPI()}
	expectedSessions := []api.StopwatchSession{f.AddStopwatchSession(f.event, f.Athlete, teammate).ToAPI()}
	expectedSessions[0].Laps = expectedSessions[0].Laps[:1]

	for _, member := range []apitest.Member{f.Athlete, f.Guardian} {
		rows := member.PullChanges("").Rows
		require.Equal(t, expectedMarks, rows.Marks)
		require.Equal(t, expectedAttendance, rows.Attendance)
		require.Equal(t, expectedSessions, rows.StopwatchSessions)
		require.Len(t, rows.GuardianLinks, 1)
		require.Empty(t, rows.Notes)
		require.Equal(t, expectedMarks, apitest.Decode[api.MarkList](member.Get("/marks")).Items)
		require.Equal(t, expectedAttendance, apitest.Decode[api.AttendanceList](member.Get("/attendance")).Items)
		require.Equal(t, expectedSessions, apitest.Decode[api.StopwatchSessionList](member.Get("/stopwatch-sessions")).Items)
	}
}

func TestAthleteCannotRequestATeammatesRecords(t *testing.T) {
	f := newFixture(t)
	teammate := f.AddMember(api.RoleAthlete, "Ava Lindqvist")
	for _, path := range []string{
		"/marks/" + f.AddMark(teammate, f.event, "100m", 11.9).ID.String(),
		"/marks?athleteId=" + teammate.ID.String(),
		"/attendance?athleteId=" + teammate.ID.String(),
		"/stopwatch-sessions/" + f.AddStopwatchSession(f.event, teammate).ID.String(),
	} {
		f.Athlete.Get(path).RequireError(403, "access_denied")
	}
}

func TestAthletePullsNamesButNoOtherEmail(t *testing.T) {
	f := newFixture(t)

	emailsByName := map[string]*string{}
	for _, member := range f.Athlete.PullChanges("").Rows.Members {
		emailsByName[member.Name] = member.Email
	}

	require.Equal(t, map[string]*string{f.Admin.Name: nil, f.Coach.Name: nil, f.Guardian.Name: nil, f.Athlete.Name: f.Athlete.Email}, emailsByName)
}

func TestHidingMarksAlsoHidesRepTimes(t *testing.T) {
	f := newFixture(t)
	f.AddMark(f.Athlete, f.event, "100m", 12.5)
	f.AddStopwatchSession(f.event, f.Athlete)
	f.showOnlyToAdmins(api.VisibilityResourceMarks)

	for _, member := range []apitest.Member{f.Coach, f.Athlete, f.Guardian} {
		rows := member.PullChanges("").Rows
		require.Empty(t, rows.Marks)
		require.Empty(t, rows.StopwatchSessions)
		member.Get("/marks").RequireError(403, "access_denied")
		member.Get("/stopwatch-sessions").RequireError(403, "access_denied")
	}
}

func TestHiddenAttendanceReachesOnlyAdmins(t *testing.T) {
	f := newFixture(t)
	f.AddAttendance(f.Athlete, f.event, "late")
	f.showOnlyToAdmins(api.VisibilityResourceAttendance)

	require.Len(t, f.Admin.PullChanges("").Rows.Attendance, 1)
	require.Empty(t, f.Guardian.PullChanges("").Rows.Attendance)
	f.Guardian.Get("/attendance").RequireError(403, "access_denied")
}

func TestMarkMovedToATeammateLeavesTheFormerFamily(t *testing.T) {
	f := newFixture(t)
	teammate := f.AddMember(api.RoleAthlete, "Ava Lindqvist")
	mark := f.AddMark(f.Athlete, f.event, "100m", 12.5)
	guardianCursor, teammateCursor := f.Guardian.PullChanges("").Cursor, teammate.PullChanges("").Cursor

	f.Coach.Put("/marks/"+mark.ID.String(), f.NewMarkInput(teammate, f.event, "100m", 12.5)).RequireSuccess()

	page := f.Guardian.PullChanges(guardianCursor)
	requireSingleTombstone(t, page, "marks", mark.ID)
	require.Empty(t, page.Rows.Marks)
	require.Len(t, teammate.PullChanges(teammateCursor).Rows.Marks, 1)
}

func TestReassignedLapLeavesTheFormerFamily(t *testing.T) {
	f := newFixture(t)
	reassigned := apitest.NewStopwatchSessionInput(f.AddMember(api.RoleAthlete, "Ava Lindqvist"))
	session := f.AddStopwatchSession(f.event, f.Athlete)
	cursor := f.Guardian.PullChanges("").Cursor

	f.Coach.Put("/stopwatch-sessions/"+session.ID.String(), reassigned).RequireSuccess()

	page := f.Guardian.PullChanges(cursor)
	requireSingleTombstone(t, page, "stopwatchSessions", session.ID)
	require.Empty(t, page.Rows.StopwatchSessions)
}
