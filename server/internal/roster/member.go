// Package roster creates, edits, links and archives the members of a club.
// Its writes run under the club's change counter, so a check and the write after it cannot race.
package roster

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/apperror"
	"splitline/server/internal/model"
	"splitline/server/internal/paging"
	"splitline/server/internal/textutil"
)

var errLastAdmin = apperror.New(apperror.Conflict, "last_admin", "the club has no other activated admin")

// fieldNames holds the request fields at which a member's invalid name and email are reported.
type fieldNames struct{ name, email string }

var (
	memberFields   = fieldNames{name: "name", email: "email"}
	guardianFields = fieldNames{name: "guardianName", email: "guardianEmail"}
)

// omitErased is a GORM scope for users. It omits the rows of children whose data was deleted.
func omitErased(query *gorm.DB) *gorm.DB {
	return query.Where("erased_at IS NULL")
}

// List returns one page of the members, archived ones included.
func List(tx *gorm.DB, cursor *string) (paging.Page[model.User], error) {
	return paging.ListByID(tx.Scopes(omitErased), cursor, func(member model.User) uuid.UUID { return member.ID })
}

func getMember(tx *gorm.DB, memberID uuid.UUID) (model.User, error) {
	return access.GetByID[model.User](tx.Scopes(omitErased), memberID)
}

func getMemberAsAdmin(tx *gorm.DB, viewer access.Viewer, memberID uuid.UUID) (model.User, error) {
	if !viewer.IsAdmin() {
		return model.User{}, access.ErrDenied
	}
	return getMember(tx, memberID)
}

func findMemberByEmail(tx *gorm.DB, email string) (member model.User, isFound bool, err error) {
	result := tx.Limit(1).Find(&member, "email = ?", email)
	if result.Error != nil {
		return member, false, fmt.Errorf("find member by email: %w", result.Error)
	}
	return member, result.RowsAffected > 0, nil
}

// applyInput returns member with the normalized values of input. Only athletes have a group.
func applyInput(member model.User, input api.MemberInput) model.User {
	member.Name = textutil.NormalizeLine(input.Name)
	member.TrainingGroup = input.Group
	if account := input.Account; account != nil {
		member.Role, member.Locale = account.Role, account.Locale
		if email := textutil.NormalizeEmail(account.Email); email != "" {
			member.Email = &email
		} else {
			member.Email, member.PasswordHash = nil, nil
		}
	}
	if member.Role != api.RoleAthlete {
		member.TrainingGroup = nil
	}
	return member
}

func validateMember(tx *gorm.DB, member model.User, fields fieldNames) error {
	switch {
	case member.Name == "":
		return apperror.NewField(fields.name, "required", "%s is empty", fields.name)
	case member.Email == nil && member.Role == api.RoleAthlete:
		return nil
	case member.Email == nil:
		return apperror.NewField(fields.email, "required", "%s is required for role %s", fields.email, member.Role)
	case !textutil.IsValidEmail(*member.Email):
		return apperror.NewField(fields.email, "invalid_email", "%s is not an email address", fields.email)
	}
	owner, isFound, err := findMemberByEmail(tx, *member.Email)
	switch {
	case err != nil || !isFound || owner.ID == member.ID:
		return err
	case owner.ArchivedAt != nil:
		return apperror.NewField(fields.email, "email_archived", "%s belongs to an archived member", fields.email)
	default:
		return apperror.NewField(fields.email, "email_taken", "%s belongs to another member", fields.email)
	}
}

// checkOtherAdminExists returns errLastAdmin if the club needs member to remain an admin. An admin
// without a password does not count, because a mistyped email would lock the club out.
func checkOtherAdminExists(tx *gorm.DB, member model.User) error {
	if member.Role != api.RoleAdmin {
		return nil
	}
	var otherAdminCount int64
	err := tx.Model(&model.User{}).
		Where("role = ? AND archived_at IS NULL AND password_hash IS NOT NULL AND id <> ?", api.RoleAdmin, member.ID).
		Count(&otherAdminCount).Error
	if err != nil {
		return fmt.Errorf("count admins: %w", err)
	}
	if otherAdminCount == 0 {
		return errLastAdmin
	}
	return nil
}
