package model

import (
	"time"

	"github.com/google/uuid"

	"splitline/server/api"
)

// Post is a row of posts.
type Post struct {
	ID             uuid.UUID
	AuthorID       uuid.UUID
	Body           string
	IsAnnouncement bool
	CreatedAt      time.Time
}

// PostAttachment is a row of post_attachments: one photo or video of a post.
type PostAttachment struct {
	PostID   uuid.UUID
	Position int
	MediaID  uuid.UUID
}

// Reaction is a row of reactions.
type Reaction struct {
	PostID uuid.UUID
	UserID uuid.UUID
	Emoji  api.ReactionEmoji
}

// Reply is a row of replies.
type Reply struct {
	ID        uuid.UUID
	PostID    uuid.UUID
	AuthorID  uuid.UUID
	Body      string
	CreatedAt time.Time
}

// ReplyReport is a row of reply_reports: one member's open report of a reply.
type ReplyReport struct {
	ReplyID    uuid.UUID
	ReporterID uuid.UUID
}
