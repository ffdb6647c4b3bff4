package importer

import (
	"maps"
	"math"
	"slices"
	"strings"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/osm"
	"dapple.app/server/internal/region"
)

const (
	// One address or shop is often mapped several times: on the building, at its doors and on each business.
	duplicateRadiusM = 150
	// Unnamed places such as toilets are distinct unless they nearly coincide.
	unnamedDuplicateRadiusM = 10
	// Ways of one name that are further apart than this are different streets.
	streetGapM = 400
)

var (
	poiKeys = []string{"amenity", "shop", "tourism", "leisure", "historic", "healthcare", "office", "craft", "aeroway"}
	// The app is in English, so its users often know only the English name.
	aliasKeys = []string{"name:en", "alt_name"}
	// namedCategories adds single tags to poiKeys.
	namedCategoryKeys = []string{"place", "railway", "highway", "natural", "landuse", "man_made"}
	namedCategories   = invertValueLists(map[region.PlaceKind]string{
		region.PlaceLocality: "place=city place=town place=village place=hamlet place=borough place=suburb place=quarter place=neighbourhood",
		region.PlacePOI: "place=square railway=station railway=halt railway=tram_stop highway=bus_stop natural=peak natural=water " +
			"natural=beach natural=wood landuse=forest landuse=cemetery man_made=bridge man_made=tower",
	})
	// stopCategories are useful as a stop even without a name, but only when they are public.
	stopCategories = strings.Fields("amenity=toilets amenity=drinking_water amenity=cafe amenity=pharmacy amenity=atm " +
		"shop=supermarket shop=convenience shop=greengrocer shop=bakery " +
		"amenity=bench amenity=shelter leisure=picnic_table leisure=playground leisure=dog_park leisure=park")
)

// placeCandidate is a place before duplicates are removed. Its Position is not yet set.
type placeCandidate struct {
	region.Place
	point geo.Point
}

func (c *collector) addPlaces(feature *osm.Feature) {
	tags := feature.Tags
	address := region.Place{
		Kind:        region.PlaceAddress,
		Street:      strings.TrimSpace(tags.GetFirst("addr:street", "addr:place")),
		HouseNumber: strings.TrimSpace(tags["addr:housenumber"]),
		Postcode:    tags["addr:postcode"],
		City:        tags["addr:city"],
	}
	if address.Street != "" {
		for houseNumber := range strings.FieldsFuncSeq(address.HouseNumber, func(r rune) bool { return r == ';' || r == ',' }) {
			single := address
			if single.HouseNumber = strings.TrimSpace(houseNumber); single.HouseNumber != "" {
				c.places = append(c.places, placeCandidate{single, feature.LocateCenter()})
			}
		}
	}
	poi := address
	poi.Name = strings.TrimSpace(tags["name"])
	poi.Kind, poi.Category = categorizePlace(feature)
	isStop := slices.Contains(stopCategories, poi.Category)
	if isStop && isPublic(tags) || !isStop && poi.Category != "" && poi.Name != "" {
		poi.Prominence = estimateProminence(tags)
		c.places = append(c.places, placeCandidate{poi, feature.LocateCenter()})
		c.addAliases(poi, feature)
	}
}

// addAliases adds a copy of poi for each of its other names. A copy has no category, so that a stop is listed once.
func (c *collector) addAliases(poi region.Place, feature *osm.Feature) {
	for _, key := range aliasKeys {
		for name := range strings.SplitSeq(feature.Tags[key], ";") {
			alias := poi
			alias.Name, alias.Category = strings.TrimSpace(name), ""
			if alias.Name != "" && !strings.EqualFold(alias.Name, poi.Name) {
				c.places = append(c.places, placeCandidate{alias, feature.LocateCenter()})
			}
		}
	}
}

// categorizePlace returns an empty category for a feature that is not a place.
func categorizePlace(feature *osm.Feature) (kind region.PlaceKind, category string) {
	tags := feature.Tags
	for _, key := range namedCategoryKeys {
		if value := tags[key]; value != "" {
			if kind, isKnown := namedCategories[key+"="+value]; isKnown {
				return kind, key + "=" + value
			}
		}
	}
	for _, key := range poiKeys {
		if tags.IsSet(key) && !tags.Is("tourism", "information") && !tags.Is("shop", "vacant") {
			return region.PlacePOI, key + "=" + tags[key]
		}
	}
	switch {
	case isPlaza(feature):
		return region.PlacePOI, "place=square"
	case tags.IsSet("building"):
		return region.PlacePOI, "building=" + tags["building"]
	default:
		return "", ""
	}
}

// listPlaces merges the collected places with their postcodes and the streets of r, removes duplicates and adds each one's locality.
func listPlaces(r *region.Region, candidates []placeCandidate) []region.Place {
	candidates = append(removeDuplicates(candidates), listStreets(r)...)
	candidates = append(candidates, listPostcodes(candidates)...)
	localities := newLocalityIndex(r, candidates)
	places := make([]region.Place, len(candidates))
	for i, candidate := range candidates {
		place := candidate.Place
		place.Position = r.Projection.Unproject(candidate.point)
		if place.City == "" {
			place.City = localities.findCity(candidate.point)
		}
		if place.Kind != region.PlaceLocality {
			place.District = localities.findDistrict(candidate.point)
		}
		places[i] = place
	}
	return places
}

// removeDuplicates keeps the first of each group of duplicates, with the highest prominence of the group.
func removeDuplicates(candidates []placeCandidate) []placeCandidate {
	type identity struct {
		name, category, street, houseNumber string
		// Unnamed places also differ by map cell, which keeps each list of kept indexes short.
		cell geo.Point
	}
	kept, keptIndexes := candidates[:0], map[identity][]int{}
	for _, candidate := range candidates {
		key := identity{name: candidate.Name, category: candidate.Category, street: candidate.Street, houseNumber: candidate.HouseNumber}
		radiusM := float64(duplicateRadiusM)
		if candidate.Kind == region.PlacePOI && candidate.Name == "" {
			radiusM = unnamedDuplicateRadiusM
			key.cell = geo.NewPoint(math.Floor(float64(candidate.point.X)/duplicateRadiusM), math.Floor(float64(candidate.point.Y)/duplicateRadiusM))
		}
		isNear := func(index int) bool { return kept[index].point.DistanceM(candidate.point) < radiusM }
		if position := slices.IndexFunc(keptIndexes[key], isNear); position >= 0 {
			first := &kept[keptIndexes[key][position]]
			first.Prominence = max(first.Prominence, candidate.Prominence)
			continue
		}
		keptIndexes[key] = append(keptIndexes[key], len(kept))
		kept = append(kept, candidate)
	}
	return kept
}

// listStreets returns one place for each group of nearby edges that share a name.
func listStreets(r *region.Region) []placeCandidate {
	midpointsByName := map[region.NameID][]geo.Point{}
	for i := range r.Edges {
		if edge := &r.Edges[i]; edge.Name != region.NoName && edge.Kind != region.WayPlaza {
			midpointsByName[edge.Name] = append(midpointsByName[edge.Name], geo.LocateMidpoint(r.GetEdgePoints(edge)).Point)
		}
	}
	var streets []placeCandidate
	for _, nameID := range slices.Sorted(maps.Keys(midpointsByName)) {
		name := r.GetName(nameID)
		for _, cluster := range clusterPoints(midpointsByName[nameID], streetGapM) {
			point := findNearestPoint(cluster, geo.ComputeBounds(cluster).Center())
			streets = append(streets, placeCandidate{region.Place{Kind: region.PlaceStreet, Name: name, Street: name}, point})
		}
	}
	return streets
}

// clusterPoints reorders points into groups in which each point is within gapM of another.
func clusterPoints(points []geo.Point, gapM float64) [][]geo.Point {
	var clusters [][]geo.Point
	for len(points) > 0 {
		size := 1
		for member := 0; member < size; member++ {
			for other := size; other < len(points); other++ {
				if points[member].DistanceM(points[other]) <= gapM {
					points[size], points[other] = points[other], points[size]
					size++
				}
			}
		}
		clusters, points = append(clusters, points[:size]), points[size:]
	}
	return clusters
}
