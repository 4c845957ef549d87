package model

import (
	"bytes"
	"time"

	"github.com/google/uuid"
)

// Version identifies the change that last wrote a row that phones can edit offline.
type Version struct {
	ChangedAt time.Time
	ClientID  uuid.UUID
}

// GetVersion lets generic code read the Version that a row embeds.
func (v Version) GetVersion() Version { return v }

// IsAfter reports whether v is later than other. ClientID breaks a tie.
func (v Version) IsAfter(other Version) bool {
	if v.ChangedAt.Equal(other.ChangedAt) {
		return bytes.Compare(v.ClientID[:], other.ClientID[:]) > 0
	}
	return v.ChangedAt.After(other.ChangedAt)
}

// Revision is one row before and after a write. Previous is nil for an inserted row, and Current
// is nil for a deleted row.
type Revision[Row any] struct {
	Previous, Current *Row
}

// ConvertRows returns convert(row) for each of rows. The result is never nil, so it encodes as a
// JSON array.
func ConvertRows[Row, Item any](rows []Row, convert func(Row) Item) []Item {
	items := make([]Item, len(rows))
	for index, row := range rows {
		items[index] = convert(row)
	}
	return items
}

// NormalizeTime returns value in UTC and in whole milliseconds, the resolution of the app.
// PostgreSQL rejects some UTC offsets that RFC 3339 allows.
func NormalizeTime(value time.Time) time.Time {
	return value.UTC().Truncate(time.Millisecond)
}
