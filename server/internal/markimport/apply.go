package markimport

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/apperror"
	"splitline/server/internal/database"
	"splitline/server/internal/datasync"
	"splitline/server/internal/model"
)

var errMeetRequired = apperror.New(apperror.Invalid, "meet_required", "choices.meets lacks the event of a meet that has ready rows")

type attendanceKey struct{ EventID, AthleteID uuid.UUID }

// planAttendance covers only the meets that get a new mark, so that a file without new marks
// changes nothing.
func (p *Plan) planAttendance(tx *gorm.DB) error {
	var eventIDs database.UUIDArray
	isAffected := map[*meet]bool{}
	for _, m := range p.meets {
		if m.readyCount > 0 && m.event != nil && m.event.Kind == api.EventKindMeet {
			eventIDs, isAffected[m] = append(eventIDs, m.event.ID), true
		}
	}
	var storedKeys []attendanceKey
	if err := tx.Model(&model.Attendance{}).Where("event_id = ANY(?)", eventIDs).Find(&storedKeys).Error; err != nil {
		return fmt.Errorf("list the attendance of %d events: %w", len(eventIDs), err)
	}
	hasAttendance := map[attendanceKey]bool{}
	for _, key := range storedKeys {
		hasAttendance[key] = true
	}
	for _, r := range p.listRows(api.ResultRowStatusReady, api.ResultRowStatusRecorded) {
		if !isAffected[r.meet] {
			continue
		}
		if key := (attendanceKey{r.meet.event.ID, *r.AthleteID}); !hasAttendance[key] {
			p.newAttendance, hasAttendance[key] = append(p.newAttendance, key), true
		}
	}
	return nil
}

func (p *Plan) listNewEvents() []*model.Event {
	var events []*model.Event
	isListed := map[*model.Event]bool{}
	for _, m := range p.meets {
		if m.isNew && m.readyCount > 0 && !isListed[m.event] {
			events, isListed[m.event] = append(events, m.event), true
		}
	}
	return events
}

// Apply stores p through writer, whose transaction is the one in which p was built.
func (p *Plan) Apply(writer datasync.Writer) (api.MarkImportTotals, error) {
	var changes []datasync.ServerChange
	addInsert := func(table api.WritableTable, input any) {
		changes = append(changes, datasync.ServerChange{Table: table, Op: api.ChangeOperationInsert, Input: input})
	}
	for _, event := range p.listNewEvents() {
		addInsert(api.WritableTableEvents, api.EventInput{ID: &event.ID, Kind: event.Kind, Title: event.Title, StartsAt: event.StartsAt, EndsAt: event.EndsAt})
	}
	for _, key := range p.newAttendance {
		// As a bulk fill, it loses to a status that a coach tapped offline and syncs later.
		addInsert(api.WritableTableAttendance, api.AttendanceInput{EventID: key.EventID, AthleteID: key.AthleteID, Status: api.AttendanceStatusPresent, IsBulkFill: true})
	}
	readyRows := p.listRows(api.ResultRowStatusReady)
	for index, r := range readyRows {
		if r.meet.event == nil {
			return api.MarkImportTotals{}, errMeetRequired
		}
		// Marks of one event are ordered by entry time, so these times preserve the order of the file.
		createdAt := p.now.Add(time.Duration(index+1-len(readyRows)) * time.Millisecond)
		addInsert(api.WritableTableMarks, api.MarkInput{
			ID: new(uuid.New()), AthleteID: *r.AthleteID, DisciplineID: *r.DisciplineID, EventID: r.meet.event.ID,
			Value: *r.Value, Wind: r.Wind, IsHandTimed: r.IsHandTimed, IsImperial: r.IsImperial, CreatedAt: &createdAt,
		})
	}
	_, err := writer.Write(changes...)
	return p.computeTotals(), err
}
