package database_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"splitline/server/dev/apitest"
	"splitline/server/dev/dbtest"
	"splitline/server/dev/seed"
	"splitline/server/internal/database"
)

func TestMain(m *testing.M) { dbtest.Main(m) }

const tablesQuery = `
	SELECT relname FROM pg_class c
	WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p', 'v', 'm') AND relname <> 'goose_db_version'`

func queryCatalog(t *testing.T, query string) []string {
	var names []string
	require.NoError(t, dbtest.GetShared(t).DB.Raw(query).Scan(&names).Error)
	return names
}

func createDemoClub(t *testing.T) *seed.Club {
	seeded, err := seed.CreateClub(t.Context(), apitest.NewServer(t).Dependencies, seed.NewOptions(seed.Demo))
	require.NoError(t, err)
	return seeded
}

func execAsClub(t *testing.T, club *apitest.Club, statement string, values ...any) error {
	return database.ExecInClubWriteTx(t.Context(), dbtest.GetShared(t).DB, club.ID, func(tx *gorm.DB) error {
		return tx.Exec(statement, values...).Error
	})
}

func TestEveryTableForcesTheClubPolicy(t *testing.T) {
	unprotectedTables := queryCatalog(t, tablesQuery+`
		AND NOT (relrowsecurity AND relforcerowsecurity
			AND EXISTS (SELECT FROM pg_policy WHERE polrelid = c.oid AND polname = 'club_isolation'))`)
	require.Empty(t, unprotectedTables)
}

// Foreign key checks bypass row-level security.
func TestEveryForeignKeyStartsWithClubID(t *testing.T) {
	unscopedKeys := queryCatalog(t, `
		SELECT conname FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1]
		WHERE contype = 'f' AND attname <> 'club_id'`)
	require.Empty(t, unscopedKeys)
}

func TestOnlyThreeFunctionsLookAcrossClubs(t *testing.T) {
	functionNames := queryCatalog(t, "SELECT proname FROM pg_proc WHERE prosecdef AND pronamespace = 'public'::regnamespace")
	require.ElementsMatch(t, []string{"find_club_id_by_code", "find_club_ids_by_email", "find_club_ids_with_due_jobs"}, functionNames)
}

func TestUnfilteredSelectReadsNoRowOfAnotherClub(t *testing.T) {
	t.Parallel()
	otherClub := createDemoClub(t)
	club := apitest.NewClub(t)
	for _, table := range queryCatalog(t, tablesQuery) {
		var rows []string
		club.Read(func(tx *gorm.DB) error { return tx.Raw("SELECT t::text FROM " + table + " t").Scan(&rows).Error })
		for _, row := range rows {
			require.NotContains(t, row, otherClub.ID.String(), "table %s", table)
		}
	}
}

func TestSelectOutsideAClubTransactionReadsNothing(t *testing.T) {
	t.Parallel()
	apitest.NewClub(t)
	require.Empty(t, queryCatalog(t, "SELECT name FROM users"))
}

func TestUnfilteredUpdateLeavesAnotherClubUnchanged(t *testing.T) {
	t.Parallel()
	club, otherClub := apitest.NewClub(t), apitest.NewClub(t)
	require.NoError(t, execAsClub(t, club, "UPDATE users SET name = 'Renamed'"))

	var names []string
	otherClub.Read(func(tx *gorm.DB) error { return tx.Table("users").Pluck("name", &names).Error })
	require.ElementsMatch(t, []string{"Dana Reyes", "Marcus Bell", "Maya Okafor", "Grace Okafor"}, names)
}

func TestUnfilteredDeleteLeavesAnotherClubUnchanged(t *testing.T) {
	t.Parallel()
	club, otherClub := apitest.NewClub(t), apitest.NewClub(t)
	require.NoError(t, execAsClub(t, club, "DELETE FROM guardian_links"))

	var linkCount int64
	otherClub.Read(func(tx *gorm.DB) error { return tx.Table("guardian_links").Count(&linkCount).Error })
	require.EqualValues(t, 1, linkCount)
}

func TestInsertIntoAnotherClubIsRejected(t *testing.T) {
	t.Parallel()
	club, otherClub := apitest.NewClub(t), apitest.NewClub(t)
	err := execAsClub(t, club, "INSERT INTO users (club_id, id, role, name, locale) VALUES (?, ?, 'admin', 'Eve', 'en')", otherClub.ID, uuid.New())
	require.ErrorContains(t, err, "row-level security")
}

func TestReferenceToAnotherClubIsRejected(t *testing.T) {
	t.Parallel()
	club, otherClub := apitest.NewClub(t), apitest.NewClub(t)
	err := execAsClub(t, club, "INSERT INTO guardian_links (id, guardian_id, athlete_id) VALUES (?, ?, ?)", uuid.New(), club.Guardian.ID, otherClub.Athlete.ID)
	require.ErrorContains(t, err, "foreign key")
}

func TestSyncedWriteWithoutTheChangeCounterIsRejected(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	err := database.ExecInClubTx(t.Context(), dbtest.GetShared(t).DB, club.ID, func(tx *gorm.DB) error {
		return tx.Exec("UPDATE users SET name = 'Renamed'").Error
	})
	require.ErrorContains(t, err, "change_seq")
}
