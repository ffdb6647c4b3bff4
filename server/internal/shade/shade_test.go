package shade_test

import (
	"context"
	"math"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/shade"
	"dapple.app/server/internal/solar"
)

const (
	north = 0
	east  = 90
	south = 180
)

var firstSample = shade.Samples{First: 0, Count: 1}

// newRectangle returns an anticlockwise ring.
func newRectangle(west, south, east, north float32) []geo.Point {
	return []geo.Point{{X: west, Y: south}, {X: east, Y: south}, {X: east, Y: north}, {X: west, Y: north}, {X: west, Y: south}}
}

// computeAtOrigin returns the profile of the point (0, 0) on the equator, where every bin is stored.
func computeAtOrigin(t *testing.T, populateScene func(*shade.Scene)) *shade.Profiles {
	t.Helper()
	return computeProfiles(t, []shade.Probe{{}}, 0, populateScene)
}

func computeProfiles(t *testing.T, probes []shade.Probe, latitudeDeg float64, populateScene func(*shade.Scene)) *shade.Profiles {
	t.Helper()
	profiles, err := shade.ComputeProfiles(t.Context(), probes, latitudeDeg, populateScene, func(int) {})
	require.NoError(t, err)
	return &profiles
}

// addSouthernBuilding adds a wall that is 20 m high and 20 m south of the origin, so it reaches 45°.
func addSouthernBuilding(scene *shade.Scene) { scene.AddBuilding(newRectangle(-50, -40, 50, -20), 20) }

func addOverheadTree(isEvergreen bool) func(*shade.Scene) {
	return func(scene *shade.Scene) { scene.AddTree(geo.Point{X: 1}, 10, 3.5, isEvergreen) }
}

func TestShadeForOneSunPosition(t *testing.T) {
	distantTree := func(scene *shade.Scene) { scene.AddTree(geo.Point{Y: -10}, 10, 3.5, false) }
	courtyard := func(scene *shade.Scene) {
		scene.AddBuilding(newRectangle(-30, -30, 30, 30), 10)
		scene.AddBuilding([]geo.Point{{X: -10, Y: -10}, {X: -10, Y: 10}, {X: 10, Y: 10}, {X: 10, Y: -10}, {X: -10, Y: -10}}, 10)
	}
	towerBehindBuilding := func(scene *shade.Scene) {
		scene.AddBuilding(newRectangle(-50, -40, 50, -20), 5)
		scene.AddBuilding(newRectangle(-50, -450, 50, -400), 200)
	}
	largeWood := func(scene *shade.Scene) { scene.AddWood(newRectangle(-9000, -9000, 9000, 9000), 20, false) }
	southernWood := func(scene *shade.Scene) { scene.AddWood(newRectangle(-500, -500, 500, -20), 20, false) }
	roof := func(scene *shade.Scene) { scene.AddRoof(newRectangle(-5, -5, 5, 5)) }

	for name, test := range map[string]struct {
		populateScene func(*shade.Scene)
		sun           shade.Sun
		expected      float32
	}{
		"open ground is sunlit":                         {func(*shade.Scene) {}, shade.NewSun(south, 0.5, true), 0},
		"everything is shaded after sunset":             {func(*shade.Scene) {}, shade.NewSun(south, -1, true), 1},
		"a shadow that reaches the sample shades it":    {addSouthernBuilding, shade.NewSun(south, 44, true), 1},
		"a shadow that falls short does not":            {addSouthernBuilding, shade.NewSun(south, 46, true), 0},
		"a building away from the sun does not shade":   {addSouthernBuilding, shade.NewSun(north, 10, true), 0},
		"a distant tower shades over a near building":   {towerBehindBuilding, shade.NewSun(south, 25, true), 1},
		"a courtyard is open to a high sun":             {courtyard, shade.NewSun(east, 50, true), 0},
		"a courtyard is shaded from a low sun":          {courtyard, shade.NewSun(east, 40, true), 1},
		"a roof shades under the zenith sun":            {roof, shade.NewSun(south, 90, true), 1},
		"a crown in leaf passes 3%":                     {addOverheadTree(false), shade.NewSun(south, 70, true), 0.97},
		"a bare crown passes 50%":                       {addOverheadTree(false), shade.NewSun(south, 70, false), 0.5},
		"an evergreen crown passes 3% in winter":        {addOverheadTree(true), shade.NewSun(south, 70, false), 0.97},
		"a low sun shines under a crown":                {addOverheadTree(false), shade.NewSun(south, 20, true), 0},
		"a crown shades a sample away from its trunk":   {distantTree, shade.NewSun(south, 40, true), 0.97},
		"a high sun clears a distant crown":             {distantTree, shade.NewSun(south, 60, true), 0},
		"the middle of a large wood is shaded":          {largeWood, shade.NewSun(south, 60, true), 0.97},
		"the edge of a wood shades the ground below it": {southernWood, shade.NewSun(south, 40, true), 0.97},
	} {
		t.Run(name, func(t *testing.T) {
			assert.InDelta(t, test.expected, computeAtOrigin(t, test.populateScene).MeasureSampleShade(0, test.sun), 1e-6)
		})
	}
}

func TestHorizonFollowsAWallBetweenBins(t *testing.T) {
	profiles := computeAtOrigin(t, addSouthernBuilding)

	for azimuthDeg := 125.0; azimuthDeg < 235; azimuthDeg += 1.3 {
		exactDeg := math.Atan(math.Cos((azimuthDeg-south)*geo.RadiansPerDegree)) / geo.RadiansPerDegree

		assert.EqualValues(t, 1, profiles.MeasureSampleShade(0, shade.NewSun(azimuthDeg, exactDeg-0.4, true)), "azimuth %v", azimuthDeg)
		assert.EqualValues(t, 0, profiles.MeasureSampleShade(0, shade.NewSun(azimuthDeg, exactDeg+0.4, true)), "azimuth %v", azimuthDeg)
	}
}

func TestShadeIsTheMeanOverSamples(t *testing.T) {
	profiles := computeProfiles(t, []shade.Probe{{}, {IsCovered: true}, {}, {}, {IsCovered: true}}, 0, func(*shade.Scene) {})

	assert.EqualValues(t, 0.5, profiles.MeasureShade(shade.Samples{First: 1, Count: 4}, shade.NewSun(south, 45, true)))
}

func TestOmittedBinsAreNeverInTheDirectionOfTheSun(t *testing.T) {
	// Walls of a different height every few degrees make each bin distinguishable.
	populateScene := func(scene *shade.Scene) {
		for i := range 40 {
			x, y := math.Sincos(float64(i) * 9 * geo.RadiansPerDegree)
			scene.AddBuilding(newRectangle(float32(40*x-2), float32(40*y-2), float32(40*x+2), float32(40*y+2)), float32(2+i*7%40))
		}
	}
	allBins := computeAtOrigin(t, populateScene)

	for _, latitudeDeg := range []float64{-55, -34, 20, 29, 45, 52.5, 60, 70} {
		profiles := computeProfiles(t, []shade.Probe{{}}, latitudeDeg, populateScene)
		for _, month := range []time.Month{time.June, time.December} {
			for minute := 0; minute < 24*60; minute += 5 {
				position := solar.ComputePosition(time.Date(2026, month, 21, 0, minute, 0, 0, time.UTC), latitudeDeg, 0)
				sun := shade.NewSun(position.AzimuthDeg, position.ElevationDeg, true)

				require.Equal(t, allBins.MeasureSampleShade(0, sun), profiles.MeasureSampleShade(0, sun), "latitude %v, %v", latitudeDeg, position)
			}
		}
	}
}

func TestBuildingSheltersFromWindBehindIt(t *testing.T) {
	assert.EqualValues(t, 1, computeAtOrigin(t, addSouthernBuilding).MeasureShelter(firstSample, shade.NewWind(south)))
}

func TestBuildingDownwindGivesNoShelter(t *testing.T) {
	assert.EqualValues(t, 0, computeAtOrigin(t, addSouthernBuilding).MeasureShelter(firstSample, shade.NewWind(north)))
}

func TestShelterWorksWhereTheSunNeverStands(t *testing.T) {
	profiles := computeProfiles(t, []shade.Probe{{}}, 52, func(scene *shade.Scene) { scene.AddBuilding(newRectangle(-50, 20, 50, 40), 20) })

	assert.EqualValues(t, 1, profiles.MeasureShelter(firstSample, shade.NewWind(-15)))
}

func TestWindPassesUnderAnOverheadCrown(t *testing.T) {
	assert.EqualValues(t, 0, computeAtOrigin(t, addOverheadTree(false)).MeasureShelter(firstSample, shade.NewWind(south)))
}

func TestComputeProfilesStopsWhenCancelled(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := shade.ComputeProfiles(ctx, []shade.Probe{{}}, 0, addSouthernBuilding, func(int) {})

	require.ErrorIs(t, err, context.Canceled)
}

func TestLeafSeason(t *testing.T) {
	for name, test := range map[string]struct {
		latitudeDeg float64
		dayOfYear   int
		expected    bool
	}{
		"bare on day 96":                {52, 96, false},
		"in leaf on day 97":             {52, 97, true},
		"in leaf on day 300":            {52, 300, true},
		"bare on day 301":               {52, 301, false},
		"in leaf in a southern January": {-34, 15, true},
		"bare in a southern July":       {-34, 196, false},
		"in leaf in a tropical January": {13, 15, true},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, test.expected, shade.IsInLeaf(test.latitudeDeg, time.Date(2026, time.January, test.dayOfYear, 12, 0, 0, 0, time.UTC)))
		})
	}
}
