package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/apperror"
	"splitline/server/internal/database"
	"splitline/server/internal/model"
)

type codePurpose string

const (
	purposeShown      codePurpose = "shown"
	purposeInvitation codePurpose = "invitation"
	purposeReset      codePurpose = "reset"

	// codeAlphabet has 32 characters, without 0, 1, I and O.
	codeAlphabet = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
	codeLength   = 8

	activationCodeLifetime = 14 * 24 * time.Hour
	resetCodeLifetime      = time.Hour
)

var (
	errInvalidCode      = apperror.NewField("code", "invalid_code", "code is wrong, used or expired for this clubCode and email")
	errAlreadyActivated = apperror.New(apperror.Conflict, "already_activated", "the member has a password")
	errMissingEmail     = apperror.New(apperror.Conflict, "missing_email", "the member has no email to sign in with")
)

// CreateActivationCode returns a code for viewer to show to the member with memberID.
func (s Service) CreateActivationCode(tx *gorm.DB, viewer access.Viewer, memberID uuid.UUID) (api.ActivationCode, error) {
	member, err := access.GetByID[model.User](tx.Where("archived_at IS NULL"), memberID)
	if err != nil {
		return api.ActivationCode{}, err
	}
	isAllowed := viewer.IsAdmin() || (viewer.IsStaff() && member.Role == api.RoleAthlete)
	switch {
	case !isAllowed:
		return api.ActivationCode{}, access.ErrDenied
	case member.PasswordHash != nil:
		return api.ActivationCode{}, errAlreadyActivated
	case member.Email == nil:
		return api.ActivationCode{}, errMissingEmail
	}
	return s.issueCode(tx, memberID, purposeShown)
}

func (s Service) issueCode(tx *gorm.DB, userID uuid.UUID, purpose codePurpose) (api.ActivationCode, error) {
	code := api.ActivationCode{Code: generateCode(), ExpiresAt: s.Now().Add(activationCodeLifetime)}
	if purpose == purposeReset {
		code.ExpiresAt = s.Now().Add(resetCodeLifetime)
	}
	err := tx.Exec(`
		INSERT INTO account_codes (user_id, purpose, code_hash, created_at, expires_at) VALUES (?, ?, ?, ?, ?)
		ON CONFLICT (club_id, user_id, purpose)
		DO UPDATE SET code_hash = excluded.code_hash, created_at = excluded.created_at, expires_at = excluded.expires_at`,
		userID, purpose, s.hashCode(userID, code.Code), s.Now(), code.ExpiresAt).Error
	if err != nil {
		return api.ActivationCode{}, fmt.Errorf("store %s code for user %s: %w", purpose, userID, err)
	}
	return code, nil
}

func generateCode() string {
	code := make([]byte, codeLength)
	rand.Read(code)
	for index, randomByte := range code {
		code[index] = codeAlphabet[int(randomByte)%len(codeAlphabet)]
	}
	return string(code[:codeLength/2]) + "-" + string(code[codeLength/2:])
}

// hashCode ignores the letter case, spaces and hyphens of code.
func (s Service) hashCode(userID uuid.UUID, code string) []byte {
	normalizedCode := strings.Join(strings.Fields(strings.ReplaceAll(strings.ToUpper(code), "-", "")), "")
	mac := hmac.New(sha256.New, s.Secret)
	mac.Write([]byte("account_code:" + userID.String() + ":" + normalizedCode))
	return mac.Sum(nil)
}

// ActivateAccount sets a password with any valid code, ends the account's sessions and opens a new one.
func (s Service) ActivateAccount(ctx context.Context, input api.ActivationInput) (api.Session, error) {
	session, err := s.redeemCode(ctx, input)
	if errors.Is(err, errUnknownAccount) {
		return session, errInvalidCode
	}
	return session, err
}

func (s Service) redeemCode(ctx context.Context, input api.ActivationInput) (api.Session, error) {
	passwordHash, err := s.HashPassword(input.Password)
	if err != nil {
		return api.Session{}, err
	}
	clubID, err := s.findClubID(ctx, input.ClubCode)
	if err != nil {
		return api.Session{}, err
	}
	activation, err := s.recordCredentialAttempt(ctx, clubID, input.Email)
	if err != nil {
		return api.Session{}, err
	}
	userID := activation.user.ID
	return database.RunInClubWriteTx(ctx, s.DB, clubID, func(tx *gorm.DB) (api.Session, error) {
		result := tx.Exec("DELETE FROM account_codes WHERE user_id = ? AND code_hash = ? AND expires_at > ?",
			userID, s.hashCode(userID, input.Code), s.Now())
		if result.Error != nil {
			return api.Session{}, fmt.Errorf("redeem code of user %s: %w", userID, result.Error)
		}
		if result.RowsAffected == 0 {
			return api.Session{}, errInvalidCode
		}
		if err := replacePassword(tx, userID, passwordHash, uuid.Nil); err != nil {
			return api.Session{}, err
		}
		if input.Locale != nil {
			if err := SetLocale(tx, userID, *input.Locale); err != nil {
				return api.Session{}, err
			}
		}
		user, err := lockUserByID(tx, userID)
		if err != nil {
			return api.Session{}, err
		}
		return s.OpenSession(tx, user)
	})
}
