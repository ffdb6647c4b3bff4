package tiles

import (
	"dapple.app/server/internal/region"
)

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
		c.fillShapes(areaPaints[kind])
		if region.AreaKind(kind) == region.AreaWater {
			for _, ring := range seaRings.Get(r) {
				c.addRing(c.project(view, ring))
			}
			c.fillShapes(paintWater)
		}
	}
}

func (c *canvas) drawBuildings(r *region.Region, view viewport) {
	const outlineWidthPx = 1.3
	bounds := view.expandBounds(outlineWidthPx)
	for index := range r.BuildingIndex.Search(bounds) {
		c.addPolygon(r, view, r.Buildings[index].Rings)
	}
	c.fillShapes(paintBuilding)
	if view.zoom < minBuildingOutlineZoom {
		return
	}
	for index := range r.BuildingIndex.Search(bounds) {
		for _, ring := range r.GetRings(r.Buildings[index].Rings) {
			c.addStroke(c.project(view, r.GetFeaturePoints(ring)), outlineWidthPx, buttCap)
		}
	}
	c.fillShapes(paintBuildingOutline)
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
