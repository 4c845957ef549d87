package roster

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/apperror"
	"splitline/server/internal/database"
	"splitline/server/internal/model"
	"splitline/server/internal/textutil"
)

// Create inserts a member without a password, and links the guardian that input names, if any.
// If a member has input.ID already, Create returns that member unchanged.
func Create(tx *gorm.DB, viewer access.Viewer, input api.NewMemberInput) (model.User, error) {
	if !viewer.CanCreateMember(input.Account.Role) {
		return model.User{}, access.ErrDenied
	}
	if input.ID == uuid.Nil {
		return model.User{}, apperror.NewField("id", "invalid_value", "id is the nil UUID")
	}
	if storedMember, err := getMember(tx, input.ID); !errors.Is(err, access.ErrDenied) {
		return storedMember, err
	}
	member := applyInput(model.User{ID: input.ID}, api.MemberInput{Name: input.Name, Group: input.Group, Account: &input.Account})
	if err := insertMember(tx, &member, memberFields); err != nil {
		return member, err
	}
	if input.Guardian == nil {
		return member, nil
	}
	guardian, err := findOrCreateGuardian(tx, viewer, *input.Guardian, member.Locale)
	if err != nil {
		return member, err
	}
	return member, insertLink(tx, guardian, member)
}

func findOrCreateGuardian(tx *gorm.DB, viewer access.Viewer, input api.NewGuardianInput, locale api.Locale) (model.User, error) {
	guardian, isFound, err := findMemberByEmail(tx, textutil.NormalizeEmail(input.Email))
	switch {
	case err != nil:
		return guardian, err
	case !isFound || guardian.ArchivedAt != nil:
		account := api.MemberAccountInput{Role: api.RoleGuardian, Email: input.Email, Locale: locale}
		guardian = applyInput(model.User{ID: uuid.New()}, api.MemberInput{Name: input.Name, Account: &account})
		err = insertMember(tx, &guardian, guardianFields)
	case guardian.Role == api.RoleAthlete:
		err = apperror.NewField(guardianFields.email, "email_of_athlete", "the guardian's email belongs to an athlete")
	case guardian.Role != api.RoleGuardian && !viewer.IsAdmin():
		err = apperror.NewField(guardianFields.email, "email_of_staff", "only an admin may link a member with role %s", guardian.Role)
	}
	return guardian, err
}

func insertMember(tx *gorm.DB, member *model.User, fields fieldNames) error {
	if err := validateMember(tx, *member, fields); err != nil {
		return err
	}
	err := tx.Create(member).Error
	if database.IsConstraintViolation(err, "users_pkey") {
		return access.ErrDenied // The id is that of an erased user.
	}
	if err != nil {
		return fmt.Errorf("insert member %s: %w", member.ID, err)
	}
	return nil
}
