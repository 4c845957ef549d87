package httpapi

import (
	"context"

	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/model"
	"splitline/server/internal/signups"
)

func (s *Server) ListUpcomingSignupSlots(ctx context.Context, request api.ListUpcomingSignupSlotsRequestObject) (api.ListUpcomingSignupSlotsResponseObject, error) {
	return runAsViewer(ctx, s, func(tx *gorm.DB, _ access.Viewer) (api.ListUpcomingSignupSlotsResponseObject, error) {
		page, err := signups.ListUpcoming(tx, request.Params.Cursor, s.Now())
		return api.ListUpcomingSignupSlots200JSONResponse{Items: model.ConvertRows(page.Rows, model.SignupSlot.ToAPI), NextCursor: page.NextCursor}, err
	})
}

func (s *Server) ListEventSignupSlots(ctx context.Context, request api.ListEventSignupSlotsRequestObject) (api.ListEventSignupSlotsResponseObject, error) {
	return runAsViewer(ctx, s, func(tx *gorm.DB, _ access.Viewer) (api.ListEventSignupSlotsResponseObject, error) {
		slots, err := signups.ListForEvent(tx, request.ID)
		return api.ListEventSignupSlots200JSONResponse{Items: model.ConvertRows(slots, model.SignupSlot.ToAPI)}, err
	})
}

func (s *Server) EditEventSignupSlots(ctx context.Context, request api.EditEventSignupSlotsRequestObject) (api.EditEventSignupSlotsResponseObject, error) {
	return runAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.EditEventSignupSlotsResponseObject, error) {
		slots, err := signups.EditSlots(tx, viewer, request.ID, *request.Body)
		return api.EditEventSignupSlots200JSONResponse{Items: model.ConvertRows(slots, model.SignupSlot.ToAPI)}, err
	})
}

func (s *Server) ClaimSignupSlot(ctx context.Context, request api.ClaimSignupSlotRequestObject) (api.ClaimSignupSlotResponseObject, error) {
	return runAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.ClaimSignupSlotResponseObject, error) {
		slot, err := signups.Claim(tx, viewer, request.ID, request.UserID, s.Now())
		return api.ClaimSignupSlot200JSONResponse(slot.ToAPI()), err
	})
}

func (s *Server) ReleaseSignupSlot(ctx context.Context, request api.ReleaseSignupSlotRequestObject) (api.ReleaseSignupSlotResponseObject, error) {
	return runAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.ReleaseSignupSlotResponseObject, error) {
		slot, err := signups.Release(tx, viewer, request.ID, request.UserID)
		return api.ReleaseSignupSlot200JSONResponse(slot.ToAPI()), err
	})
}
