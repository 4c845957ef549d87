// Package club creates clubs and manages their settings, seasons and visibility matrix.
package club

import (
	"fmt"
	"regexp"
	"strconv"
	"strings"
	"time"
	_ "time/tzdata" // Time zone names must resolve on hosts without a zoneinfo database.

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/apperror"
	"splitline/server/internal/database"
	"splitline/server/internal/marks"
	"splitline/server/internal/model"
	"splitline/server/internal/textutil"
)

var codePattern = regexp.MustCompile(`^[A-Z0-9][A-Z0-9-]{2,23}$`)

// CreateInput describes a new club and its first admin.
type CreateInput struct {
	ID          uuid.UUID
	Name        string
	Code        string
	TimeZone    string
	SeasonStart time.Time
	SeasonEnd   time.Time
	AdminName   string
	AdminEmail  string
	AdminLocale api.Locale
}

// Create inserts a club with one render slot, one season, the default disciplines and everything
// visible, and returns it with its admin, who has no password. tx is scoped to input.ID; Create
// takes its change counter.
func Create(tx *gorm.DB, input CreateInput) (model.Club, model.User, error) {
	club := model.Club{
		ID:          input.ID,
		Name:        textutil.NormalizeLine(input.Name),
		Code:        strings.ToUpper(textutil.NormalizeLine(input.Code)),
		TimeZone:    input.TimeZone,
		RenderSlots: 1,
	}
	admin := model.User{
		ID:     uuid.New(),
		Role:   api.RoleAdmin,
		Name:   textutil.NormalizeLine(input.AdminName),
		Email:  new(textutil.NormalizeEmail(input.AdminEmail)),
		Locale: input.AdminLocale,
	}
	season := model.Season{ID: uuid.New(), Name: strconv.Itoa(input.SeasonEnd.Year()), StartsOn: input.SeasonStart, EndsOn: input.SeasonEnd}
	if err := validateNewClub(club, admin, season); err != nil {
		return club, admin, err
	}

	err := tx.Create(&club).Error
	if database.IsConstraintViolation(err, "clubs_code_key") {
		return club, admin, apperror.NewField("code", "code_taken", "another club has the code %q", club.Code)
	}
	if err != nil {
		return club, admin, fmt.Errorf("insert club: %w", err)
	}
	if err := database.TakeChangeCounter(tx); err != nil {
		return club, admin, err
	}
	for _, rows := range []any{&admin, &season, newDefaultVisibilityRules(), marks.NewDefaultDisciplines()} {
		if err := tx.Create(rows).Error; err != nil {
			return club, admin, fmt.Errorf("insert %T: %w", rows, err)
		}
	}
	return club, admin, nil
}

func validateNewClub(club model.Club, admin model.User, season model.Season) error {
	switch {
	case club.Name == "":
		return apperror.NewField("name", "required", "the club name is empty")
	case !codePattern.MatchString(club.Code):
		return apperror.NewField("code", "invalid_value", "code %q is not 3 to 24 letters, digits or hyphens", club.Code)
	case admin.Name == "":
		return apperror.NewField("adminName", "required", "the admin name is empty")
	case !textutil.IsValidEmail(*admin.Email):
		return apperror.NewField("adminEmail", "invalid_email", "admin email %q is not an email address", *admin.Email)
	case !admin.Locale.Valid():
		return apperror.NewField("adminLocale", "invalid_value", "admin locale is %q, expected en or es", admin.Locale)
	case season.EndsOn.Before(season.StartsOn):
		return apperror.NewField("endsOn", "end_before_start", "the season ends before it starts")
	}
	return validateTimeZone(club.TimeZone)
}

func validateTimeZone(timeZone string) error {
	// LoadLocation also accepts "" and "Local", which are not IANA names.
	if _, err := time.LoadLocation(timeZone); err != nil || timeZone == "" || timeZone == "Local" {
		return apperror.NewField("timeZone", "invalid_time_zone", "timeZone %q is not an IANA time zone name", timeZone)
	}
	return nil
}

func newDefaultVisibilityRules() []model.VisibilityRule {
	allRoles := []api.Role{api.RoleAdmin, api.RoleCoach, api.RoleAthlete, api.RoleGuardian}
	return []model.VisibilityRule{
		{ID: uuid.New(), Resource: api.VisibilityResourceMarks, Roles: allRoles},
		{ID: uuid.New(), Resource: api.VisibilityResourceAttendance, Roles: allRoles},
		{ID: uuid.New(), Resource: api.VisibilityResourceClips, Roles: allRoles},
		{ID: uuid.New(), Resource: api.VisibilityResourceLeaderboards, Roles: allRoles},
	}
}
