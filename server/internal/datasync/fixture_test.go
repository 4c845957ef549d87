package datasync_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/dev/apitest"
	"splitline/server/dev/dbtest"
	"splitline/server/internal/model"
)

func TestMain(m *testing.M) { dbtest.Main(m) }

// fixture is a club with one practice.
type fixture struct {
	*apitest.Club
	event    model.Event
	sprintID uuid.UUID
}

var baseTime = model.NormalizeTime(time.Now().Add(-time.Hour))

// getTime returns a past time that is ordered by minute.
func getTime(minute int) time.Time { return baseTime.Add(time.Duration(minute) * time.Minute) }

// newFixture also marks t as parallel.
func newFixture(t *testing.T) fixture {
	t.Parallel()
	club := apitest.NewClub(t)
	return fixture{Club: club, event: club.AddEvent(api.EventKindPractice, baseTime), sprintID: club.GetDiscipline("100m").ID}
}

func (f fixture) newMark(seconds float64) api.MarkInput {
	return api.MarkInput{ID: new(uuid.New()), AthleteID: f.Athlete.ID, EventID: f.event.ID, DisciplineID: f.sprintID, Value: seconds}
}

func (f fixture) newAttendance(status api.AttendanceStatus) api.AttendanceInput {
	return api.AttendanceInput{ID: new(uuid.New()), EventID: f.event.ID, AthleteID: f.Athlete.ID, Status: status}
}

func newPractice(id uuid.UUID, title string) api.EventInput {
	return api.EventInput{ID: &id, Kind: api.EventKindPractice, Title: title, StartsAt: baseTime, EndsAt: getTime(90)}
}

func (f fixture) listMarks() []api.Mark {
	return apitest.Decode[api.MarkList](f.Admin.Get("/marks")).Items
}

func (f fixture) listAttendance() []api.Attendance {
	return apitest.Decode[api.AttendanceList](f.Admin.Get("/attendance")).Items
}

func (f fixture) execSQL(query string, args ...any) {
	f.Write(func(tx *gorm.DB) error { return tx.Exec(query, args...).Error })
}

func (f fixture) eraseAthlete() {
	f.execSQL("UPDATE users SET erased_at = now(), archived_at = now(), name = '', email = NULL, password_hash = NULL WHERE id = ?", f.Athlete.ID)
}

func (f fixture) showOnlyToAdmins(resource api.VisibilityResource) {
	f.execSQL(`UPDATE visibility_rules SET roles = '["admin"]' WHERE resource = ?`, resource)
}

// pushAccepted pushes changes and fails the test unless each gets status 200.
func pushAccepted(t *testing.T, member apitest.Member, changes ...apitest.Change) api.SyncPushResponse {
	t.Helper()
	response := member.PushChanges(changes...)
	require.Len(t, response.Results, len(changes))
	for index, result := range response.Results {
		require.Equal(t, api.SyncResult{ClientID: changes[index].ClientID.String(), Status: 200}, result)
	}
	return response
}

func requireRejected(t *testing.T, result api.SyncResult, expectedStatus int, expectedCode string) {
	t.Helper()
	require.Equal(t, expectedStatus, result.Status)
	require.Equal(t, &expectedCode, result.Code)
}

func requireSingleTombstone(t *testing.T, page api.SyncPullResponse, expectedTable api.TombstoneTable, expectedID uuid.UUID) {
	t.Helper()
	require.Len(t, page.Tombstones, 1)
	require.Equal(t, expectedTable, page.Tombstones[0].Table)
	require.Equal(t, expectedID, page.Tombstones[0].ID)
}

func listValues(marks []api.Mark) []float64 {
	return model.ConvertRows(marks, func(mark api.Mark) float64 { return mark.Value })
}

func listPRValues(marks []api.Mark) []float64 {
	var values []float64
	for _, mark := range marks {
		if mark.IsPR {
			values = append(values, mark.Value)
		}
	}
	return values
}
