package ffmpeg

import (
	"context"
	"fmt"
	"os"
	"slices"
)

const (
	stripFrameCount  = 10
	stripFrameHeight = 96
	// A clip with more frames has enough keyframes for a strip, so the rest are not decoded.
	maxFullyDecodedFrameCount = 600

	// JPEG uses the BT.601 matrix.
	videoToJPEGColors = "out_color_matrix=bt601:out_range=pc"
	// flattenAlphaFilter draws a transparent picture on white.
	flattenAlphaFilter = "format=rgba,split[canvas][picture];[canvas]lutrgb=r=255:g=255:b=255:a=255[white];[white][picture]overlay=format=rgb"
)

// WritePhoto converts the photo at inputPath to an upright JPEG without EXIF data, whose sides
// are at most maxSide.
func WritePhoto(ctx context.Context, inputPath, outputPath string, maxSide int) error {
	input, err := buildPhotoInput(inputPath)
	if err != nil {
		return err
	}
	// explode rejects a truncated photo, which would be padded with a flat color. Errors after the
	// first picture do not count, because a motion photo has a video appended to it.
	input = slices.Concat([]string{"-err_detect", "explode", "-max_error_rate", "1"}, input)
	return writeJPEG(ctx, input, buildFitFilter(maxSide)+","+flattenAlphaFilter, outputPath)
}

// WritePoster writes the first frame of the video at inputPath as a JPEG whose sides are at most maxSide.
func WritePoster(ctx context.Context, inputPath, outputPath string, maxSide int) error {
	return writeJPEG(ctx, BuildVideoInput(inputPath), buildFitFilter(maxSide)+":"+videoToJPEGColors, outputPath)
}

// WriteStrip writes stripFrameCount evenly spaced frames of a video side by side as one JPEG.
func WriteStrip(ctx context.Context, inputPath, outputPath string, info VideoInfo) error {
	input := BuildVideoInput(inputPath)
	if info.FrameCount > maxFullyDecodedFrameCount {
		input = slices.Concat([]string{"-skip_frame", "nokey"}, input)
	}
	filter := fmt.Sprintf("fps=%[1]d/%[2]f:round=up,scale=-2:%[3]d:%[4]s,tpad=stop=%[1]d:stop_mode=clone,tile=%[1]dx1",
		stripFrameCount, info.Duration.Seconds(), stripFrameHeight, videoToJPEGColors)
	return writeJPEG(ctx, input, filter, outputPath)
}

func buildFitFilter(maxSide int) string {
	return fmt.Sprintf("scale='min(iw,%[1]d)':'min(ih,%[1]d)':force_original_aspect_ratio=decrease", maxSide)
}

func writeJPEG(ctx context.Context, input []string, filter, outputPath string) error {
	err := Run(ctx, slices.Concat(input, []string{
		"-vf", filter + ",setsar=1,format=yuvj420p", "-frames:v", "1", "-map_metadata", "-1",
		"-c:v", "mjpeg", "-q:v", "4", "-f", "mjpeg", "file:" + outputPath,
	}), nil)
	if err != nil {
		return err
	}
	// ffmpeg exits with 0 when the input has no decodable frame.
	output, err := os.Stat(outputPath)
	if err == nil && output.Size() == 0 {
		return fmt.Errorf("ffmpeg wrote no frame: %w", ErrInvalidInput)
	}
	return err
}
