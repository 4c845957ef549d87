package httpapi

import (
	"cmp"
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/model"
	"splitline/server/internal/practice"
)

func (s *Server) ListAttendance(ctx context.Context, request api.ListAttendanceRequestObject) (api.ListAttendanceResponseObject, error) {
	return runAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.ListAttendanceResponseObject, error) {
		page, err := practice.ListAttendance(tx, viewer, request.Params)
		return api.ListAttendance200JSONResponse{Items: model.ConvertRows(page.Rows, model.Attendance.ToAPI), NextCursor: page.NextCursor}, err
	})
}

func (s *Server) SaveAttendance(ctx context.Context, request api.SaveAttendanceRequestObject) (api.SaveAttendanceResponseObject, error) {
	rows, err := insertRecord(ctx, s, api.WritableTableAttendance, request.Body)
	if err != nil {
		return nil, err
	}
	return api.SaveAttendance201JSONResponse(rows.Attendance[0]), nil
}

func (s *Server) DeleteAttendance(ctx context.Context, request api.DeleteAttendanceRequestObject) (api.DeleteAttendanceResponseObject, error) {
	return api.DeleteAttendance204Response{}, deleteRecord[model.Attendance](ctx, s, api.WritableTableAttendance, request.ID)
}

func (s *Server) ListNotes(ctx context.Context, request api.ListNotesRequestObject) (api.ListNotesResponseObject, error) {
	return runAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.ListNotesResponseObject, error) {
		page, err := practice.ListNotes(tx, viewer, request.Params)
		return api.ListNotes200JSONResponse{Items: model.ConvertRows(page.Rows, model.PracticeNote.ToAPI), NextCursor: page.NextCursor}, err
	})
}

func (s *Server) SaveNote(ctx context.Context, request api.SaveNoteRequestObject) (api.SaveNoteResponseObject, error) {
	rows, err := insertRecord(ctx, s, api.WritableTableNotes, request.Body)
	if err != nil {
		return nil, err
	}
	return api.SaveNote201JSONResponse(rows.Notes[0]), nil
}

func (s *Server) DeleteNote(ctx context.Context, request api.DeleteNoteRequestObject) (api.DeleteNoteResponseObject, error) {
	return api.DeleteNote204Response{}, deleteRecord[model.PracticeNote](ctx, s, api.WritableTableNotes, request.ID)
}

func (s *Server) ListStopwatchSessions(ctx context.Context, request api.ListStopwatchSessionsRequestObject) (api.ListStopwatchSessionsResponseObject, error) {
	return runAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.ListStopwatchSessionsResponseObject, error) {
		page, err := practice.ListStopwatchSessions(tx, viewer, request.Params)
		return api.ListStopwatchSessions200JSONResponse{Items: model.ConvertRows(page.Rows, viewer.RedactStopwatchSession), NextCursor: page.NextCursor}, err
	})
}

func (s *Server) GetStopwatchSession(ctx context.Context, request api.GetStopwatchSessionRequestObject) (api.GetStopwatchSessionResponseObject, error) {
	return runAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.GetStopwatchSessionResponseObject, error) {
		session, err := practice.GetStopwatchSession(tx, viewer, request.ID)
		return api.GetStopwatchSession200JSONResponse(session), err
	})
}

func (s *Server) CreateStopwatchSession(ctx context.Context, request api.CreateStopwatchSessionRequestObject) (api.CreateStopwatchSessionResponseObject, error) {
	request.Body.ID = cmp.Or(request.Body.ID, new(uuid.New()))
	rows, err := insertRecord(ctx, s, api.WritableTableStopwatchSessions, request.Body)
	if err != nil {
		return nil, err
	}
	return api.CreateStopwatchSession201JSONResponse(rows.StopwatchSessions[0]), nil
}

func (s *Server) UpdateStopwatchSession(ctx context.Context, request api.UpdateStopwatchSessionRequestObject) (api.UpdateStopwatchSessionResponseObject, error) {
	request.Body.ID = &request.ID
	rows, err := updateRecord[model.StopwatchSession](ctx, s, api.WritableTableStopwatchSessions, request.ID, request.Body)
	if err != nil {
		return nil, err
	}
	return api.UpdateStopwatchSession200JSONResponse(rows.StopwatchSessions[0]), nil
}

func (s *Server) DeleteStopwatchSession(ctx context.Context, request api.DeleteStopwatchSessionRequestObject) (api.DeleteStopwatchSessionResponseObject, error) {
	return api.DeleteStopwatchSession204Response{}, deleteRecord[model.StopwatchSession](ctx, s, api.WritableTableStopwatchSessions, request.ID)
}
