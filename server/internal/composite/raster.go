package composite

import (
	"fmt"
	"image"
	"image/color"
	"math"
	"slices"

	"golang.org/x/image/vector"

	"splitline/server/api"
)

const segmentsPerArc = 96

// DrawAnnotations returns a transparent image of size paneSize with annotations drawn in order.
func DrawAnnotations(annotations []api.Annotation, alignment api.ClipAlignment, paneSize image.Point) (*image.RGBA, error) {
	canvas := image.NewRGBA(image.Rectangle{Max: paneSize})
	for _, annotation := range annotations {
		if err := drawAnnotation(canvas, annotation, alignment); err != nil {
			return nil, fmt.Errorf("draw annotation %s: %w", annotation.ID, err)
		}
	}
	return canvas, nil
}

func drawAnnotation(canvas *image.RGBA, annotation api.Annotation, alignment api.ClipAlignment) error {
	fill := color.RGBA{A: math.MaxUint8}
	if _, err := fmt.Sscanf(annotation.Color, "#%02x%02x%02x", &fill.R, &fill.G, &fill.B); err != nil {
		return fmt.Errorf("parse color %q: %w", annotation.Color, err)
	}
	pane := getSize(canvas.Bounds())
	metrics := GetMetrics(pane)
	halfStroke := metrics.StrokeWidth / 2
	start := MapToPane(annotation.Points[0], alignment, pane)
	end := MapToPane(annotation.Points[len(annotation.Points)-1], alignment, pane)

	switch annotation.Shape {
	case api.AnnotationShapeLine:
		fillPolygons(canvas, fill, traceStroke(start, end, halfStroke))
	case api.AnnotationShapeArrow:
		head := GetArrowHead(start, end, metrics)
		fillPolygons(canvas, fill, traceStroke(start, end, halfStroke), traceStroke(head[0], end, halfStroke), traceStroke(head[1], end, halfStroke))
	case api.AnnotationShapeCircle:
		radius := measureDistance(start, end)
		// The inner circle has the opposite winding, which makes it a hole.
		fillPolygons(canvas, fill, traceArc(start, radius+halfStroke, 0, 2*math.Pi), traceArc(start, max(0, radius-halfStroke), 0, -2*math.Pi))
	case api.AnnotationShapeText:
		return drawLabel(canvas, *annotation.Text, start, fill)
	}
	return nil
}

func fillPolygons(canvas *image.RGBA, fill color.Color, polygons ...[]Point) {
	rasterizer := vector.NewRasterizer(canvas.Bounds().Dx(), canvas.Bounds().Dy())
	for _, polygon := range polygons {
		rasterizer.MoveTo(float32(polygon[0].X), float32(polygon[0].Y))
		for _, point := range polygon[1:] {
			rasterizer.LineTo(float32(point.X), float32(point.Y))
		}
		rasterizer.ClosePath()
	}
	rasterizer.Draw(canvas, canvas.Bounds(), image.NewUniform(fill), image.Point{})
}

func traceArc(center Point, radius, startAngle, sweepAngle float64) []Point {
	points := make([]Point, segmentsPerArc+1)
	for index := range points {
		points[index] = movePoint(center, startAngle+sweepAngle*float64(index)/segmentsPerArc, radius)
	}
	return points
}

// traceStroke returns the outline of a line with round caps.
func traceStroke(start, end Point, halfWidth float64) []Point {
	angle := math.Atan2(end.Y-start.Y, end.X-start.X)
	return slices.Concat(traceArc(end, halfWidth, angle-math.Pi/2, math.Pi), traceArc(start, halfWidth, angle+math.Pi/2, math.Pi))
}

func traceRoundedRectangle(center Point, size Size, radius float64) []Point {
	insetX, insetY := size.Width/2-radius, size.Height/2-radius
	var points []Point
	for index, corner := range []Point{{insetX, insetY}, {-insetX, insetY}, {-insetX, -insetY}, {insetX, -insetY}} {
		cornerCenter := Point{X: center.X + corner.X, Y: center.Y + corner.Y}
		points = append(points, traceArc(cornerCenter, radius, float64(index)*math.Pi/2, math.Pi/2)...)
	}
	return points
}
