package composite

import (
	"math"

	"splitline/server/api"
)

// The app's src/lib/film has the same geometry. testdata/film-geometry.json checks both.
const (
	strokeWidthRatio     = 0.011
	fontSizeRatio        = 0.052
	arrowHeadLengthRatio = 0.06
	arrowHeadAngle       = math.Pi / 6
)

// The dimensions of a label, as multiples of its font size.
const (
	labelHeightRatio  = 1.9
	labelPaddingRatio = 0.7
	labelRadiusRatio  = 0.5
)

// DefaultAlignment shows the whole frame as it was recorded.
var DefaultAlignment = api.ClipAlignment{Zoom: 1, Center: api.FramePoint{X: 0.5, Y: 0.5}}

// Point is a position in the pixels of a pane, the area of the composite that shows one clip.
type Point struct{ X, Y float64 }

// Size is a width and a height in pixels.
type Size struct{ Width, Height float64 }

// Metrics holds the dimensions of annotations, in pixels.
type Metrics struct{ StrokeWidth, FontSize, ArrowHeadLength, LabelHeight, LabelPadding, LabelRadius float64 }

// LabelPlacement is the center of a text label and the factor that makes it fit its pane.
type LabelPlacement struct {
	Center Point
	Scale  float64
}

// GetMetrics returns the dimensions of annotations in a pane of size pane.
func GetMetrics(pane Size) Metrics {
	unit := math.Sqrt(pane.Width * pane.Height)
	fontSize := unit * fontSizeRatio
	return Metrics{
		StrokeWidth: unit * strokeWidthRatio, FontSize: fontSize, ArrowHeadLength: unit * arrowHeadLengthRatio,
		LabelHeight: fontSize * labelHeightRatio, LabelPadding: fontSize * labelPaddingRatio, LabelRadius: fontSize * labelRadiusRatio,
	}
}

// MapToPane returns the position at which a pane with alignment shows point.
func MapToPane(point api.FramePoint, alignment api.ClipAlignment, pane Size) Point {
	center := clampCenter(alignment)
	x, y := (point.X-center.X)*alignment.Zoom, (point.Y-center.Y)*alignment.Zoom
	for range alignment.QuarterTurns {
		x, y = -y, x
	}
	if alignment.IsMirrored {
		x = -x
	}
	return Point{X: (x + 0.5) * pane.Width, Y: (y + 0.5) * pane.Height}
}

// GetArrowHead returns the outer ends of the two strokes that meet at tip.
func GetArrowHead(tail, tip Point, metrics Metrics) [2]Point {
	length := min(metrics.ArrowHeadLength, measureDistance(tail, tip)/2)
	angle := math.Atan2(tail.Y-tip.Y, tail.X-tip.X)
	return [2]Point{movePoint(tip, angle-arrowHeadAngle, length), movePoint(tip, angle+arrowHeadAngle, length)}
}

// PlaceLabel shrinks and moves a label that is centered on anchor until it is inside pane.
func PlaceLabel(anchor Point, label, pane Size) LabelPlacement {
	scale := min(1, pane.Width/label.Width)
	halfWidth, halfHeight := label.Width*scale/2, label.Height*scale/2
	return LabelPlacement{
		Center: Point{X: clamp(anchor.X, halfWidth, pane.Width-halfWidth), Y: clamp(anchor.Y, halfHeight, pane.Height-halfHeight)},
		Scale:  scale,
	}
}

// clampCenter returns the point nearest to alignment.Center that keeps the zoomed area inside the frame.
func clampCenter(alignment api.ClipAlignment) api.FramePoint {
	margin := 0.5 / alignment.Zoom
	return api.FramePoint{X: clamp(alignment.Center.X, margin, 1-margin), Y: clamp(alignment.Center.Y, margin, 1-margin)}
}

func isInPane(point Point, pane Size) bool {
	return point.X >= 0 && point.X <= pane.Width && point.Y >= 0 && point.Y <= pane.Height
}

func clamp(value, minimum, maximum float64) float64 {
	return max(minimum, min(maximum, value))
}

func measureDistance(from, to Point) float64 {
	return math.Hypot(to.X-from.X, to.Y-from.Y)
}

func movePoint(point Point, angle, distance float64) Point {
	return Point{X: point.X + distance*math.Cos(angle), Y: point.Y + distance*math.Sin(angle)}
}
