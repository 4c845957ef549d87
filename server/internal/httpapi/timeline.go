package httpapi

import (
	"context"

	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/timeline"
)

func (s *Server) ListPosts(ctx context.Context, request api.ListPostsRequestObject) (api.ListPostsResponseObject, error) {
	page, err := runAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.PostPage, error) {
		return timeline.ListPosts(tx, viewer, request.Params.Cursor)
	})
	return api.ListPosts200JSONResponse(page), err
}

func (s *Server) CreatePost(ctx context.Context, request api.CreatePostRequestObject) (api.CreatePostResponseObject, error) {
	post, err := runAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.Post, error) {
		return timeline.CreatePost(tx, viewer, *request.Body, s.Now())
	})
	return api.CreatePost201JSONResponse(post), err
}

func (s *Server) GetPost(ctx context.Context, request api.GetPostRequestObject) (api.GetPostResponseObject, error) {
	post, err := runAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.Post, error) {
		return timeline.GetPost(tx, viewer, request.ID)
	})
	return api.GetPost200JSONResponse(post), err
}

func (s *Server) DeletePost(ctx context.Context, request api.DeletePostRequestObject) (api.DeletePostResponseObject, error) {
	return api.DeletePost204Response{}, execAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) error {
		return timeline.DeletePost(tx, viewer, request.ID)
	})
}

func (s *Server) AddReaction(ctx context.Context, request api.AddReactionRequestObject) (api.AddReactionResponseObject, error) {
	return api.AddReaction204Response{}, execAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) error {
		return timeline.AddReaction(tx, viewer, request.ID, request.Emoji)
	})
}

func (s *Server) DeleteReaction(ctx context.Context, request api.DeleteReactionRequestObject) (api.DeleteReactionResponseObject, error) {
	return api.DeleteReaction204Response{}, execAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) error {
		return timeline.DeleteReaction(tx, viewer, request.ID, request.Emoji)
	})
}

func (s *Server) ListReplies(ctx context.Context, request api.ListRepliesRequestObject) (api.ListRepliesResponseObject, error) {
	page, err := runAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.ReplyPage, error) {
		return timeline.ListReplies(tx, viewer, request.ID, request.Params.Cursor)
	})
	return api.ListReplies200JSONResponse(page), err
}

func (s *Server) CreateReply(ctx context.Context, request api.CreateReplyRequestObject) (api.CreateReplyResponseObject, error) {
	reply, err := runAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.Reply, error) {
		return timeline.CreateReply(tx, viewer, request.ID, *request.Body, s.Now())
	})
	return api.CreateReply201JSONResponse(reply), err
}

func (s *Server) DeleteReply(ctx context.Context, request api.DeleteReplyRequestObject) (api.DeleteReplyResponseObject, error) {
	return api.DeleteReply204Response{}, execAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) error {
		return timeline.DeleteReply(tx, viewer, request.ID)
	})
}

func (s *Server) ReportReply(ctx context.Context, request api.ReportReplyRequestObject) (api.ReportReplyResponseObject, error) {
	return api.ReportReply204Response{}, execAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) error {
		return timeline.ReportReply(tx, viewer, request.ID)
	})
}

func (s *Server) DismissReplyReports(ctx context.Context, request api.DismissReplyReportsRequestObject) (api.DismissReplyReportsResponseObject, error) {
	return api.DismissReplyReports204Response{}, execAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) error {
		return timeline.DismissReports(tx, viewer, request.ID)
	})
}

func (s *Server) ListReportedReplies(ctx context.Context, request api.ListReportedRepliesRequestObject) (api.ListReportedRepliesResponseObject, error) {
	page, err := runAsViewer(ctx, s, func(tx *gorm.DB, viewer access.Viewer) (api.ReportedReplyPage, error) {
		return timeline.ListReportedReplies(tx, viewer, request.Params.Cursor)
	})
	return api.ListReportedReplies200JSONResponse(page), err
}
