package composite

import (
	"bytes"
	"fmt"
	"image"
	"image/png"
	"maps"
	"os"
	"path/filepath"
	"slices"

	"splitline/server/api"
)

// overlay is a PNG file of the annotations of one clip that share a timestamp.
type overlay struct {
	path string
	// position is the top left corner in the composite.
	position image.Point
	frames   Range
}

// writeOverlays writes the visible annotations of spec to directory, earliest first for each clip.
func writeOverlays(spec Spec, directory string) ([]overlay, error) {
	timeline, panes := spec.GetTimeline(), spec.GetPanes()
	var overlays []overlay
	for clipIndex, source := range spec.Sources {
		annotationsByTime := map[int][]api.Annotation{}
		for _, annotation := range source.Annotations {
			annotationsByTime[annotation.AtMs] = append(annotationsByTime[annotation.AtMs], annotation)
		}
		for _, atMs := range slices.Sorted(maps.Keys(annotationsByTime)) {
			frames := timeline.getOutputFrames(clipIndex, timeline.GetAnnotationPositions(source.Timing, atMs))
			if frames.Start == frames.End {
				continue
			}
			canvas, err := DrawAnnotations(annotationsByTime[atMs], source.Alignment, panes[clipIndex].Size())
			if err != nil {
				return nil, err
			}
			// ffmpeg blends every pixel of an overlay, transparent or not, so each is cropped.
			bounds := findDrawnBounds(canvas)
			if bounds.Empty() {
				continue
			}
			path := filepath.Join(directory, fmt.Sprintf("overlay-%d.png", len(overlays)))
			if err := writePNG(path, canvas.SubImage(bounds)); err != nil {
				return nil, fmt.Errorf("write overlay: %w", err)
			}
			overlays = append(overlays, overlay{path: path, position: panes[clipIndex].Min.Add(bounds.Min), frames: frames})
		}
	}
	return overlays, nil
}

// findDrawnBounds returns the bounds of the pixels of canvas that are not transparent. The
// coordinates are even, because ffmpeg rounds an overlay's position down on a 4:2:0 frame.
func findDrawnBounds(canvas *image.RGBA) image.Rectangle {
	var bounds image.Rectangle
	for y := range canvas.Bounds().Dy() {
		for x := range canvas.Bounds().Dx() {
			if canvas.RGBAAt(x, y).A > 0 {
				left, top := x-x%2, y-y%2
				bounds = bounds.Union(image.Rect(left, top, left+2, top+2))
			}
		}
	}
	return bounds
}

func writePNG(path string, picture image.Image) error {
	var buffer bytes.Buffer
	encoder := png.Encoder{CompressionLevel: png.BestSpeed}
	if err := encoder.Encode(&buffer, picture); err != nil {
		return err
	}
	return os.WriteFile(path, buffer.Bytes(), 0o600)
}
