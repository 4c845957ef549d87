package ffmpeg_test

import (
	"context"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"splitline/server/internal/ffmpeg"
)

func TestRunReportsTheOutputTime(t *testing.T) {
	t.Parallel()
	var lastOutputTime time.Duration

	err := ffmpeg.Run(t.Context(), []string{"-f", "lavfi", "-i", "color=size=32x32:duration=2", "-f", "null", "-"},
		func(outputTime time.Duration) { lastOutputTime = outputTime })

	require.NoError(t, err)
	require.InDelta(t, 2, lastOutputTime.Seconds(), 0.1)
}

func TestCancelledRunIsNotAnInvalidInput(t *testing.T) {
	t.Parallel()
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()

	err := ffmpeg.Run(ctx, []string{"-re", "-f", "lavfi", "-i", "color=size=32x32", "-f", "null", "-"}, func(time.Duration) { cancel() })

	require.ErrorIs(t, err, context.Canceled)
	require.NotErrorIs(t, err, ffmpeg.ErrInvalidInput)
}

func TestMissingProgramIsNotAnInvalidInput(t *testing.T) {
	t.Setenv("PATH", t.TempDir())

	_, err := ffmpeg.ProbeVideo(t.Context(), "video.mp4")

	require.Error(t, err)
	require.NotErrorIs(t, err, ffmpeg.ErrInvalidInput)
}

func TestProbeVideoDoesNotFollowAPlaylist(t *testing.T) {
	t.Parallel()
	directory := t.TempDir()
	videoPath, playlistPath := filepath.Join(directory, "other.mp4"), filepath.Join(directory, "playlist.mp4")
	require.NoError(t, ffmpeg.Run(t.Context(), []string{"-f", "lavfi", "-i", "color=size=32x32:duration=0.2", videoPath}, nil))
	require.NoError(t, os.WriteFile(playlistPath, []byte("ffconcat version 1.0\nfile other.mp4\n"), 0o600))

	_, err := ffmpeg.ProbeVideo(t.Context(), playlistPath)

	require.ErrorIs(t, err, ffmpeg.ErrInvalidInput)
}
