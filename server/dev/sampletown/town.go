// Package sampletown generates Alderford, the invented town that the dev server imports when its database has no region.
//
// The town is laid out as a plan of straight streets, which a smooth warp then bends. The output is OpenStreetMap
// elements and an elevation source, the same input that the importer gets for a real city.
package sampletown

import (
	"math/rand/v2"

	"dapple.app/server/internal/elevation"
	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/osm"
)

// Name is the region name of the town.
const Name = "Alderford"

// Center is on Market Square.
var Center = geo.LatLng{Lat: 50.9, Lng: -1.0}

// Elevation is the terrain of the town, reported as a 5 m raster.
var Elevation elevation.Source = elevation.SourceFunc(func(position geo.LatLng) (elevation.Sample, bool) {
	return elevation.Sample{ElevationM: getElevationM(convertToPlan(position)), ResolutionM: 5}, true
})

type town struct {
	random    *rand.Rand
	streets   []*way
	paths     []*way
	buildings []building
	extract   osm.Extract
}

// Generate returns the elements of the town, identical on every call.
func Generate() *osm.Extract {
	t := &town{random: rand.New(rand.NewPCG(7, 15))}
	t.addPrincipalStreets()
	var blocks []polygon
	for _, district := range listDistricts() {
		blocks = append(blocks, t.subdivideArea(district)...)
	}
	t.addRiver()
	t.addLindenPark()
	t.addBeaconHill()
	for _, block := range blocks {
		t.fillBlock(block)
	}
	t.addStreetTreesAndBenches()
	t.addCountryside()
	t.assignAddresses()
	t.addBusinesses()
	t.addLocalities()
	for _, current := range t.buildings {
		t.addArea(current.outline, current.tags)
	}
	t.addNetwork()
	return &t.extract
}

func (t *town) sampleUniform(minValue, maxValue float64) float64 {
	return minValue + t.random.Float64()*(maxValue-minValue)
}
