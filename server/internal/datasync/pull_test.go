package datasync_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"splitline/server/api"
	"splitline/server/dev/apitest"
)

func TestFirstPullResetsAndHoldsTheClub(t *testing.T) {
	f := newFixture(t)

	page := f.Coach.PullChanges("")

	require.True(t, page.Reset)
	require.False(t, page.HasMore)
	require.Equal(t, new(f.ToAPI()), page.Rows.Club)
	require.Len(t, page.Rows.Members, 4)
	require.Len(t, page.Rows.Visibility[0].Roles, 4)
	require.Contains(t, page.Rows.Disciplines, f.GetDiscipline("100m_hurdles_33in").ToAPI())
}

func TestPullReturnsOnlyChangesAfterTheCursor(t *testing.T) {
	f := newFixture(t)
	cursor := f.Coach.PullChanges("").Cursor
	attendance := f.AddAttendance(f.Athlete, f.event, "late")

	page := f.Coach.PullChanges(cursor)

	require.False(t, page.Reset)
	require.Equal(t, api.SyncRows{Attendance: []api.Attendance{attendance.ToAPI()}}, page.Rows)
	require.Zero(t, f.Coach.PullChanges(page.Cursor).Rows)
}

func TestPullReturnsARenamedClub(t *testing.T) {
	f := newFixture(t)
	cursor := f.Coach.PullChanges("").Cursor
	f.execSQL("UPDATE clubs SET name = 'Harbor Track Club'")

	require.Equal(t, "Harbor Track Club", f.Coach.PullChanges(cursor).Rows.Club.Name)
}

func TestPullReturnsATombstoneAndThePromotedPR(t *testing.T) {
	f := newFixture(t)
	f.AddMark(f.Athlete, f.event, "100m", 12.9)
	bestMark := f.AddMark(f.Athlete, f.event, "100m", 12.5)
	cursor := f.Guardian.PullChanges("").Cursor
	f.Coach.Delete("/marks/" + bestMark.ID.String()).RequireSuccess()

	page := f.Guardian.PullChanges(cursor)

	requireSingleTombstone(t, page, "marks", bestMark.ID)
	require.Equal(t, []float64{12.9}, listPRValues(page.Rows.Marks))
}

func TestPullReportsAnErasedAthleteAsATombstone(t *testing.T) {
	f := newFixture(t)
	cursor := f.Coach.PullChanges("").Cursor
	f.eraseAthlete()

	page := f.Coach.PullChanges(cursor)

	requireSingleTombstone(t, page, "members", f.Athlete.ID)
	require.Empty(t, page.Rows.Members)
}

func TestPagedPullConvergesDespiteWritesBetweenPages(t *testing.T) {
	f := newFixture(t)
	f.execSQL(`
		INSERT INTO marks (id, athlete_id, discipline_id, event_id, value, is_hand_timed, is_imperial, is_pr, created_at, changed_at, client_id)
		SELECT gen_random_uuid(), ?, ?, ?, 20, false, false, false, now(), now(), gen_random_uuid() FROM generate_series(1, 5100)`,
		f.Athlete.ID, f.sprintID, f.event.ID)
	valuesByID := map[uuid.UUID]float64{}
	pullPage := func(cursor string) api.SyncPullResponse {
		page := f.Coach.PullChanges(cursor)
		require.LessOrEqual(t, len(page.Rows.Marks), 5000)
		for _, tombstone := range page.Tombstones {
			delete(valuesByID, tombstone.ID)
		}
		for _, mark := range page.Rows.Marks {
			valuesByID[mark.ID] = mark.Value
		}
		return page
	}
	page := pullPage("")
	deletedID, editedID := page.Rows.Marks[0].ID, page.Rows.Marks[1].ID
	f.execSQL("DELETE FROM marks WHERE id = ?", deletedID)
	f.execSQL("UPDATE marks SET value = 12 WHERE id = ?", editedID)

	for page.HasMore {
		page = pullPage(page.Cursor)
	}

	require.Len(t, valuesByID, 5099)
	require.NotContains(t, valuesByID, deletedID)
	require.Equal(t, 12.0, valuesByID[editedID])
}

func TestPullResetsWhenTheCursorNoLongerApplies(t *testing.T) {
	t.Parallel()
	changesByName := map[string]func(f fixture){
		"role change":     func(f fixture) { f.execSQL("UPDATE users SET role = 'coach' WHERE id = ?", f.Guardian.ID) },
		"linked child":    func(f fixture) { f.LinkGuardian(f.Guardian, f.AddMember(api.RoleAthlete, "Theo Okafor")) },
		"unlinked child":  func(f fixture) { f.execSQL("DELETE FROM guardian_links") },
		"hidden resource": func(f fixture) { f.showOnlyToAdmins(api.VisibilityResourceMarks) },
		"new sync epoch":  func(f fixture) { f.execSQL("UPDATE clubs SET sync_epoch = gen_random_uuid()") },
		"older counter":   func(f fixture) { f.execSQL("UPDATE clubs SET change_seq = change_seq - 2") },
	}
	for name, applyChange := range changesByName {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			cursor := f.Guardian.PullChanges("").Cursor
			applyChange(f)

			page := f.Guardian.PullChanges(cursor)

			require.True(t, page.Reset)
			require.NotEmpty(t, page.Rows.Disciplines)
		})
	}
}

func TestPullResetsForAMalformedOrForeignCursor(t *testing.T) {
	f := newFixture(t)
	for _, cursor := range []string{"!", "AAAA", f.Admin.PullChanges("").Cursor} {
		require.True(t, f.Coach.PullChanges(cursor).Reset, "cursor %q", cursor)
	}
}

func TestFirstPullHoldsOnlyTheTombstonesAheadOfTheServerClock(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	meet := club.AddEvent(api.EventKindMeet, time.Now())
	deleteMark := func(changedAt time.Time) []api.Tombstone {
		mark := club.AddMark(club.Athlete, meet, "100m", 12.5)
		return club.Coach.PushChanges(apitest.NewChange(api.WritableTableMarks, api.ChangeOperationDelete, mark.ToAPI(), changedAt)).Tombstones
	}
	deleteMark(time.Now())
	expected := deleteMark(time.Now().Add(50 * time.Second))
	require.Len(t, expected, 1)

	require.Equal(t, expected, club.Admin.PullChanges("").Tombstones)
}
