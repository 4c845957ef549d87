package access

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/model"
)

// CanWriteTable reports whether v may change rows of table. A write returns the stored row, so it
// also needs the resource that the row belongs to. Rep times belong to marks.
func (v Viewer) CanWriteTable(table api.WritableTable) bool {
	switch table {
	case api.WritableTableAttendance:
		return v.IsStaff() && v.CanSee(api.VisibilityResourceAttendance)
	case api.WritableTableMarks, api.WritableTableStopwatchSessions:
		return v.IsStaff() && v.CanSee(api.VisibilityResourceMarks)
	default:
		return v.IsStaff()
	}
}

// CheckRecordFilters returns ErrDenied if viewer may not list resource, or if one of the optional
// filters names an athlete or an event that is unknown or closed to viewer.
func CheckRecordFilters(tx *gorm.DB, viewer Viewer, resource api.VisibilityResource, athleteID, eventID *uuid.UUID) error {
	if !viewer.CanSee(resource) || (athleteID != nil && !viewer.CanReadAthlete(*athleteID)) {
		return ErrDenied
	}
	if err := CheckOptionalID[model.User](tx, athleteID); err != nil {
		return err
	}
	return CheckOptionalID[model.Event](tx, eventID)
}

// CheckOptionalID returns ErrDenied if id is set and the club has no Row with it.
func CheckOptionalID[Row any](tx *gorm.DB, id *uuid.UUID) error {
	if id == nil {
		return nil
	}
	_, err := GetByID[Row](tx, *id)
	return err
}

// RedactStopwatchSession returns session with only the laps that v may read.
func (v Viewer) RedactStopwatchSession(session model.StopwatchSession) api.StopwatchSession {
	if !v.IsStaff() {
		session.Laps = slices.DeleteFunc(slices.Clone(session.Laps), func(lap api.Lap) bool {
			return lap.AthleteID == nil || !v.CanActFor(*lap.AthleteID)
		})
	}
	return session.ToAPI()
}

// FilterStopwatchSessions is a GORM scope that keeps the sessions that viewer may read.
func FilterStopwatchSessions(viewer Viewer) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		switch {
		case !viewer.CanSee(api.VisibilityResourceMarks):
			return query.Where("false")
		case viewer.IsStaff():
			return query
		default:
			return query.Where("EXISTS (SELECT FROM jsonb_array_elements(laps) lap WHERE (lap->>'athleteId')::uuid IN ?)", viewer.FamilyIDs())
		}
	}
}

// FilterNotes is a GORM scope that keeps the practice notes that viewer may read.
func FilterNotes(viewer Viewer) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		if viewer.IsStaff() {
			return query
		}
		return query.Where("false")
	}
}

// FilterGuardianLinks is a GORM scope that keeps the guardian links that viewer may read.
func FilterGuardianLinks(viewer Viewer) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		if viewer.IsStaff() {
			return query
		}
		return query.Where("athlete_id IN ?", viewer.FamilyIDs())
	}
}
