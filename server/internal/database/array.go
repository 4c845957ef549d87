package database

import (
	"database/sql/driver"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
)

// UUIDArray binds ids as one uuid[] parameter, as in "id = ANY(?)". GORM expands a plain slice to
// one parameter per element, so that each length is a new statement for PostgreSQL to prepare.
type UUIDArray []uuid.UUID

// Value implements driver.Valuer, which keeps GORM from expanding ids.
func (ids UUIDArray) Value() (driver.Value, error) {
	return "{" + strings.Join(uuid.UUIDs(ids).Strings(), ",") + "}", nil
}

// Dimensions implements pgtype.ArrayGetter, through which pgx encodes ids without parsing Value.
func (ids UUIDArray) Dimensions() []pgtype.ArrayDimension { return newDimensions(len(ids)) }

// Index implements pgtype.ArrayGetter.
func (ids UUIDArray) Index(index int) any { return pgtype.UUID{Bytes: ids[index], Valid: true} }

// IndexType implements pgtype.ArrayGetter.
func (ids UUIDArray) IndexType() any { return pgtype.UUID{} }

// NewArray binds elements as one array parameter. A nil slice is an empty array, not NULL.
func NewArray[Element any](elements []Element) pgtype.Array[Element] {
	return pgtype.Array[Element]{Elements: elements, Dims: newDimensions(len(elements)), Valid: true}
}

func newDimensions(length int) []pgtype.ArrayDimension {
	return []pgtype.ArrayDimension{{Length: int32(length), LowerBound: 1}}
}
