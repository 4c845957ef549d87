package marks

import (
	"cmp"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/apperror"
	"splitline/server/internal/model"
	"splitline/server/internal/textutil"
)

// CreateDiscipline adds a club's own discipline after the existing ones.
func CreateDiscipline(tx *gorm.DB, viewer access.Viewer, input api.DisciplineInput) (model.Discipline, error) {
	if !viewer.CanWriteTable(api.WritableTableMarks) {
		return model.Discipline{}, access.ErrDenied
	}
	discipline := newCustomDiscipline(input)
	if discipline.Name == "" {
		return model.Discipline{}, apperror.NewField("name", "required", "name is empty")
	}

	var existingDisciplines []model.Discipline
	if err := tx.Find(&existingDisciplines).Error; err != nil {
		return model.Discipline{}, fmt.Errorf("list disciplines: %w", err)
	}
	for _, existing := range existingDisciplines {
		if strings.EqualFold(existing.Name, discipline.Name) || strings.EqualFold(existing.NameEs, discipline.NameEs) {
			return model.Discipline{}, apperror.NewField("name", "discipline_exists", "discipline %s has the same name or nameEs", existing.Key)
		}
		discipline.SortOrder = max(discipline.SortOrder, existing.SortOrder+1)
	}
	if err := tx.Create(&discipline).Error; err != nil {
		return model.Discipline{}, fmt.Errorf("insert discipline: %w", err)
	}
	return discipline, nil
}

func newCustomDiscipline(input api.DisciplineInput) model.Discipline {
	id, name := uuid.New(), textutil.NormalizeLine(input.Name)
	isTimed := input.Unit == api.MarkUnitSeconds
	defaultGroup := api.TrainingGroupThrows
	if isTimed {
		defaultGroup = api.TrainingGroupSprints
	}
	return model.Discipline{
		ID:             id,
		Key:            "custom_" + id.String(),
		Name:           name,
		NameEs:         cmp.Or(textutil.NormalizeLine(input.NameEs), name),
		Unit:           input.Unit,
		LowerIsBetter:  *cmp.Or(input.LowerIsBetter, &isTimed),
		TrainingGroup:  *cmp.Or(input.Group, &defaultGroup),
		HasWind:        input.HasWind,
		DistanceMeters: input.DistanceMeters,
	}
}
