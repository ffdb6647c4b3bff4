package routing_test

import (
	"math"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/osm"
	"dapple.app/server/internal/region"
	"dapple.app/server/internal/regiontest"
	"dapple.app/server/internal/routing"
	"dapple.app/server/internal/weather"
)

type xy = regiontest.XY

var (
	// At the test origin the sun is due south at summerNoon, 61° high, and at winterNoon, 19° high.
	summerNoon     = time.Date(2026, 7, 15, 11, 34, 0, 0, time.UTC)
	winterNoon     = time.Date(2026, 1, 15, 11, 37, 0, 0, time.UTC)
	summerMidnight = time.Date(2026, 7, 15, 23, 34, 0, 0, time.UTC)
)

// withTags returns base with further key and value pairs.
func withTags(base osm.Tags, pairs ...string) osm.Tags {
	for pair := range slices.Chunk(pairs, 2) {
		base[pair[0]] = pair[1]
	}
	return base
}

func newFootway(name string, pairs ...string) osm.Tags {
	return withTags(osm.Tags{"highway": "footway", "surface": "asphalt", "name": name}, pairs...)
}

func newStreet(name string, pairs ...string) osm.Tags {
	return withTags(osm.Tags{"highway": "residential", "surface": "asphalt", "name": name}, pairs...)
}

func newSteps(pairs ...string) osm.Tags {
	return withTags(osm.Tags{"highway": "steps", "name": "Steps"}, pairs...)
}

// addWall adds a 40 m high building whose north face runs from westX to eastX at northY.
// It casts a 22 m shadow at summerNoon.
func addWall(b *regiontest.Builder, westX, eastX, northY float64) {
	b.AddRectangle(osm.Tags{"building": "yes", "height": "40"}, xy{westX, northY - 10}, xy{eastX, northY})
}

// The ends of the ways that newFork adds.
var (
	forkStart = xy{0, 0}
	forkEnd   = xy{1000, 0}
)

// newFork adds a straight way of 1000 m and a detour north of it, which is 2 × offsetM longer.
func newFork(direct, detour osm.Tags, offsetM float64) *regiontest.Builder {
	b := regiontest.NewBuilder()
	b.AddWay(direct, forkStart, xy{500, 0}, forkEnd)
	b.AddWay(detour, forkStart, xy{0, offsetM}, xy{1000, offsetM}, forkEnd)
	return b
}

// newGrid adds streets every 100 m, from the origin to sizeM east and north.
func newGrid(sizeM float64) *regiontest.Builder {
	b := regiontest.NewBuilder()
	for offsetM := 0.0; offsetM <= sizeM; offsetM += 100 {
		var row, column []xy
		for alongM := 0.0; alongM <= sizeM; alongM += 100 {
			row, column = append(row, xy{alongM, offsetM}), append(column, xy{offsetM, alongM})
		}
		b.AddWay(newStreet("Row"), row...)
		b.AddWay(newStreet("Column"), column...)
	}
	return b
}

func buildRouter(t testing.TB, b *regiontest.Builder) *routing.Router {
	t.Helper()
	return routing.GetRouter(b.Build(t))
}

// newOuting departs at summerNoon with no forecast, which gives summer weighting.
func newOuting(persona region.Persona) routing.Outing {
	return routing.Outing{Persona: persona, DepartureAt: summerNoon}
}

// newOutingInWeather departs at departureAt in a week in which every hour is like hour.
func newOutingInWeather(persona region.Persona, departureAt time.Time, hour weather.Hour) routing.Outing {
	forecast := &weather.Forecast{FetchedAt: departureAt}
	for offset := -96; offset < 96; offset++ {
		hour.Time = departureAt.Truncate(time.Hour).Add(time.Duration(offset) * time.Hour)
		forecast.Hours = append(forecast.Hours, hour)
	}
	return routing.Outing{Persona: persona, DepartureAt: departureAt, Forecast: forecast}
}

func tryTrip(t *testing.T, b *regiontest.Builder, start, end xy, outing routing.Outing) (routing.Plan, error) {
	t.Helper()
	return buildRouter(t, b).PlanTrip(t.Context(), regiontest.ToLatLng(start), regiontest.ToLatLng(end), outing)
}

func planTrip(t *testing.T, b *regiontest.Builder, start, end xy, outing routing.Outing) routing.Plan {
	t.Helper()
	plan, err := tryTrip(t, b, start, end, outing)
	require.NoError(t, err)
	return plan
}

// getForkChoice returns the name of the way that the best route takes through the middle of a fork.
func getForkChoice(t *testing.T, b *regiontest.Builder, outing routing.Outing) string {
	t.Helper()
	segments := planTrip(t, b, forkStart, forkEnd, outing).Routes[0].Segments
	return segments[len(segments)/2].StreetName
}

// listValues returns one value per segment, without consecutive repeats.
func listValues[T comparable](route routing.Route, getValue func(routing.Segment) T) []T {
	var values []T
	for _, segment := range route.Segments {
		values = append(values, getValue(segment))
	}
	return slices.Compact(values)
}

func listNames(route routing.Route) []string {
	return listValues(route, func(s routing.Segment) string { return s.StreetName })
}

func listSides(route routing.Route) []region.Side {
	return listValues(route, func(s routing.Segment) region.Side { return s.StreetSide })
}

func listExposures(route routing.Route) []routing.Exposure {
	return listValues(route, func(s routing.Segment) routing.Exposure { return s.Exposure })
}

func sumLengthsM(route routing.Route, isCounted func(routing.Segment) bool) float64 {
	var lengthM float64
	for _, segment := range route.Segments {
		if isCounted(segment) {
			lengthM += segment.LengthM
		}
	}
	return lengthM
}

func measureOverCapM(route routing.Route) float64 {
	return sumLengthsM(route, func(s routing.Segment) bool { return s.IsOverGradeCap })
}

func measureStepsM(route routing.Route) float64 {
	return sumLengthsM(route, func(s routing.Segment) bool { return s.HasSteps })
}

func roundToXY(location geo.LatLng) xy {
	position := regiontest.ToXY(location)
	return xy{math.Round(position[0]), math.Round(position[1])}
}

func toPolyline(positions ...xy) []geo.LatLng {
	polyline := make([]geo.LatLng, len(positions))
	for i, position := range positions {
		polyline[i] = regiontest.ToLatLng(position)
	}
	return polyline
}
