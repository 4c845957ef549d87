package httpapi_test

import (
	"maps"

	"splitline/server/api"
	"splitline/server/dev/apitest"
)

func createPostPath(club *apitest.Club) string {
	return "/posts/" + apitest.Decode[api.Post](club.Admin.Post("/posts", api.PostInput{Body: "Bus at 7"})).ID.String()
}

func usePostRequest(pathSuffix string, body any) func(*apitest.Club) (string, any) {
	return func(club *apitest.Club) (string, any) { return createPostPath(club) + pathSuffix, body }
}

func useAthleteReplyRequest(pathSuffix string) func(*apitest.Club) (string, any) {
	return func(club *apitest.Club) (string, any) {
		reply := apitest.Decode[api.Reply](club.Athlete.Post(createPostPath(club)+"/replies", api.ReplyInput{Body: "Thanks"}))
		return "/replies/" + reply.ID.String() + pathSuffix, nil
	}
}

func init() {
	maps.Copy(permissionCases, map[string]permissionCase{
		"GET /posts":                           {useFixedRequest("/posts", nil), expectForAllMembers(200)},
		"POST /posts":                          {useFixedRequest("/posts", api.PostInput{Body: "Bus at 7"}), expectForStaff(201, 201)},
		"GET /posts/{id}":                      {usePostRequest("", nil), expectForClub(200)},
		"DELETE /posts/{id}":                   {usePostRequest("", nil), expectForStaff(204, 403)},
		"PUT /posts/{id}/reactions/{emoji}":    {usePostRequest("/reactions/flame", nil), expectForClub(204)},
		"DELETE /posts/{id}/reactions/{emoji}": {usePostRequest("/reactions/flame", nil), expectForClub(204)},
		"GET /posts/{id}/replies":              {usePostRequest("/replies", nil), expectForClub(200)},
		"POST /posts/{id}/replies":             {usePostRequest("/replies", api.ReplyInput{Body: "Thanks"}), expectForClub(201)},
		"POST /replies/{id}/reports":           {useAthleteReplyRequest("/reports"), expectForClub(204)},
		"DELETE /replies/{id}/reports":         {useAthleteReplyRequest("/reports"), expectForStaff(204, 403)},
		"GET /reported-replies":                {useFixedRequest("/reported-replies", nil), expectForStaff(200, 200)},
		"DELETE /replies/{id}": {
			useAthleteReplyRequest(""), expectedStatuses{admin: 204, coach: 204, athlete: 204, guardian: 403, otherClubAdmin: 403},
		},
	})
}
