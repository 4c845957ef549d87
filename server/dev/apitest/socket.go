package apitest

import (
	"encoding/json"
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"splitline/server/internal/realtime"
)

const (
	socketTimeout = 20 * time.Second
	// sentinelEvent marks the end of the events that ReadEvents returns.
	sentinelEvent realtime.Event = "test:sentinel"
)

// Socket is a minimal Socket.IO client.
type Socket struct {
	*websocket.Conn
	club *Club
	t    testing.TB
}

// SocketEvent is an event that a Socket received.
type SocketEvent struct {
	Name    realtime.Event
	Payload realtime.Payload
}

// DialSocket opens a WebSocket to s and reads the Engine.IO open packet. It sends no handshake.
func (s *Server) DialSocket() *Socket {
	s.t.Helper()
	s.startHub()
	client := &Socket{t: s.t}
	address := "ws" + strings.TrimPrefix(s.URL, "http") + "/socket.io/?EIO=4&transport=websocket"
	require.Eventually(s.t, func() bool {
		var err error
		client.Conn, _, err = websocket.DefaultDialer.Dial(address, nil) //nolint:bodyclose // The dialer has read the body.
		return err == nil
	}, socketTimeout, 10*time.Millisecond, "the hub accepted no connection")
	s.t.Cleanup(func() { _ = client.Close() })
	_, err := client.ReadPacket()
	require.NoError(s.t, err)
	return client
}

// ConnectSocket returns a Socket of member that has received the ready event.
func (c *Club) ConnectSocket(member Member) *Socket {
	c.Server.t.Helper()
	client := member.server.DialSocket()
	client.club = c
	client.WritePacket(fmt.Sprintf(`40{"token":%q}`, member.Token))
	client.WaitForEvent(realtime.Ready)
	return client
}

// WritePacket sends one text frame.
func (s *Socket) WritePacket(packet string) {
	require.NoError(s.t, s.WriteMessage(websocket.TextMessage, []byte(packet)))
}

// ReadPacket returns the next frame, or an error if the connection closes or socketTimeout passes.
func (s *Socket) ReadPacket() (string, error) {
	require.NoError(s.t, s.SetReadDeadline(time.Now().Add(socketTimeout)))
	_, packet, err := s.ReadMessage()
	return string(packet), err
}

// WaitForEvent skips events until one has name.
func (s *Socket) WaitForEvent(name realtime.Event) SocketEvent {
	s.t.Helper()
	for {
		if event := s.readEvent(); event.Name == name {
			return event
		}
	}
}

// ReadEvents returns the unread events of every transaction that has committed, except sync:changed.
func (s *Socket) ReadEvents() []SocketEvent {
	s.t.Helper()
	sentinelID := uuid.New()
	s.club.Read(func(tx *gorm.DB) error {
		return realtime.PublishToClub(tx, sentinelEvent, realtime.Payload{"id": sentinelID})
	})
	var events []SocketEvent
	for event := s.readEvent(); event.Payload["id"] != sentinelID; event = s.readEvent() {
		if event.Name != sentinelEvent && event.Name != realtime.SyncChanged {
			events = append(events, event)
		}
	}
	return events
}

func (s *Socket) readEvent() SocketEvent {
	s.t.Helper()
	const pingPacket, pongPacket, eventPrefix = "2", "3", "42"
	for {
		packet, err := s.ReadPacket()
		require.NoError(s.t, err)
		if packet == pingPacket {
			s.WritePacket(pongPacket)
		}
		if arguments, ok := strings.CutPrefix(packet, eventPrefix); ok {
			var event SocketEvent
			require.NoError(s.t, json.Unmarshal([]byte(arguments), &[]any{&event.Name, &event.Payload}))
			return event
		}
	}
}
