// Package marks holds the rules for disciplines, marks and personal records (PRs).
package marks

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/internal/database"
	"splitline/server/internal/model"
)

// staleFlagsQuery finds the marks whose is_pr is wrong in the given athlete and discipline pairs.
// It ranks by value first, so that it reads an event's start only for a best mark or a former PR.
const staleFlagsQuery = `
	SELECT ranked.id, ranked.is_pr
	FROM unnest(?::uuid[], ?::uuid[]) AS series (athlete_id, discipline_id),
	LATERAL (
		SELECT id, is_pr, row_number() OVER (
			ORDER BY value_rank, (SELECT e.starts_at FROM events e WHERE e.id = event_id), created_at, id
		) = 1 AS is_best
		FROM (
			SELECT m.id, m.is_pr, m.event_id, m.created_at, rank() OVER (ORDER BY m.value * (
				SELECT CASE WHEN d.lower_is_better THEN 1 ELSE -1 END FROM disciplines d WHERE d.id = series.discipline_id
			)) AS value_rank
			FROM marks m
			WHERE m.athlete_id = series.athlete_id AND m.discipline_id = series.discipline_id
		) candidates
		WHERE value_rank = 1 OR is_pr
	) ranked
	WHERE ranked.is_pr <> ranked.is_best`

// RecomputePRs flags the best mark of each athlete and discipline that occurs in affectedMarks, and
// returns the new flag of each mark whose flag changed. A tie goes to the earlier event, then to
// the earlier entry. tx must hold the club's change counter.
func RecomputePRs(tx *gorm.DB, affectedMarks []model.Mark) (map[uuid.UUID]bool, error) {
	if len(affectedMarks) == 0 {
		return nil, nil
	}
	var athleteIDs, disciplineIDs database.UUIDArray
	isListed := map[[2]uuid.UUID]bool{}
	for _, mark := range affectedMarks {
		if pair := [2]uuid.UUID{mark.AthleteID, mark.DisciplineID}; !isListed[pair] {
			isListed[pair] = true
			athleteIDs, disciplineIDs = append(athleteIDs, mark.AthleteID), append(disciplineIDs, mark.DisciplineID)
		}
	}
	var staleMarks []model.Mark
	if err := tx.Raw(staleFlagsQuery, athleteIDs, disciplineIDs).Scan(&staleMarks).Error; err != nil {
		return nil, fmt.Errorf("find stale PR flags: %w", err)
	}

	var formerIDs, newIDs []uuid.UUID
	newFlags := make(map[uuid.UUID]bool, len(staleMarks))
	for _, mark := range staleMarks {
		newFlags[mark.ID] = !mark.IsPR
		if mark.IsPR {
			formerIDs = append(formerIDs, mark.ID)
		} else {
			newIDs = append(newIDs, mark.ID)
		}
	}
	// The unique index marks_one_pr is checked per row, so the former PRs are cleared first.
	if err := setPRFlags(tx, formerIDs, false); err != nil {
		return nil, err
	}
	return newFlags, setPRFlags(tx, newIDs, true)
}

func setPRFlags(tx *gorm.DB, markIDs database.UUIDArray, isPR bool) error {
	if len(markIDs) == 0 {
		return nil
	}
	if err := tx.Exec("UPDATE marks SET is_pr = ? WHERE id = ANY(?)", isPR, markIDs).Error; err != nil {
		return fmt.Errorf("set is_pr to %t on %d marks: %w", isPR, len(markIDs), err)
	}
	return nil
}
