// Package datasync implements the sync protocol of docs/sync.md. Every write of an event,
// attendance row, mark, note or stopwatch session goes through its Writer.
package datasync

import (
	"cmp"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/segmentio/encoding/json"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/apperror"
	"splitline/server/internal/validate"
)

const maxChangeCount = 1000

// Writer applies changes on behalf of Viewer. Tx must hold the club's change counter.
type Writer struct {
	Tx     *gorm.DB
	Viewer access.Viewer
	Now    time.Time
}

// Outcome is the stored state of each row that an accepted change named, and of each other mark
// whose PR flag changed.
type Outcome struct {
	Rows       api.SyncRows
	Tombstones []api.Tombstone
}

// Result is the result of one pushed change. Err is nil for an applied, replayed or superseded
// change, and an *apperror.Error for a rejected one.
type Result struct {
	ClientID string
	Err      error
}

// ServerChange is a change that is timed by the server, so it is later than the row it replaces.
type ServerChange struct {
	Table api.WritableTable
	Op    api.ChangeOperation
	// Input is the table's input type, such as api.MarkInput.
	Input any
}

// change is one item of a batch. A rejected change has err set and is skipped from then on.
type change struct {
	api.SyncChange
	isServerTimed bool
	err           error
}

// Push applies a phone's batch and returns one Result per item. A rejected item does not affect
// the others.
func (w Writer) Push(items []json.RawMessage) ([]Result, Outcome, error) {
	if items == nil {
		return nil, Outcome{}, apperror.New(apperror.Invalid, "invalid_request", "the body is not a JSON array of changes")
	}
	if len(items) > maxChangeCount {
		return nil, Outcome{}, apperror.New(apperror.TooLarge, "too_many_changes", "the batch has %d changes, expected at most %d", len(items), maxChangeCount)
	}
	changes, results := make([]*change, len(items)), make([]Result, len(items))
	for index, item := range items {
		changes[index], results[index].ClientID = decodeChange(item)
	}
	outcome, err := w.applyChanges(changes)
	for index, change := range changes {
		results[index].Err = change.err
	}
	return results, outcome, err
}

// Write applies any number of serverChanges. If one is rejected it returns that error, and the
// caller's transaction must roll back.
func (w Writer) Write(serverChanges ...ServerChange) (Outcome, error) {
	changes := make([]*change, len(serverChanges))
	for index, serverChange := range serverChanges {
		payload, err := json.Marshal(serverChange.Input)
		if err != nil {
			return Outcome{}, fmt.Errorf("encode %T: %w", serverChange.Input, err)
		}
		changes[index] = &change{
			SyncChange:    api.SyncChange{ClientID: uuid.New(), Table: serverChange.Table, Op: serverChange.Op, Payload: payload},
			isServerTimed: true,
		}
	}
	outcome, err := w.applyChanges(changes)
	for _, change := range changes {
		err = cmp.Or(err, change.err)
	}
	return outcome, err
}

// decodeChange also returns the clientId as it was sent, which identifies even a malformed item.
func decodeChange(item json.RawMessage) (*change, string) {
	var envelope struct {
		ClientID  string              `json:"clientId"`
		Table     api.WritableTable   `json:"table"`
		Op        api.ChangeOperation `json:"op"`
		Payload   json.RawMessage     `json:"payload"`
		ChangedAt string              `json:"changedAt"`
	}
	decodeErr := json.Unmarshal(item, &envelope)
	clientID, clientIDErr := uuid.Parse(envelope.ClientID)
	changedAt, changedAtErr := time.Parse(time.RFC3339, envelope.ChangedAt)
	if cmp.Or(decodeErr, clientIDErr, changedAtErr) != nil {
		err := apperror.New(apperror.Invalid, "invalid_change", "a change is an object with a UUID clientId and an RFC 3339 changedAt")
		return &change{err: err}, envelope.ClientID
	}
	return &change{
		SyncChange: api.SyncChange{ClientID: clientID, Table: envelope.Table, Op: envelope.Op, Payload: envelope.Payload, ChangedAt: changedAt},
		err: cmp.Or(
			validate.CheckID("clientId", clientID),
			validate.CheckEnum("table", envelope.Table),
			validate.CheckEnum("op", envelope.Op),
			validate.CheckTime("changedAt", &changedAt),
		),
	}, envelope.ClientID
}
