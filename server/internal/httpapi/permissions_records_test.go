package httpapi_test

import (
	"maps"
	"time"

	"github.com/google/uuid"

	"splitline/server/api"
	"splitline/server/dev/apitest"
	"splitline/server/internal/model"
)

func addRecordEvent(club *apitest.Club) model.Event {
	return club.AddEvent(api.EventKindPractice, time.Now())
}

// addRecordCases adds the rows of a record resource that has all five operations.
func addRecordCases(path string, addRow func(*apitest.Club) uuid.UUID, newInput func(*apitest.Club) any) {
	prepareRow := func(club *apitest.Club) (string, any) { return path + "/" + addRow(club).String(), nil }
	maps.Copy(permissionCases, map[string]permissionCase{
		"GET " + path:           {useFixedRequest(path, nil), expectForAllMembers(200)},
		"POST " + path:          {func(club *apitest.Club) (string, any) { return path, newInput(club) }, expectForStaff(201, 403)},
		"GET " + path + "/{id}": {prepareRow, expectForFamilyAndStaff(200)},
		"PUT " + path + "/{id}": {func(club *apitest.Club) (string, any) {
			return path + "/" + addRow(club).String(), newInput(club)
		}, expectForStaff(200, 403)},
		"DELETE " + path + "/{id}": {prepareRow, expectForStaff(204, 403)},
	})
}

func init() {
	eventInput := api.EventInput{Kind: api.EventKindMeet, StartsAt: time.Now(), EndsAt: time.Now().Add(time.Hour)}
	addRecordCases("/events",
		func(club *apitest.Club) uuid.UUID { return addRecordEvent(club).ID },
		func(*apitest.Club) any { return eventInput })
	addRecordCases("/marks",
		func(club *apitest.Club) uuid.UUID {
			return club.AddMark(club.Athlete, addRecordEvent(club), "100m", 12.5).ID
		},
		func(club *apitest.Club) any {
			return club.NewMarkInput(club.Athlete, addRecordEvent(club), "100m", 12.31)
		})
	addRecordCases("/stopwatch-sessions",
		func(club *apitest.Club) uuid.UUID {
			return club.AddStopwatchSession(addRecordEvent(club), club.Athlete).ID
		},
		func(club *apitest.Club) any { return apitest.NewStopwatchSessionInput(club.Athlete) })

	maps.Copy(permissionCases, map[string]permissionCase{
		"POST /sync":        {useFixedRequest("/sync", []api.SyncChange{}), expectForAllMembers(200)},
		"GET /sync/changes": {useFixedRequest("/sync/changes", nil), expectForAllMembers(200)},
		"POST /events":      {useFixedRequest("/events", eventInput), expectForStaff(201, 201)},
		"GET /events/{id}": {func(club *apitest.Club) (string, any) {
			return "/events/" + addRecordEvent(club).ID.String(), nil
		}, expectForClub(200)},
		"GET /disciplines": {useFixedRequest("/disciplines", nil), expectForAllMembers(200)},
		"POST /disciplines": {func(*apitest.Club) (string, any) {
			return "/disciplines", api.DisciplineInput{Name: uuid.NewString(), Unit: api.MarkUnitSeconds}
		}, expectForStaff(201, 201)},
		"GET /attendance": {func(club *apitest.Club) (string, any) {
			return "/attendance?eventId=" + addRecordEvent(club).ID.String(), nil
		}, expectForClub(200)},
		"POST /attendance": {func(club *apitest.Club) (string, any) {
			return "/attendance", api.AttendanceInput{EventID: addRecordEvent(club).ID, AthleteID: club.Athlete.ID, Status: api.AttendanceStatusLate}
		}, expectForStaff(201, 403)},
		"DELETE /attendance/{id}": {func(club *apitest.Club) (string, any) {
			return "/attendance/" + club.AddAttendance(club.Athlete, addRecordEvent(club), api.AttendanceStatusLate).ID.String(), nil
		}, expectForStaff(204, 403)},
		"GET /notes": {useFixedRequest("/notes", nil), expectForStaff(200, 200)},
		"POST /notes": {func(club *apitest.Club) (string, any) {
			return "/notes", api.PracticeNoteInput{EventID: addRecordEvent(club).ID, Body: "Windy"}
		}, expectForStaff(201, 403)},
		"DELETE /notes/{id}": {func(club *apitest.Club) (string, any) {
			return "/notes/" + club.AddNote(club.Coach, addRecordEvent(club), "Windy").ID.String(), nil
		}, expectedStatuses{admin: 403, coach: 204, athlete: 403, guardian: 403, otherClubAdmin: 403}},
	})
}
