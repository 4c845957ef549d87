package access

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const activeViewersQuery = `
	SELECT u.club_id, u.id AS user_id, u.role, u.locale,
		(SELECT coalesce(jsonb_agg(l.athlete_id ORDER BY l.athlete_id), '[]')
			FROM guardian_links l WHERE l.guardian_id = u.id) AS child_ids,
		(SELECT coalesce(jsonb_agg(v.resource ORDER BY v.resource), '[]')
			FROM visibility_rules v WHERE NOT v.roles @> to_jsonb(u.role)) AS hidden_resources
	FROM users u
	WHERE u.archived_at IS NULL`

// GetViewer returns the Viewer for userID, or ErrDenied if the user is unknown or archived.
func GetViewer(tx *gorm.DB, userID uuid.UUID) (Viewer, error) {
	var viewers []Viewer
	if err := tx.Raw(activeViewersQuery+" AND u.id = ?", userID).Scan(&viewers).Error; err != nil {
		return Viewer{}, fmt.Errorf("get viewer %s: %w", userID, err)
	}
	if len(viewers) == 0 {
		return Viewer{}, ErrDenied
	}
	return viewers[0], nil
}

// ListViewers returns a Viewer for each active member. Callers filter the list with the rule that
// guards an item to find the recipients of its socket event or push.
func ListViewers(tx *gorm.DB) ([]Viewer, error) {
	var viewers []Viewer
	if err := tx.Raw(activeViewersQuery).Scan(&viewers).Error; err != nil {
		return nil, fmt.Errorf("list viewers: %w", err)
	}
	return viewers, nil
}
