package tiles

import (
	_ "embed"
	"encoding/json"
	"fmt"
	"math"
	"strings"
	"sync"

	"dapple.app/server/internal/geo"
)

// maxWorldZoom is the last zoom at which the 1:110m outlines look like a coast.
const maxWorldZoom = 5

//go:embed data/land.jsonl
var landData string

// getLandRings returns the outlines of the continents in the unit square of Web Mercator.
var getLandRings = sync.OnceValue(func() (rings [][]vector) {
	for line := range strings.Lines(landData) {
		var coordinates [][2]float64
		if err := json.Unmarshal([]byte(line), &coordinates); err != nil {
			panic(fmt.Errorf("parse embedded land outlines: %w", err))
		}
		ring := make([]vector, len(coordinates))
		for index, coordinate := range coordinates {
			ring[index] = projectToWorld(geo.LatLng{Lng: coordinate[0], Lat: coordinate[1]})
		}
		rings = append(rings, ring)
	}
	return rings
})

// drawWorld paints the oceans and continents, so that a map zoomed out beyond the regions is not blank.
func (c *canvas) drawWorld(tile Coordinate) {
	c.addRing([]vector{{0, 0}, {Size, 0}, {Size, Size}, {0, Size}})
	c.fillShapes(paintWater)
	corner := vector{float64(tile.X), float64(tile.Y)}
	for _, ring := range getLandRings() {
		c.points = c.points[:0]
		for _, point := range ring {
			c.points = append(c.points, point.scale(math.Exp2(float64(tile.Z))).subtract(corner).scale(Size))
		}
		c.addRing(c.points)
	}
	c.fillShapes(paintLand)
}
