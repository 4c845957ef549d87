package model

import (
	"time"

	"github.com/google/uuid"

	"splitline/server/api"
)

// DeriveEventRecordID returns the id of the one attendance row or note that userID has at eventID:
// a version 5 UUID with eventID as its namespace and the text of userID as its name.
func DeriveEventRecordID(eventID, userID uuid.UUID) uuid.UUID {
	return uuid.NewSHA1(eventID, []byte(userID.String()))
}

// Attendance is a row of attendance. Its ID comes from DeriveEventRecordID.
type Attendance struct {
	ID         uuid.UUID
	EventID    uuid.UUID
	AthleteID  uuid.UUID
	Status     api.AttendanceStatus
	IsBulkFill bool
	RecordedAt time.Time
	Version
}

// TableName implements GORM's schema.Tabler.
func (Attendance) TableName() string { return "attendance" }

// GetID returns a.ID.
func (a Attendance) GetID() uuid.UUID { return a.ID }

// ToAPI returns the API representation of a.
func (a Attendance) ToAPI() api.Attendance {
	return api.Attendance{
		ID:         a.ID,
		EventID:    a.EventID,
		AthleteID:  a.AthleteID,
		Status:     a.Status,
		IsBulkFill: a.IsBulkFill,
		RecordedAt: a.RecordedAt.UTC(),
		ChangedAt:  a.ChangedAt.UTC(),
	}
}

// PracticeNote is a row of practice_notes. Its ID comes from DeriveEventRecordID.
type PracticeNote struct {
	ID       uuid.UUID
	EventID  uuid.UUID
	AuthorID uuid.UUID
	Body     string
	Version
}

// GetID returns n.ID.
func (n PracticeNote) GetID() uuid.UUID { return n.ID }

// ToAPI returns the API representation of n.
func (n PracticeNote) ToAPI() api.PracticeNote {
	return api.PracticeNote{ID: n.ID, EventID: n.EventID, AuthorID: n.AuthorID, Body: n.Body, ChangedAt: n.ChangedAt.UTC()}
}

// StopwatchSession is a row of stopwatch_sessions.
type StopwatchSession struct {
	ID             uuid.UUID
	CoachID        uuid.UUID
	EventID        *uuid.UUID
	DisciplineID   *uuid.UUID
	Title          *string
	DistanceMeters *int
	Mode           api.StopwatchMode
	StartedAtMs    int64
	Laps           []api.Lap `gorm:"serializer:json"`
	State          api.StopwatchState
	Version
}

// GetID returns s.ID.
func (s StopwatchSession) GetID() uuid.UUID { return s.ID }

// ToAPI returns s with every lap. For a reader who may not be staff, call
// access.Viewer.RedactStopwatchSession instead.
func (s StopwatchSession) ToAPI() api.StopwatchSession {
	return api.StopwatchSession{
		ID:             s.ID,
		CoachID:        s.CoachID,
		EventID:        s.EventID,
		DisciplineID:   s.DisciplineID,
		Title:          s.Title,
		DistanceMeters: s.DistanceMeters,
		Mode:           s.Mode,
		StartedAt:      s.StartedAtMs,
		Laps:           s.Laps,
		State:          s.State,
		ChangedAt:      s.ChangedAt.UTC(),
	}
}
