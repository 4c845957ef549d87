//go:build system

package systemtest

import (
	"io"
	"net/http"
	"net/http/httptrace"
	"os"
	"path/filepath"
	"sync/atomic"
	"syscall"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"splitline/server/api"
	"splitline/server/dev/filmtest"
)

func TestReadinessFollowsPostgreSQL(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	client := d.servers[0].api.NewClient("")
	client.Get("/readyz").RequireSuccess()

	d.postgres.kill()
	client.Get("/readyz").RequireError(http.StatusServiceUnavailable, "database_unavailable")
	client.Get("/healthz").RequireSuccess()

	time.Sleep(outageDuration)
	d.postgres.start()
	waitUntil(t, "the server is ready", func() bool { return isAcknowledged(client.NewRequest(http.MethodGet, "/readyz", nil)) })
}

func TestServerShutdownFinishesOpenRequest(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	club, server := d.createClub(), d.servers[0]
	club.ConnectSocket(club.Guardian)

	// The server sends "100 Continue" when its handler starts to read the body, which the pipe delays.
	request := club.Coach.NewRequest(http.MethodPost, "/messages", api.MessageInput{ID: uuid.New(), Body: messageBody})
	request.Header.Set("Expect", "100-continue")
	delayReader, delayWriter := io.Pipe()
	request.Body = io.NopCloser(io.MultiReader(delayReader, request.Body))
	var isHandlerReading atomic.Bool
	trace := &httptrace.ClientTrace{Got100Continue: func() { isHandlerReading.Store(true) }}
	acknowledged := make(chan bool, 1)
	go func() {
		acknowledged <- isAcknowledged(request.WithContext(httptrace.WithClientTrace(t.Context(), trace)))
	}()
	waitUntil(t, "the handler reads the body", isHandlerReading.Load)

	server.sendSignal(syscall.SIGTERM)
	waitUntil(t, "the server refuses new requests", func() bool { return !isAcknowledged(club.Coach.NewRequest(http.MethodGet, "/healthz", nil)) })
	require.NoError(t, delayWriter.Close())

	require.True(t, <-acknowledged)
	server.requireCleanExit()
}

func (d *deployment) listTemporaryFiles() []os.DirEntry {
	entries, err := os.ReadDir(d.settings["TMPDIR"])
	require.NoError(d.t, err)
	return entries
}

// restartWorkerWithSlowFFmpeg makes each transcode outlast a shutdown, as that of a long video does.
// The next start of the worker uses the real ffmpeg again.
func (d *deployment) restartWorkerWithSlowFFmpeg() {
	programDirectory, searchPath := d.t.TempDir(), d.settings["PATH"]
	require.NoError(d.t, os.WriteFile(filepath.Join(programDirectory, "ffmpeg"), []byte("#!/bin/sh\nexec sleep 120\n"), 0o700))
	d.worker.kill()
	d.settings["PATH"] = programDirectory + ":" + searchPath
	d.worker.start()
	d.settings["PATH"] = searchPath
}

func TestWorkerShutdownReleasesUnfinishedJob(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	club := d.createClub()
	d.restartWorkerWithSlowFFmpeg()
	clipA, clipB := club.uploadClips()
	job := filmtest.QueueRender(club.Club, clipA, clipB)
	waitUntil(t, "a transcode is running", func() bool { return len(d.listTemporaryFiles()) > 0 })

	d.worker.sendSignal(syscall.SIGTERM)
	d.worker.requireCleanExit()

	require.Empty(t, d.listTemporaryFiles())
	d.worker.start()
	club.requirePlayable(club.Coach, club.waitForComposite(job.ID))
}
