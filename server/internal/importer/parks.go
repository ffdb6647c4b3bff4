package importer

import (
	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/region"
)

// markParkPaths sets region.FlagInPark.
func markParkPaths(r *region.Region) {
	for i, area := range r.Areas {
		if area.Kind != region.AreaPark && area.Kind != region.AreaCemetery && area.Kind != region.AreaWood {
			continue
		}
		for edgeIndex := range r.EdgeIndex.Search(r.AreaIndex.Bounds(uint32(i))) {
			edge := &r.Edges[edgeIndex]
			isPath := edge.Kind == region.WayFootway || edge.Kind == region.WayPath || edge.Kind == region.WayTrack
			if isPath && r.IsInsidePolygon(area.Rings, geo.LocateMidpoint(r.GetEdgePoints(edge)).Point) {
				edge.Flags |= region.FlagInPark
			}
		}
	}
}
