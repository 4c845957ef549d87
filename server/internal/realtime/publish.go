// Package realtime tells connected apps over Socket.IO that an item has changed. Events travel
// between processes by NOTIFY, so they are delivered only if their transaction commits.
package realtime

import (
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const (
	eventChannel = "realtime_events"
	// maxUsersPerEnvelope keeps an envelope below NOTIFY's 8,000 bytes: a user id takes 40.
	maxUsersPerEnvelope = 150
)

// Event is the name of a Socket.IO event.
type Event string

// The events that features publish.
const (
	MessageNew    Event = "message:new"
	MessageUpdate Event = "message:update"
	PollVote      Event = "poll:vote"
	ReadReceipt   Event = "read:receipt"
	PostNew       Event = "post:new"
	PostUpdate    Event = "post:update"
	RenderUpdate  Event = "render:update"
	ClipUpdate    Event = "clip:update"
	SignupUpdate  Event = "signup:update"
)

// The events that the Hub emits by itself.
const (
	// Ready follows the handshake once the socket receives events.
	Ready Event = "ready"
	// SyncChanged follows a write to a synced table.
	SyncChanged Event = "sync:changed"
)

// Payload names the changed item, such as {"id": postID}. It carries no content: the app reads
// the item over REST, which checks access.
type Payload map[string]uuid.UUID

// envelope is the payload of one NOTIFY on eventChannel.
type envelope struct {
	ClubID     uuid.UUID   `json:"clubId"`
	IsClubWide bool        `json:"isClubWide"`
	UserIDs    []uuid.UUID `json:"userIds"`
	Event      Event       `json:"event"`
	Payload    Payload     `json:"payload"`
}

// Publish sends event to every socket of userIDs when tx commits.
func Publish(tx *gorm.DB, event Event, payload Payload, userIDs []uuid.UUID) error {
	var envelopes []envelope
	for chunk := range slices.Chunk(userIDs, maxUsersPerEnvelope) {
		envelopes = append(envelopes, envelope{UserIDs: chunk, Event: event, Payload: payload})
	}
	return notifyListeners(tx, envelopes)
}

// PublishToClub is Publish for an item that every member may read.
func PublishToClub(tx *gorm.DB, event Event, payload Payload) error {
	return notifyListeners(tx, []envelope{{IsClubWide: true, Event: event, Payload: payload}})
}

func notifyListeners(tx *gorm.DB, envelopes []envelope) error {
	if len(envelopes) == 0 {
		return nil
	}
	envelopesJSON, err := json.Marshal(envelopes)
	if err == nil {
		err = tx.Exec(`
			SELECT pg_notify(?, (envelope || jsonb_build_object('clubId', current_club_id()))::text)
			FROM jsonb_array_elements(?::jsonb) AS envelope`,
			eventChannel, string(envelopesJSON)).Error
	}
	if err != nil {
		return fmt.Errorf("publish %s: %w", envelopes[0].Event, err)
	}
	return nil
}
