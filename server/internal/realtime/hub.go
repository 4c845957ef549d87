package realtime

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/zishang520/engine.io/v2/types"
	"github.com/zishang520/socket.io/v2/socket"

	"splitline/server/internal/access"
	"splitline/server/internal/apperror"
	"splitline/server/internal/auth"
)

const (
	handshakeTimeout = 10 * time.Second
	// maxPacketBytes is enough for the handshake, the only packet that an app sends.
	maxPacketBytes = 4096
)

// Hub is the Socket.IO endpoint of one process. It accepts connections only while Run is listening.
type Hub struct {
	databaseURL string
	authService auth.Service
	server      *socket.Server
	handler     http.Handler
	isListening atomic.Bool
	// changedClubIDs holds the clubs whose SyncChanged event is scheduled.
	changedClubIDs sync.Map
}

// NewHub returns a Hub that listens on databaseURL and checks tokens with authService.
func NewHub(databaseURL string, authService auth.Service) *Hub {
	options := socket.DefaultServerOptions()
	options.SetTransports(types.NewSet("websocket"))
	options.SetConnectTimeout(handshakeTimeout)
	options.SetMaxHttpBufferSize(maxPacketBytes)

	hub := &Hub{databaseURL: databaseURL, authService: authService, server: socket.NewServer(nil, options)}
	hub.server.Use(hub.checkHandshake)
	// On fails only for a nil listener.
	_ = hub.server.On("connection", func(arguments ...any) { hub.joinRooms(arguments[0].(*socket.Socket)) })
	hub.handler = hub.server.ServeHandler(nil)
	return hub
}

// ServeHTTP upgrades request to a WebSocket.
func (h *Hub) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	if !h.isListening.Load() {
		http.Error(writer, "the LISTEN connection to PostgreSQL is down", http.StatusServiceUnavailable)
		return
	}
	// A session id asks for a transport upgrade, which a WebSocket-only client never needs.
	if request.URL.Query().Has("sid") {
		http.Error(writer, "parameter sid is not supported", http.StatusBadRequest)
		return
	}
	upgradeDone := make(chan struct{})
	defer close(upgradeDone)
	h.handler.ServeHTTP(gatedWriter{writer, upgradeDone}, request)
}

func (h *Hub) authenticateSocket(client *socket.Socket) (access.Viewer, error) {
	credentials, _ := client.Handshake().Auth.(map[string]any)
	token, _ := credentials["token"].(string)
	ctx, cancel := context.WithTimeout(context.Background(), handshakeTimeout)
	defer cancel()
	return h.authService.Authenticate(ctx, token)
}

func (h *Hub) checkHandshake(client *socket.Socket, next func(*socket.ExtendedError)) {
	viewer, err := h.authenticateSocket(client)
	if err == nil {
		client.SetData(viewer)
		next(nil)
		return
	}
	code := "internal_error"
	if appErr, ok := errors.AsType[*apperror.Error](err); ok {
		code = appErr.Code
	} else {
		slog.Error("socket handshake failed", "error", err)
	}
	next(socket.NewExtendedError(code, nil))
}

func (h *Hub) joinRooms(client *socket.Socket) {
	viewer := client.Data().(access.Viewer)
	client.Join(formatClubRoom(viewer.ClubID), formatUserRoom(viewer.ClubID, viewer.UserID), formatSessionRoom(viewer.SessionID))
	// The notification of a session that ended since the handshake found its room empty.
	_, err := h.authenticateSocket(client)
	if err == nil {
		err = client.Emit(string(Ready))
	}
	if err != nil {
		client.Disconnect(true)
	}
}

func (h *Hub) emitEvent(event Event, payload Payload, rooms ...socket.Room) {
	// An empty room list selects every socket of every club.
	if len(rooms) == 0 {
		return
	}
	// Each socket gets its own packet: after a broadcast packet, engine.io v2.5.0 drops the other
	// packets that are waiting for the same write.
	namespace := h.server.Sockets()
	for _, socketID := range namespace.Adapter().Sockets(types.NewSet(rooms...)).Keys() {
		if client, ok := namespace.Sockets().Load(socketID); ok {
			if err := client.Emit(string(event), payload); err != nil {
				slog.Error("socket event was not emitted", "event", event, "error", err)
			}
		}
	}
}

func formatClubRoom(clubID uuid.UUID) socket.Room {
	return socket.Room("club:" + clubID.String())
}

func formatUserRoom(clubID, userID uuid.UUID) socket.Room {
	return socket.Room("user:" + clubID.String() + ":" + userID.String())
}

func formatSessionRoom(sessionID uuid.UUID) socket.Room {
	return socket.Room("session:" + sessionID.String())
}
