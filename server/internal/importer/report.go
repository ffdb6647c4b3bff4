package importer

import (
	"fmt"
	"strings"

	"dapple.app/server/internal/region"
)

// Report says how much of each data layer an import found. Percentages of the network are by length.
type Report struct {
	NetworkKm            float64
	EdgeCount            int
	StepsKm              float64
	SurfaceTaggedPct     float64
	GradeKnownPct        float64
	ElevationResolutionM float64

	BuildingCount      int
	HeightEstimatedPct float64
	TreeCount          int
	WoodCount          int
	ShadeSampleCount   int

	RestStopCount, DrinkingWaterCount, ToiletCount int
	AddressCount, OtherPlaceCount                  int

	// MissingNodeCount is the number of references to absent nodes, and DistantNodeCount the number of nodes left out.
	MissingNodeCount, DistantNodeCount int
}

func newReport(result *Result, missingNodeCount, distantNodeCount int) Report {
	r, places := result.Region, result.Places
	measureKm := func(flags region.EdgeFlags) (matchingKm, totalKm float64) {
		for i := range r.Edges {
			lengthKm := float64(r.Edges[i].LengthM) / 1000
			totalKm += lengthKm
			if r.Edges[i].Has(flags) {
				matchingKm += lengthKm
			}
		}
		return matchingKm, totalKm
	}
	countAmenities := func(kind region.AmenityKind) int {
		return countMatches(r.Amenities, func(amenity region.Amenity) bool { return amenity.Kind == kind })
	}
	stepsKm, networkKm := measureKm(region.FlagSteps)
	estimatedSurfaceKm, _ := measureKm(region.FlagSurfaceEstimated)
	gradeKm, _ := measureKm(region.FlagHasGrade)
	estimatedHeightCount := countMatches(r.Buildings, func(building region.Building) bool { return building.IsHeightEstimated })
	addressCount := countMatches(places, func(place region.Place) bool { return place.Kind == region.PlaceAddress })
	return Report{
		NetworkKm:            networkKm,
		EdgeCount:            len(r.Edges),
		StepsKm:              stepsKm,
		SurfaceTaggedPct:     100 * (1 - estimatedSurfaceKm/networkKm),
		GradeKnownPct:        100 * (gradeKm / networkKm),
		ElevationResolutionM: r.ElevationResolutionM,
		BuildingCount:        len(r.Buildings),
		HeightEstimatedPct:   100 * float64(estimatedHeightCount) / float64(max(len(r.Buildings), 1)),
		TreeCount:            len(r.Trees),
		WoodCount:            countMatches(r.Areas, func(area region.Area) bool { return area.Kind == region.AreaWood }),
		ShadeSampleCount:     len(result.Probes),
		RestStopCount:        countMatches(r.Amenities, func(amenity region.Amenity) bool { return amenity.Kind.IsRestStop() }),
		DrinkingWaterCount:   countAmenities(region.AmenityDrinkingWater),
		ToiletCount:          countAmenities(region.AmenityToilets),
		AddressCount:         addressCount,
		OtherPlaceCount:      len(places) - addressCount,
		MissingNodeCount:     missingNodeCount,
		DistantNodeCount:     distantNodeCount,
	}
}

func countMatches[Row any](rows []Row, isMatch func(Row) bool) int {
	count := 0
	for _, row := range rows {
		if isMatch(row) {
			count++
		}
	}
	return count
}

// String formats the report for a terminal, with a warning for each gap that changes what users see.
func (r Report) String() string {
	lines := []string{
		fmt.Sprintf("Network     %.1f km in %d edges, of which %.1f km are steps", r.NetworkKm, r.EdgeCount, r.StepsKm),
		fmt.Sprintf("Surfaces    tagged on %.0f%% of the network", r.SurfaceTaggedPct),
		fmt.Sprintf("Grades      known on %.1f%% of the network%s", r.GradeKnownPct, r.describeRaster()),
		fmt.Sprintf("Buildings   %d, with an estimated height for %.0f%%", r.BuildingCount, r.HeightEstimatedPct),
		fmt.Sprintf("Canopy      %d trees, %d woods", r.TreeCount, r.WoodCount),
		fmt.Sprintf("Shade       %d samples", r.ShadeSampleCount),
		fmt.Sprintf("Amenities   %d rest stops, %d water points, %d toilets", r.RestStopCount, r.DrinkingWaterCount, r.ToiletCount),
		fmt.Sprintf("Places      %d addresses, %d streets and other places", r.AddressCount, r.OtherPlaceCount),
	}
	warnIf := func(condition bool, format string, arguments ...any) {
		if condition {
			lines = append(lines, "Warning: "+fmt.Sprintf(format, arguments...))
		}
	}
	// Bridges at the edge of an extract leave a little unknown even when the raster covers everything.
	const completeCoveragePct = 98
	warnIf(r.ElevationResolutionM == 0, "no elevation data; slopes are unknown and pass every grade cap. Add --elevation.")
	warnIf(r.ElevationResolutionM > 0 && r.GradeKnownPct < completeCoveragePct,
		"the elevation data misses %.0f%% of the network; slopes there are unknown.", 100-r.GradeKnownPct)
	warnIf(r.BuildingCount == 0, "no buildings; shade comes only from trees and covered ways.")
	warnIf(r.RestStopCount == 0, "no benches, shelters or picnic tables; routes cannot favour rest stops.")
	warnIf(r.MissingNodeCount > 0, "ways are cut where they refer to missing nodes (%d in all).", r.MissingNodeCount)
	warnIf(r.DistantNodeCount > 0, "nodes far from the centre of the extract were left out (%d in all).", r.DistantNodeCount)
	return strings.Join(lines, "\n")
}

func (r Report) describeRaster() string {
	if r.ElevationResolutionM == 0 {
		return ""
	}
	return fmt.Sprintf(", from %.0f m cells", r.ElevationResolutionM)
}
