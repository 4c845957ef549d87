package datasync_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"splitline/server/api"
	"splitline/server/dev/apitest"
	"splitline/server/internal/model"
)

// pushInBothOrders runs check once after the coach's batch arrived first, and once after the admin's.
func pushInBothOrders(t *testing.T, buildBatches func(f fixture) (coachBatch, adminBatch []apitest.Change), check func(t *testing.T, f fixture)) {
	t.Parallel()
	t.Run("coach first", func(t *testing.T) {
		f := newFixture(t)
		coachBatch, adminBatch := buildBatches(f)
		pushAccepted(t, f.Coach, coachBatch...)
		pushAccepted(t, f.Admin, adminBatch...)
		check(t, f)
	})
	t.Run("admin first", func(t *testing.T) {
		f := newFixture(t)
		coachBatch, adminBatch := buildBatches(f)
		pushAccepted(t, f.Admin, adminBatch...)
		pushAccepted(t, f.Coach, coachBatch...)
		check(t, f)
	})
}

func expectOnlyStatus(expectedStatus api.AttendanceStatus) func(t *testing.T, f fixture) {
	return func(t *testing.T, f fixture) {
		rows := f.listAttendance()
		require.Len(t, rows, 1)
		require.Equal(t, expectedStatus, rows[0].Status)
	}
}

func (f fixture) newBulkFill() api.AttendanceInput {
	input := f.newAttendance("present")
	input.IsBulkFill = true
	return input
}

func TestTwoOfflineCoachesConvergeOnOnePracticeAndOneStatus(t *testing.T) {
	practiceID := uuid.New()
	pushInBothOrders(t, func(f fixture) (coachBatch, adminBatch []apitest.Change) {
		startPractice := func(status api.AttendanceStatus, minute int) []apitest.Change {
			attendance := f.newAttendance(status)
			attendance.EventID = practiceID
			return []apitest.Change{
				apitest.NewChange("events", "insert", newPractice(practiceID, ""), getTime(minute)),
				apitest.NewChange("attendance", "insert", attendance, getTime(minute)),
			}
		}
		return startPractice("absent", 1), startPractice("late", 2)
	}, func(t *testing.T, f fixture) {
		eventIDs := model.ConvertRows(f.Admin.PullChanges("").Rows.Events, func(event api.Event) uuid.UUID { return event.ID })
		require.ElementsMatch(t, []uuid.UUID{f.event.ID, practiceID}, eventIDs)
		expectOnlyStatus("late")(t, f)
	})
}

func TestTappedStatusDefeatsALaterBulkFill(t *testing.T) {
	pushInBothOrders(t, func(f fixture) (coachBatch, adminBatch []apitest.Change) {
		return []apitest.Change{apitest.NewChange("attendance", "insert", f.newAttendance("absent"), getTime(1))},
			[]apitest.Change{apitest.NewChange("attendance", "insert", f.newBulkFill(), getTime(2))}
	}, expectOnlyStatus("absent"))
}

func TestTappedStatusSurvivesTheUndoOfABulkFill(t *testing.T) {
	pushInBothOrders(t, func(f fixture) (coachBatch, adminBatch []apitest.Change) {
		return []apitest.Change{apitest.NewChange("attendance", "insert", f.newAttendance("absent"), getTime(1))},
			[]apitest.Change{
				apitest.NewChange("attendance", "insert", f.newBulkFill(), getTime(2)),
				apitest.NewChange("attendance", "delete", f.newBulkFill(), getTime(3)),
			}
	}, expectOnlyStatus("absent"))
}

func TestGreaterClientIDWinsATie(t *testing.T) {
	pushInBothOrders(t, func(f fixture) (coachBatch, adminBatch []apitest.Change) {
		winner := apitest.NewChange("attendance", "insert", f.newAttendance("late"), getTime(1))
		winner.ClientID = uuid.Max
		return []apitest.Change{winner}, []apitest.Change{apitest.NewChange("attendance", "insert", f.newAttendance("absent"), getTime(1))}
	}, expectOnlyStatus("late"))
}

func TestDeleteDefeatsAnEarlierEdit(t *testing.T) {
	pushInBothOrders(t, func(f fixture) (coachBatch, adminBatch []apitest.Change) {
		mark := f.newMark(12.5)
		return []apitest.Change{apitest.NewChange("marks", "update", mark, getTime(1))},
			[]apitest.Change{apitest.NewChange("marks", "delete", mark, getTime(2))}
	}, func(t *testing.T, f fixture) { require.Empty(t, f.listMarks()) })
}

func TestLaterEditRestoresADeletedMark(t *testing.T) {
	pushInBothOrders(t, func(f fixture) (coachBatch, adminBatch []apitest.Change) {
		mark := f.newMark(12.4)
		mark.ID = new(f.AddMark(f.Athlete, f.event, "100m", 12.5).ID)
		return []apitest.Change{apitest.NewChange("marks", "delete", mark, getTime(1))},
			[]apitest.Change{apitest.NewChange("marks", "update", mark, getTime(2))}
	}, func(t *testing.T, f fixture) { require.Equal(t, []float64{12.4}, listPRValues(f.listMarks())) })
}

func TestEditOfADeletedMarkReturnsItsTombstone(t *testing.T) {
	f := newFixture(t)
	mark := f.newMark(12.5)
	pushAccepted(t, f.Admin, apitest.NewChange("marks", "insert", mark, getTime(1)), apitest.NewChange("marks", "delete", mark, getTime(3)))

	response := pushAccepted(t, f.Coach, apitest.NewChange("marks", "update", mark, getTime(2)))

	require.Equal(t, []api.Tombstone{{Table: "marks", ID: *mark.ID, ChangedAt: getTime(3)}}, response.Tombstones)
}

func TestClockThatRunsAheadCannotDefeatLaterEdits(t *testing.T) {
	f := newFixture(t)
	pushAccepted(t, f.Coach, apitest.NewChange("attendance", "insert", f.newAttendance("absent"), time.Now().AddDate(1, 0, 0)))

	pushAccepted(t, f.Admin, apitest.NewChange("attendance", "update", f.newAttendance("late"), time.Now().Add(time.Second)))

	expectOnlyStatus("late")(t, f)
}

func TestEditsFromAClockThatRunsAheadKeepTheirOrder(t *testing.T) {
	f := newFixture(t)
	nextYear := time.Now().AddDate(1, 0, 0)
	firstEdit := apitest.NewChange("attendance", "insert", f.newAttendance("absent"), nextYear)
	firstEdit.ClientID = uuid.Max

	pushAccepted(t, f.Coach, firstEdit, apitest.NewChange("attendance", "update", f.newAttendance("late"), nextYear.Add(time.Second)))

	expectOnlyStatus("late")(t, f)
}

func TestInsertOfAnExistingEventChangesNothing(t *testing.T) {
	f := newFixture(t)

	response := pushAccepted(t, f.Coach, apitest.NewChange("events", "insert", newPractice(f.event.ID, "Another title"), time.Now()))

	require.Equal(t, []api.Event{f.event.ToAPI()}, response.Rows.Events)
}

func TestRecordsOfADeletedEventStillSync(t *testing.T) {
	f := newFixture(t)
	deletion := pushAccepted(t, f.Admin, apitest.NewChange("events", "delete", f.event.ToAPI(), getTime(1)))
	require.True(t, deletion.Rows.Events[0].IsHidden)

	pushAccepted(t, f.Coach, apitest.NewChange("attendance", "insert", f.newAttendance("late"), getTime(2)))

	expectOnlyStatus("late")(t, f)
}

func TestEventDeletedBeforeItsFirstSyncIsStoredHidden(t *testing.T) {
	f := newFixture(t)

	response := pushAccepted(t, f.Coach, apitest.NewChange("events", "delete", newPractice(uuid.New(), ""), getTime(1)))

	require.True(t, response.Rows.Events[0].IsHidden)
}

func TestEachCoachHasOneNotePerEvent(t *testing.T) {
	f := newFixture(t)
	writeNote := func(author apitest.Member, body string, minute int) {
		note := api.PracticeNoteInput{ID: new(uuid.New()), EventID: f.event.ID, Body: body}
		pushAccepted(t, author, apitest.NewChange("notes", "insert", note, getTime(minute)))
	}

	writeNote(f.Coach, "coach draft", 1)
	writeNote(f.Coach, "coach final", 2)
	writeNote(f.Admin, "admin", 3)

	bodies := model.ConvertRows(f.Coach.PullChanges("").Rows.Notes, func(note api.PracticeNote) string { return note.Body })
	require.ElementsMatch(t, []string{"coach final", "admin"}, bodies)
}
