package tiles

import (
	"iter"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/region"
)

// lineLayers holds the lines of a tile by kind.
type lineLayers [len(lineStyles)][]*region.Line

// maxOverviewZoom is the last zoom at which a tile can span a whole city.
const maxOverviewZoom = 12

// overviewLines lists the few lines that are visible at maxOverviewZoom, which is faster to scan than the index of all lines.
var overviewLines = region.NewDerived(func(r *region.Region) (indexes []uint32) {
	for index, line := range r.Lines {
		if lineStyles[line.Kind].minZoom <= maxOverviewZoom {
			indexes = append(indexes, uint32(index))
		}
	}
	return indexes
})

func searchLines(r *region.Region, zoom int, bounds geo.Rect) iter.Seq[uint32] {
	if zoom > maxOverviewZoom {
		return r.LineIndex.Search(bounds)
	}
	return func(yield func(uint32) bool) {
		for _, index := range overviewLines.Get(r) {
			if r.LineIndex.Bounds(index).Intersects(bounds) && !yield(index) {
				return
			}
		}
	}
}

func collectLines(r *region.Region, view viewport) (tunnels, ground, bridges *lineLayers) {
	tunnels, ground, bridges = &lineLayers{}, &lineLayers{}, &lineLayers{}
	for index := range searchLines(r, view.zoom, view.expandBounds(maxExtraWidthPx).Expand(maxLineWidthM)) {
		line := &r.Lines[index]
		layers := ground
		switch {
		case view.zoom < lineStyles[line.Kind].minZoom:
			continue
		case line.IsTunnel:
			layers = tunnels
		case line.IsBridge && view.zoom >= minBridgeZoom:
			layers = bridges
		}
		layers[line.Kind] = append(layers[line.Kind], line)
	}
	return tunnels, ground, bridges
}

func (c *canvas) addLines(r *region.Region, view viewport, lines []*region.Line, widthPx float64, capStyle lineCap) {
	for _, line := range lines {
		c.addStroke(c.project(view, r.GetFeaturePoints(line.Points)), widthPx, capStyle)
	}
}

// drawTunnels shows the streets and paths that run underground, faintly. Culverts and underground railways are left out.
func (c *canvas) drawTunnels(r *region.Region, view viewport, layers *lineLayers) {
	for kind := region.LinePath; kind <= region.LineMotorway; kind++ {
		c.addLines(r, view, layers[kind], lineStyles[kind].getWidthPx(view), buttCap)
	}
	c.fillTranslucent(paintWhite, tunnelOpacity)
}

// drawLines paints the waterways, then every casing before any street, so that streets merge at junctions.
func (c *canvas) drawLines(r *region.Region, view viewport, layers *lineLayers, casingCap lineCap) {
	c.drawLineFills(r, view, layers, region.LineStream, region.LineRiver)
	for _, casing := range []paint{paintCasing, paintMajorCasing, paintRail} {
		for kind, style := range lineStyles {
			if style.casing == casing && view.zoom >= style.minCasingZoom {
				c.addLines(r, view, layers[kind], style.getWidthPx(view)+2*getCasingPx(view.zoom), casingCap)
			}
		}
		c.fillShapes(casing)
	}
	c.drawLineFills(r, view, layers, region.LinePath, region.LineRail)
	if view.zoom >= minStepTreadZoom {
		widthPx := lineStyles[region.LineSteps].getWidthPx(view)
		for _, line := range layers[region.LineSteps] {
			c.addDashes(c.project(view, r.GetFeaturePoints(line.Points)), widthPx, 1.5+0.25*view.pixelsPerMeter)
		}
		c.fillShapes(paintSteps)
	}
}

// drawLineFills paints the kinds from first to last, in one pass for each run of kinds with the same paint.
func (c *canvas) drawLineFills(r *region.Region, view viewport, layers *lineLayers, first, last region.LineKind) {
	for kind := first; kind <= last; kind++ {
		style := lineStyles[kind]
		c.addLines(r, view, layers[kind], style.getWidthPx(view), roundCap)
		if kind == last || lineStyles[kind+1].fill != style.fill {
			c.fillShapes(style.fill)
		}
	}
}
