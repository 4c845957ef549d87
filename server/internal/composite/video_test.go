package composite_test

import (
	"fmt"
	"image"
	"os"
	"path/filepath"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"splitline/server/api"
	"splitline/server/dev/filmtest"
	"splitline/server/dev/mediatest"
	"splitline/server/internal/composite"
	"splitline/server/internal/ffmpeg"
)

const (
	indexBitCount = 8
	brightLuma    = 128
)

// formatIndexedInput returns a lavfi input whose frames show their index as 8 black or white columns.
func formatIndexedInput(frameRate int, seconds float64) string {
	return fmt.Sprintf("color=black:s=64x36:r=%d:d=%g,geq=lum='16+219*mod(floor(N/pow(2,floor(X/8))),2)':cb=128:cr=128", frameRate, seconds)
}

func generateVideo(t *testing.T, lavfiInput string, outputArgs ...string) string {
	return mediatest.GenerateVideo(t, slices.Concat([]string{"-f", "lavfi", "-i", lavfiInput, "-preset", "ultrafast"}, outputArgs)...)
}

// newSource transcodes the video at path as an upload is transcoded.
func newSource(t *testing.T, path string) composite.Source {
	original, err := ffmpeg.ProbeVideo(t.Context(), path)
	require.NoError(t, err)
	renditionPath := filepath.Join(t.TempDir(), "rendition.mp4")
	require.NoError(t, ffmpeg.WriteRendition(t.Context(), path, renditionPath, original))
	return filmtest.ProbeSource(t, renditionPath)
}

// renderFrames renders spec and returns the luma of each frame of the file.
func renderFrames(t *testing.T, spec composite.Spec) []*image.Gray {
	path := filepath.Join(t.TempDir(), "composite.mp4")
	require.NoError(t, composite.Render(t.Context(), spec, path, func(float64) {}))
	pixels, err := os.ReadFile(mediatest.GenerateFile(t, "frames.raw", "-i", path, "-fps_mode", "passthrough", "-pix_fmt", "gray", "-f", "rawvideo"))
	require.NoError(t, err)

	bounds := image.Rectangle{Max: spec.GetPanes()[1].Max}
	require.Zero(t, len(pixels)%(bounds.Dx()*bounds.Dy()))
	var frames []*image.Gray
	for frame := range slices.Chunk(pixels, bounds.Dx()*bounds.Dy()) {
		frames = append(frames, &image.Gray{Pix: frame, Stride: bounds.Dx(), Rect: bounds})
	}
	return frames
}

func newSideBySideSpec(first, second composite.Source, offsetMs int) composite.Spec {
	return composite.Spec{Sources: [2]composite.Source{first, second}, OffsetMs: offsetMs, Layout: api.CompositeLayoutSideBySide}
}

// readFrameIndex returns the index that a frame from formatIndexedInput shows in pane.
func readFrameIndex(frame *image.Gray, pane image.Rectangle) int {
	frameIndex := 0
	for bit := range indexBitCount {
		x := pane.Min.X + (2*bit+1)*pane.Dx()/(2*indexBitCount)
		if frame.GrayAt(x, pane.Min.Y+pane.Dy()/2).Y > brightLuma {
			frameIndex |= 1 << bit
		}
	}
	return frameIndex
}

// findBrightBounds returns the bounds of the bright pixels of pane, relative to its corner.
func findBrightBounds(frame *image.Gray, pane image.Rectangle) image.Rectangle {
	var bounds image.Rectangle
	for y := pane.Min.Y; y < pane.Max.Y; y++ {
		for x, luma := range frame.Pix[frame.PixOffset(pane.Min.X, y):frame.PixOffset(pane.Max.X, y)] {
			if luma > brightLuma {
				bounds = bounds.Union(image.Rect(x, y-pane.Min.Y, x+1, y-pane.Min.Y+1))
			}
		}
	}
	return bounds
}

func requireSimilarBounds(t *testing.T, expected, actual image.Rectangle, description string) {
	t.Helper()
	listEdges := func(r image.Rectangle) []int { return []int{r.Min.X, r.Min.Y, r.Max.X, r.Max.Y} }
	require.InDeltaSlice(t, listEdges(expected), listEdges(actual), 2, "%s: bounds are %v, expected %v", description, actual, expected)
}
