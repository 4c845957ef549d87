package notify_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"splitline/server/api"
	"splitline/server/dev/apitest"
	"splitline/server/internal/model"
	"splitline/server/internal/push"
)

// futureStart is Tuesday, 4:30 PM in the test club's time zone.
var futureStart = time.Date(2100, time.May, 11, 21, 30, 0, 0, time.UTC)

func saveEvent(club *apitest.Club, event model.Event, edit func(event *api.Event)) {
	row := event.ToAPI()
	edit(&row)
	club.Coach.Put("/events/"+event.ID.String(), row).RequireSuccess()
}

func cancelEvent(event *api.Event) { event.IsCancelled = true }

func TestCancellationGoesToEveryoneButTheEditor(t *testing.T) {
	club, _ := newClubWithMeet(t)
	apitest.RegisterDevices(club.Admin, club.Coach)
	club.Guardian.Put("/me/locale", api.LocaleInput{Locale: api.LocaleEs}).RequireSuccess()

	saveEvent(club, club.AddEvent(api.EventKindMeet, futureStart), cancelEvent)

	require.Equal(t, []push.Text{{Title: "Canceled: Valley Open", Body: "Tue, May 11, 4:30 PM · Riverside Track"}}, deliverTexts(club, club.Admin))
	require.Equal(t, []push.Text{{Title: "Se canceló: Valley Open", Body: "mar, 11 may, 16:30 · Riverside Track"}}, deliverTexts(club, club.Guardian))
	require.Empty(t, deliverTexts(club, club.Coach))
}

func TestCancellationOfAnEventInProgressIsPushed(t *testing.T) {
	club, meet := newClubWithMeet(t)

	saveEvent(club, meet, cancelEvent)

	require.Len(t, deliverTexts(club, club.Guardian), 1)
}

func TestMovedSeriesIsOnePush(t *testing.T) {
	club, _ := newClubWithMeet(t)
	seriesID := uuid.New()
	for weekIndex := range 3 {
		practice := club.AddEvent(api.EventKindPractice, futureStart.AddDate(0, 0, 7*weekIndex), func(event *model.Event) {
			event.SeriesID, event.Title = &seriesID, ""
		})
		saveEvent(club, practice, func(event *api.Event) { event.StartsAt = event.StartsAt.Add(30 * time.Minute) })
	}

	expected := []push.Text{{Title: "Moved: Practice", Body: "3 dates, starting Tue, May 11, 5:00 PM · Riverside Track"}}
	require.Equal(t, expected, deliverTexts(club, club.Guardian))
}

func TestEachKindOfChangeHasItsTitle(t *testing.T) {
	club, _ := newClubWithMeet(t)
	saveEvent(club, club.AddEvent(api.EventKindMeet, futureStart), func(event *api.Event) { event.Location = "Alder Stadium" })
	saveEvent(club, club.AddEvent(api.EventKindMeet, futureStart), func(event *api.Event) { event.IsHidden = true })
	cancelledMeet := club.AddEvent(api.EventKindMeet, futureStart, func(event *model.Event) { event.IsCancelled = true })
	saveEvent(club, cancelledMeet, func(event *api.Event) { event.IsCancelled = false })

	titles := model.ConvertRows(deliverTexts(club, club.Guardian), func(text push.Text) string { return text.Title })

	require.ElementsMatch(t, []string{"Moved: Valley Open", "Off the schedule: Valley Open", "Back on: Valley Open"}, titles)
}

func TestChangesThatNeedNoPush(t *testing.T) {
	club, _ := newClubWithMeet(t)
	changes := map[string]func(){
		"a new title": func() {
			saveEvent(club, club.AddEvent(api.EventKindMeet, futureStart), func(event *api.Event) { event.Title = "County" })
		},
		"a past event": func() {
			saveEvent(club, club.AddEvent(api.EventKindMeet, time.Now().AddDate(0, 0, -1)), cancelEvent)
		},
		"an undone cancellation": func() {
			meet := club.AddEvent(api.EventKindMeet, futureStart)
			saveEvent(club, meet, cancelEvent)
			saveEvent(club, meet, func(*api.Event) {})
		},
		"an undone creation": func() {
			input := api.EventInput{Kind: api.EventKindMeet, Title: "County", StartsAt: futureStart, EndsAt: futureStart}
			created := apitest.Decode[api.Event](club.Coach.Post("/events", input))
			club.Coach.Delete("/events/" + created.ID.String()).RequireSuccess()
		},
	}
	for name, applyChange := range changes {
		applyChange()
		require.Empty(t, deliverTexts(club, club.Guardian), name)
	}
}
