package mediatest

import (
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"
)

// FailNextFFmpegRun makes the next ffmpeg process exit as it does for a corrupt file, and fails t
// if none runs. It changes PATH, so t must not be parallel.
func FailNextFFmpegRun(t *testing.T) {
	ffmpegPath, err := exec.LookPath("ffmpeg")
	require.NoError(t, err)
	directory := t.TempDir()
	script := fmt.Sprintf("#!/bin/sh\nmkdir \"$0.failed\" && exit 1\nexec %q \"$@\"\n", ffmpegPath)
	require.NoError(t, os.WriteFile(filepath.Join(directory, "ffmpeg"), []byte(script), 0o700))
	t.Setenv("PATH", directory+":"+os.Getenv("PATH"))
	t.Cleanup(func() { require.DirExists(t, filepath.Join(directory, "ffmpeg.failed")) })
}
