package realtime_test

import (
	"errors"
	"fmt"
	"net"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/dev/apitest"
	"splitline/server/dev/dbtest"
	"splitline/server/internal/database"
	"splitline/server/internal/realtime"
)

func publishEvent(club *apitest.Club, userIDs ...uuid.UUID) []apitest.SocketEvent {
	event := apitest.SocketEvent{Name: realtime.MessageNew, Payload: realtime.Payload{"id": uuid.New()}}
	club.Read(func(tx *gorm.DB) error { return realtime.Publish(tx, event.Name, event.Payload, userIDs) })
	return []apitest.SocketEvent{event}
}

func requireClosed(t *testing.T, client *apitest.Socket) {
	t.Helper()
	var err error
	for err == nil {
		_, err = client.ReadPacket()
	}
	networkErr, isNetworkErr := errors.AsType[net.Error](err)
	require.False(t, isNetworkErr && networkErr.Timeout(), "the socket is still open")
}

func TestPublishReachesOnlyTheChosenUsers(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	athleteSocket, coachSocket := club.ConnectSocket(club.Athlete), club.ConnectSocket(club.Coach)

	expected := publishEvent(club, club.Athlete.ID)

	require.Equal(t, expected, athleteSocket.ReadEvents())
	require.Empty(t, coachSocket.ReadEvents())
}

func TestPublishWithoutUsersReachesNobody(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	client := club.ConnectSocket(club.Athlete)

	publishEvent(club)

	require.Empty(t, client.ReadEvents())
}

func TestEventsReachNoOtherClub(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	otherClub := club.Server.NewClub()
	client := otherClub.ConnectSocket(otherClub.Admin)

	publishEvent(club, otherClub.Admin.ID)
	club.Read(func(tx *gorm.DB) error { return realtime.PublishToClub(tx, realtime.PostNew, realtime.Payload{}) })

	require.Empty(t, client.ReadEvents())
}

func TestPublishSplitsUsersThatExceedOneNotification(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	client := club.ConnectSocket(club.Athlete)
	userIDs := make([]uuid.UUID, 1000)
	for index := range userIDs {
		userIDs[index] = uuid.New()
	}

	expected := publishEvent(club, append(userIDs, club.Athlete.ID)...)

	require.Equal(t, expected, client.ReadEvents())
}

func TestBurstOfEventsArrivesCompleteAndInOrder(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	client := club.ConnectSocket(club.Athlete)
	var expected []apitest.SocketEvent

	club.Read(func(tx *gorm.DB) (err error) {
		for range 100 {
			event := apitest.SocketEvent{Name: realtime.PostNew, Payload: realtime.Payload{"id": uuid.New()}}
			expected = append(expected, event)
			err = errors.Join(err, realtime.PublishToClub(tx, event.Name, event.Payload))
		}
		return err
	})

	require.Equal(t, expected, client.ReadEvents())
}

func TestRolledBackEventIsNotDelivered(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	client := club.ConnectSocket(club.Athlete)
	errRollback := errors.New("roll back")

	err := database.ExecInClubTx(t.Context(), club.Server.Dependencies.DB, club.ID, func(tx *gorm.DB) error {
		require.NoError(t, realtime.PublishToClub(tx, realtime.PostNew, realtime.Payload{}))
		return errRollback
	})

	require.ErrorIs(t, err, errRollback)
	require.Empty(t, client.ReadEvents())
}

func TestSyncedWriteEmitsSyncChanged(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	client := club.ConnectSocket(club.Coach)

	club.AddMember(api.RoleAthlete, "Nia Abara")

	require.Empty(t, client.WaitForEvent(realtime.SyncChanged).Payload)
}

func TestSignOutClosesOnlyTheSocketsOfThatSession(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	signedOutSocket, otherSocket := club.ConnectSocket(club.Coach), club.ConnectSocket(club.SignIn(club.Coach.User))

	club.Coach.Post("/auth/logout", nil).RequireSuccess()

	requireClosed(t, signedOutSocket)
	expected := publishEvent(club, club.Coach.ID)
	require.Equal(t, expected, otherSocket.ReadEvents())
}

func TestHandshakeWithoutValidTokenIsRefused(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	club.Coach.Post("/auth/logout", nil).RequireSuccess()
	expectedCodeByHandshake := map[string]string{
		`40`:                   "invalid_token",
		`40{"token":7}`:        "invalid_token",
		`40{"token":"forged"}`: "invalid_token",
		fmt.Sprintf(`40{"token":%q}`, club.Coach.Token): "session_revoked",
	}
	for handshake, expectedCode := range expectedCodeByHandshake {
		client := club.Server.DialSocket()
		client.WritePacket(handshake)

		packet, err := client.ReadPacket()

		require.NoError(t, err)
		require.Regexp(t, `^44.*"message":"`+expectedCode+`"`, packet)
	}
}

func TestMalformedPacketsDoNotStopTheServer(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	packets := []string{
		"", "4", "42", "42[]", "42{}", "42null", "42[null]", "42[1]", `42[{"a":1}]`, `42["disconnect"]`, `42["error"]`, `421["x"]`,
		"43", "43[]", "431", "431[]", "44", "45", "450-", "451-", "46", "460-", "460-[]", "49", "40[", "40/unknown,", "40null", "9", "3", "2", "b", "b!",
		`451-["x",{"_placeholder":true,"num":9}]`, `451-[{"_placeholder":true,"num":0}]`, `461-[{"_placeholder":true,"num":-1}]`, strings.Repeat("4", 10_000),
	}
	for _, packet := range packets {
		for _, client := range []*apitest.Socket{club.Server.DialSocket(), club.ConnectSocket(club.Athlete)} {
			client.WritePacket(packet)
			// The write fails if the server has already closed the connection.
			_ = client.WriteMessage(websocket.BinaryMessage, []byte{1})
		}
	}

	client := club.ConnectSocket(club.Coach)
	expected := publishEvent(club, club.Coach.ID)
	require.Equal(t, expected, client.ReadEvents())
}

func TestLostListenConnectionClosesSocketsAndRecovers(t *testing.T) {
	t.Parallel()
	testDatabase := dbtest.NewIsolated(t)
	club := apitest.NewServerOn(t, testDatabase).NewClub()
	staleSocket := club.ConnectSocket(club.Athlete)
	connection, err := pgx.Connect(t.Context(), testDatabase.URL)
	require.NoError(t, err)

	_, err = connection.Exec(t.Context(), `
		SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND application_name = $1`, realtime.ListenerApplicationName)
	require.NoError(t, errors.Join(err, connection.Close(t.Context())))

	requireClosed(t, staleSocket)
	client := club.ConnectSocket(club.Athlete)
	expected := publishEvent(club, club.Athlete.ID)
	require.Equal(t, expected, client.ReadEvents())
}
