package timeline_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"splitline/server/api"
	"splitline/server/dev/apitest"
	"splitline/server/dev/mediatest"
	"splitline/server/internal/model"
	"splitline/server/internal/realtime"
)

var busAnnouncement = api.PostInput{Body: "Bus at 7", IsAnnouncement: true}

func listPushTitles(member apitest.Member) (titles []string) {
	for _, message := range member.ListPushes() {
		titles = append(titles, message.Title)
	}
	return titles
}

func TestAnnouncementIsPushedToTheOtherMembersInTheirLanguage(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	spanishGuardian := club.AddMember(api.RoleGuardian, "Rocío Muñoz", func(user *model.User) { user.Locale = api.LocaleEs })
	otherClubAthlete := club.Server.NewClub().Athlete
	apitest.RegisterDevices(club.Coach, club.Athlete, spanishGuardian, otherClubAthlete)

	createPost(club.Coach, busAnnouncement)
	club.RunJobs()

	require.Equal(t, []string{"Announcement from Marcus Bell"}, listPushTitles(club.Athlete))
	require.Equal(t, []string{"Anuncio de Marcus Bell"}, listPushTitles(spanishGuardian))
	require.Empty(t, club.Coach.ListPushes())
	require.Empty(t, otherClubAthlete.ListPushes())
}

func TestOrdinaryPostIsNotPushed(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	apitest.RegisterDevices(club.Athlete)

	createPost(club.Coach, api.PostInput{Body: "Good practice"})
	club.RunJobs()

	require.Empty(t, club.Athlete.ListPushes())
}

func TestAnnouncementRemovedBeforeDeliveryIsNotPushed(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	apitest.RegisterDevices(club.Athlete)

	club.Coach.Delete(getPostPath(createPost(club.Coach, busAnnouncement))).RequireSuccess()
	club.RunJobs()

	require.Empty(t, club.Athlete.ListPushes())
}

func TestPostNewReachesItsClubOnly(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	otherClub := club.Server.NewClub()
	socket, otherClubSocket := club.ConnectSocket(club.Guardian), otherClub.ConnectSocket(otherClub.Admin)

	post := createPost(club.Coach, busAnnouncement)

	require.Equal(t, []apitest.SocketEvent{{Name: realtime.PostNew, Payload: realtime.Payload{"id": post.ID}}}, socket.ReadEvents())
	require.Empty(t, otherClubSocket.ReadEvents())
}

func TestPostUpdateFollowsTheTranscodeOfItsVideo(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	video := mediatest.UploadFile(t, club.Coach, mediatest.GenerateVideo(t, "-f", "lavfi", "-i", "color=size=64x64:duration=0.4"))
	post := createPost(club.Coach, api.PostInput{MediaKeys: []uuid.UUID{video.StorageKey}})
	socket := club.ConnectSocket(club.Athlete)

	club.RunJobs()

	require.Equal(t, post.ID, socket.WaitForEvent(realtime.PostUpdate).Payload["id"])
	require.Equal(t, api.MediaStateReady, listPosts(club.Athlete)[0].Media[0].State)
}
