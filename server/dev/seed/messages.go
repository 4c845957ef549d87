package seed

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/internal/model"
)

type demoMessage struct {
	author model.User
	// recipient is nil for the whole club.
	recipient *model.User
	body      string
	age       time.Duration
	// readCount and voteCounts apply to each run of 24 athletes.
	readCount  int
	options    []string
	voteCounts []int
	closesAt   time.Time
}

func listDemoMessages(seeded *Club) []demoMessage {
	const day = 24 * time.Hour
	coach, admin := seeded.Coach, seeded.Admin
	return []demoMessage{
		{author: admin, recipient: &seeded.Athlete, age: 14 * time.Minute, body: "Your first three steps won that race. Stay just as low on Saturday."},
		{author: coach, age: 5 * time.Hour, readCount: 19, body: "Bring spikes and a full water bottle today."},
		{author: coach, recipient: &seeded.Athletes[17], age: 23 * time.Hour, readCount: 1, body: "Easy 20 minutes only. Save the legs."},
		{
			author: coach, age: day, readCount: 21, body: "How are you getting to County Championships on Saturday?",
			options: []string{"Team bus, 7:00 AM", "With my family", "I need a carpool"}, voteCounts: []int{11, 6, 3},
			closesAt: seeded.Today.AddDate(0, 0, 2).Add(20 * time.Hour),
		},
		{author: coach, recipient: &seeded.Sibling, age: 2 * day, body: "Move your start mark back one shoe. You were over the board twice."},
		{
			author: admin, age: 8 * day, readCount: 23, body: "Which color for the new warm-up tops?",
			options: []string{"Navy", "Teal", "Black"}, voteCounts: []int{14, 5, 3},
			closesAt: seeded.Today.AddDate(0, 0, -2).Add(20 * time.Hour),
		},
		{author: admin, age: 11 * day, readCount: 24, body: "Uniforms are in. Pick yours up at the shed before practice."},
	}
}

func insertMessages(tx *gorm.DB, seeded *Club) error {
	for _, demo := range listDemoMessages(seeded) {
		message := model.Message{ID: uuid.New(), AuthorID: demo.author.ID, Body: demo.body, CreatedAt: seeded.Dependencies.Now().Add(-demo.age)}
		athletes := seeded.Athletes
		if demo.recipient != nil {
			message.RecipientID, athletes = &demo.recipient.ID, []model.User{*demo.recipient}
		}
		poll := model.Poll{ID: uuid.New(), MessageID: message.ID, Options: demo.options, ClosesAt: &demo.closesAt}
		receipts, votes := buildResponses(seeded, demo, message, poll.ID, athletes)

		rowSets := []any{&message}
		if len(receipts) > 0 {
			rowSets = append(rowSets, receipts)
		}
		if len(demo.options) > 0 {
			rowSets = append(rowSets, &poll, votes)
		}
		if err := insertRows(tx, rowSets...); err != nil {
			return err
		}
	}
	return nil
}

// buildResponses gives the first athlete, whose account is the test login, no vote.
func buildResponses(seeded *Club, demo demoMessage, message model.Message, pollID uuid.UUID, athletes []model.User) (receipts []model.ReadReceipt, votes []model.Vote) {
	var optionIndexes []int
	for optionIndex, voteCount := range demo.voteCounts {
		optionIndexes = append(optionIndexes, slices.Repeat([]int{optionIndex}, voteCount)...)
	}
	for athleteIndex, athlete := range athletes {
		index := athleteIndex % len(demoAthletes)
		if index >= demo.readCount {
			continue
		}
		actorID := athlete.ID
		if athlete.ID == seeded.Sibling.ID {
			actorID = seeded.Guardian.ID
		}
		readAt := message.CreatedAt.Add(demo.age * time.Duration(demo.readCount-index) / 50)
		receipts = append(receipts, model.ReadReceipt{MessageID: message.ID, AthleteID: athlete.ID, ActorID: actorID, ReadAt: readAt})
		if index > 0 && index <= len(optionIndexes) {
			votes = append(votes, model.Vote{PollID: pollID, AthleteID: athlete.ID, ActorID: actorID, OptionIndex: optionIndexes[index-1], VotedAt: readAt})
		}
	}
	return receipts, votes
}
