package messaging

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/database"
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
	WHERE mr.message_id = ANY(?)`

// isCountedCondition keeps the receipts and votes of current recipients. Only a recipient can make
// one, so dropping the former athletes of a club message replaces a join per athlete.
const isCountedCondition = `(m.recipient_id IS NOT NULL
	OR athlete_id NOT IN (SELECT id FROM users WHERE archived_at IS NOT NULL OR role <> 'athlete'))`

// summariesQuery reads one index range per message and table, whatever the planner's statistics.
const summariesQuery = `
	SELECT m.id AS message_id, receipts.*, p.id AS poll_id, p.options AS poll_options, p.closes_at AS poll_closes_at,
		(SELECT count(*) FROM list_message_recipients() WHERE message_id = m.id) AS recipient_count,
		(SELECT jsonb_object_agg(option_index, vote_count) FROM (
			SELECT option_index, count(*) AS vote_count FROM votes
			WHERE poll_id = p.id AND ` + isCountedCondition + `
			GROUP BY option_index) tally) AS vote_counts_by_index
	FROM messages m
	LEFT JOIN LATERAL (SELECT * FROM polls WHERE message_id = m.id LIMIT 1) p ON true
	CROSS JOIN LATERAL (
		SELECT count(*) AS read_count, max(read_at) AS last_read_at FROM read_receipts
		WHERE message_id = m.id AND ` + isCountedCondition + `) receipts
	WHERE m.id = ANY(?)`

type summaryRow struct {
	MessageID      uuid.UUID
	RecipientCount int
	ReadCount      int
	LastReadAt     *time.Time
	// Poll is zero for a message without one.
	Poll              model.Poll  `gorm:"embedded;embeddedPrefix:poll_"`
	VoteCountsByIndex map[int]int `gorm:"serializer:json"`
}

func (r summaryRow) buildPoll(now time.Time) *api.Poll {
	if r.Poll.ID == uuid.Nil {
		return nil
	}
	voteCounts := make([]int, len(r.Poll.Options))
	for optionIndex, voteCount := range r.VoteCountsByIndex {
		voteCounts[optionIndex] = voteCount
	}
	return &api.Poll{ID: r.Poll.ID, Options: r.Poll.Options, VoteCounts: voteCounts, ClosesAt: r.Poll.ClosesAt, IsClosed: r.Poll.IsClosedAt(now)}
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
	var rows []summaryRow
	if err := tx.Raw(summariesQuery, listMessageIDs(messages)).Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("summarize %d messages: %w", len(messages), err)
	}
	rowByMessageID := make(map[uuid.UUID]summaryRow, len(rows))
	for _, row := range rows {
		rowByMessageID[row.MessageID] = row
	}
	summaries := make([]api.Message, len(messages))
	for index, message := range messages {
		row := rowByMessageID[message.ID]
		summaries[index] = api.Message{
			ID: message.ID, AuthorID: message.AuthorID, RecipientID: message.RecipientID, Body: message.Body, CreatedAt: message.CreatedAt,
			RecipientCount: row.RecipientCount, ReadCount: row.ReadCount, LastReadAt: row.LastReadAt, Poll: row.buildPoll(now),
		}
	}
	return summaries, nil
}

func listMessageIDs(messages []model.Message) database.UUIDArray {
	return model.ConvertRows(messages, func(message model.Message) uuid.UUID { return message.ID })
}

func listRecipients(tx *gorm.DB, messageID uuid.UUID) ([]api.MessageRecipient, error) {
	recipients := []api.MessageRecipient{}
	if err := tx.Raw(recipientStatesQuery, database.UUIDArray{messageID}).Scan(&recipients).Error; err != nil {
		return nil, fmt.Errorf("list recipients of message %s: %w", messageID, err)
	}
	return recipients, nil
}
