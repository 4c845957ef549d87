package httpapi_test

import "splitline/server/dev/apitest"

func init() {
	permissionCases["GET /leaderboards/{kind}"] = permissionCase{
		func(club *apitest.Club) (string, any) {
			return "/leaderboards/miles?seasonId=" + club.Admin.PullChanges("").Rows.Seasons[0].ID.String(), nil
		},
		expectedStatuses{admin: 200, coach: 200, athlete: 200, guardian: 200, otherClubAdmin: 403},
	}
}
