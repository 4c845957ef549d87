package privacy_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/dev/apitest"
)

func listTablesContaining(club *apitest.Club, text string) (matchingTables []string) {
	club.Read(func(tx *gorm.DB) error {
		var tables []string
		err := tx.Raw("SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND rowsecurity ORDER BY 1").Scan(&tables).Error
		for _, table := range tables {
			var rowCount int64
			if err := tx.Table(table+" t").Where("strpos(t::text, ?) > 0", text).Count(&rowCount).Error; err != nil {
				return err
			}
			if rowCount > 0 {
				matchingTables = append(matchingTables, table)
			}
		}
		return err
	})
	return matchingTables
}

func TestOnlyTheErasedRowAndTheReceiptKeepTheChildsID(t *testing.T) {
	family := newFamily(t)
	deleteChild(family.Club)
	require.Equal(t, []string{"deletion_receipts", "users"}, listTablesContaining(family.Club, family.Athlete.ID.String()))
}

func TestNoTableKeepsTheChildsNameOrEmail(t *testing.T) {
	family := newFamily(t)
	deleteChild(family.Club)
	require.Empty(t, listTablesContaining(family.Club, family.Athlete.Name))
	require.Empty(t, listTablesContaining(family.Club, *family.Athlete.Email))
}

func TestDeletionRemovesTheFilesOfClipsAndComposites(t *testing.T) {
	family := newFamily(t)
	var mediaIDs []string
	family.Read(func(tx *gorm.DB) error { return tx.Table("clips").Pluck("media_id", &mediaIDs).Error })
	// The sibling's clip becomes a composite that was made from the child's clip.
	family.Read(func(tx *gorm.DB) error {
		return tx.Exec(`
			INSERT INTO composite_sources (composite_id, source_index, source_clip_id, source_created_at)
			SELECT composite.id, 0, source.id, now() FROM clips composite, clips source
			WHERE composite.athlete_id = ? AND source.athlete_id = ?`, family.sibling.ID, family.Athlete.ID).Error
	})
	listObjectKeys := func() (objectKeys []string) {
		for _, mediaID := range mediaIDs {
			keys, err := family.Server.Dependencies.Objects.ListKeys(t.Context(), family.ID.String()+"/"+mediaID)
			require.NoError(t, err)
			objectKeys = append(objectKeys, keys...)
		}
		return objectKeys
	}
	require.NotEmpty(t, listObjectKeys())

	deleteChild(family.Club)
	family.RunJobs()
	require.Empty(t, listObjectKeys())
}

func TestDeletionLeavesTheSiblingUntouched(t *testing.T) {
	family := newFamily(t)
	family.AddStopwatchSession(family.seeded.TodayPractice, family.Athlete, family.sibling)
	expectedGroups := getChildData(family.Club, family.sibling.ID).Groups
	deleteChild(family.Club)
	for index, group := range getChildData(family.Club, family.sibling.ID).Groups {
		require.ElementsMatch(t, expectedGroups[index].Records, group.Records)
	}
}

func TestGuardiansPhoneDropsASessionInWhichOnlyTheChildHadALap(t *testing.T) {
	club := apitest.NewClub(t)
	club.AddStopwatchSession(club.AddEvent(api.EventKindPractice, time.Now()), club.Athlete)
	earlierPull := club.Guardian.PullChanges("")
	require.Len(t, earlierPull.Rows.StopwatchSessions, 1)

	deleteChild(club)
	pull := club.Guardian.PullChanges(earlierPull.Cursor)
	require.True(t, pull.Reset)
	require.Empty(t, pull.Rows.StopwatchSessions)
}

func TestSecondPassRemovesARowThatCommittedAfterTheDeletion(t *testing.T) {
	family := newFamily(t)
	deleteChild(family.Club)
	family.Read(func(tx *gorm.DB) error {
		return tx.Exec("INSERT INTO reactions (post_id, user_id, emoji) SELECT id, ?, 'heart' FROM posts", family.Athlete.ID).Error
	})
	family.RunJobs()
	require.NotContains(t, listTablesContaining(family.Club, family.Athlete.ID.String()), "reactions")
}

func TestWrongConfirmationDeletesNothing(t *testing.T) {
	club := apitest.NewClub(t)
	requestDeletion(club, "Theo Okafor").RequireError(422, "confirmation_mismatch")
	require.Equal(t, "Maya Okafor", getChildData(club, club.Athlete.ID).Profile.Name)
}

func TestDeletionEndsTheChildsSession(t *testing.T) {
	club := apitest.NewClub(t)
	deleteChild(club)
	club.Athlete.Get("/sync/changes").RequireError(401, "session_revoked")
}

func TestLateOfflineMarkIsRejected(t *testing.T) {
	club := apitest.NewClub(t)
	mark := club.NewMarkInput(club.Athlete, club.AddEvent(api.EventKindMeet, time.Now()), "100m", 12.31)
	deleteChild(club)
	response := club.Coach.PushChanges(apitest.NewChange(api.WritableTableMarks, api.ChangeOperationInsert, mark, time.Now()))
	require.Equal(t, "athlete_deleted", *response.Results[0].Code)
}

func TestAdminCannotRestoreTheChild(t *testing.T) {
	club := apitest.NewClub(t)
	deleteChild(club)
	club.Admin.Post("/members/"+club.Athlete.ID.String()+"/restore", nil).RequireError(403, "access_denied")
}

func TestRosterImportFlagsTheChild(t *testing.T) {
	club := apitest.NewClub(t)
	deleteChild(club)
	roster := "name,email,role\nMAYA OKAFOR,,athlete\nM. Okafor," + *club.Athlete.Email + ",athlete\nNia Abara,,athlete\n"
	preview := apitest.Decode[api.RosterPreview](club.Admin.Post("/roster-imports/preview", apitest.NewImportForm(api.RosterChoices{}, roster)))

	var rowErrors [][]api.RosterRowError
	for _, row := range preview.Rows {
		rowErrors = append(rowErrors, row.Errors)
	}
	require.Equal(t, [][]api.RosterRowError{{"deleted_child"}, {"deleted_child"}, {}}, rowErrors)
}
