// Package ffmpeg runs ffmpeg and ffprobe on files that users uploaded.
package ffmpeg

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"os/exec"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/gabriel-vasile/mimetype"
)

const (
	// MaxVideoPixelCount admits 4096x2160 and nothing larger.
	MaxVideoPixelCount = 9_000_000
	maxPhotoPixelCount = 120_000_000

	// ffprobe fails on any stream whose decoder is not listed, so the audio codecs of phones are too.
	videoDecoders = "h264,hevc,vp9,libdav1d,aac,alac,ac3,eac3,amrnb,amrwb,mp3float,opus,pcm_s16le,pcm_s16be,pcm_s24le,mjpeg"

	maxLogBytes = 2000
	// interruptedExitCode is the exit code of an ffmpeg that received SIGINT or SIGTERM.
	interruptedExitCode = 255
)

var photoDemuxersByMIMEType = map[string]string{
	"image/jpeg": "jpeg_pipe", "image/png": "png_pipe", "image/webp": "webp_pipe", "image/gif": "gif", "image/bmp": "bmp_pipe",
}

// ErrInvalidInput reports that ffmpeg or ffprobe rejected its input, so a retry would fail too.
var ErrInvalidInput = errors.New("the input cannot be decoded")

// BuildVideoInput returns the arguments that open path as an MP4 or QuickTime file and as nothing
// else. Without them, a playlist named .mp4 makes ffmpeg read other files and URLs.
func BuildVideoInput(path string) []string {
	return buildVideoInput(path, MaxVideoPixelCount)
}

func buildVideoInput(path string, maxPixelCount int) []string {
	return []string{
		"-protocol_whitelist", "file", "-f", "mov", "-enable_drefs", "0", "-codec_whitelist", videoDecoders,
		"-max_pixels", strconv.Itoa(maxPixelCount), "-i", "file:" + path,
	}
}

// buildPhotoInput names the demuxer, because ffmpeg's own detection can reject a JPEG that has a
// second picture or a video appended to it.
func buildPhotoInput(path string) ([]string, error) {
	mimeType, err := mimetype.DetectFile(path)
	if err != nil {
		return nil, fmt.Errorf("detect photo type: %w", err)
	}
	demuxer, ok := photoDemuxersByMIMEType[mimeType.String()]
	if !ok {
		return nil, fmt.Errorf("%s is not a photo type: %w", mimeType, ErrInvalidInput)
	}
	return []string{"-protocol_whitelist", "file", "-f", demuxer, "-max_pixels", strconv.Itoa(maxPhotoPixelCount), "-i", "file:" + path}, nil
}

// IsPhotoType reports whether WritePhoto reads files of mimeType.
func IsPhotoType(mimeType string) bool { return photoDemuxersByMIMEType[mimeType] != "" }

// Run runs ffmpeg with args and kills it when ctx is cancelled. onProgress, unless it is nil,
// receives the duration of the output written so far, about twice a second.
func Run(ctx context.Context, args []string, onProgress func(outputTime time.Duration)) error {
	err := runProcess(ctx, args, onProgress)
	if errors.Is(err, ErrInvalidInput) {
		// An ffmpeg that gets SIGTERM before its first frame, as at a shutdown, exits as it does
		// for a corrupt file. A second run tells the two apart.
		return runProcess(ctx, args, onProgress)
	}
	return err
}

func runProcess(ctx context.Context, args []string, onProgress func(outputTime time.Duration)) error {
	globalArgs := []string{"-nostdin", "-y", "-v", "error", "-nostats", "-progress", "pipe:1"}
	command := exec.CommandContext(ctx, "ffmpeg", slices.Concat(globalArgs, args)...)
	var log logTail
	command.Stderr = &log
	progress, err := command.StdoutPipe()
	if err != nil {
		return fmt.Errorf("open ffmpeg progress pipe: %w", err)
	}
	if err := command.Start(); err != nil {
		return fmt.Errorf("start ffmpeg: %w", err)
	}
	for lines := bufio.NewScanner(progress); lines.Scan(); {
		value, isOutputTime := strings.CutPrefix(lines.Text(), "out_time_us=")
		// The value is "N/A" or negative until the first frame is written.
		microseconds, err := strconv.ParseInt(value, 10, 64)
		if isOutputTime && err == nil && microseconds >= 0 && onProgress != nil {
			onProgress(time.Duration(microseconds) * time.Microsecond)
		}
	}
	return classifyExit(ctx, "ffmpeg", command.Wait(), log)
}

// classifyExit separates a rejected input from a cancellation, a signal and a full disk.
func classifyExit(ctx context.Context, program string, err error, log logTail) error {
	if err == nil {
		return nil
	}
	if ctx.Err() != nil {
		return fmt.Errorf("run %s: %w", program, ctx.Err())
	}
	exitErr, ok := errors.AsType[*exec.ExitError](err)
	isDiskFull := strings.Contains(string(log), "No space left on device")
	if ok && exitErr.Exited() && exitErr.ExitCode() != interruptedExitCode && !isDiskFull {
		err = ErrInvalidInput
	}
	return fmt.Errorf("run %s: %w: %s", program, err, log)
}

// logTail keeps the last maxLogBytes written to it. A corrupt clip logs an error per frame.
type logTail []byte

func (l *logTail) Write(chunk []byte) (int, error) {
	*l = append(*l, chunk...)
	*l = (*l)[max(0, len(*l)-maxLogBytes):]
	return len(chunk), nil
}
