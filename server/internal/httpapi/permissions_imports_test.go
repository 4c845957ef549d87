package httpapi_test

import (
	"maps"

	"splitline/server/dev/apitest"
)

func init() {
	rosterForm := apitest.NewImportForm(nil, "name,email,role\nNia Abara,,athlete\n")
	resultsForm := apitest.NewImportForm(nil, "athlete,event,mark,date\nMaya Okafor,100m,12.31,2025-05-10\n")
	maps.Copy(permissionCases, map[string]permissionCase{
		"POST /roster-imports/preview": {useFixedRequest("/roster-imports/preview", rosterForm), expectForStaff(200, 200)},
		"POST /roster-imports":         {useFixedRequest("/roster-imports", rosterForm), expectForStaff(200, 200)},
		"POST /mark-imports/preview":   {useFixedRequest("/mark-imports/preview", resultsForm), expectForStaff(200, 200)},
		"POST /mark-imports":           {useFixedRequest("/mark-imports", resultsForm), expectForStaff(200, 200)},
	})
}
