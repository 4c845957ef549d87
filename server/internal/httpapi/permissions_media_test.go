package httpapi_test

import (
	"maps"
	"testing"

	"splitline/server/dev/apitest"
	"splitline/server/dev/filmtest"
	"splitline/server/dev/mediatest"
)

const onePixelGIF = "GIF89a\x01\x00\x01\x00\x80\x00\x00\x00\x00\x00\xff\xff\xff,\x00\x00\x00\x00\x01\x00\x01\x00\x00\x02\x02D\x01\x00;"

func init() {
	maps.Copy(permissionCases, map[string]permissionCase{
		"POST /media/upload": {useFixedRequest("/media/upload", mediatest.NewForm([]byte(onePixelGIF))), expectForStaff(201, 201)},
		"GET /media/{key}": {func(club *apitest.Club) (string, any) {
			clip := filmtest.ShareClip(club, filmtest.AddClip(club, nil).ID, club.Athlete)
			return "/media/" + clip.Media.StorageKey.String(), nil
		}, expectForFamilyAndStaff(200)},
	})
}

func TestUnattachedUploadIsReadableByItsUploaderOnly(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	path := "/media/" + mediatest.InsertVideo(club, club.Coach).StorageKey.String()

	club.Coach.Get(path).RequireSuccess()
	club.Admin.Get(path).RequireError(403, "access_denied")
}
