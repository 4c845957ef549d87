package markimport

import (
	"time"

	"github.com/oapi-codegen/runtime/types"

	"splitline/server/api"
	"splitline/server/internal/resultfile"
)

// getCalendarDate returns the date of instant in location, as midnight UTC.
func getCalendarDate(instant time.Time, location *time.Location) time.Time {
	year, month, day := instant.In(location).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// resolveDates sets the date of each of rows, which belong to one file in format.
func (p *Plan) resolveDates(rows []*row, format api.ResultFormat) {
	readingsByText := map[string]resultfile.DateReadings{}
	for _, r := range rows {
		if _, isParsed := readingsByText[r.Cells.Date]; !isParsed {
			readingsByText[r.Cells.Date] = resultfile.ParseDate(r.Cells.Date)
		}
	}
	fileOrder := api.DateOrderMonthFirst
	if format == api.ResultFormatSpreadsheet {
		fileOrder = inferDateOrder(readingsByText)
	}
	for _, r := range rows {
		if r.Cells.Date != "" && r.isPending() {
			p.resolveDate(r, readingsByText[r.Cells.Date], fileOrder)
		}
	}
}

// inferDateOrder returns the order that a date such as 25/4/2026 proves, or "" if no order or
// both orders are proven.
func inferDateOrder(readingsByText map[string]resultfile.DateReadings) api.DateOrder {
	var hasMonthFirst, hasDayFirst bool
	for _, readings := range readingsByText {
		hasMonthFirst = hasMonthFirst || (readings.DayFirst.IsZero() && !readings.MonthFirst.IsZero())
		hasDayFirst = hasDayFirst || (readings.MonthFirst.IsZero() && !readings.DayFirst.IsZero())
	}
	switch {
	case hasMonthFirst == hasDayFirst:
		return ""
	case hasMonthFirst:
		return api.DateOrderMonthFirst
	default:
		return api.DateOrderDayFirst
	}
}

func (p *Plan) resolveDate(r *row, readings resultfile.DateReadings, order api.DateOrder) {
	monthFirst, dayFirst := readings.GetDate(api.DateOrderMonthFirst), readings.GetDate(api.DateOrderDayFirst)
	if !monthFirst.Equal(dayFirst) && order == "" {
		if p.ambiguousDate == nil {
			p.ambiguousDate = &api.AmbiguousDate{Text: r.Cells.Date, MonthFirst: types.Date{Time: monthFirst}, DayFirst: types.Date{Time: dayFirst}}
		}
		if p.choices.DateOrder == nil {
			r.addError(api.ResultRowErrorAmbiguousDate)
			return
		}
		order = *p.choices.DateOrder
	}
	switch date := readings.GetDate(order); {
	case date.IsZero():
		r.addError(api.ResultRowErrorInvalidDate)
	case date.After(p.club.today.AddDate(0, 0, 1)): // A meet in another time zone can be a day ahead.
		r.addError(api.ResultRowErrorFutureDate)
	default:
		r.Date = &types.Date{Time: date}
	}
}
