// Package apitest runs the real HTTP API on real PostgreSQL for tests.
package apitest

import (
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"splitline/server/dev/dbtest"
	"splitline/server/dev/fakes"
	"splitline/server/internal/app"
)

// Server is the API on a loopback port, with its own stand-ins.
type Server struct {
	URL          string
	Fakes        *fakes.Set
	Dependencies app.Dependencies
	t            testing.TB
	// startHub is called by the first socket, because a running hub holds a database connection.
	startHub func()
}

// NewServer starts a Server on the package's shared database.
func NewServer(t testing.TB) *Server {
	t.Helper()
	return NewServerOn(t, dbtest.GetShared(t))
}

// NewServerOn starts a Server on testDatabase. Each of overrides may replace dependencies first.
func NewServerOn(t testing.TB, testDatabase dbtest.Database, overrides ...func(*app.Dependencies)) *Server {
	t.Helper()
	fakeSet := &fakes.Set{}
	dependencies := fakeSet.NewDependencies(testDatabase.DB, testDatabase.URL)
	for _, override := range overrides {
		override(&dependencies)
	}
	router, err := dependencies.NewRouter()
	require.NoError(t, err)
	hub := dependencies.MountHub(router)
	var hubGroup sync.WaitGroup
	t.Cleanup(hubGroup.Wait)
	startHub := sync.OnceFunc(func() { hubGroup.Go(func() { hub.Run(t.Context()) }) })
	httpServer := httptest.NewServer(router)
	t.Cleanup(httpServer.Close)
	return &Server{URL: httpServer.URL, Fakes: fakeSet, Dependencies: dependencies, t: t, startHub: startHub}
}

// NewClient returns a Client that sends token, or no token if it is empty.
func (s *Server) NewClient(token string) *Client {
	return &Client{Token: token, server: s}
}
