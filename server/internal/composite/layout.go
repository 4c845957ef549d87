package composite

import (
	"image"
	"math"

	"splitline/server/api"
)

const (
	maxSharedEdge = 1080
	maxTotalEdge  = 2560
)

// ChooseLayout returns the layout in which the composite of sources is closer to a square.
func ChooseLayout(sources [2]Source) api.CompositeLayout {
	first, second := sources[0].getRotatedSize(), sources[1].getRotatedSize()
	if first.Width*second.Width > first.Height*second.Height {
		return api.CompositeLayoutStacked
	}
	return api.CompositeLayoutSideBySide
}

// GetPanes returns the area of each source in the composite. Each keeps its aspect ratio.
func (s Spec) GetPanes() [2]image.Rectangle {
	first, second := s.Sources[0].getRotatedSize(), s.Sources[1].getRotatedSize()
	if s.Layout == api.CompositeLayoutStacked {
		width, heights := fitRow(first.transpose(), second.transpose())
		return [2]image.Rectangle{image.Rect(0, 0, width, heights[0]), image.Rect(0, heights[0], width, heights[0]+heights[1])}
	}
	height, widths := fitRow(first, second)
	return [2]image.Rectangle{image.Rect(0, 0, widths[0], height), image.Rect(widths[0], 0, widths[0]+widths[1], height)}
}

// fitRow scales first and second to one height, within maxSharedEdge and maxTotalEdge.
func fitRow(first, second Size) (height int, widths [2]int) {
	firstRatio, secondRatio := first.Width/first.Height, second.Width/second.Height
	height = roundToEven(min(max(first.Height, second.Height), maxSharedEdge, maxTotalEdge/(firstRatio+secondRatio)))
	return height, [2]int{roundToEven(float64(height) * firstRatio), roundToEven(float64(height) * secondRatio)}
}

// roundToEven returns a valid dimension for a 4:2:0 frame.
func roundToEven(pixels float64) int {
	return max(2, 2*int(math.Round(pixels/2)))
}

func (s Source) getRotatedSize() Size {
	size := Size{Width: float64(s.Width), Height: float64(s.Height)}
	if s.Alignment.QuarterTurns%2 == 1 {
		return size.transpose()
	}
	return size
}

func (s Size) transpose() Size {
	return Size{Width: s.Height, Height: s.Width}
}

func getSize(rectangle image.Rectangle) Size {
	return Size{Width: float64(rectangle.Dx()), Height: float64(rectangle.Dy())}
}
