package datasync

import (
	"cmp"
	"errors"
	"slices"

	"github.com/google/uuid"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/model"
	"splitline/server/internal/practice"
)

var stopwatchSessionTable = table[api.StopwatchSessionInput, model.StopwatchSession]{
	name:           api.WritableTableStopwatchSessions,
	getRowID:       func(input api.StopwatchSessionInput, _ access.Viewer) uuid.UUID { return getOptionalID(input.ID) },
	buildRow:       buildStopwatchSession,
	listReferences: listSessionReferences,
	revokesAccess:  removesAthlete,
}

func listSessionReferences(input api.StopwatchSessionInput) []uuid.UUID {
	ids := []uuid.UUID{getOptionalID(input.EventID), getOptionalID(input.DisciplineID)}
	for _, lap := range input.Laps {
		ids = append(ids, getOptionalID(lap.AthleteID), getOptionalID(lap.DisciplineID))
	}
	return ids
}

func buildStopwatchSession(e edit[api.StopwatchSessionInput, model.StopwatchSession]) (*model.StopwatchSession, error) {
	if e.isDelete() {
		return nil, nil
	}
	laps, lapsErr := selectStorableLaps(e.input.Laps, e.references)
	err := cmp.Or(practice.ValidateStopwatchSession(e.input), e.references.checkOptionalDiscipline(e.input.DisciplineID), lapsErr)
	if err == nil && e.input.EventID != nil {
		err = e.references.checkEvent(*e.input.EventID)
	}
	if err != nil {
		return nil, err
	}
	coachID := e.viewer.UserID
	if e.state.Current != nil {
		coachID = e.state.Current.CoachID
	}
	return &model.StopwatchSession{
		ID:             e.rowID,
		CoachID:        coachID,
		EventID:        e.input.EventID,
		DisciplineID:   e.input.DisciplineID,
		Title:          e.input.Title,
		DistanceMeters: e.input.DistanceMeters,
		Mode:           e.input.Mode,
		StartedAtMs:    e.input.StartedAt,
		Laps:           laps,
		State:          e.input.State,
		Version:        e.version,
	}, nil
}

// selectStorableLaps checks the references of laps and leaves out those of erased athletes.
func selectStorableLaps(laps []api.Lap, references references) ([]api.Lap, error) {
	storableLaps := make([]api.Lap, 0, len(laps))
	for _, lap := range laps {
		err := references.checkOptionalDiscipline(lap.DisciplineID)
		if err == nil && lap.AthleteID != nil {
			err = references.checkAthlete(*lap.AthleteID)
		}
		if errors.Is(err, access.ErrAthleteDeleted) {
			continue
		}
		if err != nil {
			return nil, err
		}
		storableLaps = append(storableLaps, lap)
	}
	return storableLaps, nil
}

// removesAthlete reports whether an athlete has a lap in previous and none in current.
func removesAthlete(previous, current model.StopwatchSession) bool {
	hasLap := map[uuid.UUID]bool{}
	for _, lap := range current.Laps {
		hasLap[getOptionalID(lap.AthleteID)] = true
	}
	return slices.ContainsFunc(previous.Laps, func(lap api.Lap) bool { return lap.AthleteID != nil && !hasLap[*lap.AthleteID] })
}
