package messaging

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/model"
)

// recipientStatesQuery has one row per message and athlete. The lateral lookups keep its cost
// linear even when the planner has no statistics for a new club.
const recipientStatesQuery = `
	SELECT mr.message_id, mr.athlete_id, r.read_at, r.actor_id AS reader_id, v.option_index, v.actor_id AS voter_id
	FROM list_message_recipients() mr
	LEFT JOIN LATERAL (
		SELECT * FROM read_receipts WHERE message_id = mr.message_id AND athlete_id = mr.athlete_id LIMIT 1) r ON true
	LEFT JOIN LATERAL (
		SELECT * FROM votes
		WHERE poll_id = (SELECT id FROM polls WHERE message_id = mr.message_id) AND athlete_id = mr.athlete_id LIMIT 1) v ON true
	WHERE mr.message_id IN ?`

// isCountedCondition keeps the receipts and votes of current recipients. Only a recipient can make
// one, so dropping the former athletes of a club message replaces a join per athlete.
const isCountedCondition = `(m.recipient_id IS NOT NULL
	OR athlete_id NOT IN (SELECT id FROM users WHERE archived_at IS NOT NULL OR role <> 'athlete'))`

// messageCountsQuery reads one index range per message and table, whatever the planner's statistics.
const messageCountsQuery = `
	SELECT m.id AS message_id, receipts.*,
		(SELECT count(*) FROM list_message_recipients() WHERE message_id = m.id) AS recipient_count,
		(SELECT jsonb_object_agg(option_index, vote_count) FROM (
			SELECT option_index, count(*) AS vote_count FROM votes
			WHERE poll_id = (SELECT id FROM polls WHERE message_id = m.id) AND ` + isCountedCondition + `
			GROUP BY option_index) tally) AS vote_counts_by_index
	FROM messages m, LATERAL (
		SELECT count(*) AS read_count, max(read_at) AS last_read_at FROM read_receipts
		WHERE message_id = m.id AND ` + isCountedCondition + `) receipts
	WHERE m.id IN ?`

type messageCounts struct {
	MessageID         uuid.UUID
	RecipientCount    int
	ReadCount         int
	LastReadAt        *time.Time
	VoteCountsByIndex map[int]int `gorm:"serializer:json"`
}

func summarizeMessage(tx *gorm.DB, message model.Message, now time.Time) (api.Message, error) {
	summaries, err := summarizeMessages(tx, []model.Message{message}, now)
	if err != nil {
		return api.Message{}, err
	}
	return summaries[0], nil
}

// summarizeMessages returns messages, in order, with their polls and their read and vote counts.
func summarizeMessages(tx *gorm.DB, messages []model.Message, now time.Time) ([]api.Message, error) {
	summaries := make([]api.Message, len(messages))
	summaryByID := map[uuid.UUID]*api.Message{}
	for index, message := range messages {
		summaries[index] = api.Message{
			ID: message.ID, AuthorID: message.AuthorID, RecipientID: message.RecipientID, Body: message.Body, CreatedAt: message.CreatedAt,
		}
		summaryByID[message.ID] = &summaries[index]
	}
	messageIDs := listMessageIDs(messages)

	var polls []model.Poll
	if err := tx.Find(&polls, "message_id IN ?", messageIDs).Error; err != nil {
		return nil, fmt.Errorf("list polls: %w", err)
	}
	for _, poll := range polls {
		summaryByID[poll.MessageID].Poll = &api.Poll{
			ID: poll.ID, Options: poll.Options, VoteCounts: make([]int, len(poll.Options)),
			ClosesAt: poll.ClosesAt, IsClosed: poll.IsClosedAt(now),
		}
	}

	var countRows []messageCounts
	if err := tx.Raw(messageCountsQuery, messageIDs).Scan(&countRows).Error; err != nil {
		return nil, fmt.Errorf("count receipts and votes: %w", err)
	}
	for _, counts := range countRows {
		summary := summaryByID[counts.MessageID]
		summary.RecipientCount, summary.ReadCount, summary.LastReadAt = counts.RecipientCount, counts.ReadCount, counts.LastReadAt
		for optionIndex, voteCount := range counts.VoteCountsByIndex {
			summary.Poll.VoteCounts[optionIndex] = voteCount
		}
	}
	return summaries, nil
}

func listMessageIDs(messages []model.Message) []uuid.UUID {
	return model.ConvertRows(messages, func(message model.Message) uuid.UUID { return message.ID })
}

func listRecipients(tx *gorm.DB, messageID uuid.UUID) ([]api.MessageRecipient, error) {
	recipients := []api.MessageRecipient{}
	if err := tx.Raw(recipientStatesQuery, []uuid.UUID{messageID}).Scan(&recipients).Error; err != nil {
		return nil, fmt.Errorf("list recipients of message %s: %w", messageID, err)
	}
	return recipients, nil
}
