package privacy

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"splitline/server/api"
	"splitline/server/internal/access"
	"splitline/server/internal/film"
	"splitline/server/internal/model"
)

// recordQueries select the fields of api.ChildRecord for @child, whose own clips are @clips.
var recordQueries = []struct {
	kind api.ChildRecordKind
	sql  string
}{
	{api.ChildRecordKindMarks, `
		SELECT e.starts_at AS occurred_at, e.title, m.discipline_id, m.value, m.wind, m.is_hand_timed, m.is_imperial
		FROM marks m JOIN events e ON e.id = m.event_id WHERE m.athlete_id = @child`},
	{api.ChildRecordKindAttendance, `
		SELECT e.starts_at AS occurred_at, e.title, a.status AS detail
		FROM attendance a JOIN events e ON e.id = a.event_id WHERE a.athlete_id = @child`},
	{api.ChildRecordKindClips, `
		SELECT c.created_at AS occurred_at, c.title, c.id AS clip_id FROM clips c WHERE c.id IN @clips`},
	{api.ChildRecordKindVotes, `
		SELECT v.voted_at AS occurred_at, m.body AS title, p.options ->> v.option_index AS detail
		FROM votes v JOIN polls p ON p.id = v.poll_id JOIN messages m ON m.id = p.message_id WHERE v.athlete_id = @child`},
	{api.ChildRecordKindReplies, `
		SELECT r.created_at AS occurred_at, p.body AS title, r.body AS detail
		FROM replies r JOIN posts p ON p.id = r.post_id WHERE r.author_id = @child`},
	{api.ChildRecordKindLaps, `
		SELECT to_timestamp(s.started_at_ms / 1000.0) AS occurred_at,
			concat_ws(' · ', s.distance_meters || ' m', nullif(s.title, '')) AS title, lap.ms / 1000.0 AS value
		FROM stopwatch_sessions s, jsonb_to_recordset(s.laps) AS lap (ms bigint, "athleteId" uuid) WHERE lap."athleteId" = @child`},
	{api.ChildRecordKindMessages, `
		SELECT m.created_at AS occurred_at, m.body AS title, u.name AS detail
		FROM messages m JOIN users u ON u.id = m.author_id WHERE m.recipient_id = @child`},
	{api.ChildRecordKindClipShares, `
		SELECT s.created_at AS occurred_at, c.title, c.id AS clip_id
		FROM clip_shares s JOIN clips c ON c.id = s.clip_id WHERE s.athlete_id = @child AND (c.id IN @clips) IS NOT TRUE`},
	{api.ChildRecordKindReactions, `
		SELECT p.created_at AS occurred_at, p.body AS title, r.emoji AS detail
		FROM reactions r JOIN posts p ON p.id = r.post_id WHERE r.user_id = @child`},
	{api.ChildRecordKindReadReceipts, `
		SELECT r.read_at AS occurred_at, m.body AS title
		FROM read_receipts r JOIN messages m ON m.id = r.message_id WHERE r.athlete_id = @child
		UNION ALL
		SELECT s.read_at, c.title
		FROM clip_shares s JOIN clips c ON c.id = s.clip_id WHERE s.athlete_id = @child AND s.read_at IS NOT NULL`},
	{api.ChildRecordKindSignups, `
		SELECT e.starts_at AS occurred_at, e.title, s.label AS detail
		FROM signup_slots s JOIN events e ON e.id = s.event_id WHERE s.user_id = @child`},
	{api.ChildRecordKindReports, `
		SELECT r.created_at AS occurred_at, r.body AS title
		FROM reply_reports JOIN replies r ON r.id = reply_id WHERE reporter_id = @child`},
	{api.ChildRecordKindDevices, `
		SELECT NULL::timestamptz AS occurred_at, coalesce(p.platform, '') AS detail
		FROM sessions s LEFT JOIN push_registrations p ON p.session_id = s.id WHERE s.user_id = @child`},
}

// GetChildData returns the profile and all records of childID, regardless of the visibility matrix.
func GetChildData(tx *gorm.DB, viewer access.Viewer, childID uuid.UUID) (api.ChildData, error) {
	child, err := getLinkedChild(tx, viewer, childID)
	if err != nil {
		return api.ChildData{}, err
	}
	data := api.ChildData{Profile: child.ToAPI(), GuardianNames: []string{}}
	err = tx.Raw("SELECT name FROM users WHERE id IN (SELECT guardian_id FROM guardian_links WHERE athlete_id = ?) ORDER BY name", childID).
		Scan(&data.GuardianNames).Error
	if err != nil {
		return data, fmt.Errorf("list guardians of child %s: %w", childID, err)
	}
	clips, err := film.ListReviewableClips(tx, childID)
	if err != nil {
		return data, err
	}
	data.Clips = model.ConvertRows(clips, viewer.RedactClip)
	data.Groups, err = listRecordGroups(tx, childID)
	return data, err
}

// FilterChildMedia is a GORM scope for media_files. It keeps the files of the clips that
// GetChildData returns for viewer and childID.
func FilterChildMedia(viewer access.Viewer, childID uuid.UUID) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		if !slices.Contains(viewer.ChildIDs, childID) {
			return query.Where("false")
		}
		clips := film.SelectReviewableClips(query.Session(&gorm.Session{NewDB: true}), childID)
		return query.Where("media_files.id IN (?)", clips.Select("media_id"))
	}
}

func listRecordGroups(tx *gorm.DB, childID uuid.UUID) ([]api.ChildRecordGroup, error) {
	clipIDs, err := film.ListAthleteClipIDs(tx, childID)
	if err != nil {
		return nil, err
	}
	var groups []api.ChildRecordGroup
	for _, query := range recordQueries {
		group := api.ChildRecordGroup{Kind: query.kind, Records: []api.ChildRecord{}}
		err := tx.Raw(query.sql+" ORDER BY occurred_at DESC", map[string]any{"child": childID, "clips": clipIDs}).Scan(&group.Records).Error
		if err != nil {
			return nil, fmt.Errorf("list %s of child %s: %w", query.kind, childID, err)
		}
		groups = append(groups, group)
	}
	return groups, nil
}
