package privacy_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/dev/apitest"
	"splitline/server/dev/filmtest"
	"splitline/server/internal/model"
)

func formatChildMediaPath(club *apitest.Club, clip api.Clip) string {
	return "/media/" + clip.Media.StorageKey.String() + "?childId=" + club.Athlete.ID.String()
}

func listPlayableClipIDs(club *apitest.Club) []uuid.UUID {
	return model.ConvertRows(getChildData(club, club.Athlete.ID).Clips, func(clip api.Clip) uuid.UUID { return clip.ID })
}

// addCompositeWithTeammate returns a composite that is tagged with the child and has a teammate's clip as a source.
func addCompositeWithTeammate(club *apitest.Club) api.Clip {
	teammate := club.AddMember(api.RoleAthlete, "Lena Park")
	composite, source := filmtest.AddClip(club, &club.Athlete.ID), filmtest.AddClip(club, &teammate.ID)
	club.Write(func(tx *gorm.DB) error {
		return tx.Exec("INSERT INTO composite_sources (composite_id, source_index, source_clip_id, source_created_at) VALUES (?, 1, ?, now())",
			composite.ID, source.ID).Error
	})
	return composite
}

func TestUnsharedClipPlaysAlthoughTheMatrixHidesClips(t *testing.T) {
	club := apitest.NewClub(t)
	clip := filmtest.AddClip(club, &club.Athlete.ID)
	showEverythingOnlyToAdmins(club)
	require.Equal(t, []uuid.UUID{clip.ID}, listPlayableClipIDs(club))
	club.Guardian.Get(formatChildMediaPath(club, clip)).RequireSuccess()
}

func TestChildMediaRequiresAGuardianLink(t *testing.T) {
	club := apitest.NewClub(t)
	path := formatChildMediaPath(club, filmtest.AddClip(club, &club.Athlete.ID))
	club.Athlete.Get(path).RequireError(403, "access_denied")
	club.AddMember(api.RoleGuardian, "Erik Lindqvist").Get(path).RequireError(403, "access_denied")
}

func TestUnsharedCompositeWithATeammateDoesNotPlay(t *testing.T) {
	club := apitest.NewClub(t)
	composite := addCompositeWithTeammate(club)
	require.Empty(t, listPlayableClipIDs(club))
	club.Guardian.Get(formatChildMediaPath(club, composite)).RequireError(403, "access_denied")
}

func TestSharedCompositeWithATeammatePlays(t *testing.T) {
	club := apitest.NewClub(t)
	composite := filmtest.ShareClip(club, addCompositeWithTeammate(club).ID, club.Athlete)
	require.Equal(t, []uuid.UUID{composite.ID}, listPlayableClipIDs(club))
}

func TestDeletionCancelsATeammatesPushAboutTheChildsClip(t *testing.T) {
	club := apitest.NewClub(t)
	teammate := club.AddMember(api.RoleAthlete, "Lena Park")
	apitest.RegisterDevices(teammate)
	filmtest.ShareClip(club, filmtest.AddClip(club, &club.Athlete.ID).ID, teammate)
	deleteChild(club)
	club.RunJobs()
	require.Empty(t, teammate.ListPushes())
}
