package tiles

import (
	"math"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/region"
)

const (
	equatorLengthM = 360 * geo.MetersPerDegree
	// regionMarginM is how far beyond its streets a region is drawn, which leaves room for the sea and the countryside.
	regionMarginM = 30_000
)

// getPixelsPerMeter returns the scale of zoom at the origin of r. Line widths and labels use it, so that they are the
// same in adjacent tiles.
func getPixelsPerMeter(r *region.Region, zoom int) float64 {
	return Size * math.Exp2(float64(zoom)) / (equatorLengthM * math.Cos(r.Origin.Lat*geo.RadiansPerDegree))
}

// viewport maps the planar coordinates of a region to the pixels of a tile.
type viewport struct {
	zoom           int
	pixelsPerMeter float64
	// bounds is the tile in region coordinates.
	bounds geo.Rect
	// origin is the pixel of the region's origin, and scaleY the pixels per metre northwards, which is negative.
	origin vector
	scaleY float64
}

// newViewport returns false when the tile is too far from r to show any of it.
func newViewport(r *region.Region, tile Coordinate) (viewport, bool) {
	tileCount := math.Exp2(float64(tile.Z))
	view := viewport{zoom: tile.Z, pixelsPerMeter: getPixelsPerMeter(r, tile.Z)}
	view.origin.x = (projectToWorld(r.Origin).x*tileCount - float64(tile.X)) * Size

	// Mercator is not linear in latitude. Interpolating over the part of the tile that the region covers is exact at
	// tile borders, and far within a pixel between them.
	limit := r.Bounds.Expand(regionMarginM)
	getRowY := func(row int) float64 {
		return (computeLatitude(float64(row)/tileCount) - r.Origin.Lat) * geo.MetersPerDegree
	}
	getPixelY := func(y float64) float64 {
		return (projectToWorld(geo.LatLng{Lat: r.Origin.Lat + y/geo.MetersPerDegree}).y*tileCount - float64(tile.Y)) * Size
	}
	north, south := min(getRowY(tile.Y), float64(limit.Max.Y)), max(getRowY(tile.Y+1), float64(limit.Min.Y))
	west := max(-view.origin.x/view.pixelsPerMeter, float64(limit.Min.X))
	east := min((Size-view.origin.x)/view.pixelsPerMeter, float64(limit.Max.X))
	if north <= south || east <= west {
		return viewport{}, false
	}
	view.scaleY = (getPixelY(north) - getPixelY(south)) / (north - south)
	view.origin.y = getPixelY(north) - north*view.scaleY
	view.bounds = geo.Rect{Min: geo.NewPoint(west, south), Max: geo.NewPoint(east, north)}
	return view, true
}

func (v viewport) project(point geo.Point) vector {
	return vector{v.origin.x + float64(point.X)*v.pixelsPerMeter, v.origin.y + float64(point.Y)*v.scaleY}
}

// appendProjected appends points in pixels, without those that are too close to their predecessor to be seen.
func (v viewport) appendProjected(destination []vector, points []geo.Point) []vector {
	const minSquaredStep = 0.6
	previous := v.project(points[0])
	destination = append(destination, previous)
	for index, point := range points[1:] {
		current := v.project(point)
		step := current.subtract(previous)
		if squaredStep := step.dot(step); squaredStep >= minSquaredStep || index == len(points)-2 && squaredStep > 0 {
			destination, previous = append(destination, current), current
		}
	}
	return destination
}

// expandBounds returns the tile, grown by marginPx, in region coordinates.
func (v viewport) expandBounds(marginPx float64) geo.Rect {
	return v.bounds.Expand(marginPx / v.pixelsPerMeter)
}
