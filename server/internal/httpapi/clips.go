package httpapi

import (
	"context"

	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/film"
)

func (s *Server) ListClips(ctx context.Context, request api.ListClipsRequestObject) (api.ListClipsResponseObject, error) {
	return runAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.ListClipsResponseObject, error) {
		clips, err := film.ListClips(tx, viewer, request.Params.AthleteID, request.Params.Cursor)
		return api.ListClips200JSONResponse(clips), err
	})
}

func (s *Server) CreateClip(ctx context.Context, request api.CreateClipRequestObject) (api.CreateClipResponseObject, error) {
	clip, err := s.Film.CreateClip(ctx, access.ViewerFromContext(ctx), *request.Body)
	return api.CreateClip201JSONResponse(clip), err
}

func (s *Server) GetClip(ctx context.Context, request api.GetClipRequestObject) (api.GetClipResponseObject, error) {
	return runAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.GetClipResponseObject, error) {
		clip, err := film.GetClip(tx, viewer, request.ID)
		return api.GetClip200JSONResponse(clip), err
	})
}

func (s *Server) UpdateClip(ctx context.Context, request api.UpdateClipRequestObject) (api.UpdateClipResponseObject, error) {
	return runAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.UpdateClipResponseObject, error) {
		clip, err := film.UpdateClip(tx, viewer, request.ID, *request.Body)
		return api.UpdateClip200JSONResponse(clip), err
	})
}

func (s *Server) DeleteClip(ctx context.Context, request api.DeleteClipRequestObject) (api.DeleteClipResponseObject, error) {
	return api.DeleteClip204Response{}, execAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) error {
		return film.DeleteClip(tx, viewer, request.ID)
	})
}

func (s *Server) ShareClip(ctx context.Context, request api.ShareClipRequestObject) (api.ShareClipResponseObject, error) {
	return runAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.ShareClipResponseObject, error) {
		clip, err := film.ShareClip(tx, viewer, request.ID, request.AthleteID, s.Now())
		return api.ShareClip200JSONResponse(clip), err
	})
}

func (s *Server) UnshareClip(ctx context.Context, request api.UnshareClipRequestObject) (api.UnshareClipResponseObject, error) {
	return runAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.UnshareClipResponseObject, error) {
		clip, err := film.UnshareClip(tx, viewer, request.ID, request.AthleteID)
		return api.UnshareClip200JSONResponse(clip), err
	})
}

func (s *Server) MarkClipRead(ctx context.Context, request api.MarkClipReadRequestObject) (api.MarkClipReadResponseObject, error) {
	return api.MarkClipRead204Response{}, execAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) error {
		return film.MarkClipRead(tx, viewer, request.ID, request.AthleteID, s.Now())
	})
}

func (s *Server) ListSharedClips(ctx context.Context, request api.ListSharedClipsRequestObject) (api.ListSharedClipsResponseObject, error) {
	return runAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.ListSharedClipsResponseObject, error) {
		sharedClips, err := film.ListSharedClips(tx, viewer, request.Params.Cursor)
		return api.ListSharedClips200JSONResponse(sharedClips), err
	})
}

func (s *Server) CreateAnnotation(ctx context.Context, request api.CreateAnnotationRequestObject) (api.CreateAnnotationResponseObject, error) {
	return api.CreateAnnotation204Response{}, execAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) error {
		return film.CreateAnnotation(tx, viewer, request.ID, *request.Body, s.Now())
	})
}

func (s *Server) DeleteAnnotation(ctx context.Context, request api.DeleteAnnotationRequestObject) (api.DeleteAnnotationResponseObject, error) {
	return api.DeleteAnnotation204Response{}, execAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) error {
		return film.DeleteAnnotation(tx, viewer, request.ID, request.AnnotationID)
	})
}
