package database

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/internal/textutil"
)

// ErrUnknownClubCode is returned by FindClubID.
var ErrUnknownClubCode = errors.New("no club has this code")

// FindClubID returns the id of the club with clubCode, ignoring letter case and outer spaces.
func FindClubID(ctx context.Context, db *gorm.DB, clubCode string) (uuid.UUID, error) {
	var clubIDs []uuid.UUID
	normalizedCode := strings.ToUpper(textutil.NormalizeLine(clubCode))
	if err := db.WithContext(ctx).Raw("SELECT find_club_id_by_code(?)", normalizedCode).Scan(&clubIDs).Error; err != nil {
		return uuid.Nil, fmt.Errorf("find club by code: %w", err)
	}
	if len(clubIDs) == 0 {
		return uuid.Nil, ErrUnknownClubCode
	}
	return clubIDs[0], nil
}
