package signups_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"splitline/server/dev/apitest"
	"splitline/server/internal/model"
	"splitline/server/internal/realtime"
)

func addClaimedSlot(club *apitest.Club, holder apitest.Member) model.SignupSlot {
	slot := club.AddSignupSlot()
	holder.Put(getClaimPath(slot, holder), nil).RequireSuccess()
	return slot
}

func archiveMember(club *apitest.Club, member apitest.Member) {
	club.Admin.Post("/members/"+member.ID.String()+"/archive", nil).RequireSuccess()
}

func TestArchivingOpensOnlyThatMembersUpcomingSlots(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	athleteSlot, guardianSlot := addClaimedSlot(club, club.Athlete), addClaimedSlot(club, club.Guardian)

	archiveMember(club, club.Athlete)

	club.Coach.Put(getClaimPath(athleteSlot, club.Coach), nil).RequireSuccess()
	club.Coach.Put(getClaimPath(guardianSlot, club.Coach), nil).RequireError(409, "slot_taken")
}

func TestArchivingKeepsTheClaimsOfEndedEvents(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	slot := addClaimedSlot(club, club.Guardian)
	club.Server.Fakes.Clock.Advance(48 * time.Hour)

	archiveMember(club, club.Guardian)

	require.Equal(t, &club.Guardian.ID, listSlots(club, slot.EventID)[0].UserID)
}

func TestArchivingAHolderPublishesASignupUpdate(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	addClaimedSlot(club, club.Athlete)
	socket := club.ConnectSocket(club.Guardian)

	archiveMember(club, club.Athlete)

	require.Contains(t, socket.ReadEvents(), apitest.SocketEvent{Name: realtime.SignupUpdate, Payload: realtime.Payload{}})
}
