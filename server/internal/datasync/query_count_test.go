package datasync_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"splitline/server/dev/apitest"
)

// countSyncQueries counts the statements of a push and a pull of rowCount rows in each of four tables.
func countSyncQueries(t *testing.T, rowCount int) int64 {
	server, queryCount := apitest.NewCountingServer(t)
	club := server.NewClub()
	f := fixture{Club: club, sprintID: club.GetDiscipline("100m").ID}
	var changes []apitest.Change
	for range rowCount {
		f.event.ID = uuid.New()
		changes = append(changes,
			apitest.NewChange("events", "insert", newPractice(f.event.ID, ""), getTime(1)),
			apitest.NewChange("attendance", "insert", f.newAttendance("present"), getTime(1)),
			apitest.NewChange("marks", "insert", f.newMark(12.5), getTime(1)),
			apitest.NewChange("stopwatchSessions", "insert", apitest.NewStopwatchSessionInput(f.Athlete), getTime(1)),
		)
	}
	queryCount.Store(0)
	pushAccepted(t, f.Coach, changes...)
	require.Len(t, f.Coach.PullChanges("").Rows.Marks, rowCount)
	return queryCount.Load()
}

func TestQueryCountDoesNotGrowWithTheBatch(t *testing.T) {
	t.Parallel()
	expectedCount := countSyncQueries(t, 1)
	require.Positive(t, expectedCount)
	require.Equal(t, expectedCount, countSyncQueries(t, 30))
}
