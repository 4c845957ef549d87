package httpapi_test

import (
	"maps"

	"splitline/server/dev/apitest"
)

func init() {
	rosterForm := apitest.NewImportForm(nil, "name,email,role\nNia Abara,,athlete\n")
	maps.Copy(permissionCases, map[string]permissionCase{
		"POST /roster-imports/preview": {useFixedRequest("/roster-imports/preview", rosterForm), expectForStaff(200, 200)},
		"POST /roster-imports":         {useFixedRequest("/roster-imports", rosterForm), expectForStaff(200, 200)},
	})
}
