package httpapi

import (
	"context"

	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/auth"
)

func (s *Server) LogIn(ctx context.Context, request api.LogInRequestObject) (api.LogInResponseObject, error) {
	sessions, err := s.Auth.LogIn(ctx, *request.Body)
	return api.LogIn200JSONResponse{Sessions: sessions}, err
}

func (s *Server) ActivateAccount(ctx context.Context, request api.ActivateAccountRequestObject) (api.ActivateAccountResponseObject, error) {
	session, err := s.Auth.ActivateAccount(ctx, *request.Body)
	return api.ActivateAccount200JSONResponse{Sessions: []api.Session{session}}, err
}

func (s *Server) RequestPasswordReset(ctx context.Context, request api.RequestPasswordResetRequestObject) (api.RequestPasswordResetResponseObject, error) {
	return api.RequestPasswordReset204Response{}, s.Auth.RequestPasswordReset(ctx, *request.Body)
}

func (s *Server) ChangePassword(ctx context.Context, request api.ChangePasswordRequestObject) (api.ChangePasswordResponseObject, error) {
	return api.ChangePassword204Response{}, s.Auth.ChangePassword(ctx, access.ViewerFromContext(ctx), *request.Body)
}

func (s *Server) LogOut(ctx context.Context, _ api.LogOutRequestObject) (api.LogOutResponseObject, error) {
	return runAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.LogOutResponseObject, error) {
		return api.LogOut204Response{}, auth.EndSession(tx, viewer.SessionID)
	})
}

func (s *Server) SetLocale(ctx context.Context, request api.SetLocaleRequestObject) (api.SetLocaleResponseObject, error) {
	return writeAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.SetLocaleResponseObject, error) {
		return api.SetLocale204Response{}, auth.SetLocale(tx, viewer.UserID, request.Body.Locale)
	})
}

func (s *Server) CreateActivationCode(ctx context.Context, request api.CreateActivationCodeRequestObject) (api.CreateActivationCodeResponseObject, error) {
	return runAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.CreateActivationCodeResponseObject, error) {
		code, err := s.Auth.CreateActivationCode(tx, viewer, request.ID)
		return api.CreateActivationCode201JSONResponse(code), err
	})
}

func (s *Server) SendInvitations(ctx context.Context, request api.SendInvitationsRequestObject) (api.SendInvitationsResponseObject, error) {
	return runAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.SendInvitationsResponseObject, error) {
		invitedCount, err := auth.SendInvitations(tx, viewer, request.Body.MemberIds)
		return api.SendInvitations202JSONResponse{InvitedCount: invitedCount}, err
	})
}
