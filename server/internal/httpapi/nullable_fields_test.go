package httpapi_test

import (
	"testing"
	"time"

	"github.com/google/uuid"

	"splitline/server/api"
	"splitline/server/dev/apitest"
)

func TestNullableFieldsAcceptNull(t *testing.T) {
	t.Parallel()
	type jsonObject = map[string]any
	club := apitest.NewClub(t)
	meet := club.AddEvent(api.EventKindMeet, time.Now())

	for path, body := range map[string]jsonObject{
		"/events":   {"kind": "meet", "startsAt": meet.StartsAt, "endsAt": meet.EndsAt, "milesFromHome": nil},
		"/marks":    {"athleteId": club.Athlete.ID, "disciplineId": club.GetDiscipline("100m").ID, "eventId": meet.ID, "value": 12.5, "wind": nil},
		"/messages": {"id": uuid.New(), "recipientId": nil, "body": "Bus?", "poll": jsonObject{"options": []string{"Yes", "No"}, "closesAt": nil}},
	} {
		club.Coach.Post(path, body).RequireSuccess()
	}
}
