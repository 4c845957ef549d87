package datasync

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/database"
	"splitline/server/internal/model"
	"splitline/server/internal/notify"
)

// maxClockSkew is how far a changedAt may be ahead of the server's clock.
const maxClockSkew = time.Minute

// batch is the state that the tables of one write share.
type batch struct {
	Writer
	changes []*change
	// appliedClientIDs holds the accepted clientIds, from earlier batches and from this one.
	appliedClientIDs map[uuid.UUID]bool
	// recordedClientIDs holds the clientIds of this batch that are in applied_changes.
	recordedClientIDs []uuid.UUID
	tombstones        []api.Tombstone
}

// applyChanges writes events first, so that the other tables can refer to an event of the batch.
func (w Writer) applyChanges(changes []*change) (Outcome, error) {
	b, err := w.startBatch(changes)
	if err != nil {
		return Outcome{}, err
	}
	eventResult, err := eventTable.applyChanges(b)
	if err != nil {
		return Outcome{}, err
	}
	attendanceResult, err := attendanceTable.applyChanges(b)
	if err != nil {
		return Outcome{}, err
	}
	markResult, err := applyMarkChanges(b, eventResult.revisions)
	if err != nil {
		return Outcome{}, err
	}
	noteResult, err := noteTable.applyChanges(b)
	if err != nil {
		return Outcome{}, err
	}
	sessionResult, err := stopwatchSessionTable.applyChanges(b)
	if err != nil {
		return Outcome{}, err
	}
	if err := notify.QueueEventChanges(w.Tx, w.Viewer.UserID, eventResult.revisions, w.Now); err != nil {
		return Outcome{}, err
	}
	if err := notify.QueueResults(w.Tx, markResult.revisions, w.Now); err != nil {
		return Outcome{}, err
	}
	if err := b.deleteRejectedClientIDs(); err != nil {
		return Outcome{}, err
	}
	return Outcome{Tombstones: b.tombstones, Rows: api.SyncRows{
		Events:            model.ConvertRows(eventResult.rows, model.Event.ToAPI),
		Attendance:        model.ConvertRows(attendanceResult.rows, model.Attendance.ToAPI),
		Marks:             model.ConvertRows(markResult.rows, model.Mark.ToAPI),
		Notes:             model.ConvertRows(noteResult.rows, model.PracticeNote.ToAPI),
		StopwatchSessions: model.ConvertRows(sessionResult.rows, model.StopwatchSession.ToAPI),
	}}, nil
}

// startBatch finds the replays and leaves out the changes to tables that the viewer may not write.
// Such a change is rejected, unless it was applied while the viewer still had the permission.
func (w Writer) startBatch(changes []*change) (*batch, error) {
	b := &batch{Writer: w, appliedClientIDs: make(map[uuid.UUID]bool, len(changes)), tombstones: []api.Tombstone{}}
	if err := b.recordClientIDs(listPushedClientIDs(changes)); err != nil {
		return nil, err
	}
	for _, change := range changes {
		if change.err != nil {
			continue
		}
		if w.Viewer.CanWriteTable(change.Table) {
			b.changes = append(b.changes, change)
		} else if !b.appliedClientIDs[change.ClientID] {
			change.err = access.ErrDenied
		}
	}
	return b, nil
}

// recordClientIDs inserts clientIDs into applied_changes. Those that exist already are replays.
func (b *batch) recordClientIDs(clientIDs database.UUIDArray) error {
	if len(clientIDs) == 0 {
		return nil
	}
	var replayedIDs []uuid.UUID
	err := b.Tx.Raw(`
		WITH pushed AS (SELECT unnest(?::uuid[]) AS client_id),
		inserted AS (INSERT INTO applied_changes (client_id) TABLE pushed ON CONFLICT DO NOTHING RETURNING client_id)
		TABLE pushed EXCEPT TABLE inserted`, clientIDs).Scan(&replayedIDs).Error
	if err != nil {
		return fmt.Errorf("record %d clientIds: %w", len(clientIDs), err)
	}
	b.recordedClientIDs = clientIDs
	for _, clientID := range replayedIDs {
		b.appliedClientIDs[clientID] = true
	}
	return nil
}

// deleteRejectedClientIDs lets a phone retry a rejected change with the same clientId.
func (b *batch) deleteRejectedClientIDs() error {
	var rejectedIDs database.UUIDArray
	for _, clientID := range b.recordedClientIDs {
		if !b.appliedClientIDs[clientID] {
			rejectedIDs = append(rejectedIDs, clientID)
		}
	}
	if len(rejectedIDs) == 0 {
		return nil
	}
	if err := b.Tx.Exec("DELETE FROM applied_changes WHERE client_id = ANY(?)", rejectedIDs).Error; err != nil {
		return fmt.Errorf("delete %d rejected clientIds: %w", len(rejectedIDs), err)
	}
	return nil
}

// listPushedClientIDs returns the clientIds of the changes that a phone sent and that are not rejected.
func listPushedClientIDs(changes []*change) database.UUIDArray {
	var clientIDs database.UUIDArray
	for _, change := range changes {
		if change.err == nil && !change.isServerTimed {
			clientIDs = append(clientIDs, change.ClientID)
		}
	}
	return clientIDs
}

// resolveVersion returns the version with which change competes against storedVersion. A time from
// a clock that runs ahead is replaced, because it would otherwise defeat every later edit.
func (b *batch) resolveVersion(change *change, storedVersion model.Version) model.Version {
	changedAt := change.ChangedAt
	if change.isServerTimed || changedAt.After(b.Now.Add(maxClockSkew)) {
		changedAt = storedVersion.ChangedAt.Add(time.Millisecond)
		if b.Now.After(changedAt) {
			changedAt = b.Now
		}
	}
	return model.Version{ChangedAt: model.NormalizeTime(changedAt), ClientID: change.ClientID}
}
