package markimport

import (
	"cmp"
	"slices"
	"unicode/utf8"

	"splitline/server/api"
	"splitline/server/internal/marknotation"
	"splitline/server/internal/model"
	"splitline/server/internal/resultfile"
)

const maxMeetNameLength = 200

// row is a result on its way through NewPlan. Its Status is empty until a step decides it.
type row struct {
	api.ResultRow
	source              resultfile.Result
	isConfirmed         bool
	athlete, discipline reference
	meet                *meet
	// mark is also set for an ambiguous text, whose literal reading may be a stored mark.
	mark marknotation.Mark
}

func (r *row) isPending() bool { return r.Status == "" }

func (r *row) addError(code api.ResultRowError) { r.Errors = append(r.Errors, code) }

func (r *row) hasErrorOtherThan(code api.ResultRowError) bool {
	return slices.ContainsFunc(r.Errors, func(other api.ResultRowError) bool { return other != code })
}

// parseRow applies correction to source, matches its names and reads its mark.
func (p *Plan) parseRow(fileIndex int, source resultfile.Result, correction api.ResultCorrection) *row {
	athleteMatch := p.club.athletes.matchName(source.AthleteName)
	r := &row{
		ResultRow: api.ResultRow{
			FileIndex: fileIndex, RowNumber: source.RowNumber, DisciplineName: source.DisciplineName, Team: source.Team,
			FinishPosition: source.FinishPosition, RelayLegs: source.RelayLegs, Errors: []api.ResultRowError{},
			Cells: api.ResultCells{
				Mark: *cmp.Or(correction.Mark, &source.Mark),
				Wind: *cmp.Or(correction.Wind, &source.Wind),
				Date: *cmp.Or(correction.Date, &source.Date),
			},
		},
		source:      source,
		isConfirmed: correction.IsConfirmed,
		athlete:     p.resolveReference(api.ResultQuestionSubjectAthlete, source.AthleteName, athleteMatch, correction.AthleteID),
		discipline: p.resolveReference(api.ResultQuestionSubjectDiscipline, source.DisciplineName,
			p.club.disciplines.matchName(source.DisciplineName), correction.DisciplineID),
	}
	r.AthleteID, r.DisciplineID = r.athlete.getResolvedID(), r.discipline.getResolvedID()
	if source.AthleteName != "" {
		r.AthleteName = &source.AthleteName
	}
	r.checkSource()
	// The variants of a discipline share its unit, so the mark can be read before the coach picks one.
	if len(r.discipline.ids) > 0 {
		r.parseMark(p.club.disciplines.disciplinesByID[r.discipline.ids[0]])
	}

	isOtherTeam := correction.AthleteID == nil && p.isOtherTeam(source.Team, athleteMatch)
	switch {
	case source.IsRelay:
		r.setAside(api.ResultRowErrorRelayResult)
	case marknotation.IsResultCode(r.Cells.Mark):
		r.setAside(api.ResultRowErrorNonNumericResult)
	case isOtherTeam:
		r.setAside(api.ResultRowErrorOtherTeam)
	case correction.IsSkipped || r.athlete.isSkipped() || r.discipline.isSkipped():
		r.Status = api.ResultRowStatusSkipped
	}
	if isOtherTeam {
		r.AthleteID = nil
	}
	return r
}

// isOtherTeam is false for one of the club's athletes who competes unattached.
func (p *Plan) isOtherTeam(team string, athleteMatch match) bool {
	if team == "" || p.isOwnTeam[team] {
		return false
	}
	return len(athleteMatch.exactIDs) == 0 || !isUnattached(team)
}

func (r *row) setAside(reason api.ResultRowError) {
	r.Status, r.Errors = api.ResultRowStatusSetAside, []api.ResultRowError{reason}
}

func (r *row) checkSource() {
	if r.source.HasExtraCells {
		r.addError(api.ResultRowErrorExtraCells)
	}
	if r.source.AthleteName == "" && r.AthleteID == nil {
		r.addError(api.ResultRowErrorMissingAthlete)
	}
	if r.source.DisciplineName == "" && r.DisciplineID == nil {
		r.addError(api.ResultRowErrorMissingDiscipline)
	}
	if utf8.RuneCountInString(r.source.MeetName) > maxMeetNameLength {
		r.addError(api.ResultRowErrorMeetNameTooLong)
	}
}

func (r *row) parseMark(discipline model.Discipline) {
	mark, err := marknotation.Parse(r.Cells.Mark, discipline)
	r.mark = mark
	if err != nil {
		r.addError(api.ResultRowError(err.Error()))
		return
	}
	r.Value, r.IsHandTimed, r.IsImperial = &mark.Value, mark.IsHandTimed, mark.IsImperial
	// A timing system also writes a reading for races in which wind does not count.
	if !discipline.HasWind {
		return
	}
	if r.Wind, err = marknotation.ParseWind(r.Cells.Wind); err != nil {
		r.addError(api.ResultRowError(err.Error()))
	}
}

// decideStatus sets the status of a pending row that is not a duplicate.
func (p *Plan) decideStatus(r *row) {
	isInvalid := r.hasErrorOtherThan(api.ResultRowErrorAmbiguousDate)
	r.addQuestionError(r.athlete, api.ResultRowErrorUnknownAthlete, api.ResultRowErrorAmbiguousAthlete)
	r.addQuestionError(r.discipline, api.ResultRowErrorUnknownDiscipline, api.ResultRowErrorAmbiguousDiscipline)
	switch {
	case isInvalid:
		r.Status = api.ResultRowStatusInvalid
	case len(r.Errors) > 0:
		r.Status = api.ResultRowStatusUnanswered
	case !r.isConfirmed && !isPlausible(*r.Value, p.club.disciplines.disciplinesByID[*r.DisciplineID]):
		r.Status = api.ResultRowStatusUnconfirmed
	default:
		r.Status = api.ResultRowStatusReady
	}
}

func (r *row) addQuestionError(ref reference, unknownCode, ambiguousCode api.ResultRowError) {
	switch {
	case !ref.isUnanswered():
	case len(ref.question.CandidateIds) == 0:
		r.addError(unknownCode)
	default:
		r.addError(ambiguousCode)
	}
}

func isPlausible(value float64, discipline model.Discipline) bool {
	return value >= *cmp.Or(discipline.PlausibleMin, &value) && value <= *cmp.Or(discipline.PlausibleMax, &value)
}
