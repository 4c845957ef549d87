// Package schedule holds the rules for events: meets and practices.
package schedule

import (
	"cmp"
	"math"

	"splitline/server/api"
	"splitline/server/internal/apperror"
	"splitline/server/internal/model"
	"splitline/server/internal/validate"
)

const (
	maxLineLength    = 200
	maxMilesFromHome = 25_000
)

// NewEvent validates input and returns its row, without an id or a version.
func NewEvent(input api.EventInput) (model.Event, error) {
	err := cmp.Or(
		validate.CheckEnum("kind", input.Kind),
		validate.CheckText("title", &input.Title, maxLineLength),
		validate.CheckText("location", &input.Location, maxLineLength),
		validate.CheckTime("startsAt", &input.StartsAt),
		validate.CheckTime("endsAt", &input.EndsAt),
		validate.CheckRange("milesFromHome", input.MilesFromHome, 0, maxMilesFromHome),
	)
	if err != nil {
		return model.Event{}, err
	}
	if input.EndsAt.Before(input.StartsAt) {
		return model.Event{}, apperror.NewField("endsAt", "end_before_start", "endsAt is before startsAt")
	}
	event := model.Event{
		Kind:        input.Kind,
		Title:       input.Title,
		StartsAt:    model.NormalizeTime(input.StartsAt),
		EndsAt:      model.NormalizeTime(input.EndsAt),
		Location:    input.Location,
		SeriesID:    input.SeriesID,
		IsCancelled: input.IsCancelled,
		IsHidden:    input.IsHidden,
	}
	if input.MilesFromHome != nil {
		event.MilesFromHome = new(math.Round(*input.MilesFromHome*100) / 100)
	}
	return event, nil
}
