package datasync

import (
	"github.com/google/uuid"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/model"
	"splitline/server/internal/schedule"
)

type eventEdit = edit[api.EventInput, model.Event]

var eventTable = table[api.EventInput, model.Event]{
	name:     api.WritableTableEvents,
	getRowID: func(input api.EventInput, _ access.Viewer) uuid.UUID { return getOptionalID(input.ID) },
	buildRow: buildEvent,
	// Offline coaches derive the same id for today's practice. The second insert must not undo
	// the edits that were made after the first.
	winsConflict: func(e eventEdit) bool {
		return e.state.Current == nil || (e.Op != api.ChangeOperationInsert && e.isLatest())
	},
}

// buildEvent turns a delete into a hidden event, so that offline records for it still sync. That
// includes an event that was created and deleted before its first sync.
func buildEvent(e eventEdit) (*model.Event, error) {
	if e.isDelete() && e.state.Current != nil {
		event := *e.state.Current
		event.IsHidden, event.Version = true, e.version
		return &event, nil
	}
	event, err := schedule.NewEvent(e.input)
	if err != nil {
		return nil, err
	}
	event.ID, event.IsHidden, event.Version = e.rowID, event.IsHidden || e.isDelete(), e.version
	return &event, nil
}
