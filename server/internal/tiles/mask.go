package tiles

import (
	"image"
	"image/draw"
	"math"

	rasterizer "golang.org/x/image/vector"
)

// maskSize exceeds 512 because the rasteriser uses fixed-point arithmetic up to that size, which leaves streaks.
const maskSize = Size + 1

// mask computes the anti-aliased coverage of a union of shapes. Outlines that wind in opposite directions cancel, so
// the shapes of one pass are either all polygons of a region or all strokes and circles.
type mask struct {
	rasterizer *rasterizer.Rasterizer
	coverage   *image.Alpha
	isEmpty    bool
	outline    []vector
}

func newMask() *mask {
	return &mask{
		rasterizer: rasterizer.NewRasterizer(maskSize, maskSize),
		coverage:   image.NewAlpha(image.Rect(0, 0, maskSize, maskSize)),
		isEmpty:    true,
	}
}

// flush returns the coverage of the shapes added so far, in rows of maskSize, and starts a new pass.
// It returns nil when no shape was added.
func (m *mask) flush() []uint8 {
	if m.isEmpty {
		return nil
	}
	m.rasterizer.DrawOp = draw.Src
	m.rasterizer.Draw(m.coverage, m.coverage.Rect, image.Opaque, image.Point{})
	m.rasterizer.Reset(maskSize, maskSize)
	m.isEmpty = true
	return m.coverage.Pix
}

// addRing adds a closed outline. Its last point need not repeat the first.
func (m *mask) addRing(ring []vector) {
	previous := ring[len(ring)-1]
	for _, point := range ring {
		m.addEdge(previous, point)
		previous = point
	}
}

// addEdge clips one edge of an outline to the tile, since the rasteriser visits every pixel along an edge, visible or not.
// A part to the left or right still changes the winding number of its rows, so it is moved onto the border.
func (m *mask) addEdge(a, b vector) {
	if a.y == b.y || max(a.y, b.y) <= 0 || min(a.y, b.y) >= Size {
		return
	}
	m.isEmpty = false
	slope := (b.x - a.x) / (b.y - a.y)
	clipRow := func(point vector) vector {
		y := min(max(point.y, 0), Size)
		return vector{point.x + (y-point.y)*slope, y}
	}
	a, b = clipRow(a), clipRow(b)
	startX, endX := min(max(a.x, 0), Size), min(max(b.x, 0), Size)
	m.rasterizer.MoveTo(float32(startX), float32(a.y))
	if startX != endX && (startX != a.x || endX != b.x) {
		m.rasterizer.LineTo(float32(startX), float32(a.y+(startX-a.x)/slope))
		m.rasterizer.LineTo(float32(endX), float32(b.y+(endX-b.x)/slope))
	}
	m.rasterizer.LineTo(float32(endX), float32(b.y))
}

// addEllipse adds an ellipse whose first semi-axis points along the unit vector direction.
func (m *mask) addEllipse(center, direction vector, radiusAlong, radiusAcross float64) {
	stepCount := 2 * countHalfCircleSteps(radiusAcross)
	step, current := newUnitVector(2*math.Pi/float64(stepCount)), vector{1, 0}
	m.outline = m.outline[:0]
	for range stepCount {
		m.outline = append(m.outline, center.add(vector{current.x * radiusAlong, current.y * radiusAcross}.rotate(direction)))
		current = current.rotate(step)
	}
	m.addRing(m.outline)
}

// countHalfCircleSteps keeps a polygon within about 0.15 px of its circle.
func countHalfCircleSteps(radius float64) int { return int(3*math.Sqrt(radius)) + 1 }
