package datasync

import (
	"cmp"
	"database/sql"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/apperror"
	"splitline/server/internal/database"
	"splitline/server/internal/validate"
)

const referencesQuery = `
	SELECT 'events' AS table_name, id, '' AS role, '' AS unit, false AS is_erased FROM events WHERE id = ANY(@ids)
	UNION ALL SELECT 'users', id, role, '', erased_at IS NOT NULL FROM users WHERE id = ANY(@ids)
	UNION ALL SELECT 'disciplines', id, '', unit, false FROM disciplines WHERE id = ANY(@ids)`

// reference is an event, a member or a discipline, reduced to what validation reads.
type reference struct {
	TableName string
	ID        uuid.UUID
	Role      api.Role
	Unit      api.MarkUnit
	IsErased  bool
}

type referenceKey struct {
	tableName string
	id        uuid.UUID
}

// references holds the existing rows that the changes to one table refer to. Checking them in Go
// keeps a foreign key violation from failing the whole batch.
type references map[referenceKey]reference

func loadReferences(tx *gorm.DB, ids []uuid.UUID) (references, error) {
	loaded := references{}
	if len(ids) == 0 {
		return loaded, nil
	}
	distinctIDs := map[uuid.UUID]bool{}
	for _, id := range ids {
		distinctIDs[id] = true
	}
	var rows []reference
	err := tx.Raw(referencesQuery, sql.Named("ids", database.UUIDArray(slices.Collect(maps.Keys(distinctIDs))))).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("load %d references: %w", len(distinctIDs), err)
	}
	for _, row := range rows {
		loaded[referenceKey{row.TableName, row.ID}] = row
	}
	return loaded, nil
}

func (r references) getRow(tableName, field string, id uuid.UUID) (reference, error) {
	row, ok := r[referenceKey{tableName, id}]
	if !ok {
		return row, cmp.Or[error](validate.CheckID(field, id), access.ErrDenied)
	}
	return row, nil
}

func (r references) checkEvent(eventID uuid.UUID) error {
	_, err := r.getRow("events", "eventId", eventID)
	return err
}

// checkAthlete accepts an archived athlete, whose offline records must still sync.
func (r references) checkAthlete(athleteID uuid.UUID) error {
	member, err := r.getRow("users", "athleteId", athleteID)
	switch {
	case err != nil:
		return err
	case member.IsErased:
		return access.ErrAthleteDeleted
	case member.Role != api.RoleAthlete:
		return apperror.NewField("athleteId", "not_an_athlete", "member %s has the role %s", athleteID, member.Role)
	}
	return nil
}

func (r references) getDisciplineUnit(disciplineID uuid.UUID) (api.MarkUnit, error) {
	discipline, err := r.getRow("disciplines", "disciplineId", disciplineID)
	return discipline.Unit, err
}

func (r references) checkOptionalDiscipline(disciplineID *uuid.UUID) error {
	if disciplineID == nil {
		return nil
	}
	_, err := r.getDisciplineUnit(*disciplineID)
	return err
}
