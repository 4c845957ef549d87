// Package composite renders two aligned and annotated clips into one video.
package composite

import (
	"context"
	"fmt"
	"path/filepath"
	"strconv"
	"time"

	"splitline/server/api"
	"splitline/server/internal/ffmpeg"
)

// Source is one clip of a composite. Path names its playback rendition.
type Source struct {
	Path          string
	Width, Height int
	Timing
	Alignment   api.ClipAlignment
	Annotations []api.Annotation
}

// Spec describes a composite. OffsetMs is a time in the second source minus the time in the
// first that is shown with it.
type Spec struct {
	Sources  [2]Source
	OffsetMs int
	Layout   api.CompositeLayout
}

// GetTimeline returns the pairing of the frames of s.
func (s Spec) GetTimeline() Timeline {
	return NewTimeline([2]Timing{s.Sources[0].Timing, s.Sources[1].Timing}, s.OffsetMs)
}

// Render writes spec to outputPath as a silent H.264 MP4, and its intermediate files to the same
// directory. onProgress receives values from 0 to 1.
func Render(ctx context.Context, spec Spec, outputPath string, onProgress func(fraction float64)) error {
	overlays, err := writeOverlays(spec, filepath.Dir(outputPath))
	if err != nil {
		return err
	}
	timeline := spec.GetTimeline()
	var args []string
	for index, source := range spec.Sources {
		args = append(args, "-ss", strconv.Itoa(timeline.getSeekSeconds(index)))
		args = append(args, ffmpeg.BuildVideoInput(source.Path)...)
	}
	for _, overlay := range overlays {
		args = append(args, "-threads", "1", "-f", "png_pipe", "-i", "file:"+overlay.path)
	}
	args = append(args,
		"-filter_complex", buildFilterGraph(spec, overlays), "-an",
		"-r", fmt.Sprintf("%d/%d", timeline.FrameRate, timeline.getFrameStep()),
		// A keyframe every 15 frames keeps frame stepping fast.
		"-c:v", "libx264", "-preset", "ultrafast", "-crf", "23", "-g", "15",
		"-colorspace", "bt709", "-color_primaries", "bt709", "-color_trc", "bt709",
		"-map_metadata", "-1", "-movflags", "+faststart", "-f", "mp4", "file:"+outputPath)
	return ffmpeg.Run(ctx, args, func(outputTime time.Duration) {
		onProgress(min(1, outputTime.Seconds()/timeline.Duration().Seconds()))
	})
}
