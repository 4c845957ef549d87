package auth

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/apperror"
	"splitline/server/internal/database"
	"splitline/server/internal/model"
)

var errInvalidCredentials = apperror.New(apperror.Unauthenticated, "invalid_credentials",
	"clubCode, email and password do not match an account")

// LogIn opens a session in the named club, and then in each other club where the email and the
// password both verify.
func (s Service) LogIn(ctx context.Context, input api.LoginInput) ([]api.Session, error) {
	namedSession, err := s.logInToNamedClub(ctx, input)
	if err != nil {
		return nil, err
	}
	var otherClubIDs []uuid.UUID
	err = s.DB.WithContext(ctx).Raw("SELECT id FROM find_club_ids_by_email(?) AS id WHERE id <> ?",
		namedSession.User.Email, namedSession.Club.ID).Scan(&otherClubIDs).Error
	if err != nil {
		return nil, fmt.Errorf("find clubs by email: %w", err)
	}

	sessions := []api.Session{namedSession}
	for _, clubID := range otherClubIDs {
		session, err := s.logInToClub(ctx, clubID, input)
		if errors.Is(err, errUnknownAccount) || errors.Is(err, errInvalidCredentials) || errors.Is(err, errTooManyAttempts) {
			continue
		}
		if err != nil {
			return nil, err
		}
		sessions = append(sessions, session)
	}
	return sessions, nil
}

func (s Service) logInToNamedClub(ctx context.Context, input api.LoginInput) (session api.Session, err error) {
	clubID, err := s.findClubID(ctx, input.ClubCode)
	if err == nil {
		session, err = s.logInToClub(ctx, clubID, input)
	}
	if errors.Is(err, errUnknownAccount) {
		s.verifyPassword(nil, input.Password)
		return session, errInvalidCredentials
	}
	return session, err
}

func (s Service) logInToClub(ctx context.Context, clubID uuid.UUID, input api.LoginInput) (api.Session, error) {
	login, err := s.recordCredentialAttempt(ctx, clubID, input.Email)
	if err != nil {
		return api.Session{}, err
	}
	if !s.verifyPassword(login.user.PasswordHash, input.Password) {
		return api.Session{}, errInvalidCredentials
	}
	return database.RunInClubTx(ctx, s.DB, clubID, func(tx *gorm.DB) (api.Session, error) {
		if input.Locale != nil && *input.Locale != login.user.Locale {
			if err := database.TakeChangeCounter(tx); err != nil {
				return api.Session{}, err
			}
			if err := SetLocale(tx, login.user.ID, *input.Locale); err != nil {
				return api.Session{}, err
			}
		}
		user, err := lockUserByID(tx, login.user.ID)
		if err != nil {
			return api.Session{}, err
		}
		// A password reset that committed during the comparison must not leave this session open.
		if user.PasswordHash == nil || *user.PasswordHash != *login.user.PasswordHash {
			return api.Session{}, errInvalidCredentials
		}
		if err := deleteAttempt(tx, login.id); err != nil {
			return api.Session{}, err
		}
		return s.OpenSession(tx, user)
	})
}

func (s Service) recordCredentialAttempt(ctx context.Context, clubID uuid.UUID, email string) (attempt, error) {
	return database.RunInClubTx(ctx, s.DB, clubID, func(tx *gorm.DB) (attempt, error) {
		user, err := lockUserByEmail(tx, email)
		if err != nil {
			return attempt{}, err
		}
		return recordAttempt(tx, user, credentialLimit, s.Now())
	})
}

// SetLocale saves the language of the mail and pushes for userID. tx holds the change counter.
func SetLocale(tx *gorm.DB, userID uuid.UUID, locale api.Locale) error {
	if err := tx.Model(&model.User{ID: userID}).Update("locale", locale).Error; err != nil {
		return fmt.Errorf("set locale of user %s: %w", userID, err)
	}
	return nil
}
