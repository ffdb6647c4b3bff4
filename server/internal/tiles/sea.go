package tiles

import (
	"math"
	"slices"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/region"
)

// seaRings holds the outline of the sea, clockwise, and its islands, anticlockwise.
var seaRings = region.NewDerived(buildSeaRings)

// buildSeaRings closes the coastline, which an extract cuts off at its border. Each loose end runs straight out to a
// circle around the region, and the outline follows that circle clockwise to the next piece of coast.
func buildSeaRings(r *region.Region) (rings [][]geo.Point) {
	var coastlines []*region.Line
	for index := range r.Lines {
		if r.Lines[index].Kind == region.LineCoast {
			coastlines = append(coastlines, &r.Lines[index])
		}
	}
	var pieces [][]geo.Point
	for _, chain := range joinLines(r, coastlines, true) {
		if chain[0] == chain[len(chain)-1] {
			rings = append(rings, chain)
		} else {
			pieces = append(pieces, chain)
		}
	}
	boundary := circle{center: r.Bounds.Center(), radiusM: r.Bounds.Max.DistanceM(r.Bounds.Min)/2 + regionMarginM/2}
	isOnIsland := func(ring []geo.Point) bool { return geo.IsInsideRing(ring, geo.Point{}) }
	if len(pieces) == 0 && slices.ContainsFunc(rings, isOnIsland) {
		return append(rings, boundary.appendArc(nil, 0, 360))
	}
	for len(pieces) > 0 {
		var ring []geo.Point
		ring, pieces = boundary.closeRing(pieces)
		rings = append(rings, ring)
	}
	return rings
}

type circle struct {
	center  geo.Point
	radiusM float64
}

// closeRing links pieces, from the first, until it is back at the start. It returns the pieces that it did not use.
func (c circle) closeRing(pieces [][]geo.Point) (ring []geo.Point, remaining [][]geo.Point) {
	ring = pieces[0]
	for {
		exitDeg := c.center.BearingDeg(ring[len(ring)-1])
		nextIndex, sweepDeg := 0, math.Inf(1)
		for index, piece := range pieces {
			if candidateDeg := math.Mod(c.center.BearingDeg(piece[0])-exitDeg+360, 360); candidateDeg < sweepDeg {
				nextIndex, sweepDeg = index, candidateDeg
			}
		}
		ring = c.appendArc(ring, exitDeg, sweepDeg)
		if nextIndex == 0 {
			return ring, pieces[1:]
		}
		ring = append(ring, pieces[nextIndex]...)
		pieces = slices.Delete(pieces, nextIndex, nextIndex+1)
	}
}

func (c circle) appendArc(ring []geo.Point, startDeg, sweepDeg float64) []geo.Point {
	const stepCount = 48
	for step := range stepCount + 1 {
		sin, cos := math.Sincos((startDeg + sweepDeg*float64(step)/stepCount) * geo.RadiansPerDegree)
		ring = append(ring, geo.NewPoint(float64(c.center.X)+c.radiusM*sin, float64(c.center.Y)+c.radiusM*cos))
	}
	return ring
}
