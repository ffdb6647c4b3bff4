package api

import "context"

type regionHandlers struct {
	regions RegionCatalog
}

func (h regionHandlers) ListRegions(context.Context, ListRegionsRequestObject) (ListRegionsResponseObject, error) {
	regions := []Region{}
	for _, served := range h.regions.ListRegions() {
		regions = append(regions, Region{
			Name:      served.Name,
			Center:    encodeLatLng(served.Origin),
			SouthWest: encodeLatLng(served.Projection.Unproject(served.Bounds.Min)),
			NorthEast: encodeLatLng(served.Projection.Unproject(served.Bounds.Max)),
		})
	}
	return ListRegions200JSONResponse{Regions: regions}, nil
}
