package auth_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"splitline/server/api"
	"splitline/server/dev/apitest"
	"splitline/server/internal/model"
)

func requestReset(club *apitest.Club, email string) {
	club.Server.NewClient("").Post("/auth/password-reset", api.PasswordResetInput{ClubCode: club.Code, Email: email}).RequireSuccess()
}

func TestInvitationCodeActivatesTheAccount(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	guardian := club.AddMember(api.RoleGuardian, "Luis Ramos", removePassword)
	club.Admin.Post("/invitations", api.InvitationInput{MemberIds: []uuid.UUID{guardian.ID}}).RequireSuccess()
	activateAccount(club, guardian, codePattern.FindString(deliverOneMail(t, club).Text)).RequireSuccess()
}

func TestInvitationIsInTheRecipientsLanguage(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	club.AddMember(api.RoleGuardian, "Luis Ramos", removePassword, func(user *model.User) { user.Locale = api.LocaleEs })
	club.Admin.Post("/invitations", api.InvitationInput{}).RequireSuccess()
	require.Equal(t, "Únete a Riverside Striders en Splitline", deliverOneMail(t, club).Subject)
}

func TestInviteAllSkipsMembersWithAPasswordOrWithoutAnEmail(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	guardian := club.AddMember(api.RoleGuardian, "Luis Ramos", removePassword)
	club.AddMember(api.RoleAthlete, "Diego Ramos", removePassword, func(user *model.User) { user.Email = nil })
	club.Admin.Post("/invitations", api.InvitationInput{}).RequireSuccess()
	require.Equal(t, *guardian.Email, deliverOneMail(t, club).To)
}

func TestCoachCannotInviteStaff(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	otherCoach := club.AddMember(api.RoleCoach, "Sam Lee", removePassword)
	club.Coach.Post("/invitations", api.InvitationInput{MemberIds: []uuid.UUID{otherCoach.ID}}).RequireError(403, "access_denied")
}

func TestPasswordResetEndsEverySession(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	requestReset(club, *club.Coach.Email)
	activateAccount(club, club.Coach, codePattern.FindString(deliverOneMail(t, club).Text)).RequireSuccess()
	sendAuthenticatedRequest(club.Coach).RequireError(401, "session_revoked")
}

func TestResetCodeExpiresAfterOneHour(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	requestReset(club, *club.Coach.Email)
	code := codePattern.FindString(deliverOneMail(t, club).Text)
	club.Server.Fakes.Clock.Advance(time.Hour)
	activateAccount(club, club.Coach, code).RequireError(422, "invalid_code")
}

func TestResetForAnUnknownEmailSucceedsWithoutMail(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	requestReset(club, "unknown@example.org")
	require.Empty(t, deliverMail(club))
}

func TestResetMailIsLimitedToThreePerWindow(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	for range 5 {
		requestReset(club, *club.Coach.Email)
	}
	require.Len(t, deliverMail(club), 3)
}
