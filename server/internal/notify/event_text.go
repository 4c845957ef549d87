package notify

import (
	"cmp"
	"fmt"
	"strings"
	"time"

	"splitline/server/api"
	"splitline/server/internal/model"
	"splitline/server/internal/push"
)

var eventWordsByLocale = map[api.Locale]struct {
	changes      map[changeKind]string
	eventKinds   map[api.EventKind]string
	seriesFormat string
}{
	api.LocaleEn: {
		map[changeKind]string{changeCancelled: "Canceled", changeRemoved: "Off the schedule", changeRestored: "Back on", changeMoved: "Moved"},
		map[api.EventKind]string{api.EventKindPractice: "Practice", api.EventKindMeet: "Meet"},
		"%d dates, starting %s",
	},
	api.LocaleEs: {
		map[changeKind]string{changeCancelled: "Se canceló", changeRemoved: "Se quitó del calendario", changeRestored: "Sigue en pie", changeMoved: "Cambió"},
		map[api.EventKind]string{api.EventKindPractice: "Práctica", api.EventKindMeet: "Competencia"},
		"%d fechas, desde el %s",
	},
}

var (
	spanishWeekdays = strings.Fields("dom lun mar mié jue vie sáb")
	spanishMonths   = strings.Fields("ene feb mar abr may jun jul ago sep oct nov dic")
)

// formatEventsText describes one change to an event, or to several events of one series.
func formatEventsText(kind changeKind, events []model.Event, location *time.Location, locale api.Locale) push.Text {
	words, first := eventWordsByLocale[locale], events[0]
	body := formatDateTime(first.StartsAt.In(location), locale)
	if len(events) > 1 {
		body = fmt.Sprintf(words.seriesFormat, len(events), body)
	}
	if first.Location != "" {
		body += " · " + first.Location
	}
	return push.Text{Title: words.changes[kind] + ": " + cmp.Or(first.Title, words.eventKinds[first.Kind]), Body: body}
}

func formatDateTime(instant time.Time, locale api.Locale) string {
	if locale == api.LocaleEn {
		return instant.Format("Mon, Jan 2, 3:04 PM")
	}
	return fmt.Sprintf("%s, %d %s, %d:%02d", spanishWeekdays[instant.Weekday()], instant.Day(), spanishMonths[instant.Month()-1],
		instant.Hour(), instant.Minute())
}
