package httpapi_test

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"splitline/server/api"
	"splitline/server/dev/apitest"
	"splitline/server/internal/model"
)

// heavyRequests replace the permission table's request where that one touches few rows in any
// club, or cannot succeed repeatedly.
var heavyRequests = []endpointRequest{
	{"GET /sync/changes", "(first page)", api.RoleCoach, usePath("/sync/changes")},
	{"GET /sync/changes", "(first page)", api.RoleGuardian, usePath("/sync/changes")},
	{"GET /sync/changes", "(no change)", api.RoleCoach, func(c *seededClub) (string, any) { return getCurrentPullPath(c), nil }},
	{"GET /sync/changes", "(one change)", api.RoleCoach, func(c *seededClub) (string, any) {
		path := getCurrentPullPath(c)
		c.Admin.PushChanges(newMarkChanges(c, 1)...)
		return path, nil
	}},
	{"POST /sync", "(one mark)", api.RoleCoach, func(c *seededClub) (string, any) { return "/sync", newMarkChanges(c, 1) }},
	{"POST /sync", "(500 marks)", api.RoleCoach, func(c *seededClub) (string, any) { return "/sync", newMarkChanges(c, 500) }},
	{"GET /marks", "", api.RoleCoach, usePath("/marks")},
	{"GET /marks", "", api.RoleGuardian, usePath("/marks")},
	{"GET /attendance", "(one meet)", api.RoleCoach, func(c *seededClub) (string, any) {
		return "/attendance?eventId=" + c.seeded.PastMeets[0].ID.String(), nil
	}},
	{"GET /leaderboards/{kind}", "(attendance)", api.RoleGuardian, usePath("/leaderboards/attendance")},
	{"GET /leaderboards/{kind}", "(miles)", api.RoleGuardian, usePath("/leaderboards/miles")},
	{"GET /leaderboards/{kind}", "(improvement)", api.RoleGuardian, usePath("/leaderboards/improvement")},
	{"GET /lockers", "", api.RoleGuardian, usePath("/lockers")},
	{"GET /shared-clips", "", api.RoleGuardian, usePath("/shared-clips")},

	{"POST /messages", "(club poll)", api.RoleCoach, func(*seededClub) (string, any) { return "/messages", newClubPoll() }},
	{"GET /messages/{id}", "(club poll)", api.RoleCoach, func(c *seededClub) (string, any) {
		return "/messages/" + c.addAnsweredPoll().ID.String(), nil
	}},
	{"POST /messages/{id}/reminders", "(club poll)", api.RoleCoach, func(c *seededClub) (string, any) {
		return "/messages/" + c.addAnsweredPoll().ID.String() + "/reminders", nil
	}},
	{"GET /posts/{id}", "(reply per athlete)", api.RoleGuardian, func(c *seededClub) (string, any) { return c.addPopularPost(), nil }},
	{"GET /posts/{id}/replies", "(reply per athlete)", api.RoleGuardian, func(c *seededClub) (string, any) {
		return c.addPopularPost() + "/replies", nil
	}},
	{"DELETE /posts/{id}", "(reply per athlete)", api.RoleCoach, func(c *seededClub) (string, any) { return c.addPopularPost(), nil }},

	{"POST /roster-imports/preview", "(row per athlete)", api.RoleAdmin, useRosterFile("/roster-imports/preview")},
	{"POST /roster-imports", "(row per athlete)", api.RoleAdmin, useRosterFile("/roster-imports")},
	{"POST /mark-imports/preview", "(row per athlete)", api.RoleCoach, useResultsFile("/mark-imports/preview")},
	{"POST /mark-imports", "(row per athlete)", api.RoleCoach, useResultsFile("/mark-imports")},
	{"POST /invitations", "(all not activated)", api.RoleCoach, prepareInvitations},
	{"POST /children/{id}/deletion", "(child with records)", api.RoleGuardian, prepareChildDeletion},

	{"POST /auth/activate", "", api.RoleGuardian, prepareActivation},
	{"POST /seasons", "", api.RoleAdmin, func(c *seededClub) (string, any) { return "/seasons", newFutureSeason(c) }},
	{"PUT /seasons/{id}", "", api.RoleAdmin, func(c *seededClub) (string, any) {
		input := newFutureSeason(c)
		return "/seasons/" + apitest.Decode[api.Season](c.Admin.Post("/seasons", input)).ID.String(), input
	}},
}

func usePath(path string) func(*seededClub) (string, any) {
	return func(*seededClub) (string, any) { return path, nil }
}

// getCurrentPullPath returns the path of the next pull by a coach who has every change.
func getCurrentPullPath(c *seededClub) string {
	return "/sync/changes?cursor=" + c.Coach.PushChanges(newMarkChanges(c, 1)...).CursorAfter
}

// newMarkChanges returns marks that are slower than every seeded one, so that they replace no PR.
func newMarkChanges(c *seededClub, markCount int) []apitest.Change {
	changes := make([]apitest.Change, markCount)
	for index := range changes {
		changes[index] = apitest.NewChange(api.WritableTableMarks, api.ChangeOperationInsert, api.MarkInput{
			ID: new(uuid.New()), AthleteID: c.seeded.Athletes[index%len(c.seeded.Athletes)].ID,
			DisciplineID: c.seeded.DisciplinesByKey["100m"].ID, EventID: c.seeded.TodayPractice.ID, Value: 18 + c.seeded.Random.Float64(),
		}, c.Server.Dependencies.Now())
	}
	return changes
}

func useRosterFile(path string) func(*seededClub) (string, any) {
	return func(c *seededClub) (string, any) {
		content := "name,email,role\n"
		for index, athlete := range c.seeded.Athletes {
			content += fmt.Sprintf("%s-Abara,athlete%d@example.org,athlete\n", athlete.Name, index)
		}
		return path, apitest.NewImportForm(nil, content)
	}
}

func useResultsFile(path string) func(*seededClub) (string, any) {
	return func(c *seededClub) (string, any) {
		content := "athlete,event,mark,date\n"
		for _, athlete := range c.seeded.Athletes {
			content += fmt.Sprintf("%s,200m,%.2f,2025-05-10\n", athlete.Name, 35+c.seeded.Random.Float64())
		}
		return path, apitest.NewImportForm(nil, content)
	}
}

func prepareInvitations(c *seededClub) (string, any) {
	var input api.InvitationInput
	for _, athlete := range c.seeded.Athletes {
		if athlete.Email != nil && athlete.PasswordHash == nil {
			input.MemberIds = append(input.MemberIds, athlete.ID)
		}
	}
	return "/invitations", input
}

// prepareChildDeletion links the last seeded athlete to the guardian, and drops it from c.seeded.
func prepareChildDeletion(c *seededClub) (string, any) {
	lastIndex := len(c.seeded.Athletes) - 1
	child := c.seeded.Athletes[lastIndex]
	c.seeded.Athletes = c.seeded.Athletes[:lastIndex]
	c.LinkGuardian(c.Guardian, apitest.Member{User: child})
	return "/children/" + child.ID.String() + "/deletion", api.DeletionInput{ConfirmationName: child.Name}
}

func prepareActivation(c *seededClub) (string, any) {
	member := c.AddMember(api.RoleGuardian, "Ada Abara", func(user *model.User) { user.PasswordHash = nil })
	issued := apitest.Decode[struct{ Code string }](c.Admin.Post("/members/"+member.ID.String()+"/activation-code", nil))
	return "/auth/activate", api.ActivationInput{ClubCode: c.Code, Email: *member.Email, Code: issued.Code, Password: apitest.Password}
}

// newFutureSeason returns a one-day season that overlaps no other.
func newFutureSeason(c *seededClub) api.SeasonInput {
	seasonCount := len(apitest.Decode[api.SeasonPage](c.Admin.Get("/seasons")).Items)
	date := types.Date{Time: c.seeded.Today.AddDate(seasonCount, 0, 0)}
	return api.SeasonInput{Name: fmt.Sprint("Indoor ", date.Year()), StartsOn: date, EndsOn: date}
}
