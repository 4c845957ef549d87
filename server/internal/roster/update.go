package roster

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/apperror"
	"splitline/server/internal/auth"
	"splitline/server/internal/model"
	"splitline/server/internal/signups"
)

// Update applies input to the member with memberID. input.Account is for admins only.
func Update(tx *gorm.DB, viewer access.Viewer, memberID uuid.UUID, input api.MemberInput) (model.User, error) {
	stored, err := getMember(tx, memberID)
	if err != nil {
		return model.User{}, err
	}
	if !viewer.CanEditProfile(stored) || (input.Account != nil && !viewer.IsAdmin()) {
		return model.User{}, access.ErrDenied
	}
	edited := applyInput(stored, input)
	if err := validateMember(tx, edited, memberFields); err != nil {
		return edited, err
	}
	if err := validateRoleChange(tx, stored, edited.Role); err != nil {
		return edited, err
	}
	columns := []string{"name", "training_group", "role", "email", "locale"}
	if edited.Email == nil {
		columns = append(columns, "password_hash")
	}
	if err := tx.Select(columns).Updates(&edited).Error; err != nil {
		return edited, fmt.Errorf("update member %s: %w", memberID, err)
	}
	if requiresRevocation(stored, edited) {
		return edited, auth.RevokeAccessExcept(tx, memberID, viewer.SessionID)
	}
	return edited, nil
}

// requiresRevocation reports whether a code or session of stored may be in the wrong hands for
// edited: it went to another address, or a coach showed it while the member was an athlete.
func requiresRevocation(stored, edited model.User) bool {
	hasLostEmail := stored.Email != nil && (edited.Email == nil || *edited.Email != *stored.Email)
	return hasLostEmail || (edited.Role != stored.Role && stored.PasswordHash == nil)
}

func validateRoleChange(tx *gorm.DB, member model.User, role api.Role) error {
	if role == member.Role {
		return nil
	}
	if err := checkOtherAdminExists(tx, member); err != nil {
		return err
	}
	if role != api.RoleAthlete && member.Role != api.RoleAthlete {
		return nil
	}
	var linkCount int64
	if err := tx.Model(&model.GuardianLink{}).Where("? IN (guardian_id, athlete_id)", member.ID).Count(&linkCount).Error; err != nil {
		return fmt.Errorf("count links of member %s: %w", member.ID, err)
	}
	if linkCount > 0 {
		return apperror.NewField("role", "role_has_links", "role %s would invalidate %d guardian links", role, linkCount)
	}
	return nil
}

// Archive ends the sessions, codes and upcoming sign-ups of the member with memberID. Records and
// links stay.
func Archive(tx *gorm.DB, viewer access.Viewer, memberID uuid.UUID, now time.Time) error {
	member, err := getMemberAsAdmin(tx, viewer, memberID)
	if err != nil || member.ArchivedAt != nil {
		return err
	}
	if err := checkOtherAdminExists(tx, member); err != nil {
		return err
	}
	if err := tx.Model(&member).Update("archived_at", now).Error; err != nil {
		return fmt.Errorf("archive member %s: %w", memberID, err)
	}
	if err := signups.ReleaseUpcomingClaims(tx, memberID, now); err != nil {
		return err
	}
	return auth.RevokeAccess(tx, memberID)
}

// Restore lets the member with memberID sign in again with the earlier password.
func Restore(tx *gorm.DB, viewer access.Viewer, memberID uuid.UUID) error {
	member, err := getMemberAsAdmin(tx, viewer, memberID)
	if err != nil {
		return err
	}
	if err := tx.Model(&member).Update("archived_at", nil).Error; err != nil {
		return fmt.Errorf("restore member %s: %w", memberID, err)
	}
	return nil
}
