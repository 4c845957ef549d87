// Package access decides who may see and do what. Routes, pulls, socket events, pushes and
// media all ask it.
package access

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/apperror"
	"splitline/server/internal/model"
)

// ErrDenied is the answer for a forbidden action, another club's id and an unknown id alike.
var ErrDenied = apperror.New(apperror.Forbidden, "access_denied", "the viewer may not access this resource")

// ErrAthleteDeleted is the answer for a write that names an erased athlete. The app drops its copy.
var ErrAthleteDeleted = apperror.New(apperror.Gone, "athlete_deleted", "a guardian has deleted the data of athleteId")

// Viewer is an active member on whose behalf data is read or written.
type Viewer struct {
	ClubID uuid.UUID
	UserID uuid.UUID
	// SessionID is uuid.Nil for a Viewer that does not come from a request.
	SessionID       uuid.UUID
	Role            api.Role
	Locale          api.Locale
	ChildIDs        []uuid.UUID              `gorm:"column:child_ids;serializer:json"`
	HiddenResources []api.VisibilityResource `gorm:"serializer:json"`
}

// IsAdmin reports whether v is a club admin.
func (v Viewer) IsAdmin() bool { return v.Role == api.RoleAdmin }

// IsStaff reports whether v is a coach or an admin.
func (v Viewer) IsStaff() bool { return v.IsAdmin() || v.Role == api.RoleCoach }

// CanSee reports whether the visibility matrix shows resource to v. Admins see everything.
func (v Viewer) CanSee(resource api.VisibilityResource) bool {
	return v.IsAdmin() || !slices.Contains(v.HiddenResources, resource)
}

// FamilyIDs returns the id of v and the ids of v's linked children.
func (v Viewer) FamilyIDs() []uuid.UUID {
	return append([]uuid.UUID{v.UserID}, v.ChildIDs...)
}

// CanActFor reports whether userID is v or one of v's linked children.
func (v Viewer) CanActFor(userID uuid.UUID) bool {
	return userID == v.UserID || slices.Contains(v.ChildIDs, userID)
}

// CanReadAthlete reports whether v may read the records of athleteID, the matrix aside.
func (v Viewer) CanReadAthlete(athleteID uuid.UUID) bool {
	return v.IsStaff() || v.CanActFor(athleteID)
}

// RedactMember returns user as v may see it.
func (v Viewer) RedactMember(user model.User) api.Member {
	member := user.ToAPI()
	if !v.IsStaff() && user.ID != v.UserID {
		member.Email = nil
	}
	return member
}

// FilterAthleteRecords is a GORM scope for a table with an athlete_id column. It keeps the rows of
// resource that viewer may read.
func FilterAthleteRecords(viewer Viewer, resource api.VisibilityResource) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		switch {
		case !viewer.CanSee(resource):
			return query.Where("false")
		case viewer.IsStaff():
			return query
		default:
			return query.Where("athlete_id IN ?", viewer.FamilyIDs())
		}
	}
}

// GetByID returns the row of query with id, or ErrDenied. Row-level security makes another
// club's row indistinguishable from a missing row.
func GetByID[Row any](query *gorm.DB, id uuid.UUID) (Row, error) {
	var row Row
	err := query.Take(&row, "id = ?", id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, ErrDenied
	}
	if err != nil {
		return row, fmt.Errorf("get %T %s: %w", row, id, err)
	}
	return row, nil
}

type viewerContextKey struct{}

// ContextWithViewer returns a copy of ctx that carries viewer.
func ContextWithViewer(ctx context.Context, viewer Viewer) context.Context {
	return context.WithValue(ctx, viewerContextKey{}, viewer)
}

// ViewerFromContext returns the authenticated Viewer. On a public route it returns the zero
// Viewer, which belongs to no club.
func ViewerFromContext(ctx context.Context) Viewer {
	viewer, _ := ctx.Value(viewerContextKey{}).(Viewer)
	return viewer
}
