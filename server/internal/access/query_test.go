package access_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"splitline/server/dev/apitest"
	"splitline/server/dev/dbtest"
	"splitline/server/dev/seed"
	"splitline/server/internal/access"
	"splitline/server/internal/database"
)

func TestMain(m *testing.M) { dbtest.Main(m) }

func createClub(t *testing.T, testDatabase dbtest.Database, dataset seed.Dataset) *seed.Club {
	seeded, err := seed.CreateClub(t.Context(), apitest.NewServerOn(t, testDatabase).Dependencies, seed.NewOptions(dataset))
	require.NoError(t, err)
	return seeded
}

func readClub[T any](t *testing.T, club *seed.Club, read func(tx *gorm.DB) (T, error)) T {
	result, err := database.RunInClubTx(t.Context(), club.Dependencies.DB, club.ID, read)
	require.NoError(t, err)
	return result
}

func countLinkReads(t *testing.T, tx *gorm.DB) (rowCount int) {
	const query = "SELECT seq_tup_read + idx_tup_fetch FROM pg_stat_xact_user_tables WHERE relname = 'guardian_links'"
	require.NoError(t, tx.Raw(query).Scan(&rowCount).Error)
	return rowCount
}

func TestListAthleteReadersAgreesWithCanReadAthlete(t *testing.T) {
	t.Parallel()
	club := createClub(t, dbtest.GetShared(t), seed.Demo)
	for _, athleteIDs := range [][]uuid.UUID{nil, {club.Athlete.ID}, {club.Athlete.ID, club.Sibling.ID, club.Athletes[2].ID}} {
		expected := slices.DeleteFunc(readClub(t, club, access.ListViewers), func(viewer access.Viewer) bool {
			return !viewer.IsStaff() && !slices.ContainsFunc(athleteIDs, viewer.CanReadAthlete)
		})
		readers := readClub(t, club, func(tx *gorm.DB) ([]access.Viewer, error) { return access.ListAthleteReaders(tx, athleteIDs...) })
		require.ElementsMatch(t, expected, readers, "athleteIDs %v", athleteIDs)
	}
}

func TestListViewersReadsEachLinkOnceWithAPlanFromASmallTable(t *testing.T) {
	t.Parallel()
	testDatabase := dbtest.NewIsolated(t)
	smallClub := createClub(t, testDatabase, seed.Demo)
	testDatabase.AnalyzeTables(t)
	// By default, PostgreSQL keeps the plan of a statement's sixth execution.
	for range 6 {
		readClub(t, smallClub, access.ListViewers)
	}

	largeClub := createClub(t, testDatabase, seed.Large)
	rowCount := readClub(t, largeClub, func(tx *gorm.DB) (int, error) {
		initialCount := countLinkReads(t, tx)
		_, err := access.ListViewers(tx)
		return countLinkReads(t, tx) - initialCount, err
	})
	require.Positive(t, rowCount)
	require.LessOrEqual(t, rowCount, len(largeClub.Athletes))
}
