package shade

import "dapple.app/server/internal/geo"

const (
	// sceneCellSizeM keeps a handful of walls in a cell of a dense city.
	sceneCellSizeM = 20
	// CrownBottomRatio is the height of the lowest branches as a share of the tree's height.
	CrownBottomRatio = 0.25
)

// material is what a polygon is made of.
type material uint8

const (
	materialBuilding material = iota
	materialRoof
	materialDeciduousWood
	materialEvergreenWood
	materialCount
)

// wall is one side of a polygon, relative to the scene's corner.
type wall struct {
	x, y, endX, endY float32
	heightM          float32
	material         material
}

// crown is a vertical cylinder of foliage, relative to the scene's corner.
type crown struct {
	x, y, radiusM, heightM float32
	isEvergreen            bool
}

type sceneCell struct {
	walls  []wall
	crowns []crown
}

// Scene holds the obstacles around a group of probes, on flat ground. Outer rings must run
// anticlockwise and holes clockwise, and all rings of a polygon must be added.
type Scene struct {
	bounds                geo.Rect
	columnCount, rowCount int
	cells                 []sceneCell
	// cellHeightsM holds the highest wall of each cell, so that a ray can skip the cell without loading it.
	cellHeightsM []float32
	// rowWalls lists the walls that cross each row of cells, for point-in-polygon tests.
	rowWalls       [][]wall
	maxWallHeightM float32
}

func newScene(bounds geo.Rect) *Scene {
	columnCount := int((bounds.Max.X-bounds.Min.X)/sceneCellSizeM) + 1
	rowCount := int((bounds.Max.Y-bounds.Min.Y)/sceneCellSizeM) + 1
	return &Scene{
		bounds:       bounds,
		columnCount:  columnCount,
		rowCount:     rowCount,
		cells:        make([]sceneCell, columnCount*rowCount),
		cellHeightsM: make([]float32, columnCount*rowCount),
		rowWalls:     make([][]wall, rowCount),
	}
}

// Bounds returns the area whose obstacles have to be added.
func (s *Scene) Bounds() geo.Rect { return s.bounds }

// AddBuilding adds one ring of a building with a flat roof at heightM.
func (s *Scene) AddBuilding(ring []geo.Point, heightM float32) {
	s.addRing(ring, heightM, materialBuilding)
}

// AddRoof adds one ring of a roof without walls, which shades only what is beneath it.
func (s *Scene) AddRoof(ring []geo.Point) { s.addRing(ring, 0, materialRoof) }

// AddWood adds one ring of a wood, as foliage from the ground to heightM.
func (s *Scene) AddWood(ring []geo.Point, heightM float32, isEvergreen bool) {
	if isEvergreen {
		s.addRing(ring, heightM, materialEvergreenWood)
	} else {
		s.addRing(ring, heightM, materialDeciduousWood)
	}
}

// AddTree adds a crown that reaches from CrownBottomRatio × heightM to heightM.
func (s *Scene) AddTree(position geo.Point, heightM, crownRadiusM float32, isEvergreen bool) {
	x, y := s.toLocal(position)
	tree := crown{x: x, y: y, radiusM: crownRadiusM, heightM: heightM, isEvergreen: isEvergreen}
	firstRow, lastRow := getCellRange(y-crownRadiusM, y+crownRadiusM, s.rowCount)
	firstColumn, lastColumn := getCellRange(x-crownRadiusM, x+crownRadiusM, s.columnCount)
	for row := firstRow; row <= lastRow; row++ {
		for column := firstColumn; column <= lastColumn; column++ {
			cell := &s.cells[row*s.columnCount+column]
			cell.crowns = append(cell.crowns, tree)
		}
	}
}

func (s *Scene) toLocal(point geo.Point) (x, y float32) {
	return point.X - s.bounds.Min.X, point.Y - s.bounds.Min.Y
}

func (s *Scene) addRing(ring []geo.Point, heightM float32, material material) {
	s.maxWallHeightM = max(s.maxWallHeightM, heightM)
	for i := 1; i < len(ring); i++ {
		x, y := s.toLocal(ring[i-1])
		endX, endY := s.toLocal(ring[i])
		side := wall{x: x, y: y, endX: endX, endY: endY, heightM: heightM, material: material}
		firstRow, lastRow := getCellRange(min(y, endY), max(y, endY), s.rowCount)
		firstColumn, lastColumn := getCellRange(min(x, endX), max(x, endX), s.columnCount)
		for row := firstRow; row <= lastRow; row++ {
			s.rowWalls[row] = append(s.rowWalls[row], side)
			for column := firstColumn; column <= lastColumn && heightM > 0; column++ {
				cell := row*s.columnCount + column
				s.cells[cell].walls = append(s.cells[cell].walls, side)
				s.cellHeightsM[cell] = max(s.cellHeightsM[cell], heightM)
			}
		}
	}
}

// getCellRange returns the cells that the interval from lowM to highM touches. last is below first when there are none.
func getCellRange(lowM, highM float32, cellCount int) (first, last int) {
	if highM < 0 {
		return 0, -1
	}
	return max(int(lowM/sceneCellSizeM), 0), min(int(highM/sceneCellSizeM), cellCount-1)
}

// findEnclosingMaterials reports which materials have a polygon around the point, by winding number.
func (s *Scene) findEnclosingMaterials(x, y float32) (isInside [materialCount]bool) {
	var windings [materialCount]int
	for _, side := range s.rowWalls[int(y/sceneCellSizeM)] {
		if (side.y > y) == (side.endY > y) || x >= side.x+(side.endX-side.x)*(y-side.y)/(side.endY-side.y) {
			continue
		}
		if side.endY > side.y {
			windings[side.material]++
		} else {
			windings[side.material]--
		}
	}
	for material, winding := range windings {
		isInside[material] = winding > 0
	}
	return isInside
}
