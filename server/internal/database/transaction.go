package database

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// ChangeChannel is the NOTIFY channel that carries the club id of each committed RunInClubWriteTx.
const ChangeChannel = "club_changes"

// clubIDSetting is the setting that the row-level security policies read.
const clubIDSetting = "app.club_id"

// RunInClubTx calls run in a transaction that can read and write only the rows of clubID.
// A transaction that writes a synced table needs RunInClubWriteTx instead.
func RunInClubTx[T any](ctx context.Context, db *gorm.DB, clubID uuid.UUID, run func(tx *gorm.DB) (T, error)) (T, error) {
	return runScopedTx(ctx, db, clubID, "BEGIN", run)
}

// RunInClubSnapshotTx is RunInClubTx for reads that must all see the same committed state.
func RunInClubSnapshotTx[T any](ctx context.Context, db *gorm.DB, clubID uuid.UUID, run func(tx *gorm.DB) (T, error)) (T, error) {
	return runScopedTx(ctx, db, clubID, "BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY", run)
}

// RunInClubWriteTx is RunInClubTx that first takes the club's change counter.
func RunInClubWriteTx[T any](ctx context.Context, db *gorm.DB, clubID uuid.UUID, run func(tx *gorm.DB) (T, error)) (T, error) {
	return RunInClubTx(ctx, db, clubID, func(tx *gorm.DB) (result T, err error) {
		if err := TakeChangeCounter(tx); err != nil {
			return result, err
		}
		return run(tx)
	})
}

// ExecInClubTx is RunInClubTx for a function without a result.
func ExecInClubTx(ctx context.Context, db *gorm.DB, clubID uuid.UUID, run func(tx *gorm.DB) error) error {
	_, err := RunInClubTx(ctx, db, clubID, addEmptyResult(run))
	return err
}

// ExecInClubWriteTx is RunInClubWriteTx for a function without a result.
func ExecInClubWriteTx(ctx context.Context, db *gorm.DB, clubID uuid.UUID, run func(tx *gorm.DB) error) error {
	_, err := RunInClubWriteTx(ctx, db, clubID, addEmptyResult(run))
	return err
}

// TakeChangeCounter increments the club's change counter, whose value the triggers then write to
// each changed row. The row lock serializes the club's writers, so values commit in order and
// a pull cursor never skips a row.
func TakeChangeCounter(tx *gorm.DB) error {
	err := tx.Exec(`
		UPDATE clubs SET change_seq = change_seq + 1 WHERE id = current_club_id()
		RETURNING set_config('app.change_seq', change_seq::text, true), pg_notify(?, id::text)`,
		ChangeChannel).Error
	if err != nil {
		return fmt.Errorf("take change counter: %w", err)
	}
	return nil
}

// runScopedTx sets the club in the round trip of beginStatement.
func runScopedTx[T any](ctx context.Context, db *gorm.DB, clubID uuid.UUID, beginStatement string, run func(tx *gorm.DB) (T, error)) (T, error) {
	ctx = context.WithValue(ctx, beginQueryKey{}, fmt.Sprintf("%s; SET LOCAL %s = '%s'", beginStatement, clubIDSetting, clubID))
	var result T
	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		result, err = run(tx)
		return err
	})
	return result, err
}

func addEmptyResult(run func(tx *gorm.DB) error) func(tx *gorm.DB) (struct{}, error) {
	return func(tx *gorm.DB) (struct{}, error) { return struct{}{}, run(tx) }
}
