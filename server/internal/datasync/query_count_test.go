package datasync_test

import (
	"context"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"splitline/server/dev/apitest"
	"splitline/server/dev/dbtest"
	"splitline/server/internal/app"
)

// queryCounter is a GORM logger that counts statements.
type queryCounter struct {
	logger.Interface
	count atomic.Int64
}

func (c *queryCounter) Trace(context.Context, time.Time, func() (string, int64), error) {
	c.count.Add(1)
}

// countSyncQueries counts the statements of a push and a pull of rowCount rows in each of four tables.
func countSyncQueries(t *testing.T, rowCount int) int64 {
	counter := &queryCounter{Interface: logger.Discard}
	club := apitest.NewServerOn(t, dbtest.GetShared(t), func(dependencies *app.Dependencies) {
		dependencies.DB = dependencies.DB.Session(&gorm.Session{Logger: counter})
	}).NewClub()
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
	counter.count.Store(0)
	pushAccepted(t, f.Coach, changes...)
	require.Len(t, f.Coach.PullChanges("").Rows.Marks, rowCount)
	return counter.count.Load()
}

func TestQueryCountDoesNotGrowWithTheBatch(t *testing.T) {
	t.Parallel()
	expectedCount := countSyncQueries(t, 1)
	require.Positive(t, expectedCount)
	require.Equal(t, expectedCount, countSyncQueries(t, 30))
}
