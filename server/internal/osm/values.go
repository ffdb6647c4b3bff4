package osm

import (
	"math"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"dapple.app/server/internal/geo"
)

const (
	metersPerInch = 0.0254
	// Anything steeper is a ladder or a typing error.
	maxInclinePct = 200

	numberPattern = `(\d+(?:[.,]\d+)?|[.,]\d+)`
)

var (
	metricPattern   = regexp.MustCompile(`^` + numberPattern + `\s*(m|meters?|metres?|cm)?$`)
	imperialPattern = regexp.MustCompile(`^` + numberPattern + `\s*(?:'|′|ft|feet|foot)\s*(?:` + numberPattern + `\s*(?:"|″|''|in)?)?$`)
	countPattern    = regexp.MustCompile(`^` + numberPattern + `$`)
	inclinePattern  = regexp.MustCompile(`^[~<>]?\s*([+-]?)\s*` + numberPattern + `\s*[%°]?\s*(?:-\s*` + numberPattern + `)?\s*([%°]?)$`)
)

// Is reports whether the value of key is one of values.
func (t Tags) Is(key string, values ...string) bool { return slices.Contains(values, t[key]) }

// IsSet reports whether key is present with a value other than "no".
func (t Tags) IsSet(key string) bool { return !t.Is(key, "", "no") }

// GetFirst returns the value of the first of keys that is present.
func (t Tags) GetFirst(keys ...string) string {
	for _, key := range keys {
		if value := t[key]; value != "" {
			return value
		}
	}
	return ""
}

// ParseLengthM parses a length such as 12, 12 m, 12,5, 40 ft, 40' or 7'4". Of several values it takes the first.
func ParseLengthM(value string) (lengthM float64, isValid bool) {
	value = normalizeValue(value)
	if value == "" {
		return 0, false
	}
	if match := metricPattern.FindStringSubmatch(value); match != nil {
		if match[2] == "cm" {
			return parseDecimal(match[1]) / 100, true
		}
		return parseDecimal(match[1]), true
	}
	if match := imperialPattern.FindStringSubmatch(value); match != nil {
		return parseDecimal(match[1])*geo.MetersPerFoot + parseDecimal(match[2])*metersPerInch, true
	}
	return 0, false
}

// ParseCount parses a non-negative number without a unit, such as a level count. Of several values it takes the first.
func ParseCount(value string) (count float64, isValid bool) {
	value = normalizeValue(value)
	if !countPattern.MatchString(value) {
		return 0, false
	}
	return parseDecimal(value), true
}

// ParseInclinePct parses a numeric incline such as 8, -8%, 4,5 % or 10°. A range such as 5-10% gives its steeper end.
func ParseInclinePct(value string) (inclinePct float64, isValid bool) {
	match := inclinePattern.FindStringSubmatch(normalizeValue(value))
	if match == nil {
		return 0, false
	}
	inclinePct = max(parseDecimal(match[2]), parseDecimal(match[3]))
	if strings.Contains(match[0], "°") {
		inclinePct = 100 * math.Tan(min(inclinePct, 90)*geo.RadiansPerDegree)
	}
	if inclinePct > maxInclinePct {
		return 0, false
	}
	if match[1] == "-" {
		return -inclinePct, true
	}
	return inclinePct, true
}

func normalizeValue(value string) string {
	first, _, _ := strings.Cut(value, ";")
	return strings.ToLower(strings.TrimSpace(first))
}

// parseDecimal converts text that matched numberPattern. An empty or overflowing number gives 0.
func parseDecimal(text string) float64 {
	number, err := strconv.ParseFloat(strings.Replace(text, ",", ".", 1), 64)
	if err != nil {
		return 0
	}
	return number
}
