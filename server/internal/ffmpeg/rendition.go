package ffmpeg

import (
	"context"
	"fmt"
	"math"
)

const (
	maxRenditionLongSide  = 1920
	maxRenditionShortSide = 1080
	renditionTimescale    = "60000"

	// toneMapFilter maps HDR reference white (203 nits) to SDR white and compresses the highlights.
	toneMapFilter = "zscale=t=linear:npl=203,format=gbrpf32le,zscale=p=bt709,tonemap=mobius:desat=0,zscale=t=bt709:m=bt709:r=tv"
)

// WriteRendition transcodes the video at inputPath, which info describes, to an upright 8-bit
// H.264 MP4 without metadata. Frame n is at exactly n/info.FrameRate, and a keyframe every 15
// frames keeps frame stepping fast.
func WriteRendition(ctx context.Context, inputPath, outputPath string, info VideoInfo) error {
	width, height := GetRenditionSize(info)
	filter := fmt.Sprintf("fps=%d:start_time=0,scale=%d:%d:flags=bilinear", info.FrameRate, width, height)
	switch {
	case info.IsHDR:
		filter += "," + toneMapFilter
	case info.isBT601:
		filter += ":in_color_matrix=bt601:out_color_matrix=bt709:out_range=tv"
	default:
		filter += ":out_range=tv"
	}
	return Run(ctx, append(BuildVideoInput(inputPath),
		"-map", "0:V:0", "-map", "0:a:0?", "-vf", filter+",setsar=1,format=yuv420p",
		// The headers state the duration that was checked against the limit; the packets may run longer.
		"-t", fmt.Sprintf("%.6f", info.Duration.Seconds()+1),
		"-c:v", "libx264", "-preset", "veryfast", "-crf", "21", "-g", "15", "-bf", "0", "-sc_threshold", "0",
		"-colorspace", "bt709", "-color_primaries", "bt709", "-color_trc", "bt709", "-color_range", "tv",
		"-video_track_timescale", renditionTimescale, "-c:a", "aac", "-ac", "2",
		"-map_metadata", "-1", "-map_chapters", "-1", "-movflags", "+faststart", "-f", "mp4", "file:"+outputPath,
	), nil)
}

// GetRenditionSize returns the even size, at most 1080p in either orientation, of info's rendition.
func GetRenditionSize(info VideoInfo) (width, height int) {
	longSide, shortSide := float64(max(info.Width, info.Height)), float64(min(info.Width, info.Height))
	scale := min(1, maxRenditionLongSide/longSide, maxRenditionShortSide/shortSide)
	scaleSide := func(side int) int { return max(2, 2*int(math.Round(float64(side)*scale/2))) }
	return scaleSide(info.Width), scaleSide(info.Height)
}
