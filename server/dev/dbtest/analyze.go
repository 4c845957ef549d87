package dbtest

import (
	"errors"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

// AnalyzeTables collects the planner's statistics, as autovacuum does some time after a bulk insert.
func (d Database) AnalyzeTables(t testing.TB) {
	connection, err := pgx.Connect(t.Context(), d.URL)
	require.NoError(t, err)
	_, err = connection.Exec(t.Context(), "ANALYZE")
	require.NoError(t, errors.Join(err, connection.Close(t.Context())))
}
