package httpapi_test

import (
	"maps"

	"splitline/server/api"
	"splitline/server/dev/apitest"
)

func init() {
	linkedGuardianOnly := expectedStatuses{admin: 403, coach: 403, athlete: 403, guardian: 200, otherClubAdmin: 403}
	maps.Copy(permissionCases, map[string]permissionCase{
		"GET /children/{id}/data": {func(club *apitest.Club) (string, any) {
			return "/children/" + club.Athlete.ID.String() + "/data", nil
		}, linkedGuardianOnly},
		"POST /children/{id}/deletion": {func(club *apitest.Club) (string, any) {
			child := club.AddMember(api.RoleAthlete, "Theo Okafor")
			club.LinkGuardian(club.Guardian, child)
			return "/children/" + child.ID.String() + "/deletion", api.DeletionInput{ConfirmationName: child.Name}
		}, linkedGuardianOnly},
		"GET /deletion-receipts": {useFixedRequest("/deletion-receipts", nil), expectForAllMembers(200)},
	})
}
