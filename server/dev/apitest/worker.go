package apitest

import (
	"time"

	"github.com/stretchr/testify/require"

	"splitline/server/internal/jobs"
)

// StartWorker runs the real worker until the test ends. s must be on a database from
// dbtest.NewIsolated, because a worker takes the jobs of every club.
func (s *Server) StartWorker(redisAddress string) {
	worker := jobs.Worker{
		DB: s.Dependencies.DB, RedisURL: "redis://" + redisAddress, Handlers: s.Dependencies.NewJobHandlers(), LeaseDuration: 30 * time.Second,
	}
	runErrors := make(chan error)
	go func() { runErrors <- worker.Run(s.t.Context()) }()
	s.t.Cleanup(func() { require.NoError(s.t, <-runErrors) })
}
