package model

import (
	"time"

	"github.com/google/uuid"
)

// Message is a row of messages. A nil RecipientID addresses the whole club.
type Message struct {
	ID          uuid.UUID
	AuthorID    uuid.UUID
	RecipientID *uuid.UUID
	Body        string
	CreatedAt   time.Time
	RemindedAt  *time.Time
}

// Poll is a row of polls. The body of its message is the question.
type Poll struct {
	ID        uuid.UUID
	MessageID uuid.UUID
	Options   []string `gorm:"serializer:json"`
	ClosesAt  *time.Time
}

// IsClosedAt reports whether p rejects votes at now.
func (p Poll) IsClosedAt(now time.Time) bool {
	return p.ClosesAt != nil && !p.ClosesAt.After(now)
}

// Vote is a row of votes. ActorID is the athlete or the guardian who cast it.
type Vote struct {
	PollID      uuid.UUID
	AthleteID   uuid.UUID
	ActorID     uuid.UUID
	OptionIndex int
	VotedAt     time.Time
}

// ReadReceipt is a row of read_receipts. ActorID is the athlete or the guardian who read first.
type ReadReceipt struct {
	MessageID uuid.UUID
	AthleteID uuid.UUID
	ActorID   uuid.UUID
	ReadAt    time.Time
}
