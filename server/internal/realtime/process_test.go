package realtime_test

import (
	"fmt"
	"io"
	"log"
	"net/http"
	"net/http/httptest"
	"os"
	"os/exec"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"splitline/server/api"
	"splitline/server/dev/apitest"
	"splitline/server/dev/dbtest"
	"splitline/server/dev/fakes"
	"splitline/server/internal/database"
	"splitline/server/internal/realtime"
)

// peerDatabaseVariable makes the test binary run as a second API server on that database.
const peerDatabaseVariable = "TEST_PEER_DATABASE_URL"

func TestMain(m *testing.M) {
	databaseURL := os.Getenv(peerDatabaseVariable)
	if databaseURL == "" {
		dbtest.Main(m)
	} else if err := servePeer(databaseURL); err != nil {
		log.Fatal(err)
	}
}

// servePeer prints its address and serves until standard input is closed.
func servePeer(databaseURL string) error {
	db, err := database.Open(databaseURL)
	if err != nil {
		return err
	}
	router, err := new(fakes.Set).NewDependencies(db, databaseURL).NewRouter()
	if err != nil {
		return err
	}
	fmt.Println(httptest.NewServer(router).Listener.Addr())
	_, err = io.Copy(io.Discard, os.Stdin)
	return err
}

func startPeerProcess(t *testing.T) (address string) {
	command := exec.Command(os.Args[0])
	command.Env = append(os.Environ(), peerDatabaseVariable+"="+dbtest.GetShared(t).URL)
	input, err := command.StdinPipe()
	require.NoError(t, err)
	output, err := command.StdoutPipe()
	require.NoError(t, err)
	require.NoError(t, command.Start())
	t.Cleanup(func() {
		require.NoError(t, input.Close())
		require.NoError(t, command.Wait())
	})
	_, err = fmt.Fscanln(output, &address)
	require.NoError(t, err)
	return address
}

func TestEventCrossesTwoServerProcesses(t *testing.T) {
	t.Parallel()
	club := apitest.NewClub(t)
	client := club.ConnectSocket(club.Athlete)
	input := api.MessageInput{ID: uuid.New(), RecipientID: &club.Athlete.ID, Body: "Stay low."}
	request := club.Coach.NewRequest(http.MethodPost, "/messages", input)
	request.URL.Host = startPeerProcess(t)

	club.Coach.Do(request).RequireSuccess()

	require.Equal(t, realtime.Payload{"id": input.ID}, client.WaitForEvent(realtime.MessageNew).Payload)
}
