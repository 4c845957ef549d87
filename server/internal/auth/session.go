package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/apperror"
	"splitline/server/internal/database"
	"splitline/server/internal/model"
)

// SessionEndChannel is the NOTIFY channel that carries the id of each ended session.
const SessionEndChannel = "session_ends"

const (
	sessionLifetime = 90 * 24 * time.Hour
	// renewalInterval limits the renewal of a session to one write a day.
	renewalInterval = 24 * time.Hour
)

var (
	errInvalidToken   = apperror.New(apperror.Unauthenticated, "invalid_token", "the bearer token is missing or invalid")
	errSessionExpired = apperror.New(apperror.Unauthenticated, "session_expired", "the session was unused for %s", sessionLifetime)
	errSessionRevoked = apperror.New(apperror.Unauthenticated, "session_revoked", "the session has been ended")
)

// tokenClaims has no expiry: the session row decides whether the token is valid.
type tokenClaims struct {
	ClubID    uuid.UUID `json:"club"`
	SessionID uuid.UUID `json:"sid"`
	jwt.RegisteredClaims
}

// OpenSession creates a session for user without checking any credential.
func (s Service) OpenSession(tx *gorm.DB, user model.User) (api.Session, error) {
	var club model.Club
	if err := tx.Take(&club).Error; err != nil {
		return api.Session{}, fmt.Errorf("get club: %w", err)
	}
	session := model.Session{ID: uuid.New(), UserID: user.ID, ExpiresAt: s.Now().Add(sessionLifetime)}
	if err := tx.Create(&session).Error; err != nil {
		return api.Session{}, fmt.Errorf("create session: %w", err)
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, tokenClaims{ClubID: club.ID, SessionID: session.ID}).SignedString(s.Secret)
	if err != nil {
		return api.Session{}, fmt.Errorf("sign token: %w", err)
	}
	return api.Session{Token: token, User: user.ToAPI(), Club: club.ToAPI()}, nil
}

// Authenticate returns the Viewer of token and renews its session.
func (s Service) Authenticate(ctx context.Context, token string) (access.Viewer, error) {
	var claims tokenClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}))
	if err != nil {
		return access.Viewer{}, errInvalidToken
	}
	session, err := access.GetSessionViewer(ctx, s.DB, claims.ClubID, claims.SessionID)
	if errors.Is(err, access.ErrDenied) {
		return access.Viewer{}, errSessionRevoked
	}
	if err != nil {
		return access.Viewer{}, err
	}
	if err := s.renewSession(ctx, session); err != nil {
		return access.Viewer{}, err
	}
	return session.Viewer, nil
}

func (s Service) renewSession(ctx context.Context, session access.SessionViewer) error {
	now := s.Now()
	if !session.ExpiresAt.After(now) {
		return errSessionExpired
	}
	expiresAt := now.Add(sessionLifetime)
	if expiresAt.Sub(session.ExpiresAt) < renewalInterval {
		return nil
	}
	err := database.ExecInClubTx(ctx, s.DB, session.ClubID, func(tx *gorm.DB) error {
		return tx.Model(&model.Session{ID: session.SessionID}).Update("expires_at", expiresAt).Error
	})
	if err != nil {
		return fmt.Errorf("renew session %s: %w", session.SessionID, err)
	}
	return nil
}

// EndSession ends the session with sessionID.
func EndSession(tx *gorm.DB, sessionID uuid.UUID) error {
	return deleteSessions(tx, "id = ?", sessionID)
}

// RevokeAccess ends every session of userID and invalidates every code that was issued for it.
func RevokeAccess(tx *gorm.DB, userID uuid.UUID) error {
	return RevokeAccessExcept(tx, userID, uuid.Nil)
}

// RevokeAccessExcept is RevokeAccess that keeps the session with retainedSessionID.
func RevokeAccessExcept(tx *gorm.DB, userID, retainedSessionID uuid.UUID) error {
	if err := tx.Exec("DELETE FROM account_codes WHERE user_id = ?", userID).Error; err != nil {
		return fmt.Errorf("delete codes of user %s: %w", userID, err)
	}
	return deleteSessions(tx, "user_id = ? AND id <> ?", userID, retainedSessionID)
}

func deleteSessions(tx *gorm.DB, condition string, values ...any) error {
	query := "DELETE FROM sessions WHERE " + condition + " RETURNING pg_notify('" + SessionEndChannel + "', id::text)"
	if err := tx.Exec(query, values...).Error; err != nil {
		return fmt.Errorf("delete sessions: %w", err)
	}
	return nil
}
