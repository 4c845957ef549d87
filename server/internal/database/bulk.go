package database

import (
	"database/sql/driver"
	"encoding/json"
	"fmt"
	"reflect"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const maxUpsertRowCount = 5000

// UUIDArray binds ids as one uuid[] parameter, as in "id = ANY(?)". GORM expands a plain slice to
// one parameter per element, so that each length is a new statement for PostgreSQL to prepare.
type UUIDArray []uuid.UUID

// Value implements driver.Valuer.
func (ids UUIDArray) Value() (driver.Value, error) {
	return "{" + strings.Join(uuid.UUIDs(ids).Strings(), ",") + "}", nil
}

// UpsertRows inserts rows, or replaces the stored rows that have their ids, which must be distinct.
// The rows travel as one JSON parameter, so every row count uses the same prepared statement.
func UpsertRows[Row any](tx *gorm.DB, rows []Row) error {
	statement := gorm.Statement{DB: tx}
	if err := statement.Parse(new(Row)); err != nil {
		return fmt.Errorf("parse model of %T: %w", rows, err)
	}
	schema := statement.Schema
	query := fmt.Sprintf(`
		INSERT INTO %[1]s (%[2]s) SELECT %[2]s FROM json_populate_recordset(NULL::%[1]s, ?::json)
		ON CONFLICT (club_id, id) DO UPDATE SET (%[2]s) = (excluded.%[3]s)`,
		schema.Table, strings.Join(schema.DBNames, ", "), strings.Join(schema.DBNames, ", excluded."))

	for chunk := range slices.Chunk(rows, maxUpsertRowCount) {
		records := make([]map[string]any, len(chunk))
		for index, row := range chunk {
			rowValue := reflect.ValueOf(row)
			records[index] = make(map[string]any, len(schema.DBNames))
			for column, field := range schema.FieldsByDBName {
				records[index][column] = field.ReflectValueOf(tx.Statement.Context, rowValue).Interface()
			}
		}
		recordsJSON, err := json.Marshal(records)
		if err != nil {
			return fmt.Errorf("encode %s: %w", schema.Table, err)
		}
		if err := tx.Exec(query, string(recordsJSON)).Error; err != nil {
			return fmt.Errorf("upsert %d rows of %s: %w", len(chunk), schema.Table, err)
		}
	}
	return nil
}
