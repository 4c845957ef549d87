package composite

import (
	_ "embed"
	"fmt"
	"image"
	"image/color"
	"math"
	"sync"

	"golang.org/x/image/font"
	"golang.org/x/image/font/opentype"
	"golang.org/x/image/math/fixed"
)

var labelTextColor = color.RGBA{R: 0x10, G: 0x1C, B: 0x26, A: 0xFF}

// The app draws labels with the same font file.
//
//go:embed fonts/Inter_600SemiBold.ttf
var labelFontFile []byte

var loadLabelFont = sync.OnceValues(func() (*opentype.Font, error) { return opentype.Parse(labelFontFile) })

// CanDrawText reports whether the label font has a glyph for every character of text.
func CanDrawText(text string) (bool, error) {
	labelFont, err := loadLabelFont()
	if err != nil {
		return false, fmt.Errorf("load label font: %w", err)
	}
	for _, character := range text {
		if glyphIndex, err := labelFont.GlyphIndex(nil, character); err != nil || glyphIndex == 0 {
			return false, err
		}
	}
	return true, nil
}

func drawLabel(canvas *image.RGBA, text string, anchor Point, fill color.Color) error {
	pane := getSize(canvas.Bounds())
	// Zooming can move the anchor out of the pane, which hides the label.
	if !isInPane(anchor, pane) {
		return nil
	}
	metrics := GetMetrics(pane)
	face, err := newLabelFace(metrics.FontSize)
	if err != nil {
		return err
	}
	size := Size{Width: convertToPixels(font.MeasureString(face, text)) + 2*metrics.LabelPadding, Height: metrics.LabelHeight}
	placement := PlaceLabel(anchor, size, pane)
	scaledSize := Size{Width: size.Width * placement.Scale, Height: size.Height * placement.Scale}
	fillPolygons(canvas, fill, traceRoundedRectangle(placement.Center, scaledSize, metrics.LabelRadius*placement.Scale))

	scaledFace, err := newLabelFace(metrics.FontSize * placement.Scale)
	if err != nil {
		return err
	}
	drawer := font.Drawer{Dst: canvas, Src: image.NewUniform(labelTextColor), Face: scaledFace}
	drawer.Dot = fixed.Point26_6{
		X: convertToFixed(placement.Center.X) - drawer.MeasureString(text)/2,
		Y: convertToFixed(placement.Center.Y) + (scaledFace.Metrics().Ascent-scaledFace.Metrics().Descent)/2,
	}
	drawer.DrawString(text)
	return nil
}

func newLabelFace(fontSize float64) (font.Face, error) {
	labelFont, err := loadLabelFont()
	if err != nil {
		return nil, fmt.Errorf("load label font: %w", err)
	}
	// At 72 DPI one point is one pixel.
	return opentype.NewFace(labelFont, &opentype.FaceOptions{Size: fontSize, DPI: 72})
}

func convertToPixels(value fixed.Int26_6) float64 { return float64(value) / 64 }

func convertToFixed(pixels float64) fixed.Int26_6 { return fixed.Int26_6(math.Round(pixels * 64)) }
