package apitest

import (
	"testing"

	"splitline/server/internal/app"
)

// NewExternalServer returns a Server for the API that another process serves at url. It has no
// Fakes, and dependencies are the test's own connections to the stores of that process.
func NewExternalServer(t testing.TB, url string, dependencies app.Dependencies) *Server {
	return &Server{URL: url, Dependencies: dependencies, t: t, startHub: func() {}}
}
