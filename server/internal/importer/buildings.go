package importer

import (
	"slices"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/osm"
	"dapple.app/server/internal/region"
)

const (
	levelHeightM = 3
	// The tallest building is 828 m, so anything higher is a typing error.
	maxBuildingHeightM = 850
	// Buildings within about one block tend to share an eaves line.
	neighborRadiusM = 100
	// With fewer neighbours, one tagged tower would set the height of everything around it.
	minNeighborCount = 3
)

// buildingType groups buildings of similar height.
type buildingType uint8

const (
	buildingGeneral buildingType = iota
	buildingOutbuilding
	buildingHouse
	buildingHall
	buildingBlock
	buildingChurch
)

var buildingTypesByValue = invertValueLists(map[buildingType]string{
	buildingOutbuilding: "garage garages carport shed hut cabin kiosk roof canopy toilets service greenhouse allotment_house container bungalow ruins",
	buildingHouse:       "house detached semidetached_house terrace farm barn",
	buildingHall:        "industrial warehouse retail supermarket sports_hall hangar kindergarten",
	buildingBlock:       "apartments office commercial hotel hospital university dormitory",
	buildingChurch:      "church cathedral",
})

var defaultHeightsM = [...]float32{
	buildingGeneral:     9,
	buildingOutbuilding: 3,
	buildingHouse:       7,
	buildingHall:        7,
	buildingBlock:       15,
	buildingChurch:      20,
}

func (c *collector) addBuilding(feature *osm.Feature) {
	tags := feature.Tags
	if !tags.IsSet("building") || len(feature.Rings) == 0 {
		return
	}
	heightM, isTagged := parseBuildingHeightM(tags)
	// A negative layer also marks an ordinary building under a bridge, which then tends to have a height.
	if tags.Is("location", "underground") || isUnderground(tags) && !isTagged {
		return
	}
	c.tables.Buildings = append(c.tables.Buildings, region.Building{
		Rings:             c.storeRings(feature.Rings),
		HeightM:           float32(heightM),
		IsHeightEstimated: !isTagged,
		IsRoofOnly:        tags.Is("building", "roof", "canopy", "carport", "bridge"),
	})
	c.buildingTypes = append(c.buildingTypes, buildingTypesByValue[tags["building"]])
}

func parseBuildingHeightM(tags osm.Tags) (heightM float64, isTagged bool) {
	levelCount, _ := osm.ParseCount(tags["building:levels"])
	taggedM, _ := osm.ParseLengthM(tags.GetFirst("height", "building:height"))
	for _, heightM := range [...]float64{taggedM, levelCount * levelHeightM} {
		if heightM > 0 && heightM <= maxBuildingHeightM {
			return heightM, true
		}
	}
	return 0, false
}

// estimateHeights gives each untagged building the median height of its tagged neighbours, else the default of its type.
// Outbuildings and other buildings are not each other's neighbours: a garage beside flats is not five storeys high.
func estimateHeights(r *region.Region, types []buildingType) {
	var heightsM []float32
	for i := range r.Buildings {
		building := &r.Buildings[i]
		if !building.IsHeightEstimated {
			continue
		}
		heightsM = heightsM[:0]
		center := r.BuildingIndex.Bounds(uint32(i)).Center()
		for neighbor := range r.BuildingIndex.Search(geo.NewRectAround(center, neighborRadiusM)) {
			if !r.Buildings[neighbor].IsHeightEstimated && (types[neighbor] == buildingOutbuilding) == (types[i] == buildingOutbuilding) {
				heightsM = append(heightsM, r.Buildings[neighbor].HeightM)
			}
		}
		building.HeightM = defaultHeightsM[types[i]]
		if len(heightsM) >= minNeighborCount {
			slices.Sort(heightsM)
			building.HeightM = heightsM[(len(heightsM)-1)/2]
		}
	}
}
