package auth_test

import (
	"strings"
	"testing"
	"time"

	"splitline/server/api"
	"splitline/server/dev/apitest"
	"splitline/server/dev/dbtest"
	"splitline/server/internal/app"
)

const day = 24 * time.Hour

func changePassword(member apitest.Member, currentPassword, password string) apitest.Response {
	return member.Put("/me/password", api.PasswordChangeInput{CurrentPassword: currentPassword, Password: password})
}

func TestLogoutRevokesTheToken(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	club.Coach.Post("/auth/logout", nil).RequireSuccess()
	sendAuthenticatedRequest(club.Coach).RequireError(401, "session_revoked")
}

func TestTokenSignedWithAnotherSecretIsInvalid(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	otherServer := apitest.NewServerOn(t, dbtest.GetShared(t), func(dependencies *app.Dependencies) { dependencies.Secret = []byte("another secret") })
	otherServer.NewClient(club.Coach.Token).Post("/auth/logout", nil).RequireError(401, "invalid_token")
}

func TestUnusedSessionExpiresAfterNinetyDays(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	club.Server.Fakes.Clock.Advance(90 * day)
	sendAuthenticatedRequest(club.Coach).RequireError(401, "session_expired")
}

func TestUseRenewsTheSession(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	for range 2 {
		club.Server.Fakes.Clock.Advance(80 * day)
		sendAuthenticatedRequest(club.Coach).RequireSuccess()
	}
}

func TestPasswordChangeReplacesThePassword(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	changePassword(club.Coach, apitest.Password, newPassword).RequireSuccess()
	logIn(club, club.Coach, newPassword).RequireSuccess()
}

func TestPasswordChangeEndsOnlyTheOtherSessions(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	otherDevice := club.SignIn(club.Coach.User)
	changePassword(club.Coach, apitest.Password, newPassword).RequireSuccess()

	sendAuthenticatedRequest(otherDevice).RequireError(401, "session_revoked")
	sendAuthenticatedRequest(club.Coach).RequireSuccess()
}

func TestPasswordChangeNeedsTheCurrentPassword(t *testing.T) {
	t.Parallel()
	changePassword(apitest.NewClub(t).Coach, "wrong", newPassword).RequireError(422, "wrong_password")
}

func TestPasswordLimitCountsBytes(t *testing.T) {
	t.Parallel()
	changePassword(apitest.NewClub(t).Coach, apitest.Password, strings.Repeat("ñ", 37)).RequireError(422, "password_too_long")
}
