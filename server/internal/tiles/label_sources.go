package tiles

import (
	"cmp"
	"maps"
	"math"
	"slices"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/region"
)

// labelSources holds the named features of a region. Each list is ordered by importance.
type labelSources struct {
	places []region.Label
	areas  []namedArea
	lines  []namedLine
}

type namedArea struct {
	name   string
	style  *textStyle
	center geo.Point
	areaM2 float64
}

type namedLine struct {
	name    string
	kind    region.LineKind
	points  []geo.Point
	lengthM float64
}

var areaTextStyles = map[region.AreaKind]*textStyle{
	region.AreaPark:     &parkTextStyle,
	region.AreaCemetery: &parkTextStyle,
	region.AreaWood:     &parkTextStyle,
	region.AreaWater:    &waterTextStyle,
	region.AreaPlaza:    &streetTextStyle,
}

func collectLabelSources(r *region.Region) labelSources {
	places := slices.SortedStableFunc(slices.Values(r.Labels), func(a, b region.Label) int { return cmp.Compare(a.Kind, b.Kind) })
	return labelSources{places: places, areas: collectNamedAreas(r), lines: collectNamedLines(r)}
}

func collectNamedAreas(r *region.Region) (areas []namedArea) {
	for _, area := range r.Areas {
		style := areaTextStyles[area.Kind]
		if style == nil || area.Name == region.NoName {
			continue
		}
		outline := r.GetFeaturePoints(slices.MaxFunc(r.GetRings(area.Rings), func(a, b region.Span) int {
			return cmp.Compare(geo.MeasureSignedArea(r.GetFeaturePoints(a)), geo.MeasureSignedArea(r.GetFeaturePoints(b)))
		}))
		var ponds [][]geo.Point
		if area.Kind != region.AreaWater {
			ponds = listPonds(r, outline)
		}
		if center, isFound := findLabelPoint(outline, ponds); isFound {
			areas = append(areas, namedArea{r.GetName(area.Name), style, center, geo.MeasureSignedArea(outline)})
		}
	}
	slices.SortStableFunc(areas, func(a, b namedArea) int { return cmp.Compare(b.areaM2, a.areaM2) })
	return areas
}

// listPonds returns the outlines of the water inside a park, which the name of the park should not cover.
func listPonds(r *region.Region, outline []geo.Point) (ponds [][]geo.Point) {
	bounds := geo.ComputeBounds(outline)
	for index := range r.AreaIndex.Search(bounds) {
		isInside := bounds.Union(r.AreaIndex.Bounds(index)) == bounds
		if area := &r.Areas[index]; area.Kind == region.AreaWater && isInside {
			ponds = append(ponds, r.GetFeaturePoints(r.GetRings(area.Rings)[0]))
		}
	}
	return ponds
}

// findLabelPoint returns the point of a coarse grid that is deepest inside ring and outside holes.
func findLabelPoint(ring []geo.Point, holes [][]geo.Point) (best geo.Point, isFound bool) {
	const gridSize = 7
	bounds, bestDepthM := geo.ComputeBounds(ring), math.Inf(-1)
	width, height := bounds.Min.VectorTo(bounds.Max)
	for cell := range gridSize * gridSize {
		column, row := float64(cell%gridSize)+0.5, float64(cell/gridSize)+0.5
		point := geo.NewPoint(float64(bounds.Min.X)+width*column/gridSize, float64(bounds.Min.Y)+height*row/gridSize)
		if !geo.IsInsideRing(ring, point) || slices.ContainsFunc(holes, func(hole []geo.Point) bool { return geo.IsInsideRing(hole, point) }) {
			continue
		}
		_, depthM := geo.LocateNearest(ring, point)
		for _, hole := range holes {
			_, holeDistanceM := geo.LocateNearest(hole, point)
			depthM = min(depthM, holeDistanceM)
		}
		if depthM > bestDepthM {
			best, bestDepthM, isFound = point, depthM, true
		}
	}
	return best, isFound
}

// collectNamedLines joins the many short ways of each street, since a name rarely fits on one of them.
func collectNamedLines(r *region.Region) (named []namedLine) {
	type street struct {
		name region.NameID
		kind region.LineKind
	}
	linesByStreet := map[street][]*region.Line{}
	for index, line := range r.Lines {
		if line.Name != region.NoName && !line.IsTunnel && lineStyles[line.Kind].minLabelZoom > 0 {
			key := street{line.Name, line.Kind}
			linesByStreet[key] = append(linesByStreet[key], &r.Lines[index])
		}
	}
	compareStreets := func(a, b street) int { return cmp.Or(cmp.Compare(a.name, b.name), cmp.Compare(a.kind, b.kind)) }
	for _, key := range slices.SortedFunc(maps.Keys(linesByStreet), compareStreets) {
		for _, chain := range joinLines(r, linesByStreet[key], false) {
			named = append(named, namedLine{r.GetName(key.name), key.kind, chain, geo.MeasureLength(chain)})
		}
	}
	slices.SortStableFunc(named, func(a, b namedLine) int {
		return cmp.Or(cmp.Compare(lineStyles[a.kind].minLabelZoom, lineStyles[b.kind].minLabelZoom), cmp.Compare(b.lengthM, a.lengthM))
	})
	return named
}
