package database

import (
	"context"
	"errors"
	"fmt"
	"io/fs"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/pressly/goose/v3"

	"splitline/server/migrations"
)

// CheckSchemaVersion returns an error if the database lacks a migration of this build. A newer
// schema is accepted, because old processes keep running during an upgrade.
func CheckSchemaVersion(ctx context.Context, databaseURL string) (err error) {
	expectedVersion, err := getLatestMigrationVersion()
	if err != nil {
		return fmt.Errorf("list migrations: %w", err)
	}
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return fmt.Errorf("DATABASE_URL: %w", err)
	}
	defer func() { err = errors.Join(err, connection.Close(ctx)) }()

	// goose's own check creates its table, which would make a restore into the database fail.
	const undefinedTable = "42P01"
	var version int64
	err = connection.QueryRow(ctx, "SELECT coalesce(max(version_id), 0) FROM goose_db_version").Scan(&version)
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); ok && pgErr.Code == undefinedTable {
		err = nil
	}
	if err != nil {
		return fmt.Errorf("get schema version: %w", err)
	}
	if version < expectedVersion {
		return fmt.Errorf("the database has schema version %d, expected %d; run `splitline migrate`", version, expectedVersion)
	}
	return nil
}

func getLatestMigrationVersion() (int64, error) {
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return 0, err
	}
	return goose.NumericComponent(fileNames[len(fileNames)-1])
}
