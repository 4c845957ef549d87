//go:build system

package systemtest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"splitline/server/api"
	"splitline/server/dev/apitest"
	"splitline/server/dev/filmtest"
	"splitline/server/dev/mediatest"
)

func TestFlowInvitedMemberSignsIn(t *testing.T) {
	t.Parallel()
	club := startDeployment(t).createClub()

	input := api.LoginInput{ClubCode: clubCode, Email: "coach" + emailDomain, Password: apitest.Password}
	sessions := apitest.Decode[api.SessionList](club.secondServer.NewClient("").Post("/auth/login", input)).Sessions

	require.Equal(t, coachName, sessions[0].User.Name)
}

func TestFlowSyncedMarkReachesGuardian(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	club := d.createClub()

	markID := club.pushMark()

	require.Equal(t, []uuid.UUID{markID}, pullMarkIDs(club.routeToSecondServer(club.Guardian)))
	d.pushRelay.waitForPush(t, club.Guardian.ID, club.disciplineID)
}

func TestFlowSocketEventCrossesServers(t *testing.T) {
	t.Parallel()
	startDeployment(t).createClub().requireEventAcrossServers()
}

func TestFlowSharedCompositePlaysForAthlete(t *testing.T) {
	t.Parallel()
	club := startDeployment(t).createClub()
	clipA, clipB := club.uploadClips()

	composite := club.waitForComposite(filmtest.QueueRender(club.Club, clipA, clipB).ID)
	filmtest.ShareClip(club.Club, composite.ID, club.Athlete)

	club.requirePlayable(club.routeToSecondServer(club.Athlete), composite)
}

func TestFlowChildDeletionRemovesRecordsAndObjects(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	club := d.createClub()
	club.pushMark()
	clipA, clipB := club.uploadClips()
	club.waitForComposite(filmtest.QueueRender(club.Club, clipA, clipB).ID)
	require.NotEmpty(t, mediatest.ListObjectKeys(t, club.Club))

	receipt := club.deleteChild()

	require.Empty(t, pullMarkIDs(club.Coach))
	club.routeToSecondServer(club.Athlete).Get("/sync/changes").RequireError(http.StatusUnauthorized, "session_revoked")
	waitUntil(t, "the club has no objects", func() bool { return len(mediatest.ListObjectKeys(t, club.Club)) == 0 })
	waitUntil(t, "the receipt is mailed", func() bool { return len(d.smtp.Messages) > 0 })
	require.Contains(t, (<-d.smtp.Messages).Text, receipt.Number)
}
