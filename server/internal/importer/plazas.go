package importer

import (
	"cmp"
	"math"
	"slices"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/osm"
	"dapple.app/server/internal/region"
)

const (
	// A chord is added only where the existing connections are this much longer, which keeps plazas sparse.
	maxPlazaDetourRatio = 1.15
	// Connecting entrances takes cubic time, so a plaza with more of them keeps only its outline.
	maxEntranceCount = 150
	// Steps are mapped as a line but can be wide, so a chord keeps this far from any inside the plaza.
	stepsClearanceM = 10
	// A chord's own ends touch the outline, so this much at each end is left out of crossing tests.
	chordEndMarginM = 0.2

	lineCellSizeM = 128
)

// plaza is a walkable area. It becomes its outline plus straight chords between its entrances.
type plaza struct {
	template region.Edge
	rings    []osm.Path
}

type entrance struct {
	node      osm.NodeIndex
	point     geo.Point
	ringIndex int
	// offsetM is the distance along the ring, whose length is ringLengthM.
	offsetM, ringLengthM float64
}

// isPlaza accepts closed ways tagged area=yes and multipolygons, which have no lines of their own.
func isPlaza(feature *osm.Feature) bool {
	return len(feature.Rings) > 0 && (feature.Tags.Is("area", "yes") || len(feature.Lines) == 0) &&
		feature.Tags.Is("highway", "pedestrian", "footway", "path", "living_street")
}

func newPlaza(template region.Edge, rings []osm.Path) plaza {
	template.Kind, template.Sidewalk = region.WayPlaza, region.SidewalkUnknown
	template.Flags &^= region.FlagHasTwoSides
	return plaza{template: template, rings: rings}
}

// addObstacle records the lines that a chord must not cross, other than buildings and steps.
func (c *collector) addObstacle(feature *osm.Feature) {
	tags := feature.Tags
	if tags.IsSet("barrier") && !tags.Is("barrier", "bollard", "kerb") || tags.Is("natural", "water", "cliff") ||
		tags.Is("amenity", "fountain") || tags.Is("area:highway", "steps") {
		for _, line := range feature.Lines {
			c.obstacles = append(c.obstacles, line.Points)
		}
	}
}

// listPlazaWays returns the outlines and chords of all plazas.
func listPlazaWays(c *collector, isJunction func(osm.NodeIndex) bool) []*way {
	obstacles := slices.Clone(c.obstacles)
	for _, building := range c.tables.Buildings {
		if !building.IsRoofOnly {
			obstacles = append(obstacles, c.tables.GetFeaturePoints(c.tables.Rings[building.Rings.Start]))
		}
	}
	var steps []osm.Path
	for _, w := range c.ways {
		if w.template.Has(region.FlagSteps) && !w.template.Has(region.FlagTunnel) {
			steps = append(steps, w.path)
		}
	}
	obstacleIndex := indexLines(len(obstacles), func(i int) []geo.Point { return obstacles[i] })
	stepsIndex := indexLines(len(steps), func(i int) []geo.Point { return steps[i].Points })

	var ways []*way
	for _, p := range c.plazas {
		bounds := p.computeBounds()
		var walls [][]geo.Point
		for _, ring := range p.rings {
			walls = append(walls, ring.Points)
		}
		for i := range obstacleIndex.Search(bounds) {
			walls = append(walls, obstacles[i])
		}
		var ownSteps []osm.Path
		for i := range stepsIndex.Search(bounds) {
			if p.holdsSteps(steps[i]) {
				walls, ownSteps = append(walls, steps[i].Points), append(ownSteps, steps[i])
			}
		}
		ways = append(ways, p.listOutlines(ownSteps, isJunction)...)
		ways = append(ways, p.planChords(p.listEntrances(isJunction), func(start, end geo.Point) bool {
			return p.contains(start.Interpolate(end, 0.5)) && !crossesAny(start, end, walls) && !passesNearAny(start, end, ownSteps)
		})...)
	}
	return ways
}

func indexLines(lineCount int, getPoints func(int) []geo.Point) *geo.Grid {
	return geo.NewGrid(lineCount, lineCellSizeM, func(i int) geo.Rect { return geo.ComputeBounds(getPoints(i)) })
}

func (p plaza) computeBounds() geo.Rect {
	bounds := geo.ComputeBounds(p.rings[0].Points)
	for _, ring := range p.rings[1:] {
		bounds = bounds.Union(geo.ComputeBounds(ring.Points))
	}
	return bounds
}

func (p plaza) contains(point geo.Point) bool {
	isInside := false
	for _, ring := range p.rings {
		isInside = isInside != geo.IsInsideRing(ring.Points, point)
	}
	return isInside
}

func (p plaza) listEntrances(isJunction func(osm.NodeIndex) bool) []entrance {
	var entrances []entrance
	for ringIndex, ring := range p.rings {
		offsetM, ringLengthM := 0.0, geo.MeasureLength(ring.Points)
		for i := 1; i < len(ring.Nodes); i++ {
			offsetM += ring.Points[i-1].DistanceM(ring.Points[i])
			if isJunction(ring.Nodes[i]) {
				entrances = append(entrances, entrance{ring.Nodes[i], ring.Points[i], ringIndex, offsetM, ringLengthM})
			}
		}
	}
	return entrances
}

// planChords builds a greedy spanner: it tries pairs of entrances from the nearest to the furthest.
func (p plaza) planChords(entrances []entrance, isClear func(start, end geo.Point) bool) []*way {
	if len(entrances) > maxEntranceCount {
		return nil
	}
	type pair struct {
		first, second int
		distanceM     float64
	}
	var pairs []pair
	routeM := make([][]float64, len(entrances))
	for i, first := range entrances {
		routeM[i] = make([]float64, len(entrances))
		for j, second := range entrances {
			routeM[i][j] = first.measureAlongOutline(second)
			if distanceM := first.point.DistanceM(second.point); i < j && distanceM > 2*chordEndMarginM {
				pairs = append(pairs, pair{i, j, distanceM})
			}
		}
	}
	slices.SortStableFunc(pairs, func(a, b pair) int { return cmp.Compare(a.distanceM, b.distanceM) })

	var chords []*way
	for _, candidate := range pairs {
		a, b := candidate.first, candidate.second
		if routeM[a][b] <= maxPlazaDetourRatio*candidate.distanceM || !isClear(entrances[a].point, entrances[b].point) {
			continue
		}
		chords = append(chords, &way{template: p.template, path: osm.Path{
			Nodes:  []osm.NodeIndex{entrances[a].node, entrances[b].node},
			Points: []geo.Point{entrances[a].point, entrances[b].point},
		}})
		for i := range routeM {
			for j := range routeM {
				routeM[i][j] = min(routeM[i][j], candidate.distanceM+min(routeM[i][a]+routeM[b][j], routeM[i][b]+routeM[a][j]))
			}
		}
	}
	return chords
}

func (e entrance) measureAlongOutline(other entrance) float64 {
	if e.ringIndex != other.ringIndex {
		return math.Inf(1)
	}
	distanceM := math.Abs(e.offsetM - other.offsetM)
	return min(distanceM, e.ringLengthM-distanceM)
}

func crossesAny(start, end geo.Point, lines [][]geo.Point) bool {
	margin := chordEndMarginM / start.DistanceM(end)
	start, end = start.Interpolate(end, margin), start.Interpolate(end, 1-margin)
	return slices.ContainsFunc(lines, func(line []geo.Point) bool {
		_, isCrossed := geo.FindFirstCrossing(start, end, line)
		return isCrossed
	})
}

func passesNearAny(start, end geo.Point, steps []osm.Path) bool {
	return slices.ContainsFunc(steps, func(flight osm.Path) bool {
		_, distanceM := geo.LocateNearest([]geo.Point{start, end}, geo.LocateMidpoint(flight.Points).Point)
		return distanceM < stepsClearanceM
	})
}
