package datasync_test

import (
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"splitline/server/api"
	"splitline/server/dev/apitest"
)

func TestPushReturnsTheRowsThatAPullReturns(t *testing.T) {
	f := newFixture(t)
	cursor := f.Admin.PullChanges("").Cursor
	meet := newPractice(uuid.New(), "Valley Open")
	meet.MilesFromHome, meet.EndsAt = new(41.996), time.Now().In(time.FixedZone("", 23*3600))

	pushed := pushAccepted(t, f.Coach,
		apitest.NewChange("events", "insert", meet, time.Now()),
		apitest.NewChange("attendance", "insert", f.newAttendance("late"), time.Now()),
		apitest.NewChange("marks", "insert", f.newMark(12.5), time.Now()),
		apitest.NewChange("marks", "insert", f.newMark(12.9000001), time.Now()),
		apitest.NewChange("notes", "insert", api.PracticeNoteInput{EventID: f.event.ID, Body: `"Windy"; 100% \ <b>ñ</b> 🏃`}, time.Now()),
		apitest.NewChange("stopwatchSessions", "insert", apitest.NewStopwatchSessionInput(f.Athlete), time.Now()),
	)

	pulled := f.Admin.PullChanges(cursor)
	require.Len(t, pulled.Rows.Marks, 2)
	require.ElementsMatch(t, pulled.Rows.Marks, pushed.Rows.Marks)
	pulled.Rows.Marks, pushed.Rows.Marks = nil, nil
	require.Equal(t, pulled.Rows, pushed.Rows)
}

func TestBatchSentTwiceStoresEachRecordOnce(t *testing.T) {
	f := newFixture(t)
	changes := []apitest.Change{
		apitest.NewChange("marks", "insert", f.newMark(12.5), getTime(1)),
		apitest.NewChange("attendance", "insert", f.newAttendance("present"), getTime(1)),
	}

	first := pushAccepted(t, f.Coach, changes...)
	second := pushAccepted(t, f.Coach, changes...)

	require.Equal(t, first.Rows, second.Rows)
	require.Len(t, f.listMarks(), 1)
	require.Len(t, f.listAttendance(), 1)
}

func TestChangeRepeatedWithinABatchIsAReplay(t *testing.T) {
	f := newFixture(t)
	change := apitest.NewChange("marks", "insert", f.newMark(12.5), getTime(1))

	pushAccepted(t, f.Coach, change, change)

	require.Len(t, f.listMarks(), 1)
}

func TestReplayAfterALostReplyKeepsALaterEdit(t *testing.T) {
	f := newFixture(t)
	mark := f.newMark(12.5)
	// The server gives a future changedAt a new time, so only its clientId stops the replay.
	unacknowledged := apitest.NewChange("marks", "insert", mark, time.Now().AddDate(1, 0, 0))
	pushAccepted(t, f.Coach, unacknowledged)
	mark.Value = 12.4
	f.Admin.Put("/marks/"+mark.ID.String(), mark).RequireSuccess()

	replay := pushAccepted(t, f.Coach, unacknowledged)

	require.Equal(t, []float64{12.4}, listValues(replay.Rows.Marks))
}

func TestEditMadeDuringAFlushFollowsTheReplayedInsert(t *testing.T) {
	f := newFixture(t)
	mark := f.newMark(12.5)
	insert := apitest.NewChange("marks", "insert", mark, getTime(1))
	pushAccepted(t, f.Coach, insert)
	mark.Value = 12.45

	pushAccepted(t, f.Coach, insert, apitest.NewChange("marks", "update", mark, getTime(1).Add(time.Millisecond)))

	require.Equal(t, []float64{12.45}, listValues(f.listMarks()))
}

func TestBatchRefusedForAnExpiredTokenAppliesAfterSignIn(t *testing.T) {
	f := newFixture(t)
	change := apitest.NewChange("marks", "insert", f.newMark(12.5), getTime(1))
	f.Server.Fakes.Clock.Advance(91 * 24 * time.Hour)
	require.Equal(t, 401, f.Coach.Post("/sync", []apitest.Change{change}).Status)

	coach := f.SignIn(f.Coach.User)
	pushAccepted(t, coach, change)

	require.Len(t, coach.PullChanges("").Rows.Marks, 1)
}

func TestOneBadItemAmong500FailsAlone(t *testing.T) {
	f := newFixture(t)
	changes := make([]apitest.Change, 500)
	for index := range changes {
		changes[index] = apitest.NewChange("marks", "insert", f.newMark(12+float64(index)/100), getTime(1))
	}
	changes[250].Payload = f.newMark(-1)

	results := f.Coach.PushChanges(changes...).Results

	requireRejected(t, results[250], 422, "value_out_of_range")
	require.Len(t, f.listMarks(), 499)
}

func TestRejectedChangeCanBeRetriedWithItsClientID(t *testing.T) {
	f := newFixture(t)
	mark := f.newMark(12.5)
	mark.EventID = uuid.New()
	change := apitest.NewChange("marks", "insert", mark, getTime(1))
	requireRejected(t, f.Coach.PushChanges(change).Results[0], 403, "access_denied")

	pushAccepted(t, f.Coach, change, apitest.NewChange("events", "insert", newPractice(mark.EventID, ""), getTime(2)))

	require.Len(t, f.listMarks(), 1)
}

func TestConcurrentSyncsLeaveExactlyOnePR(t *testing.T) {
	f := newFixture(t)
	var pushes sync.WaitGroup
	for index := range 8 {
		pushes.Go(func() {
			f.Coach.PushChanges(apitest.NewChange("marks", "insert", f.newMark(19-float64(index)), getTime(1)))
		})
	}
	pushes.Wait()

	require.Len(t, f.listMarks(), 8)
	require.Equal(t, []float64{12}, listPRValues(f.listMarks()))
}

func TestPushReturnsTheMarkThatLostThePR(t *testing.T) {
	f := newFixture(t)
	f.AddMark(f.Athlete, f.event, "100m", 12.5)

	returnedMarks := pushAccepted(t, f.Coach, apitest.NewChange("marks", "insert", f.newMark(12.31), getTime(1))).Rows.Marks

	require.ElementsMatch(t, []float64{12.5, 12.31}, listValues(returnedMarks))
	require.Equal(t, []float64{12.31}, listPRValues(returnedMarks))
}

func TestMovingAPRToAnotherAthleteRecomputesBothPRs(t *testing.T) {
	f := newFixture(t)
	teammate := f.AddMember(api.RoleAthlete, "Ava Lindqvist")
	f.AddMark(f.Athlete, f.event, "100m", 13)
	f.AddMark(teammate, f.event, "100m", 14)
	moved := f.NewMarkInput(teammate, f.event, "100m", 12)
	moved.ID = new(f.AddMark(f.Athlete, f.event, "100m", 12).ID)

	pushAccepted(t, f.Coach, apitest.NewChange("marks", "update", moved, getTime(1)))

	require.ElementsMatch(t, []float64{12, 13}, listPRValues(f.listMarks()))
}

func TestMovingAnEventDecidesATiedPRAgain(t *testing.T) {
	f := newFixture(t)
	laterEvent := f.AddEvent(api.EventKindMeet, getTime(30))
	f.AddMark(f.Athlete, f.event, "100m", 12.5)
	tiedMark := f.AddMark(f.Athlete, laterEvent, "100m", 12.5)
	movedEvent := newPractice(laterEvent.ID, "")
	movedEvent.StartsAt = getTime(-30)

	pushAccepted(t, f.Coach, apitest.NewChange("events", "update", movedEvent, getTime(1)))

	require.True(t, apitest.Decode[api.Mark](f.Coach.Get("/marks/"+tiedMark.ID.String())).IsPR)
}

func TestRecordsOfAnArchivedAthleteStillSync(t *testing.T) {
	f := newFixture(t)
	f.execSQL("UPDATE users SET archived_at = now() WHERE id = ?", f.Athlete.ID)

	pushAccepted(t, f.Coach, apitest.NewChange("marks", "insert", f.newMark(12.5), getTime(1)))

	require.Len(t, f.listMarks(), 1)
}

func TestRecordsOfAnErasedAthleteAreGone(t *testing.T) {
	f := newFixture(t)
	f.eraseAthlete()

	results := f.Coach.PushChanges(
		apitest.NewChange("marks", "insert", f.newMark(12.5), getTime(1)),
		apitest.NewChange("attendance", "insert", f.newAttendance("present"), getTime(1)),
	).Results

	requireRejected(t, results[0], 410, "athlete_deleted")
	requireRejected(t, results[1], 410, "athlete_deleted")
}

func TestLateStopwatchSessionLosesTheLapsOfAnErasedAthlete(t *testing.T) {
	f := newFixture(t)
	session := apitest.NewStopwatchSessionInput(f.Athlete, f.AddMember(api.RoleAthlete, "Ava Lindqvist"))
	f.eraseAthlete()

	pushAccepted(t, f.Coach, apitest.NewChange("stopwatchSessions", "insert", session, getTime(1)))

	require.Equal(t, session.Laps[1:], f.Coach.PullChanges("").Rows.StopwatchSessions[0].Laps)
}

func TestMembersWithoutThePermissionCannotPush(t *testing.T) {
	f := newFixture(t)
	f.showOnlyToAdmins(api.VisibilityResourceMarks)

	for _, member := range []apitest.Member{f.Athlete, f.Guardian, f.Coach, f.Server.NewClub().Admin} {
		response := member.PushChanges(apitest.NewChange("marks", "insert", f.newMark(12.5), getTime(1)))
		requireRejected(t, response.Results[0], 403, "access_denied")
	}
	require.Empty(t, f.listMarks())
}

func TestReplayAfterLosingThePermissionSucceedsWithoutRows(t *testing.T) {
	f := newFixture(t)
	change := apitest.NewChange("marks", "insert", f.newMark(12.5), getTime(1))
	pushAccepted(t, f.Coach, change)
	f.showOnlyToAdmins(api.VisibilityResourceMarks)

	require.Empty(t, pushAccepted(t, f.Coach, change).Rows.Marks)
}

func TestBatchAboveTheLimitIsRefused(t *testing.T) {
	f := newFixture(t)
	changes := slices.Repeat([]apitest.Change{apitest.NewChange("marks", "insert", f.newMark(12.5), getTime(1))}, 1001)

	f.Coach.Post("/sync", changes).RequireError(413, "too_many_changes")
}

func TestBodyThatIsNotAnArrayIsRefused(t *testing.T) {
	f := newFixture(t)
	for _, body := range []string{"", "null", "{}", "[{"} {
		f.Coach.Post("/sync", []byte(body)).RequireError(422, "invalid_request")
	}
}
