package httpapi_test

import "splitline/server/api"

func init() {
	registration := api.PushRegistration{Token: "token", Platform: api.PushPlatformIos, Categories: []api.PushCategory{}}
	permissionCases["PUT /me/push-registration"] = permissionCase{useFixedRequest("/me/push-registration", registration), expectForAllMembers(204)}
}
