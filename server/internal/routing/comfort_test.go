package routing_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"dapple.app/server/internal/osm"
	"dapple.app/server/internal/region"
	"dapple.app/server/internal/regiontest"
	"dapple.app/server/internal/routing"
	"dapple.app/server/internal/weather"
)

// newShadedDetour has a sunlit direct way and a detour 20% longer that is shaded at noon.
func newShadedDetour() *regiontest.Builder {
	b := newFork(newFootway("Direct"), newFootway("Detour"), 100)
	addWall(b, 5, 995, 95)
	return b
}

func TestSummerRouteDetoursThroughBuildingShade(t *testing.T) {
	assert.Equal(t, "Detour", getForkChoice(t, newShadedDetour(), newOuting(region.Walker)))
}

func TestSummerRouteDetoursThroughCanopy(t *testing.T) {
	b := newFork(newFootway("Direct"), newFootway("Detour"), 100)
	b.AddRectangle(osm.Tags{"natural": "wood"}, xy{-30, 60}, xy{1030, 140})

	assert.Equal(t, "Detour", getForkChoice(t, b, newOuting(region.Walker)))
}

func TestWinterRouteDetoursThroughSun(t *testing.T) {
	b := newFork(newFootway("Direct"), newFootway("Detour"), 130)
	addWall(b, -100, 1100, -5)

	assert.Equal(t, "Detour", getForkChoice(t, b, routing.Outing{Persona: region.Walker, DepartureAt: winterNoon}))
}

func TestSeasonOverrideReplacesDetectedSeason(t *testing.T) {
	outing := newOuting(region.Walker)
	outing.SeasonOverride = weather.OverrideWinter

	assert.Equal(t, "Direct", getForkChoice(t, newShadedDetour(), outing))
}

func TestNeutralWeightingIgnoresShade(t *testing.T) {
	outing := newOutingInWeather(region.Walker, summerNoon, weather.Hour{FeelsC: new(15.0)})

	assert.Equal(t, "Direct", getForkChoice(t, newShadedDetour(), outing))
}

func TestWeatherScalesComfortScoreInFullSun(t *testing.T) {
	b := regiontest.NewBuilder()
	b.AddWay(newFootway("Open"), forkStart, forkEnd)
	for name, test := range map[string]struct {
		hour          weather.Hour
		expectedScore float64
	}{
		"reference day": {weather.Hour{FeelsC: new(28.0), UV: new(6.0), CloudPct: new(0.0)}, 55.6},
		"overcast":      {weather.Hour{FeelsC: new(28.0), UV: new(6.0), CloudPct: new(100.0)}, 80.6},
		"high UV":       {weather.Hour{FeelsC: new(28.0), UV: new(11.0), CloudPct: new(0.0)}, 50},
		"mild":          {weather.Hour{FeelsC: new(20.0), UV: new(6.0), CloudPct: new(0.0)}, 67.6},
	} {
		t.Run(name, func(t *testing.T) {
			plan := planTrip(t, b, forkStart, forkEnd, newOutingInWeather(region.Walker, summerNoon, test.hour))

			assert.InDelta(t, test.expectedScore, plan.Routes[0].ComfortScore, 0.1)
		})
	}
}

func TestCloudDoesNotChangeReportedShade(t *testing.T) {
	outing := newOutingInWeather(region.Walker, summerNoon, weather.Hour{FeelsC: new(28.0), CloudPct: new(100.0)})

	assert.InDelta(t, 0, planTrip(t, newShadedDetour(), forkStart, forkEnd, outing).Shortest.ShadePct, 0.1)
}

// newShelteredDetour has a low wall north of its detour, which shelters it from a north wind and shades nothing.
func newShelteredDetour() *regiontest.Builder {
	b := newFork(newFootway("Direct"), newFootway("Detour"), 100)
	b.AddRectangle(osm.Tags{"building": "yes", "height": "6"}, xy{0, 105}, xy{1000, 115})
	return b
}

func TestWinterRouteDetoursThroughWindShelter(t *testing.T) {
	hour := weather.Hour{FeelsC: new(0.0), WindKph: new(30.0), WindDirectionDeg: new(0.0)}

	assert.Equal(t, "Detour", getForkChoice(t, newShelteredDetour(), newOutingInWeather(region.Walker, winterNoon, hour)))
}

func TestSummerRouteIgnoresWind(t *testing.T) {
	hour := weather.Hour{FeelsC: new(28.0), WindKph: new(30.0), WindDirectionDeg: new(0.0)}

	assert.Equal(t, "Direct", getForkChoice(t, newShelteredDetour(), newOutingInWeather(region.Walker, summerNoon, hour)))
}

func TestEdgeIsCostedForTheTimeItIsReached(t *testing.T) {
	// The fork is 3 hours from the start. Its detour runs north along the east face of a wall, in sun until noon.
	b := regiontest.NewBuilder()
	b.AddWay(newFootway("Approach"), xy{0, -14400}, xy{0, 0})
	b.AddWay(newFootway("Direct"), xy{0, 0}, xy{0, 1000})
	b.AddWay(newFootway("Detour"), xy{0, 0}, xy{-100, 0}, xy{-100, 1000}, xy{0, 1000})
	b.AddRectangle(osm.Tags{"building": "yes", "height": "30"}, xy{-115, 0}, xy{-103, 1000})
	outing := routing.Outing{Persona: region.Walker, DepartureAt: summerNoon.Add(-time.Hour)}

	plan := planTrip(t, b, xy{0, -14400}, xy{0, 1000}, outing)

	assert.Equal(t, []string{"Approach", "Detour"}, listNames(plan.Routes[0]))
}

func TestRouteAfterDarkTakesNoDetourForShade(t *testing.T) {
	assert.Equal(t, "Direct", getForkChoice(t, newShadedDetour(), routing.Outing{Persona: region.Walker, DepartureAt: summerMidnight}))
}

func TestPlanAfterDarkSaysThatTheSunIsDown(t *testing.T) {
	plan := planTrip(t, newShadedDetour(), forkStart, forkEnd, routing.Outing{Persona: region.Walker, DepartureAt: summerMidnight})

	assert.Contains(t, plan.Notices, routing.NoticeSunDown)
}

func TestWalkerAvoidsWay(t *testing.T) {
	for name, direct := range map[string]osm.Tags{
		"busy road with no sidewalk":    newStreet("Direct", "highway", "primary", "sidewalk", "no"),
		"street with separate sidewalk": newStreet("Direct", "sidewalk", "separate"),
		"cycleway with no foot tag":     {"highway": "cycleway", "name": "Direct"},
		"grade over 8%":                 newFootway("Direct", "incline", "15%"),
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, "Detour", getForkChoice(t, newFork(direct, newFootway("Detour"), 50), newOuting(region.Walker)))
		})
	}
}

func TestPetDetoursOverGrass(t *testing.T) {
	b := newFork(newFootway("Direct"), newFootway("Detour", "surface", "grass"), 100)

	assert.Equal(t, "Detour", getForkChoice(t, b, newOuting(region.Pet)))
}

func TestPetGainsNothingFromHotPavingOverHotAsphalt(t *testing.T) {
	b := newFork(newFootway("Direct"), newFootway("Detour", "surface", "paving_stones"), 30)

	assert.Equal(t, "Direct", getForkChoice(t, b, newOuting(region.Pet)))
}

func TestAirTemperatureRaisesPetCostOfSunlitAsphalt(t *testing.T) {
	b := regiontest.NewBuilder()
	b.AddWay(newFootway("Open"), forkStart, forkEnd)
	getScore := func(tempC float64) float64 {
		outing := newOutingInWeather(region.Pet, summerNoon, weather.Hour{TempC: &tempC, FeelsC: new(20.0)})
		return planTrip(t, b, forkStart, forkEnd, outing).Routes[0].ComfortScore
	}

	assert.Less(t, getScore(25), getScore(15))
}

func TestSunlitAsphaltExcludesShadedLength(t *testing.T) {
	b := regiontest.NewBuilder()
	b.AddWay(newFootway("Lane"), forkStart, forkEnd)
	addWall(b, 0, 400, -5)

	assert.InDelta(t, 600, planTrip(t, b, forkStart, forkEnd, newOuting(region.Pet)).Routes[0].SunlitAsphaltM, 10)
}

// newHalfShadedStreet runs east. Low buildings shade only its south sidewalk, as far as eastX.
func newHalfShadedStreet(tags osm.Tags, eastX float64) *regiontest.Builder {
	b := regiontest.NewBuilder()
	b.AddWay(tags, forkStart, forkEnd)
	b.AddRectangle(osm.Tags{"building": "yes", "height": "12"}, xy{0, -20}, xy{eastX, -8})
	return b
}

func TestSideIsTheShadedOneRelativeToTravel(t *testing.T) {
	b := newHalfShadedStreet(newStreet("High Street"), 1000)

	assert.Equal(t, []region.Side{region.SideRight}, listSides(planTrip(t, b, forkStart, forkEnd, newOuting(region.Walker)).Routes[0]))
	assert.Equal(t, []region.Side{region.SideLeft}, listSides(planTrip(t, b, forkEnd, forkStart, newOuting(region.Walker)).Routes[0]))
}

func TestSideIsTheOnlySidewalk(t *testing.T) {
	b := newHalfShadedStreet(newStreet("High Street", "sidewalk", "left"), 1000)

	assert.Equal(t, []region.Side{region.SideLeft}, listSides(planTrip(t, b, forkStart, forkEnd, newOuting(region.Walker)).Routes[0]))
}

func TestCyclistKeepsToTheCarriageway(t *testing.T) {
	b := newHalfShadedStreet(newStreet("High Street"), 1000)

	route := planTrip(t, b, forkStart, forkEnd, newOuting(region.Cyclist)).Routes[0]

	assert.Equal(t, []region.Side{region.SideCenter}, listSides(route))
	assert.InDelta(t, 50, route.ShadePct, 2)
}

func TestStreetIsCrossedOnlyForAtLeast100MetresOfShade(t *testing.T) {
	listSidesWithTreesOver := func(lengthM float64) []region.Side {
		b := newHalfShadedStreet(newStreet("High Street"), 700)
		b.AddWay(osm.Tags{"natural": "tree_row"}, xy{1000 - lengthM, 3}, xy{1000, 3})
		return listSides(planTrip(t, b, forkStart, forkEnd, newOuting(region.Walker)).Routes[0])
	}

	assert.Equal(t, []region.Side{region.SideRight}, listSidesWithTreesOver(70))
	assert.Equal(t, []region.Side{region.SideRight, region.SideLeft}, listSidesWithTreesOver(250))
}

func TestShadedRouteWithBenchesScoresAtLeast70ForEveryPersona(t *testing.T) {
	b := newStraightWay(newFootway("Lane"))
	addWall(b, -100, 1100, -5)
	for x := 100.0; x < 1000; x += 200 {
		b.AddNode(osm.Tags{"amenity": "bench"}, xy{x, 2})
	}
	for persona := range region.Persona(region.PersonaCount) {
		if persona != region.Cyclist { // The footway is closed to Cyclist.
			assert.GreaterOrEqual(t, planTrip(t, b, forkStart, forkEnd, newOuting(persona)).Routes[0].ComfortScore, 70.0, "persona %d", persona)
		}
	}
}
