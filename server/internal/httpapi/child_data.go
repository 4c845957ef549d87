package httpapi

import (
	"context"

	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/privacy"
)

func (s *Server) GetChildData(ctx context.Context, request api.GetChildDataRequestObject) (api.GetChildDataResponseObject, error) {
	return runAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.GetChildDataResponseObject, error) {
		data, err := privacy.GetChildData(tx, viewer, request.ID)
		return api.GetChildData200JSONResponse(data), err
	})
}

func (s *Server) DeleteChildData(ctx context.Context, request api.DeleteChildDataRequestObject) (api.DeleteChildDataResponseObject, error) {
	return writeAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.DeleteChildDataResponseObject, error) {
		receipt, err := s.Privacy.DeleteChildData(tx, viewer, request.ID, *request.Body)
		return api.DeleteChildData200JSONResponse(receipt), err
	})
}

func (s *Server) ListDeletionReceipts(ctx context.Context, _ api.ListDeletionReceiptsRequestObject) (api.ListDeletionReceiptsResponseObject, error) {
	return runAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.ListDeletionReceiptsResponseObject, error) {
		receipts, err := privacy.ListReceipts(tx, viewer)
		return api.ListDeletionReceipts200JSONResponse{Items: receipts}, err
	})
}
