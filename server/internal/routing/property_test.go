package routing_test

import (
	"errors"
	"math"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/osm"
	"dapple.app/server/internal/region"
	"dapple.app/server/internal/regiontest"
	"dapple.app/server/internal/routing"
)

const (
	townSize   = 5
	townBlockM = 120
)

// townWay is the kind of way between two adjacent junctions of a random town.
type townWay string

const (
	missingWay townWay = "missing"
	levelWay   townWay = "level"
	coveredWay townWay = "covered"
	cobbledWay townWay = "cobbled"
	steepWay   townWay = "steep"
	stepsWay   townWay = "steps"
)

var townWayTags = map[townWay]osm.Tags{
	levelWay:   newStreet("Level", "incline", "1%"),
	coveredWay: newFootway("Covered", "incline", "1%", "covered", "yes"),
	cobbledWay: newStreet("Cobbled", "incline", "1%", "surface", "sett"),
	steepWay:   newStreet("Steep", "incline", "9%"),
	stepsWay:   newSteps(),
}

// town is a random grid that is simple enough to solve without the router.
type town struct {
	router *routing.Router
	ways   map[[2]xy]townWay
	// junctions are those with at least one way.
	junctions []xy
}

func drawTown(t *testing.T, rt *rapid.T) town {
	b, result := regiontest.NewBuilder(), town{ways: map[[2]xy]townWay{}}
	kinds := rapid.SampledFrom([]townWay{levelWay, coveredWay, levelWay, cobbledWay, steepWay, steepWay, stepsWay, missingWay})
	for i := range townSize * townSize {
		from := xy{float64(i%townSize) * townBlockM, float64(i/townSize) * townBlockM}
		for _, to := range []xy{{from[0] + townBlockM, from[1]}, {from[0], from[1] + townBlockM}} {
			if kind := kinds.Draw(rt, "way"); kind != missingWay {
				b.AddWay(townWayTags[kind], from, to)
				result.ways[[2]xy{from, to}], result.junctions = kind, append(result.junctions, from, to)
			}
		}
	}
	if len(result.ways) == 0 {
		rt.Skip("the town has no ways")
	}
	result.router = buildRouter(t, b)
	return result
}

// measureShortestM runs the Bellman-Ford algorithm over the ways that are not in excluded.
func (town town) measureShortestM(start, end xy, excluded ...townWay) float64 {
	distancesM := map[xy]float64{start: 0}
	for range len(town.ways) {
		for ends, kind := range town.ways {
			for i, from := range ends {
				fromM, isReached := distancesM[from]
				if toM, isKnown := distancesM[ends[1-i]]; isReached && !slices.Contains(excluded, kind) && (!isKnown || fromM+townBlockM < toM) {
					distancesM[ends[1-i]] = fromM + townBlockM
				}
			}
		}
	}
	if distanceM, isReached := distancesM[end]; isReached {
		return distanceM
	}
	return math.Inf(1)
}

type townTrip struct {
	town
	start, end xy
	plan       routing.Plan
}

// checkTrips runs check on planned trips between junctions of random towns.
func checkTrips(t *testing.T, personas []region.Persona, check func(rt *rapid.T, trip townTrip, outing routing.Outing)) {
	rapid.Check(t, func(rt *rapid.T) {
		trip := townTrip{town: drawTown(t, rt)}
		junctions := rapid.SampledFrom(trip.junctions)
		trip.start, trip.end = junctions.Draw(rt, "start"), junctions.Draw(rt, "end")
		outing := newOuting(rapid.SampledFrom(personas).Draw(rt, "persona"))
		var err error
		trip.plan, err = trip.router.PlanTrip(t.Context(), regiontest.ToLatLng(trip.start), regiontest.ToLatLng(trip.end), outing)
		if err != nil {
			require.True(rt, trip.start == trip.end || math.IsInf(trip.measureShortestM(trip.start, trip.end, stepsWay), 1), err)
			return
		}
		// A junction in an enclosure snaps to the street network instead.
		points := trip.plan.Routes[0].Points
		if roundToXY(points[0]) == trip.start && roundToXY(points[len(points)-1]) == trip.end {
			check(rt, trip, outing)
		}
	})
}

var (
	strictPersonas = []region.Persona{region.Senior, region.Stroller}
	footPersonas   = []region.Persona{region.Walker, region.Runner, region.Senior, region.Pet, region.Stroller}
)

func TestShortestRouteEqualsBellmanFord(t *testing.T) {
	checkTrips(t, []region.Persona{region.Walker}, func(rt *rapid.T, trip townTrip, _ routing.Outing) {
		require.InDelta(rt, trip.measureShortestM(trip.start, trip.end), trip.plan.Shortest.DistanceM, 1)
	})
}

func TestRoutesAreCompliantExactlyWhenACompliantRouteExists(t *testing.T) {
	checkTrips(t, strictPersonas, func(rt *rapid.T, trip townTrip, _ routing.Outing) {
		isPossible := !math.IsInf(trip.measureShortestM(trip.start, trip.end, steepWay, stepsWay), 1)
		for _, route := range trip.plan.Routes {
			require.Equal(rt, isPossible, measureOverCapM(route)+measureStepsM(route) == 0)
		}
	})
}

func TestRoutesUseStepsOnlyWhenNoStepFreeRouteExists(t *testing.T) {
	checkTrips(t, strictPersonas, func(rt *rapid.T, trip townTrip, _ routing.Outing) {
		isForced := math.IsInf(trip.measureShortestM(trip.start, trip.end, stepsWay), 1)
		for _, route := range trip.plan.Routes {
			require.Equal(rt, isForced, measureStepsM(route) > 0)
		}
	})
}

func TestCandidatesAreWithin30PercentOfTheShortestUnlessALimitNeedsMore(t *testing.T) {
	checkTrips(t, footPersonas, func(rt *rapid.T, trip townTrip, outing routing.Outing) {
		maxM := 1.3 * trip.plan.Shortest.DistanceM
		if slices.Contains(strictPersonas, outing.Persona) && trip.measureShortestM(trip.start, trip.end, steepWay, stepsWay) > maxM {
			return
		}
		for _, route := range trip.plan.Routes {
			require.LessOrEqual(rt, route.DistanceM, maxM)
		}
	})
}

func TestCandidatesShareUnder70PercentOfTheirLength(t *testing.T) {
	checkTrips(t, footPersonas, func(rt *rapid.T, trip townTrip, _ routing.Outing) {
		for i, route := range trip.plan.Routes {
			for _, other := range trip.plan.Routes[:i] {
				var sharedM float64
				for j := 1; j < len(route.Points); j++ {
					if slices.Contains(other.Points, route.Points[j-1]) && slices.Contains(other.Points, route.Points[j]) {
						sharedM += route.Points[j-1].DistanceM(route.Points[j])
					}
				}
				require.Less(rt, sharedM, 0.7*min(route.DistanceM, other.DistanceM))
			}
		}
	})
}

func TestSegmentsPartitionThePolyline(t *testing.T) {
	checkTrips(t, footPersonas, func(rt *rapid.T, trip townTrip, _ routing.Outing) {
		route, nextIndex := trip.plan.Routes[0], 0
		for _, segment := range route.Segments {
			require.Equal(rt, nextIndex, segment.StartIndex)
			require.Greater(rt, segment.EndIndex, segment.StartIndex)
			nextIndex = segment.EndIndex
		}
		require.Equal(rt, len(route.Points)-1, nextIndex)
	})
}

func TestEvaluatingAPlannedPolylineReproducesTheRoute(t *testing.T) {
	checkTrips(t, footPersonas, func(rt *rapid.T, trip townTrip, outing routing.Outing) {
		planned := trip.plan.Routes[0]
		polyline, err := geo.DecodePolyline(geo.EncodePolyline(planned.Points))
		require.NoError(rt, err)

		plan, err := trip.router.EvaluatePolyline(t.Context(), polyline, outing)

		require.NoError(rt, err)
		require.Equal(rt, geo.EncodePolyline(planned.Points), geo.EncodePolyline(plan.Routes[0].Points))
		require.Equal(rt, listNames(planned), listNames(plan.Routes[0]))
		require.InDelta(rt, planned.ComfortScore, plan.Routes[0].ComfortScore, 0.5)
	})
}

func TestLoopsAreClosedAndWithin15Percent(t *testing.T) {
	rapid.Check(t, func(rt *rapid.T) {
		town := drawTown(t, rt)
		start := regiontest.ToLatLng(rapid.SampledFrom(town.junctions).Draw(rt, "start"))
		target := routing.LoopTarget{DistanceM: rapid.Float64Range(500, 2500).Draw(rt, "targetM")}

		plan, err := town.router.PlanLoop(t.Context(), start, target, newOuting(rapid.SampledFrom(footPersonas).Draw(rt, "persona")))

		_, isLengthError := errors.AsType[*routing.LoopLengthError](err)
		require.True(rt, err == nil || isLengthError || errors.Is(err, routing.ErrNoRoute) || errors.Is(err, routing.ErrNoStepFreeRoute), err)
		for _, route := range plan.Routes {
			require.Equal(rt, roundToXY(route.Points[0]), roundToXY(route.Points[len(route.Points)-1]))
			require.InEpsilon(rt, target.DistanceM, route.DistanceM, 0.15)
		}
	})
}
