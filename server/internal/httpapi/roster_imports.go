package httpapi

import (
	"context"
	"mime/multipart"

	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/apperror"
	"splitline/server/internal/rosterimport"
)

func (s *Server) PreviewRosterImport(ctx context.Context, request api.PreviewRosterImportRequestObject) (api.PreviewRosterImportResponseObject, error) {
	file, choices, err := readRosterForm(ctx, request.Body)
	if err != nil {
		return nil, err
	}
	return runAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.PreviewRosterImportResponseObject, error) {
		plan, err := s.planRosterImport(tx, viewer, file, choices)
		if err != nil {
			return nil, err
		}
		return api.PreviewRosterImport200JSONResponse(plan.ToPreview()), nil
	})
}

func (s *Server) ApplyRosterImport(ctx context.Context, request api.ApplyRosterImportRequestObject) (api.ApplyRosterImportResponseObject, error) {
	file, choices, err := readRosterForm(ctx, request.Body)
	if err != nil {
		return nil, err
	}
	return writeAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.ApplyRosterImportResponseObject, error) {
		plan, err := s.planRosterImport(tx, viewer, file, choices)
		if err != nil {
			return nil, err
		}
		result, err := plan.Apply(tx)
		return api.ApplyRosterImport200JSONResponse(result), err
	})
}

func (s *Server) planRosterImport(tx *gorm.DB, viewer access.Viewer, file rosterimport.File, choices api.RosterChoices) (*rosterimport.Plan, error) {
	erasedChildren, err := s.Privacy.LoadErasedChildren(tx, viewer.ClubID)
	if err != nil {
		return nil, err
	}
	return rosterimport.NewPlan(tx, viewer, file, choices, erasedChildren, s.Now())
}

// readRosterForm runs before the transaction, so that a slow upload holds no connection or lock.
func readRosterForm(ctx context.Context, body *multipart.Reader) (file rosterimport.File, choices api.RosterChoices, err error) {
	if !access.ViewerFromContext(ctx).IsStaff() {
		return file, choices, access.ErrDenied
	}
	form, err := readImportForm[api.RosterChoices](body, 1)
	if err != nil {
		return file, choices, err
	}
	defaultRole := api.Role(form.defaultRole)
	if defaultRole != "" && !defaultRole.Valid() {
		return file, choices, apperror.NewField("defaultRole", "invalid_value", "defaultRole is not one of admin, coach, athlete and guardian")
	}
	file, err = rosterimport.ReadFile(form.files[0], defaultRole)
	return file, form.choices, err
}
