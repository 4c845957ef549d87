package datasync

import (
	"cmp"

	"github.com/google/uuid"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/model"
	"splitline/server/internal/practice"
)

type attendanceEdit = edit[api.AttendanceInput, model.Attendance]

var attendanceTable = table[api.AttendanceInput, model.Attendance]{
	name:           api.WritableTableAttendance,
	getRowID:       getAttendanceID,
	buildRow:       buildAttendance,
	listReferences: func(input api.AttendanceInput) []uuid.UUID { return []uuid.UUID{input.EventID, input.AthleteID} },
	winsConflict:   winsAttendanceConflict,
	isBulkFill:     func(input api.AttendanceInput) bool { return input.IsBulkFill },
}

func getAttendanceID(input api.AttendanceInput, _ access.Viewer) uuid.UUID {
	if input.EventID == uuid.Nil || input.AthleteID == uuid.Nil {
		return getOptionalID(input.ID)
	}
	return model.DeriveEventRecordID(input.EventID, input.AthleteID)
}

func buildAttendance(e attendanceEdit) (*model.Attendance, error) {
	if e.isDelete() {
		return nil, nil
	}
	err := cmp.Or(e.references.checkAthlete(e.input.AthleteID), e.references.checkEvent(e.input.EventID), practice.ValidateAttendance(e.input))
	if err != nil {
		return nil, err
	}
	return &model.Attendance{
		ID:         e.rowID,
		EventID:    e.input.EventID,
		AthleteID:  e.input.AthleteID,
		Status:     e.input.Status,
		IsBulkFill: e.input.IsBulkFill,
		RecordedAt: e.getEntryTime(e.input.RecordedAt),
		Version:    e.version,
	}, nil
}

// winsAttendanceConflict lets a tapped status defeat a bulk fill and the undo of a bulk fill,
// whichever is later.
func winsAttendanceConflict(e attendanceEdit) bool {
	isStoredTap, isStoredBulkFill := false, e.state.tombstone.IsBulkFill
	if stored := e.state.Current; stored != nil {
		isStoredTap, isStoredBulkFill = !stored.IsBulkFill, stored.IsBulkFill
	}
	switch {
	case isStoredTap && e.input.IsBulkFill:
		return false
	case isStoredBulkFill && !e.input.IsBulkFill && !e.isDelete():
		return true
	default:
		return e.isLatest()
	}
}
