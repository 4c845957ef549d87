package httpapi_test

import (
	"maps"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"splitline/server/api"
	"splitline/server/dev/apitest"
)

func useNewAthletePath(suffix string, body any) func(*apitest.Club) (string, any) {
	return func(club *apitest.Club) (string, any) {
		return "/members/" + addInactiveAthlete(club).String() + suffix, body
	}
}

func prepareGuardianLink(club *apitest.Club) (string, any) {
	return "/members/" + club.Athlete.ID.String() + "/guardians/" + club.Guardian.ID.String(), nil
}

func useSignupSheetPath(body any) func(*apitest.Club) (string, any) {
	return func(club *apitest.Club) (string, any) {
		return "/events/" + club.AddSignupSlot().EventID.String() + "/signup-slots", body
	}
}

func prepareAthleteClaim(club *apitest.Club) (string, any) {
	return "/signup-slots/" + club.AddSignupSlot().ID.String() + "/claims/" + club.Athlete.ID.String(), nil
}

func init() {
	nextYear := types.Date{Time: time.Now().AddDate(1, 0, 0)}
	season := api.SeasonInput{Name: "Indoor", StartsOn: nextYear, EndsOn: nextYear}
	visibility := api.VisibilityInput{Resource: api.VisibilityResourceClips, Role: api.RoleAthlete}
	slotEdits := api.SignupSlotEdits{SavedSlots: []api.SignupSlotInput{}, RemovedSlotIds: []uuid.UUID{uuid.New()}}

	maps.Copy(permissionCases, map[string]permissionCase{
		"GET /members": {useFixedRequest("/members", nil), expectForAllMembers(200)},
		"POST /members": {func(*apitest.Club) (string, any) {
			account := api.MemberAccountInput{Role: api.RoleAthlete, Locale: api.LocaleEn}
			return "/members", api.NewMemberInput{ID: uuid.New(), Name: "Nia Abara", Account: account}
		}, expectForStaff(201, 201)},
		"PUT /members/{id}":                           {useNewAthletePath("", api.MemberInput{Name: "Nia"}), expectForStaff(200, 403)},
		"POST /members/{id}/archive":                  {useNewAthletePath("/archive", nil), expectForAdmin(204, 403)},
		"POST /members/{id}/restore":                  {useNewAthletePath("/restore", nil), expectForAdmin(204, 403)},
		"PUT /members/{id}/guardians/{guardianId}":    {prepareGuardianLink, expectForAdmin(204, 403)},
		"DELETE /members/{id}/guardians/{guardianId}": {prepareGuardianLink, expectForAdmin(204, 403)},

		"PUT /club":     {useFixedRequest("/club", api.ClubInput{Name: "Harbor Track", TimeZone: "America/Denver"}), expectForAdmin(200, 200)},
		"GET /seasons":  {useFixedRequest("/seasons", nil), expectForAllMembers(200)},
		"POST /seasons": {useFixedRequest("/seasons", season), expectForAdmin(201, 201)},
		"PUT /seasons/{id}": {func(club *apitest.Club) (string, any) {
			return "/seasons/" + apitest.Decode[api.SeasonPage](club.Admin.Get("/seasons")).Items[0].ID.String(), season
		}, expectForAdmin(200, 403)},
		"GET /visibility":   {useFixedRequest("/visibility", nil), expectForAllMembers(200)},
		"PATCH /visibility": {useFixedRequest("/visibility", visibility), expectForStaff(200, 200)},

		"GET /signup-slots":                         {useFixedRequest("/signup-slots", nil), expectForAllMembers(200)},
		"GET /events/{id}/signup-slots":             {useSignupSheetPath(nil), expectForClub(200)},
		"PATCH /events/{id}/signup-slots":           {useSignupSheetPath(slotEdits), expectForStaff(200, 403)},
		"PUT /signup-slots/{id}/claims/{userId}":    {prepareAthleteClaim, expectForFamily(200)},
		"DELETE /signup-slots/{id}/claims/{userId}": {prepareAthleteClaim, expectForFamilyAndStaff(200)},
	})
}
