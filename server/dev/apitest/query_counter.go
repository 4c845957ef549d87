package apitest

import (
	"context"
	"sync/atomic"
	"testing"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"splitline/server/dev/dbtest"
	"splitline/server/internal/app"
)

// queryCounter is a GORM logger that counts statements.
type queryCounter struct {
	logger.Interface
	count atomic.Int64
}

func (c *queryCounter) Trace(context.Context, time.Time, func() (string, int64), error) {
	c.count.Add(1)
}

// NewCountingServer is NewServer that counts its SQL statements, except BEGIN, COMMIT and the
// authentication query.
func NewCountingServer(t testing.TB) (server *Server, queryCount *atomic.Int64) {
	counter := &queryCounter{Interface: logger.Discard}
	return NewServerOn(t, dbtest.GetShared(t), func(dependencies *app.Dependencies) {
		dependencies.DB = dependencies.DB.Session(&gorm.Session{Logger: counter})
	}), &counter.count
}
