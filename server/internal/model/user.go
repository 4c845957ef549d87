package model

import (
	"time"

	"github.com/google/uuid"

	"splitline/server/api"
)

// User is a row of users: one person's account in one club.
type User struct {
	ID            uuid.UUID
	Role          api.Role
	Name          string
	Email         *string
	Locale        api.Locale
	TrainingGroup *api.TrainingGroup
	PasswordHash  *string
	ArchivedAt    *time.Time
	ErasedAt      *time.Time
	CreatedAt     time.Time
}

// ToAPI returns u with its email. For any reader but u, call access.Viewer.RedactMember instead.
func (u User) ToAPI() api.Member {
	return api.Member{
		ID:          u.ID,
		Role:        u.Role,
		Name:        u.Name,
		Email:       u.Email,
		Locale:      u.Locale,
		Group:       u.TrainingGroup,
		IsActivated: u.PasswordHash != nil,
		IsArchived:  u.ArchivedAt != nil,
	}
}

// GuardianLink is a row of guardian_links. GuardianID may be any adult, staff included.
type GuardianLink struct {
	ID         uuid.UUID
	GuardianID uuid.UUID
	AthleteID  uuid.UUID
}

// ToAPI returns the API representation of l.
func (l GuardianLink) ToAPI() api.GuardianLink {
	return api.GuardianLink{ID: l.ID, GuardianID: l.GuardianID, AthleteID: l.AthleteID}
}

// Session is a row of sessions: one signed-in device.
type Session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
}
