package signups_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"splitline/server/api"
	"splitline/server/dev/apitest"
	"splitline/server/dev/dbtest"
	"splitline/server/internal/model"
)

func TestMain(m *testing.M) { dbtest.Main(m) }

func getClaimPath(slot model.SignupSlot, holder apitest.Member) string {
	return fmt.Sprintf("/signup-slots/%s/claims/%s", slot.ID, holder.ID)
}

func listSlots(club *apitest.Club, eventID uuid.UUID) []api.SignupSlot {
	return apitest.Decode[api.SignupSlotPage](club.Athlete.Get("/events/" + eventID.String() + "/signup-slots")).Items
}

func editSlots(club *apitest.Club, eventID uuid.UUID, savedSlots []api.SignupSlotInput, removedIDs ...uuid.UUID) apitest.Response {
	edits := api.SignupSlotEdits{SavedSlots: savedSlots, RemovedSlotIds: append([]uuid.UUID{}, removedIDs...)}
	return club.Coach.Send(http.MethodPatch, "/events/"+eventID.String()+"/signup-slots", edits)
}

func moveToPast(event *model.Event) {
	event.StartsAt, event.EndsAt = event.StartsAt.AddDate(0, 0, -7), event.EndsAt.AddDate(0, 0, -7)
}

func TestTwentySimultaneousClaimsHaveOneWinner(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	slot := club.AddSignupSlot()
	claimants := make([]apitest.Member, 20)
	responses := make([]apitest.Response, len(claimants))
	startSignal := make(chan struct{})
	var requests sync.WaitGroup
	for index := range claimants {
		claimants[index] = club.AddMember(api.RoleGuardian, fmt.Sprintf("Guardian %d", index))
		requests.Go(func() {
			<-startSignal
			responses[index] = claimants[index].Put(getClaimPath(slot, claimants[index]), nil)
		})
	}

	close(startSignal)
	requests.Wait()

	var winnerIDs []uuid.UUID
	for index, response := range responses {
		if response.Status == http.StatusOK {
			winnerIDs = append(winnerIDs, claimants[index].ID)
		} else {
			response.RequireError(http.StatusConflict, "slot_taken")
		}
	}
	require.Equal(t, []uuid.UUID{*listSlots(club, slot.EventID)[0].UserID}, winnerIDs)
}

func TestRepeatedClaimByHolderSucceeds(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	path := getClaimPath(club.AddSignupSlot(), club.Athlete)

	club.Athlete.Put(path, nil).RequireSuccess()
	club.Athlete.Put(path, nil).RequireSuccess()
}

func TestGuardianClaimsAndReleasesForChild(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	slot := club.AddSignupSlot()

	club.Guardian.Put(getClaimPath(slot, club.Athlete), nil).RequireSuccess()
	require.Equal(t, &club.Athlete.ID, listSlots(club, slot.EventID)[0].UserID)

	club.Guardian.Delete(getClaimPath(slot, club.Athlete)).RequireSuccess()
	require.Nil(t, listSlots(club, slot.EventID)[0].UserID)
}

func TestMemberCannotActForUnlinkedMember(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	path := getClaimPath(club.AddSignupSlot(), club.AddMember(api.RoleAthlete, "Nia Abara"))

	club.Guardian.Put(path, nil).RequireError(http.StatusForbidden, "access_denied")
	club.Guardian.Delete(path).RequireError(http.StatusForbidden, "access_denied")
}

func TestGuardianCannotClaimForArchivedChild(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	club.Admin.Post("/members/"+club.Athlete.ID.String()+"/archive", nil).RequireSuccess()

	club.Guardian.Put(getClaimPath(club.AddSignupSlot(), club.Athlete), nil).RequireError(http.StatusForbidden, "access_denied")
}

func TestReleaseKeepsAnotherMembersClaim(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	slot := club.AddSignupSlot()
	club.Guardian.Put(getClaimPath(slot, club.Guardian), nil).RequireSuccess()

	club.Athlete.Delete(getClaimPath(slot, club.Athlete)).RequireSuccess()

	require.Equal(t, &club.Guardian.ID, listSlots(club, slot.EventID)[0].UserID)
}

func TestClaimIsRefusedForEndedCancelledOrDeletedEvent(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)

	for _, edit := range []func(*model.Event){
		moveToPast,
		func(event *model.Event) { event.IsCancelled = true },
		func(event *model.Event) { event.IsHidden = true },
	} {
		club.Athlete.Put(getClaimPath(club.AddSignupSlot(edit), club.Athlete), nil).RequireError(http.StatusConflict, "signup_closed")
	}
}

func TestRenamedSlotKeepsItsClaim(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	slot := club.AddSignupSlot()
	expected := apitest.Decode[api.SignupSlot](club.Athlete.Put(getClaimPath(slot, club.Athlete), nil))
	expected.Label = "Tent and chairs"

	editSlots(club, slot.EventID, []api.SignupSlotInput{{ID: slot.ID, Label: expected.Label}}).RequireSuccess()

	require.Equal(t, []api.SignupSlot{expected}, listSlots(club, slot.EventID))
}

func TestRepeatedEditAppendsSlotOnce(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	slot := club.AddSignupSlot()
	added := api.SignupSlot{ID: uuid.New(), EventID: slot.EventID, Label: "Snacks", SortOrder: 1}

	for range 2 {
		editSlots(club, slot.EventID, []api.SignupSlotInput{{ID: added.ID, Label: added.Label}}).RequireSuccess()
	}

	require.Equal(t, []api.SignupSlot{slot.ToAPI(), added}, listSlots(club, slot.EventID))
}

func TestEditAffectsOnlyItsOwnEvent(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	slot, otherSlot := club.AddSignupSlot(), club.AddSignupSlot()

	editSlots(club, slot.EventID, []api.SignupSlotInput{}, slot.ID, otherSlot.ID).RequireSuccess()
	editSlots(club, slot.EventID, []api.SignupSlotInput{{ID: otherSlot.ID, Label: "Snacks"}}).RequireError(http.StatusUnprocessableEntity, "invalid_value")

	require.Empty(t, listSlots(club, slot.EventID))
	require.Equal(t, []api.SignupSlot{otherSlot.ToAPI()}, listSlots(club, otherSlot.EventID))
}

func TestEventHasAtMostFiftySlots(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	inputs := make([]api.SignupSlotInput, 50)
	for index := range inputs {
		inputs[index] = api.SignupSlotInput{ID: uuid.New(), Label: "Timer"}
	}

	editSlots(club, club.AddSignupSlot().EventID, inputs).RequireError(http.StatusUnprocessableEntity, "too_many_slots")
}

func TestUpcomingListOmitsEndedEvents(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	club.AddSignupSlot(moveToPast)
	upcomingSlot := club.AddSignupSlot()

	actual := apitest.Decode[api.SignupSlotPage](club.Guardian.Get("/signup-slots")).Items

	require.Equal(t, []api.SignupSlot{upcomingSlot.ToAPI()}, actual)
}
