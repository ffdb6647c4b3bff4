package importer

import (
	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/region"
)

const (
	cityReachM       = 25_000
	districtReachM   = 3000
	addressCellSizeM = 128
)

// addressReachesM are tried in turn, because the short search is cheap and usually succeeds.
var addressReachesM = [...]float64{150, 1500}

// localityIndex names the city and district of a position.
type localityIndex struct {
	region            *region.Region
	cities, districts []region.Label
	// addresses holds the addresses that are tagged with a city.
	addresses    []*placeCandidate
	addressIndex *geo.Grid
}

func newLocalityIndex(r *region.Region, candidates []placeCandidate) *localityIndex {
	l := &localityIndex{region: r}
	for _, label := range r.Labels {
		switch label.Kind {
		case region.LabelCity, region.LabelTown:
			l.cities = append(l.cities, label)
		case region.LabelSuburb:
			l.districts = append(l.districts, label)
		}
	}
	for i := range candidates {
		if candidate := &candidates[i]; candidate.Kind == region.PlaceAddress && candidate.City != "" {
			l.addresses = append(l.addresses, candidate)
		}
	}
	l.addressIndex = geo.NewGrid(len(l.addresses), addressCellSizeM, func(i int) geo.Rect { return geo.NewRectAround(l.addresses[i].point, 0) })
	return l
}

// findCity prefers the city of the nearest address. In the outskirts of a large city, the nearest label is another town's.
func (l *localityIndex) findCity(point geo.Point) string {
	for _, reachM := range addressReachesM {
		city := ""
		for i := range l.addressIndex.Search(geo.NewRectAround(point, reachM)) {
			if distanceM := l.addresses[i].point.DistanceM(point); distanceM < reachM {
				city, reachM = l.addresses[i].City, distanceM
			}
		}
		if city != "" {
			return city
		}
	}
	return l.region.GetName(findNearestLabel(l.cities, point, cityReachM))
}

func (l *localityIndex) findDistrict(point geo.Point) string {
	return l.region.GetName(findNearestLabel(l.districts, point, districtReachM))
}

func findNearestLabel(labels []region.Label, point geo.Point, reachM float64) region.NameID {
	name := region.NoName
	for _, label := range labels {
		if distanceM := label.Position.DistanceM(point); distanceM < reachM {
			name, reachM = label.Name, distanceM
		}
	}
	return name
}
