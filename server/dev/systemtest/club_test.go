//go:build system

package systemtest

import (
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"splitline/server/api"
	"splitline/server/dev/apitest"
	"splitline/server/internal/model"
	"splitline/server/internal/realtime"
)

const (
	clubCode     = "LAKESIDE"
	emailDomain  = "@lakeside.example"
	adminName    = "Irene Valdez"
	coachName    = "Tomás Whitfield"
	athleteName  = "Noor Lindqvist"
	guardianName = "Petra Lindqvist"
	messageBody  = "Bring spikes on Saturday."

	rosterFile = "name,email,role,guardian name,guardian email\n" +
		coachName + ",coach" + emailDomain + ",coach,,\n" +
		athleteName + ",athlete" + emailDomain + ",athlete," + guardianName + ",guardian" + emailDomain + "\n"
)

var activationCodePattern = regexp.MustCompile(`Activation code: (.+)`)

// testClub is a club that was set up through the commands and the API only. Its members use the
// first server, and the guardian has a push device.
type testClub struct {
	*apitest.Club
	t            *testing.T
	secondServer *apitest.Server
	meetID       uuid.UUID
	disciplineID uuid.UUID
}

// createClub runs create-club, imports the roster, and activates each member from the invitation mail.
func (d *deployment) createClub() *testClub {
	club := &testClub{Club: &apitest.Club{Server: d.servers[0].api}, t: d.t, secondServer: d.servers[1].api, meetID: uuid.New()}
	now := time.Now()
	output := runCommand(d.t, d.newCommand("create-club", "--name=Lakeside Track Club", "--code="+clubCode, "--time-zone=America/Chicago",
		"--season-start="+now.AddDate(0, -3, 0).Format(time.DateOnly), "--season-end="+now.AddDate(0, 3, 0).Format(time.DateOnly),
		"--admin-name="+adminName, "--admin-email=admin"+emailDomain))
	club.Admin = club.activateMember("admin"+emailDomain, output)

	imported := apitest.Decode[api.RosterImportResult](club.Admin.Post("/roster-imports", apitest.NewImportForm(api.RosterChoices{}, rosterFile)))
	club.Admin.Post("/invitations", api.InvitationInput{MemberIds: imported.InvitableMemberIds}).RequireSuccess()
	membersByRole := map[api.Role]*apitest.Member{api.RoleCoach: &club.Coach, api.RoleAthlete: &club.Athlete, api.RoleGuardian: &club.Guardian}
	waitUntil(d.t, "each imported member has a mail", func() bool { return len(d.smtp.Messages) == len(membersByRole) })
	for range membersByRole {
		invitation := <-d.smtp.Messages
		member := club.activateMember(invitation.To, invitation.Text)
		*membersByRole[member.Role] = member
	}
	apitest.RegisterDevices(club.Guardian)

	meet := api.EventInput{ID: &club.meetID, Kind: api.EventKindMeet, Title: "Lakeside Open", StartsAt: now.Add(-time.Hour), EndsAt: now.Add(time.Hour)}
	club.Coach.Post("/events", meet).RequireSuccess()
	club.disciplineID = club.GetDiscipline("100m").ID
	return club
}

// activateMember sets the password of email with the activation code in text.
func (c *testClub) activateMember(email, text string) apitest.Member {
	match := activationCodePattern.FindStringSubmatch(text)
	require.NotNil(c.t, match, "no activation code in %q", text)
	input := api.ActivationInput{ClubCode: clubCode, Email: email, Code: strings.TrimSpace(match[1]), Password: apitest.Password}
	session := apitest.Decode[api.SessionList](c.Server.NewClient("").Post("/auth/activate", input)).Sessions[0]
	c.ID = session.Club.ID
	return apitest.Member{User: model.User{ID: session.User.ID, Role: session.User.Role}, Client: c.Server.NewClient(session.Token)}
}

// routeToSecondServer returns member with a client that sends its requests to the second server.
func (c *testClub) routeToSecondServer(member apitest.Member) apitest.Member {
	member.Client = c.secondServer.NewClient(member.Token)
	return member
}

// newMarkBatch returns a body of POST /sync that inserts markID for the athlete.
func (c *testClub) newMarkBatch(markID uuid.UUID) []apitest.Change {
	mark := api.MarkInput{ID: &markID, AthleteID: c.Athlete.ID, EventID: c.meetID, DisciplineID: c.disciplineID, Value: 12.31}
	return []apitest.Change{apitest.NewChange(api.WritableTableMarks, api.ChangeOperationInsert, mark, time.Now())}
}

func (c *testClub) pushMark() uuid.UUID {
	markID := uuid.New()
	require.Nil(c.t, c.Coach.PushChanges(c.newMarkBatch(markID)...).Results[0].Code)
	return markID
}

// pullMarkIDs returns the marks that a first pull gives member.
func pullMarkIDs(member apitest.Member) (markIDs []uuid.UUID) {
	for page := (api.SyncPullResponse{HasMore: true}); page.HasMore; {
		page = member.PullChanges(page.Cursor)
		markIDs = append(markIDs, listMarkIDs(page)...)
	}
	return markIDs
}

func listMarkIDs(page api.SyncPullResponse) []uuid.UUID {
	return model.ConvertRows(page.Rows.Marks, func(mark api.Mark) uuid.UUID { return mark.ID })
}

func (c *testClub) sendMessage() uuid.UUID {
	return apitest.Decode[api.Message](c.Coach.Post("/messages", api.MessageInput{ID: uuid.New(), Body: messageBody})).ID
}

// requireEventAcrossServers sends a message through the first server and expects its event on the second.
func (c *testClub) requireEventAcrossServers() {
	socket := c.ConnectSocket(c.routeToSecondServer(c.Guardian))
	messageID := c.sendMessage()
	require.Equal(c.t, messageID, socket.WaitForEvent(realtime.MessageNew).Payload["id"])
}

func (c *testClub) deleteChild() api.DeletionReceipt {
	path := "/children/" + c.Athlete.ID.String() + "/deletion"
	return apitest.Decode[api.DeletionReceipt](c.Guardian.Post(path, api.DeletionInput{ConfirmationName: athleteName}))
}
