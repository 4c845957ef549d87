package datasync

import (
	"maps"
	"slices"

	"splitline/server/api"
	"splitline/server/internal/database"
	"splitline/server/internal/marks"
	"splitline/server/internal/model"
)

// applyMarkChanges writes the batch's marks with their PR flags. The result's rows include the other
// marks whose flag changed.
func applyMarkChanges(b *batch, eventRevisions []model.Revision[model.Event]) (result tableResult[model.Mark], err error) {
	states, err := markTable.decideChanges(b)
	if err != nil {
		return result, err
	}
	// The start of an event decides a tie between two marks.
	movedMarks, err := findByIDs[model.Mark](b.Tx, "event_id", listMovedEventIDs(eventRevisions))
	if err != nil {
		return result, err
	}
	newFlags, err := marks.RecomputePRs(b.Tx, movedMarks, listRevisions(states))
	if err != nil {
		return result, err
	}
	for _, state := range states {
		if state.Current == nil {
			continue
		}
		if isPR, ok := newFlags[state.Current.ID]; ok {
			state.Current.IsPR = isPR
			delete(newFlags, state.Current.ID)
		}
	}
	result, err = markTable.saveRowStates(b, states)
	if err != nil || !b.Viewer.CanSee(api.VisibilityResourceMarks) {
		return result, err
	}
	otherMarks, err := findByIDs[model.Mark](b.Tx, "id", slices.Collect(maps.Keys(newFlags)))
	result.rows = append(otherMarks, result.rows...)
	return result, err
}

func listMovedEventIDs(revisions []model.Revision[model.Event]) database.UUIDArray {
	var eventIDs database.UUIDArray
	for _, revision := range revisions {
		if revision.Previous != nil && !revision.Previous.StartsAt.Equal(revision.Current.StartsAt) {
			eventIDs = append(eventIDs, revision.Current.ID)
		}
	}
	return eventIDs
}
