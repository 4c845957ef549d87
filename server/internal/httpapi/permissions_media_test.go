package httpapi_test

import (
	"maps"

	"splitline/server/dev/apitest"
	"splitline/server/dev/mediatest"
)

const onePixelGIF = "GIF89a\x01\x00\x01\x00\x80\x00\x00\x00\x00\x00\xff\xff\xff,\x00\x00\x00\x00\x01\x00\x01\x00\x00\x02\x02D\x01\x00;"

func init() {
	maps.Copy(permissionCases, map[string]permissionCase{
		"POST /media/upload": {useFixedRequest("/media/upload", mediatest.NewForm([]byte(onePixelGIF))), expectForStaff(201, 201)},
		"GET /media/{key}": {func(club *apitest.Club) (string, any) {
			return "/media/" + mediatest.InsertVideo(club, club.Coach).StorageKey.String(), nil
		}, expectedStatuses{admin: 403, coach: 200, athlete: 403, guardian: 403, otherClubAdmin: 403}},
	})
}
