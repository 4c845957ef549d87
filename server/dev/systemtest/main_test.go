//go:build system

// Package systemtest runs the production binary as separate processes, on a PostgreSQL cluster and
// a Redis server that each test starts for itself. Run it with `npm run test:system`.
package systemtest

import (
	"errors"
	"fmt"
	"log"
	"os"
	"os/exec"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	waitTimeout  = 4 * time.Minute
	pollInterval = 100 * time.Millisecond
)

// binaryPath is cmd/splitline, built outside the checkout.
var binaryPath string

func TestMain(m *testing.M) {
	if err := runWithBinary(m); err != nil {
		log.Fatal(err)
	}
}

func runWithBinary(m *testing.M) (err error) {
	directory, err := os.MkdirTemp("", "splitline-binary-")
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, os.RemoveAll(directory)) }()

	binaryPath = filepath.Join(directory, "splitline")
	if output, err := exec.Command("go", "build", "-o", binaryPath, "splitline/server/cmd/splitline").CombinedOutput(); err != nil {
		return fmt.Errorf("build cmd/splitline: %w: %s", err, output)
	}
	m.Run()
	return nil
}

// waitUntil polls isDone on the test's goroutine, so isDone may fail the test.
func waitUntil(t *testing.T, condition string, isDone func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !isDone(); time.Sleep(pollInterval) {
		require.True(t, time.Now().Before(deadline), "timed out after %s waiting until %s", waitTimeout, condition)
	}
}
