package messaging_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/dev/apitest"
	"splitline/server/internal/model"
)

func TestFirstReceiptStays(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	message := sendMessage(club, newClubMessage("Bring water."))

	markRead(club.Guardian, club.Athlete, message).RequireSuccess()
	markRead(club.Athlete, club.Athlete, message).RequireSuccess()

	detail := getDetail(club, message)
	require.Equal(t, 1, detail.Message.ReadCount)
	require.Equal(t, &club.Guardian.ID, detail.Recipients[0].ReaderID)
}

func TestUnreadCountsArePerChild(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	sibling := addSibling(club)
	sendMessage(club, newDirectMessage(club.AddMember(api.RoleAthlete, "Nora Quinn"), "Easy run."))
	sendMessage(club, newClubMessage("Bring water."))

	markRead(club.Guardian, club.Athlete, sendMessage(club, newClubMessage("Bring spikes."))).RequireSuccess()

	require.ElementsMatch(t,
		[]api.Locker{{AthleteID: club.Athlete.ID, UnreadCount: 1}, {AthleteID: sibling.ID, UnreadCount: 2}},
		apitest.Decode[api.LockerList](club.Guardian.Get("/lockers")).Items)
}

func TestNewAthleteGetsOpenPollsButNoOldMessages(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	sendMessage(club, newClubMessage("Bring water."))
	sendMessage(club, newClubPoll(new(time.Now().Add(time.Hour))))
	openPoll := sendMessage(club, newClubPoll(nil))

	newAthlete := club.AddMember(api.RoleAthlete, "Nora Quinn", func(user *model.User) { user.CreatedAt = time.Now().AddDate(0, 0, 15) })

	items := getLocker(newAthlete).Items
	require.Len(t, items, 1)
	require.Equal(t, openPoll.ID, items[0].Message.ID)
}

func TestFormerAthleteLeavesTheCountsOfClubMessages(t *testing.T) {
	t.Parallel()
	for column, value := range map[string]any{"archived_at": time.Now(), "role": "coach"} {
		t.Run(column, func(t *testing.T) {
			t.Parallel()
			club := apitest.NewClub(t)
			sibling := addSibling(club)
			message := sendMessage(club, newClubPoll(nil))
			castVote(sibling, sibling, message, 0).RequireSuccess()

			club.Write(func(tx *gorm.DB) error { return tx.Model(&sibling.User).Update(column, value).Error })

			summary := getDetail(club, message).Message
			require.Equal(t, 1, summary.RecipientCount)
			require.Zero(t, summary.ReadCount)
			require.Equal(t, []int{0, 0}, summary.Poll.VoteCounts)
		})
	}
}

func TestArchivedAthleteKeepsTheReceiptOfADirectMessage(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	message := sendMessage(club, newDirectMessage(club.Athlete, "Good start."))
	markRead(club.Athlete, club.Athlete, message).RequireSuccess()

	club.Write(func(tx *gorm.DB) error { return tx.Model(&club.Athlete.User).Update("archived_at", time.Now()).Error })

	require.Equal(t, 1, getDetail(club, message).Message.ReadCount)
}

func TestReminderGoesOnlyToTheFamiliesOfUnreadAthletes(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	sibling := addSibling(club)
	message := sendMessage(club, newClubMessage("Bring water."))
	markRead(club.Athlete, club.Athlete, message).RequireSuccess()
	club.RunJobs()
	apitest.RegisterDevices(club.Athlete, club.Guardian)

	result := apitest.Decode[api.ReminderResult](club.Coach.Post(fmt.Sprintf("/messages/%s/reminders", message.ID), nil))
	club.RunJobs()

	require.Equal(t, 1, result.RemindedCount)
	require.Empty(t, club.Athlete.ListPushes())
	pushes := club.Guardian.ListPushes()
	require.Len(t, pushes, 1)
	require.Equal(t, "Reminder for Theo Okafor", pushes[0].Title)
	require.Equal(t, &sibling.ID, pushes[0].Data.AthleteID)
}

func TestRemindersAreTenMinutesApart(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	path := fmt.Sprintf("/messages/%s/reminders", sendMessage(club, newClubMessage("Bring water.")).ID)
	club.Coach.Post(path, nil).RequireSuccess()

	club.Admin.Post(path, nil).RequireError(429, "reminder_too_soon")
	club.Server.Fakes.Clock.Advance(10 * time.Minute)
	club.Admin.Post(path, nil).RequireSuccess()
}
