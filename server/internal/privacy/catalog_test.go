package privacy_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"splitline/server/dev/dbtest"
	"splitline/server/internal/privacy"
)

var (
	// A child appears in these only in rows that are deleted through their athlete_id.
	actorColumns = []string{"clip_shares.reader_id", "read_receipts.actor_id", "votes.actor_id"}

	// Only an action of staff or of a guardian fills these.
	adultColumns = []string{
		"clips.owner_id", "deletion_receipt_guardians.guardian_id", "deletion_receipts.requester_id",
		"guardian_links.guardian_id", "media_files.uploader_id", "messages.author_id", "pending_event_changes.editor_id",
		"posts.author_id", "practice_notes.author_id", "render_jobs.requester_id", "stopwatch_sessions.coach_id",
	}

	jsonColumnsWithoutUsers = []string{
		"annotations.points", "deletion_receipts.counts", "pending_event_changes.previous", "polls.options",
		"push_registrations.categories", "queued_pushes.texts", "render_jobs.panes", "visibility_rules.roles",
	}

	// These uuid columns have no foreign key, and name something other than a user.
	otherIDColumns = []string{
		"composite_sources.source_clip_id", "events.series_id", "pending_event_changes.batch_id",
		"pending_results.batch_id", "pending_results.mark_ids", "queued_pushes.item_id", "tombstones.row_id",
	}

	// These keep the id of the erased row: the receipt for good, a job until it runs and finds no account.
	retainedColumns = []string{"deletion_receipts.athlete_id", "outbox_jobs.payload"}
)

func TestDeletionCoversEveryColumnThatCanReferToAUser(t *testing.T) {
	var candidateColumns []string
	err := dbtest.GetShared(t).DB.Raw(`
		SELECT c.relname || '.' || a.attname
		FROM pg_class c JOIN pg_attribute a ON a.attrelid = c.oid JOIN pg_type ON pg_type.oid = a.atttypid
		WHERE c.relnamespace = 'public'::regnamespace AND c.relkind = 'r'
			AND (typname IN ('uuid', 'json', 'jsonb') OR typcategory = 'A')
			AND a.attname NOT IN ('id', 'club_id', 'client_id', 'sync_epoch')
			AND NOT EXISTS (
				SELECT FROM pg_constraint
				WHERE conrelid = c.oid AND contype = 'f' AND a.attnum = ANY (conkey) AND confrelid <> 'users'::regclass)`).
		Scan(&candidateColumns).Error
	require.NoError(t, err)

	classifiedColumns := slices.Concat(privacy.ListDeletedColumns(), actorColumns, adultColumns, jsonColumnsWithoutUsers, otherIDColumns, retainedColumns)
	require.ElementsMatch(t, classifiedColumns, candidateColumns)
}
