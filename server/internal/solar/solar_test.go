package solar_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"dapple.app/server/internal/solar"
)

func TestComputePositionMatchesNRELWorkedExample(t *testing.T) {
	position := solar.ComputePosition(time.Date(2003, 10, 17, 19, 30, 30, 0, time.UTC), 39.742476, -105.1786)

	assert.InDelta(t, 194.340, position.AzimuthDeg, 0.02)
	assert.InDelta(t, 39.892, position.ElevationDeg, 0.02)
}

func TestNoonSunIsNorthInSouthernHemisphere(t *testing.T) {
	position := solar.ComputePosition(time.Date(2026, 6, 21, 2, 0, 0, 0, time.UTC), -33.87, 151.21)

	assert.InDelta(t, 359.2, position.AzimuthDeg, 0.5)
}

func TestSunIsUpAtMidnightInPolarSummer(t *testing.T) {
	assert.True(t, solar.ComputePosition(time.Date(2026, 6, 21, 23, 0, 0, 0, time.UTC), 78.2, 15.6).IsUp())
}

func TestSunIsDownAtNoonInPolarWinter(t *testing.T) {
	assert.False(t, solar.ComputePosition(time.Date(2026, 12, 21, 11, 0, 0, 0, time.UTC), 78.2, 15.6).IsUp())
}

func TestComputePositionIgnoresTimeZone(t *testing.T) {
	instant := time.Date(2026, 7, 15, 13, 0, 0, 0, time.UTC)

	assert.Equal(t,
		solar.ComputePosition(instant, 52.52, 13.4),
		solar.ComputePosition(instant.In(time.FixedZone("", 9*3600)), 52.52, 13.4))
}
