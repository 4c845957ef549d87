package auth_test

import (
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"

	"splitline/server/api"
	"splitline/server/dev/apitest"
	"splitline/server/dev/dbtest"
	"splitline/server/internal/mail"
	"splitline/server/internal/model"
)

func TestMain(m *testing.M) { dbtest.Main(m) }

const newPassword = "a brand new password"

var codePattern = regexp.MustCompile(`\b[2-9A-Z]{4}-[2-9A-Z]{4}\b`)

func logIn(club *apitest.Club, member apitest.Member, password string) apitest.Response {
	return club.Server.NewClient("").Post("/auth/login", api.LoginInput{ClubCode: club.Code, Email: *member.Email, Password: password})
}

func activateAccount(club *apitest.Club, member apitest.Member, code string) apitest.Response {
	return club.Server.NewClient("").Post("/auth/activate",
		api.ActivationInput{ClubCode: club.Code, Email: *member.Email, Code: code, Password: newPassword})
}

func sendAuthenticatedRequest(member apitest.Member) apitest.Response {
	return member.Put("/me/locale", api.LocaleInput{Locale: api.LocaleEn})
}

func removePassword(user *model.User) { user.PasswordHash = nil }

func requestCode(viewer, member apitest.Member) apitest.Response {
	return viewer.Post("/members/"+member.ID.String()+"/activation-code", nil)
}

func addAthleteWithCode(club *apitest.Club) (apitest.Member, string) {
	athlete := club.AddMember(api.RoleAthlete, "Nia Abara", removePassword)
	return athlete, apitest.Decode[api.ActivationCode](requestCode(club.Admin, athlete)).Code
}

func deliverMail(club *apitest.Club) []mail.Message {
	club.RunJobs()
	return club.Server.Fakes.Mail.ListMessages()
}

func deliverOneMail(t *testing.T, club *apitest.Club) mail.Message {
	messages := deliverMail(club)
	require.Len(t, messages, 1)
	return messages[0]
}
