// Package practice holds the rules for attendance, practice notes and stopwatch sessions.
package practice

import (
	"cmp"
	"math"

	"splitline/server/api"
	"splitline/server/internal/apperror"
	"splitline/server/internal/validate"
)

const (
	maxNoteLength     = 10_000
	maxTitleLength    = 200
	maxLapCount       = 2000
	maxDistanceMeters = 100_000
	relayLegCount     = 4
	// maxTimeMs is the largest time that a JavaScript Date can hold.
	maxTimeMs = 8_640_000_000_000_000
)

// ValidateAttendance checks the fields of input that name no other row.
func ValidateAttendance(input api.AttendanceInput) error {
	return cmp.Or(validate.CheckEnum("status", input.Status), validate.CheckTime("recordedAt", input.RecordedAt))
}

// ValidateNote checks the fields of input that name no other row.
func ValidateNote(input api.PracticeNoteInput) error {
	return validate.CheckText("body", &input.Body, maxNoteLength)
}

// ValidateStopwatchSession checks the fields of input that name no other row.
func ValidateStopwatchSession(input api.StopwatchSessionInput) error {
	if len(input.Laps) > maxLapCount {
		return apperror.NewField("laps", "too_many", "laps has %d items, expected at most %d", len(input.Laps), maxLapCount)
	}
	for _, lap := range input.Laps {
		err := cmp.Or(
			validate.CheckRange("laps.ms", &lap.Ms, 0, maxTimeMs),
			validate.CheckRange("laps.rep", lap.Rep, 1, math.MaxInt32),
			validate.CheckRange("laps.leg", lap.Leg, 1, relayLegCount),
		)
		if err != nil {
			return err
		}
	}
	return cmp.Or(
		validate.CheckEnum("mode", input.Mode),
		validate.CheckEnum("state", input.State),
		validate.CheckText("title", input.Title, maxTitleLength),
		validate.CheckRange("distanceMeters", input.DistanceMeters, 1, maxDistanceMeters),
		validate.CheckRange("startedAt", &input.StartedAt, 1, maxTimeMs),
	)
}
