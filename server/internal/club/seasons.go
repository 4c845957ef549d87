package club

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/apperror"
	"splitline/server/internal/model"
	"splitline/server/internal/textutil"
)

// ListSeasons returns the club's seasons, earliest first. Seasons never overlap.
func ListSeasons(tx *gorm.DB) ([]model.Season, error) {
	var seasons []model.Season
	if err := tx.Order("starts_on").Find(&seasons).Error; err != nil {
		return nil, fmt.Errorf("list seasons: %w", err)
	}
	return seasons, nil
}

// StartSeason adds a season after all others. A season that would still be running on
// input.StartsOn ends on the day before.
func StartSeason(tx *gorm.DB, viewer access.Viewer, input api.SeasonInput) (model.Season, error) {
	season, otherSeasons, err := prepareSeason(tx, viewer, uuid.New(), input)
	if err != nil {
		return season, err
	}
	for _, other := range otherSeasons {
		if !season.StartsOn.After(other.StartsOn) {
			return season, apperror.NewField("startsOn", "season_not_latest", "startsOn is not after the start of season %s", other.ID)
		}
	}
	err = tx.Model(&model.Season{}).Where("ends_on >= ?", season.StartsOn).Update("ends_on", season.StartsOn.AddDate(0, 0, -1)).Error
	if err != nil {
		return season, fmt.Errorf("end the running season: %w", err)
	}
	if err := tx.Create(&season).Error; err != nil {
		return season, fmt.Errorf("insert season: %w", err)
	}
	return season, nil
}

// UpdateSeason sets the name and dates of the season with seasonID.
func UpdateSeason(tx *gorm.DB, viewer access.Viewer, seasonID uuid.UUID, input api.SeasonInput) (model.Season, error) {
	if _, err := access.GetByID[model.Season](tx, seasonID); err != nil {
		return model.Season{}, err
	}
	season, otherSeasons, err := prepareSeason(tx, viewer, seasonID, input)
	if err != nil {
		return season, err
	}
	for _, other := range otherSeasons {
		if season.StartsOn.After(other.EndsOn) || season.EndsOn.Before(other.StartsOn) {
			continue
		}
		field := "startsOn"
		if season.StartsOn.Before(other.StartsOn) {
			field = "endsOn"
		}
		return season, apperror.NewField(field, "season_overlap", "%s overlaps season %s", field, other.ID)
	}
	if err := tx.Updates(&season).Error; err != nil {
		return season, fmt.Errorf("update season %s: %w", seasonID, err)
	}
	return season, nil
}

// prepareSeason validates input, and returns its season with the club's other seasons.
func prepareSeason(tx *gorm.DB, viewer access.Viewer, seasonID uuid.UUID, input api.SeasonInput) (model.Season, []model.Season, error) {
	season := model.Season{ID: seasonID, Name: textutil.NormalizeLine(input.Name), StartsOn: input.StartsOn.Time, EndsOn: input.EndsOn.Time}
	switch {
	case !viewer.IsAdmin():
		return season, nil, access.ErrDenied
	case season.Name == "":
		return season, nil, apperror.NewField("name", "required", "name is empty")
	case season.EndsOn.Before(season.StartsOn):
		return season, nil, apperror.NewField("endsOn", "end_before_start", "endsOn %s is before startsOn %s", input.EndsOn, input.StartsOn)
	}
	seasons, err := ListSeasons(tx)
	if err != nil {
		return season, nil, err
	}
	otherSeasons := slices.DeleteFunc(seasons, func(other model.Season) bool { return other.ID == seasonID })
	if slices.ContainsFunc(otherSeasons, func(other model.Season) bool { return other.Name == season.Name }) {
		return season, nil, apperror.NewField("name", "season_name_taken", "another season is named %q", season.Name)
	}
	return season, otherSeasons, nil
}
