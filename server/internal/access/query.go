package access

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/internal/database"
)

const activeViewersQuery = `
	SELECT u.club_id, u.id AS user_id, u.role, u.locale,
		(SELECT coalesce(jsonb_agg(l.athlete_id ORDER BY l.athlete_id), '[]')
			FROM guardian_links l WHERE l.guardian_id = u.id) AS child_ids,
		(SELECT coalesce(jsonb_agg(v.resource ORDER BY v.resource), '[]')
			FROM visibility_rules v WHERE NOT v.roles @> to_jsonb(u.role)) AS hidden_resources
	FROM users u
	WHERE u.archived_at IS NULL`

const sessionViewerQuery = `
	SELECT viewers.*, s.id AS session_id, s.expires_at
	FROM sessions s, LATERAL (` + activeViewersQuery + ` AND u.id = s.user_id LIMIT 1) viewers
	WHERE s.id = $1`

// SessionViewer is the Viewer of a session, and the time at which the session expires.
type SessionViewer struct {
	Viewer
	ExpiresAt time.Time
}

// GetSessionViewer returns ErrDenied if the session has ended or its user is archived.
func GetSessionViewer(ctx context.Context, db *gorm.DB, clubID, sessionID uuid.UUID) (SessionViewer, error) {
	viewers, err := database.QueryInClub[SessionViewer](ctx, db, clubID, sessionViewerQuery, sessionID.String())
	if err != nil {
		return SessionViewer{}, fmt.Errorf("get viewer of session %s: %w", sessionID, err)
	}
	if len(viewers) == 0 {
		return SessionViewer{}, ErrDenied
	}
	return viewers[0], nil
}

// ListViewers returns a Viewer for each active member. Callers filter the list with the rule that
// guards an item to find the recipients of its socket event or push.
func ListViewers(tx *gorm.DB) ([]Viewer, error) {
	return findViewers(tx, "true")
}

// ListViewersByID is ListViewers for the members among userIDs.
func ListViewersByID(tx *gorm.DB, userIDs []uuid.UUID) ([]Viewer, error) {
	return findViewers(tx, "u.id = ANY(?)", database.UUIDArray(userIDs))
}

// ListAthleteReaders is ListViewers for the members who may read one of athleteIDs: the staff and
// those athletes' families.
func ListAthleteReaders(tx *gorm.DB, athleteIDs ...uuid.UUID) ([]Viewer, error) {
	return findViewers(tx, `u.role IN ('admin', 'coach') OR u.id = ANY(@ids)
		OR u.id IN (SELECT guardian_id FROM guardian_links WHERE athlete_id = ANY(@ids))`,
		sql.Named("ids", database.UUIDArray(athleteIDs)))
}

// ListStaff is ListViewers for the coaches and admins.
func ListStaff(tx *gorm.DB) ([]Viewer, error) {
	return ListAthleteReaders(tx)
}

func findViewers(tx *gorm.DB, condition string, values ...any) ([]Viewer, error) {
	var viewers []Viewer
	if err := tx.Raw(activeViewersQuery+" AND ("+condition+")", values...).Scan(&viewers).Error; err != nil {
		return nil, fmt.Errorf("list viewers: %w", err)
	}
	return viewers, nil
}
