package database_test

import (
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/dev/apitest"
	"splitline/server/dev/dbtest"
	"splitline/server/internal/database"
)

// openPool returns a pool for t alone, so that consecutive statements use the same connection.
func openPool(t *testing.T) *gorm.DB {
	db, err := database.Open(dbtest.GetShared(t).URL)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}

func countUsers(t *testing.T, db *gorm.DB) (userCount int64) {
	require.NoError(t, db.Table("users").Count(&userCount).Error)
	return userCount
}

func TestClubOfATransactionEndsWithIt(t *testing.T) {
	t.Parallel()
	db := openPool(t)
	require.NoError(t, database.ExecInClubTx(t.Context(), db, apitest.NewClub(t).ID, func(tx *gorm.DB) error {
		require.EqualValues(t, 4, countUsers(t, tx))
		return nil
	}))
	require.Zero(t, countUsers(t, db))
}

func TestSnapshotTransactionOmitsALaterCommit(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	addedCount, err := database.RunInClubSnapshotTx(t.Context(), openPool(t), club.ID, func(tx *gorm.DB) (int64, error) {
		initialCount := countUsers(t, tx)
		club.AddMember(api.RoleAthlete, "Theo Okafor")
		return countUsers(t, tx) - initialCount, nil
	})
	require.NoError(t, err)
	require.Zero(t, addedCount)
}
