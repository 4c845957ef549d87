// Package dbtest gives tests a migrated, temporary PostgreSQL database.
package dbtest

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"splitline/server/dev/localdb"
	"splitline/server/internal/database"
)

// Database is a temporary database, opened as the server's role.
type Database struct {
	URL string
	DB  *gorm.DB
}

var packageDatabase Database

// Main is the TestMain of a package whose tests call GetShared.
func Main(m *testing.M) {
	slog.SetLogLoggerLevel(slog.LevelWarn)
	var err error
	if packageDatabase, err = createDatabase(); err == nil {
		m.Run()
		err = packageDatabase.drop()
	}
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

// GetShared returns the database of the package. Tests stay independent by each creating a club.
func GetShared(t testing.TB) Database {
	t.Helper()
	require.NotNil(t, packageDatabase.DB, "the package's TestMain must call dbtest.Main")
	return packageDatabase
}

// NewIsolated returns a database for t alone. A test that starts a jobs.Worker needs one, because
// a worker takes the jobs of every club.
func NewIsolated(t testing.TB) Database {
	t.Helper()
	isolated, err := createDatabase()
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, isolated.drop()) })
	return isolated
}

func createDatabase() (Database, error) {
	databaseURL, err := localdb.NewTemporaryURL()
	if err != nil {
		return Database{}, err
	}
	if err := localdb.Create(context.Background(), databaseURL); err != nil {
		return Database{}, err
	}
	db, err := database.Open(databaseURL)
	return Database{URL: databaseURL, DB: db}, err
}

func (d Database) drop() error {
	return errors.Join(database.Close(d.DB), localdb.Drop(context.Background(), d.URL))
}
