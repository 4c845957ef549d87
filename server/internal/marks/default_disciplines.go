package marks

import (
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"splitline/server/api"
	"splitline/server/internal/model"
)

const maxWindRaceMeters = 200

var variantKeyReplacer = strings.NewReplacer(" ", "", ".", "_")

// NewDefaultDisciplines returns the disciplines that a club starts with, in display order. Each
// plausible range runs from about the world record to the mark of a young beginner.
func NewDefaultDisciplines() []model.Discipline {
	disciplines := slices.Concat(newFlatRaces(), newHurdleRaces(), newRelays(), newJumps(), newThrows(), newEnduranceRaces())
	for index := range disciplines {
		disciplines[index].ID = uuid.New()
		disciplines[index].SortOrder = index
	}
	return disciplines
}

func newFlatRaces() []model.Discipline {
	newFlatRace := func(group api.TrainingGroup, meters, minSeconds, maxSeconds float64) model.Discipline {
		name := fmt.Sprintf("%g m", meters)
		return newRace(fmt.Sprintf("%gm", meters), name, name, group, meters, minSeconds, maxSeconds)
	}
	const sprints, distance = api.TrainingGroupSprints, api.TrainingGroupDistance
	return []model.Discipline{
		newFlatRace(sprints, 55, 5.9, 15),
		newFlatRace(sprints, 60, 6.3, 16),
		newFlatRace(sprints, 100, 9.5, 26),
		newFlatRace(sprints, 200, 19, 55),
		newFlatRace(sprints, 400, 43, 135),
		newFlatRace(distance, 800, 100, 320),
		newFlatRace(distance, 1500, 205, 620),
		newFlatRace(distance, 1600, 220, 670),
		newRace("mile", "Mile", "Milla", distance, 1609.344, 222, 675),
		newFlatRace(distance, 3000, 435, 1320),
		newFlatRace(distance, 3200, 470, 1420),
		newFlatRace(distance, 5000, 750, 2400),
		newFlatRace(distance, 10000, 1560, 5100),
	}
}

func newHurdleRaces() []model.Discipline {
	newHeights := func(meters, minSeconds, maxSeconds float64, heights ...string) []model.Discipline {
		key, name, nameEs := fmt.Sprintf("%gm_hurdles", meters), fmt.Sprintf("%g m hurdles", meters), fmt.Sprintf("%g m con vallas", meters)
		return newVariants(newRace(key, name, nameEs, api.TrainingGroupHurdles, meters, minSeconds, maxSeconds), heights...)
	}
	return slices.Concat(
		newHeights(55, 6.8, 17, "30 in", "33 in", "39 in", "42 in"),
		newHeights(60, 7.2, 18, "30 in", "33 in", "39 in", "42 in"),
		newHeights(80, 10.2, 25, "27 in", "30 in"),
		newHeights(100, 12, 30, "30 in", "33 in", "36 in"),
		newHeights(110, 12.7, 30, "39 in", "42 in"),
		newHeights(200, 22, 55, "30 in"),
		newHeights(300, 32, 80, "30 in", "36 in"),
		newHeights(400, 45, 110, "30 in", "36 in"),
	)
}

func newRelays() []model.Discipline {
	newRelay := func(legMeters, minSeconds, maxSeconds float64) model.Discipline {
		key, name, nameEs := fmt.Sprintf("4x%gm", legMeters), fmt.Sprintf("4 × %g m relay", legMeters), fmt.Sprintf("Relevos 4 × %g m", legMeters)
		return newRace(key, name, nameEs, api.TrainingGroupRelays, 4*legMeters, minSeconds, maxSeconds)
	}
	return []model.Discipline{newRelay(100, 36, 100), newRelay(200, 78, 210), newRelay(400, 173, 500), newRelay(800, 420, 1200)}
}

func newJumps() []model.Discipline {
	newJump := func(key, name, nameEs string, hasWind bool, minMeters, maxMeters float64) model.Discipline {
		jump := newFieldDiscipline(key, name, nameEs, api.TrainingGroupJumps, minMeters, maxMeters)
		jump.HasWind = hasWind
		return jump
	}
	return []model.Discipline{
		newJump("high_jump", "High jump", "Salto de altura", false, 0.7, 2.46),
		newJump("pole_vault", "Pole vault", "Salto con garrocha", false, 1.2, 6.4),
		newJump("long_jump", "Long jump", "Salto de longitud", true, 1.2, 9),
		newJump("triple_jump", "Triple jump", "Salto triple", true, 5, 18.3),
	}
}

func newThrows() []model.Discipline {
	newWeights := func(key, name, nameEs string, minMeters, maxMeters float64, weights ...string) []model.Discipline {
		return newVariants(newFieldDiscipline(key, name, nameEs, api.TrainingGroupThrows, minMeters, maxMeters), weights...)
	}
	return slices.Concat(
		newWeights("shot_put", "Shot put", "Lanzamiento de bala", 1.5, 25, "2 kg", "6 lb", "3 kg", "4 kg", "5 kg", "12 lb", "6 kg", "7.26 kg"),
		newWeights("discus", "Discus", "Lanzamiento de disco", 5, 78, "0.75 kg", "1 kg", "1.5 kg", "1.6 kg", "2 kg"),
		newWeights("javelin", "Javelin", "Lanzamiento de jabalina", 5, 99, "400 g", "450 g", "500 g", "600 g", "700 g", "800 g"),
		newWeights("mini_javelin", "Mini javelin", "Minijabalina", 2, 60, "300 g"),
		newWeights("hammer", "Hammer", "Lanzamiento de martillo", 8, 87, "4 kg", "12 lb", "7.26 kg"),
		newWeights("weight_throw", "Weight throw", "Martillo pesado", 3, 30, "20 lb", "25 lb", "35 lb"),
	)
}

func newEnduranceRaces() []model.Discipline {
	const distance = api.TrainingGroupDistance
	return []model.Discipline{
		newRace("2000m_steeplechase", "2000 m steeplechase", "2000 m con obstáculos", distance, 2000, 305, 900),
		newRace("3000m_steeplechase", "3000 m steeplechase", "3000 m con obstáculos", distance, 3000, 470, 1400),
		newRace("1500m_walk", "1500 m race walk", "1500 m marcha", distance, 1500, 305, 1000),
		newRace("3000m_walk", "3000 m race walk", "3000 m marcha", distance, 3000, 625, 2000),
		newRace("5000m_walk", "5000 m race walk", "5000 m marcha", distance, 5000, 1070, 3400),
		{
			Key: "cross_country", Name: "Cross country", NameEs: "Campo traviesa", Unit: api.MarkUnitSeconds, LowerIsBetter: true,
			TrainingGroup: distance, PlausibleMin: new(300.0), PlausibleMax: new(5400.0),
		},
		newRace("half_marathon", "Half marathon", "Medio maratón", distance, 21097.5, 3380, 14400),
		newRace("marathon", "Marathon", "Maratón", distance, 42195, 7100, 28800),
	}
}

func newRace(key, name, nameEs string, group api.TrainingGroup, meters, minSeconds, maxSeconds float64) model.Discipline {
	return model.Discipline{
		Key: key, Name: name, NameEs: nameEs, Unit: api.MarkUnitSeconds, LowerIsBetter: true, TrainingGroup: group,
		HasWind: meters <= maxWindRaceMeters, DistanceMeters: &meters, PlausibleMin: &minSeconds, PlausibleMax: &maxSeconds,
	}
}

func newFieldDiscipline(key, name, nameEs string, group api.TrainingGroup, minMeters, maxMeters float64) model.Discipline {
	return model.Discipline{
		Key: key, Name: name, NameEs: nameEs, Unit: api.MarkUnitMeters, TrainingGroup: group,
		PlausibleMin: &minMeters, PlausibleMax: &maxMeters,
	}
}

// newVariants returns one copy of base for each implement weight or hurdle height in labels.
func newVariants(base model.Discipline, labels ...string) []model.Discipline {
	return model.ConvertRows(labels, func(label string) model.Discipline {
		variant := base
		variant.Key += "_" + variantKeyReplacer.Replace(label)
		variant.Name += " (" + label + ")"
		variant.NameEs += " (" + label + ")"
		return variant
	})
}
