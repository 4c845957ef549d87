package timeline_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"splitline/server/api"
	"splitline/server/dev/apitest"
)

func newClubWithPost(t *testing.T) (*apitest.Club, api.Post) {
	club := apitest.NewClub(t)
	return club, createPost(club.Admin, api.PostInput{Body: "New club record"})
}

func createReply(author apitest.Member, post api.Post, body string) api.Reply {
	return apitest.Decode[api.Reply](author.Post(getPostPath(post)+"/replies", api.ReplyInput{Body: body}))
}

func listReplies(reader apitest.Member, post api.Post) []api.Reply {
	return apitest.Decode[api.ReplyPage](reader.Get(getPostPath(post) + "/replies")).Items
}

func getReplyPath(reply api.Reply) string { return "/replies/" + reply.ID.String() }

func reportReply(reporter apitest.Member, reply api.Reply) {
	reporter.Post(getReplyPath(reply)+"/reports", nil).RequireSuccess()
}

func listReportedReplies(reader apitest.Member) []api.ReportedReply {
	return apitest.Decode[api.ReportedReplyPage](reader.Get("/reported-replies")).Items
}

func TestEachPostShowsItsReplyCountAndLastTwoReplies(t *testing.T) {
	t.Parallel()
	club, olderPost := newClubWithPost(t)
	newerPost := createPost(club.Coach, api.PostInput{Body: "Bus at 7"})
	onlyReply := createReply(club.Athlete, newerPost, "Thanks")
	createReply(club.Athlete, olderPost, "First")
	lastReplies := []api.Reply{createReply(club.Guardian, olderPost, "Second"), createReply(club.Coach, olderPost, "Third")}

	posts := listPosts(club.Athlete)

	require.Equal(t, []api.Reply{onlyReply}, posts[0].LatestReplies)
	require.Equal(t, 3, posts[1].ReplyCount)
	require.Equal(t, lastReplies, posts[1].LatestReplies)
}

func TestRetriedReplyMakesNoDuplicate(t *testing.T) {
	t.Parallel()
	club, post := newClubWithPost(t)
	input := api.ReplyInput{ID: new(uuid.New()), Body: "¡Vamos!"}

	club.Athlete.Post(getPostPath(post)+"/replies", input).RequireSuccess()
	retried := apitest.Decode[api.Reply](club.Athlete.Post(getPostPath(post)+"/replies", input))

	require.Equal(t, []api.Reply{retried}, listReplies(club.Guardian, post))
}

func TestBlankReplyIsRefused(t *testing.T) {
	t.Parallel()
	club, post := newClubWithPost(t)

	club.Athlete.Post(getPostPath(post)+"/replies", api.ReplyInput{Body: "  "}).RequireError(422, "required")
}

func TestReportsCountEachReporterOnceAndPushOnce(t *testing.T) {
	t.Parallel()
	club, post := newClubWithPost(t)
	apitest.RegisterDevices(club.Coach, club.Athlete)
	reply := createReply(club.Athlete, post, "Slow")

	reportReply(club.Guardian, reply)
	reportReply(club.Guardian, reply)
	reportReply(club.AddMember(api.RoleAthlete, "Zoe Tanaka"), reply)
	club.RunJobs()

	require.Equal(t, []api.ReportedReply{{Reply: reply, ReportCount: 2}}, listReportedReplies(club.Coach))
	require.Len(t, club.Coach.ListPushes(), 1)
	require.Empty(t, club.Athlete.ListPushes())
}

func TestAuthorDoesNotLearnOfAReport(t *testing.T) {
	t.Parallel()
	club, post := newClubWithPost(t)
	reply := createReply(club.Athlete, post, "Slow")
	authorSocket := club.ConnectSocket(club.Athlete)

	reportReply(club.Guardian, reply)

	require.True(t, listReplies(club.Guardian, post)[0].HasViewerReported)
	require.False(t, listReplies(club.Athlete, post)[0].HasViewerReported)
	require.Empty(t, authorSocket.ReadEvents())
}

func TestDismissingReportsKeepsTheReply(t *testing.T) {
	t.Parallel()
	club, post := newClubWithPost(t)
	reply := createReply(club.Athlete, post, "Slow")
	reportReply(club.Guardian, reply)

	club.Coach.Delete(getReplyPath(reply) + "/reports").RequireSuccess()

	require.Empty(t, listReportedReplies(club.Coach))
	require.Equal(t, []api.Reply{reply}, listReplies(club.Guardian, post))
}

func TestRemovingAReplySettlesItsReports(t *testing.T) {
	t.Parallel()
	club, post := newClubWithPost(t)
	reply := createReply(club.Athlete, post, "Slow")
	reportReply(club.Guardian, reply)

	club.Coach.Delete(getReplyPath(reply)).RequireSuccess()

	require.Empty(t, listReportedReplies(club.Coach))
	require.Empty(t, listReplies(club.Guardian, post))
}

func TestCoachCannotDismissReportsOfTheirOwnReply(t *testing.T) {
	t.Parallel()
	club, post := newClubWithPost(t)
	reply := createReply(club.Coach, post, "Slow")
	reportReply(club.Guardian, reply)

	club.Coach.Delete(getReplyPath(reply)+"/reports").RequireError(403, "access_denied")

	require.Empty(t, listReportedReplies(club.Coach))
	require.Len(t, listReportedReplies(club.Admin), 1)
}
