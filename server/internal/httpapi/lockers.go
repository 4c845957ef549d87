package httpapi

import (
	"context"

	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/messaging"
)

func (s *Server) ListLockers(ctx context.Context, _ api.ListLockersRequestObject) (api.ListLockersResponseObject, error) {
	return runAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.ListLockersResponseObject, error) {
		lockers, err := messaging.ListLockers(tx, viewer)
		return api.ListLockers200JSONResponse{Items: lockers}, err
	})
}

func (s *Server) ListLockerMessages(ctx context.Context, request api.ListLockerMessagesRequestObject) (api.ListLockerMessagesResponseObject, error) {
	return runAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.ListLockerMessagesResponseObject, error) {
		page, err := messaging.ListLockerMessages(tx, viewer, request.AthleteID, request.Params.Cursor, s.Now())
		return api.ListLockerMessages200JSONResponse(page), err
	})
}

func (s *Server) GetLockerMessage(ctx context.Context, request api.GetLockerMessageRequestObject) (api.GetLockerMessageResponseObject, error) {
	return runAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.GetLockerMessageResponseObject, error) {
		message, err := messaging.GetLockerMessage(tx, viewer, request.AthleteID, request.ID, s.Now())
		return api.GetLockerMessage200JSONResponse(message), err
	})
}

func (s *Server) MarkMessageRead(ctx context.Context, request api.MarkMessageReadRequestObject) (api.MarkMessageReadResponseObject, error) {
	return runAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.MarkMessageReadResponseObject, error) {
		return api.MarkMessageRead204Response{}, messaging.MarkRead(tx, viewer, request.ID, request.AthleteID, s.Now())
	})
}

func (s *Server) CastVote(ctx context.Context, request api.CastVoteRequestObject) (api.CastVoteResponseObject, error) {
	return runAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.CastVoteResponseObject, error) {
		return api.CastVote204Response{}, messaging.CastVote(tx, viewer, request.ID, request.AthleteID, request.Body.OptionIndex, s.Now)
	})
}
