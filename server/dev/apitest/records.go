package apitest

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/marks"
	"splitline/server/internal/model"
)

// GetDiscipline returns the club's discipline with key, such as "100m".
func (c *Club) GetDiscipline(key string) model.Discipline {
	var discipline model.Discipline
	c.Read(func(tx *gorm.DB) error { return tx.Take(&discipline, "key = ?", key).Error })
	return discipline
}

// AddEvent inserts a two-hour event, after each of edits.
func (c *Club) AddEvent(kind api.EventKind, startsAt time.Time, edits ...func(*model.Event)) model.Event {
	startsAt = startsAt.UTC().Truncate(time.Millisecond)
	event := model.Event{
		ID: uuid.New(), Kind: kind, Title: "Valley Open", StartsAt: startsAt, EndsAt: startsAt.Add(2 * time.Hour),
		Location: "Riverside Track", Version: newPastVersion(),
	}
	for _, edit := range edits {
		edit(&event)
	}
	c.Insert(&event)
	return event
}

// AddMark inserts a mark and recomputes the PR of its athlete and discipline.
func (c *Club) AddMark(athlete Member, event model.Event, disciplineKey string, value float64) model.Mark {
	mark := model.Mark{
		ID: uuid.New(), AthleteID: athlete.ID, DisciplineID: c.GetDiscipline(disciplineKey).ID, EventID: event.ID,
		Value: value, Version: newPastVersion(),
	}
	c.Insert(&mark)
	c.Write(func(tx *gorm.DB) error {
		if _, err := marks.RecomputePRs(tx, []model.Mark{mark}, nil); err != nil {
			return err
		}
		return tx.Take(&mark).Error
	})
	return mark
}

// AddAttendance inserts the status of athlete at event.
func (c *Club) AddAttendance(athlete Member, event model.Event, status api.AttendanceStatus) model.Attendance {
	version := newPastVersion()
	attendance := model.Attendance{
		ID: model.DeriveEventRecordID(event.ID, athlete.ID), EventID: event.ID, AthleteID: athlete.ID,
		Status: status, RecordedAt: version.ChangedAt, Version: version,
	}
	c.Insert(&attendance)
	return attendance
}

// AddNote inserts the note of author for event.
func (c *Club) AddNote(author Member, event model.Event, body string) model.PracticeNote {
	note := model.PracticeNote{
		ID: model.DeriveEventRecordID(event.ID, author.ID), EventID: event.ID, AuthorID: author.ID, Body: body, Version: newPastVersion(),
	}
	c.Insert(&note)
	return note
}

// AddStopwatchSession inserts a saved session of the coach with one lap for each of athletes.
func (c *Club) AddStopwatchSession(event model.Event, athletes ...Member) model.StopwatchSession {
	session := model.StopwatchSession{
		ID: uuid.New(), CoachID: c.Coach.ID, EventID: &event.ID, Mode: api.StopwatchModeReps,
		StartedAtMs: event.StartsAt.UnixMilli(), State: api.StopwatchStateSaved, Version: newPastVersion(),
		Laps: newLaps(athletes),
	}
	c.Insert(&session)
	return session
}

// newPastVersion returns a version that loses to any change that a test makes.
func newPastVersion() model.Version {
	return model.Version{ChangedAt: time.Now().UTC().AddDate(0, 0, -1).Truncate(time.Millisecond), ClientID: uuid.New()}
}
