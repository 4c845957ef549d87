package leaderboard_test

import (
	"fmt"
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

func getLeaderboard(member apitest.Member, kindAndQuery string) api.Leaderboard {
	return apitest.Decode[api.Leaderboard](member.Get("/leaderboards/" + kindAndQuery))
}

func formatEntries(entries []api.LeaderboardEntry) []string {
	return model.ConvertRows(entries, func(entry api.LeaderboardEntry) string {
		return fmt.Sprintf("%d %s %g", entry.Rank, entry.Name, entry.Value)
	})
}

func addPractice(club *apitest.Club, dayOffset int) model.Event {
	return club.AddEvent(api.EventKindPractice, time.Now().AddDate(0, 0, dayOffset), func(event *model.Event) { event.MilesFromHome = new(5.0) })
}

func addMeet(club *apitest.Club, milesFromHome *float64) model.Event {
	return club.AddEvent(api.EventKindMeet, time.Now(), func(event *model.Event) { event.MilesFromHome = milesFromHome })
}

func attendPractices(club *apitest.Club, athlete apitest.Member, practiceCount int) {
	for range practiceCount {
		club.AddAttendance(athlete, addPractice(club, -1), "present")
	}
}

func TestAttendanceCountsPresentAndLateAtPractices(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	for _, status := range []api.AttendanceStatus{"present", "late", "absent"} {
		club.AddAttendance(club.Athlete, addPractice(club, -1), status)
	}
	club.AddAttendance(club.Athlete, addMeet(club, new(42.0)), "present")

	require.Equal(t, []string{"1 Maya Okafor 2"}, formatEntries(getLeaderboard(club.Coach, "attendance").TopEntries))
}

func TestMilesSumsMeetsMarkedPresent(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	club.AddAttendance(club.Athlete, addMeet(club, new(42.0)), "present")
	club.AddAttendance(club.Athlete, addMeet(club, new(7.5)), "present")
	club.AddAttendance(club.Athlete, addMeet(club, nil), "present")
	club.AddAttendance(club.Athlete, addMeet(club, new(100.0)), "absent")
	club.AddAttendance(club.Athlete, addMeet(club, new(100.0)), "late")
	attendPractices(club, club.Athlete, 1)

	require.Equal(t, []string{"1 Maya Okafor 49.5"}, formatEntries(getLeaderboard(club.Coach, "miles").TopEntries))
}

func TestImprovementIsTheMeanOfDisciplinesWithTwoMarks(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	firstEvent, secondEvent := addPractice(club, -9), addPractice(club, -2)
	club.AddMark(club.Athlete, firstEvent, "100m", 12.5)
	club.AddMark(club.Athlete, secondEvent, "100m", 12)
	club.AddMark(club.Athlete, firstEvent, "long_jump", 4.5)
	club.AddMark(club.Athlete, secondEvent, "long_jump", 4.95)
	club.AddMark(club.Athlete, secondEvent, "400m", 63.4)

	entries := getLeaderboard(club.Coach, "improvement").TopEntries

	require.Equal(t, []api.LeaderboardEntry{{AthleteID: club.Athlete.ID, Name: "Maya Okafor", Rank: 1, Value: 7, SourceCount: 2}}, entries)
}

func TestTiesShareARank(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	attendPractices(club, club.Athlete, 2)
	attendPractices(club, club.AddMember(api.RoleAthlete, "Ava"), 2)
	attendPractices(club, club.AddMember(api.RoleAthlete, "Bree"), 1)

	require.Equal(t, []string{"1 Ava 2", "1 Maya Okafor 2", "3 Bree 1"}, formatEntries(getLeaderboard(club.Coach, "attendance").TopEntries))
}

func TestValuesThatAreEqualToOneDecimalShareARank(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	firstEvent, secondEvent := addPractice(club, -9), addPractice(club, -2)
	for name, bestSeconds := range map[string]float64{"Ava": 91.25, "Bree": 91.16, "Cora": 91.26} {
		athlete := club.AddMember(api.RoleAthlete, name)
		club.AddMark(athlete, firstEvent, "400m", 100)
		club.AddMark(athlete, secondEvent, "400m", bestSeconds)
	}

	require.Equal(t, []string{"1 Ava 8.75", "1 Bree 8.84", "3 Cora 8.74"}, formatEntries(getLeaderboard(club.Coach, "improvement").TopEntries))
}

func TestFamilyGetsItsRankBelowTheTop20(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	distantMeet := addMeet(club, new(90.0))
	for range 21 {
		club.AddAttendance(club.AddMember(api.RoleAthlete, "Teammate"), distantMeet, "present")
	}
	club.AddAttendance(club.Athlete, addMeet(club, new(9.0)), "present")

	for _, member := range []apitest.Member{club.Athlete, club.Guardian} {
		board := getLeaderboard(member, "miles")
		require.Len(t, board.TopEntries, 20)
		require.Equal(t, 22, board.RankedCount)
		require.Equal(t, []string{"22 Maya Okafor 9"}, formatEntries(board.FamilyEntries))
	}
}

func TestArchivedAthleteIsNotRanked(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	attendPractices(club, club.Athlete, 1)
	club.Write(func(tx *gorm.DB) error { return tx.Model(&club.Athlete.User).Update("archived_at", time.Now()).Error })

	require.Equal(t, []api.LeaderboardEntry{}, getLeaderboard(club.Coach, "attendance").TopEntries)
}

func TestEachSeasonCountsItsOwnEvents(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	newSeason := func(yearOffset int) model.Season {
		return model.Season{ID: uuid.New(), StartsOn: time.Now().AddDate(yearOffset, -1, 0), EndsOn: time.Now().AddDate(yearOffset, 1, 0)}
	}
	previousSeason := newSeason(-1)
	club.Insert([]model.Season{previousSeason, newSeason(1)})
	club.AddAttendance(club.Athlete, addPractice(club, -365), "present")
	attendPractices(club, club.Athlete, 2)

	require.Equal(t, 2.0, getLeaderboard(club.Coach, "attendance").TopEntries[0].Value)
	require.Equal(t, 1.0, getLeaderboard(club.Coach, "attendance?seasonId="+previousSeason.ID.String()).TopEntries[0].Value)
}

func TestLeaderboardNeedsItsResources(t *testing.T) {
	t.Parallel()
	expectedStatusesByHiddenResource := map[string]map[string]int{
		"leaderboards": {"attendance": 403, "miles": 403, "improvement": 403},
		"attendance":   {"attendance": 403, "miles": 403, "improvement": 200},
		"marks":        {"attendance": 200, "miles": 200, "improvement": 403},
	}
	for resource, expectedStatuses := range expectedStatusesByHiddenResource {
		club := apitest.NewClub(t)
		club.Write(func(tx *gorm.DB) error {
			return tx.Exec(`UPDATE visibility_rules SET roles = '["admin"]' WHERE resource = ?`, resource).Error
		})
		for kind, expectedStatus := range expectedStatuses {
			require.Equal(t, expectedStatus, club.Athlete.Get("/leaderboards/"+kind).Status, "%s with %s hidden", kind, resource)
		}
	}
}

func TestUnknownKindIsRefused(t *testing.T) {
	t.Parallel()
	apitest.NewClub(t).Coach.Get("/leaderboards/fastest").RequireError(422, "invalid_value")
}
