package marks

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/internal/database"
	"splitline/server/internal/model"
)

// staleFlagsQuery finds the marks whose is_pr is wrong. The unwritten marks of a series are one slice
// of the parameter arrays. It ranks by value first, so that it reads an event's start only for a best
// mark or a former PR.
const staleFlagsQuery = `
	SELECT ranked.id, ranked.is_pr, ranked.is_stored
	FROM unnest(?::uuid[], ?::uuid[], ?::int[], ?::int[]) AS series (athlete_id, discipline_id, first_index, last_index),
	LATERAL (
		SELECT id, is_pr, is_stored, row_number() OVER (
			ORDER BY value_rank, (SELECT e.starts_at FROM events e WHERE e.id = event_id), created_at, id
		) = 1 AS is_best
		FROM (
			SELECT m.*, rank() OVER (ORDER BY m.value * (
				SELECT CASE WHEN d.lower_is_better THEN 1 ELSE -1 END FROM disciplines d WHERE d.id = series.discipline_id
			)) AS value_rank
			FROM (
				SELECT id, event_id, value, created_at, is_pr, true AS is_stored FROM marks
				WHERE athlete_id = series.athlete_id AND discipline_id = series.discipline_id
					AND id NOT IN (SELECT unnest(?::uuid[]))
				UNION ALL
				SELECT *, false, false FROM unnest(
					(?::uuid[])[first_index:last_index], (?::uuid[])[first_index:last_index],
					(?::float8[])[first_index:last_index]::numeric[], (?::timestamptz[])[first_index:last_index])
			) m
		) candidates
		WHERE value_rank = 1 OR is_pr
	) ranked
	WHERE ranked.is_pr <> ranked.is_best`

// seriesKey identifies the marks that compete for one PR.
type seriesKey struct{ athleteID, disciplineID uuid.UUID }

// ranking holds the series to rank, and how they differ from their stored marks.
type ranking struct {
	// unwrittenMarks has a key for every series.
	unwrittenMarks map[seriesKey][]*model.Mark
	replacedIDs    []uuid.UUID
}

type staleFlag struct {
	ID       uuid.UUID
	IsPR     bool `gorm:"column:is_pr"`
	IsStored bool
}

// addSeries adds the series of mark, with unwrittenMarks.
func (r *ranking) addSeries(mark model.Mark, unwrittenMarks ...*model.Mark) {
	key := seriesKey{mark.AthleteID, mark.DisciplineID}
	r.unwrittenMarks[key] = append(r.unwrittenMarks[key], unwrittenMarks...)
}

func (r *ranking) addRevision(revision model.Revision[model.Mark]) {
	if revision.Previous != nil {
		r.addSeries(*revision.Previous)
		r.replacedIDs = append(r.replacedIDs, revision.Previous.ID)
	}
	if revision.Current != nil {
		r.addSeries(*revision.Current, revision.Current)
	}
}

func (r *ranking) findStaleFlags(tx *gorm.DB) ([]staleFlag, error) {
	if len(r.unwrittenMarks) == 0 {
		return nil, nil
	}
	var athleteIDs, disciplineIDs, markIDs, eventIDs database.UUIDArray
	var firstIndexes, lastIndexes []int
	var values []float64
	var creationTimes []time.Time
	for key, unwrittenMarks := range r.unwrittenMarks {
		athleteIDs, disciplineIDs = append(athleteIDs, key.athleteID), append(disciplineIDs, key.disciplineID)
		firstIndexes, lastIndexes = append(firstIndexes, len(markIDs)+1), append(lastIndexes, len(markIDs)+len(unwrittenMarks))
		for _, mark := range unwrittenMarks {
			markIDs, eventIDs = append(markIDs, mark.ID), append(eventIDs, mark.EventID)
			values, creationTimes = append(values, mark.Value), append(creationTimes, mark.CreatedAt)
		}
	}
	var staleFlags []staleFlag
	err := tx.Raw(staleFlagsQuery,
		athleteIDs, disciplineIDs, database.NewArray(firstIndexes), database.NewArray(lastIndexes), database.NewArray(r.replacedIDs),
		markIDs, eventIDs, database.NewArray(values), database.NewArray(creationTimes)).Scan(&staleFlags).Error
	if err != nil {
		return nil, fmt.Errorf("find stale PR flags of %d series: %w", len(athleteIDs), err)
	}
	return staleFlags, nil
}
