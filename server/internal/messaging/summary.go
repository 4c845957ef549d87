package messaging

import (
	"database/sql"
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

// recipientGroupsQuery merges the three tables by grouping, which reads each in one index range
// where recipientStatesQuery would look up every athlete of every message. OFFSET 0 keeps the
// planner from starting at the club's votes.
const recipientGroupsQuery = `
	WITH facts (message_id, athlete_id, is_recipient, read_at, option_index) AS (
		SELECT message_id, athlete_id, true, NULL::timestamptz, NULL::integer
		FROM list_message_recipients() WHERE message_id IN @ids
		UNION ALL
		SELECT message_id, athlete_id, false, read_at, NULL FROM read_receipts WHERE message_id IN @ids
		UNION ALL
		SELECT p.message_id, v.athlete_id, false, NULL, v.option_index
		FROM polls p, LATERAL (SELECT * FROM votes WHERE poll_id = p.id OFFSET 0) v WHERE p.message_id IN @ids
	), states AS (
		SELECT message_id, max(read_at) AS read_at, max(option_index) AS option_index
		FROM facts GROUP BY athlete_id, message_id HAVING bool_or(is_recipient)
	)
	SELECT message_id, option_index, count(*) AS recipient_count, count(read_at) AS read_count,
		max(max(read_at)) OVER (PARTITION BY message_id) AS last_read_at
	FROM states GROUP BY message_id, option_index`

// recipientGroup counts the recipients of one message who chose one option, or none.
type recipientGroup struct {
	MessageID      uuid.UUID
	OptionIndex    *int
	RecipientCount int
	ReadCount      int
	// LastReadAt is the latest receipt of the whole message.
	LastReadAt *time.Time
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

	var groups []recipientGroup
	if err := tx.Raw(recipientGroupsQuery, sql.Named("ids", messageIDs)).Scan(&groups).Error; err != nil {
		return nil, fmt.Errorf("count receipts and votes: %w", err)
	}
	for _, group := range groups {
		summary := summaryByID[group.MessageID]
		summary.RecipientCount += group.RecipientCount
		summary.ReadCount += group.ReadCount
		summary.LastReadAt = group.LastReadAt
		if group.OptionIndex != nil {
			summary.Poll.VoteCounts[*group.OptionIndex] = group.RecipientCount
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
