// Package seed creates clubs of invented people for development, tests and benchmarks.
package seed

import (
	"context"
	"fmt"
	"math/rand/v2"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/app"
	"splitline/server/internal/apperror"
	"splitline/server/internal/club"
	"splitline/server/internal/database"
	"splitline/server/internal/model"
)

// Password is the password of every activated member.
const Password = "splitline-dev"

// Dataset names the size of a seeded club.
type Dataset string

// The datasets. Huge is ten times Large.
const (
	Empty Dataset = "empty"
	Demo  Dataset = "demo"
	Large Dataset = "large"
	Huge  Dataset = "huge"
)

var athleteCountByDataset = map[Dataset]int{Empty: 0, Demo: 24, Large: 150, Huge: 1500}

// steps fill a club that is not Empty, in order. Each runs in its own transaction, which holds
// the change counter.
var steps = []func(tx *gorm.DB, seeded *Club) error{
	insertRoster,
	insertEvents,
	insertAttendance,
	insertMarks,
	insertWorkouts,
	insertSignupSlots,
	insertClips,
	insertPosts,
	insertMessages,
}

// Options describes a club to create.
type Options struct {
	Dataset     Dataset `json:"dataset"`
	Name        string  `json:"name"`
	Code        string  `json:"clubCode"`
	TimeZone    string  `json:"timeZone"`
	EmailDomain string  `json:"emailDomain"`
	// CoachEmail lets two clubs share one person.
	CoachEmail string `json:"coachEmail"`
	RandomSeed uint64 `json:"randomSeed"`
	// RenderSlots replaces the default of a new club unless it is 0.
	RenderSlots int `json:"renderSlots"`
}

// NewOptions returns Options with a code, an email domain and a random seed of their own.
func NewOptions(dataset Dataset) Options {
	code := fmt.Sprintf("RS%06X", rand.Uint32N(1<<24))
	return Options{
		Dataset: dataset, Name: "Riverside Striders", Code: code, TimeZone: "America/Chicago",
		EmailDomain: strings.ToLower(code) + ".example", RandomSeed: rand.Uint64(),
	}
}

// Club is a seeded club. Each step reads what the earlier steps added to it.
type Club struct {
	model.Club
	Options      Options
	Dependencies app.Dependencies
	Random       *rand.Rand
	// Today is midnight in the club's time zone. The season starts 70 days earlier and ends 60 days later.
	Today time.Time
	// Guardian is linked to Athlete and to Sibling.
	Admin, Coach, Athlete, Sibling, Guardian model.User
	Athletes, Guardians                      []model.User
	// Each list of events is ordered by start. Past events end before Today.
	PreviousSeasonMeets, PastMeets, UpcomingMeets []model.Event
	PastPractices, UpcomingPractices              []model.Event
	TodayPractice                                 model.Event
	DisciplinesByKey                              map[string]model.Discipline
	// absences holds the ids of the attendance rows whose status is absent.
	absences map[uuid.UUID]bool
}

// CreateClub creates a club and fills it with options.Dataset.
func CreateClub(ctx context.Context, dependencies app.Dependencies, options Options) (*Club, error) {
	if _, ok := athleteCountByDataset[options.Dataset]; !ok {
		return nil, apperror.NewField("dataset", "invalid_value", "dataset is %q, expected empty, demo, large or huge", options.Dataset)
	}
	location, err := time.LoadLocation(options.TimeZone)
	if err != nil {
		return nil, fmt.Errorf("load time zone %q: %w", options.TimeZone, err)
	}
	year, month, day := dependencies.Now().In(location).Date()
	seeded := &Club{
		Club:         model.Club{ID: uuid.New()},
		Options:      options,
		Dependencies: dependencies,
		Random:       rand.New(rand.NewPCG(options.RandomSeed, 0)),
		Today:        time.Date(year, month, day, 0, 0, 0, 0, location),
	}
	err = database.ExecInClubTx(ctx, dependencies.DB, seeded.ID, func(tx *gorm.DB) error { return insertClub(tx, seeded) })
	if err != nil || options.Dataset == Empty {
		return seeded, err
	}
	for _, step := range steps {
		err := database.ExecInClubWriteTx(ctx, dependencies.DB, seeded.ID, func(tx *gorm.DB) error { return step(tx, seeded) })
		if err != nil {
			return nil, fmt.Errorf("seed club %s: %w", options.Code, err)
		}
	}
	return seeded, nil
}

func insertClub(tx *gorm.DB, seeded *Club) (err error) {
	year, month, day := seeded.Today.Date()
	seeded.Club, seeded.Admin, err = club.Create(tx, club.CreateInput{
		ID:          seeded.ID,
		Name:        seeded.Options.Name,
		Code:        seeded.Options.Code,
		TimeZone:    seeded.Options.TimeZone,
		SeasonStart: time.Date(year, month, day-70, 0, 0, 0, 0, time.UTC),
		SeasonEnd:   time.Date(year, month, day+60, 0, 0, 0, 0, time.UTC),
		AdminName:   "Dana Reyes",
		AdminEmail:  seeded.formatEmail("Dana Reyes"),
		AdminLocale: api.LocaleEn,
	})
	if err != nil {
		return err
	}
	passwordHash, err := seeded.Dependencies.NewAuthService().HashPassword(Password)
	if err != nil {
		return err
	}
	seeded.Admin.PasswordHash = &passwordHash
	return tx.Updates(&seeded.Admin).Error
}
