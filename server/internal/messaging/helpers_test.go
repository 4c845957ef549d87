package messaging_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"

	"splitline/server/api"
	"splitline/server/dev/apitest"
	"splitline/server/dev/dbtest"
)

func TestMain(m *testing.M) { dbtest.Main(m) }

func newClubMessage(body string) api.MessageInput {
	return api.MessageInput{ID: uuid.New(), Body: body}
}

func newDirectMessage(athlete apitest.Member, body string) api.MessageInput {
	return api.MessageInput{ID: uuid.New(), RecipientID: &athlete.ID, Body: body}
}

func newClubPoll(closesAt *time.Time) api.MessageInput {
	return api.MessageInput{ID: uuid.New(), Body: "Bus or car?", Poll: &api.PollInput{Options: []string{"Bus", "Car"}, ClosesAt: closesAt}}
}

func sendMessage(club *apitest.Club, input api.MessageInput) api.Message {
	return apitest.Decode[api.Message](club.Coach.Post("/messages", input))
}

func addSibling(club *apitest.Club) apitest.Member {
	sibling := club.AddMember(api.RoleAthlete, "Theo Okafor")
	club.LinkGuardian(club.Guardian, sibling)
	return sibling
}

func getDetail(club *apitest.Club, message api.Message) api.MessageDetail {
	return apitest.Decode[api.MessageDetail](club.Coach.Get("/messages/" + message.ID.String()))
}

func getLocker(athlete apitest.Member) api.LockerPage {
	return apitest.Decode[api.LockerPage](athlete.Get(fmt.Sprintf("/lockers/%s/messages", athlete.ID)))
}

func listBodies(club *apitest.Club, query string) []string {
	var bodies []string
	for _, message := range apitest.Decode[api.MessagePage](club.Coach.Get("/messages?" + query)).Items {
		bodies = append(bodies, message.Body)
	}
	return bodies
}

func markRead(actor, athlete apitest.Member, message api.Message) apitest.Response {
	return actor.Put(fmt.Sprintf("/messages/%s/read-receipts/%s", message.ID, athlete.ID), nil)
}

func castVote(actor, athlete apitest.Member, message api.Message, optionIndex int) apitest.Response {
	return actor.Put(fmt.Sprintf("/polls/%s/votes/%s", message.Poll.ID, athlete.ID), api.VoteInput{OptionIndex: optionIndex})
}
