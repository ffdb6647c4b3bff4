package tiles

import (
	"image/color"
	"math"
	"time"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/region"
	"dapple.app/server/internal/shade"
	"dapple.app/server/internal/solar"
)

const (
	// MinShadowZoom is the first zoom with shadows. Further out, a street is narrower than a pixel or two.
	MinShadowZoom = 14
	// maxShadowLengthM bounds the search for obstacles under a low sun.
	maxShadowLengthM = 300

	// A shadow tile has 4 levels of opacity, which PNG stores in 2 bits.
	maxShadowLevel = 3
	maxShadowAlpha = 38 // 15%
)

var shadowPalette = func() (palette color.Palette) {
	for level := range uint8(maxShadowLevel + 1) {
		palette = append(palette, color.NRGBA{R: 0x2B, G: 0x3F, B: 0x8C, A: maxShadowAlpha * level / maxShadowLevel})
	}
	return palette
}()

// shadowCaster converts heights to shadows for one tile.
type shadowCaster struct {
	view viewport
	// direction points away from the sun, in pixels.
	direction vector
	// lengthPerHeight is the cotangent of the sun's elevation.
	lengthPerHeight float64
	// sourceBounds contains everything that can cast a shadow on the tile.
	sourceBounds geo.Rect
}

func newShadowCaster(view viewport, sun solar.Position) shadowCaster {
	east, north := math.Sincos(sun.AzimuthDeg * geo.RadiansPerDegree)
	shift := func(point geo.Point) geo.Point {
		return geo.NewPoint(float64(point.X)+east*maxShadowLengthM, float64(point.Y)+north*maxShadowLengthM)
	}
	return shadowCaster{
		view:            view,
		direction:       vector{-east, north},
		lengthPerHeight: 1 / math.Tan(sun.ElevationDeg*geo.RadiansPerDegree),
		sourceBounds:    view.bounds.Union(geo.Rect{Min: shift(view.bounds.Min), Max: shift(view.bounds.Max)}),
	}
}

// getOffset returns the displacement in pixels from the foot of something heightM tall to the shadow of its top.
func (s shadowCaster) getOffset(heightM float64) vector {
	return s.direction.scale(min(heightM*s.lengthPerHeight, maxShadowLengthM) * s.view.pixelsPerMeter)
}

// drawShadows paints the shadows on the ground at the given time. It paints nothing while the sun is down.
func (c *canvas) drawShadows(r *region.Region, view viewport, at time.Time) {
	sun := solar.ComputePosition(at, r.Origin.Lat, r.Origin.Lng)
	if !sun.IsUp() || view.zoom < MinShadowZoom {
		return
	}
	caster := newShadowCaster(view, sun)
	c.drawCanopyShadows(r, caster, false, float64(shade.GetCrownShade(shade.IsInLeaf(r.Origin.Lat, at))))
	c.drawCanopyShadows(r, caster, true, float64(shade.GetCrownShade(true)))
	c.lightenCanopy(r, view)
	for index := range r.BuildingIndex.Search(caster.sourceBounds) {
		building := &r.Buildings[index]
		c.addPrismShadow(r, caster, building.Rings, building.HeightM, !building.IsRoofOnly)
	}
	c.darkenShapes(1)

	// Roofs stay clear, so that the buildings appear to stand above their shadows.
	for index := range r.BuildingIndex.Search(view.bounds) {
		if building := &r.Buildings[index]; !building.IsRoofOnly {
			c.addPolygon(r, view, building.Rings)
		}
	}
	c.compositeShadow(func(level, coverage float64) float64 { return level * (1 - coverage) })
}

func (c *canvas) drawCanopyShadows(r *region.Region, caster shadowCaster, isEvergreen bool, strength float64) {
	if caster.view.zoom >= minTreeZoom {
		for index := range r.TreeIndex.Search(caster.sourceBounds) {
			if tree := &r.Trees[index]; tree.IsEvergreen == isEvergreen {
				c.addCrownShadow(caster, tree)
			}
		}
		c.darkenShapes(strength)
	}
	for index := range r.AreaIndex.Search(caster.sourceBounds) {
		if area := &r.Areas[index]; area.Kind == region.AreaWood && area.IsEvergreen == isEvergreen {
			c.addPrismShadow(r, caster, area.Rings, area.HeightM, true)
		}
	}
	c.darkenShapes(strength)
}

// addCrownShadow models a crown as a sphere that reaches the top of the tree, so its shadow is an ellipse.
func (c *canvas) addCrownShadow(caster shadowCaster, tree *region.Tree) {
	radiusM := float64(tree.CrownRadiusM)
	center := caster.view.project(tree.Position).add(caster.getOffset(max(float64(tree.HeightM)-radiusM, radiusM)))
	stretch := min(math.Hypot(1, caster.lengthPerHeight), maxShadowLengthM/float64(tree.HeightM))
	radiusPx := radiusM * caster.view.pixelsPerMeter
	c.addEllipse(center, caster.direction, radiusPx*stretch, radiusPx)
}

// lightenCanopy keeps crowns and woods green where they stand over their own shadows.
func (c *canvas) lightenCanopy(r *region.Region, view viewport) {
	lighten := func(level, coverage float64) float64 { return level - coverage*max(level-1, 0) }
	for index := range r.TreeIndex.Search(view.bounds) {
		c.addCrown(view, &r.Trees[index])
	}
	c.compositeShadow(lighten)
	for index := range r.AreaIndex.Search(view.bounds) {
		if area := &r.Areas[index]; area.Kind == region.AreaWood {
			c.addPolygon(r, view, area.Rings)
		}
	}
	c.compositeShadow(lighten)
}

// addPrismShadow adds the shadow of a polygon at heightM. With hasWalls, that is the footprint swept to the shadow of its roof.
func (c *canvas) addPrismShadow(r *region.Region, caster shadowCaster, rings region.Span, heightM float32, hasWalls bool) {
	offset := caster.getOffset(float64(heightM))
	for _, ring := range r.GetRings(rings) {
		points := c.project(caster.view, r.GetFeaturePoints(ring))
		// Moving only the edges that face away from the sun gives the swept outline, since the joins run along the offset.
		c.outline = c.outline[:0]
		for index := range len(points) - 1 {
			start, end := points[index], points[index+1]
			if !hasWalls || end.subtract(start).cross(offset) > 0 {
				start, end = start.add(offset), end.add(offset)
			}
			c.outline = append(c.outline, start, end)
		}
		if len(c.outline) > 0 {
			c.addRing(c.outline)
		}
	}
}

// darkenShapes shades the shapes added since the last pass. Overlapping shadows are no darker than one.
func (c *canvas) darkenShapes(strength float64) {
	c.compositeShadow(func(level, coverage float64) float64 { return max(level, coverage*strength*maxShadowLevel) })
}

func (c *canvas) compositeShadow(combine func(level, coverage float64) float64) {
	var results [256]*[256]uint8
	for coverage := range results {
		results[coverage] = &c.shadowResults[coverage]
		for level := range maxShadowLevel + 1 {
			results[coverage][level] = uint8(math.Round(combine(float64(level), float64(coverage)/255)))
		}
	}
	c.resolveCoverage(c.pixels, &results)
}
