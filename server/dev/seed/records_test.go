package seed_test

import (
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"splitline/server/dev/apitest"
	"splitline/server/dev/dbtest"
	"splitline/server/dev/seed"
	"splitline/server/internal/database"
	"splitline/server/internal/model"
)

func TestMain(m *testing.M) { dbtest.Main(m) }

func TestDemoAthleteHasTheExpected100mPR(t *testing.T) {
	dependencies := apitest.NewServer(t).Dependencies
	seeded, err := seed.CreateClub(t.Context(), dependencies, seed.NewOptions(seed.Demo))
	require.NoError(t, err)

	var personalRecord model.Mark
	err = database.ExecInClubTx(t.Context(), dependencies.DB, seeded.ID, func(tx *gorm.DB) error {
		return tx.Where(model.Mark{AthleteID: seeded.Athlete.ID, DisciplineID: seeded.DisciplinesByKey["100m"].ID, IsPR: true}).Take(&personalRecord).Error
	})

	require.NoError(t, err)
	require.Equal(t, 12.50, personalRecord.Value)
}
