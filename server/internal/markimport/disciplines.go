package markimport

import (
	"slices"

	"github.com/google/uuid"

	"splitline/server/internal/model"
	"splitline/server/internal/resultfile"
	"splitline/server/internal/textutil"
)

type disciplineVariant struct {
	model.Discipline
	variant string
}

type disciplineIndex struct {
	disciplinesByID   map[uuid.UUID]model.Discipline
	idsByNameKey      map[string][]uuid.UUID
	variantsByBaseKey map[string][]disciplineVariant
	matchesByName     map[string]match
}

// newDisciplineIndex reads each discipline's name as it reads a file's, so that a club's own
// "600 m" or "Shot put 8 lb" is matched like a default discipline.
func newDisciplineIndex(disciplines []model.Discipline) disciplineIndex {
	index := disciplineIndex{
		disciplinesByID: map[uuid.UUID]model.Discipline{}, idsByNameKey: map[string][]uuid.UUID{},
		variantsByBaseKey: map[string][]disciplineVariant{}, matchesByName: map[string]match{},
	}
	for _, discipline := range disciplines {
		index.disciplinesByID[discipline.ID] = discipline
		for _, name := range []string{discipline.Key, discipline.Name, discipline.NameEs} {
			if nameKey := textutil.FoldKey(name); !slices.Contains(index.idsByNameKey[nameKey], discipline.ID) {
				index.idsByNameKey[nameKey] = append(index.idsByNameKey[nameKey], discipline.ID)
			}
		}
		if name := resultfile.RecognizeDiscipline(discipline.Name); name.BaseKey != "" {
			index.variantsByBaseKey[name.BaseKey] = append(index.variantsByBaseKey[name.BaseKey], disciplineVariant{discipline, name.Variant})
		}
	}
	return index
}

func (index disciplineIndex) matchName(name string) match {
	result, isCached := index.matchesByName[name]
	if isCached {
		return result
	}
	if result.exactIDs = index.idsByNameKey[textutil.FoldKey(name)]; len(result.exactIDs) == 0 {
		result = index.matchVariant(resultfile.RecognizeDiscipline(name))
	}
	index.matchesByName[name] = result
	return result
}

// matchVariant returns every variant as exact if name has none, which leaves the choice to the coach.
func (index disciplineIndex) matchVariant(name resultfile.DisciplineName) (result match) {
	for _, candidate := range index.variantsByBaseKey[name.BaseKey] {
		switch {
		case name.Variant == "" && candidate.Key == name.BaseKey:
			return match{exactIDs: []uuid.UUID{candidate.ID}}
		case name.Variant == "" || name.Variant == candidate.variant:
			result.exactIDs = append(result.exactIDs, candidate.ID)
		default:
			result.similarIDs = append(result.similarIDs, candidate.ID)
		}
	}
	return result
}
