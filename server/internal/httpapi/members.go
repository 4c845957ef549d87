package httpapi

import (
	"context"

	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/model"
	"splitline/server/internal/roster"
)

func (s *Server) ListMembers(ctx context.Context, request api.ListMembersRequestObject) (api.ListMembersResponseObject, error) {
	return runAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.ListMembersResponseObject, error) {
		page, err := roster.List(tx, request.Params.Cursor)
		return api.ListMembers200JSONResponse{Items: model.ConvertRows(page.Rows, viewer.RedactMember), NextCursor: page.NextCursor}, err
	})
}

func (s *Server) CreateMember(ctx context.Context, request api.CreateMemberRequestObject) (api.CreateMemberResponseObject, error) {
	return writeAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.CreateMemberResponseObject, error) {
		member, err := roster.Create(tx, viewer, *request.Body)
		return api.CreateMember201JSONResponse(viewer.RedactMember(member)), err
	})
}

func (s *Server) UpdateMember(ctx context.Context, request api.UpdateMemberRequestObject) (api.UpdateMemberResponseObject, error) {
	return writeAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.UpdateMemberResponseObject, error) {
		member, err := roster.Update(tx, viewer, request.ID, *request.Body)
		return api.UpdateMember200JSONResponse(viewer.RedactMember(member)), err
	})
}

func (s *Server) ArchiveMember(ctx context.Context, request api.ArchiveMemberRequestObject) (api.ArchiveMemberResponseObject, error) {
	return writeAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.ArchiveMemberResponseObject, error) {
		return api.ArchiveMember204Response{}, roster.Archive(tx, viewer, request.ID, s.Now())
	})
}

func (s *Server) RestoreMember(ctx context.Context, request api.RestoreMemberRequestObject) (api.RestoreMemberResponseObject, error) {
	return writeAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.RestoreMemberResponseObject, error) {
		return api.RestoreMember204Response{}, roster.Restore(tx, viewer, request.ID)
	})
}

func (s *Server) LinkGuardian(ctx context.Context, request api.LinkGuardianRequestObject) (api.LinkGuardianResponseObject, error) {
	return writeAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.LinkGuardianResponseObject, error) {
		return api.LinkGuardian204Response{}, roster.LinkGuardian(tx, viewer, request.GuardianID, request.ID)
	})
}

func (s *Server) UnlinkGuardian(ctx context.Context, request api.UnlinkGuardianRequestObject) (api.UnlinkGuardianResponseObject, error) {
	return writeAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.UnlinkGuardianResponseObject, error) {
		return api.UnlinkGuardian204Response{}, roster.UnlinkGuardian(tx, viewer, request.GuardianID, request.ID)
	})
}
