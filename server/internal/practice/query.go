package practice

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/model"
	"splitline/server/internal/paging"
)

// ListAttendance returns one page of the attendance rows that viewer may read and that match params.
func ListAttendance(tx *gorm.DB, viewer access.Viewer, params api.ListAttendanceParams) (paging.Page[model.Attendance], error) {
	if err := access.CheckRecordFilters(tx, viewer, api.VisibilityResourceAttendance, params.AthleteID, params.EventID); err != nil {
		return paging.Page[model.Attendance]{}, err
	}
	query := tx.Scopes(
		access.FilterAthleteRecords(viewer, api.VisibilityResourceAttendance),
		paging.FilterByID("athlete_id", params.AthleteID),
		paging.FilterByID("event_id", params.EventID),
	)
	return paging.ListByID(query, params.Cursor, model.Attendance.GetID)
}

// ListNotes returns one page of the notes that match params. Only staff may read notes.
func ListNotes(tx *gorm.DB, viewer access.Viewer, params api.ListNotesParams) (paging.Page[model.PracticeNote], error) {
	if !viewer.IsStaff() {
		return paging.Page[model.PracticeNote]{}, access.ErrDenied
	}
	if err := access.CheckOptionalID[model.Event](tx, params.EventID); err != nil {
		return paging.Page[model.PracticeNote]{}, err
	}
	return paging.ListByID(tx.Scopes(paging.FilterByID("event_id", params.EventID)), params.Cursor, model.PracticeNote.GetID)
}

// ListStopwatchSessions returns one page of the sessions that viewer may read and that match
// params. The rows still hold every lap.
func ListStopwatchSessions(tx *gorm.DB, viewer access.Viewer, params api.ListStopwatchSessionsParams) (paging.Page[model.StopwatchSession], error) {
	if err := access.CheckRecordFilters(tx, viewer, api.VisibilityResourceMarks, nil, params.EventID); err != nil {
		return paging.Page[model.StopwatchSession]{}, err
	}
	query := tx.Scopes(access.FilterStopwatchSessions(viewer), paging.FilterByID("event_id", params.EventID))
	return paging.ListByID(query, params.Cursor, model.StopwatchSession.GetID)
}

// GetStopwatchSession returns the session with the laps that viewer may read, or access.ErrDenied.
func GetStopwatchSession(tx *gorm.DB, viewer access.Viewer, sessionID uuid.UUID) (api.StopwatchSession, error) {
	session, err := access.GetByID[model.StopwatchSession](tx.Scopes(access.FilterStopwatchSessions(viewer)), sessionID)
	return viewer.RedactStopwatchSession(session), err
}
