package datasync_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"splitline/server/api"
	"splitline/server/dev/apitest"
)

func TestCursorOfPushSkipsOnlyItsOwnBatch(t *testing.T) {
	f := newFixture(t)
	response := f.Coach.PushChanges(apitest.NewChange("marks", "insert", f.newMark(12.5), getTime(1)))
	pushAccepted(t, f.Admin, apitest.NewChange("marks", "insert", f.newMark(12.9), getTime(2)))

	require.Equal(t, []float64{12.9}, listValues(f.Coach.PullChanges(response.CursorAfter).Rows.Marks))
}

func TestPushWithCursorReturnsTheRowsOfThePullThatItReplaces(t *testing.T) {
	f := newFixture(t)
	f.AddMark(f.Athlete, f.event, "100m", 13)
	event, mark := newPractice(uuid.New(), " Hills "), f.newMark(12.3456789)
	event.MilesFromHome, mark.Wind = new(12.3456), new(1.26)
	cursor := f.Coach.PullChanges("").Cursor

	response := f.Coach.PushChanges(
		apitest.NewChange("events", "insert", event, getTime(1)),
		apitest.NewChange("marks", "insert", mark, getTime(1)),
		apitest.NewChange("attendance", "insert", f.newAttendance("late"), getTime(1)),
		apitest.NewChange("notes", "insert", api.PracticeNoteInput{EventID: f.event.ID, Body: `"Windy", {NULL} \ 走`}, getTime(1)),
		apitest.NewChange("stopwatchSessions", "insert", apitest.NewStopwatchSessionInput(f.Athlete), getTime(1)),
	)

	require.Equal(t, cursor, response.CursorBefore)
	expectedRows := f.Coach.PullChanges(cursor).Rows
	require.Len(t, expectedRows.Marks, 2)
	require.ElementsMatch(t, expectedRows.Marks, response.Rows.Marks)
	expectedRows.Marks, response.Rows.Marks = nil, nil
	require.Equal(t, expectedRows, response.Rows)
}

func TestCursorBeforePushDiffersWhenAPullIsNeeded(t *testing.T) {
	t.Parallel()
	for name, getCursor := range map[string]func(f fixture) string{
		"another member's cursor": func(f fixture) string { return f.Admin.PullChanges("").Cursor },
		"a later write": func(f fixture) string {
			cursor := f.Coach.PullChanges("").Cursor
			f.AddNote(f.Admin, f.event, "Windy")
			return cursor
		},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			cursor := getCursor(f)
			require.NotEqual(t, cursor, f.Coach.PushChanges(apitest.NewChange("marks", "insert", f.newMark(12.5), getTime(1))).CursorBefore)
		})
	}
}
