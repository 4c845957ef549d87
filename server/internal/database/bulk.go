package database

import (
	"cmp"
	"fmt"
	"reflect"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/gorm"
	"gorm.io/gorm/schema"
)

const maxStatementRowCount = 5000

var (
	sqlTypeByGoType = map[reflect.Type]string{reflect.TypeFor[uuid.UUID](): "uuid", reflect.TypeFor[time.Time](): "timestamptz"}
	sqlTypeByGoKind = map[reflect.Kind]string{
		reflect.Bool: "boolean", reflect.Int: "bigint", reflect.Int64: "bigint", reflect.Float64: "float8", reflect.String: "text",
	}
)

// InsertRows inserts rows. They travel as one array per column, so every row count uses the same
// prepared statement.
func InsertRows[Row any](tx *gorm.DB, rows []Row) error {
	return writeRows(tx, rows, func([]string) string { return "" })
}

// UpsertRows is InsertRows that replaces the stored rows with the ids of rows, which must be distinct.
func UpsertRows[Row any](tx *gorm.DB, rows []Row) error {
	return writeRows(tx, rows, func(columns []string) string {
		return fmt.Sprintf("ON CONFLICT (club_id, id) DO UPDATE SET (%s) = (excluded.%s)", strings.Join(columns, ", "), strings.Join(columns, ", excluded."))
	})
}

func writeRows[Row any](tx *gorm.DB, rows []Row, formatConflictClause func(columns []string) string) error {
	statement := gorm.Statement{DB: tx}
	if err := statement.Parse(new(Row)); err != nil {
		return fmt.Errorf("parse model of %T: %w", rows, err)
	}
	table := statement.Schema
	for chunk := range slices.Chunk(rows, maxStatementRowCount) {
		var placeholders []string
		var arrays []any
		for _, column := range table.DBNames {
			field := table.FieldsByDBName[column]
			placeholders = append(placeholders, "?::"+getSQLType(field)+"[]")
			arrays = append(arrays, collectColumn(tx, field, chunk))
		}
		query := fmt.Sprintf("INSERT INTO %s (%s) SELECT * FROM unnest(%s) %s",
			table.Table, strings.Join(table.DBNames, ", "), strings.Join(placeholders, ", "), formatConflictClause(table.DBNames))
		if err := tx.Exec(query, arrays...).Error; err != nil {
			return fmt.Errorf("write %d rows of %s: %w", len(chunk), table.Table, err)
		}
	}
	return nil
}

func getSQLType(field *schema.Field) string {
	return cmp.Or(sqlTypeByGoType[field.IndirectFieldType], sqlTypeByGoKind[field.IndirectFieldType.Kind()], "jsonb")
}

// collectColumn returns the value of field in each of rows. A nil pointer becomes NULL.
func collectColumn[Row any](tx *gorm.DB, field *schema.Field, rows []Row) pgtype.Array[any] {
	elements := make([]any, len(rows))
	for index := range rows {
		value := reflect.Indirect(field.ReflectValueOf(tx.Statement.Context, reflect.ValueOf(&rows[index])))
		if !value.IsValid() {
			continue
		}
		elements[index] = value.Interface()
		// pgx would format a uuid.UUID and parse it again.
		if id, ok := elements[index].(uuid.UUID); ok {
			elements[index] = pgtype.UUID{Bytes: id, Valid: true}
		}
	}
	return NewArray(elements)
}
