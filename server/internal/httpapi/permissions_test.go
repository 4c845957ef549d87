package httpapi_test

import (
	"cmp"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"splitline/server/api"
	"splitline/server/dev/apitest"
	"splitline/server/dev/dbtest"
)

func TestMain(m *testing.M) { dbtest.Main(m) }

// expectedStatuses holds the status that each caller gets from one operation.
type expectedStatuses struct {
	admin, coach, athlete, guardian, otherClubAdmin int
	// otherGuardian belongs to the club and is not linked to its Athlete. It is 403 when it is omitted.
	otherGuardian int
	// anonymous is 401 when it is omitted.
	anonymous int
}

// permissionCase is one row of the permission table.
type permissionCase struct {
	// prepare creates what the request needs in club. It runs once for each caller.
	prepare  func(club *apitest.Club) (path string, body any)
	expected expectedStatuses
}

// permissionCases is keyed by "METHOD /path" as in openapi.yaml. Each permissions_*_test.go file
// adds the rows of its resource.
var permissionCases = map[string]permissionCase{}

func useFixedRequest(path string, body any) func(*apitest.Club) (string, any) {
	return func(*apitest.Club) (string, any) { return path, body }
}

func expectForFamily(status int) expectedStatuses {
	return expectedStatuses{admin: 403, coach: 403, athlete: status, guardian: status, otherClubAdmin: 403}
}

func expectForFamilyAndStaff(status int) expectedStatuses {
	return expectedStatuses{admin: status, coach: status, athlete: status, guardian: status, otherClubAdmin: 403}
}

func expectForClub(status int) expectedStatuses {
	expected := expectForFamilyAndStaff(status)
	expected.otherGuardian = status
	return expected
}

func expectForAllMembers(status int) expectedStatuses {
	expected := expectForClub(status)
	expected.otherClubAdmin = status
	return expected
}

func expectForEveryone(status int) expectedStatuses {
	expected := expectForAllMembers(status)
	expected.anonymous = status
	return expected
}

// expectForStaff takes otherClubStatus because an operation without an id acts in the caller's own club.
func expectForStaff(status, otherClubStatus int) expectedStatuses {
	return expectedStatuses{admin: status, coach: status, athlete: 403, guardian: 403, otherClubAdmin: otherClubStatus}
}

func expectForAdmin(status, otherClubStatus int) expectedStatuses {
	return expectedStatuses{admin: status, coach: 403, athlete: 403, guardian: 403, otherClubAdmin: otherClubStatus}
}

func TestPermissionsOfEveryOperation(t *testing.T) {
	spec, err := api.LoadSpec()
	require.NoError(t, err)
	for pathPattern, pathItem := range spec.Paths.Map() {
		for method := range pathItem.Operations() {
			operation := method + " " + pathPattern
			t.Run(strings.ReplaceAll(operation, "/", "."), func(t *testing.T) {
				t.Parallel()
				row, ok := permissionCases[operation]
				require.True(t, ok, "permissionCases has no row for %s", operation)
				checkPermissions(t, method, row)
			})
		}
	}
}

func checkPermissions(t *testing.T, method string, row permissionCase) {
	club := apitest.NewClub(t)
	otherGuardian := club.AddMember(api.RoleGuardian, "Anika Nair")
	club.LinkGuardian(otherGuardian, club.AddMember(api.RoleAthlete, "Priya Nair"))
	callers := []struct {
		name           string
		client         *apitest.Client
		expectedStatus int
	}{
		{"no token", club.Server.NewClient(""), cmp.Or(row.expected.anonymous, http.StatusUnauthorized)},
		{"another club's admin", club.Server.NewClub().Admin.Client, row.expected.otherClubAdmin},
		{"another athlete's guardian", otherGuardian.Client, cmp.Or(row.expected.otherGuardian, http.StatusForbidden)},
		{"athlete", club.Athlete.Client, row.expected.athlete},
		{"guardian", club.Guardian.Client, row.expected.guardian},
		{"coach", club.Coach.Client, row.expected.coach},
		{"admin", club.Admin.Client, row.expected.admin},
	}
	for _, caller := range callers {
		path, body := row.prepare(club)
		if response := caller.client.Send(method, path, body); response.Status != caller.expectedStatus {
			t.Errorf("%s %s as %s = %d, expected %d: %.300s", method, path, caller.name, response.Status, caller.expectedStatus, response.Body)
		}
	}
}
