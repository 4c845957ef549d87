package seed

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/database"
	"splitline/server/internal/model"
)

const maxWorkoutAthleteCount = 8

var noteBodies = []string{
	"Headwind on the back straight, so times ran slow. Good effort from the whole group.",
	"Second exchange is still early. Move Gabe's go mark back two steps.",
	"Maya held her form through the last rep. Caleb's left hamstring is tight: keep his next session light.",
}

// workoutProfile is a set of reps for one training group.
type workoutProfile struct {
	group                             api.TrainingGroup
	disciplineKey                     string
	repCount, repMeters, typicalRepMs int
}

var workoutProfiles = []workoutProfile{
	{api.TrainingGroupSprints, "200m", 4, 200, 29_000},
	{api.TrainingGroupDistance, "400m", 6, 400, 78_000},
}

func insertAttendance(tx *gorm.DB, seeded *Club) error {
	events := seeded.listPastEvents()
	seeded.absences = map[uuid.UUID]bool{}
	var rows []model.Attendance
	for _, athlete := range seeded.Athletes {
		absenceRate := 0.03 + 0.25*seeded.Random.Float64()
		for _, event := range events {
			row := model.Attendance{
				ID: model.DeriveEventRecordID(event.ID, athlete.ID), EventID: event.ID, AthleteID: athlete.ID,
				Status: seeded.generateStatus(athlete, event, absenceRate), RecordedAt: event.StartsAt, Version: newVersion(event.StartsAt),
			}
			if row.Status == api.AttendanceStatusAbsent {
				seeded.absences[row.ID] = true
			}
			rows = append(rows, row)
		}
	}
	return database.InsertRows(tx, rows)
}

// generateStatus makes c.Athlete miss the first practice only.
func (c *Club) generateStatus(athlete model.User, event model.Event, absenceRate float64) api.AttendanceStatus {
	isAbsent := c.Random.Float64() < absenceRate
	if athlete.ID == c.Athlete.ID {
		isAbsent = event.ID == c.PastPractices[0].ID
	}
	switch {
	case isAbsent:
		return api.AttendanceStatusAbsent
	case event.Kind == api.EventKindPractice && c.Random.Float64() < 0.07:
		return api.AttendanceStatusLate
	default:
		return api.AttendanceStatusPresent
	}
}

func (c *Club) isAbsent(athlete model.User, event model.Event) bool {
	return c.absences[model.DeriveEventRecordID(event.ID, athlete.ID)]
}

// insertWorkouts gives each of the latest practices a note and stopwatch sessions.
func insertWorkouts(tx *gorm.DB, seeded *Club) error {
	var notes []model.PracticeNote
	var sessions []model.StopwatchSession
	for index, practice := range seeded.PastPractices[len(seeded.PastPractices)-len(noteBodies):] {
		notes = append(notes, model.PracticeNote{
			ID: model.DeriveEventRecordID(practice.ID, seeded.Coach.ID), EventID: practice.ID, AuthorID: seeded.Coach.ID,
			Body: noteBodies[index], Version: newVersion(practice.EndsAt),
		})
		for _, profile := range workoutProfiles {
			sessions = append(sessions, seeded.newRepsSession(practice, profile))
		}
		if runners := seeded.listAttendees(practice, api.TrainingGroupSprints); index == 1 && len(runners) >= 4 {
			sessions = append(sessions, seeded.newRelaySession(practice, runners[:4]))
		}
	}
	return insertRows(tx, notes, sessions)
}

func (c *Club) newRepsSession(practice model.Event, profile workoutProfile) model.StopwatchSession {
	session := c.newStopwatchSession(practice, api.StopwatchModeReps, profile.disciplineKey, 25*time.Minute)
	session.DistanceMeters = &profile.repMeters
	for repIndex := range profile.repCount {
		for athleteIndex, athlete := range c.listAttendees(practice, profile.group) {
			paceFactor := 0.97 + 0.015*float64(athleteIndex) + 0.006*float64(repIndex) + 0.02*c.Random.Float64()
			lapMs := int64(float64(profile.typicalRepMs) * paceFactor)
			session.Laps = append(session.Laps, api.Lap{Ms: lapMs, AthleteID: &athlete.ID, Rep: new(repIndex + 1)})
		}
	}
	return session
}

func (c *Club) newRelaySession(practice model.Event, runners []model.User) model.StopwatchSession {
	session := c.newStopwatchSession(practice, api.StopwatchModeRelay, "4x100m", time.Hour)
	for index, runner := range runners {
		session.Laps = append(session.Laps, api.Lap{Ms: 12_500 + c.Random.Int64N(1200), AthleteID: &runner.ID, Leg: new(index + 1)})
	}
	return session
}

func (c *Club) newStopwatchSession(practice model.Event, mode api.StopwatchMode, disciplineKey string, startDelay time.Duration) model.StopwatchSession {
	return model.StopwatchSession{
		ID: uuid.New(), CoachID: c.Coach.ID, EventID: &practice.ID, DisciplineID: new(c.DisciplinesByKey[disciplineKey].ID),
		Mode: mode, StartedAtMs: practice.StartsAt.Add(startDelay).UnixMilli(), Laps: []api.Lap{},
		State: api.StopwatchStateSaved, Version: newVersion(practice.EndsAt),
	}
}

func (c *Club) listAttendees(practice model.Event, group api.TrainingGroup) []model.User {
	var attendees []model.User
	for _, athlete := range c.Athletes {
		if *athlete.TrainingGroup == group && len(attendees) < maxWorkoutAthleteCount && !c.isAbsent(athlete, practice) {
			attendees = append(attendees, athlete)
		}
	}
	return attendees
}
