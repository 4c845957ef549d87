package seed

import (
	"slices"
	"strconv"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/database"
	"splitline/server/internal/model"
)

const (
	homeTrack = "Riverside Track"
	// largePastEventCount gives each athlete of Large and Huge 200 attendance rows.
	largePastEventCount = 200
)

type meetProfile struct {
	title, location string
	milesFromHome   float64
	// weekOffset counts from the last Saturday for a past meet, and from the next one otherwise.
	weekOffset int
}

var (
	previousSeasonMeets = []meetProfile{
		{"Lakeside Invitational", "Lakeside High School", 18, -56},
		{"County Championships", "Alder Stadium, 200 College Way", 42, -51},
	}
	pastMeets = []meetProfile{
		{"Season Opener", "Fairview Athletic Park", 9, -8},
		{"Lakeside Invitational", "Lakeside High School", 18, -6},
		{"Tri-County Relays", "Granite Falls Stadium", 64, -4},
		{"Cedar Hill Classic", "Cedar Hill College", 37, -2},
		{"Pine Ridge Dual", "Pine Ridge Middle School", 12, -1},
		{"Valley Open", "Valley Sports Complex", 55, 0},
	}
	upcomingMeets = []meetProfile{
		{"County Championships", "Alder Stadium, 200 College Way", 42, 0},
		{"Regional Qualifier", "Northgate University", 88, 2},
		{"State Finals", "Capitol Field", 146, 5},
	}
	practiceTitlesByWeekday = map[time.Weekday][]string{
		time.Tuesday:  {"Tempo and technique", "Acceleration", "Hills and drills"},
		time.Thursday: {"Starts and handoffs", "Time trials", "Race rehearsal"},
	}
)

func insertEvents(tx *gorm.DB, seeded *Club) error {
	weekday := int(seeded.Today.Weekday())
	lastSaturdayOffset, nextSaturdayOffset := -weekday-1, 7-(weekday+1)%7
	seeded.PreviousSeasonMeets = seeded.newMeets(previousSeasonMeets, lastSaturdayOffset)
	seeded.PastMeets = seeded.newMeets(pastMeets, lastSaturdayOffset)
	seeded.UpcomingMeets = seeded.newMeets(upcomingMeets, nextSaturdayOffset)
	seeded.TodayPractice = seeded.newPractice("Speed endurance", 0, 16)
	seeded.PastPractices = seeded.newWeeklyPractices(-70, -1)
	seeded.UpcomingPractices = seeded.newWeeklyPractices(1, 42)
	if seeded.Options.Dataset != Demo {
		seeded.addMorningPractices(largePastEventCount - len(seeded.PastMeets) - len(seeded.PastPractices))
	}

	var season model.Season
	if err := tx.Take(&season).Error; err != nil {
		return err
	}
	previousSeason := model.Season{ID: uuid.New(), StartsOn: season.StartsOn.AddDate(-1, 0, 0), EndsOn: season.EndsOn.AddDate(-1, 0, 0)}
	previousSeason.Name = strconv.Itoa(previousSeason.EndsOn.Year())
	if err := tx.Create(&previousSeason).Error; err != nil {
		return err
	}
	return database.UpsertRows(tx, slices.Concat(
		seeded.PreviousSeasonMeets, seeded.PastMeets, seeded.UpcomingMeets,
		seeded.PastPractices, []model.Event{seeded.TodayPractice}, seeded.UpcomingPractices,
	))
}

func (c *Club) newMeets(profiles []meetProfile, saturdayOffset int) []model.Event {
	return model.ConvertRows(profiles, func(profile meetProfile) model.Event {
		startsAt := c.getLocalTime(saturdayOffset+7*profile.weekOffset, 9, 0)
		return model.Event{
			ID: uuid.New(), Kind: api.EventKindMeet, Title: profile.title, StartsAt: startsAt, EndsAt: startsAt.Add(6 * time.Hour),
			Location: profile.location, MilesFromHome: &profile.milesFromHome, Version: newVersion(c.getLocalTime(-70, 0, 0)),
		}
	})
}

func (c *Club) newPractice(title string, dayOffset, hour int) model.Event {
	startsAt := c.getLocalTime(dayOffset, hour, 30)
	return model.Event{
		ID: uuid.New(), Kind: api.EventKindPractice, Title: title, StartsAt: startsAt, EndsAt: startsAt.Add(90 * time.Minute),
		Location: homeTrack, Version: newVersion(c.getLocalTime(-70, 0, 0)),
	}
}

func (c *Club) newWeeklyPractices(firstDayOffset, lastDayOffset int) []model.Event {
	var practices []model.Event
	for dayOffset := firstDayOffset; dayOffset <= lastDayOffset; dayOffset++ {
		if titles, ok := practiceTitlesByWeekday[c.getLocalTime(dayOffset, 12, 0).Weekday()]; ok {
			weekIndex := (dayOffset - firstDayOffset) / 7
			practices = append(practices, c.newPractice(titles[weekIndex%len(titles)], dayOffset, 16))
		}
	}
	return practices
}

func (c *Club) addMorningPractices(practiceCount int) {
	for index := range practiceCount {
		c.PastPractices = append(c.PastPractices, c.newPractice("Morning session", -1-index%70, 5+2*(index/70)))
	}
	sortByStart(c.PastPractices)
}

// listPastEvents returns the meets and practices of the current season before today, oldest first.
func (c *Club) listPastEvents() []model.Event {
	events := slices.Concat(c.PastMeets, c.PastPractices)
	sortByStart(events)
	return events
}

func sortByStart(events []model.Event) {
	slices.SortFunc(events, func(first, second model.Event) int { return first.StartsAt.Compare(second.StartsAt) })
}

func (c *Club) getLocalTime(dayOffset, hour, minute int) time.Time {
	year, month, day := c.Today.Date()
	return time.Date(year, month, day+dayOffset, hour, minute, 0, 0, c.Today.Location())
}

func newVersion(changedAt time.Time) model.Version {
	return model.Version{ChangedAt: changedAt, ClientID: uuid.New()}
}
