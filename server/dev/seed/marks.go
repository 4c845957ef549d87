package seed

import (
	"math"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/database"
	"splitline/server/internal/marks"
	"splitline/server/internal/model"
)

const quarterInchMeters = 0.00635

var markCountByDataset = map[Dataset]int{Large: 20_000, Huge: 200_000}

// seriesProfile is a discipline and a typical first mark of the season.
type seriesProfile struct {
	disciplineKey string
	firstValue    float64
	isImperial    bool
}

var seriesProfilesByGroup = map[api.TrainingGroup][]seriesProfile{
	api.TrainingGroupSprints:  {{"100m", 13.2, false}, {"200m", 27.1, false}, {"400m", 63, false}},
	api.TrainingGroupHurdles:  {{"100m_hurdles_33in", 17.9, false}, {"300m_hurdles_30in", 53, false}, {"100m", 14.2, false}},
	api.TrainingGroupDistance: {{"800m", 158, false}, {"1500m", 335, false}, {"3000m", 725, false}},
	api.TrainingGroupJumps:    {{"long_jump", 4.45, false}, {"high_jump", 1.32, false}, {"triple_jump", 9.4, true}},
	api.TrainingGroupThrows:   {{"shot_put_4kg", 9.6, true}, {"discus_1kg", 26.5, false}, {"javelin_600g", 27, false}},
	api.TrainingGroupRelays:   {{"100m", 13.4, false}, {"200m", 27.6, false}, {"400m", 62, false}},
}

// series generates one athlete's marks in one discipline.
type series struct {
	seriesProfile
	athlete model.User
	// seasonGain is the fraction by which the marks improve over the season.
	seasonGain float64
}

func insertMarks(tx *gorm.DB, seeded *Club) error {
	var disciplines []model.Discipline
	if err := tx.Find(&disciplines).Error; err != nil {
		return err
	}
	seeded.DisciplinesByKey = map[string]model.Discipline{}
	for _, discipline := range disciplines {
		seeded.DisciplinesByKey[discipline.Key] = discipline
	}

	rows := seeded.newFeaturedMarks()
	if seeded.Options.Dataset == Demo {
		rows = append(rows, seeded.newDemoMarks()...)
	} else {
		rows = append(rows, seeded.newBulkMarks(markCountByDataset[seeded.Options.Dataset]-len(rows))...)
	}
	if err := database.InsertRows(tx, rows); err != nil {
		return err
	}
	_, err := marks.RecomputePRs(tx, rows, nil)
	return err
}

// newFeaturedMarks returns the fixed marks of c.Athlete, on which the end-to-end tests rely.
func (c *Club) newFeaturedMarks() []model.Mark {
	var rows []model.Mark
	addMeetSeries := func(disciplineKey string, meets []model.Event, values ...float64) {
		winds := []float64{-0.8, 1.1, 0.3, 1.4, -0.6}
		for index, value := range values {
			mark := c.newMark(c.Athlete, disciplineKey, meets[index], value)
			mark.Wind = &winds[index]
			rows = append(rows, mark)
		}
	}
	addHandTime := func(disciplineKey string, practice model.Event, seconds float64) {
		mark := c.newMark(c.Athlete, disciplineKey, practice, seconds)
		mark.IsHandTimed = true
		rows = append(rows, mark)
	}
	addMeetSeries("100m", c.PastMeets, 13.12, 12.94, 13.03, 12.50, 12.61)
	addMeetSeries("long_jump", c.PastMeets, 4.51, 4.63, 4.58, 4.82, 4.77)
	addMeetSeries("200m", c.PastMeets[1:], 27.19, 26.71, 26.88, 26.20, 25.94)
	addHandTime("100m", c.PastPractices[len(c.PastPractices)-8], 13.0)
	addHandTime("400m", c.PastPractices[len(c.PastPractices)-4], 63.4)
	if c.Options.Dataset == Demo {
		addMeetSeries("100m", c.PreviousSeasonMeets, 13.58, 13.31)
	}
	return rows
}

func (c *Club) newDemoMarks() []model.Mark {
	events := append([]model.Event{c.PastPractices[len(c.PastPractices)-8]}, c.PastMeets...)
	sortByStart(events)
	var rows []model.Mark
	for seriesIndex, markSeries := range c.newSeries() {
		for index, event := range events {
			if !c.isAbsent(markSeries.athlete, event) {
				rows = append(rows, c.generateMark(markSeries, event, float64(index)/float64(len(events)-1)))
			}
		}
		if seriesIndex%6 == 0 {
			rows = append(rows, c.generateMark(markSeries, c.PreviousSeasonMeets[0], -0.9), c.generateMark(markSeries, c.PreviousSeasonMeets[1], -0.3))
		}
	}
	return rows
}

func (c *Club) newBulkMarks(markCount int) []model.Mark {
	events, allSeries := c.listPastEvents(), c.newSeries()
	rows := make([]model.Mark, 0, markCount)
	for len(rows) < markCount {
		markSeries, eventIndex := allSeries[len(rows)%len(allSeries)], c.Random.IntN(len(events))
		if !c.isAbsent(markSeries.athlete, events[eventIndex]) {
			rows = append(rows, c.generateMark(markSeries, events[eventIndex], float64(eventIndex)/float64(len(events)-1)))
		}
	}
	return rows
}

// newSeries returns the series of every athlete except c.Athlete.
func (c *Club) newSeries() []series {
	var allSeries []series
	for _, athlete := range c.Athletes[1:] {
		abilityFactor, seasonGain := 0.96+0.1*c.Random.Float64(), 0.015+0.075*c.Random.Float64()
		for _, profile := range seriesProfilesByGroup[*athlete.TrainingGroup] {
			profile.firstValue *= abilityFactor
			allSeries = append(allSeries, series{profile, athlete, seasonGain})
		}
	}
	return allSeries
}

// generateMark takes a seasonProgress of 0 at the season's first event and 1 at its latest.
func (c *Club) generateMark(markSeries series, event model.Event, seasonProgress float64) model.Mark {
	discipline := c.DisciplinesByKey[markSeries.disciplineKey]
	gain := markSeries.seasonGain*seasonProgress + 0.009*c.Random.NormFloat64()
	if discipline.LowerIsBetter {
		gain = -gain
	}
	isHandTimed := discipline.Unit == api.MarkUnitSeconds && event.Kind == api.EventKindPractice
	resolution := 0.01
	if isHandTimed {
		resolution = 0.1
	} else if markSeries.isImperial {
		resolution = quarterInchMeters
	}
	mark := c.newMark(markSeries.athlete, discipline.Key, event, math.Round(markSeries.firstValue*(1+gain)/resolution)*resolution)
	mark.IsHandTimed, mark.IsImperial = isHandTimed, markSeries.isImperial
	if discipline.HasWind && event.Kind == api.EventKindMeet {
		mark.Wind = new(float64(c.Random.IntN(41)-15) / 10)
	}
	return mark
}

func (c *Club) newMark(athlete model.User, disciplineKey string, event model.Event, value float64) model.Mark {
	createdAt := event.StartsAt.Add(time.Duration(600+c.Random.IntN(4200)) * time.Second)
	return model.Mark{
		ID: uuid.New(), AthleteID: athlete.ID, DisciplineID: c.DisciplinesByKey[disciplineKey].ID, EventID: event.ID,
		Value: value, CreatedAt: createdAt, Version: newVersion(createdAt),
	}
}
