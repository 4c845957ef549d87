package httpapi_test

import (
	"maps"

	"github.com/google/uuid"

	"splitline/server/api"
	"splitline/server/dev/apitest"
	"splitline/server/internal/model"
)

func addInactiveAthlete(club *apitest.Club) uuid.UUID {
	return club.AddMember(api.RoleAthlete, "Nia Abara", func(user *model.User) { user.PasswordHash = nil }).ID
}

func init() {
	maps.Copy(permissionCases, map[string]permissionCase{
		"GET /healthz": {useFixedRequest("/healthz", nil), expectForEveryone(200)},
		"GET /readyz":  {useFixedRequest("/readyz", nil), expectForEveryone(200)},
		"POST /auth/login": {func(club *apitest.Club) (string, any) {
			return "/auth/login", api.LoginInput{ClubCode: club.Code, Email: *club.Coach.Email, Password: apitest.Password}
		}, expectForEveryone(200)},
		"POST /auth/activate": {func(club *apitest.Club) (string, any) {
			return "/auth/activate", api.ActivationInput{ClubCode: club.Code, Email: *club.Coach.Email, Code: "WRONG", Password: apitest.Password}
		}, expectForEveryone(422)},
		"POST /auth/password-reset": {func(club *apitest.Club) (string, any) {
			return "/auth/password-reset", api.PasswordResetInput{ClubCode: club.Code, Email: *club.Coach.Email}
		}, expectForEveryone(204)},
		"POST /auth/logout": {useFixedRequest("/auth/logout", nil), expectForAllMembers(204)},
		"PUT /me/password": {
			useFixedRequest("/me/password", api.PasswordChangeInput{CurrentPassword: apitest.Password, Password: "another password"}),
			expectForAllMembers(204),
		},
		"PUT /me/locale": {useFixedRequest("/me/locale", api.LocaleInput{Locale: api.LocaleEs}), expectForAllMembers(204)},
		"POST /members/{id}/activation-code": {func(club *apitest.Club) (string, any) {
			return "/members/" + addInactiveAthlete(club).String() + "/activation-code", nil
		}, expectForStaff(201, 403)},
		"POST /invitations": {func(club *apitest.Club) (string, any) {
			return "/invitations", api.InvitationInput{MemberIds: []uuid.UUID{addInactiveAthlete(club)}}
		}, expectForStaff(202, 403)},
	})
}
