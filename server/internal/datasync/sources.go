package datasync

import (
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/model"
)

// source is a table that the pull reads. read adds the rows that the viewer may see to the page.
type source struct {
	tableName string
	read      func(p *page, query *gorm.DB) error
}

// sources starts with the tombstones, so that none arrives after the row that replaces it, and
// lists each table after those that it refers to. Cursors hold an index into it.
var sources = []source{
	{"tombstones", readTombstones},
	{"seasons", func(p *page, query *gorm.DB) (err error) {
		p.Rows.Seasons, err = readRows(p, query, "id", model.Season.ToAPI)
		return err
	}},
	{"visibility_rules", func(p *page, query *gorm.DB) (err error) {
		p.Rows.Visibility, err = readRows(p, query, "id", model.VisibilityRule.ToAPI)
		return err
	}},
	{"users", readMembers},
	{"guardian_links", func(p *page, query *gorm.DB) (err error) {
		p.Rows.GuardianLinks, err = readRows(p, query.Scopes(access.FilterGuardianLinks(p.viewer)), "id", model.GuardianLink.ToAPI)
		return err
	}},
	{"disciplines", func(p *page, query *gorm.DB) (err error) {
		p.Rows.Disciplines, err = readRows(p, query, "id", model.Discipline.ToAPI)
		return err
	}},
	{"events", func(p *page, query *gorm.DB) (err error) {
		p.Rows.Events, err = readRows(p, query, "id", model.Event.ToAPI)
		return err
	}},
	{"attendance", func(p *page, query *gorm.DB) (err error) {
		query = query.Scopes(access.FilterAthleteRecords(p.viewer, api.VisibilityResourceAttendance))
		p.Rows.Attendance, err = readRows(p, query, "id", model.Attendance.ToAPI)
		return err
	}},
	{"marks", func(p *page, query *gorm.DB) (err error) {
		query = query.Scopes(access.FilterAthleteRecords(p.viewer, api.VisibilityResourceMarks))
		p.Rows.Marks, err = readRows(p, query, "id", model.Mark.ToAPI)
		return err
	}},
	{"practice_notes", func(p *page, query *gorm.DB) (err error) {
		p.Rows.Notes, err = readRows(p, query.Scopes(access.FilterNotes(p.viewer)), "id", model.PracticeNote.ToAPI)
		return err
	}},
	{"stopwatch_sessions", func(p *page, query *gorm.DB) (err error) {
		query = query.Scopes(access.FilterStopwatchSessions(p.viewer))
		p.Rows.StopwatchSessions, err = readRows(p, query, "id", p.viewer.RedactStopwatchSession)
		return err
	}},
}

// readTombstones limits a first pull, before which the phone has no row to delete, to the deletes
// that are dated ahead of the server's clock. The phone must date its next edit after those.
func readTombstones(p *page, query *gorm.DB) (err error) {
	if p.cursor.SinceSeq == 0 {
		query = query.Where("changed_at > now()")
	}
	p.Tombstones, err = readRows(p, query, "row_id", tombstone.toAPI)
	return err
}

// readMembers reports an erased member, whose row stays in the database, as a tombstone.
func readMembers(p *page, query *gorm.DB) error {
	users, err := readRows(p, query, "id", func(user model.User) model.User { return user })
	for _, user := range users {
		if user.ErasedAt == nil {
			p.Rows.Members = append(p.Rows.Members, p.viewer.RedactMember(user))
		} else {
			p.Tombstones = append(p.Tombstones, api.Tombstone{Table: api.TombstoneTableMembers, ID: user.ID, ChangedAt: model.NormalizeTime(*user.ErasedAt)})
		}
	}
	return err
}
