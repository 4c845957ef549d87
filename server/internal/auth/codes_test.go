package auth_test

import (
	"strings"
	"testing"

	"splitline/server/api"
	"splitline/server/dev/apitest"
)

func TestActivationSetsThePassword(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	athlete, code := addAthleteWithCode(club)
	activateAccount(club, athlete, code).RequireSuccess()
	logIn(club, athlete, newPassword).RequireSuccess()
}

func TestCodeIgnoresCaseAndSeparators(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	athlete, code := addAthleteWithCode(club)
	activateAccount(club, athlete, strings.ToLower(strings.ReplaceAll(code, "-", " "))).RequireSuccess()
}

func TestCodeWorksOnce(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	athlete, code := addAthleteWithCode(club)
	activateAccount(club, athlete, code).RequireSuccess()
	activateAccount(club, athlete, code).RequireError(422, "invalid_code")
}

func TestCodeExpiresAfterFourteenDays(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	athlete, code := addAthleteWithCode(club)
	club.Server.Fakes.Clock.Advance(14 * day)
	activateAccount(club, athlete, code).RequireError(422, "invalid_code")
}

func TestCodeDoesNotWorkForAnotherMember(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	_, code := addAthleteWithCode(club)
	activateAccount(club, club.Admin, code).RequireError(422, "invalid_code")
}

func TestTenWrongCodesLockTheAccount(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	athlete, code := addAthleteWithCode(club)
	for range 10 {
		activateAccount(club, athlete, "WRONG").RequireError(422, "invalid_code")
	}
	activateAccount(club, athlete, code).RequireError(429, "too_many_attempts")
}

func TestNoCodeIsShownForAnActivatedAccount(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	requestCode(club.Admin, club.Athlete).RequireError(409, "already_activated")
}

func TestCoachGetsNoCodeForAnAdult(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	for _, role := range []api.Role{api.RoleAdmin, api.RoleCoach, api.RoleGuardian} {
		requestCode(club.Coach, club.AddMember(role, "Sam Lee", removePassword)).RequireError(403, "access_denied")
	}
}
