package main

import (
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"splitline/server/dev/apitest"
	"splitline/server/dev/dbtest"
	"splitline/server/internal/database"
)

func TestMain(m *testing.M) { dbtest.Main(m) }

func runSetRenderSlots(t *testing.T, clubCode, slotCount string) error {
	t.Setenv("DATABASE_URL", dbtest.GetShared(t).URL)
	command := newRootCommand()
	command.Writer = io.Discard
	return command.Run(t.Context(), []string{"splitline", "set-render-slots", "--code", clubCode, "--slots=" + slotCount})
}

func getRenderSlots(club *apitest.Club) (slotCount int) {
	club.Read(func(tx *gorm.DB) error { return tx.Raw("SELECT render_slots FROM clubs").Scan(&slotCount).Error })
	return slotCount
}

func TestSetRenderSlotsChangesOnlyTheNamedClub(t *testing.T) {
	club, otherClub := apitest.NewClub(t), apitest.NewClub(t)

	require.NoError(t, runSetRenderSlots(t, strings.ToLower(club.Code), "3"))

	require.Equal(t, []int{3, 1}, []int{getRenderSlots(club), getRenderSlots(otherClub)})
}

func TestSetRenderSlotsRejectsUnknownCode(t *testing.T) {
	require.ErrorIs(t, runSetRenderSlots(t, "UNKNOWN", "3"), database.ErrUnknownClubCode)
}

func TestSetRenderSlotsRejectsNegativeCount(t *testing.T) {
	require.ErrorContains(t, runSetRenderSlots(t, apitest.NewClub(t).Code, "-1"), "expected 0 or more")
}
