package markimport

import (
	"slices"
	"time"

	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/model"
	"splitline/server/internal/resultfile"
)

// Plan is what importing result files does to the club. The preview and the import build the same Plan.
type Plan struct {
	club    clubData
	now     time.Time
	files   []resultfile.File
	choices api.MarkImportChoices

	teams          []api.ResultTeam
	isOwnTeam      map[string]bool
	rows           []*row
	questionsByKey map[string]*api.ResultQuestion
	ambiguousDate  *api.AmbiguousDate
	meets          []*meet
	newEventsByKey map[string]*model.Event
	newAttendance  []attendanceKey
}

type rowKey struct{ fileIndex, rowNumber int }

// NewPlan compares files, as changed by choices, with the club's records. viewer must be staff who
// may see marks.
func NewPlan(tx *gorm.DB, viewer access.Viewer, files []resultfile.File, choices api.MarkImportChoices, now time.Time) (*Plan, error) {
	club, err := loadClubData(tx, now)
	if err != nil {
		return nil, err
	}
	if err := club.validateChoices(choices); err != nil {
		return nil, err
	}
	p := &Plan{
		club: club, now: now, files: files, choices: choices, teams: listTeams(files, club.athletes, club.name, choices.Teams),
		isOwnTeam: map[string]bool{}, questionsByKey: map[string]*api.ResultQuestion{}, newEventsByKey: map[string]*model.Event{},
	}
	for _, team := range p.teams {
		p.isOwnTeam[team.Name] = team.IsOwn
	}
	p.parseRows()
	p.resolveMeets()

	storedMarks, err := p.loadStoredMarks(tx)
	if err != nil {
		return nil, err
	}
	p.decideStatuses(storedMarks)
	p.flagPersonalRecords(storedMarks)
	if !viewer.CanSee(api.VisibilityResourceAttendance) {
		return p, nil
	}
	return p, p.planAttendance(tx)
}

func (p *Plan) parseRows() {
	corrections := map[rowKey]api.ResultCorrection{}
	for _, correction := range p.choices.Corrections {
		corrections[rowKey{correction.FileIndex, correction.RowNumber}] = correction
	}
	for fileIndex, file := range p.files {
		rows := model.ConvertRows(file.Results, func(result resultfile.Result) *row {
			return p.parseRow(fileIndex, result, corrections[rowKey{fileIndex, result.RowNumber}])
		})
		p.resolveDates(rows, file.Format)
		p.rows = append(p.rows, rows...)
	}
}

func (p *Plan) listRows(statuses ...api.ResultRowStatus) []*row {
	return slices.DeleteFunc(slices.Clone(p.rows), func(r *row) bool { return !slices.Contains(statuses, r.Status) })
}

// ToPreview returns the API representation of p.
func (p *Plan) ToPreview() api.MarkImportPreview {
	preview := api.MarkImportPreview{
		Rows:          model.ConvertRows(p.rows, func(r *row) api.ResultRow { return r.ResultRow }),
		Teams:         p.teams,
		Meets:         model.ConvertRows(p.meets, p.describeMeet),
		Questions:     p.listQuestions(),
		AmbiguousDate: p.ambiguousDate,
		Totals:        p.computeTotals(),
	}
	for _, file := range p.files {
		preview.Formats = append(preview.Formats, file.Format)
		preview.UnreadSheetNames = append(preview.UnreadSheetNames, file.UnreadSheetNames...)
	}
	return preview
}

func (p *Plan) computeTotals() api.MarkImportTotals {
	totals := api.MarkImportTotals{NewEventCount: len(p.listNewEvents()), AttendanceCount: len(p.newAttendance)}
	for _, r := range p.listRows(api.ResultRowStatusReady) {
		totals.MarkCount++
		if r.IsPR && !r.IsFirstMark {
			totals.PersonalRecordCount++
		}
	}
	return totals
}
