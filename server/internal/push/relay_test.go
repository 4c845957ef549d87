package push_test

import (
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"slices"
	"sync/atomic"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"splitline/server/api"
	"splitline/server/dev/apitest"
	"splitline/server/dev/dbtest"
	"splitline/server/internal/app"
	"splitline/server/internal/push"
)

// testRelay is an HTTP server with Gorush's route, and a gateway that posts to it.
type testRelay struct {
	gateway push.RelayGateway
	bodies  chan string
	isDown  atomic.Bool
}

func startRelay(t *testing.T) *testRelay {
	relay := &testRelay{bodies: make(chan string, 10)}
	routes := http.NewServeMux()
	routes.HandleFunc("POST /api/push", func(writer http.ResponseWriter, request *http.Request) {
		if relay.isDown.Load() {
			writer.WriteHeader(http.StatusBadGateway)
			return
		}
		body, err := io.ReadAll(request.Body)
		assert.NoError(t, err)
		relay.bodies <- string(body)
	})
	server := httptest.NewServer(routes)
	t.Cleanup(server.Close)
	var err error
	relay.gateway, err = push.NewRelayGateway(push.RelayConfig{URL: server.URL, Topic: "app.splitline"})
	require.NoError(t, err)
	return relay
}

// postAnnouncement posts in a new club whose real worker sends to r.
func (r *testRelay) postAnnouncement(t *testing.T, redisAddress string) *apitest.Club {
	server := apitest.NewServerOn(t, dbtest.NewIsolated(t), func(dependencies *app.Dependencies) { dependencies.PushGateway = r.gateway })
	server.StartWorker(redisAddress)
	club := server.NewClub()
	apitest.RegisterDevices(club.Athlete)
	club.Coach.Post("/posts", api.PostInput{Body: "Bus at 7.", IsAnnouncement: true}).RequireSuccess()
	return club
}

func (r *testRelay) requireOneDelivery(t *testing.T, club *apitest.Club) {
	require.Eventually(t, func() bool { return len(club.ListJobs()) == 0 }, time.Minute, 50*time.Millisecond)
	require.Len(t, r.bodies, 1)
	require.Contains(t, <-r.bodies, "Bus at 7.")
}

func TestRelayRequestHasTheFormatOfGorush(t *testing.T) {
	t.Parallel()
	relay := startRelay(t)
	data := api.PushData{ClubID: uuid.New(), Screen: api.PushScreenPost, ItemID: uuid.New()}
	text := push.Text{Title: "Striders", Body: "Bus at 7."}

	require.NoError(t, relay.gateway.Send(t.Context(), []push.Message{
		{Tokens: []string{"a"}, Platform: api.PushPlatformIos, Text: text, Data: data},
		{Tokens: []string{"b"}, Platform: api.PushPlatformAndroid, Text: text, Data: data},
	}))

	commonFields := fmt.Sprintf(`"title": "Striders", "message": "Bus at 7.", "sound": "default", "priority": "high",
		"data": {"clubId": %q, "screen": "post", "itemId": %q}`, data.ClubID, data.ItemID)
	require.JSONEq(t, `{"notifications": [
		{"tokens": ["a"], "platform": 1, "topic": "app.splitline", `+commonFields+`},
		{"tokens": ["b"], "platform": 2, `+commonFields+`}]}`, <-relay.bodies)
}

func TestRelayRequestHasAtMost500TokensPerNotification(t *testing.T) {
	t.Parallel()
	relay := startRelay(t)

	require.NoError(t, relay.gateway.Send(t.Context(), []push.Message{{Tokens: slices.Repeat([]string{"a"}, 501), Platform: api.PushPlatformAndroid}}))

	var body struct{ Notifications []struct{ Tokens []string } }
	require.NoError(t, json.Unmarshal([]byte(<-relay.bodies), &body))
	require.Len(t, body.Notifications[0].Tokens, 500)
	require.Len(t, body.Notifications[1].Tokens, 1)
}

func TestRelayURLNeedsAnHTTPScheme(t *testing.T) {
	t.Parallel()
	_, err := push.NewRelayGateway(push.RelayConfig{URL: "relay.example:8088"})
	require.ErrorContains(t, err, "PUSH_GATEWAY_URL")
}

func TestPushIsSentWhenTheRelayReturns(t *testing.T) {
	t.Parallel()
	relay := startRelay(t)
	relay.isDown.Store(true)
	club := relay.postAnnouncement(t, miniredis.RunT(t).Addr())
	require.Eventually(t, func() bool { return club.ListJobs()[0].FailureCount > 0 }, time.Minute, 50*time.Millisecond)

	relay.isDown.Store(false)

	relay.requireOneDelivery(t, club)
}

func TestPushIsSentWhenRedisReturns(t *testing.T) {
	t.Parallel()
	relay, redis := startRelay(t), miniredis.RunT(t)
	redis.SetError("ERR unavailable")
	club := relay.postAnnouncement(t, redis.Addr())
	require.Never(t, func() bool { return len(relay.bodies) > 0 }, time.Second, 50*time.Millisecond)

	redis.SetError("")

	relay.requireOneDelivery(t, club)
}
