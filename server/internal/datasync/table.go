package datasync

import (
	"time"

	"github.com/google/uuid"
	"github.com/segmentio/encoding/json"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/apperror"
	"splitline/server/internal/model"
	"splitline/server/internal/validate"
)

var errInvalidPayload = apperror.New(apperror.Invalid, "invalid_change", "payload is not an object, or one of its fields has the wrong type")

// record is a row of a table that phones can write.
type record interface {
	GetID() uuid.UUID
	GetVersion() model.Version
}

// table holds the rules of one writable table. The functions after buildRow are optional.
type table[Input any, Row record] struct {
	name     api.WritableTable
	getRowID func(input Input, viewer access.Viewer) uuid.UUID
	// buildRow validates e and returns the row that it asks for, or nil to delete the row.
	buildRow func(e edit[Input, Row]) (*Row, error)
	// listReferences returns the ids of the events, members and disciplines that input names.
	listReferences func(input Input) []uuid.UUID
	// winsConflict replaces the rule that the latest edit wins.
	winsConflict func(e edit[Input, Row]) bool
	// isBulkFill reports whether a delete with input only undoes a bulk fill.
	isBulkFill func(input Input) bool
	// revokesAccess reports whether a member who could read previous may be unable to read current.
	revokesAccess func(previous, current Row) bool
}

// edit is a decoded change and everything that a table's rules need to decide it.
type edit[Input any, Row record] struct {
	*change
	input      Input
	rowID      uuid.UUID
	viewer     access.Viewer
	references references
	state      *rowState[Row]
	version    model.Version
}

// tableResult is what one batch did to one table.
type tableResult[Row record] struct {
	// rows holds each existing row that an accepted change named.
	rows      []Row
	revisions []model.Revision[Row]
}

func (e edit[Input, Row]) isDelete() bool { return e.Op == api.ChangeOperationDelete }

func (e edit[Input, Row]) isLatest() bool { return e.version.IsAfter(e.state.getVersion()) }

// getEntryTime returns inputTime, or the time of the change if the payload omits it.
func (e edit[Input, Row]) getEntryTime(inputTime *time.Time) time.Time {
	if inputTime == nil {
		return e.version.ChangedAt
	}
	return model.NormalizeTime(*inputTime)
}

// applyChanges writes the batch's changes to t. Its query count does not depend on their number.
func (t table[Input, Row]) applyChanges(b *batch) (tableResult[Row], error) {
	states, err := t.decideChanges(b)
	if err != nil {
		return tableResult[Row]{}, err
	}
	return t.saveRowStates(b, states)
}

// decideChanges applies the batch's changes to t in order and in memory, and returns the state of
// each row that an accepted change named.
func (t table[Input, Row]) decideChanges(b *batch) ([]*rowState[Row], error) {
	edits := t.decodeEdits(b)
	var rowIDs, referencedIDs []uuid.UUID
	for _, e := range edits {
		rowIDs = append(rowIDs, e.rowID)
		if t.listReferences != nil {
			referencedIDs = append(referencedIDs, t.listReferences(e.input)...)
		}
	}
	states, err := loadRowStates[Row](b.Tx, t.name, rowIDs)
	if err != nil {
		return nil, err
	}
	references, err := loadReferences(b.Tx, referencedIDs)
	if err != nil {
		return nil, err
	}

	var acceptedStates []*rowState[Row]
	isAccepted := make(map[uuid.UUID]bool, len(edits))
	for _, e := range edits {
		e.state, e.references = states[e.rowID], references
		if !b.appliedClientIDs[e.ClientID] {
			e.version = b.resolveVersion(e.change, e.state.getVersion())
			if e.err = t.applyEdit(e); e.err != nil {
				continue
			}
			b.appliedClientIDs[e.ClientID] = true
		}
		if !isAccepted[e.rowID] {
			isAccepted[e.rowID] = true
			acceptedStates = append(acceptedStates, e.state)
		}
	}
	return acceptedStates, nil
}

func (t table[Input, Row]) decodeEdits(b *batch) []edit[Input, Row] {
	var edits []edit[Input, Row]
	for _, change := range b.changes {
		if change.Table != t.name {
			continue
		}
		e := edit[Input, Row]{change: change, viewer: b.Viewer}
		if err := json.Unmarshal(change.Payload, &e.input); err != nil {
			change.err = errInvalidPayload
			continue
		}
		e.rowID = t.getRowID(e.input, b.Viewer)
		if change.err = validate.CheckID("id", e.rowID); change.err == nil {
			edits = append(edits, e)
		}
	}
	return edits
}

// applyEdit updates e.state if e is valid and wins its conflict. Losing is not an error.
func (t table[Input, Row]) applyEdit(e edit[Input, Row]) error {
	row, err := t.buildRow(e)
	if err != nil {
		return err
	}
	isWinner := e.isLatest()
	if t.winsConflict != nil {
		isWinner = t.winsConflict(e)
	}
	if !isWinner {
		return nil
	}
	e.state.Current, e.state.isChanged = row, true
	if row == nil {
		e.state.tombstone.Version = e.version
		e.state.tombstone.IsBulkFill = t.isBulkFill != nil && t.isBulkFill(e.input)
	}
	return nil
}

// getOptionalID returns uuid.Nil for a missing id.
func getOptionalID(id *uuid.UUID) uuid.UUID {
	if id == nil {
		return uuid.Nil
	}
	return *id
}
