// Package model holds the GORM row types and their API representations.
// A row type has no ClubID field: PostgreSQL fills club_id from the transaction's club.
package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"splitline/server/api"
)

// Club is a row of clubs.
type Club struct {
	ID          uuid.UUID
	Name        string
	Code        string
	TimeZone    string
	RenderSlots int
	ChangeSeq   int64     `gorm:"->"`
	SyncEpoch   uuid.UUID `gorm:"->"`
}

// ToAPI returns the API representation of c.
func (c Club) ToAPI() api.Club {
	return api.Club{ID: c.ID, Name: c.Name, Code: c.Code, TimeZone: c.TimeZone, RenderSlots: c.RenderSlots}
}

// Season is a row of seasons. StartsOn and EndsOn are inclusive dates, held as midnight UTC.
type Season struct {
	ID       uuid.UUID
	Name     string
	StartsOn time.Time
	EndsOn   time.Time
}

// ToAPI returns the API representation of s.
func (s Season) ToAPI() api.Season {
	return api.Season{ID: s.ID, Name: s.Name, StartsOn: types.Date{Time: s.StartsOn}, EndsOn: types.Date{Time: s.EndsOn}}
}

// VisibilityRule is a row of visibility_rules: the roles that may see one resource.
type VisibilityRule struct {
	ID       uuid.UUID
	Resource api.VisibilityResource
	Roles    []api.Role `gorm:"serializer:json"`
}

// ToAPI returns the API representation of r.
func (r VisibilityRule) ToAPI() api.VisibilityRule {
	return api.VisibilityRule{Resource: r.Resource, Roles: r.Roles}
}
