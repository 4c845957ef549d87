// Package auth verifies passwords and codes, and opens, checks and ends sessions.
package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/internal/database"
	"splitline/server/internal/mail"
	"splitline/server/internal/model"
	"splitline/server/internal/textutil"
)

// errUnknownAccount is internal: clients get the same answer as for a wrong password or code.
var errUnknownAccount = errors.New("no active account has this club code and email")

// Service runs its own transactions, because a failed attempt must be committed and a password
// comparison must not hold a connection.
type Service struct {
	DB *gorm.DB
	// Secret signs session tokens and keys the hashes of codes.
	Secret []byte
	// BcryptCost is the cost of new password hashes.
	BcryptCost int
	Mailer     mail.Mailer
	Now        func() time.Time
}

func (s Service) findClubID(ctx context.Context, clubCode string) (uuid.UUID, error) {
	clubID, err := database.FindClubID(ctx, s.DB, clubCode)
	if errors.Is(err, database.ErrUnknownClubCode) {
		return uuid.Nil, errUnknownAccount
	}
	return clubID, err
}

// lockActiveUser returns the active user that matches condition, locked until the end of tx.
func lockActiveUser(tx *gorm.DB, condition string, value any) (model.User, error) {
	var user model.User
	err := tx.Raw("SELECT * FROM users WHERE archived_at IS NULL AND "+condition+" FOR NO KEY UPDATE", value).Take(&user).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return user, errUnknownAccount
	}
	if err != nil {
		return user, fmt.Errorf("lock user: %w", err)
	}
	return user, nil
}

func lockUserByEmail(tx *gorm.DB, email string) (model.User, error) {
	return lockActiveUser(tx, "email = ?", textutil.NormalizeEmail(email))
}

func lockUserByID(tx *gorm.DB, userID uuid.UUID) (model.User, error) {
	return lockActiveUser(tx, "id = ?", userID)
}
