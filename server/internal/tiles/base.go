package tiles

import (
	"iter"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/region"
)

// lineLayers holds the lines of a tile by kind.
type lineLayers [len(lineStyles)][]*region.Line

// drawBase paints the features of r from the ground up.
func (c *canvas) drawBase(r *region.Region, view viewport) {
	tunnels, ground, bridges := collectLines(r, view)
	c.drawAreas(r, view)
	c.drawTunnels(r, view, tunnels)
	if view.zoom >= minBuildingZoom {
		c.drawBuildings(r, view)
	}
	c.drawLines(r, view, ground, roundCap)
	if view.zoom >= minTreeZoom {
		c.drawTrees(r, view)
	}
	c.drawLines(r, view, bridges, buttCap)
	c.drawLabels(r, view)
}

func (c *canvas) drawAreas(r *region.Region, view viewport) {
	var layers [len(areaPaints)][]region.Span
	for index := range r.AreaIndex.Search(view.bounds) {
		if bounds := r.AreaIndex.Bounds(index); bounds.Min.DistanceM(bounds.Max)*view.pixelsPerMeter >= minAreaSizePx {
			area := &r.Areas[index]
			layers[area.Kind] = append(layers[area.Kind], area.Rings)
		}
	}
	for kind, polygons := range layers {
		for _, rings := range polygons {
			c.addPolygon(r, view, rings)
		}
		c.fill(areaPaints[kind])
		if region.AreaKind(kind) == region.AreaWater {
			for _, ring := range seaRings.Get(r) {
				c.addRing(c.project(view, ring))
			}
			c.fill(paintWater)
		}
	}
}

func (c *canvas) drawBuildings(r *region.Region, view viewport) {
	const outlineWidthPx = 1.3
	bounds := view.expandBounds(outlineWidthPx)
	for index := range r.BuildingIndex.Search(bounds) {
		c.addPolygon(r, view, r.Buildings[index].Rings)
	}
	c.fill(paintBuilding)
	if view.zoom < minBuildingOutlineZoom {
		return
	}
	for index := range r.BuildingIndex.Search(bounds) {
		for _, ring := range r.GetRings(r.Buildings[index].Rings) {
			c.addStroke(c.project(view, r.GetFeaturePoints(ring)), outlineWidthPx, buttCap)
		}
	}
	c.fill(paintBuildingOutline)
}

func (c *canvas) drawTrees(r *region.Region, view viewport) {
	// Alternate trees go in separate passes, so that overlapping crowns are darker and read as separate trees.
	for parity := range uint32(2) {
		for index := range r.TreeIndex.Search(view.bounds) {
			if index%2 == parity {
				c.addCrown(view, &r.Trees[index])
			}
		}
		c.fillTranslucent(paintTree, treeOpacity)
	}
}

func (c *canvas) addCrown(view viewport, tree *region.Tree) {
	radiusPx := float64(tree.CrownRadiusM) * view.pixelsPerMeter
	c.addEllipse(view.project(tree.Position), vector{1, 0}, radiusPx, radiusPx)
}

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
		case line.IsBridge && view.zoom >= minTreeZoom:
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
		c.fill(casing)
	}
	c.drawLineFills(r, view, layers, region.LinePath, region.LineRail)
	if view.zoom >= minStepTreadZoom {
		widthPx := lineStyles[region.LineSteps].getWidthPx(view)
		for _, line := range layers[region.LineSteps] {
			c.addDashes(c.project(view, r.GetFeaturePoints(line.Points)), widthPx, 1.5+0.25*view.pixelsPerMeter)
		}
		c.fill(paintSteps)
	}
}

// drawLineFills paints the kinds from first to last, in one pass for each run of kinds with the same paint.
func (c *canvas) drawLineFills(r *region.Region, view viewport, layers *lineLayers, first, last region.LineKind) {
	for kind := first; kind <= last; kind++ {
		style := lineStyles[kind]
		c.addLines(r, view, layers[kind], style.getWidthPx(view), roundCap)
		if kind == last || lineStyles[kind+1].fill != style.fill {
			c.fill(style.fill)
		}
	}
}
