package model

import (
	"time"

	"github.com/google/uuid"

	"splitline/server/api"
)

// Discipline is a row of disciplines, such as the 100 m or the 4 kg shot put.
type Discipline struct {
	ID             uuid.UUID
	Key            string
	Name           string
	NameEs         string
	Unit           api.MarkUnit
	LowerIsBetter  bool
	TrainingGroup  api.TrainingGroup
	HasWind        bool
	DistanceMeters *float64
	PlausibleMin   *float64
	PlausibleMax   *float64
	SortOrder      int
}

// GetID returns d.ID.
func (d Discipline) GetID() uuid.UUID { return d.ID }

// ToAPI returns the API representation of d.
func (d Discipline) ToAPI() api.Discipline {
	return api.Discipline{
		ID:             d.ID,
		Key:            d.Key,
		Name:           d.Name,
		NameEs:         d.NameEs,
		Unit:           d.Unit,
		LowerIsBetter:  d.LowerIsBetter,
		Group:          d.TrainingGroup,
		HasWind:        d.HasWind,
		DistanceMeters: d.DistanceMeters,
		PlausibleMin:   d.PlausibleMin,
		PlausibleMax:   d.PlausibleMax,
		SortOrder:      d.SortOrder,
	}
}

// Mark is a row of marks. Value is in the unit of the discipline.
type Mark struct {
	ID           uuid.UUID
	AthleteID    uuid.UUID
	DisciplineID uuid.UUID
	EventID      uuid.UUID
	Value        float64
	Wind         *float64
	IsHandTimed  bool
	IsImperial   bool
	IsPR         bool `gorm:"column:is_pr"`
	CreatedAt    time.Time
	Version
}

// GetID returns m.ID.
func (m Mark) GetID() uuid.UUID { return m.ID }

// ToAPI returns the API representation of m.
func (m Mark) ToAPI() api.Mark {
	return api.Mark{
		ID:           m.ID,
		AthleteID:    m.AthleteID,
		DisciplineID: m.DisciplineID,
		EventID:      m.EventID,
		Value:        m.Value,
		Wind:         m.Wind,
		IsHandTimed:  m.IsHandTimed,
		IsImperial:   m.IsImperial,
		IsPR:         m.IsPR,
		CreatedAt:    m.CreatedAt.UTC(),
		ChangedAt:    m.ChangedAt.UTC(),
	}
}
