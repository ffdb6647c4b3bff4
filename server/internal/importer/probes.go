package importer

import (
	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/region"
	"dapple.app/server/internal/shade"
)

const (
	// People walk about this far from a wall.
	wallClearanceM = 0.8
	// A point this close to a wall was drawn on it, as the outline of a plaza usually is.
	onWallToleranceM = 0.3
)

// placeProbes numbers the shade samples of edges and amenities, and returns their positions.
func placeProbes(r *region.Region, edgeWays []*way, isAmenityCovered []bool) []shade.Probe {
	probes := make([]shade.Probe, 0, 2*len(r.Intervals))
	for i := range r.Edges {
		edge := &r.Edges[i]
		edge.FirstSample = uint32(len(probes))
		if edge.Has(region.FlagHasTwoSides) {
			probes = appendEdgeProbes(probes, r, edge, -edgeWays[i].sideOffsetM)
		}
		probes = appendEdgeProbes(probes, r, edge, edgeWays[i].sideOffsetM)
	}
	for i := range r.Amenities {
		r.Amenities[i].Sample = uint32(len(probes))
		probes = append(probes, shade.Probe{Position: moveOffWalls(r, r.Amenities[i].Position), IsCovered: isAmenityCovered[i]})
	}
	return probes
}

// appendEdgeProbes adds one probe per interval, rightOffsetM to the right of the centre line.
func appendEdgeProbes(probes []shade.Probe, r *region.Region, edge *region.Edge, rightOffsetM float64) []shade.Probe {
	points := r.GetEdgePoints(edge)
	for interval := range int(edge.IntervalCount) {
		center := geo.LocateOffset(points, getIntervalOffsetM(edge, interval))
		position := center.Point
		if rightOffsetM != 0 {
			position = stopBeforeWalls(r, position, position.Move(geo.GetBearingDeg(points, center)+90, rightOffsetM))
		}
		probes = append(probes, shade.Probe{Position: moveOffWalls(r, position), IsCovered: edge.Has(region.FlagTunnel | region.FlagCovered)})
	}
	return probes
}

// stopBeforeWalls returns sidewalk, or a point nearer to center where the street is narrower than assumed.
// A probe inside a building would read as shaded all day.
func stopBeforeWalls(r *region.Region, center, sidewalk geo.Point) geo.Point {
	offsetM := center.DistanceM(sidewalk)
	limit := center.Interpolate(sidewalk, (offsetM+wallClearanceM)/offsetM)
	clearM := offsetM + wallClearanceM
	for i := range r.BuildingIndex.Search(geo.ComputeBounds([]geo.Point{center, limit})) {
		if r.Buildings[i].IsRoofOnly {
			continue
		}
		for _, ring := range r.GetRings(r.Buildings[i].Rings) {
			if fraction, isFound := geo.FindFirstCrossing(center, limit, r.GetFeaturePoints(ring)); isFound {
				clearM = min(clearM, fraction*(offsetM+wallClearanceM))
			}
		}
	}
	return center.Interpolate(sidewalk, max(clearM-wallClearanceM, 0)/offsetM)
}

// moveOffWalls moves a position on a wall to the outside, where it would otherwise count as indoors half of the time.
func moveOffWalls(r *region.Region, position geo.Point) geo.Point {
	for i := range r.BuildingIndex.Search(geo.NewRectAround(position, onWallToleranceM)) {
		for _, ring := range r.GetRings(r.Buildings[i].Rings) {
			points := r.GetFeaturePoints(ring)
			if nearest, distanceM := geo.LocateNearest(points, position); distanceM < onWallToleranceM {
				// Rings keep their building on the left.
				return nearest.Point.Move(geo.GetBearingDeg(points, nearest)+90, wallClearanceM)
			}
		}
	}
	return position
}

// populateScene adds the buildings, trees and woods of r to scene.
func populateScene(scene *shade.Scene, r *region.Region) {
	for i := range r.BuildingIndex.Search(scene.Bounds()) {
		building := &r.Buildings[i]
		for _, ring := range r.GetRings(building.Rings) {
			if building.IsRoofOnly {
				scene.AddRoof(r.GetFeaturePoints(ring))
			} else {
				scene.AddBuilding(r.GetFeaturePoints(ring), building.HeightM)
			}
		}
	}
	for i := range r.TreeIndex.Search(scene.Bounds()) {
		tree := &r.Trees[i]
		scene.AddTree(tree.Position, tree.HeightM, tree.CrownRadiusM, tree.IsEvergreen)
	}
	for i := range r.AreaIndex.Search(scene.Bounds()) {
		if area := &r.Areas[i]; area.Kind == region.AreaWood {
			for _, ring := range r.GetRings(area.Rings) {
				scene.AddWood(r.GetFeaturePoints(ring), area.HeightM, area.IsEvergreen)
			}
		}
	}
}
