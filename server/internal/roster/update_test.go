package roster_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"splitline/server/api"
	"splitline/server/dev/apitest"
	"splitline/server/internal/model"
)

func markArchived(user *model.User) { user.ArchivedAt = new(time.Now()) }

func removePassword(user *model.User) { user.PasswordHash = nil }

func getMemberPath(member apitest.Member) string { return "/members/" + member.ID.String() }

func getLinkPath(guardian, athlete apitest.Member) string {
	return getMemberPath(athlete) + "/guardians/" + guardian.ID.String()
}

func updateAccount(caller, member apitest.Member, role api.Role, email string) apitest.Response {
	account := api.MemberAccountInput{Role: role, Email: email, Locale: member.Locale}
	return caller.Put(getMemberPath(member), api.MemberInput{Name: member.Name, Account: &account})
}

func createCode(caller, member apitest.Member) string {
	return apitest.Decode[api.ActivationCode](caller.Post(getMemberPath(member)+"/activation-code", nil)).Code
}

func redeemCode(club *apitest.Club, email, code string) apitest.Response {
	input := api.ActivationInput{ClubCode: club.Code, Email: email, Code: code, Password: apitest.Password}
	return club.Server.NewClient("").Post("/auth/activate", input)
}

func logIn(club *apitest.Club, email string) apitest.Response {
	return club.Server.NewClient("").Post("/auth/login", api.LoginInput{ClubCode: club.Code, Email: email, Password: apitest.Password})
}

func TestCoachEditsNameAndGroupOfAthlete(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	expected := club.Athlete.ToAPI()
	expected.Name, expected.Group = "Maya O.", new(api.TrainingGroupJumps)

	response := club.Coach.Put(getMemberPath(club.Athlete), api.MemberInput{Name: expected.Name, Group: expected.Group})

	response.RequireSuccess()
	require.Contains(t, listMembers(club.Admin), expected)
}

func TestCoachCannotEditAccountOfAthlete(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)

	updateAccount(club.Coach, club.Athlete, api.RoleAthlete, "other@example.org").RequireError(http.StatusForbidden, "access_denied")
}

func TestCoachCannotEditAdults(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)

	for _, member := range []apitest.Member{club.Admin, club.Coach, club.Guardian} {
		club.Coach.Put(getMemberPath(member), api.MemberInput{Name: "Renamed"}).RequireError(http.StatusForbidden, "access_denied")
	}
}

func TestEmailChangeInvalidatesCodes(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	member := club.AddMember(api.RoleGuardian, "Ada Abara", removePassword)
	code := createCode(club.Admin, member)

	updateAccount(club.Admin, member, member.Role, "ada@example.org").RequireSuccess()

	redeemCode(club, "ada@example.org", code).RequireError(http.StatusUnprocessableEntity, "invalid_code")
}

func TestEmailChangeEndsEverySessionButTheCallers(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	otherDevice := club.SignIn(club.Admin.User)

	updateAccount(club.Admin, club.Admin, api.RoleAdmin, "dana@example.org").RequireSuccess()

	otherDevice.Get("/members").RequireError(http.StatusUnauthorized, "session_revoked")
	club.Admin.Get("/members").RequireSuccess()
}

func TestEditWithUnchangedEmailKeepsSessions(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)

	updateAccount(club.Admin, club.Guardian, api.RoleCoach, *club.Guardian.Email).RequireSuccess()

	club.Guardian.Post("/members", buildNewMember(api.RoleAthlete, "")).RequireSuccess()
}

func TestRemovingEmailRemovesPassword(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)

	updateAccount(club.Admin, club.Athlete, api.RoleAthlete, "").RequireSuccess()
	updateAccount(club.Admin, club.Athlete, api.RoleAthlete, *club.Athlete.Email).RequireSuccess()

	require.Equal(t, http.StatusUnauthorized, logIn(club, *club.Athlete.Email).Status)
}

func TestPromotionInvalidatesCodeShownToCoach(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	member := club.AddMember(api.RoleAthlete, "Nia Abara", removePassword)
	code := createCode(club.Coach, member)

	updateAccount(club.Admin, member, api.RoleAdmin, *member.Email).RequireSuccess()

	redeemCode(club, *member.Email, code).RequireError(http.StatusUnprocessableEntity, "invalid_code")
}

func TestRoleChangeCannotInvalidateLinks(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)

	updateAccount(club.Admin, club.Athlete, api.RoleCoach, *club.Athlete.Email).RequireError(http.StatusUnprocessableEntity, "role_has_links")
	updateAccount(club.Admin, club.Guardian, api.RoleAthlete, *club.Guardian.Email).RequireError(http.StatusUnprocessableEntity, "role_has_links")
}

func TestLastActivatedAdminCannotBeDemotedOrArchived(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	club.AddMember(api.RoleAdmin, "Not Activated", removePassword)
	club.AddMember(api.RoleAdmin, "Archived", markArchived)

	updateAccount(club.Admin, club.Admin, api.RoleCoach, *club.Admin.Email).RequireError(http.StatusConflict, "last_admin")
	club.Admin.Post(getMemberPath(club.Admin)+"/archive", nil).RequireError(http.StatusConflict, "last_admin")
}

func TestTwoAdminsArchivingEachOtherLeaveOne(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	admins := []apitest.Member{club.Admin, club.AddMember(api.RoleAdmin, "Second Admin")}

	hasSucceeded := make([]bool, len(admins))
	var requests sync.WaitGroup
	for index, admin := range admins {
		requests.Go(func() {
			hasSucceeded[index] = admin.Post(getMemberPath(admins[1-index])+"/archive", nil).Status == http.StatusNoContent
		})
	}
	requests.Wait()

	require.ElementsMatch(t, []bool{true, false}, hasSucceeded)
}

func TestArchivedMembersTokenStopsWorkingAtOnce(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)

	club.Admin.Post(getMemberPath(club.Coach)+"/archive", nil).RequireSuccess()

	club.Coach.Get("/members").RequireError(http.StatusUnauthorized, "session_revoked")
	require.Equal(t, http.StatusUnauthorized, logIn(club, *club.Coach.Email).Status)
}

func TestRestoreAllowsSignInButRevivesNoToken(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	club.Admin.Post(getMemberPath(club.Coach)+"/archive", nil).RequireSuccess()

	club.Admin.Post(getMemberPath(club.Coach)+"/restore", nil).RequireSuccess()

	logIn(club, *club.Coach.Email).RequireSuccess()
	club.Coach.Get("/members").RequireError(http.StatusUnauthorized, "session_revoked")
}

func TestRepeatedLinkOfStaffAddsOneLink(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)

	club.Admin.Put(getLinkPath(club.Coach, club.Athlete), nil).RequireSuccess()
	club.Admin.Put(getLinkPath(club.Coach, club.Athlete), nil).RequireSuccess()

	require.Equal(t, []string{club.Guardian.Name, club.Coach.Name}, listGuardianNames(club, club.Athlete.ID))
}

func TestLinkGoesFromAdultToAthlete(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	teammate := club.AddMember(api.RoleAthlete, "Nia Abara")

	club.Admin.Put(getLinkPath(teammate, club.Athlete), nil).RequireError(http.StatusUnprocessableEntity, "invalid_link")
	club.Admin.Put(getLinkPath(club.Guardian, club.Coach), nil).RequireError(http.StatusUnprocessableEntity, "invalid_link")
}

func TestUnlinkKeepsOtherGuardians(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	club.LinkGuardian(club.Coach, club.Athlete)

	club.Admin.Delete(getLinkPath(club.Guardian, club.Athlete)).RequireSuccess()

	require.Equal(t, []string{club.Coach.Name}, listGuardianNames(club, club.Athlete.ID))
}

func TestErasedUserIsNeverListedEditedLinkedOrRestored(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	erased := club.AddMember(api.RoleAthlete, "", markArchived, removePassword, func(user *model.User) {
		user.Email, user.ErasedAt = nil, user.ArchivedAt
	})
	recreated := buildNewMember(api.RoleAthlete, "")
	recreated.ID = erased.ID

	require.Len(t, listMembers(club.Admin), 4)
	for _, response := range []apitest.Response{
		club.Admin.Put(getMemberPath(erased), api.MemberInput{Name: "Nia Abara"}),
		club.Admin.Put(getLinkPath(club.Guardian, erased), nil),
		club.Admin.Post(getMemberPath(erased)+"/restore", nil),
		club.Admin.Post("/members", recreated),
	} {
		response.RequireError(http.StatusForbidden, "access_denied")
	}
}
