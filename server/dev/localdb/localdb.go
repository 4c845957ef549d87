// Package localdb creates and drops databases on the developer's PostgreSQL server.
package localdb

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"splitline/server/internal/database"
)

// GetURL returns DATABASE_URL, or the address of the default development database.
func GetURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), "postgres://localhost:5432/splitline_dev")
}

// NewTemporaryURL returns the address of a database with a new name on the server of GetURL.
func NewTemporaryURL() (string, error) {
	address, err := url.Parse(GetURL())
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	address.Path = "/splitline_test_" + strings.ReplaceAll(uuid.NewString(), "-", "")
	return address.String(), nil
}

// Create creates the database of databaseURL unless it exists, and migrates it.
func Create(ctx context.Context, databaseURL string) error {
	const duplicateDatabase = "42P04"
	err := execOnServer(ctx, databaseURL, "CREATE DATABASE %s TEMPLATE template0 ENCODING 'UTF8'")
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); ok && pgErr.Code == duplicateDatabase {
		err = nil
	}
	if err != nil {
		return err
	}
	return database.Migrate(ctx, databaseURL)
}

// Drop removes the database of databaseURL.
func Drop(ctx context.Context, databaseURL string) error {
	return execOnServer(ctx, databaseURL, "DROP DATABASE %s WITH (FORCE)")
}

// execOnServer runs statementFormat, with the database name for %s, in the postgres database.
func execOnServer(ctx context.Context, databaseURL, statementFormat string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	databaseName := pgx.Identifier{config.Database}.Sanitize()
	config.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		reason := "no answer"
		if pgErr, ok := errors.AsType[*pgconn.PgError](err); ok {
			reason = pgErr.Message
		}
		return fmt.Errorf("cannot connect to PostgreSQL at %s:%d (%s); start it or set DATABASE_URL", config.Host, config.Port, reason)
	}
	_, err = connection.Exec(ctx, fmt.Sprintf(statementFormat, databaseName))
	return errors.Join(err, connection.Close(ctx))
}
