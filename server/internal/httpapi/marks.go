package httpapi

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/marks"
	"splitline/server/internal/model"
	"splitline/server/internal/paging"
)

func (s *Server) ListDisciplines(ctx context.Context, request api.ListDisciplinesRequestObject) (api.ListDisciplinesResponseObject, error) {
	return runAsViewer(ctx, s, func(tx *gorm.DB, _ access.Viewer) (api.ListDisciplinesResponseObject, error) {
		page, err := paging.ListByID(tx, request.Params.Cursor, model.Discipline.GetID)
		return api.ListDisciplines200JSONResponse{Items: model.ConvertRows(page.Rows, model.Discipline.ToAPI), NextCursor: page.NextCursor}, err
	})
}

func (s *Server) CreateDiscipline(ctx context.Context, request api.CreateDisciplineRequestObject) (api.CreateDisciplineResponseObject, error) {
	return writeAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.CreateDisciplineResponseObject, error) {
		discipline, err := marks.CreateDiscipline(tx, viewer, *request.Body)
		return api.CreateDiscipline201JSONResponse(discipline.ToAPI()), err
	})
}

func (s *Server) ListMarks(ctx context.Context, request api.ListMarksRequestObject) (api.ListMarksResponseObject, error) {
	return runAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.ListMarksResponseObject, error) {
		page, err := marks.List(tx, viewer, request.Params)
		return api.ListMarks200JSONResponse{Items: model.ConvertRows(page.Rows, model.Mark.ToAPI), NextCursor: page.NextCursor}, err
	})
}

func (s *Server) GetMark(ctx context.Context, request api.GetMarkRequestObject) (api.GetMarkResponseObject, error) {
	return runAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.GetMarkResponseObject, error) {
		mark, err := marks.GetByID(tx, viewer, request.ID)
		return api.GetMark200JSONResponse(mark.ToAPI()), err
	})
}

func (s *Server) CreateMark(ctx context.Context, request api.CreateMarkRequestObject) (api.CreateMarkResponseObject, error) {
	request.Body.ID = cmp.Or(request.Body.ID, new(uuid.New()))
	rows, err := insertRecord(ctx, s, api.WritableTableMarks, request.Body)
	if err != nil {
		return nil, err
	}
	return api.CreateMark201JSONResponse(getWrittenMark(rows, *request.Body.ID)), nil
}

func (s *Server) UpdateMark(ctx context.Context, request api.UpdateMarkRequestObject) (api.UpdateMarkResponseObject, error) {
	request.Body.ID = &request.ID
	rows, err := updateRecord[model.Mark](ctx, s, api.WritableTableMarks, request.ID, request.Body)
	if err != nil {
		return nil, err
	}
	return api.UpdateMark200JSONResponse(getWrittenMark(rows, request.ID)), nil
}

func (s *Server) DeleteMark(ctx context.Context, request api.DeleteMarkRequestObject) (api.DeleteMarkResponseObject, error) {
	return api.DeleteMark204Response{}, deleteRecord[model.Mark](ctx, s, api.WritableTableMarks, request.ID)
}

// getWrittenMark selects markID from rows, which also hold the marks whose PR flag changed.
func getWrittenMark(rows api.SyncRows, markID uuid.UUID) api.Mark {
	return rows.Marks[slices.IndexFunc(rows.Marks, func(mark api.Mark) bool { return mark.ID == markID })]
}
