package tiles

import (
	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/region"
)

const (
	haloRadiusPx = 2.6
	// halfCapHeightEm centres the capitals of a label on its path.
	halfCapHeightEm = 0.35
	// smoothingPx is the distance, before and after a glyph, over which the direction of its path is averaged.
	smoothingPx = 16
	// maxLabelReachPx bounds the distance from the centre of a label to its halo.
	maxLabelReachPx = maxLabelWidthPx/2 + 24
)

// label is one line of text, centred centerM along path.
type label struct {
	text    string
	style   *textStyle
	widthPx float64
	path    []geo.Point
	centerM float64
	// isReversed runs the text against path, which keeps it upright.
	isReversed bool
}

// locatePoint returns the point of the path under the text, offsetPx after the middle of the text.
func (l *label) locatePoint(offsetPx, pixelsPerMeter float64) geo.Point {
	if l.isReversed {
		offsetPx = -offsetPx
	}
	return geo.LocateOffset(l.path, l.centerM+offsetPx/pixelsPerMeter).Point
}

// placedGlyph is a glyph whose baseline origin is at origin and runs along direction.
type placedGlyph struct {
	*glyph
	style             *textStyle
	origin, direction vector
}

func (l *label) appendGlyphs(glyphs []placedGlyph, view viewport) []placedGlyph {
	locatePoint := func(offsetPx float64) vector { return view.project(l.locatePoint(offsetPx, view.pixelsPerMeter)) }
	offsetPx := -l.widthPx / 2
	for _, character := range l.text {
		current := getGlyph(character)
		advancePx := current.advance * l.style.sizePx
		middlePx := offsetPx + advancePx/2
		offsetPx += advancePx + l.style.trackingPx

		before, middle, after := locatePoint(middlePx-smoothingPx), locatePoint(middlePx), locatePoint(middlePx+smoothingPx)
		center := before.add(after).add(middle).scale(1.0 / 3)
		if center.isNearTile(l.style.sizePx) {
			direction := after.subtract(before).normalize()
			origin := center.add(vector{-advancePx / 2, halfCapHeightEm * l.style.sizePx}.rotate(direction))
			glyphs = append(glyphs, placedGlyph{current, l.style, origin, direction})
		}
	}
	return glyphs
}

func (c *canvas) drawLabels(r *region.Region, view viewport) {
	layout := getLabelLayout(r, view.zoom)
	var glyphs []placedGlyph
	for index := range layout.index.Search(view.expandBounds(maxLabelReachPx)) {
		glyphs = layout.labels[index].appendGlyphs(glyphs, view)
	}
	for _, current := range glyphs {
		for _, contour := range current.contours {
			c.addStroke(c.transformContour(current, contour), 2*haloRadiusPx, roundCap)
		}
	}
	c.fillShapes(paintWhite)
	for textPaint := paintStreetText; textPaint < paintCount; textPaint++ {
		for _, current := range glyphs {
			if current.style.paint != textPaint {
				continue
			}
			for _, contour := range current.contours {
				c.addRing(c.transformContour(current, contour))
			}
		}
		c.fillShapes(textPaint)
	}
}

func (c *canvas) transformContour(placed placedGlyph, contour []vector) []vector {
	c.points = c.points[:0]
	for _, point := range contour {
		c.points = append(c.points, placed.origin.add(point.scale(placed.style.sizePx).rotate(placed.direction)))
	}
	return c.points
}
