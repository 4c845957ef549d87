package httpapi

import (
	"context"

	"splitline/server/api"
	"splitline/server/internal/apperror"
	"splitline/server/internal/database"
)

func (s *Server) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200JSONResponse{Status: "ok"}, nil
}

func (s *Server) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	if err := database.Ping(ctx, s.DB); err != nil {
		return nil, apperror.New(apperror.Unavailable, "database_unavailable", "PostgreSQL is unreachable")
	}
	return api.GetReadiness200JSONResponse{Status: "ok"}, nil
}
