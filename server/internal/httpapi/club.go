package httpapi

import (
	"context"

	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/club"
	"splitline/server/internal/model"
)

func (s *Server) UpdateClub(ctx context.Context, request api.UpdateClubRequestObject) (api.UpdateClubResponseObject, error) {
	return writeAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.UpdateClubResponseObject, error) {
		updatedClub, err := club.Update(tx, viewer, *request.Body)
		return api.UpdateClub200JSONResponse(updatedClub.ToAPI()), err
	})
}

func (s *Server) ListSeasons(ctx context.Context, _ api.ListSeasonsRequestObject) (api.ListSeasonsResponseObject, error) {
	return runAsViewer(ctx, s, func(tx *gorm.DB, _ access.Viewer) (api.ListSeasonsResponseObject, error) {
		seasons, err := club.ListSeasons(tx)
		return api.ListSeasons200JSONResponse{Items: model.ConvertRows(seasons, model.Season.ToAPI)}, err
	})
}

func (s *Server) StartSeason(ctx context.Context, request api.StartSeasonRequestObject) (api.StartSeasonResponseObject, error) {
	return writeAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.StartSeasonResponseObject, error) {
		season, err := club.StartSeason(tx, viewer, *request.Body)
		return api.StartSeason201JSONResponse(season.ToAPI()), err
	})
}

func (s *Server) UpdateSeason(ctx context.Context, request api.UpdateSeasonRequestObject) (api.UpdateSeasonResponseObject, error) {
	return writeAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.UpdateSeasonResponseObject, error) {
		season, err := club.UpdateSeason(tx, viewer, request.ID, *request.Body)
		return api.UpdateSeason200JSONResponse(season.ToAPI()), err
	})
}

func (s *Server) ListVisibilityRules(ctx context.Context, _ api.ListVisibilityRulesRequestObject) (api.ListVisibilityRulesResponseObject, error) {
	return runAsViewer(ctx, s, func(tx *gorm.DB, _ access.Viewer) (api.ListVisibilityRulesResponseObject, error) {
		rules, err := club.ListVisibilityRules(tx)
		return api.ListVisibilityRules200JSONResponse{Items: model.ConvertRows(rules, model.VisibilityRule.ToAPI)}, err
	})
}

func (s *Server) SetVisibility(ctx context.Context, request api.SetVisibilityRequestObject) (api.SetVisibilityResponseObject, error) {
	return writeAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.SetVisibilityResponseObject, error) {
		rule, err := club.SetVisibility(tx, viewer, *request.Body)
		return api.SetVisibility200JSONResponse(rule.ToAPI()), err
	})
}
