package httpapi_test

import (
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/dev/apitest"
	"splitline/server/dev/filmtest"
	"splitline/server/dev/seed"
	"splitline/server/internal/model"
)

// feedItemCountByDataset is the number of polls, posts, clips and sign-up sheets added to a dataset.
var feedItemCountByDataset = map[seed.Dataset]int{seed.Demo: 2, seed.Large: 10, seed.Huge: 60}

// accessRevokingOperations end a session, a password or a link that later requests need.
var accessRevokingOperations = []string{"POST /auth/logout", "PUT /me/password", "DELETE /members/{id}/guardians/{guardianId}"}

// seededClub is an apitest.Club whose members are those of a seeded dataset.
type seededClub struct {
	*apitest.Club
	seeded     *seed.Club
	queryCount *atomic.Int64
}

func newSeededClub(t testing.TB, dataset seed.Dataset) *seededClub {
	server, queryCount := apitest.NewCountingServer(t)
	seeded, err := seed.CreateClub(t.Context(), server.Dependencies, seed.NewOptions(dataset))
	require.NoError(t, err)
	club := &seededClub{Club: &apitest.Club{Club: seeded.Club, Server: server}, seeded: seeded, queryCount: queryCount}
	club.restoreAccess()
	for range feedItemCountByDataset[dataset] {
		club.addAnsweredPoll()
		reportPath, _ := useAthleteReplyRequest("/reports")(club.Club)
		club.Guardian.Post(reportPath, nil).RequireSuccess()
		clip := filmtest.ShareClip(club.Club, filmtest.AddClip(club.Club, &club.Athlete.ID).ID, club.Athlete)
		filmtest.QueueRender(club.Club, clip, clip)
		club.AddSignupSlot()
	}
	return club
}

// restoreAccess gives the four members apitest.Password and new sessions, and links the guardian.
func (c *seededClub) restoreAccess() {
	passwordHash := c.Server.HashPassword(apitest.Password)
	signIn := func(user model.User) apitest.Member {
		user.PasswordHash = passwordHash
		c.Write(func(tx *gorm.DB) error { return tx.Updates(&user).Error })
		return c.SignIn(user)
	}
	c.Admin, c.Coach = signIn(c.seeded.Admin), signIn(c.seeded.Coach)
	c.Athlete, c.Guardian = signIn(c.seeded.Athlete), signIn(c.seeded.Guardian)
	c.Admin.Put(prepareGuardianLink(c.Club)).RequireSuccess()
}

func (c *seededClub) getMember(role api.Role) apitest.Member {
	return map[api.Role]apitest.Member{api.RoleAdmin: c.Admin, api.RoleCoach: c.Coach, api.RoleGuardian: c.Guardian}[role]
}

// addAnsweredPoll sends the club a poll that every activated athlete has read and answered.
func (c *seededClub) addAnsweredPoll() api.Message {
	message := apitest.Decode[api.Message](c.Coach.Post("/messages", newClubPoll()))
	c.Read(func(tx *gorm.DB) error {
		return tx.Exec(`
			WITH athletes AS (SELECT id FROM users WHERE role = 'athlete' AND password_hash IS NOT NULL),
			receipts AS (INSERT INTO read_receipts (message_id, athlete_id, actor_id, read_at) SELECT ?, id, id, now() FROM athletes)
			INSERT INTO votes (poll_id, athlete_id, actor_id, option_index, voted_at) SELECT ?, id, id, 0, now() FROM athletes`,
			message.ID, message.Poll.ID).Error
	})
	return message
}

// addPopularPost returns the path of a post with a reaction and a reply from every athlete.
func (c *seededClub) addPopularPost() string {
	postID := apitest.Decode[api.Post](c.Coach.Post("/posts", api.PostInput{Body: "We won!"})).ID
	c.Insert(model.ConvertRows(c.seeded.Athletes, func(athlete model.User) model.Reaction {
		return model.Reaction{PostID: postID, UserID: athlete.ID, Emoji: api.ReactionEmojiFlame}
	}))
	c.Insert(model.ConvertRows(c.seeded.Athletes, func(athlete model.User) model.Reply {
		return model.Reply{ID: uuid.New(), PostID: postID, AuthorID: athlete.ID, Body: "Well run."}
	}))
	return "/posts/" + postID.String()
}

func newClubPoll() api.MessageInput {
	return api.MessageInput{ID: uuid.New(), Body: "Bus?", Poll: &api.PollInput{Options: []string{"Yes", "No"}}}
}
