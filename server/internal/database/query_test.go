package database_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"splitline/server/dev/apitest"
	"splitline/server/internal/database"
)

type idRow struct{ ID uuid.UUID }

func TestQueryInClubReadsNoRowOfAnotherClub(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	apitest.NewClub(t)
	rows, err := database.QueryInClub[idRow](t.Context(), openPool(t), club.ID, "SELECT id FROM clubs")
	require.NoError(t, err)
	require.Equal(t, []idRow{{club.ID}}, rows)
}

func TestClubOfAQueryEndsWithIt(t *testing.T) {
	t.Parallel()
	db := openPool(t)
	_, err := database.QueryInClub[idRow](t.Context(), db, apitest.NewClub(t).ID, "SELECT id FROM users")
	require.NoError(t, err)
	require.Zero(t, countUsers(t, db))
}
