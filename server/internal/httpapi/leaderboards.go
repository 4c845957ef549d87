package httpapi

import (
	"context"

	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/leaderboard"
)

func (s *Server) GetLeaderboard(ctx context.Context, request api.GetLeaderboardRequestObject) (api.GetLeaderboardResponseObject, error) {
	return runAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.GetLeaderboardResponseObject, error) {
		board, err := leaderboard.Compute(tx, viewer, request.Kind, request.Params.SeasonID, s.Now())
		return api.GetLeaderboard200JSONResponse(board), err
	})
}
