package httpapi_test

import "splitline/server/dev/apitest"

func init() {
	permissionCases["GET /leaderboards/{kind}"] = permissionCase{
		func(club *apitest.Club) (string, any) {
			return "/leaderboards/miles?seasonId=" + club.Admin.PullChanges("").Rows.Seasons[0].ID.String(), nil
		},
		expectForClub(200),
	}
}
