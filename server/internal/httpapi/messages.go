package httpapi

import (
	"context"

	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/messaging"
)

func (s *Server) ListMessages(ctx context.Context, request api.ListMessagesRequestObject) (api.ListMessagesResponseObject, error) {
	return runAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.ListMessagesResponseObject, error) {
		page, err := messaging.ListMessages(tx, viewer, request.Params, s.Now())
		return api.ListMessages200JSONResponse(page), err
	})
}

func (s *Server) SendMessage(ctx context.Context, request api.SendMessageRequestObject) (api.SendMessageResponseObject, error) {
	return runAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.SendMessageResponseObject, error) {
		message, err := messaging.SendMessage(tx, viewer, *request.Body, s.Now())
		return api.SendMessage201JSONResponse(message), err
	})
}

func (s *Server) GetMessage(ctx context.Context, request api.GetMessageRequestObject) (api.GetMessageResponseObject, error) {
	return runAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.GetMessageResponseObject, error) {
		detail, err := messaging.GetMessageDetail(tx, viewer, request.ID, s.Now())
		return api.GetMessage200JSONResponse(detail), err
	})
}

func (s *Server) RemindUnreadRecipients(ctx context.Context, request api.RemindUnreadRecipientsRequestObject) (api.RemindUnreadRecipientsResponseObject, error) {
	return runAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.RemindUnreadRecipientsResponseObject, error) {
		remindedCount, err := messaging.RemindUnread(tx, viewer, request.ID, s.Now())
		return api.RemindUnreadRecipients202JSONResponse{RemindedCount: remindedCount}, err
	})
}

func (s *Server) ClosePoll(ctx context.Context, request api.ClosePollRequestObject) (api.ClosePollResponseObject, error) {
	return runAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.ClosePollResponseObject, error) {
		return api.ClosePoll204Response{}, messaging.ClosePoll(tx, viewer, request.ID, s.Now())
	})
}
