// Package marks holds the rules for disciplines, marks and personal records (PRs).
package marks

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/internal/database"
	"splitline/server/internal/model"
)

// RecomputePRs decides the best mark of each athlete and discipline that occurs in storedMarks or in
// revisions, and returns the new flag of each mark whose flag changed. A tie goes to the earlier
// event, then to the earlier entry. tx must hold the club's change counter.
//
// The caller writes revisions afterwards, with those flags: an update of a row that the same
// transaction wrote would repeat its foreign key checks.
func RecomputePRs(tx *gorm.DB, storedMarks []model.Mark, revisions []model.Revision[model.Mark]) (map[uuid.UUID]bool, error) {
	r := ranking{unwrittenMarks: map[seriesKey][]*model.Mark{}}
	var formerIDs, newIDs database.UUIDArray
	for _, mark := range storedMarks {
		r.addSeries(mark)
	}
	for _, revision := range revisions {
		r.addRevision(revision)
		if revision.Previous != nil && revision.Previous.IsPR {
			formerIDs = append(formerIDs, revision.Previous.ID)
		}
	}
	staleFlags, err := r.findStaleFlags(tx)
	if err != nil {
		return nil, err
	}

	newFlags := make(map[uuid.UUID]bool, len(staleFlags))
	for _, flag := range staleFlags {
		newFlags[flag.ID] = !flag.IsPR
		if flag.IsPR {
			formerIDs = append(formerIDs, flag.ID)
		} else if flag.IsStored {
			newIDs = append(newIDs, flag.ID)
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
