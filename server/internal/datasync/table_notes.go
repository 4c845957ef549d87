package datasync

import (
	"cmp"

	"github.com/google/uuid"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/model"
	"splitline/server/internal/practice"
)

var noteTable = table[api.PracticeNoteInput, model.PracticeNote]{
	name:           api.WritableTableNotes,
	getRowID:       getNoteID,
	buildRow:       buildNote,
	listReferences: func(input api.PracticeNoteInput) []uuid.UUID { return []uuid.UUID{input.EventID} },
}

func getNoteID(input api.PracticeNoteInput, viewer access.Viewer) uuid.UUID {
	if input.EventID == uuid.Nil {
		return getOptionalID(input.ID)
	}
	return model.DeriveEventRecordID(input.EventID, viewer.UserID)
}

func buildNote(e edit[api.PracticeNoteInput, model.PracticeNote]) (*model.PracticeNote, error) {
	namesOtherAuthor := e.input.AuthorID != nil && *e.input.AuthorID != e.viewer.UserID
	hasOtherAuthor := e.state.Current != nil && e.state.Current.AuthorID != e.viewer.UserID
	if namesOtherAuthor || hasOtherAuthor {
		return nil, access.ErrDenied
	}
	if e.isDelete() {
		return nil, nil
	}
	if err := cmp.Or(e.references.checkEvent(e.input.EventID), practice.ValidateNote(e.input)); err != nil {
		return nil, err
	}
	return &model.PracticeNote{ID: e.rowID, EventID: e.input.EventID, AuthorID: e.viewer.UserID, Body: e.input.Body, Version: e.version}, nil
}
