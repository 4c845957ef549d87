package film_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"splitline/server/api"
	"splitline/server/dev/apitest"
	"splitline/server/dev/filmtest"
	"splitline/server/internal/model"
	"splitline/server/internal/push"
	"splitline/server/internal/realtime"
)

func listSharedClips(member apitest.Member) []api.SharedClip {
	return apitest.Decode[api.SharedClipList](member.Get("/shared-clips")).Items
}

func addSharedClip(club *apitest.Club) api.Clip {
	return filmtest.ShareClip(club, filmtest.AddClip(club, nil).ID, club.Athlete)
}

func requireClipIsHidden(t *testing.T, member apitest.Member, clip api.Clip) {
	t.Helper()
	member.Get(formatClipPath(clip.ID)).RequireError(403, "access_denied")
	member.Get("/media/"+clip.Media.StorageKey.String()).RequireError(403, "access_denied")
	require.Empty(t, listClipIDs(member, ""))
	require.Empty(t, listSharedClips(member))
}

func showClipsOnlyTo(club *apitest.Club, rolesJSON string) {
	execSQL(club, "UPDATE visibility_rules SET roles = ?::jsonb WHERE resource = 'clips'", rolesJSON)
}

func TestSharedClipReachesOnlyTheAthleteAndLinkedGuardians(t *testing.T) {
	club := newClub(t)
	clip := addSharedClip(club)
	for _, member := range []apitest.Member{club.Athlete, club.Guardian} {
		require.Len(t, listSharedClips(member), 1)
		member.Get("/media/" + clip.Media.StorageKey.String()).RequireSuccess()
	}
	requireClipIsHidden(t, club.AddMember(api.RoleAthlete, "Lena Park"), clip)
}

func TestTagAloneGivesNoAccess(t *testing.T) {
	club := newClub(t)
	requireClipIsHidden(t, club.Athlete, filmtest.AddClip(club, &club.Athlete.ID))
}

func TestUnsharingEndsAccess(t *testing.T) {
	club := newClub(t)
	clip := addSharedClip(club)
	club.Coach.Delete(filmtest.FormatSharePath(clip.ID, club.Athlete)).RequireSuccess()
	requireClipIsHidden(t, club.Guardian, clip)
}

func TestFamilyDoesNotLearnWhoElseHasTheClip(t *testing.T) {
	club := newClub(t)
	filmtest.ShareClip(club, addSharedClip(club).ID, club.AddMember(api.RoleAthlete, "Lena Park"))
	shared := listSharedClips(club.Guardian)[0]
	require.Equal(t, []uuid.UUID{club.Athlete.ID}, shared.Clip.SharedWith)
	require.True(t, shared.IsSharedWithOthers)
}

func TestGuardianOpeningAClipMarksItReadForTheAthlete(t *testing.T) {
	club := newClub(t)
	clip := addSharedClip(club)
	require.False(t, listSharedClips(club.Athlete)[0].IsRead)
	club.Guardian.Put(filmtest.FormatSharePath(clip.ID, club.Athlete)+"/read", nil).RequireSuccess()
	require.True(t, listSharedClips(club.Athlete)[0].IsRead)
	require.Equal(t, []uuid.UUID{club.Athlete.ID}, getClip(club.Coach, clip.ID).WatchedBy)
}

func TestSharingTwiceSendsOnePushInEachRecipientsLanguage(t *testing.T) {
	club := newClub(t)
	spanishGuardian := club.AddMember(api.RoleGuardian, "Rocío Okafor", func(user *model.User) { user.Locale = api.LocaleEs })
	club.LinkGuardian(spanishGuardian, club.Athlete)
	apitest.RegisterDevices(spanishGuardian, club.Admin)
	filmtest.ShareClip(club, addSharedClip(club).ID, club.Athlete)
	club.RunJobs()

	require.Len(t, spanishGuardian.ListPushes(), 1)
	require.Equal(t, push.Text{Title: "Nuevo clip para Maya Okafor", Body: "Block start"}, spanishGuardian.ListPushes()[0].Text)
	require.Empty(t, club.Admin.ListPushes())
}

func TestUnsharingDropsOnlyThatAthletesUnsentPush(t *testing.T) {
	club := newClub(t)
	teammate := club.AddMember(api.RoleAthlete, "Lena Park")
	apitest.RegisterDevices(club.Athlete, teammate)
	clip := filmtest.ShareClip(club, addSharedClip(club).ID, teammate)
	club.Coach.Delete(filmtest.FormatSharePath(clip.ID, teammate)).RequireSuccess()
	club.RunJobs()
	require.Equal(t, []int{1, 0}, []int{len(club.Athlete.ListPushes()), len(teammate.ListPushes())})
}

func TestClipEventsGoOnlyToThoseWhoMayWatch(t *testing.T) {
	club := newClub(t)
	guardianSocket, teammateSocket := club.ConnectSocket(club.Guardian), club.ConnectSocket(club.AddMember(api.RoleAthlete, "Lena Park"))
	clip := addSharedClip(club)
	filmtest.QueueRender(club, clip, clip)
	require.Equal(t, []apitest.SocketEvent{{Name: realtime.ClipUpdate, Payload: realtime.Payload{"id": clip.ID}}}, guardianSocket.ReadEvents())
	require.Empty(t, teammateSocket.ReadEvents())
}

func TestVisibilityMatrixHidesClipsFromGuardiansEverywhere(t *testing.T) {
	club := newClub(t)
	showClipsOnlyTo(club, `["admin", "coach", "athlete"]`)
	apitest.RegisterDevices(club.Guardian)
	socket := club.ConnectSocket(club.Guardian)
	clip := addSharedClip(club)
	club.RunJobs()

	requireClipIsHidden(t, club.Guardian, clip)
	club.Guardian.Put(filmtest.FormatSharePath(clip.ID, club.Athlete)+"/read", nil).RequireError(403, "access_denied")
	require.Empty(t, socket.ReadEvents())
	require.Empty(t, club.Guardian.ListPushes())
}

func TestVisibilityMatrixClosesTheFilmRoomToCoaches(t *testing.T) {
	club := newClub(t)
	clip := filmtest.AddClip(club, nil)
	showClipsOnlyTo(club, `["admin"]`)

	requireClipIsHidden(t, club.Coach, clip)
	club.Coach.Get("/club/capacity").RequireError(403, "access_denied")
	club.Coach.Get("/render-jobs").RequireError(403, "access_denied")
	club.Coach.Post("/render-jobs", api.RenderJobInput{ClipA: clip.ID, ClipB: clip.ID}).RequireError(403, "access_denied")
	club.Coach.Post("/clips", newClipInput(club)).RequireError(403, "access_denied")
}
