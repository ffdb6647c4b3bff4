package routing_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/region"
	"dapple.app/server/internal/routing"
)

// runForShiftedPolylines runs test for polylines along newInterruptedWay, saved before the way was moved sideways.
// The start varies, so that the interruption falls at different offsets within a leg.
func runForShiftedPolylines(t *testing.T, test func(t *testing.T, polyline []geo.LatLng)) {
	for _, shiftM := range []float64{0, 0.5, 3} {
		for _, startX := range []float64{0.7, 8} {
			t.Run(fmt.Sprintf("shift %g m, start %g m", shiftM, startX), func(t *testing.T) {
				test(t, toPolyline(xy{startX, shiftM}, xy{startX + 980, shiftM}))
			})
		}
	}
}

func TestEvaluationRefusesShortStepsForStroller(t *testing.T) {
	for _, lengthM := range []float64{1.4, 6} {
		router := buildRouter(t, newInterruptedWay(newSteps(), lengthM))
		runForShiftedPolylines(t, func(t *testing.T, polyline []geo.LatLng) {
			_, err := router.EvaluatePolyline(t.Context(), polyline, newOuting(region.Stroller))

			assert.ErrorIs(t, err, routing.ErrNoStepFreeRoute, "steps of %g m", lengthM)
		})
	}
}

func TestEvaluationFlagsShortStepsForSenior(t *testing.T) {
	b := newInterruptedWay(newSteps(), 1.4)
	runForShiftedPolylines(t, func(t *testing.T, polyline []geo.LatLng) {
		assert.InDelta(t, 1.4, measureStepsM(evaluatePolyline(t, b, polyline, newOuting(region.Senior))), 0.5)
	})
}

func TestEvaluationFlagsAShortSlope(t *testing.T) {
	b := newInterruptedWay(newFootway("Ramp", "incline", "12%"), 1.4)
	runForShiftedPolylines(t, func(t *testing.T, polyline []geo.LatLng) {
		assert.InDelta(t, 1.4, measureOverCapM(evaluatePolyline(t, b, polyline, newOuting(region.Stroller))), 0.5)
	})
}

func TestEvaluationDoesNotBypassStepsOnAParallelStreet(t *testing.T) {
	b := newInterruptedWay(newSteps(), 3)
	b.AddWay(newStreet("Parallel"), xy{420, -5}, xy{580, -5})

	_, err := buildRouter(t, b).EvaluatePolyline(t.Context(), toPolyline(xy{11, 0}, xy{991, 0}), newOuting(region.Stroller))

	assert.ErrorIs(t, err, routing.ErrNoStepFreeRoute)
}

func TestEvaluationIgnoresStepsThatBranchOff(t *testing.T) {
	b := newInterruptedWay(newFootway("Direct", "surface", "concrete"), 10)
	b.AddWay(newSteps(), xy{500, 0}, xy{500, 20})
	runForShiftedPolylines(t, func(t *testing.T, polyline []geo.LatLng) {
		plan, err := buildRouter(t, b).EvaluatePolyline(t.Context(), polyline, newOuting(region.Stroller))

		require.NoError(t, err)
		assert.Zero(t, measureStepsM(plan.Routes[0]))
	})
}
