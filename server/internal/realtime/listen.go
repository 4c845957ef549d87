package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/zishang520/socket.io/v2/socket"

	"splitline/server/internal/auth"
	"splitline/server/internal/database"
)

const (
	// ListenerApplicationName identifies the LISTEN connection in pg_stat_activity.
	ListenerApplicationName = "splitline_realtime"

	reconnectDelay = 500 * time.Millisecond
	// pingInterval is the idle time after which the connection is checked, and the timeout of the check.
	pingInterval = 15 * time.Second
	// syncChangedDelay combines a burst of writes, such as a roll call, into one pull per app.
	syncChangedDelay = 300 * time.Millisecond
)

// Run forwards notifications to sockets until ctx is cancelled, then closes every socket.
func (h *Hub) Run(ctx context.Context) {
	defer h.server.Close(nil)
	for ctx.Err() == nil {
		err := h.forwardNotifications(ctx)
		if wasListening := h.isListening.Swap(false); wasListening && ctx.Err() == nil {
			slog.WarnContext(ctx, "the LISTEN connection was lost; reconnecting", "error", err)
		}
		select {
		case <-ctx.Done():
		case <-time.After(reconnectDelay):
		}
	}
}

// forwardNotifications returns when its connection fails or ctx is cancelled.
func (h *Hub) forwardNotifications(ctx context.Context) (err error) {
	handlers := map[string]func(payload string) error{
		eventChannel:           h.forwardEnvelope,
		database.ChangeChannel: h.scheduleSyncChanged,
		auth.SessionEndChannel: h.disconnectSession,
	}
	connection, err := h.openConnection(ctx)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, connection.Close(context.WithoutCancel(ctx))) }()
	for channel := range handlers {
		if _, err := connection.Exec(ctx, "LISTEN "+channel); err != nil {
			return fmt.Errorf("listen on %s: %w", channel, err)
		}
	}
	// Sockets from before this connection may have missed events or the end of their session.
	// Closing them makes each app authenticate and refetch again.
	h.server.Engine().Close()
	h.isListening.Store(true)

	for {
		notification, err := waitForNotification(ctx, connection)
		if err != nil {
			return err
		}
		if err := handlers[notification.Channel](notification.Payload); err != nil {
			slog.ErrorContext(ctx, "notification has an invalid payload", "channel", notification.Channel, "error", err)
		}
	}
}

func (h *Hub) openConnection(ctx context.Context) (*pgx.Conn, error) {
	config, err := pgx.ParseConfig(h.databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse database URL: %w", err)
	}
	config.RuntimeParams["application_name"] = ListenerApplicationName
	config.ConnectTimeout = pingInterval
	return pgx.ConnectConfig(ctx, config)
}

// waitForNotification pings an idle connection, because a lost peer sends no error.
func waitForNotification(ctx context.Context, connection *pgx.Conn) (*pgconn.Notification, error) {
	for {
		waitCtx, cancelWait := context.WithTimeout(ctx, pingInterval)
		notification, err := connection.WaitForNotification(waitCtx)
		cancelWait()
		if ctx.Err() != nil || !pgconn.Timeout(err) {
			return notification, err
		}
		pingCtx, cancelPing := context.WithTimeout(ctx, pingInterval)
		err = connection.Ping(pingCtx)
		cancelPing()
		if err != nil {
			return nil, fmt.Errorf("ping idle connection: %w", err)
		}
	}
}

func (h *Hub) forwardEnvelope(payload string) error {
	var received envelope
	if err := json.Unmarshal([]byte(payload), &received); err != nil {
		return err
	}
	var rooms []socket.Room
	if received.IsClubWide {
		rooms = append(rooms, formatClubRoom(received.ClubID))
	}
	for _, userID := range received.UserIDs {
		rooms = append(rooms, formatUserRoom(received.ClubID, userID))
	}
	h.emitEvent(received.Event, received.Payload, rooms...)
	return nil
}

func (h *Hub) scheduleSyncChanged(payload string) error {
	clubID, err := uuid.Parse(payload)
	if err != nil {
		return err
	}
	if _, isScheduled := h.changedClubIDs.LoadOrStore(clubID, true); !isScheduled {
		time.AfterFunc(syncChangedDelay, func() {
			h.changedClubIDs.Delete(clubID)
			h.emitEvent(SyncChanged, Payload{}, formatClubRoom(clubID))
		})
	}
	return nil
}

func (h *Hub) disconnectSession(payload string) error {
	sessionID, err := uuid.Parse(payload)
	if err != nil {
		return err
	}
	h.server.In(formatSessionRoom(sessionID)).DisconnectSockets(true)
	return nil
}
