package datasync

import (
	"cmp"

	"github.com/google/uuid"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/marks"
	"splitline/server/internal/model"
)

var markTable = table[api.MarkInput, model.Mark]{
	name:     api.WritableTableMarks,
	getRowID: func(input api.MarkInput, _ access.Viewer) uuid.UUID { return getOptionalID(input.ID) },
	buildRow: buildMark,
	listReferences: func(input api.MarkInput) []uuid.UUID {
		return []uuid.UUID{input.EventID, input.AthleteID, input.DisciplineID}
	},
	revokesAccess: func(previous, current model.Mark) bool { return previous.AthleteID != current.AthleteID },
}

// buildMark leaves IsPR false. applyMarkChanges sets it once every change is decided.
func buildMark(e edit[api.MarkInput, model.Mark]) (*model.Mark, error) {
	if e.isDelete() {
		return nil, nil
	}
	unit, disciplineErr := e.references.getDisciplineUnit(e.input.DisciplineID)
	if err := cmp.Or(e.references.checkAthlete(e.input.AthleteID), e.references.checkEvent(e.input.EventID), disciplineErr); err != nil {
		return nil, err
	}
	mark, err := marks.NewMark(e.input, unit)
	if err != nil {
		return nil, err
	}
	mark.ID, mark.CreatedAt, mark.Version = e.rowID, e.getEntryTime(e.input.CreatedAt), e.version
	if e.state.Current != nil {
		mark.CreatedAt = e.state.Current.CreatedAt
	}
	return &mark, nil
}
