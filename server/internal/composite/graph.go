package composite

import (
	"fmt"
	"image"
	"math"
	"slices"
	"strings"

	"splitline/server/api"
)

var rotationFiltersByQuarterTurns = [4][]string{nil, {"transpose=clock"}, {"hflip", "vflip"}, {"transpose=cclock"}}

var stackFilterByLayout = map[api.CompositeLayout]string{
	api.CompositeLayoutSideBySide: "hstack",
	api.CompositeLayoutStacked:    "vstack",
}

// buildFilterGraph returns a graph whose inputs are the two sources, then the overlays. It holds
// only numbers and constants: users' text reaches ffmpeg as the pixels of an overlay.
func buildFilterGraph(spec Spec, overlays []overlay) string {
	timeline, panes := spec.GetTimeline(), spec.GetPanes()
	var chains []string
	for index, source := range spec.Sources {
		timingFilters, alignmentFilters := listTimingFilters(source, timeline, index), listAlignmentFilters(source, panes[index].Size())
		// Scaling comes after frames are dropped and before they are repeated.
		filters := slices.Concat(timingFilters, alignmentFilters)
		if source.FrameRate*timeline.getFrameStep() < timeline.FrameRate {
			filters = slices.Concat(alignmentFilters, timingFilters)
		}
		chains = append(chains, fmt.Sprintf("[%d:v]%s[pane%d]", index, strings.Join(filters, ","), index))
	}
	chains = append(chains, fmt.Sprintf("[pane0][pane1]%s=shortest=1[layer0]", stackFilterByLayout[spec.Layout]))

	frameSeconds := float64(timeline.getFrameStep()) / float64(timeline.FrameRate)
	for index, overlay := range overlays {
		// Each bound lies halfway between two frames, so rounding cannot gain or lose a frame.
		start, end := (float64(overlay.frames.Start)-0.5)*frameSeconds, (float64(overlay.frames.End)-0.5)*frameSeconds
		chains = append(chains,
			// The default conversion from RGB uses BT.601, which would shift the colors.
			fmt.Sprintf("[%d:v]scale=out_color_matrix=bt709,format=yuva420p[overlay%d]", index+len(spec.Sources), index),
			fmt.Sprintf("[layer%d][overlay%d]overlay=%d:%d:enable='between(t,%f,%f)'[layer%d]",
				index, index, overlay.position.X, overlay.position.Y, start, end, index+1))
	}
	return strings.Join(append(chains, fmt.Sprintf("[layer%d]format=yuv420p", len(overlays))), ";")
}

// getSeekSeconds returns where decoding of a source starts. A whole second is a frame boundary at
// every frame rate; the trim filter then drops the remaining frames by count.
func (t Timeline) getSeekSeconds(clipIndex int) int {
	return t.StartPositions[clipIndex] / t.FrameRate
}

func listTimingFilters(source Source, timeline Timeline, clipIndex int) []string {
	startFrame := timeline.StartPositions[clipIndex] - timeline.getSeekSeconds(clipIndex)*timeline.FrameRate
	return []string{
		// The first fps filter makes the timestamps exact. With round=up the second one shows, at
		// each position, the last frame that has started, as a player does.
		fmt.Sprintf("fps=%d:start_time=0", source.FrameRate),
		fmt.Sprintf("fps=%d:round=up", timeline.FrameRate),
		fmt.Sprintf("trim=start_frame=%d:end_frame=%d", startFrame, startFrame+timeline.Length),
		"setpts=PTS-STARTPTS",
		fmt.Sprintf("framestep=%d", timeline.getFrameStep()),
	}
}

func listAlignmentFilters(source Source, paneSize image.Point) []string {
	var filters []string
	if zoom := source.Alignment.Zoom; zoom > 1 {
		center := clampCenter(source.Alignment)
		width, height := float64(source.Width), float64(source.Height)
		filters = append(filters, fmt.Sprintf("crop=%d:%d:%d:%d:exact=1", roundToEven(width/zoom), roundToEven(height/zoom),
			int(math.Round((center.X-0.5/zoom)*width)), int(math.Round((center.Y-0.5/zoom)*height))))
	}
	filters = append(filters, rotationFiltersByQuarterTurns[source.Alignment.QuarterTurns]...)
	filters = append(filters, fmt.Sprintf("scale=%d:%d:flags=bilinear", paneSize.X, paneSize.Y))
	if source.Alignment.IsMirrored {
		filters = append(filters, "hflip")
	}
	return append(filters, "setsar=1")
}
