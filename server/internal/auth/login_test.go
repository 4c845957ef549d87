package auth_test

import (
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"splitline/server/api"
	"splitline/server/dev/apitest"
	"splitline/server/internal/model"
)

func addSecondClub(club *apitest.Club, password string) (*apitest.Club, apitest.Member) {
	secondClub := club.Server.NewClub()
	return secondClub, secondClub.AddMember(api.RoleCoach, "Marcus Bell", func(user *model.User) {
		user.Email, user.PasswordHash = club.Coach.Email, club.Server.HashPassword(password)
	})
}

func listClubCodes(response apitest.Response) (codes []string) {
	for _, session := range apitest.Decode[api.SessionList](response).Sessions {
		codes = append(codes, session.Club.Code)
	}
	return codes
}

func failLogins(club *apitest.Club, member apitest.Member, count int) {
	for range count {
		logIn(club, member, "wrong").RequireError(401, "invalid_credentials")
	}
}

func TestLoginIgnoresCaseAndSpacesOfCodeAndEmail(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	input := api.LoginInput{ClubCode: " " + strings.ToLower(club.Code), Email: strings.ToUpper(*club.Coach.Email) + " ", Password: apitest.Password}
	require.Equal(t, []string{club.Code}, listClubCodes(club.Server.NewClient("").Post("/auth/login", input)))
}

func TestLoginGivesOneAnswerForEveryMismatch(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	inactive := club.AddMember(api.RoleAthlete, "Nia Abara", removePassword)
	archived := club.AddMember(api.RoleAthlete, "Owen Fisk", func(user *model.User) { user.ArchivedAt = new(time.Now()) })
	for _, input := range []api.LoginInput{
		{ClubCode: "UNKNOWN", Email: *club.Coach.Email, Password: apitest.Password},
		{ClubCode: club.Code, Email: "unknown@example.org", Password: apitest.Password},
		{ClubCode: club.Code, Email: *club.Coach.Email, Password: "wrong"},
		{ClubCode: club.Code, Email: *inactive.Email, Password: ""},
		{ClubCode: club.Code, Email: *archived.Email, Password: apitest.Password},
	} {
		club.Server.NewClient("").Post("/auth/login", input).RequireError(401, "invalid_credentials")
	}
}

func TestLoginRejectsExtraBytesAfterAMaximumLengthPassword(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	password := strings.Repeat("a", 72)
	member := club.AddMember(api.RoleCoach, "Sam Lee", func(user *model.User) { user.PasswordHash = club.Server.HashPassword(password) })
	logIn(club, member, password+"b").RequireError(401, "invalid_credentials")
}

func TestLoginAcceptsADecomposedAccent(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	member := club.AddMember(api.RoleCoach, "Sam Lee", func(user *model.User) { user.PasswordHash = club.Server.HashPassword("contraseña") })
	logIn(club, member, "contrasen\u0303a").RequireSuccess()
}

func TestLoginSavesTheLocale(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	input := api.LoginInput{ClubCode: club.Code, Email: *club.Coach.Email, Password: apitest.Password, Locale: new(api.LocaleEs)}
	club.Server.NewClient("").Post("/auth/login", input).RequireSuccess()

	sessions := apitest.Decode[api.SessionList](logIn(club, club.Coach, apitest.Password)).Sessions
	require.Equal(t, api.LocaleEs, sessions[0].User.Locale)
}

func TestLoginListsTheNamedClubFirst(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	secondClub, coach := addSecondClub(club, apitest.Password)
	require.Equal(t, []string{secondClub.Code, club.Code}, listClubCodes(logIn(secondClub, coach, apitest.Password)))
}

func TestLoginOmitsAClubWithAnotherPassword(t *testing.T) {
	t.Parallel()
	secondClub, coach := addSecondClub(apitest.NewClub(t), newPassword)
	require.Equal(t, []string{secondClub.Code}, listClubCodes(logIn(secondClub, coach, newPassword)))
}

func TestMismatchCountsAgainstEveryComparedAccount(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	secondClub, coach := addSecondClub(club, newPassword)
	for range 10 {
		logIn(secondClub, coach, newPassword).RequireSuccess()
	}
	logIn(club, club.Coach, apitest.Password).RequireError(429, "too_many_attempts")
}

func TestLockedAccountOfAnotherClubIsNotCompared(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	secondClub, coach := addSecondClub(club, apitest.Password)
	failLogins(secondClub, coach, 10)
	require.Equal(t, []string{club.Code}, listClubCodes(logIn(club, club.Coach, apitest.Password)))
}

func TestNineFailuresDoNotLockTheAccount(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	failLogins(club, club.Coach, 9)
	logIn(club, club.Coach, apitest.Password).RequireSuccess()
}

func TestLockEndsAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	failLogins(club, club.Coach, 10)
	club.Server.Fakes.Clock.Advance(15 * time.Minute)
	logIn(club, club.Coach, apitest.Password).RequireSuccess()
}

func TestConcurrentLoginsCompareAtMostTenPasswords(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	var comparedCount atomic.Int32
	var group sync.WaitGroup
	for range 30 {
		group.Go(func() {
			if logIn(club, club.Coach, "wrong").Status == http.StatusUnauthorized {
				comparedCount.Add(1)
			}
		})
	}
	group.Wait()
	require.EqualValues(t, 10, comparedCount.Load())
}
