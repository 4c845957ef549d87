package resultfile

import (
	"cmp"
	"regexp"
	"slices"
	"strings"
	"time"

	"splitline/server/api"
	"splitline/server/internal/textutil"
)

// minYear rejects a mistyped year such as 0026.
const minYear = 1970

var monthSpellings = [][]string{
	{"january", "enero"}, {"february", "febrero"}, {"march", "marzo"}, {"april", "abril"}, {"may", "mayo"}, {"june", "junio"},
	{"july", "julio"}, {"august", "agosto"}, {"september", "septiembre", "setiembre"}, {"october", "octubre"},
	{"november", "noviembre"}, {"december", "diciembre"},
}

var (
	timeOfDayPattern = regexp.MustCompile(`[ t,]+\d{1,2}:\d\d.*$`)
	// A spreadsheet saves a date that lost its format as the number of days since dateSerialEpoch.
	dateSerialPattern = regexp.MustCompile(`^[3-5]\d{4}$`)
	dateSerialEpoch   = time.Date(1899, time.December, 30, 0, 0, 0, 0, time.UTC)
	dateTokenPattern  = regexp.MustCompile(`\d+|[a-z]+`)
)

// The layouts apply to the output of normalizeDate.
var (
	unambiguousLayouts = []string{"2006 1 2", "20060102", "Jan 2 2006", "2 Jan 2006", "2006 Jan 2", "Jan 2 06", "2 Jan 06"}
	monthFirstLayouts  = append([]string{"1 2 2006", "1 2 06"}, unambiguousLayouts...)
	dayFirstLayouts    = append([]string{"2 1 2006", "2 1 06"}, unambiguousLayouts...)
)

// DateReadings holds a date, as midnight UTC, under each order of day and month. A reading is zero
// if the text is not a date in that order.
type DateReadings struct{ MonthFirst, DayFirst time.Time }

// GetDate returns the reading in order, or else the other one.
func (r DateReadings) GetDate(order api.DateOrder) time.Time {
	if order == api.DateOrderDayFirst {
		return cmp.Or(r.DayFirst, r.MonthFirst)
	}
	return cmp.Or(r.MonthFirst, r.DayFirst)
}

// ParseDate reads a numeric date or one with an English or Spanish month name. It ignores a
// weekday and a time of day.
func ParseDate(text string) DateReadings {
	if dateSerialPattern.MatchString(text) {
		date := dateSerialEpoch.AddDate(0, 0, *parseInteger(text))
		return DateReadings{MonthFirst: date, DayFirst: date}
	}
	text = normalizeDate(text)
	return DateReadings{MonthFirst: parseLayouts(text, monthFirstLayouts), DayFirst: parseLayouts(text, dayFirstLayouts)}
}

// normalizeDate turns "sábado, 9 de mayo de 2026" into "9 May 2026".
func normalizeDate(text string) string {
	var fields []string
	for _, token := range dateTokenPattern.FindAllString(timeOfDayPattern.ReplaceAllString(textutil.FoldText(text), ""), -1) {
		if isNumber := token[0] <= '9'; isNumber {
			fields = append(fields, token)
		} else if month := findMonth(token); month != 0 {
			fields = append(fields, month.String()[:3])
		}
	}
	return strings.Join(fields, " ")
}

// findMonth returns the month that word names or abbreviates, or 0.
func findMonth(word string) time.Month {
	return time.Month(1 + slices.IndexFunc(monthSpellings, func(spellings []string) bool {
		return len(word) >= 3 && slices.ContainsFunc(spellings, func(spelling string) bool { return strings.HasPrefix(spelling, word) })
	}))
}

func parseLayouts(text string, layouts []string) time.Time {
	for _, layout := range layouts {
		if date, err := time.Parse(layout, text); err == nil && date.Year() >= minYear {
			return date
		}
	}
	return time.Time{}
}
