package httpapi

import (
	"context"

	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/film"
)

func (s *Server) GetCapacity(ctx context.Context, _ api.GetCapacityRequestObject) (api.GetCapacityResponseObject, error) {
	return runAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.GetCapacityResponseObject, error) {
		capacity, err := film.GetCapacity(tx, viewer)
		return api.GetCapacity200JSONResponse(capacity), err
	})
}

func (s *Server) ListRenderJobs(ctx context.Context, request api.ListRenderJobsRequestObject) (api.ListRenderJobsResponseObject, error) {
	return runAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.ListRenderJobsResponseObject, error) {
		renderJobs, err := film.ListRenderJobs(tx, viewer, request.Params.Cursor)
		return api.ListRenderJobs200JSONResponse(renderJobs), err
	})
}

func (s *Server) CreateRenderJob(ctx context.Context, request api.CreateRenderJobRequestObject) (api.CreateRenderJobResponseObject, error) {
	return runAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.CreateRenderJobResponseObject, error) {
		job, err := film.CreateRenderJob(tx, viewer, *request.Body, s.Now())
		return api.CreateRenderJob201JSONResponse(job), err
	})
}

func (s *Server) GetRenderJob(ctx context.Context, request api.GetRenderJobRequestObject) (api.GetRenderJobResponseObject, error) {
	return runAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.GetRenderJobResponseObject, error) {
		job, err := film.GetRenderJob(tx, viewer, request.ID)
		return api.GetRenderJob200JSONResponse(job), err
	})
}

func (s *Server) DeleteRenderJob(ctx context.Context, request api.DeleteRenderJobRequestObject) (api.DeleteRenderJobResponseObject, error) {
	return api.DeleteRenderJob204Response{}, execAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) error {
		return film.DeleteRenderJob(tx, viewer, request.ID)
	})
}

func (s *Server) RetryRenderJob(ctx context.Context, request api.RetryRenderJobRequestObject) (api.RetryRenderJobResponseObject, error) {
	return runAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.RetryRenderJobResponseObject, error) {
		job, err := film.RetryRenderJob(tx, viewer, request.ID, s.Now())
		return api.RetryRenderJob200JSONResponse(job), err
	})
}
