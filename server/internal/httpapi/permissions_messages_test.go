package httpapi_test

import (
	"maps"
	"strings"

	"github.com/google/uuid"

	"splitline/server/api"
	"splitline/server/dev/apitest"
)

// useDirectPoll sends the club's athlete a poll, and fills its ids into pathTemplate.
func useDirectPoll(pathTemplate string, body any) func(*apitest.Club) (string, any) {
	return func(club *apitest.Club) (string, any) {
		message := apitest.Decode[api.Message](club.Coach.Post("/messages", api.MessageInput{
			ID: uuid.New(), RecipientID: &club.Athlete.ID, Body: "Relay?", Poll: &api.PollInput{Options: []string{"Yes", "No"}},
		}))
		replacer := strings.NewReplacer("{message}", message.ID.String(), "{poll}", message.Poll.ID.String(), "{athlete}", club.Athlete.ID.String())
		return replacer.Replace(pathTemplate), body
	}
}

func init() {
	maps.Copy(permissionCases, map[string]permissionCase{
		"GET /messages": {useFixedRequest("/messages", nil), expectForStaff(200, 200)},
		"POST /messages": {func(club *apitest.Club) (string, any) {
			return "/messages", api.MessageInput{ID: uuid.New(), RecipientID: &club.Athlete.ID, Body: "Well run."}
		}, expectForStaff(201, 403)},
		"GET /messages/{id}":                           {useDirectPoll("/messages/{message}", nil), expectForStaff(200, 403)},
		"POST /messages/{id}/reminders":                {useDirectPoll("/messages/{message}/reminders", nil), expectForStaff(202, 403)},
		"POST /polls/{id}/close":                       {useDirectPoll("/polls/{poll}/close", nil), expectForStaff(204, 403)},
		"GET /lockers":                                 {useFixedRequest("/lockers", nil), expectForAllMembers(200)},
		"GET /lockers/{athleteId}/messages":            {useDirectPoll("/lockers/{athlete}/messages", nil), expectForFamilyAndStaff(200)},
		"GET /lockers/{athleteId}/messages/{id}":       {useDirectPoll("/lockers/{athlete}/messages/{message}", nil), expectForFamilyAndStaff(200)},
		"PUT /messages/{id}/read-receipts/{athleteId}": {useDirectPoll("/messages/{message}/read-receipts/{athlete}", nil), expectForFamily(204)},
		"PUT /polls/{id}/votes/{athleteId}":            {useDirectPoll("/polls/{poll}/votes/{athlete}", api.VoteInput{}), expectForFamily(204)},
	})
}
