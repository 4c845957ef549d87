//go:build system

package systemtest

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"

	"splitline/server/api"
)

// pushRelayLatency keeps pushes in flight, so that a kill under load interrupts some.
const pushRelayLatency = 200 * time.Millisecond

// pushRelay accepts requests in Gorush's format. It drops a request whose sender disconnects
// before the response.
type pushRelay struct {
	url        string
	deliveries sync.Map
}

type pushDelivery struct {
	deviceToken string
	itemID      uuid.UUID
}

func startPushRelay(t *testing.T) *pushRelay {
	relay := &pushRelay{}
	router := http.NewServeMux()
	router.HandleFunc("POST /api/push", relay.handlePush)
	server := httptest.NewServer(router)
	t.Cleanup(server.Close)
	relay.url = server.URL
	return relay
}

func (r *pushRelay) handlePush(writer http.ResponseWriter, request *http.Request) {
	var body struct {
		Notifications []struct {
			Tokens []string
			Data   api.PushData
		}
	}
	if err := json.NewDecoder(request.Body).Decode(&body); err != nil {
		http.Error(writer, err.Error(), http.StatusBadRequest)
		return
	}
	select {
	case <-request.Context().Done():
		return
	case <-time.After(pushRelayLatency):
	}
	for _, notification := range body.Notifications {
		for _, token := range notification.Tokens {
			r.deliveries.Store(pushDelivery{token, notification.Data.ItemID}, true)
		}
	}
}

// waitForPush waits for a push about itemID to the device that apitest.RegisterDevices gave memberID.
func (r *pushRelay) waitForPush(t *testing.T, memberID, itemID uuid.UUID) {
	t.Helper()
	waitUntil(t, "the relay has the push for item "+itemID.String(), func() bool {
		_, ok := r.deliveries.Load(pushDelivery{memberID.String(), itemID})
		return ok
	})
}
