package timeline

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"splitline/server/internal/access"
)

// authorColumn selects the api.TimelineAuthor of a row with an author_id.
const authorColumn = `(
	SELECT jsonb_build_object('id', u.id, 'name', u.name, 'role', u.role, 'group', u.training_group)
	FROM users u WHERE u.id = author_id
) AS author`

// resolveID returns the id that the client chose, or a new one.
func resolveID(clientID *uuid.UUID) uuid.UUID {
	if clientID == nil {
		return uuid.New()
	}
	return *clientID
}

func insertIfAbsent[Row any](tx *gorm.DB, row *Row) (isInserted bool, err error) {
	insert := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(row)
	if insert.Error != nil {
		return false, fmt.Errorf("insert %T: %w", row, insert.Error)
	}
	return insert.RowsAffected > 0, nil
}

// lockParent returns the row with id and blocks its deletion until tx ends, so that a row which
// refers to it can be inserted.
func lockParent[Row any](tx *gorm.DB, id uuid.UUID) (Row, error) {
	return access.GetByID[Row](tx.Clauses(clause.Locking{Strength: "KEY SHARE"}), id)
}
