package osm_test

import (
	"fmt"
	"math"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"dapple.app/server/internal/osm"
)

func TestParseLengthReadsEachNotation(t *testing.T) {
	for value, expectedM := range map[string]float64{
		"12": 12, "12 m": 12, "12M": 12, " 12.5m ": 12.5, "12,5": 12.5, "12 metres": 12, "3 cm": 0.03, "12;15": 12,
		"40 ft": 12.192, "40'": 12.192, `7'4"`: 2.2352, `7' 4"`: 2.2352, "7 ft 4 in": 2.2352,
	} {
		t.Run(value, func(t *testing.T) {
			lengthM, isValid := osm.ParseLengthM(value)

			require.True(t, isValid)
			assert.InDelta(t, expectedM, lengthM, 1e-9)
		})
	}
}

func TestParseLengthRejectsOtherText(t *testing.T) {
	for _, value := range []string{"", "tall", "-3", "NaN", "Inf", "1e9", "12 floors", "1.2.3"} {
		_, isValid := osm.ParseLengthM(value)

		assert.False(t, isValid, value)
	}
}

func TestParseLengthIgnoresSeparatorSpacingAndUnit(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		expectedM := float64(rapid.IntRange(0, 9999).Draw(t, "decimeters")) / 10
		separator, unit := rapid.SampledFrom([]string{".", ","}).Draw(t, "separator"), rapid.SampledFrom([]string{"", "m", " m", "  M "}).Draw(t, "unit")

		lengthM, _ := osm.ParseLengthM(strings.Replace(fmt.Sprintf("%.1f", expectedM), ".", separator, 1) + unit)

		assert.InDelta(t, expectedM, lengthM, 1e-9)
	})
}

func TestParseInclineReadsEachNotation(t *testing.T) {
	for value, expectedPct := range map[string]float64{
		"8": 8, "8%": 8, "+8%": 8, "-8 %": -8, "4,5%": 4.5, "0%": 0, "45°": 100, "-45°": -100, "5-10%": 10, "5%-10%": 10, ">20%": 20,
	} {
		t.Run(value, func(t *testing.T) {
			inclinePct, isValid := osm.ParseInclinePct(value)

			require.True(t, isValid)
			assert.InDelta(t, expectedPct, inclinePct, 1e-9)
		})
	}
}

func TestParseInclineRejectsValuesWithoutAUsableNumber(t *testing.T) {
	for _, value := range []string{"", "up", "down", "yes", "steep", "90°", "900%"} {
		_, isValid := osm.ParseInclinePct(value)

		assert.False(t, isValid, value)
	}
}

func FuzzParseValues(f *testing.F) {
	for _, value := range []string{`7'4"`, "12,5 m", "-5-10°"} {
		f.Add(value)
	}
	f.Fuzz(func(t *testing.T, value string) {
		lengthM, _ := osm.ParseLengthM(value)
		count, _ := osm.ParseCount(value)
		inclinePct, _ := osm.ParseInclinePct(value)

		require.True(t, lengthM >= 0 && !math.IsInf(lengthM, 0), "length %v", lengthM)
		require.True(t, count >= 0 && !math.IsInf(count, 0), "count %v", count)
		require.LessOrEqual(t, math.Abs(inclinePct), 200.0)
	})
}
