// Package paging reads one page of a list by keyset, so that concurrent writes neither repeat nor
// skip a row.
package paging

import (
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"splitline/server/internal/apperror"
)

// DefaultPageSize is the page size of ListByID.
const DefaultPageSize = 1000

const cursorSeparator = "_"

var errInvalidCursor = apperror.NewField("cursor", "invalid_value", "cursor is not the nextCursor of this list")

// Page is one page of rows. NextCursor is nil on the last page.
type Page[Row any] struct {
	Rows       []Row
	NextCursor *string
}

// ListByID returns the page of query after cursor, in the order of the id column.
func ListByID[Row any](query *gorm.DB, cursor *string, getID func(Row) uuid.UUID) (Page[Row], error) {
	if cursor != nil && *cursor != "" {
		lastID, err := uuid.Parse(*cursor)
		if err != nil {
			return Page[Row]{}, errInvalidCursor
		}
		query = query.Where("id > ?", lastID)
	}
	return readPage(query.Order("id"), DefaultPageSize, func(row Row) string { return getID(row).String() })
}

// ListNewestFirst returns the page of query after cursor, in descending order of the created_at
// and id columns. getKey returns those two values of a row.
func ListNewestFirst[Row any](query *gorm.DB, cursor *string, pageSize int, getKey func(Row) (time.Time, uuid.UUID)) (Page[Row], error) {
	if cursor != nil && *cursor != "" {
		timeText, idText, _ := strings.Cut(*cursor, cursorSeparator)
		lastCreatedAt, timeErr := time.Parse(time.RFC3339Nano, timeText)
		lastID, idErr := uuid.Parse(idText)
		if timeErr != nil || idErr != nil {
			return Page[Row]{}, errInvalidCursor
		}
		query = query.Where("(created_at, id) < (?, ?)", lastCreatedAt, lastID)
	}
	return readPage(query.Order("created_at DESC, id DESC"), pageSize, func(row Row) string {
		createdAt, id := getKey(row)
		return createdAt.UTC().Format(time.RFC3339Nano) + cursorSeparator + id.String()
	})
}

// FilterByID is a GORM scope for an optional filter: it keeps the rows whose column equals id, or
// all rows if id is nil.
func FilterByID(column string, id *uuid.UUID) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		if id == nil {
			return query
		}
		return query.Where(clause.Eq{Column: column, Value: *id})
	}
}

func readPage[Row any](query *gorm.DB, pageSize int, formatCursor func(Row) string) (Page[Row], error) {
	var rows []Row
	if err := query.Clauses(literalLimit(pageSize + 1)).Find(&rows).Error; err != nil {
		return Page[Row]{}, fmt.Errorf("list %T: %w", rows, err)
	}
	if len(rows) <= pageSize {
		return Page[Row]{Rows: rows}, nil
	}
	return Page[Row]{Rows: rows[:pageSize], NextCursor: new(formatCursor(rows[pageSize-1]))}, nil
}
