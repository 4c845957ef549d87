package database

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"
)

// QueryInClub is RunInClubTx for a single query, in one round trip instead of three. query has
// PostgreSQL's placeholders, such as $1, and each of its columns needs a field in Row.
func QueryInClub[Row any](ctx context.Context, db *gorm.DB, clubID uuid.UUID, query string, values ...any) (rows []Row, err error) {
	// A batch is one transaction, with which the setting ends.
	var batch pgx.Batch
	batch.Queue("SELECT set_config($1, $2, true)", clubIDSetting, clubID.String())
	batch.Queue(query, values...).Query(func(result pgx.Rows) (err error) {
		rows, err = pgx.CollectRows(result, pgx.RowToStructByNameLax[Row])
		return err
	})

	pool, err := db.DB()
	if err != nil {
		return nil, err
	}
	pooled, err := pool.Conn(ctx)
	if err != nil {
		return nil, err
	}
	defer func() { err = errors.Join(err, pooled.Close()) }()
	err = pooled.Raw(func(driverConnection any) error {
		return driverConnection.(connection).unwrap().SendBatch(ctx, &batch).Close()
	})
	return rows, err
}
