package ffmpeg

import (
	"context"
	"encoding/json"
	"fmt"
	"math"
	"math/big"
	"os/exec"
	"slices"
	"strings"
	"time"
)

// maxProbePixelCount admits 8K, so that a caller can report the size of a video that is too large.
const maxProbePixelCount = 40_000_000

// standardFrameRates are the rates of a rendition. Each divides renditionTimescale.
var standardFrameRates = []int{10, 12, 15, 20, 24, 25, 30, 48, 50, 60, 100, 120, 200, 240}

// VideoInfo describes the first video stream of a file.
type VideoInfo struct {
	// Width and Height are the displayed size, after rotation and with square pixels.
	Width, Height int
	Duration      time.Duration
	// FrameRate is the nominal rate: 30 for a 29.97 fps clip and for one that varies below 30.
	FrameRate  int
	FrameCount int
	IsHDR      bool
	// isBT601 is false for an untagged stream, which phones play as BT.709.
	isBT601 bool
}

type probedStream struct {
	Width             int     `json:"width"`
	Height            int     `json:"height"`
	SampleAspectRatio string  `json:"sample_aspect_ratio"`
	DurationSeconds   float64 `json:"duration,string"`
	FrameCount        int     `json:"nb_frames,string"`
	BaseFrameRate     string  `json:"r_frame_rate"`
	AverageFrameRate  string  `json:"avg_frame_rate"`
	ColorSpace        string  `json:"color_space"`
	ColorTransfer     string  `json:"color_transfer"`
	SideData          []struct {
		RotationDegrees int `json:"rotation"`
	} `json:"side_data_list"`
}

// ProbeVideo reads the headers of the video at path. It returns ErrInvalidInput for any other file.
func ProbeVideo(ctx context.Context, path string) (VideoInfo, error) {
	stream, err := probeFirstStream(ctx, buildVideoInput(path, maxProbePixelCount))
	if err != nil {
		return VideoInfo{}, err
	}
	if stream.DurationSeconds <= 0 {
		return VideoInfo{}, fmt.Errorf("the video stream has no duration: %w", ErrInvalidInput)
	}
	info := VideoInfo{
		Width:      stream.Width,
		Height:     stream.Height,
		Duration:   time.Duration(min(stream.DurationSeconds, math.MaxInt32) * float64(time.Second)),
		FrameRate:  getNominalFrameRate(parseRatio(stream.BaseFrameRate), parseRatio(stream.AverageFrameRate)),
		FrameCount: stream.FrameCount,
		IsHDR:      stream.ColorTransfer == "arib-std-b67" || stream.ColorTransfer == "smpte2084",
		isBT601:    stream.ColorSpace == "bt470bg" || stream.ColorSpace == "smpte170m",
	}
	if pixelAspectRatio := parseRatio(stream.SampleAspectRatio); pixelAspectRatio > 0 {
		info.Width = max(1, int(math.Round(float64(info.Width)*pixelAspectRatio)))
	}
	for _, sideData := range stream.SideData {
		if (sideData.RotationDegrees+360)%180 == 90 {
			info.Width, info.Height = info.Height, info.Width
		}
	}
	return info, nil
}

// ProbePhotoSize returns the stored size of the photo at path.
func ProbePhotoSize(ctx context.Context, path string) (width, height int, err error) {
	input, err := buildPhotoInput(path)
	if err != nil {
		return 0, 0, err
	}
	stream, err := probeFirstStream(ctx, input)
	return stream.Width, stream.Height, err
}

func probeFirstStream(ctx context.Context, input []string) (probedStream, error) {
	args := []string{"-v", "error", "-select_streams", "V:0", "-show_streams", "-of", "json"}
	command := exec.CommandContext(ctx, "ffprobe", slices.Concat(args, input)...)
	var log logTail
	command.Stderr = &log
	output, err := command.Output()
	if err != nil {
		return probedStream{}, classifyExit(ctx, "ffprobe", err, log)
	}
	var report struct{ Streams []probedStream }
	if err := json.Unmarshal(output, &report); err != nil {
		return probedStream{}, fmt.Errorf("decode ffprobe output: %w", err)
	}
	if len(report.Streams) == 0 || report.Streams[0].Width <= 0 || report.Streams[0].Height <= 0 {
		return probedStream{}, fmt.Errorf("the file has no picture stream: %w", ErrInvalidInput)
	}
	return report.Streams[0], nil
}

// getNominalFrameRate returns the lowest standard rate that keeps every frame. For a variable
// frame rate, baseRate is either the camera's setting or an artifact of the timescale.
func getNominalFrameRate(baseRate, averageRate float64) int {
	const tolerance = 1.02
	rate := averageRate
	if baseRate > averageRate && baseRate <= 2*averageRate {
		rate = baseRate
	}
	for _, standardRate := range standardFrameRates {
		if rate <= float64(standardRate)*tolerance {
			return standardRate
		}
	}
	return slices.Max(standardFrameRates)
}

// parseRatio returns the value of "30000/1001" or "4:3", and 0 for an unknown value such as "0/0".
func parseRatio(text string) float64 {
	ratio, ok := new(big.Rat).SetString(strings.Replace(text, ":", "/", 1))
	if !ok {
		return 0
	}
	value, _ := ratio.Float64()
	return value
}
