package composite

import (
	"math"
	"time"
)

const (
	maxOutputFrameRate   = 60
	annotationDurationMs = 1000
)

// Timing describes a video with a constant frame rate.
type Timing struct {
	FrameRate  int
	DurationMs int
}

// Range is a half-open interval of indexes.
type Range struct{ Start, End int }

// Timeline pairs the frames of two clips. A position is a time in a clip, counted in frames of
// the clip with the higher frame rate.
type Timeline struct {
	// FrameRate is the number of positions per second.
	FrameRate int
	// StartPositions holds the position of each clip at the start of the overlap.
	StartPositions [2]int
	// Length is the number of positions at which both clips have a frame.
	Length int
}

// NewTimeline returns the Timeline in which time t of the first clip is paired with time
// t + offsetMs of the second.
func NewTimeline(timings [2]Timing, offsetMs int) Timeline {
	frameRate := max(timings[0].FrameRate, timings[1].FrameRate)
	offset := convertMsToFrames(offsetMs, frameRate)
	timeline := Timeline{FrameRate: frameRate, StartPositions: [2]int{max(0, -offset), max(0, offset)}, Length: math.MaxInt}
	for index, timing := range timings {
		frameCount := convertMsToFrames(timing.DurationMs, timing.FrameRate)
		remainingLength := timeline.getFirstPosition(timing, frameCount) - timeline.StartPositions[index]
		timeline.Length = max(0, min(timeline.Length, remainingLength))
	}
	return timeline
}

// Duration returns the duration of the overlap.
func (t Timeline) Duration() time.Duration {
	return time.Duration(t.Length) * time.Second / time.Duration(t.FrameRate)
}

// GetAnnotationPositions returns the positions of a clip that show an annotation pinned to atMs.
func (t Timeline) GetAnnotationPositions(timing Timing, atMs int) Range {
	startFrame := convertMsToFrames(atMs, timing.FrameRate)
	endFrame := startFrame + convertMsToFrames(annotationDurationMs, timing.FrameRate)
	return Range{Start: t.getFirstPosition(timing, startFrame), End: t.getFirstPosition(timing, endFrame)}
}

// getFirstPosition returns the first position that shows frameIndex of a clip.
func (t Timeline) getFirstPosition(timing Timing, frameIndex int) int {
	return divideRoundingUp(frameIndex*t.FrameRate, timing.FrameRate)
}

// getFrameStep returns the number of positions between two frames of the composite.
func (t Timeline) getFrameStep() int {
	return divideRoundingUp(t.FrameRate, maxOutputFrameRate)
}

// getOutputFrames returns the frames of the composite that show positions of the clip at clipIndex.
func (t Timeline) getOutputFrames(clipIndex int, positions Range) Range {
	convertPosition := func(position int) int {
		return divideRoundingUp(max(0, min(t.Length, position-t.StartPositions[clipIndex])), t.getFrameStep())
	}
	return Range{Start: convertPosition(positions.Start), End: convertPosition(positions.End)}
}

// convertMsToFrames rounds a half up for negative values too, like Math.round in the app.
func convertMsToFrames(ms, frameRate int) int {
	return int(math.Floor(float64(ms*frameRate)/1000 + 0.5))
}

func divideRoundingUp(dividend, divisor int) int {
	return (dividend + divisor - 1) / divisor
}
