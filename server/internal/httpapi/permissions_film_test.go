package httpapi_test

import (
	"maps"
	"testing"

	"github.com/google/uuid"

	"splitline/server/api"
	"splitline/server/dev/apitest"
	"splitline/server/dev/filmtest"
	"splitline/server/dev/mediatest"
)

func useSharedClip(pathSuffix string, body any) func(*apitest.Club) (string, any) {
	return func(club *apitest.Club) (string, any) {
		clip := filmtest.ShareClip(club, filmtest.AddClip(club, nil).ID, club.Athlete)
		return "/clips/" + clip.ID.String() + pathSuffix, body
	}
}

func useClipShare(pathSuffix string) func(*apitest.Club) (string, any) {
	return func(club *apitest.Club) (string, any) {
		return useSharedClip("/shares/"+club.Athlete.ID.String()+pathSuffix, nil)(club)
	}
}

// useQueuedRenderJob first fills the club's only render slot.
func useQueuedRenderJob(pathSuffix string) func(*apitest.Club) (string, any) {
	return func(club *apitest.Club) (string, any) {
		clip := filmtest.AddClip(club, nil)
		filmtest.QueueRender(club, clip, clip)
		return "/render-jobs/" + filmtest.QueueRender(club, clip, clip).ID.String() + pathSuffix, nil
	}
}

func init() {
	maps.Copy(permissionCases, map[string]permissionCase{
		"GET /clips": {useFixedRequest("/clips", nil), expectForAllMembers(200)},
		// Only the uploader can attach a file.
		"POST /clips": {func(club *apitest.Club) (string, any) {
			return "/clips", api.ClipInput{ID: uuid.New(), StorageKey: mediatest.InsertVideo(club, club.Coach).StorageKey, Title: "Takeoff"}
		}, expectedStatuses{admin: 403, coach: 201, athlete: 403, guardian: 403, otherClubAdmin: 403}},
		"GET /clips/{id}":    {useSharedClip("", nil), expectForFamilyAndStaff(200)},
		"PUT /clips/{id}":    {useSharedClip("", api.ClipDetails{Title: "Takeoff"}), expectForStaff(200, 403)},
		"DELETE /clips/{id}": {useSharedClip("", nil), expectForStaff(204, 403)},

		"PUT /clips/{id}/shares/{athleteId}":      {useClipShare(""), expectForStaff(200, 403)},
		"DELETE /clips/{id}/shares/{athleteId}":   {useClipShare(""), expectForStaff(200, 403)},
		"PUT /clips/{id}/shares/{athleteId}/read": {useClipShare("/read"), expectForFamily(204)},
		"GET /shared-clips":                       {useFixedRequest("/shared-clips", nil), expectForAllMembers(200)},

		"POST /clips/{id}/annotations":                  {useSharedClip("/annotations", filmtest.NewLine()), expectForStaff(204, 403)},
		"DELETE /clips/{id}/annotations/{annotationId}": {useSharedClip("/annotations/"+uuid.NewString(), nil), expectForStaff(204, 403)},

		"GET /club/capacity": {useFixedRequest("/club/capacity", nil), expectForStaff(200, 200)},
		"GET /render-jobs":   {useFixedRequest("/render-jobs", nil), expectForStaff(200, 200)},
		"POST /render-jobs": {func(club *apitest.Club) (string, any) {
			clip := filmtest.AddClip(club, nil)
			return "/render-jobs", api.RenderJobInput{ClipA: clip.ID, ClipB: clip.ID}
		}, expectForStaff(201, 403)},
		"GET /render-jobs/{id}":        {useQueuedRenderJob(""), expectForStaff(200, 403)},
		"DELETE /render-jobs/{id}":     {useQueuedRenderJob(""), expectForStaff(204, 403)},
		"POST /render-jobs/{id}/retry": {useQueuedRenderJob("/retry"), expectForStaff(200, 403)},
	})
}

func TestAdminCreatesClipFromOwnUpload(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	upload := mediatest.InsertVideo(club, club.Admin)

	club.Admin.Post("/clips", api.ClipInput{ID: uuid.New(), StorageKey: upload.StorageKey, Title: "Takeoff"}).RequireSuccess()
}
