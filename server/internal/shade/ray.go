package shade

import (
	"math"

	"dapple.app/server/internal/geo"
)

const (
	// BuildingRangeM is the shadow length of a 100 m tower when the sun is at 9.5°.
	BuildingRangeM = 600
	// CrownRangeM is the shadow length of a 20 m tree when the sun is at 9.5°.
	CrownRangeM = 120
	// Obstacles under 2° are ignored: the sun is weak there, and testing their walls would take much of the time.
	minSlope = 0.035
)

// foliage is what a ray meets at one whole degree of elevation.
type foliage uint8

const (
	foliageNone foliage = iota
	foliageDeciduous
	foliageEvergreen
)

func getFoliage(isEvergreen bool) foliage {
	if isEvergreen {
		return foliageEvergreen
	}
	return foliageDeciduous
}

// ray collects the obstacles in one compass direction from one point.
type ray struct {
	x, y, dx, dy float32
	// buildingSlope is the greatest ratio of building height to distance so far.
	buildingSlope float32
	// foliageByDegree[d] is the foliage at an elevation of d + 0.5°.
	foliageByDegree [zenithDeg]foliage
	hasFoliage      bool
}

// cast visits the cells of scene along r, nearest first.
func (r *ray) cast(scene *Scene) {
	column, columnStep, nextColumnM, columnIntervalM := startTraversal(r.x, r.dx)
	row, rowStep, nextRowM, rowIntervalM := startTraversal(r.y, r.dy)
	for distanceM := float32(0); distanceM < BuildingRangeM; {
		// Whatever is lower than this at the current distance is hidden behind a building, or too low to matter.
		hiddenHeightM := max(r.buildingSlope, minSlope) * distanceM
		if distanceM >= CrownRangeM && hiddenHeightM >= scene.maxWallHeightM {
			return
		}
		cell := row*scene.columnCount + column
		if scene.cellHeightsM[cell] > hiddenHeightM {
			r.intersectWalls(scene.cells[cell].walls)
		}
		if distanceM < CrownRangeM {
			r.intersectCrowns(scene.cells[cell].crowns)
		}
		if nextColumnM < nextRowM {
			column, distanceM, nextColumnM = column+columnStep, nextColumnM, nextColumnM+columnIntervalM
		} else {
			row, distanceM, nextRowM = row+rowStep, nextRowM, nextRowM+rowIntervalM
		}
	}
}

// startTraversal returns, for one axis, the starting cell, the step to the next cell,
// the distance to the first cell border and the distance between borders.
func startTraversal(originM, direction float32) (cell, step int, nextBorderM, intervalM float32) {
	cell = int(originM / sceneCellSizeM)
	withinCellM := originM - float32(cell)*sceneCellSizeM
	switch {
	case direction > 0:
		return cell, 1, (sceneCellSizeM - withinCellM) / direction, sceneCellSizeM / direction
	case direction < 0:
		return cell, -1, withinCellM / -direction, sceneCellSizeM / -direction
	default:
		return cell, 0, math.MaxFloat32, 0
	}
}

func (r *ray) intersectWalls(walls []wall) {
	for i := range walls {
		side := &walls[i]
		// A ray from outside enters a polygon only through a wall that starts on its left and ends on its right.
		startX, startY, endX, endY := side.x-r.x, side.y-r.y, side.endX-r.x, side.endY-r.y
		startAcross, endAcross := startX*r.dy-startY*r.dx, endX*r.dy-endY*r.dx
		if startAcross*endAcross > 0 || endAcross <= 0 {
			continue
		}
		switch distanceM := (endX*startY - startX*endY) / (endAcross - startAcross); {
		case distanceM <= 0:
			// The wall is behind the ray.
		case side.material == materialBuilding:
			r.buildingSlope = max(r.buildingSlope, side.heightM/distanceM)
		case distanceM < CrownRangeM:
			r.markFoliage(0, computeAngleDeg(side.heightM, distanceM), getFoliage(side.material == materialEvergreenWood))
		}
	}
}

func (r *ray) intersectCrowns(crowns []crown) {
	for i := range crowns {
		tree := &crowns[i]
		offsetX, offsetY := tree.x-r.x, tree.y-r.y
		across := offsetX*r.dy - offsetY*r.dx
		squaredHalfChord := tree.radiusM*tree.radiusM - across*across
		if squaredHalfChord <= 0 {
			continue
		}
		centerM, halfChordM := offsetX*r.dx+offsetY*r.dy, float32(math.Sqrt(float64(squaredHalfChord)))
		entryM, exitM := max(centerM-halfChordM, 0), centerM+halfChordM
		if exitM > 0 && tree.heightM > r.buildingSlope*entryM {
			r.markFoliage(computeAngleDeg(CrownBottomRatio*tree.heightM, exitM), computeAngleDeg(tree.heightM, entryM), getFoliage(tree.isEvergreen))
		}
	}
}

func (r *ray) markFoliage(bottomDeg, topDeg float64, kind foliage) {
	r.hasFoliage = true
	for degree := int(bottomDeg + 0.5); degree < int(topDeg+0.5); degree++ {
		r.foliageByDegree[degree] = max(r.foliageByDegree[degree], kind)
	}
}

// toHorizon reduces the foliage to the one band that misclassifies the fewest degrees above the buildings.
func (r *ray) toHorizon() Horizon {
	buildingDeg := computeAngleDeg(r.buildingSlope, 1)
	horizon := Horizon{Building: uint8(buildingDeg*unitsPerDegree + 0.5)}
	if !r.hasFoliage {
		return horizon
	}
	// Kadane's maximum subarray, where foliage scores 1 and open sky -1.
	firstVisibleDeg := int(buildingDeg)
	var bottomDeg, topDeg, bestScore, score int
	for degree, startDeg := firstVisibleDeg, firstVisibleDeg; degree < zenithDeg; degree++ {
		if r.foliageByDegree[degree] == foliageNone {
			if score--; score < 0 {
				score, startDeg = 0, degree+1
			}
		} else if score++; score > bestScore {
			bottomDeg, topDeg, bestScore = startDeg, degree+1, score
		}
	}
	evergreenDegreeCount := 0
	for _, kind := range r.foliageByDegree[bottomDeg:topDeg] {
		if kind == foliageEvergreen {
			evergreenDegreeCount++
		}
	}
	isEvergreen := 2*evergreenDegreeCount > topDeg-bottomDeg
	// The interpolated building angle can be lower than this bin's, so the band keeps its hidden part.
	for bottomDeg > 0 && r.foliageByDegree[bottomDeg-1] != foliageNone {
		bottomDeg--
	}
	horizon.CrownBottom, horizon.CrownTop = uint8(bottomDeg), uint8(topDeg)
	if isEvergreen {
		horizon.CrownBottom |= evergreenBit
	}
	return horizon
}

func computeAngleDeg(heightM, distanceM float32) float64 {
	return math.Atan2(float64(heightM), float64(distanceM)) / geo.RadiansPerDegree
}
