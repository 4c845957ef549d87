package httpapi

import (
	"cmp"
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/model"
	"splitline/server/internal/paging"
)

func (s *Server) ListEvents(ctx context.Context, request api.ListEventsRequestObject) (api.ListEventsResponseObject, error) {
	return runAsViewer(ctx, s, func(tx *gorm.DB, _ access.Viewer) (api.ListEventsResponseObject, error) {
		page, err := paging.ListByID(tx, request.Params.Cursor, model.Event.GetID)
		return api.ListEvents200JSONResponse{Items: model.ConvertRows(page.Rows, model.Event.ToAPI), NextCursor: page.NextCursor}, err
	})
}

func (s *Server) GetEvent(ctx context.Context, request api.GetEventRequestObject) (api.GetEventResponseObject, error) {
	return runAsViewer(ctx, s, func(tx *gorm.DB, _ access.Viewer) (api.GetEventResponseObject, error) {
		event, err := access.GetByID[model.Event](tx, request.ID)
		return api.GetEvent200JSONResponse(event.ToAPI()), err
	})
}

func (s *Server) CreateEvent(ctx context.Context, request api.CreateEventRequestObject) (api.CreateEventResponseObject, error) {
	request.Body.ID = cmp.Or(request.Body.ID, new(uuid.New()))
	rows, err := insertRecord(ctx, s, api.WritableTableEvents, request.Body)
	if err != nil {
		return nil, err
	}
	return api.CreateEvent201JSONResponse(rows.Events[0]), nil
}

func (s *Server) UpdateEvent(ctx context.Context, request api.UpdateEventRequestObject) (api.UpdateEventResponseObject, error) {
	request.Body.ID = &request.ID
	rows, err := updateRecord[model.Event](ctx, s, api.WritableTableEvents, request.ID, request.Body)
	if err != nil {
		return nil, err
	}
	return api.UpdateEvent200JSONResponse(rows.Events[0]), nil
}

func (s *Server) DeleteEvent(ctx context.Context, request api.DeleteEventRequestObject) (api.DeleteEventResponseObject, error) {
	return api.DeleteEvent204Response{}, deleteRecord[model.Event](ctx, s, api.WritableTableEvents, request.ID)
}
