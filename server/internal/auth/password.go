package auth

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/apperror"
	"splitline/server/internal/database"
	"splitline/server/internal/model"
)

// maxPasswordBytes is bcrypt's input limit.
const maxPasswordBytes = 72

// HashPassword hashes the NFC form of password, so that an accent verifies from any keyboard.
func (s Service) HashPassword(password string) (string, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(norm.NFC.String(password)), s.BcryptCost)
	if errors.Is(err, bcrypt.ErrPasswordTooLong) {
		return "", apperror.NewField("password", "password_too_long", "password exceeds %d bytes", maxPasswordBytes)
	}
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

// verifyPassword takes as long for a nil hash as for a real one, so that the response time does
// not reveal which accounts exist.
func (s Service) verifyPassword(hash *string, password string) bool {
	passwordBytes := []byte(norm.NFC.String(password))
	if hash == nil || len(passwordBytes) > maxPasswordBytes {
		_, _ = s.HashPassword("")
		return false
	}
	return bcrypt.CompareHashAndPassword([]byte(*hash), passwordBytes) == nil
}

// ChangePassword replaces the password of viewer and ends viewer's other sessions.
func (s Service) ChangePassword(ctx context.Context, viewer access.Viewer, input api.PasswordChangeInput) error {
	passwordHash, err := s.HashPassword(input.Password)
	if err != nil {
		return err
	}
	change, err := database.RunInClubTx(ctx, s.DB, viewer.ClubID, func(tx *gorm.DB) (attempt, error) {
		user, err := lockUserByID(tx, viewer.UserID)
		if err != nil {
			return attempt{}, err
		}
		return recordAttempt(tx, user, credentialLimit, s.Now())
	})
	if err != nil {
		return err
	}
	if !s.verifyPassword(change.user.PasswordHash, input.CurrentPassword) {
		return apperror.NewField("currentPassword", "wrong_password", "currentPassword does not match")
	}
	return database.ExecInClubWriteTx(ctx, s.DB, viewer.ClubID, func(tx *gorm.DB) error {
		return replacePassword(tx, viewer.UserID, passwordHash, viewer.SessionID)
	})
}

func replacePassword(tx *gorm.DB, userID uuid.UUID, passwordHash string, retainedSessionID uuid.UUID) error {
	if err := tx.Model(&model.User{ID: userID}).Update("password_hash", passwordHash).Error; err != nil {
		return fmt.Errorf("set password of user %s: %w", userID, err)
	}
	if err := tx.Exec("DELETE FROM auth_attempts WHERE user_id = ?", userID).Error; err != nil {
		return fmt.Errorf("delete attempts of user %s: %w", userID, err)
	}
	return RevokeAccessExcept(tx, userID, retainedSessionID)
}
