package markimport

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/apperror"
	"splitline/server/internal/model"
)

// maxEventDayCount bounds the dates under which one event is indexed.
const maxEventDayCount = 14

// clubData is what the names and dates in a file are matched against. Dates are midnight UTC.
type clubData struct {
	name         string
	location     *time.Location
	today        time.Time
	athletes     athleteIndex
	disciplines  disciplineIndex
	eventsByID   map[uuid.UUID]model.Event
	eventsByDate map[time.Time][]model.Event
}

func loadClubData(tx *gorm.DB, now time.Time) (clubData, error) {
	var (
		club        model.Club
		athletes    []model.User
		disciplines []model.Discipline
		events      []model.Event
	)
	err := errors.Join(
		tx.Take(&club).Error,
		tx.Select("id", "name").Where("role = ? AND erased_at IS NULL", api.RoleAthlete).Order("name, id").Find(&athletes).Error,
		tx.Order("sort_order, id").Find(&disciplines).Error,
		tx.Order("is_hidden, is_cancelled, starts_at, id").Find(&events).Error,
	)
	if err != nil {
		return clubData{}, fmt.Errorf("load club data for a results import: %w", err)
	}
	location, err := time.LoadLocation(club.TimeZone)
	if err != nil {
		return clubData{}, fmt.Errorf("load time zone %q: %w", club.TimeZone, err)
	}

	data := clubData{
		name: club.Name, location: location, today: getCalendarDate(now, location),
		athletes: newAthleteIndex(athletes), disciplines: newDisciplineIndex(disciplines),
		eventsByID: map[uuid.UUID]model.Event{}, eventsByDate: map[time.Time][]model.Event{},
	}
	for _, event := range events {
		data.eventsByID[event.ID] = event
		firstDate, lastDate := getCalendarDate(event.StartsAt, location), getCalendarDate(event.EndsAt, location)
		for dayIndex := range min(int(lastDate.Sub(firstDate).Hours()/24)+1, maxEventDayCount) {
			date := firstDate.AddDate(0, 0, dayIndex)
			data.eventsByDate[date] = append(data.eventsByDate[date], event)
		}
	}
	return data, nil
}

// validateChoices returns access.ErrDenied for an id in choices that is not the club's.
func (c clubData) validateChoices(choices api.MarkImportChoices) error {
	if choices.DateOrder != nil && !choices.DateOrder.Valid() {
		return apperror.NewField("dateOrder", "invalid_value", "dateOrder is neither monthFirst nor dayFirst")
	}
	isValid := hasOptionalID(c.eventsByID, choices.DefaultEventID)
	for _, choice := range choices.Meets {
		isValid = isValid && hasOptionalID(c.eventsByID, choice.EventID)
	}
	for _, correction := range choices.Corrections {
		isValid = isValid && hasOptionalID(c.athletes.hasID, correction.AthleteID) && hasOptionalID(c.disciplines.disciplinesByID, correction.DisciplineID)
	}
	for key, answer := range choices.Answers {
		if getQuestionSubject(key) == api.ResultQuestionSubjectAthlete {
			isValid = isValid && hasOptionalID(c.athletes.hasID, answer.ID)
		} else {
			isValid = isValid && hasOptionalID(c.disciplines.disciplinesByID, answer.ID)
		}
	}
	if !isValid {
		return access.ErrDenied
	}
	return nil
}

func hasOptionalID[Value any](valuesByID map[uuid.UUID]Value, id *uuid.UUID) bool {
	if id == nil {
		return true
	}
	_, ok := valuesByID[*id]
	return ok
}
