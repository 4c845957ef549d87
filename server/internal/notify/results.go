package notify

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/database"
	"splitline/server/internal/model"
	"splitline/server/internal/push"
)

// maxResultAge lets a weekend's results be imported early in the week, and keeps older ones silent.
const maxResultAge = 4 * 24 * time.Hour

// result is a mark with what its push says about it.
type result struct {
	model.Mark
	AthleteName      string
	DisciplineName   string
	DisciplineNameEs string
	Unit             api.MarkUnit
	// IsImprovement is true for a PR that is not the athlete's only mark in the discipline.
	IsImprovement bool
}

// QueueResults schedules a push for the inserted marks among revisions. It postpones the results
// that are already waiting for the same athletes, which then share that push.
func QueueResults(tx *gorm.DB, revisions []model.Revision[model.Mark], now time.Time) error {
	var markIDs, athleteIDs, eventIDs database.UUIDArray
	for _, revision := range revisions {
		if mark := revision.Current; revision.Previous == nil && mark != nil {
			markIDs, athleteIDs, eventIDs = append(markIDs, mark.ID), append(athleteIDs, mark.AthleteID), append(eventIDs, mark.EventID)
		}
	}
	if len(markIDs) == 0 {
		return nil
	}
	batchID := uuid.New()
	insertion := tx.Exec(`
		INSERT INTO pending_results (athlete_id, batch_id, mark_ids)
		SELECT athlete_id, ?, array_agg(mark_id)
		FROM unnest(?::uuid[], ?::uuid[], ?::uuid[]) AS inserted (mark_id, athlete_id, event_id)
		WHERE event_id = ANY (ARRAY(SELECT id FROM events WHERE ends_at > ?))
		GROUP BY athlete_id
		ON CONFLICT (club_id, athlete_id)
		DO UPDATE SET batch_id = excluded.batch_id, mark_ids = pending_results.mark_ids || excluded.mark_ids`,
		batchID, markIDs, athleteIDs, eventIDs, now.Add(-maxResultAge))
	if insertion.Error != nil {
		return fmt.Errorf("queue results: %w", insertion.Error)
	}
	if insertion.RowsAffected == 0 {
		return nil
	}
	return resultsJob.EnqueueAfter(tx, debounceDelay, batchPayload{BatchID: batchID})
}

func takeResultNotifications(batch pendingBatch) ([]push.Notification, error) {
	var results []result
	// A mark with a tombstone is not new: its deletion was undone.
	err := batch.tx.Raw(`
		WITH taken AS (DELETE FROM pending_results WHERE batch_id = ? RETURNING mark_ids)
		SELECT m.*, d.name AS discipline_name, d.name_es AS discipline_name_es, d.unit,
			(SELECT name FROM users WHERE id = m.athlete_id) AS athlete_name,
			m.is_pr AND EXISTS (
				SELECT FROM marks WHERE athlete_id = m.athlete_id AND discipline_id = m.discipline_id AND id <> m.id) AS is_improvement
		FROM marks m JOIN disciplines d ON d.id = m.discipline_id
		WHERE m.id = ANY (ARRAY(SELECT unnest(mark_ids) FROM taken))
			AND NOT EXISTS (SELECT FROM tombstones WHERE table_name = 'marks' AND row_id = m.id)
		ORDER BY is_improvement DESC, d.sort_order, m.created_at`, batch.id).Scan(&results).Error
	if err != nil {
		return nil, fmt.Errorf("take pending results: %w", err)
	}
	viewers, err := access.ListViewers(batch.tx)
	if err != nil {
		return nil, err
	}
	resultsByAthleteID := map[uuid.UUID][]result{}
	for _, row := range results {
		resultsByAthleteID[row.AthleteID] = append(resultsByAthleteID[row.AthleteID], row)
	}
	var notifications []push.Notification
	for athleteID, athleteResults := range resultsByAthleteID {
		notifications = append(notifications, push.Notification{
			Category: api.PushCategoryResults, Screen: api.PushScreenProgress, ItemID: athleteResults[0].DisciplineID,
			AthleteID: &athleteID, Resource: api.VisibilityResourceMarks,
			Texts:        push.FormatTexts(func(locale api.Locale) push.Text { return formatResultsText(athleteResults, locale) }),
			RecipientIDs: access.SelectUserIDs(viewers, func(viewer access.Viewer) bool { return viewer.CanActFor(athleteID) }),
		})
	}
	return notifications, nil
}
