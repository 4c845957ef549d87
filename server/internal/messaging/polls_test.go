package messaging_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"splitline/server/api"
	"splitline/server/dev/apitest"
	"splitline/server/internal/realtime"
)

func TestVoteAlsoMarksTheMessageReadAndTellsStaff(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	message := sendMessage(club, newClubPoll(nil))
	socket := club.ConnectSocket(club.Coach)

	castVote(club.Athlete, club.Athlete, message, 1).RequireSuccess()

	summary := getDetail(club, message).Message
	require.Equal(t, 1, summary.ReadCount)
	require.Equal(t, []int{0, 1}, summary.Poll.VoteCounts)
	payload := realtime.Payload{"id": message.ID}
	require.Equal(t, []apitest.SocketEvent{{Name: realtime.ReadReceipt, Payload: payload}, {Name: realtime.PollVote, Payload: payload}}, socket.ReadEvents())
}

func TestGuardianReplacesTheVoteOfTheChild(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	message := sendMessage(club, newClubPoll(nil))
	castVote(club.Athlete, club.Athlete, message, 1).RequireSuccess()

	castVote(club.Guardian, club.Athlete, message, 0).RequireSuccess()

	detail := getDetail(club, message)
	require.Equal(t, []int{1, 0}, detail.Message.Poll.VoteCounts)
	require.Equal(t, &club.Guardian.ID, detail.Recipients[0].VoterID)
}

func TestGuardianOfTwoVotesTwice(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	sibling := addSibling(club)
	message := sendMessage(club, newClubPoll(nil))

	castVote(club.Guardian, club.Athlete, message, 0).RequireSuccess()
	castVote(club.Guardian, sibling, message, 1).RequireSuccess()

	require.Equal(t, []int{1, 1}, getDetail(club, message).Message.Poll.VoteCounts)
	require.Equal(t, new(1), getLocker(sibling).Items[0].Recipient.OptionIndex)
}

func TestEachListedPollHasItsOwnVoteCounts(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	first, second, unanswered := sendMessage(club, newClubPoll(nil)), sendMessage(club, newClubPoll(nil)), sendMessage(club, newClubPoll(nil))
	castVote(club.Athlete, club.Athlete, first, 0).RequireSuccess()
	castVote(club.Athlete, club.Athlete, second, 1).RequireSuccess()

	actual := map[uuid.UUID][]int{}
	for _, message := range apitest.Decode[api.MessagePage](club.Coach.Get("/messages")).Items {
		actual[message.ID] = message.Poll.VoteCounts
	}

	require.Equal(t, map[uuid.UUID][]int{first.ID: {1, 0}, second.ID: {0, 1}, unanswered.ID: {0, 0}}, actual)
}

func TestVoteForUnknownOptionIsRefused(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	message := sendMessage(club, newClubPoll(nil))

	for _, optionIndex := range []int{-1, 2} {
		castVote(club.Athlete, club.Athlete, message, optionIndex).RequireError(422, "out_of_range")
	}
}

func TestPollClosedByStaffRejectsAChangedVote(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	message := sendMessage(club, newClubPoll(nil))
	castVote(club.Athlete, club.Athlete, message, 0).RequireSuccess()

	club.Admin.Post(fmt.Sprintf("/polls/%s/close", message.Poll.ID), nil).RequireSuccess()

	castVote(club.Athlete, club.Athlete, message, 1).RequireError(409, "poll_closed")
	require.Equal(t, []int{1, 0}, getDetail(club, message).Message.Poll.VoteCounts)
}

func TestPollClosesAtItsClosingTime(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	message := sendMessage(club, newClubPoll(new(time.Now().Add(time.Hour))))

	club.Server.Fakes.Clock.Advance(time.Hour)

	castVote(club.Athlete, club.Athlete, message, 0).RequireError(409, "poll_closed")
	locker := getLocker(club.Athlete)
	require.True(t, locker.Items[0].Message.Poll.IsClosed)
	require.Nil(t, locker.Items[0].IsPinned)
}

func TestOpenPollStaysPinnedUntilADayAfterTheVote(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	sibling := addSibling(club)
	castVote(club.Athlete, club.Athlete, sendMessage(club, newClubPoll(nil)), 0).RequireSuccess()
	sendMessage(club, newClubMessage("Bring water."))
	require.Equal(t, new(true), getLocker(club.Athlete).Items[0].IsPinned)

	club.Server.Fakes.Clock.Advance(25 * time.Hour)

	require.Equal(t, "Bring water.", getLocker(club.Athlete).Items[0].Message.Body)
	require.Equal(t, new(true), getLocker(sibling).Items[0].IsPinned)
}
