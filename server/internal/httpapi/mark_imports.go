package httpapi

import (
	"context"
	"mime/multipart"

	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/markimport"
	"splitline/server/internal/resultfile"
)

func (s *Server) PreviewMarkImport(ctx context.Context, request api.PreviewMarkImportRequestObject) (api.PreviewMarkImportResponseObject, error) {
	files, choices, err := readMarkImportForm(ctx, request.Body)
	if err != nil {
		return nil, err
	}
	plan, err := runAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (*markimport.Plan, error) {
		return markimport.NewPlan(tx, viewer, files, choices, s.Now())
	})
	if err != nil {
		return nil, err
	}
	return api.PreviewMarkImport200JSONResponse(plan.ToPreview()), nil
}

func (s *Server) ApplyMarkImport(ctx context.Context, request api.ApplyMarkImportRequestObject) (api.ApplyMarkImportResponseObject, error) {
	files, choices, err := readMarkImportForm(ctx, request.Body)
	if err != nil {
		return nil, err
	}
	return writeAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.ApplyMarkImportResponseObject, error) {
		plan, err := markimport.NewPlan(tx, viewer, files, choices, s.Now())
		if err != nil {
			return nil, err
		}
		totals, err := plan.Apply(s.newRecordWriter(tx, viewer))
		return api.ApplyMarkImport200JSONResponse(totals), err
	})
}

// readMarkImportForm runs before the transaction, so that a slow upload holds no connection or lock.
func readMarkImportForm(ctx context.Context, body *multipart.Reader) ([]resultfile.File, api.MarkImportChoices, error) {
	if viewer := access.ViewerFromContext(ctx); !viewer.IsStaff() || !viewer.CanSee(api.VisibilityResourceMarks) {
		return nil, api.MarkImportChoices{}, access.ErrDenied
	}
	form, err := readImportForm[api.MarkImportChoices](body, markimport.MaxFileCount)
	if err != nil {
		return nil, form.choices, err
	}
	files, err := markimport.ReadFiles(form.files)
	return files, form.choices, err
}
