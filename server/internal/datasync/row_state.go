package datasync

import (
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/database"
	"splitline/server/internal/model"
)

// tombstone is a row of tombstones. It outlives a restore of its row: clients apply tombstones
// before rows, so the row wins for every member who can read it.
type tombstone struct {
	Table      api.TombstoneTable `gorm:"column:table_name"`
	RowID      uuid.UUID
	IsBulkFill bool
	model.Version
}

func (t tombstone) toAPI() api.Tombstone {
	return api.Tombstone{Table: t.Table, ID: t.RowID, ChangedAt: model.NormalizeTime(t.ChangedAt)}
}

// rowState is one row while a batch is applied: as it is stored, and after the edits so far.
type rowState[Row record] struct {
	model.Revision[Row]
	// tombstone has the zero Version if the row was never deleted.
	tombstone tombstone
	isChanged bool
}

func (s *rowState[Row]) getVersion() model.Version {
	if s.Current == nil {
		return s.tombstone.Version
	}
	return (*s.Current).GetVersion()
}

func loadRowStates[Row record](tx *gorm.DB, tableName api.WritableTable, rowIDs []uuid.UUID) (map[uuid.UUID]*rowState[Row], error) {
	states := make(map[uuid.UUID]*rowState[Row], len(rowIDs))
	for _, rowID := range rowIDs {
		states[rowID] = &rowState[Row]{tombstone: tombstone{Table: api.TombstoneTable(tableName), RowID: rowID}}
	}
	rows, err := findByIDs[Row](tx, "id", rowIDs)
	if err != nil {
		return nil, err
	}
	for _, row := range rows {
		states[row.GetID()].Revision = model.Revision[Row]{Previous: &row, Current: &row}
	}
	tombstones, err := findByIDs[tombstone](tx.Where("table_name = ?", tableName), "row_id", rowIDs)
	if err != nil {
		return nil, err
	}
	for _, storedTombstone := range tombstones {
		states[storedTombstone.RowID].tombstone = storedTombstone
	}
	return states, nil
}

func listRevisions[Row record](states []*rowState[Row]) []model.Revision[Row] {
	var revisions []model.Revision[Row]
	for _, state := range states {
		if state.isChanged && (state.Previous != nil || state.Current != nil) {
			revisions = append(revisions, state.Revision)
		}
	}
	return revisions
}

func (t table[Input, Row]) saveRowStates(b *batch, states []*rowState[Row]) (tableResult[Row], error) {
	result := tableResult[Row]{revisions: listRevisions(states)}
	var newRows, updatedRows []Row
	var deletedIDs database.UUIDArray
	var newTombstones []tombstone
	for _, state := range states {
		if state.Current == nil {
			b.tombstones = append(b.tombstones, state.tombstone.toAPI())
		} else {
			result.rows = append(result.rows, *state.Current)
		}
		if !state.isChanged {
			continue
		}
		if state.Current == nil {
			deletedIDs = append(deletedIDs, state.tombstone.RowID)
			newTombstones = append(newTombstones, state.tombstone)
			continue
		}
		if state.Previous == nil {
			newRows = append(newRows, *state.Current)
			continue
		}
		updatedRows = append(updatedRows, *state.Current)
		if t.revokesAccess != nil && t.revokesAccess(*state.Previous, *state.Current) {
			state.tombstone.Version = state.getVersion()
			newTombstones = append(newTombstones, state.tombstone)
		}
	}

	if len(deletedIDs) > 0 {
		if err := b.Tx.Where("id = ANY(?)", deletedIDs).Delete(new(Row)).Error; err != nil {
			return result, fmt.Errorf("delete %d rows of %s: %w", len(deletedIDs), t.name, err)
		}
	}
	if err := database.InsertRows(b.Tx, newRows); err != nil {
		return result, err
	}
	if err := database.UpsertRows(b.Tx, updatedRows); err != nil {
		return result, err
	}
	return result, upsertTombstones(b.Tx, newTombstones)
}

// upsertTombstones replaces the server time that the delete trigger wrote with each change's version.
func upsertTombstones(tx *gorm.DB, tombstones []tombstone) error {
	if len(tombstones) == 0 {
		return nil
	}
	tombstonesJSON, err := json.Marshal(tombstones)
	if err != nil {
		return fmt.Errorf("encode tombstones: %w", err)
	}
	err = tx.Exec(`
		INSERT INTO tombstones (table_name, row_id, changed_at, client_id, is_bulk_fill)
		SELECT * FROM json_to_recordset(?::json)
			AS t ("Table" text, "RowID" uuid, "ChangedAt" timestamptz, "ClientID" uuid, "IsBulkFill" boolean)
		ON CONFLICT (club_id, table_name, row_id) DO UPDATE
		SET (change_seq, changed_at, client_id, is_bulk_fill)
			= (excluded.change_seq, excluded.changed_at, excluded.client_id, excluded.is_bulk_fill)`,
		string(tombstonesJSON)).Error
	if err != nil {
		return fmt.Errorf("upsert %d tombstones: %w", len(tombstones), err)
	}
	return nil
}

// findByIDs returns the rows of query whose column is one of ids. It runs no query for empty ids.
func findByIDs[Row any](query *gorm.DB, column string, ids database.UUIDArray) ([]Row, error) {
	var rows []Row
	if len(ids) == 0 {
		return rows, nil
	}
	if err := query.Where(column+" = ANY(?)", ids).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("find %T by %s: %w", rows, column, err)
	}
	return rows, nil
}
