package httpapi

import (
	"context"

	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/push"
)

func (s *Server) RegisterPushDevice(ctx context.Context, request api.RegisterPushDeviceRequestObject) (api.RegisterPushDeviceResponseObject, error) {
	return runAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.RegisterPushDeviceResponseObject, error) {
		return api.RegisterPushDevice204Response{}, push.RegisterDevice(tx, viewer.SessionID, *request.Body)
	})
}
